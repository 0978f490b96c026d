import type { MathsPoint } from '@/content/maths/knowledge-point';
import { columnMultiplication } from './column-multiplication';
import { estimatingLargeProducts } from './estimating-large-products';
import { estimatingProducts } from './estimating-products';
import { longMultiplication } from './long-multiplication';
import { meaningOfMultiplication } from './meaning-of-multiplication';
import { mentalMultiplication } from './mental-multiplication';
import { multipleOfAnAmount } from './multiple-of-an-amount';
import { multiplicationProblems } from './multiplication-problems';
import { multiplyThenAdd } from './multiply-then-add';
import { multiplyingByTens } from './multiplying-by-tens';
import { multiplyingWithZeros } from './multiplying-with-zeros';
import { productPatterns } from './product-patterns';
import { tableOf5 } from './table-of-5';
import { tableOf6 } from './table-of-6';
import { tableOf7 } from './table-of-7';
import { tableOf8 } from './table-of-8';
import { tableOf9 } from './table-of-9';
import { tables2To4 } from './tables-2-to-4';
import { timesAsMany } from './times-as-many';
import { timesTableChart } from './times-table-chart';

export const multiplyingPoints: MathsPoint[] = [
  meaningOfMultiplication,
  tableOf5,
  tables2To4,
  multiplyThenAdd,
  tableOf6,
  multiplicationProblems,
  tableOf7,
  tableOf8,
  tableOf9,
  timesTableChart,
  timesAsMany,
  multipleOfAnAmount,
  mentalMultiplication,
  columnMultiplication,
  multiplyingWithZeros,
  estimatingProducts,
  multiplyingByTens,
  longMultiplication,
  productPatterns,
  estimatingLargeProducts,
];
