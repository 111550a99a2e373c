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
const SAME_NIGHT_MS = MS_PER_DAY;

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

/** Describes the net effect of the night whose last transition is at instant. */
function describeChange(tzId: string, deviceTzId: string, instant: number): DifferenceChange {
  const night = { startUtc: instant - SAME_NIGHT_MS, endUtc: instant + 1 };
  const getDifference = (at: number): number =>
    getUtcOffsetMinutes(tzId, at) - getUtcOffsetMinutes(deviceTzId, at);
  return {
    instant,
    zoneAdjustment: findAdjustment(tzId, night),
    deviceAdjustment: findAdjustment(deviceTzId, night),
    difference: {
      beforeMinutes: getDifference(night.startUtc - 1),
      afterMinutes: getDifference(instant),
    },
  };
}

/** Returns the changes of the difference between tzId and the device in range, earliest first. */
export function listDifferenceChanges(
  tzId: string,
  deviceTzId: string,
  range: Interval,
): DifferenceChange[] {
  const searchRange = { startUtc: range.startUtc, endUtc: range.endUtc + SAME_NIGHT_MS };
  const instants = listTransitions(tzId, searchRange)
    .concat(listTransitions(deviceTzId, searchRange))
    .sort((left, right) => left - right);
  return instants
    .filter((instant, index) => {
      const isLastOfNight = (instants[index + 1] ?? Infinity) - instant > SAME_NIGHT_MS;
      return isLastOfNight && containsInstant(range, instant);
    })
    .map((instant) => describeChange(tzId, deviceTzId, instant))
    .filter(({ difference }) => difference.beforeMinutes !== difference.afterMinutes);
}
