import { meaningOfStep } from '@/content/maths/frames';
import { adding, ghost, oblong, plane, plumb, pts, shape, sized } from '@/content/maths/geometry';
import { amount, faq, keyIdea, lit, sentences, skill, story, t, trap, whether } from '@/content/maths/kit';
import type { MathsPoint, Misconception, Recipe } from '@/content/maths/kit';
import { forgetsToHalve, stopsAfterOneStep } from '@/content/maths/misconceptions';

const overlapsThePieces: Misconception = {
  id: 'overlaps-the-pieces',
  name: t`分割后重复算了一块 | Counts a piece twice after splitting`,
  errorType: 'method',
  ask: t`把你分出的两块涂上颜色，有涂了两遍的地方吗？ | Colour in your two pieces. Does anywhere get coloured twice?`,
  habit: t`分成两块后仍用原来的整条边长，重叠的部分算了两次。 | After a split, the whole of each side is still used, so the overlap is counted twice.`,
};

function ell({ random, level }: Recipe) {
  const [left, right, low, high] = [
    random.int(4, level(5, 7, 9)),
    random.int(4, level(6, 8, 11)),
    random.int(3, level(4, 5, 6)),
    random.int(3, level(4, 5, 7)),
  ];
  const [length, height] = [left + right, low + high];
  const figure = plane(
    shape(pts`0,0 ${length},0 ${length},${low} ${left},${low} ${left},${height} 0,${height}`, {
      sides: [`${length} m`, `${low} m`, '', '', `${left} m`, `${height} m`],
    }),
  );
  return {
    left,
    right,
    low,
    high,
    length,
    height,
    figure,
    area: left * height + right * low,
    filled: `${length} × ${height} - ${right} × ${high}`,
  };
}

const splitTheEll = skill('split-the-ell', (recipe) => {
  const { left, right, low, length, height, figure, area, filled } = ell(recipe);
  return {
    prompt: t`图中相邻的边都互相垂直。它的面积是多少平方米？ | All the corners of this shape are square. What is its area?`,
    figure,
    answer: amount(area, 'm2'),
    routes: [`${left} × ${height} + (${length} - ${left}) × ${low}`, filled],
    traps: [trap(overlapsThePieces, left * height + length * low), trap(stopsAfterOneStep, length * height)],
    steps: [
      {
        ask: t`把它分成两个长方形。绿色那块横着的边长多少？ | Split it into two rectangles. How far across is the green piece?`,
        figure: adding(figure, shape(oblong(right, low, [left, 0]), { tint: 'green', name: 'green' })),
        answer: amount(right, 'm'),
        sum: `${length} - ${left}`,
        traps: [
          trap(
            overlapsThePieces,
            length,
            t`绿色那块，横着占满整条边了吗？ | Does the green piece reach all the way across?`,
          ),
        ],
        nudge: t`最下面的边被分成了哪两段？ | Which two parts make the bottom edge?`,
        pointer: lit(t`左边那段和这条边一样长。 | The left part is as long as this side.`, 'shape.side:4'),
      },
      {
        ask: t`绿色部分的面积是多少？ | What is the green area?`,
        answer: amount(right * low, 'm2'),
        sum: `${right} × ${low}`,
        nudge: t`要用它自己的长和宽。 | Use its own length and width.`,
        pointer: lit(t`它竖着的边在这里。 | Here is its upright side.`, 'green.side:1'),
      },
      {
        ask: t`加上蓝色部分，一共是多少？ | With the blue piece, what is the whole area?`,
        sum: `${left} × ${height} + ${right * low}`,
        nudge: t`蓝色长方形的两条边各是多少？ | What are the sides of the blue rectangle?`,
        pointer: lit(
          t`用这两条边算出蓝色的，再相加。 | Find the blue area from these sides, then add.`,
          'shape.side:4',
          'shape.side:5',
        ),
      },
    ],
    explanation: t`分成两个长方形：${left} × ${height} + ${right} × ${low} = ${area}（平方米）。 | As two rectangles, it is ${left} × ${height} + ${right} × ${low} = ${area} m².`,
  };
});

const gableWall = story('gable-wall', ({ random, level }) => {
  const [width, height, roof, hasWindow] = [random.int(4, 6) * 2, random.int(4, 5), 3, level(false, false, true)];
  const area = width * height + (width * roof) / 2 - (hasWindow ? 4 : 0);
  const sum = `${width * height} + ${(width * roof) / 2}${hasWindow ? ' - 2 × 2' : ''}`;
  return {
    prompt: sentences(
      t`爷爷要粉刷老屋的这面墙。 | Grandpa is painting this end wall of his house.`,
      hasWindow && t`边长2米的正方形窗户不刷。 | The square window, 2 m each way, is not painted.`,
      t`要刷多少平方米？ | What area does he paint?`,
    ),
    figure: plane(
      sized(width, height, 'm'),
      shape(pts`0,${height} ${width},${height} ${width / 2},${height + roof}`, { name: 'roof' }),
      plumb([width / 2, height + roof], [width / 2, height], `${roof} m`),
      hasWindow && shape(oblong(2, 2, [1.5, 1]), { tint: 'white', name: 'window' }),
    ),
    answer: amount(area, 'm2'),
    routes: [`${width} × ${height} + ${width} × ${roof} ÷ 2${hasWindow ? ' - 2 × 2' : ''}`],
    traps: [trap(forgetsToHalve, area + (width * roof) / 2)],
    steps: [
      {
        ask: t`上面三角形的面积是多少？ | What is the area of the triangle on top?`,
        answer: amount((width * roof) / 2, 'm2'),
        sum: `${width} × ${roof} ÷ 2`,
        traps: [trap(forgetsToHalve, width * roof)],
        nudge: t`它的底没有标，和哪条边一样长？ | Its base is not marked. Which side does it match?`,
        pointer: lit(t`这两条边是对边。 | These sides are opposite each other.`, 'shape.side:0', 'shape.side:2'),
      },
      {
        ask: t`下面整个长方形的面积是多少？ | What is the area of the whole rectangle below?`,
        answer: amount(width * height, 'm2'),
        sum: `${width} × ${height}`,
        nudge: t`它的高不包括屋顶。 | Its height leaves out the roof.`,
        pointer: lit(t`用这两条边。 | Use these sides.`, 'shape.side:0', 'shape.side:1'),
      },
      {
        ask: t`要刷的面积是多少？ | What area is painted?`,
        sum,
        nudge: t`哪些部分要刷？有不刷的吗？ | Which parts are painted? Is anything left out?`,
        pointer: t`要刷的加起来，不刷的减掉。 | Add what is painted, and take off anything that is not.`,
      },
    ],
    explanation: t`把墙看成长方形和三角形：${sum} = ${area}（平方米）。 | See the wall as a rectangle and a triangle: ${sum} = ${area} m².`,
  };
});

const fillItIn = meaningOfStep('fill-it-in', (recipe) => {
  const { left, right, low, high, length, height, figure, area, filled } = ell(recipe);
  return {
    scene: t`有人用${filled}求这个图形的面积。 | Someone finds this area as ${filled}.`,
    subject: `${right} × ${high}`,
    figure,
    right: t`右上角补上去的那一块 | The piece added at the top right`,
    wrong: [
      trap(
        overlapsThePieces,
        t`两块重叠的部分 | The part where two pieces overlap`,
        t`算式里减去的那一块，在图上的哪里？ | Where in the picture is the piece that is subtracted?`,
      ),
      t`整个图形的面积 | The area of the whole shape`,
    ],
    steps: [
      {
        ask: t`${length} × ${height}比这个图形的面积大，还是小？ | Is ${length} × ${height} more or less than the shape's area?`,
        answer: whether(true, t`大一些 | More`, t`小一些 | Less`),
        writes: t`先补成大长方形 | First fill it out to a rectangle`,
        figure: adding(figure, ghost(oblong(right, high, [left, low]))),
        nudge: t`这个算式算的是什么形状？ | What shape has that area?`,
        pointer: lit(t`它包括这里吗？ | Does it include this part?`, 'ghost'),
      },
    ],
    pointer: t`为什么要把它减掉？ | Why does it have to be taken away?`,
    explanation: t`先补成大长方形，再减去补上的一块：${filled} = ${area}（平方米）。 | Fill it out to a rectangle, then take off the added piece: ${filled} = ${area} m².`,
  };
});

export const compositeAreas: MathsPoint = {
  id: 'composite-areas',
  name: t`组合图形的面积 | Areas of composite shapes`,
  grade: 5,
  theme: 'shapesAndMeasuring',
  competencies: ['geometricIntuition', 'reasoning', 'application'],
  prerequisites: ['triangle-area', 'trapezium-area'],
  keyTerms: ['组合图形', '下面图形的面积', 'composite shape'],
  bigIdea: t`把组合图形分成学过的图形再相加，或者补成学过的图形再减去补的部分。 | Split a shape into shapes you know and add them, or fill it out to a shape you know and take off the extra.`,
  commonQuestions: [
    faq(
      t`怎样分最好？ | What is the best way to split it?`,
      '怎样分, 怎么分, split',
      t`块数尽量少，而且每一块需要的长度都能找到。 | Use few pieces, and make sure that you can find every length each piece needs.`,
    ),
    faq(
      t`没标出的长度怎么办？ | What about lengths that are not marked?`,
      '没标, 不知道, not marked, missing',
      t`看看它对面的边，用已知的长度加一加或减一减。 | Look at the sides opposite, and add or subtract the lengths that you know.`,
    ),
  ],
  explainBack: {
    ask: t`没有现成的公式，你是怎么算的？ | With no formula for it, how did you find the area?`,
    keyIdeas: [
      keyIdea(
        t`我把它分成或补成学过的图形，再相加或相减。 | I split it or filled it out into shapes I know, then added or subtracted.`,
        '分成, 补, 长方形, 三角形, split, fill, rectangle, triangle',
        t`你在里面看到了哪些学过的图形？ | Which shapes that you know can you see in it?`,
      ),
    ],
    weakReason: t`用最长的边乘最高的边。 | I multiplied the longest side by the tallest.`,
  },
  misconceptions: [overlapsThePieces],
  generators: [splitTheEll, gableWall, fillItIn],
};
