import { containsInstant, type Interval } from '../intervals';
import type { OffsetReader } from './intlOffset';
import { createOffsetReader } from './offsetReader';
import { findTransition } from './transition';
import { MS_PER_DAY } from './units';

const readersByTzId = new Map<string, OffsetReader | null>();

function memoizeByDay(computeValue: (utcDay: number) => number): (utcDay: number) => number {
  const valuesByDay = new Map<number, number>();
  return (utcDay) => {
    let value = valuesByDay.get(utcDay);
    if (value === undefined) {
      value = computeValue(utcDay);
      valuesByDay.set(utcDay, value);
    }
    return value;
  };
}

/** No zone has two transitions in one UTC day, so equal offsets at both ends hold for the day. */
function createCachedReader(readOffset: OffsetReader): OffsetReader {
  const getMidnightOffset = memoizeByDay((utcDay) => readOffset(utcDay * MS_PER_DAY));
  const getTransition = memoizeByDay((utcDay) =>
    findTransition(readOffset, utcDay * MS_PER_DAY, (utcDay + 1) * MS_PER_DAY),
  );
  return (instant) => {
    const utcDay = Math.floor(instant / MS_PER_DAY);
    const startOffset = getMidnightOffset(utcDay);
    const endOffset = getMidnightOffset(utcDay + 1);
    return startOffset === endOffset || instant < getTransition(utcDay) ? startOffset : endOffset;
  };
}

function getCachedReader(tzId: string): OffsetReader | null {
  let cachedReader = readersByTzId.get(tzId);
  if (cachedReader === undefined) {
    const readOffset = createOffsetReader(tzId, getCachedReader);
    cachedReader = readOffset && createCachedReader(readOffset);
    readersByTzId.set(tzId, cachedReader);
  }
  return cachedReader;
}

export function isTimeZoneAvailable(tzId: string): boolean {
  return getCachedReader(tzId) !== null;
}

/** Returns the minutes by which tzId is ahead of UTC at instant. Throws if tzId is unavailable. */
export function getUtcOffsetMinutes(tzId: string, instant: number): number {
  const readOffset = getCachedReader(tzId);
  if (!readOffset) throw new RangeError(`tzId must be available on this device, received ${tzId}`);
  return readOffset(instant);
}

/** Returns the instants in range at which the offset of tzId changes, in ascending order. */
export function listTransitions(tzId: string, range: Interval): number[] {
  const readOffset: OffsetReader = (instant) => getUtcOffsetMinutes(tzId, instant);
  const transitions: number[] = [];
  for (let startUtc = range.startUtc - 1; startUtc < range.endUtc; startUtc += MS_PER_DAY) {
    if (readOffset(startUtc) === readOffset(startUtc + MS_PER_DAY)) continue;
    transitions.push(findTransition(readOffset, startUtc, startUtc + MS_PER_DAY));
  }
  return transitions.filter((instant) => containsInstant(range, instant));
}

/** Discards every formatter and offset, so that the next lookup reads the database. */
export function clearOffsetCache(): void {
  readersByTzId.clear();
}
