import {
  keyIdea,
  listOf,
  newType,
  nth,
  oneOf,
  PERSON,
  sentences,
  skill,
  story,
  t,
  total,
  trap,
} from '@/content/maths/kit';
import type { Bilingual, Misconception, Recipe, Writer } from '@/content/maths/kit';
import type { PlusOrMinus } from '@/content/maths/methods';
import type { ExplainBack } from '@/shared/item';
import { englishOrdinal } from '@/shared/speech';
import { distinct, placeOfMost, stageStep } from './reckoning';
import { readAndCombine, SURVEYS, type Shown, type Survey } from './surveys';

export const readsTheOtherSeries: Misconception = {
  id: 'reads-the-other-series',
  name: t`看成了另一组的数据 | Reads the other group's data`,
  errorType: 'misread',
  ask: t`你读的这个数，属于哪一组？ | Which group does the number you read belong to?`,
  habit: t`在复式统计图表里找对了项目，却读了另一组的数。
    | In a table or chart of two groups, the right item is found but the other group's number is read.`,
};

const GROUPS = [t`男生 | Boys`, t`女生 | Girls`];

interface Paired extends Survey {
  counts: [boys: number[], girls: number[]];
}

export type Display = (
  names: Bilingual[],
  series: { name: Bilingual; values: number[] }[],
) => Pick<Shown, 'figure' | 'howToRead'> & { parts: (group: number, at: number) => string[] };

const totalsOf = ([boys, girls]: Paired['counts']) => boys.map((value, at) => value + nth(girls, at));

function paired({ random, level }: Recipe, step: number): Paired {
  const chosen = random.pick(SURVEYS);
  const names = chosen.names.slice(0, level(3, 3, 4));
  const draw = () => distinct(random, names.length, 4, step > 1 ? 16 : level(15, 25, 40), step);
  const counts = random.until(
    (): Paired['counts'] => [draw(), draw()],
    (drawnCounts) =>
      drawnCounts[0].every((value, at) => value !== drawnCounts[1][at]) &&
      new Set(totalsOf(drawnCounts)).size === names.length,
  );
  return { ...chosen, names, counts };
}

/** The boys' and the girls' numbers for one item. */
function itemOf({ names, counts }: Paired, display: Display, at: number): Shown {
  const { parts, ...shown } = display(
    names,
    counts.map((values, group) => ({ name: nth(GROUPS, group), values })),
  );
  const values = counts.map((row) => nth(row, at));
  return {
    ...shown,
    names: GROUPS.map((group) => t`选${nth(names, at)}的${group} | ${group}, ${nth(names, at)}`),
    values,
    counted: PERSON,
    parts: (group) => parts(group, at),
    misreading: (value) => values.includes(value) && trap(readsTheOtherSeries, total(values) - value),
  };
}

const introduced = ({ topic }: Survey, question: Bilingual) =>
  sentences(t`这是男生和女生${topic}。 | Boys and girls each chose a ${topic}.`, question);

/** The same questions suit a two-way table and a double bar chart. Counts are multiples of `step`. */
export function comparingGroups(display: Display, step: number) {
  const oneItem =
    (operator: PlusOrMinus, question: (name: Bilingual) => Bilingual): Writer =>
    (recipe) => {
      const data = paired(recipe, step);
      const at = recipe.random.int(0, data.names.length - 1);
      const ask = question(nth(data.names, at));
      return { ...readAndCombine(itemOf(data, display, at), [0, 1], operator, ask), prompt: introduced(data, ask) };
    };
  const overall = newType('realLifeData', 'everyone-together', (recipe) => {
    const data = paired(recipe, step);
    const { names, counts, decision } = data;
    const totals = totalsOf(counts);
    const best = nth(names, placeOfMost(totals));
    return {
      prompt: introduced(data, decision),
      figure: itemOf(data, display, 0).figure,
      answer: oneOf(names, best),
      traps: counts.map((row) =>
        trap(
          readsTheOtherSeries,
          nth(names, placeOfMost(row)),
          t`男生和女生，你都算上了吗？ | Did you count both the boys and the girls?`,
        ),
      ),
      steps: [
        ...names.map((_, at) =>
          stageStep({
            ask: t`第${at + 1}项，男女生一共多少人？ | How many chose the ${englishOrdinal(at + 1)} item in all?`,
            lights: [0, 1].flatMap(itemOf(data, display, at).parts),
            sum: counts.map((row) => nth(row, at)).join(' + '),
            counted: PERSON,
            nudge: t`每一项都有两个数。 | Each item has a number for either group.`,
          }),
        ),
        {
          ask: decision,
          nudge: t`要看一组，还是看全体？ | Do we go by a single group, or by everyone?`,
          pointer: t`比一比${listOf(totals)}。 | Compare ${listOf(totals)}.`,
        },
      ],
      explanation: t`男女生合起来，各项是${listOf(totals)}人，${best}最多。
        | With boys and girls together the totals are ${listOf(totals)}, so ${best} leads.`,
    };
  });
  return [
    skill(
      'gap-between-groups',
      oneItem(
        '-',
        (name) => t`选${name}的男生和女生相差几人？ | What is the difference between boys and girls for ${name}?`,
      ),
    ),
    story(
      'name-badges',
      oneItem(
        '+',
        (name) =>
          t`老师要给选${name}的同学发卡片，要发给多少人？ | Everyone who chose ${name} gets a card. How many people is that?`,
      ),
    ),
    overall,
  ];
}

export const TWO_GROUPS: ExplainBack = {
  ask: t`这么多数，你是怎么找到要用的那两个的？ | With so many numbers, how did you find the pair you needed?`,
  keyIdeas: [
    keyIdea(
      t`先找到项目，再分清哪个是男生、哪个是女生。 | I find the item, then tell the boys' number from the girls'.`,
      '男生, 女生, 图例, 表头, 颜色, 一行, 一列, boys, girls, key, row, column, colour',
      t`同一项有两个数，你怎么区分？ | The item has a pair of numbers. How do you tell them apart?`,
    ),
  ],
  weakReason: t`挑最大的两个数来算。 | I use the biggest numbers I can see.`,
};
