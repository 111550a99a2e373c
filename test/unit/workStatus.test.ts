import { getWorkStatus } from '@/app/domain/workStatus';
import { createZone, parseHours } from '@/test/support/builders';
import { LONDON } from '@/test/support/sampleZones';

test.each([
  ['00:59:59', 'off'],
  ['01:00:00', 'startingSoon'],
  ['08:59:59', 'startingSoon'],
  ['09:00:00', 'on'],
  ['16:59:59', 'on'],
  ['17:00:00', 'off'],
])('at %s a 09:00–17:00 shift is %s', (time, expected) => {
  expect(getWorkStatus(LONDON, Date.parse(`2027-01-13T${time}Z`)).kind).toBe(expected);
});

test('rounds minutesUntilStart up', () => {
  expect(getWorkStatus(LONDON, Date.parse('2027-01-13T06:50:59Z')).minutesUntilStart).toBe(130);
});

test('skips days off to find the next start', () => {
  const status = getWorkStatus(LONDON, Date.parse('2027-01-15T17:00Z'));

  expect(status.nextStartUtc).toBe(Date.parse('2027-01-18T09:00Z'));
});

test('skips a weekly shift that lies inside a skipped hour', () => {
  const zone = createZone('Europe/London', { ...parseHours('01:15-01:45'), workDays: [0] });

  const status = getWorkStatus(zone, Date.parse('2027-03-21T01:45Z'));

  expect(status.nextStartUtc).toBe(Date.parse('2027-04-04T00:15Z'));
});
