import {
  confirmProblemAnswer,
  confirmStepAnswer,
  PRAISE,
  stateSkippedAnswer,
  THINK_BEFORE_PICKING,
  YES,
  yesItIs,
} from '@/server/tutor/maths/wording/answers';
import { COMEBACK, HARDER_AFTER_EXPLAINING, HARDER_NEXT, SKIP_SMALL_STEPS } from '@/server/tutor/maths/wording/mood';
import { type Bank, line, newLine } from '@/server/tutor/maths/wording/phrasing';
import type { Turn } from '@/server/tutor/mode';
import type { Answer } from '@/shared/answer';
import { showAnswer } from '@/shared/marking';
import { checkWorking } from '@/shared/marking/check-working';
import { MOOD_RULES, moodSignal } from '@/shared/mood';
import { CLAIMS_TOO_EASY } from './cues';
import { bored, cameBack, maySetHarderNext, skipSmallSteps } from './mood';
import { type Decision, fixedMove, isQuickGuess, secondsTaken, type Transition } from './move';
import { goOn } from './plan';
import { askAgain, currentQuestion, currentStep, getQuestionScope, isGuided, stepsLeft } from './question';
import { isReadyForChallenge } from './readiness';
import { FRESH_ATTEMPT, type LessonState, type Reached, type Task, withHabit, withMood, withTask } from './state';
import { closeTask } from './tasks';
import { askStep } from './twin';
import { formatAnswer } from './worked-answer';

function advance(state: LessonState, reached: Reached): LessonState {
  const { task } = state;
  const { misses, hintsUsed, scaffold, hasDoneSmaller } = task.attempt;
  if (reached === 'smaller') return withTask(state, { attempt: { ...FRESH_ATTEMPT, hintsUsed, hasDoneSmaller: true } });

  const isUnaided = misses.length === 0 && hintsUsed === 0 && !scaffold && !hasDoneSmaller;
  const written = (reached === 'step' ? currentStep(task) : task.problem.steps.at(-1))?.writes;
  // After help, a final answer given ahead of its steps may be a lucky guess.
  const isOwnWorking = isUnaided && (reached === 'step' || !task.wasHelped);
  const credited = isOwnWorking && written ? { ...state, ownWorking: written } : state;
  if (reached === 'step') {
    return withTask(credited, { stepsDone: task.stepsDone + 1, isWhole: false, ownLines: [], attempt: FRESH_ATTEMPT });
  }
  if (task.wasHelped) return closeTask(credited, 'helped');
  return closeTask(isGuided(task) ? credited : withHabit(credited, 'solvedAlone'), 'alone');
}

/** Answering a smaller question does not yet put right the answer that was missed. Nor is a fix after a hint the child's own. */
const correctsMiss = ({ attempt, firstMiss }: Task, reached: Reached) =>
  reached !== 'smaller' &&
  attempt.misses.length > 0 &&
  attempt.hintsUsed === 0 &&
  !attempt.scaffold &&
  (reached === 'problem' || attempt.misses[0] !== firstMiss?.given);

/** Tapping one option after another without a pause is elimination, which is not praised as thinking. */
function isLuckyPick(state: LessonState, turn: Turn): boolean {
  const { misses, quickMisses, scaffold } = state.task.attempt;
  const { kind } = currentQuestion(state.task).answer;
  const hasOptions = kind === 'choice' || kind === 'comparison' || scaffold?.kind === 'values';
  return hasOptions && misses.length > 0 && quickMisses === misses.length && isQuickGuess(state, turn);
}

function praiseFor({ task, mood }: LessonState, reached: Reached, text: string): Bank {
  if (mood.isLow) return COMEBACK;
  if (correctsMiss(task, reached)) return PRAISE.corrected;
  if (task.attempt.hintsUsed > 0) return PRAISE.usedHint;
  if (checkWorking(text)?.isTrue) return PRAISE.showedWorking;
  // The final answer given at an earlier step may be a coincidence, so it is confirmed without praise.
  if (reached !== 'problem' || !currentQuestion(task).isFinal) return [];
  if (isGuided(task)) return PRAISE.finished;
  return task.wasHelped ? [] : PRAISE.alone;
}

/** The explanation is about the working on the board, so it needs no pause before it. */
function whatFollows(state: LessonState, reached: Reached): Transition {
  if (reached === 'step') return askStep(state);
  const explainsNext = reached === 'problem' && state.part === 'explore' && state.task.purpose !== 'detour';
  return explainsNext ? goOn(state) : { state, after: [askAgain(state)] };
}

/** For a child who is racing: no more small steps, or else a harder problem next. Null when neither is to be had. */
function speedUp(state: LessonState, reached: Reached): (Transition & { remark: Bank }) | null {
  const { task, part } = state;
  const racing = withMood(bored(state), { isOwedChallenge: true });
  if (reached === 'step' && stepsLeft(task) > 1) {
    const whole = skipSmallSteps(racing);
    return { state: whole, remark: SKIP_SMALL_STEPS, after: [askAgain(whole)] };
  }
  if (reached !== 'problem' || !maySetHarderNext(state)) return null;
  return { ...whatFollows(racing, reached), remark: part === 'explore' ? HARDER_AFTER_EXPLAINING : HARDER_NEXT };
}

const getConfirmation = ({ language }: LessonState, answer: Answer): Bank =>
  answer.kind === 'number' ? [...YES, ...yesItIs(showAnswer(answer, language))] : YES;

/** States the open question's own answer first, or the child would take `answer` for it. */
function describeEarlyAnswer(state: LessonState, reached: Reached, answer: Answer): string {
  const { task, language } = state;
  const confirmAnswer = reached === 'problem' ? confirmProblemAnswer : confirmStepAnswer;
  const skippedAnswer = formatAnswer(currentQuestion(task).answer, language);
  return line(state, stateSkippedAnswer(skippedAnswer), confirmAnswer(formatAnswer(answer, language)));
}

export function rightAnswer(before: LessonState, turn: Turn, reached: Reached, answer: Answer): Decision {
  const { task, mood } = before;
  const isQuick = !task.wasHelped && !mood.isLow && secondsTaken(before, turn) <= MOOD_RULES.quickSeconds;
  const quickRights = isQuick ? mood.quickRights + 1 : 0;
  const isLucky = isLuckyPick(before, turn);
  const hasCorrected = correctsMiss(task, reached) && !isLucky;
  const counted = withMood(hasCorrected ? withHabit(before, 'corrected') : before, { quickRights });
  const state = advance(mood.isLow && !isLucky ? cameBack(counted) : counted, reached);

  // Quick answers to the small steps of a twin are what the tutor hoped for, not boredom.
  const isBored =
    moodSignal({
      text: CLAIMS_TOO_EASY.test(turn.text) ? turn.text : '',
      quickRightInARow: mood.bouts > 0 ? 0 : quickRights,
    }) === 'bored';
  const canSpeedUp = !mood.isLow && !mood.isOwedChallenge && isReadyForChallenge(state);
  const faster = isBored && canSpeedUp ? speedUp(state, reached) : null;
  const { remark, ...next } = faster ?? {
    ...whatFollows(state, reached),
    remark: isLucky ? THINK_BEFORE_PICKING : praiseFor(before, reached, turn.text),
  };
  const scope = getQuestionScope(task);
  if (scope !== 'problem' && scope !== reached) {
    // The wording is fixed, since a model's "yes" would seem to answer the open question.
    const say = line(state, describeEarlyAnswer(before, reached, answer), newLine(state, remark));
    return { verdict: 'right', moves: [fixedMove('confirm', say, next)] };
  }
  const yes = getConfirmation(before, answer);
  return { verdict: 'right', moves: [{ ...next, id: 'confirm', say: line(state, yes, newLine(state, remark)) }] };
}
