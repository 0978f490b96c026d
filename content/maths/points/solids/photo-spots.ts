import {
  adding,
  becoming,
  dot,
  numberedOption,
  oblong,
  plane,
  shape,
  standing,
  stroke,
} from '@/content/maths/geometry';
import { CHILDREN, choice, lit, nth, oneOf, story, t, trap } from '@/content/maths/kit';
import type { Bilingual, StepSketch, Writer } from '@/content/maths/kit';
import type { PlaneItem } from '@/shared/figures';
import type { PlaneFigure } from '@/shared/figures/plane';
import { mirrorsView } from './view-misconceptions';

/** From the left end of the road to the right. The tree is behind the house. */
const PHOTOS = [-1, 0, 1].map((side) =>
  plane(
    shape(oblong(4, 3, [-2, -1.3]), { tint: 'grey' }),
    standing([side, side ? 0 : 0.5], 'tree'),
    standing([-side, 0], 'house'),
  ),
);

const village = (marks: PlaneItem[]) =>
  plane(standing([0, 4], 'tree'), standing([0, 2], 'house'), stroke([-4, 0], [4, 0], { tint: 'grey' }), marks);
const SIGHTS = [
  t`树在房子左边 | Tree left of the house`,
  t`树在房子正后方 | Tree behind the house`,
  t`树在房子右边 | Tree right of the house`,
];

const sightFrom = (at: number, where: Bilingual, figure: PlaneFigure): StepSketch => ({
  ask: t`站在${where}看过去，是什么样子？ | What do you see from ${where}?`,
  figure: adding(
    figure,
    [2, 4].map((y) => stroke([(at - 1) * 3.5, 0], [0, y], { dashed: true, name: 'sight' })),
  ),
  answer: oneOf(SIGHTS, nth(SIGHTS, at)),
  traps: [
    trap(
      mirrorsView,
      nth(SIGHTS, 2 - at),
      t`先面对房子。要看树，头得往哪边转？ | Face the house. Which way must you turn your head to see the tree?`,
    ),
  ],
  nudge: t`想象站在那里，面对着房子。 | Imagine standing there, facing the house.`,
  pointer: lit(
    t`转转手机，比比这两条视线谁靠左。 | Turn your phone, and see which of these lines is further left.`,
    'sight',
  ),
});

export const whereTaken: Writer = ({ random }) => {
  const [at, numbers] = [random.pick([0, 0, 1, 2, 2]), random.shuffle([1, 2, 3])];
  const map = village(numbers.map((number, index) => dot([(index - 1) * 3.5, 0], `${number}`)));
  const figure = becoming(map, nth(PHOTOS, at));
  return {
    prompt: t`左边是平面图。右边的照片是在路上的几号位置拍的？ | On the left is a map. From which spot on the road was the photo taken?`,
    figure,
    answer: oneOf([1, 2, 3].map(numberedOption), numberedOption(nth(numbers, at))),
    traps: [
      trap(
        mirrorsView,
        numberedOption(nth(numbers, 2 - at)),
        t`站在你选的位置，树在房子的哪一边？ | From the spot you chose, which side of the house is the tree on?`,
      ),
    ],
    steps: [
      sightFrom(0, t`路的左端 | the left end of the road`, map),
      {
        ask: t`和照片比一比。它是在哪里拍的？ | Compare that with the photo. Where was it taken?`,
        figure,
        nudge: t`照片里，树在房子的哪一边？ | In the photo, where is the tree?`,
        pointer: t`走到路中间，它们会重叠；再往前，左右就交换了。 | Halfway along they line up. Further on, they swap sides.`,
      },
    ],
    explanation: t`在${nth(numbers, at)}号位置看，${nth(SIGHTS, at)}，和照片一样。 | ${nth(SIGHTS, at)}: that is the view from spot ${nth(numbers, at)}.`,
  };
};

export const busRide = story('bus-ride', ({ random }) => {
  const [child, start] = [random.pick(CHILDREN), random.pick([0, 2])];
  const map = village([stroke([(start - 1) * 3.5, -0.6], [(1 - start) * 3.5, -0.6], { ends: 'arrow', tint: 'blue' })]);
  const sides = [t`左边 | left`, t`正后方 | behind`, t`右边 | right`];
  const order = (...turns: number[]) =>
    t`树依次在${turns.map((turn) => nth(sides, turn).zh).join('、')} | The tree is ${turns.map((turn) => nth(sides, turn).en).join(', then ')}`;
  return {
    prompt: t`这是平面图。${child}坐车沿箭头方向经过，连拍了三张照片。树相对于房子的位置怎样变化？ | On this map, ${child} rides along the arrow and takes three photos. Where is the tree in each, compared with the house?`,
    figure: map,
    answer: choice(
      order(start, 1, 2 - start),
      trap(mirrorsView, order(2 - start, 1, start), t`车是从哪一头出发的？ | Which end does the ride start from?`),
      order(1, start, 2 - start),
    ),
    steps: [
      sightFrom(start, t`出发的地方 | the start of the ride`, map),
      {
        ask: t`车继续往前开。三张的顺序是什么？ | The ride goes on. What is the order of the three?`,
        nudge: t`开到哪里，房子正好挡在树前面？ | Where does the house come right in front of the tree?`,
        pointer: lit(
          t`经过它们的正前方以后，左右会交换。 | After you pass straight in front of them, they swap sides.`,
          'house',
          'tree',
        ),
      },
    ],
    explanation: t`观察点在移动，视线也跟着变：${order(start, 1, 2 - start)}。 | As you move, so do your lines of sight. ${order(start, 1, 2 - start)}.`,
  };
});
