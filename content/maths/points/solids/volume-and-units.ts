import { explainFigure, findError } from '@/content/maths/frames';
import { sideBySide } from '@/content/maths/geometry';
import {
  amount,
  capital,
  CHILDREN,
  count,
  faq,
  keyIdea,
  lit,
  newType,
  nth,
  oneOf,
  onlyFor,
  range,
  skill,
  story,
  t,
  total,
  trap,
} from '@/content/maths/kit';
import type { Bilingual, Figure, MathsPoint, Misconception, StepSketch, Writer } from '@/content/maths/kit';
import { convertUnits, measure, rateStep } from '@/content/maths/methods';
import { stopsAfterOneStep, wrongUnitRate } from '@/content/maths/misconceptions';
import { guessesUnit } from '@/content/maths/points/measures/sensible-units';
import type { UnitId } from '@/shared/units';
import { surfaceForVolume } from './measured-solids';
import { countingCubes, missesCubesUnderneath, twoRowModel } from './random-models';

const shapeChangesVolume: Misconception = {
  id: 'shape-changes-volume',
  name: t`以为形状变了体积就变 | Thinks a new shape means a new volume`,
  errorType: 'concept',
  ask: t`重新摆的时候，有没有添上或拿走积木？ | Was any cube added or taken away?`,
  habit: t`看到变高或变长就以为体积变大；用的材料没变，体积就不变。 | Taller or longer is taken to mean more volume. The same material takes up the same space.`,
};

const countVolume = skill('count-volume', ({ random, level }) => ({
  ...countingCubes(twoRowModel(random, level(2, 3, 4)), 'cm3'),
  prompt: t`每个小正方体是1立方厘米。这个物体的体积是多少？ | Each cube is 1 cm³. What is the volume of this model?`,
}));

const fillTheBox = story('fill-the-box', ({ random, level, focus }) => {
  const [child, length, width, height] = [
    random.pick(CHILDREN),
    random.int(3, level(3, 4, 5)),
    random.int(2, 3),
    random.int(2, level(2, 3, 4)),
  ];
  const heights = range(width).map((row) =>
    range(length).map((column) => (row + column === 0 ? height : Number(row * column === 0))),
  );
  const hasUnits = focus === 'units';
  return {
    prompt: hasUnits
      ? t`${child}沿纸箱的长、宽、高，正好摆下这些1立方分米的方块。纸箱里的空间是多少立方分米？ | These cubes of 1 dm³ just fit along the length, width and height of ${child}'s carton. How much space is inside it?`
      : t`${child}沿盒子的长、宽、高，正好摆下这些方块。装满整个盒子，一共要多少个？ | These cubes just fit along the length, width and height of ${child}'s box. How many fill the whole box?`,
    figure: { kind: 'cubes', heights },
    answer: amount(length * width * height, hasUnits ? 'dm3' : undefined),
    routes: [`${length} × ${width} × ${height}`],
    traps: [trap(stopsAfterOneStep, length * width)],
    steps: [
      {
        ask: t`铺满最下面一层，要几个？ | How many cubes would fill the bottom layer?`,
        answer: length * width,
        sum: `${length} × ${width}`,
        nudge: t`每排几个？有几排？ | How many in a row, and how many rows?`,
        pointer: lit(t`墙角那块，横着、竖着数都要算上。 | The corner cube counts in both directions.`, 'layer:0'),
      },
      {
        ask: t`装满一共是多少？ | How many fill it completely?`,
        sum: `${length * width} × ${height}`,
        nudge: t`能装这样的几层？ | How many such layers fit?`,
        pointer: lit(t`这一摞有多高，就有几层。 | This stack shows the number of layers.`, 'stack:0,0'),
      },
    ],
    solvedFigure: { kind: 'solid', solid: 'cuboid', size: [length, width, height], ruled: true },
    explanation: t`每层${length * width}个，有${height}层，共${length * width * height}个。 | There are ${height} layers of ${length * width}, which makes ${length * width * height}.`,
  };
});

const rebuilt = newType('guessAndTest', 'rebuilt', ({ random }) => {
  const heights = random.until(
    () => twoRowModel(random, 3),
    (model) => total(model.flat()) > 5,
  );
  const [cubes, tall] = [total(heights.flat()), random.int(3, 4)];
  const verdicts = [t`左边的大 | The left`, t`一样大 | They are equal`, t`右边的大 | The right`];
  const counting = (side: Bilingual, found: number, index: number): StepSketch => ({
    ask: t`${side}用了几个小正方体？ | How many cubes are in the ${side} model?`,
    answer: found,
    writes: t`${side}：${found}个 | The ${side}: ${found}`,
    nudge: t`压在下面的也占空间。 | Cubes underneath take up space too.`,
    pointer: lit(t`一摞一摞地数。 | Count stack by stack.`, `figure:${index}`),
  });
  return {
    prompt: t`两个物体用同样的小正方体搭成。猜一猜，哪个的体积大？ | Both models are made of identical cubes. Make a guess: which has the greater volume?`,
    figure: sideBySide({ kind: 'cubes', heights }, { kind: 'cubes', heights: [[tall, tall]] }),
    answer: oneOf(verdicts, nth(verdicts, Math.sign(tall * 2 - cubes) + 1)),
    traps: [
      trap(shapeChangesVolume, nth(verdicts, 2), t`高一些，占的空间就一定多吗？ | Does taller always mean more space?`),
    ],
    steps: [
      counting(t`左边 | left`, cubes, 0),
      counting(t`右边 | right`, tall * 2, 1),
      {
        ask: t`哪个占的空间大？ | Which takes up more space?`,
        nudge: t`每个小正方体占的空间相同。 | Every cube takes up the same space.`,
        pointer: t`比较它们的个数。 | Compare the two counts.`,
      },
    ],
    explanation: t`体积和形状无关，只看用了多少个：左边${cubes}个，右边${tall * 2}个。 | Volume depends on the number of cubes, and not on the shape: ${cubes} on the left, and ${tall * 2} on the right.`,
  };
});

const UNITS = [
  { unit: 'cm3', like: t`一颗小骰子 | a small dice` },
  { unit: 'dm3', like: t`一个粉笔盒 | a box of chalk` },
  { unit: 'm3', like: t`装洗衣机的大纸箱 | a washing machine's carton` },
] as const;
const OBJECTS = [
  [t`一块橡皮 | a rubber`, 6, 0],
  [t`一颗草莓 | a strawberry`, 15, 0],
  [t`一部手机 | a mobile phone`, 90, 0],
  [t`一个鸡蛋 | an egg`, 50, 0],
  [t`一台微波炉 | a microwave oven`, 45, 1],
  [t`一个鞋盒 | a shoe box`, 7, 1],
  [t`一个行李箱 | a suitcase`, 60, 1],
  [t`一个集装箱 | a shipping container`, 38, 2],
  [t`一个大衣柜 | a big wardrobe`, 2, 2],
] as const;

const suitableUnit: Writer = ({ random }) => {
  const [object, value, rank] = random.pick(OBJECTS);
  const { unit, like } = nth(UNITS, rank);
  return {
    prompt: t`${object}的体积大约是多少？ | About what is the volume of ${object}?`,
    answer: oneOf(
      UNITS.map((other) => count(value, other.unit)),
      count(value, unit),
    ),
    traps: UNITS.map((other) => trap(guessesUnit, count(value, other.unit))),
    steps: [
      {
        ask: t`${object}，大约有${value}个什么那么大？ | ${object} is about as big as ${value} of which of these?`,
        answer: oneOf(
          UNITS.map((other) => capital(other.like)),
          capital(like),
        ),
        nudge: t`先用手比画它的大小。 | Show its size with your hands first.`,
        pointer: t`想象把${value}个堆在一起，和它比一比。 | Imagine ${value} of each in a heap beside it.`,
      },
      {
        ask: t`那个东西接近哪个体积单位？选出答案。 | Which unit of volume is that close to? Choose the volume.`,
        figure: { kind: 'solid', solid: 'cube', labels: { length: t`棱长是1 | Edge: 1 unit` } },
        nudge: t`把它看成正方体，棱长大约是多少？ | Seen as a cube, about how long is its edge?`,
        pointer: lit(t`这条棱是1厘米、1分米，还是1米？ | Would this edge be 1 cm, 1 dm or 1 m?`, 'length'),
      },
    ],
    explanation: t`${like}大约是${count(1, unit)}，${object}约有${value}个那么大。 | ${like} is about ${count(1, unit)}, and ${object} is about ${value} times that.`,
  };
};

const PAIRS = [
  { large: 'dm3', small: 'cm3', edge: 'dm' },
  { large: 'm3', small: 'dm3', edge: 'm' },
] as const;

const thousandCube = (edge: UnitId): Figure => ({
  kind: 'solid',
  solid: 'cube',
  size: [10, 10, 10],
  ruled: true,
  labels: { length: `1 ${edge}` },
});

const convert = skill('convert', ({ random, level }) => {
  const [{ large, small, edge }, thousandths] = [random.pick(PAIRS), random.int(2, 9) * level(1000, 500, 150)];
  return {
    ...(random.chance()
      ? convertUnits([measure(thousandths / 1000, large)], small)
      : convertUnits([measure(thousandths, small)], large)),
    figure: thousandCube(edge),
  };
});

const sandpit = story('sandpit', ({ random, level }) => {
  const [volume, barrow] = [random.pick(level([2, 3, 4], [3, 5, 6], [1.2, 2.4, 3.6])), random.pick([40, 50])];
  const small = Math.round(volume * 1000);
  return {
    prompt: t`学校的沙坑要填${volume}立方米沙子。小推车每次运${barrow}立方分米，要运多少次？ | A school sandpit needs ${volume} m³ of sand. A barrow carries ${barrow} dm³. How many loads does it take?`,
    figure: thousandCube('m'),
    answer: small / barrow,
    routes: [`${volume} × 1000 ÷ ${barrow}`],
    traps: [trap(wrongUnitRate, small / barrow / 10)],
    steps: [
      rateStep('m3', 'dm3'),
      {
        ask: t`统一单位以后，算算要运多少次。 | With both in the same unit, how many loads is it?`,
        sum: `${volume} × 1000 ÷ ${barrow}`,
        nudge: t`沙子一共是多少立方分米？ | How many cubic decimetres of sand are there?`,
        pointer: t`看${small}里有多少个${barrow}。 | See how many times ${barrow} goes into ${small}.`,
      },
    ],
    explanation: t`${volume}立方米是${small}立方分米，${small} ÷ ${barrow} = ${small / barrow}（次）。 | ${volume} m³ is ${small} dm³, and ${small} ÷ ${barrow} = ${small / barrow}.`,
  };
});

const whyAThousand = explainFigure('why-a-thousand', ({ random }) => {
  const { large, small, edge } = random.pick(PAIRS);
  return {
    scene: t`棱长只是10倍，${count(1, large)}却等于${count(1000, small)}。 | The edge is only 10 times as long, yet ${count(1, large)} is ${count(1000, small)}.`,
    figure: thousandCube(edge),
    right: t`长、宽、高三个方向都是10倍 | It is 10 times as long, as wide and as high`,
    wrong: [
      trap(surfaceForVolume, t`正方体有6个面 | A cube has 6 faces`),
      t`所有单位的进率都是1000 | All units go up in thousands`,
    ],
    steps: [
      {
        ask: t`只看最上面一层，有多少个小正方体？ | How many small cubes are in just the top layer?`,
        answer: 100,
        sum: '10 × 10',
        nudge: t`每排几个？有几排？ | How many in a row, and how many rows?`,
        pointer: lit(t`这个面上每一格下面都有一个。 | There is a cube under each square of this face.`, 'face:top'),
      },
    ],
    pointer: lit(t`这样的一层，一共叠了几层？ | How many such layers are stacked up?`, 'height'),
    explanation: t`每排10个，每层10排，共10层：10 × 10 × 10 = 1000。 | There are 10 in a row, 10 rows and 10 layers: 10 × 10 × 10 = 1000.`,
  };
});

export const volumeAndUnits: MathsPoint = {
  id: 'volume-and-units',
  name: t`体积和体积单位 | Volume and its units`,
  grade: 5,
  theme: 'shapesAndMeasuring',
  competencies: ['quantitySense', 'spatialSense'],
  prerequisites: ['cuboids-and-cubes'],
  focuses: ['meaning', 'units', 'converting'],
  keyTerms: ['体积单位', '立方分米=', '立方米=', '立方厘米=', '体积约', 'unit of volume'],
  bigIdea: t`物体所占空间的大小叫体积。量体积，就是数里面有多少个单位正方体。 | Volume is the space that something takes up. To measure it, count the unit cubes that would fill it.`,
  commonQuestions: [
    faq(
      t`体积和面积有什么不同？ | How is volume different from area?`,
      '面积, area',
      t`面积是平平的一片，用正方形量；体积有厚度，用正方体量。 | Area is flat, and is measured in squares. Volume has depth, and is measured in cubes.`,
    ),
    faq(
      t`重的东西体积就大吗？ | Does heavier mean more volume?`,
      '重, heav',
      t`不一定。一个大气球很轻，一小块铁却很重。 | No. A big balloon is light, and a small lump of iron is heavy.`,
    ),
  ],
  explainBack: {
    ask: t`你是怎么想体积的大小的？ | How did you think about the volume?`,
    keyIdeas: [
      keyIdea(
        t`我想它里面能放多少个单位正方体，一层一层地数。 | I thought how many unit cubes fit inside, layer by layer.`,
        '正方体, 层, 方块, 1000, 多少个, cube, layer',
        t`你是用什么去量它的？ | What did you measure it with?`,
      ),
    ],
    weakReason: t`越高的东西，体积就越大。 | The taller something is, the more volume it has.`,
  },
  misconceptions: [shapeChangesVolume, guessesUnit, surfaceForVolume, missesCubesUnderneath],
  generators: [
    onlyFor(['meaning'], countVolume),
    onlyFor(['meaning', 'units'], fillTheBox),
    onlyFor(['meaning'], rebuilt),
    onlyFor(['units'], skill('suitable-unit', suitableUnit)),
    onlyFor(['units'], findError('check-unit', suitableUnit)),
    onlyFor(['converting'], convert),
    onlyFor(['converting'], sandpit),
    onlyFor(['converting'], whyAThousand),
  ],
};
