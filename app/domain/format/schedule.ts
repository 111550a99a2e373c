import type { ClockFormat } from '../settings';
import { getShiftMinutes, isOvernightShift, type Schedule, type WorkingHours } from '../shifts';
import { getWeekday, WEEKDAY_ABBREVIATIONS } from '../time/calendar';
import { DAYS_PER_WEEK, MS_PER_MINUTE } from '../time/units';
import type { WorkStatus } from '../workStatus';
import type { ZoneTime } from '../zoneTime';
import { formatDayDifference, formatUpcomingDay, WEEKDAY_NAMES } from './date';
import { formatCompactDuration, formatDuration, formatUtcOffset } from './duration';
import { expandAbbreviations } from './speech';
import { formatTime, formatWorkingHours, formatZoneTime } from './time';

export interface StatusText {
  title: string;
  detail: string;
}

export function formatWorkStatus(
  schedule: Schedule,
  status: WorkStatus,
  clockFormat: ClockFormat,
): StatusText {
  switch (status.kind) {
    case 'on':
      return {
        title: 'ON',
        detail:
          schedule.workStart === schedule.workEnd
            ? '24 hours'
            : formatWorkingHours(schedule, clockFormat),
      };
    case 'startingSoon':
      return { title: `STARTS IN ${formatDuration(status.minutesUntilStart)}`, detail: '' };
    case 'off': {
      const now = status.nextStartUtc - status.minutesUntilStart * MS_PER_MINUTE;
      const day = formatUpcomingDay(schedule.tzId, status.nextStartUtc, now);
      const time = formatZoneTime(schedule.tzId, status.nextStartUtc, clockFormat);
      return { title: 'OFF', detail: `until ${day} ${time}` };
    }
  }
}

/** Returns "8h 00m", followed by "ends next day" for a shift that continues past midnight. */
export function formatShiftLength(hours: WorkingHours): string {
  const duration = formatDuration(getShiftMinutes(hours));
  return isOvernightShift(hours) && hours.workEnd > 0 ? `${duration} · ends next day` : duration;
}

function getPreviousWeekday(weekday: number): number {
  return (weekday + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
}

/** Returns "Sun–Thu". workDays must be one to six consecutive days, and may wrap around the week. */
export function formatWorkWeek(workDays: number[]): string {
  const [firstDay] = workDays.filter((day) => !workDays.includes(getPreviousWeekday(day)));
  const lastDay = (firstDay + workDays.length - 1) % DAYS_PER_WEEK;
  return `${WEEKDAY_ABBREVIATIONS[firstDay]}–${WEEKDAY_ABBREVIATIONS[lastDay]}`;
}

function describeDifference(differenceMinutes: number): string {
  if (differenceMinutes === 0) return 'same time as you';
  const direction = differenceMinutes > 0 ? 'ahead' : 'behind';
  return `${formatCompactDuration(Math.abs(differenceMinutes))} ${direction}`;
}

/** Returns "20:50 Wednesday, same day". */
export function describeLocalTime(time: ZoneTime, clockFormat: ClockFormat): string {
  const weekday = WEEKDAY_NAMES[getWeekday(time.epochDay)];
  const dateBadge = formatDayDifference(time.dayDifference);
  return `${formatTime(time.minuteOfDay, clockFormat)} ${weekday}, ${dateBadge}`;
}

/** Returns the time and status of a tile for screen readers, without seconds. */
export function describeZoneTime(
  schedule: Schedule,
  time: ZoneTime,
  clockFormat: ClockFormat,
): string {
  const { title, detail } = formatWorkStatus(schedule, time.status, clockFormat);
  const status = time.status.kind === 'on' ? 'working' : title.toLowerCase();
  const phrases = [
    describeLocalTime(time, clockFormat),
    `${status} ${detail}`.trim(),
    describeDifference(time.differenceMinutes),
    formatUtcOffset(time.offsetMinutes),
  ];
  return expandAbbreviations(phrases.join(', '));
}
