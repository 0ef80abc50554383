/** Returns 0 for an empty list. */
export function getMedian(values: number[]): number {
  return [...values].sort((first, second) => first - second)[Math.floor(values.length / 2)] ?? 0;
}

/** Returns the item with the highest score, and the first of them in a tie. */
export function findMaximum<Item>(
  items: Item[],
  getScore: (item: Item) => number,
): Item | undefined {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.max(...scores))];
}
