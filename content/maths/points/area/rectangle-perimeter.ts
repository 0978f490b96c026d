import { choosePlan, findError, severalMethods } from '@/content/maths/frames';
import { columnCells, oblong, plane, scaled, shape, sized } from '@/content/maths/geometry';
import {
  amount,
  CHILDREN,
  choice,
  count,
  faq,
  keyIdea,
  lit,
  onlyFor,
  pairWhere,
  range,
  skill,
  story,
  t,
  trap,
  unitWord,
} from '@/content/maths/kit';
import type { MathsPoint, Misconception, Recipe, Working, Writer } from '@/content/maths/kit';
import { perimeterForArea, stopsAfterOneStep } from '@/content/maths/misconceptions';
import type { UnitId } from '@/shared/units';
import { halfWayRound, missesHiddenSides } from './rectangles';

const countsJoinedEdges: Misconception = {
  id: 'counts-joined-edges',
  name: t`把不在外圈的边也算上 | Counts edges that are not on the outside`,
  errorType: 'concept',
  ask: t`拼在里面或靠着墙的边，还需要围吗？ | Does an edge that is joined, or against a wall, still need to be counted?`,
  habit: t`直接套公式或把各块的周长相加；要先看清哪些边真的在外面一圈。 | A formula is used blindly, or the pieces' perimeters are added. Only edges really on the outside count.`,
};

const sides = ({ random, level }: Recipe) =>
  pairWhere(
    random,
    [level(7, 12, 24), level(12, 25, 50)],
    [level(3, 6, 12), level(8, 18, 35)],
    (a, b) => a > b + 1 && a !== 2 * b,
  );

const wayRound = skill('way-round', (recipe) => {
  const [length, drawnWidth] = sides(recipe);
  const width = recipe.random.chance(0.25) ? length : drawnWidth;
  const [name, sum] =
    width === length ? [t`正方形 | square`, `${length} × 4`] : [t`长方形 | rectangle`, `(${length} + ${width}) × 2`];
  return {
    prompt: t`这个${name}的周长是多少厘米？ | What is the perimeter of this ${name}?`,
    figure: plane(sized(length, width, 'cm')),
    answer: amount((length + width) * 2, 'cm'),
    routes: [sum, `${length} × 2 + ${width} × 2`],
    traps: [trap(missesHiddenSides, length + width), trap(perimeterForArea, length * width)],
    steps: [
      {
        ask: t`没有标数的两条边，合起来多长？ | How long are the two unmarked sides together?`,
        answer: amount(length + width, 'cm'),
        sum: `${length} + ${width}`,
        nudge: t`它们分别和哪条边一样长？ | Which side does each of them match?`,
        pointer: lit(t`看看这两条边的对边。 | Look at the sides opposite these.`, 'shape.side:2', 'shape.side:3'),
      },
      {
        ask: t`完整的一周是多长？ | How long is the whole way round?`,
        sum,
        nudge: t`刚才的两条边，走了一周的多少？ | How much of the way round were those two sides?`,
        pointer: lit(t`还有这两条边。 | There are these two sides as well.`, 'shape.side:0', 'shape.side:1'),
      },
    ],
    explanation: t`对边相等，四条边一共是${sum} = ${(length + width) * 2}（厘米）。 | Opposite sides are equal, so all four make ${sum} = ${(length + width) * 2} cm.`,
  };
});

const laps = story('laps', ({ random, level }) => {
  const [child, length, width, times] = [
    random.pick(CHILDREN),
    random.int(22, level(28, 40, 50)),
    random.int(12, 20),
    level(2, 3, random.int(3, 5)),
  ];
  const lap = (length + width) * 2;
  return {
    prompt: t`${child}沿着长方形球场的边跑了${times}圈。一共跑了多少米？ | ${child} runs ${times} laps round the edge of this rectangular court. How many metres is that?`,
    figure: plane(sized(length, width, 'm', { tint: 'green' })),
    answer: amount(lap * times, 'm'),
    routes: [`(${length} + ${width}) × 2 × ${times}`],
    traps: [trap(stopsAfterOneStep, lap), trap(missesHiddenSides, (length + width) * times)],
    steps: [
      {
        ask: t`跑一圈是多少米？ | How long is a single lap?`,
        answer: amount(lap, 'm'),
        sum: `(${length} + ${width}) × 2`,
        traps: [trap(missesHiddenSides, length + width)],
        nudge: t`一圈要跑过几条长、几条宽？ | How many lengths and widths are in a lap?`,
        pointer: lit(t`没标数的边也要跑。 | The unmarked sides are run too.`, 'shape.side:2', 'shape.side:3'),
      },
      {
        ask: t`${times}圈是多少米？ | How long are ${times} laps?`,
        sum: `${lap} × ${times}`,
        nudge: t`每一圈都一样长。 | Every lap is the same length.`,
        pointer: t`求${times}个${lap}是多少。 | Find ${times} lots of ${lap}.`,
      },
    ],
    explanation: t`一圈就是球场的周长${lap}米，${times}圈是${lap * times}米。 | A lap is the perimeter, ${lap} m, so ${times} laps are ${lap * times} m.`,
  };
});

const anotherWay = severalMethods('another-way', (recipe) => {
  const [length, width] = sides(recipe);
  return {
    scene: t`有人用${length} + ${width} + ${length} + ${width}求周长。 | Someone finds the perimeter as ${length} + ${width} + ${length} + ${width}.`,
    subject: t`这个长方形的周长 | this perimeter`,
    figure: plane(sized(length, width, 'cm')),
    right: recipe.random.pick([`(${length} + ${width}) × 2`, `${length} × 2 + ${width} × 2`]),
    wrong: [
      trap(missesHiddenSides, `${length} + ${width} × 2`),
      `${length} × 4`,
      trap(missesHiddenSides, `${length} × 2 + ${width}`),
    ],
    steps: [
      {
        ask: t`长和宽各要算几次？ | How often must the length and the width each be counted?`,
        answer: choice(t`各算两次 | Twice each`, t`各算一次 | Once each`, t`各算四次 | Four times each`),
        nudge: t`长方形有几条长、几条宽？ | How many lengths and widths has a rectangle?`,
        pointer: lit(t`绕一周，边走边数。 | Count them as you go round.`, 'shape'),
      },
    ],
    pointer: t`看看每个算式里，${length}和${width}各算了几次。 | See how often each calculation counts ${length}, and ${width}.`,
    explanation: t`两条长加两条宽，也就是两组“长加宽”，都是${(length + width) * 2}厘米。 | Two lengths and two widths are also two length-and-width pairs. Both ways give ${(length + width) * 2} cm.`,
  };
});

const missingWidth: Writer = (recipe) => {
  const [length, width] = sides(recipe);
  const perimeter = (length + width) * 2;
  return {
    prompt: t`这个长方形的周长是${perimeter}厘米。它的宽是多少厘米？ | This rectangle's perimeter is ${perimeter} cm. How wide is it?`,
    figure: plane(shape(oblong(length, width), { sides: [`${length} cm`, '?'] })),
    answer: amount(width, 'cm'),
    routes: [`${perimeter} ÷ 2 - ${length}`, `(${perimeter} - ${length} × 2) ÷ 2`],
    traps: [perimeter - length, perimeter - length * 2].map((left) =>
      trap(missesHiddenSides, left, t`周长里有几条长、几条宽？ | How many lengths and widths are in the perimeter?`),
    ),
    steps: [
      halfWayRound(perimeter, 'cm'),
      {
        ask: t`宽是多少？ | So what is the width?`,
        sum: `${length + width} - ${length}`,
        nudge: t`这半圈里，哪一段已经知道了？ | Which part of that half do you already know?`,
        pointer: lit(t`去掉这条长。 | Take this length away.`, 'shape.side:0'),
      },
    ],
    explanation: t`长加宽是周长的一半，宽是${perimeter} ÷ 2 - ${length} = ${width}（厘米）。 | A length and a width make half the perimeter, so the width is ${perimeter} ÷ 2 - ${length} = ${width} cm.`,
  };
};

const henRun = story('hen-run', ({ random, level }) => {
  const [length, width] = pairWhere(
    random,
    [7, level(10, 14, 18)],
    [3, level(5, 7, 9)],
    (a, b) => a > b + 1 && a !== b * 2,
  );
  const fence = length + width * 2;
  return {
    prompt: t`奶奶用${fence}米篱笆靠墙围了一个长方形鸡圈，靠墙的一边不围。鸡圈宽多少米？ | Grandma uses ${fence} m of fence for a rectangular hen run. The side against the wall needs none. How wide is the run?`,
    figure: plane(
      shape(oblong(length + 4, length / 6, [-2, width]), { tint: 'grey', name: 'wall', label: t`墙 | Wall` }),
      shape(oblong(length, width), { tint: 'green', sides: [`${length} m`, '?'] }),
    ),
    answer: amount(width, 'm'),
    routes: [`(${fence} - ${length}) ÷ 2`],
    traps: [trap(stopsAfterOneStep, width * 2), fence > length * 2 && trap(countsJoinedEdges, fence / 2 - length)],
    steps: [
      {
        ask: t`围完长边，还剩多少米篱笆？ | How much fence is left after the long side?`,
        answer: amount(width * 2, 'm'),
        sum: `${fence} - ${length}`,
        nudge: t`有几条长边要用篱笆？ | How many long sides need fence?`,
        pointer: lit(t`这一边有墙挡着。 | The wall closes this side.`, 'wall'),
      },
      {
        ask: t`每条宽是多少米？ | How long is each width?`,
        sum: `${width * 2} ÷ 2`,
        nudge: t`剩下的篱笆围了几条边？ | How many sides does the rest cover?`,
        pointer: lit(t`这两条边一样长。 | These sides are equal.`, 'shape.side:1', 'shape.side:3'),
      },
    ],
    explanation: t`篱笆只围一条长和两条宽：(${fence} - ${length}) ÷ 2 = ${width}（米）。 | The fence is a length and two widths: (${fence} - ${length}) ÷ 2 = ${width} m.`,
  };
});

function joined(columns: number, rows: number, side: number, unit: UnitId): Working {
  const [length, width] = [columns * side, rows * side];
  return {
    figure: plane(
      scaled(columnCells(range(columns).map(() => rows)), side).map((corner, index) =>
        shape(oblong(side, side, corner), { name: 'tile', sides: index ? [] : ['', '', '', `${side} ${unit}`] }),
      ),
      { polygon: oblong(length, width), name: 'shape' },
    ),
    answer: amount((length + width) * 2, unit),
    routes: [`(${side} × ${columns} + ${width}) × 2`],
    traps: [trap(countsJoinedEdges, side * 4 * columns * rows)],
    steps: [
      {
        ask: t`拼成的大图形，长是多少？ | How long is the big shape?`,
        answer: amount(length, unit),
        sum: `${side} × ${columns}`,
        nudge: t`它的长由几条小边接成？ | How many small sides make its length?`,
        pointer: lit(t`沿着这条边数。 | Count along this side.`, 'shape.side:0'),
      },
      {
        ask: t`再找出宽。外面一周有多长？ | Now find its width. How far is it round the outside?`,
        sum: `(${length} + ${width}) × 2`,
        nudge: t`拼在里面的边还算吗？ | Do the joined edges still count?`,
        pointer: lit(t`只算亮起来的这一圈。 | Count only the lit outline.`, 'shape'),
      },
    ],
    explanation: t`拼在里面的边不算。大图形的周长是(${length} + ${width}) × 2 = ${(length + width) * 2}（${unitWord(unit)}）。 | Joined edges do not count, so the perimeter is (${length} + ${width}) × 2 = ${count((length + width) * 2, unit)}.`,
  };
}

const joinSquares = skill('join-squares', ({ random, level }) => ({
  ...joined(random.int(level(2, 3, 3), level(3, 4, 5)), level(1, 1, 2), random.int(2, 7), 'cm'),
  prompt: t`图上标的是一个小正方形的边长。拼成的长方形，周长是多少厘米？ | The side of a small square is marked. What is the perimeter of the rectangle that the squares make?`,
}));

const partyTables = story('party-tables', ({ random, level }) => ({
  ...joined(random.int(2, level(3, 4, 5)), 1, random.int(6, 9), 'dm'),
  prompt: t`联欢会上，同学们把方桌这样拼在一起，四周围一圈彩带。彩带至少长多少分米？ | For a class party, square tables are pushed together like this. How many decimetres of ribbon go once round them?`,
}));

const photoWall = choosePlan('photo-wall', ({ random }) => {
  const photos = random.pick([12, 18, 24]);
  const layouts = random.shuffle([1, 2, 3]);
  return {
    prompt: t`把${photos}张边长1分米的正方形照片拼成长方形，四周贴花边。下面哪种拼法最省花边？ | You join ${photos} square photos, each 1 dm across, into a rectangle with a border round it. Which of these layouts needs least border?`,
    figure: plane(sized(1, 1, 'dm')),
    plans: layouts.map((rows) => ({
      name: t`拼成${rows}行 | ${rows} row(s)`,
      sum: `(${photos / rows} + ${rows}) × 2`,
      ask: t`拼成${rows}行，周长是多少分米？ | What is the perimeter with ${rows} row(s)?`,
      nudge: t`每行有几张？长和宽各是多少？ | How many are in a row? What are the length and width?`,
    })),
    counted: 'dm',
    best: 'least',
  };
});

export const rectanglePerimeter: MathsPoint = {
  id: 'rectangle-perimeter',
  name: t`长方形和正方形的周长 | Perimeter of rectangles and squares`,
  grade: 3,
  theme: 'shapesAndMeasuring',
  competencies: ['quantitySense', 'modelAwareness'],
  prerequisites: ['meaning-of-perimeter'],
  focuses: ['formula', 'missing-side', 'joined-squares'],
  keyTerms: [
    '篱笆',
    '长方形…周长',
    '正方形…周长',
    '长方形…一圈',
    '正方形…一圈',
    '长方形…四周',
    '正方形…四周',
    'perimeter of a rectangle',
    'perimeter of a square',
  ],
  bigIdea: t`长方形的一周是两条长和两条宽；正方形的一周是四条相等的边。 | The way round a rectangle is two lengths and two widths. The way round a square is four equal sides.`,
  commonQuestions: [
    faq(
      t`为什么要乘2？ | Why do I multiply by 2?`,
      '乘2, 乘二, by 2, double',
      t`一条长加一条宽只走了半圈，另外半圈和它一样长。 | A length and a width take you only halfway round, and the other half is the same.`,
    ),
    faq(
      t`为什么要加小括号？ | Why do I need the brackets?`,
      '括号, bracket',
      t`有了小括号，才会先把长和宽加起来，再一起乘。 | They make you add the length and width first, so that both get multiplied.`,
    ),
  ],
  explainBack: {
    ask: t`你算的这一圈，由哪些边组成？ | Which sides make up the way round?`,
    keyIdeas: [
      keyIdea(
        t`我找出外面有几条长、几条宽，对边是相等的。 | I found how many lengths and widths are on the outside, as opposite sides are equal.`,
        '两条, 对边, 宽, 四条, length, width, opposite, four sides',
        t`没有标数的边有多长？ | How long are the unmarked sides?`,
      ),
    ],
    weakReason: t`把看到的两个数加起来就行。 | I just add the two numbers that I can see.`,
  },
  misconceptions: [countsJoinedEdges, missesHiddenSides],
  generators: [
    onlyFor(['formula'], wayRound),
    onlyFor(['formula'], laps),
    onlyFor(['formula'], anotherWay),
    onlyFor(['missing-side'], skill('missing-width', missingWidth)),
    onlyFor(['missing-side'], henRun),
    onlyFor(['missing-side'], findError('check-width', missingWidth)),
    onlyFor(['joined-squares'], joinSquares),
    onlyFor(['joined-squares'], partyTables),
    onlyFor(['joined-squares'], photoWall),
  ],
};
