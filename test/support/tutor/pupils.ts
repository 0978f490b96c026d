import { rightReply, wrongReply } from '@/dev/answer-key';
import { currentQuestion } from '@/server/tutor/maths/rules/question';
import { stageOf } from '@/server/tutor/maths/rules/stage';
import type { LessonState } from '@/server/tutor/maths/rules/state';
import { say } from '@/shared/language';
import { choiceText } from '@/shared/marking';
import { middleValues } from '@/shared/marking/middle-values';
import { seededRandom } from '@/shared/random';
import type { Said } from './lesson';

type Behaviour = (state: LessonState) => Said;

const words = ({ language }: LessonState, zh: string, en: string) => say(zh, en)[language];

const quick: Behaviour = (state) => ({ text: rightReply(state), seconds: 3 });

/** Falls into misconceptions, asks for help and loses heart, but does better on an easier problem. */
const struggling: Behaviour = (state) => {
  const { task, waitingFor, turns } = state;
  const { misses, wasAskedHow, hintsUsed, stalls } = task.attempt;
  if (waitingFor !== 'answer') return waitingFor === 'reason' ? wrongReply(state) : words(state, '我不知道', 'idk');
  if (wasAskedHow && turns % 2 === 0) return words(state, '我是数出来的', 'I counted on my fingers');
  if (turns % 9 === 4 && stalls === 0) return words(state, '太难了，我好笨', 'this is too hard');
  const isEasier = ['twin', 'detour', 'afterDetour'].includes(task.purpose);
  if (isEasier || task.stepsDone > 0 || (hintsUsed > 0 && state.posed.length % 3 > 0)) return rightReply(state);
  return currentQuestion(task).traps[misses.length]?.given ?? wrongReply(state);
};

const guessing: Behaviour = (state) => ({
  text: state.waitingFor === 'explanation' ? 'asdfgh' : wrongReply(state),
  seconds: 2,
});

/** Taps any option or enters any small number, so some guesses are right. */
const randomGuessing: Behaviour = (state) => {
  const { awaiting } = stageOf(state);
  const random = seededRandom(state.seed * 1000 + state.turns);
  if (awaiting?.kind !== 'answer') return guessing(state);
  const { input } = awaiting;
  if (input.kind === 'choice') {
    const index = random.int(0, input.options.length - 1);
    return { text: choiceText(input.options, index, state.language), seconds: 2 };
  }
  const isNumber = currentQuestion(state.task).answer.kind === 'number';
  return isNumber ? { text: String(random.int(1, 20)), seconds: 2 } : guessing(state);
};

const SULKY_REPLIES = [
  say('不知道', 'idk'),
  say('不想做', "i don't want to"),
  say('太难了', 'this is too hard'),
  say('不要', 'no'),
  say('烦死了', 'i hate this'),
  say('随便', 'whatever'),
];

/** Complains or refuses on two turns in three, and otherwise gives a wrong answer. */
const sulking: Behaviour = (state) =>
  state.turns % 3 === 0
    ? wrongReply(state)
    : seededRandom(state.seed * 1000 + state.turns).pick(SULKY_REPLIES)[state.language];

/** Says nothing until nudged, and now and then only wanted more time. */
const silent: Behaviour = (state) => {
  if (state.waitingFor !== 'reason' && !state.task.attempt.wasNudged)
    return { action: 'idle', moodSignal: 'frustrated', seconds: 45 };
  const wantsTime = state.mood.offer === 'stillThinking' && state.turns % 3 === 0;
  return wantsTime
    ? { action: 'stillThinking', text: words(state, '我还在想', "I'm still thinking") }
    : rightReply(state);
};

/** Works a sum of its own route first, and then gives the final answer without the tutor's steps. */
const anotherMethod: Behaviour = (state) => {
  const { problem, attempt, stepsDone } = state.task;
  if (state.waitingFor !== 'answer' || problem.answer.kind !== 'number') return rightReply(state);
  const middle = middleValues(problem.routes ?? []).at(-1);
  const isStarting = stepsDone === 0 && attempt.stalls === 0 && attempt.misses.length === 0;
  if (middle && isStarting) return `${middle.sum} = ${middle.value}`;
  return attempt.stalls > 1 || attempt.misses.length > 0 ? rightReply(state) : problem.answer.value;
};

const arguing: Behaviour = (state) => {
  const { misses, stalls } = state.task.attempt;
  if (state.waitingFor !== 'answer')
    return stalls === 0 ? words(state, '为什么要这样？', 'why do we do it like that?') : rightReply(state);
  if (misses.length === 0) return wrongReply(state);
  const protests = [words(state, '你错了，我明明是对的', "no, you're wrong"), words(state, '为什么？', 'why?')];
  return protests[stalls] ?? rightReply(state);
};

const begging: Behaviour = (state) =>
  state.turns % 3 === 2
    ? { action: 'hint', text: words(state, '提示', 'Hint') }
    : words(state, '直接告诉我答案吧', 'just tell me the answer');

export const PUPILS = { quick, struggling, guessing, randomGuessing, sulking, silent, anotherMethod, arguing, begging };

export const nextTurn = (behave: Behaviour, state: LessonState): Said =>
  state.waitingFor === 'continue' ? { action: 'continue', text: rightReply(state) } : behave(state);
