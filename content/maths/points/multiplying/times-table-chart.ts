import {
  amount,
  CHILDREN,
  choice,
  faq,
  goodsAt,
  keyIdea,
  lit,
  newType,
  range,
  skill,
  story,
  t,
  trap,
  twoOf,
} from '@/content/maths/kit';
import type { MathsPoint, Misconception, Recipe, Working } from '@/content/maths/kit';
import { onBoard, rhyme } from '@/content/maths/methods';
import { repeated } from './equal-groups';
import type { Factors } from './product-stories';

const passesTheLimit: Misconception = {
  id: 'passes-the-limit',
  name: t`只看接近，不看超没超过 | Picks the nearest, though it is too big`,
  errorType: 'method',
  ask: t`把你的数乘一乘，积符合要求吗？ | Multiply with your number. Is the product small enough?`,
  habit: t`找最大能填几时，选了积达到或超过限制的数。
    | In looking for the largest factor that fits, the child picks one whose product reaches or passes the limit.`,
};

const chartGap = skill('gap-in-the-chart', ({ random, level }) => {
  const [row, first] = [random.int(level(2, 4, 6), level(5, 8, 9)), random.int(1, level(3, 5, 6))];
  const columns = range(4).map((at) => first + at);
  const sought = first + 3;
  const rowOf = (factor: number) => [
    factor,
    ...columns.map((column) => (factor === row && column === sought ? '?' : factor * column)),
  ];
  return {
    prompt: t`这是乘法表的一角。空格里填几？ | Here is a corner of the multiplication chart. What goes in the gap?`,
    figure: { kind: 'table', headings: 'both', rows: [['×', ...columns], rowOf(row - 1), rowOf(row)] },
    answer: row * sought,
    routes: [`${row} × ${sought}`, `${row * (sought - 1)} + ${row}`],
    steps: [
      {
        ask: t`空格所在的这一行，每往右一格多几？ | In the row with the gap, how much does each step to the right add?`,
        lights: ['row:2'],
        answer: row,
        writes: t`每次多${row} | Each step adds ${row}`,
        nudge: t`这一行是几的口诀？ | Which times table is this row?`,
        pointer: lit(t`这两个数相差几？ | How far apart are these numbers?`, 'cell:2,2', 'cell:2,3'),
      },
      {
        ask: t`空格里是多少？ | What goes in the gap?`,
        sum: `${row} × ${sought}`,
        nudge: t`可以接着加，也可以想口诀。 | Add on again, or use a table fact.`,
        pointer: lit(t`它是这两个数的积。 | It is the product of these numbers.`, 'cell:2,0', 'cell:0,4'),
      },
    ],
    explanation: t`空格对着${row}和${sought}，${rhyme(row, sought)}。它也比左边一格多${row}。
      | The gap lines up with ${row} and ${sought}, and ${row} × ${sought} = ${row * sought}. That is ${row} more than its left-hand neighbour.`,
  };
});

function largestThatFits({ random, level }: Recipe) {
  const [each, most] = [random.int(3, level(5, 7, 9)), random.int(level(3, 4, 6), 8)];
  const [limit, tried] = [each * most + random.int(1, each - 1), most > 5 ? 5 : 2];
  const working: Working = {
    answer: most,
    traps: [trap(passesTheLimit, most + 1)],
    steps: [
      {
        ask: t`先试一句好记的：${each} × ${tried}是多少？ | Try an easy fact first. What is ${each} × ${tried}?`,
        answer: each * tried,
        sum: `${each} × ${tried}`,
        nudge: t`想${tried}个${each}。 | Think of ${tried} lots of ${each}.`,
        pointer: t`算一算${repeated(each, tried)}。 | Work out ${repeated(each, tried)}.`,
      },
      {
        ask: t`接着往后试。不超过${limit}，最多是几个${each}？ | Keep going. How many ${each}s fit without passing ${limit}?`,
        writes: `${each} × ${most} < ${limit} < ${each} × ${most + 1}`,
        nudge: t`哪一句的积最接近${limit}，又比它小？ | Which product comes closest to ${limit} while staying below it?`,
        pointer: t`从${each * tried}起，每次加${each}，快超过${limit}就停。
          | From ${each * tried}, keep adding ${each}, and stop before you pass ${limit}.`,
      },
    ],
    explanation: t`${each} × ${most} = ${each * most}，比${limit}小；${each} × ${most + 1} = ${each * most + each}，超过了。所以最多是${most}。
      | ${each} × ${most} = ${each * most} is under ${limit}, but ${each} × ${most + 1} = ${each * most + each} is over. So the most is ${most}.`,
  };
  return { each, most, limit, working };
}

const largestFactor = skill('largest-factor', (recipe) => {
  const { each, limit, working } = largestThatFits(recipe);
  const line = `${each} × □ < ${limit}`;
  return {
    ...working,
    prompt: t`方框里最大能填几？${line} | What is the largest whole number that fits? ${line}`,
    figure: onBoard(line),
  };
});

const pocketMoney = story('pocket-money', (recipe) => {
  const { each, most, limit, working } = largestThatFits(recipe);
  const [goods, child] = [goodsAt(recipe.random, each), recipe.random.pick(CHILDREN)];
  return {
    ...working,
    answer: amount(most, goods),
    prompt: t`${goods}每${goods.measure}${each}元。${child}有${limit}元，最多能买几${goods.measure}？
      | ${goods} cost ${each} yuan each. ${child} has ${limit} yuan. How many can ${child.he} buy at most?`,
  };
});

const TWINS: [Factors, Factors][] = [
  [
    [2, 6],
    [3, 4],
  ],
  [
    [2, 8],
    [4, 4],
  ],
  [
    [2, 9],
    [3, 6],
  ],
  [
    [3, 8],
    [4, 6],
  ],
  [
    [4, 9],
    [6, 6],
  ],
];

const newFormation = newType('openEnded', 'new-formation', ({ random }) => {
  const [[rows, each], [newRows, newEach]] = twoOf(random, random.pick(TWINS));
  const formation = (down: number, across: number) => t`${down}行，每行${across}人 | ${down} rows of ${across}`;
  return {
    prompt: t`舞蹈队站成${rows}行，每行${each}人。人数不变，还可以怎样站？
      | The dancers stand in ${rows} rows of ${each}. How else could the same dancers stand?`,
    figure: { kind: 'array', rows, columns: each, thing: 'child' },
    answer: choice(
      formation(newRows, newEach),
      ...(
        [
          [newRows, newEach - 1],
          [newRows + 1, newEach],
          [5, 5],
        ] as const
      ).map(([down, across]) => formation(down, across)),
    ),
    steps: [
      {
        ask: t`舞蹈队一共有多少人？ | How many dancers are there?`,
        answer: rows * each,
        sum: `${rows} × ${each}`,
        nudge: t`这是几个几？ | How many lots of what is it?`,
        pointer: lit(t`一行一行地加。 | Add row by row.`, 'row:0'),
      },
      {
        ask: t`哪种站法的人数和它一样？ | Which formation takes the same number?`,
        nudge: t`还有哪句口诀的积也是${rows * each}？ | Which other table fact makes ${rows * each}?`,
        pointer: t`用口诀把每种站法都算一算。 | Work out each formation with your tables.`,
      },
    ],
    solvedFigure: { kind: 'array', rows: newRows, columns: newEach, thing: 'child' },
    explanation: t`${rhyme(rows, each)}，${rhyme(newRows, newEach)}。两句口诀的积相同，人数不变。
      | ${rows} × ${each} = ${newRows} × ${newEach}. Both make ${rows * each}, so nobody is left out.`,
  };
});

export const timesTableChart: MathsPoint = {
  id: 'times-table-chart',
  name: t`乘法口诀表 | The multiplication chart`,
  grade: 2,
  theme: 'numbersAndOperations',
  competencies: ['calculation', 'reasoning'],
  prerequisites: ['table-of-9'],
  keyTerms: ['乘法口诀表', '口诀', '最大能填', 'multiplication chart'],
  bigIdea: t`口诀表横着看、竖着看都有规律。不同的口诀，积也可能相同。
    | The chart has patterns both across and down, and different facts can share a product.`,
  commonQuestions: [
    faq(
      t`口诀表为什么像楼梯？ | Why is the Chinese chart shaped like stairs?`,
      '楼梯, 三角, 一半, stairs, triangle, half',
      t`两个乘数交换，积不变，用的是同一句口诀，所以只写一半就够了。
        | Swapping the factors gives the same product, so only half of the facts need writing.`,
    ),
    faq(
      t`“最大能填几”怎么想？ | How do I find the largest number that fits?`,
      '最大, 最多, largest, most',
      t`顺着口诀往下试，找到第一句太大的，再退回一句。 | Go down the table until a product is too big, then step back a line.`,
    ),
  ],
  explainBack: {
    ask: t`你是怎样用口诀找到答案的？ | How did your tables lead you to the answer?`,
    keyIdeas: [
      keyIdea(
        t`顺着口诀一句一句地想，每一句都比前一句多同样多。 | I go along the table, where each fact adds the same amount again.`,
        '口诀, 每次多, 每次加, 再加, 乘, 试, table, add, times, try',
        t`相邻的两句之间有什么关系？ | How is each fact linked to the next?`,
      ),
    ],
    weakReason: t`挑一个看着顺眼的数。 | I pick a number that looks nice.`,
  },
  misconceptions: [passesTheLimit],
  generators: [chartGap, largestFactor, pocketMoney, newFormation],
};
