import { choosePlan, findError } from '@/content/maths/frames';
import { allFor, calc, CHILDREN, faq, keyIdea, sentences, show, skill, story, t, trap } from '@/content/maths/kit';
import type { MathsPoint, Recipe, Sketch } from '@/content/maths/kit';
import { hundredMinutesInHour, ignoresUnits } from '@/content/maths/misconceptions';
import { inStages, tableOf, type Stage } from './reckoning';

const dripFor = ({ random, level }: Recipe) => random.int(level(2, 3, 5), level(6, 10, 14)) * 5;

const perHour = (drip: number): Stage => ({
  ask: t`一小时漏水多少升？ | How many litres leak in an hour?`,
  sum: `${drip} × 60 ÷ 1000`,
  counted: 'L',
  traps: [trap(ignoresUnits, drip * 60), trap(hundredMinutesInHour, drip / 10)],
  nudge: t`一小时有多少分钟？毫升怎样换成升？ | How many minutes are in an hour? How do millilitres become litres?`,
});

const perDay = (drip: number): Stage => ({
  ask: t`照这样算，一天漏水多少升？ | At that rate, how many litres leak in a day?`,
  sum: `${calc(perHour(drip).sum)} × 24`,
  counted: 'L',
  nudge: t`我们睡觉的时候，它还在滴吗？ | Does it go on dripping while we sleep?`,
});

function drippingTap(recipe: Recipe): Sketch {
  const drip = dripFor(recipe);
  const trials = recipe.random.shuffle([drip - 3, drip + 1, drip + 2]);
  const mean = `(${trials.join(' + ')}) ÷ 3`;
  return {
    ...inStages(
      `${mean} × 60 × 24 ÷ 1000`,
      t`用平均数代表每分钟的漏水量，再推算一天的。 | Let the mean stand for a minute's leak, then scale up to a day.`,
      [
        {
          ask: t`平均每分钟漏水多少毫升？ | What is the mean leak in a minute, in millilitres?`,
          sum: mean,
          counted: 'mL',
          lights: ['row:1'],
          nudge: t`每次量得不一样，用哪个数代表最合适？ | The readings differ. What number best stands for them?`,
        },
        perHour(drip),
        perDay(drip),
      ],
    ),
    prompt: sentences(
      t`给一个滴水的龙头接水，每次接一分钟，测三次，取平均数。
        | Water from a dripping tap is caught for a minute in three trials, and the mean is used.`,
      perDay(drip).ask,
    ),
    figure: tableOf([t`第几次 | Trial`, 1, 2, 3], [t`毫升 | mL`, ...trials]),
  };
}

const overTheHoliday = story('over-the-holiday', (recipe) => {
  const [drip, days] = [dripFor(recipe), recipe.random.pick(recipe.level([10, 20], [25, 30], [25, 50]))];
  const [daily, ask] = [
    calc(perDay(drip).sum),
    t`${days}天会浪费多少升水？ | How many litres are wasted in ${days} days?`,
  ];
  return {
    ...inStages(
      `${drip} × 60 × 24 × ${days} ÷ 1000`,
      t`从一分钟推到一小时、一天，再到整个假期。 | Go from a minute to an hour, to a day, and then to the whole holiday.`,
      [
        perHour(drip),
        perDay(drip),
        { ask, sum: `${daily} × ${days}`, counted: 'L', nudge: t`每天都漏掉这么多。 | That much is lost every day.` },
      ],
    ),
    prompt: sentences(
      t`放假了，学校有个水龙头没关紧，每分钟滴水${drip}毫升。
        | A school tap is left dripping ${drip} mL a minute through the holidays.`,
      ask,
    ),
    figure: { kind: 'jug', max: 80, step: 20, divisions: 4, value: drip, unit: 'mL' },
  };
});

const shorterShowers = skill('shorter-showers', ({ random, level }) => {
  const [flow, before, cut, days] = [
    random.pick(level([6, 8], [7.5, 8.5], [7.2, 8.4])),
    random.int(10, 15),
    random.int(2, 5),
    level(7, 30, 30),
  ];
  const ask = t`每天洗一次，${days}天能节约多少升？ | With a shower a day, how many litres are saved in ${days} days?`;
  return {
    ...inStages(
      `(${flow} × ${before} - ${flow} × ${before - cut}) × ${days}`,
      t`先求一次节约的，再乘次数。 | Find the saving on a shower, then multiply by the showers.`,
      [
        {
          ask: t`每洗一次，能节约多少升？ | How many litres does each shower save?`,
          sum: `${flow} × (${before} - ${before - cut})`,
          counted: 'L',
          lights: ['row:1'],
          nudge: t`水少流了几分钟？ | For how many fewer minutes does the water run?`,
        },
        {
          ask,
          sum: `${show(flow * cut)} × ${days}`,
          counted: 'L',
          nudge: t`一共要洗多少次？ | How many showers is that?`,
        },
      ],
    ),
    prompt: sentences(
      t`淋浴喷头每分钟出水${flow}升，打算像表里这样缩短时间。
        | A shower uses ${flow} litres a minute. The table shows a plan to shorten it.`,
      ask,
    ),
    figure: tableOf(['', t`原来 | Before`, t`现在 | Now`], [t`分钟 | Minutes`, before, before - cut]),
  };
});

const usedTwice = story('used-twice', ({ random, level }) => {
  const [child, washing, laundry, price] = [
    random.pick(CHILDREN),
    random.int(6, 12) / 10,
    random.int(12, 18) / 10,
    level(4, 5, 4.5),
  ];
  const [monthly, ask] = [show(washing + laundry), t`一年能省多少元水费？ | How many yuan does that save in a year?`];
  return {
    ...inStages(
      `(${washing} + ${laundry}) × ${price} × 12`,
      t`再利用了多少水，就少用多少自来水。 | Every tonne reused is a tonne less from the tap.`,
      [
        {
          ask: t`每月能少用多少吨自来水？ | How many tonnes of tap water are saved each month?`,
          sum: `${washing} + ${laundry}`,
          counted: 't',
          nudge: t`哪些水被用了第二次？ | Which water gets a second use?`,
        },
        {
          ask,
          sum: `${monthly} × 12 × ${price}`,
          counted: 'yuan',
          nudge: t`一年省多少吨？每吨多少元？ | How many tonnes is that in a year, and what does each cost?`,
        },
      ],
    ),
    prompt: sentences(
      t`这是${child}家每月的部分用水量。现在把洗菜、洗衣的水全部留着冲厕所，每吨水${price}元。
        | Here is some of the monthly water use in ${child}'s home. All the kitchen and laundry water will now be reused for flushing. Water costs ${price} yuan a tonne.`,
      ask,
    ),
    figure: tableOf(
      ['', t`洗菜 | Kitchen`, t`洗衣 | Laundry`, t`冲厕 | Toilet`],
      [t`吨 | Tonnes`, washing, laundry, random.int(32, 40) / 10],
    ),
  };
});

const biggerSaving = choosePlan('bigger-saving', ({ random }) => {
  const habits = [
    { name: t`刷牙关水 | Tap off`, each: random.int(7, 11) / 2, times: random.int(2, 4) * 2 },
    { name: t`半箱冲厕 | Half flush`, each: random.int(4, 6) / 2, times: random.int(9, 15) },
  ];
  return {
    prompt: t`全家想先养成一个节水习惯。哪一个每天省的水更多？
      | A family will start with a single water-saving habit. Which saves more each day?`,
    figure: tableOf(
      ['', t`每次省（升） | Litres saved`, t`每天次数 | Times a day`],
      ...habits.map(({ name, each, times }) => [name, each, times]),
    ),
    plans: habits.map(({ name, each, times }, at) => ({
      name,
      sum: `${each} × ${times}`,
      lights: [`row:${at + 1}`],
      ask: t`“${name}”每天省多少升？ | How many litres a day does “${name}” save?`,
      nudge: t`除了每次省多少，还要看什么？ | What matters besides the saving each time?`,
    })),
    counted: 'L',
    best: 'most',
  };
});

export const savingWater: MathsPoint = {
  id: 'saving-water',
  name: t`节约用水 | Saving water`,
  grade: 6,
  theme: 'integratedPractice',
  competencies: ['application', 'quantitySense', 'dataAwareness'],
  prerequisites: ['decimal-times-whole', 'mean'],
  focuses: ['leaks', 'plans'],
  keyTerms: ['节约用水', '节水', '漏水', '滴水', '水龙头', 'dripping'],
  bigIdea: t`先测出一小段时间的水量，再推算一天、一年。一点一滴，积起来就很多。
    | Measure the water over a short time, then scale up to a day or a year. Small drips add up to a great deal.`,
  commonQuestions: [
    faq(
      t`为什么要多测几次？ | Why measure several times?`,
      '多测, 几次, 三次, several times, three times',
      t`每次测量都有误差，取平均数更可靠。 | Every measurement is a little off, so their mean is more reliable.`,
    ),
    faq(
      t`一吨水有多少？ | How much is a tonne of water?`,
      '一吨, 1吨, tonne',
      t`大约是1立方米，也就是1000升，能装2000瓶500毫升的水。
        | About a cubic metre, or 1000 litres. That fills 2000 bottles of 500 mL.`,
    ),
  ],
  explainBack: {
    ask: t`你是怎样从很小的量推算出这个结果的？ | How did you get from a small amount to your result?`,
    keyIdeas: [
      keyIdea(
        t`先求一份的量，再乘时间或次数，还要注意单位。
          | I find the amount for each, multiply by the time or the count, and watch the units.`,
        '每分钟, 每次, 每月, 每天, 一份, 乘, 单位, each, per, multiply, times, units',
        t`你先算出的是多长时间的量？ | What length of time did you work out first?`,
      ),
    ],
    weakReason: t`一滴水很少，再久也不会有多少。 | A drip is tiny, so it can never come to much.`,
  },
  generators: [
    ...allFor(['leaks'], skill('dripping-tap', drippingTap), overTheHoliday, findError('check-a-friend', drippingTap)),
    ...allFor(['plans'], shorterShowers, usedTwice, biggerSaving),
  ],
};
