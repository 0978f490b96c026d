import { faq, t, type MathsPoint } from '@/content/maths/kit';
import { BREAKING_TEN, crossingPractice, forgetsTheOtherOnes, thinkAddition } from './across-ten';
import type { DrawSum } from './sums';

const sum: DrawSum = ({ random, level }) => [random.int(level(11, 11, 14), level(14, 18, 18)), '-', 9];

export const teensMinus9: MathsPoint = {
  id: 'teens-minus-9',
  name: t`十几减9 | Teens minus 9`,
  grade: 1,
  theme: 'numbersAndOperations',
  competencies: ['calculation', 'reasoning'],
  prerequisites: ['nine-plus'],
  keyTerms: ['十几减9', '十几减九', 'minus nine'],
  bigIdea: t`个位不够减9，就从10里减，剩下的1再和个位合起来。
    | When the ones are too few, take the 9 from the 10. The 1 left joins the other ones.`,
  commonQuestions: [
    faq(
      t`明明是减法，为什么还要加？ | Why do I add in a subtraction?`,
      '还要加, 为什么加, why do i add, why add',
      t`剩下的在两个地方，要合起来才是全部剩下的。 | What is left is in two places, so you put it together.`,
    ),
    faq(
      t`还有别的算法吗？ | Is there another way?`,
      '别的, 其他, another way, other way',
      t`可以想加法：9加几，正好是这个数？ | Think of adding: 9 and what make the starting number?`,
    ),
  ],
  explainBack: BREAKING_TEN,
  misconceptions: [forgetsTheOtherOnes],
  generators: [...crossingPractice(sum), thinkAddition(sum)],
};
