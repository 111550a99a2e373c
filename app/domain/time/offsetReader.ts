import TZ_ALIAS_GROUPS from '@/assets/data/tz-aliases.json';
import TZ_FALLBACKS from '@/assets/data/tz-fallbacks.json';

import { createIntlOffsetReader, type OffsetReader } from './intlOffset';
import { MINUTES_PER_HOUR } from './units';

type TzFallback = (typeof TZ_FALLBACKS)[number];

const FIXED_OFFSET_PATTERN = /^(?:GMT|UTC)?([+-])([01]?\d|2[0-3])(?::?([0-5]\d))?$/;

const aliasGroupsByTzId = new Map(
  TZ_ALIAS_GROUPS.flatMap((group) => group.map((tzId) => [tzId, group])),
);
const fallbacksByTzId = new Map(
  TZ_FALLBACKS.flatMap((row) => listTzIdNames(row.tzId).map((tzId) => [tzId, row])),
);

/** Returns tzId, followed by its former and current names. */
export function listTzIdNames(tzId: string): string[] {
  const aliases = aliasGroupsByTzId.get(tzId) ?? [];
  return [tzId, ...aliases.filter((alias) => alias !== tzId)];
}

/** Android reports ids such as GMT+05:30 for the device, and its Intl rejects them. */
function createFixedOffsetReader(tzId: string): OffsetReader | null {
  const match = FIXED_OFFSET_PATTERN.exec(tzId);
  if (!match) return null;
  const [, sign, hours, minutes = '0'] = match;
  const magnitude = Number(hours) * MINUTES_PER_HOUR + Number(minutes);
  // Unary minus would turn a magnitude of 0 into -0.
  const offsetMinutes = sign === '-' ? 0 - magnitude : magnitude;
  return () => offsetMinutes;
}

function createDatabaseReader(tzId: string): OffsetReader | null {
  for (const name of listTzIdNames(tzId)) {
    const readOffset = createIntlOffsetReader(name);
    if (readOffset) return readOffset;
  }
  return null;
}

/** Substitutes fallbackTzId from fromUtc until untilUtc if the database predates the change. */
function applyFallback(
  row: TzFallback,
  readOffset: OffsetReader | null,
  readFallbackOffset: OffsetReader | null,
): OffsetReader | null {
  if (!readOffset || !readFallbackOffset) return readOffset ?? readFallbackOffset;

  const probeUtc = Date.parse(row.probeUtc);
  if (readOffset(probeUtc) === readFallbackOffset(probeUtc)) return readOffset;

  const fromUtc = Date.parse(row.fromUtc);
  const untilUtc = row.untilUtc === null ? Infinity : Date.parse(row.untilUtc);
  return (instant) =>
    instant >= fromUtc && instant < untilUtc ? readFallbackOffset(instant) : readOffset(instant);
}

/**
 * Returns an uncached reader for tzId, or null if the device has the zone under no name.
 * getSharedReader supplies the fallback zone's reader, so that its formatter is constructed once.
 */
export function createOffsetReader(
  tzId: string,
  getSharedReader: (tzId: string) => OffsetReader | null,
): OffsetReader | null {
  const readOffset = createFixedOffsetReader(tzId) ?? createDatabaseReader(tzId);
  const row = fallbacksByTzId.get(tzId);
  return row ? applyFallback(row, readOffset, getSharedReader(row.fallbackTzId)) : readOffset;
}
