import { amount, CHILDREN, faq, newType, noun, t, trap, type MathsPoint } from '@/content/maths/kit';
import { tableFact } from '@/content/maths/methods';
import { addsTheFactors, lots } from './equal-groups';
import { forgottenFact, TABLE_EXPLAINING, TABLE_QUESTIONS, tablePractice, upTo } from './table-practice';
import type { NaturalGroup } from './table-practice';

const factors = upTo(7);

const SEVENS: NaturalGroup[] = [
  [noun('个', '星期', 'week'), noun('天', '', 'day')],
  [noun('副', '七巧板', 'tangram'), noun('块', '', 'piece')],
  [noun('只', '七星瓢虫', 'seven-spot ladybird'), noun('个', '黑点', 'spot')],
];

const poem = newType('readAndApply', 'seven-character-poem', (recipe) => {
  const [, lines] = factors(recipe);
  const child = recipe.random.pick(CHILDREN);
  const working = tableFact(7, lines);
  return {
    ...working,
    prompt: t`古诗里，“言”就是字，五言诗每句5个字。${child}抄了${lines}句七言诗，一共抄了多少个字？
      | A “five-word” Chinese poem has 5 characters in every line. ${child} copies ${lines} lines of a “seven-word” poem. How many characters is that?`,
    answer: amount(lines * 7, noun('个', '字', 'character')),
    traps: [trap(addsTheFactors, lines + 7)],
    steps: [
      {
        ask: t`${child}抄的诗，每句有几个字？ | How many characters are in each line that ${child} copies?`,
        answer: 7,
        writes: lots([7, lines]),
        nudge: t`诗的名字里藏着一个数。 | The name of the poem hides a number.`,
        pointer: t`“两个黄鹂鸣翠柳”就是这样的一句，数一数。 | “两个黄鹂鸣翠柳” is such a line. Count its characters.`,
      },
      ...working.steps,
    ],
  };
});

export const tableOf7: MathsPoint = {
  id: 'table-of-7',
  name: t`7的乘法口诀 | The 7 times table`,
  grade: 2,
  theme: 'numbersAndOperations',
  competencies: ['calculation', 'application'],
  prerequisites: ['table-of-6'],
  keyTerms: ['7的乘法口诀', '二七(', '三七(', '四七(', '五七(', '六七(', '七七(', '个星期', '7 times table'],
  bigIdea: t`一个星期有7天，一个星期一个星期地加，就是7的口诀。
    | A week has 7 days. Add week after week, and you have the 7 times table.`,
  commonQuestions: [
    ...TABLE_QUESTIONS,
    faq(
      t`加7总是算得慢，怎么办？ | Adding 7 is slow. Is there a quick way?`,
      '慢, 快一点, 加7, slow, quick',
      t`把7拆开，先凑成整十，再加剩下的。 | Split the 7. Reach the next whole ten first, then add the rest.`,
    ),
  ],
  explainBack: TABLE_EXPLAINING,
  generators: [...tablePractice(factors, () => SEVENS), poem, forgottenFact(factors)],
};
