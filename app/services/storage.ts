/** A persistent key-value store. AsyncStorage is the device implementation. */
export interface Storage {
  /** Resolves to null if key has never been written. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}
