import type { Interval } from '../intervals';
import type { Participant } from '../participant';
import { buildShift, isWorkDay, type Schedule } from '../shifts';
import { MS_PER_MINUTE } from '../time/units';
import { getZoneDay } from '../time/wallTime';

/** A participant's usual hours, on a working day or on a day off. */
export interface Shift extends Interval {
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

/** Returns the minutes from startUtc to endUtc, or 0 if endUtc is earlier. */
function getPositiveMinutes(startUtc: number, endUtc: number): number {
  return endUtc > startUtc ? (endUtc - startUtc) / MS_PER_MINUTE : 0;
}

/** Returns the penalty of the slot [startUtc, endUtc) against shift. */
export function computePenalty(shift: Shift, startUtc: number, endUtc: number): number {
  const earlyMinutes = getPositiveMinutes(startUtc, shift.startUtc);
  const lateMinutes = getPositiveMinutes(shift.endUtc, endUtc);
  return EARLY_WEIGHT * earlyMinutes + lateMinutes + (shift.isDayOff ? DAY_OFF_PENALTY : 0);
}

/**
 * Returns every shift that can have the lowest penalty for a slot within range, in ascending order.
 * Touching shifts are merged if they have the same isDayOff.
 */
export function listNearbyShifts(schedule: Schedule, range: Interval): Shift[] {
  // The slot can lie in yesterday's overnight shift, whose predecessor starts a day before that.
  const firstDay = getZoneDay(schedule.tzId, range.startUtc) - 2;
  const lastDay = getZoneDay(schedule.tzId, range.endUtc) + 1;
  const shifts: Shift[] = [];
  let previous: Shift | undefined;
  for (let epochDay = firstDay; epochDay <= lastDay; epochDay += 1) {
    const { startUtc, endUtc } = buildShift(schedule, epochDay);
    const isDayOff = !isWorkDay(schedule, epochDay);
    if (previous?.endUtc === startUtc && previous.isDayOff === isDayOff) {
      previous.endUtc = endUtc;
    } else if (startUtc < endUtc) {
      previous = { startUtc, endUtc, isDayOff };
      shifts.push(previous);
    }
  }
  return shifts;
}

function getParticipantFit(participant: Participant, slot: Interval): ParticipantFit {
  const shifts = listNearbyShifts(participant, slot);
  const penalties = shifts.map((shift) => computePenalty(shift, slot.startUtc, slot.endUtc));
  const penalty = Math.min(...penalties);
  const shift = shifts[penalties.indexOf(penalty)];
  return {
    participant,
    earlyMinutes: getPositiveMinutes(slot.startUtc, shift.startUtc),
    lateMinutes: getPositiveMinutes(shift.endUtc, slot.endUtc),
    isDayOff: shift.isDayOff,
    penalty,
  };
}

/** Compares slot with each participant's shift of lowest penalty, the earliest on a tie. */
export function listParticipantFits(participants: Participant[], slot: Interval): ParticipantFit[] {
  return participants.map((participant) => getParticipantFit(participant, slot));
}
