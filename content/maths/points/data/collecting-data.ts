import {
  choice,
  count,
  faq,
  keyIdea,
  newType,
  nth,
  onlyFor,
  PERSON,
  sentences,
  skill,
  story,
  t,
  total,
  trap,
} from '@/content/maths/kit';
import type { MathsPoint, Misconception, Recipe } from '@/content/maths/kit';
import { distinct, tableOf } from './reckoning';
import { decideByData, mostAgainstLeast, SURVEYS, twoTogether, type ShownSurvey } from './surveys';

const countsTallyGroupAsOne: Misconception = {
  id: 'counts-tally-group-as-one',
  name: t`把一个“正”当成1 | Counts a full tally group as 1`,
  errorType: 'concept',
  ask: t`写完一个“正”字，要画几笔？ | How many strokes are in a full tally group?`,
  habit: t`把每个完整的“正”字当成一个人，没有按5来数。 | Each full tally group is counted as a single vote rather than as 5.`,
};

function survey({ random, focus, level }: Recipe): ShownSurvey {
  const chosen = random.pick(SURVEYS);
  const { names } = chosen;
  const values = distinct(
    random,
    names.length,
    3,
    focus === 'pictograms' ? level(8, 10, 12) : level(12, 16, focus === 'tally' ? 19 : 30),
  );
  const shared = { ...chosen, values, counted: PERSON, parts: (at: number) => [`row:${at}`] };
  if (focus === 'pictograms') {
    const rows = names.map((label, at) => ({ label, count: nth(values, at) }));
    return {
      ...shared,
      figure: { kind: 'pictogram', rows, key: count(1, PERSON) },
      howToRead: t`每个图形代表一个人。 | Each picture stands for a person.`,
    };
  }
  if (focus === 'tables') {
    return {
      ...shared,
      figure: tableOf(['', ...names], [t`人数 | Votes`, ...values]),
      parts: (at) => [`column:${at + 1}`],
      howToRead: t`先找名称，再看它下面的数。 | Find the name, then the number under it.`,
    };
  }
  return {
    ...shared,
    figure: { kind: 'table', headings: 'left', rows: names.map((name, at) => [name, { tally: nth(values, at) }]) },
    howToRead: t`一笔是一个人。先数写满的“正”字，再数零头。 | Each stroke is a person. Count the full groups first, then the rest.`,
    misreading: (value) => trap(countsTallyGroupAsOne, Math.floor(value / 5) + (value % 5)),
  };
}

const howToAsk = newType('choosePlan', 'how-to-ask', (recipe) => {
  const [{ topic, values, figure }, ask] = [
    survey(recipe),
    t`怎样调查，结果才可靠？ | Which way of asking can be trusted?`,
  ];
  return {
    prompt: sentences(
      t`想知道${total(values)}名同学${topic}，并像这样记下来。
        | We want a record like this of the ${topic} of ${total(values)} pupils.`,
      ask,
    ),
    figure,
    answer: choice(
      t`每人选一次，选一次画一笔 | Everyone votes once, with a stroke for each`,
      t`只问自己的几个好朋友 | Ask just your best friends`,
      t`想举几次手就举几次 | Let people vote as often as they like`,
      t`请班长替大家猜一猜 | Let the monitor guess for everyone`,
    ),
    steps: [
      {
        ask: t`不重复也不遗漏，一共应该画几笔？ | With nobody missed or counted twice, how many strokes should there be?`,
        answer: total(values),
        writes: t`笔画数 = 人数 | Strokes = people`,
        nudge: t`一笔代表什么？ | What does a stroke stand for?`,
        pointer: t`看看一共要调查多少人。 | See how many people are being asked.`,
      },
      {
        ask,
        nudge: t`有没有人被漏掉，或者被多算？ | Would anyone be missed, or counted again?`,
        pointer: t`哪种办法，正好会画${total(values)}笔？ | Which way gives exactly ${total(values)} strokes?`,
      },
    ],
    explanation: t`每个人都问到，而且只记一次，数据才能代表大家。
      | The data speaks for the group only when everybody is asked, and counted just once.`,
  };
});

export const collectingData: MathsPoint = {
  id: 'collecting-data',
  name: t`收集并记录数据 | Collecting and recording data`,
  grade: 3,
  theme: 'showingData',
  competencies: ['dataAwareness', 'application'],
  prerequisites: ['sorting-by-rule'],
  focuses: ['tally', 'tables', 'pictograms'],
  keyTerms: ['正字', '“正”字', '统计表', '调查', '记录单', 'tally'],
  bigIdea: t`把每个人的选择记下来，整理好，就能用数据来回答问题。
    | Record everybody's choice and put it in order. Then the data can answer your question.`,
  commonQuestions: [
    faq(
      t`为什么用“正”字来记？ | Why do we use tally marks?`,
      '正字, “正”, tally',
      t`来一个画一笔，不用擦改。五笔一组，数起来也快。
        | You add a stroke for each, with no rubbing out, and groups of five are quick to count.`,
    ),
    faq(
      t`怎样知道有没有记漏？ | How do I know nobody was missed?`,
      '漏, 重复, missed, twice',
      t`把各项的人数加起来，看是不是等于参加调查的人数。 | Add up all the counts, and see if they match the number of people asked.`,
    ),
  ],
  explainBack: {
    ask: t`你是怎样从记录里找到答案的？ | How did you get the answer from the record?`,
    keyIdeas: [
      keyIdea(
        t`先找到要用的那几项，读出人数，再比较或相加。 | I find the entries I need and read their counts, then compare or add.`,
        '找到, 读出, 数出, 数一数, 最多, 相加, 减, find, read, count, most, add, subtract',
        t`你用到了哪几项？ | Which entries did you use?`,
      ),
    ],
    weakReason: t`我喜欢哪一项，哪一项就最多。 | Whatever I like best must be the most popular.`,
  },
  misconceptions: [countsTallyGroupAsOne],
  generators: [
    skill('most-and-least', mostAgainstLeast(survey)),
    story('lining-up', twoTogether(survey)),
    decideByData(survey),
    onlyFor(['tally'], howToAsk),
  ],
};
