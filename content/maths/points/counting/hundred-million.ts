import {
  amount,
  CHILDREN,
  count,
  faq,
  howMany,
  keyIdea,
  newType,
  noun,
  sentences,
  signBetween,
  skill,
  story,
  t,
  trap,
  unitWord,
  whether,
} from '@/content/maths/kit';
import type { Bilingual, Counted, Figure, MathsPoint, Noun, Recipe, StepSketch } from '@/content/maths/kit';
import { ignoresUnits } from '@/content/maths/misconceptions';
import { miscountsZeros } from './misconceptions';

type Unit = Exclude<Counted, Noun>;

/** `sample` of the item measure `size` small units, and `rate` small units make a large one. */
interface Experiment {
  item: Noun;
  sample: number;
  sizes: number[];
  small: Unit;
  large: Unit;
  rate: number;
  verb: Bilingual;
}

const HUNDRED_MILLION = 1e8;
const HEIGHT = { small: 'cm', large: 'm', rate: 100, verb: t`摞起来大约高 | stack up to about` } as const;
const MASS = { small: 'g', large: 'kg', rate: 1000, verb: t`大约重 | weigh about` } as const;

const STACKS: Experiment[] = [
  { ...HEIGHT, item: noun('张', '纸', 'sheet'), sample: 100, sizes: [1] },
  { ...HEIGHT, item: noun('枚', '硬币', 'coin'), sample: 10, sizes: [2] },
  { ...HEIGHT, item: noun('本', '练习本', 'exercise book'), sample: 10, sizes: [3, 4, 5] },
];

const EVERYDAY: Experiment[] = [
  { ...MASS, item: noun('粒', '大米', 'grain of rice', 'grains of rice'), sample: 100, sizes: [2, 3] },
  {
    item: noun('滴', '水', 'drop of water', 'drops of water'),
    sample: 100,
    sizes: [4, 5],
    small: 'mL',
    large: 'L',
    rate: 1000,
    verb: t`大约有 | come to about`,
  },
  {
    item: noun('步', '', 'step'),
    sample: 10,
    sizes: [5, 6],
    small: 'm',
    large: 'km',
    rate: 1000,
    verb: t`大约能走 | take you about`,
  },
];

function experiment({ random, focus }: Recipe) {
  const chosen = random.pick(focus === 'paper' ? STACKS : EVERYDAY);
  const size = random.pick(chosen.sizes);
  const { item, sample, small, verb } = chosen;
  const scaleTo = (all: number): StepSketch[] => [
    {
      ask: t`${all}里面有多少个${sample}？ | How many lots of ${sample} are in ${all}?`,
      answer: all / sample,
      sum: `${all} ÷ ${sample}`,
      nudge: t`每多一个0，就是原来的几倍？ | How many times bigger does each extra zero make a number?`,
      pointer: t`数数${all}比${sample}多几个0。 | Count how many more zeros ${all} has than ${sample}.`,
    },
    {
      ask: t`那么一共是${howMany(small)}？ | So ${howMany(small)} is that?`,
      answer: amount((all / sample) * size, small),
      sum: `${size} × ${all / sample}`,
      nudge: t`数量扩大了，测量的结果怎样变？ | As the number grows, what happens to the measurement?`,
      pointer: t`每一份是${count(size, small)}。 | Each lot is ${count(size, small)}.`,
    },
  ];
  const table = (all: number, asked = small): Figure => ({
    kind: 'table',
    headings: 'top',
    rows: [
      [t`数量 | Number`, t`大约 | About`, t`单位 | Unit`],
      [sample, size, unitWord(small)],
      [all, '?', unitWord(asked)],
    ],
  });
  return {
    ...chosen,
    size,
    scaleTo,
    table,
    fact: t`${count(sample, item)}${verb}${count(size, small)}。 | ${count(sample, item)} ${verb} ${count(size, small)}.`,
  };
}

const scaleUp = skill('scale-up', (recipe) => {
  const { item, sample, size, small, verb, fact, scaleTo, table } = experiment(recipe);
  const all = 10 ** recipe.random.int(recipe.level(4, 5, 6), recipe.level(5, 6, 8));
  const result = (all / sample) * size;
  return {
    prompt: sentences(
      fact,
      t`${count(all, item)}${verb}${howMany(small)}？ | ${howMany(small)} is that for ${count(all, item)}?`,
    ),
    figure: table(all),
    answer: amount(result, small),
    routes: [`${all} ÷ ${sample} × ${size}`],
    traps: [trap(miscountsZeros, result * 10), trap(miscountsZeros, result / 10)],
    steps: scaleTo(all),
    explanation: t`${all}是${sample}的${all / sample}倍，结果也是${all / sample}倍，约${count(result, small)}。 | ${all} is ${all / sample} times ${sample}, so the measurement is that many times as much: about ${count(result, small)}.`,
  };
});

function wholeWay(recipe: Recipe) {
  const { item, sample, size, small, large, rate, verb, fact, scaleTo, table } = experiment(recipe);
  const inSmall = (HUNDRED_MILLION / sample) * size;
  const result = inSmall / rate;
  const many = t`1亿${item.measure}${item} | a hundred million ${item}`;
  const working = {
    figure: table(HUNDRED_MILLION, large),
    steps: [
      ...scaleTo(HUNDRED_MILLION),
      {
        ask: t`换成${unitWord(large)}，是多少？ | What is that in ${unitWord(large)}?`,
        answer: amount(result, large),
        sum: `${inSmall} ÷ ${rate}`,
        nudge: t`单位变大，数应该怎样变？ | With a bigger unit, what happens to the number?`,
        pointer: t`${count(rate, small)}是${count(1, large)}。 | ${count(rate, small)} make ${count(1, large)}.`,
      },
    ],
    explanation: t`1亿里有${HUNDRED_MILLION / sample}个${sample}，${many}${verb}${count(inSmall, small)}，也就是${count(result, large)}。 | There are ${HUNDRED_MILLION / sample} lots of ${sample}, so ${many} ${verb} ${count(inSmall, small)}, or ${count(result, large)}.`,
  };
  return {
    working,
    fact,
    many,
    verb,
    large,
    result,
    inSmall,
    route: `${HUNDRED_MILLION} ÷ ${sample} × ${size} ÷ ${rate}`,
  };
}

const classProject = story('class-project', (recipe) => {
  const [{ working, fact, many, verb, large, result, inSmall, route }, child] = [
    wholeWay(recipe),
    recipe.random.pick(CHILDREN),
  ];
  return {
    ...working,
    prompt: sentences(
      t`${child}的小组做了实验。 | ${child}'s group does an experiment.`,
      fact,
      t`照这样推算，${many}${verb}${howMany(large)}？ | ${howMany(large)} is that for ${many}?`,
    ),
    answer: amount(result, large),
    routes: [route],
    traps: [trap(ignoresUnits, inSmall), trap(miscountsZeros, result * 10), trap(miscountsZeros, result / 10)],
  };
});

const LANDMARKS: { unit: Unit; size: number; name: Bilingual }[] = [
  { unit: 'm', size: 8849, name: t`珠穆朗玛峰的高度 | the height of Mount Everest` },
  { unit: 'm', size: 450_000, name: t`一颗卫星离地面的高度 | the height of a satellite's orbit` },
  { unit: 'kg', size: 1500, name: t`一辆小汽车的质量 | the mass of a car` },
  { unit: 'kg', size: 5000, name: t`一头大象的质量 | the mass of an elephant` },
  { unit: 'L', size: 300, name: t`一浴缸的水 | a bath full of water` },
  { unit: 'L', size: 8000, name: t`一辆洒水车装的水 | a water lorry's load` },
  { unit: 'km', size: 40_000, name: t`绕赤道一圈的路程 | the distance round the equator` },
  { unit: 'km', size: 380_000, name: t`地球到月球的距离 | the distance to the Moon` },
];

const besideALandmark = newType('realLifeData', 'beside-a-landmark', (recipe) => {
  const { working, fact, many, large, result } = wholeWay(recipe);
  const { size, name } = recipe.random.pick(LANDMARKS.filter(({ unit }) => unit === large));
  const together = recipe.focus === 'paper' ? t`摞起来 | stack up to` : t`合起来 | come to`;
  const ask = t`${many}${together}，能超过它吗？ | Would ${many} ${together} more than that?`;
  return {
    ...working,
    prompt: sentences(fact, t`${name}约是${count(size, large)}。 | ${name} is about ${count(size, large)}.`, ask),
    answer: whether(result > size, t`超过了 | It is more`, t`还不到 | It falls short`),
    steps: [
      ...working.steps,
      {
        ask: t`和${count(size, large)}比，结果怎样？ | How does that compare with ${count(size, large)}?`,
        writes: `${result} ${signBetween(result, size)} ${size}`,
        nudge: t`现在两个数的单位相同了吗？ | Are both in the same unit now?`,
        pointer: t`先看${result}和${size}各是几位数。 | First count the digits of ${result} and ${size}.`,
      },
    ],
    explanation: sentences(
      working.explanation,
      t`这${result > size ? '超过了' : '还不到'}${name}。 | That is ${result > size ? 'more' : 'less'} than ${name}.`,
    ),
  };
});

export const hundredMillion: MathsPoint = {
  id: 'hundred-million',
  name: t`1亿有多大 | How big is a hundred million?`,
  grade: 4,
  theme: 'integratedPractice',
  competencies: ['numberSense', 'quantitySense', 'application'],
  prerequisites: ['large-numbers'],
  focuses: ['paper', 'everyday'],
  keyTerms: ['1亿张', '1亿粒', '1亿枚', '一亿张', 'hundred million sheets'],
  bigIdea: t`太多了量不了，就先量一小部分，再按倍数推算，最后和熟悉的事物比一比。 | When there is too much to measure, measure a small part, scale it up, and compare it with something you know.`,
  commonQuestions: [
    faq(
      t`为什么不只量一个？ | Why not measure just one?`,
      '只量, 一个, 一张, just one, single',
      t`一个太小，量不准。多取一些一起量，误差就小了。 | It is too small to measure well. Measuring many together is more accurate.`,
    ),
    faq(
      t`推算的结果准吗？ | Is the result exact?`,
      '准, 误差, exact, accurate',
      t`它是大约的数，不过已经足够让我们感受有多大。 | It is only an estimate, but good enough to show how big the amount is.`,
    ),
  ],
  explainBack: {
    ask: t`没有真的去量，你是怎样知道的？ | How did you know without really measuring it?`,
    keyIdeas: [
      keyIdea(
        t`数量是一小份的几倍，结果就是它的几倍。 | With so many times as many things, the measurement is that many times as much.`,
        '倍, 几份, 推算, 乘, times, lots, scale, multipl',
        t`那一小份帮了你什么忙？ | How did the small sample help?`,
      ),
    ],
    weakReason: t`数很大，就在后面多添几个0。 | It is a big number, so I add plenty of zeros.`,
  },
  misconceptions: [miscountsZeros],
  generators: [scaleUp, classProject, besideALandmark],
};
