import type { MathsPoint } from '@/content/maths/knowledge-point';
import { addingPoints } from './adding';
import { algebraPoints } from './algebra';
import { areaPoints } from './area';
import { countingPoints } from './counting';
import { dataPoints } from './data';
import { decimalPoints } from './decimals';
import { dividingPoints } from './dividing';
import { fractionPoints } from './fractions';
import { measurePoints } from './measures';
import { multiplyingPoints } from './multiplying';
import { percentagePoints } from './percentages';
import { positionPoints } from './position';
import { proportionPoints } from './proportion';
import { reasoningPoints } from './reasoning';
import { shapePoints } from './shapes';
import { solidPoints } from './solids';
import { timeAndMoneyPoints } from './time-and-money';

export const strands: Record<string, MathsPoint[]> = {
  counting: countingPoints,
  adding: addingPoints,
  multiplying: multiplyingPoints,
  dividing: dividingPoints,
  fractions: fractionPoints,
  decimals: decimalPoints,
  percentages: percentagePoints,
  proportion: proportionPoints,
  algebra: algebraPoints,
  'time-and-money': timeAndMoneyPoints,
  measures: measurePoints,
  shapes: shapePoints,
  position: positionPoints,
  area: areaPoints,
  solids: solidPoints,
  data: dataPoints,
  reasoning: reasoningPoints,
};

export const mathsPoints = Object.values(strands).flat();

const pointsById = new Map(mathsPoints.map((point) => [point.id, point]));

export const findMathsPoint = (id: string) => pointsById.get(id);

export function mathsPoint(id: string): MathsPoint {
  const point = findMathsPoint(id);
  if (!point) throw new Error(`Unknown knowledge point: ${id}`);
  return point;
}
