import { generateProblem } from '@/content/maths/generate';
import type { Generator, MathsPoint } from '@/content/maths/knowledge-point';
import type { Figure } from '@/shared/figures';
import type { Difficulty, Problem } from '@/shared/item';
import { range } from '@/shared/lists';

export const DIFFICULTIES: Difficulty[] = [1, 2, 3];

/** Focuses and difficulties take turns, so that a few samples meet each of them and many meet every pairing. */
export function* samplesOf(point: MathsPoint, generator: Generator, count: number, firstSeed = 1): Iterable<Problem> {
  const focuses = generator.focuses ?? point.focuses ?? [undefined];
  for (const index of range(Math.max(count, focuses.length))) {
    const [round, turn] = [Math.floor(index / focuses.length), index % focuses.length];
    const difficulty = DIFFICULTIES[(round + turn) % DIFFICULTIES.length] ?? 1;
    yield generateProblem(point, generator, { seed: firstSeed + index, difficulty, focus: focuses[turn] });
  }
}

export const figureAtStep = ({ figure, steps }: Problem, index: number): Figure | undefined =>
  steps.slice(0, index + 1).findLast((step) => step.figure)?.figure ?? figure;
