import { faq, noun, t, type MathsPoint } from '@/content/maths/kit';
import { forgottenFact, frogJumps, TABLE_EXPLAINING, TABLE_QUESTIONS, tablePractice, upTo } from './table-practice';
import type { NaturalGroup } from './table-practice';

const factors = upTo(5);

const FIVES: NaturalGroup[] = [
  [noun('只', '手', 'hand'), noun('根', '手指', 'finger')],
  [noun('朵', '桃花', 'peach blossom'), noun('片', '花瓣', 'petal')],
  [noun('面', '奥运会旗', 'Olympic flag'), noun('个', '圆环', 'ring')],
];

export const tableOf5: MathsPoint = {
  id: 'table-of-5',
  name: t`5的乘法口诀 | The 5 times table`,
  grade: 2,
  theme: 'numbersAndOperations',
  competencies: ['calculation', 'numberSense'],
  prerequisites: ['meaning-of-multiplication'],
  keyTerms: ['5的乘法口诀', '二五(', '三五(', '四五(', '五五(', '5 times table'],
  bigIdea: t`5个5个地加，就编出了5的口诀。得数的个位总是5或0。
    | Keep adding 5 and you have the 5 times table. Its results always end in 5 or 0.`,
  commonQuestions: [
    ...TABLE_QUESTIONS,
    faq(
      t`为什么个位总是5或0？ | Why do the results end in 5 or 0?`,
      '个位, 末尾, end in',
      t`两个5正好凑成一个十。配完对，要么不剩，要么剩一个5。
        | A pair of fives makes a whole ten. After pairing them up, either nothing or a single five is left.`,
    ),
  ],
  explainBack: TABLE_EXPLAINING,
  generators: [...tablePractice(factors, () => FIVES), frogJumps(factors), forgottenFact(factors)],
};
