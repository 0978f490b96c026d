import { drawn, faq, noun, nth, t, type MathsPoint } from '@/content/maths/kit';
import type { DrawFactors } from './product-stories';
import { forgottenFact, frogJumps, TABLE_EXPLAINING, TABLE_QUESTIONS, tablePractice, upTo } from './table-practice';
import type { NaturalGroup } from './table-practice';

const TABLES = ['two', 'three', 'four'];

const factors: DrawFactors = (recipe) => upTo(TABLES.indexOf(recipe.focus ?? 'two') + 2, 5)(recipe);

const GROUPS: NaturalGroup[][] = [
  [
    [noun('双', '筷子', 'pair of chopsticks', 'pairs of chopsticks'), noun('根', '', 'stick')],
    [drawn('rabbit'), noun('只', '耳朵', 'ear')],
    [noun('辆', '自行车', 'bicycle'), noun('个', '轮子', 'wheel')],
  ],
  [
    [noun('辆', '三轮车', 'tricycle'), noun('个', '轮子', 'wheel')],
    [noun('串', '丸子', 'skewer'), noun('个', '', 'meatball')],
  ],
  [
    [noun('只', '青蛙', 'frog'), noun('条', '腿', 'leg')],
    [noun('辆', '小汽车', 'car'), noun('个', '轮子', 'wheel')],
  ],
];

export const tables2To4: MathsPoint = {
  id: 'tables-2-to-4',
  name: t`2、3、4的乘法口诀 | The 2, 3 and 4 times tables`,
  grade: 2,
  theme: 'numbersAndOperations',
  competencies: ['calculation', 'numberSense'],
  prerequisites: ['meaning-of-multiplication'],
  focuses: ['two', 'three', 'four'],
  keyTerms: ['2的乘法口诀', '3的乘法口诀', '4的乘法口诀', '二二(', '二三(', '二四(', '三三(', '三四(', '四四('],
  bigIdea: t`是几的口诀，就几个几个地加。相邻的两句，得数正好差一份。
    | A times table counts on in its own number. Neighbouring facts differ by exactly a group.`,
  commonQuestions: [
    ...TABLE_QUESTIONS,
    faq(
      t`为什么有的口诀里有“得”字？ | Why do some Chinese table rhymes have “得” in them?`,
      '得字, “得”, 有得, rhyme',
      t`积不满十，就添一个“得”字，读起来顺口。
        | It fills the gap when the product has a single digit, so that the rhyme keeps its beat.`,
    ),
  ],
  explainBack: TABLE_EXPLAINING,
  generators: [
    ...tablePractice(factors, (table) => nth(GROUPS, table - 2)),
    frogJumps(factors),
    forgottenFact(factors),
  ],
};
