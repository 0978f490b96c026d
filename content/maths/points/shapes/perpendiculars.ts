import { note, numberedOption, plumb, pts, stroke, toward, turned, turnedPoint } from '@/content/maths/geometry';
import { nth, oneOf, t, trap } from '@/content/maths/kit';
import type { Misconception, Random } from '@/content/maths/kit';

export const perpendicularMeansUpright: Misconception = {
  id: 'perpendicular-means-upright',
  name: t`以为竖直的才是垂直 | Thinks perpendicular means upright`,
  errorType: 'concept',
  ask: t`把图转一转，再用三角尺的直角比一比。看到了什么？ | Turn the picture, then try the corner of a set square. What do you see?`,
  habit: t`只把竖直方向的线当成垂线；是否垂直，要看两条线是不是相交成直角。 | Only an upright line is taken as perpendicular. What matters is whether the two lines meet at a right angle.`,
};

/**
 * Three numbered lines from one point down to a base along the x axis, with the whole drawing tilted.
 * One is perpendicular to the base and, when there is a tilt, another is upright on the page.
 */
export function linesToBase(random: Random, height: number, tilt: number) {
  const lean = Math.tan(((tilt || 30) * Math.PI) / 180);
  const top = turnedPoint([0, height], tilt);
  // The third line falls on either side, so that the perpendicular is not always the middle one.
  const feet = turned(pts`0,0 ${-height * lean},0 ${height * lean * random.pick([1, -0.55])},0`, tilt);
  const numbers = random.shuffle([1, 2, 3]);
  const right = numberedOption(nth(numbers, 0));
  return {
    top,
    right,
    items: feet.flatMap((foot, index) => [
      stroke(top, foot, { dashed: true }),
      note(toward(tilt - 90, height * 0.16, foot), `${nth(numbers, index)}`),
    ]),
    perpendicular: plumb(top, [0, 0]),
    answer: oneOf([1, 2, 3].map(numberedOption), right),
    traps: [tilt !== 0 && trap(perpendicularMeansUpright, numberedOption(nth(numbers, 1)))],
  };
}
