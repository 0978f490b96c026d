import type { MathsPoint } from '@/content/maths/knowledge-point';

export const dataPoints: MathsPoint[] = [];
