import { choosePlan, findError } from '@/content/maths/frames';
import { allFor, calc, choice, faq, goodsAt, intWhere, keyIdea, lit, skill, story, t, trap } from '@/content/maths/kit';
import type { Figure, MathsPoint, Misconception, Recipe, Sketch, StepSketch } from '@/content/maths/kit';
import { giving, over, percent, portionBar, portionOf, solvedBy } from '@/content/maths/methods';
import { stopsAfterOneStep, wrongBaseForChange } from '@/content/maths/misconceptions';
import { chineseNumeral } from '@/shared/speech';
import { shareStep } from './rates';

const paidForSaved: Misconception = {
  id: 'discount-paid-for-saved',
  name: t`分不清现价和省下的钱 | Mixes up the price paid and the saving`,
  errorType: 'concept',
  ask: t`这个百分数说的是要付的部分，还是省下的部分？ | Does that percentage give what you pay, or what you save?`,
  habit: t`把几折当成便宜了多少；打几折，是按原价的百分之几十付钱。 | The share paid is taken for the share saved. A Chinese discount names the share of the price that is still paid.`,
};

/** 打八五折: the share of the price that is still paid. */
const discount = (rate: number) =>
  t`打${chineseNumeral(Math.floor(rate / 10))}${rate % 10 ? chineseNumeral(rate % 10) : ''}折 | sold at ${rate}% of the full price`;

function offer({ random, level }: Recipe) {
  const [price, rate] = [
    random.int(3, level(8, 14, 24)) * 20,
    random.pick(level([60, 70, 80, 90], [70, 75, 80, 85], [65, 75, 85, 95])),
  ];
  return { price, rate, paid: (price * rate) / 100, goods: goodsAt(random, price) };
}

const salePrice = skill('sale-price', (recipe) => {
  const { price, rate, paid } = offer(recipe);
  const findsFull = recipe.random.chance(recipe.level(0, 0.4, 0.7));
  const working = portionOf(
    {
      base: t`原价 | the full price`,
      other: t`现价 | the sale price`,
      portion: percent(rate),
      size: price,
      counted: 'yuan',
    },
    findsFull ? 'base' : 'other',
  );
  const meaning = {
    ask: t`“${discount(rate)}”是什么意思？ | What does “${discount(rate)}” mean?`,
    answer: choice(
      t`要付原价的${rate}% | You pay ${rate}%`,
      trap(paidForSaved, t`便宜原价的${rate}% | You save ${rate}%`),
      t`便宜${rate}元 | You save ${rate} yuan`,
    ),
    nudge: t`折数越小，东西越便宜。这说明什么？ | The smaller that share, the cheaper the goods. What does that tell you?`,
    pointer: lit(
      t`整条是原价，亮起来的是打折后的价钱。 | The whole bar is the full price, and the lit piece is the sale price.`,
      'segment:0,0',
    ),
  };
  return {
    ...working,
    steps: [meaning, ...working.steps.slice(1)],
    traps: [...(working.traps ?? []), !findsFull && trap(paidForSaved, price - paid)],
    prompt: findsFull
      ? t`一件商品${discount(rate)}后是${paid}元。原价是多少元？ | An item ${discount(rate)} costs ${paid} yuan. How many yuan was the full price?`
      : t`原价${price}元的商品${discount(rate)}，现价是多少元？ | An item marked ${price} yuan is ${discount(rate)}. How many yuan is it now?`,
  };
});

const whichDiscount = skill('which-discount', (recipe) => {
  const { price, rate, paid } = offer(recipe);
  const saved = price - paid;
  const option = (share: number) => t`${discount(share)} | ${share}%`;
  return {
    prompt: t`一件商品原价${price}元，现在便宜了${saved}元。它是怎样打折的？
      | An item marked ${price} yuan now costs ${saved} yuan less. What percentage of the full price do you pay?`,
    figure: portionBar(over(100 - rate, 100), `${price}`, t`便宜${saved} | ${saved} off`),
    answer: choice(
      option(rate),
      rate <= 90 && trap(paidForSaved, option(100 - rate)),
      option(rate - 10),
      option(rate - 5),
    ),
    steps: [
      {
        ask: t`现价是多少元？ | How many yuan is the sale price?`,
        ...giving(`${price} - ${saved}`, 'yuan'),
        nudge: t`折扣说的是现价和原价的关系。 | We need to compare the sale price with the full price.`,
        pointer: lit(t`去掉便宜的那一段，还剩多少？ | What is left without the part taken off?`, 'segment:0,1'),
      },
      {
        ask: t`现价占原价的多少？选出对应的折扣。 | What share of the full price is that? Choose the matching offer.`,
        writes: `${paid} ÷ ${price} = ${rate}%`,
        nudge: t`要把哪个价钱看作单位“1”？ | Which price is the whole?`,
        pointer: t`算${paid} ÷ ${price}，再化成百分数。 | Work out ${paid} ÷ ${price} as a percentage.`,
      },
    ],
    explanation: t`现价${paid}元，${paid} ÷ ${price} = ${rate}%，就是${discount(rate)}。
      | It now costs ${paid} yuan. ${paid} ÷ ${price} = ${rate}%, so it is ${discount(rate)}.`,
  };
});

function saving(recipe: Recipe): Sketch {
  const { price, rate, paid, goods } = offer(recipe);
  return {
    prompt: t`商场店庆，一${goods.measure}${price}元的${goods}${discount(rate)}。现在买能省多少元？
      | In a sale, a(n) ${goods.one} marked ${price} yuan is ${discount(rate)}. How many yuan do you save?`,
    figure: portionBar(percent(rate), `${price}`, t`现价 | sale price`),
    ...solvedBy([`${price} × (1 - ${rate}%)`, `${price} - ${price} × ${rate}%`], 'yuan'),
    traps: [trap(paidForSaved, paid)],
    steps: [
      {
        ask: t`省下的钱是原价的百分之几？ | What percentage of the full price is saved?`,
        ...giving(`1 - ${rate}%`, undefined, 'percent'),
        traps: [trap(paidForSaved, `${rate}%`)],
        nudge: t`付的和省的合起来，正好是原价。 | What you pay and what you save make up the full price.`,
        pointer: lit(
          t`前一段是要付的，这一段才是省下的。 | The first piece is paid. This piece is saved.`,
          'segment:0,1',
        ),
      },
      shareStep(t`能省多少元？ | How many yuan do you save?`, price, 100 - rate, 'yuan'),
    ],
    explanation: t`要付原价的${rate}%，省下${100 - rate}%：${price} × ${100 - rate}% = ${price - paid}。
      | You pay ${rate}% and save ${100 - rate}%: ${price} × ${100 - rate}% = ${price - paid}.`,
  };
}

function moneyOff({ random, level }: Recipe) {
  const [price, off] = [
    intWhere(random, 21, level(29, 39, 58), (tens) => tens % 10 > 0) * 10,
    random.pick([20, 30, 40]),
  ];
  const hundreds = Math.floor(price / 100);
  const sum = `${price} - ${off} × ${hundreds}`;
  const steps: StepSketch[] = [
    {
      ask: t`${price}元可以减几次${off}元？ | How many times is ${off} yuan taken off ${price} yuan?`,
      answer: hundreds,
      writes: t`可以减${hundreds}次 | It is taken off ${hundreds} times`,
      nudge: t`不满100元的零头，能不能减？ | Does the part under 100 yuan earn anything off?`,
      pointer: lit(t`${price}里有几个完整的100？ | How many full lots of 100 are in ${price}?`, 'segment:0,0'),
    },
    {
      ask: t`满减以后要付多少元？ | How many yuan do you pay with the money off?`,
      ...giving(sum, 'yuan'),
      nudge: t`一共减去了多少元？ | How much is taken off in all?`,
      pointer: t`从原价里去掉${hundreds}个${off}。 | Take ${hundreds} lots of ${off} from the full price.`,
    },
  ];
  const figure: Figure = {
    kind: 'barModel',
    bars: [
      {
        segments: [
          { size: hundreds * 100, pieces: hundreds },
          { size: price % 100, tint: 'grey' },
        ],
        total: `${price}`,
      },
    ],
  };
  return { price, off, sum, steps, figure, deal: t`每满100元减${off}元 | ${off} yuan off every full 100 yuan` };
}

const everyHundred = skill('every-hundred', (recipe) => {
  const { price, off, sum, steps, figure, deal } = moneyOff(recipe);
  return {
    steps,
    figure,
    ...solvedBy([sum], 'yuan'),
    traps: [
      trap(stopsAfterOneStep, price - off),
      trap(
        wrongBaseForChange,
        calc(`${price} × (1 - ${off}%)`),
        t`不满100元的零头也能减吗？ | Does the part under 100 yuan get money off too?`,
      ),
    ],
    prompt: t`商场“${deal}”。标价${price}元的商品，实际要付多少元？
      | A shop gives ${deal}. How many yuan do you pay for goods marked ${price} yuan?`,
    explanation: t`只有整百的部分能减，零头不减：${sum} = ${calc(sum)}。 | Only full hundreds earn money off: ${sum} = ${calc(sum)}.`,
  };
});

const twoShops = story('two-shops', (recipe) => {
  const { price, off, sum, steps, figure, deal } = moneyOff(recipe);
  const rate = 100 - off;
  const [first, second] = [calc(sum), calc(`${price} × ${rate}%`)];
  return {
    prompt: t`妈妈想买一件${price}元的外套。甲店${deal}，乙店${discount(rate)}。两家的实付价相差多少元？
      | Mum wants a coat marked ${price} yuan. Shop A gives ${deal}. In shop B it is ${discount(rate)}. By how many yuan do the prices differ?`,
    figure,
    ...solvedBy([`${sum} - ${price} × ${rate}%`], 'yuan'),
    traps: [trap(wrongBaseForChange, 0, t`在甲店，零头也有优惠吗？ | In shop A, does the odd part get anything off?`)],
    steps: [
      ...steps,
      shareStep(t`在乙店要付多少元？ | How many yuan is it in shop B?`, price, rate, 'yuan'),
      {
        ask: t`两家相差多少元？ | By how many yuan do they differ?`,
        sum: `${first} - ${second}`,
        nudge: t`哪一家连零头也优惠了？ | Which shop reduces the odd part too?`,
        pointer: t`比较${first}元和${second}元。 | Compare ${first} yuan with ${second} yuan.`,
      },
    ],
    explanation: t`甲店${first}元，乙店${second}元，相差${calc(`${first} - ${second}`)}元。满减不管零头，打折连零头也优惠。
      | It is ${first} yuan in shop A and ${second} in shop B, a gap of ${calc(`${first} - ${second}`)}. Only shop B reduces the odd part.`,
  };
});

const betterOffer = choosePlan('better-offer', (recipe) => {
  const { price, off, sum, figure, deal } = moneyOff(recipe);
  const rate = 105 - off;
  return {
    prompt: t`一套书标价${price}元。甲店${deal}，乙店${discount(rate)}。在哪家买更省钱？
      | A set of books is marked ${price} yuan. Shop A gives ${deal}. In shop B it is ${discount(rate)}. Which is cheaper?`,
    figure,
    counted: 'yuan',
    best: 'least',
    plans: [
      {
        name: t`甲店 | Shop A`,
        sum,
        ask: t`在甲店要付多少元？ | How many yuan is it in shop A?`,
        nudge: t`标价里有几个完整的100元？ | How many full hundreds are in the price?`,
      },
      {
        name: t`乙店 | Shop B`,
        sum: `${price} × ${rate}%`,
        traps: [trap(paidForSaved, calc(`${price} × (1 - ${rate}%)`))],
        ask: t`在乙店要付多少元？ | How many yuan is it in shop B?`,
        nudge: t`要付的是原价的百分之几？ | What percentage of the price is paid?`,
      },
    ],
  };
});

export const discounts: MathsPoint = {
  id: 'discounts',
  name: t`折扣 | Discounts`,
  grade: 6,
  theme: 'quantityRelationships',
  competencies: ['application', 'modelAwareness'],
  prerequisites: ['percent-of-a-number'],
  focuses: ['price', 'offers'],
  keyTerms: ['折扣', '打折', '折出售', '八折', '九折', '七折', '五折', '六折', '每满', 'discount'],
  bigIdea: t`打几折，就是按原价的百分之几十付钱。比较优惠，要算出实际付多少。
    | A Chinese discount names the share of the price that you still pay. To compare offers, work out what each really costs.`,
  commonQuestions: [
    faq(
      t`折数越大越便宜吗？ | Is a bigger share cheaper?`,
      '越大, 便宜, bigger, cheaper',
      t`正相反。折数是要付的部分，折数越小，付得越少。
        | Just the opposite. It is the share that you pay, so a smaller share costs less.`,
    ),
    faq(
      t`满减和打折一样吗？ | Is money off every hundred the same as a percentage?`,
      '满减, money off',
      t`不一样。满减时，不够整百的零头没有优惠；打折是每一元都优惠。
        | No. Money off skips whatever falls short of a full hundred. A percentage reduces every yuan.`,
    ),
  ],
  explainBack: {
    ask: t`这个优惠是什么意思？你是怎么算的？ | What does this offer mean, and how did you work it out?`,
    keyIdeas: [
      keyIdea(
        t`打折按原价的百分之几付钱；满减只减整百的部分。 | I pay a share of the full price, or get money off each full hundred.`,
        '原价, 百分之, %, 整百, 满, full price, share, hundred',
        t`优惠是按哪个价钱来算的？ | On which amount is the offer worked out?`,
      ),
    ],
    weakReason: t`打几折就是便宜几元。 | The number in the offer is the yuan I save.`,
  },
  misconceptions: [paidForSaved],
  generators: [
    ...allFor(['price'], salePrice, whichDiscount, story('saving', saving), findError('check-a-friend', saving)),
    ...allFor(['offers'], everyHundred, twoShops, betterOffer),
  ],
};
