/** Returns `count` distinct items of `items`, in random order. */
export function pickRandomItems<Item>(items: readonly Item[], count: number): Item[] {
  return items
    .map((item) => ({ item, sortKey: Math.random() }))
    .sort((left, right) => left.sortKey - right.sortKey)
    .slice(0, count)
    .map(({ item }) => item);
}
