import type { MathsPoint } from '@/content/maths/knowledge-point';
import { balancedDiet } from './balanced-diet';
import { discounts } from './discounts';
import { interest } from './interest';
import { meaningOfPercent } from './meaning-of-percent';
import { percentChange } from './percent-change';
import { percentOfANumber } from './percent-of-a-number';
import { percentRates } from './percent-rates';
import { tax } from './tax';
import { tenthsAsRates } from './tenths-as-rates';

export const percentagePoints: MathsPoint[] = [
  balancedDiet,
  discounts,
  interest,
  meaningOfPercent,
  percentChange,
  percentOfANumber,
  percentRates,
  tax,
  tenthsAsRates,
];
