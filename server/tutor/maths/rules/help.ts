import {
  CLUE_AGAIN,
  HAVE_A_GO,
  IN_STEPS,
  PICK_A_VALUE,
  ruleOut,
  SMALLER_QUESTION,
} from '@/server/tutor/maths/wording/help';
import { isQuestion, line, type Phrase } from '@/server/tutor/maths/wording/phrasing';
import type { ChoiceAnswer, NumberAnswer } from '@/shared/answer';
import { exactValue, valueOf } from '@/shared/arithmetic';
import { choiceLetter } from '@/shared/marking';
import { seededRandom } from '@/shared/random';
import type { Move, Transition } from './move';
import { currentQuestion, currentStep } from './question';
import { type LessonState, stalled, withAttempt, withTask } from './state';

/** One way of making the question easier. */
export interface Help extends Transition {
  words: Phrase[];
}

/** Null when this kind of help is used up, or does not suit the question. */
export type Rung = (state: LessonState) => Help | null;

/** Asking again with no help left counts for more, so that a stuck child is not kept on one question for long. */
const NO_HELP_LEFT = 3;
const OTHER_VALUES = 2;

const asking = (state: LessonState, words: Phrase): Help => ({
  state,
  words: [words],
  after: [currentQuestion(state.task).ask[state.language]],
});

export const intoSteps: Rung = (state) => {
  if (!state.task.isWhole) return null;
  const inSteps = withTask(withAttempt(state, { hintsUsed: 0, lights: null, scaffold: null }), { isWhole: false });
  return asking(inSteps, IN_STEPS);
};

/** A hint that asks something is followed by the step's question, so that the child knows which to answer. */
function hintAt(state: LessonState, index: number): Help | null {
  const hint = currentQuestion(state.task).hints[index];
  if (!hint) return null;
  const hinted = withAttempt(state, { hintsUsed: index + 1, lights: hint.lights ?? null });
  const asks = !state.task.isWhole && isQuestion(hint[state.language]);
  return asks ? asking(hinted, hint) : { state: hinted, words: [hint], after: [] };
}

export const nextHint: Rung = (state) => hintAt(state, state.task.attempt.hintsUsed);

/** A step's last hint is the one that points at the figure. */
export const figureHint: Rung = (state) =>
  hintAt(state, Math.max(state.task.attempt.hintsUsed, currentQuestion(state.task).hints.length - 1));

export const smallerQuestion: Rung = (state) => {
  const { isWhole, attempt } = state.task;
  if (isWhole || attempt.scaffold || attempt.hasDoneSmaller || !currentStep(state.task)?.simpler) return null;
  return asking(withAttempt(state, { scaffold: { kind: 'smaller' } }), SMALLER_QUESTION);
};

/** The right value among untried wrong ones: those of misconceptions, or else its neighbours. */
function valuesToPick(state: LessonState, answer: NumberAnswer): ChoiceAnswer {
  const { task, seed, turns } = state;
  const random = seededRandom(seed + turns);
  const neighbours = random
    .shuffle([-2, -1, 1, 2, 3, 4])
    .map((shift) => answer.value.replace(/\d+(?=\D*$)/, (digits) => String(Math.max(1, Number(digits) + shift))));
  const values = [answer.value];
  for (const value of [...currentQuestion(task).traps.map(({ given }) => given), ...neighbours]) {
    const exact = /^[\d./%]+$/.test(value) && !task.attempt.misses.includes(value) && exactValue(value);
    if (exact && !values.some((known) => exact.equals(valueOf(known)))) values.push(value);
  }
  const shown = random.shuffle(values.slice(0, OTHER_VALUES + 1));
  return { kind: 'choice', options: shown.map((label) => ({ label })), correct: shown.indexOf(answer.value) };
}

export const fewerAnswers: Rung = (state) => {
  if (state.task.attempt.scaffold) return null;
  const { answer } = currentQuestion(state.task);
  if (answer.kind === 'number') {
    const choice = valuesToPick(state, answer);
    return asking(withAttempt(state, { scaffold: { kind: 'values', choice } }), PICK_A_VALUE);
  }
  if (answer.kind !== 'choice') return null;
  const [spare, another] = answer.options
    .map((_, index) => choiceLetter(index))
    .filter((letter, index) => index !== answer.correct && !state.task.attempt.misses.includes(letter));
  // With no other wrong option left, ruling one out would be telling.
  if (!spare || !another) return null;
  return asking(withAttempt(state, { scaffold: { kind: 'ruledOut', letter: spare } }), ruleOut(spare));
};

export const HINTS: Rung[] = [intoSteps, nextHint, smallerQuestion];
export const SIMPLER_STEPS: Rung[] = [intoSteps, smallerQuestion, fewerAnswers, nextHint];

/** The first help on the ladder that is still to be had. None of it gives the answer. */
export function helpFrom(state: LessonState, ladder: Rung[]): Help {
  for (const rung of ladder) {
    const help = rung(state);
    if (help) return { ...help, state: withTask(help.state, { wasHelped: true }) };
  }
  const stuck = stalled(state, NO_HELP_LEFT);
  const { hints } = currentQuestion(state.task);
  return hints.length > 0
    ? { state: stuck, words: [CLUE_AGAIN, hints], after: [line(state, HAVE_A_GO)] }
    : { state: stuck, words: [HAVE_A_GO], after: [] };
}

export function helpMove(id: string, opening: Phrase[], { state, words, after }: Help, when?: string): Move {
  return { id, when, state, after, say: line(state, ...opening, ...words) };
}
