import { connectIdeas } from '@/content/maths/frames';
import {
  faq,
  inPlace,
  intWhere,
  keyIdea,
  lit,
  nth,
  oneOf,
  onlyFor,
  quotientOf,
  sentences,
  t,
  trap,
} from '@/content/maths/kit';
import type { MathsPoint, Misconception, Recipe, Working } from '@/content/maths/kit';
import { longDivision, mentalQuotient } from '@/content/maths/methods';
import { columnDivisions, firstProduct, misplacesQuotient } from './column-division';
import { takesAwayOnce } from './misconceptions';

const multipliesRoundedDivisor: Misconception = {
  id: 'multiplies-rounded-divisor',
  name: t`用看成的整十数去乘 | Multiplies back with the rounded divisor`,
  errorType: 'method',
  ask: t`整十数只是用来试商的。真正的除数是几？ | The round number was only for the first try. What is the real divisor?`,
  habit: t`试商以后，用看成的整十数去乘商；应该用原来的除数。 | After the first try, the rounded divisor is multiplied back. It should be the real divisor.`,
};

const nearestTen = (divisor: number) => Math.round(divisor / 10) * 10;

const firstTry = (all: number, by: number) => Math.floor(all / nearestTen(by));

function numbers({ random, focus, level }: Recipe): [all: number, by: number] {
  const isByTens = focus === 'mental' || focus === 'by-tens';
  return random.until(
    (): [number, number] => {
      const by = isByTens
        ? random.int(2, level(4, 7, 9)) * 10
        : intWhere(random, focus === 'two-digit-quotient' ? 12 : 16, level(39, 59, 89), (n) => n % 10 > 0);
      const quotient =
        focus === 'two-digit-quotient' ? random.int(11, level(25, 40, 70)) : random.int(2, level(5, 8, 9));
      const isExact = focus === 'mental' || random.chance(level(0.5, 0.3, 0.1));
      return [by * quotient + (isExact ? 0 : random.int(1, by - 1)), by];
    },
    ([all, by]) => {
      if (focus === 'two-digit-quotient') return all < 1000 && by < 50;
      const miss = Math.abs(firstTry(all, by) - Math.floor(all / by));
      return firstTry(all, by) < 10 && miss === (focus === 'adjusting' ? 1 : 0);
    },
  );
}

/** 试商 for a one-digit quotient: round the divisor, multiply back, and adjust. */
function byTrial(all: number, by: number): Working {
  const [round, tried, quotient] = [nearestTen(by), firstTry(all, by), Math.floor(all / by)];
  const verdicts = [t`商小了 | Too small`, t`正合适 | Just right`, t`商大了 | Too big`];
  const outcomes = [
    t`余下的还够再分，要调大 | enough is left to share again, so go up`,
    t`够减，也不能再分 | it fits, with no room for more`,
    t`不够减，要调小 | that is too much, so go down`,
  ];
  const side = Math.sign(tried - quotient) + 1;
  return {
    ...longDivision(all, by),
    steps: [
      {
        ask: sentences(
          round !== by && t`把${by}看作${round}来试商。 | Think of ${by} as ${round} for a first try.`,
          t`${all}里最多有几个${round}？ | How many whole ${round}s fit into ${all}?`,
        ),
        answer: tried,
        writes: t`试商${tried} | Try ${tried}`,
        nudge: t`两个数都按“几个十”来想。 | Think of both numbers in tens.`,
        pointer: t`${Math.floor(all / 10)}里最多有几个${round / 10}？ | How many whole ${round / 10}s fit into ${Math.floor(all / 10)}?`,
      },
      {
        ask: t`用试的商去乘除数，得多少？ | Multiply the divisor by your try. What do you get?`,
        answer: by * tried,
        sum: `${by} × ${tried}`,
        traps: [trap(multipliesRoundedDivisor, round * tried)],
        nudge: t`真正要分的，每份是多少？ | What is the real size of each set?`,
        pointer: lit(t`算${by} × ${tried}。 | Work out ${by} × ${tried}.`, 'divisor'),
      },
      ...(round === by
        ? []
        : [
            {
              ask: t`试的商${tried}合适吗？ | How good is ${tried} as a try?`,
              answer: oneOf(verdicts, nth(verdicts, side)),
              nudge: t`够减吗？减完剩下的比除数小吗？ | Can you subtract it? Is what is left less than the divisor?`,
              pointer: t`先比${by * tried}和${all}，再把相差的数和${by}比。 | Compare ${by * tried} with ${all}, then the gap with ${by}.`,
            },
          ]),
      {
        ask: t`${all} ÷ ${by}的结果是多少？有余数也要写。 | What is ${all} ÷ ${by}? Give any remainder too.`,
        answer: quotientOf(all, by),
        sum: `${all} ÷ ${by}`,
        nudge: t`商定下来了吗？分掉多少，还剩多少？ | Is the quotient settled? What does it use, and what is left?`,
        pointer: lit(t`从${all}里减去商和${by}的积。 | Take the quotient times ${by} away from ${all}.`, 'dividend'),
      },
    ],
    explanation: t`想${all}里有几个${round}，试商${tried}。${by} × ${tried} = ${by * tried}，${nth(outcomes, side)}。商是${quotient}${all % by ? `，余数是${all % by}` : ''}。
      | Counting ${round}s in ${all} suggests ${tried}. ${by} × ${tried} = ${by * tried}: ${nth(outcomes, side)}. The quotient is ${quotient}${all % by ? `, remainder ${all % by}` : ''}.`,
  };
}

function methodFor({ focus }: Recipe) {
  if (focus === 'mental') return mentalQuotient;
  return focus === 'two-digit-quotient' ? longDivision : byTrial;
}

const countInTens = connectIdeas('count-in-tens', (recipe) => {
  const [all, by] = numbers({ ...recipe, focus: 'mental' });
  const [units, each] = [all / 10, by / 10];
  return {
    scene: t`${all} ÷ ${by}和${units} ÷ ${each}的商相同。 | ${all} ÷ ${by} and ${units} ÷ ${each} have the same quotient.`,
    right: t`都是求${units}个单位里有几份${each}个单位 | Both ask how many lots of ${each} units are in ${units} units`,
    wrong: [
      t`0表示没有，哪个0都可以去掉 | A 0 means nothing, so any 0 can be dropped`,
      t`两个数都减去了10 | Both numbers have had 10 taken off`,
    ],
    steps: mentalQuotient(all, by).steps,
    pointer: t`一道按“十”来数，另一道按“一”来数。 | The first counts in tens, and the second in ones.`,
    explanation: t`${inPlace(units, 1)}里有${all / by}份${inPlace(each, 1)}，正如${units}里有${all / by}个${each}。单位变了，份数没变。
      | ${inPlace(units, 1)} hold ${all / by} lots of ${inPlace(each, 1)}, just as ${units} holds ${all / by} lots of ${each}. Only the unit changes.`,
  };
});

export const longDivisionPoint: MathsPoint = {
  id: 'long-division',
  name: t`除数是两位数的除法 | Dividing by a two-digit number`,
  grade: 4,
  theme: 'numbersAndOperations',
  competencies: ['calculation', 'numberSense'],
  prerequisites: ['short-division'],
  focuses: ['mental', 'by-tens', 'trial', 'adjusting', 'two-digit-quotient'],
  keyTerms: ['试商', '调商', '除以两位数', 'long division'],
  bigIdea: t`把除数看作整十数来试商，再用原来的除数乘回去：不够减就调小，剩得多就调大。 | Round the divisor for a first try, then multiply by the real divisor. Go down if it is too much, and up if too much is left.`,
  commonQuestions: [
    faq(
      t`为什么试的商有时不对？ | Why is my first try sometimes wrong?`,
      '试的商, 调商, first try, adjust',
      t`把除数看小了，商容易偏大；把除数看大了，商容易偏小。调一调就好。 | Rounding the divisor down can make the try too big, and rounding it up can make it too small. Just adjust it.`,
    ),
    faq(
      t`商是几位数，怎么看？ | How many digits will the quotient have?`,
      '几位数, 写在哪, how many digits, where',
      t`先看被除数的前两位。够除，商就从那里写起；不够除，再多看一位。 | Look at the first two digits. If they are enough to divide, start there. If not, take in the next digit.`,
    ),
  ],
  explainBack: {
    ask: t`除数是两位数，你是怎样找到商的？ | How did you find the quotient with such a big divisor?`,
    keyIdeas: [
      keyIdea(
        t`把除数看作几个十来试，再乘回去检查。 | I think of the divisor in tens, then multiply back to check.`,
        '个十, 整十, 试, 看作, 乘回, tens, round, try, multiply',
        t`你先把除数想成了什么？ | How did you think of the divisor at first?`,
      ),
    ],
    weakReason: t`只用除数的个位去除。 | I divide by the last digit of the divisor only.`,
  },
  misconceptions: [misplacesQuotient, multipliesRoundedDivisor, takesAwayOnce],
  generators: [
    ...columnDivisions(numbers, methodFor),
    onlyFor(['mental', 'by-tens'], countInTens),
    onlyFor(['two-digit-quotient'], firstProduct(numbers)),
  ],
};
