import { findError } from '@/content/maths/frames';
import { allFor, faq, skill, t } from '@/content/maths/kit';
import type { MathsPoint, Recipe } from '@/content/maths/kit';
import { bundleAsOne, miscountsZeros, stallsAtRoundNumber, stepsWrongWay, swapsPlaces } from './misconceptions';
import { readAloud, twinDigits, writeInDigits } from './number-names';
import { missingCard, runThrough } from './number-order';
import { buildIt, bundleUp, BY_PLACES, readBeads, readBlocks, stockTaking, withZeros } from './place-value';

const fourDigits = ({ random, level, focus }: Recipe) =>
  focus === 'read-write'
    ? withZeros(random, 4, level(1, random.int(1, 2), 2))
    : random.until(
        () => withZeros(random, 4, level(0, random.int(0, 1), 1)),
        (n) => n < 4000,
      );

const acrossAThousand = missingCard((recipe) =>
  runThrough(recipe, recipe.random.int(2, 9) * 1000, recipe.random.pick(recipe.level([100, 1], [1, 10, 100], [1, 10]))),
);

export const numbersTo10000: MathsPoint = {
  id: 'numbers-to-10000',
  name: t`10000以内数的认识 | Numbers to 10000`,
  grade: 2,
  theme: 'numbersAndOperations',
  competencies: ['numberSense', 'symbolAwareness'],
  prerequisites: ['numbers-to-1000'],
  focuses: ['composition', 'read-write'],
  keyTerms: ['个千', '千位上', '四位数', '一千一千地数', 'thousands'],
  bigIdea: t`10个一千是一万。读写都从高位起，哪一位上没有，就写0占位。 | Ten thousands make 10000. Read and write from the highest place, with a 0 for any empty place.`,
  commonQuestions: [
    faq(
      t`0什么时候要读出来？ | When is a zero said aloud?`,
      '读出, 不读, 读几个, aloud, say the zero',
      t`中间有一个或两个0，只读一个“零”；末尾的0都不读。 | In Chinese, zeros in the middle are said once, and zeros at the end are silent. In English none is said.`,
    ),
    faq(
      t`怎样才不会少写0？ | How do I avoid missing a zero?`,
      '少写, 漏, missing, forget',
      t`先看最高位，想好是几位数，再一位一位地填。 | Use the highest place to decide how many digits there are, then fill in each.`,
    ),
  ],
  explainBack: BY_PLACES,
  misconceptions: [bundleAsOne, swapsPlaces, miscountsZeros, stepsWrongWay, stallsAtRoundNumber],
  generators: [
    ...allFor(
      ['composition'],
      readBlocks(fourDigits),
      acrossAThousand,
      stockTaking(fourDigits),
      bundleUp(3),
      twinDigits(4),
    ),
    ...allFor(
      ['read-write'],
      readBeads(fourDigits),
      skill('write-in-digits', writeInDigits(fourDigits)),
      readAloud(fourDigits),
      buildIt(fourDigits),
      findError('check-a-friend', writeInDigits(fourDigits)),
    ),
  ],
};
