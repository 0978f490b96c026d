import { guessAndTest } from '@/content/maths/frames';
import { faq, lit, noun, t, type MathsPoint } from '@/content/maths/kit';
import { forgottenFact, TABLE_EXPLAINING, TABLE_QUESTIONS, tablePractice, upTo } from './table-practice';
import type { NaturalGroup } from './table-practice';

const factors = upTo(8);

const EIGHTS: NaturalGroup[] = [
  [noun('只', '蜘蛛', 'spider'), noun('条', '腿', 'leg')],
  [noun('只', '章鱼', 'octopus', 'octopuses'), noun('条', '腕足', 'arm')],
  [noun('张', '八仙桌', 'square dining table'), noun('个', '座位', 'seat')],
];

const doubling = guessAndTest('doubling', (recipe) => {
  const [, times] = factors(recipe);
  return {
    known: [`2 × ${times}`, `4 × ${times}`],
    next: `8 × ${times}`,
    steps: [
      {
        ask: t`从2个${times}到4个${times}，又添了多少？ | From 2 lots of ${times} to 4 lots, how much is added?`,
        answer: times * 2,
        writes: t`又添了同样多的${times * 2} | The same ${times * 2} is added again`,
        nudge: t`又添了几个${times}？ | How many more lots of ${times} are there?`,
        pointer: lit(t`比一比这两行的得数。 | Compare the results on these lines.`, 'line:0', 'line:1'),
      },
    ],
    rule: t`8个${times}是两份4个${times}，${times * 4} + ${times * 4} = ${times * 8}。
      | 8 lots are double 4 lots: ${times * 4} + ${times * 4} = ${times * 8}.`,
  };
});

export const tableOf8: MathsPoint = {
  id: 'table-of-8',
  name: t`8的乘法口诀 | The 8 times table`,
  grade: 2,
  theme: 'numbersAndOperations',
  competencies: ['calculation', 'reasoning'],
  prerequisites: ['table-of-7'],
  keyTerms: ['8的乘法口诀', '二八(', '三八(', '四八(', '五八(', '六八(', '七八(', '八八(', '8 times table'],
  bigIdea: t`每多一个8，得数就多8。8是两个4，所以4的口诀也能帮忙。
    | Every extra lot adds 8. Since 8 is double 4, the 4 times table can help too.`,
  commonQuestions: [
    ...TABLE_QUESTIONS,
    faq(
      t`8的口诀和4的口诀有什么关系？ | How is it linked to the 4 times table?`,
      '4的口诀, 四的口诀, 关系, 4 times, linked, double',
      t`一个8是两个4。先算出几个4，再加上同样多，就是几个8。 | Each 8 is a pair of 4s. Find that many 4s, then double the result.`,
    ),
  ],
  explainBack: TABLE_EXPLAINING,
  generators: [...tablePractice(factors, () => EIGHTS), doubling, forgottenFact(factors)],
};
