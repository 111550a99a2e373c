import {
  type EpochDay,
  getCalendarDate,
  getWeekday,
  WEEKDAY_ABBREVIATIONS,
} from '../time/calendar';
import { DAYS_PER_WEEK } from '../time/units';
import { getZoneDay } from '../time/wallTime';
import { formatCount, formatSign } from './text';

/** Indexed by weekday: Sunday is 0. */
export const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];
const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

/** Returns "Wed". */
export function formatWeekday(epochDay: EpochDay): string {
  return WEEKDAY_ABBREVIATIONS[getWeekday(epochDay)];
}

/** Returns "13 Jan". */
function formatDayAndMonth(epochDay: EpochDay): string {
  const { dayOfMonth, monthIndex } = getCalendarDate(epochDay);
  return `${dayOfMonth} ${MONTH_NAMES[monthIndex].slice(0, 3)}`;
}

/** Returns "Wed 13 Jan". */
export function formatShortDate(epochDay: EpochDay): string {
  return `${formatWeekday(epochDay)} ${formatDayAndMonth(epochDay)}`;
}

/** Returns "Wednesday 13 January". */
export function formatLongDate(epochDay: EpochDay): string {
  const { dayOfMonth, monthIndex } = getCalendarDate(epochDay);
  return `${WEEKDAY_NAMES[getWeekday(epochDay)]} ${dayOfMonth} ${MONTH_NAMES[monthIndex]}`;
}

/** Returns "January 2027". */
export function formatMonth(epochDay: EpochDay): string {
  const { year, monthIndex } = getCalendarDate(epochDay);
  return `${MONTH_NAMES[monthIndex]} ${year}`;
}

/** Returns "15–21 Mar 2027", or "29 Mar–4 Apr 2027" for a week that spans two months. */
export function formatWeek(weekStart: EpochDay): string {
  const weekEnd = weekStart + DAYS_PER_WEEK - 1;
  const first = getCalendarDate(weekStart);
  const last = getCalendarDate(weekEnd);
  const startText =
    first.monthIndex === last.monthIndex ? first.dayOfMonth : formatDayAndMonth(weekStart);
  return `${startText}–${formatDayAndMonth(weekEnd)} ${last.year}`;
}

/** Returns the date badge: "same day", "+1 day" or "−2 days". */
export function formatDayDifference(dayDifference: number): string {
  if (dayDifference === 0) return 'same day';
  return formatSign(dayDifference) + formatCount(Math.abs(dayDifference), 'day');
}

/** Returns "Mon", or "Mon 25 Jan" if instant is 7 or more days after now in tzId. */
export function formatUpcomingDay(tzId: string, instant: number, now: number): string {
  const day = getZoneDay(tzId, instant);
  const daysAhead = day - getZoneDay(tzId, now);
  return daysAhead < DAYS_PER_WEEK ? formatWeekday(day) : formatShortDate(day);
}
