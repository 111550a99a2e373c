import {
  formatAxisHour,
  formatInterval,
  formatTime,
  formatWeekdayTime,
  formatWorkingHours,
} from '@/app/domain/format/time';
import { parseHours } from '@/test/support/builders';

describe.each([
  [0, '00:00', '12:00 AM'],
  [545, '09:05', '9:05 AM'],
  [719, '11:59', '11:59 AM'],
  [720, '12:00', '12:00 PM'],
  [780, '13:00', '1:00 PM'],
  [1439, '23:59', '11:59 PM'],
  [1440, '24:00', '12:00 AM'],
])('formatTime of minute %i', (minuteOfDay, expected24h, expected12h) => {
  test(`is ${expected24h} in 24h`, () => {
    expect(formatTime(minuteOfDay, '24h')).toBe(expected24h);
  });

  test(`is ${expected12h} in 12h`, () => {
    expect(formatTime(minuteOfDay, '12h')).toBe(expected12h);
  });
});

test.each([
  ['24h', ['00', '06', '12', '18', '24']],
  ['12h', ['12a', '6a', '12p', '6p', '12a']],
])('formatAxisHour labels a day in %s', (clockFormat, expected) => {
  expect([0, 6, 12, 18, 24].map((hour) => formatAxisHour(hour, clockFormat))).toEqual(expected);
});

test('formatWorkingHours applies the clock format to both times', () => {
  expect(formatWorkingHours(parseHours('22:00-06:15'), '12h')).toBe('10:00 PM–6:15 AM');
});

test('formatWeekdayTime uses the weekday of the zone', () => {
  expect(formatWeekdayTime('Asia/Tokyo', Date.parse('2027-01-13T22:30Z'), '24h')).toBe('Thu 07:30');
});

test.each([
  ['within a day', 'Asia/Kolkata', '2027-01-13T08:30Z', '2027-01-13T11:00Z', '14:00–16:30'],
  ['that ends at midnight', 'UTC', '2027-01-13T23:00Z', '2027-01-14T00:00Z', '23:00–24:00'],
  ['that crosses midnight', 'UTC', '2027-01-13T23:30Z', '2027-01-14T00:30Z', '23:30–00:30'],
  [
    'before a skipped 00:00',
    'America/Santiago',
    '2027-09-05T03:00Z',
    '2027-09-05T04:00Z',
    '23:00–24:00',
  ],
])('formatInterval formats an interval %s', (_name, tzId, start, end, expected) => {
  const interval = { startUtc: Date.parse(start), endUtc: Date.parse(end) };

  expect(formatInterval(tzId, interval, '24h')).toBe(expected);
});
