import type { MathsPoint } from '@/content/maths/knowledge-point';
import { additionLaws } from './addition-laws';
import { barModelProblems } from './bar-model-problems';
import { brackets } from './brackets';
import { distributiveLaw } from './distributive-law';
import { equalityProperties } from './equality-properties';
import { equationProblems } from './equation-problems';
import { lettersForPatterns } from './letters-for-patterns';
import { lettersForQuantities } from './letters-for-quantities';
import { lettersInFormulae } from './letters-in-formulae';
import { linkedQuestions } from './linked-questions';
import { meaningOfEquations } from './meaning-of-equations';
import { multiplicationLaws } from './multiplication-laws';
import { nestedBrackets } from './nested-brackets';
import { priceQuantityCost } from './price-quantity-cost';
import { sameLevelOperations } from './same-level-operations';
import { solvingEquations } from './solving-equations';
import { speedTimeDistance } from './speed-time-distance';
import { twoLevelOperations } from './two-level-operations';
import { twoStepProblems } from './two-step-problems';
import { unitRateProblems } from './unit-rate-problems';
import { wholeAndParts } from './whole-and-parts';

export const algebraPoints: MathsPoint[] = [
  additionLaws,
  barModelProblems,
  brackets,
  distributiveLaw,
  equalityProperties,
  equationProblems,
  lettersForPatterns,
  lettersForQuantities,
  lettersInFormulae,
  linkedQuestions,
  meaningOfEquations,
  multiplicationLaws,
  nestedBrackets,
  priceQuantityCost,
  sameLevelOperations,
  solvingEquations,
  speedTimeDistance,
  twoLevelOperations,
  twoStepProblems,
  unitRateProblems,
  wholeAndParts,
];
