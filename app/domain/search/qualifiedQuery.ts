import { getCatalog } from './catalog';
import { findByKey, findByPrefix } from './keyIndex';
import { MATCH_WEIGHTS, type MatchGroup } from './ranking';

const NAME_KINDS = ['name', 'alias', 'alternateName', 'nameSuffix'] as const;

/** Keeps "san m" from ranking San in Mali above San Miguel. */
const QUALIFIER_PENALTY = 1.5;

/** Returns whether qualifier is a prefix of the region, of the country, or of both in that order. */
function matchesRegion(regionIndex: number, qualifier: string): boolean {
  const { regions, countries } = getCatalog();
  const [, countryCode, ...regionKeys] = regions[regionIndex];
  const countryKeys = countries[countryCode]?.qualifiers ?? [];
  return countryKeys.some(
    (countryKey) =>
      countryKey.startsWith(qualifier) ||
      regionKeys.some((regionKey) => `${regionKey} ${countryKey}`.startsWith(qualifier)),
  );
}

function matchQualifiedName(name: string, qualifier: string): MatchGroup[] {
  const { cities, indexes } = getCatalog();
  const nameGroups = NAME_KINDS.map((kind) => ({
    cityIndexes: findByKey(indexes[kind], name),
    weight: MATCH_WEIGHTS[kind].exact,
  }));
  const leadingWordsGroup = {
    cityIndexes: findByPrefix(indexes.name, `${name} `),
    weight: MATCH_WEIGHTS.nameSuffix.exact,
  };
  return [...nameGroups, leadingWordsGroup].map(({ cityIndexes, weight }) => ({
    cityIndexes: cityIndexes.filter((cityIndex) => {
      const [, , regionIndex] = cities[cityIndex];
      return matchesRegion(regionIndex, qualifier);
    }),
    weight: weight - QUALIFIER_PENALTY,
  }));
}

/** Splits foldedQuery at each space into a city name and a qualifier, as in "portland maine". */
export function matchQualifiedQuery(foldedQuery: string): MatchGroup[] {
  return [...foldedQuery.matchAll(/ /g)].flatMap(({ index }) =>
    matchQualifiedName(foldedQuery.slice(0, index), foldedQuery.slice(index + 1)),
  );
}
