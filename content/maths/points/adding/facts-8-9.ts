import { faq, t, type MathsPoint } from '@/content/maths/kit';
import { hopping } from './hands-on';
import { factPractice, partnerSum, SMALL_FACT_EXPLAINING } from './small-facts';
import { factOf, type DrawSum } from './sums';

const sum: DrawSum = ({ random, focus, level }) =>
  factOf(random, level(8, random.int(8, 9), 9), focus === 'subtract' ? '-' : '+');

export const facts8And9: MathsPoint = {
  id: 'facts-8-9',
  name: t`8和9的加减法 | Adding and subtracting with 8 and 9`,
  grade: 1,
  theme: 'numbersAndOperations',
  competencies: ['calculation', 'reasoning'],
  prerequisites: ['facts-6-7'],
  focuses: ['add', 'subtract'],
  keyTerms: ['一图四式', '8和9的加减法', 'four number sentences'],
  bigIdea: t`两部分合起来是总数。从总数里去掉一部分，剩下另一部分。
    | Two parts make the whole. Take either part away, and the other is left.`,
  commonQuestions: [
    faq(
      t`小数加大数，怎样算得快？ | What is quick when the small number comes first?`,
      '小数加, 快, quick, small number',
      t`换个顺序，从大的数接着数。 | Swap them round, and count on from the bigger number.`,
    ),
    faq(
      t`减法里的两个数能换位置吗？ | Can I swap the numbers in a subtraction?`,
      '换, 反过来, swap',
      t`不能。总数要在前面，才能从里面去掉一部分。 | No. The whole comes first, so that a part can be taken from it.`,
    ),
  ],
  explainBack: SMALL_FACT_EXPLAINING,
  generators: [...factPractice(sum), partnerSum(sum), hopping(sum)],
};
