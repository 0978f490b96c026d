import * as words from '@/server/tutor/maths/wording/answers';
import { HAVE_A_GO } from '@/server/tutor/maths/wording/help';
import { line } from '@/server/tutor/maths/wording/phrasing';
import type { Turn } from '@/server/tutor/mode';
import type { Trap } from '@/shared/item';
import type { Bilingual } from '@/shared/language';
import { type Mark } from '@/shared/marking';
import { matchTrap } from '@/shared/marking/match-trap';
import { moodSignal } from '@/shared/mood';
import { fewerAnswers, figureHint, helpFrom, helpMove, intoSteps, nextHint, smallerQuestion } from './help';
import { remarkOnWorking } from './method';
import { comfort } from './mood';
import { type Decision, feelingOf, isQuickGuess, type Move, type Moves } from './move';
import { currentQuestion, getQuestionScope } from './question';
import { type LessonState, withAttempt, withHabit, withMood, withOpenHint, withTask } from './state';
import { workedAnswer } from './worked-answer';

type Miss = Extract<Mark, { verdict: 'wrong' }>;

function askAbout(before: LessonState, question: Bilingual, opening = words.NOT_YET): Move {
  const state = withOpenHint(before, question);
  const say = line(state, opening, question);
  return {
    id: 'askAboutMisconception',
    when: 'the misconception fits',
    state,
    say,
    after: [line(state, words.THEN_ANSWER_AGAIN)],
  };
}

function askHow(state: LessonState, reading: string): Move {
  const { kind } = currentQuestion(state.task).answer;
  const how = kind === 'choice' || kind === 'comparison' ? words.HOW_DID_YOU_CHOOSE : words.howDidYouGet(reading);
  const say = line(state, words.NOT_YET, how);
  return {
    id: 'askHow',
    when: 'you cannot tell how they got it',
    state,
    say,
    after: [line(state, words.TELL_OR_RETRY)],
  };
}

/** A question about the child's thinking. One who has shown their working is not asked for it. */
function firstMiss(before: LessonState, text: string, { reading, reason }: Miss, trap: Trap | null): Moves {
  const remark = currentQuestion(before.task).answer.kind === 'choice' ? null : remarkOnWorking(before, text);
  const state = withAttempt(before, { wasAskedHow: !remark });
  const probe = remark
    ? helpMove('checkWorking', [remark], helpFrom(state, [nextHint]), 'their working shows the slip')
    : askHow(state, reading);
  const question = trap?.ask ?? (reason && words.ASK_ABOUT_SLIP[reason]);
  return question ? [askAbout(state, question), probe] : [probe];
}

/** A hint on the figure, or the first step. A warm-up stays the one question that it was. */
function secondMiss(state: LessonState, trap: Trap | null): Moves {
  const [first, second] = state.task.attempt.misses;
  const isWarmUp = state.part === 'warmUp';
  const ladder = isWarmUp ? [figureHint] : [intoSteps, figureHint, smallerQuestion, fewerAnswers];
  const help = helpFrom(state, ladder);
  const offerOfHelp = first === second ? words.SAME_AGAIN : words.STILL_NOT;
  const opening = help.words.includes(HAVE_A_GO) ? words.NOT_YET : offerOfHelp;
  const moves: Moves = [helpMove('hint', [opening], help, 'a pointer would get them there')];
  if (trap && first !== second) moves.push(askAbout(state, trap.ask, opening));
  if (!isWarmUp && smallerQuestion(state)) {
    moves.push(helpMove('simplerCase', [opening], helpFrom(state, [smallerQuestion]), 'they seem lost'));
  }
  return moves;
}

function countMiss(before: LessonState, turn: Turn, reading: string, misconceptionId?: string): LessonState {
  const { attempt, firstMiss } = before.task;
  const quickMisses = attempt.quickMisses + Number(isQuickGuess(before, turn));
  const missed = withAttempt(before, {
    misses: [...attempt.misses, reading],
    lastMissScope: getQuestionScope(before.task),
    quickMisses,
    stalls: 0,
    wasAskedHow: false,
    openHint: undefined,
  });
  const finalAnswer = currentQuestion(before.task).isFinal ? reading : undefined;
  const showsFirstMisconception = misconceptionId !== undefined && !firstMiss?.misconceptionId;
  const given = showsFirstMisconception ? (finalAnswer ?? firstMiss?.given) : (firstMiss?.given ?? finalAnswer);
  const noted = withTask(missed, {
    wasHelped: true,
    firstMiss: { given, misconceptionId: firstMiss?.misconceptionId ?? misconceptionId },
  });
  return withHabit(withMood(noted, { quickRights: 0, isOwedChallenge: false }), 'keptTrying');
}

/** Misses carry over when a problem is broken into steps, so three running always bring the worked answer. */
export function wrongAnswer(before: LessonState, turn: Turn, miss: Miss): Decision {
  const { answer, traps } = currentQuestion(before.task);
  const trap = matchTrap(answer, traps, turn.text);
  const state = countMiss(before, turn, miss.reading, trap?.isAmbiguous ? undefined : trap?.misconceptionId);
  const wrongInARow = state.task.attempt.misses.length;
  const decided = (moves: Moves): Decision => ({ verdict: 'wrong', moves, misconceptionId: trap?.misconceptionId });

  if (moodSignal({ wrongInARow }) === 'frustrated') return decided([workedAnswer(state)]);
  if (feelingOf(turn) === 'frustrated') return decided([comfort(state, words.NOT_YET_AND_HARD)]);
  return decided(wrongInARow === 1 ? firstMiss(state, turn.text, miss, trap) : secondMiss(state, trap));
}
