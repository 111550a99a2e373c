import { DEFAULT_SETTINGS, type Settings } from '@/app/domain/settings';
import type { ZoneDraft } from '@/app/domain/zone';
import { serializeValue, SETTINGS_KEY, ZONES_KEY } from '@/app/store/storageFormat';

import type { PreviewOptions } from './previewServices';
import {
  createCatalogZones,
  createSampleZone,
  DISJOINT_TEAM,
  OVERLAPPING_TEAM,
  UNUSUAL_LABELS,
} from './sampleZones';

interface Scenario extends PreviewOptions {
  storedValues: Record<string, string>;
}

const WEDNESDAY_IN_LONDON = { now: '2027-01-13T11:50:07Z', tzId: 'Europe/London' };

function createScenario(
  drafts: ZoneDraft[],
  { settings, ...options }: PreviewOptions & { settings?: Partial<Settings> } = {},
): Scenario {
  const timestamps = { createdAt: WEDNESDAY_IN_LONDON.now, updatedAt: WEDNESDAY_IN_LONDON.now };
  const zones = drafts.map((draft, order) => ({
    id: `zone-${order}`,
    ...draft,
    order,
    ...timestamps,
  }));
  const storedValues = {
    [ZONES_KEY]: serializeValue(zones),
    [SETTINGS_KEY]: serializeValue({
      ...DEFAULT_SETTINGS,
      onboardingDone: true,
      quizDone: true,
      ...settings,
    }),
  };
  return { ...WEDNESDAY_IN_LONDON, ...options, storedValues };
}

const SCENARIO_FACTORIES: Record<string, () => Scenario> = {
  onboarding: () => ({ ...WEDNESDAY_IN_LONDON, now: '2027-01-13T14:50:07Z', storedValues: {} }),
  quiz: () => createScenario([], { settings: { quizDone: false } }),
  empty: () => createScenario([]),
  'one-zone': () => createScenario([createSampleZone('Tokyo', 'Home')]),
  team: () => createScenario(OVERLAPPING_TEAM),
  'team-12h': () =>
    createScenario(OVERLAPPING_TEAM, { settings: { clockFormat: '12h', keepAwake: true } }),
  saturday: () => createScenario(OVERLAPPING_TEAM, { now: '2027-01-16T11:50:07Z' }),
  'clock-change': () =>
    createScenario(OVERLAPPING_TEAM.slice(0, 3), { now: '2027-03-12T15:10:07Z' }),
  'no-overlap': () => createScenario(DISJOINT_TEAM),
  'no-overlap-12h': () => createScenario(DISJOINT_TEAM, { settings: { clockFormat: '12h' } }),
  'two-windows': () =>
    createScenario([createSampleZone('San Francisco'), createSampleZone('Sydney')]),
  '25-hour-day': () =>
    createScenario(
      [createSampleZone('London', 'On call', 22, 6), createSampleZone('Tokyo')].map((zone) => ({
        ...zone,
        workDays: [0, 6],
      })),
      { now: '2027-10-31T11:50:07Z' },
    ),
  'unusual-labels': () => createScenario(UNUSUAL_LABELS, { settings: { clockFormat: '12h' } }),
  '40-zones': () => createScenario([...OVERLAPPING_TEAM, ...createCatalogZones(35)]),
  '100-zones': () => createScenario(createCatalogZones(100)),
  '1000-zones': () => createScenario(createCatalogZones(1000)),
  'unavailable-zone': () =>
    createScenario(
      [
        createSampleZone('London', 'London HQ'),
        createSampleZone('Troll Station', 'Field Team'),
        createSampleZone('Tokyo', 'Tokyo HQ'),
      ],
      { now: '2027-01-13T15:50:07Z' },
    ),
  'unavailable-device-zone': () => createScenario(OVERLAPPING_TEAM, { tzId: 'Antarctica/Unknown' }),
  'corrupt-storage': () => createScenario([...OVERLAPPING_TEAM, createSampleZone('Tokyo', '')]),
  'write-failure': () => createScenario(OVERLAPPING_TEAM, { fault: 'write' }),
  'read-failure': () => createScenario(OVERLAPPING_TEAM, { fault: 'read' }),
  'render-failure': () => createScenario(OVERLAPPING_TEAM, { fault: 'render' }),
  'newer-version': () => ({
    storedValues: { [ZONES_KEY]: JSON.stringify({ version: 2, data: [] }) },
  }),
};

export function getScenario(name: string): Scenario {
  const names = Object.keys(SCENARIO_FACTORIES);
  if (!names.includes(name)) {
    throw new RangeError(`scenario must be one of ${names.join(', ')}, received ${name}`);
  }
  return SCENARIO_FACTORIES[name]();
}
