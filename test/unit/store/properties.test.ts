import * as fc from 'fast-check';

import { MEETING_DURATIONS, settingsSchema } from '@/app/domain/settings';
import { serializeValue, SETTINGS_KEY, ZONES_KEY } from '@/app/store/storageFormat';
import { EVERY_DAY } from '@/test/support/builders';

import {
  BERLIN,
  completeNewestFirst,
  createStorage,
  deferWrites,
  flushWrites,
  launchStore,
  loadState,
  loadStateWithValue,
  LONDON,
  QUIZ_ANSWERS,
  SETTINGS,
  SYDNEY_DRAFT,
  TOKYO,
} from './support';

const minuteArbitrary = fc.nat(95).map((stepCount) => stepCount * 15);
const idArbitrary = fc.constantFrom(LONDON.id, BERLIN.id, TOKYO.id, 'id-1', 'id-2', 'me');

const draftArbitrary = fc
  .record({
    label: fc.string({ unit: 'binary', maxLength: 40 }).map((text) => text.trim() || 'Label'),
    workStart: minuteArbitrary,
    workEnd: minuteArbitrary,
    workDays: fc.subarray(EVERY_DAY, { minLength: 1 }),
  })
  .map((fields) => ({ ...SYDNEY_DRAFT, ...fields }));

/** Returns random text, random JSON, and serialized data with one substring removed. */
function createStoredStringArbitrary(data) {
  const value = serializeValue(data);
  return fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.json(),
    fc.jsonValue().map(serializeValue),
    fc
      .tuple(fc.nat(value.length), fc.nat(value.length))
      .map(([start, length]) => value.slice(0, start) + value.slice(start + length)),
  );
}

function createActionArbitrary(name, ...argumentArbitraries) {
  return fc.record({ name: fc.constant(name), args: fc.tuple(...argumentArbitraries) });
}

const settingChangesArbitrary = fc.record(
  {
    defaultStart: minuteArbitrary,
    clockFormat: fc.constantFrom('12h', '24h'),
    plannerDurationMinutes: fc.constantFrom(...MEETING_DURATIONS),
    plannerExcludedIds: fc.uniqueArray(idArbitrary),
  },
  { requiredKeys: [] },
);

const stepArbitrary = fc.record({
  action: fc.oneof(
    createActionArbitrary('addZone', draftArbitrary),
    createActionArbitrary('updateZone', idArbitrary, draftArbitrary),
    createActionArbitrary('deleteZone', idArbitrary),
    createActionArbitrary('moveZone', idArbitrary, fc.integer({ min: -1, max: 6 })),
    createActionArbitrary('updateSettings', settingChangesArbitrary),
    createActionArbitrary(
      'finishQuiz',
      fc.constant(QUIZ_ANSWERS),
      fc.option(fc.array(draftArbitrary, { maxLength: 3 })),
    ),
    createActionArbitrary('resetRegistry'),
    createActionArbitrary('retryWrite'),
  ),
  writeOutcome: fc.constantFrom('succeeded', 'failed', 'pending'),
});

test('any string in the zones key leaves the settings intact', async () => {
  await fc.assert(
    fc.asyncProperty(createStoredStringArbitrary([LONDON, BERLIN]), async (value) => {
      const { settings } = await loadStateWithValue(ZONES_KEY, value);
      expect(settings).toEqual(SETTINGS);
    }),
  );
});

test('any string in the settings key leaves the zones intact', async () => {
  await fc.assert(
    fc.asyncProperty(createStoredStringArbitrary(SETTINGS), async (value) => {
      const { zones } = await loadStateWithValue(SETTINGS_KEY, value);
      expect(zones).toEqual([LONDON, BERLIN, TOKYO]);
    }),
  );
});

test('any string in the settings key loads as valid settings', async () => {
  await fc.assert(
    fc.asyncProperty(createStoredStringArbitrary(SETTINGS), async (value) => {
      const { settings } = await loadStateWithValue(SETTINGS_KEY, value);
      expect(settingsSchema.safeParse(settings).success).toBe(true);
    }),
  );
});

test('any mix of records keeps the valid ones and counts the others', async () => {
  const entryArbitrary = fc.record({
    draft: fc.option(draftArbitrary, { freq: 2 }),
    invalidRecord: fc.jsonValue(),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(entryArbitrary), async (entries) => {
      // Every valid record has the same id, so the property covers duplicate ids too.
      const zones = entries.map(({ draft, invalidRecord }, order) =>
        draft ? { ...LONDON, ...draft, order } : invalidRecord,
      );
      const validDrafts = entries.flatMap(({ draft }) => draft ?? []);
      const state = await loadState(createStorage({ zones }));
      expect(state.zones).toMatchObject(validDrafts);
      expect(state.corruption?.droppedZoneCount ?? 0).toBe(entries.length - validDrafts.length);
    }),
  );
});

test('after any actions and write failures, one successful write restores the last state', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 20, size: 'max' }), async (steps) => {
      const { store, storage, actions } = await launchStore();
      const pendingWrites = deferWrites(storage);
      for (const { action, writeOutcome } of steps) {
        actions[action.name](...action.args);
        storage.failsWrites = writeOutcome === 'failed';
        if (writeOutcome !== 'pending') await pendingWrites.pop()?.();
      }

      storage.failsWrites = false;
      actions.retryWrite();
      await flushWrites();
      await completeNewestFirst(pendingWrites);

      const { zones, settings, writeFailure } = store.getState();
      expect(writeFailure).toBeNull();
      expect(await loadState(storage)).toMatchObject({ zones, settings, corruption: null });
    }),
  );
});
