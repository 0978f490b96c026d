import type { MathsPoint } from '@/content/maths/knowledge-point';
import { commonFactorsAndMultiples } from './common-factors-and-multiples';
import { dividingWithTablesTo6 } from './dividing-with-tables-to-6';
import { dividingWithTablesTo9 } from './dividing-with-tables-to-9';
import { divisibilityTests } from './divisibility-tests';
import { divisionProblems } from './division-problems';
import { equalSharing } from './equal-sharing';
import { factorsAndMultiples } from './factors-and-multiples';
import { longDivisionPoint } from './long-division';
import { meaningOfDivision } from './meaning-of-division';
import { meaningOfRemainder } from './meaning-of-remainder';
import { mentalDivision } from './mental-division';
import { multiplyDivideInverses } from './multiply-divide-inverses';
import { multiplyingOrDividingTwice } from './multiplying-or-dividing-twice';
import { oddAndEven } from './odd-and-even';
import { primes } from './primes';
import { remainderProblems } from './remainder-problems';
import { shortDivision } from './short-division';
import { writtenDivision } from './written-division';
import { zerosInQuotient } from './zeros-in-quotient';

export const dividingPoints: MathsPoint[] = [
  commonFactorsAndMultiples,
  dividingWithTablesTo6,
  dividingWithTablesTo9,
  divisibilityTests,
  divisionProblems,
  equalSharing,
  factorsAndMultiples,
  longDivisionPoint,
  meaningOfDivision,
  meaningOfRemainder,
  mentalDivision,
  multiplyDivideInverses,
  multiplyingOrDividingTwice,
  oddAndEven,
  primes,
  remainderProblems,
  shortDivision,
  writtenDivision,
  zerosInQuotient,
];
