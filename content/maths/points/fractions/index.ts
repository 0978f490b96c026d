import type { MathsPoint } from '@/content/maths/knowledge-point';
import { comparingSimpleFractions } from './comparing-simple-fractions';
import { fractionOfASet } from './fraction-of-a-set';
import { simpleFractionSums } from './simple-fraction-sums';
import { simpleFractions } from './simple-fractions';
import { unitFractions } from './unit-fractions';

export const fractionPoints: MathsPoint[] = [
  comparingSimpleFractions,
  fractionOfASet,
  simpleFractionSums,
  simpleFractions,
  unitFractions,
];
