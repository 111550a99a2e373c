import type { Interval } from '../intervals';
import type { OverlapResult } from '../overlap';
import type { ClockFormat } from '../settings';
import { formatDuration } from './duration';
import { formatInterval } from './time';

/** Returns "00:00–02:00, 23:00–24:00". */
export function formatIntervals(
  tzId: string,
  intervals: Interval[],
  clockFormat: ClockFormat,
): string {
  return intervals.map((interval) => formatInterval(tzId, interval, clockFormat)).join(', ');
}

/** Returns "Overlap 14:00–16:30 local (2h 30m)" or "No common window today". */
export function formatOverlap(
  deviceTzId: string,
  overlap: OverlapResult,
  clockFormat: ClockFormat,
): string {
  if (overlap.intervals.length === 0) return 'No common window today';
  const windows = formatIntervals(deviceTzId, overlap.intervals, clockFormat);
  return `Overlap ${windows} local (${formatDuration(overlap.totalMinutes)})`;
}
