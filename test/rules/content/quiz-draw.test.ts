import { expect, it } from 'vitest';
import { drawQuiz } from '@/content/maths/draw';
import { mathsPoint } from '@/content/maths/points';
import { groupsOf, range } from '@/shared/lists';
import { seededRandom } from '@/shared/random';

it('draws no quiz with three equal answers from a point that has few values', () => {
  const repeatCounts = range(50).flatMap((seed) => {
    const problems = drawQuiz([mathsPoint('circle-area')], { size: 5, random: seededRandom(seed) });
    const values = problems.flatMap(({ answer }) => answer.value ?? []);
    return groupsOf(values, (value) => value).map((group) => group.length);
  });
  expect(Math.max(...repeatCounts)).toBeLessThan(3);
});
