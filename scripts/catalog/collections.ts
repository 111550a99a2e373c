export function removeDuplicates<Item>(items: Item[]): Item[] {
  return [...new Set(items)];
}

/** Groups and their items keep the order of items. */
export function groupItems<Item>(
  items: Item[],
  getKey: (item: Item) => string,
): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function selectFirstPerKey<Item>(items: Item[], getKey: (item: Item) => string): Item[] {
  return [...groupItems(items, getKey).values()].map(([firstItem]) => firstItem);
}
