import type { MathsPoint } from '@/content/maths/knowledge-point';
import { estimatingProducts } from './estimating-products';
import { timesAsMany } from './times-as-many';

export const multiplyingPoints: MathsPoint[] = [timesAsMany, estimatingProducts];
