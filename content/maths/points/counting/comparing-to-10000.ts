import { quantitySense } from '@/content/maths/frames';
import {
  allFor,
  amount,
  CHILDREN,
  countingUnit,
  faq,
  goodsAt,
  keyIdea,
  lit,
  oneOf,
  skill,
  story,
  t,
  trap,
} from '@/content/maths/kit';
import type { Figure, MathsPoint, Recipe, Working } from '@/content/maths/kit';
import { cutsInsteadOfRounding } from '@/content/maths/misconceptions';
import { comparesWrongPlace, flipsSign, stepsWrongWay } from './misconceptions';
import { compareTwo, hiddenDigit, HIGHEST_PLACE_FIRST, leagueTable, rivals } from './ordering';

const lengthOf = ({ focus }: Recipe) => (focus === 'three-digit' || focus === 'near-hundreds' ? 3 : 4);

const scoreboard = story('scoreboard', (recipe) => {
  const length = lengthOf(recipe);
  const scene =
    length === 3
      ? t`这是他们一周跳绳的下数。 | Here are their skips for the week.`
      : t`这是他们今天走的步数。 | Here are the steps they walked today.`;
  return leagueTable(recipe.random, scene, recipe.random.sample(CHILDREN, 3), rivals(recipe, length, 3));
});

function nearRound(recipe: Recipe) {
  const { random, level } = recipe;
  const length = lengthOf(recipe);
  const place = length - (random.chance(level(0, 0.2, 0.5)) ? 2 : 1);
  const unit = 10 ** place;
  const low = random.int(10 ** (length - place - 1), 10 ** (length - place) - 2) * unit;
  const whole =
    low + (random.pick(level([1, 8], [1, 2, 7, 8], [2, 3, 6, 7])) * unit) / 10 + random.int(0, unit / 10 - 1);
  const [high, near] = [low + unit, Math.round(whole / unit) * unit];
  const line = (labels: number[], points: number[]): Figure => ({
    kind: 'numberLine',
    from: low,
    to: high,
    step: unit / 10,
    labels,
    points: points.map((at) => ({ at, thing: 'flag' })),
  });
  return { place, whole, low, high, near, far: low + high - near, middle: low + unit / 2, line };
}

function nearest({ whole, low, high, near, far, middle, line }: ReturnType<typeof nearRound>): Working {
  return {
    figure: line([low, high], []),
    answer: near,
    traps: [far < near && trap(cutsInsteadOfRounding, far)],
    steps: [
      {
        ask: t`这段数线的正中间是几？拖一拖。 | Drag the pin to the very middle of this line.`,
        figure: line([low, high], []),
        handsOn: true,
        answer: middle,
        writes: t`正中间是${middle} | Halfway is ${middle}`,
        nudge: t`正中间离两头一样远。 | Halfway is just as far from both ends.`,
        pointer: t`从两头一起往里数格子。 | Count the steps in from both ends.`,
      },
      {
        ask: t`${whole}更接近哪一头的数？ | Which end is ${whole} nearer to?`,
        figure: line([low, middle, high], [whole]),
        writes: t`${whole}大约是${near} | ${whole} is about ${near}`,
        nudge: t`它过了正中间吗？ | Is it past halfway?`,
        pointer: lit(t`小旗离哪一头近？ | Which end is the flag closer to?`, 'point:0'),
      },
    ],
    explanation: t`${whole}比正中间的${middle}${whole > middle ? '大' : '小'}，更接近${near}。 | ${whole} is ${whole > middle ? 'above' : 'below'} the halfway mark, ${middle}, so it is nearer ${near}.`,
    explainBack: {
      ask: t`你怎么知道它更接近哪个数？ | How did you know which it is nearer to?`,
      keyIdeas: [
        keyIdea(
          t`和正中间的数比，看它离哪一头近。 | I compared it with halfway, to see which end is nearer.`,
          '中间, 近, 一半, 差, half, near, close',
          t`它在数线的哪一半？ | Which part of the line is it in?`,
        ),
      ],
      weakReason: t`把后面的数字都改成0就行。 | I just change the last digits to zeros.`,
    },
  };
}

const nearWhich = skill('near-which', (recipe) => {
  const number = nearRound(recipe);
  return {
    ...nearest(number),
    prompt: t`${number.whole}最接近哪个整${countingUnit(number.place)}数？ | Which whole ${countingUnit(number.place)} is ${number.whole} nearest to?`,
  };
});

const aboutThePrice = story('about-the-price', (recipe) => {
  const number = nearRound(recipe);
  const goods = goodsAt(recipe.random, number.whole);
  return {
    ...nearest(number),
    prompt: t`一${goods.measure}${goods}${number.whole}元。用整${countingUnit(number.place)}数告诉奶奶，大约是多少元？ | A ${goods.one} costs ${number.whole} yuan. Tell Grandma the price to the nearest ${countingUnit(number.place)}.`,
    answer: amount(number.near, 'yuan'),
  };
});

const whereIsTheFlag = quantitySense('where-is-the-flag', (recipe) => {
  const { whole, low, high, near, far, line } = nearRound(recipe);
  return {
    scene: t`估一估小旗表示的数。 | Estimate the number at the flag.`,
    figure: line([low, high], [whole]),
    right: whole,
    wrong: [low + high - whole, trap(stepsWrongWay, near * 2 - whole)],
    writes: t`小旗在${whole} | The flag is at ${whole}`,
    steps: [
      {
        ask: t`小旗离哪个数近？ | Which number is the flag nearer to?`,
        answer: oneOf([low, high], near),
        writes: t`接近${near} | It is near ${near}`,
        nudge: t`它在左半边，还是右半边？ | Is it in the left half, or the right?`,
        pointer: lit(t`数数它到两头各有几格。 | Count the steps to each end.`, 'point:0'),
      },
    ],
    pointer: t`它比${near}大一些，还是小一些？ | Is it a little more than ${near}, or a little less?`,
    explanation: t`小旗在${low}和${high}之间，离${near}近，离${far}远，是${whole}。 | The flag is between ${low} and ${high}, nearer ${near} than ${far}. It is at ${whole}.`,
  };
});

export const comparingTo10000: MathsPoint = {
  id: 'comparing-to-10000',
  name: t`万以内数的大小比较和近似数 | Comparing and approximating to 10000`,
  grade: 2,
  theme: 'numbersAndOperations',
  competencies: ['numberSense', 'geometricIntuition'],
  prerequisites: ['numbers-to-1000'],
  focuses: ['three-digit', 'four-digit', 'near-hundreds', 'near-thousands'],
  keyTerms: ['接近几百', '接近几千', '最接近', '整百数', 'nearest hundred'],
  bigIdea: t`比大小，先看位数，再从高位比起。和一个数很接近的整十、整百、整千数，是它的近似数。 | Compare lengths, then digits from the left. A round number close by can stand for a number roughly.`,
  commonQuestions: [
    faq(
      t`最高位一样怎么办？ | What if the first digits are the same?`,
      '一样, 相同, the same',
      t`接着比下一位，直到比出不同。 | Compare the next place, and go on until they differ.`,
    ),
    faq(
      t`为什么要用近似数？ | Why use a round number?`,
      '近似数, 大约, round number, about',
      t`不需要很准的时候，它更好说，也更好记。 | When you need not be exact, it is easier to say and to remember.`,
    ),
  ],
  explainBack: HIGHEST_PLACE_FIRST,
  misconceptions: [comparesWrongPlace, flipsSign, stepsWrongWay],
  generators: [
    ...allFor(
      ['three-digit', 'four-digit'],
      compareTwo((recipe) => rivals(recipe, lengthOf(recipe), 2)),
      scoreboard,
      hiddenDigit(lengthOf),
    ),
    ...allFor(['near-hundreds', 'near-thousands'], nearWhich, aboutThePrice, whereIsTheFlag),
  ],
};
