import * as fc from 'fast-check';

import { getCatalog, getCityAtIndex, getCountryName } from '@/app/domain/search/catalog';
import { MAX_QUERY_LENGTH, searchCities } from '@/app/domain/search/searchCities';
import { listTzIdNames } from '@/app/domain/time/offsetReader';
import searchCases from '@/test/fixtures/search-cases.json';
import zoneOffsets from '@/test/fixtures/zone-offsets.json';

const JANUARY = Date.parse('2027-01-15T12:00:00Z');
const JULY = Date.parse('2027-07-15T12:00:00Z');

const cityArbitrary = fc.nat(getCatalog().cities.length - 1).map(getCityAtIndex);

function findFirstCity(query) {
  return searchCities(query, JANUARY)[0];
}

function searchTzIds(query, now = JANUARY) {
  return searchCities(query, now).map((city) => city.tzId);
}

test.each(searchCases)('$kind: "$query" ranks the city within $maxRank', (searchCase) => {
  const { query, maxRank, expectedName, expectedTzId, expectedTzIds = [expectedTzId] } = searchCase;

  const names = searchCities(query, JANUARY)
    .slice(0, maxRank)
    .filter((city) => expectedTzIds.includes(city.tzId))
    .map((city) => city.name);

  expect(names).toContainEqual(expectedName ?? expect.any(String));
});

describe('city names', () => {
  test.each([
    ['Praha', 'Prague'],
    ['Roma', 'Rome'],
    ['Moskva', 'Moscow'],
    ['Москва', 'Moscow'],
    ['東京', 'Tokyo'],
    ['Allahabad', 'Prayagraj'],
    ['new delhi', 'New Delhi'],
    ['duesseldorf', 'Düsseldorf'],
    ['ft worth', 'Fort Worth'],
    ['coeur d alene', "Coeur d'Alene"],
    ['newyork', 'New York'],
    ['xi an', 'Xi’an'],
    ['l.a.', 'Los Angeles'],
    ['janeiro', 'Rio de Janeiro'],
    ['tokyo time', 'Tokyo'],
  ])('"%s" finds %s first', (query, expectedName) => {
    expect(findFirstCity(query).name).toBe(expectedName);
  });

  test('ranks a whole name above a later word of a larger city', () => {
    const names = searchCities('york', JANUARY).map((city) => city.name);
    expect(names.slice(0, 2)).toEqual(['York', 'New York']);
  });

  test('ranks the prefix of a name above the prefix of a former name', () => {
    expect(findFirstCity('mad').name).toBe('Madrid');
  });

  test('ranks a city above the larger cities of the region that shares its name', () => {
    expect(findFirstCity('quebec').name).toBe('Québec');
  });
});

describe('qualified queries', () => {
  test.each([
    ['portland, me', 'Maine'],
    ['paris, texas, usa', 'Texas'],
    ['cambridge uk', 'England'],
    ['albany, n.y.', 'New York'],
    ['münchen deutschland', 'Bavaria'],
    ['rio brazil', 'Rio de Janeiro'],
    ['canada london', 'Ontario'],
  ])('"%s" finds the city in %s first', (query, expectedRegion) => {
    expect(findFirstCity(query).region).toBe(expectedRegion);
  });

  test('finds any city by its name, region and country', () => {
    fc.assert(
      fc.property(cityArbitrary, (city) => {
        const query = `${city.name}, ${city.region}, ${getCountryName(city.countryCode)}`;
        expect(searchCities(query, JANUARY)).toContainEqual(city);
      }),
    );
  });
});

describe('countries and regions', () => {
  test('every country name finds a city of that country first', () => {
    const failedCodes = zoneOffsets
      .map((zone) => zone.countryCode)
      .filter((code) => findFirstCity(getCountryName(code))?.countryCode !== code);
    expect(failedCodes).toEqual([]);
  });

  test.each(['US', 'CA', 'AU', 'BR', 'RU', 'MX'])('%s lists each of its zones first', (code) => {
    const expectedTzIds = zoneOffsets
      .filter((zone) => zone.countryCode === code)
      .map((zone) => zone.tzId);
    const tzIds = searchTzIds(getCountryName(code)).slice(0, expectedTzIds.length);
    expect(new Set(tzIds)).toEqual(new Set(expectedTzIds));
  });

  test.each([
    ['texas', ['America/Chicago', 'America/Denver']],
    ['florida', ['America/New_York', 'America/Chicago']],
    ['tennessee', ['America/Chicago', 'America/New_York']],
  ])('%s lists each of its zones in the first five results', (query, expectedTzIds) => {
    expect(searchTzIds(query).slice(0, 5)).toEqual(expect.arrayContaining(expectedTzIds));
  });
});

describe('time zones', () => {
  test('every zone id finds a city of that zone first', () => {
    expect(zoneOffsets.filter(({ tzId }) => findFirstCity(tzId)?.tzId !== tzId)).toEqual([]);
  });

  test('every legacy Area/Location id finds a city of the current zone first', () => {
    const failedIds = zoneOffsets.flatMap(({ tzId }) =>
      listTzIdNames(tzId).filter((id) => id.includes('/') && findFirstCity(id)?.tzId !== tzId),
    );
    expect(failedIds).toEqual([]);
  });

  test.each([
    ['IST', ['Asia/Kolkata', 'Europe/Dublin', 'Asia/Jerusalem']],
    ['BST', ['Europe/London', 'Asia/Dhaka']],
    ['CST', ['America/Chicago', 'Asia/Shanghai']],
  ])('the abbreviation %s lists its zones first', (query, expectedTzIds) => {
    expect(searchTzIds(query).slice(0, expectedTzIds.length)).toEqual(expectedTzIds);
  });

  test('an offset query follows daylight saving time', () => {
    expect(searchTzIds('utc-4', JANUARY)).not.toContain('America/New_York');
    expect(searchTzIds('utc-4', JULY)).toContain('America/New_York');
  });

  test('a zero offset finds UTC first', () => {
    expect(findFirstCity('utc+0').tzId).toBe('UTC');
  });
});

describe('unusual input', () => {
  test.each(['', '   ', '.*', '([\\^$+?', '🌍🕰️', '\ud83c', 'qqqqq', 'utc+99'])(
    'returns no cities for %j',
    (query) => {
      expect(searchCities(query, JANUARY)).toEqual([]);
    },
  );

  test('ignores emoji and symbols around a name', () => {
    expect(findFirstCity('🗼 (tokyo)*').name).toBe('Tokyo');
  });

  test('accepts a query of MAX_QUERY_LENGTH', () => {
    expect(findFirstCity('tokyo'.padEnd(MAX_QUERY_LENGTH)).name).toBe('Tokyo');
  });

  test.each([MAX_QUERY_LENGTH + 1, 10_000])('returns no cities for %i characters', (length) => {
    expect(searchCities('tokyo'.padEnd(length), JANUARY)).toEqual([]);
  });

  test('returns at most 50 distinct cities for any query', () => {
    const queryArbitrary = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.stringMatching(/^[a-z ]{1,3}$/),
    );
    fc.assert(
      fc.property(queryArbitrary, (query) => {
        const ids = searchCities(query, JANUARY).map((city) => city.id);
        expect(ids).toEqual([...new Set(ids)].slice(0, 50));
      }),
    );
  });
});
