import { explainMethod, findError } from '@/content/maths/frames';
import {
  amount,
  calc,
  choice,
  faq,
  keyIdea,
  lit,
  noun,
  oneOf,
  pairWhere,
  skill,
  story,
  t,
  trap,
} from '@/content/maths/kit';
import type { MathsPoint, Recipe, Sketch } from '@/content/maths/kit';
import { onBoard } from '@/content/maths/methods';
import {
  dropsRemainder,
  sameOperationNotInverse,
  stopsAfterOneStep,
  timesZeroKeepsNumber,
} from '@/content/maths/misconceptions';
import { UNDO_STEP_ASK } from '@/content/maths/misconceptions/asks';

function family({ random, level }: Recipe) {
  const [by, quotient] = pairWhere(random, [3, 9], [12, level(25, 60, 99)], (_, b) => b % 10 > 0);
  return { by, quotient, all: by * quotient };
}

function missingPart(recipe: Recipe): Sketch {
  const { by, quotient, all } = family(recipe);
  const parts = [
    {
      name: t`因数 | A factor`,
      line: `□ × ${by} = ${all}`,
      sum: `${all} ÷ ${by}`,
      slip: `${all} × ${by}`,
      rule: t`因数 = 积 ÷ 另一个因数 | factor = product ÷ other factor`,
    },
    {
      name: t`被除数 | The dividend`,
      line: `□ ÷ ${by} = ${quotient}`,
      sum: `${quotient} × ${by}`,
      slip: `${quotient} ÷ ${by}`,
      rule: t`被除数 = 商 × 除数 | dividend = quotient × divisor`,
    },
    {
      name: t`除数 | The divisor`,
      line: `${all} ÷ □ = ${by}`,
      sum: `${all} ÷ ${by}`,
      slip: `${all} × ${by}`,
      rule: t`除数 = 被除数 ÷ 商 | divisor = dividend ÷ quotient`,
    },
  ];
  const { name, line, sum, slip, rule } = recipe.random.pick(parts);
  return {
    prompt: t`${line}，□里是多少？ | What goes in the box in ${line}?`,
    answer: calc(sum),
    traps: [Number.isInteger(Number(calc(slip))) && trap(sameOperationNotInverse, calc(slip))],
    steps: [
      {
        ask: t`□在这个算式里叫什么？ | Which part of the calculation is the box?`,
        answer: oneOf(
          parts.map((part) => part.name),
          name,
        ),
        nudge: t`这是乘法还是除法？ | Is this a multiplication or a division?`,
        pointer: t`看看□在运算符号的哪一边。 | See which side of the sign the box is on.`,
      },
      {
        ask: t`怎样求它？ | How do we find it?`,
        answer: choice(sum, trap(sameOperationNotInverse, slip, UNDO_STEP_ASK), sum.replace(/[×÷]/, '-')),
        writes: rule,
        nudge: t`□是总数，还是份数或每份数？ | Is the box the total, or the size or number of the parts?`,
        pointer: t`求总数要合起来，已知总数要平均分。 | Build up to find a total. Share when the total is known.`,
      },
      {
        ask: t`□里是多少？ | What goes in the box?`,
        sum,
        nudge: t`先估一估，它比${by}大多少？ | Estimate first. Is it much more than ${by}?`,
        pointer: t`算${sum}，再放回□里检查。 | Work out ${sum}, then try it in the box.`,
      },
    ],
    explanation: t`${rule}，所以是${sum} = ${calc(sum)}。 | Since ${rule}, it is ${sum} = ${calc(sum)}.`,
  };
}

const riceDumplings = story('rice-dumplings', (recipe) => {
  const { by, quotient, all: packed } = family(recipe);
  const [left, item] = [recipe.random.int(1, by - 1), noun('个', '粽子', 'rice dumpling')];
  const [all, seeksTotal] = [packed + left, recipe.random.chance(recipe.level(1, 0.5, 0.3))];
  const inBags = {
    ask: t`装进去的一共有多少个？ | How many were packed altogether?`,
    answer: amount(packed, item),
    sum: seeksTotal ? `${quotient} × ${by}` : `${all} - ${left}`,
    nudge: t`剩下的那些装进去了吗？ | Were the leftovers packed?`,
    pointer: lit(t`看图里分成几份的那一段。 | Look at the stretch that is cut into equal pieces.`, 'segment:0,0'),
  };
  const route = seeksTotal ? `${quotient} × ${by} + ${left}` : `(${all} - ${left}) ÷ ${by}`;
  return {
    prompt: seeksTotal
      ? t`食堂包了一些粽子，每箱装${quotient}个，装了${by}箱，还剩${left}个。一共包了多少个？ | The canteen packs rice dumplings in crates of ${quotient}. It fills ${by} crates, with ${left} left. How many did it make?`
      : t`食堂把${all}个粽子平均装进${by}个箱子，还剩${left}个。每箱装了多少个？ | The canteen packs ${all} rice dumplings equally in ${by} crates, with ${left} left. How many are in each crate?`,
    figure: {
      kind: 'barModel',
      bars: [
        {
          segments: [
            { size: by * 2, pieces: by },
            { size: 1, label: `${left}` },
          ],
          total: seeksTotal ? '?' : `${all}`,
        },
      ],
    },
    answer: amount(seeksTotal ? all : quotient, item),
    routes: [route],
    traps: [trap(seeksTotal ? dropsRemainder : stopsAfterOneStep, packed)],
    steps: [
      inBags,
      seeksTotal
        ? {
            ask: t`一共包了多少个？ | How many were made?`,
            sum: `${packed} + ${left}`,
            nudge: t`总数由哪两部分组成？ | Which parts make up the total?`,
            pointer: lit(t`别漏了这一小段。 | Remember this small piece.`, 'segment:0,1'),
          }
        : {
            ask: t`每箱装了多少个？ | How many are in each crate?`,
            sum: `${packed} ÷ ${by}`,
            nudge: t`现在能正好分完了吗？ | Does it share out exactly now?`,
            pointer: t`把${packed}平均分成${by}份。 | Share ${packed} into ${by} equal parts.`,
          },
    ],
    explanation: t`被除数等于商乘除数再加余数，所以${route} = ${calc(route)}。 | The dividend is the quotient times the divisor, plus the remainder. So ${route} = ${calc(route)}.`,
  };
});

const neverByZero = explainMethod('never-by-zero', ({ random }) => {
  const [n, tried] = [random.int(3, 40), random.int(41, 99)];
  return {
    scene: t`${n} ÷ 0没有结果，0不能作除数。 | ${n} ÷ 0 has no answer: we cannot divide by 0.`,
    figure: onBoard(`${n} ÷ 0 = □`, `□ × 0 = ${n}`),
    right: t`找不到一个数，乘0能得${n} | No number times 0 makes ${n}`,
    wrong: [
      trap(
        timesZeroKeepsNumber,
        t`商还是${n}，不用再算 | It is just ${n} again, so there is no need`,
        t`乘回去看看：${n} × 0能得到${n}吗？ | Multiply back. Does ${n} × 0 give ${n}?`,
      ),
      t`有0的算式都不能算 | No calculation with a 0 can be done`,
    ],
    steps: [
      {
        ask: t`假如商是${tried}，乘回去检查：${tried} × 0是多少？ | Suppose the quotient were ${tried}. Multiply back: what is ${tried} × 0?`,
        answer: 0,
        sum: `${tried} × 0`,
        nudge: t`想象${tried}个空盘子。 | Picture ${tried} empty plates.`,
        pointer: t`这些盘子里一共有多少东西？ | How much is on all those plates together?`,
      },
    ],
    pointer: lit(t`换别的数填进□，能成功吗？ | Would any other number work in the box?`, 'line:1'),
    explanation: t`商乘除数要等于被除数。可是任何数乘0都得0，得不到${n}，所以0不能作除数。 | The quotient times the divisor must give the dividend. Anything times 0 is 0, never ${n}, so we cannot divide by 0.`,
  };
});

export const multiplyDivideInverses: MathsPoint = {
  id: 'multiply-divide-inverses',
  name: t`乘除法的意义和关系 | How multiplying and dividing are linked`,
  grade: 4,
  theme: 'numbersAndOperations',
  competencies: ['reasoning', 'calculation'],
  prerequisites: ['short-division'],
  keyTerms: ['乘法的逆运算', '另一个因数', '不能作除数', 'inverse of multiplication'],
  bigIdea: t`除法是乘法的逆运算：知道积和一个因数，用除法求另一个因数。 | Division undoes multiplication. Given a product and a factor, divide to find the other factor.`,
  commonQuestions: [
    faq(
      t`什么是逆运算？ | What is an inverse?`,
      '逆运算, inverse, undo',
      t`就是倒回去的运算。乘一个数再除以它，又回到原来的数。 | It is the operation that takes you back. Multiply by a number, divide by it, and you are where you began.`,
    ),
    faq(
      t`求除数为什么还用除法？ | Why divide to find a divisor?`,
      '求除数, find a divisor, find the divisor',
      t`被除数是总数，除数和商相当于两个因数。求因数就用除法。 | The dividend is the total, and the divisor and quotient are its factors. We divide to find a factor.`,
    ),
  ],
  explainBack: {
    ask: t`你怎么知道该用乘法还是除法？ | How did you know whether to multiply or divide?`,
    keyIdeas: [
      keyIdea(
        t`求总数用乘法；总数已知，求份数或每份数用除法。 | I multiply to find the total, and divide when the total is known.`,
        '总数, 积, 被除数, 逆, total, product, dividend, undo',
        t`哪个数最大？它是已知的吗？ | Which number is the biggest? Was it given?`,
      ),
    ],
    weakReason: t`题里是什么符号，就用什么运算。 | I use whichever sign I can see.`,
  },
  generators: [
    skill('missing-part', missingPart),
    riceDumplings,
    neverByZero,
    findError('check-a-friend', missingPart),
  ],
};
