import type { MathsPoint } from '@/content/maths/knowledge-point';
import { brackets } from './brackets';
import { sameLevelOperations } from './same-level-operations';
import { twoLevelOperations } from './two-level-operations';
import { twoStepProblems } from './two-step-problems';

export const algebraPoints: MathsPoint[] = [brackets, sameLevelOperations, twoLevelOperations, twoStepProblems];
