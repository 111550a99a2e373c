import { formatShortDate, formatWeekday } from '../format/date';
import { formatDuration } from '../format/duration';
import { formatInterval, formatZoneTime } from '../format/time';
import { getDurationMinutes, type Interval } from '../intervals';
import type { ClockFormat } from '../settings';
import type { Schedule } from '../shifts';
import type { EpochDay } from '../time/calendar';
import { DAYS_PER_WEEK, MINUTES_PER_DAY, MS_PER_MINUTE } from '../time/units';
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

/** Returns "Mon", or "Mon 25 Jan" if instant is 7 or more device days after now. */
function formatUpcomingDay(deviceTzId: string, instant: number, now: number): string {
  const day = getZoneDay(deviceTzId, instant);
  const daysAhead = day - getZoneDay(deviceTzId, now);
  return daysAhead < DAYS_PER_WEEK ? formatWeekday(day) : formatShortDate(day);
}

/** Returns the dashboard's detail line, such as "Next Mon 14:00–17:00 local". */
export function formatOutlook(
  { kind, interval, now }: Outlook,
  deviceTzId: string,
  clockFormat: ClockFormat,
): string {
  const getMinutesUntil = (instant: number): number => Math.ceil((instant - now) / MS_PER_MINUTE);
  const formatDay = (instant: number): string => formatUpcomingDay(deviceTzId, instant, now);
  const formatTime = (instant: number): string => formatZoneTime(deviceTzId, instant, clockFormat);
  const { startUtc, endUtc } = interval;
  const times = formatInterval(deviceTzId, interval, clockFormat);

  switch (kind) {
    case 'alwaysOpen':
      return 'Open now · around the clock';
    case 'open':
      return getMinutesUntil(endUtc) < MINUTES_PER_DAY
        ? `Open now · ${formatDuration(getMinutesUntil(endUtc))} left`
        : `Open now · until ${formatDay(endUtc)} ${formatTime(endUtc)} local`;
    case 'startsToday':
      return `Starts in ${formatDuration(getMinutesUntil(startUtc))}`;
    case 'next':
      return getDurationMinutes(interval) < MINUTES_PER_DAY
        ? `Next ${formatDay(startUtc)} ${times} local`
        : `Next ${formatDay(startUtc)} from ${formatTime(startUtc)} local`;
    case 'closestFit':
      return `Closest fit ${formatDay(startUtc)} ${times} local`;
  }
}
