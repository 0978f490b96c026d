import type { Ink } from '@/shared/digits';
import { NO_DIGIT } from '@/shared/digits/network';
import { boxHolding, heightOf } from '@/shared/figures/scene/geometry';
import { range } from '@/shared/lists';
import type { Random } from '@/shared/random';
import { fromSketch, inLine, unsteady } from './handwriting';

export interface Example {
  digit: number;
  strokes: Ink;
}

/** The forms taught in Chinese schools, which the Turkish writers of the pen data seldom use. */
const SCHOOL_FORMS = [
  ['50 11 05 19 69 95 91 50', '40 02 08 49 98 92 40 22'],
  ['50 59', '70 29', '40 55 49'],
  ['02 20 80 93 46 09 09 99', '12 40 91 75 29 08 26 69 98'],
  ['11 40 91 83 34 34 95 98 49 08', '10 90 90 34 34 94 98 49 08'],
  ['50 06 06 96|60 69', '30 06 06 96|72 59', '10 05 05 95|60 69', '60 06 06 96|60 59', '10 14 14 84|80 89'],
  ['20 14 14 53 95 88 39 08|20 90', '30 14 14 73 96 69 08|31 91', '20 24 24 94 98 19|41 90'],
  ['70 22 06 19 79 97 74 25 07', '50 14 08 49 98 85 15'],
  ['00 90 90 39', '00 90 90 64 49', '10 80 80 79', '01 00 00 90 90 49'],
  ['81 40 01 23 86 88 49 08 16 73 91', '82 60 10 13 76 79 19 16 82', '50 11 14 84 81 50|54 05 09 99 95 54'],
  ['91 50 01 04 54 91 91 59', '81 40 01 14 64 81 81 89', '91 40 02 24 74 91 91 85 39'],
];

/** The bar of a 5, which must not pass for a digit on its own. */
const FRAGMENTS = ['05 95', '06 94', '05 54 95'];

const isTall = (stroke: Ink[number], ink: Ink) => heightOf(boxHolding(stroke)) > heightOf(boxHolding(ink.flat())) * 0.8;

/** One pass of training, different each time: the pen data, the school forms, and ink that is no single digit. */
export function examplesFrom(written: Example[], random: Random): Example[] {
  const sketched = (digit: number) => ({
    digit,
    strokes: fromSketch(random.pick(SCHOOL_FORMS[digit] ?? FRAGMENTS), random, 0.6),
  });
  const varied = ({ digit, strokes }: Example): Example => {
    const [first = [], ...rest] = strokes;
    const isUncrossed = digit === 7 && rest.length === 1 && isTall(first, strokes) && random.chance(0.35);
    const ink = unsteady(isUncrossed ? [first] : strokes, random);
    // Young children often start a stroke from the wrong end.
    return {
      digit,
      strokes: random.chance(0.2)
        ? random.shuffle(ink).map((stroke) => (random.chance(0.7) ? stroke.reverse() : stroke))
        : ink,
    };
  };
  const singles = [
    ...written,
    ...range(Math.round(written.length * 0.4)).map((index) => sketched(index % (NO_DIGIT + 1))),
  ].map(varied);
  const digits = singles.filter(({ digit }) => digit !== NO_DIGIT);
  const ones = digits.filter(({ digit }) => digit === 1);
  const pairs = range(Math.round(written.length * 0.25)).map(() => {
    // A 1 beside a digit looks most like part of it.
    const pair = range(2).map(() => random.pick(random.chance(0.3) ? ones : digits).strokes);
    return { digit: NO_DIGIT, strokes: inLine(pair, random, [0, 0.3]).flat() };
  });
  return random.shuffle([...singles, ...pairs]);
}
