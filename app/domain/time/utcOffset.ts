import type { Interval } from '../intervals';
import type { OffsetReader } from './intlOffset';
import { createOffsetReader } from './offsetReader';
import { createSpanReader, type OffsetSpan, type SpanReader } from './offsetSpans';

const readersByTzId = new Map<string, SpanReader | null>();

function getSharedOffsetReader(tzId: string): OffsetReader | null {
  return isTimeZoneAvailable(tzId) ? (instant) => getUtcOffsetMinutes(tzId, instant) : null;
}

function findSpanReader(tzId: string): SpanReader | null {
  let readSpan = readersByTzId.get(tzId);
  if (readSpan === undefined) {
    const readOffset = createOffsetReader(tzId, getSharedOffsetReader);
    readSpan = readOffset && createSpanReader(readOffset);
    readersByTzId.set(tzId, readSpan);
  }
  return readSpan;
}

export function isTimeZoneAvailable(tzId: string): boolean {
  return findSpanReader(tzId) !== null;
}

/** Returns a span of constant offset that contains instant. Throws if tzId is unavailable. */
export function getOffsetSpan(tzId: string, instant: number): OffsetSpan {
  const readSpan = findSpanReader(tzId);
  if (!readSpan) throw new RangeError(`tzId must be available on this device, received ${tzId}`);
  return readSpan(instant);
}

/** Returns the minutes by which tzId is ahead of UTC at instant. Throws if tzId is unavailable. */
export function getUtcOffsetMinutes(tzId: string, instant: number): number {
  return getOffsetSpan(tzId, instant).offsetMinutes;
}

/** Returns the instants in range at which the offset of tzId changes, in ascending order. */
export function listTransitions(tzId: string, range: Interval): number[] {
  const transitions: number[] = [];
  let span = getOffsetSpan(tzId, range.startUtc - 1);
  while (span.endUtc < range.endUtc) {
    const nextSpan = getOffsetSpan(tzId, span.endUtc);
    if (nextSpan.offsetMinutes !== span.offsetMinutes) transitions.push(span.endUtc);
    span = nextSpan;
  }
  return transitions;
}

/** Discards every formatter and offset, so that the next lookup reads the database. */
export function clearOffsetCache(): void {
  readersByTzId.clear();
}
