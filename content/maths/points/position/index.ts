import type { MathsPoint } from '@/content/maths/knowledge-point';

export const positionPoints: MathsPoint[] = [];
