import { choosePlan, findError } from '@/content/maths/frames';
import { becoming } from '@/content/maths/geometry';
import {
  amount,
  CHILDREN,
  choice,
  count,
  faq,
  keyIdea,
  lit,
  oneOf,
  onlyFor,
  pairWhere,
  skill,
  story,
  t,
  trap,
} from '@/content/maths/kit';
import type { Figure, MathsPoint, Misconception, Writer } from '@/content/maths/kit';
import { ignoresUnits, wrongUnitRate } from '@/content/maths/misconceptions';
import type { ExplainBack } from '@/shared/item';
import { cuboidOf } from './measured-solids';
import type { Edges } from './measured-solids';

const wholeWaterAsObject: Misconception = {
  id: 'whole-water-as-object',
  name: t`把水的总体积当成物体的体积 | Takes all the water for the object`,
  errorType: 'concept',
  ask: t`放进去之前，里面是不是已经有水了？ | Was there water in the container before it went in?`,
  habit: t`用放入后的水深去算；物体的体积只等于上升的那部分水。 | The final depth is used. The object's volume equals only the part by which the water rose.`,
};

const litresHeld = skill('litres-held', ({ random, level }) => {
  const size: Edges = [random.int(4, level(5, 6, 8)) * 5, random.pick([10, 20]), random.int(2, 3) * 10];
  const volume = size[0] * size[1] * size[2];
  return {
    prompt: t`这是从水箱里面量得的尺寸。它能装多少升水？ | These are the inside measurements of a tank. How many litres does it hold?`,
    figure: { ...cuboidOf(size, 'cm'), water: 1 },
    answer: amount(volume / 1000, 'L'),
    routes: [`${size.join(' × ')} ÷ 1000`],
    traps: [trap(ignoresUnits, volume), trap(wrongUnitRate, volume / 100)],
    steps: [
      {
        ask: t`里面的空间是多少立方厘米？ | How many cubic centimetres is the space inside?`,
        answer: amount(volume, 'cm3'),
        sum: size.join(' × '),
        nudge: t`装满的水是什么形状？ | What shape is the water when it is full?`,
        pointer: lit(t`和求长方体的体积一样。 | It is just like the volume of a cuboid.`, 'length', 'width', 'height'),
      },
      {
        ask: t`1升和哪个体积相等？ | Which volume is the same as 1 litre?`,
        answer: oneOf([count(1, 'cm3'), count(100, 'cm3'), count(1000, 'cm3')], count(1000, 'cm3')),
        writes: '1 L = 1000 cm³',
        nudge: t`想想一大盒牛奶有多大。 | Think of a big carton of milk.`,
        pointer: t`1升水正好装满棱长10厘米的正方体。 | A litre just fills a cube with edges of 10 cm.`,
      },
      {
        ask: t`它能装多少升？ | So how many litres does it hold?`,
        sum: `${volume} ÷ 1000`,
        nudge: t`换成大单位，数会怎样变？ | With a bigger unit, what happens to the number?`,
        pointer: t`${volume}里有多少个1000？ | How many thousands are in ${volume}?`,
      },
    ],
    explanation: t`容积是${volume}立方厘米，也就是${volume}毫升，合${volume / 1000}升。 | It holds ${volume} cm³, which is ${volume} mL, or ${volume / 1000} L.`,
  };
});

const pourJuice = story('pour-juice', ({ random, level }) => {
  const [child, litres] = [random.pick(CHILDREN), random.pick(level([1, 2], [2, 3], [1.5, 2.5]))];
  const cup = random.pick([200, 250, 125].filter((size) => (litres * 1000) % size === 0));
  return {
    prompt: t`${child}把壶里的酸梅汤倒给同学，每杯${cup}毫升。能倒满几杯？ | ${child} pours this jug of plum juice into cups of ${cup} mL. How many cups does it fill?`,
    figure: { kind: 'jug', max: 3, step: 1, divisions: 2, value: litres, unit: 'L' },
    answer: (litres * 1000) / cup,
    routes: [`${litres} × 1000 ÷ ${cup}`],
    steps: [
      {
        ask: t`壶里有多少毫升？ | How many millilitres are in the jug?`,
        answer: amount(litres * 1000, 'mL'),
        sum: `${litres} × 1000`,
        traps: [trap(wrongUnitRate, litres * 100), trap(ignoresUnits, litres)],
        nudge: t`壶上的刻度用的是什么单位？ | What unit is the jug's scale in?`,
        pointer: lit(t`先读出升数，再换成毫升。 | Read the litres, then change them to millilitres.`, 'level'),
      },
      {
        ask: t`能倒满几杯？ | How many cups is that?`,
        sum: `${litres * 1000} ÷ ${cup}`,
        nudge: t`每倒一杯，少多少毫升？ | How much does each cup take?`,
        pointer: t`${litres * 1000}里有几个${cup}？ | How many times does ${cup} go into ${litres * 1000}?`,
      },
    ],
    explanation: t`${litres}升是${litres * 1000}毫升，能倒${(litres * 1000) / cup}杯。 | ${litres} L is ${litres * 1000} mL, which fills ${(litres * 1000) / cup} cups.`,
  };
});

const betterBuy = choosePlan('better-buy', ({ random }) => {
  const [cartons, size, litres] = [random.int(4, 8), random.pick([200, 250]), random.pick([1.25, 1.5])];
  return {
    prompt: t`两种包装的牛奶价钱相同。买哪种得到的牛奶多？ | These two packs of milk cost the same. Which gives you more milk?`,
    figure: {
      kind: 'table',
      rows: [
        [t`包装 | Pack`, t`净含量 | Contents`],
        [t`大瓶 | Bottle`, `${litres} L`],
        [t`小盒 | Cartons`, `${size} mL × ${cartons}`],
      ],
    },
    plans: [
      {
        name: t`大瓶 | The bottle`,
        sum: `${litres} × 1000`,
        ask: t`大瓶是多少毫升？ | How many millilitres are in the bottle?`,
        nudge: t`1升是多少毫升？ | How many millilitres make a litre?`,
      },
      {
        name: t`小盒 | The pack of cartons`,
        sum: `${size} × ${cartons}`,
        ask: t`小盒一共是多少毫升？ | How many millilitres are in all the cartons?`,
        nudge: t`每盒多少？有几盒？ | How much is in each, and how many are there?`,
      },
    ],
    counted: 'mL',
    best: 'most',
  };
});

const BY_THE_RISE: ExplainBack = {
  ask: t`为什么能用水量出它的体积？ | Why can water measure its volume?`,
  keyIdeas: [
    keyIdea(
      t`它占了水的位置，上升的那部分水就等于它的体积。 | It pushes water out of its way, so the rise in the water equals its volume.`,
      '上升, 升高, 排开, 挤, 占, rise, rose, push',
      t`水面为什么会变高？ | Why does the water level go up?`,
    ),
  ],
  weakReason: t`放进去以后，水变多了。 | Putting it in makes more water.`,
};

const stoneInJug: Writer = ({ random }) => {
  const [before, rise] = pairWhere(random, [3, 6], [1, 3], (a, b) => a !== b);
  const jug = (value: number, stone?: boolean): Figure => ({
    kind: 'jug',
    max: 500,
    step: 100,
    divisions: 2,
    value: value * 50,
    unit: 'mL',
    stone,
  });
  return {
    prompt: t`把一块石头完全浸入量杯，水面从左图升到右图。石头的体积是多少立方厘米？ | A stone is lowered right under the water, and the level rises as shown. What is the stone's volume in cubic centimetres?`,
    figure: becoming(jug(before), jug(before + rise, true)),
    answer: amount(rise * 50, 'cm3'),
    traps: [trap(wholeWaterAsObject, (before + rise) * 50)],
    steps: [
      {
        ask: t`右图的读数，表示什么的体积？ | What does the second reading measure?`,
        answer: choice(
          t`水和石头一共的 | The water and stone together`,
          trap(wholeWaterAsObject, t`只是石头的 | Only the stone`),
          t`只是水的 | Only the water`,
        ),
        nudge: t`没有加水，水面为什么升高了？ | No water was added. Why did the level rise?`,
        pointer: lit(t`现在水面以下有哪些东西？ | What is under the surface now?`, 'figure:1'),
      },
      {
        ask: t`1毫升就是1立方厘米。石头的体积是多少？ | 1 mL is 1 cm³. What is the stone's volume?`,
        sum: `${(before + rise) * 50} - ${before * 50}`,
        nudge: t`多出来的部分是谁占的？ | What takes up the extra space?`,
        pointer: lit(t`读出前后两个数，看相差多少。 | Read both levels, and find the difference.`, 'level'),
      },
    ],
    explanation: t`水面从${before * 50}毫升升到${(before + rise) * 50}毫升，多出的${rise * 50}立方厘米就是石头。 | The level goes from ${before * 50} mL to ${(before + rise) * 50} mL. The extra ${rise * 50} cm³ is the stone.`,
    explainBack: BY_THE_RISE,
  };
};

const rockery = story('rockery', ({ random, level }) => {
  const [child, length, width, depth, rise] = [
    random.pick(CHILDREN),
    random.int(3, 5) * 10,
    level(20, 20, 25),
    random.int(12, 18),
    random.int(2, 3),
  ];
  return {
    prompt: t`${child}把假山石完全浸入鱼缸（尺寸从里面量），水深从${depth}厘米变成${depth + rise}厘米。假山石的体积是多少？ | This tank is measured inside. ${child} sinks a rock right under the water, and the depth goes from ${depth} cm to ${depth + rise} cm. What is the rock's volume?`,
    figure: { ...cuboidOf([length, width, 25], 'cm', ''), water: depth / 25 },
    answer: amount(length * width * rise, 'cm3'),
    routes: [`${length} × ${width} × (${depth + rise} - ${depth})`],
    traps: [trap(wholeWaterAsObject, length * width * (depth + rise))],
    steps: [
      {
        ask: t`被石头挤上去的那层水有多厚？ | How thick is the layer of water that the rock pushes up?`,
        answer: amount(rise, 'cm'),
        sum: `${depth + rise} - ${depth}`,
        traps: [trap(wholeWaterAsObject, depth + rise)],
        nudge: t`哪一部分是放了石头才有的？ | Which part is there only because of the rock?`,
        pointer: t`比较前后两个水深。 | Compare the two depths.`,
      },
      {
        ask: t`这层水的体积就是石头的体积。是多少？ | That layer has the rock's volume. What is it?`,
        sum: `${length} × ${width} × ${rise}`,
        nudge: t`这层水是什么形状？ | What shape is that layer?`,
        pointer: lit(t`它的长和宽，与鱼缸的相同。 | It is as long and as wide as the tank.`, 'length', 'width'),
      },
    ],
    explanation: t`石头的体积等于上升的水：${length} × ${width} × ${rise} = ${length * width * rise}（立方厘米）。 | The rock equals the rise in the water: ${length} × ${width} × ${rise} = ${length * width * rise} cm³.`,
    explainBack: BY_THE_RISE,
  };
});

export const capacity: MathsPoint = {
  id: 'capacity',
  name: t`容积 | Capacity`,
  grade: 5,
  theme: 'shapesAndMeasuring',
  competencies: ['quantitySense', 'application'],
  prerequisites: ['cuboid-volume'],
  focuses: ['litres', 'displacement'],
  keyTerms: ['容积', '毫升', '多少升', '水面上升', '浸没', 'litres', 'capacity'],
  bigIdea: t`容器能容纳的体积叫容积。1升就是1立方分米，1毫升就是1立方厘米。 | Capacity is the volume that a container holds. A litre is a cubic decimetre, and a millilitre is a cubic centimetre.`,
  commonQuestions: [
    faq(
      t`容积和体积一样吗？ | Is capacity the same as volume?`,
      '一样, 区别, same, difference',
      t`算法相同，但容积要从里面量。容器有厚度，容积比它的体积小。 | They are worked out alike, but capacity is measured inside. The walls make it a little less.`,
    ),
    faq(
      t`会浮起来的东西怎么量？ | What if the object floats?`,
      '浮, float',
      t`用细针把它完全按进水里，再看水面升了多少。 | Push it right under with a thin pin, then see how far the water rises.`,
    ),
  ],
  explainBack: {
    ask: t`升、毫升和体积单位，你是怎么换的？ | How did you change between litres and other units?`,
    keyIdeas: [
      keyIdea(
        t`1升是1000毫升，也就是1000立方厘米。 | A litre is 1000 millilitres, which is 1000 cubic centimetres.`,
        '1000, 一千, 立方分米, thousand',
        t`1升里有多少毫升？ | How many millilitres are in a litre?`,
      ),
    ],
    weakReason: t`数不变，换个单位名字就行。 | I keep the number, and just rename the unit.`,
  },
  misconceptions: [wholeWaterAsObject],
  generators: [
    onlyFor(['litres'], litresHeld),
    onlyFor(['litres'], pourJuice),
    onlyFor(['litres'], betterBuy),
    onlyFor(['displacement'], skill('stone-in-jug', stoneInJug)),
    onlyFor(['displacement'], rockery),
    onlyFor(['displacement'], findError('check-stone', stoneInJug)),
  ],
};
