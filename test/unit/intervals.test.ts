import * as fc from 'fast-check';

import { containsInstant, intersectIntervals, mergeIntervals } from '@/app/domain/intervals';

const INSTANTS = Array.from({ length: 50 }, (_, instant) => instant);

const sortedIntervalsArbitrary = fc
  .array(fc.tuple(fc.nat(40), fc.integer({ min: 1, max: 8 })))
  .map((pairs) =>
    pairs
      .map(([startUtc, length]) => ({ startUtc, endUtc: startUtc + length }))
      .sort((left, right) => left.startUtc - right.startUtc),
  );
const disjointIntervalsArbitrary = sortedIntervalsArbitrary.map(mergeIntervals);

function listInstants(intervals) {
  return INSTANTS.filter((instant) =>
    intervals.some((interval) => containsInstant(interval, instant)),
  );
}

function hasStrictlyAscendingBounds(intervals) {
  const bounds = intervals.flatMap(({ startUtc, endUtc }) => [startUtc, endUtc]);
  return bounds.every((bound, index) => index === 0 || bounds[index - 1] < bound);
}

test('containsInstant includes startUtc and excludes endUtc', () => {
  expect(listInstants([{ startUtc: 2, endUtc: 5 }])).toEqual([2, 3, 4]);
});

describe('mergeIntervals', () => {
  test('preserves the set of instants', () => {
    fc.assert(
      fc.property(sortedIntervalsArbitrary, (intervals) => {
        expect(listInstants(mergeIntervals(intervals))).toEqual(listInstants(intervals));
      }),
    );
  });

  test('returns sorted intervals that do not touch', () => {
    fc.assert(
      fc.property(sortedIntervalsArbitrary, (intervals) => {
        expect(hasStrictlyAscendingBounds(mergeIntervals(intervals))).toBe(true);
      }),
    );
  });

  test('does not mutate its input', () => {
    fc.assert(
      fc.property(sortedIntervalsArbitrary, (intervals) => {
        const copy = intervals.map((interval) => ({ ...interval }));

        mergeIntervals(intervals);

        expect(intervals).toEqual(copy);
      }),
    );
  });
});

describe('intersectIntervals', () => {
  test('returns the instants that are in both lists', () => {
    fc.assert(
      fc.property(disjointIntervalsArbitrary, disjointIntervalsArbitrary, (left, right) => {
        const rightInstants = listInstants(right);
        const expected = listInstants(left).filter((instant) => rightInstants.includes(instant));

        expect(listInstants(intersectIntervals(left, right))).toEqual(expected);
      }),
    );
  });

  test('returns sorted, non-empty intervals', () => {
    fc.assert(
      fc.property(disjointIntervalsArbitrary, disjointIntervalsArbitrary, (left, right) => {
        expect(hasStrictlyAscendingBounds(intersectIntervals(left, right))).toBe(true);
      }),
    );
  });
});
