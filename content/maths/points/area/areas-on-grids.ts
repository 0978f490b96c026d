import { explainFigure, findError } from '@/content/maths/frames';
import { adding, columnCells, moved, onGrid, plane, scaled, shape, sized } from '@/content/maths/geometry';
import {
  about,
  amount,
  CHILDREN,
  choice,
  faq,
  keyIdea,
  lit,
  onlyFor,
  range,
  skill,
  story,
  t,
  trap,
} from '@/content/maths/kit';
import type { MathsPoint, Recipe, StepSketch } from '@/content/maths/kit';
import { ignoresUnits, lengthRateForArea, perimeterForArea, stopsAfterOneStep } from '@/content/maths/misconceptions';
import type { Point } from '@/shared/figures';
import type { ExplainBack } from '@/shared/item';
import { countWithHalves, partSquareAsWhole, whoseIsBigger } from './counting-squares';

/** A leaf on squared paper, with the squares that it fills and those that it only enters. */
function leaf({ random, level }: Recipe) {
  const [length, reach, skew] = [
    random.int(level(6, 7, 8), level(7, 8, 10)),
    random.pick(level([1.6, 1.8], [1.8, 2.5], [2.5, 2.7])),
    random.pick([0.8, 1, 1.2]),
  ];
  const half = (x: number) => reach * Math.sin(Math.PI * (x / length) ** skew);
  const edge = range(length * 4 + 1).map((step): Point => [step / 4, half(step / 4)]);
  const middle: Point = [1, Math.ceil(reach)];
  const across = (x: number) => range(5).map((step) => half(x + step / 4));
  const upper = columnCells(range(length).map((x) => Math.ceil(Math.max(...across(x)))));
  const isWhole = ([x, y]: Point) => Math.min(...across(x)) >= y + 1;
  const bothSides = (cells: Point[]) => moved([...cells, ...cells.map(([x, y]): Point => [x, -1 - y])], middle);
  const [whole, part] = [bothSides(upper.filter(isWhole)), bothSides(upper.filter((cell) => !isWhole(cell)))];
  const figure = onGrid(
    [length + 2, middle[1] * 2],
    shape(moved([...edge, ...scaled(edge, 1, -1).slice(1, -1).reverse()], middle), { tint: 'green' }),
  );
  const area = whole.length + part.length / 2;
  const steps: StepSketch[] = [
    {
      ask: t`完全在叶子里的整格有几个？ | How many squares lie wholly inside the leaf?`,
      figure: adding(figure, { cells: whole, name: 'cells' }),
      answer: whole.length,
      writes: t`整格：${whole.length}个 | Whole squares: ${whole.length}`,
      nudge: t`被叶子的边穿过的先不数。 | Leave out any that the edge passes through.`,
      pointer: lit(t`一行一行地数。 | Count them row by row.`, 'cells'),
    },
    {
      ask: t`不满一格的有几个？ | How many squares are only partly covered?`,
      figure: adding(figure, { cells: part, name: 'cells', tint: 'purple' }),
      answer: part.length,
      writes: t`不满一格：${part.length}个 | Part squares: ${part.length}`,
      nudge: t`它们都在叶子的边上。 | They all lie along the edge.`,
      pointer: lit(t`先数上半边，再数下半边。 | Count the top half, then the bottom.`, 'cells'),
    },
  ];
  return { figure, steps, area, whole: whole.length, part: part.length };
}

const estimateLeaf = skill('estimate-leaf', (recipe) => {
  const { figure, steps, area, whole, part } = leaf(recipe);
  return {
    prompt: t`每格是1平方厘米，不满一格的按半格算。这片叶子的面积大约是多少？ | Each square is 1 cm². Count each part square as a half. About what is the area of this leaf?`,
    figure,
    answer: about(area, area - 3, area + 3, 'cm2'),
    traps: [trap(partSquareAsWhole, whole + part), trap(stopsAfterOneStep, whole)],
    steps: [
      ...steps,
      {
        ask: t`面积大约是多少？ | About what is the area?`,
        sum: `${whole} + ${part} ÷ 2`,
        nudge: t`有的多于半格，有的少于半格，可以互相补。 | Some parts are over a half and some under, so they even out.`,
        pointer: t`把${part}个半格合成整格，再加上${whole}。 | Pair the ${part} halves into wholes, and add ${whole}.`,
      },
    ],
    explanation: t`${whole}个整格，加上${part}个半格，大约是${area}平方厘米。 | ${whole} whole squares and ${part} halves make about ${area} cm².`,
  };
});

const leafBookmark = story('leaf-bookmark', (recipe) => {
  const [{ figure, steps, whole, part }, child] = [leaf(recipe), recipe.random.pick(CHILDREN)];
  const most = whole + part;
  return {
    prompt: t`${child}把做书签的叶子描在方格纸上，每格1平方厘米。它的面积在什么范围？ | ${child} traces a leaf for a bookmark on squares of 1 cm². In what range must its area lie?`,
    figure,
    answer: choice(
      t`${whole}到${most}平方厘米之间 | Between ${whole} and ${most} cm²`,
      t`不到${whole}平方厘米 | Under ${whole} cm²`,
      trap(partSquareAsWhole, t`超过${most}平方厘米 | Over ${most} cm²`),
    ),
    steps: [
      ...steps,
      {
        ask: t`面积一定在哪个范围？ | So where must the area lie?`,
        nudge: t`只算整格，是算多了还是算少了？ | If you count only whole squares, is that too much or too little?`,
        pointer: t`再想想：把不满一格的都当整格呢？ | And what if you count every part square as whole?`,
      },
    ],
    explanation: t`只算整格是${whole}，算少了；全当整格是${most}，算多了。面积在两者之间。 | The whole squares give ${whole}, too few. Counting all as whole gives ${most}, too many. The area lies between.`,
  };
});

const betterEstimate = explainFigure('better-estimate', (recipe) => {
  const { figure } = leaf(recipe);
  return {
    scene: t`把方格分得更小再数，估出的叶子面积会更准。 | Counting with smaller squares gives a better estimate of a leaf's area.`,
    figure,
    right: t`边上估不准的部分变少了 | Less of it is left to guesswork at the edge`,
    wrong: [t`叶子的面积变大了 | The leaf's area grows`, t`要数的格子变少了 | There are fewer squares to count`],
    steps: [
      {
        ask: t`估计的误差来自哪里？ | Where does the error in the estimate come from?`,
        answer: choice(t`不满一格的地方 | The part squares`, t`中间的整格 | The whole squares`),
        nudge: t`哪些格子的面积是确定的？ | Which squares are you sure of?`,
        pointer: lit(t`看看叶子的轮廓经过哪里。 | See where the outline passes.`, 'shape'),
      },
    ],
    pointer: t`把边上的一格分成四小格，会有新的整格吗？ | Split an edge square into four. Might some of those be whole?`,
    explanation: t`格子越小，能数准的整格占得越多，只能估计的部分就越少。 | With smaller squares, more of the leaf is counted exactly, and less is guessed.`,
  };
});

const BY_COVERING: ExplainBack = {
  ask: t`你是怎么估出要多少片叶子的？ | How did you estimate the number of leaves?`,
  keyIdeas: [
    keyIdea(
      t`先知道一片或一小块的情况，再看整个面里有几个这么大。 | I started from a leaf or a small patch, and saw how many of those fit in the whole.`,
      '一片, 几个, 除, 乘, leaf, fit, divide, multipl',
      t`你先算的是哪一小块？ | Which small part did you work out first?`,
    ),
  ],
  weakReason: t`面积是多少，就要多少片。 | The area is the number of leaves.`,
};

const coverADesk = skill('cover-a-desk', ({ random, level }) => {
  const [each, length, width] = [random.pick(level([20, 50], [20, 25, 50], [25, 40])), random.int(5, 7) * 10, 40];
  return {
    prompt: t`一片叶子的面积约${each}平方厘米。不计空隙和重叠，铺满这张桌面大约要多少片？ | A leaf covers about ${each} cm². Ignoring gaps and overlaps, about how many leaves cover this desk?`,
    figure: plane(sized(length, width, 'cm', { tint: 'orange' })),
    answer: (length * width) / each,
    routes: [`${length} × ${width} ÷ ${each}`],
    traps: [trap(stopsAfterOneStep, length * width)],
    steps: [
      {
        ask: t`要盖住的面有多大？ | How big is the surface to cover?`,
        answer: amount(length * width, 'cm2'),
        sum: `${length} × ${width}`,
        traps: [trap(perimeterForArea, (length + width) * 2)],
        nudge: t`桌面是什么形状？ | What shape is the desk top?`,
        pointer: lit(t`用长和宽来算。 | Use its length and width.`, 'shape.side:0', 'shape.side:1'),
      },
      {
        ask: t`大约要多少片？ | About how many leaves is that?`,
        sum: `${length * width} ÷ ${each}`,
        nudge: t`每片盖住多大？ | How much does each leaf cover?`,
        pointer: t`${length * width}里有多少个${each}？ | How many times does ${each} go into ${length * width}?`,
      },
    ],
    explanation: t`桌面是${length * width}平方厘米，里面约有${(length * width) / each}个${each}平方厘米。 | The desk is ${length * width} cm², which holds about ${(length * width) / each} lots of ${each} cm².`,
    explainBack: BY_COVERING,
  };
});

const coverAYard = story('cover-a-yard', ({ random }) => {
  const [child, each, length, width] = [random.pick(CHILDREN), random.int(2, 5), random.int(5, 8), random.int(3, 4)];
  return {
    prompt: t`${child}试出${each}片落叶大约能盖住1平方分米。落叶铺满这个小院，大约有多少片？ | ${child} finds that about ${each} fallen leaves cover 1 dm². About how many cover this whole yard?`,
    figure: plane(sized(length, width, 'm', { tint: 'orange' })),
    answer: each * 100 * length * width,
    routes: [`${each} × 100 × ${length} × ${width}`],
    traps: [trap(lengthRateForArea, each * 10 * length * width), trap(ignoresUnits, each * length * width)],
    steps: [
      {
        ask: t`盖住1平方米，大约要多少片？ | About how many leaves cover 1 m²?`,
        answer: each * 100,
        sum: `${each} × 100`,
        traps: [trap(lengthRateForArea, each * 10)],
        nudge: t`1平方米是多少平方分米？ | How many square decimetres make a square metre?`,
        pointer: t`里面有10行，每行10个1平方分米。 | It holds 10 rows of 10 square decimetres.`,
      },
      {
        ask: t`整个小院大约有多少片？ | About how many cover the yard?`,
        sum: `${each * 100} × (${length} × ${width})`,
        nudge: t`小院有多少平方米？ | How many square metres is the yard?`,
        pointer: lit(t`每平方米都约有${each * 100}片。 | Every square metre takes about ${each * 100}.`, 'shape'),
      },
    ],
    explanation: t`每平方米约${each * 100}片，${length * width}平方米约${each * 100 * length * width}片。 | At about ${each * 100} to a square metre, ${length * width} m² takes about ${each * 100 * length * width}.`,
    explainBack: BY_COVERING,
  };
});

export const areasOnGrids: MathsPoint = {
  id: 'areas-on-grids',
  name: t`方格纸上的面积 | Areas on a grid`,
  grade: 5,
  theme: 'shapesAndMeasuring',
  competencies: ['quantitySense', 'geometricIntuition', 'application'],
  prerequisites: ['area-and-units'],
  focuses: ['comparing', 'irregular', 'covering'],
  keyTerms: ['不满一格', '不规则图形', '数方格', '按半格', 'part squares'],
  bigIdea: t`不规则的图形也能数方格：先数整格，再把不满一格的拼一拼、估一估。 | Even an odd shape can be measured on a grid. Count the whole squares, then piece together the parts.`,
  commonQuestions: [
    faq(
      t`为什么按半格算？ | Why count a part square as a half?`,
      '半格, half',
      t`有的比半格多，有的比半格少，合起来差不多。 | Some are more than a half and some are less, so together they nearly even out.`,
    ),
    faq(
      t`和同学估的不一样，是错了吗？ | Is it wrong if my estimate is different?`,
      '不一样, different',
      t`不一定。方法合理，结果相差不多，都可以。 | Not always. With a sensible method, results that are close are all fine.`,
    ),
  ],
  explainBack: {
    ask: t`你是怎么数出面积的？ | How did you count the area?`,
    keyIdeas: [
      keyIdea(
        t`先数整格，再把半格合成整格加上去。 | I counted the whole squares, then added the halves in pairs.`,
        '整格, 半格, 格, whole, half, halves, square',
        t`不满一格的，你怎么处理？ | What did you do with the part squares?`,
      ),
    ],
    weakReason: t`只要碰到的格子都算一格。 | Every square that it touches counts as a whole.`,
  },
  misconceptions: [partSquareAsWhole],
  generators: [
    onlyFor(['comparing'], skill('count-squares', countWithHalves)),
    onlyFor(['comparing'], whoseIsBigger),
    onlyFor(['comparing'], findError('check-count', countWithHalves)),
    onlyFor(['irregular'], estimateLeaf),
    onlyFor(['irregular'], leafBookmark),
    onlyFor(['covering'], coverADesk),
    onlyFor(['covering'], coverAYard),
    onlyFor(['irregular', 'covering'], betterEstimate),
  ],
};
