import { ASK_TO_RESTATE } from '@/server/tutor/maths/wording/answers';
import { line, wasSaid } from '@/server/tutor/maths/wording/phrasing';
import type { Turn } from '@/server/tutor/mode';
import type { Answer } from '@/shared/answer';
import { inLanguage } from '@/shared/language';
import { choiceLetter, type Mark, markAnswer, readIntent } from '@/shared/marking';
import { checkWorking } from '@/shared/marking/check-working';
import { plainText } from '@/shared/plain-text';
import { confirmBoxDigits, exemptColumnEntry } from './column-entry';
import { TELLS_RESULT, YES_OR_NO } from './cues';
import { helpFrom, helpMove, nextHint } from './help';
import { confirmHintReply, exemptHintReply } from './hint-reply';
import { middleValue } from './middle';
import type { Decision } from './move';
import { currentQuestion, currentStep, getQuestionScope, stepsLeft } from './question';
import { rightAnswer } from './right';
import { type LessonState, type Reached, stalled, type Task } from './state';
import { wrongAnswer } from './wrong';

const BARE_NUMBER = /^-?\d+(\.\d+)?$/;
const AMOUNT_ALONE = /^-?[\d.]+ ?[^\d\s]*$/;

/** A pick among offered values stands for that value. */
function pickedValue({ task, language }: LessonState, text: string): string {
  const { scaffold } = task.attempt;
  if (scaffold?.kind !== 'values') return text;
  const { reading } = markAnswer(scaffold.choice, text);
  const option = scaffold.choice.options.find((_, index) => choiceLetter(index) === reading);
  return option ? inLanguage(option.label, language) : text;
}

/** What else the words may answer besides the open question: the step behind a hint, or the whole problem. */
function otherAnswers({ task, language }: LessonState, text: string): [Reached, Answer][] {
  const step = currentStep(task);
  const others: [Reached, Answer][] = [['problem', task.problem.answer]];
  const isStepInView = task.attempt.scaffold?.kind === 'smaller' || (task.isWhole && task.attempt.hintsUsed > 0);
  if (step && isStepInView && stepsLeft(task) > 1) others.unshift(['step', step.answer]);
  // A letter, a sign or a "yes" means nothing for a question whose options are not showing. An option's own words do.
  return others.filter(([scope, other]) => {
    if (!canAnswerAhead(task, scope, text)) return false;
    if (other.kind !== 'choice') return other.kind !== 'comparison';
    const label = plainText(inLanguage(other.options[other.correct]?.label ?? '', language));
    return label.length > 1 && !YES_OR_NO.test(label) && text.toLowerCase().endsWith(label.toLowerCase());
  });
}

/**
 * After a miss on a step or its smaller question, `text` is another try at that question, even if it equals the answer
 * of a wider `scope`. Only a true calculation shows that the child means the wider question.
 */
function canAnswerAhead({ attempt }: Task, scope: Reached, text: string): boolean {
  const { lastMissScope = 'problem' } = attempt;
  return lastMissScope === 'problem' || lastMissScope === scope || Boolean(checkWorking(text)?.isTrue);
}

/** Telling how a wrong answer came about, or standing by it, is not a second miss. A tapped option always is. */
function isAboutLastMiss({ attempt }: Task, text: string, reading: string): boolean {
  if (attempt.misses.length === 0 || text.startsWith(`${reading}. `)) return false;
  const intent = readIntent(text);
  if (attempt.wasAskedHow && (intent === 'method' || checkWorking(text))) return true;
  return attempt.misses.includes(reading) && (intent === 'method' || intent === 'argue' || TELLS_RESULT.test(text));
}

/** A number by itself is offered as an answer, even to a question that wants a choice or a sign. */
function markOf(answer: Answer, text: string): Mark {
  const mark = markAnswer(answer, text);
  const typed = plainText(text);
  return mark.reason === 'noValue' && BARE_NUMBER.test(typed)
    ? { verdict: 'wrong', reason: null, reading: typed }
    : mark;
}

/** A bare 2 names the option "2 rows", but not "The number in 2 rows". */
function namesOption({ language }: LessonState, answer: Answer, { reading }: Mark, text: string): boolean {
  const option = answer.kind === 'choice' && answer.options.find((_, index) => choiceLetter(index) === reading);
  if (!option) return false;
  return !BARE_NUMBER.test(plainText(text)) || AMOUNT_ALONE.test(inLanguage(option.label, language));
}

/** Whether a child who missed the whole problem has now tapped its answer among a step's number options. */
function tapsFinalAnswer({ task, language }: LessonState, text: string): boolean {
  const { answer } = task.problem;
  if (answer.kind !== 'choice' || !task.firstMiss?.given) return false;
  const label = inLanguage(answer.options[answer.correct]?.label ?? '', language);
  return BARE_NUMBER.test(label) && text.replace(/^[A-F]\. /, '') === label;
}

/** Null when the words hold no answer. */
export function hearAnswer(state: LessonState, heard: Turn): Decision | null {
  const { task } = state;
  const turn = { ...heard, text: pickedValue(state, heard.text) };
  const { answer } = currentQuestion(task);
  const mark = markOf(answer, turn.text);
  if (mark.verdict === 'right') return rightAnswer(state, turn, getQuestionScope(task), answer);
  const confirmation = confirmBoxDigits(state, turn.text) ?? confirmHintReply(state, heard.text);
  if (confirmation) return confirmation;
  if (tapsFinalAnswer(state, turn.text) && canAnswerAhead(task, 'problem', turn.text))
    return rightAnswer(state, turn, 'problem', task.problem.answer);

  // A number inside a wrong option is neither a middle value nor an early answer.
  const isPick = turn.text !== heard.text || namesOption(state, answer, mark, turn.text);
  const ahead = isPick
    ? undefined
    : otherAnswers(state, plainText(turn.text)).find(([, other]) => markAnswer(other, turn.text).verdict === 'right');
  if (ahead) return rightAnswer(state, turn, ...ahead);
  if (mark.verdict === 'wrong') {
    if (isAboutLastMiss(task, turn.text, mark.reading)) return null;
    if (isPick) return wrongAnswer(state, turn, mark);
    const unfinished = middleValue(state, turn.text) ?? exemptColumnEntry(state, turn.text);
    return unfinished ?? exemptHintReply(state, heard.text) ?? wrongAnswer(state, turn, mark);
  }
  if (mark.reason === 'question') return null;
  if (mark.reason === 'noValue') return task.attempt.wasAskedHow ? null : middleValue(state, turn.text);
  if (mark.reason === 'rivalValues' && (task.attempt.wasAskedHow || readIntent(turn.text) === 'method')) return null;
  const say = line(state, ASK_TO_RESTATE[mark.reason]);
  // Repeating the same request for an expression would tell the child nothing new, so a hint is added.
  const isRepeat = answer.kind === 'expression' && task.attempt.stalls > 0 && wasSaid(state, say);
  const move = isRepeat
    ? helpMove('hint', [say], helpFrom(stalled(state), [nextHint]))
    : { id: 'askToRestate', state: stalled(state), say, after: [] };
  return { verdict: mark.verdict, moves: [move] };
}
