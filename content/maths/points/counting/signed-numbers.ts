import { t, whether } from '@/content/maths/kit';
import type { Bilingual, Misconception, StepSketch } from '@/content/maths/kit';

export const dropsMinus: Misconception = {
  id: 'loses-direction-of-signed-number',
  name: t`正负号弄错了 | Gets the sign wrong`,
  errorType: 'concept',
  ask: t`它在0的哪一边？ | On which side of 0 is it?`,
  habit: t`只看了离0有多远，没有看方向；相反的方向要用相反的符号。 | Only the distance from 0 is noticed. Opposite directions take opposite signs.`,
};

export const ordersBySize: Misconception = {
  id: 'orders-negatives-by-size',
  name: t`比负数时只看数字 | Compares negatives by their digits`,
  errorType: 'concept',
  ask: t`把它们标在数线上，谁在最左边？ | Mark them on a number line. Which is furthest left?`,
  habit: t`以为负号后面的数越大，这个数就越大；其实它离0越远，就越小。 | A bigger number after the minus is taken to be larger. The further below 0 it is, the smaller it is.`,
};

export const zeroAsPositive: Misconception = {
  id: 'zero-as-positive',
  name: t`把0当成正数 | Counts 0 as positive`,
  errorType: 'concept',
  ask: t`记着0的那一轮，真的加分了吗？ | Did the round marked 0 really gain anything?`,
  habit: t`以为不带负号的都是正数；0既不是正数，也不是负数。 | Anything without a minus is called positive. Zero is neither positive nor negative.`,
};

export const signed = (value: number) => `${value}`.replace('-', '−');

export const sideStep = (
  ask: Bilingual,
  value: number,
  sides: [above: Bilingual, below: Bilingual],
  pointer: StepSketch['pointer'],
): StepSketch => ({
  ask,
  answer: whether(value > 0, ...sides),
  nudge: t`先找到作为分界的0。 | First find the 0 that divides the two sides.`,
  pointer,
});

export const signedStep = (ask: Bilingual, value: number, pointer: StepSketch['pointer']): StepSketch => ({
  ask,
  writes: t`记作${signed(value)} | It is written ${signed(value)}`,
  nudge: t`符号表示方向，数字表示离0有多远。 | The sign gives the direction, and the digits the distance from 0.`,
  pointer,
});
