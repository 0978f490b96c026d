import { findError } from '@/content/maths/frames';
import {
  BAG,
  calc,
  CHILDREN,
  count,
  faq,
  fraction,
  keyIdea,
  lit,
  newType,
  skill,
  story,
  t,
  trap,
} from '@/content/maths/kit';
import type { MathsPoint, Recipe, Sketch } from '@/content/maths/kit';
import { calculate, giving, portionBar, solvedBy, wordProblem, workOut } from '@/content/maths/methods';
import { choosesWrongOperation, dividesWithoutInverting, stopsAfterOneStep } from '@/content/maths/misconceptions';
import { fractionPair, properFraction, underHalf } from './proper-fractions';
import { sizeOfResult, timesAlwaysGrows } from './size-of-result';

function quotient({ random, level }: Recipe): Sketch {
  const [a, b] = fractionPair(random, level(5, 8, 10), (_, b) => b.top > 1);
  return calculate(workOut(`${random.chance(level(0.7, 0.3, 0.1)) ? b.top * random.int(1, 6) : a.text} ÷ ${b.text}`));
}

const cycling = story('cycling', ({ random, level }) => {
  const time = random.until(
    () => properFraction(random, level(4, 5, 6), 3),
    ({ top }) => top > 1,
  );
  const { top, bottom, text } = time;
  const [each, child] = [random.int(2, Math.floor(18 / bottom)), random.pick(CHILDREN)];
  const distance = each * top;
  return {
    prompt: t`${child}的爸爸骑车，${text}小时骑了${distance}千米。照这样，1小时能骑多少千米？
      | ${child}’s dad cycles ${distance} km in ${text} of an hour. At that speed, how many kilometres does he cycle in 1 hour?`,
    figure: portionBar(time, '?', count(distance, 'km')),
    ...solvedBy([`${distance} ÷ ${text}`, `${distance} ÷ ${top} × ${bottom}`], 'km'),
    traps: [
      trap(
        dividesWithoutInverting,
        calc(`${distance} × ${text}`, 'fraction'),
        t`骑满一小时，路程该比${distance}千米多还是少？ | In a whole hour, would he ride more than ${distance} km, or less?`,
      ),
      trap(stopsAfterOneStep, each),
    ],
    steps: [
      {
        ask: t`1/${bottom}小时能骑多少千米？ | How far does he go in 1/${bottom} of an hour?`,
        ...giving(`${distance} ÷ ${top}`, 'km'),
        nudge: t`${text}小时里有几个1/${bottom}小时？ | How many lots of 1/${bottom} are in ${text}?`,
        pointer: lit(
          t`亮起来的几小段一共是${distance}千米，求一小段。 | The lit pieces make ${distance} km. Find a single piece.`,
          'segment:0,0',
        ),
      },
      {
        ask: t`先除以${top}，再乘${bottom}，合起来相当于乘哪个分数？
          | Dividing by ${top} and then multiplying by ${bottom} is multiplying by which fraction?`,
        answer: `${bottom}/${top}`,
        writes: `${distance} ÷ ${text} = ${distance} × ${bottom}/${top}`,
        traps: [
          trap(
            dividesWithoutInverting,
            text,
            t`除以的那个数，该写在分子上，还是分母上？ | Does the number that you divide by go on the top, or on the bottom?`,
          ),
        ],
        nudge: t`乘一个分数时，哪个数管“除”，哪个数管“乘”？ | In a fraction, which number divides and which multiplies?`,
        pointer: t`算一算1/${top} × ${bottom}。 | Work out 1/${top} × ${bottom}.`,
      },
      {
        ask: t`1小时能骑多少千米？ | How far does he go in 1 hour?`,
        sum: `${distance} × ${bottom}/${top}`,
        nudge: t`1小时里有几个1/${bottom}小时？ | How many lots of 1/${bottom} make a whole hour?`,
        pointer: lit(
          t`整条线段有${bottom}小段，每段${each}千米。 | The whole bar has ${bottom} pieces of ${each} km.`,
          'bar:0',
        ),
      },
    ],
    explanation: t`先求1/${bottom}小时的路程，再求${bottom}个这么多：${distance} ÷ ${text} = ${distance} × ${bottom}/${top} = ${each * bottom}。
      | Find the distance for 1/${bottom} of an hour, then take ${bottom} lots: ${distance} ÷ ${text} = ${distance} × ${bottom}/${top} = ${each * bottom}.`,
  };
});

const bottling = story('bottling', ({ random, level }) => {
  const each = underHalf(random, level(5, 8, 10));
  const bags = random.int(3, level(6, 9, 12));
  const all = fraction(each.top * bags, each.bottom);
  return wordProblem(workOut(`${all} ÷ ${each.text}`), {
    prompt: t`奶奶炒了${all}千克花生，每${each.text}千克装一袋，可以装多少袋？
      | Grandma roasts ${all} kg of peanuts and puts ${each.text} kg in each bag. How many bags does she fill?`,
    counted: BAG,
    traps: [trap(choosesWrongOperation, `${each.text} ÷ ${all}`)],
    nudge: t`如果这两个数都是整数，你会怎样列式？ | What would you do if both were whole numbers?`,
    pointer: t`要看${all}里面有几个${each.text}。 | We want to know how many lots of ${each.text} are in ${all}.`,
    because: t`求一个数里有几个另一个数，用除法。 | To find how often an amount fits into another, divide.`,
  });
});

const sizeOfQuotient = newType('guessAndTest', 'size-of-quotient', ({ random, level }) => {
  const [a, b] = fractionPair(random, level(5, 8, 10), (_, b) => b.top > 1);
  return sizeOfResult(a.text, '÷', random.chance(0.65) ? b.text : `${b.bottom}/${b.top}`);
});

export const dividingByFraction: MathsPoint = {
  id: 'dividing-by-fraction',
  name: t`一个数除以分数 | Dividing by a fraction`,
  grade: 6,
  theme: 'numbersAndOperations',
  competencies: ['calculation', 'reasoning'],
  prerequisites: ['fraction-divided-by-whole'],
  keyTerms: ['除以分数', '分数除法', 'divide by a fraction'],
  bigIdea: t`除以一个不为0的数，等于乘它的倒数：先求出一小份，再求一个整体。
    | Dividing by any number but 0 is multiplying by its reciprocal: find a single part, then a whole.`,
  commonQuestions: [
    faq(
      t`除了以后怎么反而变大了？ | How can dividing make it bigger?`,
      '变大, 更大, 越除, bigger, larger',
      t`除数比1小，每份很少，能分出的份数就多，所以商比被除数大。
        | A divisor under 1 means small portions, so many of them fit and the quotient is bigger.`,
    ),
    faq(
      t`该把哪个数倒过来？ | Which number do I flip?`,
      '哪个, 倒过来, 颠倒, which, flip, invert',
      t`只把除号后面的除数换成倒数，被除数不变。 | Only the divisor, after the sign. The first number stays as it is.`,
    ),
  ],
  explainBack: {
    ask: t`你是怎样把这道除法算出来的？ | How did you work out the division?`,
    keyIdeas: [
      keyIdea(
        t`被除数不变，乘除数的倒数。 | I keep the first number and multiply by the divisor’s reciprocal.`,
        '倒数, 颠倒, 倒过来, 一份, reciprocal, flip, invert',
        t`哪个数变了？变成了什么？ | Which number changed, and into what?`,
      ),
    ],
    weakReason: t`把两个数都倒过来再乘。 | I flip both numbers and multiply.`,
  },
  misconceptions: [timesAlwaysGrows],
  generators: [skill('quotient', quotient), cycling, bottling, sizeOfQuotient, findError('check-a-friend', quotient)],
};
