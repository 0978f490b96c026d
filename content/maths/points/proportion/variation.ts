import { calc, keyIdea, listOf, lit, nth, oneOf, show, t, trap } from '@/content/maths/kit';
import type { Bilingual, Misconception, Working } from '@/content/maths/kit';
import { giving, SAID } from '@/content/maths/methods';
import type { ExplainBack } from '@/shared/item';
import { twoRows } from './ratios';

export const trendForProportion: Misconception = {
  id: 'trend-for-proportion',
  name: t`只看增减就判断比例 | Judges proportion by the trend alone`,
  errorType: 'concept',
  ask: t`算一算，它们的比值或乘积真的不变吗？ | Work it out. Does their quotient or their product really stay the same?`,
  habit: t`看到同增或一增一减就下结论；比值一定才成正比例，乘积一定才成反比例。 | Rising or falling together is taken as enough. Direct proportion needs a fixed quotient, and inverse proportion a fixed product.`,
};

export const VARIATIONS = {
  direct: t`成正比例 | Direct proportion`,
  inverse: t`成反比例 | Inverse proportion`,
  neither: t`不成比例 | Not in proportion`,
};

export interface Varying {
  names: [Bilingual, Bilingual];
  inputs: number[];
  output: (input: number) => number;
}

const varyingTable = ({ names, inputs, output }: Varying) =>
  twoRows([names[0], ...inputs], [names[1], ...inputs.map(output)]);

/** Tests the quotients when the amounts rise together, and the products when one falls. */
export function classify(varying: Varying, offered: readonly (keyof typeof VARIATIONS)[]): Working {
  const { inputs, output } = varying;
  const rises = output(nth(inputs, 1)) > output(nth(inputs, 0));
  const test = (input: number) => `${show(output(input))} ${rises ? '÷' : '×'} ${input}`;
  const results = inputs.map((input) => calc(test(input)));
  const suggested = VARIATIONS[rises ? 'direct' : 'inverse'];
  const verdict = new Set(results).size === 1 ? suggested : VARIATIONS.neither;
  const measured = rises ? t`比值 | quotient` : t`乘积 | product`;
  return {
    figure: varyingTable(varying),
    answer: oneOf(
      offered.map((kind) => VARIATIONS[kind]),
      verdict,
    ),
    traps: [trap(trendForProportion, suggested)],
    steps: [
      ...inputs.slice(0, 2).map((input, index) => ({
        ask: t`${output(input)}与${input}的${measured}是多少？ | What is the ${measured} of ${output(input)} and ${input}?`,
        ...giving(test(input)),
        nudge: t`两个量都在变，找找有没有不变的东西。 | Both amounts change. Look for something that does not.`,
        pointer: lit(
          t`用这一列下面的数${SAID[rises ? '÷' : '×']}上面的数。
            | In this column, work out the lower number ${SAID[rises ? '÷' : '×']} the upper.`,
          `column:${index + 1}`,
        ),
      })),
      {
        ask: t`再看看其余的几列。这两个量是什么关系？ | Check the other columns too. How are the amounts related?`,
        nudge: t`只看变大变小还不够，${measured}是不是一定的？ | The trend is not enough. Is the ${measured} fixed?`,
        pointer: lit(t`每一列算出的结果都一样吗？ | Does every column give the same result?`, 'column:3'),
      },
    ],
    explanation: t`各列的${measured}是${listOf(results)}，所以${verdict}。 | The ${measured}s are ${listOf(results)}. ${verdict}.`,
  };
}

export const VARIATION_BACK: ExplainBack = {
  ask: t`两个量都在变，什么没有变？ | Both amounts change. What stays the same?`,
  keyIdeas: [
    keyIdea(
      t`比值一定成正比例，乘积一定成反比例。 | A fixed quotient means direct proportion, and a fixed product inverse.`,
      '比值, 乘积, 商, 积, 一定, quotient, product, ratio, fixed',
      t`把对应的两个数除一除或乘一乘，你发现了什么？ | Divide or multiply the matching numbers. What do you notice?`,
    ),
  ],
  weakReason: t`一个变，另一个也变，就成比例。 | If both change, they are in proportion.`,
};
