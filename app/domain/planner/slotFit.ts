import { getDurationMinutes, type Interval } from '../intervals';
import type { Participant } from '../participant';
import { buildShift, isWorkDay, type Schedule } from '../shifts';
import { MS_PER_MINUTE } from '../time/units';
import { getZoneDay } from '../time/wallTime';

/** A participant's usual hours, on a working day or on a day off, in minutes from an origin. */
export interface RelativeShift {
  startMinute: number;
  endMinute: number;
  isDayOff: boolean;
}

export interface ParticipantFit {
  participant: Participant;
  earlyMinutes: number;
  lateMinutes: number;
  isDayOff: boolean;
  penalty: number;
}

export const DAY_OFF_PENALTY = 480;
const EARLY_WEIGHT = 2;

function getEarlyMinutes(shift: RelativeShift, startMinute: number): number {
  return startMinute < shift.startMinute ? shift.startMinute - startMinute : 0;
}

function getLateMinutes(shift: RelativeShift, endMinute: number): number {
  return endMinute > shift.endMinute ? endMinute - shift.endMinute : 0;
}

/** Returns the penalty of the slot [startMinute, endMinute), which has the origin of shift. */
export function computePenalty(
  shift: RelativeShift,
  startMinute: number,
  endMinute: number,
): number {
  return (
    EARLY_WEIGHT * getEarlyMinutes(shift, startMinute) +
    getLateMinutes(shift, endMinute) +
    (shift.isDayOff ? DAY_OFF_PENALTY : 0)
  );
}

/**
 * Returns every shift that can have the lowest penalty for a slot within range, in ascending order
 * and with range.startUtc as the origin. Touching shifts are merged if they have the same isDayOff.
 */
export function listNearbyShifts(schedule: Schedule, range: Interval): RelativeShift[] {
  // The slot can lie in yesterday's overnight shift, whose predecessor starts a day before that.
  const firstDay = getZoneDay(schedule.tzId, range.startUtc) - 2;
  const lastDay = getZoneDay(schedule.tzId, range.endUtc) + 1;
  const shifts: RelativeShift[] = [];
  let previous: RelativeShift | undefined;
  for (let epochDay = firstDay; epochDay <= lastDay; epochDay += 1) {
    const { startUtc, endUtc } = buildShift(schedule, epochDay);
    const startMinute = (startUtc - range.startUtc) / MS_PER_MINUTE;
    const endMinute = (endUtc - range.startUtc) / MS_PER_MINUTE;
    const isDayOff = !isWorkDay(schedule, epochDay);
    if (previous?.endMinute === startMinute && previous.isDayOff === isDayOff) {
      previous.endMinute = endMinute;
    } else if (startMinute < endMinute) {
      previous = { startMinute, endMinute, isDayOff };
      shifts.push(previous);
    }
  }
  return shifts;
}

function getParticipantFit(participant: Participant, slot: Interval): ParticipantFit {
  const durationMinutes = getDurationMinutes(slot);
  const shifts = listNearbyShifts(participant, slot);
  const penalties = shifts.map((shift) => computePenalty(shift, 0, durationMinutes));
  const penalty = Math.min(...penalties);
  const shift = shifts[penalties.indexOf(penalty)];
  return {
    participant,
    earlyMinutes: getEarlyMinutes(shift, 0),
    lateMinutes: getLateMinutes(shift, durationMinutes),
    isDayOff: shift.isDayOff,
    penalty,
  };
}

/** Compares slot with each participant's shift of lowest penalty, the earliest on a tie. */
export function listParticipantFits(participants: Participant[], slot: Interval): ParticipantFit[] {
  return participants.map((participant) => getParticipantFit(participant, slot));
}
