import { calc, CHILDREN, faq, keyIdea, lit, newType, nth, oneOf, skill, story, t, trap } from '@/content/maths/kit';
import type { Figure, MathsPoint, Misconception, Working } from '@/content/maths/kit';
import { stopsAfterOneStep } from '@/content/maths/misconceptions';
import { surfaceForVolume } from './measured-solids';

const keepsTheEndCubes: Misconception = {
  id: 'keeps-the-end-cubes',
  name: t`没有去掉两端的小正方体 | Forgets to leave out the end cubes`,
  errorType: 'method',
  ask: t`你数的这些里，最靠边的几块涂了几个面？ | Of the cubes that you counted, how many painted faces have the outermost?`,
  habit: t`直接用棱上的总块数去算；两端的小正方体多涂了面，要先去掉。 | The whole edge is used. The cubes at each end have more paint, and must be left out first.`,
};

const PLACES = [
  t`藏在内部 | Hidden inside`,
  t`每个面的中间 | In the middle of each face`,
  t`每条棱的中间 | Along the middle of each edge`,
  t`顶点处 | At the corners`,
];
const KINDS = [
  t`没有涂色 | no painted face`,
  t`只有一面涂色 | exactly one painted face`,
  t`正好两面涂色 | exactly two painted faces`,
];

const bigCube = (edge: number): Figure => ({
  kind: 'solid',
  solid: 'cube',
  size: [edge, edge, edge],
  ruled: true,
  tint: 'red',
});

function painted(edge: number, faces: number): Working {
  const sumFor = (side: number) => nth([`${side} × ${side} × ${side}`, `${side} × ${side} × 6`, `${side} × 12`], faces);
  const sum = sumFor(edge - 2);
  return {
    figure: bigCube(edge),
    answer: calc(sum),
    routes: [sum],
    traps: [trap(keepsTheEndCubes, calc(sumFor(edge)))],
    steps: [
      {
        ask: t`这样的小块在大正方体的什么位置？ | Where in the big cube are such pieces?`,
        answer: oneOf(PLACES, nth(PLACES, faces)),
        nudge: t`露在外面几个面，就涂到几个面。 | A piece is coated on each face that shows.`,
        pointer: t`在图上指一块，数数它露出几个面，再换一块。 | Point to a piece, and count its outside faces. Then try another.`,
      },
      {
        ask: t`一条棱上去掉两端，还剩几块？ | Leave out both ends of an edge. How many pieces remain?`,
        answer: edge - 2,
        sum: `${edge} - 2`,
        traps: [trap(keepsTheEndCubes, edge)],
        nudge: t`每条棱上原来有几块？ | How many pieces are along each edge?`,
        pointer: lit(t`沿着这条棱数，头尾不算。 | Count along this edge, without the first and last.`, 'length'),
      },
      {
        ask: t`这样的小块一共有多少？ | How many such pieces are there in all?`,
        sum,
        nudge: nth(
          [
            t`剥掉外面一层，里面剩下什么形状？ | Peel off the outer layer. What shape is left?`,
            t`每个面去掉外面一圈，剩下什么形状？ | Take the border off a face. What shape is left?`,
            t`正方体有多少条棱？ | How many edges has a cube?`,
          ],
          faces,
        ),
        pointer: nth(
          [
            t`它的长、宽、高都是${edge - 2}块。 | Its length, width and height are all ${edge - 2}.`,
            t`每个面中间的正方形边长是${edge - 2}，再想有几个面。 | Each face has a middle square of side ${edge - 2}. Now count the faces.`,
            t`每条棱上有${edge - 2}块，看不见的棱也要算。 | Each edge has ${edge - 2}, and the hidden edges count too.`,
          ],
          faces,
        ),
      },
    ],
    explanation: t`它们的位置是：${nth(PLACES, faces)}。棱上去掉两端剩${edge - 2}块，${sum} = ${calc(sum)}（块）。 | ${nth(PLACES, faces)} is where they lie. An edge without its ends is ${edge - 2}, so there are ${sum} = ${calc(sum)}.`,
  };
}

const countPainted = skill('count-painted', ({ random, level }) => {
  const [edge, faces] = [random.int(level(3, 4, 6), level(4, 6, 8)), random.int(level(1, 0, 0), 2)];
  return {
    ...painted(edge, faces),
    prompt: t`把表面涂满颜色的正方体切开，每条棱切成${edge}等份。${nth(KINDS, faces)}的小正方体有多少块？ | A cube is painted all over, then cut into ${edge} along each edge. How many small cubes have ${nth(KINDS, faces)}?`,
  };
});

const icedCake = story('iced-cake', ({ random, level }) => {
  const [child, edge] = [random.pick(CHILDREN), level(4, 4, 5)];
  const [inside, working] = [(edge - 2) ** 3, painted(edge, 0)];
  return {
    ...working,
    prompt: t`${child}把正方体蛋糕的六个面都裹上果酱，再照图切开。有多少块沾到了果酱？ | ${child} coats all six faces of a cube of cake in jam, and cuts it as shown. How many pieces have some jam?`,
    answer: edge ** 3 - inside,
    routes: [`${edge} × ${edge} × ${edge} - ${inside}`, `8 + ${edge - 2} × 12 + ${(edge - 2) ** 2} × 6`],
    traps: [
      trap(
        surfaceForVolume,
        edge * edge * 6,
        t`角上的那一块，你数了几次？ | How many times did you count a corner piece?`,
      ),
      trap(stopsAfterOneStep, inside),
    ],
    steps: [
      {
        ...nth(working.steps, 2),
        ask: t`反过来想：完全没有果酱的有几块？ | Think the other way round. How many pieces have no jam at all?`,
        answer: inside,
      },
      {
        ask: t`沾到果酱的有多少块？ | So how many have some jam?`,
        sum: `${edge ** 3} - ${inside}`,
        nudge: t`一共切成了多少块？ | How many pieces are there altogether?`,
        pointer: lit(
          t`算出总块数，再去掉里面的。 | Find the total, then take off those inside.`,
          'length',
          'width',
          'height',
        ),
      },
    ],
    explanation: t`一共${edge ** 3}块，里面的${inside}块没有果酱，其余${edge ** 3 - inside}块都有。 | Of the ${edge ** 3} pieces, the ${inside} inside have no jam. The other ${edge ** 3 - inside} have some.`,
  };
});

const extendTheTable = newType('guessAndTest', 'extend-the-table', ({ random }) => {
  const edge = random.int(7, 8);
  const { steps, ...working } = painted(edge, 2);
  return {
    ...working,
    prompt: t`表中是涂色正方体切开后，两面涂色的块数。猜一猜：每条棱切成${edge}份时有多少块？ | The table counts the pieces of a painted cube that have two painted faces. Make a guess: how many are there with ${edge} along each edge?`,
    figure: {
      kind: 'table',
      headings: 'left',
      rows: [
        [t`每棱份数 | Per edge`, 3, 4, 5, edge],
        [t`块数 | Pieces`, 12, 24, 36, '?'],
      ],
    },
    steps: steps.map((step, index) => (index === 0 ? { ...step, figure: bigCube(edge) } : step)),
  };
});

export const paintedCubes: MathsPoint = {
  id: 'painted-cubes',
  name: t`探索图形（涂色的正方体） | Painted cubes`,
  grade: 5,
  theme: 'integratedPractice',
  competencies: ['spatialSense', 'reasoning'],
  prerequisites: ['cuboids-and-cubes'],
  keyTerms: ['面涂色', '涂色的小正方体', '没有涂色', 'painted faces'],
  bigIdea: t`小正方体涂了几个面，由它的位置决定：在顶点、在棱上、在面上，还是在里面。 | A small cube's paint depends on where it sits: at a corner, on an edge, on a face or inside.`,
  commonQuestions: [
    faq(
      t`三面涂色的有多少块？ | How many have three painted faces?`,
      '三面, three',
      t`它们都在顶点上，所以不管切成几份，都和顶点一样多。 | They sit at the corners, so there are always as many as a cube has corners.`,
    ),
    faq(
      t`怎样检查有没有数错？ | How can I check my counts?`,
      '检查, 验算, check',
      t`把四类的块数加起来，应该等于总块数。 | Add up all four kinds. They should make the total number of small cubes.`,
    ),
  ],
  explainBack: {
    ask: t`不用一块一块数，你是怎么算的？ | How did you find it without counting every cube?`,
    keyIdeas: [
      keyIdea(
        t`先按位置分类，每条棱要去掉两端的两块再算。 | I sorted them by position, and left out the two ends of each edge.`,
        '位置, 棱, 两端, 减2, 里面, position, edge, ends, inside',
        t`这些小块都在什么位置？ | Where do these pieces sit?`,
      ),
    ],
    weakReason: t`图上看到几块，就是几块。 | I counted just the ones I could see.`,
  },
  misconceptions: [keepsTheEndCubes, surfaceForVolume],
  generators: [countPainted, icedCake, extendTheTable],
};
