import { findError } from '@/content/maths/frames';
import {
  allFor,
  CHILDREN,
  choice,
  count,
  countingUnit,
  digitAt,
  digitsOf,
  faq,
  inPlace,
  lit,
  newType,
  noun,
  nth,
  placeName,
  range,
  sentences,
  skill,
  story,
  t,
  trap,
} from '@/content/maths/kit';
import type { MathsPoint, Noun, Recipe, Sketch } from '@/content/maths/kit';
import { dropsHoldingZero, faceValue } from '@/content/maths/misconceptions';
import { digitCount } from '@/shared/numbers';
import {
  IN_GROUPS,
  inTheNews,
  readingLarge,
  sayLarge,
  takeDownNews,
  TEN_OF_THE_LAST,
  writeLarge,
} from './digit-groups';
import { bundleAsOne, miscountsZeros, readsEveryZero, swapsPlaces } from './misconceptions';
import { explainedBy } from './number-order';
import { beadsOf, placeChart } from './pictures';
import { composed, filledPlaces, inWords, madeOf, tenMakeOne, withZeros } from './place-value';

const large = ({ random, level }: Recipe) => {
  const length = random.int(level(5, 6, 7), level(6, 7, 8));
  return withZeros(random, length, length - random.int(3, 4));
};

const unitsInside = skill('units-inside', ({ random, level }) => {
  const gap = random.int(level(1, 2, 2), level(2, 2, 3));
  const high = random.int(gap + 3, 8);
  const [low, many] = [high - gap, gap === 1 ? random.int(2, 9) : 1];
  const prompt = t`${inPlace(many, high)}里面有多少个${countingUnit(low)}？ | How many ${placeName(low)} are in ${inPlace(many, high)}?`;
  return {
    prompt,
    figure: beadsOf(many * 10 ** high),
    answer: many * 10 ** gap,
    routes: [`${many * 10 ** high} ÷ ${10 ** low}`],
    traps: [trap(miscountsZeros, many * 10 ** (gap + 1)), trap(miscountsZeros, many * 10 ** (gap - 1))],
    steps: [
      {
        ask: t`从${placeName(high)}到${placeName(low)}，要向右走几位？ | How many places to the right is it from the ${placeName(high)} to the ${placeName(low)}?`,
        answer: gap,
        writes: t`相差${gap}位 | ${gap} place(s) apart`,
        nudge: t`按顺序说一说这些数位。 | Say the places in order.`,
        pointer: lit(
          t`数数这两档之间要走几步。 | Count the steps between these rods.`,
          `place:${high}`,
          `place:${low}`,
        ),
      },
      {
        ask: prompt,
        sum: [many, ...range(gap).map(() => 10)].join(' × '),
        nudge: t`每向右一位，一颗珠子能换成几颗？ | With each step right, how many beads does a bead become?`,
        pointer: t`每走一步就乘10。 | Multiply by 10 for every step.`,
        simpler: { ask: tenMakeOne(high).ask, answer: 10 },
      },
    ],
    explanation: t`相邻计数单位的进率是10，相差${gap}位，所以有${many * 10 ** gap}个${countingUnit(low)}。 | Each unit is 10 of the next. These are ${gap} place(s) apart, which gives ${inPlace(many * 10 ** gap, low)}.`,
  };
});

const bankNotes = story('bank-notes', ({ random, level }) => {
  const [place, packs] = [random.int(4, level(4, 5, 6)), random.int(2, 9)];
  const [small, big] = nth<[Noun, Noun]>(
    [
      [noun('沓', '', 'wad'), noun('捆', '', 'bundle')],
      [noun('捆', '', 'bundle'), noun('箱', '', 'case')],
      [noun('箱', '', 'case'), noun('柜', '', 'safe')],
    ],
    place - 4,
  );
  const yuan = (digit: number, power: number) =>
    t`${inWords(digit * 10 ** power)}元 | ${inWords(digit * 10 ** power)} yuan`;
  const options = (digit: number) =>
    choice(
      yuan(digit, place + 1),
      trap(miscountsZeros, yuan(digit, place)),
      trap(miscountsZeros, yuan(digit, place + 2)),
    );
  const ask = t`${count(packs, big)}是多少元？ | How much is in ${count(packs, big)}?`;
  return {
    prompt: sentences(
      t`银行里，一${small.measure}钱是${yuan(1, place)}，10${small.measure}是一${big.measure}。 | At the bank, a ${small.one} of notes is ${yuan(1, place)}, and 10 ${small} fill a ${big.one}.`,
      ask,
    ),
    answer: options(packs),
    steps: [
      {
        ask: t`一${big.measure}是多少元？ | How much is in a ${big.one}?`,
        figure: beadsOf(9 * 10 ** place),
        answer: options(1),
        nudge: t`一${small.measure}一${small.measure}地数，数满十会怎样？ | Count the ${small} up. What happens when the place fills?`,
        pointer: lit(
          t`这一档再添一颗，要进到哪一位？ | Add a bead here. Into which place does it carry?`,
          `place:${place}`,
        ),
      },
      {
        ask,
        nudge: t`现在用哪个计数单位来数？ | Which unit are you counting in now?`,
        pointer: t`一${big.measure}一${big.measure}地数，数${packs}次。 | Count a ${big.one} at a time, ${packs} times.`,
      },
    ],
    explanation: t`${inPlace(10, place)}是${inPlace(1, place + 1)}，${count(packs, big)}就是${yuan(packs, place + 1)}。 | ${inPlace(10, place)} make ${inPlace(1, place + 1)}, so ${count(packs, big)} hold ${yuan(packs, place + 1)}.`,
  };
});

const nextUnit = newType('guessAndTest', 'next-unit', ({ random }) => {
  const place = random.int(5, 8);
  const prompt = t`照这样下去，${inPlace(10, place - 1)}写成数，1的后面有几个0？ | The pattern goes on. How many zeros follow the 1 when ${inPlace(10, place - 1)} are written in digits?`;
  return {
    prompt,
    figure: {
      kind: 'table',
      headings: 'left',
      rows: [1, 2, 3].map((power) => [inPlace(10, power), 10 ** (power + 1)]),
    },
    answer: place,
    traps: [trap(miscountsZeros, place - 1), trap(miscountsZeros, place + 1)],
    steps: [
      {
        ask: t`表里每往下一行，末尾多几个0？ | How many zeros are added from each row to the next?`,
        answer: 1,
        writes: t`每次多1个0 | Another zero each time`,
        nudge: t`数数每一行的0。 | Count the zeros in each row.`,
        pointer: lit(t`比一比这两行。 | Compare these rows.`, 'row:1', 'row:2'),
      },
      {
        ask: prompt,
        writes: t`${inPlace(10, place - 1)}是${10 ** place} | ${inPlace(10, place - 1)} make ${10 ** place}`,
        nudge: t`千的后面，依次是哪些计数单位？ | Which units come after the thousands?`,
        pointer: t`把表格接着写，写到${inPlace(10, place - 1)}。 | Carry the table on as far as ${inPlace(10, place - 1)}.`,
      },
    ],
    solvedFigure: placeChart(10 ** place),
    explanation: t`${inPlace(10, place - 1)}是${inPlace(1, place)}，写作${10 ** place}，有${place}个0。 | ${inPlace(10, place - 1)} make ${inPlace(1, place)}, written ${10 ** place} with ${place} zeros.`,
  };
});

function fromUnits(recipe: Recipe): Sketch {
  const whole = large(recipe);
  const place = digitCount(whole) - 1;
  return {
    ...composed(
      whole,
      [
        {
          ask: t`最高位是${placeName(place)}，这是几位数？ | The highest place is the ${placeName(place)}. How many digits is that?`,
          answer: place + 1,
          writes: t`是${place + 1}位数 | It has ${place + 1} digits`,
          traps: [trap(dropsHoldingZero, filledPlaces(whole).length)],
          nudge: t`没有提到的数位也要算。 | The places that are not mentioned count too.`,
          pointer: t`从个位起，数到${placeName(place)}。 | Count from the ones up to the ${placeName(place)}.`,
        },
      ],
      { figure: placeChart('?'.repeat(place + 1)) },
    ),
    prompt: t`一个数由${madeOf(whole)}组成。它是多少？ | A number is made of ${madeOf(whole)}. What is it?`,
  };
}

const digitInNews = story('digit-in-news', (recipe) => {
  const whole = recipe.random.until(
    () => large(recipe),
    (n) => new Set(digitsOf(n).filter(Boolean)).size === filledPlaces(n).length,
  );
  const place = recipe.random.pick(filledPlaces(whole).filter((at) => at > 2));
  const digit = digitAt(whole, place);
  const ask = t`其中的“${digit}”表示多少？ | What is the digit ${digit} worth?`;
  return {
    prompt: sentences(inTheNews(whole, whole), ask),
    answer: choice(
      inPlace(digit, place),
      trap(faceValue, inPlace(digit, 0)),
      trap(swapsPlaces, inPlace(digit, place - 1)),
      trap(swapsPlaces, inPlace(digit, place + 1)),
    ),
    steps: [
      {
        ask: t`从右边数起，${digit}是第几位？ | Counting from the right, in which position is the ${digit}?`,
        answer: place + 1,
        writes: t`右起第${place + 1}位 | Position ${place + 1} from the right`,
        nudge: t`0也占着位置。 | Zeros take up places too.`,
        pointer: t`先在${whole}右起四位处画一条分级线。 | First mark off the last group of ${whole}.`,
      },
      {
        ask,
        nudge: t`这一位的计数单位是什么？ | What does that place count?`,
        pointer: t`个、十、百、千……数到第${place + 1}个。 | Ones, tens, hundreds: go on to position ${place + 1}.`,
      },
    ],
    solvedFigure: placeChart(whole),
    explanation: t`${digit}在${placeName(place)}上，表示${inPlace(digit, place)}。 | The ${digit} is in the ${placeName(place)} place, so it is worth ${inPlace(digit, place)}.`,
  };
});

const schoolRadio = story('school-radio', (recipe) => {
  const [whole, child] = [large(recipe), recipe.random.pick(CHILDREN)];
  return {
    ...readingLarge(whole),
    prompt: sentences(
      t`${child}在校园广播里播新闻。 | ${child} reads the news on school radio.`,
      inTheNews(whole, whole),
      t`这个数该怎么读？ | How should ${child.he} say the number?`,
    ),
  };
});

export const largeNumbers: MathsPoint = {
  id: 'large-numbers',
  name: t`亿以内数的认识 | Numbers to a hundred million`,
  grade: 4,
  theme: 'numbersAndOperations',
  competencies: ['numberSense', 'symbolAwareness'],
  prerequisites: ['numbers-to-10000'],
  focuses: ['units', 'place-value', 'reading', 'writing'],
  keyTerms: ['十万', '百万', '千万', '万级', '只读一个零', 'million'],
  bigIdea: t`万、十万、百万、千万仍是满十进一。四位分一级，万级照个级那样读，再加“万”字。 | Big units still go up in tens. Chinese groups digits in fours, and reads each group in the same way.`,
  commonQuestions: [
    faq(
      t`数位和计数单位有什么不同？ | How is a place different from a unit?`,
      '数位, 计数单位, place, unit',
      t`数位是数字站的位置，如万位；计数单位是它数的东西，如万。 | A place is where a digit stands. Its unit is what that digit counts.`,
    ),
    faq(
      t`哪些0不用读？ | Which zeros are silent?`,
      '不用读, 不读, 读零, silent, zeros',
      t`每级末尾的0不读；其他地方的0，连着几个都只读一个。 | In Chinese, zeros that end a group are silent. Any other run of zeros is said just once.`,
    ),
  ],
  explainBack: IN_GROUPS,
  misconceptions: [miscountsZeros, readsEveryZero, swapsPlaces, bundleAsOne],
  generators: [
    ...allFor(['units'], explainedBy(TEN_OF_THE_LAST, unitsInside), explainedBy(TEN_OF_THE_LAST, bankNotes), nextUnit),
    ...allFor(['place-value'], skill('from-units', fromUnits), digitInNews, findError('check-composing', fromUnits)),
    ...allFor(['reading'], skill('say-it', sayLarge(large)), schoolRadio, findError('check-reading', sayLarge(large))),
    ...allFor(
      ['writing'],
      skill('write-it', writeLarge(large)),
      takeDownNews(large),
      findError('check-writing', writeLarge(large)),
    ),
  ],
};
