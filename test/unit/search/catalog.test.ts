import {
  findCityById,
  getCatalog,
  getCityAtIndex,
  getCountryName,
  getUsualWorkDays,
} from '@/app/domain/search/catalog';
import { foldText } from '@/app/domain/search/foldText';
import { findByKey } from '@/app/domain/search/keyIndex';
import zoneOffsets from '@/test/fixtures/zone-offsets.json';

const { cities: cityRows, indexes } = getCatalog();
const cities = cityRows.map((_row, cityIndex) => getCityAtIndex(cityIndex));

describe('the catalog', () => {
  test('has at least 26,000 cities', () => {
    expect(cities.length).toBeGreaterThanOrEqual(26_000);
  });

  test('has unique ids', () => {
    expect(new Set(cities.map((city) => city.id)).size).toBe(cities.length);
  });

  test('covers exactly UTC and the zones of zone.tab', () => {
    const expectedTzIds = new Set(['UTC', ...zoneOffsets.map((zone) => zone.tzId)]);
    expect(new Set(cities.map((city) => city.tzId))).toEqual(expectedTzIds);
  });

  test('has names of 1 to 40 code points', () => {
    expect(cities.filter(({ name }) => name === '' || [...name].length > 40)).toEqual([]);
  });

  test('has no numbered districts', () => {
    expect(cities.filter(({ name }) => / \d/.test(name))).toEqual([]);
  });

  test('indexes every name as foldText folds it', () => {
    const unindexedCities = cities.filter(
      (city, cityIndex) => !findByKey(indexes.name, foldText(city.name)).includes(cityIndex),
    );
    expect(unindexedCities).toEqual([]);
  });

  test.each(Object.keys(indexes))('sorts the keys of the %s index', (kind) => {
    const { keys } = indexes[kind];
    expect(keys.filter((key, index) => index > 0 && key < keys[index - 1])).toEqual([]);
  });
});

describe('findCityById', () => {
  test('returns the City record of a GeoNames id', () => {
    expect(findCityById('c_2867714')).toEqual({
      id: 'c_2867714',
      name: 'Munich',
      region: 'Bavaria',
      countryCode: 'DE',
      tzId: 'Europe/Berlin',
      searchKey: 'munich bavaria germany europe/berlin',
    });
  });

  test.each([
    ['c_5128581', 'New York'],
    ['c_6167865', 'Toronto'],
    ['c_2643743', 'London'],
    ['c_2950159', 'Berlin'],
    ['c_1880252', 'Singapore'],
    ['c_1850147', 'Tokyo'],
    ['c_2147714', 'Sydney'],
    ['c_UTC', 'UTC'],
  ])('resolves %s to %s', (id, expectedName) => {
    expect(findCityById(id).name).toBe(expectedName);
  });

  test.each(['', 'c_', 'c_0', '5128581'])('returns undefined for "%s"', (id) => {
    expect(findCityById(id)).toBeUndefined();
  });
});

describe('getCountryName', () => {
  test.each([
    ['PT', 'Portugal'],
    ['HK', 'Hong Kong'],
    ['', ''],
  ])('maps "%s" to "%s"', (countryCode, expectedName) => {
    expect(getCountryName(countryCode)).toBe(expectedName);
  });
});

describe('getUsualWorkDays', () => {
  test.each([
    ['DE', [1, 2, 3, 4, 5]],
    ['IL', [0, 1, 2, 3, 4]],
    ['IR', [0, 1, 2, 3, 4, 6]],
    ['', [1, 2, 3, 4, 5]],
  ])('maps "%s" to %j', (countryCode, expectedDays) => {
    expect(getUsualWorkDays(countryCode)).toEqual(expectedDays);
  });
});
