import { MS_PER_MINUTE } from './time/units';

/** The half-open range [startUtc, endUtc), in epoch milliseconds. */
export interface Interval {
  startUtc: number;
  endUtc: number;
}

export function getDurationMinutes({ startUtc, endUtc }: Interval): number {
  return (endUtc - startUtc) / MS_PER_MINUTE;
}

export function sumDurationMinutes(intervals: Interval[]): number {
  return intervals.reduce((sum, interval) => sum + getDurationMinutes(interval), 0);
}

export function containsInstant({ startUtc, endUtc }: Interval, instant: number): boolean {
  return startUtc <= instant && instant < endUtc;
}

/** Joins the intervals that touch or overlap. sortedIntervals must ascend by startUtc. */
export function mergeIntervals(sortedIntervals: Interval[]): Interval[] {
  const merged: Interval[] = [];
  for (const { startUtc, endUtc } of sortedIntervals) {
    const last = merged.at(-1);
    if (last && startUtc <= last.endUtc) last.endUtc = Math.max(last.endUtc, endUtc);
    else merged.push({ startUtc, endUtc });
  }
  return merged;
}

/** Returns the instants that are in both lists. Each list must be sorted and disjoint. */
export function intersectIntervals(left: Interval[], right: Interval[]): Interval[] {
  const intersection: Interval[] = [];
  let leftIndex = 0;
  let rightIndex = 0;
  while (leftIndex < left.length && rightIndex < right.length) {
    const startUtc = Math.max(left[leftIndex].startUtc, right[rightIndex].startUtc);
    const endUtc = Math.min(left[leftIndex].endUtc, right[rightIndex].endUtc);
    if (startUtc < endUtc) intersection.push({ startUtc, endUtc });
    if (left[leftIndex].endUtc === endUtc) leftIndex += 1;
    else rightIndex += 1;
  }
  return intersection;
}
