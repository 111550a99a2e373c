import { MINUTES_PER_HOUR } from '../time/units';
import { getUtcOffsetMinutes, isTimeZoneAvailable } from '../time/utcOffset';
import { getCatalog } from './catalog';
import { MAX_RESULT_COUNT } from './catalogData';

const OFFSET_PATTERN =
  /^(utc|gmt|etc\/gmt)?([+\-−–—])?(\d{1,2}?)(?::(\d{0,2})|(\d{2})|[.,](\d{0,2}))?$/;
const OFFSET_STEP_MINUTES = 15;

/** Completes a single digit to the next quarter hour, so "+5:4" already means "+5:45". */
function parseMinutes(digits: string): number {
  if (digits.length !== 1) return Number(digits);
  return Math.ceil((Number(digits) * 10) / OFFSET_STEP_MINUTES) * OFFSET_STEP_MINUTES;
}

/** Returns the minutes of an offset such as "utc+5:30", "GMT +5.5" or "-0800", or else null. */
export function parseOffsetQuery(query: string): number | null {
  const match = OFFSET_PATTERN.exec(
    query
      .normalize('NFKC')
      .toLowerCase()
      .replace(/[\s()]/g, ''),
  );
  if (!match) return null;

  const [, prefix, sign, hours, colonMinutes, compactMinutes, fraction] = match;
  if (!prefix && !sign) return null;

  const minutes = fraction
    ? Number(`0.${fraction}`) * MINUTES_PER_HOUR
    : parseMinutes(colonMinutes ?? compactMinutes ?? '');
  if (minutes >= MINUTES_PER_HOUR) return null;

  const magnitude = Number(hours) * MINUTES_PER_HOUR + minutes;
  const isPositive = !sign || sign === '+';
  // The Etc/GMT zone ids invert the sign: Etc/GMT+5 is five hours behind UTC.
  const isAhead = prefix === 'etc/gmt' ? !isPositive : isPositive;
  // Unary minus would turn a magnitude of 0 into -0.
  return isAhead ? magnitude : 0 - magnitude;
}

/** Returns the index of one city for each zone that is offsetMinutes ahead of UTC at now. */
export function findCitiesByOffset(offsetMinutes: number, now: number): number[] {
  return getCatalog()
    .zones.filter(
      ([tzId]) => isTimeZoneAvailable(tzId) && getUtcOffsetMinutes(tzId, now) === offsetMinutes,
    )
    .slice(0, MAX_RESULT_COUNT)
    .map(([, cityIndex]) => cityIndex);
}
