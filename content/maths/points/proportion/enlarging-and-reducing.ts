import { drawToShow } from '@/content/maths/frames';
import {
  allFor,
  calc,
  CHILDREN,
  choice,
  faq,
  keyIdea,
  lit,
  newType,
  noun,
  pairWhere,
  skill,
  story,
  t,
  trap,
} from '@/content/maths/kit';
import type {
  Bilingual,
  Counted,
  Figure,
  MathsPoint,
  Misconception,
  Recipe,
  StepSketch,
  Working,
} from '@/content/maths/kit';
import { giving, solvedBy } from '@/content/maths/methods';
import type { Point } from '@/shared/figures/common';
import type { PlaneItem } from '@/shared/figures/plane';
import { keepsDifference, rectangleAt, reversesRatio } from './ratios';

const areaScalesLikeLength: Misconception = {
  id: 'area-scales-like-length',
  name: t`以为面积和边长变的倍数一样 | Scales the area like a length`,
  errorType: 'concept',
  ask: t`变长的只有一条边，还是长和宽都变了？ | Did just the length grow, or the width as well?`,
  habit: t`把边长的倍数直接当成面积的倍数；长和宽都变，面积要乘两次。 | The scale is applied to the area just once. Both length and width change, so it applies twice.`,
};

function shapes({ random, level }: Recipe) {
  const times = random.int(2, level(2, 3, 4));
  const [length, width] =
    times === 2 ? pairWhere(random, [3, 5], [2, 3], (a, b) => a > b) : [times === 3 ? random.int(3, 4) : 3, 2];
  const grid: Point = [length * (times + 1) + 1, width * times];
  const [small, large] = [
    rectangleAt(0, length, width, 'blue'),
    rectangleAt(length + 1, length * times, width * times, 'green'),
  ];
  const onGrid = (...items: PlaneItem[]): Figure => ({ kind: 'plane', grid, items });
  return { times, length, width, small: onGrid(small), large: onGrid(large), both: onGrid(small, large) };
}

const WHICH_TERM_IS_NEW = t`这个比里，哪一项表示新图形？它比另一项大还是小？ | Which term stands for the new shape? Is it larger or smaller than the other?`;

function newLength(from: number, times: number, grows: boolean, counted: Counted): Working {
  const scale = grows ? `${times} : 1` : `1 : ${times}`;
  const sum = `${from} ${grows ? '×' : '÷'} ${times}`;
  const [longer, shorter] = [
    t`每条边都乘${times} | Every side is multiplied by ${times}`,
    t`每条边都除以${times} | Every side is divided by ${times}`,
  ];
  return {
    ...solvedBy([sum], counted),
    traps: [
      trap(keepsDifference, grows ? from + times : from - times),
      !grows && trap(reversesRatio, from * times, WHICH_TERM_IS_NEW),
    ],
    steps: [
      {
        ask: t`按${scale}画，各边会怎样变？ | What does drawing at ${scale} do to the sides?`,
        answer: choice(
          grows ? longer : shorter,
          trap(reversesRatio, grows ? shorter : longer, WHICH_TERM_IS_NEW),
          trap(
            keepsDifference,
            t`每条边都${grows ? '加' : '减'}${times} | Every side ${grows ? 'gains' : 'loses'} ${times}`,
          ),
        ),
        nudge: t`比的前项说的是新图形，后项说的是原图形。 | The first term is for the new shape, and the second for the old.`,
        pointer: t`原来是${grows ? 1 : times}份长，现在要画成${grows ? times : 1}份长。
          | What was ${grows ? 1 : times} part(s) long becomes ${grows ? times : 1} part(s) long.`,
      },
      {
        ask: t`新图形的长是多少？ | How long is the new shape?`,
        sum,
        nudge: t`先找到原来较长的那条边。 | First find the longer side of the old shape.`,
        pointer: t`原来的长是${from}。 | The old length is ${from}.`,
      },
    ],
    explanation: t`按${scale}画，${grows ? longer : shorter}，形状不变：${sum} = ${calc(sum)}。
      | ${grows ? longer : shorter} at ${scale}, so the shape is kept: ${sum} = ${calc(sum)}.`,
  };
}

const redraw = skill('redraw', (recipe) => {
  const [{ times, length, small, large, both }, grows] = [shapes(recipe), recipe.random.chance(0.5)];
  return {
    ...newLength(grows ? length : length * times, times, grows, noun('格', '', 'square')),
    figure: grows ? small : large,
    solvedFigure: both,
    prompt: t`把这个长方形按${grows ? `${times} : 1` : `1 : ${times}`}画出来，新图形的长是几格？
      | This rectangle is redrawn at ${grows ? `${times} : 1` : `1 : ${times}`}. How many squares long is the new shape?`,
  };
});

const paperCut = story('paper-cut', ({ random, level }) => {
  const [length, width, times, child] = [
    random.int(9, 15),
    random.int(5, 8),
    random.int(2, level(2, 3, 4)),
    random.pick(CHILDREN),
  ];
  return {
    ...newLength(length, times, true, 'cm'),
    figure: { kind: 'plane', items: [rectangleAt(0, length, width, 'blue', [`${length} cm`, `${width} cm`])] },
    prompt: t`窗花图样长${length}厘米、宽${width}厘米。${child}用复印机按${times} : 1放大，放大后长多少厘米？
      | A paper-cut pattern is ${length} cm by ${width} cm. ${child} enlarges it at ${times} : 1. How many centimetres long is the copy?`,
  };
});

const pickEnlargement = drawToShow('pick-enlargement', ({ random }) => {
  const [length, width] = random.pick([
    [2, 1],
    [3, 1],
    [3, 2],
  ] as const);
  const squares = (across: number, down: number): Figure => ({
    kind: 'plane',
    grid: [6, 4],
    items: [rectangleAt(0, across, down, 'blue')],
  });
  const option = (across: number, down: number) => ({
    label: t`横${across}格，竖${down}格 | ${across} across and ${down} up`,
    figure: squares(across, down),
  });
  return {
    subject: t`它按2:1放大后的样子 | this shape enlarged at 2:1`,
    figure: squares(length, width),
    right: option(length * 2, width * 2),
    wrong: [option(length * 2, width), trap(keepsDifference, option(length + 2, width + 2))],
    steps: [
      {
        ask: t`放大后，竖着的边应该是几格？ | How many squares tall should the enlargement be?`,
        ...giving(`${width} × 2`),
        nudge: t`只把横着的边变长，形状还一样吗？ | If only the length grows, is the shape the same?`,
        pointer: lit(t`先数原来竖着有几格。 | First count how many squares tall it is now.`, 'blue'),
      },
    ],
    pointer: t`横边和竖边都要检查。 | Check both the length and the height.`,
    explanation: t`每条边都乘2，横${length * 2}格、竖${width * 2}格，形状才不变。
      | Every side doubles, to ${length * 2} across and ${width * 2} up, so the shape is kept.`,
  };
});

function newArea(length: number, width: number, times: number, counted: Counted): Working {
  const side = (name: Bilingual, size: number): StepSketch => ({
    ask: t`放大后，${name}是多少？ | What is the ${name} after enlarging?`,
    ...giving(`${size} × ${times}`),
    nudge: t`${times} : 1说的是边长的比。 | ${times} : 1 is the ratio of the sides.`,
    pointer: t`原来的${name}是${size}。 | The old ${name} is ${size}.`,
  });
  const sum = `${length * times} × ${width * times}`;
  return {
    ...solvedBy([`${length} × ${width} × ${times} × ${times}`], counted),
    traps: [trap(areaScalesLikeLength, length * width * times)],
    steps: [
      side(t`长 | length`, length),
      side(t`宽 | width`, width),
      {
        ask: t`放大后的面积是多少？ | What is the new area?`,
        ...giving(sum, counted),
        nudge: t`要用新的长和宽来算。 | Use the new length and width.`,
        pointer: t`每行${length * times}个单位正方形，有${width * times}行。
          | There are ${width * times} rows of ${length * times} unit squares.`,
      },
    ],
    explanation: t`长和宽都乘${times}，面积是${sum} = ${calc(sum)}，是原来的${times * times}倍。
      | Both sides are multiplied by ${times}, so the area is ${sum} = ${calc(sum)}, which is ${times * times} times the old.`,
  };
}

const areaAfter = skill('area-after', (recipe) => {
  const { times, length, width, small, both } = shapes(recipe);
  return {
    ...newArea(length, width, times, 'cm2'),
    figure: small,
    solvedFigure: both,
    prompt: t`每小格是1平方厘米。把这个长方形按${times} : 1放大，面积变成多少平方厘米？
      | Each square is 1 square centimetre. If this rectangle is enlarged at ${times} : 1, what is its new area?`,
  };
});

const vegetablePlot = story('vegetable-plot', ({ random, level }) => {
  const [length, width, times] = [random.int(4, 7), random.int(2, 3), random.int(2, level(2, 3, 4))];
  return {
    ...newArea(length, width, times, 'm2'),
    figure: { kind: 'plane', items: [rectangleAt(0, length, width, 'green', [`${length} m`, `${width} m`])] },
    prompt: t`学校的菜地长${length}米、宽${width}米。把它各边按${times} : 1扩建，新菜地有多少平方米？
      | The school’s vegetable plot is ${length} m by ${width} m. Its sides are enlarged at ${times} : 1. How many square metres is the new plot?`,
  };
});

const howManyCopies = newType('guessAndTest', 'how-many-copies', (recipe) => {
  const { times, length, width, both } = shapes(recipe);
  const { steps, explanation } = newArea(length, width, times, noun('格', '', 'square'));
  const area = length * width;
  return {
    prompt: t`长方形按${times} : 1放大，面积是原来的几倍？先猜，再用图验证。
      | A rectangle is enlarged at ${times} : 1. How many times as large is its area? Guess, then check with the picture.`,
    figure: both,
    ...solvedBy([`${times} × ${times}`]),
    traps: [trap(areaScalesLikeLength, times)],
    explanation,
    steps: [
      ...steps,
      {
        ask: t`面积是原来的几倍？ | How many times the old area is that?`,
        sum: `${area * times * times} ÷ ${area}`,
        nudge: t`大长方形里能摆下几个小长方形？ | How many of the small rectangle fit into the large?`,
        pointer: lit(t`原来的面积是${area}格。 | The old area is ${area} squares.`, 'blue'),
      },
    ],
  };
});

export const enlargingAndReducing: MathsPoint = {
  id: 'enlarging-and-reducing',
  name: t`图形的放大与缩小 | Enlarging and reducing shapes`,
  grade: 6,
  theme: 'positionAndMovement',
  competencies: ['spatialSense', 'geometricIntuition'],
  prerequisites: ['meaning-of-ratio'],
  focuses: ['lengths', 'areas'],
  keyTerms: ['放大', '缩小后的图形', '按2:1', '按3:1', '按1:2', 'enlarge'],
  bigIdea: t`放大或缩小，每条边都按同一个比变化，大小变了，形状不变。面积变化的倍数要乘两次。
    | Enlarging or reducing scales every side alike, so the size changes and the shape does not. The area is scaled twice over.`,
  commonQuestions: [
    faq(
      t`怎么看出是放大还是缩小？ | How do I tell enlarging from reducing?`,
      '放大还是, 缩小, reducing, tell',
      t`前项表示新图形，后项表示原图形。前项大是放大，前项小是缩小。
        | The first term is for the new shape. If it is the larger term, the shape grows; if not, it shrinks.`,
    ),
    faq(
      t`角也会跟着变大吗？ | Do the angles grow too?`,
      '角, angles',
      t`不会。角的大小不变，所以形状才不变。 | No. The angles stay as they are, which is why the shape is kept.`,
    ),
  ],
  explainBack: {
    ask: t`放大或缩小以后，什么变了，什么没变？ | After enlarging or reducing, what changes and what does not?`,
    keyIdeas: [
      keyIdea(
        t`每条边都乘或除以同一个数，形状不变。 | Every side is multiplied or divided by the same number, and the shape stays.`,
        '每条边, 都乘, 都除, 形状, 长和宽, every side, shape, both',
        t`长变了，宽该怎样变？ | When the length changes, what must the width do?`,
      ),
    ],
    weakReason: t`每条边都加上同样的长度。 | The same length is added to every side.`,
  },
  misconceptions: [areaScalesLikeLength, keepsDifference, reversesRatio],
  generators: [
    ...allFor(['lengths'], redraw, paperCut, pickEnlargement),
    ...allFor(['areas'], areaAfter, vegetablePlot, howManyCopies),
  ],
};
