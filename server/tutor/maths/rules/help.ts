import {
  CLUE_AGAIN,
  HAVE_A_GO,
  IN_STEPS,
  PICK_A_VALUE,
  ruleOut,
  SMALLER_QUESTION,
} from '@/server/tutor/maths/wording/help';
import { isQuestion, line, type Phrase, wasSaid } from '@/server/tutor/maths/wording/phrasing';
import type { ChoiceAnswer, NumberAnswer } from '@/shared/answer';
import { exactValue, valueOf } from '@/shared/arithmetic';
import type { Hint } from '@/shared/item';
import { choiceLetter } from '@/shared/marking';
import { seededRandom } from '@/shared/random';
import type { Move, Transition } from './move';
import { currentQuestion, currentStep } from './question';
import { type LessonState, stalled, withAttempt, withOpenHint, withTask } from './state';

/** One way of making the question easier. */
export interface Help extends Transition {
  words: Phrase[];
}

/** Null when this kind of help is used up, or does not suit the question. */
export type Rung = (state: LessonState) => Help | null;

/** Asking again with no help left counts for more, so that a stuck child is not kept on one question for long. */
const NO_HELP_LEFT = 3;
const OTHER_VALUES = 2;
const REFERS_TO_PROMPT = /再[听读].{0,3}题/;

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

/** Such a hint is followed by the step's question, so that the child knows which to answer. */
function competesWithStep({ task, language }: LessonState, hint: Hint): boolean {
  return !task.isWhole && (isQuestion(hint[language]) || REFERS_TO_PROMPT.test(hint.zh));
}

function hintAt(state: LessonState, index: number): Help | null {
  const hint = currentQuestion(state.task).hints[index];
  if (!hint) return null;
  // A whole problem's hint may be its first step's question, which is marked as that step.
  const isStepHint = currentStep(state.task)?.hints.includes(hint);
  const opened = withOpenHint(state, isStepHint ? hint : undefined);
  const hinted = withAttempt(opened, { hintsUsed: index + 1, lights: hint.lights ?? null });
  return competesWithStep(state, hint) ? asking(hinted, hint) : { state: hinted, words: [hint], after: [] };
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

/** A hint that was skipped, or else the last hint once more. `hintsUsed` then exceeds the count of hints. */
const remainingClue: Rung = (state) => {
  const { ask, hints } = currentQuestion(state.task);
  const skipped = hints.find((hint) => !wasSaid(state, hint[state.language]));
  const clue = skipped ?? hints.at(-1);
  if (!clue || state.task.attempt.hintsUsed > hints.length) return null;
  const opened = withOpenHint(state, state.task.isWhole ? undefined : clue);
  return {
    state: withAttempt(opened, { hintsUsed: hints.length + 1 }),
    words: skipped ? [clue] : [CLUE_AGAIN, clue],
    after: [line(state, state.task.isWhole ? HAVE_A_GO : ask)],
  };
};

/** The first help on the ladder that is still to be had. None of it gives the answer. */
export function helpFrom(before: LessonState, ladder: Rung[]): Help {
  const state = withOpenHint(before, undefined);
  for (const rung of ladder) {
    const help = rung(state);
    if (help) return { ...help, state: withTask(help.state, { wasHelped: true }) };
  }
  const stuck = stalled(before, NO_HELP_LEFT);
  return (
    remainingClue(stuck) ??
    (stuck.task.isWhole ? { state: stuck, words: [HAVE_A_GO], after: [] } : asking(stuck, HAVE_A_GO))
  );
}

export function helpMove(id: string, opening: Phrase[], { state, words, after }: Help, when?: string): Move {
  return { id, when, state, after, say: line(state, ...opening, ...words) };
}
