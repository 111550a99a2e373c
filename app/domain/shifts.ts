import { intersectIntervals, type Interval, mergeIntervals } from './intervals';
import { type EpochDay, getWeekday } from './time/calendar';
import { MINUTES_PER_DAY } from './time/units';
import { getZoneDay, resolveInstant } from './time/wallTime';

/** Minutes since midnight, in steps of 15. Equal values mean a 24-hour shift. */
export interface WorkingHours {
  workStart: number;
  workEnd: number;
}

export interface Schedule extends WorkingHours {
  tzId: string;
  /** The weekdays on which a shift starts. Sunday is 0. */
  workDays: number[];
}

export const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];

export function isOvernightShift({ workStart, workEnd }: WorkingHours): boolean {
  return workEnd <= workStart;
}

/** Returns the length of the shift on a day without a transition. */
export function getShiftMinutes(hours: WorkingHours): number {
  return hours.workEnd - hours.workStart + (isOvernightShift(hours) ? MINUTES_PER_DAY : 0);
}

export function isWorkDay(schedule: Schedule, epochDay: EpochDay): boolean {
  return schedule.workDays.includes(getWeekday(epochDay));
}

/**
 * Returns the shift that starts on epochDay, regardless of workDays. It is empty if it lies inside
 * a skipped hour.
 */
export function buildShift(schedule: Schedule, epochDay: EpochDay): Interval {
  const endDay = isOvernightShift(schedule) ? epochDay + 1 : epochDay;
  return {
    startUtc: resolveInstant(schedule.tzId, epochDay, schedule.workStart),
    endUtc: resolveInstant(schedule.tzId, endDay, schedule.workEnd),
  };
}

/** Returns the working time of schedule within range: sorted, merged and clipped. */
export function buildShiftIntervals(schedule: Schedule, range: Interval): Interval[] {
  const firstDay = getZoneDay(schedule.tzId, range.startUtc) - 1;
  const lastDay = getZoneDay(schedule.tzId, range.endUtc);
  const shifts: Interval[] = [];
  for (let epochDay = firstDay; epochDay <= lastDay; epochDay += 1) {
    if (isWorkDay(schedule, epochDay)) shifts.push(buildShift(schedule, epochDay));
  }
  return intersectIntervals(mergeIntervals(shifts), [range]);
}
