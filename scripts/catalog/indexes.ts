import { MAX_RESULT_COUNT, type CatalogData, type KeyIndex } from '@/app/domain/search/catalogData';
import { foldText } from '@/app/domain/search/foldText';

import { groupItems, selectFirstPerKey } from './collections';
import type { Country } from './countries';
import { getOverrideKey, OVERRIDES } from './overrides';
import type { Region } from './regions';
import { addJoinedKeys, listAlternateKeys, listKeys, listSuffixKeys } from './searchKeys';
import type { CatalogCity } from './selectCities';
import type { TimeZone } from './timeZones';
import { findNamesakeCity, findZoneCity, getZoneLocation } from './zoneCity';

/** A country, region or zone with its cities, largest first. */
export type WithCities<Area> = Area & { cities: CatalogCity[] };

export interface CatalogSource {
  cities: CatalogCity[];
  countries: WithCities<Country>[];
  regions: WithCities<Region>[];
  zones: WithCities<TimeZone>[];
}

interface IndexEntry {
  key: string;
  cityIndex: number;
}

function createEntries(keys: string[], cities: CatalogCity[]): IndexEntry[] {
  const listedCities = cities.slice(0, MAX_RESULT_COUNT);
  return keys.flatMap((key) => listedCities.map(({ cityIndex }) => ({ key, cityIndex })));
}

/** Returns entries for the largest of cities in each zone. */
function createEntriesPerZone(keys: string[], cities: CatalogCity[]): IndexEntry[] {
  const largestCities = selectFirstPerKey(cities, (city) => city.tzId);
  return createEntries(keys, largestCities);
}

function compareEntries(a: IndexEntry, b: IndexEntry): number {
  if (a.key === b.key) return a.cityIndex - b.cityIndex;
  return a.key < b.key ? -1 : 1;
}

function buildIndex(...entryLists: IndexEntry[][]): KeyIndex {
  const entries = selectFirstPerKey(
    entryLists.flat(),
    (entry) => `${entry.key}:${entry.cityIndex}`,
  );
  entries.sort(compareEntries);
  return {
    keys: entries.map((entry) => entry.key),
    cityIndexes: entries.map((entry) => entry.cityIndex),
  };
}

function listNameKeys(city: CatalogCity): string[] {
  return listKeys([city.name, ...city.sourceNames]);
}

/** An alias belongs to the largest city of that name in the country. */
function listAliasEntries(cities: CatalogCity[]): IndexEntry[] {
  return [...groupItems(cities, getOverrideKey)].flatMap(([overrideKey, [largestCity]]) =>
    createEntries(listKeys(OVERRIDES.cityAliases[overrideKey] ?? []), [largestCity]),
  );
}

function listAlternateEntries(city: CatalogCity): IndexEntry[] {
  const nameKeys = listNameKeys(city);
  const keys = listAlternateKeys(city).filter((key) => !nameKeys.includes(key));
  return createEntries(keys, [city]);
}

/** A legacy id such as America/Montreal prefers its namesake to the zone's own city. */
function listZoneIdEntries({ tzId, equivalentIds, cities }: WithCities<TimeZone>): IndexEntry[] {
  return equivalentIds.flatMap((id) => {
    const namesake = id.includes('/') ? findNamesakeCity(id, cities) : undefined;
    return createEntries([foldText(id)], [namesake ?? findZoneCity(tzId, cities)]);
  });
}

function listZoneCityEntries(
  zones: WithCities<TimeZone>[],
  getNames: (tzId: string) => string[] | undefined,
): IndexEntry[] {
  return zones.flatMap(({ tzId, cities }) =>
    createEntries(listKeys(getNames(tzId) ?? []), [findZoneCity(tzId, cities)]),
  );
}

export function buildIndexes(source: CatalogSource): CatalogData['indexes'] {
  const { cities, countries, regions, zones } = source;
  return {
    abbreviation: buildIndex(
      listZoneCityEntries(zones, (tzId) => OVERRIDES.zoneAbbreviations[tzId]),
    ),
    secondaryAbbreviation: buildIndex(
      listZoneCityEntries(zones, (tzId) => OVERRIDES.secondaryZoneAbbreviations[tzId]),
    ),
    countryZone: buildIndex(
      countries.flatMap((country) =>
        createEntriesPerZone(addJoinedKeys(listKeys(country.searchNames)), country.cities),
      ),
    ),
    zoneId: buildIndex(zones.flatMap(listZoneIdEntries)),
    name: buildIndex(
      cities.flatMap((city) => createEntries(listNameKeys(city), [city])),
      listAliasEntries(cities),
    ),
    regionZone: buildIndex(
      regions.flatMap((region) =>
        createEntriesPerZone(addJoinedKeys(listKeys([region.name])), region.cities),
      ),
    ),
    alternateName: buildIndex(
      cities.flatMap(listAlternateEntries),
      listZoneCityEntries(zones, (tzId) => [getZoneLocation(tzId)]),
    ),
    nameSuffix: buildIndex(
      cities.flatMap((city) => createEntries(listSuffixKeys(city.name), [city])),
    ),
    countryMember: buildIndex(
      countries.flatMap((country) => createEntries(listKeys(country.searchNames), country.cities)),
    ),
    regionMember: buildIndex(
      regions.flatMap((region) =>
        createEntries(listKeys([region.name, region.postalCode]), region.cities),
      ),
    ),
    areaSuffix: buildIndex(
      [...countries, ...regions].flatMap((area) =>
        createEntriesPerZone(listSuffixKeys(area.name), area.cities),
      ),
    ),
    zoneMember: buildIndex(
      zones.flatMap((zone) => createEntries([foldText(zone.tzId)], zone.cities)),
    ),
  };
}
