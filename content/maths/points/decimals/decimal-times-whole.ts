import { findError } from '@/content/maths/frames';
import {
  allFor,
  calc,
  CHILDREN,
  faq,
  goodsAt,
  intWhere,
  keyIdea,
  lit,
  newType,
  nth,
  show,
  skill,
  story,
  t,
} from '@/content/maths/kit';
import type { Counted, MathsPoint, Recipe, Sketch, Working } from '@/content/maths/kit';
import { calculate, decimalProduct, giving, over, portionBar, solvedBy, wordProblem } from '@/content/maths/methods';
import { decimalPlaces } from '@/shared/numbers';
import { decimalBetween, IN_COLUMNS, placeThePoint } from './decimal-numbers';

const small = ({ random, level }: Recipe): [string, number] => [
  decimalBetween(random, 0.2, level(0.5, 0.9, 0.9)),
  random.int(level(2, 3, 5), level(5, 7, 9)),
];

function byUnits(decimal: string, times: number, counted?: Counted): Working {
  const unit = show(0.1 ** decimalPlaces(decimal));
  const units = Number(calc(`${decimal} ÷ ${unit}`));
  const sum = `${decimal} × ${times}`;
  return {
    figure: portionBar(over(1, times), '?', decimal),
    ...solvedBy([sum, `${units} × ${times} × ${unit}`], counted),
    steps: [
      {
        ask: t`${times}个${decimal}里，一共有多少个${unit}？ | How many lots of ${unit} are in ${times} lots of ${decimal}?`,
        ...giving(`${units} × ${times}`),
        nudge: t`一个${decimal}里有几个${unit}？ | How many lots of ${unit} are in a single ${decimal}?`,
        pointer: lit(
          t`每段是${units}个${unit}，一共${times}段。 | Each piece is ${units} lots of ${unit}, and there are ${times} pieces.`,
          'segment:0,0',
        ),
      },
      {
        ask: t`${units * times}个${unit}是多少？ | What do ${units * times} lots of ${unit} make?`,
        sum,
        nudge: t`满十个，就要向前一位进一。 | Every ten of them carry to the next place.`,
        pointer: t`把${unit}元想成1${unit === '0.1' ? '角' : '分'}，这些钱是多少元？
          | Think of ${unit} yuan as 1 ${unit === '0.1' ? 'jiao' : 'fen'}. How many yuan is it all?`,
      },
    ],
    explanation: t`${decimal}是${units}个${unit}，乘${times}得${units * times}个${unit}，所以${sum} = ${calc(sum)}。
      | ${decimal} is ${units} lots of ${unit}. Times ${times}, that is ${units * times} lots, so ${sum} = ${calc(sum)}.`,
  };
}

const countUnits = skill('count-units', (recipe) => {
  const [decimal, times] = small(recipe);
  return calculate(byUnits(recipe.random.chance(recipe.level(0, 0.3, 0.6)) ? calc(`${decimal} ÷ 10`) : decimal, times));
});

const stickers = story('stickers', (recipe) => {
  const [price, many] = small(recipe);
  const [child, goods] = [recipe.random.pick(CHILDREN), goodsAt(recipe.random, +price)];
  return {
    ...byUnits(price, many, 'yuan'),
    prompt: t`每${goods.measure}${goods}${price}元，${child}买${many}${goods.measure}，要付多少元？
      | ${goods} cost ${price} yuan each, and ${child} buys ${many}. How many yuan does ${child.he} pay?`,
  };
});

const shadeLots = newType('handsOn', 'shade-lots', ({ random, level }) => {
  const [cells, times] = [random.int(3, level(6, 8, 9)), random.int(3, level(4, 6, 8))];
  const decimal = show(cells / 100);
  const working = byUnits(decimal, times);
  return {
    ...working,
    figure: { kind: 'hundredGrid', shaded: 0, reports: 'decimal' },
    prompt: t`整张百格图表示1。涂出${times}个${decimal}，一共是多少？
      | The hundred grid is 1. Shade ${times} lots of ${decimal}. How much is that?`,
    steps: [
      {
        ...nth(working.steps, 0),
        pointer: t`每次涂${cells}小格，要涂${times}次。 | Shade ${cells} cells each time, ${times} times over.`,
      },
      {
        ...nth(working.steps, 1),
        handsOn: true,
        ask: t`把这些小格涂出来，看看是哪个小数。 | Shade those cells, and see which decimal they make.`,
      },
    ],
  };
});

const larger = ({ random, level }: Recipe): [string, number] => [
  decimalBetween(random, 1.2, 9.8, level(1, 2, 2)),
  level(
    random.int(3, 9),
    random.int(3, 9),
    intWhere(random, 12, 36, (n) => n % 10 > 0),
  ),
];

function column(recipe: Recipe): Sketch {
  const [decimal, times] = larger(recipe);
  return calculate(decimalProduct(decimal, `${times}`), IN_COLUMNS);
}

const commute = story('commute', (recipe) => {
  const [distance, days] = larger(recipe);
  return wordProblem(decimalProduct(distance, `${days}`), {
    counted: 'km',
    prompt: t`爸爸每天晨跑${distance}千米，坚持了${days}天。他一共跑了多少千米？
      | Dad runs ${distance} km every morning for ${days} days. How many kilometres does he run in all?`,
    nudge: t`每天跑的一样多，怎样求总数最快？ | Each day is the same. What is the quickest way to the total?`,
    pointer: t`同一个数要连加${days}次，可以怎样简便地写？ | The same number is added ${days} times over. How can you write that briefly?`,
    because: t`求${days}个${distance}，用乘法。 | For ${days} lots of ${distance}, multiply.`,
  });
});

const estimate = placeThePoint((recipe) => {
  const [decimal, times] = larger(recipe);
  return { sum: `${decimal} × ${times}`, rounded: `${Math.round(+decimal)} × ${times}` };
});

export const decimalTimesWhole: MathsPoint = {
  id: 'decimal-times-whole',
  name: t`小数乘整数 | A decimal times a whole number`,
  grade: 5,
  theme: 'numbersAndOperations',
  competencies: ['calculation', 'numberSense'],
  prerequisites: ['meaning-of-decimals', 'column-multiplication'],
  focuses: ['meaning', 'column'],
  keyTerms: ['小数乘整数', 'decimal by a whole number'],
  bigIdea: t`小数乘整数，先算有多少个0.1或0.01，再点上小数点。
    | To multiply a decimal by a whole number, count the tenths or hundredths first, then put in the point.`,
  commonQuestions: [
    faq(
      t`为什么可以先当整数算？ | Why can I treat it as a whole number first?`,
      '整数, 不看小数点, whole number, ignore',
      t`这时算的是有多少个计数单位，点上小数点，就换回原来的单位了。
        | You are counting tenths or hundredths. Putting the point back returns to the first unit.`,
    ),
    faq(
      t`积末尾的0能去掉吗？ | Can I drop a zero at the end?`,
      '末尾, 去掉, zero, drop',
      t`要先点好小数点，再去掉小数部分末尾的0。 | Place the point first. Then zeros at the end of the decimal part can go.`,
    ),
  ],
  explainBack: {
    ask: t`你怎么知道积的小数点点在哪里？ | How did you know where the point goes in the product?`,
    keyIdeas: [
      keyIdea(
        t`算出的是几个0.1或0.01，因数有几位小数，积就点几位。
          | I counted tenths or hundredths, so the product has as many places as the factor.`,
        '几位, 位数, 0.1, 0.01, 一位, 两位, tenths, hundredths, places',
        t`按整数算出的数，数的是什么单位？ | What unit does the whole-number product count?`,
      ),
    ],
    weakReason: t`点在第一个数字后面。 | It goes after the first digit.`,
  },
  generators: [
    ...allFor(['meaning'], countUnits, stickers, shadeLots),
    ...allFor(['column'], skill('column', column), commute, estimate, findError('check-a-friend', column)),
  ],
};
