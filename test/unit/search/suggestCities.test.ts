import { suggestCities } from '@/app/domain/search/suggestCities';
import zoneOffsets from '@/test/fixtures/zone-offsets.json';

const LARGE_CITY_NAMES = [
  'Los Angeles',
  'New York',
  'London',
  'Dubai',
  'Singapore',
  'Tokyo',
  'Sydney',
];

function suggestNames(deviceTzId) {
  return suggestCities(deviceTzId).map((city) => city.name);
}

test.each([
  ['Europe/Lisbon', 'Lisbon'],
  ['Asia/Calcutta', 'Kolkata'],
  ['Pacific/Fiji', 'Suva'],
  ['Etc/UTC', 'UTC'],
])('for %s, lists %s before the large cities', (deviceTzId, expectedName) => {
  expect(suggestNames(deviceTzId)).toEqual([expectedName, ...LARGE_CITY_NAMES]);
});

test('starts in the device zone, for every zone', () => {
  expect(zoneOffsets.filter(({ tzId }) => suggestCities(tzId)[0].tzId !== tzId)).toEqual([]);
});

test.each(['GMT+05:30', 'Etc/GMT-3', 'Mars/Olympus', ''])(
  'lists only the large cities for "%s"',
  (deviceTzId) => {
    expect(suggestNames(deviceTzId)).toEqual(LARGE_CITY_NAMES);
  },
);

test('lists the city of the device zone once', () => {
  expect(suggestNames('Asia/Tokyo').filter((name) => name === 'Tokyo')).toHaveLength(1);
});
