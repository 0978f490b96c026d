import { findError } from '@/content/maths/frames';
import {
  calc,
  count,
  faq,
  gcd,
  howMany,
  keyIdea,
  lcm,
  lit,
  newType,
  show,
  simplestRatio,
  skill,
  story,
  t,
  trap,
  unitWord,
} from '@/content/maths/kit';
import type { MathsPoint, Recipe, Sketch, StepSketch, Working } from '@/content/maths/kit';
import { isPresent } from '@/content/maths/kit/text';
import { giving, onBoard, solvedBy, type Exercise } from '@/content/maths/methods';
import { ignoresUnits, stopsAfterOneStep } from '@/content/maths/misconceptions';
import { fractionPair } from '@/content/maths/points/fractions/proper-fractions';
import { tidy } from '@/shared/numbers';
import { keepsDifference, partsBars, reversesRatio, simplestTerms } from './ratios';

/** From whole terms to the simplest, after any steps that made them whole. */
function reduced(first: number, second: number, leadUp?: StepSketch): Working {
  const common = gcd(first, second);
  const [a, b] = [first / common, second / common];
  return {
    answer: simplestRatio(a, b),
    traps: [trap(reversesRatio, `${b} : ${a}`)],
    steps: [
      leadUp,
      common > 1 && {
        ask: t`${first}和${second}的最大公因数是几？ | What is the highest common factor of ${first} and ${second}?`,
        answer: common,
        writes: t`两项同时除以${common} | Divide both terms by ${common}`,
        nudge: t`最多几个合成一份，两项都能正好分完？ | What is the largest part that measures both terms exactly?`,
        pointer: t`从${Math.min(first, second)}的因数里，由大到小找。 | Try the factors of ${Math.min(first, second)}, largest first.`,
      },
      {
        ask: t`最简整数比是多少？ | What is the ratio in its simplest form?`,
        writes: t`化简得${a} : ${b} | Simplest form: ${a} : ${b}`,
        nudge: t`结果仍然是一个比，两项只有公因数1。 | The result is still a ratio, with no common factor but 1.`,
        pointer: t`看${first} : ${second}，能除的两项一起除，顺序不变。
          | Look at ${first} : ${second}. Divide both terms if you can, and keep their order.`,
      },
    ].filter(isPresent),
    explanation: t`前项和后项同时乘或除以同一个不是0的数，比值不变。整数比是${first} : ${second}，最简是${a} : ${b}。
      | Scaling both terms alike keeps the ratio. In whole numbers it is ${first} : ${second}, and at its simplest ${a} : ${b}.`,
  };
}

function madeWhole(first: string, second: string, scale: number): Working {
  const [a, b] = [+calc(`${first} × ${scale}`), +calc(`${second} × ${scale}`)];
  return reduced(a, b, {
    ask: t`先化成整数比。前项${first}变成${a}，后项${second}应变成多少？
      | Make the terms whole first. If ${first} becomes ${a}, what must ${second} become?`,
    ...giving(`${second} × ${scale}`),
    nudge: t`前项是乘了几才变成整数的？ | What was the first term multiplied by?`,
    pointer: t`两项都要乘${scale}。 | Both terms must be multiplied by ${scale}.`,
  });
}

/** `scale` is the multiplier that makes both terms whole. */
export const simplifyRatio = (first: string, second: string, scale: number): Exercise => ({
  ...(scale > 1 ? madeWhole(first, second, scale) : reduced(+first, +second)),
  figure: onBoard(`${first} : ${second}`),
  prompt: t`把${first} : ${second}化成最简整数比。 | Write ${first} : ${second} in its simplest form.`,
});

function simplify(recipe: Recipe): Sketch {
  const { random, level } = recipe;
  const [[a, b], times] = [simplestTerms(recipe), random.pick([3, 4, 6, 8, 12, 15])];
  const [top, under] = fractionPair(random, 9, (x, y) => x.bottom !== y.bottom && lcm(x.bottom, y.bottom) <= 24);
  const kinds: [string, string, number][] = [
    [`${a * times}`, `${b * times}`, 1],
    [show((a * times) / 100), show((b * times) / 100), 100],
    [top.text, under.text, lcm(top.bottom, under.bottom)],
  ];
  const [first, second, scale] = random.pick(kinds.slice(level(0, 0, 1), level(1, 2, 3)));
  return simplifyRatio(first, second, scale);
}

function mixedUnits({ random }: Recipe): Sketch {
  const isDrink = random.chance(0.5);
  const [small, large, rate] = isDrink ? (['mL', 'L', 1000] as const) : (['cm', 'm', 100] as const);
  const [little, lot] = [(random.pick([15, 20, 25, 30, 40, 45]) * rate) / 100, random.pick([1.2, 1.5, 1.8, 2])];
  const working = reduced(little, tidy(lot * rate), {
    ask: t`先统一单位。${count(lot, large)}是${howMany(small)}？
      | Match the units first. What is ${count(lot, large)} in ${unitWord(small)}?`,
    ...giving(`${lot} × ${rate}`, small),
    nudge: t`单位不同的两个数，能直接比吗？ | Can numbers in different units be compared as they are?`,
    pointer: t`${count(1, large)}是${count(rate, small)}。 | ${count(1, large)} is ${count(rate, small)}.`,
  });
  const common = gcd(little * 10, lot * 10);
  return {
    ...working,
    traps: [trap(ignoresUnits, `${(little * 10) / common} : ${(lot * 10) / common}`), ...(working.traps ?? [])],
    prompt: isDrink
      ? t`用${little}毫升酸梅汁和${lot}升水调酸梅汤。酸梅汁与水的最简整数比是多少？ | A drink is made from ${little} mL of plum syrup and ${lot} L of water. What is the ratio of syrup to water, in its simplest form?`
      : t`风筝的身子长${little}厘米，尾巴长${lot}米。身长与尾长的最简整数比是多少？ | A kite’s body is ${little} cm long and its tail is ${lot} m. What is the ratio of body to tail, in its simplest form?`,
  };
}

const sameTaste = newType('guessAndTest', 'same-taste', ({ random }) => {
  const [honey, times] = [random.int(2, 3), random.int(2, 4)];
  const water = random.pick([7, 11]);
  const added = honey * (times - 1);
  return {
    prompt: t`蜂蜜和水按${honey} : ${water}调，味道正好。原有${honey}勺蜂蜜、${water}勺水，又加了${added}勺蜂蜜。再加几勺水，味道才不变？先猜再验证。
      | ${honey} spoons of honey to ${water} of water tastes just right. Then ${added} more spoons of honey go in. How many more of water keep the taste? Guess, then check.`,
    figure: partsBars([
      [t`蜂蜜 | honey`, honey],
      [t`水 | water`, water],
    ]),
    ...solvedBy([`${water} × ${times} - ${water}`]),
    traps: [trap(keepsDifference, added), trap(stopsAfterOneStep, water * times)],
    steps: [
      {
        ask: t`现在的蜂蜜是原来的几倍？ | How many times as much honey is there now?`,
        ...giving(`(${honey} + ${added}) ÷ ${honey}`),
        nudge: t`现在一共有几勺蜂蜜？ | How many spoons of honey are there now?`,
        pointer: lit(t`把现在的勺数和这一条比。 | Compare the new amount with this bar.`, 'bar:0'),
      },
      {
        ask: t`水也要这样变。应再加几勺？ | The water must grow in the same way. How many more spoons is that?`,
        sum: `${water} × ${times} - ${water}`,
        nudge: t`味道不变，就是比值不变。 | The same taste means the same ratio.`,
        pointer: lit(
          t`先求水一共要几勺，再去掉已有的。 | Find all the water needed, then take off what is there.`,
          'bar:1',
        ),
      },
    ],
    explanation: t`两项同时乘${times}，得${honey * times} : ${water * times}，比值不变。所以水要再加${water * (times - 1)}勺。
      | Multiplying both terms by ${times} gives ${honey * times} : ${water * times}, the same ratio. So ${water * (times - 1)} more spoons are needed.`,
  };
});

export const simplifyingRatios: MathsPoint = {
  id: 'simplifying-ratios',
  name: t`比的基本性质和化简 | Simplifying ratios`,
  grade: 6,
  theme: 'quantityRelationships',
  competencies: ['calculation', 'reasoning'],
  prerequisites: ['meaning-of-ratio', 'simplifying-fractions'],
  keyTerms: ['化简比', '最简整数比', '最简单的整数比', '比的基本性质', 'simplest form'],
  bigIdea: t`比的前项和后项同时乘或除以相同的数（0除外），比值不变。用它可以把比化到最简。
    | Multiply or divide both terms by the same number, other than 0, and a ratio is unchanged. That is how we simplify it.`,
  commonQuestions: [
    faq(
      t`化简比和求比值一样吗？ | Is simplifying the same as finding the value?`,
      '比值, 一样, value, same',
      t`不一样。化简的结果还是一个比，有前项和后项；比值是一个数。
        | No. Simplifying gives another ratio, with both its terms. The value is a single number.`,
    ),
    faq(
      t`比里有小数或分数怎么办？ | What if there are decimals or fractions?`,
      '小数, 分数, decimals, fractions',
      t`先把两项同时乘一个数，变成整数，再除以最大公因数。
        | Multiply both terms to make them whole, then divide by their highest common factor.`,
    ),
  ],
  explainBack: {
    ask: t`化简以后，为什么比值没有变？ | Why is the ratio the same after simplifying?`,
    keyIdeas: [
      keyIdea(
        t`前项和后项同时乘或除以了相同的数。 | Both terms were multiplied or divided by the same number.`,
        '同时, 都除, 都乘, 公因数, multipl, divid, factor',
        t`你对前项做了什么？对后项呢？ | What did you do to each term?`,
      ),
    ],
    weakReason: t`因为两项减去了同一个数。 | Because the same number was taken from each term.`,
  },
  misconceptions: [reversesRatio, keepsDifference],
  generators: [
    skill('simplify', simplify),
    story('mixed-units', mixedUnits),
    sameTaste,
    findError('check-a-friend', mixedUnits),
  ],
};
