import { MINUTES_PER_HOUR } from '../time/units';
import { formatSign } from './text';
import { formatClockDigits, padTwoDigits } from './time';

const textsByOffset = new Map<number, string>();

function splitMinutes(totalMinutes: number): { hours: number; minutes: number } {
  return {
    hours: Math.floor(totalMinutes / MINUTES_PER_HOUR),
    minutes: totalMinutes % MINUTES_PER_HOUR,
  };
}

/** Returns "3h 00m", or "45m" below one hour. */
export function formatDuration(totalMinutes: number): string {
  const { hours, minutes } = splitMinutes(totalMinutes);
  return hours === 0 ? `${minutes}m` : `${hours}h ${padTwoDigits(minutes)}m`;
}

/** Returns formatDuration without zero minutes: "3h" or "5h 30m". */
export function formatCompactDuration(totalMinutes: number): string {
  const { hours, minutes } = splitMinutes(totalMinutes);
  return minutes === 0 ? `${hours}h` : formatDuration(totalMinutes);
}

/** Returns "UTC+05:30". */
export function formatUtcOffset(offsetMinutes: number): string {
  let text = textsByOffset.get(offsetMinutes);
  if (text === undefined) {
    text = `UTC${formatSign(offsetMinutes)}${formatClockDigits(Math.abs(offsetMinutes), '24h')}`;
    textsByOffset.set(offsetMinutes, text);
  }
  return text;
}

/** Returns the difference between two zones: "−5h" or "+5h 30m". */
export function formatTimeDifference(differenceMinutes: number): string {
  return formatSign(differenceMinutes) + formatCompactDuration(Math.abs(differenceMinutes));
}
