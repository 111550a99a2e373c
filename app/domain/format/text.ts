/** Returns "+" or the minus sign U+2212. */
export function formatSign(value: number): string {
  return value < 0 ? '−' : '+';
}

/** Returns "1 zone" or "5 zones". */
export function formatCount(count: number, noun: string): string {
  return count === 1 ? `1 ${noun}` : `${count} ${noun}s`;
}

/** Returns "A, B and C", or "A, B, C and 4 more" if items is longer than maxItemCount. */
export function formatList(items: string[], maxItemCount = 3): string {
  const hiddenCount = items.length - maxItemCount;
  const parts = hiddenCount > 0 ? [...items.slice(0, maxItemCount), `${hiddenCount} more`] : items;
  return parts.length < 2 ? parts.join('') : `${parts.slice(0, -1).join(', ')} and ${parts.at(-1)}`;
}
