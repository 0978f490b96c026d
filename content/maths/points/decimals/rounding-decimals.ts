import { findError } from '@/content/maths/frames';
import {
  allFor,
  calc,
  CHILDREN,
  faq,
  keyIdea,
  lit,
  newType,
  placeName,
  show,
  skill,
  story,
  t,
  trap,
} from '@/content/maths/kit';
import type { Figure, MathsPoint, Recipe, Sketch, StepSketch } from '@/content/maths/kit';
import { solvedBy } from '@/content/maths/methods';
import { cutsInsteadOfRounding, movesPointWrongly } from '@/content/maths/misconceptions';
import { tidy } from '@/shared/numbers';
import { decimalBetween } from './decimal-numbers';
import { keeping, roundedTo, thenRound } from './keeping-places';

const placesKept = ({ random, level }: Recipe) => level(random.int(0, 1), random.int(1, 2), 2);

function roundIt(recipe: Recipe): Sketch {
  const places = placesKept(recipe);
  const value = decimalBetween(recipe.random, 0.6, 30, Math.min(3, places + recipe.random.int(1, 2)));
  return {
    ...thenRound([], undefined, value, places),
    figure: { kind: 'placeValue', value },
    prompt: t`${value}${keeping(places)}，约是多少？ | Round ${value} ${keeping(places)}.`,
  };
}

const checkUp = story('check-up', ({ random, level }) => {
  const [child, places, mass] = [random.pick(CHILDREN), level(0, 1, 1), decimalBetween(random, 26, 42, 2)];
  return {
    ...thenRound([], undefined, mass, places, 'kg'),
    prompt: t`体检时，电子秤显示${child}重${mass}千克。体检表上要${keeping(places)}，应填多少千克？
      | At a check-up, the scales show that ${child} weighs ${mass} kg. The form wants it ${keeping(places)}. How many kilograms go on the form?`,
  };
});

const couldHaveBeen = newType('openEnded', 'could-have-been', ({ random }) => {
  const [near, isLargest] = [+decimalBetween(random, 1.2, 9.8), random.chance(0.5)];
  const [edge, value] = isLargest ? [show(near + 0.05), show(near + 0.04)] : [show(near - 0.06), show(near - 0.05)];
  const extreme = isLargest ? t`最大 | largest` : t`最小 | smallest`;
  const ends = [tidy(near - 0.1), tidy(near + 0.1)] as const;
  return {
    prompt: t`许多两位小数保留一位小数后都是${near}。其中${extreme}的是多少？
      | Many numbers with 2 decimal places round to ${near}. Which is the ${extreme}?`,
    figure: { kind: 'numberLine', from: ends[0], to: ends[1], step: 0.01, labels: [...ends, near] },
    answer: value,
    traps: [trap(cutsInsteadOfRounding, near + (isLargest ? 0.09 : 0.01))],
    steps: [
      {
        ask: t`先试一个：${edge}保留一位小数是多少？ | Try a number first. What is ${edge} to 1 decimal place?`,
        answer: roundedTo(edge, 1),
        writes: `${edge} ≈ ${roundedTo(edge, 1)}`,
        nudge: t`是舍还是入，要看哪一位？ | Which place decides whether it goes up or down?`,
        pointer: t`看${edge}的百分位满不满5。 | See whether the hundredths digit of ${edge} reaches 5.`,
      },
      {
        ask: t`把指针拖到符合要求的${extreme}的数上。 | Drag the pin to the ${extreme} number that works.`,
        handsOn: true,
        writes: `${value} ≈ ${near}`,
        nudge: t`刚才那个数不行，该往哪边挪？ | That number did not work. Which way should you move?`,
        pointer: t`从${edge}起，一格一格地向${near}靠近，边挪边试。
          | Move from ${edge} towards ${near} a gap at a time, testing as you go.`,
      },
    ],
    explanation: t`从${near - 0.05}到${near + 0.04}的两位小数都约等于${near}，${extreme}的是${value}。
      | The numbers from ${near - 0.05} to ${near + 0.04} all round to ${near}, and the ${extreme} is ${value}.`,
  };
});

const WAN = { name: t`万 | ten thousands`, zeros: 4 };
const YI = { name: t`亿 | hundred millions`, zeros: 8 };

function inLargeUnits(value: string, { name, zeros }: typeof WAN) {
  const whole = calc(`${value} × ${10 ** zeros}`);
  const found = t`在${placeName(zeros)}右下角点上小数点，${whole}就是${value}${name}。 | With the point after the ${placeName(zeros)} place, ${whole} is ${value} ${name}.`;
  const traps = [trap(movesPointWrongly, +value * 10), trap(movesPointWrongly, +value / 10)];
  const steps: StepSketch[] = [
    {
      ask: t`改用“${name}”作单位，小数点要向左移几位？ | To count in ${name}, how many places left does the point move?`,
      answer: zeros,
      writes: t`向左移${zeros}位 | ${zeros} places to the left`,
      nudge: t`这是在求${whole}里有多少个${name}。 | We are finding how many ${name} are in ${whole}.`,
      pointer: lit(t`这一位的右边还有几个数位？ | How many places lie to the right of this place?`, `place:${zeros}`),
    },
    {
      ask: t`${whole}是多少${name}？ | How many ${name} is ${whole}?`,
      answer: value,
      traps,
      writes: t`${whole}是${value}${name} | ${whole} is ${value} ${name}`,
      nudge: t`改写不能改变大小，后面的数字要留着。 | Rewriting must keep the value, so the later digits stay.`,
      pointer: lit(
        t`在这一位后面点上小数点，再去掉末尾的0。 | Put the point after this place, then drop the zeros at the end.`,
        `place:${zeros}`,
      ),
    },
  ];
  return { whole, found, steps, traps, figure: { kind: 'placeValue', value: whole } satisfies Figure };
}

function rewrite({ random, level }: Recipe): Sketch {
  const unit = level(WAN, WAN, YI);
  const value = decimalBetween(random, 1.1, level(9, 90, 9), level(1, 2, 2));
  const { whole, found, ...working } = inLargeUnits(value, unit);
  return {
    ...working,
    ...solvedBy([`${whole} ÷ ${10 ** unit.zeros}`]),
    explanation: found,
    prompt: t`把${whole}改写成用“${unit.name}”作单位的数，是多少${unit.name}？ | How many ${unit.name} is ${whole}? Give a decimal.`,
  };
}

const visitors = story('visitors', ({ random, level }) => {
  const value = decimalBetween(random, 2, level(9, 40, 60), level(2, 2, 3));
  const { whole, found, steps, figure } = inLargeUnits(value, WAN);
  return {
    ...thenRound(steps, found, value, 1),
    figure,
    prompt: t`国庆假期，景区接待游客${whole}人次。小记者想用“万”作单位，保留一位小数，约是多少万？
      | A park has ${whole} visits over National Day. A young reporter wants that in ten thousands, to 1 decimal place. What is it?`,
  };
});

export const roundingDecimals: MathsPoint = {
  id: 'rounding-decimals',
  name: t`小数的近似数 | Rounding decimals`,
  grade: 4,
  theme: 'numbersAndOperations',
  competencies: ['numberSense', 'application'],
  prerequisites: ['meaning-of-decimals', 'rounding-large-numbers'],
  focuses: ['rounding', 'large-units'],
  keyTerms: ['保留一位小数', '保留两位小数', '精确到十分位', '精确到百分位', '保留整数', 'decimal place'],
  bigIdea: t`保留到哪一位，就看它的下一位：满5进1，不满5舍去。只改写单位时，数的大小不变。
    | To round to a place, look at the next digit: 5 or more rounds up. Rewriting in a larger unit keeps the value.`,
  commonQuestions: [
    faq(
      t`近似数末尾的0能去掉吗？ | Can I drop a zero at the end after rounding?`,
      '末尾, 去掉, zero, drop',
      t`不能。这个0说明精确到了哪一位。 | No. That zero shows which place you rounded to.`,
    ),
    faq(
      t`改写和求近似数有什么不同？ | How is rewriting different from rounding?`,
      '改写, 不同, rewriting, different',
      t`改写只换单位，大小不变，用等号；求近似数舍去了一些，用约等号。
        | Rewriting only changes the unit, so the value is equal. Rounding gives a value that is only close.`,
    ),
  ],
  explainBack: {
    ask: t`你是看哪一位来决定的？ | Which place did you look at to decide?`,
    keyIdeas: [
      keyIdea(
        t`先找准要的那一位；要取近似数，再看下一位满不满5。
          | I find the place I need, and to round I see whether the next digit reaches 5.`,
        '下一位, 后一位, 四舍五入, 满5, 万位, 亿位, next digit, round, place',
        t`找到那一位以后，你又做了什么？ | Once you had found it, what did you do?`,
      ),
    ],
    weakReason: t`把后面的数字都去掉就行。 | I just cut off the later digits.`,
  },
  generators: [
    ...allFor(['rounding'], skill('round-it', roundIt), checkUp, couldHaveBeen),
    ...allFor(['large-units'], skill('rewrite', rewrite), visitors, findError('check-a-friend', rewrite)),
  ],
};
