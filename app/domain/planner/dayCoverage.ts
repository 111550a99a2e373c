import { type Interval, sumDurationMinutes } from '../intervals';
import { buildShiftIntervals, type Schedule } from '../shifts';

export interface CoverageSegment extends Interval {
  workingCount: number;
}

export interface DayCoverage {
  /** Ascending and disjoint. workingCount is positive, and differs between touching segments. */
  segments: CoverageSegment[];
  maxWorkingCount: number;
  /** The minutes in which every participant is working. */
  overlapMinutes: number;
}

/** Returns each instant at which the working count changes, with the change, in ascending order. */
function listCountChanges(participants: Schedule[], range: Interval): [number, number][] {
  const changesByInstant = new Map<number, number>();
  for (const participant of participants) {
    for (const { startUtc, endUtc } of buildShiftIntervals(participant, range)) {
      changesByInstant.set(startUtc, (changesByInstant.get(startUtc) ?? 0) + 1);
      changesByInstant.set(endUtc, (changesByInstant.get(endUtc) ?? 0) - 1);
    }
  }
  return [...changesByInstant]
    .filter(([, change]) => change !== 0)
    .sort((left, right) => left[0] - right[0]);
}

/** Returns how many participants are working in each part of range. */
export function computeDayCoverage(participants: Schedule[], range: Interval): DayCoverage {
  const segments: CoverageSegment[] = [];
  let startUtc = range.startUtc;
  let workingCount = 0;
  for (const [instant, change] of listCountChanges(participants, range)) {
    if (workingCount > 0) segments.push({ startUtc, endUtc: instant, workingCount });
    startUtc = instant;
    workingCount += change;
  }

  const overlap = segments.filter((segment) => segment.workingCount === participants.length);
  return {
    segments,
    maxWorkingCount: Math.max(0, ...segments.map((segment) => segment.workingCount)),
    overlapMinutes: sumDurationMinutes(overlap),
  };
}
