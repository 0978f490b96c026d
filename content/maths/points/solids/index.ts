import type { MathsPoint } from '@/content/maths/knowledge-point';
import { boxNets } from './box-nets';
import { guessingSolids } from './guessing-solids';
import { viewsOfObjects } from './views-of-objects';

export const solidPoints: MathsPoint[] = [boxNets, guessingSolids, viewsOfObjects];
