import { getCityAtIndex } from '@/app/domain/search/catalog';
import { MINUTES_PER_HOUR } from '@/app/domain/time/units';
import type { ZoneDraft } from '@/app/domain/zone';
import { createDraft, getCityLocation } from '@/app/domain/zoneDraft';

const CITIES = {
  Bengaluru: ['c_1277333', 'Asia/Kolkata'],
  Berlin: ['c_2950159', 'Europe/Berlin'],
  Dubai: ['c_292223', 'Asia/Dubai'],
  Kathmandu: ['c_1283240', 'Asia/Kathmandu'],
  London: ['c_2643743', 'Europe/London'],
  Manila: ['c_1701668', 'Asia/Manila'],
  'New York': ['c_5128581', 'America/New_York'],
  'Petropavlovsk-Kamchatsky': ['c_2122104', 'Asia/Kamchatka'],
  'San Francisco': ['c_5391959', 'America/Los_Angeles'],
  'São Paulo': ['c_3448439', 'America/Sao_Paulo'],
  Sydney: ['c_2147714', 'Australia/Sydney'],
  Tokyo: ['c_1850147', 'Asia/Tokyo'],
  'Troll Station': ['c_Antarctica/Troll', 'Antarctica/Unknown'],
};

export function createSampleZone(
  cityName: keyof typeof CITIES,
  label: string = cityName,
  startHour = 9,
  endHour = 17,
): ZoneDraft {
  const [cityId, tzId] = CITIES[cityName];
  const hours = { workStart: startHour * MINUTES_PER_HOUR, workEnd: endHour * MINUTES_PER_HOUR };
  return { ...createDraft({ cityId, cityName, tzId }, hours), label };
}

/** Returns every 23rd city of the catalog, with start times from 07:00 to 10:00. */
export function createCatalogZones(zoneCount: number): ZoneDraft[] {
  return Array.from({ length: zoneCount }, (_, index) => {
    const workStart = 420 + (index % 13) * 15;
    return createDraft(getCityLocation(getCityAtIndex(index * 23)), {
      workStart,
      workEnd: workStart + 480,
    });
  });
}

export const OVERLAPPING_TEAM = [
  createSampleZone('London', 'London HQ'),
  createSampleZone('New York', 'NYC Sales'),
  createSampleZone('Berlin', 'Berlin Office', 9, 17.5),
  createSampleZone('São Paulo', 'Design', 10, 18),
  createSampleZone('Manila', 'Night Support', 22, 6),
];

export const DISJOINT_TEAM = [
  createSampleZone('San Francisco'),
  createSampleZone('London'),
  createSampleZone('Bengaluru'),
  createSampleZone('Sydney'),
];

export const UNUSUAL_LABELS = [
  createSampleZone('Petropavlovsk-Kamchatsky', 'Customer Success and Partner Engineering', 22, 10),
  createSampleZone('Kathmandu', '🚀 Launch crew 👩🏽‍💻', 10.75, 22.25),
  createSampleZone('Tokyo', '東京オフィス開発チーム', 12, 0),
  createSampleZone('Dubai', 'فريق دبي للمبيعات'),
];
