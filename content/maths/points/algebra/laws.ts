import { severalMethods } from '@/content/maths/frames';
import { calc, CHILDREN, keyIdea, lit, newType, nth, oneOf, sentences, t, trap, whether } from '@/content/maths/kit';
import type { Misconception, Random, Recipe, Sketch } from '@/content/maths/kit';
import { giving, onBoard, pairUp, type Shortcut } from '@/content/maths/methods';
import { equalsMeansAnswer } from '@/content/maths/misconceptions';
import type { ExplainBack } from '@/shared/item';

export const mixesUpLaws: Misconception = {
  id: 'mixes-up-laws',
  name: t`运算律分不清 | Mixes up the laws`,
  errorType: 'concept',
  ask: t`你选的这条运算律，说的是什么运算、怎样变？题里也是这样吗？
    | What does the law that you chose change, and in which operation? Does that happen here?`,
  habit: t`只凭样子认运算律；交换律改变位置，结合律改变先算哪两个，分配律含有两种运算。 | The laws are told apart by looks. Commuting moves numbers, associating regroups them, and distributing links two operations.`,
};

type Sign = '+' | '×';

export const LAW_BACK: ExplainBack = {
  ask: t`等号两边什么变了，什么没变？ | Across the equals sign, what changed and what did not?`,
  keyIdeas: [
    keyIdea(
      t`位置或运算顺序变了，得数不变。 | The order changes, but the result stays the same.`,
      '位置, 顺序, 交换, 结合, 不变, order, same, swap',
      t`两边的得数有什么关系？ | How do the results of both sides compare?`,
    ),
  ],
  weakReason: t`任何运算都可以随便换位置。 | Numbers can be moved about in any calculation.`,
};

const CHANGES = [
  t`数的位置变了 | The numbers have changed places`,
  t`先算的两个数变了 | A different pair is worked first`,
] as const;

/** With two numbers it is the commutative law, and with three the associative. */
export function fillByLaw(random: Random, sign: Sign, numbers: number[]): Sketch {
  const [a, b, c] = [nth(numbers, 0), nth(numbers, 1), numbers[2]];
  const hidden = random.pick(numbers);
  const left = c ? `(${a} ${sign} ${b}) ${sign} ${c}` : `${a} ${sign} ${b}`;
  const right = (write: (value: number) => string) =>
    c ? `${write(a)} ${sign} (${write(b)} ${sign} ${write(c)})` : `${write(b)} ${sign} ${write(a)}`;
  const boxed = right((value) => (value === hidden ? '□' : `${value}`));
  return {
    prompt: t`不计算，□里填几？${left} = ${boxed} | Without calculating, fill the box: ${left} = ${boxed}`,
    figure: onBoard(left, `= ${boxed}`),
    answer: hidden,
    routes: [[calc(left), ...numbers.filter((value) => value !== hidden)].join(sign === '+' ? ' - ' : ' ÷ ')],
    traps: [trap(equalsMeansAnswer, calc(left))],
    steps: [
      {
        ask: t`两边用的是同样的数。右边和左边比，什么变了？ | Both sides use the same numbers. What has changed on the right?`,
        answer: oneOf(CHANGES, CHANGES[c ? 1 : 0]),
        traps: [
          trap(
            mixesUpLaws,
            CHANGES[c ? 0 : 1],
            t`从左往右读，两边的数排得一样吗？ | Read from left to right. Do the numbers come in the same order on each side?`,
          ),
        ],
        nudge: t`把两边的数按顺序读一读。 | Read the numbers on each side in order.`,
        pointer: lit(
          t`上下对照：看得见的数在哪里？有没有括号？ | Compare the lines. Where are the numbers you can see? Are there brackets?`,
          'line:0',
          'line:1',
        ),
      },
      {
        ask: t`□里填几？ | What goes in the box?`,
        writes: `${left} = ${right(String)}`,
        nudge: t`参加运算的数，一个也不能多，一个也不能少。 | No number may be added, and none left out.`,
        pointer: lit(t`左边的哪个数，右边还没出现？ | Which number on the left is not yet on the right?`, 'line:0'),
      },
    ],
    explanation: sentences(
      c
        ? t`改变先算哪两个数，得数不变，这是结合律。 | Regrouping keeps the result: this is the associative law.`
        : t`交换两个数的位置，得数不变，这是交换律。 | Swapping the numbers keeps the result: this is the commutative law.`,
      t`所以□里填${hidden}。 | So the box holds ${hidden}.`,
    ),
  };
}

/** Whether the law of adding or multiplying carries over to its inverse. */
export const testTheInverse = (sign: Sign) =>
  newType('guessAndTest', 'test-the-inverse', ({ random }) => {
    const inverse = sign === '+' ? '-' : '÷';
    const c = random.int(2, 4);
    const b = sign === '+' ? random.int(12, 28) : c * random.int(2, 3);
    const a = sign === '+' ? random.int(5, 9) * 10 : b * c * random.int(2, 4);
    const [left, right] = [`(${a} ${inverse} ${b}) ${inverse} ${c}`, `${a} ${inverse} (${b} ${inverse} ${c})`];
    const name = sign === '+' ? t`减法 | subtraction` : t`除法 | division`;
    const ask = t`${name}也有结合律吗？ | Does the associative law hold for ${name} too?`;
    return {
      prompt: sentences(ask, t`先猜一猜，再用这两个算式验证。 | Guess, then test it with these calculations.`),
      figure: onBoard(left, right),
      answer: whether(false, t`成立 | It holds`, t`不成立 | It fails`),
      steps: [
        ...[left, right].map((sum, line) => ({
          ask: t`${sum}得多少？ | What is ${sum}?`,
          ...giving(sum),
          nudge: t`括号告诉我们先算哪一步？ | Which step do the brackets put first?`,
          pointer: lit(
            t`先算这一行括号里的，再算外面的。 | In this line, do the inside of the brackets, then the rest.`,
            `line:${line}`,
          ),
        })),
        {
          ask,
          nudge: t`一条运算律，要对所有的数都对。 | A law must be true for all numbers.`,
          pointer: t`刚才的两个得数一样吗？ | Were your results the same?`,
        },
      ],
      explanation: t`${left} = ${calc(left)}，而${right} = ${calc(right)}。有一个反例，就说明${name}没有结合律。
        | ${left} = ${calc(left)}, but ${right} = ${calc(right)}. A single counter-example shows that the law fails for ${name}.`,
    };
  });

/** Checks a result by working it the other way round. */
export const checkBySwapping = (sign: Sign, pick: (recipe: Recipe) => [number, number]) =>
  severalMethods('check-by-swapping', (recipe) => {
    const [a, b] = pick(recipe);
    const [sum, child] = [`${a} ${sign} ${b}`, recipe.random.pick(CHILDREN)];
    const reversed = Number([...`${a}`].reverse().join(''));
    return {
      scene: t`${child}算完一道题，想换个算法验算。 | ${child} has finished a calculation and wants to check it another way.`,
      subject: sum,
      figure: onBoard(sum),
      right: `${b} ${sign} ${a}`,
      wrong: [
        reversed !== a &&
          trap(
            mixesUpLaws,
            `${reversed} ${sign} ${b}`,
            t`交换的是两个数，还是一个数里的数字？ | Do we swap the numbers, or the digits inside a number?`,
          ),
        `${b} ${sign === '+' ? '×' : '+'} ${a}`,
        `${b} ${sign} ${b}`,
      ],
      steps: [
        {
          ask: t`先用小的数试试：3 ${sign} 5 ○ 5 ${sign} 3 | Try small numbers first: 3 ${sign} 5 ○ 5 ${sign} 3`,
          answer: '=',
          writes: `3 ${sign} 5 = 5 ${sign} 3`,
          nudge: t`两边用的数相同吗？ | Do both sides use the same numbers?`,
          pointer: t`把两边都口算出来，再比一比。 | Work out each side in your head, then compare.`,
        },
      ],
      pointer: t`照刚才的样子，${a}和${b}可以怎样摆？ | Following that pattern, how else can ${a} and ${b} be placed?`,
      explanation: t`交换两个数的位置，得数不变，所以可以用${b} ${sign} ${a}验算，都得${calc(sum)}。
        | Swapping the numbers keeps the result, so ${b} ${sign} ${a} is a check. Both give ${calc(sum)}.`,
    };
  });

/** The last two numbers make a round one. */
export function groupLast(a: number, b: number, c: number, sign: Sign): Shortcut {
  const pair = `${b} ${sign} ${c}`;
  return {
    ...pairUp(b, a, c, sign),
    sum: `${a} ${sign} ${pair}`,
    rewritten: `${a} ${sign} (${pair})`,
    stages: [pair, `${a} ${sign} ${calc(pair)}`],
    rule: t`根据结合律，先算后两个数，得数不变。 | By the associative law, the last pair can be worked first.`,
  };
}
