import type { Grade } from '@/shared/enums';
import { say, type Bilingual } from '@/shared/language';

export type SampleId = 'carries' | 'fractions' | 'unit-test' | 'english';

/** `npx tsx dev/papers/draw-samples.ts` makes the photos. */
export const samplePhoto = (id: SampleId) => `dev/papers/photos/${id}.jpg`;

const sample = (id: SampleId, grade: Grade, title: Bilingual) => ({ id, grade, title, file: samplePhoto(id) });

export const SAMPLE_PAPERS = [
  sample('carries', 3, say('加减法练习', 'Adding and subtracting')),
  sample('fractions', 5, say('分数加减法', 'Adding fractions')),
  sample('unit-test', 3, say('数学单元测试', 'Maths unit test')),
  sample('english', 4, say('英语单元测试', 'English unit test')),
];
