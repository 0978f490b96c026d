import { findError, meaningOfStep } from '@/content/maths/frames';
import {
  allFor,
  CHILDREN,
  choice,
  count,
  faq,
  inForm,
  inPlace,
  intWhere,
  keyIdea,
  listOf,
  lit,
  newType,
  nth,
  oneOf,
  onlyFor,
  placeName,
  show,
  skill,
  story,
  t,
  trap,
} from '@/content/maths/kit';
import type {
  Counted,
  Figure,
  MathsPoint,
  Misconception,
  Random,
  Recipe,
  Sketch,
  StepSketch,
  Working,
} from '@/content/maths/kit';
import { giving, onBoard, rateStep, solvedBy } from '@/content/maths/methods';
import { fractionStrip } from '@/content/maths/points/fractions/proper-fractions';
import { chineseNumeral, englishNumeral } from '@/shared/speech';
import { ignoresDecimalPlace, readDot } from './decimal-places';

const readsAsWhole: Misconception = {
  id: 'reads-decimal-part-as-whole',
  name: t`小数部分按整数读 | Reads the decimal part as a whole number`,
  errorType: 'notation',
  ask: t`小数点右边能像整数那样读吗？每个数字都读到了吗？
    | Is the part after the point read like a whole number? Is every digit said?`,
  habit: t`把小数部分读成几十几；小数部分要依次读出每个数字，0也要读。 | The decimal part is read as a whole number. Each of its digits is read in turn, zeros too.`,
};

function fromFraction(top: number, places: number, counted?: Counted): Working {
  const bottom = 10 ** places;
  const value = show(top / bottom);
  return {
    answer: inForm('decimal', value, counted),
    routes: [`${top}/${bottom}`],
    traps: [trap(ignoresDecimalPlace, `0.${top}`), trap(ignoresDecimalPlace, top / bottom / 10)],
    steps: [
      {
        ask: t`把1平均分成${bottom}份，一份写成小数是多少？ | Cut 1 into ${bottom} equal parts. What is each part as a decimal?`,
        answer: inForm('decimal', 1 / bottom),
        writes: `1/${bottom} = ${1 / bottom}`,
        nudge: t`每多平均分成十份一次，就往右多用一个数位。 | Each time you cut into ten again, you use the next place to the right.`,
        pointer: t`分母${bottom}里有几个0，就是几位小数。 | There are as many decimal places as zeros in ${bottom}.`,
      },
      {
        ask: t`这样的${top}份，写成小数是多少？ | What are ${top} such parts as a decimal?`,
        writes: `${top}/${bottom} = ${value}`,
        nudge: t`最后一个数字要落在哪一位上？ | In which place must the last digit land?`,
        pointer: t`让${top}的末位落在${placeName(-places)}上，空位用0补。
          | End ${top} in the ${placeName(-places)} place, and fill any gaps with 0.`,
      },
    ],
    explanation: t`${top}/${bottom}是${top}个${1 / bottom}，写成${places}位小数是${value}。
      | ${top}/${bottom} is ${top} lots of ${1 / bottom}. With ${places} decimal place(s), that is ${value}.`,
  };
}

const partsTaken = (random: Random, places: number) =>
  intWhere(random, 2, 10 ** random.int(Math.max(1, places - 1), places) - 1, (top) => top % 10 > 0);

const asDecimal = skill('as-decimal', ({ random, level }) => {
  const places = level(random.int(1, 2), 2, 3);
  const top = partsTaken(random, places);
  const figures: (Figure | undefined)[] = [fractionStrip(10, top), { kind: 'hundredGrid', shaded: top }];
  return {
    ...fromFraction(top, places),
    figure: figures[places - 1],
    prompt: t`把${top}/${10 ** places}写成小数。 | Write ${top}/${10 ** places} as a decimal.`,
  };
});

const zoomIn = skill('zoom-in', ({ random, level }) =>
  readDot(
    level(random.int(1, 8) / 10, random.int(11, 48) / 10, random.int(101, 348) / 100),
    level(0.01, 0.01, 0.001),
    random.int(2, 9),
  ),
);

const seedling = story('seedling', ({ random, level }) => {
  const places = level(1, 2, 3);
  const [top, unit, child] = [partsTaken(random, places), level('dm', 'cm', 'mm'), random.pick(CHILDREN)];
  const working = fromFraction(top, places, 'm');
  return {
    ...working,
    steps: [rateStep('m', unit), ...working.steps],
    prompt: t`${child}种的豆苗长到了${count(top, unit)}。用小数表示是多少米？
      | ${child}’s bean plant has grown to ${count(top, unit)}. How many metres is that, as a decimal?`,
  };
});

const shadeGrid = newType('handsOn', 'shade-grid', ({ random, level }) => {
  const [tenths, hundredths] = [
    random.int(2, 5),
    intWhere(random, level(2, 2, 11), level(6, 9, 16), (cells) => cells !== 10),
  ];
  return {
    prompt: t`整张图表示1。涂出${tenths}个0.1和${hundredths}个0.01，合起来是哪个小数？
      | The grid is 1. Shade ${tenths} lots of 0.1 and ${hundredths} lots of 0.01. Which decimal do they make?`,
    figure: { kind: 'hundredGrid', shaded: 0, reports: 'decimal' },
    ...solvedBy([`${tenths} × 0.1 + ${hundredths} × 0.01`]),
    traps: [
      trap(ignoresDecimalPlace, (tenths + hundredths) / 100),
      trap(ignoresDecimalPlace, `0.${tenths}${hundredths}`),
    ],
    steps: [
      {
        ask: t`${tenths}个0.1要涂多少小格？ | How many cells do ${tenths} lots of 0.1 cover?`,
        ...giving(`${tenths} × 10`),
        nudge: t`0.1是整张图的几分之几？ | What fraction of the grid is 0.1?`,
        pointer: lit(t`这样的一列就是0.1。 | A column like this is 0.1.`, 'column:0'),
      },
      {
        ask: t`把两部分都涂出来，是哪个小数？ | Shade both parts. Which decimal is it?`,
        handsOn: true,
        writes: t`${tenths * 10 + hundredths}个0.01是${(tenths * 10 + hundredths) / 100}
          | ${tenths * 10 + hundredths} hundredths make ${(tenths * 10 + hundredths) / 100}`,
        nudge: t`每一小格是0.01。 | Each cell is 0.01.`,
        pointer: t`先涂${tenths}列，再涂${hundredths}小格。 | Shade ${tenths} columns, then ${hundredths} more cells.`,
      },
    ],
    explanation: t`${tenths}个0.1就是${tenths * 10}个0.01，再添${hundredths}个，是${(tenths * 10 + hundredths) / 100}。
      | ${tenths} tenths are ${tenths * 10} hundredths. With ${hundredths} more, that is ${(tenths * 10 + hundredths) / 100}.`,
  };
});

/** Its digits all differ. From the second level on, a 0 holds one of its places. */
function withPlaces({ random, level }: Recipe) {
  const places = level(2, 2, 3);
  const empty = level(-1, 1, random.int(1, 2));
  const digits = random
    .sample([1, 2, 3, 4, 5, 6, 7, 8, 9], places + 1)
    .map((digit, index) => (index === empty ? 0 : digit));
  const parts = digits.flatMap((digit, index) => (digit > 0 ? inPlace(digit, -index || 0) : []));
  return {
    places,
    digits,
    parts,
    whole: nth(digits, 0),
    last: nth(digits, -1),
    tail: digits.slice(1).join(''),
    value: `${nth(digits, 0)}.${digits.slice(1).join('')}`,
  };
}

type Placed = ReturnType<typeof withPlaces>;

const lastPlaceStep = ({ places, last }: Placed): StepSketch => ({
  ask: t`数字${last}应在哪一位上？ | In which place does the digit ${last} belong?`,
  answer: oneOf([-1, -2, -3].map(placeName), placeName(-places)),
  nudge: t`从小数点往右，数位是按什么顺序排的？ | In what order do the places come after the point?`,
  pointer: t`每往右一位，计数单位就是前一位的十分之一。 | Each place is worth ten times less than the place before it.`,
});

function composed(number: Placed): Working {
  const { value, whole, tail, parts } = number;
  return {
    answer: value,
    traps: [
      trap(ignoresDecimalPlace, `${whole}.${tail.replace('0', '')}`),
      trap(ignoresDecimalPlace, `${whole}.0${tail}`),
    ],
    steps: [
      lastPlaceStep(number),
      {
        ask: t`把每个数字放到它的数位上，这个数是多少？ | Put every digit in its place. What is the number?`,
        writes: t`写作${value} | It is written ${value}`,
        nudge: t`有没有哪一位上一个单位也没有？ | Is there a place with nothing in it?`,
        pointer: t`先写整数部分和小数点，再一位一位往右写，空位写0。
          | Write the whole part and the point, then each place in turn, with 0 for an empty place.`,
      },
    ],
    solvedFigure: { kind: 'placeValue', value },
    explanation: t`${listOf(parts)}合起来，写作${value}。 | ${listOf(parts)} together are written ${value}.`,
  };
}

const compose = skill('compose', (recipe) => {
  const number = withPlaces(recipe);
  return {
    ...composed(number),
    prompt: t`由${listOf(number.parts)}组成的数是多少？ | Which number is made of ${listOf(number.parts)}?`,
  };
});

const abacus = story('abacus', (recipe) => {
  const [number, child] = [withPlaces(recipe), recipe.random.pick(CHILDREN)];
  return {
    ...composed(number),
    figure: { kind: 'placeValue', value: number.value, beads: true },
    prompt: t`${child}把一个西瓜的千克数拨在了计数器上。这个数是多少？
      | ${child} shows a melon’s mass in kilograms on a bead frame. What is the number?`,
  };
});

const digitValue = meaningOfStep('digit-value', (recipe) => {
  const number = withPlaces(recipe);
  const { value, last, places } = number;
  return {
    scene: t`快递单上写着，包裹重${value}千克。 | The label on a parcel says ${value} kg.`,
    nudge: t`数字说有几个，数位说是什么单位。 | The digit tells how many, and its place tells of what.`,
    subject: t`“${last}” | the digit ${last}`,
    figure: onBoard(value),
    right: inPlace(last, -places),
    wrong: [0, -1, -2, -3].map((place) => trap(ignoresDecimalPlace, inPlace(last, place))),
    steps: [lastPlaceStep(number)],
    pointer: t`这一位的计数单位是什么？ | What unit does that place count?`,
    explanation: t`${last}在${placeName(-places)}上，表示${inPlace(last, -places)}。
      | The ${last} is in the ${placeName(-places)} place, so it stands for ${inPlace(last, -places)}.`,
  };
});

const inWords = (whole: number, after: number[]) =>
  t`${chineseNumeral(whole)}点${after.map((part) => chineseNumeral(part)).join('')} | ${englishNumeral(whole)} point ${after.map((part) => englishNumeral(part)).join(' ')}`;

function readAloud(recipe: Recipe): Sketch {
  const { digits, tail } = withPlaces(recipe);
  const [whole, after] = [recipe.random.int(11, 48), digits.slice(1)];
  const prompt = t`${whole}.${tail}读作什么？ | How do you read ${whole}.${tail}?`;
  return {
    prompt,
    figure: { kind: 'placeValue', value: `${whole}.${tail}` },
    answer: choice(
      inWords(whole, after),
      trap(readsAsWhole, inWords(whole, [+tail])),
      inWords(whole, [...after].reverse()),
      trap(ignoresDecimalPlace, inWords(Math.floor(whole / 10), [whole % 10, ...after])),
    ),
    steps: [
      {
        ask: t`小数点右边的部分该怎样读？ | How is the part after the point read?`,
        answer: choice(
          t`依次读出每个数字 | Every digit in turn`,
          trap(readsAsWhole, t`和整数的读法一样 | Like a whole number`),
          t`只读不是0的数字 | Only the digits that are not 0`,
        ),
        nudge: t`听的人要能把每一位都写对。 | A listener must be able to write each place correctly.`,
        pointer: lit(t`这几位表示的是几十、几百吗？ | Do these places count tens or hundreds?`, 'place:-1', 'place:-2'),
      },
      {
        ask: prompt,
        nudge: t`整数部分还是按整数来读。 | The whole part is still read as a whole number.`,
        pointer: t`先读${whole}，再读“点”，然后指着数字往右读。 | Say ${whole}, then “point”, then follow the digits to the right.`,
      },
    ],
    explanation: t`整数部分按整数读，小数部分依次读出每个数字：${inWords(whole, after)}。
      | Read the whole part as usual, then each digit in turn: ${inWords(whole, after)}.`,
  };
}

const broadcast = story('broadcast', (recipe) => {
  const number = withPlaces(recipe);
  return {
    ...composed(number),
    prompt: t`广播里说：“新建的大桥全长${inWords(number.whole, number.digits.slice(1))}千米。”这个数写作多少？
      | The radio says that a new bridge is ${inWords(number.whole, number.digits.slice(1))} kilometres long. Write that in digits.`,
  };
});

export const meaningOfDecimals: MathsPoint = {
  id: 'meaning-of-decimals',
  name: t`小数的意义 | What a decimal means`,
  grade: 4,
  theme: 'numbersAndOperations',
  competencies: ['numberSense', 'geometricIntuition'],
  prerequisites: ['meeting-decimals', 'simple-fractions'],
  focuses: ['fractions', 'place-value', 'read-write'],
  keyTerms: ['小数的意义', '十分位', '百分位', '千分位', '个0.1', '个0.01', 'hundredths'],
  bigIdea: t`一位、两位、三位小数，分别表示十分之几、百分之几、千分之几。相邻数位的进率都是10。
    | The places after the point count tenths, hundredths and thousandths. Each place is worth 10 of the next.`,
  commonQuestions: [
    faq(
      t`小数里的0可以不写吗？ | Can I leave out a zero in a decimal?`,
      '不写, 0可以, 占位, zero, leave out',
      t`中间的0不能少。它占着数位，去掉以后，后面的数字就站错位了。
        | Not a zero in the middle. It holds a place, and without it the later digits would shift.`,
    ),
    faq(
      t`十位和十分位有什么不同？ | How are tens and tenths different?`,
      '十位, 不同, tens, different',
      t`十位在小数点左边，表示几个十；十分位在右边，表示把一平均分成十份后的几份。
        | Tens stand left of the point and count tens. Tenths stand right of it and count parts of a whole cut into ten.`,
    ),
  ],
  explainBack: {
    ask: t`你怎么知道每个数字该在哪一位？ | How did you know where each digit belongs?`,
    keyIdeas: [
      keyIdea(
        t`小数点右边依次是十分位、百分位、千分位。 | After the point come tenths, hundredths and thousandths.`,
        '十分, 百分, 千分, 0.1, 0.01, 依次, tenth, hundredth, thousandth',
        t`小数点右边第一位表示什么？第二位呢？ | What does the first place after the point count? And the second?`,
      ),
    ],
    weakReason: t`把数字都写在小数点后面就行。 | I just put the digits after the point.`,
  },
  misconceptions: [readsAsWhole, ignoresDecimalPlace],
  generators: [
    ...allFor(['fractions'], asDecimal, zoomIn, seedling),
    onlyFor(['fractions', 'place-value'], shadeGrid),
    ...allFor(['place-value'], compose, abacus, digitValue),
    ...allFor(['read-write'], skill('read-aloud', readAloud), broadcast, findError('check-a-friend', readAloud)),
  ],
};
