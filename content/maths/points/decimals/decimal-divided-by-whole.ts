import { findError, meaningOfStep } from '@/content/maths/frames';
import { calc, faq, inPlace, keyIdea, lit, onlyFor, pairWhere, show, skill, story, t, trap } from '@/content/maths/kit';
import type { MathsPoint, Recipe, Sketch } from '@/content/maths/kit';
import { calculate, decimalQuotient, giving, over, portionBar, wordProblem } from '@/content/maths/methods';
import { choosesWrongOperation, misplacesQuotientPoint } from '@/content/maths/misconceptions';
import { decimalPlaces } from '@/shared/numbers';
import { decimalBetween, IN_COLUMNS, placeThePoint } from './decimal-numbers';

function numbers({ random, level, focus }: Recipe): [dividend: string, divisor: number] {
  const draw = (): [string, number] => {
    const divisor = random.int(level(2, 3, 6), level(5, 9, 16));
    const quotient =
      focus === 'basic'
        ? decimalBetween(random, 1.2, 9.8)
        : random.pick(
            [
              decimalBetween(random, 0.3, 0.9),
              decimalBetween(random, 1.01, 4.95, 2),
              decimalBetween(random, 0.03, 0.95, 2),
            ].slice(0, level(2, 3, 3)),
          );
    return [calc(`${quotient} × ${divisor}`), divisor];
  };
  return random.until(draw, ([dividend, divisor]) => {
    const quotient = calc(`${dividend} ÷ ${divisor}`);
    const needsZero = quotient.includes('0') || decimalPlaces(quotient) > decimalPlaces(dividend);
    return divisor !== 10 && needsZero === (focus === 'zeros');
  });
}

function column(recipe: Recipe): Sketch {
  const [dividend, divisor] = numbers(recipe);
  return calculate(decimalQuotient(dividend, `${divisor}`), IN_COLUMNS);
}

const equalShares = story('equal-shares', (recipe) => {
  const [all, shares] = numbers(recipe);
  const isRun = +all / shares > 1;
  return wordProblem(decimalQuotient(all, `${shares}`), {
    prompt: isRun
      ? t`爸爸${shares}天一共跑了${all}千米。平均每天跑多少千米？ | Dad runs ${all} km in ${shares} days. How many kilometres is that a day, on average?`
      : t`手工课上，把${all}米长的彩绳平均剪成${shares}段。每段长多少米？ | In craft class, ${all} m of cord is cut into ${shares} equal pieces. How many metres long is each?`,
    counted: isRun ? 'km' : 'm',
    figure: portionBar(over(1, shares), all, '?'),
    traps: [trap(choosesWrongOperation, `${shares} ÷ ${all}`)],
    nudge: t`被平均分的是哪个量？分成几份？ | Which amount is shared out, and into how many parts?`,
    pointer: lit(
      t`整条是${all}，要求${shares}份中的一份。 | The whole bar is ${all}, and we want a single part out of ${shares}.`,
      'segment:0,0',
    ),
    because: t`把${all}平均分成${shares}份，用除法。 | To share ${all} into ${shares} equal parts, divide.`,
  });
});

const whatIsLeft = meaningOfStep('what-is-left', ({ random, level, focus }) => {
  const addsZero = focus === 'zeros';
  const [divisor, tenths] = pairWhere(
    random,
    [2, level(5, 8, 9)],
    [12, 89],
    (a, b) => b % 10 > 0 && (b % 10) * a >= 10 && ((a * b) % 10 === 0) === addsZero,
  );
  const dividend = show((divisor * tenths) / 10);
  const [whole, left] = [Math.floor(+dividend), (tenths % 10) * divisor];
  return {
    scene: t`算${dividend} ÷ ${divisor}，整数部分除完有剩余，接着要用${left}除以${divisor}。
      | In ${dividend} ÷ ${divisor}, the whole part leaves a remainder, and next we divide ${left} by ${divisor}.`,
    subject: left,
    figure: { kind: 'division', dividend: (+dividend).toFixed(1), divisor, filled: 1 },
    right: inPlace(left, -1),
    wrong: [
      trap(
        misplacesQuotientPoint,
        inPlace(left, 0),
        t`在竖式里，这个数的末位对着哪一位？ | In the working, which place is its last digit under?`,
      ),
      inPlace(left, -2),
    ],
    steps: [
      {
        ask: t`整数部分${whole}除以${divisor}，余下几个一？ | Divide the whole part, ${whole}, by ${divisor}. How many ones are left?`,
        ...giving(`${whole} - ${whole - (whole % divisor)}`),
        nudge: t`${whole}里最多有几个${divisor}？ | How many whole ${divisor}s fit into ${whole}?`,
        pointer: t`已经分掉了${whole - (whole % divisor)}。 | ${whole - (whole % divisor)} has been shared out already.`,
      },
    ],
    pointer: t`余下的不够分，就像把元换成角，换成了什么单位？ | What is left is exchanged, like yuan into jiao. Into which unit?`,
    explanation: t`余下的一换成十分之一，连同十分位上的，共${inPlace(left, -1)}。所以商的${tenths % 10}写在十分位上。
      | The ones left become tenths, making ${inPlace(left, -1)} in all. That is why the ${tenths % 10} of the quotient goes in the tenths place.`,
  };
});

const estimate = placeThePoint((recipe) => {
  const [dividend, divisor] = numbers(recipe);
  return { sum: `${dividend} ÷ ${divisor}`, rounded: `${Math.round(+dividend / divisor) * divisor} ÷ ${divisor}` };
});

export const decimalDividedByWhole: MathsPoint = {
  id: 'decimal-divided-by-whole',
  name: t`除数是整数的小数除法 | A decimal divided by a whole number`,
  grade: 5,
  theme: 'numbersAndOperations',
  competencies: ['calculation', 'reasoning'],
  prerequisites: ['short-division', 'meaning-of-decimals'],
  focuses: ['basic', 'zeros'],
  keyTerms: ['除数是整数', '小数除以整数', 'decimal by a whole'],
  bigIdea: t`按整数除法的方法除，商的小数点和被除数的对齐。不够商1就写0，有余数就添0再除。
    | Divide as with whole numbers, keeping the points in line. Write 0 where it will not go, and add zeros to carry on.`,
  commonQuestions: [
    faq(
      t`除到最后还有余数怎么办？ | What if there is still a remainder?`,
      '余数, 除不完, remainder, left over',
      t`在余数后面添0，换成更小的单位接着除。 | Write a 0 after it, which exchanges it for smaller units, and carry on.`,
    ),
    faq(
      t`整数部分不够除怎么办？ | What if the whole part is too small?`,
      '不够, 太小, too small, will not go',
      t`在商的个位写0，点上小数点，再往下除。 | Write 0 in the ones place of the quotient, put in the point, and carry on.`,
    ),
  ],
  explainBack: {
    ask: t`商的小数点为什么点在那里？ | Why does the quotient’s point go there?`,
    keyIdeas: [
      keyIdea(
        t`除到哪一位，商就写在哪一位，所以小数点要对齐。 | Each digit goes above the place being divided, so the points line up.`,
        '对齐, 哪一位, 数位, 十分, line up, place, above, tenths',
        t`分的是十分之一，得到的商表示什么？ | When you share tenths, what does that digit of the quotient count?`,
      ),
    ],
    weakReason: t`算完以后，随便找个中间的位置点。 | I put it somewhere in the middle at the end.`,
  },
  generators: [
    skill('column', column),
    equalShares,
    whatIsLeft,
    onlyFor(['basic'], estimate),
    findError('check-a-friend', column),
  ],
};
