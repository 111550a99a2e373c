import { getDurationMinutes } from '@/app/domain/intervals';
import { getDayRange } from '@/app/domain/time/wallTime';
import {
  createTimelineDay,
  getCursorInstant,
  listHourTicks,
  snapCursorMinute,
} from '@/app/domain/timeline';
import { parseDay } from '@/test/support/builders';
import { LONDON, NEW_YORK } from '@/test/support/sampleZones';

describe('createTimelineDay', () => {
  test.each([
    [24, '2027-01-13'],
    [23, '2027-03-28'],
    [25, '2027-10-31'],
  ])('spans %i hours in London on %s', (expectedHours, date) => {
    const { range } = createTimelineDay([LONDON], 'Europe/London', parseDay(date));

    expect(getDurationMinutes(range)).toBe(expectedHours * 60);
  });

  test('clips the overlap to the day of deviceTzId', () => {
    const { overlap } = createTimelineDay([LONDON, NEW_YORK], 'Asia/Tokyo', parseDay('2027-01-11'));

    expect(overlap.intervals).toEqual([
      { startUtc: Date.parse('2027-01-11T14:00Z'), endUtc: Date.parse('2027-01-11T15:00Z') },
    ]);
  });
});

test.each([
  ['keeps a snap point', 900, 1440, 900],
  ['floors instead of rounding', 914.9, 1440, 900],
  ['clamps a negative value to 0', -40, 1440, 0],
  ['clamps to the last step of a 24-hour day', 1440, 1440, 1425],
  ['clamps to the last step of a 23-hour day', 1440, 1380, 1365],
  ['reaches the last step of a 25-hour day', 1499, 1500, 1485],
])('snapCursorMinute %s', (_name, elapsedMinutes, dayMinutes, expected) => {
  expect(snapCursorMinute(elapsedMinutes, dayMinutes)).toBe(expected);
});

test('getCursorInstant counts elapsed minutes across a transition', () => {
  const range = getDayRange('Europe/London', parseDay('2027-03-28'));

  expect(getCursorInstant(range, 120)).toBe(Date.parse('2027-03-28T03:00+01:00'));
});

describe('listHourTicks', () => {
  function listTicks(tzId, date, labelStepHours = 1) {
    return listHourTicks(tzId, getDayRange(tzId, parseDay(date)), labelStepHours);
  }

  test('labels the multiples of labelStepHours', () => {
    const ticks = listTicks('Asia/Kathmandu', '2027-01-13', 6).filter(({ hasLabel }) => hasLabel);

    expect(ticks.map(({ hour }) => hour)).toEqual([0, 6, 12, 18, 24]);
  });

  test.each([
    ['omits a skipped hour', 'Europe/London', '2027-03-28', [0, 2, 3]],
    ['omits a skipped 00:00', 'America/Santiago', '2027-09-05', [1, 2, 3]],
    ['includes a repeated hour twice', 'Europe/London', '2027-10-31', [0, 1, 1]],
  ])('%s', (_name, tzId, date, expected) => {
    const firstTicks = listTicks(tzId, date).slice(0, 3);

    expect(firstTicks.map(({ hour }) => hour)).toEqual(expected);
  });

  test('labels only the first occurrence of a repeated hour', () => {
    const ticks = listTicks('Europe/London', '2027-10-31').filter(({ hour }) => hour === 1);

    expect(ticks.map(({ hasLabel }) => hasLabel)).toEqual([true, false]);
  });

  test('stays on whole hours after a 30-minute transition', () => {
    const tick = listTicks('Australia/Lord_Howe', '2027-10-03').find(({ hour }) => hour === 3);

    expect(tick.instant).toBe(Date.parse('2027-10-03T03:00+11:00'));
  });
});
