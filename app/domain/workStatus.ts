import type { Interval } from './intervals';
import { buildShift, isWorkDay, type Schedule } from './shifts';
import { MINUTES_PER_HOUR, MS_PER_MINUTE } from './time/units';
import { getZoneDay } from './time/wallTime';

export type WorkStatus =
  | { kind: 'on' }
  | { kind: 'startingSoon' | 'off'; nextStartUtc: number; minutesUntilStart: number };

const STARTING_SOON_MINUTES = 8 * MINUTES_PER_HOUR;

/** Two weeks, because a weekly shift can lie entirely inside a skipped hour. */
const LOOKAHEAD_DAYS = 14;

/** Returns the first non-empty shift that ends after instant. */
function findUnfinishedShift(schedule: Schedule, instant: number): Interval {
  const today = getZoneDay(schedule.tzId, instant);
  for (let epochDay = today - 1; epochDay <= today + LOOKAHEAD_DAYS; epochDay += 1) {
    if (!isWorkDay(schedule, epochDay)) continue;
    const shift = buildShift(schedule, epochDay);
    if (shift.endUtc > instant && shift.endUtc > shift.startUtc) return shift;
  }
  throw new RangeError(`workDays must contain a weekday, received [${schedule.workDays}]`);
}

export function getWorkStatus(schedule: Schedule, instant: number): WorkStatus {
  const { startUtc } = findUnfinishedShift(schedule, instant);
  if (startUtc <= instant) return { kind: 'on' };
  const minutesUntilStart = Math.ceil((startUtc - instant) / MS_PER_MINUTE);
  const kind = minutesUntilStart <= STARTING_SOON_MINUTES ? 'startingSoon' : 'off';
  return { kind, nextStartUtc: startUtc, minutesUntilStart };
}
