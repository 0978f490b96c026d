import type Fraction from 'fraction.js';
import { HINT_ANSWERED, unverifiedHintReply } from '@/server/tutor/maths/wording/help';
import { line } from '@/server/tutor/maths/wording/phrasing';
import { valueOf } from '@/shared/arithmetic';
import { inLanguage } from '@/shared/language';
import { checkWorking } from '@/shared/marking/check-working';
import { hearValue } from '@/shared/marking/hear-value';
import { inNotation } from '@/shared/marking/notation';
import { findHintQuestions, type HintQuestion } from './hint-questions';
import { type Decision, fixedMove, unmarked } from './move';
import { askAgain } from './question';
import { type LessonState, type OpenHint, stalled, type Task, withAttempt } from './state';
import { numbersIn } from './terms';

const TAPPED_OPTION = /^[A-F]\. /;
const ASKS_ABOUT_DIGITS = /几位|进几|0有几个|几个0|添回去了几个|几个数字/;
const MAX_SMALL_COUNT = 12;
/** Conversion factors and angles, which a hint may ask for although the problem does not print them. */
const KNOWN_CONSTANTS = [24, 30, 60, 90, 100, 180, 360, 1000, 10000];

/** A hint leads towards the step, so its answer is no greater than the greatest number in the problem's working. */
function isPlausibleAnswer({ problem }: Task, { sentence }: HintQuestion, value: Fraction): boolean {
  if (ASKS_ABOUT_DIGITS.test(sentence)) return value.equals(value.floor()) && value.lte(MAX_SMALL_COUNT);
  const working = problem.steps.map(({ ask, writes }) => `${ask.zh} ${inLanguage(writes, 'zh')}`);
  const numbers = numbersIn([sentence, problem.prompt.zh, problem.explanation.zh, ...working].join(' ')).map(Number);
  return value.valueOf() <= Math.max(MAX_SMALL_COUNT, ...numbers) || KNOWN_CONSTANTS.includes(value.valueOf());
}

/** "8和2凑成10" and "8+2=10" answer 8和几凑成10 with the one number that they add to it. */
function completesQuestion(notation: string, { sentence, answer }: HintQuestion): boolean {
  const added = numbersIn(notation);
  for (const number of numbersIn(sentence)) {
    if (added.includes(number)) added.splice(added.indexOf(number), 1);
  }
  return added.length === 1 && added.every((number) => answer?.equals(valueOf(number)));
}

const recordReply = (state: LessonState, openHint: OpenHint, reply: string) =>
  stalled(withAttempt(state, { openHint: { ...openHint, replies: [...openHint.replies, reply] } }));

/** Confirms a right answer to the open hint's own question. Null for any other `text`. */
export function confirmHintReply(before: LessonState, text: string): Decision | null {
  const { openHint } = before.task.attempt;
  if (!openHint || TAPPED_OPTION.test(text)) return null;
  const unanswered = findHintQuestions(openHint.hint).filter(
    ({ answer }) => answer && !openHint.replies.includes(answer.toFraction()),
  );
  if (unanswered.length === 0 || checkWorking(text)?.isTrue === false) return null;

  const notation = inNotation(text);
  const heard = hearValue(notation);
  const answered = unanswered.find(
    (question) =>
      (typeof heard !== 'string' && question.answer?.equals(heard.value)) || completesQuestion(notation, question),
  );
  if (!answered?.answer) return null;
  const state = recordReply(before, openHint, answered.answer.toFraction());
  const move = fixedMove('confirmHintReply', line(state, HINT_ANSWERED), { state, after: [askAgain(state)] });
  return { verdict: 'partial', moves: [move] };
}

/**
 * Leaves a number unmarked if it may answer a hint's question that code cannot solve. Each such question
 * exempts one number, and repeating the last miss or an exempted number is a miss. Null for any other `text`.
 */
export function exemptHintReply(before: LessonState, text: string): Decision | null {
  const { openHint, misses } = before.task.attempt;
  if (!openHint || TAPPED_OPTION.test(text)) return null;
  const questions = findHintQuestions(openHint.hint);
  if (openHint.replies.length >= questions.length) return null;

  const heard = hearValue(inNotation(text));
  if (typeof heard === 'string' || heard.remainder || heard.expression.kind === 'operation') return null;
  const { value, reading } = heard;
  const isRepeat = reading === misses.at(-1) || openHint.replies.includes(value.toFraction());
  if (isRepeat || !questions.some((question) => !question.answer && isPlausibleAnswer(before.task, question, value)))
    return null;
  const state = recordReply(before, openHint, value.toFraction());
  const say = line(state, unverifiedHintReply(reading));
  return unmarked(fixedMove('exemptHintReply', say, { state, after: [askAgain(state)] }));
}
