import type { Answer } from './answer';
import type { Figure } from './figures';
import type { Bilingual, Wording } from './language';

export type Difficulty = 1 | 2 | 3;

/** The wrong answer that a known misconception gives for these numbers. */
export interface Trap {
  misconceptionId: string;
  /** As a child would enter it. For a choice, the option's letter. */
  given: string;
  /** What a good teacher asks next. It never states the right answer. */
  ask: Bilingual;
  /** For a parent: where this way of working parts from the right one. It may state the right answer. */
  parting?: Bilingual;
  /** Another misconception gives the same wrong answer, so this one is asked about but never recorded as the cause. */
  isAmbiguous?: boolean;
}

/** One question, whole, as it is stored with a quiz, a lesson or the Mistake Book. "3/4" in any text shows stacked. */
export interface Item {
  /** The same question always has the same id. */
  id: string;
  knowledgePointId: string;
  /** The case of a maths point that it tests, such as "unlike" denominators. */
  focus?: string;
  type: 'choice' | 'fill' | 'open' | 'listen' | 'speak' | 'reorder';
  prompt: Bilingual;
  figure?: Figure;
  /** Set when `figure` is interactive: moves on it either enter the answer or are only an aid to thinking. */
  figureInput?: 'answer' | 'aid';
  /** The name of an English word's picture, which the server serves. */
  picture?: string;
  /** English that is played aloud, and shown only afterwards. */
  heard?: string;
  answer: Answer;
  traps: Trap[];
  explanation: Bilingual;
  /** The miscalculated operation in a paper's working, such as "8 × 25". `knowledgePointId` is that operation's. */
  faultyOperation?: string;
  isNewType: boolean;
}

/** `lights` names the parts of the figure that the hint speaks of. `answer` is the value that its question asks for. */
export type Hint = Bilingual & { lights?: string[]; answer?: string };

export interface Step {
  ask: Bilingual;
  answer: Answer;
  /** The line that goes on the board once the step is done. */
  writes: Wording;
  /** A nudge to think, then a pointer at the figure or the numbers. Neither gives the answer. */
  hints: [Hint, Hint];
  traps?: Trap[];
  /** Replaces the board's figure from this step on. */
  figure?: Figure;
  lights?: string[];
  /** The child may answer by tapping or dragging on the figure. */
  handsOn?: boolean;
  /** A smaller question on the way to this one, for a child who is frustrated. */
  simpler?: { ask: Bilingual; answer: Answer };
}

export interface KeyIdea {
  /** A whole sentence that a child could say. */
  idea: Bilingual;
  /** Short phrases in either language, in lower case, any of which shows the idea. */
  cues: string[];
  followUp: Bilingual;
}

export interface ExplainBack {
  ask: Bilingual;
  keyIdeas: KeyIdea[];
  /** A tempting but poor reason, offered beside the first key idea to a child who picks instead of telling. */
  weakReason: Bilingual;
}

/** A maths item that the tutor can teach. The last step's answer is the problem's. */
export interface Problem extends Item {
  generatorId: string;
  difficulty: Difficulty;
  steps: Step[];
  /** The figure once the problem is solved, where that differs: the column sum filled in. */
  solvedFigure?: Figure;
  /** The problem as one sum for each valid route, such as "20-3×4", so that true middle values are known. */
  routes?: string[];
  explainBack: ExplainBack;
}
