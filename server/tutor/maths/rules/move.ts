import { SECOND } from '@/server/time';
import { remember } from '@/server/tutor/maths/wording/phrasing';
import type { Turn } from '@/server/tutor/mode';
import { type Mood, readMood } from '@/server/tutor/mood/read-mood';
import type { TurnVerdict } from '@/shared/contracts/tutor';
import type { LessonState } from './state';

/** A new state, and the fixed messages that lead into it: a problem, a step's question, a worked answer. */
export interface Transition {
  state: LessonState;
  after: string[];
}

/** One thing that the tutor may do next. */
export interface Move extends Transition {
  id: string;
  /** Tells the model when the move fits, where there is a choice. */
  when?: string;
  /** The authored wording, which the model may put in its own words. */
  say: string;
  /** It is said exactly as authored. */
  isFixed?: boolean;
  /** The key ideas that the child must have shown for this move to be allowed. */
  needsIdeas?: number[];
}

/** The best fit by the rules comes first. */
export type Moves = [Move, ...Move[]];

export interface Decision {
  verdict: TurnVerdict;
  moves: Moves;
  misconceptionId?: string;
}

const RECENT_LINES = 4;
const GUESS_SECONDS = 4;

export const secondsTaken = ({ repliedAt }: LessonState, { at }: Turn) => (at - repliedAt) / SECOND;

export const isQuickGuess = (state: LessonState, turn: Turn) => secondsTaken(state, turn) < GUESS_SECONDS;

/** What the words show, or else what the phone noticed. */
export function feelingOf({ text, moodSignal }: Turn): Mood {
  const mood = readMood(text);
  return mood === 'ok' ? (moodSignal ?? mood) : mood;
}

export const unmarked = (...moves: Moves): Decision => ({ verdict: 'none', moves });

export const fixedMove = (id: string, say: string, next: Transition): Move => ({ ...next, id, say, isFixed: true });

/** The state once `messages` have been said. `heard` is left out for words that the model must not see again. */
export function afterSpeaking(move: Transition & { say?: string }, messages: string[], at: number, heard?: string) {
  const { state, say } = move;
  const exchange: LessonState['recent'] = [
    { role: 'child', text: heard ?? '' },
    { role: 'tutor', text: messages.filter((text) => text !== state.task.problem.prompt[state.language]).join(' ') },
  ];
  return {
    ...state,
    repliedAt: at,
    said: remember(state, [say, state.mood.strip?.text, ...messages]),
    recent: [...state.recent, ...exchange.filter(({ text }) => text)].slice(-RECENT_LINES),
  } satisfies LessonState;
}
