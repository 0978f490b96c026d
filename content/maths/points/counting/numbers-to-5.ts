import { allFor, faq, keyIdea, onlyFor, t } from '@/content/maths/kit';
import type { MathsPoint, Recipe } from '@/content/maths/kit';
import { colourAsMany, matchNumeral, oneMoreComes } from './first-numbers';
import { miscounts, stepsWrongWay } from './misconceptions';
import { hopAlong, houseNumbers, missingCard, shortRun } from './number-order';

const reach = ({ focus }: Recipe): [number, number] => (focus === 'to-3' ? [1, 3] : [4, 5]);

export const numbersTo5: MathsPoint = {
  id: 'numbers-to-5',
  name: t`1～5的认识 | Numbers 1 to 5`,
  grade: 1,
  theme: 'numbersAndOperations',
  competencies: ['numberSense', 'symbolAwareness'],
  prerequisites: ['counting-objects'],
  focuses: ['to-3', 'four-five', 'order'],
  keyTerms: ['看图写数', '看数涂色', 'write the number shown'],
  bigIdea: t`东西不同，只要同样多，就用同一个数表示。 | Different things get the same number when there are just as many.`,
  commonQuestions: [
    faq(
      t`大的东西，数也大吗？ | Do big things get a bigger number?`,
      '大的, 小的, big thing, small thing',
      t`不是。数只说有几个，不管东西大小。 | No. A number tells how many, not how big.`,
    ),
    faq(
      t`数字记不住怎么办？ | How can I remember the numbers?`,
      '记不住, 像什么, remember, look like',
      t`想想它们像什么：铅笔、小鸭、耳朵、小旗和钩子。 | Think of their shapes: a pencil, a duck, an ear, a flag and a hook.`,
    ),
  ],
  explainBack: {
    ask: t`你为什么选这个数？ | Why did you pick that number?`,
    keyIdeas: [
      keyIdea(
        t`数到几，就用几表示。 | It is the number that I counted to.`,
        '数到, 数了, 数一数, 同样多, 添, count, more',
        t`你最后数到了几？ | Which number did you say last?`,
      ),
    ],
    weakReason: t`这个数最好看。 | It is the nicest looking number.`,
  },
  misconceptions: [miscounts, stepsWrongWay],
  generators: [
    ...[matchNumeral, oneMoreComes, colourAsMany].map((generator) => onlyFor(['to-3', 'four-five'], generator(reach))),
    ...allFor(
      ['order'],
      missingCard((recipe) => shortRun(recipe, 5)),
      houseNumbers(5),
      hopAlong(() => [1, 5]),
    ),
  ],
};
