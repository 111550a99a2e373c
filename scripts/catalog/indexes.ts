import { MAX_RESULT_COUNT, type CatalogData, type KeyIndex } from '@/app/domain/search/catalogData';
import { foldText } from '@/app/domain/search/foldText';

import type { CatalogSource, WithCities } from './catalogSource';
import { groupItems, selectFirstPerKey } from './collections';
import { isCapital } from './geoNames';
import { getOverrideKey, OVERRIDES } from './overrides';
import { findNamesakeCity, findPrimaryCity, getZoneLocation, isNamedAfter } from './primaryCity';
import type { Region } from './regions';
import { addJoinedKeys, listAlternateKeys, listKeys, listSuffixKeys } from './searchKeys';
import type { CatalogCity } from './selectCities';
import type { TimeZone } from './timeZones';

interface IndexEntry {
  key: string;
  cityIndex: number;
}

const MIN_POPULATION_FOR_RESERVED_NAME = 100_000;

function createEntries(keys: string[], cities: CatalogCity[]): IndexEntry[] {
  const listedCities = cities.slice(0, MAX_RESULT_COUNT);
  return keys.flatMap((key) => listedCities.map(({ cityIndex }) => ({ key, cityIndex })));
}

/** Returns entries for the first of cities in each zone. */
function createEntriesPerZone(keys: string[], cities: CatalogCity[]): IndexEntry[] {
  const firstCities = selectFirstPerKey(cities, (city) => city.tzId);
  return createEntries(keys, firstCities);
}

function compareEntries(left: IndexEntry, right: IndexEntry): number {
  if (left.key === right.key) return left.cityIndex - right.cityIndex;
  return left.key < right.key ? -1 : 1;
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

/** Returns entries for those of keys that the name index lacks. */
function createExtraNameEntries(keys: string[], city: CatalogCity): IndexEntry[] {
  const nameKeys = listKeys([city.name]);
  const extraKeys = keys.filter((key) => !nameKeys.includes(key));
  return createEntries(extraKeys, [city]);
}

/** An alias belongs to the largest city of that name in the country. */
function listAliasEntries(cities: CatalogCity[]): IndexEntry[] {
  return [...groupItems(cities, getOverrideKey)].flatMap(([overrideKey, [largestCity]]) =>
    createEntries(listKeys(OVERRIDES.cityAliases[overrideKey] ?? []), [largestCity]),
  );
}

/** Omits the names of other large cities: GeoNames lists "New Delhi" as a name of Delhi. */
function listAlternateEntries(cities: CatalogCity[]): IndexEntry[] {
  const largeCities = cities.filter((city) => city.population >= MIN_POPULATION_FOR_RESERVED_NAME);
  const reservedKeys = new Set(largeCities.map((city) => foldText(city.name)));
  return cities
    .flatMap((city) => createExtraNameEntries(listAlternateKeys(city), city))
    .filter((entry) => !reservedKeys.has(entry.key));
}

/** A capital with the region's name represents its zone, so "quebec" finds Québec first. */
function listRegionZoneEntries({ name, cities }: WithCities<Region>): IndexEntry[] {
  const namesakes = cities.filter((city) => isCapital(city) && isNamedAfter(city, foldText(name)));
  return createEntriesPerZone(addJoinedKeys(listKeys([name])), [...namesakes, ...cities]);
}

/** A legacy id such as America/Montreal prefers its namesake to the zone's primary city. */
function listZoneIdEntries({ tzId, equivalentIds, cities }: WithCities<TimeZone>): IndexEntry[] {
  return equivalentIds.flatMap((id) => {
    const namesake = id.includes('/') ? findNamesakeCity(id, cities) : undefined;
    return createEntries([foldText(id)], [namesake ?? findPrimaryCity(tzId, cities)]);
  });
}

function listPrimaryCityEntries(
  zones: WithCities<TimeZone>[],
  getNames: (tzId: string) => string[] | undefined,
): IndexEntry[] {
  return zones.flatMap(({ tzId, cities }) =>
    createEntries(listKeys(getNames(tzId) ?? []), [findPrimaryCity(tzId, cities)]),
  );
}

export function buildIndexes(source: CatalogSource): CatalogData['indexes'] {
  const { cities, countries, regions, zones } = source;
  return {
    abbreviation: buildIndex(
      listPrimaryCityEntries(zones, (tzId) => OVERRIDES.zoneAbbreviations[tzId]),
    ),
    secondaryAbbreviation: buildIndex(
      listPrimaryCityEntries(zones, (tzId) => OVERRIDES.secondaryZoneAbbreviations[tzId]),
    ),
    countryZone: buildIndex(
      countries.flatMap((country) =>
        createEntriesPerZone(addJoinedKeys(listKeys(country.searchNames)), country.cities),
      ),
    ),
    zoneId: buildIndex(zones.flatMap(listZoneIdEntries)),
    name: buildIndex(cities.flatMap((city) => createEntries(listKeys([city.name]), [city]))),
    alias: buildIndex(
      cities.flatMap((city) => createExtraNameEntries(listKeys(city.sourceNames), city)),
      listAliasEntries(cities),
    ),
    regionZone: buildIndex(regions.flatMap(listRegionZoneEntries)),
    alternateName: buildIndex(
      listAlternateEntries(cities),
      listPrimaryCityEntries(zones, (tzId) => [getZoneLocation(tzId)]),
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
