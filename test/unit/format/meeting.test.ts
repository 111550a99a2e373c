import {
  describeFit,
  formatFit,
  formatMeetingTimes,
  formatWeeklyChange,
} from '@/app/domain/format/meeting';
import { createZone, parseDay } from '@/test/support/builders';
import { LONDON, LOS_ANGELES, NEW_YORK, TOKYO } from '@/test/support/sampleZones';

const TORONTO = createZone('America/Toronto');
const IN_HOURS_FIT = { participant: TOKYO, isDayOff: false, earlyMinutes: 0, lateMinutes: 0 };
const SLOT = { startUtc: Date.parse('2027-01-13T22:30Z'), endUtc: Date.parse('2027-01-13T23:30Z') };

test.each([
  [{}, ''],
  [{ earlyMinutes: 75 }, '1h 15m early'],
  [{ lateMinutes: 120 }, '2h late'],
  [{ earlyMinutes: 15, lateMinutes: 30 }, '15m early, 30m late'],
  [{ isDayOff: true, lateMinutes: 30 }, 'day off'],
])('formatFit of %j is "%s"', (overrides, expected) => {
  expect(formatFit({ ...IN_HOURS_FIT, ...overrides })).toBe(expected);
});

describe('describeFit', () => {
  test('says "in hours" for a fit without a penalty', () => {
    expect(describeFit(IN_HOURS_FIT, SLOT.startUtc, '12h')).toBe(
      'Tokyo, Thursday 7:30 AM, in hours',
    );
  });

  test('expands abbreviations, except those in the label', () => {
    const fit = { ...IN_HOURS_FIT, participant: { ...TOKYO, label: 'Sun 24h' }, earlyMinutes: 30 };

    expect(describeFit(fit, SLOT.startUtc, '24h')).toBe(
      'Sun 24h, Thursday 07:30, 30 minutes early',
    );
  });
});

describe('formatMeetingTimes', () => {
  test('has one paragraph per local time, with its own date', () => {
    expect(formatMeetingTimes([LONDON, TOKYO], SLOT, '24h').split('\n\n')).toEqual([
      'Wed 13 Jan, 22:30–23:30\nUTC+00:00 · London',
      'Thu 14 Jan, 07:30–08:30\nUTC+09:00 · Tokyo',
    ]);
  });

  test('groups participants that have the same local time', () => {
    expect(formatMeetingTimes([NEW_YORK, TORONTO], SLOT, '12h')).toBe(
      'Wed 13 Jan, 5:30 PM–6:30 PM\nUTC−05:00 · New York and Toronto',
    );
  });

  test('names cities instead of private labels', () => {
    const participants = [{ ...LONDON, label: 'Difficult client' }];

    expect(formatMeetingTimes(participants, SLOT, '24h')).toMatch(/· London$/);
  });

  test('separates participants whose offsets diverge during the slot', () => {
    const participants = [LONDON, createZone('Africa/Accra')];
    const slot = {
      startUtc: Date.parse('2027-03-28T00:30Z'),
      endUtc: Date.parse('2027-03-28T01:30Z'),
    };

    expect(formatMeetingTimes(participants, slot, '24h').split('\n\n')).toEqual([
      'Sun 28 Mar, 00:30–02:30\nUTC+00:00 · London',
      'Sun 28 Mar, 00:30–01:30\nUTC+00:00 · Accra',
    ]);
  });
});

test('formatWeeklyChange has one line per distinct change', () => {
  const change = {
    day: parseDay('2027-03-17'),
    participants: [NEW_YORK, LOS_ANGELES, TORONTO],
    previousStartUtc: Date.parse('2027-03-10T15:00Z'),
    startUtc: Date.parse('2027-03-17T15:00Z'),
  };

  expect(formatWeeklyChange(change, '24h')).toEqual([
    '11:00, not 10:00, for New York and Toronto',
    '08:00, not 07:00, for Los Angeles',
  ]);
});

test("formatWeeklyChange names the weekdays if either differs from the device's", () => {
  const change = {
    day: parseDay('2027-04-01'),
    participants: [LOS_ANGELES],
    previousStartUtc: Date.parse('2027-03-25T07:45Z'),
    startUtc: Date.parse('2027-04-01T06:45Z'),
  };

  expect(formatWeeklyChange(change, '24h')).toEqual(['Wed 23:45, not Thu 00:45, for Los Angeles']);
});
