import type { OffsetReader } from './intlOffset';
import { MS_PER_MINUTE } from './units';

/**
 * Returns the first whole minute in (startUtc, endUtc] at which readOffset differs from its value
 * at startUtc. The value must change exactly once in that range.
 */
export function findTransition(readOffset: OffsetReader, startUtc: number, endUtc: number): number {
  const startOffset = readOffset(startUtc);
  let lowMinute = Math.floor(startUtc / MS_PER_MINUTE);
  let highMinute = Math.ceil(endUtc / MS_PER_MINUTE);
  while (highMinute - lowMinute > 1) {
    const middleMinute = Math.floor((lowMinute + highMinute) / 2);
    if (readOffset(middleMinute * MS_PER_MINUTE) === startOffset) lowMinute = middleMinute;
    else highMinute = middleMinute;
  }
  return highMinute * MS_PER_MINUTE;
}
