import type { Interval } from '@/app/domain/intervals';

type Percentage = `${number}%`;

function getPercentage(durationMs: number, range: Interval): Percentage {
  return `${(100 * durationMs) / (range.endUtc - range.startUtc)}%`;
}

/** Returns the horizontal position of instant on a track that spans range. */
export function getTrackPosition(instant: number, range: Interval): Percentage {
  return getPercentage(instant - range.startUtc, range);
}

/** Returns the horizontal extent of interval on a track that spans range. */
export function getTrackExtent(
  interval: Interval,
  range: Interval,
): { x: Percentage; width: Percentage } {
  return {
    x: getTrackPosition(interval.startUtc, range),
    width: getPercentage(interval.endUtc - interval.startUtc, range),
  };
}
