import { explainMethod } from '@/content/maths/frames';
import {
  allFor,
  amount,
  CHILDREN,
  choice,
  faq,
  keyIdea,
  lit,
  newType,
  range,
  skill,
  story,
  t,
  trap,
} from '@/content/maths/kit';
import type { Figure, MathsPoint, Recipe, StepSketch } from '@/content/maths/kit';
import { solvedBy } from '@/content/maths/methods';
import { keepsDifference } from './ratios';
import { classify, trendForProportion } from './variation';

const OFFERED = ['direct', 'neither'] as const;

const readTable = skill('read-table', ({ random, level }) => {
  const rate = random.int(3, level(6, 9, 15));
  const output = random.pick([
    (x: number) => x * rate,
    (x: number) => x * rate,
    (x: number) => x + rate * 2,
    (x: number) => x * x,
  ]);
  return {
    ...classify({ names: [t`甲量 | A`, t`乙量 | B`], inputs: [2, 4, 5, 8], output }, OFFERED),
    prompt: t`表里的两个量成正比例吗？ | Are the amounts in this table in direct proportion?`,
  };
});

const printing = story('printing', ({ random }) => {
  const [price, postage] = [random.int(6, 15), random.pick([0, 0, 6, 8])];
  return {
    ...classify(
      { names: [t`本数 | Books`, t`付款/元 | Yuan`], inputs: [1, 2, 4, 5], output: (books) => books * price + postage },
      OFFERED,
    ),
    prompt: t`在网上买同一种练习册，实际付款如表。付款和本数成正比例吗？
      | The table shows what you pay online for copies of a workbook. Is the payment in direct proportion to the number bought?`,
  };
});

const growingUp = explainMethod('growing-up', ({ random }) => {
  const [gap, child] = [random.int(25, 32), random.pick(CHILDREN)];
  const { figure, steps } = classify(
    { names: [child, t`妈妈 | Mum`], inputs: [5, 10, 20], output: (age) => age + gap },
    OFFERED,
  );
  return {
    figure,
    steps: steps.slice(0, 2),
    scene: t`${child}长大，妈妈的年龄也在增加。可是两人的年龄不成正比例。
      | As ${child} grows older, so does Mum. Yet their ages are not in direct proportion.`,
    right: t`不变的是差，不是比值 | Their difference is fixed, but their quotient is not`,
    wrong: [
      trap(trendForProportion, t`其实成正比例，因为都在增加 | They really are, as both go up`),
      t`因为妈妈的年龄增加得更快 | Mum’s age goes up faster`,
    ],
    pointer: t`再把每一列的两个数减一减。 | Now subtract the numbers in each column too.`,
    explanation: t`两人总是相差${gap}岁，比值却越来越小。比值不一定，就不成正比例。
      | They are always ${gap} years apart, but the quotient keeps falling. Without a fixed quotient, there is no direct proportion.`,
  };
});

function ride({ random }: Recipe) {
  const speed = random.pick([10, 12, 14, 15, 16, 18]);
  const hours = range(5);
  const figure: Figure = {
    kind: 'lineChart',
    fromOrigin: true,
    categories: hours.map(String),
    series: [{ values: hours.map((hour) => hour * speed) }],
    step: speed,
    unit: t`千米 | km`,
    across: t`时 | h`,
  };
  const reading: StepSketch = {
    ask: t`从图上看，每小时骑多少千米？ | From the graph, how many kilometres are ridden each hour?`,
    answer: amount(speed, 'km'),
    writes: t`每小时${speed}千米 | ${speed} km each hour`,
    nudge: t`线上每个点，路程与时间的比值都一样。 | At every point on the line, distance over time is the same.`,
    pointer: lit(
      t`从横轴的1往上找到点，再向左看。 | Go up from 1 on the time axis to the line, then look left.`,
      'category:1',
    ),
  };
  return { speed, figure, reading };
}

const readGraph = skill('read-graph', (recipe) => {
  const { speed, figure, reading } = ride(recipe);
  const hours = recipe.random.pick(recipe.level([5, 6], [1.5, 2.5, 3.5], [2.5, 4.5, 5.5]));
  return {
    prompt: t`这是骑车的路程和时间的图像。照这样，${hours}小时骑多少千米？
      | The graph shows a cyclist’s distance and time. At this rate, how many kilometres are ridden in ${hours} hours?`,
    figure,
    ...solvedBy([`${speed} × ${hours}`], 'km'),
    traps: [trap(keepsDifference, speed + hours - 1)],
    steps: [
      reading,
      {
        ask: t`${hours}小时骑多少千米？ | How many kilometres is that in ${hours} hours?`,
        sum: `${speed} × ${hours}`,
        nudge: t`时间是原来的几倍，路程会怎样？ | When the time is multiplied, what happens to the distance?`,
        pointer: lit(
          t`没画出的点也在这条直线上，比值还是${speed}。
            | Points that are not marked lie on the same line, with the same quotient, ${speed}.`,
          'series:0',
        ),
      },
    ],
    explanation: t`图像是从0出发的直线，速度总是每小时${speed}千米：${speed} × ${hours} = ${speed * hours}。
      | The graph is a straight line from 0, so the speed is always ${speed} km an hour: ${speed} × ${hours} = ${speed * hours}.`,
  };
});

const roundTheLake = story('round-the-lake', (recipe) => {
  const { speed, figure, reading } = ride(recipe);
  const hours = recipe.random.pick([2.5, 3.5, 5, 6]);
  return {
    prompt: t`爸爸骑车环湖，路程和时间的关系如图。环湖一圈${speed * hours}千米，照这样要骑几小时？
      | The graph shows Dad cycling round a lake. At this rate, how many hours does the full ${speed * hours} km take?`,
    figure,
    ...solvedBy([`${speed * hours} ÷ ${speed}`], 'hour'),
    steps: [
      reading,
      {
        ask: t`骑${speed * hours}千米要几小时？ | How many hours do ${speed * hours} km take?`,
        sum: `${speed * hours} ÷ ${speed}`,
        nudge: t`先在纵轴上估一估它的位置。 | First judge where it would be on the distance axis.`,
        pointer: lit(t`这段路里有几个${speed}千米？ | How many lots of ${speed} km is that?`, 'scale'),
      },
    ],
    explanation: t`速度不变，路程和时间成正比例：${speed * hours} ÷ ${speed} = ${hours}。
      | At a steady speed, distance and time are in direct proportion: ${speed * hours} ÷ ${speed} = ${hours}.`,
  };
});

const onTheLine = newType('guessAndTest', 'on-the-line', (recipe) => {
  const { speed, figure, reading } = ride(recipe);
  const hours = recipe.random.int(6, 8);
  const point = (distance: number) => t`${hours}小时，${distance}千米 | ${hours} hours, ${distance} km`;
  const ask = t`把这条直线延长，它会经过哪个点？ | If the line is extended, which point will it pass through?`;
  return {
    prompt: ask,
    figure,
    answer: choice(
      point(speed * hours),
      trap(keepsDifference, point(speed * 4 + hours - 4)),
      point(speed * (hours + 1)),
    ),
    steps: [
      reading,
      {
        ask,
        nudge: t`在同一条线上的点，有什么共同点？ | What do all the points on the line have in common?`,
        pointer: t`用每个选项的路程除以时间。 | Divide each option’s distance by its time.`,
      },
    ],
    explanation: t`线上的点，路程与时间的比值都是${speed}，而${speed * hours} ÷ ${hours} = ${speed}。
      | Every point on the line has the quotient ${speed}, and ${speed * hours} ÷ ${hours} = ${speed}.`,
  };
});

export const directProportion: MathsPoint = {
  id: 'direct-proportion',
  name: t`正比例 | Direct proportion`,
  grade: 6,
  theme: 'quantityRelationships',
  competencies: ['modelAwareness', 'reasoning'],
  prerequisites: ['meaning-of-proportion'],
  focuses: ['recognising', 'graph'],
  keyTerms: ['正比例', 'direct proportion'],
  bigIdea: t`两个量一起变化，比值却始终不变，它们就成正比例。图像是一条从0出发的直线。
    | When amounts change together but their quotient stays fixed, they are in direct proportion. The graph is a straight line from 0.`,
  commonQuestions: [
    faq(
      t`一起变大就是正比例吗？ | If both go up, is it direct proportion?`,
      '一起, 变大, both, go up',
      t`不一定。还要一个扩大到几倍，另一个也正好扩大到几倍。
        | Not always. When one is multiplied by a number, the other must be multiplied by the very same number.`,
    ),
    faq(
      t`图像为什么是直线？ | Why is the graph straight?`,
      '直线, 图像, straight, graph',
      t`横着每增加同样多，竖着也总增加同样多，所以不会拐弯。
        | Each equal step across brings an equal step up, so the line never bends.`,
    ),
  ],
  explainBack: {
    ask: t`两个量都在变，什么没有变？ | Both amounts change. What do you check stays the same?`,
    keyIdeas: [
      keyIdea(
        t`比值一定，两个量才成正比例。 | Direct proportion needs a fixed quotient.`,
        '比值, 商, 一定, 速度, 单价, quotient, ratio, speed, fixed',
        t`把对应的两个数除一除，你发现了什么？ | Divide the matching numbers. What do you notice?`,
      ),
    ],
    weakReason: t`都在变大，就成正比例。 | If both go up, they are in proportion.`,
  },
  misconceptions: [trendForProportion, keepsDifference],
  generators: [
    ...allFor(['recognising'], readTable, printing, growingUp),
    ...allFor(['graph'], readGraph, roundTheLake, onTheLine),
  ],
};
