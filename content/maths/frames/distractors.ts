import Fraction from 'fraction.js';
import type { Random } from '@/content/maths/kit';
import { keyOf } from '@/content/maths/kit/settle';
import type { Answer } from '@/shared/answer';
import { choiceLetter, markAnswer, showAnswer } from '@/shared/marking';
import { decimalPlaces, tidy } from '@/shared/numbers';

/** Ratios between a wrong and a correct value that come of scaling, such as radius for diameter or a lost zero. */
const SCALE_FACTORS = [2, 3, 4, 10, 100, 1000];

/** The size of a carrying error near the leading digit: 1 for 18, 10 for 57.6 and 100 for 880. */
const getCarrySize = (value: number) => 10 ** Math.floor(Math.log10(Math.abs(value) / 2 || 1));

/** One value below the pair and one above, so that the spacing of the options singles out neither of the pair. */
function extrapolateValues(low: number, high: number): number[] {
  const factor = SCALE_FACTORS.find((candidate) => tidy(low * candidate) === high);
  if (factor) return [low / factor, high * factor];
  const gap = high - low;
  return gap <= low / 2 ? [low - gap, high + gap] : [low - getCarrySize(low), high + getCarrySize(high)];
}

/** The next fraction in lowest terms with the same denominator: "5/12" gives "7/12". */
function incrementNumerator(value: string): string {
  const { n: numerator, d: denominator } = new Fraction(value);
  let next = numerator + 1n;
  while (new Fraction(next, denominator).d !== denominator) next++;
  return new Fraction(next, denominator).toFraction();
}

function listNearbyNumbers(correct: string, wrong: string, random: Random): string[] {
  if (`${correct}${wrong}`.includes('/'))
    return random
      .shuffle([correct, wrong])
      .filter((value) => value.includes('/'))
      .map(incrementNumerator);
  const values = [correct, wrong].map(parseFloat);
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const [correctDecimals = 0, wrongDecimals = 0] = [correct, wrong].map((value) =>
    decimalPlaces(value.replace('%', '')),
  );
  const suffix = correct.endsWith('%') ? '%' : '';
  return (
    [...random.shuffle(extrapolateValues(low, high)), low + 1]
      .map(tidy)
      .filter(
        (value) => (value > 0 || low < 0) && decimalPlaces(String(value)) <= Math.max(correctDecimals, wrongDecimals),
      )
      // A rounded answer such as "3.70" keeps its trailing zero.
      .map((value) => (correctDecimals === wrongDecimals ? value.toFixed(correctDecimals) : value) + suffix)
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
