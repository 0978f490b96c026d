import type { MathsPoint } from '@/content/maths/knowledge-point';
import { additionLaws } from './addition-laws';
import { barModelProblems } from './bar-model-problems';
import { brackets } from './brackets';
import { distributiveLaw } from './distributive-law';
import { linkedQuestions } from './linked-questions';
import { multiplicationLaws } from './multiplication-laws';
import { nestedBrackets } from './nested-brackets';
import { priceQuantityCost } from './price-quantity-cost';
import { sameLevelOperations } from './same-level-operations';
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
  linkedQuestions,
  multiplicationLaws,
  nestedBrackets,
  priceQuantityCost,
  sameLevelOperations,
  speedTimeDistance,
  twoLevelOperations,
  twoStepProblems,
  unitRateProblems,
  wholeAndParts,
];
