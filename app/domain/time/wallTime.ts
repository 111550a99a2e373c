import type { Interval } from '../intervals';
import { type EpochDay, getEpochDay, type WallTime } from './calendar';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from './units';
import { getOffsetSpan } from './utcOffset';

/** Greater than the magnitude of every UTC offset. */
const OFFSET_BOUND_MS = 15 * MS_PER_HOUR;

export function getWallTime(tzId: string, instant: number): WallTime {
  return instant + getOffsetSpan(tzId, instant).offsetMinutes * MS_PER_MINUTE;
}

/** Returns the calendar date in tzId at instant. */
export function getZoneDay(tzId: string, instant: number): EpochDay {
  return getEpochDay(getWallTime(tzId, instant));
}

/**
 * Returns the first instant at which tzId reads minuteOfDay on epochDay, or later. A skipped time
 * maps to the transition, and a repeated time to its first occurrence.
 */
export function resolveInstant(tzId: string, epochDay: EpochDay, minuteOfDay: number): number {
  const wallTime = epochDay * MS_PER_DAY + minuteOfDay * MS_PER_MINUTE;
  let span = getOffsetSpan(tzId, wallTime - OFFSET_BOUND_MS);
  let instant = wallTime - span.offsetMinutes * MS_PER_MINUTE;
  while (instant >= span.endUtc) {
    span = getOffsetSpan(tzId, span.endUtc);
    instant = Math.max(span.startUtc, wallTime - span.offsetMinutes * MS_PER_MINUTE);
  }
  return instant;
}

/** Returns the real extent in tzId of dayCount days from epochDay. One day is 22 to 26 hours. */
export function getDayRange(tzId: string, epochDay: EpochDay, dayCount = 1): Interval {
  return {
    startUtc: resolveInstant(tzId, epochDay, 0),
    endUtc: resolveInstant(tzId, epochDay + dayCount, 0),
  };
}
