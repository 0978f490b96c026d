import { findError, guessAndTest } from '@/content/maths/frames';
import { calc, count, faq, goodsAt, keyIdea, lit, skill, story, t, trap, whether } from '@/content/maths/kit';
import type { MathsPoint, Recipe, Sketch } from '@/content/maths/kit';
import { calculate, movePoint, onBoard, SAID, solvedBy, wordProblem } from '@/content/maths/methods';
import { movesPointWrongly } from '@/content/maths/misconceptions';
import { decimalBetween } from './decimal-numbers';

const power = ({ random, level }: Recipe) => random.pick(level([10, 100], [10, 100, 1000], [100, 1000]));

function shift(recipe: Recipe): Sketch {
  const { random, level } = recipe;
  const operator = random.pick(['×', '÷'] as const);
  const value = decimalBetween(random, level(1, 0.2, 0.1), level(60, 40, 9), operator === '×' ? random.int(1, 3) : 1);
  return { ...calculate(movePoint(value, operator, power(recipe))), figure: { kind: 'placeValue', value } };
}

const whatHappened = skill('what-happened', (recipe) => {
  const { random } = recipe;
  const [small, scale] = [decimalBetween(random, 0.02, 0.99, random.int(2, 3)), power(recipe)];
  const large = calc(`${small} × ${scale}`);
  const [from, sign, to] = random.chance(0.5) ? [small, '×', large] : [large, '÷', small];
  const places = Math.log10(scale);
  return {
    prompt: t`${from} ${sign} □ = ${to}，□里填几？ | ${from} ${sign} □ = ${to}. What goes in the box?`,
    ...solvedBy([`${large} ÷ ${small}`]),
    traps: [trap(movesPointWrongly, scale * 10), trap(movesPointWrongly, places)],
    steps: [
      {
        ask: t`从${from}到${to}，小数点移动了几位？ | From ${from} to ${to}, how many places has the point moved?`,
        figure: onBoard(`${from} → ${to}`),
        answer: places,
        writes: t`移动了${places}位 | It has moved ${places} place(s)`,
        nudge: t`盯住同一个数字，看它的数位怎样变。 | Follow a single digit, and see how its place changes.`,
        pointer: t`第一个不是0的数字，原来在哪一位？现在呢？ | Where was the first digit that is not 0, and where is it now?`,
      },
      {
        ask: t`那么□里填几？ | So what goes in the box?`,
        writes: `${from} ${sign} ${scale} = ${to}`,
        nudge: t`相邻两个数位之间是几倍的关系？ | How many times the next is each place worth?`,
        pointer: t`每移动一位，□里的数就多一个0。 | Each place moved puts another 0 in the missing number.`,
      },
    ],
    explanation: t`小数点移动了${places}位，所以${from} ${sign} ${scale} = ${to}。
      | The point has moved ${places} place(s), so ${from} ${sign} ${scale} = ${to}.`,
  };
});

const inBulk = story('in-bulk', (recipe) => {
  const { random } = recipe;
  const [each, many] = [decimalBetween(random, 0.15, 2.8, 2), power(recipe)];
  const [goods, all] = [goodsAt(random, +each), calc(`${each} × ${many}`)];
  const findsTotal = random.chance(0.5);
  return wordProblem(findsTotal ? movePoint(each, '×', many) : movePoint(all, '÷', many), {
    counted: 'yuan',
    prompt: findsTotal
      ? t`学校买${count(many, goods)}作奖品，每${goods.measure}${each}元。一共多少元？ | A school buys ${count(many, goods)} as prizes, at ${each} yuan each. How many yuan is that?`
      : t`学校买${count(many, goods)}作奖品，共花${all}元。每${goods.measure}多少元？ | A school pays ${all} yuan for ${count(many, goods)} as prizes. How many yuan is each?`,
    figure: {
      kind: 'table',
      rows: [
        [t`数量 | How many`, t`钱数/元 | Yuan`],
        [1, findsTotal ? each : '?'],
        [many, findsTotal ? '?' : all],
      ],
    },
    nudge: t`是知道一份求许多份，还是知道许多份求一份？ | Are we going from a single item to many, or from many to a single item?`,
    pointer: lit(t`数量怎样变，钱数就怎样变。 | The money changes in the same way as the number of items.`, 'column:0'),
    because: t`单价乘数量等于总价。 | Price times quantity gives the cost.`,
  });
});

const slidingPoint = guessAndTest('sliding-point', ({ random }) => {
  const operator = random.pick(['×', '÷'] as const);
  const value = operator === '×' ? decimalBetween(random, 0.11, 4, 2) : decimalBetween(random, 11, 90);
  return {
    known: [`${value} ${operator} 10`, `${value} ${operator} 100`],
    next: `${value} ${operator} 1000`,
    steps: [
      {
        ask: t`从第一个得数到第二个，小数点怎样动了？ | From the first result to the second, how does the point move?`,
        answer: whether(operator === '×', t`右移一位 | A place to the right`, t`左移一位 | A place to the left`),
        nudge: t`得数是变大了，还是变小了？ | Has the result grown or shrunk?`,
        pointer: lit(
          t`数字的顺序没变，只看小数点的位置。 | The digits keep their order. Watch only the point.`,
          'line:0',
          'line:1',
        ),
      },
    ],
    rule: t`每多${SAID[operator]}一个10，小数点就再移一位，位数不够用0补。
      | Each extra 10 moves the point another place, and 0 fills any gap.`,
  };
});

export const movingDecimalPoint: MathsPoint = {
  id: 'moving-decimal-point',
  name: t`小数点移动 | Moving the decimal point`,
  grade: 4,
  theme: 'numbersAndOperations',
  competencies: ['numberSense', 'reasoning'],
  prerequisites: ['meaning-of-decimals'],
  keyTerms: ['小数点向右', '小数点向左', '小数点移动', '扩大到原来的', '缩小到原来的', 'decimal point moves'],
  bigIdea: t`小数点向右移一位，数就扩大到10倍；向左移一位，就缩小到十分之一。
    | Moving the point a place right multiplies a number by 10. Moving it a place left divides it by 10.`,
  commonQuestions: [
    faq(
      t`乘10不是添一个0吗？ | Doesn’t times 10 just add a zero?`,
      '添, 加0, add a zero, add 0',
      t`小数末尾添0，大小不变。乘10要让每个数字都升高一个数位。
        | A zero on the end of a decimal changes nothing. Every digit must move up a place.`,
    ),
    faq(
      t`位数不够移怎么办？ | What if there are not enough digits?`,
      '不够, not enough, run out',
      t`用0补足。整数部分没有数字时，也要写0。
        | Fill the places with 0. If nothing is left before the point, write 0 there too.`,
    ),
  ],
  explainBack: {
    ask: t`你怎么知道小数点往哪边移、移几位？ | How did you know which way to move the point, and how far?`,
    keyIdeas: [
      keyIdea(
        t`乘就向右移，除就向左移。 | It moves right to multiply, and left to divide.`,
        '右, 左, 变大, 变小, right, left, bigger, smaller',
        t`得数应该变大还是变小？ | Should the number grow or shrink?`,
      ),
      keyIdea(
        t`有几个0，就移几位。 | It moves a place for each zero.`,
        '几个0, 个0, 个零, 一位, 两位, 三位, zero, place',
        t`移动的位数是看什么定的？ | What told you how far?`,
      ),
    ],
    weakReason: t`乘的时候在后面添0就行。 | To multiply, I just add zeros.`,
  },
  generators: [skill('shift', shift), whatHappened, inBulk, slidingPoint, findError('check-a-friend', shift)],
};
