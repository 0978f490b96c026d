import { explainFigure } from '@/content/maths/frames';
import { allFor, CHILDREN, faq, lit, onlyFor, t, trap } from '@/content/maths/kit';
import type { MathsPoint, Recipe } from '@/content/maths/kit';
import { faceValue } from '@/content/maths/misconceptions';
import { bundleAsOne, stallsAtRoundNumber, stepsWrongWay, swapsPlaces } from './misconceptions';
import { hopAlong, missingCard, runThrough } from './number-order';
import { beadsOf } from './pictures';
import { buildIt, BY_PLACES, reachingRound, readBlocks, stockTaking, tenMakeOne } from './place-value';

const twoDigits = ({ random, level }: Recipe) => random.int(2, level(4, 6, 9)) * 10 + random.int(1, 9);

const countInSteps = missingCard((recipe) => {
  const size = recipe.random.pick(recipe.level([1, 1, 10], [1, 2, 5, 10], [1, 2, 5]));
  return runThrough(recipe, recipe.random.int(4, size === 10 ? 7 : 8) * 10, size);
});

const lastBead = explainFigure('last-bead', ({ random }) => {
  const child = random.pick(CHILDREN);
  return {
    scene: t`${child}只用1颗珠子，就拨出了100。 | ${child} shows 100 with just 1 bead.`,
    figure: beadsOf(100),
    right: t`它在百位上，是1个百 | It is in the hundreds place`,
    wrong: [
      trap(faceValue, t`珠子放在哪里都是100 | A bead is 100 wherever it goes`),
      t`这颗珠子特别大 | That bead is extra big`,
    ],
    steps: [tenMakeOne(2)],
    pointer: lit(t`看看这颗珠子在哪一档。 | See which rod the bead is on.`, 'place:2'),
    explanation: t`10个十是1个百。从右边起第三位是百位，1颗就表示100。 | 10 tens make 1 hundred. The third place from the right counts hundreds, so a bead there is 100.`,
  };
});

export const numbersTo100: MathsPoint = {
  id: 'numbers-to-100',
  name: t`100以内数的组成 | Tens and ones to 100`,
  grade: 1,
  theme: 'numbersAndOperations',
  competencies: ['numberSense'],
  prerequisites: ['numbers-to-20'],
  focuses: ['counting', 'tens-and-ones', 'hundred'],
  keyTerms: ['个十和', '十个十个地数', '10个十是', 'tens and'],
  bigIdea: t`几个十和几个一，合起来是几十几。10个十是一百。 | Tens and ones together make a number. Ten tens make a hundred.`,
  commonQuestions: [
    faq(
      t`几十九的后面是几？ | What comes after a nine?`,
      '后面, 九, after, nine',
      t`再添一根，又满一捆，就到了下一个整十数。 | Another stick fills a new bundle, so you reach the next ten.`,
    ),
    faq(
      t`东西很多，怎样数得快？ | How can I count a lot quickly?`,
      '数得快, 很多, quickly, a lot',
      t`先十个十个地数，再数剩下的。 | Count in tens first, then count what is left.`,
    ),
  ],
  explainBack: BY_PLACES,
  misconceptions: [bundleAsOne, swapsPlaces, stepsWrongWay, stallsAtRoundNumber],
  generators: [
    onlyFor(['counting'], countInSteps),
    onlyFor(
      ['counting'],
      hopAlong(({ random }) => {
        const ten = random.int(3, 9) * 10;
        return [ten - 3, ten + 3];
      }),
    ),
    onlyFor(['counting', 'tens-and-ones'], stockTaking(twoDigits)),
    onlyFor(['tens-and-ones'], readBlocks(twoDigits)),
    onlyFor(['tens-and-ones'], buildIt(twoDigits)),
    ...allFor(['hundred'], ...reachingRound(2), lastBead),
  ],
};
