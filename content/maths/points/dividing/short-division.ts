import {
  amount,
  digitAt,
  digitsOf,
  drawn,
  faq,
  keyIdea,
  lit,
  newType,
  onlyFor,
  pairWhere,
  t,
  trap,
} from '@/content/maths/kit';
import type { MathsPoint, Recipe } from '@/content/maths/kit';
import { losesPartialRemainder } from '@/content/maths/misconceptions';
import { columnDivisions, firstProduct, misplacesQuotient } from './column-division';
import { takesAwayOnce } from './misconceptions';

function numbers({ random, focus, level }: Recipe): [all: number, by: number] {
  const isLong = focus === 'three-digit' || focus === 'small-first-digit';
  const leavesSome = focus === 'small-first-digit' && random.chance(level(0.3, 0.6, 0.9));
  return pairWhere(random, isLong ? [101, 999] : [22, 99], [2, level(4, 6, 9)], (all, by) => {
    const quotient = Math.floor(all / by);
    if (quotient < 10 || digitsOf(quotient).includes(0) || all % by > 0 !== leavesSome) return false;
    if (isLong) return quotient > 99 === (focus === 'three-digit');
    return digitAt(all, 1) % by > 0 === (focus === 'exchange');
  });
}

const untieBundles = newType('handsOn', 'untie-bundles', (recipe) => {
  const [all, by] = recipe.random.until(
    () => numbers(recipe),
    ([a, b]) => a % (b * 10) < 40,
  );
  const [rest, tens] = [all % (by * 10), digitAt(all / by, 1)];
  return {
    prompt: t`把${all}根小棒平均分给${by}人，整捆不够分就拆开。每人分到多少根？ | Share ${all} sticks between ${by} children, untying bundles when you must. How many does each get?`,
    figure: { kind: 'blocks', rows: [all], sticks: true },
    answer: amount(all / by, drawn('stick')),
    routes: [`${all} ÷ ${by}`],
    steps: [
      {
        ask: t`先分整捆的，每人分到几捆？ | Share the bundles first. How many does each child get?`,
        answer: tens,
        writes: t`每人${tens}捆 | ${tens} bundle(s) each`,
        nudge: t`每人的捆数要同样多。 | Everybody must get the same number of bundles.`,
        pointer: lit(t`把这些整捆的轮流分给${by}人。 | Deal these bundles round ${by} children.`, 'tens'),
      },
      {
        ask: t`这是剩下的。把整捆的全拆开，一共有几根？ | Here is what is left. Untie every bundle. How many loose sticks are there?`,
        figure: { kind: 'blocks', rows: [rest], sticks: true, reports: 'ones' },
        handsOn: true,
        answer: rest,
        writes: t`拆开后有${rest}根 | ${rest} loose sticks`,
        traps: [trap(losesPartialRemainder, all % 10)],
        nudge: t`一捆拆开是几根？ | How many sticks come out of a bundle?`,
        pointer: lit(t`拆开的要和原来单根的合在一起。 | They join the sticks that were already loose.`, 'tens'),
      },
      {
        ask: t`把这些也分完，每人一共分到多少根？ | Share those too. How many does each child have in all?`,
        sum: `${all} ÷ ${by}`,
        nudge: t`每人又分到几根？先前的整捆呢？ | How many more does each get? And the bundles from before?`,
        pointer: t`把${tens * 10}和${rest} ÷ ${by}的商合起来。 | Put ${tens * 10} together with the result of ${rest} ÷ ${by}.`,
      },
    ],
    solvedFigure: { kind: 'division', dividend: all, divisor: by, filled: 'all' },
    explanation: t`每人先分${tens}捆，剩下的拆成${rest}根，每人再分${rest / by}根，共${all / by}根。竖式里“落下来”就是这样合起来再分。
      | Each gets ${tens} bundle(s), then ${rest / by} of the ${rest} loose sticks: ${all / by} in all. Bringing a digit down does the same as untying.`,
  };
});

export const shortDivision: MathsPoint = {
  id: 'short-division',
  name: t`除数是一位数的笔算除法 | Written division by a one-digit number`,
  grade: 3,
  theme: 'numbersAndOperations',
  competencies: ['calculation', 'reasoning'],
  prerequisites: ['written-division', 'mental-division'],
  focuses: ['two-digit', 'exchange', 'three-digit', 'small-first-digit'],
  keyTerms: ['除以一位数', '商是三位数', '商的最高位', 'short division'],
  bigIdea: t`从高位分起，分到哪一位，商就写在哪一位；剩下的和下一位合起来再分。 | Share the biggest place first, and write each digit above its place. What is left joins the next place.`,
  commonQuestions: [
    faq(
      t`除法为什么从高位算起？ | Why does division start from the left?`,
      '高位, 左边, from the left, biggest',
      t`先分大的，分不完的可以拆成小的，接着一起分。 | Share the big units first, and any that are left can be broken up and shared with the smaller.`,
    ),
    faq(
      t`最高位不够除怎么办？ | What if the first digit is too small?`,
      '不够除, 不够分, too small, not enough',
      t`把它和下一位合起来看，商写在下一位的上面。 | Take it together with the next digit, and start the quotient above that digit.`,
    ),
    faq(
      t`除法怎样验算？ | How do I check a division?`,
      '验算, 检查, check',
      t`商乘除数，有余数再加上余数，应该等于被除数。 | Multiply the quotient by the divisor and add any remainder. You should get the dividend.`,
    ),
  ],
  explainBack: {
    ask: t`竖式里，你是按什么顺序分的？ | In what order did you share in your working?`,
    keyIdeas: [
      keyIdea(
        t`从高位分起，有剩余就和下一位合起来再分。 | I start from the left, and anything over joins the next place.`,
        '高位, 十位, 百位, 下一位, 落下, left, tens, hundreds, bring down',
        t`你最先分的是哪一位？ | Which place did you share first?`,
      ),
    ],
    weakReason: t`每个数字各除各的，剩下的不用管。 | I divide each digit by itself and ignore what is over.`,
  },
  misconceptions: [misplacesQuotient, takesAwayOnce],
  generators: [...columnDivisions(numbers), firstProduct(numbers), onlyFor(['exchange'], untieBundles)],
};
