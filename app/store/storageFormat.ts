import { z } from 'zod';

/** Hermes provides TextEncoder, but only the DOM and Node type libraries declare it. */
declare const TextEncoder: new () => { encode(text: string): Uint8Array };

export const ZONES_KEY = 'amberline.zones';
export const SETTINGS_KEY = 'amberline.settings';

/** AsyncStorage on Android stores a value above about 2 MB, and then fails to read it. */
export const MAX_VALUE_BYTES = 1_900_000;

const FORMAT_VERSION = 1;

const envelopeSchema = z.object({ version: z.int().min(1), data: z.unknown().optional() });

export type StoredValue =
  { status: 'current'; data: unknown } | { status: 'missing' | 'corrupt' | 'newerVersion' };

export function serializeValue(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

/** Unwraps the result of Storage.getItem. The caller validates data. */
export function deserializeValue(value: string | null): StoredValue {
  if (value === null) return { status: 'missing' };
  try {
    const { version, data } = envelopeSchema.parse(JSON.parse(value));
    return version > FORMAT_VERSION ? { status: 'newerVersion' } : { status: 'current', data };
  } catch {
    return { status: 'corrupt' };
  }
}

/** Returns true if the UTF-8 encoding of value is longer than MAX_VALUE_BYTES. */
export function isValueTooLarge(value: string): boolean {
  return new TextEncoder().encode(value).length > MAX_VALUE_BYTES;
}
