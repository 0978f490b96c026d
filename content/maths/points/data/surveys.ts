import {
  amount,
  calc,
  count,
  howMany,
  lit,
  newType,
  nth,
  oneOf,
  range,
  sentences,
  t,
  trap,
  twoOf,
} from '@/content/maths/kit';
import type { Bilingual, Counted, Figure, Recipe, StepSketch, TrapSketch, Working, Writer } from '@/content/maths/kit';
import type { Maybe } from '@/content/maths/kit/text';
import type { PlusOrMinus } from '@/content/maths/methods';
import { choosesWrongOperation } from '@/content/maths/misconceptions';
import { inStages, placeOfLeast, placeOfMost } from './reckoning';

export interface Survey {
  /** What was asked about: "最喜欢的水果". */
  topic: Bilingual;
  names: Bilingual[];
  /** A choice that the most popular answer settles. */
  decision: Bilingual;
}

export const SURVEYS: Survey[] = [
  {
    topic: t`最喜欢的水果 | favourite fruit`,
    names: [t`苹果 | Apple`, t`梨 | Pear`, t`桃子 | Peach`, t`西瓜 | Melon`],
    decision: t`开联欢会，哪种水果应该多买？ | Which fruit should we buy most of for the party?`,
  },
  {
    topic: t`最想参加的社团 | favourite club`,
    names: [t`绘画 | Art`, t`棋类 | Chess`, t`舞蹈 | Dance`, t`合唱 | Choir`],
    decision: t`最大的教室应该给哪个社团？ | Which club should get the biggest room?`,
  },
  {
    topic: t`最想去的春游地点 | favourite outing`,
    names: [t`动物园 | Zoo`, t`公园 | Park`, t`农场 | Farm`, t`湖边 | Lake`],
    decision: t`春游去哪里，满意的人最多？ | Which outing would please the most people?`,
  },
];

/** Numbers as they are shown, with what a child needs to read them. */
export interface Shown {
  names: Bilingual[];
  values: number[];
  counted: Counted;
  figure: Figure;
  parts: (at: number) => string[];
  howToRead: Bilingual;
  misreading?: (value: number) => Maybe<TrapSketch>;
}

export type ShownSurvey = Shown & Survey;

export function readingStep(shown: Shown, at: number): StepSketch {
  const [name, value] = [nth(shown.names, at), nth(shown.values, at)];
  return {
    ask: t`“${name}”是${howMany(shown.counted)}？ | ${howMany(shown.counted)} does “${name}” show?`,
    answer: amount(value, shown.counted),
    writes: t`${name}：${count(value, shown.counted)} | ${name}: ${count(value, shown.counted)}`,
    traps: [shown.misreading?.(value)],
    nudge: shown.howToRead,
    pointer: lit(t`只看亮起来的地方。 | Look only at the part that is lit.`, ...shown.parts(at)),
  };
}

/** Reads two of the numbers, then adds them or finds their difference. */
export function readAndCombine(shown: Shown, places: number[], operator: PlusOrMinus, ask: Bilingual): Working {
  const largerFirst = [...places].sort((a, b) => nth(shown.values, b) - nth(shown.values, a));
  const joined = (sign: string) => largerFirst.map((at) => nth(shown.values, at)).join(` ${sign} `);
  const sum = joined(operator);
  const traps = [
    trap(choosesWrongOperation, calc(joined(operator === '+' ? '-' : '+'))),
    shown.misreading?.(Number(calc(sum))),
  ];
  const stage = {
    ask,
    sum,
    traps,
    counted: shown.counted,
    nudge: t`是把它们合起来，还是比相差多少？ | Are we joining them, or finding the gap between them?`,
  };
  const because = t`先读出要用的两个数，再${operator === '+' ? '相加' : '相减'}。
    | Read both numbers, then ${operator === '+' ? 'add' : 'subtract'}.`;
  return {
    ...inStages(
      sum,
      because,
      [stage],
      largerFirst.map((at) => readingStep(shown, at)),
    ),
    figure: shown.figure,
  };
}

const introduced = ({ topic }: Survey, question: Bilingual) =>
  sentences(t`调查同学们${topic}，每人选一项。 | Each pupil chose a ${topic}.`, question);

type DrawSurvey = (recipe: Recipe) => ShownSurvey;

export const mostAgainstLeast =
  (draw: DrawSurvey): Writer =>
  (recipe) => {
    const shown = draw(recipe);
    const ask = t`人数最多的比最少的多几人？ | How many more chose the most popular than the least popular?`;
    return {
      ...readAndCombine(shown, [placeOfMost(shown.values), placeOfLeast(shown.values)], '-', ask),
      prompt: introduced(shown, ask),
    };
  };

export const twoTogether =
  (draw: DrawSurvey): Writer =>
  (recipe) => {
    const shown = draw(recipe);
    const [first, second] = twoOf(recipe.random, range(shown.names.length));
    const ask = t`选${nth(shown.names, first)}的和选${nth(shown.names, second)}的要站成一队，这队有多少人？
      | Those who chose ${nth(shown.names, first)} or ${nth(shown.names, second)} line up together. How many are in the line?`;
    return { ...readAndCombine(shown, [first, second], '+', ask), prompt: introduced(shown, ask) };
  };

export const decideByData = (draw: DrawSurvey) =>
  newType('realLifeData', 'decide', (recipe) => {
    const shown = draw(recipe);
    const { names, values, figure, decision } = shown;
    const best = placeOfMost(values);
    return {
      prompt: introduced(shown, decision),
      figure,
      answer: oneOf(names, nth(names, best)),
      steps: [
        {
          ...readingStep(shown, best),
          ask: t`人数最多的一项，有多少人？ | How many chose the most popular?`,
          writes: t`最多：${nth(values, best)}人 | Most: ${nth(values, best)}`,
        },
        {
          ask: decision,
          nudge: t`该听自己的，还是看大家的选择？ | Should you go by your own taste, or by what people chose?`,
          pointer: lit(t`刚才的人数，是哪一项的？ | Which choice does that number belong to?`, ...shown.parts(best)),
        },
      ],
      explanation: t`选${nth(names, best)}的有${nth(values, best)}人，人数最多。用数据做决定，能照顾到更多的人。
        | ${nth(values, best)} chose ${nth(names, best)}, more than anything else. Going by the data pleases the most people.`,
    };
  });

export const SCHOOL_DAYS = [t`周一 | Mon`, t`周二 | Tue`, t`周三 | Wed`, t`周四 | Thu`, t`周五 | Fri`];
