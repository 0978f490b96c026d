import { FINE_NOT_TO_KNOW, GLAD_TO_HELP, NOT_TELLING, TEST_YOUR_IDEA } from '@/server/tutor/maths/wording/help';
import { line, type Phrase } from '@/server/tutor/maths/wording/phrasing';
import * as words from '@/server/tutor/maths/wording/talk';
import type { Turn } from '@/server/tutor/mode';
import { type Intent, readIntent } from '@/shared/marking';
import { answersTo, isOnTopic } from './child-questions';
import { fewerAnswers, helpFrom, helpMove, HINTS } from './help';
import { hearMethod } from './method';
import { care } from './mood';
import { fixedMove, type Move, type Moves } from './move';
import { askAgain, currentQuestion } from './question';
import { type LessonState, stalled, withAttempt, withHabit } from './state';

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

export const steerBack = (state: LessonState) =>
  aside(state, 'steerBack', words.OFF_TOPIC, 'they talk of something else');

/** Greetings, thanks, goodbyes and "are you real?". The wording is fixed, since it says what the tutor is. */
export function smallTalk(before: LessonState, text: string): Move | null {
  const kind = words.SMALL_TALK.find(({ cue }) => cue.test(text.trim()));
  if (!kind) return null;
  const state = stalled(before);
  return fixedMove('smallTalk', line(state, kind.reply), { state, after: kind.isParting ? [] : [askAgain(state)] });
}

export function repeat(state: LessonState): Move {
  const { task, language, waitingFor } = state;
  const asked = [...new Set([task.problem.prompt[language], currentQuestion(task).ask[language]])];
  const worked = task.outcome === 'shown' && state.part !== 'explain' ? [task.problem.explanation[language]] : [];
  return fixedMove('repeat', line(state, words.ONCE_MORE), {
    state,
    after: waitingFor === 'answer' ? asked : [...worked, askAgain(state)],
  });
}

const hint = (state: LessonState, opening: Phrase, ladder = HINTS) =>
  helpMove('hint', [opening], helpFrom(state, ladder), 'they are stuck or want help');

/** For words that code cannot place. The likeliest reading comes first, and the model may choose another. */
function unplaced(state: LessonState, text: string, wasAskedHow: boolean): Moves {
  const thinkAloud = aside(
    withHabit(state, 'toldMethod'),
    'letThemGoOn',
    words.TRY_YOUR_IDEA,
    'they say how they are working',
  );
  const listen = state.task.attempt.misses.length > 0 ? hearMethod(state, text) : thinkAloud;
  const others = [care(state), hint(state, GLAD_TO_HELP), answersTo(state, text)[0]];
  const namesMethod = wasAskedHow && words.METHODS.some(({ cue }) => cue.test(text));
  const isMethod = namesMethod || readIntent(text) === 'method' || isOnTopic(state, text);
  return isMethod ? [listen, steerBack(state), ...others] : [steerBack(state), listen, ...others];
}

/** A turn with no answer in it, while one is awaited. None of these costs an attempt. */
export function hearTalk(before: LessonState, turn: Turn): Moves {
  const { wasAskedHow } = before.task.attempt;
  const state = stalled(withAttempt(before, { wasAskedHow: false }));
  const asksHelp = withHabit(state, 'askedForHelp');
  switch (intentOf(turn)) {
    case 'hint':
      return [hint(asksHelp, GLAD_TO_HELP)];
    case 'dontKnow':
      return [hint(asksHelp, FINE_NOT_TO_KNOW, [...HINTS, fewerAnswers])];
    case 'beg':
      return [hint(state, NOT_TELLING)];
    case 'argue':
      return [hint(state, TEST_YOUR_IDEA)];
    case 'repeat':
      return [repeat(before)];
    case 'agree':
      return [aside(state, 'invite', words.OVER_TO_YOU)];
    case 'nonsense':
      return [aside(state, 'askAgain', words.DID_NOT_CATCH)];
    case 'offTopic':
      return [steerBack(state), care(state)];
    case 'question': {
      const answers = answersTo(state, turn.text);
      if (words.ASKS_HOW_TO_START.test(turn.text)) return [hint(asksHelp, GLAD_TO_HELP), ...answers];
      return isOnTopic(state, turn.text)
        ? [...answers, hint(asksHelp, GLAD_TO_HELP), steerBack(state)]
        : [steerBack(state), ...answers];
    }
    default:
      return unplaced(state, turn.text, wasAskedHow);
  }
}
