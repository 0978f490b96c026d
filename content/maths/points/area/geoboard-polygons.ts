import { columnCells, dot, moved, plane, pts, shape } from '@/content/maths/geometry';
import {
  amount,
  CHILDREN,
  faq,
  keyIdea,
  lit,
  newType,
  nth,
  range,
  sentences,
  skill,
  story,
  t,
  trap,
} from '@/content/maths/kit';
import type { MathsPoint, Misconception, Recipe, StepSketch } from '@/content/maths/kit';
import { stopsAfterOneStep } from '@/content/maths/misconceptions';
import type { Point } from '@/shared/figures';

const countsOnlyCornerPegs: Misconception = {
  id: 'counts-only-corner-pegs',
  name: t`只数顶点上的钉子 | Counts only the corner pegs`,
  errorType: 'method',
  ask: t`橡皮筋的每条边中间，还碰到钉子了吗？ | Does the band touch any pegs along its sides, between the corners?`,
  habit: t`数边上的钉子时只数了顶点；橡皮筋经过的钉子都要数。 | Only the corners are counted as edge pegs. Every peg that the band touches counts.`,
};

const BANDS = [
  pts`0,0 2,0 2,2 0,2`,
  pts`0,0 2,0 1,2`,
  pts`1,0 2,1 1,2 0,1`,
  pts`0,0 3,0 0,3`,
  pts`0,0 2,0 2,1 1,2 0,1`,
  pts`0,0 2,0 1,2 0,2`,
  pts`0,0 2,0 2,1 1,2 0,2`,
  pts`0,0 3,0 3,2 0,2`,
  pts`0,0 3,0 2,2 1,2`,
  pts`0,0 4,0 3,2 1,2`,
  pts`0,0 3,0 4,2 1,2`,
  pts`0,0 3,0 3,3 0,3`,
  pts`0,0 4,0 3,1 1,1`,
  pts`0,0 4,0 0,3`,
];

function geoboard({ random, focus }: Recipe) {
  const band = moved(random.pick(focus === 'one-inside' ? BANDS.slice(0, 7) : BANDS.slice(7)), [random.int(1, 2), 1]);
  // Every band is convex and runs anticlockwise, so an inside peg is to the left of all its sides.
  const sideOf = ([x, y]: Point) =>
    Math.sign(
      Math.min(
        ...band.map(([fromX, fromY], index) => {
          const [toX, toY] = nth(band, (index + 1) % band.length);
          return (toX - fromX) * (y - fromY) - (toY - fromY) * (x - fromX);
        }),
      ),
    );
  const pegs = columnCells(range(8).map(() => 5));
  const [edge, inside] = [pegs.filter((peg) => sideOf(peg) === 0).length, pegs.filter((peg) => sideOf(peg) > 0).length];
  const figure = plane(
    shape(band),
    pegs.map((peg) => dot(peg, '', { name: nth(['outside', 'edge', 'inside'], sideOf(peg) + 1), tint: 'grey' })),
  );
  const countEdge: StepSketch = {
    ask: t`橡皮筋碰到了几枚钉子？ | How many pegs does the band touch?`,
    answer: edge,
    writes: t`边上${edge}枚 | ${edge} pegs on the edge`,
    traps: [trap(countsOnlyCornerPegs, band.length)],
    nudge: t`顶点上的和边中间的都要数。 | Count those at the corners, and those along the sides.`,
    pointer: lit(t`绕一圈，数亮起来的。 | Go round, counting the lit pegs.`, 'edge'),
  };
  return { figure, edge, inside, countEdge, corners: band.length, area: edge / 2 + inside - 1 };
}

const RULES = {
  one: t`里面只有1枚钉子时，面积是边上钉子数的一半。 | With just 1 peg inside, the area is half the number of edge pegs.`,
  any: t`面积是边上钉子数的一半，加里面的钉子数，再减1。 | The area is half the edge pegs, plus the inside pegs, minus 1.`,
};

const ruleFor = ({ focus }: Recipe) => (focus === 'one-inside' ? RULES.one : RULES.any);

const areaFromPegs = skill('area-from-pegs', (recipe) => {
  const { figure, edge, inside, countEdge, corners, area } = geoboard(recipe);
  const sum = inside === 1 ? `${edge} ÷ 2` : `${edge} ÷ 2 + ${inside} - 1`;
  return {
    prompt: t`相邻钉子相距1厘米。这个图形的面积是多少平方厘米？ | Neighbouring pegs are 1 cm apart. What is the area of this shape?`,
    figure,
    answer: amount(area, 'cm2'),
    traps: [trap(countsOnlyCornerPegs, corners / 2 + inside - 1)],
    steps: [
      countEdge,
      inside !== 1 && {
        ask: t`图形里面有几枚钉子？ | How many pegs are inside?`,
        answer: inside,
        writes: t`里面${inside}枚 | ${inside} pegs inside`,
        nudge: t`碰到橡皮筋的不算。 | Those that touch the band do not count.`,
        pointer: t`一行一行地找被围在中间的。 | Look row by row for pegs that are closed in.`,
      },
      {
        ask: t`用钉子数算一算，面积是多少？ | Use the pegs. What is the area?`,
        sum,
        nudge: t`钉子数和面积有什么规律？也可以数方格验证。 | How do pegs and area go together? You can check by counting squares.`,
        pointer: ruleFor(recipe),
      },
    ],
    explanation: t`边上${edge}枚，里面${inside}枚：${sum} = ${area}（平方厘米）。 | With ${edge} on the edge and ${inside} inside, it is ${sum} = ${area} cm².`,
  };
});

const stretchTheBand = story('stretch-the-band', (recipe) => {
  const [{ figure, edge, inside, countEdge, area }, child, gain] = [
    geoboard(recipe),
    recipe.random.pick(CHILDREN),
    recipe.focus === 'one-inside' ? 0.5 : 1,
  ];
  const grows = edge < 7;
  const [pegs, change] = [edge + (grows ? 2 : -2) * gain, grows ? t`大 | more` : t`小 | less`];
  return {
    prompt: t`钉子相距1厘米。${child}想另围一个图形，里面仍是${inside}枚钉子，面积比图中${change}${gain}平方厘米。它的边上要有几枚钉子？ | The pegs are 1 cm apart. ${child} wants another shape with ${inside} peg(s) inside, and ${gain} cm² ${change} area than this. How many pegs must be on its edge?`,
    figure,
    answer: pegs,
    traps: [trap(stopsAfterOneStep, edge)],
    steps: [
      countEdge,
      {
        ask: t`新图形的边上要有几枚？ | How many must the new shape's edge have?`,
        sum: `${edge} ${grows ? '+' : '-'} ${gain * 2}`,
        nudge: t`边上每差一枚钉子，面积差多少？ | How much area does each edge peg account for?`,
        pointer: t`里面不变时，边上每枚钉子对应半格。 | With the inside unchanged, each edge peg is worth half a square.`,
      },
    ],
    explanation: t`边上每枚钉子对应0.5平方厘米。面积从${area}变成${area + (grows ? gain : -gain)}，边上就从${edge}枚变成${pegs}枚。 | Each edge peg is worth 0.5 cm². To take the area from ${area} to ${area + (grows ? gain : -gain)}, the edge goes from ${edge} pegs to ${pegs}.`,
  };
});

const spotTheRule = newType('guessAndTest', 'spot-the-rule', ({ random, focus }) => {
  const inside = focus === 'one-inside' ? 1 : random.int(2, 4);
  const [edge, areaOf] = [
    inside === 1 ? random.pick([5, 7, 9]) : random.pick([7, 9, 10]),
    (pegs: number) => pegs / 2 + inside - 1,
  ];
  return {
    prompt: t`表中的多边形里面都有${inside}枚钉子。猜一猜：边上有${edge}枚时，面积是多少？ | Every shape in the table has ${inside} peg(s) inside. Make a guess: what is the area with ${edge} pegs on the edge?`,
    figure: {
      kind: 'table',
      headings: 'left',
      rows: [
        [t`边上钉子 | Edge pegs`, 4, 6, 8, edge],
        [t`面积 | Area`, ...[4, 6, 8].map(areaOf), '?'],
      ],
    },
    answer: areaOf(edge),
    routes: [`${edge} ÷ 2 + ${inside} - 1`],
    steps: [
      {
        ask: t`边上每多1枚钉子，面积增加多少？ | How much does the area grow for each 1 more peg on the edge?`,
        answer: 0.5,
        sum: '1 ÷ 2',
        nudge: t`比较相邻的两列。 | Compare neighbouring columns.`,
        pointer: lit(
          t`多了2枚，面积多了多少？ | With 2 more pegs, how much more area is there?`,
          'column:1',
          'column:2',
        ),
      },
      {
        ask: t`边上有${edge}枚时，面积是多少？ | So what is the area with ${edge}?`,
        sum: `${areaOf(4)} + ${edge - 4} × 0.5`,
        nudge: t`它比第一个图形多了几枚？ | How many more pegs is that than the first shape?`,
        pointer: lit(t`从这一列接着往上加。 | Count on from this column.`, 'column:1'),
      },
    ],
    explanation: sentences(
      inside === 1 ? RULES.one : RULES.any,
      t`所以是${areaOf(edge)}。 | So it is ${areaOf(edge)}.`,
    ),
  };
});

export const geoboardPolygons: MathsPoint = {
  id: 'geoboard-polygons',
  name: t`钉子板上的多边形 | Polygons on a geoboard`,
  grade: 5,
  theme: 'integratedPractice',
  competencies: ['reasoning', 'modelAwareness'],
  prerequisites: ['areas-on-grids'],
  focuses: ['one-inside', 'more-inside'],
  keyTerms: ['钉子板', '枚钉子', 'geoboard', 'pegs'],
  bigIdea: t`钉子板上多边形的面积，由边上和里面的钉子数决定。先固定一个量，再找规律。 | On a geoboard, the pegs on the edge and inside fix the area. Hold one number still to find the pattern in the other.`,
  commonQuestions: [
    faq(
      t`哪些钉子算在边上？ | Which pegs are on the edge?`,
      '边上, edge',
      t`橡皮筋碰到的都算，不只是拐角处的。 | Every peg that the band touches, and not just those at the corners.`,
    ),
    faq(
      t`怎样知道规律对不对？ | How do I know the rule is right?`,
      '对不对, 验证, right, check',
      t`再围几个不同的图形，用数方格的办法验证。 | Make a few more shapes, and check each by counting squares.`,
    ),
  ],
  explainBack: {
    ask: t`钉子数和面积有什么关系？ | How do the pegs tell you the area?`,
    keyIdeas: [
      keyIdea(
        t`边上每多一枚钉子，面积多半格；里面每多一枚，多一格。 | Each extra edge peg adds half a square, and each extra inside peg adds a whole.`,
        '半, 除以2, 0.5, half, divide',
        t`边上多一枚钉子，面积怎样变？ | What does an extra edge peg do to the area?`,
      ),
    ],
    weakReason: t`有几枚钉子，面积就是几。 | The area is just the number of pegs.`,
  },
  misconceptions: [countsOnlyCornerPegs],
  generators: [areaFromPegs, stretchTheBand, spotTheRule],
};
