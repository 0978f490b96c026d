import { findError } from '@/content/maths/frames';
import {
  allOf,
  countingUnit,
  faq,
  keyIdea,
  listOf,
  lit,
  newType,
  nth,
  onlyFor,
  placeName,
  range,
  sentences,
  skill,
  story,
  t,
  trap,
  whether,
} from '@/content/maths/kit';
import type { MathsPoint, Misconception, Recipe, Sketch } from '@/content/maths/kit';
import { roundTo } from '@/content/maths/methods';
import { cutsInsteadOfRounding } from '@/content/maths/misconceptions';
import { withoutEndZeros } from '@/content/maths/written/digits';
import { GROUP_LENGTH, inTheNews } from './digit-groups';
import { miscountsZeros } from './misconceptions';
import { runOf } from './number-order';
import { placeChart } from './pictures';

const roundsByWrongDigit: Misconception = {
  id: 'rounds-large-number-by-wrong-digit',
  name: t`看错了决定舍入的那一位 | Rounds by the wrong digit`,
  errorType: 'method',
  ask: t`省略的部分里，最高的是哪一位？ | Of the digits being dropped, which has the highest place?`,
  habit: t`看见后面有大的数字就进1；只应看省略部分的最高位。 | Any big digit further along makes the child round up. Only the highest dropped digit decides.`,
};

function bigNumber({ random, focus, level }: Recipe) {
  const place = random.chance(level(1, 0.6, 0.4)) ? GROUP_LENGTH : GROUP_LENGTH * 2;
  const [units, unit] = [random.int(level(3, 12, 100), level(60, 300, 999)), 10 ** place];
  const tail = focus === 'rewriting' ? 0 : (random.int(101, 989) * unit) / 1000;
  const name = place === GROUP_LENGTH ? t`万 | ten thousands` : t`亿 | hundred millions`;
  return { place, units, unit, name, whole: units * unit + tail };
}

type BigNumber = ReturnType<typeof bigNumber>;

function rewriting({ place, units, unit, name, whole }: BigNumber): Sketch {
  const prompt = t`把${whole}改写成用“${name}”作单位的数，是多少${name}？ | How many ${name} are there in ${whole}?`;
  return {
    prompt,
    answer: units,
    routes: [`${whole} ÷ ${unit}`],
    traps: [trap(miscountsZeros, units * 10), trap(miscountsZeros, withoutEndZeros(units))],
    steps: [
      {
        ask: t`一个“${name}”字，能代替末尾的几个0？ | How many end zeros do the words “${name}” replace?`,
        figure: placeChart(whole),
        answer: place,
        writes: t`去掉${place}个0 | Drop ${place} zeros`,
        nudge: t`1${name}写成数是什么样？ | How is 1 ${countingUnit(place)} written in digits?`,
        pointer: lit(t`数数这一位的右边有几位。 | Count the places to the right of this.`, `place:${place}`),
      },
      {
        ask: t`${whole}是多少${name}？ | How many ${name} is ${whole}?`,
        writes: t`${whole}就是${units}${name} | ${whole} is ${units} ${name}`,
        nudge: t`只是换个写法，大小不能变。 | Only the writing changes, not the size.`,
        pointer: t`遮住末尾${place}位，别的都留下。 | Cover the last ${place} digits, and keep all the others.`,
      },
    ],
    explanation: t`去掉末尾${place}个0，换成“${name}”字，就是${units}${name}，大小没有变。 | Dropping ${place} zeros leaves ${units} ${name}, which is exactly the same amount.`,
    explainBack: {
      ask: t`去掉了0，数为什么没有变小？ | Why is the number no smaller without those zeros?`,
      keyIdeas: [
        keyIdea(
          t`单位变大了，“万”或“亿”代替了那些0。 | The bigger unit stands in for the zeros.`,
          '单位, 代替, 万, 亿, unit, stands, replace',
          t`去掉0以后，你在后面添了什么？ | What did you put after the number instead?`,
        ),
      ],
      weakReason: t`末尾的0本来就没有用。 | Zeros at the end never matter.`,
    },
  };
}

function rounding({ place, units, unit, name, whole }: BigNumber): Sketch {
  const [method, result] = [roundTo(`${whole}`, place), Math.round(whole / unit)];
  return {
    prompt: t`${whole}省略${placeName(place)}后面的尾数，约是多少${name}？ | Round ${whole} to the nearest ${countingUnit(place)}. How many ${name} is that?`,
    answer: result,
    traps: [trap(cutsInsteadOfRounding, units), trap(roundsByWrongDigit, units + 1)],
    steps: [
      nth(method.steps, 0),
      {
        ...nth(method.steps, 1),
        ask: t`它更接近${units}${name}还是${units + 1}${name}？约是多少${name}？ | Is it nearer ${units} or ${units + 1} ${name}?`,
        answer: result,
        writes: t`${whole} ≈ ${result}${name} | ${whole} ≈ ${result} ${name}`,
      },
    ],
    solvedFigure: {
      kind: 'numberLine',
      from: units,
      to: units + 1,
      step: 0.1,
      labels: [units, units + 1],
      points: [{ at: Number((whole / unit).toFixed(3)), label: `${whole}` }],
    },
    explanation: sentences(method.explanation, t`也就是约${result}${name}。 | That is about ${result} ${name}.`),
  };
}

const shorten = (recipe: Recipe, number = bigNumber(recipe)) =>
  recipe.focus === 'rewriting' ? rewriting(number) : rounding(number);

const headline = story('headline', (recipe) => {
  const number = bigNumber(recipe);
  const [sketch, isExact] = [shorten(recipe, number), recipe.focus === 'rewriting'];
  return {
    ...sketch,
    prompt: sentences(
      inTheNews(number.whole, number.whole),
      t`小编辑想在标题里写成“${isExact ? '' : '约'}□${number.name}”，□里填哪个整数？ | A headline is to say “${isExact ? '' : 'about '}□ ${number.name}”. Which whole number goes in the box?`,
    ),
    steps: [
      {
        ask: t`标题里的数和原来的数，大小一样吗？ | Will the headline's number be just the same size as the real number?`,
        answer: whether(isExact, t`完全相等 | Exactly equal`, t`只是接近 | Only close`),
        nudge: t`省去的那几位上，有没有不是0的？ | Is any of the digits being dropped not a 0?`,
        pointer: t`看看${number.whole}的末尾${number.place}位。 | Look at the last ${number.place} digits of ${number.whole}.`,
      },
      ...sketch.steps,
    ],
  };
});

const smudgedDigit = newType('openEnded', 'smudged-digit', ({ random }) => {
  const [units, rest, goesUp] = [random.int(12, 98), random.int(100, 999), random.chance()];
  const [result, fits] = goesUp ? [units + 1, runOf(5, 1, 5)] : [units, range(5)];
  return {
    prompt: t`${units}□${rest}四舍五入后约是${result}万。□里可以填哪些数字？ | ${units}□${rest} rounds to ${result} ten thousands. List every digit that could be in the box.`,
    figure: placeChart(`${units}?${rest}`),
    answer: allOf(fits),
    traps: [trap(cutsInsteadOfRounding, goesUp ? '6,7,8,9' : '0,1,2,3,4,5')],
    steps: [
      {
        ask: t`得到${result}万，是舍了还是入了？ | To get ${result}, was it rounded down or up?`,
        answer: whether(goesUp, t`向前进了1 | Rounded up`, t`直接舍去 | Rounded down`),
        nudge: t`万级的数变了没有？ | Did the number of ten thousands change?`,
        pointer: t`比一比${units}和${result}。 | Compare ${units} with ${result}.`,
      },
      {
        ask: t`□里可以填哪些数字？ | Which digits could be in the box?`,
        writes: t`可以填${listOf(fits)} | These work: ${listOf(fits)}`,
        nudge: t`“四舍五入”是什么意思？ | Which digits round down, and which round up?`,
        pointer: lit(t`舍还是入，全由这一位决定。 | This place alone decides it.`, 'place:3'),
      },
    ],
    explanation: t`千位上是${listOf(fits)}时${goesUp ? '要进1' : '都舍去'}，都约是${result}万。 | With ${listOf(fits)} in the thousands place, it rounds ${goesUp ? 'up' : 'down'} to ${result} ten thousands.`,
  };
});

export const roundingLargeNumbers: MathsPoint = {
  id: 'rounding-large-numbers',
  name: t`改写和求近似数 | Rewriting and rounding large numbers`,
  grade: 4,
  theme: 'numbersAndOperations',
  competencies: ['numberSense', 'application'],
  prerequisites: ['large-numbers'],
  focuses: ['rewriting', 'rounding'],
  keyTerms: ['作单位的数', '万位后面的尾数', '亿位后面的尾数', '四舍五入到万位', 'nearest ten thousand'],
  bigIdea: t`改写只换单位，大小不变，用等号；求近似数要四舍五入，用约等号。 | Rewriting in a bigger unit keeps the size. Rounding gives a number that is only close.`,
  commonQuestions: [
    faq(
      t`什么时候用约等号？ | When do I write “about”?`,
      '约等, 等号, about, equals',
      t`省去的部分不全是0，大小就变了，要用约等号。 | When the digits you drop are not all zeros, the size changes, so it is only about equal.`,
    ),
    faq(
      t`为什么只看一位就够了？ | Why does a single digit decide?`,
      '只看, 哪一位, single digit, which digit',
      t`省略部分的最高位，已经能告诉我们有没有到一半。 | The highest digit dropped already tells you whether you have reached halfway.`,
    ),
  ],
  explainBack: {
    ask: t`你是怎样决定舍还是入的？ | How did you decide which way to round?`,
    keyIdeas: [
      keyIdea(
        t`看省略部分的最高位，满5就进1。 | I look at the highest digit dropped, and go up if it is 5 or more.`,
        '最高位, 千位, 千万位, 满5, 四舍五入, 一半, highest, 5 or more, half, next digit',
        t`你看的是哪一位？ | Which digit did you look at?`,
      ),
    ],
    weakReason: t`看个位上的数字大不大。 | I see whether the last digit is big.`,
  },
  misconceptions: [miscountsZeros, roundsByWrongDigit],
  generators: [
    skill('shorten', shorten),
    headline,
    onlyFor(['rounding'], smudgedDigit),
    findError('check-a-friend', shorten),
  ],
};
