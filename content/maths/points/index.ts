import type { MathsPoint } from '@/content/maths/knowledge-point';
import { addingPoints } from './adding';
import { countingPoints } from './counting';
import { decimalPoints } from './decimals';
import { fractionPoints } from './fractions';
import { measurePoints } from './measures';
import { multiplyingPoints } from './multiplying';
import { reasoningPoints } from './reasoning';
import { shapePoints } from './shapes';

export const mathsPoints: MathsPoint[] = [
  ...countingPoints,
  ...addingPoints,
  ...multiplyingPoints,
  ...fractionPoints,
  ...decimalPoints,
  ...measurePoints,
  ...shapePoints,
  ...reasoningPoints,
];

const pointsById = new Map(mathsPoints.map((point) => [point.id, point]));

export const findMathsPoint = (id: string) => pointsById.get(id);

export function mathsPoint(id: string): MathsPoint {
  const point = findMathsPoint(id);
  if (!point) throw new Error(`Unknown knowledge point: ${id}`);
  return point;
}
