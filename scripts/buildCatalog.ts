/** Writes cities.json and tz-aliases.json to assets/data. See docs/city-catalog.md. */
import type { CatalogData } from '@/app/domain/search/catalogData';

import type { CatalogSource } from './catalog/catalogSource';
import { groupItems } from './catalog/collections';
import { readCountry } from './catalog/countries';
import { writeDataFile } from './catalog/files';
import { readSourceCities } from './catalog/geoNames';
import { buildIndexes } from './catalog/indexes';
import { readRegion } from './catalog/regions';
import { selectCities } from './catalog/selectCities';
import { buildTables } from './catalog/tables';
import { readTimeZones, readTzAliasGroups } from './catalog/timeZones';

function readCatalogSource(): CatalogSource {
  const zones = readTimeZones();
  const cities = selectCities(readSourceCities(), zones);
  const citiesByTzId = groupItems(cities, (city) => city.tzId);
  const citiesByRegion = groupItems(cities, (city) => city.regionCode);
  const citiesByCountry = groupItems(
    cities.filter((city) => city.countryCode !== ''),
    (city) => city.countryCode,
  );
  return {
    cities,
    countries: [...citiesByCountry].map(([code, cities]) => ({ ...readCountry(code), cities })),
    regions: [...citiesByRegion].map(([code, cities]) => ({ ...readRegion(code), cities })),
    zones: zones.map((zone) => ({ ...zone, cities: citiesByTzId.get(zone.tzId) ?? [] })),
  };
}

const source = readCatalogSource();
const catalog: CatalogData = { ...buildTables(source), indexes: buildIndexes(source) };
writeDataFile('cities.json', catalog);
writeDataFile('tz-aliases.json', readTzAliasGroups());
console.log(`Wrote ${catalog.cities.length} cities in ${catalog.zones.length} zones.`);
