import { getCatalog, getCityAtIndex } from './catalog';
import type { City } from './city';
import { foldText } from './foldText';
import { findByKey } from './keyIndex';

const SUGGESTED_TZ_IDS = [
  'America/Los_Angeles',
  'America/New_York',
  'Europe/London',
  'Asia/Dubai',
  'Asia/Singapore',
  'Asia/Tokyo',
  'Australia/Sydney',
];

/** Returns the primary city of deviceTzId, if it has one, then large cities from west to east. */
export function suggestCities(deviceTzId: string): City[] {
  const zoneIdIndex = getCatalog().indexes.zoneId;
  const cityIndexes = [deviceTzId, ...SUGGESTED_TZ_IDS].flatMap((tzId) =>
    findByKey(zoneIdIndex, foldText(tzId)),
  );
  return [...new Set(cityIndexes)].map(getCityAtIndex);
}
