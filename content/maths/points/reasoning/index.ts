import type { MathsPoint } from '@/content/maths/knowledge-point';
import { alternatingPatterns } from './alternating-patterns';
import { bestPlan } from './best-plan';
import { calculatorPatterns } from './calculator-patterns';
import { chickensAndRabbits } from './chickens-and-rabbits';
import { combinations } from './combinations';
import { countingShapes } from './counting-shapes';
import { equalSubstitution } from './equal-substitution';
import { faultyItem } from './faulty-item';
import { logicPuzzles } from './logic-puzzles';
import { mathsStories } from './maths-stories';
import { numberCodes } from './number-codes';
import { numberGrids } from './number-grids';
import { passingMessages } from './passing-messages';
import { periodicPatterns } from './periodic-patterns';
import { pigeonhole } from './pigeonhole';
import { queueProblems } from './queue-problems';
import { raceToTen } from './race-to-ten';
import { repeatingPatterns } from './repeating-patterns';

export const reasoningPoints: MathsPoint[] = [
  alternatingPatterns,
  bestPlan,
  calculatorPatterns,
  chickensAndRabbits,
  combinations,
  countingShapes,
  equalSubstitution,
  faultyItem,
  logicPuzzles,
  mathsStories,
  numberCodes,
  numberGrids,
  passingMessages,
  periodicPatterns,
  pigeonhole,
  queueProblems,
  raceToTen,
  repeatingPatterns,
];
