import { adding, disc, plane, trapezium } from '@/content/maths/geometry';
import {
  amount,
  count,
  faq,
  intWhere,
  keyIdea,
  lit,
  newType,
  noun,
  range,
  skill,
  story,
  t,
  trap,
  unitWord,
} from '@/content/maths/kit';
import type { MathsPoint, Working } from '@/content/maths/kit';
import { forgetsToHalve, slantAsHeight } from '@/content/maths/misconceptions';
import type { Tint } from '@/shared/figures';
import { doubled, halving, slanted, withHeight } from './slanted-shapes';

function twoTrapeziums(
  bottom: number,
  top: number,
  height: number,
  inset: number,
  unit: 'cm' | 'm',
  slant?: number,
): Working {
  const outline = trapezium(bottom, top, height, inset);
  const figure = withHeight(
    outline,
    `${bottom} ${unit}`,
    slant ? `${slant} ${unit}` : '',
    `${height} ${unit}`,
    `${top} ${unit}`,
  );
  const [twice, square] = [(top + bottom) * height, `${unit}2` as const];
  return {
    figure,
    answer: amount(twice / 2, square),
    routes: [`(${top} + ${bottom}) × ${height} ÷ 2`],
    traps: [trap(forgetsToHalve, twice), slant !== undefined && trap(slantAsHeight, ((top + bottom) * slant) / 2)],
    steps: [
      {
        ask: t`倒着拼上一个同样的梯形。平行四边形的底是多少？ | Add an identical trapezium upside down. How long is the parallelogram's base?`,
        figure: doubled(figure, outline),
        answer: amount(top + bottom, unit),
        sum: `${top} + ${bottom}`,
        nudge: t`倒过来以后，哪条边到了下面？ | Which side is at the bottom of the upturned copy?`,
        pointer: lit(t`底由这两段接成。 | These two parts make the base.`, 'shape.side:0', 'ghost.side:2'),
      },
      {
        ask: t`平行四边形的面积是多少？ | What is the parallelogram's area?`,
        answer: amount(twice, square),
        sum: `${top + bottom} × ${height}`,
        nudge: t`拼好以后，高变了吗？ | Has the height changed?`,
        pointer: lit(t`用和底垂直的这条线。 | Use this line, which is perpendicular to the base.`, 'height'),
      },
      halving(t`梯形 | trapezium`, twice, square),
    ],
    explanation: t`梯形是拼成的平行四边形的一半：(${top} + ${bottom}) × ${height} ÷ 2 = ${twice / 2}（${unitWord(square)}）。 | It is half of the parallelogram: (${top} + ${bottom}) × ${height} ÷ 2 = ${count(twice / 2, square)}.`,
  };
}

const findArea = skill('find-area', (recipe) => {
  const { height, inset, slant } = slanted(recipe);
  const top = intWhere(recipe.random, height - 1, height + 4, (side) => side !== height && side !== slant);
  return {
    ...twoTrapeziums(top + inset + recipe.random.int(1, 4), top, height, inset, 'cm', slant),
    prompt: t`这个梯形的面积是多少平方厘米？ | What is the area of this trapezium?`,
  };
});

const dam = story('dam', ({ random, level }) => {
  const [top, height] = [random.int(7, level(9, 11, 15)), random.int(3, level(4, 5, 6)) * 2];
  return {
    ...twoTrapeziums(top + height * 2, top, height, height * 0.7, 'm'),
    prompt: t`水库大坝的横截面是梯形。这个横截面的面积是多少平方米？ | The cross-section of a reservoir's dam is a trapezium. What is its area?`,
  };
});

const logPile = newType('connectIdeas', 'log-pile', ({ random, level }) => {
  const [top, layers] = [random.int(2, 5), random.int(4, level(4, 5, 6))];
  const bottom = top + layers - 1;
  const row = (layer: number, from: number, logs: number, tint: Tint) =>
    range(logs).map((log) => disc([from + log - layer / 2, -layer * 0.87], 0.5, { tint, name: `layer${layer}` }));
  const pile = plane(range(layers).flatMap((layer) => row(layer, 0, top + layer, 'orange')));
  const logs = ((top + bottom) * layers) / 2;
  return {
    prompt: t`这堆圆木像一个梯形。借用求梯形面积的想法，算算一共有多少根。 | This pile of logs looks like a trapezium. Use the idea behind its area to find how many logs there are.`,
    figure: pile,
    answer: amount(logs, noun('根', '圆木', 'log')),
    routes: [`(${top} + ${bottom}) × ${layers} ÷ 2`],
    traps: [trap(forgetsToHalve, logs * 2, t`你算的是一堆，还是两堆？ | Have you counted a single pile, or both?`)],
    steps: [
      {
        ask: t`想象倒着拼上同样的一堆。每层有几根？ | Imagine an identical pile upside down beside it. How many logs are in each layer?`,
        figure: adding(
          pile,
          range(layers).flatMap((layer) => row(layer, top + layer, bottom - layer, 'green')),
        ),
        answer: top + bottom,
        sum: `${top} + ${bottom}`,
        nudge: t`最少的一层，配上了哪一层？ | Which layer is paired with the shortest?`,
        pointer: lit(t`数数最上面这层。 | Count the top layer.`, 'layer0'),
      },
      {
        ask: t`原来的一堆有多少根？ | How many logs are in the real pile?`,
        sum: `${top + bottom} × ${layers} ÷ 2`,
        nudge: t`层数相当于梯形的什么？ | Which part of a trapezium is the number of layers like?`,
        pointer: t`先算${layers}层一共多少根，再去掉想象的那堆。 | Count all ${layers} layers, then leave out the imagined pile.`,
      },
    ],
    explanation: t`顶层、底层和层数，就像上底、下底和高：(${top} + ${bottom}) × ${layers} ÷ 2 = ${logs}（根）。 | The top layer, bottom layer and number of layers act as the bases and height: (${top} + ${bottom}) × ${layers} ÷ 2 = ${logs}.`,
  };
});

export const trapeziumArea: MathsPoint = {
  id: 'trapezium-area',
  name: t`梯形的面积 | Area of a trapezium`,
  grade: 5,
  theme: 'shapesAndMeasuring',
  competencies: ['reasoning', 'modelAwareness'],
  prerequisites: ['triangle-area'],
  keyTerms: ['上底', '下底', '一块梯形', '横截面是梯形', '梯形…面积', 'trapezium'],
  bigIdea: t`两个完全一样的梯形能拼成平行四边形，它的底是上底加下底。梯形的面积是它的一半。 | Two identical trapeziums make a parallelogram whose base is both bases together. Each trapezium is half of it.`,
  commonQuestions: [
    faq(
      t`为什么要把上底和下底相加？ | Why add the two bases?`,
      '相加, 加起来, add',
      t`倒着拼上一个以后，上底和下底正好接成一条长的底。 | With an upturned copy beside it, the two bases join into a single long base.`,
    ),
    faq(
      t`还有别的算法吗？ | Is there another way?`,
      '别的, 其他, another',
      t`有。沿对角线分成两个三角形，它们的高相同，面积加起来就行。 | Yes. Cut along a diagonal into two triangles of the same height, and add their areas.`,
    ),
  ],
  explainBack: {
    ask: t`梯形的面积为什么这样算？ | Why is a trapezium's area found this way?`,
    keyIdeas: [
      keyIdea(
        t`两个梯形拼成平行四边形，底是上底加下底，再取一半。 | Two of them make a parallelogram on both bases together, and I take half.`,
        '两个, 平行四边形, 一半, 拼, two, parallelogram, half',
        t`上底加下底，是哪个图形的底？ | The two bases together are the base of which shape?`,
      ),
    ],
    weakReason: t`把三个数乘起来就行。 | I multiply all three numbers.`,
  },
  generators: [findArea, dam, logPile],
};
