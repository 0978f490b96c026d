import { findError } from '@/content/maths/frames';
import {
  allFor,
  amount,
  calc,
  count,
  faq,
  keyIdea,
  noun,
  pairWhere,
  sentences,
  skill,
  story,
  t,
  trap,
} from '@/content/maths/kit';
import type { Counted, MathsPoint, Misconception, Random, Recipe, Sketch, Working } from '@/content/maths/kit';
import { giving, over, portionBar } from '@/content/maths/methods';
import { ignoresLeftovers } from '@/content/maths/misconceptions';
import { valueOf } from '@/shared/arithmetic';
import { decimalPlaces } from '@/shared/numbers';
import { decimalBetween, FRUITS } from './decimal-numbers';
import { keeping, thenRound } from './keeping-places';

const roundsUpPartOfThing: Misconception = {
  id: 'rounds-up-unfinished-thing',
  name: t`该去尾却进一 | Rounds up when the rest is not enough`,
  errorType: 'concept',
  ask: t`剩下的那一点，够再做一个吗？ | Is what is left enough to make another?`,
  habit: t`不看实际就往上取；剩下的不够一份时，只能舍去。 | The result is rounded up whatever the story. What is too little for another must be left out.`,
};

function roundedProduct(a: string, b: string, places: number, counted?: Counted): Working {
  const exact = calc(`${a} × ${b}`);
  const multiplying = {
    ask: t`先算出准确的积。${a} × ${b}是多少？ | Find the exact product first. What is ${a} × ${b}?`,
    ...giving(`${a} × ${b}`),
    nudge: t`先算完再取近似数，不要先把因数凑整。 | Round at the end, and leave the factors as they are.`,
    pointer: t`按整数乘，再点出${decimalPlaces(a) + decimalPlaces(b)}位小数。
      | Multiply as whole numbers, then mark off ${decimalPlaces(a) + decimalPlaces(b)} places.`,
  };
  return thenRound([multiplying], t`${a} × ${b} = ${exact}。 | ${a} × ${b} = ${exact}.`, exact, places, counted);
}

const factors = (random: Random, places: number) =>
  random.until(
    (): [string, string] => [decimalBetween(random, 2.2, 9.8), decimalBetween(random, 0.4, 2.6, places)],
    ([a, b]) => decimalPlaces(calc(`${a} × ${b}`)) > places,
  );

function product({ random, level }: Recipe): Sketch {
  const places = level(1, 1, 2);
  const [a, b] = factors(random, places);
  return {
    ...roundedProduct(a, b, places),
    prompt: t`计算${a} × ${b}，得数${keeping(places)}。 | Work out ${a} × ${b}, ${keeping(places)}.`,
  };
}

const weighing = story('weighing', ({ random }) => {
  const [[price, mass], fruit] = [factors(random, 2), random.pick(FRUITS)];
  return {
    ...roundedProduct(price, mass, 2, 'yuan'),
    figure: {
      kind: 'table',
      rows: [
        [t`商品 | Item`, t`每千克/元 | Yuan a kilogram`],
        [fruit, price],
      ],
    },
    prompt: t`妈妈买了${mass}千克${fruit}。扫码付款只能付到“分”，四舍五入后应付多少元？
      | Mum buys ${mass} kg of ${fruit}. The till rounds to the nearest fen. How many yuan does she pay?`,
  };
});

function roundedQuotient(a: number, b: number, places: number, counted?: Counted): Working {
  const cut = valueOf(`${a} ÷ ${b}`)
    .floor(places + 1)
    .valueOf()
    .toFixed(places + 1);
  const steps = [
    {
      ask: t`要${keeping(places)}，商至少要除到第几位小数？
        | To round ${keeping(places)}, how many decimal places must you work out?`,
      answer: places + 1,
      writes: t`除到第${places + 1}位小数 | Divide to ${places + 1} places`,
      nudge: t`是舍还是入，要看哪一位？ | Which digit decides whether to round up?`,
      pointer: t`只除到要保留的那一位，够不够？ | Is it enough to stop at the last place that you keep?`,
    },
    {
      ask: t`把${a} ÷ ${b}除到这一位就停，先不四舍五入，商写到多少？
        | Work out ${a} ÷ ${b} to that place and stop, without rounding. What have you written?`,
      answer: cut,
      writes: t`商写到${cut} | The quotient begins ${cut}`,
      nudge: t`有余数就添0接着除。 | While there is a remainder, add a 0 and carry on.`,
      pointer: t`整数部分商${Math.floor(a / b)}，余${a % b}，接着算${(a % b) * 10}除以${b}。
        | The whole part is ${Math.floor(a / b)}, leaving ${a % b}. Next divide ${(a % b) * 10} by ${b}.`,
    },
  ];
  return thenRound(
    steps,
    t`${a} ÷ ${b}除不尽，多除一位，商写到${cut}。 | ${a} ÷ ${b} never ends. With an extra place, it begins ${cut}.`,
    cut,
    places,
    counted,
  );
}

const endless = ({ random, level }: Recipe) =>
  pairWhere(
    random,
    [10, level(30, 50, 80)],
    [3, level(7, 9, 14)],
    (a, b) => a > 2 * b && a < 9 * b && calc(`${a} ÷ ${b}`).includes('/'),
  );

function quotient(recipe: Recipe): Sketch {
  const [[a, b], places] = [endless(recipe), recipe.level(1, 2, 2)];
  return {
    ...roundedQuotient(a, b, places),
    prompt: t`计算${a} ÷ ${b}，得数${keeping(places)}。 | Work out ${a} ÷ ${b}, ${keeping(places)}.`,
  };
}

const shuttlecocks = story('shuttlecocks', (recipe) => {
  const [[price, many], places] = [endless(recipe), recipe.level(1, 2, 2)];
  return {
    ...roundedQuotient(price, many, places, 'yuan'),
    figure: portionBar(over(1, many), count(price, 'yuan'), '?'),
    prompt: t`一筒羽毛球有${many}个，卖${price}元。平均每个约多少元？得数${keeping(places)}。
      | A tube of ${many} shuttlecocks costs ${price} yuan. How many yuan is each, ${keeping(places)}?`,
  };
});

function wholeThings({ random, level }: Recipe, roundsUp: boolean, counted: Counted) {
  const each = random.pick(level(['0.4', '0.5'], ['0.4', '1.5', '2.5'], ['1.2', '1.5', '2.5']));
  const exact = decimalBetween(random, 3, level(8, 12, 18));
  const [all, full] = [calc(`${each} × ${exact}`), Math.floor(+exact)];
  const [kept, left] = [roundsUp ? full + 1 : full, calc(`${all} - ${each} × ${full}`)];
  const working: Working = {
    answer: amount(kept, counted),
    routes: [],
    traps: [roundsUp ? trap(ignoresLeftovers, full) : trap(roundsUpPartOfThing, full + 1)],
    steps: [
      {
        ask: t`${all}是${each}的多少倍？算出准确的商。 | How many times does ${each} go into ${all}? Find the exact quotient.`,
        ...giving(`${all} ÷ ${each}`),
        nudge: t`先把除数变成整数。 | First make the divisor whole.`,
        pointer: t`想${+all * 10} ÷ ${+each * 10}。 | Think of ${+all * 10} ÷ ${+each * 10}.`,
      },
      {
        ask: t`个数只能是整数。联系实际，答案是多少？ | The answer must be whole. Thinking of the story, what is it?`,
        writes: t`${roundsUp ? '进一' : '去尾'}，取${kept} | Round ${roundsUp ? 'up' : 'down'} to ${kept}`,
        nudge: t`不够一整份的那一点，在这件事里该怎么办？ | In this story, what happens to the bit that is less than a full lot?`,
        pointer: t`分完整份以后还剩${left}，想一想它的去处。 | After the full lots, ${left} is left. Think what becomes of it.`,
      },
    ],
    explanation: sentences(
      t`${all} ÷ ${each} = ${exact}。 | ${all} ÷ ${each} = ${exact}.`,
      roundsUp
        ? t`剩下的${left}也要装，所以进一，取${kept}。 | The ${left} left over needs a place too, so we round up to ${kept}.`
        : t`剩下的${left}不够一份，所以去尾，取${kept}。 | The ${left} left over is too little for another, so we round down to ${kept}.`,
    ),
  };
  return { each, all, working };
}

const fillBottles = skill('fill-bottles', (recipe) => {
  const roundsUp = recipe.random.chance(0.5);
  const { each, all, working } = wholeThings(recipe, roundsUp, noun('个', '瓶子', 'bottle'));
  return {
    ...working,
    prompt: sentences(
      t`有${all}升水，每个瓶子能装${each}升。 | There is ${all} L of water, and a bottle holds ${each} L.`,
      roundsUp
        ? t`全部装完，至少要几个瓶子？ | How many bottles are needed to hold it all?`
        : t`最多能装满几个瓶子？ | How many bottles can be filled to the top?`,
    ),
  };
});

function atHome(recipe: Recipe): Sketch {
  const roundsUp = recipe.random.chance(0.5);
  const { each, all, working } = wholeThings(recipe, roundsUp, noun('个', '盒子', 'box', 'boxes'));
  return {
    ...working,
    prompt: roundsUp
      ? t`果园摘了${all}千克草莓，每个盒子最多装${each}千克。至少要准备几个盒子？ | A farm picks ${all} kg of strawberries. A box holds at most ${each} kg. How many boxes are needed?`
      : t`包装一个礼盒要用${each}米丝带。${all}米丝带最多能包装几个礼盒？ | A gift box takes ${each} m of ribbon. How many boxes can be tied with ${all} m?`,
  };
}

export const roundingResults: MathsPoint = {
  id: 'rounding-results',
  name: t`积和商的近似数 | Rounding products and quotients`,
  grade: 5,
  theme: 'numbersAndOperations',
  competencies: ['calculation', 'application'],
  prerequisites: ['rounding-decimals'],
  focuses: ['products', 'quotients', 'in-context'],
  keyTerms: ['得数保留', '积的近似数', '商的近似数', '进一法', '去尾法', 'round the result'],
  bigIdea: t`先算，再按需要取近似数。一般用四舍五入；实际问题里，有时要进一，有时要去尾。
    | Calculate first, then round as needed. Usually we round to the nearest, but a story may call for rounding up or down.`,
  commonQuestions: [
    faq(
      t`除不尽时要除到哪一位？ | How far do I divide when it never ends?`,
      '除不尽, 哪一位, how far, never ends',
      t`比要保留的位数多除一位，再四舍五入。 | Go a place further than you need to keep, then round.`,
    ),
    faq(
      t`什么时候不用四舍五入？ | When don’t I round to the nearest?`,
      '不用, 进一, 去尾, nearest, round up, round down',
      t`东西要全部装下，剩一点也得进一；材料不够再做一个，剩得再多也要去尾。
        | If everything must be packed, any leftover needs another box. If there is too little to make another, leave it out.`,
    ),
  ],
  explainBack: {
    ask: t`算出结果以后，你是怎样取近似数的？ | Once you had the result, how did you round it?`,
    keyIdeas: [
      keyIdea(
        t`看下一位四舍五入，或者看剩下的在实际中怎么办。
          | I look at the next digit, or at what happens to the leftover in the story.`,
        '下一位, 后一位, 四舍五入, 剩下, 进一, 去尾, next digit, leftover, left, round',
        t`是什么让你决定舍去还是进上去？ | What made you go up, or down?`,
      ),
    ],
    weakReason: t`把多出来的数字直接去掉。 | I just cut off the extra digits.`,
  },
  misconceptions: [roundsUpPartOfThing],
  generators: [
    ...allFor(['products'], skill('product', product), weighing, findError('check-a-product', product)),
    ...allFor(['quotients'], skill('quotient', quotient), shuttlecocks, findError('check-a-quotient', quotient)),
    ...allFor(['in-context'], fillBottles, story('at-home', atHome), findError('check-the-sense', atHome)),
  ],
};
