import { foldText } from './search/foldText';

/** Returns a comparison key for label. A label without letters or digits is its own key. */
export function foldLabel(label: string): string {
  return foldText(label) || label.trim();
}

/** Returns the items whose label contains filter, ignoring case, accents and extra spaces. */
export function filterByLabel<Item extends { label: string }>(
  items: Item[],
  filter: string,
): Item[] {
  const key = foldLabel(filter);
  return items.filter(({ label }) => label.includes(key) || foldText(label).includes(key));
}
