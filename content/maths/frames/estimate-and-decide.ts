import { amount, calc, choice, count, newType, sentences, t, whether } from '@/content/maths/kit';
import type { Bilingual, Counted, Figure, Recipe, StepSketch } from '@/content/maths/kit';
import { valueOf } from '@/shared/arithmetic';

interface Estimation {
  /** Ends in a question such as "Is 300 yuan enough?". */
  prompt: Bilingual;
  figure?: Figure;
  sum: string;
  /** The sum with round numbers. Round up to show that it stays within the limit, and down to show that it passes it. */
  rounded: string;
  limit: number;
  counted: Counted;
  /** The reply when the sum is under the limit, and when it is over: 够 and 不够. */
  under: Bilingual;
  over: Bilingual;
  /** Any that come before the estimate. */
  steps?: StepSketch[];
}

function estimation({ prompt, figure, sum, rounded, limit, counted, under, over, steps = [] }: Estimation) {
  const estimate = calc(rounded);
  const isHigh = valueOf(rounded).gt(valueOf(sum));
  if (valueOf(sum).equals(estimate) || (isHigh ? +estimate > limit : +estimate < limit)) {
    throw new Error(`${rounded} does not settle ${sum} against ${limit}`);
  }
  const reply = (isUnder: boolean, isLess: boolean) =>
    t`${isUnder ? under : over}，实际比${count(estimate, counted)}${isLess ? '少' : '多'}
      | ${isUnder ? under : over}: it comes to ${isLess ? 'under' : 'over'} ${count(estimate, counted)}`;
  return {
    prompt: sentences(prompt, t`估一估，再判断。 | Decide by estimating.`),
    figure,
    answer: choice(reply(isHigh, isHigh), reply(!isHigh, !isHigh), reply(isHigh, !isHigh), reply(!isHigh, isHigh)),
    steps: [
      ...steps,
      {
        ask: t`把${sum}看成${rounded}，估出来是多少？ | Think of ${sum} as ${rounded}. What is the estimate?`,
        answer: amount(estimate, counted),
        sum: rounded,
        nudge: t`不用算准确的得数，只算凑整以后的。 | Leave the exact numbers, and work with the round numbers only.`,
        pointer: t`口算${rounded}，注意数位。 | Work out ${rounded} in your head, and watch the places.`,
      },
      {
        ask: t`这样是估大了，还是估小了？ | Is that estimate too high or too low?`,
        answer: whether(isHigh, t`估大了 | Too high`, t`估小了 | Too low`),
        writes: `${sum} ${isHigh ? '<' : '>'} ${estimate}`,
        nudge: t`凑整的时候，你是添上了一些，还是去掉了一些？ | In rounding, did you add a little or take a little off?`,
        pointer: t`把${sum}和${rounded}里的数对着比一比。 | Compare the numbers in ${sum} with those in ${rounded}.`,
      },
      {
        ask: t`和${count(limit, counted)}比一比，你的结论是什么？ | Compare with ${count(limit, counted)}. What do you decide?`,
        writes: isHigh ? under : over,
        nudge: t`实际的数在估计的数的哪一边？ | On which side of your estimate is the real amount?`,
        pointer: t`想象一条数线，标出${sum}和${limit}，谁在前面？ | Picture ${sum} and ${limit} on a number line. Which comes first?`,
      },
    ],
    explanation: isHigh
      ? t`往大估，${rounded} = ${estimate}，也没有超过${limit}。${sum}比${estimate}小，就更不会超过了。
        | Rounded up, ${rounded} = ${estimate}, which is still within ${limit}. ${sum} is less than that, so it is within it too.`
      : t`往小估，${rounded} = ${estimate}，已经达到${limit}。${sum}比${estimate}大，一定会超过。
        | Rounded down, ${rounded} = ${estimate}, which already reaches ${limit}. ${sum} is more than that, so it must be over.`,
  };
}

export const estimateAndDecide = (id: string, write: (recipe: Recipe) => Estimation) =>
  newType('estimateAndDecide', id, (recipe) => estimation(write(recipe)));
