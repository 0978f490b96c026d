import type { MathsPoint } from '@/content/maths/knowledge-point';
import { estimatingDistance } from './estimating-distance';
import { kilometres } from './kilometres';
import { massUnits } from './mass-units';
import { millimetresDecimetres } from './millimetres-decimetres';
import { weighing } from './weighing';

export const measurePoints: MathsPoint[] = [estimatingDistance, kilometres, massUnits, millimetresDecimetres, weighing];
