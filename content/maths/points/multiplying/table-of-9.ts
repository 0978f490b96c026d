import { guessAndTest } from '@/content/maths/frames';
import { faq, noun, t, type MathsPoint } from '@/content/maths/kit';
import { forgottenFact, TABLE_EXPLAINING, TABLE_QUESTIONS, tablePractice, upTo } from './table-practice';
import type { NaturalGroup } from './table-practice';

const factors = upTo(9);

const NINES: NaturalGroup[] = [
  [noun('副', '九连环', 'nine-ring puzzle'), noun('个', '环', 'ring')],
  [noun('个', '九宫格', 'noughts-and-crosses grid'), noun('个', '小方格', 'square')],
  [noun('条', '小龙舟', 'small dragon boat'), noun('名', '队员', 'rower')],
];

const nearlyTens = guessAndTest('nearly-tens', ({ random, level }) => {
  const times = random.int(4, level(6, 8, 9));
  const last = times - 1;
  return {
    known: [times - 3, times - 2, last].map((lotsOfNine) => `${lotsOfNine} × 9`),
    next: `${times} × 9`,
    steps: [
      {
        ask: t`${last}个9比${last * 10}少几？ | How far short of ${last * 10} are ${last} lots of 9?`,
        lights: ['line:2'],
        answer: last,
        writes: `${last} × 9 = ${last * 10} - ${last}`,
        nudge: t`每个9都比10少一点儿。 | Every 9 falls a little short of 10.`,
        pointer: t`从${last * 9}数到${last * 10}。 | Count on from ${last * 9} to ${last * 10}.`,
      },
      {
        ask: t`猜一猜，${times}个9比${times * 10}少几？ | Predict: how far short of ${times * 10} are ${times} lots of 9?`,
        answer: times,
        writes: `${times} × 9 = ${times * 10} - ${times}`,
        nudge: t`又多了一个9，少的会怎样变？ | There is another 9. What happens to the shortfall?`,
        pointer: t`每个9都少1，一共少了几个1？ | Each 9 is 1 short. How many of those are there?`,
      },
    ],
    rule: t`每个9比10少1，几个9就比几十少几。 | Each 9 is 1 short of 10, so take that many from that many tens.`,
  };
});

export const tableOf9: MathsPoint = {
  id: 'table-of-9',
  name: t`9的乘法口诀 | The 9 times table`,
  grade: 2,
  theme: 'numbersAndOperations',
  competencies: ['calculation', 'reasoning'],
  prerequisites: ['table-of-8'],
  keyTerms: ['9的乘法口诀', '二九(', '三九(', '四九(', '五九(', '六九(', '七九(', '八九(', '九九(', '9 times table'],
  bigIdea: t`9比10少1，几个9就比几十少几。 | 9 is 1 short of 10, so some nines are that many short of the same number of tens.`,
  commonQuestions: [
    ...TABLE_QUESTIONS,
    faq(
      t`怎样检查9的口诀对不对？ | How can I check a fact in the 9 times table?`,
      '检查, 对不对, 规律, check, pattern',
      t`积的十位比份数少1，十位和个位上的数相加总是9。
        | The tens digit is 1 less than the number of nines, and the digits always add up to 9.`,
    ),
  ],
  explainBack: TABLE_EXPLAINING,
  generators: [...tablePractice(factors, () => NINES), nearlyTens, forgottenFact(factors)],
};
