import type { Interval } from '../intervals';
import { computeOverlap } from '../overlap';
import type { Schedule } from '../shifts';
import type { EpochDay } from '../time/calendar';
import { DAYS_PER_WEEK } from '../time/units';
import { getDayRange } from '../time/wallTime';
import { listCandidates, type MeetingSlot } from './meetingSlots';

export interface ForecastQuery {
  zones: Schedule[];
  deviceTzId: string;
  today: EpochDay;
  durationMinutes: number;
}

/** The inputs of the outlook that stay the same for a whole device day. */
export interface Forecast {
  /** The common windows that start by the end of the 14th day after today, in ascending order. */
  windows: Interval[];
  /** The instant at which windows are clipped. */
  horizonUtc: number;
  /** Today and the next 7 days. Schedules repeat weekly, so later days offer no other fit. */
  candidateRange: Interval;
  /** Returns listCandidates for candidateRange, computed on the first call. */
  getCandidates(): MeetingSlot[];
}

const WINDOW_LOOKAHEAD_DAYS = 14;

let cache: { query: ForecastQuery; forecast: Forecast } | undefined;

function computeForecast({ zones, deviceTzId, today, durationMinutes }: ForecastQuery): Forecast {
  // The extra day holds the end of a window that crosses the last midnight.
  const extraDayRange = getDayRange(deviceTzId, today + WINDOW_LOOKAHEAD_DAYS + 1);
  const candidateRange = getDayRange(deviceTzId, today, 1 + DAYS_PER_WEEK);
  const { startUtc } = candidateRange;
  const { intervals } = computeOverlap(zones, { startUtc, endUtc: extraDayRange.endUtc });
  const candidateQuery = { participants: zones, durationMinutes, now: startUtc };
  let candidates: MeetingSlot[] | undefined;
  return {
    windows: intervals.filter((interval) => interval.startUtc < extraDayRange.startUtc),
    horizonUtc: extraDayRange.endUtc,
    candidateRange,
    getCandidates: () => (candidates ??= listCandidates(candidateQuery, candidateRange)),
  };
}

/** Compares zones by identity, because the store replaces a zone instead of mutating it. */
function isSameQuery(left: ForecastQuery, right: ForecastQuery): boolean {
  return (
    left.deviceTzId === right.deviceTzId &&
    left.today === right.today &&
    left.durationMinutes === right.durationMinutes &&
    left.zones.length === right.zones.length &&
    left.zones.every((zone, index) => zone === right.zones[index])
  );
}

/** Caches the last result, which the dashboard requests again every minute. */
export function getForecast(query: ForecastQuery): Forecast {
  if (!cache || !isSameQuery(cache.query, query)) {
    cache = { query, forecast: computeForecast(query) };
  }
  return cache.forecast;
}
