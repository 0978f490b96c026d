import { explainMethod, findError } from '@/content/maths/frames';
import {
  allFor,
  choice,
  faq,
  goodsAt,
  keyIdea,
  lit,
  signBetween,
  skill,
  story,
  t,
  trap,
  twoOf,
} from '@/content/maths/kit';
import type { MathsPoint, Misconception, Recipe, Sketch } from '@/content/maths/kit';
import { compare, giving } from '@/content/maths/methods';
import type { ExplainBack } from '@/shared/item';
import { decimalPlaces } from '@/shared/numbers';
import { decimalBetween, priceList } from './decimal-numbers';
import { ignoresDecimalPlace } from './decimal-places';
import { longestTimeWins, putInOrder, RANKING_BACK, smudgedDigit, sportsDay, threeOf } from './ranking';

const dropsInnerZero: Misconception = {
  id: 'drops-inner-decimal-zero',
  name: t`把不在末尾的0也去掉 | Drops a zero that is not at the end`,
  errorType: 'concept',
  ask: t`去掉这些0以后，其他数字还在原来的数位上吗？ | Without those zeros, are the other digits still in their places?`,
  habit: t`见0就去；只有小数末尾的0才能去掉。 | Any zero is dropped. Only zeros at the end of the decimal part may go.`,
};

const ZEROS_BACK: ExplainBack = {
  ask: t`哪些0可以添上或去掉？为什么？ | Which zeros can be added or dropped, and why?`,
  keyIdeas: [
    keyIdea(
      t`只有小数末尾的0，因为其他数字的数位不变。 | Only zeros at the end of a decimal, because no other digit changes place.`,
      '末尾, 最后, 数位, end, last, place',
      t`去掉中间的0，会发生什么？ | What happens if you drop a zero in the middle?`,
    ),
  ],
  weakReason: t`0表示没有，所以都能去掉。 | Zero is nothing, so every zero can go.`,
};

const spareZeros = skill('spare-zeros', ({ random, level }) => {
  const [a, b] = [random.int(1, 9), random.int(1, 9)];
  const short = random.pick(
    level([`0.${a}`, `${a}.0${b}`], [`${a}0.${b}`, `0.0${a}`, `${a}.0${b}`], [`${a}0.0${b}`, `${a}00.${b}`]),
  );
  const spare = random.int(1, 3 - decimalPlaces(short));
  const long = short + '0'.repeat(spare);
  const bare = short.replace(/(?<=.)0/g, '');
  const trial = bare === short ? `0.0${a}` : bare;
  return {
    prompt: t`不改变大小，${long}里最多可以去掉几个0？
      | At most how many zeros can be dropped from ${long} without changing its value?`,
    figure: { kind: 'placeValue', value: long },
    answer: spare,
    traps: [trap(dropsInnerZero, long.split('0').length - 1)],
    explainBack: ZEROS_BACK,
    steps: [
      {
        ask: t`先试一试：${long} ○ ${trial} | Try this first: ${long} ○ ${trial}`,
        answer: signBetween(long, trial),
        writes: `${long} ${signBetween(long, trial)} ${trial}`,
        traps: [trap(dropsInnerZero, '=')],
        nudge: t`不是0的数字，还在原来的数位上吗？ | Are the other digits still in the same places?`,
        pointer: t`把${trial}也放进数位表，从高位比起。 | Put ${trial} into the chart too, and compare from the left.`,
      },
      {
        ask: t`有几个0，去掉以后不影响别的数字？ | How many zeros can go without disturbing any other digit?`,
        writes: `${long} = ${short}`,
        nudge: t`哪些0在给别的数字占位？ | Which zeros are holding places for other digits?`,
        pointer: lit(
          t`从最右边看起，遇到不是0的数字就停。 | Start from the far right, and stop at the first digit that is not 0.`,
          `place:-${decimalPlaces(long)}`,
        ),
      },
    ],
    explanation: t`只有小数末尾的${spare}个0可以去掉，${long} = ${short}。其余的0要占位。
      | Only the ${spare} zero(s) at the end can go: ${long} = ${short}. Any other zero holds a place.`,
  };
});

const priceTag = story('price-tag', ({ random, level }) => {
  const [yuan, jiao] = [random.int(2, level(9, 15, 40)), random.int(1, 9)];
  const [price, goods] = [`${yuan}.${jiao}`, goodsAt(random, yuan)];
  return {
    prompt: t`一${goods.measure}${goods}卖${price}元。超市的价签都要写成两位小数，应该写哪个？
      | A(n) ${goods.one} costs ${price} yuan. The shop writes every price with two decimal places. What should the tag say?`,
    figure: priceList([goods, price]),
    answer: choice(
      `${price}0`,
      trap(ignoresDecimalPlace, `${yuan}.0${jiao}`),
      trap(ignoresDecimalPlace, `${yuan}0.${jiao}0`),
    ),
    explainBack: ZEROS_BACK,
    steps: [
      {
        ask: t`零头是${jiao}角，也就是多少分？ | The odd ${jiao} jiao is how many fen?`,
        ...giving(`${jiao} × 10`, 'fen'),
        nudge: t`1角能换几分？ | How many fen make 1 jiao?`,
        pointer: t`把${jiao}角一角一角地换成分。 | Change each of the ${jiao} jiao into fen.`,
      },
      {
        ask: t`价钱不能变，价签上写哪个？ | The price must not change. What goes on the tag?`,
        writes: `${price} = ${price}0`,
        nudge: t`0添在哪里，原来的数字才不挪位置？ | Where can a 0 go without moving any digit?`,
        pointer: t`把每个选项说成几元几角几分。 | Say each option in yuan, jiao and fen.`,
      },
    ],
    explanation: t`${jiao}角就是${jiao * 10}分。在小数末尾添0，大小不变：${price} = ${price}0。
      | ${jiao} jiao is ${jiao * 10} fen. A zero at the end of a decimal changes nothing: ${price} = ${price}0.`,
  };
});

const whyEqual = explainMethod('why-equal', ({ random }) => {
  const tenths = random.int(2, 9);
  return {
    scene: t`0.${tenths}和0.${tenths}0一样大。 | 0.${tenths} and 0.${tenths}0 are equal.`,
    figure: { kind: 'hundredGrid', shaded: tenths * 10 },
    right: t`每个0.1都正好是十个0.01 | Each 0.1 is exactly ten lots of 0.01`,
    wrong: [
      trap(dropsInnerZero, t`0表示没有，写在哪里都一样 | Zero is nothing, wherever it stands`),
      t`任何数的末尾添0，大小都不变 | A zero on the end never changes any number`,
    ],
    steps: [
      {
        ask: t`整张图是1，涂色的是0.${tenths}。它里面有多少个0.01？
          | The grid is 1, and 0.${tenths} is shaded. How many lots of 0.01 is that?`,
        ...giving(`${tenths} × 10`),
        nudge: t`图里的什么表示0.01？ | What shows 0.01 in the picture?`,
        pointer: lit(t`一列一列地数小格。 | Count the cells a column at a time.`, 'shaded'),
      },
    ],
    pointer: t`用${tenths}和${tenths}0，或者0.${tenths}和0.0${tenths}，检验每句话。
      | Test each claim on ${tenths} and ${tenths}0, or on 0.${tenths} and 0.0${tenths}.`,
    explanation: t`同一块涂色部分，按列数是${tenths}个0.1，按格数是${tenths}0个0.01。单位变了，大小没变。
      | The same shading is ${tenths} tenths by columns and ${tenths}0 hundredths by cells. The unit changes, but the value does not.`,
  };
});

function twoDecimals({ random, level }: Recipe): Sketch {
  const short = decimalBetween(random, 0.3, 9, level(1, 1, 2));
  return compare(...twoOf(random, [short, decimalBetween(random, +short - 0.2, +short + 0.08, level(2, 3, 3))]));
}

const threeDecimals = skill('three-decimals', ({ random, level }) => {
  const from = random.int(1, 60) / 10;
  return putInOrder(
    threeOf(random, (index) => decimalBetween(random, from, from + 0.3, Math.min(index + 1, level(2, 3, 3)))),
    t`把这些小数从小到大排列。 | Put these decimals in order, smallest first.`,
  );
});

const results = story('results', ({ random }) => {
  const isRace = random.chance(0.5);
  return sportsDay(
    random,
    threeOf(random, (index) => decimalBetween(random, isRace ? 8.7 : 1.3, isRace ? 9.4 : 1.7, index > 0 ? 2 : 1)),
    isRace,
  );
});

export const comparingDecimals: MathsPoint = {
  id: 'comparing-decimals',
  name: t`小数的性质和大小比较 | Equal decimals and comparing decimals`,
  grade: 4,
  theme: 'numbersAndOperations',
  competencies: ['numberSense', 'reasoning'],
  prerequisites: ['meaning-of-decimals'],
  focuses: ['trailing-zeros', 'comparing'],
  keyTerms: ['小数的性质', '不改变数的大小', '小数的末尾', '小数的大小', 'compare the decimals'],
  misconceptions: [dropsInnerZero, ignoresDecimalPlace, longestTimeWins],
  bigIdea: t`小数的大小看数位，不看位数多少。末尾添上或去掉0，大小不变。
    | A decimal’s size depends on its places, not its length. Zeros at its end change nothing.`,
  commonQuestions: [
    faq(
      t`位数多的小数更大吗？ | Is a longer decimal bigger?`,
      '位数多, 更长, longer, more digits',
      t`不一定。越往右的数位越小，要从高位一位一位地比。
        | Not always. The places get smaller to the right, so compare from the left, a place at a time.`,
    ),
    faq(
      t`整数末尾的0也能去掉吗？ | Can I drop the end zero of a whole number too?`,
      '整数, whole number',
      t`不能。去掉以后，其他数字的数位都变了。 | No. All the other digits would change places.`,
    ),
  ],
  explainBack: RANKING_BACK,
  generators: [
    ...allFor(['trailing-zeros'], spareZeros, priceTag, whyEqual),
    ...allFor(
      ['comparing'],
      skill('two-decimals', twoDecimals),
      threeDecimals,
      results,
      smudgedDigit(2),
      findError('check-a-friend', twoDecimals),
    ),
  ],
};
