import * as words from '@/server/tutor/maths/wording/explaining';
import { LOOK_THEN_GO_ON } from '@/server/tutor/maths/wording/parts';
import { line, type Phrase } from '@/server/tutor/maths/wording/phrasing';
import { DID_NOT_CATCH } from '@/server/tutor/maths/wording/talk';
import type { Turn } from '@/server/tutor/mode';
import { markAnswer } from '@/shared/marking';
import { plainText } from '@/shared/plain-text';
import { getAssertedText } from './asserted-text';
import { shouldEndEarly } from './budget';
import { answersTo, isOnTopic } from './child-questions';
import { ASKS_HOW_TO_GO_ON, REFUSES } from './cues';
import { breakOffer, frustrated, praiseFromRecord, sympathise } from './mood';
import { type Decision, feelingOf, type Move, type Moves, unmarked } from './move';
import { askToPickReason, reasonChoice } from './question';
import { type LessonState, stalled, withHabit } from './state';
import { aside, intentOf, steerBack } from './talk';
import { cuesIn, isSentence } from './terms';

/** Explaining never blocks: after this many turns that explain nothing, it is made easier or let go. */
const PATIENCE = 2;
/** "Is it because…?" is an explanation, although it is put as a question. */
const HEDGED_REASON = /因为|所以|是不是|because|is it\b/i;
const ASKS_OUTRIGHT = /[?？吗呢]\s*$|^(为什么|为啥|why\b)/i;

const keyIdeasOf = ({ task }: LessonState) => task.problem.explainBack.keyIdeas;

function ideasShown(state: LessonState, text: string): number[] {
  return keyIdeasOf(state).flatMap(({ cues }, index) =>
    state.explaining.ideas.includes(index) || cuesIn(text, cues) > 0 ? [index] : [],
  );
}

function wrapUp(before: LessonState, id: string, opening: Phrase, ...lesson: Phrase[]): Move {
  const state: LessonState = { ...before, waitingFor: 'continue' };
  // What follows is decided on the next turn, and practice is announced only if it will follow.
  const closing = shouldEndEarly({ ...state, turns: state.turns + 1 }) ? LOOK_THEN_GO_ON : words.ON_TO_PRACTICE;
  return { id, state, say: line(state, opening), after: [line(state, ...lesson), line(state, closing)] };
}

/** What the tutor does if the child has shown exactly these ideas. There is one follow-up at most. */
function judged(before: LessonState, ideas: number[]): Move {
  const keyIdeas = keyIdeasOf(before);
  const state = ideas.length > 0 ? withHabit(before, 'explained') : before;
  const missingAt = keyIdeas.findIndex((_, index) => !ideas.includes(index));
  const missing = keyIdeas[missingAt];
  if (!missing) {
    const recap = keyIdeas.slice(0, 1).map(({ idea }) => words.quoted(idea));
    return {
      ...wrapUp(state, 'accept', words.EXPLAINED_FULLY, words.IN_SHORT, ...recap),
      when: 'every key idea is shown',
      needsIdeas: ideas,
    };
  }
  const judgement = {
    id: `missingIdea${missingAt + 1}`,
    when: `key idea ${missingAt + 1} is the first not shown`,
    needsIdeas: ideas,
  };
  if (state.explaining.followUp === null) {
    const say = line(state, ideas.length > 0 ? words.EXPLAINED_PARTLY : words.THINK_FURTHER, missing.followUp);
    return { ...judgement, say, after: [], state: { ...state, explaining: { ideas, followUp: missingAt } } };
  }
  const [opening, lead] =
    ideas.length > 0 ? [words.EXPLAINED_PARTLY, words.ADD_IDEA] : [words.THANKS_FOR_TRYING, words.GIVE_IDEA];
  return { ...wrapUp(state, judgement.id, opening, lead, words.quoted(missing.idea)), ...judgement };
}

/** The cues decide first. The model may credit further ideas, one after another, by quoting the child. */
function judge(state: LessonState, ideas: number[]): Decision {
  const unseen = [...keyIdeasOf(state).keys()].filter((index) => !ideas.includes(index));
  const moves: Moves = [
    judged(state, ideas),
    ...unseen.map((_, count) => judged(state, [...ideas, ...unseen.slice(0, count + 1)])),
  ];
  if (ideas.length === 0) return unmarked(...moves);
  return { verdict: unseen.length === 0 ? 'right' : 'partial', moves };
}

export function offerReasons(before: LessonState, isFrustrated = false): Move {
  const state: LessonState = { ...(isFrustrated ? frustrated(before) : before), waitingFor: 'reason' };
  const say = line(state, isFrustrated ? praiseFromRecord(state) : '', words.OFFER_REASONS);
  return {
    id: 'offerReasons',
    state,
    say,
    after: [askToPickReason(state), ...breakOffer(state)],
  };
}

export function hearExplanation(before: LessonState, turn: Turn): Decision {
  const { text } = turn;
  const state = stalled(before);
  const intent = intentOf(turn);
  const hasSentence = isSentence(text);
  const assertedText = getAssertedText(text);
  const ideas = ideasShown(state, assertedText);
  const showsNewIdea = ideas.length > state.explaining.ideas.length;
  const asksForHelp = ASKS_HOW_TO_GO_ON.test(plainText(text)) && !(hasSentence && showsNewIdea);
  if (asksForHelp || REFUSES.test(plainText(text)) || /^[\d./\s]+$/.test(plainText(text)))
    return unmarked(offerReasons(before));
  const isPatient = before.task.attempt.stalls < PATIENCE;
  const asks = intent === 'question' && !HEDGED_REASON.test(text) && (!hasSentence || ASKS_OUTRIGHT.test(text));
  if (asks && isPatient)
    return isOnTopic(state, text) ? unmarked(...answersTo(state, text)) : unmarked(steerBack(state, text));

  const isLost = asks || !assertedText || (!hasSentence && (intent === 'beg' || intent === 'dontKnow'));
  if (showsNewIdea && !isLost && !turn.action) return judge(before, ideas);
  if (feelingOf(turn) === 'frustrated') return unmarked(offerReasons(withHabit(before, 'toldFeeling'), true));

  const isOffTopic = intent === 'offTopic' || (intent === null && !hasSentence && !isOnTopic(state, text));
  if (isPatient && isOffTopic) return unmarked(steerBack(state, text));
  if (isPatient && intent === 'nonsense') return unmarked(aside(state, 'askAgain', DID_NOT_CATCH));
  const isAttempt = !isLost && !isOffTopic && (intent === null || intent === 'method' || intent === 'question');
  return isAttempt ? judge(before, ideas) : unmarked(offerReasons(before));
}

export function hearReason(state: LessonState, turn: Turn): Decision {
  const choice = reasonChoice(state);
  const [keyIdea] = keyIdeasOf(state);
  const reason = keyIdea ? words.quoted(keyIdea.idea) : '';
  const { verdict } = markAnswer(choice, turn.text);
  const isQuestion = intentOf(turn) === 'question';
  const saidIt = verdict === 'none' && !isQuestion && cuesIn(getAssertedText(turn.text), keyIdea?.cues ?? []) > 0;
  if (verdict === 'right' || saidIt) {
    return {
      verdict: 'right',
      moves: [wrapUp(withHabit(state, 'pickedReason'), 'accept', words.PICKED_WELL)],
    };
  }
  if (verdict === 'wrong')
    return { verdict, moves: [wrapUp(state, 'leadIntoReason', words.PICKED_WEAK_REASON, words.BETTER_REASON, reason)] };
  if (state.task.attempt.stalls >= PATIENCE)
    return unmarked(wrapUp(state, 'leadIntoReason', words.LET_ME_TELL, reason));
  if (feelingOf(turn) === 'frustrated') return unmarked(sympathise(stalled(state), turn.text));
  return isQuestion
    ? unmarked(...answersTo(stalled(state), turn.text))
    : unmarked(aside(stalled(state), 'invite', words.TRY_EACH_REASON));
}
