import { quantitySense } from '@/content/maths/frames';
import {
  allFor,
  CHILDREN,
  choice,
  faq,
  keyIdea,
  lit,
  oneOf,
  sentences,
  skill,
  story,
  t,
  trap,
  twoOf,
  whether,
} from '@/content/maths/kit';
import type { Figure, MathsPoint, Misconception, Recipe } from '@/content/maths/kit';
import type { ExplainBack } from '@/shared/item';
import { bestGuess, forgetsAClue, numberRiddle, sweetJar } from './guess-my-number';
import { boardGame, columnSecret, rowForColumn, tornPiece } from './hundred-square';
import { comparesWrongPlace, flipsSign, stepsWrongWay, swapsPlaces } from './misconceptions';
import { compareTwo, hiddenDigit, HIGHEST_PLACE_FIRST, leagueTable, rivals } from './ordering';

const anyGapIsLarge: Misconception = {
  id: 'a-little-for-a-lot',
  name: t`“一些”和“得多”混淆 | Mixes up a little and a lot`,
  errorType: 'concept',
  ask: t`这两个数离得近，还是离得远？ | Are those numbers close together, or far apart?`,
  habit: t`只比了谁大谁小，没有看相差得多不多。 | The child sees which is bigger, but not how far apart they are.`,
};

const NEAR_OR_FAR: ExplainBack = {
  ask: t`什么时候说“一些”，什么时候说“得多”？ | When do we say a little, and when a lot?`,
  keyIdeas: [
    keyIdea(
      t`离得近说“一些”，离得远说“得多”。 | Close together is a little, and far apart is a lot.`,
      '近, 远, 相差, 差不多, close, far, near, gap',
      t`它们在数线上挨得紧吗？ | How do they sit on the number line?`,
    ),
  ],
  weakReason: t`只要比它大，就是多得多。 | Any bigger number is a lot more.`,
};

const wording = (isMore: boolean, isFar: boolean) =>
  t`${isMore ? '多' : '少'}${isFar ? '得多' : '一些'} | a ${isFar ? 'lot' : 'little'} ${isMore ? 'more' : 'less'}`;

function gaps({ random }: Recipe) {
  const [isMore, isFar] = [random.chance(), random.chance()];
  const [base, way] = isMore ? [random.int(15, 38), 1] : [random.int(68, 88), -1];
  const [near, far] = [base + way * random.int(4, 6), base + way * random.int(48, 58)];
  const line = (second?: number, label = `${second}`): Figure => ({
    kind: 'numberLine',
    from: 0,
    to: 100,
    step: 10,
    labels: [0, 50, 100],
    points: [{ at: base, label: `${base}` }, ...(second ? [{ at: second, label }] : [])],
  });
  return {
    isMore,
    isFar,
    base,
    line,
    right: isFar ? far : near,
    other: isFar ? near : far,
    opposite: base - way * random.int(4, 6),
  };
}

const sayTheGap = skill('say-the-gap', (recipe) => {
  const { isMore, isFar, base, right, line } = gaps(recipe);
  const prompt = t`和${base}比，${right}怎么样？ | How does ${right} compare with ${base}?`;
  return {
    prompt,
    figure: line(right),
    answer: oneOf(
      [wording(true, true), wording(true, false), wording(false, false), wording(false, true)],
      wording(isMore, isFar),
    ),
    traps: [trap(anyGapIsLarge, wording(isMore, !isFar))],
    steps: [
      {
        ask: t`它们离得近，还是离得远？ | Are they close together, or far apart?`,
        answer: whether(isFar, t`离得远 | Far apart`, t`离得近 | Close together`),
        nudge: t`从${base}数到${right}，要数很久吗？ | Would it take long to count from ${base} to ${right}?`,
        pointer: lit(t`看看这两个点。 | Look at both points.`, 'point:0', 'point:1'),
      },
      {
        ask: prompt,
        nudge: t`先想${right}是多还是少。 | First think whether ${right} is more or less.`,
        pointer: t`再想相差得大不大。 | Then think how wide the gap is.`,
      },
    ],
    explanation: t`它们离得${isFar ? '很远' : '很近'}，${right}比${base}${wording(isMore, isFar)}。 | They are ${isFar ? 'far apart' : 'close together'}, so ${right} is ${wording(isMore, isFar)} than ${base}.`,
    explainBack: NEAR_OR_FAR,
  };
});

const ringToss = story('ring-toss', (recipe) => {
  const [{ isMore, isFar, base, right, other, opposite, line }, [first, second]] = [
    gaps(recipe),
    twoOf(recipe.random, CHILDREN),
  ];
  const ask = t`${second}可能得了几分？ | Which could ${second}'s score be?`;
  const options = [right, other, opposite].sort((a, b) => a - b);
  return {
    prompt: sentences(
      t`套圈比赛，${first}得${base}分，${second}比${first}${wording(isMore, isFar)}。 | At ring toss, ${first} scores ${base}. ${second} scores ${wording(isMore, isFar)}.`,
      ask,
    ),
    figure: line(),
    answer: oneOf(options, right),
    traps: [trap(anyGapIsLarge, other), trap(stepsWrongWay, opposite)],
    steps: [
      {
        ask: t`${second}比${base}分${isMore ? '多' : '少'}。先去掉哪个数？ | ${second} scores ${isMore ? 'more' : 'less'} than ${base}. Which number does that rule out?`,
        answer: oneOf(options, opposite),
        writes: t`不是${opposite} | It is not ${opposite}`,
        nudge: t`每个数都和${base}比一比。 | Compare each with ${base}.`,
        pointer: t`哪个数比${base}${isMore ? '小' : '大'}？ | Which is ${isMore ? 'below' : 'above'} ${base}?`,
      },
      {
        ask,
        writes: t`${right}比${base}${wording(isMore, isFar)} | ${right} is ${wording(isMore, isFar)} than ${base}`,
        nudge: t`“${wording(isMore, isFar)}”，是离得近还是远？ | Is “${wording(isMore, isFar)}” close by, or far off?`,
        pointer: lit(t`在数线上找找剩下的两个数。 | Find the other numbers on the line.`, 'point:0'),
      },
    ],
    solvedFigure: line(right),
    explanation: t`${right}比${base}${wording(isMore, isFar)}，${other}比${base}${wording(isMore, !isFar)}。 | ${right} is ${wording(isMore, isFar)} than ${base}, while ${other} is ${wording(isMore, !isFar)}.`,
    explainBack: NEAR_OR_FAR,
  };
});

const whereIsIt = quantitySense('where-is-it', (recipe) => {
  const { isMore, isFar, base, right, other, opposite, line } = gaps(recipe);
  return {
    scene: t`估一估问号表示的数。 | Estimate the number at the question mark.`,
    figure: line(right, '?'),
    right,
    wrong: [trap(anyGapIsLarge, other), trap(stepsWrongWay, opposite)],
    writes: t`问号表示${right} | The question mark is at ${right}`,
    steps: [
      {
        ask: t`和${base}比，它怎么样？ | How does it compare with ${base}?`,
        answer: choice(wording(isMore, isFar), trap(anyGapIsLarge, wording(isMore, !isFar)), wording(!isMore, isFar)),
        nudge: t`越往右，数越大。 | Numbers grow towards the right.`,
        pointer: lit(t`它在${base}的哪一边？离得远吗？ | Which side of ${base} is it on? Is it far?`, 'point:1'),
      },
    ],
    pointer: t`找比${base}${wording(isMore, isFar)}的数。 | Look for ${wording(isMore, isFar)} than ${base}.`,
    explanation: t`这个点比${base}${wording(isMore, isFar)}，选${right}。 | The point is ${wording(isMore, isFar)} than ${base}, so ${right} fits.`,
  };
});

const shells = story('shells', (recipe) =>
  leagueTable(
    recipe.random,
    t`看看他们各捡了多少贝壳。 | See how many shells each child found.`,
    recipe.random.sample(CHILDREN, 3),
    rivals(recipe, 2, 3),
  ),
);

export const comparingTo100: MathsPoint = {
  id: 'comparing-to-100',
  name: t`数的顺序、比较大小 | Ordering and comparing to 100`,
  grade: 1,
  theme: 'numbersAndOperations',
  competencies: ['numberSense', 'reasoning'],
  prerequisites: ['numbers-to-100'],
  focuses: ['chart', 'compare', 'more-or-less', 'guessing'],
  keyTerms: ['百数表', '多得多', '少得多', '多一些', '少一些', 'hundred square'],
  bigIdea: t`数排着队，越往后越大。比大小先看十位，十位相同再看个位。 | Numbers grow as you count on. To compare them, look at the tens first, and then the ones.`,
  commonQuestions: [
    faq(
      t`为什么先比十位？ | Why compare the tens first?`,
      '十位, 先比, tens first, compare',
      t`多一捆就多十根，单根的再多也追不上。 | An extra bundle is ten more, and the loose sticks can never catch up.`,
    ),
    faq(
      t`差多少才算“多得多”？ | How much is a lot more?`,
      '多得多, 多一些, a lot, a little',
      t`没有规定的数。挨得近是“一些”，隔得很远是“得多”。 | There is no fixed amount. Close together is a little, and far apart is a lot.`,
    ),
  ],
  explainBack: HIGHEST_PLACE_FIRST,
  misconceptions: [
    rowForColumn,
    swapsPlaces,
    flipsSign,
    comparesWrongPlace,
    stepsWrongWay,
    anyGapIsLarge,
    forgetsAClue,
  ],
  generators: [
    ...allFor(['chart'], tornPiece, boardGame, columnSecret),
    ...allFor(
      ['compare'],
      compareTwo((recipe) => rivals(recipe, 2, 2)),
      shells,
      hiddenDigit(() => 2),
    ),
    ...allFor(['more-or-less'], sayTheGap, ringToss, whereIsIt),
    ...allFor(['guessing'], numberRiddle, sweetJar, bestGuess),
  ],
};
