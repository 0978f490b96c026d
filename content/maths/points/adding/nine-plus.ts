import { faq, t, type MathsPoint } from '@/content/maths/kit';
import { crossingPractice, keepsWhatWasMoved, MAKING_TEN, sameAsTenPlus } from './across-ten';
import type { DrawSum } from './sums';

const sum: DrawSum = ({ random, level }) => [9, '+', random.int(level(2, 2, 5), level(5, 9, 9))];

export const ninePlus: MathsPoint = {
  id: 'nine-plus',
  name: t`9加几 | Nine plus a number`,
  grade: 1,
  theme: 'numbersAndOperations',
  competencies: ['calculation', 'numberSense'],
  prerequisites: ['facts-of-ten', 'teen-facts'],
  keyTerms: ['9加几', '九加几', 'nine plus'],
  bigIdea: t`9差1就是10。拿1个来凑成10，再加剩下的。 | 9 is 1 short of 10. Move 1 over to make 10, then add the rest.`,
  commonQuestions: [
    faq(
      t`为什么要凑成10？ | Why make 10?`,
      '为什么要凑, 为什么凑, why make',
      t`10加几就是十几，一看就知道。 | Because 10 and some ones is a teen, which you can see at once.`,
    ),
    faq(
      t`得数的个位为什么总少1？ | Why is the ones digit always 1 less?`,
      '少1, 少一, 1 less, one less',
      t`有1个拿去给9凑十了。 | Because 1 went to the 9 to make ten.`,
    ),
  ],
  explainBack: MAKING_TEN,
  misconceptions: [keepsWhatWasMoved],
  generators: [...crossingPractice(sum), sameAsTenPlus(sum)],
};
