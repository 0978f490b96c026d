import type { MathsPoint } from '@/content/maths/knowledge-point';
import { compassLengths } from './compass-lengths';
import { composingShapes } from './composing-shapes';
import { facesOfSolids } from './faces-of-solids';
import { flatShapes } from './flat-shapes';
import { kindsOfAngle } from './kinds-of-angle';
import { lineSegments } from './line-segments';
import { linesAndRays } from './lines-and-rays';
import { measuringAngles } from './measuring-angles';
import { meetingAngles } from './meeting-angles';
import { polygons } from './polygons';
import { straightAndFullAngles } from './straight-and-full-angles';

export const shapePoints: MathsPoint[] = [
  compassLengths,
  composingShapes,
  facesOfSolids,
  flatShapes,
  kindsOfAngle,
  lineSegments,
  linesAndRays,
  measuringAngles,
  meetingAngles,
  polygons,
  straightAndFullAngles,
];
