import { meaningOfStep } from '@/content/maths/frames';
import {
  CHILDREN,
  choice,
  digitAt,
  digitsOf,
  inPlace,
  lit,
  nth,
  oneOf,
  placeName,
  range,
  sentences,
  story,
  t,
  total,
  trap,
} from '@/content/maths/kit';
import type { Recipe, Sketch } from '@/content/maths/kit';
import { faceValue } from '@/content/maths/misconceptions';
import { placesOf } from '@/content/maths/written/digits';
import { digitCount } from '@/shared/numbers';
import { chineseNumeral, englishOrdinal } from '@/shared/speech';
import { bundleAsOne, miscountsZeros, swapsPlaces } from './misconceptions';
import { beadsOf, placeChart } from './pictures';
import { composed, highestPlaceStep, inWords, madeOf } from './place-value';
import type { Draw } from './place-value';

/** Numbers that look or sound like this one: two neighbouring digits change places. */
export function lookalikes(whole: number): number[] {
  const digits = [...`${whole}`];
  const swapped = range(digits.length - 1).map((at) =>
    [...digits.slice(0, at), digits[at + 1], digits[at], ...digits.slice(at + 2)].join(''),
  );
  return swapped
    .filter((text) => !text.startsWith('0'))
    .map(Number)
    .filter((other) => other !== whole)
    .reverse();
}

/** Every wrong option is the right name of another number, so it is wrong in both languages. */
export const nameChoice = (whole: number) =>
  choice(
    inWords(whole),
    ...lookalikes(whole)
      .slice(0, 2)
      .map((other) => trap(swapsPlaces, inWords(other))),
    digitsOf(whole).includes(0)
      ? trap(miscountsZeros, inWords(Number(`${whole}`.replace('0', ''))))
      : trap(
          bundleAsOne,
          inWords(total(digitsOf(whole))),
          t`不同数位上的数字，能直接加起来读吗？ | Can you read a number by adding up its digits?`,
        ),
    whole < 100 && inWords(10 + digitAt(whole, 1)),
  );

export const readAloud = (draw: Draw) =>
  story('read-aloud', (recipe) => {
    const [whole, child] = [draw(recipe), recipe.random.pick(CHILDREN)];
    const place = digitCount(whole) - 1;
    const digit = digitAt(whole, place);
    const scenes = [
      t`${child}跳绳，跳了${whole}下。 | ${child} does ${whole} skips.`,
      t`${child}的学校有${whole}名同学。 | There are ${whole} pupils at ${child}'s school.`,
      t`${child}今天走了${whole}步。 | ${child} walks ${whole} steps today.`,
    ];
    const ask = t`${whole}怎么读？ | How do we say ${whole}?`;
    return {
      prompt: sentences(nth(scenes, place - 1), ask),
      figure: beadsOf(whole),
      answer: nameChoice(whole),
      steps: [
        {
          ask: t`最左边的${digit}表示多少？ | What is the ${digit} on the left worth?`,
          answer: digit * 10 ** place,
          traps: [trap(faceValue, digit)],
          writes: t`${placeName(place)}上的${digit}表示${digit * 10 ** place} | That ${digit} is worth ${digit * 10 ** place}`,
          nudge: t`它在哪一位上？ | Which place is it in?`,
          pointer: lit(t`这一档，每颗珠子表示多少？ | What is each bead on this rod worth?`, `place:${place}`),
        },
        {
          ask,
          nudge: t`从高位读起，带上数位的名字。 | Start from the highest place, and say what each digit is worth.`,
          pointer: digitsOf(whole).includes(0)
            ? t`中间的0要读“零”，末尾的0不读。 | Watch which place the 0 holds.`
            : t`对着计数器，从左往右读。 | Read the rods from left to right.`,
        },
      ],
      explanation: t`${whole}是${madeOf(whole)}，读作${inWords(whole)}。 | ${whole} is ${madeOf(whole)}. We say ${inWords(whole)}.`,
    };
  });

export const writeInDigits =
  (draw: Draw) =>
  (recipe: Recipe): Sketch => {
    const whole = draw(recipe);
    const prompt = t`“${inWords(whole)}”写作多少？ | How is ${inWords(whole)} written in digits?`;
    return {
      ...composed(whole, [highestPlaceStep(whole)], { ask: prompt, writes: t`写作${whole} | It is written ${whole}` }),
      prompt,
      figure: placeChart('?'.repeat(digitCount(whole))),
    };
  };

/** The same digit twice, worth different amounts. */
export const twinDigits = (length: number, most = 9) =>
  meaningOfStep('twin-digits', ({ random }) => {
    const [digit, place] = [random.int(1, most), random.int(0, length - 1)];
    const whole = Number(`${digit}`.repeat(length));
    const names = placesOf(whole).reverse().map(placeName);
    const which = t`第${chineseNumeral(length - place)}个“${digit}” | the ${englishOrdinal(length - place)} ${digit}`;
    return {
      scene: t`从左往右看${whole}。 | Look at ${whole} from left to right.`,
      figure: beadsOf(whole),
      subject: which,
      right: inPlace(digit, place),
      wrong: placesOf(whole).map((other) => trap(other ? swapsPlaces : faceValue, inPlace(digit, other))),
      steps: [
        {
          ask: t`${which}在哪一位上？ | Which place is ${which} in?`,
          answer: oneOf(names, placeName(place)),
          nudge: t`数位要从右边数起。 | Places are counted from the right.`,
          pointer: lit(t`看这一档下面的字。 | Read the name under this rod.`, `place:${place}`),
        },
      ],
      pointer: lit(t`这一档的一颗珠子表示多少？ | What is a bead on this rod worth?`, `place:${place}`),
      explanation: t`${whole}是${madeOf(whole)}。数字相同，位置不同，大小就不同。 | ${whole} is ${madeOf(whole)}. The same digit is worth different amounts in different places.`,
    };
  });
