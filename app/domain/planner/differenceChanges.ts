import { containsInstant, type Interval } from '../intervals';
import { type EpochDay, getEpochDay } from '../time/calendar';
import { MS_PER_DAY, MS_PER_MINUTE } from '../time/units';
import { getUtcOffsetMinutes, listTransitions } from '../time/utcOffset';

/** One zone's transition, as its residents describe it. */
export interface ClockAdjustment {
  /** The date in that zone. A transition at midnight belongs to the later date. */
  day: EpochDay;
  /** Positive if the clocks move forward. */
  minutes: number;
}

/** The minutes by which a zone is ahead of the device, before and after a change. */
export interface TimeDifference {
  beforeMinutes: number;
  afterMinutes: number;
}

/** A change of the difference between one zone and the device. At least one adjustment is set. */
export interface DifferenceChange {
  instant: number;
  zoneAdjustment: ClockAdjustment | null;
  deviceAdjustment: ClockAdjustment | null;
  difference: TimeDifference;
}

/** Transitions of a zone and of the device that are at most this far apart are one change. */
const MAX_TRANSITION_GAP_MS = MS_PER_DAY;

function findAdjustment(tzId: string, range: Interval): ClockAdjustment | null {
  const instant = listTransitions(tzId, range).at(0);
  if (instant === undefined) return null;
  const offsetBefore = getUtcOffsetMinutes(tzId, instant - 1);
  const offsetAfter = getUtcOffsetMinutes(tzId, instant);
  return {
    day: getEpochDay(instant + Math.max(offsetBefore, offsetAfter) * MS_PER_MINUTE),
    minutes: offsetAfter - offsetBefore,
  };
}

function getDifferenceMinutes(tzId: string, deviceTzId: string, instant: number): number {
  return getUtcOffsetMinutes(tzId, instant) - getUtcOffsetMinutes(deviceTzId, instant);
}

/** Returns the net effect of the group of transitions whose last one is at instant. */
function computeNetChange(tzId: string, deviceTzId: string, instant: number): DifferenceChange {
  const range = { startUtc: instant - MAX_TRANSITION_GAP_MS, endUtc: instant + 1 };
  return {
    instant,
    zoneAdjustment: findAdjustment(tzId, range),
    deviceAdjustment: findAdjustment(deviceTzId, range),
    difference: {
      beforeMinutes: getDifferenceMinutes(tzId, deviceTzId, range.startUtc - 1),
      afterMinutes: getDifferenceMinutes(tzId, deviceTzId, instant),
    },
  };
}

/** Returns the changes of the difference between tzId and the device in range, earliest first. */
export function listDifferenceChanges(
  tzId: string,
  deviceTzId: string,
  range: Interval,
): DifferenceChange[] {
  const searchRange = { startUtc: range.startUtc, endUtc: range.endUtc + MAX_TRANSITION_GAP_MS };
  const instants = listTransitions(tzId, searchRange)
    .concat(listTransitions(deviceTzId, searchRange))
    .sort((left, right) => left - right);
  return instants
    .filter((instant, index) => {
      const isLastOfGroup = (instants[index + 1] ?? Infinity) - instant > MAX_TRANSITION_GAP_MS;
      return isLastOfGroup && containsInstant(range, instant);
    })
    .map((instant) => computeNetChange(tzId, deviceTzId, instant))
    .filter(({ difference }) => difference.beforeMinutes !== difference.afterMinutes);
}
