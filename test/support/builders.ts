import { MONDAY_TO_FRIDAY } from '@/app/domain/shifts';
import { getEpochDay } from '@/app/domain/time/calendar';

export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

/** Converts "09:30" to minutes since midnight. */
export function parseTime(text) {
  const [hours, minutes] = text.split(':').map(Number);
  return hours * 60 + minutes;
}

/** Converts "22:00-06:00" to workStart and workEnd. */
export function parseHours(text) {
  const [workStart, workEnd] = text.split('-').map(parseTime);
  return { workStart, workEnd };
}

/** Converts "2027-01-13" to an epoch day. */
export function parseDay(text) {
  return getEpochDay(Date.parse(text));
}

/** Returns a zone that works 09:00–17:00, Monday to Friday, named after the city in tzId. */
export function createZone(tzId, overrides = {}) {
  const cityName = tzId.split('/').at(-1).replaceAll('_', ' ');
  const label = overrides.label ?? cityName;
  return {
    id: `id-${label}`,
    label,
    cityId: `c_${cityName}`,
    cityName,
    tzId,
    ...parseHours('09:00-17:00'),
    workDays: MONDAY_TO_FRIDAY,
    order: 0,
    createdAt: '2027-01-01T00:00:00.000Z',
    updatedAt: '2027-01-01T00:00:00.000Z',
    ...overrides,
  };
}
