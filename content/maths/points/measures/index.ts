import type { MathsPoint } from '@/content/maths/knowledge-point';
import { bodyRulers } from './body-rulers';
import { centimetres } from './centimetres';
import { estimatingDistance } from './estimating-distance';
import { kilometres } from './kilometres';
import { massUnits } from './mass-units';
import { metres } from './metres';
import { millimetresDecimetres } from './millimetres-decimetres';
import { oldMeasures } from './old-measures';
import { weighing } from './weighing';

export const measurePoints: MathsPoint[] = [
  bodyRulers,
  centimetres,
  estimatingDistance,
  kilometres,
  massUnits,
  metres,
  millimetresDecimetres,
  oldMeasures,
  weighing,
];
