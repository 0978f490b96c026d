import { findError, meaningOfStep, severalMethods } from '@/content/maths/frames';
import { allFor, digitAt, digitsOf, faq, intWhere, keyIdea, lit, pairWhere, skill, t, trap } from '@/content/maths/kit';
import type { Figure, MathsPoint, Recipe, Working } from '@/content/maths/kit';
import { calculate, longProduct, zerosAside } from '@/content/maths/methods';
import { distributesToOneTerm, multipliesColumnByColumn, secondRowNotShifted } from '@/content/maths/misconceptions';
import { costStory, inColumns, packsStory, type Factors } from './product-stories';

const hasNoZero = (...numbers: number[]) => !numbers.flatMap(digitsOf).includes(0);

const carries = (top: number, by: number) => Math.max(...digitsOf(top)) * Math.max(...digitsOf(by)) > 9;

function factors({ random, focus, level }: Recipe): Factors {
  const by = [12, level(25, 49, 89)] as const;
  switch (focus) {
    case 'splitting':
      return [random.int(12, level(15, 17, 19)), random.int(level(11, 12, 13), level(12, 15, 19))];
    case 'no-carry':
      return pairWhere(
        random,
        [12, level(24, 34, 44)],
        [12, level(13, 23, 33)],
        (a, b) => hasNoZero(a, b) && !carries(a, b),
      );
    case 'carry':
      return pairWhere(random, [14, level(39, 69, 98)], by, (a, b) => hasNoZero(a, b) && carries(a, b));
    case 'three-digit':
      return pairWhere(random, [112, level(199, 399, 799)], by, hasNoZero);
    default: {
      const [hundreds, digit] = [random.int(1, level(2, 4, 7)) * 100, random.int(2, 9)];
      return random.chance()
        ? [hundreds + digit * 10, random.int(2, level(3, 6, 9)) * 10]
        : [hundreds + digit, intWhere(random, ...by, hasNoZero)];
    }
  }
}

function bySplitting(each: number, groups: number): Working {
  const ones = groups - 10;
  const model = (...cells: string[]): Figure => ({
    kind: 'areaModel',
    columns: [10, ones],
    rows: [each],
    cells: [cells],
  });
  const adding = `${each * 10} + ${each * ones}`;
  return {
    figure: model('?', '?'),
    answer: each * groups,
    routes: [`${each} × ${groups}`, `${each} × 10 + ${each} × ${ones}`],
    traps: [
      trap(
        distributesToOneTerm,
        each * 10 + ones,
        t`看图里的两块，每一块都乘${each}了吗？ | Look at both parts of the picture. Did you multiply each by ${each}?`,
      ),
    ],
    steps: [
      {
        ask: t`把${groups}个${each}分成两块。先算10个${each}，是多少？
          | Cut ${groups} lots of ${each} into two pieces. What are the first 10 lots?`,
        lights: ['cell:0,0'],
        answer: each * 10,
        sum: `${each} × 10`,
        nudge: t`10个${each}，也就是${each}个十。 | 10 lots of ${each} is the same as ${each} tens.`,
        pointer: t`乘10以后，每个数字都往左移一位。 | Multiplying by 10 moves every digit a place to the left.`,
      },
      {
        ask: t`剩下的那一块是多少？ | How much is the other piece?`,
        figure: model(`${each * 10}`, '?'),
        lights: ['cell:0,1'],
        answer: each * ones,
        sum: `${each} × ${ones}`,
        traps: [
          trap(
            distributesToOneTerm,
            ones,
            t`剩下的是${ones}个一，还是${ones}个${each}？ | Is what remains just ${ones}, or ${ones} lot(s) of ${each}?`,
          ),
        ],
        nudge: t`还有几个${each}没有算？ | How many lots of ${each} are still to count?`,
        pointer: t`看这一块的两条边，各是多少？ | Look at the sides of this piece. How long is each?`,
      },
      {
        ask: t`${each} × ${groups}是多少？ | So what is ${each} × ${groups}?`,
        figure: model(`${each * 10}`, `${each * ones}`),
        answer: each * groups,
        sum: adding,
        nudge: t`分开算的两块，合起来才是全部。 | Both pieces together make the whole.`,
        pointer: lit(t`把这两个数加起来。 | Add these numbers.`, 'cell:0,0', 'cell:0,1'),
      },
    ],
    explanation: t`把${groups}分成10和${ones}：${each} × 10 = ${each * 10}，${each} × ${ones} = ${each * ones}，${adding} = ${each * groups}。
      | Split ${groups} into 10 and ${ones}. Then ${each} × 10 = ${each * 10} and ${each} × ${ones} = ${each * ones}, so ${adding} = ${each * groups}.`,
  };
}

const inRows = (top: number, by: number) => (by % 10 === 0 ? zerosAside : longProduct)(top, by);

const written = inColumns(factors, inRows);

const secondRow = meaningOfStep('what-a-row-counts', (recipe) => {
  const [price, sets] = recipe.random.until(
    () => factors(recipe),
    ([, by]) => by % 10 > 0 && by % 11 > 0,
  );
  const [tens, ones] = [digitAt(sets, 1), digitAt(sets, 0)];
  const cost = (bought: number) => t`${bought}套书的价钱 | The cost of ${bought} set(s)`;
  return {
    scene: t`每套书${price}元，图书馆买了${sets}套，用竖式算总价。
      | A library buys ${sets} sets of books at ${price} yuan a set, and works out the cost in columns.`,
    subject: t`第二层积“${price * tens}” | the second row, “${price * tens}”,`,
    figure: { kind: 'column', operator: '×', operands: [price, sets], filled: 'all' },
    lights: ['partial:1'],
    right: cost(tens * 10),
    wrong: [trap(secondRowNotShifted, cost(tens)), cost(ones), cost(sets)],
    steps: [
      {
        ask: t`第二层的末位写在十位上。这一层实际是多少？ | The second row ends in the tens place. What is it really worth?`,
        lights: ['partial:1'],
        answer: price * tens * 10,
        writes: t`${price * tens}个十是${price * tens * 10} | ${price * tens} tens make ${price * tens * 10}`,
        traps: [trap(secondRowNotShifted, price * tens)],
        nudge: t`它的个位空着，省略了什么？ | Its ones place is empty. What was left out?`,
        pointer: t`${price * tens}个十是多少？ | How much is ${price * tens} tens?`,
      },
    ],
    pointer: lit(t`这一层是用${sets}里的哪一部分乘出来的？ | Which part of ${sets} made this row?`, 'operand:1'),
    explanation: t`第二层是十位上的${tens}乘出来的，其实是${price} × ${tens * 10} = ${price * tens * 10}，就是${tens * 10}套书的价钱。
      | That row comes from the ${tens} in the tens place. It is really ${price} × ${tens * 10} = ${price * tens * 10}, the cost of ${tens * 10} sets.`,
  };
});

const cutOtherWay = severalMethods('cut-the-other-way', (recipe) => {
  const [each, groups] = factors(recipe);
  const ones = each - 10;
  return {
    scene: t`看图，把第一个乘数${each}拆开来算。 | Split the first factor, ${each}, as in the picture.`,
    subject: `${each} × ${groups}`,
    figure: { kind: 'areaModel', columns: [10, ones], rows: [groups] },
    right: `10 × ${groups} + ${ones} × ${groups}`,
    wrong: [
      trap(
        multipliesColumnByColumn,
        `10 × 10 + ${ones} × ${groups - 10}`,
        t`图里的每一块，是几乘几？和你选的算式对得上吗？ | What are the sides of each part of the picture? Do they match your choice?`,
      ),
      trap(
        distributesToOneTerm,
        `10 × ${groups} + ${ones}`,
        t`拆出来的两个数，都乘${groups}了吗？ | Have both parts been multiplied by ${groups}?`,
      ),
      `10 × ${groups} × ${ones}`,
    ],
    steps: [
      {
        ask: t`右边这一块，是几个${groups}？ | How many lots of ${groups} is the right-hand piece?`,
        lights: ['cell:0,1'],
        answer: ones,
        writes: `${each} = 10 + ${ones}`,
        nudge: t`一共有${each}个${groups}，左边用去了几个？ | There are ${each} lots in all. How many does the left piece take?`,
        pointer: t`看看它上面标的数。 | Read the number above it.`,
      },
    ],
    pointer: t`哪个算式把两块都完整地算到了？ | Which calculation covers all of both pieces?`,
    explanation: t`${each}个${groups}是10个${groups}加${ones}个${groups}：${groups * 10} + ${ones * groups} = ${each * groups}。
      | ${each} lots of ${groups} are 10 lots and ${ones} more: ${groups * 10} + ${ones * groups} = ${each * groups}.`,
  };
});

const splitting = [
  skill('split-it', (recipe) =>
    calculate(bySplitting(...factors(recipe)), t`拆一拆，算一算 | Split it to work it out`),
  ),
  packsStory(factors, bySplitting),
  cutOtherWay,
];
const columns = [
  skill('in-columns', written),
  costStory(factors, inRows),
  secondRow,
  findError('check-a-friend', written),
];

export const longMultiplication: MathsPoint = {
  id: 'long-multiplication',
  name: t`多位数乘两位数 | Multiplying by a two-digit number`,
  grade: 4,
  theme: 'numbersAndOperations',
  competencies: ['calculation', 'reasoning'],
  prerequisites: ['column-multiplication', 'multiplying-by-tens'],
  focuses: ['splitting', 'no-carry', 'carry', 'three-digit', 'zeros'],
  keyTerms: ['两位数乘两位数', '三位数乘两位数', '乘两位数', 'long multiplication'],
  bigIdea: t`把两位数拆成几十和几，分别去乘，再相加。用十位乘得的是多少个十。
    | Split the two-digit factor into tens and ones, multiply by each, then add. The tens digit makes so many tens.`,
  commonQuestions: [
    faq(
      t`第二层为什么要往左错一位？ | Why does the second row move left?`,
      '第二层, 第二行, 错一位, 往左, 对齐, second row, move left, shift',
      t`它是用十位上的数乘的，得到的是多少个十，所以末位要对着十位。
        | It comes from the tens digit, so it counts tens and must end in the tens place.`,
    ),
    faq(
      t`为什么不能个位乘个位、十位乘十位？ | Why not just do ones times ones and tens times tens?`,
      '个位乘个位, 十位乘十位, ones times ones, tens times tens',
      t`那样会漏掉两块。一个数的每一部分，都要和另一个数的每一部分相乘。
        | That leaves pieces out. Every part of the first number must multiply every part of the second.`,
    ),
  ],
  explainBack: {
    ask: t`你把这道乘法分成了哪几步？为什么？ | What steps did you break this product into, and why?`,
    keyIdeas: [
      keyIdea(
        t`把乘数按数位拆开，分别乘，再合起来。 | I split a factor by place, multiply by each part and put them together.`,
        '拆, 分成, 分别, 先乘, 先用, 先算, 相加, 加起来, split, each part, first, add',
        t`两位数不好一下子乘，你怎么办？ | The factor is too big to use all at once. What did you do?`,
      ),
      keyIdea(
        t`用十位上的数乘，得到的是多少个十。 | Multiplying by the tens digit gives tens.`,
        '十位, 个十, 整十, 添0, 乘10, tens, zero, by 10',
        t`左边那个数字，实际表示多少？ | What is the left-hand digit really worth?`,
      ),
    ],
    weakReason: t`上下对着的数字乘一乘就行了。 | I multiply each digit by the digit below it.`,
  },
  generators: [
    ...allFor(['splitting'], ...splitting),
    ...allFor(['no-carry', 'carry', 'three-digit', 'zeros'], ...columns),
  ],
};
