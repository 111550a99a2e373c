import type { Storage } from '@/app/services/storage';

export class InMemoryStorage implements Storage {
  readonly values: Map<string, string>;
  /** The key of each successful write, in order. */
  writtenKeys: string[] = [];
  failsReads = false;
  failsWrites = false;

  constructor(initialValues: Record<string, string> = {}) {
    this.values = new Map(Object.entries(initialValues));
  }

  async getItem(key: string): Promise<string | null> {
    if (this.failsReads) throw new Error(`Cannot read ${key}: failsReads is true`);
    return this.values.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    if (this.failsWrites) throw new Error(`Cannot write ${key}: failsWrites is true`);
    this.values.set(key, value);
    this.writtenKeys.push(key);
  }
}
