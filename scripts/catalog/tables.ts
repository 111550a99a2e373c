import type { CatalogData, CityRow, RegionRow, ZoneRow } from '@/app/domain/search/catalogData';

import type { CatalogSource } from './catalogSource';
import { findPrimaryCity } from './primaryCity';
import { listKeys } from './searchKeys';
import { UTC_TZ_ID } from './timeZones';

function buildCountryRecords({ countries }: CatalogSource): CatalogData['countries'] {
  return Object.fromEntries(
    countries.map(({ code, name, workDays, searchNames }) => [
      code,
      { name, workDays, qualifiers: listKeys([...searchNames, code]) },
    ]),
  );
}

function buildRegionRows({ regions }: CatalogSource): RegionRow[] {
  return regions.map(({ name, countryCode, postalCode }) => [
    name,
    countryCode,
    ...listKeys([name, postalCode]),
  ]);
}

function buildZoneRows({ zones }: CatalogSource): ZoneRow[] {
  const getSortKey = ([tzId, cityIndex]: ZoneRow): number => (tzId === UTC_TZ_ID ? -1 : cityIndex);
  return zones
    .map(({ tzId, cities }): ZoneRow => [tzId, findPrimaryCity(tzId, cities).cityIndex])
    .sort((left, right) => getSortKey(left) - getSortKey(right));
}

function buildCityRows({ cities, regions }: CatalogSource, zoneRows: ZoneRow[]): CityRow[] {
  const regionCodes = regions.map((region) => region.code);
  const tzIds = zoneRows.map(([tzId]) => tzId);
  return cities.map((city) => [
    city.sourceId,
    city.name,
    regionCodes.indexOf(city.regionCode),
    tzIds.indexOf(city.tzId),
    city.population,
  ]);
}

export function buildTables(source: CatalogSource): Omit<CatalogData, 'indexes'> {
  const zones = buildZoneRows(source);
  return {
    countries: buildCountryRecords(source),
    regions: buildRegionRows(source),
    zones,
    cities: buildCityRows(source, zones),
  };
}
