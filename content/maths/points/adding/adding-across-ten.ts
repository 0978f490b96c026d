import { faq, t, type MathsPoint, type Recipe } from '@/content/maths/kit';
import { crossingPractice, MAKING_TEN, sameAsTenPlus } from './across-ten';
import type { Sum } from './sums';

function sum({ random, focus, level }: Recipe): Sum {
  const first = { 'seven-six': random.int(6, 7), 'small-first': random.int(2, 5) }[focus ?? ''] ?? 8;
  return [first, '+', random.int(11 - first, Math.min(9, level(14, 17, 17) - first))];
}

export const addingAcrossTen: MathsPoint = {
  id: 'adding-across-ten',
  name: t`20以内的进位加法 | Adding across ten`,
  grade: 1,
  theme: 'numbersAndOperations',
  competencies: ['calculation', 'reasoning'],
  prerequisites: ['nine-plus'],
  focuses: ['eight', 'seven-six', 'small-first'],
  keyTerms: ['凑十法', '进位加法', '凑十', 'make ten'],
  bigIdea: t`看大数，拆小数，凑成10，再加剩下的。 | Look at the bigger number, split the smaller to make 10, then add the rest.`,
  commonQuestions: [
    faq(
      t`该拆哪个数？ | Which number should I split?`,
      '拆哪, 分哪, which number',
      t`都可以。拆小的数，要移的少，更省事。 | Either works. Splitting the smaller means fewer to move.`,
    ),
    faq(
      t`小的数在前面，怎么办？ | What if the smaller number comes first?`,
      '在前面, 交换, comes first, swap',
      t`交换位置再算，得数不变。 | Swap them round. The total stays the same.`,
    ),
  ],
  explainBack: MAKING_TEN,
  generators: [...crossingPractice(sum), sameAsTenPlus(sum)],
};
