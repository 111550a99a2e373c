import { DEFAULT_SETTINGS } from '@/app/domain/settings';
import { zoneDraftSchema } from '@/app/domain/zone';
import { openStore } from '@/app/store/openStore';
import { serializeValue, SETTINGS_KEY, ZONES_KEY } from '@/app/store/storageFormat';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import { InMemoryStorage } from '@/test/fakes/InMemoryStorage';
import { createZone } from '@/test/support/builders';

export const LONDON = createZone('Europe/London', { order: 0 });
export const BERLIN = createZone('Europe/Berlin', { order: 1 });
export const TOKYO = createZone('Asia/Tokyo', { order: 2 });

export const SYDNEY_DRAFT = zoneDraftSchema.parse(createZone('Australia/Sydney'));
export const SETTINGS = { ...DEFAULT_SETTINGS, onboardingDone: true, quizDone: true };
export const QUIZ_ANSWERS = { defaultStart: 480, defaultEnd: 960, presetChosen: 'apac' };

export function createStorage({ zones = [LONDON, BERLIN, TOKYO], settings = {} } = {}) {
  return new InMemoryStorage({
    [ZONES_KEY]: serializeValue(zones),
    [SETTINGS_KEY]: serializeValue({ ...SETTINGS, ...settings }),
  });
}

/** Resolves after every write that the test has not deferred. */
export function flushWrites() {
  return new Promise((resolve) => setImmediate(resolve));
}

/** Opens a store on storage, as a launch of the app does. */
export async function launchStore(storage = createStorage()) {
  const { store } = await openStore(createFakeServices({ storage }));
  return { store, storage, actions: store.getState().actions };
}

/** Returns the state that the next launch would load from storage. */
export async function loadState(storage) {
  await flushWrites();
  const { store } = await launchStore(storage);
  return store.getState();
}

/** Returns the state that a launch loads from the default storage if key holds value. */
export function loadStateWithValue(key, value) {
  const storage = createStorage();
  storage.values.set(key, value);
  return loadState(storage);
}

export function listLabels(state) {
  return state.zones.map((zone) => zone.label);
}

/** Makes each write to storage wait. Returns the live list of functions that complete them. */
export function deferWrites(storage) {
  const pendingWrites = [];
  const setItem = storage.setItem.bind(storage);
  storage.setItem = (key, value) =>
    new Promise((resolve) => {
      pendingWrites.push(() => {
        resolve(setItem(key, value));
        return flushWrites();
      });
    });
  return pendingWrites;
}

export async function completeNewestFirst(pendingWrites) {
  while (pendingWrites.length > 0) {
    const completeWrite = pendingWrites.pop();
    await completeWrite();
  }
}
