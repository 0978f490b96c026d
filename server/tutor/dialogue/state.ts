import { z } from 'zod';
import { findScenario, type Scenario } from '@/content/dialogue';
import { SMALL_TALK, type Beat } from '@/content/dialogue/script';
import { found } from '@/server/http/api-error';
import type { Bilingual } from '@/shared/language';

const STATE_VERSION = 1;

export interface Advice {
  tip: Bilingual;
  said: string | null;
  sentence: string;
}

/** One of the partner's messages, with what was made of the child's turn before it. */
export interface Line {
  text: Bilingual;
  /** The child's words, when they were English. */
  heard?: string;
  /** The words may hold the child's name, so the model never sees them. */
  isPrivate?: boolean;
  praise?: Bilingual;
  advice?: Advice;
}

export type TurnKind =
  'answer' | 'aside' | 'chinese' | 'lost' | 'echo' | 'discouraged' | 'nonsense' | 'silence' | 'rude' | 'care';

/** Beats are kept as their places in `beatsOf`. */
export interface DialogueState {
  version: typeof STATE_VERSION;
  scenarioId: string;
  grade: number;
  turns: number;
  /** The beat being played comes first. Empty once the dialogue is over. */
  ahead: number[];
  reached: number[];
  smallTalkUsed: number;
  isSecondTry: boolean;
  lastKind?: TurnKind;
  lines: Line[];
}

const Current = z.object({ version: z.literal(STATE_VERSION), scenarioId: z.string().refine(findScenario) });
export const isCurrent = (state: unknown): state is DialogueState => Current.safeParse(state).success;

export const scenarioOf = (state: DialogueState) => found(findScenario(state.scenarioId), 'scenario');

export const beatsOf = (state: DialogueState) => [...scenarioOf(state).beats, ...SMALL_TALK];

export const currentBeat = (state: DialogueState): Beat => found(beatsOf(state)[state.ahead[0] ?? -1], 'line');

export const goalsOf = (state: DialogueState) =>
  beatsOf(state).flatMap((beat, place) =>
    beat.goal ? { beat, text: beat.goal, isReached: state.reached.includes(place) } : [],
  );

export const startDialogue = ({ id, beats, grades: [lowest] }: Scenario, grade: number): DialogueState => ({
  version: STATE_VERSION,
  scenarioId: id,
  grade: Math.max(grade, lowest),
  turns: 0,
  ahead: [...beats.keys()],
  reached: [],
  smallTalkUsed: 0,
  isSecondTry: false,
  lines: beats.slice(0, 1).map(({ line }) => ({ text: line })),
});
