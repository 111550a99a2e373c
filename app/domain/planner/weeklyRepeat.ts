import type { Interval } from '../intervals';
import type { Participant } from '../participant';
import { type EpochDay, getEpochDay, getMinuteOfDay } from '../time/calendar';
import { DAYS_PER_WEEK, MS_PER_WEEK } from '../time/units';
import { getWallTime, resolveInstant } from '../time/wallTime';

export interface WeeklyChange {
  /** The device day of the occurrence. */
  day: EpochDay;
  startUtc: number;
  /** The start of the occurrence one week earlier. */
  previousStartUtc: number;
  /** The participants whose local time differs between the two occurrences. Never empty. */
  participants: Participant[];
}

export interface WeeklyRepeatQuery {
  participants: Participant[];
  deviceTzId: string;
  slot: Interval;
}

export const REPEAT_WEEK_COUNT = 26;

/**
 * Repeats slot weekly at its device wall time, and returns the occurrences at which a participant's
 * local time changes.
 */
export function listWeeklyChanges({
  participants,
  deviceTzId,
  slot,
}: WeeklyRepeatQuery): WeeklyChange[] {
  const deviceWallTime = getWallTime(deviceTzId, slot.startUtc);
  const tzIds = [...new Set(participants.map(({ tzId }) => tzId))];
  const changes: WeeklyChange[] = [];
  let previousStartUtc = slot.startUtc;
  for (let week = 1; week <= REPEAT_WEEK_COUNT; week += 1) {
    const day = getEpochDay(deviceWallTime) + week * DAYS_PER_WEEK;
    const startUtc = resolveInstant(deviceTzId, day, getMinuteOfDay(deviceWallTime));
    const changedTzIds = new Set(
      tzIds.filter(
        (tzId) => getWallTime(tzId, startUtc) - getWallTime(tzId, previousStartUtc) !== MS_PER_WEEK,
      ),
    );
    if (changedTzIds.size > 0) {
      const affected = participants.filter(({ tzId }) => changedTzIds.has(tzId));
      changes.push({ day, startUtc, previousStartUtc, participants: affected });
    }
    previousStartUtc = startUtc;
  }
  return changes;
}
