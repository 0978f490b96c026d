import { calc, inForm, nth, t, type Working } from '@/content/maths/kit';
import { isPresent } from '@/content/maths/kit/text';
import type { AskedForm } from '@/content/maths/written/question';
import { isFractional, isPowerOfTen, parsed, partsOf, simpleSum, type SimpleSum } from '@/content/maths/written/sums';
import type { NumberLiteral } from '@/shared/arithmetic';
import { columnSum } from './column-sums';
import { decimalProduct, decimalQuotient, movePoint } from './decimal-sums';
import { fractionProduct, fractionQuotient, fractionSum } from './fraction-sums';
import { stepByStep } from './order';
import { ledUpTo } from './present';
import { rewriteAs } from './rewriting';
import { wholeProduct, wholeQuotient, wholeSum } from './whole-numbers';

function withFractions({ a, operator, b }: SimpleSum): Working {
  if (operator === '×') return fractionProduct(partsOf(a), partsOf(b));
  return operator === '÷' ? fractionQuotient(partsOf(a), partsOf(b)) : fractionSum(partsOf(a), operator, partsOf(b));
}

function withDecimals({ a, operator, b }: SimpleSum): Working {
  if (operator === '+' || operator === '-') return columnSum(a.text, operator, b.text);
  if (isPowerOfTen(b)) return movePoint(a.text, operator, Number(b.text));
  return (operator === '×' ? decimalProduct : decimalQuotient)(a.text, b.text);
}

function withWholes({ a, operator, b }: SimpleSum): Working {
  if (operator === '×') return wholeProduct(+a.text, +b.text);
  return operator === '÷' ? wholeQuotient(+a.text, +b.text) : wholeSum(+a.text, operator, +b.text);
}

/** Beside a fraction everything becomes a fraction; otherwise a percentage becomes a decimal. */
function formNeeded({ form }: NumberLiteral, hasFraction: boolean): AskedForm | undefined {
  if (form === 'mixed') return 'improper';
  if (hasFraction) return form === 'decimal' || form === 'percent' ? 'simplest' : undefined;
  return form === 'percent' ? 'decimal' : undefined;
}

function rewritingStep(text: string, form: AskedForm) {
  const { prompt, traps, steps } = rewriteAs(text, form);
  const result = calc(text, form === 'decimal' ? form : 'fraction');
  return {
    result,
    ask: t`先统一写法。${prompt} | First make the numbers alike. ${prompt}`,
    answer: inForm(form, result),
    writes: `${text} = ${result}`,
    traps,
    nudge: nth(steps, 0).ask,
    pointer: nth(steps, -1).pointer,
  };
}

/**
 * The method that a teacher would choose for this sum. Whole numbers divide with a remainder, unless `quotient` asks
 * for a decimal; a decimal that would never end is worked as a fraction.
 */
export function workOut(sum: string, quotient: 'remainder' | 'decimal' = 'remainder'): Working {
  const expression = parsed(sum);
  if (expression.kind !== 'operation') throw new Error(`There is nothing to work out in ${sum}`);
  const simple = simpleSum(expression);
  if (!simple) return stepByStep(expression);

  const { a, operator, b } = simple;
  const isWhole = a.form === 'whole' && b.form === 'whole';
  if (isWhole && (quotient === 'remainder' || !/\D/.test(calc(sum)))) return withWholes(simple);
  const hasFraction = [a, b].some(isFractional) || calc(sum).includes('/');
  const [first, second] = [a, b].map((number) => {
    const form = formNeeded(number, hasFraction);
    return form && rewritingStep(number.text, form);
  });
  if (!first && !second) return hasFraction ? withFractions(simple) : withDecimals(simple);
  const alike = workOut(`${first?.result ?? a.text} ${operator} ${second?.result ?? b.text}`, 'decimal');
  return ledUpTo(alike, `${a.text} ${operator} ${b.text}`, [first, second].filter(isPresent));
}
