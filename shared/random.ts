export interface Random {
  /** A whole number from `min` to `max`, both included. */
  int(min: number, max: number): number;
  chance(probability?: number): boolean;
  pick<T>(items: readonly T[]): T;
  shuffle<T>(items: readonly T[]): T[];
  sample<T>(items: readonly T[], count: number): T[];
  /** Draws again until the value is acceptable. */
  until<T>(draw: () => T, isAcceptable: (value: T) => boolean): T;
}

export const MAX_SEED = 2 ** 31;

const MAX_DRAWS = 5000;

/** The same seed always gives the same draws (the mulberry32 generator). */
export function seededRandom(seed: number): Random {
  let state = seed >>> 0;
  const next = () => {
    state = (state + 0x6d2b79f5) >>> 0;
    let mixed = Math.imul(state ^ (state >>> 15), state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  };
  const int = (min: number, max: number) => min + Math.floor(next() * (max - min + 1));
  const shuffle = <T>(items: readonly T[]) =>
    items
      .map((item) => ({ item, rank: next() }))
      .sort((a, b) => a.rank - b.rank)
      .map(({ item }) => item);

  return {
    int,
    shuffle,
    chance: (probability = 0.5) => next() < probability,
    sample: (items, count) => shuffle(items).slice(0, count),
    pick(items) {
      const item = items[int(0, items.length - 1)];
      if (item === undefined) throw new Error('Nothing to pick from');
      return item;
    },
    until(draw, isAcceptable) {
      for (let tries = 0; tries < MAX_DRAWS; tries++) {
        const value = draw();
        if (isAcceptable(value)) return value;
      }
      throw new Error('No acceptable value was drawn');
    },
  };
}
