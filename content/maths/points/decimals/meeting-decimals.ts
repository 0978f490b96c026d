import { meaningOfStep } from '@/content/maths/frames';
import {
  allFor,
  CHILDREN,
  count,
  faq,
  goodsAt,
  inForm,
  intWhere,
  keyIdea,
  listOf,
  lit,
  newType,
  nth,
  oneOf,
  onlyFor,
  range,
  show,
  skill,
  story,
  t,
  trap,
  unitWord,
} from '@/content/maths/kit';
import type { Figure, MathsPoint, Recipe, Working } from '@/content/maths/kit';
import { inBoth } from '@/content/maths/kit/text';
import { shapesOf } from '@/content/maths/points/fractions/shaded-parts';
import { tenSteps } from './decimal-numbers';
import { gapStep, ignoresDecimalPlace, readDot } from './decimal-places';

const MONEY = ['yuan', 'jiao', 'fen'] as const;
const LENGTH = ['m', 'dm', 'cm'] as const;

/** An amount in a unit, its tenths and its hundredths, such as 3元1角5分. */
function mixedAmount({ random, level, focus }: Recipe, wholes: [least: number, most: number] = [0, 4]) {
  const units = focus === 'length' ? LENGTH : MONEY;
  const hundredths = random.chance(level(0, 0.7, 1)) ? random.int(1, 8) : 0;
  const tenths =
    hundredths > 0 && random.chance(level(0, 0.1, 0.5))
      ? 0
      : intWhere(random, 1, wholes[1] === 1 ? 4 : 8, (digit) => digit !== hundredths);
  const whole = random.int(...wholes);
  const parts = [whole, tenths, hundredths].map((size, index) => ({ size, unit: nth(units, index) }));
  const words = inBoth((language) =>
    parts
      .filter(({ size }) => size > 0)
      .map(({ size, unit }) => count(size, unit)[language])
      .join(language === 'zh' ? '' : ' '),
  );
  const coins = parts.flatMap(({ size }, index) =>
    [...(size >= 5 ? [5] : []), ...range(size % 5).map(() => 1)].map((coin) => coin / 10 ** index),
  );
  const figure: Figure =
    units === MONEY
      ? { kind: 'money', pieces: coins }
      : { kind: 'table', rows: [units.map(unitWord), parts.map(({ size }) => size || '')] };
  return { units, whole, tenths, hundredths, words, figure, value: show(whole + tenths / 10 + hundredths / 100) };
}

function asDecimal({
  units: [big, middle, small],
  whole,
  tenths,
  hundredths,
  words,
  figure,
  value,
}: ReturnType<typeof mixedAmount>): Working {
  return {
    figure,
    answer: inForm('decimal', value, big),
    traps: [
      trap(ignoresDecimalPlace, tenths === 0 ? `${whole}.${hundredths}` : `${whole}.0${tenths}${hundredths || ''}`),
      whole === 0 && trap(ignoresDecimalPlace, +value * 10),
    ],
    steps: [
      {
        ask: t`小数点右边第一位，应该写几？ | Which digit goes just after the point?`,
        answer: tenths,
        writes: t`第一位表示${unitWord(middle)}，写${tenths} | The first place counts ${unitWord(middle)}: ${tenths}`,
        nudge: t`小数点左边写几${unitWord(big)}，右边第一位写什么？
          | Whole ${unitWord(big)} go before the point. What goes just after it?`,
        pointer: t`看看有几${unitWord(middle)}。没有的话，也要占住位置。
          | See how many ${unitWord(middle)} there are. Even an empty place must be held.`,
      },
      {
        ask: t`合起来，是多少${unitWord(big)}？ | Put it together. How many ${unitWord(big)} is it?`,
        writes: t`${words}是${count(value, big)} | ${words} is ${count(value, big)}`,
        nudge: t`小数点把整${unitWord(big)}和零头隔开。 | The point parts the whole ${unitWord(big)} from the rest.`,
        pointer: t`按${unitWord(big)}、小数点、${unitWord(middle)}、${unitWord(small)}的顺序写。
          | Write ${unitWord(big)}, the point, ${unitWord(middle)}, then any ${unitWord(small)}.`,
      },
    ],
    explanation: t`小数点左边是${unitWord(big)}，右边依次是${unitWord(middle)}和${unitWord(small)}。${words}就是${count(value, big)}。
      | Before the point come ${unitWord(big)}, and after it ${unitWord(middle)}, then ${unitWord(small)}. So ${words} is ${count(value, big)}.`,
  };
}

const writeIt = skill('write-it', (recipe) => {
  const given = mixedAmount(recipe);
  return {
    ...asDecimal(given),
    prompt: t`${given.words}，写成小数是多少${unitWord(given.units[0])}？
      | Write ${given.words} as a decimal, in ${unitWord(given.units[0])}.`,
  };
});

const priceTag = story('price-tag', (recipe) => {
  const [price, child] = [mixedAmount(recipe, [1, 6]), recipe.random.pick(CHILDREN)];
  const goods = goodsAt(recipe.random, +price.value);
  return {
    ...asDecimal(price),
    prompt: t`跳蚤市场上，${child}的${goods}卖${price.words}。价签上应该写多少元？
      | At the school fair, ${child} sells a(n) ${goods.one} for ${price.words}. How many yuan should the tag say?`,
  };
});

const sunflower = story('sunflower', (recipe) => {
  const [height, child] = [mixedAmount(recipe, [1, 1]), recipe.random.pick(CHILDREN)];
  return {
    ...asDecimal(height),
    prompt: t`${child}种的向日葵高${height.words}。记录表用米作单位，应该写多少？
      | ${child}’s sunflower is ${height.words} tall. The record is kept in metres. What should ${child.he} write?`,
  };
});

const whatDigitMeans = meaningOfStep('what-digit-means', ({ random, focus }) => {
  const units = focus === 'length' ? LENGTH : MONEY;
  const digits = random.sample([2, 3, 4, 5, 6, 7, 8, 9], 3);
  const place = random.int(1, 2);
  const [whole, digit] = [nth(digits, 0), nth(digits, place)];
  const value = `${whole}.${digits.slice(1).join('')}`;
  return {
    scene:
      focus === 'length'
        ? t`一根长绳长${value}米。 | A long rope measures ${value} m.`
        : t`一袋盐的价签上写着${value}元。 | A bag of salt is marked ${value} yuan.`,
    nudge: t`同一个数字，站的位置不同，表示的多少也不同。 | What a digit is worth depends on where it stands.`,
    subject: t`“${digit}” | the digit ${digit}`,
    figure: { kind: 'cards', groups: [{ cards: [count(value, units[0])] }] },
    right: count(digit, nth(units, place)),
    wrong: units.map((unit) => trap(ignoresDecimalPlace, count(digit, unit))),
    steps: [
      {
        ask: t`小数点左边的${whole}表示多少？ | What does the ${whole} before the point stand for?`,
        answer: oneOf(
          units.map((unit) => count(whole, unit)),
          count(whole, units[0]),
        ),
        nudge: t`这个小数是用什么作单位的？ | Which unit is this decimal written in?`,
        pointer: t`小数点左边的数，直接用后面写的单位。 | The number before the point takes the unit written after it.`,
      },
    ],
    pointer: t`每往右一位，单位就小一级。 | Each place to the right has the next smaller unit.`,
    explanation: t`从左往右，三个数字依次表示${listOf(digits.map((size, index) => count(size, nth(units, index))))}。
      | From left to right, the digits stand for ${listOf(digits.map((size, index) => count(size, nth(units, index))))}.`,
  };
});

const readLine = skill('read-line', ({ random, level }) =>
  readDot(level(0, random.int(1, 3), random.int(4, 9)), 0.1, random.int(2, 9)),
);

const chocolate = story('chocolate', ({ random, level }) => {
  const [bars, pieces, child] = [level(0, 1, 2), random.int(2, 9), random.pick(CHILDREN)];
  const value = `${bars}.${pieces}`;
  return {
    prompt: t`每条巧克力平均分成10块。${child}分给朋友们涂色的这些，是多少条？用小数表示。
      | Each chocolate bar has 10 equal pieces. ${child} gives friends the shaded pieces. How many bars is that, as a decimal?`,
    figure: shapesOf(
      ...range(bars + 1).map((bar) => ({ shape: 'bar' as const, parts: 10, shaded: bar < bars ? 10 : pieces })),
    ),
    answer: inForm('decimal', value),
    traps: [trap(ignoresDecimalPlace, bars * 10 + pieces), trap(ignoresDecimalPlace, `${bars}.0${pieces}`)],
    steps: [
      {
        ask: t`没涂满的那一条，涂色部分是它的几分之几？ | What fraction of the partly shaded bar is shaded?`,
        answer: `${pieces}/10`,
        writes: t`10份中的${pieces}份：${pieces}/10 | ${pieces} of 10 parts: ${pieces}/10`,
        nudge: t`一共分成几块？涂了几块？ | How many pieces does it have, and how many are shaded?`,
        pointer: lit(t`只数这一条里涂色的。 | Count the shaded pieces in this bar only.`, `shape:${bars}`),
      },
      {
        ask: t`所有涂色的合起来，用小数表示是多少条？ | As a decimal, how many bars is all the shading?`,
        writes: t`写成小数是${value} | As a decimal: ${value}`,
        nudge: t`十分之几，写在小数点右边第一位。 | Tenths go in the first place after the point.`,
        pointer: lit(
          t`涂满的条数写在小数点左边，没有就写0。 | Full bars go before the point. If there are none, write 0.`,
          'shaded',
        ),
      },
    ],
    explanation: t`${pieces}/10就是0.${pieces}，整条的有${bars}条，所以是${value}条。
      | ${pieces}/10 is 0.${pieces}. With ${bars} full bar(s), that makes ${value}.`,
  };
});

const findIt = newType('handsOn', 'find-it', ({ random, level }) => {
  const [to, back] = [random.int(1, level(2, 5, 9)), random.int(2, 4)];
  const value = show(to - back / 10);
  return {
    prompt: t`小兔从${to}往左跳了${back}小格。它停在哪个小数上？
      | The rabbit hops ${back} gaps to the left from ${to}. On which decimal does it stop?`,
    figure: tenSteps(to - 1, 0.1, [{ at: to, thing: 'rabbit' }]),
    answer: value,
    routes: [`${to} - 0.${back}`],
    traps: [trap(ignoresDecimalPlace, `${to - 1}.0${10 - back}`)],
    steps: [
      gapStep(to - 1, 0.1),
      {
        ask: t`把指针拖到小兔停下的地方。 | Drag the pin to where the rabbit stops.`,
        handsOn: true,
        writes: t`停在${value} | It stops at ${value}`,
        nudge: t`往左跳，数是变大还是变小？ | Going left, do the numbers grow or shrink?`,
        pointer: lit(
          t`找到位置以后，再从${to - 1}数过去。 | Find the spot, then count up to it from ${to - 1}.`,
          'tick:0',
        ),
      },
    ],
    explanation: t`它停在${to - 1}右边第${10 - back}格，每格0.1，所以是${value}。
      | It stops ${10 - back} gaps after ${to - 1}. Each gap is 0.1, so it is at ${value}.`,
  };
});

export const meetingDecimals: MathsPoint = {
  id: 'meeting-decimals',
  name: t`认识小数 | Meeting decimals`,
  grade: 3,
  theme: 'numbersAndOperations',
  competencies: ['numberSense', 'quantitySense'],
  prerequisites: ['renminbi'],
  focuses: ['money', 'length', 'tenths'],
  keyTerms: ['写成小数', '用小数表示', '认识小数', 'write as a decimal'],
  bigIdea: t`不够一个整单位的零头，可以写在小数点右边。把1平均分成10份，每份是0.1。
    | What falls short of a whole unit goes after the point. Cut 1 into 10 equal parts, and each is 0.1.`,
  commonQuestions: [
    faq(
      t`小数点有什么用？ | What is the point for?`,
      '小数点, 圆点, point, dot',
      t`它是分界线：左边是整的，右边是不够一个整的零头。
        | It is a boundary: wholes go on its left, and what is less than a whole on its right.`,
    ),
    faq(
      t`小数都很小吗？ | Are all decimals small?`,
      '很小, 都比, small',
      t`不一定。小数点左边的数很大，这个小数就很大。 | No. If the number before the point is big, so is the decimal.`,
    ),
  ],
  explainBack: {
    ask: t`小数点左边和右边的数，各表示什么？ | What do the digits before and after the point mean?`,
    keyIdeas: [
      keyIdea(
        t`左边是整的，右边是不够一个整的部分。 | Wholes go on the left, and parts of a whole on the right.`,
        '整, 不够, 元, 角, 分米, 十分之, whole, part, yuan, jiao, tenth',
        t`不够一个整单位的，写在哪一边？ | On which side do you write what is less than a whole?`,
      ),
    ],
    weakReason: t`小数点只是把数字隔开，写在哪里都行。 | The point just splits the digits, and can go anywhere.`,
  },
  misconceptions: [ignoresDecimalPlace],
  generators: [
    ...allFor(['money', 'length'], writeIt, whatDigitMeans),
    onlyFor(['money'], priceTag),
    onlyFor(['length'], sunflower),
    ...allFor(['tenths'], readLine, chocolate, findIt),
  ],
};
