import {
  calc,
  faq,
  keyIdea,
  listOf,
  newType,
  nth,
  oneOf,
  range,
  sentences,
  skill,
  story,
  t,
  total,
  trap,
  whether,
} from '@/content/maths/kit';
import type { Bilingual, MathsPoint, Misconception, Sketch, Working } from '@/content/maths/kit';
import { numberCards } from '@/content/maths/points/counting/pictures';

const oddSpreads: Misconception = {
  id: 'any-odd-makes-odd',
  name: t`以为有奇数，结果就是奇数 | Thinks any odd number makes the result odd`,
  errorType: 'concept',
  ask: t`换成很小的数试一试，还是这样吗？ | Try it with very small numbers. Does that still hold?`,
  habit: t`看到奇数就判断结果是奇数；两个奇数的和是偶数，有偶数因数的积也是偶数。
    | Seeing an odd number, the child calls the result odd. Two odds add to an even, and any even factor makes a product even.`,
};

const [ODD, EVEN] = [t`奇数 | Odd`, t`偶数 | Even`];
const isOdd = (whole: number) => whole % 2 === 1;
const parity = (whole: number) => (isOdd(whole) ? t`奇数 | odd` : t`偶数 | even`);

function parityOf(numbers: number[], sign: '+' | '×'): Working {
  const result = Number(calc(numbers.join(` ${sign} `)));
  const adds = sign === '+';
  const [sought, found] = [parity(adds ? 1 : 0), numbers.filter((n) => isOdd(n) === adds).length];
  return {
    figure: numberCards(numbers),
    answer: whether(isOdd(result), ODD, EVEN),
    traps: [numbers.some(isOdd) && trap(oddSpreads, ODD)],
    steps: [
      {
        ask: t`这些数里，有几个${sought}？ | How many of the numbers are ${sought}?`,
        answer: found,
        writes: t`${found}个${sought} | ${found} ${sought} number(s)`,
        nudge: t`看哪一位就能分出奇偶？ | Which digit tells odd from even?`,
        pointer: t`逐个看每个数的个位。 | Go through their last digits.`,
      },
      {
        ask: t`结果是奇数还是偶数？ | Is the result odd or even?`,
        nudge: adds
          ? t`两两配对，每个奇数都多出一个。 | Put things in pairs, and each odd number has a spare.`
          : t`只要有一个因数能两两配对，积会怎样？ | If any factor splits into pairs, what about the product?`,
        pointer: adds
          ? t`多出来的${found}个，还能全配成对吗？ | With ${found} spare(s), is anything left without a partner?`
          : t`这些因数里，有2的倍数吗？ | Is any of the factors a multiple of 2?`,
      },
    ],
    explanation: adds
      ? t`加数里有${found}个奇数，两两配对后${isOdd(result) ? '还多一个' : '没有剩余'}，所以和是${parity(result)}。 | With ${found} odd number(s), pairing up leaves ${isOdd(result) ? 'a spare' : 'nothing spare'}, so the sum is ${parity(result)}.`
      : t`因数里只要有偶数，积就是偶数。这里${found ? '有' : '没有'}偶数，所以积是${parity(result)}。 | Any even factor makes a product even. Here there is ${found ? 'such a' : 'no such'} factor, so it is ${parity(result)}.`,
  };
}

const withoutWorking = skill('without-working', ({ random, level, focus }) => {
  const sign = focus === 'products' && random.chance(0.7) ? '×' : '+';
  const length = focus === 'products' && sign === '+' ? level(4, 5, 6) : level(2, 2, 3);
  const numbers = range(length).map(() => random.int(11, level(99, 499, 999)));
  const sum = numbers.join(` ${sign} `);
  return {
    ...parityOf(numbers, sign),
    prompt: t`不计算，${sum}的结果是奇数还是偶数？ | Without working it out, is ${sum} odd or even?`,
  };
});

function partners(working: Working, people: number, scene: Bilingual): Sketch {
  const [paired, single] = [t`正好配完 | Everybody has a partner`, t`有一人落单 | Somebody is left out`];
  const ask = t`所有人两两结伴跳舞，会怎样？ | They all pair up to dance. What happens?`;
  return {
    ...working,
    prompt: sentences(scene, ask),
    answer: whether(!isOdd(people), paired, single),
    traps: [trap(oddSpreads, single)],
    steps: [
      nth(working.steps, 0),
      {
        ...nth(working.steps, 1),
        ask: t`总人数是奇数还是偶数？ | Is the total number of pupils odd or even?`,
        answer: working.answer,
        traps: working.traps,
      },
      {
        ask,
        nudge: t`两两结伴，就是每几人一组？ | How big is each group when they pair up?`,
        pointer: t`${parity(people)}除以2，有余数吗？ | Does an ${parity(people)} number leave a remainder when divided by 2?`,
      },
    ],
    explanation: sentences(
      working.explanation,
      t`${isOdd(people) ? single : paired}。 | ${isOdd(people) ? single : paired}.`,
    ),
  };
}

const dance = story('dance', ({ random, level, focus }) => {
  if (focus === 'products') {
    const [rows, each] = [random.int(3, level(6, 9, 12)) * 2 + 1, random.int(11, 25)];
    return partners(
      parityOf([rows, each], '×'),
      rows * each,
      t`操场上站了${rows}行同学，每行${each}人。 | Pupils stand in ${rows} rows of ${each}.`,
    );
  }
  const classes = range(level(2, 2, 3)).map(() => random.int(33, 49));
  return partners(
    parityOf(classes, '+'),
    total(classes),
    t`几个班一起联欢，人数分别是${listOf(classes)}。 | Classes of ${listOf(classes)} pupils hold a party together.`,
  );
});

const findTheRule = newType('guessAndTest', 'find-the-rule', ({ random, focus }) => {
  const [sign, a, b] = [focus === 'sums' ? '+' : '×', random.int(0, 1), random.int(0, 1)];
  const examples = random.sample([1, 2, 3, 4], 2).map((half) => `${half * 2 + a} ${sign} ${random.int(1, 4) * 2 + b}`);
  const result = Number(calc(nth(examples, 0)));
  const general = t`${parity(a)} ${sign} ${parity(b)} | ${parity(a)} ${sign} ${parity(b)}`;
  const always = (n: number) => t`一定是${parity(n)} | Always ${parity(n)}`;
  return {
    prompt: t`${general}，结果会怎样？先用${listOf(examples)}试一试，再下结论。 | What does ${general} give? Try ${listOf(examples)}, then decide.`,
    answer: oneOf([always(1), always(0), t`有时奇，有时偶 | Sometimes odd, sometimes even`], always(result)),
    traps: [a + b > 0 && trap(oddSpreads, always(1))],
    steps: [
      ...examples.map((sum) => ({
        ask: t`${sum}的结果是奇数还是偶数？ | Is ${sum} odd or even?`,
        answer: whether(isOdd(result), ODD, EVEN),
        writes: `${sum} = ${calc(sum)}`,
        nudge: t`先算出得数。 | Work it out first.`,
        pointer: t`${calc(sum)}是2的倍数吗？ | Is ${calc(sum)} a multiple of 2?`,
      })),
      {
        ask: t`换成别的数，结论是什么？ | What will happen with other such numbers?`,
        nudge: t`例子举不完，能用配对讲出道理吗？ | Examples never end. Can pairing explain it?`,
        pointer: t`数变大，只是多了几对。落单的会变吗？ | Bigger numbers only add more pairs. Do the spares change?`,
      },
    ],
    explanation: t`成对的部分总能配完，只要看落单的。${general}${isOdd(result) ? '总有一个落单' : '不会有落单的'}，一定是${parity(result)}。
      | Pairs stay pairs, so only the spares matter. With ${general} there is ${isOdd(result) ? 'always' : 'never'} a spare, so the result is ${parity(result)}.`,
  };
});

export const oddAndEven: MathsPoint = {
  id: 'odd-and-even',
  name: t`和与积的奇偶性 | Odd and even sums and products`,
  grade: 5,
  theme: 'numbersAndOperations',
  competencies: ['reasoning', 'numberSense'],
  prerequisites: ['divisibility-tests'],
  focuses: ['sums', 'products'],
  keyTerms: ['奇数还是偶数', '奇偶性', '奇数与偶数的和', 'odd or even'],
  bigIdea: t`和的奇偶，看加数里有几个奇数；积的奇偶，看因数里有没有偶数。 | For a sum, count the odd numbers in it. For a product, look for any even factor.`,
  commonQuestions: [
    faq(
      t`两个奇数相加，为什么是偶数？ | Why do two odds add to an even?`,
      '两个奇数, 奇数加奇数, two odd, odd plus odd',
      t`每个奇数配对后都多出一个，多出的两个正好又配成一对。 | Each has a spare after pairing up, and the spares make a pair of their own.`,
    ),
    faq(
      t`数很大也不用算吗？ | Does it work for very big numbers?`,
      '很大, 不用算, big number, large',
      t`不用算。整十的部分总能配完，只看每个数的个位就行。 | Yes. Tens always pair up, so the last digits are all you need.`,
    ),
  ],
  explainBack: {
    ask: t`不算出结果，你是怎样判断的？ | How could you tell without working it out?`,
    keyIdeas: [
      keyIdea(
        t`想两两配对：加法数奇数的个数，乘法找有没有偶数。 | I think of pairs: count the odds in a sum, or look for an even in a product.`,
        '配对, 个数, 有偶数, 个奇数, 都是, pair, odds, an even, spare',
        t`你先看了每个数的什么？ | What did you notice about each number first?`,
      ),
    ],
    weakReason: t`最大的数是奇数，结果就是奇数。 | The result is odd if the biggest number is odd.`,
  },
  misconceptions: [oddSpreads],
  generators: [withoutWorking, dance, findTheRule],
};
