import * as words from '@/server/tutor/maths/wording/answers';
import { ENCOURAGEMENT } from '@/server/tutor/maths/wording/mood';
import { line, newLine } from '@/server/tutor/maths/wording/phrasing';
import type { Answer } from '@/shared/answer';
import type { Language } from '@/shared/language';
import { showAnswer } from '@/shared/marking';
import { hasRoomFor, learnsByEar } from './brevity';
import { breakOffer, frustrated, praiseFromRecord } from './mood';
import type { Move } from './move';
import { currentQuestion } from './question';
import { type LessonState, withMood } from './state';
import { closeTask } from './tasks';

/** An explanation with several sums only reads out the board. */
const SEVERAL_SUMS = /=.*=/;

export function formatAnswer(answer: Answer, language: Language): string {
  const shown = showAnswer(answer, language).replace(/[.。]$/, '');
  return answer.kind === 'choice' || answer.kind === 'comparison' ? `“${shown.replace(/^[A-Z]\. /, '')}”` : shown;
}

/**
 * The reply to a third miss. The board has the working and the strip has the praise, so the words can be few.
 * The answer and the encouragement are fixed, so that no reply of the model can lose them.
 */
export function workedAnswer(before: LessonState): Move {
  const { task, language } = before;
  const { answer, isFinal } = currentQuestion(task);
  const low = frustrated(closeTask(before, 'shown'));
  const praise = praiseFromRecord(low);
  const state = praise ? withMood(low, { strip: { tone: 'encourage', text: praise } }) : low;

  const wasGuessing = task.attempt.quickMisses === task.attempt.misses.length;
  const say = (wasGuessing && newLine(state, words.SLOW_DOWN)) || line(state, words.LOOK_TOGETHER);
  const told = line(state, (isFinal ? words.answerIs : words.stepComesTo)(formatAnswer(answer, language)));
  const closing = line(state, ENCOURAGEMENT, ...breakOffer(state));
  const why = task.problem.explanation[language];
  // A child who cannot read the board has to hear the method.
  const saysWhy = learnsByEar(state)
    ? hasRoomFor(state, told, why)
    : !SEVERAL_SUMS.test(why) && hasRoomFor(state, say, told, why, closing);
  const finalAnswer = isFinal ? '' : words.stateFinalAnswer(formatAnswer(task.problem.answer, language));
  const worked = saysWhy ? line(state, told, why) : line(state, told, finalAnswer, words.WORKING_IS_ON_BOARD);
  return { id: 'leadIntoWorkedAnswer', state, say, after: [worked, closing] };
}
