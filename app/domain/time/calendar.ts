import { DAYS_PER_WEEK, MS_PER_DAY, MS_PER_MINUTE } from './units';

/** A calendar date, as the number of days since 1970-01-01. */
export type EpochDay = number;

/** A clock reading, as the epoch milliseconds at which a UTC clock has the same reading. */
export type WallTime = number;

export interface CalendarDate {
  year: number;
  /** January is 0. */
  monthIndex: number;
  dayOfMonth: number;
}

/** Indexed by weekday: Sunday is 0. */
export const WEEKDAY_ABBREVIATIONS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
export const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

/** 1970-01-01 was a Thursday. */
const EPOCH_WEEKDAY = 4;

export function getEpochDay(wallTime: WallTime): EpochDay {
  return Math.floor(wallTime / MS_PER_DAY);
}

/** Returns the whole minutes since midnight, 0 to 1439. */
export function getMinuteOfDay(wallTime: WallTime): number {
  return Math.floor((wallTime - getEpochDay(wallTime) * MS_PER_DAY) / MS_PER_MINUTE);
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(epochDay: EpochDay): number {
  return ((epochDay % DAYS_PER_WEEK) + DAYS_PER_WEEK + EPOCH_WEEKDAY) % DAYS_PER_WEEK;
}

/** Returns the Monday on or before epochDay. */
export function getWeekStart(epochDay: EpochDay): EpochDay {
  return epochDay - WEEKDAYS_FROM_MONDAY.indexOf(getWeekday(epochDay));
}

export function listWeekDays(weekStart: EpochDay): EpochDay[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => weekStart + index);
}

export function getCalendarDate(epochDay: EpochDay): CalendarDate {
  const date = new Date(epochDay * MS_PER_DAY);
  return {
    year: date.getUTCFullYear(),
    monthIndex: date.getUTCMonth(),
    dayOfMonth: date.getUTCDate(),
  };
}

/** Returns the first day of the month that is monthOffset months after the month of epochDay. */
export function getMonthStart(epochDay: EpochDay, monthOffset = 0): EpochDay {
  const { year, monthIndex } = getCalendarDate(epochDay);
  return getEpochDay(Date.UTC(year, monthIndex + monthOffset, 1));
}
