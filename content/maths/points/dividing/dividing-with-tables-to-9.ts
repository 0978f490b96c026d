import { faq, t } from '@/content/maths/kit';
import type { MathsPoint } from '@/content/maths/kit';
import { tableDivision } from './table-division';

export const dividingWithTablesTo9: MathsPoint = {
  id: 'dividing-with-tables-to-9',
  name: t`用7～9的乘法口诀求商 | Dividing with the tables of 7, 8 and 9`,
  grade: 2,
  theme: 'numbersAndOperations',
  competencies: ['calculation', 'reasoning'],
  prerequisites: ['dividing-with-tables-to-6', 'table-of-7'],
  focuses: ['seven-eight', 'nine'],
  keyTerms: ['同一句口诀', '两道除法算式', 'fact family'],
  bigIdea: t`数变大了，方法不变：看除数，想口诀，缺的那个数就是商。 | Bigger numbers divide the same way. Say the divisor's table, and the missing number is the quotient.`,
  commonQuestions: [
    faq(
      t`该想几的口诀？ | Which table should I use?`,
      '几的口诀, 哪句, which table, what table',
      t`除数是几，就想几的口诀。 | Use the table of the number that you are dividing by.`,
    ),
    faq(
      t`怎样检查商对不对？ | How can I check my quotient?`,
      '检查, 验算, check',
      t`用商乘除数，能回到被除数就对了。 | Multiply it by the divisor. If you get back to the total, it is right.`,
    ),
  ],
  ...tableDivision(({ random, focus, level }) => {
    const table = focus === 'nine' ? 9 : random.int(7, 8);
    const other = random.int(level(2, 3, 5), level(5, table, table));
    return random.chance(level(1, 0.6, 0.4)) ? [table, other] : [other, table];
  }),
};
