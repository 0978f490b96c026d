import { missingInformation } from '@/content/maths/frames';
import {
  amount,
  BELONGINGS,
  calc,
  CHILDREN,
  choice,
  count,
  drawn,
  faq,
  keyIdea,
  lit,
  nth,
  onlyFor,
  pairWhere,
  range,
  skill,
  story,
  t,
  trap,
} from '@/content/maths/kit';
import type { Figure, MathsPoint, Misconception, Recipe } from '@/content/maths/kit';
import { rhymeStart, tableFact } from '@/content/maths/methods';
import { addsTheFactors, lotsStep, whichStory } from './equal-groups';
import { packsStory, type Factors } from './product-stories';

const multipliesUnequalParts: Misconception = {
  id: 'multiplies-unequal-parts',
  name: t`见到两个数就相乘 | Multiplies whatever numbers appear`,
  errorType: 'misread',
  ask: t`画一画。这里是同样多的几份，还是不一样的两份？
    | Draw it. Are there several equal groups, or just a pair of different groups?`,
  habit: t`学了乘法以后，求两部分的和也用了乘法。
    | Having learnt to multiply, the child multiplies even when two parts should be added.`,
};

function factors({ random, focus, level }: Recipe): Factors {
  const [least, most] = focus === 'to-9' ? [level(3, 5, 6), 9] : [2, focus === 'shopping' ? 6 : 5];
  return pairWhere(random, [least, most], [2, level(4, most, most)], (each, groups) => each !== groups);
}

const addOrMultiply = skill('add-or-multiply', (recipe) => {
  const [a, b] = factors(recipe);
  const [isProduct, thing] = [recipe.random.chance(0.6), recipe.random.pick(BELONGINGS)];
  const [sum, other] = isProduct ? [`${a} × ${b}`, `${a} + ${b}`] : [`${a} + ${b}`, `${a} × ${b}`];
  const slip = isProduct ? addsTheFactors : multipliesUnequalParts;
  const figure: Figure = isProduct
    ? { kind: 'array', rows: b, columns: a, thing: thing.thing }
    : { kind: 'things', stacked: true, groups: [a, b].map((size) => ({ thing: thing.thing, count: size })) };
  return {
    prompt: isProduct
      ? t`有${b}排${thing}，每排${a}${thing.measure}。一共有多少${thing.measure}？
        | There are ${b} rows of ${thing}, with ${a} in each row. How many in all?`
      : t`有两排${thing}，一排${a}${thing.measure}，另一排${b}${thing.measure}。一共有多少${thing.measure}？
        | A row has ${count(a, thing)}, and another row has ${b}. How many in all?`,
    answer: amount(calc(sum), thing),
    routes: [sum],
    traps: [trap(slip, calc(other))],
    steps: [
      {
        ask: t`画出来看一看。该用哪个算式？ | Here it is in a picture. Which calculation fits?`,
        figure,
        answer: choice(sum, trap(slip, other)),
        nudge: t`题里的${b}，数的是排数，还是${thing}？ | Does the ${b} count rows, or ${thing}?`,
        pointer: t`看图，每一排同样多吗？ | Look at the picture. Is every row the same?`,
      },
      {
        ask: t`算一算，一共有多少${thing.measure}？ | Work it out. How many in all?`,
        sum,
        nudge: isProduct
          ? t`该用哪句口诀？ | Which table fact do you need?`
          : t`把两排合起来。 | Put the rows together.`,
        pointer: t`从第一排的${a}起，一排一排地加。 | Start with the ${a} in the top row, and add row by row.`,
      },
    ],
    explanation: isProduct
      ? t`每排同样多，求${b}个${a}，用乘法：${sum} = ${a * b}。 | The rows are equal, so multiply: ${sum} = ${a * b}.`
      : t`把${a}和${b}合起来，用加法：${sum} = ${a + b}。 | The rows differ and are put together, so add: ${sum} = ${a + b}.`,
  };
});

const STALL = (['balloon', 'pencil', 'flag', 'flower', 'ball', 'cup'] as const).map(drawn);

const stall = story('price-list', (recipe) => {
  const { random, focus } = recipe;
  const [price, bought] = factors(recipe);
  const [goods, child] = [random.sample(STALL, 3), random.pick(CHILDREN)];
  const others = range(focus === 'to-9' ? 8 : 5)
    .map((at) => at + 2)
    .filter((other) => other !== price);
  const prices = random.shuffle([price, ...random.sample(others, 2)]);
  const wanted = nth(goods, prices.indexOf(price));
  return {
    prompt: t`义卖会上，${child}买${count(bought, wanted)}，要付多少元？
      | At the school fair ${child} buys ${count(bought, wanted)}. How many yuan is that?`,
    figure: {
      kind: 'queue',
      look: 'shop',
      items: goods.map(({ thing }, at) => ({ thing, label: t`${nth(prices, at)}元 | ¥${nth(prices, at)}` })),
    },
    answer: amount(price * bought, 'yuan'),
    traps: [trap(addsTheFactors, price + bought)],
    steps: [
      {
        ask: t`这么多价钱，要用到的是几元？ | Which of the prices do we need?`,
        answer: amount(price, 'yuan'),
        writes: t`每${wanted.measure}${price}元 | ${price} yuan each`,
        nudge: t`${child}买的是什么？ | What is ${child} buying?`,
        pointer: lit(t`看它的价签。 | Read its price tag.`, `item:${prices.indexOf(price)}`),
      },
      lotsStep([price, bought]),
      {
        ask: t`一共要付多少元？ | How many yuan is that in all?`,
        sum: `${price} × ${bought}`,
        nudge: t`想“${rhymeStart(price, bought)}”开头的口诀。 | Think of the ${price} times table.`,
        pointer: t`买一${wanted.measure}付一次，${price}元${price}元地数。 | Pay for each in turn, counting in ${price}s.`,
      },
    ],
    explanation: t`每${wanted.measure}${price}元，${bought}${wanted.measure}就是${bought}个${price}元，${price} × ${bought} = ${price * bought}。
      | Each costs ${price} yuan, so ${bought} cost ${price} × ${bought} = ${price * bought} yuan.`,
  };
});

const GIFT_FOODS = [drawn('mooncake'), drawn('peach'), drawn('pear'), drawn('apple')];

const whatIsMissing = missingInformation('what-is-missing', (recipe) => {
  const [[each, groups], food] = [factors(recipe), recipe.random.pick(GIFT_FOODS)];
  return {
    scene: t`妈妈买了${groups}盒${food}，每盒同样多。 | Mum buys ${groups} boxes of ${food}, all the same.`,
    subject: t`一共有多少${food.measure} | how many there are in all`,
    figure: { kind: 'things', groups: [{ thing: 'box', count: groups }] },
    right: t`每盒有${each}${food.measure} | Each box holds ${each}`,
    wrong: [
      t`每盒${each + 10}元 | Each box costs ${each + 10} yuan`,
      t`家里有${each}口人 | There are ${each} people in the family`,
      t`盒子是红色的 | The boxes are red`,
    ],
    steps: [
      {
        ask: t`题里的${groups}告诉了我们什么？ | What does the ${groups} tell us?`,
        answer: choice(
          t`有几份 | The number of groups`,
          t`每份有多少 | The size of a group`,
          t`一共有多少 | The total`,
        ),
        nudge: t`它数的是盒子，还是${food}？ | Does it count boxes, or ${food}?`,
        pointer: lit(t`把一盒看作一份。 | Think of each box as a group.`, 'group:0'),
      },
    ],
    pointer: t`打开一盒，你最想数什么？ | If you opened a box, what would you count?`,
    explanation: t`求总数，要知道有几份和每份有多少。每盒${each}${food.measure}，就是${each} × ${groups} = ${each * groups}。
      | A total needs the number of groups and their size. With ${each} in each box it is ${each} × ${groups} = ${each * groups}.`,
  };
});

export const multiplicationProblems: MathsPoint = {
  id: 'multiplication-problems',
  name: t`用乘法解决问题 | Solving problems by multiplying`,
  grade: 2,
  theme: 'quantityRelationships',
  competencies: ['modelAwareness', 'application'],
  prerequisites: ['tables-2-to-4'],
  focuses: ['choose-operation', 'shopping', 'to-9'],
  keyTerms: ['每排', '每行', '每盒', '每盘', '每组', '每袋', 'in each row', 'in each box'],
  bigIdea: t`先画一画：是同样多的几份，就用乘法；是不同的两部分，就用加法。
    | Draw it first. Several equal groups call for multiplying, and two different parts call for adding.`,
  commonQuestions: [
    faq(
      t`问“一共”，到底用加法还是乘法？ | Does “in all” mean add or multiply?`,
      '加法还是, 乘法还是, 一共, add or multiply, in all',
      t`不能只看“一共”。要看每份是不是同样多，每个数表示什么。
        | Those words cannot tell you. Check whether the groups are equal, and what each number counts.`,
    ),
    faq(
      t`题里的数都要用上吗？ | Must I use every number?`,
      '都要用, 用不上, 多余, every number, all the numbers',
      t`不一定。先看问的是什么，只挑和它有关的数。 | Not always. See what is asked, and pick only the numbers that belong to it.`,
    ),
  ],
  explainBack: {
    ask: t`你是怎么决定用哪种算法的？ | How did you decide which operation to use?`,
    keyIdeas: [
      keyIdea(
        t`看每份是不是同样多，求几个几才用乘法。 | I check whether the groups are the same size. Only equal groups are multiplied.`,
        '同样多, 一样多, 几个几, 每份, 每排, 每个, 合起来, same, equal, lots of, each, together',
        t`题里的两个数，各表示什么？ | What does each number in the story count?`,
      ),
    ],
    weakReason: t`正在学乘法，所以都用乘法。 | We are learning to multiply, so I always multiply.`,
  },
  misconceptions: [multipliesUnequalParts],
  generators: [
    addOrMultiply,
    onlyFor(['choose-operation', 'to-9'], packsStory(factors, tableFact)),
    onlyFor(['shopping', 'to-9'], stall),
    whatIsMissing,
    whichStory(factors),
  ],
};
