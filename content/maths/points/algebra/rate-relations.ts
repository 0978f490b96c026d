import { calc, capital, choice, lit, nth, oneOf, t, trap } from '@/content/maths/kit';
import type { Bilingual, Counted, Misconception, Sketch, Working } from '@/content/maths/kit';
import { solvedBy, stepsOf } from '@/content/maths/methods';
import { choosesWrongOperation } from '@/content/maths/misconceptions';

interface Quantity {
  name: Bilingual;
  size: number;
  counted: Counted;
}

/** So much for each, so many, and their product: price, quantity and cost, or speed, time and distance. */
export type Trio = [each: Quantity, many: Quantity, all: Quantity];

export const totalForRate: Misconception = {
  id: 'compares-totals-not-rates',
  name: t`只比总数，不看份数 | Compares totals and ignores the counts`,
  errorType: 'concept',
  ask: t`两边的份数一样吗？只比总数公平吗？ | Are the counts the same? Is it fair to compare just the totals?`,
  habit: t`直接比较总价或路程；数量或时间不同，要先求出每份是多少再比。 | The costs or distances are compared as they stand. When the counts differ, find the amount for each first.`,
};

export function findOneOf(trio: Trio, sought: number): Working {
  const [each, many, all] = trio;
  const { name, counted } = nth(trio, sought);
  const [first, second] = sought === 2 ? [each, many] : [all, sought === 0 ? many : each];
  const [sign, wrongSign, plain] = sought === 2 ? ['×', '÷', '+'] : ['÷', '×', '-'];
  const relation = (by: string) => t`${first.name} ${by} ${second.name} | ${first.name} ${by} ${second.name}`;
  const sum = `${first.size} ${sign} ${second.size}`;
  return {
    figure: {
      kind: 'table',
      rows: [
        trio.map((quantity) => capital(quantity.name)),
        trio.map(({ size }, index) => (index === sought ? '?' : size)),
      ],
    },
    ...solvedBy([sum], counted),
    traps: [trap(choosesWrongOperation, sought === 2 ? each.size + many.size : first.size * second.size)],
    steps: [
      {
        ask: t`要求的是${name}，用哪个关系式？ | We want the ${name}. Which relationship gives it?`,
        answer: choice(relation(sign), trap(choosesWrongOperation, relation(wrongSign)), relation(plain)),
        writes: t`${name} = ${relation(sign)} | ${name} = ${relation(sign)}`,
        nudge: t`要求的是一份、份数，还是几份合起来的总数？ | Do we want a single part, the number of parts, or their total?`,
        pointer: lit(
          t`${all.name}是由许多个同样的${each.name}合起来的。 | The ${all.name} is made up of equal lots of the ${each.name}.`,
          'column:2',
        ),
      },
      {
        ask: t`${name}是多少？ | What is the ${name}?`,
        sum,
        nudge: t`把题里的数放进关系式。 | Put the numbers into the relationship.`,
        pointer: lit(t`算一算${sum}。 | Work out ${sum}.`, 'row:1'),
      },
    ],
    explanation: t`${name} = ${relation(sign)}，所以${sum} = ${calc(sum)}。 | The ${name} is ${relation(sign)}, so ${sum} = ${calc(sum)}.`,
  };
}

/** In a story, the child first says which of the three is asked for, and only then sees the table. */
export function findInStory(trio: Trio, sought: number, prompt: Bilingual): Sketch {
  const working = findOneOf(trio, sought);
  const naming = {
    ask: t`这道题要求的是哪个量？ | Which quantity does the question ask for?`,
    answer: oneOf(
      trio.map(({ name }) => name),
      nth(trio, sought).name,
    ),
    writes: t`要求${nth(trio, sought).name} | Wanted: the ${nth(trio, sought).name}`,
    nudge: t`题里的两个数，各表示什么？ | What does each number in the story tell you?`,
    pointer: t`去掉已经知道的，剩下的是哪个？ | Set aside those that you know. Which is left?`,
  };
  return { ...working, prompt, figure: undefined, steps: [naming, ...stepsOf(working)] };
}
