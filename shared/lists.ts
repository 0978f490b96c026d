export const range = (count: number) => Array.from({ length: count }, (_, index) => index);

export const chunks = <Item>(items: Item[], size: number) =>
  range(Math.ceil(items.length / size)).map((index) => items.slice(index * size, (index + 1) * size));

/** The groups keep the order in which they first appear. */
export function groupsOf<Item>(items: Item[], keyOf: (item: Item) => unknown): [Item, ...Item[]][] {
  const groups = new Map<unknown, [Item, ...Item[]]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return [...groups.values()];
}

export function highest<Item>(items: Iterable<Item>, score: (item: Item) => number): Item | undefined {
  let best: { item: Item; score: number } | undefined;
  for (const item of items) {
    const itemScore = score(item);
    if (!best || itemScore > best.score) best = { item, score: itemScore };
  }
  return best?.item;
}
