import { intersectIntervals, type Interval, sumDurationMinutes } from './intervals';
import { buildShiftIntervals, type Schedule } from './shifts';

export interface OverlapResult {
  intervals: Interval[];
  totalMinutes: number;
}

/** Returns the parts of range in which every schedule is working. No schedules give no overlap. */
export function computeOverlap(schedules: Schedule[], range: Interval): OverlapResult {
  let intervals = schedules.length > 0 ? [range] : [];
  for (const schedule of schedules) {
    intervals = intersectIntervals(intervals, buildShiftIntervals(schedule, range));
    if (intervals.length === 0) break;
  }
  return { intervals, totalMinutes: sumDurationMinutes(intervals) };
}
