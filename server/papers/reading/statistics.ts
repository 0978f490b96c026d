export const sum = (values: readonly number[]) => values.reduce((total, value) => total + value, 0);

export const mean = (values: readonly number[]) => sum(values) / Math.max(1, values.length);

export const median = (values: readonly number[]) => values.toSorted((a, b) => a - b)[values.length >> 1] ?? 0;

export const clamp = (value: number, low: number, high: number) => (value < low ? low : value > high ? high : value);

export function highest<Item>(items: Iterable<Item>, score: (item: Item) => number): Item | undefined {
  let best: { item: Item; score: number } | undefined;
  for (const item of items) {
    const itemScore = score(item);
    if (!best || itemScore > best.score) best = { item, score: itemScore };
  }
  return best?.item;
}
