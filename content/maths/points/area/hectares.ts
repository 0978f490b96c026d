import { quantitySense } from '@/content/maths/frames';
import { oblong, plane, shape, sized } from '@/content/maths/geometry';
import { amount, count, faq, keyIdea, lit, nth, oneOf, skill, story, t, trap } from '@/content/maths/kit';
import type { MathsPoint } from '@/content/maths/kit';
import { convertUnits, measure, rateStep } from '@/content/maths/methods';
import { ignoresUnits, wrongUnitRate } from '@/content/maths/misconceptions';
import { guessesUnit } from '@/content/maths/points/measures/sensible-units';

const HECTARE = plane(sized(100, 100, 'm', { tint: 'green', label: t`1公顷 | 1 hectare` }));
const SQUARE_KILOMETRE = plane(
  sized(1000, 1000, 'm', { label: '1 km²' }),
  shape(oblong(100, 100, [100, 100]), { tint: 'green', name: 'hectare' }),
);

const convert = skill('convert', ({ random, level }) => {
  const value = random.int(2, level(6, 12, 45));
  const [large, small, rate, figure] = random.pick([
    ['hectare', 'm2', 10000, HECTARE],
    ['km2', 'hectare', 100, SQUARE_KILOMETRE],
  ] as const);
  return {
    ...(random.chance()
      ? convertUnits([measure(value, large)], small)
      : convertUnits([measure(value * rate, small)], large)),
    figure,
  };
});

const riceField = story('rice-field', ({ random, level }) => {
  const [length, width] = [random.int(2, 4) * 200, random.pick(level([200, 300], [200, 300], [150, 250, 350]))];
  const hectares = (length * width) / 10000;
  return {
    prompt: t`村里有一块长方形稻田。它的面积是多少公顷？ | A village has this rectangular rice field. How many hectares is it?`,
    figure: plane(sized(length, width, 'm', { tint: 'green' })),
    answer: amount(hectares, 'hectare'),
    routes: [`${length} × ${width} ÷ 10000`],
    traps: [trap(wrongUnitRate, hectares * 100), trap(ignoresUnits, length * width)],
    steps: [
      {
        ask: t`稻田是多少平方米？ | How many square metres is the field?`,
        answer: amount(length * width, 'm2'),
        sum: `${length} × ${width}`,
        nudge: t`长和宽的单位是什么？ | What unit are the sides in?`,
        pointer: lit(
          t`先乘0前面的数，再添上所有的0。 | Multiply without the end zeros, then put them all back.`,
          'shape.side:0',
          'shape.side:1',
        ),
      },
      {
        ...rateStep('hectare', 'm2'),
        pointer: t`边长100米的正方形，面积是1公顷。 | A square with sides of 100 m is a hectare.`,
      },
      {
        ask: t`稻田是多少公顷？ | How many hectares is the field?`,
        sum: `${length * width} ÷ 10000`,
        nudge: t`单位变大，数会怎样变？ | With a bigger unit, what happens to the number?`,
        pointer: t`${length * width}里有几个10000？ | How many lots of 10000 are in ${length * width}?`,
      },
    ],
    explanation: t`${length} × ${width} = ${length * width}（平方米），每10000平方米是1公顷，共${hectares}公顷。 | ${length} × ${width} = ${length * width} m². Each 10000 m² is a hectare, so that is ${hectares} hectares.`,
  };
});

const PLACES = [
  [t`北京故宫 | the Forbidden City`, 72, 1],
  [t`北京北海公园 | Beihai Park in Beijing`, 68, 1],
  [t`一所小学的校园 | a primary school's grounds`, 2, 1],
  [t`一个篮球场 | a basketball court`, 420, 0],
  [t`一间教室 | a classroom`, 56, 0],
  [t`北京市 | the whole of Beijing`, 16410, 2],
  [t`太湖 | Lake Tai`, 2400, 2],
] as const;
const SCALES = [
  { unit: 'm2', walk: t`几步到几十步 | A few dozen steps at most` },
  { unit: 'hectare', walk: t`几分钟到十几分钟 | Several minutes` },
  { unit: 'km2', walk: t`一整天也走不完 | More than a whole day` },
] as const;

const howBig = quantitySense('how-big', ({ random }) => {
  const [place, value, rank] = random.pick(PLACES);
  const { unit, walk } = nth(SCALES, rank);
  return {
    scene: t`估一估${place}的面积。 | Think about the area of ${place}.`,
    figure: HECTARE,
    right: count(value, unit),
    wrong: SCALES.map((scale) => trap(guessesUnit, count(value, scale.unit))),
    steps: [
      {
        ask: t`从它的一头走到另一头，大约要走多久？ | About how long a walk is it from end to end?`,
        answer: oneOf(
          SCALES.map((scale) => scale.walk),
          walk,
        ),
        nudge: t`想象你就站在那里。 | Imagine standing there.`,
        pointer: lit(
          t`走完图中的这条边，大约要一分半钟。 | Walking this side takes about a minute and a half.`,
          'shape.side:0',
        ),
      },
    ],
    pointer: t`和图中的正方形比；100个这么大才是1平方千米。 | Compare it with this square. It takes 100 of them to make 1 km².`,
    explanation: t`房间、球场用平方米，校园、公园用公顷，城市、大湖用平方千米。${place}约${count(value, unit)}。 | Rooms suit square metres, grounds suit hectares, and cities suit square kilometres. ${place} is about ${count(value, unit)}.`,
  };
});

export const hectares: MathsPoint = {
  id: 'hectares',
  name: t`公顷和平方千米 | Hectares and square kilometres`,
  grade: 5,
  theme: 'shapesAndMeasuring',
  competencies: ['quantitySense', 'application'],
  prerequisites: ['converting-area-units'],
  keyTerms: ['公顷', '平方千米', 'hectare', 'square kilometre'],
  bigIdea: t`边长100米的正方形是1公顷，边长1000米的正方形是1平方千米。它们用来量很大的土地。 | A square with sides of 100 m is a hectare, and one with sides of 1000 m is a square kilometre. They measure land.`,
  commonQuestions: [
    faq(
      t`1公顷有多大？ | How big is a hectare?`,
      '多大, how big',
      t`和标准跑道围起来的那一片差不多大。 | It is about the area inside a full-size running track.`,
    ),
    faq(
      t`进率记不住怎么办？ | What if I forget the rate?`,
      '记不住, 忘, forget',
      t`想想那个正方形的边长，用边长乘边长算出来。 | Picture the square, and multiply its side by itself.`,
    ),
  ],
  explainBack: {
    ask: t`这些大单位之间，你是怎么换算的？ | How did you change between these big units?`,
    keyIdeas: [
      keyIdea(
        t`1公顷是10000平方米，100公顷是1平方千米。 | A hectare is 10000 square metres, and 100 hectares make a square kilometre.`,
        '100, 一万, 一百, thousand, hundred',
        t`那个正方形的边长是多少？ | How long is a side of that square?`,
      ),
    ],
    weakReason: t`相邻的面积单位，进率都一样。 | Every pair of area units has the same rate.`,
  },
  misconceptions: [guessesUnit],
  generators: [convert, riceField, howBig],
};
