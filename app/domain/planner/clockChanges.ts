import type { Interval } from '../intervals';
import type { EpochDay } from '../time/calendar';
import { DAYS_PER_WEEK, MS_PER_DAY, MS_PER_WEEK } from '../time/units';
import { getDayRange } from '../time/wallTime';
import type { Zone } from '../zone';
import {
  type ClockAdjustment,
  type DifferenceChange,
  listDifferenceChanges,
  type TimeDifference,
} from './differenceChanges';

/** One notice: the zones whose difference from the device changes by the same adjustments. */
export interface ClockChange {
  /** Depends only on the two adjustments, so it is the same in every list. */
  key: string;
  /** Distinct names, in zone order. */
  cityNames: string[];
  zoneAdjustment: ClockAdjustment | null;
  deviceAdjustment: ClockAdjustment | null;
  /** null unless all zones share it. */
  difference: TimeDifference | null;
  /** The date on which a temporary difference ends. null unless all zones share it. */
  untilDay: EpochDay | null;
}

interface ClockChangeQuery {
  zones: Pick<Zone, 'tzId' | 'cityName'>[];
  deviceTzId: string;
}

interface ZoneChange extends DifferenceChange {
  key: string;
  untilDay: EpochDay | null;
  /** The end of a temporary difference, or else one week after the change. */
  expiryUtc: number;
}

/** A difference that changes again within this time is temporary. */
const MAX_TEMPORARY_MS = 30 * MS_PER_DAY;

function serializeAdjustment(adjustment: ClockAdjustment | null): string {
  return adjustment ? `${adjustment.day}:${adjustment.minutes}` : 'none';
}

function listZoneChanges(tzId: string, deviceTzId: string, range: Interval): ZoneChange[] {
  return listDifferenceChanges(tzId, deviceTzId, range).map((change) => {
    const nextRange = { startUtc: change.instant + 1, endUtc: change.instant + MAX_TEMPORARY_MS };
    const next = listDifferenceChanges(tzId, deviceTzId, nextRange).at(0);
    return {
      ...change,
      key: [change.zoneAdjustment, change.deviceAdjustment].map(serializeAdjustment).join('/'),
      untilDay: (next?.deviceAdjustment ?? next?.zoneAdjustment)?.day ?? null,
      expiryUtc: next?.instant ?? change.instant + MS_PER_WEEK,
    };
  });
}

/** Combines changes that have the same key. */
function mergeChanges(changes: ZoneChange[], cityNames: string[]): ClockChange {
  const { key, zoneAdjustment, deviceAdjustment, difference, untilDay } = changes[0];
  const isDifferenceShared = changes.every(
    (change) => change.difference.afterMinutes === difference.afterMinutes,
  );
  return {
    key,
    cityNames,
    zoneAdjustment,
    deviceAdjustment,
    difference: isDifferenceShared ? difference : null,
    untilDay: changes.every((change) => change.untilDay === untilDay) ? untilDay : null,
  };
}

/** Calls listChanges once per distinct tzId, and returns one notice per key, earliest first. */
function groupChanges(
  zones: ClockChangeQuery['zones'],
  listChanges: (tzId: string) => ZoneChange[],
): ClockChange[] {
  const changesByTzId = new Map<string, ZoneChange[]>();
  const groupsByKey = new Map<string, { changes: ZoneChange[]; cityNames: Set<string> }>();
  for (const { tzId, cityName } of zones) {
    const changes = changesByTzId.get(tzId) ?? listChanges(tzId);
    changesByTzId.set(tzId, changes);
    for (const change of changes) {
      const group = groupsByKey.get(change.key) ?? { changes: [], cityNames: new Set() };
      group.changes.push(change);
      group.cityNames.add(cityName);
      groupsByKey.set(change.key, group);
    }
  }
  return [...groupsByKey.values()]
    .sort((left, right) => left.changes[0].instant - right.changes[0].instant)
    .map(({ changes, cityNames }) => mergeChanges(changes, [...cityNames]));
}

/** Returns the changes in the 7 days after now. */
export function listUpcomingClockChanges({
  zones,
  deviceTzId,
  now,
}: ClockChangeQuery & { now: number }): ClockChange[] {
  const range = { startUtc: now + 1, endUtc: now + 1 + MS_PER_WEEK };
  return groupChanges(zones, (tzId) => listZoneChanges(tzId, deviceTzId, range));
}

/**
 * Returns the changes that affect the 7 days from weekStart. A temporary difference affects every
 * week that it lasts, and any other change its own week and the next.
 */
export function listWeekClockChanges({
  zones,
  deviceTzId,
  weekStart,
}: ClockChangeQuery & { weekStart: EpochDay }): ClockChange[] {
  const week = getDayRange(deviceTzId, weekStart, DAYS_PER_WEEK);
  const range = { startUtc: week.startUtc - MAX_TEMPORARY_MS, endUtc: week.endUtc };
  return groupChanges(zones, (tzId) =>
    listZoneChanges(tzId, deviceTzId, range).filter(({ expiryUtc }) => expiryUtc > week.startUtc),
  );
}
