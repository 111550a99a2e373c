import type { Interval } from '../intervals';
import type { OffsetReader } from './intlOffset';
import { findTransition } from './transition';
import { MS_PER_DAY } from './units';

/** A range in which a zone's offset is constant. The next span can have the same offset. */
export interface OffsetSpan extends Interval {
  offsetMinutes: number;
}

/** Returns the span that contains instant. */
export type SpanReader = (instant: number) => OffsetSpan;

/**
 * Shorter than the time between any two transitions of a zone since 2000, which is at least 6 days
 * and 22 hours. Equal offsets at both ends of a period therefore hold for all of it.
 */
const PERIOD_MS = 6 * MS_PER_DAY;

function memoizeByIndex<Value>(computeValue: (index: number) => Value): (index: number) => Value {
  const valuesByIndex = new Map<number, Value>();
  return (index) => {
    let value = valuesByIndex.get(index);
    if (value === undefined) {
      value = computeValue(index);
      valuesByIndex.set(index, value);
    }
    return value;
  };
}

/** Caches readOffset. It is called once per period boundary, and to locate each transition. */
export function createSpanReader(readOffset: OffsetReader): SpanReader {
  const getStartOffset = memoizeByIndex((periodIndex) => readOffset(periodIndex * PERIOD_MS));
  const getSpans = memoizeByIndex((periodIndex): OffsetSpan[] => {
    const startUtc = periodIndex * PERIOD_MS;
    const endUtc = startUtc + PERIOD_MS;
    const startOffset = getStartOffset(periodIndex);
    const endOffset = getStartOffset(periodIndex + 1);
    if (startOffset === endOffset) return [{ startUtc, endUtc, offsetMinutes: startOffset }];

    const transition = findTransition(readOffset, startUtc, endUtc);
    return [
      { startUtc, endUtc: transition, offsetMinutes: startOffset },
      { startUtc: transition, endUtc, offsetMinutes: endOffset },
    ];
  });

  let lastSpan: OffsetSpan | undefined;
  return (instant) => {
    if (lastSpan && lastSpan.startUtc <= instant && instant < lastSpan.endUtc) return lastSpan;
    const spans = getSpans(Math.floor(instant / PERIOD_MS));
    lastSpan = instant < spans[0].endUtc ? spans[0] : spans[1];
    return lastSpan;
  };
}
