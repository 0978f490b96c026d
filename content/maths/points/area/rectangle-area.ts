import { meaningOfStep, missingInformation } from '@/content/maths/frames';
import { oblong, plane, pts, shape, sized } from '@/content/maths/geometry';
import {
  amount,
  CHILDREN,
  choice,
  faq,
  keyIdea,
  lit,
  nth,
  onlyFor,
  pairWhere,
  skill,
  story,
  t,
  trap,
} from '@/content/maths/kit';
import type { MathsPoint } from '@/content/maths/kit';
import { choosesWrongOperation, perimeterForArea, stopsAfterOneStep } from '@/content/maths/misconceptions';
import { areaGrid, forEachUnit } from './rectangles';

const rowsOfSquares = skill('rows-of-squares', ({ random, level }) => {
  const length = random.int(level(4, 5, 7), level(6, 8, 10));
  const width = random.int(level(2, 3, 4), Math.min(length, 5));
  return {
    prompt: t`这个${length === width ? '正方形' : '长方形'}的面积是多少平方厘米？ | What is the area of this ${length === width ? 'square' : 'rectangle'}, in square centimetres?`,
    figure: plane(sized(length, width, 'cm')),
    answer: amount(length * width, 'cm2'),
    traps: [trap(perimeterForArea, (length + width) * 2), trap(choosesWrongOperation, length + width)],
    steps: [
      {
        ask: t`每格是1平方厘米。涂满一行，是几格？ | Each square is 1 cm². Shade a single row. How many squares is that?`,
        figure: areaGrid(length, width),
        handsOn: true,
        answer: length,
        writes: t`每行${length}个 | ${length} in a row`,
        nudge: t`每格的边长是1厘米。 | Each square is 1 cm along.`,
        pointer: t`从最左边涂到最右边。 | Shade from the far left to the far right.`,
      },
      {
        ask: t`不用全涂。想想有几行，面积是多少？ | No need to shade the rest. Think how many rows there are. What is the area?`,
        figure: areaGrid(length, width, length),
        sum: `${length} × ${width}`,
        nudge: t`宽告诉了你什么？ | What does the width tell you?`,
        pointer: lit(t`像这样的一行，一共有${width}行。 | There are ${width} rows like this.`, 'shaded'),
      },
    ],
    solvedFigure: areaGrid(length, width, length * width),
    explanation: t`每行${length}个，有${width}行：${length} × ${width} = ${length * width}（平方厘米）。 | There are ${width} rows of ${length}: ${length} × ${width} = ${length * width} cm².`,
  };
});

const newLawn = story('new-lawn', ({ random, level }) => {
  const [length, width, rate] = [
    random.int(level(8, 11, 14), level(10, 15, 24)),
    random.int(level(3, 4, 6), 7),
    random.int(2, 5),
  ];
  const area = length * width;
  return {
    prompt: t`学校要给这块长方形草坪浇水，每平方米浇${rate}千克。一共要多少千克水？ | This rectangular school lawn needs ${rate} kg of water on each square metre. How many kilograms is that in all?`,
    figure: plane(sized(length, width, 'm', { tint: 'green' })),
    answer: amount(area * rate, 'kg'),
    routes: [`${length} × ${width} × ${rate}`],
    traps: [trap(perimeterForArea, (length + width) * 2 * rate), trap(stopsAfterOneStep, area)],
    steps: [
      {
        ask: t`草坪有多少平方米？ | How many square metres is the lawn?`,
        answer: amount(area, 'm2'),
        sum: `${length} × ${width}`,
        traps: [trap(perimeterForArea, (length + width) * 2)],
        nudge: t`水是浇在边上，还是浇满整块地？ | Does the water go on the edge, or all over?`,
        pointer: lit(
          t`每行有${length}个1平方米，有几行？ | Each row holds ${length} square metres. How many rows are there?`,
          'shape.side:1',
        ),
      },
      forEachUnit(t`一共要多少千克水？ | How much water is that?`, area, rate),
    ],
    explanation: t`面积是${length} × ${width} = ${area}（平方米），要${area * rate}千克水。 | The area is ${length} × ${width} = ${area} m², which needs ${area * rate} kg of water.`,
  };
});

const whatItCounts = meaningOfStep('what-it-counts', ({ random }) => {
  const [length, width, asksRows] = [random.int(6, 9), random.int(3, 5), random.chance()];
  const meanings = [t`能摆这样的几行 | How many rows there are`, t`每行能摆几个方格 | How many squares are in a row`];
  return {
    scene: t`用1平方厘米的方格横着一行一行地摆，面积是${length} × ${width}。 | Laying squares of 1 cm² in rows across, the area is ${length} × ${width}.`,
    subject: asksRows ? width : length,
    figure: plane(sized(length, width, 'cm', { tint: 'grey' }), { cells: pts`0,0 1,0 2,0 0,1` }),
    right: nth(meanings, asksRows ? 0 : 1),
    wrong: [
      ...meanings,
      trap(
        perimeterForArea,
        t`一周有多长 | How far it is round the edge`,
        t`在图上指一指，这个数数的是哪些方格？ | Point to the picture. Which squares does this number count?`,
      ),
    ],
    steps: [
      {
        ask: t`${length} × ${width}算出的是什么？ | What does ${length} × ${width} count?`,
        answer: choice(
          t`铺满要用的方格数 | The squares that cover it`,
          trap(
            perimeterForArea,
            t`四条边的总长 | The length of its four sides`,
            t`求四条边的总长，会这样列式吗？ | Is that how you would find the length of all the sides?`,
          ),
        ),
        nudge: t`量面积用的是什么？ | What do we measure area with?`,
        pointer: t`想象接着往下摆，直到没有空的地方。 | Imagine carrying on until no space is left.`,
      },
    ],
    pointer: lit(
      t`沿着这条边，每1厘米能放一个方格。 | A square fits along each centimetre of this side.`,
      `shape.side:${asksRows ? 1 : 0}`,
    ),
    explanation: t`长${length}厘米，每行就摆${length}个；宽${width}厘米，就摆${width}行。相乘得到方格的总数。 | A length of ${length} cm holds ${length} squares, and a width of ${width} cm holds ${width} rows. Multiplying counts them all.`,
  };
});

const missingLength = skill('missing-length', ({ random, level }) => {
  const [length, width] = [random.int(level(7, 11, 13), level(9, 15, 24)), random.int(level(3, 4, 6), level(6, 8, 9))];
  const area = length * width;
  return {
    prompt: t`长方形的面积是${area}平方米，宽是${width}米。长是多少米？ | A rectangle has an area of ${area} m², and is ${width} m wide. How long is it?`,
    figure: plane(shape(oblong(length, width), { sides: ['?', `${width} m`], label: `${area} m²` })),
    answer: amount(length, 'm'),
    traps: [
      trap(choosesWrongOperation, area - width),
      trap(
        perimeterForArea,
        area / 2 - width,
        t`题目给的是周长，还是面积？ | Were you given the perimeter or the area?`,
      ),
    ],
    steps: [
      {
        ask: t`用1平方米的方格铺满它，能铺几行？ | If squares of 1 m² cover it, how many rows are there?`,
        answer: width,
        writes: t`${area}格排成${width}行 | ${area} squares in ${width} rows`,
        nudge: t`每一行有多宽？ | How wide is each row?`,
        pointer: lit(t`看看这条边。 | Look at this side.`, 'shape.side:1'),
      },
      {
        ask: t`每行有几格，长就是几米。长是多少？ | The squares in a row give the length. What is it?`,
        sum: `${area} ÷ ${width}`,
        nudge: t`每行的格数一样多。 | Every row holds the same number.`,
        pointer: t`把${area}格平均分成${width}行。 | Share ${area} squares among ${width} rows.`,
      },
    ],
    explanation: t`长乘宽是面积，所以长是${area} ÷ ${width} = ${length}（米）。 | Length times width is the area, so the length is ${area} ÷ ${width} = ${length} m.`,
  };
});

const leftoverPaper = story('leftover-paper', ({ random, level }) => {
  const child = random.pick(CHILDREN);
  const [width, extra] = pairWhere(random, [level(4, 6, 7), level(6, 9, 10)], [2, level(4, 6, 8)], (a, b) => a > b);
  const length = width + extra;
  return {
    prompt: t`${child}从这张长方形彩纸上剪下一个最大的正方形。剩下部分的面积是多少平方厘米？ | ${child} cuts the biggest possible square from this rectangle of paper. What area is left?`,
    figure: plane(sized(length, width, 'cm')),
    answer: amount(width * extra, 'cm2'),
    routes: [`${length} × ${width} - ${width} × ${width}`, `(${length} - ${width}) × ${width}`],
    traps: [trap(stopsAfterOneStep, width * width), trap(perimeterForArea, length * 2)],
    steps: [
      {
        ask: t`剪下的正方形面积是多少？ | What is the area of the square?`,
        answer: amount(width * width, 'cm2'),
        sum: `${width} × ${width}`,
        nudge: t`它的边长最多能有多长？ | How long can its side be?`,
        pointer: lit(t`正方形的边不能超过这条边。 | Its side cannot be longer than this side.`, 'shape.side:1'),
      },
      {
        ask: t`剩下的面积是多少？ | What area is left?`,
        figure: plane(sized(length, width, 'cm'), shape(oblong(width, width), { tint: 'grey', name: 'square' })),
        sum: `${length} × ${width} - ${width * width}`,
        nudge: t`整张纸的面积是多少？ | What is the area of the whole sheet?`,
        pointer: lit(t`从整张纸里去掉这一块。 | Take this piece from the whole sheet.`, 'square'),
      },
    ],
    explanation: t`整张纸是${length * width}平方厘米，正方形是${width * width}平方厘米，剩下${width * extra}平方厘米。 | The sheet is ${length * width} cm² and the square is ${width * width} cm², which leaves ${width * extra} cm².`,
  };
});

const whatIsMissing = missingInformation('what-is-missing', ({ random }) => {
  const [length, width] = [random.int(10, 16), random.int(4, 8)];
  return {
    scene: t`一块长方形菜地长${length}米。 | A rectangular vegetable plot is ${length} m long.`,
    subject: t`它的面积 | its area`,
    figure: plane(shape(oblong(length, width), { tint: 'green', sides: [`${length} m`] })),
    right: t`四周的篱笆共长${(length + width) * 2}米 | The fence all round it is ${(length + width) * 2} m`,
    wrong: [
      t`对面的边也长${length}米 | The opposite side is ${length} m too`,
      t`四个角都是直角 | All its corners are right angles`,
      t`地里种了${width}种菜 | It grows ${width} kinds of vegetable`,
    ],
    steps: [
      {
        ask: t`知道了长，算面积还缺什么？ | You know the length. What else does the area need?`,
        answer: choice(t`宽 | The width`, t`另一条长 | The other length`, t`角的大小 | The size of the corners`),
        nudge: t`每行的格数知道了，还要知道什么？ | You know the squares in a row. What else must you know?`,
        pointer: lit(t`行数由这条边决定。 | This side sets the number of rows.`, 'shape.side:1'),
      },
    ],
    pointer: t`哪个条件能帮你算出那条边？ | Which fact lets you work out that side?`,
    explanation: t`由周长能求出宽是${width}米，面积就是${length} × ${width} = ${length * width}（平方米）。 | The perimeter gives a width of ${width} m, so the area is ${length} × ${width} = ${length * width} m².`,
  };
});

export const rectangleArea: MathsPoint = {
  id: 'rectangle-area',
  name: t`长方形和正方形的面积 | Area of rectangles and squares`,
  grade: 3,
  theme: 'shapesAndMeasuring',
  competencies: ['quantitySense', 'reasoning', 'modelAwareness'],
  prerequisites: ['area-and-units'],
  focuses: ['formula', 'problems'],
  keyTerms: ['长方形…面积', '正方形…面积', '长方形…平方', '正方形…平方', 'area of a rectangle', 'area of a square'],
  bigIdea: t`长告诉我们每行有几个面积单位，宽告诉我们有几行。长乘宽，就数出了全部。 | The length tells you the squares in a row, and the width tells you the rows. Multiply to count them all.`,
  commonQuestions: [
    faq(
      t`为什么用乘法？ | Why do I multiply?`,
      '乘, multiply',
      t`每行的方格一样多，求几行一共有多少，就用乘法。 | Every row holds the same number of squares, and multiplying counts equal rows.`,
    ),
    faq(
      t`单位为什么要带“平方”？ | Why is the unit "square"?`,
      '平方, 单位, unit',
      t`因为我们数的是一个个小正方形，不是一段段的长度。 | Because you are counting little squares, not lengths.`,
    ),
  ],
  explainBack: {
    ask: t`长、宽和面积有什么关系？为什么？ | How are length, width and area linked, and why?`,
    keyIdeas: [
      keyIdea(
        t`长是每行的格数，宽是行数，相乘就是面积。 | The length is the squares in a row and the width is the rows, so I multiply for the area.`,
        '每行, 行数, 乘, 几行, row, multipl, times',
        t`长和宽分别告诉你什么？ | What does each of the length and width tell you?`,
      ),
    ],
    weakReason: t`把四条边加起来就是面积。 | Adding the four sides gives the area.`,
  },
  generators: [
    onlyFor(['formula'], rowsOfSquares),
    onlyFor(['formula'], newLawn),
    onlyFor(['formula'], whatItCounts),
    onlyFor(['problems'], missingLength),
    onlyFor(['problems'], leftoverPaper),
    onlyFor(['problems'], whatIsMissing),
  ],
};
