import type { Grade } from '@/shared/enums';
import type { Difficulty, ExplainBack, Problem } from '@/shared/item';
import type { Bilingual } from '@/shared/language';
import type { Random } from '@/shared/random';
import type { Misconception } from './misconceptions/misconception';

/** The themes of the 2022 national curriculum. */
export type Theme =
  | 'numbersAndOperations'
  | 'quantityRelationships'
  | 'shapesAndMeasuring'
  | 'positionAndMovement'
  | 'sortingData'
  | 'showingData'
  | 'chance'
  | 'integratedPractice';

export type Competency =
  | 'numberSense'
  | 'quantitySense'
  | 'symbolAwareness'
  | 'calculation'
  | 'geometricIntuition'
  | 'spatialSense'
  | 'reasoning'
  | 'dataAwareness'
  | 'modelAwareness'
  | 'application'
  | 'creativity';

/** 新题型 */
export type NewType =
  | 'explainMethod'
  | 'meaningOfStep'
  | 'findError'
  | 'estimateAndDecide'
  | 'quantitySense'
  | 'openEnded'
  | 'poseProblem'
  | 'missingInformation'
  | 'severalMethods'
  | 'drawToShow'
  | 'realLifeData'
  | 'choosePlan'
  | 'guessAndTest'
  | 'readAndApply'
  | 'handsOn'
  | 'connectIdeas';

export type ProblemDraft = Pick<
  Problem,
  'prompt' | 'figure' | 'answer' | 'steps' | 'solvedFigure' | 'routes' | 'explanation'
> &
  Partial<Pick<Problem, 'traps' | 'explainBack'>>;

export interface Recipe {
  random: Random;
  difficulty: Difficulty;
  /** One of the point's `focuses`, when it has any. */
  focus?: string;
  /** Picks the one for this difficulty. */
  level: <const T extends readonly [unknown, unknown, unknown]>(...easiestFirst: T) => T[number];
}

export interface Generator {
  id: string;
  asks: 'skill' | 'story' | NewType;
  /** The point's focuses that it suits, when that is not all of them. */
  focuses?: string[];
  make(recipe: Recipe): ProblemDraft;
}

export interface CommonQuestion {
  question: Bilingual;
  /** Short phrases in either language, in lower case, that show a child is asking this. */
  cues: string[];
  /** Holds for any of the point's problems, and solves none. */
  answer: Bilingual;
}

export interface MathsPoint {
  /** Stored with children's records, so it never changes. */
  id: string;
  name: Bilingual;
  grade: Grade;
  theme: Theme;
  competencies: Competency[];
  prerequisites: string[];
  bigIdea: Bilingual;
  commonQuestions: CommonQuestion[];
  /** Used for every problem whose generator writes none of its own. */
  explainBack: ExplainBack;
  /** Words by which a printed question shows that it tests this point. "圆…周长" needs both, anywhere in it. */
  keyTerms?: string[];
  /** Cases that books teach in separate lessons, easiest first: no carrying, carrying, carrying twice. */
  focuses?: string[];
  /** Those that its traps use besides the shared ones. */
  misconceptions?: Misconception[];
  generators: Generator[];
}
