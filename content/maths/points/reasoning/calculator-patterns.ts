import { guessAndTest, severalMethods } from '@/content/maths/frames';
import {
  allFor,
  amount,
  calc,
  CHILDREN,
  choice,
  count,
  faq,
  goodsAt,
  keyIdea,
  lit,
  sentences,
  skill,
  story,
  t,
  trap,
  whether,
} from '@/content/maths/kit';
import type { Bilingual, MathsPoint, Misconception, Recipe, StepSketch } from '@/content/maths/kit';
import { onBoard } from '@/content/maths/methods';
import { stopsAfterOneStep, strictlyLeftToRight } from '@/content/maths/misconceptions';
import { runOf } from '@/content/maths/points/counting/number-order';
import { numberCards } from '@/content/maths/points/counting/pictures';
import type { ExplainBack } from '@/shared/item';

const trustsDisplay: Misconception = {
  id: 'trusts-calculator-display',
  name: t`计算器显示什么就信什么 | Believes whatever the calculator shows`,
  errorType: 'method',
  ask: t`先估一估，结果大约该是多少？ | Estimate first. About how big should it be?`,
  habit: t`没有用估算检查；按错一个键，计算器也会给出错的结果。 | The result is not checked by estimating. A single wrong key makes a calculator wrong too.`,
};

const patchesOneUnit: Misconception = {
  id: 'adjusts-product-by-one',
  name: t`因数变了1，积也只调1 | Adjusts a product by just 1`,
  errorType: 'concept',
  ask: t`因数多了1，积多了几？ | When a factor grows by 1, by how much does the product grow?`,
  habit: t`把一个因数加1以后，只从积里减1；应该减去另一个因数。 | After raising a factor by 1, the child takes just 1 from the product. The other factor should come off.`,
};

const pressKeys = skill('press-keys', ({ random, level }) => {
  const [a, b] = [random.int(12, level(29, 59, 89)), random.int(13, 48)];
  const whole = Math.ceil((a * b) / 1000) * 1000 + 1000;
  const [sum, ask] = [`${whole} - ${a} × ${b}`, t`第二次应该按哪个算式？ | What should be keyed in second?`];
  return {
    prompt: sentences(
      t`这台计算器一次只算一步。用它算${sum}。 | This calculator does a single step at a time. Use it for ${sum}.`,
      ask,
    ),
    figure: onBoard(`${whole} - {product:${a} × ${b}}`),
    answer: choice(`${whole} - ${a * b}`, trap(strictlyLeftToRight, `${whole - a} × ${b}`), `${a * b} - ${whole}`),
    steps: [
      {
        ask: t`第一次应该算哪一步？ | Which step must come first?`,
        answer: choice(`${a} × ${b}`, trap(strictlyLeftToRight, `${whole} - ${a}`)),
        writes: `${a} × ${b} = ${a * b}`,
        nudge: t`计算器不会替你安排运算顺序。 | The calculator will not choose the order for you.`,
        pointer: t`有减法又有乘法，哪种先算？ | Which goes first, subtracting or multiplying?`,
      },
      {
        ask,
        nudge: t`第一步的结果，在原式里站在哪个位置？ | Where does that result stand in the original?`,
        pointer: lit(t`把亮起来的部分换成它的得数。 | Replace the lit part with its result.`, 'product'),
      },
    ],
    explanation: t`先算乘法得${a * b}，再按${whole} - ${a * b} = ${whole - a * b}。 | Multiply first to get ${a * b}, then key in ${whole} - ${a * b} = ${whole - a * b}.`,
  };
});

const checkTheTill = story('check-the-till', ({ random, level }) => {
  const [tensA, tensB, child] = [random.int(3, level(5, 7, 9)), random.int(2, level(4, 6, 8)), random.pick(CHILDREN)];
  const [price, many, isRight] = [
    tensA * 10 + random.pick([-2, -1]),
    tensB * 10 + random.pick([1, 2]),
    random.chance(0.35),
  ];
  const bought = count(many, goodsAt(random, price));
  const shown = isRight ? price * many : random.pick([price + many, price * tensB, price * (many * 10 + (many % 10))]);
  const [estimate, fair, wrong] = [
    tensA * tensB * 100,
    t`结果合理 | It looks reasonable`,
    t`一定按错了 | A key must have slipped`,
  ];
  const ask = t`估一估，这个结果可信吗？ | Estimate. Can that be trusted?`;
  return {
    prompt: sentences(
      t`学校买${bought}，单价${price}元。${child}用计算器算总价，显示${shown}。 | The school buys ${bought} at ${price} yuan each. ${child}'s calculator gives the total as ${shown}.`,
      ask,
    ),
    figure: numberCards([shown]),
    answer: whether(isRight, fair, wrong),
    traps: [trap(trustsDisplay, fair)],
    steps: [
      {
        ask: t`把两个数都看成最接近的整十数，总价大约多少元？ | Round both numbers to the nearest ten. About how much is the total?`,
        answer: amount(estimate, 'yuan'),
        sum: `${tensA * 10} × ${tensB * 10}`,
        nudge: t`${price}和${many}各接近几十？ | Which tens are ${price} and ${many} close to?`,
        pointer: t`口算${tensA * 10} × ${tensB * 10}。 | Work out ${tensA * 10} × ${tensB * 10} in your head.`,
      },
      {
        ask,
        nudge: t`估算和准确值，会差很多吗？ | Can an estimate be very far from the true total?`,
        pointer: t`比一比${estimate}和${shown}。 | Compare ${estimate} with ${shown}.`,
      },
    ],
    explanation: t`总价大约${estimate}元，${shown}和它${isRight ? '很接近' : '差得太远'}。准确值是${price} × ${many} = ${price * many}。 | The total is about ${estimate} yuan, and ${shown} is ${isRight ? 'close to' : 'far from'} that. Exactly, ${price} × ${many} = ${price * many}.`,
  };
});

const brokenKey = severalMethods('broken-key', ({ random }) => {
  const key = random.int(6, 8);
  const [a, b] = [random.int(2, 5) * 10 + key, random.int(2, 4) * 10 + random.int(2, 5)];
  return {
    scene: t`计算器的“${key}”键坏了，按不出${a}。 | The ${key} key is broken, so ${a} cannot be keyed in.`,
    subject: `${a} × ${b}`,
    right: `${a + 1} × ${b} - ${b}`,
    wrong: [trap(patchesOneUnit, `${a + 1} × ${b} - 1`), `${a + 1} × ${b - 1}`, `${a - 1} × ${b} - ${b}`],
    steps: [
      {
        ask: t`${a + 1} × ${b}比${a} × ${b}多多少？ | How much more is ${a + 1} × ${b} than ${a} × ${b}?`,
        answer: b,
        traps: [trap(patchesOneUnit, 1)],
        writes: t`多了1个${b} | An extra ${b}`,
        nudge: t`两个算式各是几个几？ | How many lots of what is each?`,
        pointer: t`多出的那一份是多少？ | How big is the extra lot?`,
      },
    ],
    pointer: t`多算的要原样减回去。 | Whatever is extra has to come off again.`,
    explanation: t`${a + 1}个${b}去掉1个${b}，就是${a}个${b}：${a + 1} × ${b} - ${b} = ${a * b}。 | Taking ${b} from ${a + 1} lots of ${b} leaves ${a} lots: ${a + 1} × ${b} - ${b} = ${a * b}.`,
  };
});

const repeated = (digit: number, times: number) => `${digit}`.repeat(times);

const FAMILIES: { sum: (n: number) => string; most: number; rule: Bilingual }[] = [
  {
    sum: (n) => `${repeated(1, n)} × ${repeated(1, n)}`,
    most: 6,
    rule: t`因数有几个1，积就从1数到几，再倒着数回1。 | The product counts up to the number of 1s in a factor, then back down.`,
  },
  {
    sum: (n) => `${repeated(9, n)} × ${repeated(9, n)}`,
    most: 6,
    rule: t`因数每多一个9，积的8前面就多一个9，后面多一个0。 | Each extra 9 in the factors puts another 9 before the 8, and another 0 after it.`,
  },
  {
    sum: (n) => `${repeated(3, n)} × ${repeated(3, n - 1)}4`,
    most: 6,
    rule: t`因数是几位数，积就是几个1接着几个2。 | The product has as many 1s, and then as many 2s, as a factor has digits.`,
  },
  {
    sum: (n) => `${runOf(1, 1, n).join('')} × 9 + ${n + 1}`,
    most: 7,
    rule: t`最后加几，得数就由几个1组成。 | The number added at the end tells how many 1s the result has.`,
  },
  {
    sum: (n) => `${runOf(1, 1, n).join('')} × 8 + ${n}`,
    most: 7,
    rule: t`最后加几，得数就从9起倒着写几位。 | The result counts down from 9, for as many digits as the number added.`,
  },
];

const FROM_SMALL_CASES: ExplainBack = {
  ask: t`没有算，你怎么知道结果？ | How did you know without working it out?`,
  keyIdeas: [
    keyIdea(
      t`比较前几行，看算式变了，得数跟着怎样变。 | I compared the first lines, to see how the result changes each time.`,
      '规律, 每次, 比较, 多一, pattern, each time, compare',
      t`从一行到下一行，什么变了？ | What changes from line to line?`,
    ),
  ],
  weakReason: t`在上一个得数后面添0。 | I put a 0 after the last result.`,
};

const digitsStep = (sum: string): StepSketch => ({
  ask: t`${sum}的得数会是几位数？ | How many digits will ${sum} have?`,
  answer: calc(sum).length,
  writes: t`是${calc(sum).length}位数 | It has ${calc(sum).length} digits`,
  nudge: t`每往下一行，得数多几位？ | How many digits does each line gain?`,
  pointer: lit(t`从这一行起，往下推。 | Go on down from this line.`, 'line:2'),
});

function farLine({ random, level }: Recipe) {
  const { sum, most, rule } = random.pick(FAMILIES);
  const n = Math.min(most, level(4, 5, random.int(6, 7)));
  return {
    sum,
    n,
    result: calc(sum(n)),
    figure: onBoard(...[1, 2, 3].map((line) => `${sum(line)} = ${calc(sum(line))}`)),
    explanation: sentences(rule, t`所以${sum(n)} = ${calc(sum(n))}。 | So ${sum(n)} = ${calc(sum(n))}.`),
  };
}

const jumpAhead = skill('jump-ahead', (recipe) => {
  const { sum, n, result, figure, explanation } = farLine(recipe);
  return {
    prompt: t`这是用计算器算出的三行。照规律，直接写出${sum(n)}的得数。 | A calculator gave these lines. Use the pattern to write down ${sum(n)}.`,
    figure,
    answer: result,
    traps: [
      trap(
        stopsAfterOneStep,
        calc(sum(n - 1)),
        t`题目问的算式，该排在第几行？ | On which line would the one we want come?`,
      ),
    ],
    steps: [
      digitsStep(sum(n)),
      {
        ask: t`得数是多少？ | What is the result?`,
        sum: sum(n),
        nudge: t`得数里的数字是怎样排的？ | How are the digits of each result arranged?`,
        pointer: lit(t`它是第${n}行，照着这一行的样子写。 | It is line ${n}. Model it on this line.`, 'line:2'),
      },
    ],
    explanation,
    explainBack: FROM_SMALL_CASES,
  };
});

const whichKeys = story('which-keys', (recipe) => {
  const [{ sum, n, result, figure, explanation }, child] = [farLine(recipe), recipe.random.pick(CHILDREN)];
  const ask = t`${child}按的是哪个算式？ | What did ${child} key in?`;
  return {
    prompt: sentences(
      t`${child}照这个规律接着按计算器，屏幕上出现了${result}。 | ${child} carries this pattern on with a calculator, and gets ${result}.`,
      ask,
    ),
    figure,
    answer: choice(sum(n), sum(n - 1), sum(n + 1)),
    steps: [
      {
        ask: t`${result}应该排在第几行？ | On which line does ${result} belong?`,
        answer: n,
        writes: t`第${n}行 | Line ${n}`,
        nudge: t`它是几位数？ | How many digits has it?`,
        pointer: lit(t`按位数，从这一行往下推。 | Go on from this line, counting digits.`, 'line:2'),
      },
      {
        ask,
        nudge: t`行数和算式开头的数有什么关系？ | How is a line's first number related to its position?`,
        pointer: t`数数每个算式开头的数是几位。 | Count the digits of the first number in each.`,
      },
    ],
    explanation,
    explainBack: FROM_SMALL_CASES,
  };
});

const carousel = guessAndTest('carousel', ({ random }) => {
  const times = random.int(4, 6);
  return {
    known: [1, 2, 3].map((n) => `142857 × ${n}`),
    next: `142857 × ${times}`,
    steps: [
      {
        ask: t`这些积的数字有什么特点？ | What do you notice about the digits of the products?`,
        answer: choice(
          t`同一圈数字，起点不同 | The same loop, from a different start`,
          t`每一位都比上一行大1 | Each digit is 1 more than above`,
        ),
        nudge: t`每个积用了哪些数字？ | Which digits does each product use?`,
        pointer: lit(t`从这个积里的1读起，读到头再绕回来。 | Read this product from its 1, and wrap round.`, 'line:1'),
      },
      {
        ask: t`142857 × ${times}的个位是几？ | What is the last digit of 142857 × ${times}?`,
        answer: (7 * times) % 10,
        writes: t`个位是${(7 * times) % 10} | It ends in ${(7 * times) % 10}`,
        nudge: t`积的个位由谁决定？ | What decides the last digit of a product?`,
        pointer: t`只算7 × ${times}。 | Just work out 7 × ${times}.`,
      },
    ],
    rule: t`这六个数字按原来的顺序转圈，知道个位就能写出整个积。 | The six digits go round in the same order, so the last digit fixes the whole product.`,
  };
});

export const calculatorPatterns: MathsPoint = {
  id: 'calculator-patterns',
  name: t`用计算器计算和探索规律 | Calculators and patterns`,
  grade: 4,
  theme: 'quantityRelationships',
  competencies: ['reasoning', 'numberSense'],
  prerequisites: ['long-multiplication'],
  focuses: ['calculator', 'patterns'],
  keyTerms: ['计算器', '根据规律直接写', 'calculator'],
  bigIdea: t`计算器只管算。先算什么、结果合不合理、藏着什么规律，都要靠我们想。 | A calculator only calculates. The order, the sense of the result and any pattern are for us to think out.`,
  commonQuestions: [
    faq(
      t`计算器也会错吗？ | Can a calculator be wrong?`,
      '会错, 按错, be wrong, mistake',
      t`它照你按的算。按错了键，结果就错，所以要估一估。 | It does what you key in. A wrong key gives a wrong result, so always estimate.`,
    ),
    faq(
      t`规律会一直成立吗？ | Does a pattern go on for ever?`,
      '一直, 永远, for ever, always',
      t`不一定。遇到进位，规律可能改变，所以猜完还要验证。 | Not always. Carrying can break it, so check your prediction.`,
    ),
  ],
  explainBack: {
    ask: t`用计算器时，哪些事还得自己想？ | What must you still think about with a calculator?`,
    keyIdeas: [
      keyIdea(
        t`想好运算顺序，再估一估结果是否合理。 | The order of the steps, and an estimate to check the result.`,
        '顺序, 先算, 估, 检查, order, first, estimat, check',
        t`要是按错了，你怎样发现？ | How would you notice a wrong key?`,
      ),
    ],
    weakReason: t`什么都不用想，它不会错。 | Nothing. It is never wrong.`,
  },
  misconceptions: [trustsDisplay, patchesOneUnit],
  generators: [
    ...allFor(['calculator'], pressKeys, checkTheTill, brokenKey),
    ...allFor(['patterns'], jumpAhead, whichKeys, carousel),
  ],
};
