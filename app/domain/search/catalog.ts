import { MONDAY_TO_FRIDAY } from '../shifts';
import type { CatalogData } from './catalogData';
import type { City } from './city';
import { foldText } from './foldText';

const CITY_ID_PREFIX = 'c_';

let catalog: CatalogData | undefined;

/** Loads the catalog on the first call, so that it does not delay start-up. */
export function getCatalog(): CatalogData {
  catalog ??= require('@/assets/data/cities.json') as CatalogData;
  return catalog;
}

export function getCityAtIndex(cityIndex: number): City {
  const { cities, regions, zones } = getCatalog();
  const [sourceId, name, regionIndex, zoneIndex] = cities[cityIndex];
  const [region, countryCode] = regions[regionIndex];
  const [tzId] = zones[zoneIndex];
  const foldedNames = foldText(`${name} ${region} ${getCountryName(countryCode)}`);
  const searchKey = `${foldedNames} ${tzId.toLowerCase()}`;
  return { id: CITY_ID_PREFIX + sourceId, name, region, countryCode, tzId, searchKey };
}

/** Scans the catalog from the largest city to the smallest. */
export function findCityById(id: string): City | undefined {
  if (!id.startsWith(CITY_ID_PREFIX)) return undefined;
  const idSuffix = id.slice(CITY_ID_PREFIX.length);
  const sourceId = /^\d+$/.test(idSuffix) ? Number(idSuffix) : idSuffix;
  const cityIndex = getCatalog().cities.findIndex((row) => row[0] === sourceId);
  return cityIndex === -1 ? undefined : getCityAtIndex(cityIndex);
}

/** Returns the English name, or '' if countryCode is empty or unknown. */
export function getCountryName(countryCode: string): string {
  return getCatalog().countries[countryCode]?.name ?? '';
}

/** Returns weekdays in ascending order, Sunday = 0. Monday to Friday if countryCode is unknown. */
export function getUsualWorkDays(countryCode: string): number[] {
  return [...(getCatalog().countries[countryCode]?.workDays ?? MONDAY_TO_FRIDAY)];
}
