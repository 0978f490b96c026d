import type { Random } from '@/shared/random';

const STEPS = 10_000;

export const between = (random: Random, low: number, high: number) =>
  low + ((high - low) * random.int(0, STEPS)) / STEPS;

/** Up to `reach` either side of zero, and more often near it. */
export const wobble = (random: Random, reach: number) => between(random, 0, reach) - between(random, 0, reach);
