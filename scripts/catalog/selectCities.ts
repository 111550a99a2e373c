import { foldText } from '@/app/domain/search/foldText';
import { getLabelLength, MAX_LABEL_LENGTH } from '@/app/domain/zone';

import { groupItems, selectFirstPerKey } from './collections';
import { isCapital, type SourceCity } from './geoNames';
import { getOverrideKey, OVERRIDES } from './overrides';
import { findPrimaryCity } from './primaryCity';
import { UTC_TZ_ID, type TimeZone } from './timeZones';

export interface CatalogCity extends SourceCity {
  cityIndex: number;
}

const MIN_POPULATION = 12_000;

/** Ranking needs a population. GeoNames records 0 where it is unknown, and UTC has none. */
const MIN_RANKING_POPULATION = 1000;
const UTC_RANKING_POPULATION = 1_000_000;

/** Districts, and historical, abandoned or destroyed settlements. */
const EXCLUDED_FEATURE_CODES = ['PPLX', 'PPLA5', 'PPLH', 'PPLCH', 'PPLQ', 'PPLW'];
const NUMBERED_DISTRICT_PATTERN = / \d/;
/** Matches the end of "Kalibo (poblacion)", "Laudio / Llodio" and "Poblacion, San Felipe". */
const NAME_ANNOTATION_PATTERN = /( \(| \/ |, ).*/;

function correctCity(city: SourceCity, currentTzIds: Map<string, string>): SourceCity {
  const name = OVERRIDES.namesById[city.sourceId] ?? city.name.replace(NAME_ANNOTATION_PATTERN, '');
  const tzId = currentTzIds.get(OVERRIDES.tzIdsById[city.sourceId] ?? city.tzId);
  if (!tzId) throw new Error(`The tzId of GeoNames record ${city.sourceId} is not a CLDR zone`);
  return { ...city, name, tzId };
}

function isLargeOrCapital(city: SourceCity): boolean {
  return city.population >= MIN_POPULATION || isCapital(city);
}

function isExcluded(city: SourceCity): boolean {
  return (
    EXCLUDED_FEATURE_CODES.includes(city.featureCode) ||
    NUMBERED_DISTRICT_PATTERN.test(city.sourceNames[0]) ||
    OVERRIDES.excludedCities.includes(getOverrideKey(city))
  );
}

function createSyntheticCity({ tzId, countryCode }: TimeZone): SourceCity {
  const name = OVERRIDES.syntheticCityNames[tzId];
  if (!name) throw new Error(`syntheticCityNames must contain ${tzId}, which has no city`);
  return {
    sourceId: tzId,
    name,
    sourceNames: [],
    alternateNames: [],
    featureCode: '',
    countryCode,
    regionCode: `${countryCode}.`,
    population: tzId === UTC_TZ_ID ? UTC_RANKING_POPULATION : 0,
    tzId,
  };
}

function selectZoneCities(zone: TimeZone, zoneCities: SourceCity[]): SourceCity[] {
  const candidates = zoneCities.filter((city) => !isExcluded(city));
  if (candidates.length === 0) return [createSyntheticCity(zone)];
  const primaryCity = findPrimaryCity(zone.tzId, candidates);
  return candidates.filter((city) => city === primaryCity || isLargeOrCapital(city));
}

function sortByPopulation(cities: SourceCity[]): SourceCity[] {
  return cities.toSorted((left, right) => right.population - left.population);
}

/** Cities with equal keys would be indistinguishable in the results. */
function getDuplicateKey(city: SourceCity): string {
  return `${foldText(city.name)}:${city.regionCode}:${city.tzId}`;
}

function validateCities(cities: SourceCity[]): void {
  // A city's name is the default label of its zone.
  const longName = cities.find((city) => getLabelLength(city.name) > MAX_LABEL_LENGTH)?.name;
  if (longName) throw new Error(`name exceeds ${MAX_LABEL_LENGTH} code points: ${longName}`);

  const cityKeys = new Set(cities.map(getOverrideKey));
  const overrideKeys = [...OVERRIDES.includedCities, ...Object.keys(OVERRIDES.cityAliases)];
  const unknownKeys = overrideKeys.filter((key) => !cityKeys.has(key));
  if (unknownKeys.length > 0) throw new Error(`Overrides match no city: ${unknownKeys.join(', ')}`);
}

/** Returns the cities of the catalog, largest first, with at least one in each of zones. */
export function selectCities(sourceCities: SourceCity[], zones: TimeZone[]): CatalogCity[] {
  const currentTzIds = new Map(
    zones.flatMap((zone) => zone.equivalentIds.map((id) => [id, zone.tzId])),
  );
  const allCities = sortByPopulation(sourceCities.map((city) => correctCity(city, currentTzIds)));
  const citiesByTzId = groupItems(allCities, (city) => city.tzId);
  const selectedCities = sortByPopulation([
    ...zones.flatMap((zone) => selectZoneCities(zone, citiesByTzId.get(zone.tzId) ?? [])),
    ...allCities.filter((city) => OVERRIDES.includedCities.includes(getOverrideKey(city))),
  ]);
  validateCities(selectedCities);

  return selectFirstPerKey(selectedCities, getDuplicateKey).map((city, cityIndex) => ({
    ...city,
    cityIndex,
    population: Math.max(city.population, MIN_RANKING_POPULATION),
  }));
}
