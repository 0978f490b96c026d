import { along, lettered, plane, stroke, toward } from '@/content/maths/geometry';
import { CHILDREN, lit, story, t, twoOf } from '@/content/maths/kit';
import type { Recipe, Writer } from '@/content/maths/kit';
import type { PlaneItem, Point } from '@/shared/figures';
import { amongHeadings, anyHeading, bearingOf, headingName, reversed } from './bearings';
import type { Heading } from './bearings';

/** P to Q to R, zigzagging east, with a north-south line and the angle at the start of each leg. */
function voyage({ random }: Recipe) {
  const first = { ...anyHeading(random), towards: 2 };
  const second = { from: 4 - first.from, towards: 2, degrees: first.degrees === 60 ? 50 : 60 };
  const [near, far] = twoOf(random, [4, 5, 6]);
  const turn = toward(90 - bearingOf(first), near);
  const end = toward(90 - bearingOf(second), far, turn);
  const leg = (from: Point, to: Point, heading: Heading, length: number, name: string): PlaneItem[] => {
    const pole = along(from, [0, heading.from === 0 ? 2.6 : -2.6]);
    return [
      stroke(from, pole, { dashed: true, tint: 'grey' }),
      stroke(from, to, { tint: 'blue', name, label: `${length} km` }),
      { angle: [pole, from, to], label: `${heading.degrees}°` },
    ];
  };
  const figure = {
    ...plane(
      leg([0, 0], turn, first, near, 'first'),
      leg(turn, end, second, far, 'second'),
      lettered([0, 0], 'P'),
      lettered(turn, 'Q'),
      lettered(end, 'R'),
    ),
    compass: true,
  };
  return { first, second, near, far, figure };
}

const both = (first: Heading, second: Heading) =>
  t`先${headingName(first)}，再${headingName(second)} | ${headingName(first)}, then ${headingName(second)}`;

export const describeRoute: Writer = (recipe) => {
  const { first, second, near, far, figure } = voyage(recipe);
  return {
    prompt: t`从P经过Q到R，两段路各朝什么方向？（虚线是南北方向） | The dashed lines run north and south. What are the directions from P to Q, and on to R?`,
    figure,
    answer: amongHeadings(second, (heading) => both(first, heading)),
    steps: [
      {
        ask: t`第一段从P出发，朝什么方向？ | Which way does the first leg go from P?`,
        answer: amongHeadings(first),
        nudge: t`先看角是从哪个方向量起的。 | First see which direction the angle starts from.`,
        pointer: lit(
          t`虚线朝上还是朝下？路线往哪边偏？ | Does the dashed line go up or down? Which way does the route lean?`,
          'first',
        ),
      },
      {
        ask: t`再看第二段。整条路线怎么说？ | Now the second leg. What is the whole route?`,
        writes: headingName(second),
        nudge: t`到了Q，观测点就换了。 | At Q, you look from a new place.`,
        pointer: lit(t`站在这里，重新定方向。 | Stand here, and find your directions again.`, 'Q', 'second'),
      },
    ],
    explanation: t`从P向${headingName(first)}走${near}千米到Q，再以Q为观测点，向${headingName(second)}走${far}千米到R。 | From P go ${near} km at ${headingName(first)}. Then, from Q, go ${far} km at ${headingName(second)}.`,
  };
};

export const sailHome = story('sail-home', (recipe) => {
  const { first, second, figure } = voyage(recipe);
  const child = recipe.random.pick(CHILDREN);
  return {
    prompt: t`${child}坐游船从码头P经小岛Q到了R（虚线是南北方向）。原路返回，两段各朝什么方向？ | ${child} takes a boat from pier P past island Q to R. The dashed lines run north and south. What are the directions back along the same route?`,
    figure,
    answer: amongHeadings(reversed(first), (heading) => both(reversed(second), heading)),
    steps: [
      {
        ask: t`先从R回到Q，朝什么方向？ | Which way is it from R back to Q?`,
        answer: amongHeadings(reversed(second)),
        nudge: t`来的时候，这一段朝什么方向？ | Which way did this leg go on the way out?`,
        pointer: lit(
          t`掉头以后，方向相反，角度不变。 | Turning back reverses the directions, and keeps the angle.`,
          'second',
        ),
      },
      {
        ask: t`再从Q回到P。整条路线怎么说？ | Then from Q back to P. What is the whole route?`,
        writes: headingName(reversed(first)),
        nudge: t`这次要站在Q看P。 | This time, stand at Q and look at P.`,
        pointer: lit(t`把来时这一段的方向反过来。 | Reverse the way this leg went before.`, 'first'),
      },
    ],
    explanation: t`返回时顺序倒过来，方向相反，角度不变：${both(reversed(second), reversed(first))}。 | Going back reverses the order and the directions, but keeps the angles: ${both(reversed(second), reversed(first))}.`,
  };
});
