import type { MathsPoint } from '@/content/maths/knowledge-point';
import { addingFractions } from './adding-fractions';
import { comparingSimpleFractions } from './comparing-simple-fractions';
import { dividingByFraction } from './dividing-by-fraction';
import { findingTheWhole } from './finding-the-whole';
import { fractionDividedByWhole } from './fraction-divided-by-whole';
import { fractionMixedOperations } from './fraction-mixed-operations';
import { fractionMoreOrLess } from './fraction-more-or-less';
import { fractionOfASet } from './fraction-of-a-set';
import { fractionTimesWhole } from './fraction-times-whole';
import { multiplyingByFraction } from './multiplying-by-fraction';
import { reciprocals } from './reciprocals';
import { simpleFractionSums } from './simple-fraction-sums';
import { simpleFractions } from './simple-fractions';
import { unitFractions } from './unit-fractions';

export const fractionPoints: MathsPoint[] = [
  addingFractions,
  comparingSimpleFractions,
  dividingByFraction,
  findingTheWhole,
  fractionDividedByWhole,
  fractionMixedOperations,
  fractionMoreOrLess,
  fractionOfASet,
  fractionTimesWhole,
  multiplyingByFraction,
  reciprocals,
  simpleFractionSums,
  simpleFractions,
  unitFractions,
];
