import { faq, t, type MathsPoint, type Recipe } from '@/content/maths/kit';
import { BREAKING_TEN, crossingPractice, thinkAddition } from './across-ten';
import type { Sum } from './sums';

function sum({ random, focus, level }: Recipe): Sum {
  const taken = { eight: 8, seven: 7, six: 6 }[focus ?? ''] ?? random.int(2, 5);
  return [random.int(11, Math.min(taken + 9, level(14, 17, 17))), '-', taken];
}

export const subtractingAcrossTen: MathsPoint = {
  id: 'subtracting-across-ten',
  name: t`20以内的退位减法 | Subtracting across ten`,
  grade: 1,
  theme: 'numbersAndOperations',
  competencies: ['calculation', 'reasoning'],
  prerequisites: ['teens-minus-9'],
  focuses: ['eight', 'seven', 'six', 'small'],
  keyTerms: ['破十法', '想加算减', '退位减法', 'take from ten'],
  bigIdea: t`个位不够减，可以从10里减，也可以想加法算减法。
    | When the ones are too few, take from the 10, or think of the matching addition.`,
  commonQuestions: [
    faq(
      t`可以先减到10吗？ | Can I go down to 10 first?`,
      '减到10, 减到十, 分两次, down to 10, down to ten',
      t`可以。先去掉个位的几个，还差几个，再从10里去掉。 | Yes. Take off the ones first, then take the rest from the 10.`,
    ),
    faq(
      t`怎么知道算得对不对？ | How can I check my answer?`,
      '对不对, 检查, check',
      t`把剩下的和去掉的加起来，看是不是原来的数。 | Add what is left to what was taken. It should make the starting number.`,
    ),
  ],
  explainBack: BREAKING_TEN,
  generators: [...crossingPractice(sum), thinkAddition(sum)],
};
