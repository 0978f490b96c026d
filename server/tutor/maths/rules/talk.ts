import * as help from '@/server/tutor/maths/wording/help';
import { isQuestion, line, type Phrase } from '@/server/tutor/maths/wording/phrasing';
import { SMALL_TALK } from '@/server/tutor/maths/wording/small-talk';
import * as words from '@/server/tutor/maths/wording/talk';
import type { Turn } from '@/server/tutor/mode';
import { type Intent, readIntent } from '@/shared/marking';
import { checkWorking } from '@/shared/marking/check-working';
import { plainText } from '@/shared/plain-text';
import { withdrawLastAnswer } from './admitted-guess';
import { answersTo, BARE_WHY, isOnTopic, matchesOutsideProblem } from './child-questions';
import * as cues from './cues';
import { fewerAnswers, helpFrom, helpMove, HINTS, SIMPLER_STEPS } from './help';
import { creditMethod, hearMethod } from './method';
import { care } from './mood';
import { fixedMove, type Move, type Moves } from './move';
import { askAgain, askToPickReason, currentQuestion } from './question';
import { type LessonState, stalled, withAttempt, withHabit, withMood } from './state';
import { cuesIn, sharedTerms, termsOf } from './terms';

export const intentOf = ({ action, text }: Turn): Intent | null =>
  action === 'hint' || action === 'repeat' ? action : readIntent(text);

/** A short reply, and then the open question again. */
export const aside = (state: LessonState, id: string, phrase: Phrase, when?: string): Move => ({
  id,
  when,
  state,
  say: line(state, phrase),
  after: [askAgain(state)],
});

/** Words that code only failed to place may yet be about the maths, so they are not brushed off. */
export const steerBack = (state: LessonState, text: string) =>
  aside(
    state,
    'steerBack',
    readIntent(text) === 'offTopic' ? words.OFF_TOPIC : words.HOW_DOES_IT_FIT,
    'they talk of something else',
  );

/** The wording is fixed, since some of it says what the tutor is. */
export function smallTalk(before: LessonState, text: string): Move | null {
  const typed = plainText(text);
  const kind = SMALL_TALK.find(({ cue }) => matchesOutsideProblem(before, cue, typed));
  if (!kind) return null;
  const state = kind.offersBreak ? withMood(before, { offer: 'break' }) : before;
  const after = kind.leavesInPeace || kind.offersBreak ? [] : [askAgain(state)];
  return fixedMove('smallTalk', line(state, kind.reply), { state, after });
}

export function repeat(state: LessonState): Move {
  const { task, language, waitingFor } = state;
  const asked = [...new Set([task.problem.prompt[language], currentQuestion(task).ask[language]])];
  const again = {
    answer: asked,
    explanation: [askAgain(state)],
    reason: [askToPickReason(state)],
    continue: [task.problem.explanation[language]],
    nothing: [],
  };
  return fixedMove('repeat', line(state, words.ONCE_MORE), {
    state,
    after: again[waitingFor],
  });
}

const hint = (state: LessonState, opening: Phrase, ladder = HINTS) =>
  helpMove('hint', [opening], helpFrom(state, ladder), 'they are stuck or want help');

const askedHint = (state: LessonState) => hint(withHabit(state, 'askedForHelp'), help.GLAD_TO_HELP);

function hearQuestion(state: LessonState, text: string): Moves {
  const answers = answersTo(state, text);
  const isAboutMiss =
    state.task.attempt.misses.length > 0 && (BARE_WHY.test(text) || cues.ASKS_WHAT_WAS_WRONG.test(text));
  if (isAboutMiss) return [hint(withHabit(state, 'askedQuestion'), help.FIND_OUT_WHY), ...answers];
  return isOnTopic(state, text)
    ? [...answers, askedHint(state), steerBack(state, text)]
    : [steerBack(state, text), ...answers];
}

/** For words that code cannot place. The likeliest reading comes first, and the model may choose another. */
function unplaced(state: LessonState, text: string, wasAskedHow: boolean): Moves {
  const { problem, attempt } = state.task;
  const hasKeyIdea = problem.explainBack.keyIdeas.some((idea) => cuesIn(text, idea.cues) > 0);
  const goAhead = hasKeyIdea ? words.USEFUL_IDEA : words.TRY_YOUR_IDEA;
  const listen =
    attempt.misses.length > 0
      ? hearMethod(state, text)
      : aside(creditMethod(state, text), 'letThemGoOn', goAhead, 'they say how they are working');
  const others = [care(state), askedHint(state), answersTo(state, text)[0]];
  const namesMethod =
    readIntent(text) === 'method' ||
    cues.NAMES_FIRST_STEP.test(text) ||
    (wasAskedHow && words.METHODS.some(({ cue }) => cue.test(text)));
  const isMethod = namesMethod || checkWorking(text) !== null || (termsOf(text).size > 1 && isOnTopic(state, text));
  return isMethod ? [listen, steerBack(state, text), ...others] : [steerBack(state, text), listen, ...others];
}

/** "Fewer" or "no" after a hint that asked something is a reply to that hint, not chatter or defiance. */
function repliesToHint({ task, recent, language }: LessonState, text: string): boolean {
  const { hints, traps } = currentQuestion(task);
  const questions = [...hints, ...traps.map(({ ask }) => ask)].map((wording) => wording[language]).filter(isQuestion);
  const asked = questions.find((question) => recent.at(-1)?.text.includes(question));
  if (!asked) {
    // A miss may have come between the hint and a reply that quotes it.
    const quoted = /\p{L}{2}/u.test(text) && questions.find((question) => question.includes(text));
    return Boolean(quoted && readIntent(text) === null && recent.some((message) => message.text.includes(quoted)));
  }
  if (text === '不要' && !asked.includes('要')) return false;
  const echoes = sharedTerms(text, asked) > 0 || (/\p{L}/u.test(text) && asked.includes(text));
  return cues.YES_OR_NO.test(text) || (echoes && readIntent(text) === null);
}

/** A turn with no answer in it, while one is awaited. None of these costs an attempt. */
export function hearTalk(before: LessonState, turn: Turn): Moves {
  const { wasAskedHow, misses, stalls } = before.task.attempt;
  const state = stalled(withAttempt(before, { wasAskedHow: false }));
  const text = plainText(turn.text);
  if (cues.ASKS_HOW_TO_GO_ON.test(text)) return [askedHint(state), ...answersTo(state, text)];
  if (cues.CANNOT_READ.test(text)) return [repeat(before)];
  if (cues.NOT_TAUGHT_YET.test(text)) return [hint(state, help.FINE_NOT_TO_KNOW)];
  if (cues.GIVES_ROUGH_ANSWER.test(text)) return [aside(state, 'invite', words.ASK_FOR_EXACT_ANSWER)];
  if (cues.ASKS_TO_SKIP.test(text)) return [hint(state, help.ONE_MORE_TRY, SIMPLER_STEPS)];
  if (cues.ADMITS_GUESS.test(text)) return [hearMethod(withdrawLastAnswer(state), text)];
  if (cues.AWAITS_VERDICT.test(text) && (misses.length === 0 || intentOf(turn) !== 'question'))
    return [aside(state, 'invite', words.TELL_ME_FIRST)];
  if (cues.TELLS_RESULT.test(text) && currentQuestion(state.task).answer.kind === 'choice')
    return [aside(state, 'invite', words.PICK_FIRST)];
  if (repliesToHint(state, text))
    return [aside(state, 'letThemGoOn', words.USE_THAT_THOUGHT, 'they answer your hint'), care(state)];
  // Straight after a miss, "no" disputes the verdict. At any other time it refuses the question.
  if (cues.SAYS_NO.test(text) && misses.length > 0 && stalls === 0) return [hint(state, help.TEST_YOUR_IDEA)];
  if (cues.SAYS_NO.test(text) || cues.REFUSES.test(text)) return [hint(state, help.NOT_IN_THE_MOOD, SIMPLER_STEPS)];

  switch (intentOf(turn)) {
    case 'hint':
      return [askedHint(state)];
    case 'dontKnow':
      return [hint(withHabit(state, 'askedForHelp'), help.FINE_NOT_TO_KNOW, [...HINTS, fewerAnswers])];
    case 'beg':
      return [hint(state, help.NOT_TELLING)];
    case 'argue':
      return [misses.length > 0 ? hint(state, help.TEST_YOUR_IDEA) : aside(state, 'invite', help.TEST_YOUR_IDEA)];
    case 'repeat':
      return [repeat(before)];
    case 'agree':
      return [aside(state, 'invite', words.OVER_TO_YOU)];
    case 'nonsense':
      return [aside(state, 'askAgain', words.DID_NOT_CATCH)];
    case 'offTopic':
      return [steerBack(state, text), care(state)];
    case 'question':
      return hearQuestion(state, text);
    default:
      return unplaced(state, text, wasAskedHow);
  }
}
