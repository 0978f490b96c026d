import type { MathsPoint } from '@/content/maths/knowledge-point';
import { directProportion } from './direct-proportion';
import { enlargingAndReducing } from './enlarging-and-reducing';
import { inverseProportion } from './inverse-proportion';
import { mapScale } from './map-scale';
import { meaningOfProportion } from './meaning-of-proportion';
import { meaningOfRatio } from './meaning-of-ratio';
import { proportionProblems } from './proportion-problems';
import { sharingInRatio } from './sharing-in-ratio';
import { simplifyingRatios } from './simplifying-ratios';
import { solvingProportions } from './solving-proportions';

export const proportionPoints: MathsPoint[] = [
  directProportion,
  enlargingAndReducing,
  inverseProportion,
  mapScale,
  meaningOfProportion,
  meaningOfRatio,
  proportionProblems,
  sharingInRatio,
  simplifyingRatios,
  solvingProportions,
];
