import { estimateAndDecide } from '@/content/maths/frames';
import { calc, CHILDREN, choice, faq, keyIdea, lit, skill, story, t, trap, whether } from '@/content/maths/kit';
import type { Figure, MathsPoint, Misconception, Recipe, StepSketch } from '@/content/maths/kit';
import { giving, solvedBy } from '@/content/maths/methods';
import { tidy } from '@/shared/numbers';
import { decimalBetween } from './decimal-numbers';

const roundsWrongWay: Misconception = {
  id: 'estimates-on-unsafe-side',
  name: t`估大、估小的方向不对 | Rounds in the direction that proves nothing`,
  errorType: 'method',
  ask: t`这样估，实际的钱数会不会跑到另一边去？ | Rounded that way, could the real cost fall on the other side?`,
  habit: t`不看目的就凑整；要说明够，得往大估，要说明不够，得往小估。 | Prices are rounded with no eye to the question. Round up to show that there is enough, and down to show that there is not.`,
};

function basket({ random, level }: Recipe) {
  const [rice, milk, eggs] = [
    decimalBetween(random, 21, 39),
    decimalBetween(random, 3, 8),
    decimalBetween(random, 9, 18),
  ];
  const cartons = random.int(2, level(2, 4, 6));
  const sumWith = (round: (price: number) => number) =>
    `${round(+rice)} + ${round(+milk)} × ${cartons} + ${round(+eggs)}`;
  const figure: Figure = {
    kind: 'table',
    rows: [
      [t`商品 | Item`, t`单价/元 | Yuan each`, t`数量 | Number`],
      [t`大米 | rice`, rice, 1],
      [t`牛奶 | milk`, milk, cartons],
      [t`鸡蛋 | eggs`, eggs, 1],
    ],
  };
  return { figure, milk, cartons, sum: sumWith(tidy), high: sumWith(Math.ceil), low: sumWith(Math.floor) };
}

function boundSteps({ milk, cartons, high, low }: ReturnType<typeof basket>, isHigh: boolean): StepSketch[] {
  const way = isHigh ? t`往大 | up` : t`往小 | down`;
  return [
    {
      ask: t`把牛奶的单价${way}估成整元，${cartons}盒约多少元？
        | Round the price of milk ${way} to whole yuan. About how much are ${cartons} cartons?`,
      ...giving(`${isHigh ? Math.ceil(+milk) : Math.floor(+milk)} × ${cartons}`, 'yuan'),
      nudge: t`${milk}在哪两个整数之间？ | Between which whole numbers is ${milk}?`,
      pointer: lit(t`先估单价，再乘数量。 | Round the price first, then multiply.`, 'row:2'),
    },
    {
      ask: t`另外两样也${way}估成整元，一共约多少元？ | Round the other prices ${way} too. About how much is it all?`,
      ...giving(isHigh ? high : low, 'yuan'),
      traps: [trap(roundsWrongWay, calc(isHigh ? low : high))],
      nudge: t`每一样都要朝同一个方向估。 | Every price must be rounded in the same direction.`,
      pointer: lit(t`估好这两样，再加上牛奶的钱。 | Round these, then add the milk.`, 'row:1', 'row:3'),
    },
  ];
}

const bound = skill('bound', (recipe) => {
  const [list, isHigh] = [basket(recipe), recipe.random.chance(0.5)];
  const [rounded, other] = isHigh ? [list.high, list.low] : [list.low, list.high];
  return {
    prompt: isHigh
      ? t`把每个单价都往大估成最近的整元数。这样估，总价不会超过多少元？ | Round every price up to the next whole yuan. By this estimate, what is the most that the bill can be?`
      : t`把每个单价的零头都去掉，估成整元数。这样估，总价至少是多少元？ | Round every price down to whole yuan. By this estimate, what is the least that the bill can be?`,
    figure: list.figure,
    ...solvedBy([rounded], 'yuan'),
    traps: [trap(roundsWrongWay, calc(other))],
    steps: boundSteps(list, isHigh),
    explanation: t`${rounded} = ${calc(rounded)}。每样都估${isHigh ? '大' : '小'}了，实际总价一定比它${isHigh ? '少' : '多'}。
      | ${rounded} = ${calc(rounded)}. Every price went ${isHigh ? 'up' : 'down'}, so the real bill must be ${isHigh ? 'less' : 'more'}.`,
  };
});

function purse(recipe: Recipe) {
  const [list, isEnough] = [basket(recipe), recipe.random.chance(0.5)];
  const rounded = isEnough ? list.high : list.low;
  const limit = (isEnough ? Math.ceil : Math.floor)(+calc(rounded) / 5) * 5;
  return { list, isEnough, rounded, limit, child: recipe.random.pick(CHILDREN) };
}

const convince = story('convince', (recipe) => {
  const { list, isEnough, rounded, limit, child } = purse(recipe);
  const reason = (isHigh: boolean) =>
    isHigh
      ? t`都往大估，是${calc(list.high)}元 | Rounded up, it is ${calc(list.high)} yuan`
      : t`都往小估，是${calc(list.low)}元 | Rounded down, it is ${calc(list.low)} yuan`;
  const verdict = isEnough ? t`一定够 | certainly enough` : t`一定不够 | certainly not enough`;
  return {
    prompt: t`${child}看了购物单，说${limit}元${verdict}。哪个理由能让妈妈信服？
      | ${child} reads the shopping list and says that ${limit} yuan is ${verdict}. Which reason should convince Mum?`,
    figure: list.figure,
    answer: choice(
      reason(isEnough),
      trap(roundsWrongWay, reason(!isEnough)),
      t`只看最贵的大米就知道 | The rice alone settles it`,
    ),
    steps: [
      {
        ask: t`把单价都往${isEnough ? '大' : '小'}估，实际的总价和估的比会怎样？
          | If every price is rounded ${isEnough ? 'up' : 'down'}, how does the real bill compare with the estimate?`,
        answer: whether(isEnough, t`实际的更少 | The real bill is lower`, t`实际的更多 | The real bill is higher`),
        nudge: t`这样估，每样东西是多算了，还是少算了？ | Does that count each item as dearer or cheaper than it is?`,
        pointer: lit(t`拿牛奶的${list.milk}元试一试。 | Try it with the milk at ${list.milk} yuan.`, 'row:2'),
      },
      {
        ask: t`哪个理由能说明${limit}元${verdict}？ | Which reason shows that ${limit} yuan is ${verdict}?`,
        nudge: t`要有把握，就得想到最不利的情况。 | To be sure, think of the case that is worst for your claim.`,
        pointer: t`在数线上排一排估的钱、实际的钱和${limit}元。 | Put the estimate, the real bill and ${limit} yuan in order on a line.`,
      },
    ],
    explanation: t`${rounded} = ${calc(rounded)}，实际的钱比这还${isEnough ? '少' : '多'}，所以${limit}元${verdict}。
      | ${rounded} = ${calc(rounded)}, and the real bill is even ${isEnough ? 'less' : 'more'}, so ${limit} yuan is ${verdict}.`,
  };
});

const isItEnough = estimateAndDecide('is-it-enough', (recipe) => {
  const { list, rounded, limit, child } = purse(recipe);
  return {
    prompt: t`${child}带了${limit}元，买单子上的东西够吗？ | ${child} has ${limit} yuan. Is that enough for this list?`,
    figure: list.figure,
    sum: list.sum,
    rounded,
    limit,
    counted: 'yuan',
    under: t`够 | Enough`,
    over: t`不够 | Not enough`,
  };
});

export const estimatingWithDecimals: MathsPoint = {
  id: 'estimating-with-decimals',
  name: t`用小数估算解决问题 | Estimating with decimals`,
  grade: 5,
  theme: 'quantityRelationships',
  competencies: ['numberSense', 'application', 'reasoning'],
  prerequisites: ['decimal-times-whole'],
  keyTerms: ['剩下的钱够', '元够吗', '购物单', 'shopping list'],
  bigIdea: t`都往大估还够，就一定够；都往小估还不够，就一定不够。
    | If there is enough with every price rounded up, there really is. If there is too little with every price rounded down, there really is not.`,
  commonQuestions: [
    faq(
      t`为什么不用四舍五入？ | Why not round to the nearest?`,
      '四舍五入, nearest',
      t`有的估大、有的估小，就不知道实际的钱比估的多还是少了。
        | With some prices up and some down, you cannot tell on which side of the estimate the real bill lies.`,
    ),
    faq(
      t`估了还是看不出来怎么办？ | What if the estimate cannot tell me?`,
      '看不出, 不确定, cannot tell, not sure',
      t`换个方向估，或者估得细一些。实在很接近，就精确计算。
        | Round the other way, or round less. If it is very close, work it out exactly.`,
    ),
  ],
  explainBack: {
    ask: t`这样估，为什么能让你有把握？ | Why does that estimate make you sure?`,
    keyIdeas: [
      keyIdea(
        t`都往大估，实际一定更少；都往小估，实际一定更多。
          | Rounding all up gives too much, and rounding all down gives too little.`,
        '往大, 往小, 估大, 估小, 实际, up, down, real',
        t`实际的钱数在估计的哪一边？ | On which side of your estimate is the bill?`,
      ),
    ],
    weakReason: t`估出来差不多就行。 | Any rough answer will do.`,
  },
  misconceptions: [roundsWrongWay],
  generators: [bound, convince, isItEnough],
};
