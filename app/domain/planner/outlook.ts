import type { Interval } from '../intervals';
import type { Schedule } from '../shifts';
import type { EpochDay } from '../time/calendar';
import { getZoneDay } from '../time/wallTime';
import { type Forecast, getForecast } from './forecast';
import { listLocalMinima } from './meetingSlots';

export interface Outlook {
  kind: 'alwaysOpen' | 'open' | 'startsToday' | 'next' | 'closestFit';
  /** The device day on which the planner opens. */
  day: EpochDay;
  /** The remaining part of the common window, or the slot of the closest fit. */
  interval: Interval;
  now: number;
}

export interface OutlookQuery {
  zones: Schedule[];
  deviceTzId: string;
  now: number;
  /** The length of the closest fit. A common window of any length takes precedence. */
  durationMinutes: number;
}

function findCommonWindow(forecast: Forecast, deviceTzId: string, now: number): Outlook | null {
  const window = forecast.windows.find(({ endUtc }) => endUtc > now);
  if (!window) return null;

  const interval = { startUtc: Math.max(now, window.startUtc), endUtc: window.endUtc };
  const day = getZoneDay(deviceTzId, interval.startUtc);
  if (day > getZoneDay(deviceTzId, now)) return { kind: 'next', day, interval, now };
  if (interval.startUtc > now) return { kind: 'startsToday', day, interval, now };
  if (interval.endUtc < forecast.horizonUtc) return { kind: 'open', day, interval, now };
  return { kind: 'alwaysOpen', day, interval, now };
}

function findClosestFit(forecast: Forecast, deviceTzId: string, now: number): Outlook | null {
  const candidates = forecast.getCandidates().filter(({ startUtc }) => startUtc >= now);
  const interval = listLocalMinima(candidates, forecast.candidateRange).at(0);
  if (!interval) return null;
  return { kind: 'closestFit', day: getZoneDay(deviceTzId, interval.startUtc), interval, now };
}

/** Returns the next common window of zones, or else their closest fit. No zones give null. */
export function getOverlapOutlook(query: OutlookQuery): Outlook | null {
  const { deviceTzId, now } = query;
  const forecast = getForecast({ ...query, today: getZoneDay(deviceTzId, now) });
  return findCommonWindow(forecast, deviceTzId, now) ?? findClosestFit(forecast, deviceTzId, now);
}
