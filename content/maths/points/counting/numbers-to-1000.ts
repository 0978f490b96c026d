import { connectIdeas, findError } from '@/content/maths/frames';
import { allFor, faq, lit, onlyFor, t, trap } from '@/content/maths/kit';
import type { MathsPoint, Recipe } from '@/content/maths/kit';
import { bundleAsOne, miscountsZeros, stallsAtRoundNumber, stepsWrongWay, swapsPlaces } from './misconceptions';
import { readAloud, writeInDigits } from './number-names';
import { missingCard, runThrough } from './number-order';
import { beadsOf } from './pictures';
import {
  buildIt,
  bundleUp,
  BY_PLACES,
  reachingRound,
  readBeads,
  readBlocks,
  stockTaking,
  tenMakeOne,
  withZeros,
} from './place-value';

const threeDigits = ({ random, level }: Recipe) =>
  random.until(
    () => withZeros(random, 3, random.chance(level(0.1, 0.5, 0.8)) ? 1 : 0),
    (n) => n < level(500, 800, 1000),
  );

const acrossAHundred = missingCard((recipe) => {
  const size = recipe.random.pick(recipe.level([100, 1], [1, 10], [1, 10]));
  return runThrough(recipe, recipe.random.int(4, 7) * 100, size);
});

const sameRule = connectIdeas('same-rule', ({ random }) => {
  const lower = random.int(1, 2);
  return {
    scene: t`${10 ** lower - 1}添上1是${10 ** lower}，999添上1是1000。 | ${10 ** lower - 1} and 1 more is ${10 ** lower}. 999 and 1 more is 1000.`,
    figure: beadsOf(999),
    right: t`哪一位满十，就向前一位进1 | Ten in any place make 1 in the next`,
    wrong: [
      trap(stallsAtRoundNumber, t`添上1，只有个位会变 | Adding 1 only ever changes the ones`),
      t`不管什么数，添上1就多一位 | Adding 1 makes any number a digit longer`,
    ],
    steps: [tenMakeOne(lower), tenMakeOne(3)],
    pointer: lit(t`在这里再拨1颗，会发生什么？ | What happens if another bead goes here?`, 'place:0'),
    explanation: t`10个一是十，10个十是一百，10个百是一千，都是满十进一。 | 10 ones make a ten, 10 tens a hundred, and 10 hundreds a thousand. It is the same rule each time.`,
  };
});

export const numbersTo1000: MathsPoint = {
  id: 'numbers-to-1000',
  name: t`1000以内数的认识 | Numbers to 1000`,
  grade: 2,
  theme: 'numbersAndOperations',
  competencies: ['numberSense', 'symbolAwareness'],
  prerequisites: ['numbers-to-100'],
  focuses: ['hundreds', 'read-write', 'thousand'],
  keyTerms: ['个百', '百位上', '最大的三位数', '一百一百地数', 'hundreds'],
  bigIdea: t`10个十是一百，10个百是一千。三位数由几个百、几个十和几个一组成。 | Ten tens make a hundred, and ten hundreds a thousand. Three digits count hundreds, tens and ones.`,
  commonQuestions: [
    faq(
      t`中间的0可以不写吗？ | Can I leave out a zero in the middle?`,
      '中间, 不写, zero, leave out',
      t`不可以。少了它，百位上的数字就跑到十位去了。 | No. Without it, the hundreds digit would slip into the tens place.`,
    ),
    faq(
      t`百位在哪里？ | Where is the hundreds place?`,
      '百位, 千位, hundreds place, thousands place',
      t`从右边起，依次是个位、十位、百位、千位。 | From the right, the places are ones, tens, hundreds and thousands.`,
    ),
  ],
  explainBack: BY_PLACES,
  misconceptions: [bundleAsOne, swapsPlaces, miscountsZeros, stepsWrongWay, stallsAtRoundNumber],
  generators: [
    onlyFor(['hundreds', 'read-write'], stockTaking(threeDigits)),
    ...allFor(['hundreds'], acrossAHundred, readBlocks(threeDigits), bundleUp(2)),
    ...allFor(
      ['read-write'],
      readBeads(threeDigits),
      readAloud(threeDigits),
      buildIt(threeDigits),
      findError('check-a-friend', writeInDigits(threeDigits)),
    ),
    ...allFor(['thousand'], ...reachingRound(3), sameRule),
  ],
};
