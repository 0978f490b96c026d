import { findError, severalMethods } from '@/content/maths/frames';
import { calc, faq, keyIdea, lit, newType, noun, skill, story, t, trap } from '@/content/maths/kit';
import type { MathsPoint, Recipe } from '@/content/maths/kit';
import { calculate, decimalQuotient, onBoard, wordProblem } from '@/content/maths/methods';
import { choosesWrongOperation, movesOnePointOnly } from '@/content/maths/misconceptions';
import { sizeOfResult, timesAlwaysGrows } from '@/content/maths/points/fractions/size-of-result';
import { decimalPlaces, tidy } from '@/shared/numbers';
import { decimalBetween, IN_COLUMNS } from './decimal-numbers';

const suitsFocus = (focus: string | undefined, dividend: string, divisor: string) =>
  decimalPlaces(dividend) < decimalPlaces(divisor) === (focus === 'padding');

function numbers({ random, level, focus }: Recipe, isCount = false): [dividend: string, divisor: string] {
  const draw = (): [string, string] => {
    const divisor = random.chance(level(0, 0.5, 0.7))
      ? decimalBetween(random, 0.12, 0.85, 2)
      : decimalBetween(random, 0.2, level(0.9, 2.8, 4.8));
    const quotient =
      isCount || random.chance(0.5) ? random.int(3, level(15, 25, 45)) : decimalBetween(random, 1.2, 6.8);
    return [calc(`${divisor} × ${quotient}`), divisor];
  };
  return random.until(draw, (drawn) => suitsFocus(focus, ...drawn));
}

const column = (recipe: Recipe) => calculate(decimalQuotient(...numbers(recipe)), IN_COLUMNS);

const knots = story('knots', (recipe) => {
  const [all, each] = numbers(recipe, true);
  return wordProblem(decimalQuotient(all, each), {
    counted: noun('段', '', 'piece'),
    traps: [trap(choosesWrongOperation, `${each} ÷ ${all}`)],
    prompt: t`手工课上编中国结，要把${all}米丝绳剪成${each}米长的小段。可以剪多少段？
      | To make Chinese knots, ${all} m of silk cord is cut into pieces ${each} m long. How many pieces are there?`,
    figure: {
      kind: 'barModel',
      bars: [
        {
          segments: [
            { size: +each, label: each },
            { size: tidy(+all - +each), dashed: true },
          ],
          total: all,
        },
      ],
    },
    nudge: t`知道总长和每个用的长度，怎样求个数？ | You know the whole length and the length for each. How do you find how many?`,
    pointer: lit(t`看整条里有多少个这样的一段。 | See how many such pieces fit into the whole bar.`, 'segment:0,0'),
    because: t`求${all}里有几个${each}，用除法。 | To find how many lots of ${each} are in ${all}, divide.`,
  });
});

const sameQuotient = severalMethods('same-quotient', (recipe) => {
  const [a, b] = recipe.random.until(
    () => numbers(recipe),
    ([x, y]) => decimalPlaces(x) !== decimalPlaces(y),
  );
  const scale = 10 ** decimalPlaces(b);
  const divisor = calc(`${b} × ${scale}`);
  const scaledBy = (times: number) => `${calc(`${a} × ${times}`)} ÷ ${divisor}`;
  return {
    subject: `${a} ÷ ${b}`,
    figure: onBoard(`${a} ÷ ${b}`),
    right: scaledBy(scale),
    wrong: [1, 10, 100, 1000]
      .filter((times) => times !== scale)
      .map((times) => trap(movesOnePointOnly, scaledBy(times))),
    steps: [
      {
        ask: t`除数从${b}变成${divisor}，是乘了多少？ | The divisor goes from ${b} to ${divisor}. What was it multiplied by?`,
        answer: scale,
        writes: `${b} × ${scale} = ${divisor}`,
        nudge: t`小数点每向右移一位，数会怎样变？ | What does each move of the point to the right do?`,
        pointer: t`数一数${b}有几位小数。 | Count the decimal places in ${b}.`,
      },
    ],
    pointer: t`要使商不变，${a}该怎样变？ | To keep the quotient, what must happen to ${a}?`,
    explanation: t`被除数和除数同时乘${scale}，商不变：${a} ÷ ${b} = ${scaledBy(scale)}。
      | Multiplying both numbers by ${scale} keeps the quotient: ${a} ÷ ${b} = ${scaledBy(scale)}.`,
  };
});

const aboveOrBelow = newType('guessAndTest', 'above-or-below', (recipe) => {
  const [a, b] = numbers(recipe);
  return sizeOfResult(a, '÷', b);
});

export const dividingByDecimal: MathsPoint = {
  id: 'dividing-by-decimal',
  name: t`一个数除以小数 | Dividing by a decimal`,
  grade: 5,
  theme: 'numbersAndOperations',
  competencies: ['calculation', 'reasoning'],
  prerequisites: ['decimal-divided-by-whole'],
  focuses: ['shifting', 'padding'],
  keyTerms: ['除数是小数', '除以小数', '小数除法', 'divide by a decimal'],
  misconceptions: [timesAlwaysGrows],
  bigIdea: t`把除数变成整数，被除数的小数点也向右移动同样的位数，商不变。
    | Make the divisor whole, and move the other number’s point just as far. The quotient stays the same.`,
  commonQuestions: [
    faq(
      t`小数点移几位，看哪个数？ | Which number decides how far the points move?`,
      '几位, 看哪个, how far, which number',
      t`看除数。除数有几位小数，两个数的小数点就都向右移几位。
        | The divisor. Both points move right by as many places as it has.`,
    ),
    faq(
      t`被除数的位数不够怎么办？ | What if the dividend runs out of digits?`,
      '不够, 补0, runs out, not enough',
      t`在它的末尾用0补足。 | Fill the places at its end with zeros.`,
    ),
  ],
  explainBack: {
    ask: t`为什么两个数的小数点要一起移动？ | Why must both points move together?`,
    keyIdeas: [
      keyIdea(
        t`被除数和除数同时扩大相同的倍数，商不变。 | Scaling both numbers by the same amount keeps the quotient.`,
        '同时, 相同, 商不变, 一样, 都乘, both, same, keeps',
        t`只让除数变大，商会怎样？ | What would happen if only the divisor grew?`,
      ),
    ],
    weakReason: t`把两个小数点都去掉就行。 | I just rub out both points.`,
  },
  generators: [skill('column', column), knots, sameQuotient, aboveOrBelow, findError('check-a-friend', column)],
};
