import type { Interval } from '../intervals';
import type { ClockFormat } from '../settings';
import type { WorkingHours } from '../shifts';
import { getEpochDay, getMinuteOfDay } from '../time/calendar';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '../time/units';
import { getDayRange, getWallTime } from '../time/wallTime';
import { formatWeekday } from './date';

export function padTwoDigits(value: number): string {
  return value < 10 ? `0${value}` : `${value}`;
}

/** Returns "14:05", or "2:05" in 12h format. minuteOfDay 1440 is the end of the day. */
export function formatClockDigits(minuteOfDay: number, clockFormat: ClockFormat): string {
  const hour = Math.floor(minuteOfDay / MINUTES_PER_HOUR);
  const hourText = clockFormat === '24h' ? padTwoDigits(hour) : hour % 12 || 12;
  return `${hourText}:${padTwoDigits(minuteOfDay % MINUTES_PER_HOUR)}`;
}

export function formatDayPeriod(minuteOfDay: number): 'AM' | 'PM' {
  return minuteOfDay % MINUTES_PER_DAY < MINUTES_PER_DAY / 2 ? 'AM' : 'PM';
}

/** Returns "14:05" or "2:05 PM". */
export function formatTime(minuteOfDay: number, clockFormat: ClockFormat): string {
  const digits = formatClockDigits(minuteOfDay, clockFormat);
  return clockFormat === '24h' ? digits : `${digits} ${formatDayPeriod(minuteOfDay)}`;
}

/** Returns an axis label for hour 0 to 24: "15" or "3p". */
export function formatAxisHour(hour: number, clockFormat: ClockFormat): string {
  if (clockFormat === '24h') return padTwoDigits(hour);
  return `${hour % 12 || 12}${hour % 24 < 12 ? 'a' : 'p'}`;
}

function formatTimeRange(startMinute: number, endMinute: number, clockFormat: ClockFormat): string {
  return `${formatTime(startMinute, clockFormat)}–${formatTime(endMinute, clockFormat)}`;
}

/** Returns "09:00–17:00". */
export function formatWorkingHours(hours: WorkingHours, clockFormat: ClockFormat): string {
  return formatTimeRange(hours.workStart, hours.workEnd, clockFormat);
}

/** Returns the time in tzId at instant: "14:05". */
export function formatZoneTime(tzId: string, instant: number, clockFormat: ClockFormat): string {
  return formatTime(getMinuteOfDay(getWallTime(tzId, instant)), clockFormat);
}

/** Returns the weekday and time in tzId at instant: "Thu 09:00". */
export function formatWeekdayTime(tzId: string, instant: number, clockFormat: ClockFormat): string {
  const wallTime = getWallTime(tzId, instant);
  const time = formatTime(getMinuteOfDay(wallTime), clockFormat);
  return `${formatWeekday(getEpochDay(wallTime))} ${time}`;
}

/** Returns interval in tzId: "14:00–16:30". An interval that ends with its day ends at "24:00". */
export function formatInterval(tzId: string, interval: Interval, clockFormat: ClockFormat): string {
  const start = getWallTime(tzId, interval.startUtc);
  const isDayEnd = interval.endUtc === getDayRange(tzId, getEpochDay(start)).endUtc;
  const endMinute = isDayEnd ? MINUTES_PER_DAY : getMinuteOfDay(getWallTime(tzId, interval.endUtc));
  return formatTimeRange(getMinuteOfDay(start), endMinute, clockFormat);
}
