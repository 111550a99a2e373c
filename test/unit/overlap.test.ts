import { formatInterval } from '@/app/domain/format/time';
import { computeOverlap } from '@/app/domain/overlap';
import { getDayRange } from '@/app/domain/time/wallTime';
import { createZone, EVERY_DAY, parseDay, parseHours } from '@/test/support/builders';

function createDailyZone(tzId, hours) {
  return createZone(tzId, { ...parseHours(hours), workDays: EVERY_DAY });
}

function getOverlap(zones, date, deviceTzId = 'Europe/London') {
  return computeOverlap(zones, getDayRange(deviceTzId, parseDay(date)));
}

test('shifts that only touch do not overlap', () => {
  const zones = [createZone('Europe/London'), createZone('America/Los_Angeles')];

  expect(getOverlap(zones, '2027-01-13').intervals).toEqual([]);
});

test('includes a shift that starts two dates before the device day', () => {
  const zones = [createDailyZone('America/Los_Angeles', '20:00-08:00')];

  expect(getOverlap(zones, '2027-01-13', 'Asia/Tokyo').totalMinutes).toBe(720);
});

test('24-hour shifts leave no gap when the clocks move back', () => {
  const zones = [createDailyZone('Europe/London', '09:00-09:00')];

  expect(getOverlap(zones, '2027-10-31').intervals).toEqual([
    getDayRange('Europe/London', parseDay('2027-10-31')),
  ]);
});

test('a shift inside a skipped hour is empty', () => {
  const zones = [createDailyZone('Europe/London', '01:15-01:45')];

  expect(getOverlap(zones, '2027-03-28').intervals).toEqual([]);
});

test('a shift that starts in a skipped hour runs from the transition', () => {
  const zones = [createDailyZone('Europe/London', '01:45-02:15')];

  expect(getOverlap(zones, '2027-03-28').totalMinutes).toBe(15);
});

test('workDays refers to the day on which a shift starts', () => {
  const zones = [createZone('Europe/London', { ...parseHours('22:00-06:00'), workDays: [5] })];

  expect(getOverlap(zones, '2027-01-16').totalMinutes).toBe(360);
});

test('returns each of several windows', () => {
  const zones = [
    createDailyZone('Europe/London', '22:00-02:00'),
    createDailyZone('Asia/Tokyo', '08:00-17:00'),
  ];

  const { intervals } = getOverlap(zones, '2027-01-13');

  expect(intervals.map((interval) => formatInterval('Europe/London', interval, '24h'))).toEqual([
    '00:00–02:00',
    '23:00–24:00',
  ]);
});

test('no schedules give no overlap', () => {
  expect(getOverlap([], '2027-01-13')).toEqual({ intervals: [], totalMinutes: 0 });
});
