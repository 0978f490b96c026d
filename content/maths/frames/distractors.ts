import Fraction from 'fraction.js';
import type { Random } from '@/content/maths/kit';
import { keyOf } from '@/content/maths/kit/settle';
import type { Answer } from '@/shared/answer';
import { choiceLetter, markAnswer, showAnswer } from '@/shared/marking';
import { decimalPlaces, tidy } from '@/shared/numbers';

/** Ratios between a wrong and a correct value that come of scaling, such as radius for diameter or a lost zero. */
const SCALE_FACTORS = [2, 3, 4, 10, 100, 1000];

/** The size of a carrying error near the leading digit: 1 for 18, 10 for 57.6 and 100 for 880. */
const getCarrySize = (value: number) =>
  Math.max(Number.isInteger(value) ? 1 : 0, 10 ** Math.floor(Math.log10(Math.abs(value) / 2)));

/** The opposite error to `wrong`, and carrying errors on either side of `correct`. */
function listNearbyValues(correct: number, wrong: number, random: Random): number[] {
  const carryErrors = [correct - getCarrySize(correct), correct + getCarrySize(correct)];
  const isScaled = [wrong / correct, correct / wrong].some((ratio) => SCALE_FACTORS.includes(tidy(ratio)));
  if (isScaled) return [correct * (correct / wrong), ...random.shuffle(carryErrors)];
  const isClose = Math.abs(correct - wrong) <= correct / 2;
  return random.shuffle(isClose ? [2 * correct - wrong, ...carryErrors] : carryErrors);
}

/** The next fraction in lowest terms with the same denominator: "5/12" gives "7/12". */
function incrementNumerator(value: string): string {
  const { n: numerator, d: denominator } = new Fraction(value);
  let next = numerator + 1n;
  while (new Fraction(next, denominator).d !== denominator) next++;
  return new Fraction(next, denominator).toFraction();
}

function listNearbyNumbers(correct: string, wrong: string, random: Random): string[] {
  if (correct.includes('/')) return [incrementNumerator(correct)];
  const [correctValue, suffix] = [parseFloat(correct), correct.endsWith('%') ? '%' : ''];
  const decimals = decimalPlaces(correct.replace('%', ''));
  const maxDecimals = decimals > 0 ? decimals + 1 : 0;
  return (
    listNearbyValues(correctValue, parseFloat(wrong), random)
      .map(tidy)
      .filter((value) => value * correctValue > 0 && decimalPlaces(String(value)) <= maxDecimals)
      // A rounded answer such as "3.70" keeps its trailing zero.
      .map((value) => value.toFixed(Math.max(decimals, decimalPlaces(String(value)))) + suffix)
  );
}

function listAlternatives(answer: Answer, wrong: string, random: Random): string[] {
  if (answer.kind === 'choice') return random.shuffle(answer.options.map((_, index) => choiceLetter(index)));
  if (answer.kind === 'comparison') return ['<', '=', '>'];
  if (answer.kind === 'time') return [showAnswer({ ...answer, hour: (answer.hour % answer.dial) + 1 }, 'zh')];
  if (answer.kind === 'remainder') return [showAnswer({ ...answer, quotient: answer.quotient + 1 }, 'zh')];
  return answer.kind === 'number' ? listNearbyNumbers(answer.value, wrong, random) : [];
}

/** Wrong answers other than `wrong`, as a child would key them in. Those in `predictions` come first. */
export const listDistractors = (answer: Answer, wrong: string, predictions: string[], random: Random) =>
  [...predictions, ...listAlternatives(answer, wrong, random)].filter(
    (candidate) => keyOf(candidate) !== keyOf(wrong) && markAnswer(answer, candidate).verdict === 'wrong',
  );
