import { describe, expect, it } from 'vitest';
import { seededRandom } from '@/shared/random';
import { standInModel } from '@/test/support/tutor/lesson';
import { exchanges, faultsIn, MATHS_LESSONS, PUPIL_NAMES } from '@/test/support/tutor/simulate';

const LESSONS_EACH = 3;
const random = seededRandom(3);

describe.each(['normal', 'misbehave'])('with a model that is set to %s', (manner) => {
  const samples = PUPIL_NAMES.map((pupil) => [pupil, random.sample(MATHS_LESSONS, LESSONS_EACH)]);

  it.each(samples)(
    'the %s pupil ends each lesson, with no loop and no answer before the third miss',
    async (pupil, lessons) => {
      const faults = await Promise.all(lessons.map((lesson, seed) => faultsIn({ ...lesson, pupil, seed }, manner)));
      expect(faults.flat()).toEqual([]);
    },
  );
});

it.each(['guessing', 'randomGuessing', 'struggling', 'sulking'])(
  'the %s pupil reaches the summary in about 30 turns',
  async (pupil) => {
    const lesson = MATHS_LESSONS.find((entry) => entry.lesson.id === 'maths-pep-3a-multiplying-carrying');
    let turnCount = 0;
    for await (const { sitting } of exchanges({ ...lesson, pupil, seed: 1 }, standInModel()))
      turnCount = sitting.state.turns;
    expect(turnCount).toBeLessThanOrEqual(33);
  },
);
