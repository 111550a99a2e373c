import type { Interval } from './intervals';
import { computeOverlap, type OverlapResult } from './overlap';
import type { Participant } from './participant';
import { type EpochDay, getMinuteOfDay } from './time/calendar';
import { MINUTES_PER_HOUR, MS_PER_MINUTE, STEP_MINUTES, STEP_MS } from './time/units';
import { getDayRange, getWallTime } from './time/wallTime';

/** One day in the device zone, with the overlap of participants on that day. */
export interface TimelineDay {
  deviceTzId: string;
  range: Interval;
  participants: Participant[];
  overlap: OverlapResult;
}

export interface HourTick {
  /** The clock reading, 0 to 24. */
  hour: number;
  instant: number;
  hasLabel: boolean;
}

export function createTimelineDay(
  participants: Participant[],
  deviceTzId: string,
  epochDay: EpochDay,
): TimelineDay {
  const range = getDayRange(deviceTzId, epochDay);
  return { deviceTzId, range, participants, overlap: computeOverlap(participants, range) };
}

/** Floors elapsedMinutes to a 15-minute step and clamps it to a day of dayMinutes. */
export function snapCursorMinute(elapsedMinutes: number, dayMinutes: number): number {
  'worklet';
  const snappedMinute = Math.floor(elapsedMinutes / STEP_MINUTES) * STEP_MINUTES;
  return Math.min(Math.max(snappedMinute, 0), dayMinutes - STEP_MINUTES);
}

/** cursorMinute counts elapsed minutes, which differ from the clock after a transition. */
export function getCursorInstant(dayRange: Interval, cursorMinute: number): number {
  return dayRange.startUtc + cursorMinute * MS_PER_MINUTE;
}

export function getCursorMinute(dayRange: Interval, instant: number): number {
  return (instant - dayRange.startUtc) / MS_PER_MINUTE;
}

/**
 * Returns each instant of dayRange at which tzId reads a whole hour. Multiples of labelStepHours
 * have a label, on their first occurrence only.
 */
export function listHourTicks(
  tzId: string,
  dayRange: Interval,
  labelStepHours: number,
): HourTick[] {
  const ticks: HourTick[] = [];
  for (let instant = dayRange.startUtc; instant < dayRange.endUtc; instant += STEP_MS) {
    const hour = getMinuteOfDay(getWallTime(tzId, instant)) / MINUTES_PER_HOUR;
    if (!Number.isInteger(hour)) continue;
    const isRepeated = ticks.some((tick) => tick.hour === hour);
    ticks.push({ hour, instant, hasLabel: hour % labelStepHours === 0 && !isRepeated });
  }
  return [...ticks, { hour: 24, instant: dayRange.endUtc, hasLabel: true }];
}
