import { calc, choice, sentences, t, trap } from '@/content/maths/kit';
import type { Bilingual, Counted, Misconception, StepSketch, Working } from '@/content/maths/kit';
import { solvedBy } from '@/content/maths/methods';
import { valueOf } from '@/shared/arithmetic';

export const joinsDigits: Misconception = {
  id: 'joins-number-to-letter',
  name: t`把省略的乘号当成数位 | Reads 3a as digits side by side`,
  errorType: 'notation',
  ask: t`数和字母之间，省略了什么符号？ | Which sign is left out between a number and a letter?`,
  habit: t`把字母的值直接接在数字后面；数和字母写在一起，表示相乘。 | The letter’s value is written after the number as another digit. Side by side, they are multiplied.`,
};

export const wrongExpression: Misconception = {
  id: 'expression-misses-relation',
  name: t`式子和数量关系不符 | The expression does not fit the relationship`,
  errorType: 'method',
  ask: t`把字母换成一个简单的数试一试，结果合理吗？ | Try a simple number in place of the letter. Does the result make sense?`,
  habit: t`没有按数量关系写式子；可以先用具体的数想，再换成字母。 | The expression does not follow the relationship. It helps to think with a number first, then put the letter back.`,
};

/** An expression in one letter, and a value to try in it. */
export interface LetterRule extends Pick<StepSketch, 'nudge' | 'pointer'> {
  letter: string;
  right: string;
  wrong: string[];
  value: number;
  counted?: Counted;
  /** Why this is the expression. It opens the explanation. */
  because: Bilingual;
}

/** "3a + 2" with 5 for a is "3 × 5 + 2". */
export const substituted = (expression: string, letter: string, value: number) =>
  expression
    .replaceAll(`${letter}²`, `${letter} × ${letter}`)
    .replace(new RegExp(`(?<=\\d)${letter}`, 'g'), ` × ${letter}`)
    .replaceAll(letter, `${value}`);

export const expressionChoice = ({ right, wrong }: Pick<LetterRule, 'right' | 'wrong'>) =>
  choice(right, ...wrong.map((option) => trap(wrongExpression, option)));

export function chooseThenEvaluate(rule: LetterRule): Working {
  const { letter, right, value, counted, nudge, pointer, because } = rule;
  const sum = substituted(right, letter, value);
  const joined = right.replace('²', ' × 2').replaceAll(letter, `${value}`);
  return {
    ...solvedBy([sum], counted),
    traps: [valueOf(joined).gt(0) && trap(right.includes('²') ? wrongExpression : joinsDigits, calc(joined))],
    steps: [
      {
        ask: t`先用含有${letter}的式子表示，是哪一个？ | First write it using ${letter}. Which expression is it?`,
        answer: expressionChoice(rule),
        nudge,
        pointer,
      },
      {
        ask: t`当${letter}是${value}时，结果是多少？ | What does it come to when ${letter} is ${value}?`,
        sum,
        nudge: t`把字母换成数。省略的乘号，要补回来。 | Put the number in place of the letter, and bring back any hidden times sign.`,
        pointer: t`算一算${sum}。 | Work out ${sum}.`,
      },
    ],
    explanation: sentences(
      because,
      t`式子是${right}。当${letter}是${value}时，${sum} = ${calc(sum)}。 | The expression is ${right}. When ${letter} is ${value}, ${sum} = ${calc(sum)}.`,
    ),
  };
}
