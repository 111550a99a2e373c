import { MAX_VALUE_BYTES, SETTINGS_KEY, ZONES_KEY } from '@/app/store/storageFormat';
import { InMemoryStorage } from '@/test/fakes/InMemoryStorage';

import {
  BERLIN,
  completeNewestFirst,
  createStorage,
  deferWrites,
  flushWrites,
  launchStore,
  listLabels,
  loadState,
  LONDON,
  QUIZ_ANSWERS,
  SYDNEY_DRAFT,
  TOKYO,
} from './support';

test('starts the write before the action returns', async () => {
  const { storage, actions } = await launchStore();
  actions.addZone(SYDNEY_DRAFT);
  expect(storage.values.get(ZONES_KEY)).toContain('Sydney');
});

test('writes only the key that changed', async () => {
  const { storage, actions } = await launchStore();
  actions.updateSettings({ keepAwake: true });
  await flushWrites();
  expect(storage.writtenKeys).toEqual([SETTINGS_KEY]);
});

test('writes the zones before the settings', async () => {
  const { storage, actions } = await launchStore();
  actions.finishQuiz(QUIZ_ANSWERS, [SYDNEY_DRAFT]);
  await flushWrites();
  expect(storage.writtenKeys).toEqual([ZONES_KEY, SETTINGS_KEY]);
});

test('writes nothing when cursorMinute changes', async () => {
  const { storage, actions } = await launchStore();
  actions.setCursorMinute(900);
  await flushWrites();
  expect(storage.writtenKeys).toEqual([]);
});

describe('failed write', () => {
  /** Returns a store whose write of Sydney has failed, on a storage that works again. */
  async function launchWithUnsavedZone() {
    const { store, storage, actions } = await launchStore();
    storage.failsWrites = true;
    actions.addZone(SYDNEY_DRAFT);
    await flushWrites();
    storage.failsWrites = false;
    return { store, storage, actions };
  }

  test('sets writeFailure', async () => {
    const { store } = await launchWithUnsavedZone();
    expect(store.getState().writeFailure).toBe('failed');
  });

  test('keeps the change in memory', async () => {
    const { store } = await launchWithUnsavedZone();
    expect(listLabels(store.getState())).toContain('Sydney');
  });

  test('is repeated by retryWrite', async () => {
    const { storage, actions } = await launchWithUnsavedZone();
    actions.retryWrite();
    expect(listLabels(await loadState(storage))).toContain('Sydney');
  });

  test('sets writeFailure again when the retry fails', async () => {
    const { store, storage, actions } = await launchWithUnsavedZone();
    storage.failsWrites = true;
    actions.retryWrite();
    await flushWrites();
    expect(store.getState().writeFailure).toBe('failed');
  });

  test('is repeated by a change to the other key', async () => {
    const { storage, actions } = await launchWithUnsavedZone();
    actions.updateSettings({ keepAwake: true });
    expect(listLabels(await loadState(storage))).toContain('Sydney');
  });

  test('clears writeFailure after the next successful write', async () => {
    const { store, actions } = await launchWithUnsavedZone();
    actions.updateSettings({ keepAwake: true });
    await flushWrites();
    expect(store.getState().writeFailure).toBeNull();
  });

  test('does not store quizDone when the preset zones were not stored', async () => {
    const { storage, actions } = await launchStore(new InMemoryStorage());
    jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('SQLITE_FULL'));
    actions.finishQuiz(QUIZ_ANSWERS, [SYDNEY_DRAFT]);
    expect((await loadState(storage)).settings.quizDone).toBe(false);
  });
});

describe('slow writes', () => {
  async function deleteEveryZoneSlowly() {
    const { storage, actions } = await launchStore();
    const pendingWrites = deferWrites(storage);
    for (const zone of [LONDON, BERLIN, TOKYO]) actions.deleteZone(zone.id);
    await completeNewestFirst(pendingWrites);
    return storage;
  }

  test('store the last state when storage completes the newest write first', async () => {
    const storage = await deleteEveryZoneSlowly();
    expect((await loadState(storage)).zones).toEqual([]);
  });

  test('combine the changes made during a write into one further write', async () => {
    const storage = await deleteEveryZoneSlowly();
    expect(storage.writtenKeys).toEqual([ZONES_KEY, ZONES_KEY]);
  });
});

describe('interruption between the two keys', () => {
  test('of finishQuiz keeps the preset zones and leaves the quiz open', async () => {
    const { storage, actions } = await launchStore(new InMemoryStorage());
    const pendingWrites = deferWrites(storage);
    actions.finishQuiz(QUIZ_ANSWERS, [SYDNEY_DRAFT]);
    const [completeZonesWrite] = pendingWrites;
    await completeZonesWrite();
    expect(await loadState(storage)).toMatchObject({
      zones: [SYDNEY_DRAFT],
      settings: { quizDone: false },
      corruption: null,
    });
  });

  test('of deleteZone leaves no reference to the deleted zone', async () => {
    const settings = { plannerExcludedIds: [BERLIN.id] };
    const { storage, actions } = await launchStore(createStorage({ settings }));
    const pendingWrites = deferWrites(storage);
    actions.deleteZone(BERLIN.id);
    const [completeZonesWrite] = pendingWrites;
    await completeZonesWrite();
    expect(await loadState(storage)).toMatchObject({
      settings: { plannerExcludedIds: [] },
      corruption: null,
    });
  });
});

describe('value too large for Android to read', () => {
  const oversizedDraft = { ...SYDNEY_DRAFT, cityName: 'a'.repeat(MAX_VALUE_BYTES) };

  test.each([
    { character: 'a', expected: null },
    { character: '東', expected: 'tooLarge' },
  ])(
    'counts UTF-8 bytes: 700,000 × $character gives writeFailure $expected',
    async ({ character, expected }) => {
      const { store, actions } = await launchStore();
      actions.addZone({ ...SYDNEY_DRAFT, cityName: character.repeat(700_000) });
      await flushWrites();
      expect(store.getState().writeFailure).toBe(expected);
    },
  );

  test('leaves the previous value in storage', async () => {
    const { storage, actions } = await launchStore();
    actions.addZone(oversizedDraft);
    expect((await loadState(storage)).zones).toEqual([LONDON, BERLIN, TOKYO]);
  });

  test('clears writeFailure when a deletion makes the value fit', async () => {
    const { store, actions } = await launchStore();
    actions.addZone(oversizedDraft);
    await flushWrites();
    actions.deleteZone('id-1');
    await flushWrites();
    expect(store.getState().writeFailure).toBeNull();
  });
});
