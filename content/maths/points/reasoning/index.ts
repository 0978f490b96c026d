import type { MathsPoint } from '@/content/maths/knowledge-point';
import { combinations } from './combinations';
import { equalSubstitution } from './equal-substitution';
import { numberCodes } from './number-codes';

export const reasoningPoints: MathsPoint[] = [combinations, equalSubstitution, numberCodes];
