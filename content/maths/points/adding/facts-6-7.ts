import { faq, t, type MathsPoint } from '@/content/maths/kit';
import { hopping } from './hands-on';
import { factPractice, partnerSum, SMALL_FACT_EXPLAINING } from './small-facts';
import { factOf, type DrawSum } from './sums';

const sum: DrawSum = ({ random, focus = 'add-6' }) =>
  factOf(random, focus.endsWith('6') ? 6 : 7, focus.startsWith('add') ? '+' : '-');

export const facts6And7: MathsPoint = {
  id: 'facts-6-7',
  name: t`6和7的加减法 | Adding and subtracting with 6 and 7`,
  grade: 1,
  theme: 'numbersAndOperations',
  competencies: ['calculation', 'reasoning'],
  prerequisites: ['adding-within-5', 'subtracting-within-5'],
  focuses: ['add-6', 'subtract-6', 'add-7', 'subtract-7'],
  keyTerms: ['一图两式', '6和7的加减法', 'two number sentences'],
  bigIdea: t`想6和7的分与合，就会算加减。一幅图能写出两个算式。
    | The bonds of 6 and 7 give their sums and differences. A picture can tell two number sentences.`,
  commonQuestions: [
    faq(
      t`为什么一幅图有两个算式？ | Why does a picture give two number sentences?`,
      '两个算式, 两道, two number, two sums',
      t`可以从左边看起，也可以从右边看起。 | You can start from the left, or from the right.`,
    ),
    faq(
      t`不想一个一个数，怎么办？ | Is there a quicker way than counting?`,
      '一个一个, 快, quicker, faster',
      t`想一想这个数可以分成几和几。 | Think how the whole number splits into parts.`,
    ),
  ],
  explainBack: SMALL_FACT_EXPLAINING,
  generators: [...factPractice(sum), partnerSum(sum), hopping(sum)],
};
