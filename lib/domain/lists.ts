export function uniqueBy<Item>(items: Item[], keyOf: (item: Item) => string): Item[] {
  const seen = new Set<string>();
  return items.filter((item) => seen.size < seen.add(keyOf(item)).size);
}

/** Replaces the item with this one's id, or adds it at the end. */
export const upsert = <Item extends { id: string }>(items: Item[], item: Item): Item[] =>
  items.some(({ id }) => id === item.id)
    ? items.map((other) => (other.id === item.id ? item : other))
    : [...items, item];

export const withoutId = <Item extends { id: string }>(items: Item[], id: string): Item[] =>
  items.filter((item) => item.id !== id);

export function moveItem<Item>(
  items: Item[],
  isMoved: (item: Item) => boolean,
  index: number,
): Item[] {
  const order = items.filter((item) => !isMoved(item));
  order.splice(Math.max(index, 0), 0, ...items.filter(isMoved));
  return order;
}

/** Orders `keys` so that those in `previous` hold their places, and newcomers fill the gaps first. */
export function keepPlaces<Key>(previous: readonly Key[], keys: readonly Key[]): Key[] {
  const newcomers = keys.filter((key) => !previous.includes(key));
  const places = previous.flatMap((key) => (keys.includes(key) ? [key] : newcomers.splice(0, 1)));
  return [...places, ...newcomers];
}
