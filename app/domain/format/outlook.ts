import { getDurationMinutes } from '../intervals';
import type { Outlook } from '../planner/outlook';
import type { ClockFormat } from '../settings';
import { MINUTES_PER_DAY, MS_PER_MINUTE } from '../time/units';
import { formatUpcomingDay } from './date';
import { formatDuration } from './duration';
import { formatInterval, formatZoneTime } from './time';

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
