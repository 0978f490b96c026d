import {
  allOf,
  inOrder,
  keyIdea,
  listOf,
  newType,
  nth,
  oneOf,
  placeName,
  range,
  sentences,
  signBetween,
  skill,
  t,
  trap,
} from '@/content/maths/kit';
import type { Bilingual, Random, Recipe, Sketch, Working } from '@/content/maths/kit';
import { compare } from '@/content/maths/methods';
import type { ExplainBack } from '@/shared/item';
import { digitCount } from '@/shared/numbers';
import { comparesWrongPlace, flipsSign, stepsWrongWay } from './misconceptions';
import { placeChart } from './pictures';
import { withZeros } from './place-value';

export const HIGHEST_PLACE_FIRST: ExplainBack = {
  ask: t`你是怎样比出大小的？ | How did you tell which is bigger?`,
  keyIdeas: [
    keyIdea(
      t`位数多的大；位数相同，从最高位比起。 | More digits is bigger. Otherwise I compare from the highest place.`,
      '位数, 高位, 十位, 百位, 千位, 个位, 左边, digits, highest, tens, hundreds, thousands, ones, left',
      t`你最先看的是哪一位？ | Which place did you look at first?`,
    ),
  ],
  weakReason: t`哪个数里有大的数字，哪个就大。 | The number with the biggest digit in it is bigger.`,
};

/** Close numbers that begin alike and are made of the same digits, so that only their places tell them apart. */
export function rivals({ random, level }: Recipe, length: number, howMany: number): number[] {
  const digits = random.sample(range(10), Math.min(length + 1, 4));
  const shared = Math.max(length - 4, Math.min(length - 2, level(0, 0, 1)));
  const front = shared > 0 ? `${withZeros(random, shared, Math.floor(shared / 2))}` : '';
  return random.until(
    () => range(howMany).map(() => Number(front + random.sample(digits, length - shared).join(''))),
    (numbers) => new Set(numbers).size === howMany && numbers.some((n) => digitCount(n) === length),
  );
}

export const compareTwo = (draw: (recipe: Recipe) => number[]) =>
  skill('compare-two', (recipe) => {
    const numbers = draw(recipe);
    const [a, b] = [nth(numbers, 0), nth(numbers, 1)];
    const endsMislead = signBetween(a % 10, b % 10) === signBetween(b, a);
    return {
      ...compare(`${a}`, `${b}`),
      figure: Math.max(a, b) < 1000 ? { kind: 'blocks', rows: [a, b], sticks: Math.max(a, b) < 100 } : undefined,
      traps: [trap(endsMislead ? comparesWrongPlace : flipsSign, signBetween(b, a))],
      explainBack: HIGHEST_PLACE_FIRST,
    };
  });

function ranking(numbers: number[], isRising: boolean): Working {
  const sorted = [...numbers].sort((a, b) => (isRising ? a - b : b - a));
  const [extreme, sign] = isRising ? [t`小 | smallest`, '<'] : [t`大 | largest`, '>'];
  const place = placeName(digitCount(Math.max(...numbers)) - 1);
  return {
    answer: inOrder(sorted),
    traps: [
      trap(
        stepsWrongWay,
        [...sorted].reverse().join(','),
        t`题目要先写大的，还是先写小的？ | Were we asked to start with the largest, or the smallest?`,
      ),
    ],
    steps: [
      {
        ask: t`最${extreme}的是哪个数？ | Which number is the ${extreme}?`,
        answer: oneOf(numbers, nth(sorted, 0)),
        traps: [trap(comparesWrongPlace, nth(sorted, 1))],
        writes: t`${nth(sorted, 0)}最${extreme} | ${nth(sorted, 0)} is the ${extreme}`,
        nudge: t`它们的位数一样多吗？ | Do they all have as many digits?`,
        pointer: t`先比${place}，一样再比下一位。 | Compare the ${place}. If they match, try the next place.`,
      },
      {
        ask: t`再比剩下的，把它们全排好。 | Compare the rest, and write them all in order.`,
        writes: sorted.join(` ${sign} `),
        nudge: t`剩下的里面，谁最${extreme}？ | Which is the ${extreme} of those left?`,
        pointer: t`先写${nth(sorted, 0)}，再用同样的办法比。 | Write ${nth(sorted, 0)} first, then compare in the same way.`,
      },
    ],
    explanation: t`先看位数，再从高位比起：${sorted.join(` ${sign} `)}。 | Compare lengths, then go from the highest place: ${sorted.join(` ${sign} `)}.`,
    explainBack: HIGHEST_PLACE_FIRST,
  };
}

export function leagueTable(random: Random, scene: Bilingual, names: Bilingual[], numbers: number[]): Sketch {
  const isRising = random.chance();
  return {
    ...ranking(numbers, isRising),
    prompt: sentences(
      scene,
      isRising
        ? t`把这些数从小到大排一排。 | Put the numbers in order, smallest first.`
        : t`把这些数从大到小排一排。 | Put the numbers in order, largest first.`,
    ),
    figure: { kind: 'table', headings: 'left', rows: numbers.map((number, at) => [nth(names, at), number]) },
  };
}

/** Every digit that keeps a comparison true. The tie, which the later places settle, is the point of it. */
export const hiddenDigit = (lengthOf: (recipe: Recipe) => number) =>
  newType('openEnded', 'hidden-digit', (recipe) => {
    const [{ random }, length] = [recipe, lengthOf(recipe)];
    const wantsMore = length === 2 || random.chance();
    const [digit, tailLength] = [wantsMore ? random.int(5, 7) : random.int(2, 4), Math.max(1, length - 2)];
    const head = length > 2 ? `${random.int(1, 9)}` : '';
    const tails = random.sample(range(10), 2).map((first) => `${first}`.padEnd(tailLength, '0'));
    const [other, sign] = [Number(`${head}${digit}${nth(tails, 1)}`), wantsMore ? '>' : '<'];
    const filled = (entry: number | string) => `${head}${entry}${nth(tails, 0)}`;
    const fits = range(10).filter((entry) => signBetween(Number(filled(entry)), other) === sign);
    const [line, tieFits] = [`${filled('□')} ${sign} ${other}`, fits.includes(digit)];
    return {
      prompt: t`${line}，□里可以填哪些数字？全写出来。 | List every digit that makes ${line} true.`,
      figure: placeChart(filled('?')),
      answer: allOf(fits),
      traps: [
        trap(
          comparesWrongPlace,
          (tieFits ? fits.filter((n) => n !== digit) : [...fits, digit]).join(','),
          t`这一位相同的时候，你比过后面的数位吗？ | When this place ties, did you compare the next?`,
        ),
      ],
      steps: [
        {
          ask: t`先填${digit}试试：${filled(digit)} ○ ${other} | Try ${digit} first: ${filled(digit)} ○ ${other}`,
          answer: signBetween(filled(digit), other),
          writes: t`填${digit}${tieFits ? '可以' : '不行'} | ${digit} ${tieFits ? 'works' : 'does not work'}`,
          nudge: t`这一位相同了，接着看哪里？ | This place now ties. Where do you look next?`,
          pointer: t`比一比${placeName(tailLength - 1)}。 | Compare the ${placeName(tailLength - 1)}.`,
        },
        {
          ask: t`把能填的数字全写出来。 | Now list every digit that works.`,
          writes: t`可以填${listOf(fits)} | These work: ${listOf(fits)}`,
          nudge: t`□里要往大填，还是往小填？ | Does the box need to go higher, or lower?`,
          pointer: t`从${digit}起，一个一个往${wantsMore ? '大' : '小'}试。 | Try each digit, going ${wantsMore ? 'up' : 'down'} from ${digit}.`,
        },
      ],
      explanation: t`比${digit}${wantsMore ? '大' : '小'}的都可以；填${digit}时要比下一位，${tieFits ? '也可以' : '不行'}。所以能填${listOf(fits)}。
        | Any digit ${wantsMore ? 'above' : 'below'} ${digit} works. With ${digit} itself the next place decides, and it ${tieFits ? 'works too' : 'fails'}. That gives ${listOf(fits)}.`,
    };
  });
