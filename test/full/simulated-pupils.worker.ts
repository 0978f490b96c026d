import { faultsIn, MATHS_LESSONS, PUPIL_NAMES } from '@/test/support/tutor/simulate';

/** The faults found when every pupil takes the lesson, and one takes it again with a misbehaving model. */
export async function runTask(lessonId, seed) {
  const entry = MATHS_LESSONS.find(({ lesson }) => lesson.id === lessonId);
  const runs = PUPIL_NAMES.map((pupil, index) =>
    faultsIn({ ...entry, pupil, seed: seed * PUPIL_NAMES.length + index }, 'normal'),
  );
  runs.push(faultsIn({ ...entry, pupil: PUPIL_NAMES[seed % PUPIL_NAMES.length], seed }, 'misbehave'));
  return (await Promise.all(runs)).flat();
}
