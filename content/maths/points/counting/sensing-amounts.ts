import { quantitySense } from '@/content/maths/frames';
import {
  allFor,
  amount,
  CHILDREN,
  choice,
  count,
  drawn,
  faq,
  FOODS,
  howMany,
  keyIdea,
  lit,
  newType,
  noun,
  nth,
  PLATE,
  range,
  sentences,
  skill,
  story,
  t,
  trap,
} from '@/content/maths/kit';
import type {
  Bilingual,
  Figure,
  MathsPoint,
  Misconception,
  Noun,
  Recipe,
  StepSketch,
  Working,
} from '@/content/maths/kit';
import type { Thing } from '@/shared/figures';
import type { Wording } from '@/shared/language';
import { miscountsZeros } from './misconceptions';

const givesNumberOfParts: Misconception = {
  id: 'gives-number-of-benchmarks',
  name: t`只数了有几份，忘了每份是多少 | Counts the parts and forgets their size`,
  errorType: 'method',
  ask: t`你数出的是份数。每一份是多少呢？ | That is the number of parts. How much is each part?`,
  habit: t`找到了有几个“标准”，却没有按每份的数量合起来。 | The child finds how many times the known amount fits, but does not build the total from it.`,
};

function fromTen(tens: number, things: Noun): Working {
  return {
    answer: choice(tens * 10, trap(givesNumberOfParts, tens), tens > 5 ? tens * 10 - 40 : tens * 10 + 40),
    steps: [
      {
        ask: t`像这样的一份，大约有几份？ | About how many such parts are there?`,
        answer: choice(tens, tens > 5 ? tens - 4 : tens + 4),
        writes: t`大约${tens}份 | About ${tens} parts`,
        nudge: t`不用一个一个地数。 | There is no need to count them all.`,
        pointer: t`用手指比出一份，再挪着量一量。 | Measure a part with your fingers, and move them along.`,
      },
      {
        ask: t`大约有多少${things.measure}？ | About how many ${things} is that?`,
        writes: t`大约${count(tens * 10, things)} | About ${count(tens * 10, things)}`,
        nudge: t`每一份是几${things.measure}？ | How many are in each part?`,
        pointer: t`十个十个地数，数${tens}次。 | Count in tens, ${tens} times.`,
      },
    ],
    explanation: t`一份是10，大约有${tens}份，就是大约${count(tens * 10, things)}。 | A part is 10, and about ${tens} parts make about ${count(tens * 10, things)}.`,
  };
}

const tensOf = ({ random, level }: Recipe) => random.int(level(2, 3, 5), level(5, 7, 9));

const glance = skill('glance', (recipe) => {
  const [tens, things] = [tensOf(recipe), drawn(recipe.random.pick<Thing>(['star', 'heart', 'strawberry', 'flower']))];
  return {
    ...fromTen(tens, things),
    prompt: t`左边这一份是10${things.measure}。一共大约有多少${things.measure}？ | The part on the left has 10. About how many are there in all?`,
    figure: { kind: 'array', rows: 5, columns: tens * 2, split: 2, thing: things.thing },
  };
});

const againstKnown = (known: Wording, parts: number, whole: Wording, pieces?: number): Figure => ({
  kind: 'barModel',
  bars: [
    { label: known, segments: [{ size: 1 }] },
    { label: whole, segments: [{ size: parts, pieces }] },
  ],
});

const bookshelf = story('bookshelf', (recipe) => {
  const [tens, child] = [tensOf(recipe), recipe.random.pick(CHILDREN)];
  return {
    ...fromTen(tens, drawn('book')),
    prompt: t`${child}整理书架。短的一层能放10本书，长的一层大约能放多少本？ | ${child} tidies the bookcase. The short shelf holds 10 books. About how many fit on the long shelf?`,
    figure: againstKnown('10', tens, '?'),
    solvedFigure: againstKnown('10', tens, `${tens * 10}`, tens),
  };
});

const waysToFifty = newType('severalMethods', 'ways-to-fifty', ({ random }) => {
  const [tens, things] = [random.int(3, 5), random.pick(FOODS)];
  return {
    prompt: t`${things}10${things.measure}一盘，正好${tens}盘。换成5${things.measure}一盘，能放几盘？ | The ${things} fill ${tens} plates of 10. How many plates of 5 would they fill?`,
    figure: { kind: 'groups', groups: tens, each: 10, thing: things.thing },
    answer: amount(tens * 2, PLATE),
    routes: [`${tens} × 10 ÷ 5`],
    steps: [
      {
        ask: t`一大盘，能分成几小盘？ | How many small plates does a big plate fill?`,
        answer: 2,
        writes: t`10里有2个5 | 10 is 2 fives`,
        nudge: t`想想两只手的手指。 | Think of the fingers on your hands.`,
        pointer: lit(t`5个5个地数这一盘。 | Count this plate in fives.`, 'group:0'),
      },
      {
        ask: t`一共能放几小盘？ | How many small plates is that in all?`,
        sum: range(tens)
          .map(() => 2)
          .join(' + '),
        nudge: t`每盘少了，盘数会怎样？ | With fewer on each, will there be more plates or fewer?`,
        pointer: t`点一大盘，就数2小盘。 | Count 2 for every big plate.`,
      },
    ],
    explanation: t`${tens * 10}是${tens}个10，也是${tens * 2}个5。数法不同，总数不变。 | ${tens * 10} is ${tens} tens, or ${tens * 2} fives. The total is the same either way.`,
  };
});

interface Benchmark {
  item: Noun;
  /** What a hundred of the item come to. */
  size: number;
  unit: 'cm' | 'm' | 'minute';
  fact: Bilingual;
}

const [SHEET, STEP] = [noun('张', '纸', 'sheet'), noun('步', '', 'step')];

const STACKS: Benchmark[] = [
  { item: SHEET, size: 1, unit: 'cm', fact: t`100张纸大约厚1厘米。 | 100 sheets of paper are about 1 cm thick.` },
  {
    item: noun('张', '卡片', 'card'),
    size: 3,
    unit: 'cm',
    fact: t`100张卡片大约厚3厘米。 | 100 cards are about 3 cm thick.`,
  },
];

const WALKS: Benchmark[] = [
  { item: STEP, size: 1, unit: 'minute', fact: t`走100步大约要1分钟。 | Walking 100 steps takes about 1 minute.` },
  {
    item: STEP,
    size: 2,
    unit: 'minute',
    fact: t`陪奶奶散步，100步大约要2分钟。 | Strolling with Grandma, 100 steps take about 2 minutes.`,
  },
];

function scaled({ random, focus, level }: Recipe) {
  const known = nth(focus === 'stacks' ? STACKS : WALKS, random.chance(level(0, 0.4, 0.8)) ? 1 : 0);
  const parts = random.int(3, known.size === 1 ? level(9, 12, 12) : 9);
  const [all, measured] = [parts * 100, parts * known.size];
  const hundredsStep: StepSketch = {
    ask: t`${all}里面有几个100？ | How many lots of 100 are in ${all}?`,
    answer: parts,
    writes: t`有这样的${parts}份 | ${parts} such parts`,
    nudge: t`把100看作一份。 | Think of 100 as a part.`,
    pointer: t`一百一百地数，数到${all}。 | Count in hundreds up to ${all}.`,
  };
  const explanation = t`100${known.item.measure}是一份，${parts}份就是${count(all, known.item)}，大约${count(measured, known.unit)}。 | A part is ${count(100, known.item)}. ${parts} parts are ${count(all, known.item)}, or about ${count(measured, known.unit)}.`;
  return { ...known, parts, all, measured, hundredsStep, explanation };
}

const scaleUp = skill('scale-up', (recipe) => {
  const { item, size, unit, fact, parts, all, measured, hundredsStep, explanation } = scaled(recipe);
  const ask =
    unit === 'minute'
      ? t`走${count(all, item)}大约要${howMany(unit)}？ | About ${howMany(unit)} do ${count(all, item)} take?`
      : t`${count(all, item)}大约厚${howMany(unit)}？ | About ${howMany(unit)} thick are ${count(all, item)}?`;
  return {
    prompt: sentences(fact, ask),
    figure: againstKnown('100', parts, `${all}`),
    answer: amount(measured, unit),
    routes: [`${all} ÷ 100 × ${size}`],
    traps: [trap(givesNumberOfParts, parts), trap(miscountsZeros, measured * 10)],
    steps: [
      hundredsStep,
      {
        ask,
        sum: `${size} × ${parts}`,
        nudge: t`每一份是${howMany(unit)}？ | ${howMany(unit)} is each part?`,
        pointer: t`每份${count(size, unit)}，一份一份地加。 | Add ${count(size, unit)} for each part.`,
      },
    ],
    explanation,
  };
});

const workBack = story('work-back', (recipe) => {
  const [{ item, size, unit, fact, parts, all, measured, explanation }, child] = [
    scaled(recipe),
    recipe.random.pick(CHILDREN),
  ];
  const ask = t`大约是${howMany(item)}？ | About ${howMany(item)} is that?`;
  return {
    prompt: sentences(
      fact,
      unit === 'cm'
        ? t`${child}量出一摞厚${measured}厘米。 | ${child} measures a pile ${measured} cm thick.`
        : t`${child}这样走到公园，用了${measured}分钟。 | At that pace, ${child} gets to the park in ${measured} minutes.`,
      ask,
    ),
    figure: againstKnown(count(size, unit), parts, count(measured, unit)),
    answer: amount(all, item),
    routes: [`${measured} ÷ ${size} × 100`],
    traps: [trap(givesNumberOfParts, parts), trap(miscountsZeros, parts * 10)],
    steps: [
      {
        ask: t`${count(size, unit)}是一份，${count(measured, unit)}是几份？ | A part is ${count(size, unit)}. How many parts are in ${count(measured, unit)}?`,
        answer: parts,
        sum: `${measured} ÷ ${size}`,
        nudge: t`长的一条里，能放下几条短的？ | How often does the short bar fit into the long bar?`,
        pointer: lit(t`想${size}乘几得${measured}。 | Think: ${size} times what makes ${measured}?`, 'bar:1'),
      },
      {
        ask,
        writes: t`${parts}个百是${all} | ${parts} hundreds make ${all}`,
        nudge: t`每一份是多少${item.measure}？ | ${howMany(item)} are in each part?`,
        pointer: t`一百一百地数，数${parts}次。 | Count in hundreds, ${parts} times.`,
      },
    ],
    explanation,
  };
});

const LIKE = {
  cm: [
    t`一块橡皮那么厚 | As thick as a rubber`,
    t`一个杯子那么高 | As tall as a mug`,
    t`一扇门那么高 | As tall as a door`,
  ],
  minute: [
    t`洗一次手那么久 | As long as washing your hands`,
    t`一次课间休息那么久 | As long as a short break`,
    t`一个上午那么久 | As long as a whole morning`,
  ],
};

const feelIt = quantitySense('feel-it', (recipe) => {
  const { item, unit, fact, all, measured, hundredsStep, explanation } = recipe.random.until(
    () => scaled(recipe),
    (drawn) => drawn.measured >= 8 && drawn.measured <= 12,
  );
  const likes = LIKE[unit === 'cm' ? 'cm' : 'minute'];
  return {
    scene: sentences(
      fact,
      t`把${count(all, item)}和身边的事物比一比。 | Compare ${count(all, item)} with something you know.`,
    ),
    figure: againstKnown('100', all / 100, `${all}`),
    right: nth(likes, 1),
    wrong: likes,
    steps: [hundredsStep],
    pointer: t`大约是${count(measured, unit)}，想想身边的事物。 | It is about ${count(measured, unit)}. Think of things you know.`,
    explanation: sentences(explanation, t`差不多有${nth(likes, 1)}。 | ${nth(likes, 1)}, more or less.`),
  };
});

export const sensingAmounts: MathsPoint = {
  id: 'sensing-amounts',
  name: t`估一估有多少 | Judging how many`,
  grade: 1,
  theme: 'integratedPractice',
  competencies: ['numberSense', 'quantitySense'],
  prerequisites: ['numbers-to-100'],
  focuses: ['fifty', 'stacks', 'walks'],
  keyTerms: ['先估一估', '100张纸', '大约有多少个', 'about how many'],
  bigIdea: t`先知道一小份是多少，再看大约有这样的几份。 | Find out how much a small part is, then see about how many such parts there are.`,
  commonQuestions: [
    faq(
      t`估计就是随便猜吗？ | Is estimating just guessing?`,
      '猜, 随便, guess',
      t`不是。估计要先找一份作标准，再拿它去比。 | No. You start from a part that you know, and measure with it.`,
    ),
    faq(
      t`估得不一样，算错吗？ | Is it wrong if it is not exact?`,
      '不一样, 不准, 算错, exact, wrong',
      t`差一点没关系，接近就是好的估计。 | A little out is fine. A good estimate is close.`,
    ),
  ],
  explainBack: {
    ask: t`没有全数，你是怎么知道的？ | How did you know without counting them all?`,
    keyIdeas: [
      keyIdea(
        t`先看一份是多少，再看有几份。 | I used the part I knew, and saw how many parts there were.`,
        '一份, 几份, 个十, 个百, 比, part, tens, hundreds, fit',
        t`你拿什么作标准？ | What did you measure with?`,
      ),
    ],
    weakReason: t`看着很多，就说一个大数。 | It looked a lot, so I said a big number.`,
  },
  misconceptions: [givesNumberOfParts, miscountsZeros],
  generators: [
    ...allFor(['fifty'], glance, bookshelf, waysToFifty),
    ...allFor(['stacks', 'walks'], scaleUp, workBack, feelIt),
  ],
};
