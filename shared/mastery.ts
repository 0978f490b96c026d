import type { MasteryLevel } from './enums';

const MASTERED_PERCENT = 80;
const SHAKY_PERCENT = 50;
/** One quiz or one practice is enough to change a standing; one stray problem is not. */
export const ENOUGH_PROBLEMS = 5;

/** A misconception that fits one wrong answer may do so by chance. */
export const HABIT_COUNT = 2;

export interface Tally {
  right: number;
  total: number;
}

export interface Standing extends Tally {
  level: MasteryLevel;
}

/** Nothing is rounded: 79.5% is shaky. */
export function masteryLevel(right: number, total: number): MasteryLevel {
  if (100 * right >= MASTERED_PERCENT * total) return 'mastered';
  return 100 * right >= SHAKY_PERCENT * total ? 'shaky' : 'weak';
}

/**
 * Counts back through whole lessons, quizzes and papers until they hold enough problems.
 * So old mistakes stop counting, and a long paper gives the same level here as in its own report.
 */
export function standingFrom(newestFirst: Tally[]): Standing {
  const { right, total } = newestFirst.reduce(
    (sum, sitting) =>
      sum.total >= ENOUGH_PROBLEMS ? sum : { right: sum.right + sitting.right, total: sum.total + sitting.total },
    { right: 0, total: 0 },
  );
  return { right, total, level: masteryLevel(right, total) };
}

/** Smooths small samples, so that 2 of 5 ranks as weaker than 0 of 1. */
const PRIOR: Tally = { right: 3, total: 4 };

const estimateAccuracy = ({ right, total }: Tally) => (right + PRIOR.right) / (total + PRIOR.total);

export const missesIn = ({ right, total }: Tally) => total - right;

export const costliestFirst = (a: Tally, b: Tally) => missesIn(b) - missesIn(a);

export const weakestFirst = (a: Tally, b: Tally) => estimateAccuracy(a) - estimateAccuracy(b);
