import { mathsPoint } from '@/content/maths/points';
import { checkPoint } from './check-point';

export const runTask = (pointId: string, sampleCount: number) => checkPoint(mathsPoint(pointId), sampleCount);
