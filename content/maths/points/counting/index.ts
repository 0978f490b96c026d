import type { MathsPoint } from '@/content/maths/knowledge-point';
import { binaryNumbers } from './binary-numbers';
import { comparingLargeNumbers } from './comparing-large-numbers';
import { comparingNumbers } from './comparing-numbers';
import { comparingTo100 } from './comparing-to-100';
import { comparingTo10000 } from './comparing-to-10000';
import { countingObjects } from './counting-objects';
import { countingUnits } from './counting-units';
import { hundredMillion } from './hundred-million';
import { largeNumbers } from './large-numbers';
import { negativeNumbers } from './negative-numbers';
import { numbers6To10 } from './numbers-6-to-10';
import { numbersBeyond100Million } from './numbers-beyond-100-million';
import { numbersTo100 } from './numbers-to-100';
import { numbersTo1000 } from './numbers-to-1000';
import { numbersTo10000 } from './numbers-to-10000';
import { numbersTo20 } from './numbers-to-20';
import { numbersTo5 } from './numbers-to-5';
import { ordinals } from './ordinals';
import { readingNumbersTo100 } from './reading-numbers-to-100';
import { roundingLargeNumbers } from './rounding-large-numbers';
import { sensingAmounts } from './sensing-amounts';
import { zero } from './zero';

export const countingPoints: MathsPoint[] = [
  binaryNumbers,
  comparingLargeNumbers,
  comparingNumbers,
  comparingTo100,
  comparingTo10000,
  countingObjects,
  countingUnits,
  hundredMillion,
  largeNumbers,
  negativeNumbers,
  numbers6To10,
  numbersBeyond100Million,
  numbersTo100,
  numbersTo1000,
  numbersTo10000,
  numbersTo20,
  numbersTo5,
  ordinals,
  readingNumbersTo100,
  roundingLargeNumbers,
  sensingAmounts,
  zero,
];
