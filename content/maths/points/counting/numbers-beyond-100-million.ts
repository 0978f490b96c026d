import { explainMethod, findError } from '@/content/maths/frames';
import {
  allFor,
  CHILDREN,
  choice,
  countingUnit,
  digitAt,
  faq,
  inPlace,
  listOf,
  nth,
  placeName,
  skill,
  story,
  t,
  trap,
} from '@/content/maths/kit';
import type { MathsPoint, Recipe } from '@/content/maths/kit';
import { placesOf } from '@/content/maths/written/digits';
import { digitCount } from '@/shared/numbers';
import { IN_GROUPS, sayLarge, takeDownNews, TEN_OF_THE_LAST, writeLarge } from './digit-groups';
import { bundleAsOne, miscountsZeros, readsEveryZero, swapsPlaces } from './misconceptions';
import { beadsOf, placeChart } from './pictures';
import { composed, inWords, madeOf, withZeros } from './place-value';

const huge = ({ random, level }: Recipe) => {
  const length = random.int(level(9, 10, 11), level(10, 11, 12));
  return withZeros(random, length, length - level(2, 3, 4));
};

const regroup = skill('regroup', ({ random, level }) => {
  const [place, units] = [
    random.pick(level([7], [7, 9], [7, 9, 10])),
    random.int(2, 9) * 10 + level(0, random.int(1, 9), random.int(1, 9)),
  ];
  const whole = units * 10 ** place;
  const prompt = t`${inPlace(units, place)}是多少？ | What do ${inPlace(units, place)} make?`;
  return {
    prompt,
    answer: choice(
      inWords(whole),
      trap(miscountsZeros, inWords(whole / 10)),
      trap(miscountsZeros, inWords(place < 10 ? whole * 10 : whole / 100)),
    ),
    steps: [
      {
        ask: t`${inPlace(units, place)}，能换出几个${countingUnit(place + 1)}？ | How many whole ${placeName(place + 1)} can be made from ${inPlace(units, place)}?`,
        answer: Math.floor(units / 10),
        writes: madeOf(whole),
        nudge: t`相邻两个计数单位之间的进率是多少？ | How many of a unit make the next?`,
        pointer: t`${units}里面有几个十？ | How many tens are in ${units}?`,
      },
      {
        ask: prompt,
        nudge: t`最高位是哪一位？ | Which is the highest place?`,
        pointer: t`把${units}的末位放在${placeName(place)}上，后面补0。 | Put the last digit of ${units} in the ${placeName(place)} place, then fill with zeros.`,
      },
    ],
    solvedFigure: placeChart(whole),
    explanation: t`满十进一，${inPlace(units, place)}就是${madeOf(whole)}，是${inWords(whole)}。 | Ten of a unit make the next, so ${inPlace(units, place)} are ${inWords(whole)}.`,
    explainBack: TEN_OF_THE_LAST,
  };
});

const KNOTS = [t`小结 | Small`, t`中结 | Middle`, t`大结 | Big`, t`特大结 | Giant`];

const knottedCord = story('knotted-cord', ({ random, level }) => {
  const whole = withZeros(random, level(3, 4, 4), level(0, 0, 1));
  const top = digitCount(whole) - 1;
  const places = random.shuffle(placesOf(whole));
  return {
    ...composed(whole, [
      {
        ask: t`一个${nth(KNOTS, top)}表示多少只羊？ | How many sheep does a ${nth(KNOTS, top).en.toLowerCase()} knot stand for?`,
        answer: 10 ** top,
        writes: t`${nth(KNOTS, top)}：${10 ** top}只 | ${nth(KNOTS, top)} knot: ${10 ** top}`,
        traps: [trap(miscountsZeros, 10 ** (top - 1))],
        nudge: t`从小结起，换了几次才换到它？ | How many swaps lead up to it from a small knot?`,
        pointer: t`每换一次，就是原来的10倍。 | Each swap is worth 10 times as much.`,
      },
    ]),
    prompt: t`古人结绳记羊数：1只羊打一个小结，满10个就换成大一号的结，依次是${listOf(KNOTS.slice(0, top + 1))}。表里记了多少只羊？
      | A herder ties a small knot for each sheep, and swaps 10 knots of a size for 1 of the next. The sizes are ${listOf(KNOTS.slice(0, top + 1)).en.toLowerCase()}. How many sheep does this record?`,
    figure: {
      kind: 'table',
      headings: 'top',
      rows: [places.map((place) => nth(KNOTS, place)), places.map((place) => digitAt(whole, place))],
    },
    explainBack: TEN_OF_THE_LAST,
  };
});

const noLargest = explainMethod('no-largest', ({ random }) => {
  const [nines, child] = [10 ** random.int(8, 11) - 1, random.pick(CHILDREN)];
  return {
    scene: t`${child}说${nines}是最大的自然数。其实，最大的自然数并不存在。 | ${child} says that ${nines} is the largest whole number. In fact there is no largest.`,
    right: t`任何自然数添上1，都会更大 | Adding 1 to any number gives a larger number`,
    wrong: [
      t`最大的那个数太长，写不下 | The largest number is too long to write down`,
      t`最大的那个数还没有起名字 | The largest number has not been named yet`,
    ],
    steps: [
      {
        ask: t`${nines}添上1是多少？ | What is 1 more than ${nines}?`,
        figure: beadsOf(nines),
        answer: nines + 1,
        sum: `${nines} + 1`,
        nudge: t`个位满十以后，会一直进到哪里？ | Once the ones fill up, how far does the carry go?`,
        pointer: t`每个9都变成0，最前面多出一位。 | Every 9 becomes 0, and a new place appears in front.`,
      },
    ],
    pointer: t`对刚得到的数，还能再做同样的事吗？ | Could you do the same to the number you just made?`,
    explanation: t`${nines}后面有${nines + 1}，再添1又有更大的。自然数的个数是无限的。 | After ${nines} comes ${nines + 1}, and we can always add 1 again. The whole numbers never end.`,
  };
});

export const numbersBeyond100Million: MathsPoint = {
  id: 'numbers-beyond-100-million',
  name: t`亿以上数的认识、十进制 | Huge numbers and base ten`,
  grade: 4,
  theme: 'numbersAndOperations',
  competencies: ['numberSense', 'symbolAwareness'],
  prerequisites: ['large-numbers'],
  focuses: ['base-ten', 'read-write'],
  keyTerms: ['十亿', '百亿', '千亿', '亿级', '十进制', '自然数', 'billion'],
  bigIdea: t`相邻两个计数单位的进率都是十，所以只用十个数字，就能写出任意大的数。 | Every unit is ten of the last, so just ten digits can write a number of any size.`,
  commonQuestions: [
    faq(
      t`什么是自然数？ | What are the natural numbers?`,
      '自然数, natural',
      t`表示物体个数的数都是自然数，0也是。它们没有最大的。 | They are the numbers that count things, along with 0. There is no largest.`,
    ),
    faq(
      t`亿级的数怎么读？ | How is the highest group read?`,
      '亿级, 怎么读, highest group, read',
      t`照个级的读法来读，再在后面加一个“亿”字。 | In Chinese, read it like any four digits, then add “亿” (hundred million).`,
    ),
  ],
  explainBack: IN_GROUPS,
  misconceptions: [miscountsZeros, readsEveryZero, swapsPlaces, bundleAsOne],
  generators: [
    ...allFor(['base-ten'], regroup, knottedCord, noLargest),
    ...allFor(
      ['read-write'],
      skill('say-it', sayLarge(huge)),
      takeDownNews(huge),
      findError('check-writing', writeLarge(huge)),
    ),
  ],
};
