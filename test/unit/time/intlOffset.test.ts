import { createIntlOffsetReader, parseOffsetMinutes } from '@/app/domain/time/intlOffset';
import { MS_PER_HOUR } from '@/app/domain/time/units';
import { installFakeIntl, restoreIntl } from '@/test/support/fakeIntl';

const EVERY_HOUR_OF_WEEK = Array.from(
  { length: 7 * 24 },
  (_, hour) => Date.parse('2027-01-11') + hour * MS_PER_HOUR,
);

afterEach(restoreIntl);

describe.each([
  ['follows the requested options', {}],
  ['prints midnight as hour 24', { hourCycle: 'h24' }],
  ['prints hours 1 to 12 with AM/PM', { hourCycle: 'h12' }],
  ['prints hours 0 to 11 with AM/PM', { hourCycle: 'h11' }],
  ['uses the Persian calendar', { calendar: 'persian' }],
])('on a device that %s', (_name, optionOverrides) => {
  test.each([
    ['Pacific/Kiritimati', 840],
    ['Asia/Kathmandu', 345],
    ['Pacific/Pago_Pago', -660],
  ])('%s has offset %i at every hour of the week', (tzId, expected) => {
    installFakeIntl({ optionOverrides });

    const offsets = EVERY_HOUR_OF_WEEK.map(createIntlOffsetReader(tzId));

    expect([...new Set(offsets)]).toEqual([expected]);
  });
});

test.each(['Wed 9:00 PM', 'Wed, 09:00\u202fPM', '21:00 Wed'])('parses "%s"', (text) => {
  expect(parseOffsetMinutes(text, Date.parse('2027-01-13T12:00:59Z'))).toBe(540);
});

test('throws for text without a time', () => {
  expect(() => parseOffsetMinutes('Wed', 0)).toThrow('received "Wed"');
});

test('returns null if the constructor throws RangeError', () => {
  installFakeIntl({ unknownTzIds: ['Asia/Tokyo'] });

  expect(createIntlOffsetReader('Asia/Tokyo')).toBeNull();
});

test('rethrows any other constructor error', () => {
  Intl.DateTimeFormat = function FailingDateTimeFormat() {
    throw new TypeError('ICU is not initialized');
  };

  expect(() => createIntlOffsetReader('Asia/Tokyo')).toThrow(TypeError);
});
