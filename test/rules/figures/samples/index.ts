// Every kind of figure at its smallest and largest. To see them: npm run figures -- test/rules/figures/samples/index.ts
import { samples as cubes } from './cubes';
import { samples as measures } from './measures';
import { samples as models } from './models';
import { samples as numbers } from './numbers';
import { samples as shapes } from './shapes';
import { samples as working } from './working';

export const samples = [...numbers, ...working, ...models, ...measures, ...shapes, ...cubes];
