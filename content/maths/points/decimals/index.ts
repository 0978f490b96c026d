import type { MathsPoint } from '@/content/maths/knowledge-point';
import { addingDecimals } from './adding-decimals';
import { comparingDecimals } from './comparing-decimals';
import { comparingSimpleDecimals } from './comparing-simple-decimals';
import { decimalDividedByWhole } from './decimal-divided-by-whole';
import { decimalMixedOperations } from './decimal-mixed-operations';
import { decimalTimesDecimal } from './decimal-times-decimal';
import { decimalTimesWhole } from './decimal-times-whole';
import { decimalsInMeasures } from './decimals-in-measures';
import { dividingByDecimal } from './dividing-by-decimal';
import { estimatingWithDecimals } from './estimating-with-decimals';
import { meaningOfDecimals } from './meaning-of-decimals';
import { meetingDecimals } from './meeting-decimals';
import { movingDecimalPoint } from './moving-decimal-point';
import { recurringDecimals } from './recurring-decimals';
import { roundingDecimals } from './rounding-decimals';
import { roundingResults } from './rounding-results';
import { simpleDecimalSums } from './simple-decimal-sums';
import { tieredCharges } from './tiered-charges';

export const decimalPoints: MathsPoint[] = [
  addingDecimals,
  comparingDecimals,
  comparingSimpleDecimals,
  decimalDividedByWhole,
  decimalMixedOperations,
  decimalTimesDecimal,
  decimalTimesWhole,
  decimalsInMeasures,
  dividingByDecimal,
  estimatingWithDecimals,
  meaningOfDecimals,
  meetingDecimals,
  movingDecimalPoint,
  recurringDecimals,
  roundingDecimals,
  roundingResults,
  simpleDecimalSums,
  tieredCharges,
];
