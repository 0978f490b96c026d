import type { MathsPoint } from '@/content/maths/knowledge-point';
import { compassLengths } from './compass-lengths';
import { kindsOfAngle } from './kinds-of-angle';
import { linesAndRays } from './lines-and-rays';
import { meetingAngles } from './meeting-angles';

export const shapePoints: MathsPoint[] = [compassLengths, kindsOfAngle, linesAndRays, meetingAngles];
