import type { MathsPoint } from '@/content/maths/knowledge-point';

export const measurePoints: MathsPoint[] = [];
