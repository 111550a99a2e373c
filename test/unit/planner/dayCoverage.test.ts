import { formatInterval } from '@/app/domain/format/time';
import { computeDayCoverage } from '@/app/domain/planner/dayCoverage';
import { getDayRange } from '@/app/domain/time/wallTime';
import { createZone, parseDay, parseHours } from '@/test/support/builders';
import { LONDON, NEW_YORK, SYDNEY } from '@/test/support/sampleZones';

/** Returns the coverage of date in London, with each segment as [times, workingCount]. */
function getCoverage(participants, date) {
  const coverage = computeDayCoverage(participants, getDayRange(LONDON.tzId, parseDay(date)));
  const segments = coverage.segments.map((segment) => [
    formatInterval(LONDON.tzId, segment, '24h'),
    segment.workingCount,
  ]);
  return { ...coverage, segments };
}

test('London and New York share 14:00–17:00 on 12 March 2027', () => {
  expect(getCoverage([LONDON, NEW_YORK], '2027-03-12')).toEqual({
    segments: [
      ['09:00–14:00', 1],
      ['14:00–17:00', 2],
      ['17:00–22:00', 1],
    ],
    maxWorkingCount: 2,
    overlapMinutes: 180,
  });
});

test('London and New York share 13:00–17:00 on 15 March 2027', () => {
  expect(getCoverage([LONDON, NEW_YORK], '2027-03-15').segments).toContainEqual(['13:00–17:00', 2]);
});

test('merges adjacent segments with equal counts', () => {
  const eveningZone = createZone('Europe/London', parseHours('17:00-23:00'));

  expect(getCoverage([LONDON, eveningZone], '2027-01-13').segments).toEqual([['09:00–23:00', 1]]);
});

test('counts no overlap minutes unless every participant is working', () => {
  const coverage = getCoverage([LONDON, NEW_YORK, SYDNEY], '2027-01-14');

  expect(coverage).toMatchObject({ maxWorkingCount: 2, overlapMinutes: 0 });
});

test.each([
  ['a day off', [LONDON]],
  ['no participants', []],
])('is empty for %s', (_name, participants) => {
  expect(getCoverage(participants, '2027-01-16')).toEqual({
    segments: [],
    maxWorkingCount: 0,
    overlapMinutes: 0,
  });
});
