import { faq, sentences, skill, t, total, type MathsPoint } from '@/content/maths/kit';
import { comparingGroups, readsTheOtherSeries, TWO_GROUPS, type Display } from './boys-and-girls';
import { distinct, inStages, tableOf } from './reckoning';
import { SURVEYS } from './surveys';

const asTable: Display = (names, series) => ({
  figure: tableOf(['', ...names], ...series.map(({ name, values }) => [name, ...values])),
  howToRead: t`横着找组别，竖着找项目，看它们在哪一格相遇。
    | Go along the group's row and down the item's column, to where they meet.`,
  parts: (group, at) => [`cell:${group + 1},${at + 1}`],
});

const missingCell = skill('missing-cell', ({ random, level }) => {
  const { topic, names } = random.pick(SURVEYS);
  const [boys, girls] = [distinct(random, 3, 4, level(12, 20, 35)), distinct(random, 3, 4, level(12, 20, 35))];
  const gap = random.int(0, 2);
  const known = girls.filter((_, at) => at !== gap);
  const ask = t`空格里应该填多少？ | What belongs in the empty cell?`;
  return {
    ...inStages(
      `${total(girls)} - ${known.join(' - ')}`,
      t`一行里的各项加起来，就是这一行的合计。 | The entries of a row add up to its total.`,
      [
        {
          ask: t`空格那一行，已经知道的两项共有多少人？ | In the row with the gap, how many do the known items have together?`,
          lights: ['row:2'],
          sum: known.join(' + '),
          nudge: t`只看女生这一行，先不看合计。 | Use just the girls' row, and leave the total for now.`,
        },
        {
          ask,
          sum: `${total(girls)} - ${total(known)}`,
          lights: ['cell:2,4'],
          nudge: t`还差多少，才够这一行的合计？ | How many more are needed to reach the row's total?`,
        },
      ],
    ),
    prompt: sentences(
      t`把男生、女生${topic}合成了一张表。 | The boys' and girls' tables of their ${topic} are merged.`,
      ask,
    ),
    figure: tableOf(
      ['', ...names.slice(0, 3), t`合计 | All`],
      [t`男生 | Boys`, ...boys, total(boys)],
      [t`女生 | Girls`, ...girls.map((value, at) => (at === gap ? '?' : value)), total(girls)],
    ),
  };
});

export const twoWayTables: MathsPoint = {
  id: 'two-way-tables',
  name: t`复式统计表 | Two-way tables`,
  grade: 3,
  theme: 'showingData',
  competencies: ['dataAwareness', 'application'],
  prerequisites: ['collecting-data'],
  keyTerms: ['复式统计表', '合成一个表', '合计', 'two-way table'],
  bigIdea: t`项目相同的几张表可以合成一张，横着、竖着都方便比较。
    | Tables with the same items can be merged, so that you can compare both across and down.`,
  commonQuestions: [
    faq(
      t`什么样的表可以合并？ | Which tables can be merged?`,
      '合并, 合成, merge',
      t`调查的项目相同，只是调查的人群不同，就可以合并。 | Those that ask about the same items, but for different groups of people.`,
    ),
    faq(
      t`一个格子里的数表示什么？ | What does the number in a cell mean?`,
      '格子, 表头, cell',
      t`看它左边和上边的表头，两个合起来就是它的意思。
        | Read the headings to its left and above it. Together they say what it counts.`,
    ),
  ],
  explainBack: TWO_GROUPS,
  misconceptions: [readsTheOtherSeries],
  generators: [...comparingGroups(asTable, 1), missingCell],
};
