import { SET_ASIDE } from '@/server/tutor/maths/wording/help';
import { WELCOME_BACK } from '@/server/tutor/maths/wording/mood';
import { OUT_OF_TURNS } from '@/server/tutor/maths/wording/parts';
import { line, wasSaid } from '@/server/tutor/maths/wording/phrasing';
import { GO_OVER_IT, NEXT_WILL_HELP } from '@/server/tutor/maths/wording/talk';
import type { Turn } from '@/server/tutor/mode';
import type { MoodSignal } from '@/shared/enums';
import { plainText } from '@/shared/plain-text';
import { acknowledgeGuess } from './admitted-guess';
import { hearAnswer } from './answer';
import { answersTo, BARE_WHY, isOnTopic } from './child-questions';
import { ADMITS_GUESS, ASKS_HOW_TO_GO_ON, AWAITS_VERDICT, TELLS_RESULT } from './cues';
import { hearExplanation, hearReason, offerReasons } from './explain';
import { care, keepThinking, nudge, respondToBoredom, sympathise } from './mood';
import { type Decision, feelingOf, fixedMove, type Move, unmarked } from './move';
import { goOn } from './plan';
import { reportProgress } from './progress';
import { askAgain } from './question';
import { type LessonState, stalled, withMood } from './state';
import { finish } from './summary';
import { aside, hearTalk, intentOf, repeat, smallTalk, steerBack } from './talk';
import { closeTask } from './tasks';
import { isSentence } from './terms';

/** A chat with a child always has an end. */
const MOST_TURNS = 150;
const MOST_STALLS = 9;
const MOST_DOUBTS = 2;
const STARTS_WITH_ANSWER = /^(?:\d|[A-F]\. )/;

const moveOn = (state: LessonState) => fixedMove('goOn', '', goOn(state));

/** The answer stays hidden: only a third miss shows it. */
const setAside = (state: LessonState) =>
  fixedMove('setAside', line(state, SET_ASIDE), goOn(closeTask(state, 'setAside')));

function pressedButton(state: LessonState, { action }: Turn): Move | null {
  const { waitingFor } = state;
  switch (action) {
    case 'idle':
      return waitingFor === 'explanation' ? offerReasons(state, true) : nudge(state);
    case 'stillThinking':
      return keepThinking(state);
    case 'rested':
      return fixedMove('resume', line(state, WELCOME_BACK), { state, after: [askAgain(state)] });
    case 'skip':
      return waitingFor === 'answer' ? setAside(state) : moveOn(state);
    case 'continue':
      return waitingFor === 'continue' ? moveOn(state) : fixedMove('resume', '', { state, after: [askAgain(state)] });
    default:
      return null;
  }
}

const answerAside = (state: LessonState, text: string) =>
  reportProgress(state, plainText(text)) ?? smallTalk(state, text);

function answerToFeeling(state: LessonState, turn: Turn): Move | null {
  const feeling = feelingOf(turn);
  if (feeling === 'frustrated') return sympathise(stalled(state), turn.text);
  return feeling === 'bored' ? respondToBoredom(stalled(state), turn.text) : null;
}

function whileAsking(state: LessonState, turn: Turn): Decision {
  const marked = turn.action ? null : hearAnswer(state, turn);
  if (marked?.verdict === 'right') return marked;
  const chat = answerAside(state, turn.text);
  // The number in "let me rest for 5 minutes" or "I'll pay you 100 to do it for me" is not an answer.
  const isTalk = (chat !== null || intentOf(turn) === 'beg') && !STARTS_WITH_ANSWER.test(turn.text);
  if (marked?.verdict === 'wrong') return isTalk ? unmarked(chat ?? hearTalk(state, turn)[0]) : marked;
  if (chat) return unmarked(chat);
  if (state.task.attempt.stalls >= MOST_STALLS && intentOf(turn) !== 'repeat')
    return { verdict: marked?.verdict ?? 'none', moves: [setAside(state)] };
  if (marked && marked.verdict !== 'none') return marked;
  const felt = answerToFeeling(state, turn);
  return felt ? unmarked(felt) : (marked ?? unmarked(...hearTalk(state, turn)));
}

function showsDoubt(turn: Turn): boolean {
  const intent = intentOf(turn);
  if (intent === 'dontKnow' || intent === 'argue' || intent === 'hint') return true;
  const doubts = [BARE_WHY, ASKS_HOW_TO_GO_ON, TELLS_RESULT, ...(intent === 'question' ? [AWAITS_VERDICT] : [])];
  return doubts.some((cue) => cue.test(plainText(turn.text)));
}

/** The problem is over, so its explanation may be told. */
function goOver(state: LessonState): Move {
  const why = state.task.problem.explanation[state.language];
  if (wasSaid(state, why)) return aside(state, 'reassure', NEXT_WILL_HELP);
  return { id: 'leadIntoExplanation', state, say: line(state, GO_OVER_IT), after: [why] };
}

/** Between problems, anything but a feeling, a question or a doubt means "go on". */
function betweenProblems(state: LessonState, turn: Turn): Decision {
  if (state.task.attempt.stalls >= MOST_STALLS) return unmarked(moveOn(state));
  const move = answerAside(state, turn.text) ?? answerToFeeling(state, turn);
  if (move) return unmarked(move);

  const intent = intentOf(turn);
  const waiting = stalled(state);
  if (state.task.attempt.stalls < MOST_DOUBTS && showsDoubt(turn)) return unmarked(goOver(waiting));
  if (intent === 'question')
    return isOnTopic(state, turn.text)
      ? unmarked(...answersTo(waiting, turn.text))
      : unmarked(steerBack(waiting, turn.text));
  return unmarked(moveOn(state));
}

function startTurn(state: LessonState, signal: MoodSignal): LessonState {
  const { isLow, strip } = state.mood;
  const lingering = isLow && state.mood.signal === 'frustrated' && strip?.tone === 'encourage' ? strip : null;
  return { ...withMood(state, { signal, offer: null, strip: lingering }), turns: state.turns + 1 };
}

/** The lesson's rules. The same state and turn always give the same verdict and the same allowed moves. */
export function decide(before: LessonState, sent: Turn): Decision {
  const feeling = feelingOf(sent);
  // Parents see 'bored' as "Ready for more", so only the rules that check readiness set it.
  const state = startTurn(before, feeling === 'distress' || feeling === 'frustrated' ? 'frustrated' : 'ok');
  const isSilence = sent.moodSignal === 'frustrated' && !sent.action && !sent.text.trim();
  const turn: Turn = isSilence ? { ...sent, action: 'idle' } : sent;

  if (feeling === 'distress') return unmarked(care(state));
  if (state.turns >= MOST_TURNS) return unmarked(fixedMove('stop', line(state, OUT_OF_TURNS), finish(state)));
  const pressed = pressedButton(state, turn);
  if (pressed) return unmarked(pressed);
  if (state.waitingFor === 'answer') return whileAsking(state, turn);
  const picksReason = state.waitingFor === 'reason' && /^[AB]\. /.test(turn.text);
  if (picksReason) return hearReason(state, turn);
  // A full sentence on the maths, such as "I guessed 5 and then checked it", describes a method.
  const describesMethod = state.waitingFor === 'explanation' && isSentence(turn.text) && isOnTopic(state, turn.text);
  const admitsGuess = ADMITS_GUESS.test(plainText(turn.text)) && !describesMethod;
  if (admitsGuess && !state.results.at(-1)?.wasGuessed) return unmarked(acknowledgeGuess(state));
  if (intentOf(turn) === 'repeat') return unmarked(repeat(state));
  if (state.waitingFor === 'continue') return betweenProblems(state, turn);

  const chat = answerAside(state, turn.text);
  if (chat) return unmarked(chat);
  return state.waitingFor === 'reason' ? hearReason(state, turn) : hearExplanation(state, turn);
}
