import type { Country } from './countries';
import type { Region } from './regions';
import type { CatalogCity } from './selectCities';
import type { TimeZone } from './timeZones';

/** A country, region or zone with its cities, largest first. */
export type WithCities<Area> = Area & { cities: CatalogCity[] };

/** The input of buildTables and buildIndexes. */
export interface CatalogSource {
  cities: CatalogCity[];
  countries: WithCities<Country>[];
  regions: WithCities<Region>[];
  zones: WithCities<TimeZone>[];
}
