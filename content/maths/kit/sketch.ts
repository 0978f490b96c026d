import type { Misconception } from '@/content/maths/misconceptions/misconception';
import type { Answer, ChoiceOption } from '@/shared/answer';
import type { Figure } from '@/shared/figures';
import type { ExplainBack, Hint } from '@/shared/item';
import type { Bilingual, Wording } from '@/shared/language';
import type { Maybe, Piece, Value } from './text';

export type Option = Piece | ChoiceOption;

export interface TrapSketch {
  misconception: Misconception;
  /** The wrong answer, or in a choice the wrong option. */
  given: Option;
  ask?: Bilingual;
  parting?: Bilingual;
  /** Where two traps give one answer, the lower rank is the cause. A generator's own traps have rank 0. */
  rank: number;
}

export interface ChoiceSketch {
  kind: 'choosing';
  right: Option;
  options: Option[];
  traps: TrapSketch[];
  keepsOrder: boolean;
}

/** A bare value is a number, or one of the signs "<", "=" and ">". */
export type AnswerSketch = Value | Answer | ChoiceSketch;

export interface StepSketch {
  ask: Bilingual;
  /** The last step may leave it out, and then asks for the problem's answer. */
  answer?: AnswerSketch;
  /** The calculation that gives the answer. It brings its own traps, and goes on the board with its result. */
  sum?: string;
  /** The line for the board, when that is not just the sum, or the option chosen. */
  writes?: Wording;
  /** The first hint: something to think about. */
  nudge: Hint;
  /** The second hint: where to look, in the figure or the numbers. */
  pointer: Hint;
  traps?: Maybe<TrapSketch>[];
  figure?: Figure;
  lights?: string[];
  handsOn?: boolean;
  simpler?: Maybe<{ ask: Bilingual; answer: AnswerSketch }>;
}

/** A problem as it is written, before its choices are shuffled and its traps sifted. */
export interface Sketch {
  prompt: Bilingual;
  figure?: Figure;
  answer: AnswerSketch;
  /** The whole problem as one sum, for each valid way through it. */
  routes?: string[];
  traps?: Maybe<TrapSketch>[];
  steps: Maybe<StepSketch>[];
  solvedFigure?: Figure;
  explanation: Bilingual;
  explainBack?: ExplainBack;
}

/** What a shared method gives: everything but the question. */
export interface Working extends Omit<Sketch, 'prompt' | 'steps'> {
  steps: StepSketch[];
}

/** The wrong answer that a misconception gives here. `ask` can bring in this problem's story and numbers. */
export const trap = (misconception: Misconception, given: Option, ask?: Bilingual): TrapSketch => ({
  misconception,
  given,
  ask,
  rank: 0,
});

/** A hint that lights up these parts of the figure. */
export const lit = (hint: Bilingual, ...lights: string[]): Hint => ({ ...hint, lights });

/** A hint that asks for one number. The tutor confirms a reply of `answer`, and counts any other number as a miss. */
export const withAnswer = (hint: Bilingual, answer: number | string): Hint => ({ ...hint, answer: String(answer) });
