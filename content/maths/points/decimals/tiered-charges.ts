import { choosePlan, findError } from '@/content/maths/frames';
import {
  allFor,
  calc,
  CHILDREN,
  count,
  faq,
  howMany,
  keyIdea,
  lit,
  show,
  skill,
  story,
  t,
  trap,
} from '@/content/maths/kit';
import type { Figure, MathsPoint, Misconception, Recipe, Sketch, StepSketch, Working } from '@/content/maths/kit';
import { giving, solvedBy } from '@/content/maths/methods';
import { stopsAfterOneStep } from '@/content/maths/misconceptions';
import type { UnitId } from '@/shared/units';
import { decimalBetween } from './decimal-numbers';

const oneRateForAll: Misconception = {
  id: 'one-rate-for-all-tiers',
  name: t`全部按一个单价算 | Charges everything at a single rate`,
  errorType: 'concept',
  ask: t`这个单价，管的是全部，还是其中的一段？ | Does that price apply to all of it, or only to a band?`,
  habit: t`用一个单价乘全部数量；分段计费要各段按各自的标准算，再相加。 | A single price is used for the whole amount. Each band has its own price, and the costs are then added.`,
};

interface Tariff {
  base: number;
  covers: number;
  rate: string;
  used: number;
  unit: UnitId;
}

const costOf = ({ base, covers, rate, used }: Tariff) => `${base} + (${Math.ceil(used)} - ${covers}) × ${rate}`;

function twoTiers(tariff: Tariff): Working {
  const { base, covers, rate, used, unit } = tariff;
  const charged = Math.ceil(used);
  const extra = calc(`${charged - covers} × ${rate}`);
  return {
    figure: {
      kind: 'barModel',
      bars: [
        {
          segments: [
            { size: covers, label: count(covers, unit) },
            { size: used - covers, label: t`超出 | extra` },
          ],
          total: count(used, unit),
        },
      ],
    },
    ...solvedBy([costOf(tariff)], 'yuan'),
    traps: [
      trap(oneRateForAll, calc(`${charged} × ${rate}`)),
      trap(oneRateForAll, calc(`${base} + ${charged} × ${rate}`)),
      trap(stopsAfterOneStep, extra),
    ],
    steps: [
      {
        ask: t`超出的部分，要按${howMany(unit)}收费？ | For ${howMany(unit)} is the extra charged?`,
        ...giving(`${charged} - ${covers}`, unit),
        nudge: t`开头的${base}元已经管了哪一段？ | Which stretch does the first ${base} yuan already cover?`,
        pointer: lit(
          t`全部按${count(charged, unit)}算，再去掉第一段。
            | Count it all as ${count(charged, unit)}, then take off the first band.`,
          'segment:0,1',
        ),
      },
      {
        ask: t`超出的部分要付多少元？ | How many yuan does the extra cost?`,
        ...giving(`${charged - covers} × ${rate}`, 'yuan'),
        nudge: t`这一段的单价是多少？ | What is the price in this band?`,
        pointer: lit(
          t`这一段每${count(1, unit)}收${rate}元。 | Here, every ${count(1, unit)} costs ${rate} yuan.`,
          'segment:0,1',
        ),
      },
      {
        ask: t`一共要付多少元？ | How many yuan is it altogether?`,
        sum: `${base} + ${extra}`,
        nudge: t`还有哪一段的钱没算？ | Which band have you not yet paid for?`,
        pointer: lit(t`这一段一共只收${base}元。 | This whole band costs just ${base} yuan.`, 'segment:0,0'),
      },
    ],
    explanation: t`第一段${base}元，超出的${count(charged - covers, unit)}要${extra}元：${costOf(tariff)} = ${calc(costOf(tariff))}。
      | The first band is ${base} yuan, and the extra ${count(charged - covers, unit)} is ${extra} yuan: ${costOf(tariff)} = ${calc(costOf(tariff))}.`,
  };
}

const parking = skill('parking', ({ random, level }) => {
  const tariff: Tariff = {
    base: random.int(4, 6),
    covers: 2,
    rate: random.pick(['1.5', '3.5', '4.5']),
    used: random.int(4, level(6, 9, 11)),
    unit: 'hour',
  };
  return {
    ...twoTiers(tariff),
    prompt: t`停车2小时以内共收${tariff.base}元，超过的部分每小时${tariff.rate}元。停${tariff.used}小时要付多少元？
      | Parking costs ${tariff.base} yuan for the first 2 hours, then ${tariff.rate} yuan an hour. How many yuan do ${tariff.used} hours cost?`,
  };
});

const taxi = story('taxi', ({ random, level }) => {
  const used = level(random.int(5, 9), +decimalBetween(random, 5, 9), +decimalBetween(random, 9, 16));
  const tariff: Tariff = {
    base: random.int(8, 13),
    covers: 3,
    rate: decimalBetween(random, 1.5, 2.6),
    used,
    unit: 'km',
  };
  return {
    ...twoTiers(tariff),
    prompt: t`出租车3千米以内收${tariff.base}元，超过的部分每千米${tariff.rate}元，不足1千米按1千米算。去外婆家有${used}千米，要付多少元？
      | A taxi costs ${tariff.base} yuan for the first 3 km, then ${tariff.rate} yuan for each further kilometre or part of it. Grandma lives ${used} km away. How many yuan is the fare?`,
  };
});

const couriers = choosePlan('couriers', ({ random, level }) => {
  const used = random.int(3, level(5, 8, 12));
  const firms = [
    { name: t`甲公司 | Firm A`, base: random.int(8, 9), rate: random.pick(['2.5', '3.5']) },
    { name: t`乙公司 | Firm B`, base: random.int(12, 15), rate: random.pick(['1.5', '1.8']) },
  ];
  return {
    prompt: t`给奶奶寄一箱${used}千克的苹果，选哪家快递更省钱？
      | A box of apples for Grandma weighs ${used} kg. Which courier is cheaper?`,
    figure: {
      kind: 'table',
      headings: 'both',
      rows: [
        [t`运费/元 | Yuan`, t`1千克以内 | First kg`, t`每多1千克 | Each extra kg`],
        ...firms.map(({ name, base, rate }) => [name, base, rate]),
      ],
    },
    counted: 'yuan',
    best: 'least',
    plans: firms.map(({ name, base, rate }, index) => ({
      name,
      sum: costOf({ base, rate, covers: 1, used, unit: 'kg' }),
      lights: [`row:${index + 1}`],
      traps: [trap(oneRateForAll, calc(`${base} + ${used} × ${rate}`))],
      ask: t`${name}要收多少元？ | How many yuan does ${name} charge?`,
      nudge: t`除了开头的那一千克，还有几千克要另外付钱？ | After the first kilogram, how many more must be paid for?`,
    })),
  };
});

function waterTariff({ random, level }: Recipe) {
  const [first, width] = [random.pick([10, 12, 15]), random.pick([5, 8, 10])];
  const low = random.pick([2.5, 2.8, 3.2]);
  const [second, middle, high, extra] = [first + width, show(low + 1), show(low + 3), random.int(2, level(4, 6, 9))];
  const lower = `${first} × ${low} + ${width} × ${middle}`;
  const figure: Figure = {
    kind: 'table',
    rows: [
      [t`月用水量/吨 | Tonnes a month`, t`每吨/元 | Yuan a tonne`],
      [t`${first}及以内 | Up to ${first}`, low],
      [t`超过${first}到${second} | Over ${first}, to ${second}`, middle],
      [t`超过${second} | Over ${second}`, high],
    ],
  };
  const filling: StepSketch = {
    ask: t`前两段都用满，一共是多少元？ | What do the first two bands cost when both are full?`,
    ...giving(lower, 'yuan'),
    traps: [trap(oneRateForAll, calc(`${second} × ${middle}`))],
    nudge: t`第二段里实际有多少吨？ | How many tonnes does the second band really hold?`,
    pointer: lit(
      t`第一段${first}吨，第二段${width}吨，各乘各的单价。
        | The bands hold ${first} and ${width} tonnes, each at its own price.`,
      'row:1',
      'row:2',
    ),
  };
  return {
    second,
    high,
    extra,
    lower,
    figure,
    filling,
    full: calc(lower),
    used: second + extra,
    bill: calc(`${lower} + ${extra} × ${high}`),
  };
}

function waterBill(recipe: Recipe): Sketch {
  const { second, high, extra, lower, figure, filling, full, used, bill } = waterTariff(recipe);
  return {
    prompt: t`水费按表分段计算，每段的水按该段的单价收费。一个月用水${used}吨，要交多少元？
      | Water is charged in bands, each at its own price. How many yuan do ${used} tonnes in a month cost?`,
    figure,
    ...solvedBy([`${lower} + (${used} - ${second}) × ${high}`], 'yuan'),
    traps: [trap(oneRateForAll, calc(`${used} × ${high}`))],
    steps: [
      filling,
      {
        ask: t`有多少吨要按第三段的单价算？ | How many tonnes fall in the third band?`,
        ...giving(`${used} - ${second}`, 't'),
        nudge: t`前两段一共管到多少吨？ | How many tonnes do the first bands cover?`,
        pointer: lit(t`只有超过${second}吨的部分才算。 | Only what is over ${second} tonnes counts.`, 'row:3'),
      },
      {
        ask: t`一共要交多少元？ | How many yuan is the whole bill?`,
        sum: `${full} + ${extra} × ${high}`,
        nudge: t`三段的钱都算进去了吗？ | Have you counted every band?`,
        pointer: lit(
          t`算出这一段的钱，再加上${full}元。 | Find the cost of this band, then add ${full} yuan.`,
          'row:3',
        ),
      },
    ],
    explanation: t`前两段共${full}元，第三段有${extra}吨：${full} + ${extra} × ${high} = ${bill}。
      | The first two bands cost ${full} yuan, and ${extra} tonnes fall in the third: ${full} + ${extra} × ${high} = ${bill}.`,
  };
}

const workBack = story('work-back', (recipe) => {
  const { second, high, extra, figure, filling, full, used, bill } = waterTariff(recipe);
  const child = recipe.random.pick(CHILDREN);
  return {
    prompt: t`水费按表分段计算。${child}家上个月交了${bill}元，用了多少吨水？
      | Water is charged in the bands shown. Last month ${child}’s family paid ${bill} yuan. How many tonnes did they use?`,
    figure,
    ...solvedBy([`${second} + (${bill} - ${full}) ÷ ${high}`], 't'),
    traps: [trap(stopsAfterOneStep, extra)],
    steps: [
      filling,
      {
        ask: t`剩下的钱是第三段的。第三段用了多少吨？ | The rest of the bill is for the third band. How many tonnes is that?`,
        ...giving(`(${bill} - ${full}) ÷ ${high}`, 't'),
        nudge: t`知道这一段的钱和单价，怎样求数量？ | With this band’s cost and price, how do you find the quantity?`,
        pointer: lit(t`先从${bill}元里去掉${full}元。 | First take ${full} yuan from ${bill} yuan.`, 'row:3'),
      },
      {
        ask: t`一共用了多少吨？ | How many tonnes did they use in all?`,
        sum: `${second} + ${extra}`,
        nudge: t`进入第三段之前，已经用了多少？ | How much was used before the third band began?`,
        pointer: lit(t`前两段到${second}吨为止。 | The first bands end at ${second} tonnes.`, 'row:2'),
      },
    ],
    explanation: t`前两段共${full}元，第三段用了(${bill} - ${full}) ÷ ${high} = ${extra}吨，一共${used}吨。
      | The first two bands cost ${full} yuan. The third holds (${bill} - ${full}) ÷ ${high} = ${extra} tonnes, making ${used} in all.`,
  };
});

export const tieredCharges: MathsPoint = {
  id: 'tiered-charges',
  name: t`分段计费 | Charges in bands`,
  grade: 5,
  theme: 'quantityRelationships',
  competencies: ['modelAwareness', 'application'],
  prerequisites: ['decimal-times-whole'],
  focuses: ['two-tiers', 'three-tiers'],
  keyTerms: ['分段计费', '起步价', '超过的部分', '超出部分', '阶梯', 'taxi fare'],
  bigIdea: t`分段计费，先把数量分成几段，每段按自己的标准算，再把钱加起来。
    | With charges in bands, split the amount into its bands, cost each at its own price, and add them up.`,
  commonQuestions: [
    faq(
      t`超过以后，是全部都涨价吗？ | Once I go over, does all of it cost more?`,
      '全部, 涨价, all of it, everything',
      t`不是。只有超出的那一部分按新的单价算，前面的不变。 | No. Only the part that goes over is charged at the new price.`,
    ),
    faq(
      t`为什么要分段收费？ | Why charge in bands?`,
      '为什么要, 分段, why charge, bands',
      t`水电用得越多单价越高，是鼓励节约；起步价是为了保证每次服务的基本费用。
        | Dearer bands for water and power encourage saving. A starting fare covers the basic cost of any trip.`,
    ),
  ],
  explainBack: {
    ask: t`你是怎样把这笔钱分开算的？ | How did you split up the charge?`,
    keyIdeas: [
      keyIdea(
        t`先分段，每段按自己的单价算，再合起来。 | I split it into bands, use each band’s price, and add.`,
        '分段, 每段, 超出, 超过, 前两段, band, extra, split',
        t`每一部分的单价都一样吗？ | Is every part charged at the same price?`,
      ),
    ],
    weakReason: t`用最后的单价乘全部的数量。 | I multiply the whole amount by the last price.`,
  },
  misconceptions: [oneRateForAll],
  generators: [
    ...allFor(['two-tiers'], parking, taxi, couriers),
    ...allFor(['three-tiers'], skill('water-bill', waterBill), workBack, findError('check-the-bill', waterBill)),
  ],
};
