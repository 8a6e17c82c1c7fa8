export function sum(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** The upper median, or NaN of nothing. */
export function median(values: number[]): number {
  return values.toSorted((a, b) => a - b)[values.length >> 1] ?? NaN;
}

/** The first of the items that score highest. */
export function bestBy<T>(items: T[], score: (item: T) => number): T | undefined {
  const scores = items.map(score);
  return items[scores.indexOf(Math.max(...scores))];
}

/** Sorts by position, and starts a new group wherever neighbours are more than `gap` apart. */
export function cluster<T>(items: T[], position: (item: T) => number, gap: number): T[][] {
  const groups: T[][] = [];
  let previous = -Infinity;
  for (const item of items.toSorted((a, b) => position(a) - position(b))) {
    if (position(item) - previous > gap) groups.push([]);
    groups.at(-1)?.push(item);
    previous = position(item);
  }
  return groups;
}
