import { InMemoryStorage } from '@/test/fakes/InMemoryStorage';
import STORAGE_V1 from '@/test/fixtures/storage-v1.json';
import { getControl, getOverlapSummary, listAlerts, listTileLabels } from '@/test/support/queries';
import { renderApp } from '@/test/support/renderApp';
import { pressButton } from '@/test/support/userActions';

describe('the version 1 sample, which has no planner settings,', () => {
  let keepAwake;

  beforeEach(async () => {
    const entries = Object.entries(STORAGE_V1).map(([key, value]) => [key, JSON.stringify(value)]);
    ({ keepAwake } = await renderApp({
      storage: new InMemoryStorage(Object.fromEntries(entries)),
    }));
  });

  test('opens with every zone and no notice', () => {
    expect(listTileLabels()).toEqual(['London HQ', 'Night Support 🌙', 'Operações']);
    expect(getOverlapSummary()).toHaveTextContent('Overlap 2:00 PM–5:30 PM local (3h 30m)');
    expect(listAlerts()).toEqual([]);
  });

  test('keeps its settings', async () => {
    await pressButton('Settings');

    expect(getControl('button', 'Default working hours')).toHaveTextContent(/8:30 AM–5:15 PM/);
    expect(keepAwake.isEnabled).toBe(true);
  });

  test('plans one hour for everyone', async () => {
    await pressButton('Plan a call');

    expect(getControl('button', 'Participants, 4 of 4')).toBeOnTheScreen();
    expect(getControl('radio', '1h')).toBeChecked();
  });
});
