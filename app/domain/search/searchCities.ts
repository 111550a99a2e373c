import { getCatalog, getCityAtIndex } from './catalog';
import type { KeyKind } from './catalogData';
import type { City } from './city';
import { foldText } from './foldText';
import { findByKey, findByPrefix } from './keyIndex';
import { findCitiesByOffset, parseOffsetQuery } from './offsetQuery';
import { matchQualifiedQuery } from './qualifiedQuery';
import { listQueryVariants } from './queryVariants';
import { MATCH_WEIGHTS, rankMatches, type MatchGroup } from './ranking';

/** In UTF-16 code units. */
export const MAX_QUERY_LENGTH = 100;

const KEY_KINDS = Object.keys(MATCH_WEIGHTS) as KeyKind[];

function matchKeys(kind: KeyKind, foldedQuery: string): MatchGroup[] {
  const index = getCatalog().indexes[kind];
  const { exact, prefix } = MATCH_WEIGHTS[kind];
  const exactGroup = { cityIndexes: findByKey(index, foldedQuery), weight: exact };
  if (prefix === undefined) return [exactGroup];
  return [exactGroup, { cityIndexes: findByPrefix(index, foldedQuery), weight: prefix }];
}

function findCitiesByText(foldedQuery: string): number[] {
  return rankMatches([
    ...KEY_KINDS.flatMap((kind) => matchKeys(kind, foldedQuery)),
    ...matchQualifiedQuery(foldedQuery),
  ]);
}

/**
 * Returns at most MAX_RESULT_COUNT cities, best match first, or none if query exceeds
 * MAX_QUERY_LENGTH. Only an offset query reads now (epoch milliseconds) and the time zone database.
 */
export function searchCities(query: string, now: number): City[] {
  if (query.length > MAX_QUERY_LENGTH) return [];

  const offsetMinutes = parseOffsetQuery(query);
  if (offsetMinutes !== null) return findCitiesByOffset(offsetMinutes, now).map(getCityAtIndex);

  const foldedQuery = foldText(query);
  if (foldedQuery === '') return [];
  for (const variant of listQueryVariants(foldedQuery)) {
    const cityIndexes = findCitiesByText(variant);
    if (cityIndexes.length > 0) return cityIndexes.map(getCityAtIndex);
  }
  return [];
}
