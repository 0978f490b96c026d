import { faq, noun, t, type MathsPoint } from '@/content/maths/kit';
import { forgottenFact, frogJumps, TABLE_EXPLAINING, TABLE_QUESTIONS, tablePractice, upTo } from './table-practice';
import type { NaturalGroup } from './table-practice';

const factors = upTo(6);

const SIXES: NaturalGroup[] = [
  [noun('只', '蚂蚁', 'ant'), noun('条', '腿', 'leg')],
  [noun('片', '雪花', 'snowflake'), noun('个', '角', 'point')],
  [noun('支', '上场的排球队', 'volleyball team'), noun('名', '队员', 'player')],
];

export const tableOf6: MathsPoint = {
  id: 'table-of-6',
  name: t`6的乘法口诀 | The 6 times table`,
  grade: 2,
  theme: 'numbersAndOperations',
  competencies: ['calculation', 'reasoning'],
  prerequisites: ['table-of-5'],
  keyTerms: ['6的乘法口诀', '二六(', '三六(', '四六(', '五六(', '六六(', '6 times table'],
  bigIdea: t`每多一个6，得数就多6。记住一句，就能推出它前后的两句。
    | Every extra lot adds 6. Know a fact, and you can reach the facts on either side of it.`,
  commonQuestions: [
    ...TABLE_QUESTIONS,
    faq(
      t`5的口诀能帮上忙吗？ | Can the 5 times table help?`,
      '5的口诀, 五的口诀, 5 times, five times',
      t`能。每份先算5个，有几份就再添几个。 | Yes. Count 5 from every group first, then add the spare from each group.`,
    ),
  ],
  explainBack: TABLE_EXPLAINING,
  generators: [...tablePractice(factors, () => SIXES), frogJumps(factors), forgottenFact(factors)],
};
