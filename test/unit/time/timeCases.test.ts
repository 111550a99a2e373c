import { computeOverlap } from '@/app/domain/overlap';
import { buildShiftIntervals } from '@/app/domain/shifts';
import { getWeekday } from '@/app/domain/time/calendar';
import { getUtcOffsetMinutes } from '@/app/domain/time/utcOffset';
import { getDayRange, getWallTime, getZoneDay } from '@/app/domain/time/wallTime';
import { getWorkStatus } from '@/app/domain/workStatus';
import timeCases from '@/test/fixtures/time-cases.json';

function formatInstant(instant) {
  return new Date(instant).toISOString().replace('.000', '');
}

function serializeInterval({ startUtc, endUtc }) {
  return { startUtc: formatInstant(startUtc), endUtc: formatInstant(endUtc) };
}

test.each(timeCases)('matches the reference solver: $name', (timeCase) => {
  const now = Date.parse(timeCase.now);
  const deviceDay = getZoneDay(timeCase.deviceTzId, now);
  const range = getDayRange(timeCase.deviceTzId, deviceDay);
  const overlap = computeOverlap(timeCase.zones, range);

  const zones = timeCase.zones.map((zone) => {
    const status = getWorkStatus(zone, now);
    return {
      localTime: formatInstant(getWallTime(zone.tzId, now)).slice(0, 16),
      weekday: getWeekday(getZoneDay(zone.tzId, now)),
      offsetMinutes: getUtcOffsetMinutes(zone.tzId, now),
      dayDifference: getZoneDay(zone.tzId, now) - deviceDay,
      isWorking: status.kind === 'on',
      minutesUntilStart: status.minutesUntilStart ?? null,
      intervals: buildShiftIntervals(zone, range).map(serializeInterval),
    };
  });

  expect({
    dayStartUtc: formatInstant(range.startUtc),
    dayEndUtc: formatInstant(range.endUtc),
    overlap: overlap.intervals.map(serializeInterval),
    totalMinutes: overlap.totalMinutes,
    zones,
  }).toEqual(timeCase.expected);
});
