import { PRESETS } from '@/app/constants/presets';
import { findCityById } from '@/app/domain/search/catalog';
import { getCityLocation } from '@/app/domain/zoneDraft';

test.each([
  ['us_east', ['New York', 'Toronto']],
  ['europe', ['London', 'Berlin']],
  ['apac', ['Singapore', 'Tokyo', 'Sydney']],
  ['none', []],
])('preset %s has the zones %j', (presetId, expected) => {
  expect(PRESETS[presetId].zones.map(({ cityName }) => cityName)).toEqual(expected);
});

test.each(Object.values(PRESETS).flatMap(({ zones }) => zones))(
  'the preset city $cityName equals its catalog entry',
  (zone) => {
    expect(zone).toMatchObject(getCityLocation(findCityById(zone.cityId)));
  },
);
