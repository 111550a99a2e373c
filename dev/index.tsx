import './preview.css';

import { registerRootComponent } from 'expo';

import { App } from '@/app/App';

import { emulateFontScale, makeDragExclusive } from './browserWorkarounds';
import { createPreviewServices, seedStorage } from './previewServices';
import { getScenario } from './scenarios';

const parameters = new URLSearchParams(location.search);
const scenarioName = parameters.get('scenario');
const scenario = scenarioName === null ? undefined : getScenario(scenarioName);

// A reload is a relaunch, so it keeps what the user has stored.
if (scenario && !history.state?.isSeeded) {
  seedStorage(scenario.storedValues);
  history.replaceState({ isSeeded: true }, '');
}

const fontScale = parameters.get('fontScale');
if (fontScale !== null) emulateFontScale(Number(fontScale));
makeDragExclusive();

const services = createPreviewServices({
  now: parameters.get('now') ?? scenario?.now,
  tzId: parameters.get('tz') ?? scenario?.tzId,
  fault: scenario?.fault,
});

registerRootComponent(() => <App services={services} />);
