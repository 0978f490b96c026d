import type { MathsPoint } from '@/content/maths/knowledge-point';
import { addSubtractInverses } from './add-subtract-inverses';
import { addingAcrossTen } from './adding-across-ten';
import { addingHundreds } from './adding-hundreds';
import { addingTens } from './adding-tens';
import { addingWithin5 } from './adding-within-5';
import { chainSumsTo100 } from './chain-sums-to-100';
import { chainSumsTo1000 } from './chain-sums-to-1000';
import { columnAddition } from './column-addition';
import { columnSubtraction } from './column-subtraction';
import { factTables } from './fact-tables';
import { facts6And7 } from './facts-6-7';
import { facts8And9 } from './facts-8-9';
import { factsOfTen } from './facts-of-ten';
import { findingDifference } from './finding-difference';
import { mentalAddition } from './mental-addition';
import { mentalSubtraction } from './mental-subtraction';
import { moreOrFewer } from './more-or-fewer';
import { ninePlus } from './nine-plus';
import { numberBonds } from './number-bonds';
import { partWholeProblems } from './part-whole-problems';
import { partsOfSums } from './parts-of-sums';
import { pictureProblems } from './picture-problems';
import { subtractingAcrossTen } from './subtracting-across-ten';
import { subtractingWithin5 } from './subtracting-within-5';
import { teenFacts } from './teen-facts';
import { teensMinus9 } from './teens-minus-9';
import { threeDigitAddition } from './three-digit-addition';
import { threeDigitSubtraction } from './three-digit-subtraction';
import { threeNumberSums } from './three-number-sums';
import { twoStepAddingProblems } from './two-step-adding-problems';

export const addingPoints: MathsPoint[] = [
  numberBonds,
  addingWithin5,
  subtractingWithin5,
  facts6And7,
  facts8And9,
  factsOfTen,
  pictureProblems,
  threeNumberSums,
  teenFacts,
  ninePlus,
  addingAcrossTen,
  teensMinus9,
  subtractingAcrossTen,
  factTables,
  partWholeProblems,
  addingTens,
  mentalAddition,
  mentalSubtraction,
  columnAddition,
  columnSubtraction,
  findingDifference,
  moreOrFewer,
  chainSumsTo100,
  addingHundreds,
  threeDigitAddition,
  threeDigitSubtraction,
  partsOfSums,
  twoStepAddingProblems,
  chainSumsTo1000,
  addSubtractInverses,
];
