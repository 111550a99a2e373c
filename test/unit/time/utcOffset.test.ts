import * as fc from 'fast-check';

import { createIntlOffsetReader } from '@/app/domain/time/intlOffset';
import { MS_PER_SECOND } from '@/app/domain/time/units';
import {
  getUtcOffsetMinutes,
  isTimeZoneAvailable,
  listTransitions,
} from '@/app/domain/time/utcOffset';
import { installFakeIntl, restoreIntl } from '@/test/support/fakeIntl';

const JANUARY = Date.parse('2027-01-15T12:00Z');
const JULY = Date.parse('2027-07-15T12:00Z');

afterEach(restoreIntl);

describe('unknown ids', () => {
  test.each(['Mars/Olympus_Mons', '', 'GMT+25:00', 'GMT+05:60'])('"%s" is unavailable', (tzId) => {
    expect(isTimeZoneAvailable(tzId)).toBe(false);
  });

  test('a renamed id is unavailable on a device that has neither name', () => {
    installFakeIntl({ unknownTzIds: ['Asia/Yangon', 'Asia/Rangoon'] });

    expect(isTimeZoneAvailable('Asia/Yangon')).toBe(false);
  });

  test('getUtcOffsetMinutes throws for an unavailable id', () => {
    expect(() => getUtcOffsetMinutes('Mars/Olympus_Mons', JANUARY)).toThrow('Mars/Olympus_Mons');
  });
});

describe.each([
  ['Europe/Kyiv', 'Europe/Kiev', 120],
  ['Asia/Yangon', 'Asia/Rangoon', 390],
  ['America/Nuuk', 'America/Godthab', -120],
  ['Pacific/Kanton', 'Pacific/Enderbury', 780],
  ['Asia/Kolkata', 'Asia/Calcutta', 330],
])('%s, formerly %s', (currentId, formerId, expectedOffset) => {
  test('resolves on a device that has only the former id', () => {
    installFakeIntl({ unknownTzIds: [currentId] });

    expect(getUtcOffsetMinutes(currentId, JANUARY)).toBe(expectedOffset);
  });

  test('resolves on a device that has only the current id', () => {
    installFakeIntl({ unknownTzIds: [formerId] });

    expect(getUtcOffsetMinutes(formerId, JANUARY)).toBe(expectedOffset);
  });
});

describe('fixed-offset ids', () => {
  test.each([
    ['GMT+05:30', 330],
    ['GMT-03:30', -210],
    ['GMT-00:00', 0],
    ['GMT+9', 540],
    ['UTC-0800', -480],
    ['+05:45', 345],
  ])('%s has offset %i although Intl rejects it', (tzId, expected) => {
    installFakeIntl({ unknownTzIds: [tzId] });

    expect(getUtcOffsetMinutes(tzId, JANUARY)).toBe(expected);
  });

  test('Etc/GMT+5 keeps its inverted sign', () => {
    expect(getUtcOffsetMinutes('Etc/GMT+5', JANUARY)).toBe(-300);
  });
});

describe('the offset cache', () => {
  test('constructs one formatter, for the requested zone only', () => {
    const log = installFakeIntl();

    isTimeZoneAvailable('Asia/Tokyo');
    getUtcOffsetMinutes('Asia/Tokyo', JANUARY);
    getUtcOffsetMinutes('Asia/Tokyo', JULY);

    expect(log.constructedTzIds).toEqual(['Asia/Tokyo']);
  });

  test('constructs one formatter for a zone that is the fallback of several others', () => {
    const log = installFakeIntl();
    const tzIds = ['America/Edmonton', 'America/Mexico_City', 'America/Regina'];

    tzIds.forEach((tzId) => getUtcOffsetMinutes(tzId, JANUARY));

    expect(log.constructedTzIds.sort()).toEqual(tzIds);
  });

  test('tries an unknown id once', () => {
    const log = installFakeIntl();

    isTimeZoneAvailable('Mars/Olympus_Mons');
    isTimeZoneAvailable('Mars/Olympus_Mons');

    expect(log.constructedTzIds).toHaveLength(1);
  });

  test.each([
    ['an ordinary day', '2027-01-13T12:00Z'],
    ['a transition day', '2027-03-28T00:59:30Z'],
  ])('makes no Intl call after the first tick on %s', (_name, start) => {
    const log = installFakeIntl();
    getUtcOffsetMinutes('Europe/London', Date.parse(start));
    log.formatCallCount = 0;

    for (let second = 1; second <= 120; second += 1) {
      getUtcOffsetMinutes('Europe/London', Date.parse(start) + second * MS_PER_SECOND);
    }

    expect(log.formatCallCount).toBe(0);
  });

  test('changes the offset at the exact millisecond of a transition', () => {
    const transition = Date.parse('2027-03-28T01:00Z');

    const offsets = [transition - 1, transition, transition - 1].map((instant) =>
      getUtcOffsetMinutes('Europe/London', instant),
    );

    expect(offsets).toEqual([0, 60, 0]);
  });

  // The two transitions of Boa Vista in October 2000 are 6 days and 23 hours apart.
  test.each([
    ['Europe/London', '2027-10-20', '2027-11-10'],
    ['Australia/Lord_Howe', '2027-03-25', '2027-04-15'],
    ['America/Boa_Vista', '2000-10-01', '2000-10-22'],
  ])('agrees with Intl for %s from %s to %s, in any lookup order', (tzId, start, end) => {
    const readOffset = createIntlOffsetReader(tzId);

    fc.assert(
      fc.property(fc.integer({ min: Date.parse(start), max: Date.parse(end) }), (instant) => {
        expect(getUtcOffsetMinutes(tzId, instant)).toBe(readOffset(instant));
      }),
    );
  });
});

describe('listTransitions', () => {
  const springTransition = Date.parse('2027-03-28T01:00Z');
  const autumnTransition = Date.parse('2027-10-31T01:00Z');
  const year = { startUtc: Date.parse('2027-01-01'), endUtc: Date.parse('2028-01-01') };

  test('returns the transitions in ascending order', () => {
    expect(listTransitions('Europe/London', year)).toEqual([springTransition, autumnTransition]);
  });

  test('includes startUtc and excludes endUtc', () => {
    expect(
      listTransitions('Europe/London', { startUtc: springTransition, endUtc: autumnTransition }),
    ).toEqual([springTransition]);
  });

  // The transition on 2023-03-24 is exactly on a period boundary of the offset cache.
  test.each(['2022-03-25', '2023-03-24', '2024-03-29', '2025-03-28', '2026-03-27', '2027-03-26'])(
    'includes a transition at 00:00 UTC on %s in a range that starts with it',
    (date) => {
      const startUtc = Date.parse(date);

      expect(listTransitions('Asia/Jerusalem', { startUtc, endUtc: startUtc + 1 })).toEqual([
        startUtc,
      ]);
    },
  );

  test('returns nothing for a zone with a constant offset', () => {
    expect(listTransitions('Asia/Tokyo', year)).toEqual([]);
  });
});
