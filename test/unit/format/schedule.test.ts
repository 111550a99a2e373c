import {
  describeLocalTime,
  describeZoneTime,
  formatShiftLength,
  formatWorkStatus,
  formatWorkWeek,
} from '@/app/domain/format/schedule';
import { getWorkStatus } from '@/app/domain/workStatus';
import { getZoneTime } from '@/app/domain/zoneTime';
import { parseHours } from '@/test/support/builders';
import { KOLKATA, LONDON, NEW_YORK, TOKYO } from '@/test/support/sampleZones';

test.each([
  ['during a shift', '2027-01-13T09:00+09:00', 'ON', '9:00 AM–5:00 PM'],
  ['shortly before a shift', '2027-01-13T06:50+09:00', 'STARTS IN 2h 10m', ''],
  ['before a weekend', '2027-01-15T17:00+09:00', 'OFF', 'until Mon 9:00 AM'],
])('formatWorkStatus formats the status %s', (_name, now, title, detail) => {
  const status = getWorkStatus(TOKYO, Date.parse(now));

  expect(formatWorkStatus(TOKYO, status, '12h')).toEqual({ title, detail });
});

test.each([
  ['09:00-17:30', '8h 30m'],
  ['22:00-06:00', '8h 00m · ends next day'],
  ['16:00-00:00', '8h 00m'],
  ['09:00-09:00', '24h 00m · ends next day'],
  ['00:00-00:00', '24h 00m'],
])('formatShiftLength of %s is "%s"', (hours, expected) => {
  expect(formatShiftLength(parseHours(hours))).toBe(expected);
});

test.each([
  [[1, 2, 3, 4, 5], 'Mon–Fri'],
  [[0, 1, 2, 3, 4], 'Sun–Thu'],
  [[0, 1, 2, 3, 6], 'Sat–Wed'],
  [[0, 1, 2, 3, 4, 6], 'Sat–Thu'],
])('formatWorkWeek of %j is %s', (workDays, expected) => {
  expect(formatWorkWeek(workDays)).toBe(expected);
});

test("describeLocalTime has the zone's weekday and the date difference", () => {
  const time = getZoneTime(TOKYO, 'Europe/London', Date.parse('2027-01-13T15:00Z'));

  expect(describeLocalTime(time, '12h')).toBe('12:00 AM Thursday, +1 day');
});

test.each([
  [
    'is working',
    LONDON,
    '11:50 Wednesday, same day, working 09:00 to 17:00, same time as you, UTC+00:00',
  ],
  [
    'starts soon',
    NEW_YORK,
    '06:50 Wednesday, same day, starts in 2 hours 10 minutes, 5 hours behind, UTC−05:00',
  ],
  [
    'is off',
    KOLKATA,
    '17:20 Wednesday, same day, off until Thursday 09:00, 5 hours 30 minutes ahead, UTC+05:30',
  ],
])('describeZoneTime describes a zone that %s', (_name, zone, expected) => {
  const time = getZoneTime(zone, 'Europe/London', Date.parse('2027-01-13T11:50:07Z'));

  expect(describeZoneTime(zone, time, '24h')).toBe(expected);
});

test('formatWorkStatus names the date of a shift that starts on the same weekday next week', () => {
  const zone = { ...LONDON, workDays: [3] };
  const status = getWorkStatus(zone, Date.parse('2027-01-13T18:00Z'));

  expect(formatWorkStatus(zone, status, '24h').detail).toBe('until Wed 20 Jan 09:00');
});

test('formatWorkStatus reads "24 hours" when workStart equals workEnd', () => {
  const zone = { ...LONDON, ...parseHours('09:00-09:00') };

  expect(formatWorkStatus(zone, { kind: 'on' }, '24h').detail).toBe('24 hours');
});
