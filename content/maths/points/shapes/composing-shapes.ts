import {
  along,
  between,
  BRIGHT_TINTS,
  disc,
  foldLine,
  moved,
  oblong,
  plane,
  pts,
  shape,
  stroke,
} from '@/content/maths/geometry';
import {
  amount,
  CHILDREN,
  drawn,
  faq,
  keyIdea,
  lit,
  newType,
  nth,
  onlyFor,
  range,
  skill,
  story,
  t,
  trap,
} from '@/content/maths/kit';
import type { MathsPoint, Misconception } from '@/content/maths/kit';
import { stopsAfterOneStep } from '@/content/maths/misconceptions';
import type { Point, Tint } from '@/shared/figures';
import { cutApart, missingPiece, pushTogether } from './dissections';
import { ALL_FLATS, countingFlats, FLATS, mixesFlatShapes } from './flat-kinds';
import type { Flat } from './flat-kinds';
import { coverPiece, lostPiece, twinPiece } from './tangram';

const countsSharedStickTwice: Misconception = {
  id: 'counts-shared-stick-twice',
  name: t`公用的边数了两次 | Counts a shared side twice`,
  errorType: 'method',
  ask: t`两个图形挨着的地方，摆了几根小棒？ | Where two shapes touch, how many sticks are there?`,
  habit: t`按分开摆的根数去算；连着摆时，挨着的边可以公用。 | Sticks are counted as if the shapes stood apart. Joined shapes share a side.`,
};

const eachFoldAddsOne: Misconception = {
  id: 'each-fold-adds-one',
  name: t`以为每折一次多一块 | Thinks each fold adds a piece`,
  errorType: 'concept',
  ask: t`再对折的时候，是每一层都折过去了吗？ | When you fold again, does every layer fold over?`,
  habit: t`以为对折一次只多一层；其实每一层都变成了两层。 | A fold is thought to add a single layer. Every layer becomes two.`,
};

const stick = (from: Point, to: Point, name: string) =>
  stroke(between(from, to, 0.08), between(from, to, 0.92), { name, tint: 'green' });

const stickRow = story('stick-row', ({ random, level }) => {
  const [child, isSquare, shapes] = [random.pick(CHILDREN), random.chance(), level(2, 3, random.int(3, 4))];
  const { name, sides } = FLATS[isSquare ? 'square' : 'triangle'];
  const zigzag = (index: number): Point => [index / 2, (index % 2) * 0.87];
  const rungs = range(shapes + 1).map((at) => {
    const part = at % shapes === 0 ? 'outer' : 'shared';
    return isSquare ? stick([at, 0], [at, 1], part) : stick(zigzag(at), zigzag(at + 1), part);
  });
  const rails = range(shapes).flatMap((at) =>
    isSquare ? [0, 1].map((y) => stick([at, y], [at + 1, y], 'outer')) : stick(zigzag(at), zigzag(at + 2), 'outer'),
  );
  const used = rungs.length + rails.length;
  return {
    prompt: t`${child}用小棒连着摆了${shapes}个${name}。一共用了几根？ | ${child} makes ${shapes} joined ${name}s from sticks. How many sticks is that?`,
    figure: plane(rungs, rails),
    answer: amount(used, drawn('stick')),
    traps: [trap(countsSharedStickTwice, sides * shapes)],
    steps: [
      {
        ask: t`外面一圈有几根？ | How many sticks go round the outside?`,
        answer: used - shapes + 1,
        writes: t`外面${used - shapes + 1}根 | ${used - shapes + 1} round the outside`,
        nudge: t`记住你是从哪根开始数的。 | Remember which stick you started on.`,
        pointer: lit(t`点着亮起来的数。 | Touch and count the lit sticks.`, 'outer'),
      },
      {
        ask: t`加上里面的，一共几根？ | With those inside, how many are there in all?`,
        writes: t`一共${used}根 | ${used} sticks in all`,
        nudge: t`公用的小棒只数一次。 | Count a shared stick only once.`,
        pointer: lit(t`接着往下数。 | Count on with what is lit.`, 'shared'),
      },
    ],
    explanation: t`挨着的${name}公用一根小棒，所以只用了${used}根。 | Neighbouring ${name}s share a stick, so only ${used} are needed.`,
  };
});

const foldAndCut = story('fold-and-cut', ({ random, level }) => {
  const [child, folds, tint] = [random.pick(CHILDREN), level(2, 2, 3), random.pick(BRIGHT_TINTS)];
  const sheets = [oblong(4, 4), oblong(2, 4, [5.5, 0]), oblong(2, 2, [9, 0]), oblong(1, 2, [12.5, 0])];
  const creases = [foldLine([2, 0], [2, 4]), foldLine([5.5, 2], [7.5, 2]), foldLine([10, 0], [10, 2])];
  return {
    prompt: t`${child}把彩纸对折${folds}次，打开后沿折痕剪开。能剪出几张小卡片？ | ${child} folds a sheet in half ${folds === 2 ? 'twice' : `${folds} times`}, opens it and cuts along the creases. How many cards does that make?`,
    figure: plane(
      sheets.slice(0, folds + 1).map((sheet) => shape(sheet, { tint })),
      creases.slice(0, folds),
      range(folds).map((fold) => stroke([4.3 + fold * 3.5, 1], [5.2 + fold * 3.5, 1], { ends: 'arrow' })),
    ),
    answer: 2 ** folds,
    traps: [trap(eachFoldAddsOne, folds + 1)],
    steps: [
      {
        ask: t`对折${folds - 1}次后，纸有几层？ | How many layers are there after ${folds - 1} fold(s)?`,
        answer: 2 ** (folds - 1),
        writes: t`折${folds - 1}次：${2 ** (folds - 1)}层 | ${folds - 1} fold(s): ${2 ** (folds - 1)} layers`,
        nudge: t`拿一张纸，折一折。 | Try it with a piece of paper.`,
        pointer: lit(t`沿虚线折过去，纸就叠起来了。 | Folding on the dashed line lays paper on paper.`, 'fold'),
      },
      {
        ask: t`再对折，每层是一张卡片。一共几张？ | Fold again. Each layer is a card. How many cards?`,
        writes: t`一共${2 ** folds}张 | ${2 ** folds} cards`,
        nudge: t`每一层都被折了过去。 | Every layer gets folded over.`,
        pointer: t`上面有${2 ** (folds - 1)}层，下面也有这么多。 | There are ${2 ** (folds - 1)} layers on top, and as many underneath.`,
      },
    ],
    explanation: t`每对折一次，一层就变成两层。折${folds}次有${2 ** folds}层，能剪出${2 ** folds}张。 | Each fold doubles the layers. ${folds} folds give ${2 ** folds} layers, so ${2 ** folds} cards.`,
  };
});

const part = (kind: Flat, outline: Point[], tint: Tint) => shape(outline, { name: kind, tint });
const PICTURES = [
  {
    name: t`火车图 | train picture`,
    draw: (size: number) => [
      part('triangle', pts`-0.2,0 -0.2,1.4 -1.6,0`, 'red'),
      part('triangle', pts`0.8,1.4 1.3,2.4 0.3,2.4`, 'green'),
      ...range(size).flatMap((car) => [
        part('rectangle', oblong(2.8, 1.4, [car * 3, 0]), nth(BRIGHT_TINTS, car)),
        ...[0.7, 2.1].map((x) => disc([car * 3 + x, -0.45], 0.45, { tint: 'purple' })),
      ]),
    ],
  },
  {
    name: t`树林图 | picture of trees`,
    draw: (size: number) => [
      disc([-1.2, 4], 0.7, { tint: 'red' }),
      ...range(size).flatMap((tree) => [
        part('rectangle', oblong(0.6, 1.3, [tree * 3 + 1, 0]), 'purple'),
        ...[1.3, 2.7].map((y) => part('triangle', moved(pts`0,0 2.6,0 1.3,1.4`, [tree * 3, y]), 'green')),
      ]),
    ],
  },
  {
    name: t`小鱼图 | fish picture`,
    draw: (size: number) =>
      range(size).flatMap((fish) => {
        const at: Point = [fish * 3, (fish % 2) * 2];
        return [
          disc(at, 0.8),
          part('triangle', moved(pts`0.8,0 1.8,-0.7 1.8,0.7`, at), 'red'),
          disc(along(at, [-1, 1.1]), 0.3, { tint: 'green' }),
        ];
      }),
  },
];

const countInPicture = skill('count-in-picture', ({ random, level }) => {
  const { name, draw } = random.pick(PICTURES);
  const items = draw(random.int(level(2, 2, 3), level(3, 4, 4)));
  const numberOf = (kind: Flat) => items.filter((item) => item.name === kind).length;
  const kind = random.pick(ALL_FLATS.filter((flat) => numberOf(flat) > 1));
  return {
    ...countingFlats(kind, numberOf(kind)),
    prompt: t`这幅${name}用了几个${FLATS[kind].name}？ | How many ${FLATS[kind].name}s are in this ${name}?`,
    figure: plane(items),
  };
});

const mendWall = story('mend-wall', ({ random, level }) => {
  const [upper, lower, start] = [random.int(2, level(2, 3, 4)), random.int(level(1, 2, 3), level(3, 4, 4)), 1];
  const row = (y: number, gap: number) =>
    range(6)
      .filter((x) => x < start || x >= start + gap)
      .map((x) => shape(oblong(2, 1, [x * 2 + (y % 2), y]), { tint: 'red', name: `row${y}` }));
  return {
    prompt: t`帮爷爷补墙。墙中间的洞里缺了几块砖？ | Grandpa needs help to mend a wall. How many bricks are missing from the hole?`,
    figure: plane(row(0, 0), row(1, lower), row(2, upper), row(3, 0)),
    answer: upper + lower,
    traps: [trap(stopsAfterOneStep, upper)],
    steps: [
      {
        ask: t`洞的上面一层缺几块？ | How many are missing from the upper row of the hole?`,
        answer: upper,
        writes: t`上层缺${upper}块 | ${upper} missing above`,
        nudge: t`隔一层的砖，摆法是一样的。 | Every other row is laid the same way.`,
        pointer: lit(t`对着最下面这层比一比。 | Compare it with the bottom row.`, 'row0', 'row2'),
      },
      {
        ask: t`洞的下面一层缺几块？ | How many are missing from the lower row?`,
        answer: lower,
        writes: t`下层缺${lower}块 | ${lower} missing below`,
        nudge: t`用手指把砖缝画出来。 | Draw the missing joins with your finger.`,
        pointer: lit(t`对着最上面这层比一比。 | Compare it with the top row.`, 'row1', 'row3'),
      },
      {
        ask: t`一共缺几块？ | How many are missing in all?`,
        sum: `${upper} + ${lower}`,
        nudge: t`每层都要补好。 | Both rows need mending.`,
        pointer: t`把刚才数的合起来。 | Put your two counts together.`,
      },
    ],
    explanation: t`一层一层地补：上层${upper}块，下层${lower}块，一共${upper + lower}块。 | Go row by row: ${upper} above and ${lower} below make ${upper + lower}.`,
  };
});

export const composingShapes: MathsPoint = {
  id: 'composing-shapes',
  name: t`图形的拼组 | Making and cutting shapes`,
  grade: 1,
  theme: 'shapesAndMeasuring',
  competencies: ['spatialSense', 'creativity'],
  prerequisites: ['flat-shapes'],
  focuses: ['joining', 'cutting', 'pictures', 'tangram', 'tangram-making'],
  keyTerms: ['七巧板', '缺了', '拼一拼', 'tangram'],
  bigIdea: t`小图形能拼成大图形，大图形也能分成小图形。 | Small shapes join to make big shapes, and big shapes split into small ones.`,
  commonQuestions: [
    faq(
      t`什么是七巧板？ | What is a tangram?`,
      '七巧板, tangram',
      t`它是我国古老的拼图，用七块板能拼出许多图案。 | It is an old Chinese puzzle. Its seven pieces make all sorts of pictures.`,
    ),
    faq(
      t`怎样才能拼得上？ | How do I make pieces fit?`,
      '拼得上, 怎么拼, fit',
      t`找一样长的边，把它们贴在一起。 | Find edges of the same length, and put them together.`,
    ),
  ],
  explainBack: {
    ask: t`你是怎么看出来的？ | How did you work it out?`,
    keyIdeas: [
      keyIdea(
        t`我一块一块地看，数一数、比一比它们的边。 | I looked at each piece, and counted and compared the sides.`,
        '边, 一块, 一层, 数, 比, piece, side, count, layer, row',
        t`你先看的是哪里？ | What did you look at first?`,
      ),
    ],
    weakReason: t`我看哪个颜色最好看。 | I went by the nicest colour.`,
  },
  misconceptions: [countsSharedStickTwice, eachFoldAddsOne, mixesFlatShapes],
  generators: [
    onlyFor(['joining', 'tangram-making'], pushTogether),
    onlyFor(['joining'], stickRow),
    onlyFor(['cutting'], cutApart),
    onlyFor(['cutting'], foldAndCut),
    onlyFor(['pictures'], countInPicture),
    onlyFor(['pictures'], mendWall),
    onlyFor(['tangram'], twinPiece),
    onlyFor(['tangram'], lostPiece),
    onlyFor(['tangram'], newType('handsOn', 'cover-piece', coverPiece)),
    onlyFor(['tangram-making'], story('copy-piece', coverPiece)),
    onlyFor(['joining', 'cutting', 'pictures', 'tangram-making'], missingPiece),
  ],
};
