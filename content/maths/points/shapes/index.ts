import type { MathsPoint } from '@/content/maths/knowledge-point';
import { angleSums } from './angle-sums';
import { baseAndHeight } from './base-and-height';
import { circles } from './circles';
import { compassLengths } from './compass-lengths';
import { composingShapes } from './composing-shapes';
import { distanceToALine } from './distance-to-a-line';
import { facesOfSolids } from './faces-of-solids';
import { flatShapes } from './flat-shapes';
import { kindsOfAngle } from './kinds-of-angle';
import { kindsOfTriangle } from './kinds-of-triangle';
import { lineSegments } from './line-segments';
import { linesAndRays } from './lines-and-rays';
import { measuringAngles } from './measuring-angles';
import { meetingAngles } from './meeting-angles';
import { mobiusStrip } from './mobius-strip';
import { parallelAndPerpendicular } from './parallel-and-perpendicular';
import { parallelogramsAndTrapeziums } from './parallelograms-and-trapeziums';
import { polygons } from './polygons';
import { straightAndFullAngles } from './straight-and-full-angles';
import { tessellation } from './tessellation';
import { triangleSides } from './triangle-sides';

export const shapePoints: MathsPoint[] = [
  angleSums,
  baseAndHeight,
  circles,
  compassLengths,
  composingShapes,
  distanceToALine,
  facesOfSolids,
  flatShapes,
  kindsOfAngle,
  kindsOfTriangle,
  lineSegments,
  linesAndRays,
  measuringAngles,
  meetingAngles,
  mobiusStrip,
  parallelAndPerpendicular,
  parallelogramsAndTrapeziums,
  polygons,
  straightAndFullAngles,
  tessellation,
  triangleSides,
];
