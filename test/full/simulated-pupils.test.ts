import { expect, it } from 'vitest';
import { faultsIn, MATHS_LESSONS, PUPIL_NAMES } from '@/test/support/tutor/simulate';

/** Books share their lessons' teaching, and the tutor knows nothing else of a lesson but its title. */
const distinct = new Map(
  MATHS_LESSONS.map((entry) => [
    JSON.stringify([entry.lesson.knowledgePointIds, entry.lesson.focuses, entry.grade <= 2]),
    entry,
  ]),
);
const lessons = [...distinct.values()].map((entry, index) => [entry.lesson.id, entry, index]);

it.each(lessons)('every pupil gets through %s, and one when the model misbehaves', async (_, lesson, index) => {
  const runs = PUPIL_NAMES.map((pupil, at) =>
    faultsIn({ ...lesson, pupil, seed: index * PUPIL_NAMES.length + at }, 'normal'),
  );
  runs.push(faultsIn({ ...lesson, pupil: PUPIL_NAMES[index % PUPIL_NAMES.length], seed: index }, 'misbehave'));
  expect((await Promise.all(runs)).flat()).toEqual([]);
});
