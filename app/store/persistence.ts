import type { Storage } from '@/app/services/storage';

import type { AppStore, WriteFailure } from './appStore';
import { isValueTooLarge, serializeValue, SETTINGS_KEY, ZONES_KEY } from './storageFormat';
import type { UserData } from './userData';

/** Returns the storage keys with their data, in write order. */
function listEntries({ zones, settings }: Partial<UserData>): [string, unknown][] {
  return [
    [ZONES_KEY, zones],
    [SETTINGS_KEY, settings],
  ];
}

/**
 * Writes each change of store to storage. At most one write is in flight, so an older value never
 * overwrites a newer one. savedUserData holds the fields that storage already contains.
 */
export function attachPersistence(
  store: AppStore,
  storage: Storage,
  savedUserData: Partial<UserData>,
): void {
  const savedDataByKey = new Map(listEntries(savedUserData));
  let isWriting = false;
  let isWriteRequested = false;

  /** Stops at the first failure, so the stored settings are never newer than the stored zones. */
  async function writeUnsavedKeys(): Promise<WriteFailure | null> {
    for (const [key, data] of listEntries(store.getState())) {
      if (savedDataByKey.get(key) === data) continue;
      const value = serializeValue(data);
      if (isValueTooLarge(value)) return 'tooLarge';
      try {
        await storage.setItem(key, value);
      } catch {
        return 'failed';
      }
      savedDataByKey.set(key, data);
    }
    return null;
  }

  async function requestWrite(): Promise<void> {
    isWriteRequested = true;
    if (isWriting) return;
    isWriting = true;
    while (isWriteRequested) {
      isWriteRequested = false;
      store.setState({ writeFailure: await writeUnsavedKeys() });
    }
    isWriting = false;
  }

  store.subscribe((state, previous) => {
    const isDataChanged = state.zones !== previous.zones || state.settings !== previous.settings;
    const isCorruptionDismissed = previous.corruption !== null && state.corruption === null;
    const isFailureCleared = previous.writeFailure !== null && state.writeFailure === null;

    // A corrupt value stays in storage until the user dismisses the notice or changes that key.
    if (isCorruptionDismissed) savedDataByKey.clear();
    if (isDataChanged || isCorruptionDismissed || isFailureCleared) void requestWrite();
  });
}
