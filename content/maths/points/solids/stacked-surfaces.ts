import { choosePlan } from '@/content/maths/frames';
import { amount, calc, CHILDREN, choice, lit, nth, range, skill, story, t, total, trap } from '@/content/maths/kit';
import type { Figure, Misconception, Recipe, StepSketch, Writer } from '@/content/maths/kit';
import { stopsAfterOneStep } from '@/content/maths/misconceptions';
import { viewOf } from '@/shared/figures/solids';
import { columnsOf } from './cube-models';
import { cuboidOf, surfaceSum } from './measured-solids';
import type { Edges } from './measured-solids';
import { seenFrom } from './random-models';

export const countsCoveredFaces: Misconception = {
  id: 'counts-covered-faces',
  name: t`把没有的或挡住的面也算上 | Counts faces that are missing or covered`,
  errorType: 'concept',
  ask: t`想象摸一摸。你算的每个面，都真的露在外面吗？ | Imagine touching it. Is every face that you counted really there, on the outside?`,
  habit: t`不看实际情况就算六个面；没有的面、贴住的面都不能算。 | All six faces are counted out of habit. Faces that are missing or covered must be left out.`,
};

function exposing({ random, level }: Recipe) {
  const back = range(3)
    .map(() => random.int(1, level(2, 3, 3)))
    .sort((a, b) => b - a);
  const heights = [back, [1, random.int(0, 1), 0]];
  const sides = ['front', 'top', 'right'] as const;
  const counts = sides.map((side) => total(columnsOf(viewOf(heights, side))));
  const steps = sides.map((side, index): StepSketch => ({
    ask: t`${seenFrom(side)}，露出几个面？ | ${seenFrom(side)}, how many faces show?`,
    answer: nth(counts, index),
    writes: t`${seenFrom(side)}：${nth(counts, index)}个 | ${seenFrom(side)}: ${nth(counts, index)}`,
    nudge: t`只数朝着这个方向的面。 | Count only the faces that point this way.`,
    pointer: lit(t`数数亮起来的面。 | Count the lit faces.`, `face:${side}`),
  }));
  const figure: Figure = { kind: 'cubes', heights, walls: true };
  return { figure, steps, counts, faces: total(counts), cubes: total(heights.flat()) };
}

export const inTheCorner: Writer = (recipe) => {
  const { figure, steps, counts, faces, cubes } = exposing(recipe);
  return {
    prompt: t`这些正方体堆在墙角，左面和后面靠墙。有几个面露在外面？ | These cubes stand in a corner, with walls to the left and behind. How many faces are exposed?`,
    figure,
    answer: faces,
    traps: [trap(countsCoveredFaces, cubes * 3), trap(countsCoveredFaces, faces * 2)],
    steps: [
      ...steps,
      {
        ask: t`一共露出几个面？ | How many faces is that in all?`,
        sum: counts.join(' + '),
        nudge: t`别的方向还有露出的面吗？ | Do any show from the other directions?`,
        pointer: t`靠墙、贴地的都不算，把三次数的合起来。 | Those against the walls and floor do not count. Add your three counts.`,
      },
    ],
    explanation: t`从前面、上面、右面分别数：${counts.join(' + ')} = ${faces}（个）。 | Count from the front, the top and the right: ${counts.join(' + ')} = ${faces}.`,
  };
};

export const paintTheSteps = story('paint-the-steps', (recipe) => {
  const [{ figure, steps, counts, faces }, edge] = [exposing(recipe), recipe.random.int(3, 5)];
  const sum = `${edge} × ${edge} × (${counts.join(' + ')})`;
  return {
    prompt: t`图书角用棱长${edge}分米的木箱搭展台，左面和后面靠墙。给露出的面贴彩纸，要多少平方分米？ | A display stand is built from cubes with edges of ${edge} dm, against walls to the left and behind. How much paper covers the exposed faces?`,
    figure,
    answer: amount(edge * edge * faces, 'dm2'),
    traps: [trap(stopsAfterOneStep, faces)],
    steps: [
      ...steps,
      {
        ask: t`这些面的面积一共是多少？ | What is the area of all those faces?`,
        sum,
        nudge: t`一个面的面积是多少？ | What is the area of a single face?`,
        pointer: t`每个面都是边长${edge}分米的正方形。 | Each is a square with sides of ${edge} dm.`,
      },
    ],
    explanation: t`露出${faces}个面，每个${edge * edge}平方分米，共${edge * edge * faces}平方分米。 | There are ${faces} exposed faces of ${edge * edge} dm² each, which is ${edge * edge * faces} dm².`,
  };
});

const flatBox = ({ random, level }: Recipe): Edges => [
  random.pick(level([10], [10, 12], [12, 15])),
  random.int(6, 8),
  random.int(3, 4),
];

export const paperSaved = skill('paper-saved', (recipe) => {
  const [size, boxes] = [flatBox(recipe), recipe.level(2, 3, 4)];
  const [face, hidden] = [size[0] * size[1], (boxes - 1) * 2];
  return {
    prompt: t`把${boxes}个这样的盒子上下叠成一摞。表面积比分开时一共少了多少平方厘米？ | You pile ${boxes} boxes like this on top of each other. How much less surface is there than when they are apart?`,
    figure: cuboidOf(size, 'cm'),
    answer: amount(face * hidden, 'cm2'),
    traps: [
      trap(
        stopsAfterOneStep,
        (face * hidden) / 2,
        t`两个盒子贴住的地方，藏起了几个面？ | Where two boxes touch, how many faces are hidden?`,
      ),
    ],
    steps: [
      {
        ask: t`一共有几个面被藏了起来？ | How many faces are hidden in all?`,
        answer: hidden,
        writes: t`藏起${hidden}个面 | ${hidden} faces are hidden`,
        nudge: t`有几处相接？ | How many joins are there?`,
        pointer: lit(
          t`每处相接，下面盒子的顶和上面盒子的底都被盖住。 | Each join covers the lower box's top, and the upper box's bottom.`,
          'face:top',
        ),
      },
      {
        ask: t`少了多少面积？ | How much area is that?`,
        sum: `${size[0]} × ${size[1]} × ${hidden}`,
        nudge: t`藏起来的每个面有多大？ | How big is each hidden face?`,
        pointer: lit(t`用这两条棱算一个面。 | These edges give the area of each.`, 'length', 'width'),
      },
    ],
    explanation: t`藏起${hidden}个面，每个${face}平方厘米，少了${face * hidden}平方厘米。 | ${hidden} faces of ${face} cm² are hidden, which saves ${face * hidden} cm².`,
  };
});

export const wrapTwo = story('wrap-two', (recipe) => {
  const [size, child] = [flatBox(recipe), recipe.random.pick(CHILDREN)];
  const pile: Edges = [size[0], size[1], size[2] * 2];
  return {
    prompt: t`${child}把两盒这样的茶叶包在一起送给爷爷。不计接口，最少用多少平方厘米包装纸？ | ${child} wraps two boxes of tea like this together for Grandpa. With no overlap, what is the least paper needed?`,
    figure: cuboidOf(size, 'cm'),
    answer: amount(calc(surfaceSum(pile)), 'cm2'),
    traps: [trap(countsCoveredFaces, calc(`${surfaceSum(size)} × 2`))],
    steps: [
      {
        ask: t`把哪两个面贴在一起最省纸？ | Which faces should touch, to save most paper?`,
        answer: choice(
          t`最大的面 | The biggest faces`,
          t`最小的面 | The smallest faces`,
          t`哪个面都一样 | It makes no difference`,
        ),
        nudge: t`贴住的面不用包。 | Faces that touch need no paper.`,
        pointer: t`藏起来的越多，露在外面的就越少。 | The more you hide, the less is left outside.`,
      },
      {
        ask: t`这样拼成的长方体，表面积是多少？ | What is the surface area of the cuboid that makes?`,
        figure: cuboidOf(pile, 'cm'),
        sum: surfaceSum(pile),
        nudge: t`长、宽、高里，哪个变了？ | Which of the three measures has changed?`,
        pointer: lit(
          t`先算这三个面，再想它们的对面。 | Find these three faces, then think of their opposites.`,
          'face:top',
          'face:front',
          'face:right',
        ),
      },
    ],
    explanation: t`最大的面相贴最省纸：${surfaceSum(pile)} = ${calc(surfaceSum(pile))}（平方厘米）。 | Hiding the biggest faces saves most: ${surfaceSum(pile)} = ${calc(surfaceSum(pile))} cm².`,
  };
});

export const packFour = choosePlan('pack-four', ({ random }) => {
  const size: Edges = [10, random.int(5, 8), random.int(2, 4)];
  const [length, width, height] = size;
  return {
    prompt: t`把4包这样的纸巾包成一大包。下面两种包法，哪种省包装纸？ | You wrap 4 packs of tissues like this together. Which of these two ways uses less paper?`,
    figure: cuboidOf(size, 'cm'),
    plans: [
      {
        name: t`叠成一摞 | One pile`,
        sum: surfaceSum([length, width, height * 4]),
        ask: t`4包叠成一摞，表面积是多少？ | What is the surface area with all 4 in a pile?`,
        nudge: t`只有高变了，变成了多少？ | Only the height changes. What does it become?`,
      },
      {
        name: t`前后两摞 | Two piles, front and back`,
        sum: surfaceSum([length, width * 2, height * 2]),
        ask: t`前后两摞，每摞2包，表面积是多少？ | What is it with piles of 2, one behind the other?`,
        nudge: t`宽和高都变成了原来的几倍？ | What happens to the width, and to the height?`,
      },
    ],
    counted: 'cm2',
    best: 'least',
  };
});
