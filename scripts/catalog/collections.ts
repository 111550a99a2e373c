export function removeDuplicates<T>(items: T[]): T[] {
  return [...new Set(items)];
}

/** Groups and their items keep the order of items. */
export function groupItems<T>(items: T[], getKey: (item: T) => string): Map<string, T[]> {
  const groups = new Map<string, T[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function selectFirstPerKey<T>(items: T[], getKey: (item: T) => string): T[] {
  return [...groupItems(items, getKey).values()].map(([firstItem]) => firstItem);
}
