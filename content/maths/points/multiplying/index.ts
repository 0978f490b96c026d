import type { MathsPoint } from '@/content/maths/knowledge-point';
import { columnMultiplication } from './column-multiplication';
import { estimatingProducts } from './estimating-products';
import { mentalMultiplication } from './mental-multiplication';
import { multiplyingWithZeros } from './multiplying-with-zeros';
import { timesAsMany } from './times-as-many';

export const multiplyingPoints: MathsPoint[] = [
  timesAsMany,
  mentalMultiplication,
  columnMultiplication,
  multiplyingWithZeros,
  estimatingProducts,
];
