/** The format of assets/data/cities.json, which scripts/buildCatalog.ts writes. */
export interface CatalogData {
  countries: Record<string, CountryRecord | undefined>;
  regions: RegionRow[];
  /** UTC first, then by the population of each zone's primary city, descending. */
  zones: ZoneRow[];
  /** Sorted by population, descending, so a lower index means a larger city. */
  cities: CityRow[];
  indexes: Record<KeyKind, KeyIndex>;
}

export interface CountryRecord {
  name: string;
  /** Sunday = 0, ascending. */
  workDays: number[];
  /** The folded names and codes that may qualify a city name in a query. */
  qualifiers: string[];
}

export type RegionRow = [name: string, countryCode: string, ...qualifiers: string[]];

export type ZoneRow = [tzId: string, cityIndex: number];

export type CityRow = [
  /** The GeoNames id, or the tzId if the city has no GeoNames record. */
  sourceId: number | string,
  name: string,
  regionIndex: number,
  zoneIndex: number,
  population: number,
];

export const POPULATION_COLUMN_INDEX = 4;

/** Parallel arrays. keys holds folded text in code unit order, and a key may repeat. */
export interface KeyIndex {
  keys: string[];
  cityIndexes: number[];
}

/** docs/city-catalog.md describes each kind. */
export type KeyKind =
  | 'abbreviation'
  | 'secondaryAbbreviation'
  | 'countryZone'
  | 'zoneId'
  | 'name'
  | 'alias'
  | 'regionZone'
  | 'alternateName'
  | 'nameSuffix'
  | 'countryMember'
  | 'regionMember'
  | 'areaSuffix'
  | 'zoneMember';

/** Limits the results of a query, and the cities that one area adds to an index key. */
export const MAX_RESULT_COUNT = 50;
