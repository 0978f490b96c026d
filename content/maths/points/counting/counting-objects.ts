import {
  ANIMALS,
  choice,
  count,
  drawn,
  faq,
  keyIdea,
  newType,
  range,
  sentences,
  skill,
  story,
  t,
  trap,
  twoOf,
} from '@/content/maths/kit';
import type { Drawn, MathsPoint, Misconception, Recipe } from '@/content/maths/kit';
import { numbered } from '@/shared/figures/common';
import { colourAsMany, countStep, EVERYDAY_THINGS, nearMisses, pictureOption, tapNumber } from './first-numbers';
import { miscounts } from './misconceptions';
import { lineOf, pile } from './pictures';

const countsEveryKind: Misconception = {
  id: 'counts-every-kind',
  name: t`把别的东西也数进去了 | Counts the other things too`,
  errorType: 'misread',
  ask: t`我们要数的是谁？ | Which were we asked to count?`,
  habit: t`没听清要数哪一种，把图里的东西全数了。 | Everything in the picture is counted, instead of the kind that was asked for.`,
};

const mostOf = ({ focus }: Recipe) => (focus === 'to-5' ? 5 : 10);

const amountOf = ({ random, focus, level }: Recipe) =>
  focus === 'to-5' ? random.int(level(2, 3, 4), level(4, 5, 5)) : random.int(level(5, 6, 8), level(7, 9, 10));

/** A longer line is counted in two steps. */
const MAX_SINGLE_STEP_COUNT = 5;

const countAlong = skill('count-along', (recipe) => {
  const [{ random }, all, most] = [recipe, amountOf(recipe), mostOf(recipe)];
  const [things, part] = [random.pick(EVERYDAY_THINGS), Math.ceil(all / 2)];
  const prompt = t`数一数，有几${things.measure}${things}？ | Count. How many ${things}?`;
  const isSplit = all > MAX_SINGLE_STEP_COUNT;
  return {
    prompt,
    figure: lineOf(things.thing, all),
    answer: tapNumber(random, all, most),
    traps: nearMisses(all),
    steps: [
      isSplit && {
        ...countStep(things, part, tapNumber(random, part, most), ...numbered('item', part)),
        ask: t`先只数框里的，框里有几${things.measure}？ | First count only those in boxes. How many?`,
        lights: numbered('item', part),
        writes: t`先数到${part} | ${part} so far`,
      },
      {
        ...countStep(things, all, all, `item:${all - 1}`),
        answer: undefined,
        ask: isSplit ? t`接着数完，一共几${things.measure}？ | Count on to the end. How many in all?` : prompt,
      },
    ],
    solvedFigure: { kind: 'queue', items: range(all).map((at) => ({ thing: things.thing, label: `${at + 1}` })) },
    explanation: t`最后数到${all}，就有${count(all, things)}。 | The last number we say is ${all}, so there are ${count(all, things)}.`,
  };
});

const onTheFarm = story('on-the-farm', (recipe) => {
  const [{ random }, most] = [recipe, mostOf(recipe)];
  const [wanted, other] = twoOf(random, [drawn('chick'), drawn('rabbit'), drawn('cat'), drawn('dog')]);
  const all = Math.min(amountOf(recipe), most - 1);
  const strangers = random.int(1, Math.min(3, most - all));
  const sorted = [...range(all).map(() => wanted.thing), ...range(strangers).map(() => other.thing)];
  const items = most === 5 ? sorted : random.shuffle(sorted);
  const portrait = ({ zh, one, thing }: Drawn) => ({ label: t`${zh} | The ${one}`, figure: pile(thing, 1) });
  return {
    prompt: t`农场真热闹！有几只${wanted}？ | What a busy farm! How many ${wanted}?`,
    figure: { kind: 'queue', items, perRow: 5 },
    answer: tapNumber(random, all, most),
    traps: [trap(countsEveryKind, all + strangers), trap(miscounts, all - 1)],
    steps: [
      {
        ask: t`我们要数谁？点一点。 | Who are we counting? Tap it.`,
        answer: choice(portrait(wanted), portrait(other)),
        writes: t`只数${wanted} | Count only ${wanted}`,
        nudge: t`再听一遍题目。 | Listen to the question again.`,
        pointer: t`${other}不用数。 | We can leave out the ${other}.`,
      },
      {
        ...countStep(wanted, all, all, ...items.flatMap((thing, at) => (thing === wanted.thing ? `item:${at}` : []))),
        answer: undefined,
      },
    ],
    explanation: t`不数${other}，只数${wanted}，有${all}只。 | Leave out the ${other}. There are ${count(all, wanted)}.`,
  };
});

const keepCount = newType('drawToShow', 'keep-count', (recipe) => {
  const [{ random }, all, most] = [recipe, amountOf(recipe), mostOf(recipe)];
  const [animal, food] = [random.pick(ANIMALS), drawn('apple')];
  const ask = t`每只分一个苹果，哪一堆正好？ | They each get an apple. Which pile is just right?`;
  return {
    prompt: sentences(t`${animal}来做客。 | The ${animal} come to tea.`, ask),
    figure: pile(animal.thing, all),
    answer: choice(
      pictureOption(food, all),
      ...[all - 1, all === most ? all - 2 : all + 1].map((n) => trap(miscounts, pictureOption(food, n))),
    ),
    steps: [
      countStep(animal, all, tapNumber(random, all, most), 'group:0'),
      {
        ask,
        nudge: t`不能多，也不能少。 | Not too many, and not too few.`,
        pointer: t`每一堆都数一数。 | Count every pile.`,
      },
    ],
    explanation: t`${count(all, animal)}，正好要${all}个苹果。 | ${count(all, animal)} need just ${all} apples.`,
  };
});

export const countingObjects: MathsPoint = {
  id: 'counting-objects',
  name: t`数数 | Counting`,
  grade: 1,
  theme: 'numbersAndOperations',
  competencies: ['numberSense'],
  prerequisites: [],
  focuses: ['to-5', 'to-10'],
  keyTerms: ['数一数', 'count them'],
  bigIdea: t`点一个，数一个。最后数到几，就有几个。 | Touch and count. The last number you say tells how many.`,
  commonQuestions: [
    faq(
      t`从哪里开始数？ | Where do I start?`,
      '哪里, 哪边, 开始, start, which side',
      t`从哪里开始都行。挨着数，就不会漏。 | Anywhere you like. Go along in order, and you will miss none.`,
    ),
    faq(
      t`数乱了怎么办？ | What if I lose count?`,
      '乱了, 忘了, lose count, lost',
      t`没关系。用手指点着，慢慢再数。 | Never mind. Touch them, and count again slowly.`,
    ),
  ],
  explainBack: {
    ask: t`你是怎么数的？ | How did you count?`,
    keyIdeas: [
      keyIdea(
        t`点一个，数一个，数到最后。 | I touched each, and counted to the last.`,
        '点, 一个一个, 最后, 挨着, touch, point, last, each, one by one',
        t`你的小手是怎么做的？ | What did your finger do?`,
      ),
    ],
    weakReason: t`看一眼，猜一猜。 | I had a look and guessed.`,
  },
  misconceptions: [miscounts, countsEveryKind],
  generators: [countAlong, onTheFarm, keepCount, colourAsMany((recipe) => [mostOf(recipe) - 3, mostOf(recipe)])],
};
