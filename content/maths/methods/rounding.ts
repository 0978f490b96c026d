import Fraction from 'fraction.js';
import { lit, placeName, t, type Figure } from '@/content/maths/kit';
import { slipsOn } from '@/content/maths/misconceptions/predict';
import { parsedNumber } from '@/content/maths/written/sums';
import { figureParts } from '@/shared/figures';
import type { Exercise } from './present';

/** 四舍五入 to a place, as a power of ten: 2 for hundreds, -1 for tenths. */
export function roundTo(text: string, place: number): Exercise {
  const number = parsedNumber(text);
  const unit = new Fraction(10).pow(place);
  const deciding = number.value.div(unit).mul(10).floor().mod(10).valueOf();
  const answer = number.value.div(unit).round().mul(unit).valueOf().toFixed(Math.max(0, -place));
  const [here, next] = [placeName(place), placeName(place - 1)];
  const figure: Figure = { kind: 'placeValue', value: text };
  const part = (power: number) => figureParts(figure).filter((name) => name === `place:${power}`);
  const prompt = t`把${text}四舍五入到${here}，大约是多少？ | Round ${text} to the ${here} place.`;
  const outcome =
    deciding < 5 ? t`不满5，舍去 | under 5, so it rounds down` : t`满5，向前一位进1 | 5 or more, so it rounds up`;
  return {
    prompt,
    answer,
    traps: slipsOn({ kind: 'rounding', number, place, inUnits: false }),
    steps: [
      {
        ask: t`是舍还是入，由哪个数字决定？ | Which digit decides whether it rounds up or down?`,
        figure,
        lights: part(place),
        answer: deciding,
        writes: t`看${next}上的${deciding} | Look at the ${deciding} in the ${next} place`,
        nudge: t`要省略的部分里，哪一位最高？ | Of the digits that will be dropped, which has the highest place?`,
        pointer: lit(
          t`看紧挨在${here}右边的那一位。 | Look just to the right of the ${here} place.`,
          ...part(place - 1),
        ),
      },
      {
        ask: prompt,
        answer,
        writes: `${text} ≈ ${answer}`,
        nudge: t`${deciding}说明它过了正中间，还是没过？ | Does that ${deciding} put it past halfway, or not?`,
        pointer: lit(
          t`满5就在${here}上加1，不满5就不变。 | With 5 or more, the ${here} go up by 1. Otherwise they stay.`,
          ...part(place),
        ),
      },
    ],
    explanation: t`${next}上是${deciding}，${outcome}，所以${text} ≈ ${answer}。 | The ${next} digit, ${deciding}, is ${outcome}: ${text} ≈ ${answer}.`,
  };
}
