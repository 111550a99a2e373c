import { DEFAULT_SETTINGS } from '@/app/domain/settings';
import { openStore } from '@/app/store/openStore';
import { SETTINGS_KEY, ZONES_KEY } from '@/app/store/storageFormat';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import { InMemoryStorage } from '@/test/fakes/InMemoryStorage';
import STORAGE_V1 from '@/test/fixtures/storage-v1.json';

import {
  BERLIN,
  createStorage,
  flushWrites,
  launchStore,
  listLabels,
  loadState,
  LONDON,
  TOKYO,
} from './support';

test('starts a fresh install with the defaults and no notice', async () => {
  expect(await loadState(new InMemoryStorage())).toMatchObject({
    zones: [],
    settings: DEFAULT_SETTINGS,
    corruption: null,
    writeFailure: null,
  });
});

test('opens the version 1 sample, which has no planner settings', async () => {
  const storage = new InMemoryStorage({
    [ZONES_KEY]: JSON.stringify(STORAGE_V1[ZONES_KEY]),
    [SETTINGS_KEY]: JSON.stringify(STORAGE_V1[SETTINGS_KEY]),
  });
  expect(await loadState(storage)).toMatchObject({
    zones: STORAGE_V1[ZONES_KEY].data,
    settings: {
      ...STORAGE_V1[SETTINGS_KEY].data,
      plannerDurationMinutes: 60,
      plannerExcludedIds: [],
    },
    corruption: null,
  });
});

test('sorts the zones by their order field', async () => {
  const state = await loadState(createStorage({ zones: [TOKYO, LONDON, BERLIN] }));
  expect(listLabels(state)).toEqual(['London', 'Berlin', 'Tokyo']);
});

test('keeps a zone whose tzId the device does not have', async () => {
  const zones = [{ ...LONDON, tzId: 'Mars/Olympus_Mons' }];
  expect(await loadState(createStorage({ zones }))).toMatchObject({ zones, corruption: null });
});

describe('duplicate ids', () => {
  const zones = [LONDON, { ...BERLIN, id: LONDON.id }];

  test('keeps both records and gives the second a new id', async () => {
    expect(await loadState(createStorage({ zones }))).toMatchObject({
      zones: [LONDON, { ...BERLIN, id: 'id-1' }],
      corruption: null,
    });
  });

  test('writes the new id before a setting that refers to it', async () => {
    const { storage, actions } = await launchStore(createStorage({ zones }));
    actions.updateSettings({ plannerExcludedIds: ['id-1'] });
    await flushWrites();
    expect(storage.writtenKeys).toEqual([ZONES_KEY, SETTINGS_KEY]);
  });
});

describe('failed read', () => {
  async function openWithFailingReads() {
    const storage = createStorage();
    storage.failsReads = true;
    return { storage, result: await openStore(createFakeServices({ storage })) };
  }

  test('returns readFailed', async () => {
    const { result } = await openWithFailingReads();
    expect(result).toEqual({ status: 'readFailed' });
  });

  test('writes nothing', async () => {
    const { storage } = await openWithFailingReads();
    expect(storage.writtenKeys).toEqual([]);
  });

  test('loads every zone on a retry', async () => {
    const { storage } = await openWithFailingReads();
    storage.failsReads = false;
    expect((await loadState(storage)).zones).toEqual([LONDON, BERLIN, TOKYO]);
  });
});

describe('newer format version', () => {
  async function openWithNewerVersion(key) {
    const storage = createStorage();
    storage.values.set(key, '{"version":2,"records":{}}');
    return { storage, result: await openStore(createFakeServices({ storage })) };
  }

  test.each([ZONES_KEY, SETTINGS_KEY])('in %s returns newerVersion', async (key) => {
    const { result } = await openWithNewerVersion(key);
    expect(result).toEqual({ status: 'newerVersion' });
  });

  test.each([ZONES_KEY, SETTINGS_KEY])('in %s writes nothing', async (key) => {
    const { storage } = await openWithNewerVersion(key);
    expect(storage.writtenKeys).toEqual([]);
  });

  test('takes precedence over corruption of the other key', async () => {
    const storage = new InMemoryStorage({ [ZONES_KEY]: '{', [SETTINGS_KEY]: '{"version":2}' });
    expect(await openStore(createFakeServices({ storage }))).toEqual({ status: 'newerVersion' });
  });
});
