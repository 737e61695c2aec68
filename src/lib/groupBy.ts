/** Groups `items` by key, in the order of first appearance. Hermes has no `Map.groupBy`. */
export function groupBy<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
): [Item, ...Item[]][] {
  const groups = new Map<string, [Item, ...Item[]]>();
  for (const item of items) {
    const group = groups.get(getKey(item));
    if (group) group.push(item);
    else groups.set(getKey(item), [item]);
  }
  return [...groups.values()];
}
