export interface Run<Item> {
  items: Item[];
  first: Item;
  last: Item;
}

/** Splits `items` between each pair of neighbours for which `isSameRun` is false. */
export function splitIntoRuns<Item>(
  items: Item[],
  isSameRun: (previous: Item, next: Item) => boolean,
): Run<Item>[] {
  const runs: Run<Item>[] = [];
  for (const item of items) {
    const run = runs.at(-1);
    if (run && isSameRun(run.last, item)) {
      run.items.push(item);
      run.last = item;
    } else {
      runs.push({ items: [item], first: item, last: item });
    }
  }
  return runs;
}

/** Returns the middle item of each of `maxCount` equal parts, or all items if there are fewer. */
export function pickEvenly<Item>(items: Item[], maxCount: number): Item[] {
  if (items.length <= maxCount) return items;
  const partLength = items.length / maxCount;
  return Array.from(
    { length: maxCount },
    (_, partIndex) => items[Math.floor((partIndex + 0.5) * partLength)],
  ).filter((item) => item !== undefined);
}

/** Returns the most frequent of `values`. In a tie, the one that reached its count last wins. */
export function findMostFrequent<Value>(values: Value[]): Value | undefined {
  const counts = new Map<Value, number>();
  let mostFrequent: Value | undefined;
  let maxCount = 0;
  for (const value of values) {
    const count = (counts.get(value) ?? 0) + 1;
    counts.set(value, count);
    if (count >= maxCount) {
      mostFrequent = value;
      maxCount = count;
    }
  }
  return mostFrequent;
}
