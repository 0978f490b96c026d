import { faq, pairWhere, t } from '@/content/maths/kit';
import type { MathsPoint } from '@/content/maths/kit';
import { tableDivision } from './table-division';

export const dividingWithTablesTo6: MathsPoint = {
  id: 'dividing-with-tables-to-6',
  name: t`用2～6的乘法口诀求商 | Dividing with the tables to 6`,
  grade: 2,
  theme: 'numbersAndOperations',
  competencies: ['calculation', 'reasoning'],
  prerequisites: ['meaning-of-division', 'tables-2-to-4'],
  focuses: ['to-5', 'six'],
  keyTerms: ['口诀求商', '想乘法算除法', 'use a times table to divide'],
  bigIdea: t`算除法，想乘法：除数乘几得被除数，商就是几。 | To divide, think of multiplying: what times the divisor makes the total?`,
  commonQuestions: [
    faq(
      t`为什么除法要想乘法？ | Why think of multiplying to divide?`,
      '想乘法, 用乘法, multiplying, times table',
      t`乘法把同样多的几份合起来，除法再把它们分开，用的是同样的数。 | Multiplying puts equal sets together, and dividing takes them apart again. The numbers are the same.`,
    ),
    faq(
      t`忘了口诀怎么办？ | What if I forget the table?`,
      '忘了, 不记得, 想不起, forget, forgot, remember',
      t`从头一句一句地背，背到得数是被除数就停。 | Say the table from the start, and stop when you reach the total.`,
    ),
  ],
  ...tableDivision(({ random, focus, level }) =>
    focus === 'six'
      ? pairWhere(
          random,
          [2, 6],
          [2, 6],
          (a, b) => Math.max(a, b) === 6 && a * b <= level(24, 36, 36) && a * b >= level(12, 12, 24),
        )
      : [random.int(2, level(3, 5, 5)), random.int(level(2, 2, 3), level(4, 5, 5))],
  ),
};
