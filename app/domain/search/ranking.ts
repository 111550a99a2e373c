import { getCatalog } from './catalog';
import { MAX_RESULT_COUNT, POPULATION_COLUMN_INDEX, type KeyKind } from './catalogData';

/** Cities that match a query in the same way. Each scores weight + log10(population). */
export interface MatchGroup {
  cityIndexes: number[];
  weight: number;
}

interface MatchWeights {
  exact: number;
  /** Absent if the kind matches whole keys only. */
  prefix?: number;
}

/** A weight difference of 1 equals a tenfold population, so one of 10 always decides the order. */
export const MATCH_WEIGHTS: Record<KeyKind, MatchWeights> = {
  abbreviation: { exact: 45, prefix: 0 },
  secondaryAbbreviation: { exact: 35 },
  countryZone: { exact: 25, prefix: 1 },
  zoneId: { exact: 15, prefix: -1 },
  name: { exact: 3.5, prefix: 2 },
  alias: { exact: 3.4, prefix: 1.4 },
  regionZone: { exact: 3.2 },
  alternateName: { exact: 2.3, prefix: -0.5 },
  nameSuffix: { exact: 1.6, prefix: 0.5 },
  countryMember: { exact: 2, prefix: 0.3 },
  regionMember: { exact: 1.8, prefix: 0 },
  areaSuffix: { exact: 0.5, prefix: -1 },
  zoneMember: { exact: -5, prefix: -5 },
};

/** Skips cities that cannot be among the results: a one-letter prefix matches thousands. */
function selectLargestCities(cityIndexes: number[]): Set<number> {
  const largestCities = new Set<number>();
  for (const cityIndex of new Uint32Array(cityIndexes).sort()) {
    largestCities.add(cityIndex);
    if (largestCities.size === MAX_RESULT_COUNT) break;
  }
  return largestCities;
}

/** Returns at most MAX_RESULT_COUNT distinct city indexes, ordered by each city's best score. */
export function rankMatches(groups: MatchGroup[]): number[] {
  const { cities } = getCatalog();
  const matches: { cityIndex: number; score: number }[] = [];
  for (const { cityIndexes, weight } of groups) {
    for (const cityIndex of selectLargestCities(cityIndexes)) {
      const population = cities[cityIndex][POPULATION_COLUMN_INDEX];
      matches.push({ cityIndex, score: weight + Math.log10(population) });
    }
  }
  matches.sort((left, right) => right.score - left.score || left.cityIndex - right.cityIndex);
  return [...new Set(matches.map((match) => match.cityIndex))].slice(0, MAX_RESULT_COUNT);
}
