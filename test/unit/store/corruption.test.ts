import { DEFAULT_SETTINGS } from '@/app/domain/settings';
import { SETTINGS_KEY, ZONES_KEY } from '@/app/store/storageFormat';
import { InMemoryStorage } from '@/test/fakes/InMemoryStorage';

import {
  BERLIN,
  createStorage,
  flushWrites,
  launchStore,
  listLabels,
  loadState,
  loadStateWithValue,
  LONDON,
  SETTINGS,
  TOKYO,
} from './support';

const CORRUPT_VALUES = [
  { name: 'an empty string', value: '' },
  { name: 'truncated JSON', value: '{"version":1,"data":[{"id":' },
  { name: 'null', value: 'null' },
  { name: 'no version', value: '{"data":[]}' },
  { name: 'version 0', value: '{"version":0,"data":[]}' },
  { name: 'no data', value: '{"version":1}' },
  { name: 'data of the wrong type', value: '{"version":1,"data":"text"}' },
];

test.each(CORRUPT_VALUES)('resets only the zones when their key holds $name', async ({ value }) => {
  expect(await loadStateWithValue(ZONES_KEY, value)).toMatchObject({
    zones: [],
    settings: SETTINGS,
    corruption: { zonesReset: true, droppedZoneCount: 0, settingsReset: false },
  });
});

test.each(CORRUPT_VALUES)(
  'resets only the settings when their key holds $name',
  async ({ value }) => {
    expect(await loadStateWithValue(SETTINGS_KEY, value)).toMatchObject({
      zones: [LONDON, BERLIN, TOKYO],
      settings: DEFAULT_SETTINGS,
      corruption: { zonesReset: false, droppedZoneCount: 0, settingsReset: true },
    });
  },
);

test.each([
  { name: 'is null', record: null },
  { name: 'has a blank label', record: { ...BERLIN, label: ' ' } },
  { name: 'has no tzId', record: { ...BERLIN, tzId: undefined } },
  { name: 'has workStart 547', record: { ...BERLIN, workStart: 547 } },
  { name: 'has no working day', record: { ...BERLIN, workDays: [] } },
])('drops only the record that $name', async ({ record }) => {
  const state = await loadState(createStorage({ zones: [LONDON, record, TOKYO] }));
  expect(listLabels(state)).toEqual(['London', 'Tokyo']);
  expect(state.corruption).toEqual({
    zonesReset: false,
    droppedZoneCount: 1,
    settingsReset: false,
  });
});

test.each([
  { name: 'clockFormat', value: '13h' },
  { name: 'defaultStart', value: undefined },
  { name: 'plannerDurationMinutes', value: 45 },
  { name: 'plannerExcludedIds', value: null },
])('resets only $name when it is $value', async ({ name, value }) => {
  const state = await loadState(createStorage({ settings: { keepAwake: true, [name]: value } }));
  expect(state.settings).toEqual({ ...SETTINGS, keepAwake: true });
  expect(state.corruption.settingsReset).toBe(true);
});

describe('the corruption notice', () => {
  function createCorruptStorage() {
    return new InMemoryStorage({ [ZONES_KEY]: '{', [SETTINGS_KEY]: '{' });
  }

  test('returns on the next launch if it was not dismissed', async () => {
    const { storage } = await launchStore(createCorruptStorage());
    expect((await loadState(storage)).corruption).not.toBeNull();
  });

  test('still reports the zones after a change to the settings', async () => {
    const { storage, actions } = await launchStore(createCorruptStorage());
    actions.updateSettings({ onboardingDone: true });
    expect((await loadState(storage)).corruption).toMatchObject({ zonesReset: true });
  });

  test('does not return after it is dismissed', async () => {
    const { storage, actions } = await launchStore(createCorruptStorage());
    actions.dismissCorruption();
    expect((await loadState(storage)).corruption).toBeNull();
  });

  test('does not return after a failed repair is retried', async () => {
    const { storage, actions } = await launchStore(createCorruptStorage());
    storage.failsWrites = true;
    actions.dismissCorruption();
    await flushWrites();
    storage.failsWrites = false;
    actions.retryWrite();
    expect((await loadState(storage)).corruption).toBeNull();
  });
});
