import type { MathsPoint } from '@/content/maths/knowledge-point';
import { addingFractions } from './adding-fractions';
import { commonDenominators } from './common-denominators';
import { comparingSimpleFractions } from './comparing-simple-fractions';
import { dividingByFraction } from './dividing-by-fraction';
import { equivalentFractions } from './equivalent-fractions';
import { findingTheWhole } from './finding-the-whole';
import { fractionDividedByWhole } from './fraction-divided-by-whole';
import { fractionMixedOperations } from './fraction-mixed-operations';
import { fractionMoreOrLess } from './fraction-more-or-less';
import { fractionOfASet } from './fraction-of-a-set';
import { fractionTimesWhole } from './fraction-times-whole';
import { fractionsAndDecimals } from './fractions-and-decimals';
import { fractionsAsDivision } from './fractions-as-division';
import { improperFractions } from './improper-fractions';
import { meaningOfFractions } from './meaning-of-fractions';
import { multiplyingByFraction } from './multiplying-by-fraction';
import { reciprocals } from './reciprocals';
import { simpleFractionSums } from './simple-fraction-sums';
import { simpleFractions } from './simple-fractions';
import { simplifyingFractions } from './simplifying-fractions';
import { unitFractions } from './unit-fractions';

export const fractionPoints: MathsPoint[] = [
  addingFractions,
  commonDenominators,
  comparingSimpleFractions,
  dividingByFraction,
  equivalentFractions,
  findingTheWhole,
  fractionDividedByWhole,
  fractionMixedOperations,
  fractionMoreOrLess,
  fractionOfASet,
  fractionTimesWhole,
  fractionsAndDecimals,
  fractionsAsDivision,
  improperFractions,
  meaningOfFractions,
  multiplyingByFraction,
  reciprocals,
  simpleFractionSums,
  simpleFractions,
  simplifyingFractions,
  unitFractions,
];
