import { getEpochDay, getMinuteOfDay, getWeekday, WEEKDAY_ABBREVIATIONS } from './calendar';
import { DAYS_PER_WEEK, MINUTES_PER_DAY, MINUTES_PER_HOUR } from './units';

/** Returns a zone's UTC offset in minutes at an instant in epoch milliseconds. */
export type OffsetReader = (instant: number) => number;

const WEEKDAY_PATTERN = new RegExp(WEEKDAY_ABBREVIATIONS.join('|'));
const TIME_PATTERN = /(\d{1,2}):(\d{2})(?:\s*([AP])M)?/;

/**
 * Returns the offset between text, a zone's weekday and time at instant, and UTC.
 * Hermes can print midnight as hour 24, and can add AM/PM despite hourCycle.
 */
export function parseOffsetMinutes(text: string, instant: number): number {
  const weekdayMatch = WEEKDAY_PATTERN.exec(text);
  const timeMatch = TIME_PATTERN.exec(text);
  if (!weekdayMatch || !timeMatch) {
    throw new Error(`text must contain a weekday and a time, received "${text}"`);
  }

  const [, hourText, minuteText, period] = timeMatch;
  const hour = (Number(hourText) % (period ? 12 : 24)) + (period === 'P' ? 12 : 0);
  const minuteOfDay = hour * MINUTES_PER_HOUR + Number(minuteText);

  const weekday = WEEKDAY_ABBREVIATIONS.indexOf(weekdayMatch[0]);
  const daysAhead = (weekday - getWeekday(getEpochDay(instant)) + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const dayDifference = daysAhead > 1 ? daysAhead - DAYS_PER_WEEK : daysAhead;

  return dayDifference * MINUTES_PER_DAY + minuteOfDay - getMinuteOfDay(instant);
}

/**
 * Returns a reader of the device's time zone database, or null if it lacks tzId.
 * It formats the weekday instead of the date, so the user's calendar has no effect.
 */
export function createIntlOffsetReader(tzId: string): OffsetReader | null {
  try {
    const formatter = new Intl.DateTimeFormat('en-US', {
      timeZone: tzId,
      weekday: 'short',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
    return (instant) => parseOffsetMinutes(formatter.format(instant), instant);
  } catch (error) {
    if (error instanceof RangeError) return null;
    throw error;
  }
}
