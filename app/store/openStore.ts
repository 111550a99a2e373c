import type { Services } from '@/app/services/services';
import type { Storage } from '@/app/services/storage';

import { createAppStore, type AppStore } from './appStore';
import { parseSettings } from './parseSettings';
import { hasDuplicateIds, parseZones, replaceDuplicateIds } from './parseZones';
import { attachPersistence } from './persistence';
import { deserializeValue, SETTINGS_KEY, ZONES_KEY, type StoredValue } from './storageFormat';
import { normalizeUserData } from './userData';

export type OpenStoreResult =
  { status: 'ready'; store: AppStore } | { status: 'readFailed' } | { status: 'newerVersion' };

type StoredValues = [zonesValue: StoredValue, settingsValue: StoredValue];

/** Returns null if either read fails. */
async function readValues(storage: Storage): Promise<StoredValues | null> {
  try {
    const [zonesValue, settingsValue] = await Promise.all([
      storage.getItem(ZONES_KEY),
      storage.getItem(SETTINGS_KEY),
    ]);
    return [deserializeValue(zonesValue), deserializeValue(settingsValue)];
  } catch {
    return null;
  }
}

function restoreStore([zonesValue, settingsValue]: StoredValues, services: Services): AppStore {
  const { zones, zonesReset, droppedZoneCount } = parseZones(zonesValue);
  const { settings, settingsReset } = parseSettings(settingsValue);
  const isCorrupt = zonesReset || droppedZoneCount > 0 || settingsReset;
  const corruption = isCorrupt ? { zonesReset, droppedZoneCount, settingsReset } : null;

  const uniqueZones = replaceDuplicateIds(zones, services.idGenerator);
  const userData = normalizeUserData({ zones: uniqueZones, settings });
  const store = createAppStore(userData, corruption, services);

  // A replaced id must reach storage before any setting that refers to it.
  const savedUserData = hasDuplicateIds(zones) ? { settings: userData.settings } : userData;
  attachPersistence(store, services.storage, savedUserData);
  return store;
}

/** Loads and validates storage, and returns a store that persists its changes. Writes nothing. */
export async function openStore(services: Services): Promise<OpenStoreResult> {
  const values = await readValues(services.storage);
  if (values === null) return { status: 'readFailed' };
  if (values.some((value) => value.status === 'newerVersion')) return { status: 'newerVersion' };
  return { status: 'ready', store: restoreStore(values, services) };
}
