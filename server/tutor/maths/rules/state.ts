import type { Finding } from '@/server/evidence/queries';
import type { ChoiceAnswer } from '@/shared/answer';
import type { LessonStage, MoodStrip } from '@/shared/contracts/tutor';
import type { Grade, LessonPart, MoodSignal } from '@/shared/enums';
import type { Difficulty, Hint, Problem } from '@/shared/item';
import type { Language, Wording } from '@/shared/language';
import type { Standing } from '@/shared/mastery';

/** Raise it when a stored state would no longer fit `LessonState`. Older sessions stay readable, and start afresh. */
export const STATE_VERSION = 1;

export type WarmUp = 'opener' | 'prerequisite' | 'lastMistake' | 'weakPoint';

/** Why a problem was set. */
export type Purpose =
  WarmUp | 'story' | 'practice' | 'newType' | 'twin' | 'detour' | 'afterDetour' | 'challenge' | 'taught' | 'yourTurn';

/** Something that the child did, and can be praised for. */
export type Habit =
  | 'solvedAlone'
  | 'corrected'
  | 'cameBack'
  | 'explained'
  | 'pickedReason'
  | 'ownRoute'
  | 'toldMethod'
  | 'askedQuestion'
  | 'askedForHelp'
  | 'keptTrying'
  | 'toldFeeling';

export interface Target {
  knowledgePointId: string;
  /** Easiest first. */
  focuses?: string[];
  misconceptionId?: string;
  /** The misconception has shown more than once. */
  isHabit?: boolean;
}

/** A lesson draws each problem when it is needed. A practice has its set from the start. */
export type Plan = { kind: 'lesson' } | { kind: 'practice'; size: number; queue: Problem[] };

/** An easier form of the step: its smaller question, a few values to pick from, or one option fewer. */
type Scaffold = { kind: 'smaller' } | { kind: 'values'; choice: ChoiceAnswer } | { kind: 'ruledOut'; letter: string };

/** The hint or misconception question that was spoken last, and the values that the child has replied to it with. */
export interface OpenHint {
  hint: Hint;
  replies: string[];
}

/** The question that an answer belongs to. */
export type Reached = 'smaller' | 'step' | 'problem';

/** What has happened since the child's last right answer. */
export interface Attempt {
  /** The wrong answers, as they were read. */
  misses: string[];
  /** The question that the last of `misses` was given for. */
  lastMissScope?: Reached;
  quickMisses: number;
  hintsUsed: number;
  lights: string[] | null;
  scaffold: Scaffold | null;
  /** Grows with each turn that brings no answer. */
  stalls: number;
  wasAskedHow: boolean;
  /** What "I'm still thinking" goes back to. */
  beforeNudge: (Pick<Task, 'isWhole' | 'wasHelped'> & { scaffold: Scaffold | null }) | null;
  wasNudged: boolean;
  hasDoneSmaller: boolean;
  openHint?: OpenHint;
}

export type Outcome = 'alone' | 'helped' | 'shown' | 'setAside';

/** The problem on the board. */
export interface Task {
  problem: Problem;
  purpose: Purpose;
  /** The final answer is asked for, although more than one step is left. */
  isWhole: boolean;
  stepsDone: number;
  /** True sums from the child's own route. */
  ownLines: string[];
  attempt: Attempt;
  wasHelped: boolean;
  /** Set by any miss. `given` is the wrong final answer that shows `misconceptionId`, or else the first one. */
  firstMiss: Pick<Finding, 'given' | 'misconceptionId'> | null;
  outcome: Outcome | null;
  /** The step that was open when the problem ended. */
  closedAtStepIndex?: number;
  /** In a twin, the step that gets help before the first attempt. */
  supportedStepIndex?: number;
}

export interface Result {
  problemId: string;
  part: LessonPart;
  purpose: Purpose;
  outcome: Outcome;
  /** The child answered the tutor's steps, not the whole problem. */
  wasGuided?: boolean;
  /** The child said afterwards that the answer was a guess. */
  wasGuessed?: boolean;
}

export interface Mood {
  /** Of the latest turn. */
  signal: MoodSignal;
  strip: MoodStrip | null;
  offer: LessonStage['offer'];
  /** From a sign of frustration until the next right answer. */
  isLow: boolean;
  bouts: number;
  quickRights: number;
  challenges: number;
  isOwedChallenge: boolean;
}

export interface LessonState {
  version: typeof STATE_VERSION;
  seed: number;
  grade: Grade;
  language: Language;
  plan: Plan;
  /** Weakest first. */
  targets: [Target, ...Target[]];
  part: LessonPart;
  waitingFor: 'answer' | 'explanation' | 'reason' | 'continue' | 'nothing';
  task: Task;
  explaining: { ideas: number[]; followUp: number | null };
  difficulty: Difficulty;
  mood: Mood;
  results: Result[];
  /** Evidence that has yet to be stored. */
  findings: Finding[];
  habits: Habit[];
  /** The latest line on the board that the child reached unaided. */
  ownWorking: Wording | null;
  /** The ids of problems met before this session, and of those set in it. */
  metBefore: string[];
  posed: string[];
  standings: Record<'before' | 'after', Record<string, Standing>>;
  turns: number;
  /** In milliseconds since 1970. */
  repliedAt: number;
  /** Checksums of what the tutor has said. */
  said: number[];
  /** The last few lines of the chat, for the model. */
  recent: { role: 'tutor' | 'child'; text: string }[];
}

export const FRESH_ATTEMPT: Attempt = {
  misses: [],
  quickMisses: 0,
  hintsUsed: 0,
  lights: null,
  scaffold: null,
  stalls: 0,
  wasAskedHow: false,
  beforeNudge: null,
  wasNudged: false,
  hasDoneSmaller: false,
};

export const withTask = (state: LessonState, change: Partial<Task>): LessonState => ({
  ...state,
  task: { ...state.task, ...change },
});

export const withAttempt = (state: LessonState, change: Partial<Attempt>) =>
  withTask(state, { attempt: { ...state.task.attempt, ...change } });

export const withOpenHint = (state: LessonState, hint: Hint | undefined) =>
  withAttempt(state, { openHint: hint && { hint, replies: [] } });

export const withMood = (state: LessonState, change: Partial<Mood>): LessonState => ({
  ...state,
  mood: { ...state.mood, ...change },
});

export const withHabit = (state: LessonState, habit: Habit): LessonState =>
  state.habits.includes(habit) ? state : { ...state, habits: [...state.habits, habit] };

export const withoutHabits = (state: LessonState, withdrawn: Habit[]): LessonState => ({
  ...state,
  habits: state.habits.filter((habit) => !withdrawn.includes(habit)),
});

export const stalled = (state: LessonState, weight = 1) =>
  withAttempt(state, { stalls: state.task.attempt.stalls + weight });

export const easier = (difficulty: Difficulty): Difficulty => (difficulty === 3 ? 2 : 1);
export const harder = (difficulty: Difficulty): Difficulty => (difficulty === 1 ? 2 : 3);
