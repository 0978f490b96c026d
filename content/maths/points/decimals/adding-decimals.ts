import { findError } from '@/content/maths/frames';
import { allFor, calc, CHILDREN, faq, lit, show, skill, story, t, trap } from '@/content/maths/kit';
import type { MathsPoint, Recipe, Sketch } from '@/content/maths/kit';
import { calculate, pairUp, takeTogether, wordProblem, workOut, type Shortcut } from '@/content/maths/methods';
import { dropsBracketsAfterMinus, stopsAfterOneStep } from '@/content/maths/misconceptions';
import { anotherWay, quickStory, quickWay } from '@/content/maths/points/algebra/quick-ways';
import { MATCH_STORY_ASK } from '@/content/maths/misconceptions/asks';
import { tidy } from '@/shared/numbers';
import { inColumns, LINING_UP_BACK, stationery, whyLineUp, type DecimalPair } from './adding-and-taking';
import { decimalBetween, priceList } from './decimal-numbers';

const pair: DecimalPair = ({ random, level, focus }, sign) => {
  const smaller = decimalBetween(random, 1, level(5, 9, 25), 2);
  const [least, most] = [Math.ceil(+smaller) + 1, level(9, 30, 70)];
  if (focus === 'same-places') return [decimalBetween(random, least, most, 2), smaller];
  return [
    sign === '-' && random.chance(0.3) ? show(random.int(least, most)) : decimalBetween(random, least, most),
    smaller,
  ];
};

function threeTerms({ random, level }: Recipe): Sketch {
  const [a, b, c] = [
    decimalBetween(random, 16, level(20, 40, 70)),
    decimalBetween(random, 5, 9, level(1, 2, 2)),
    decimalBetween(random, 1, 4.9, level(1, 1, 2)),
  ];
  return calculate(
    workOut(random.pick([`${a} - ${b} + ${c}`, `${a} + ${b} - ${c}`, `${a} - (${b} + ${c})`, `${a} - (${b} - ${c})`])),
  );
}

/** The first and last add up to a whole number. */
function friendly({ random, level }: Recipe) {
  const first = decimalBetween(random, 2, level(6, 9, 14), level(1, 2, 2));
  const last = calc(`${Math.ceil(+first) + random.int(2, 6)} - ${first}`);
  const middle = random.until(
    () => decimalBetween(random, 3, 9),
    (drawn) => [first, last].every((other) => calc(`${drawn} + ${other}`).includes('.')),
  );
  return [first, middle, last] as const;
}

function shortcut(recipe: Recipe): Shortcut {
  const [a, b, c] = friendly(recipe);
  return recipe.random.chance(0.5) ? pairUp(a, b, c, '+') : takeTogether(calc(`${a} + ${b} + ${c}`), a, c, '-');
}

const change = story('change', ({ random, level }) => {
  const paid = level(20, 50, 50);
  const [a, b] = [
    decimalBetween(random, 9, level(12, 25, 30), level(1, 2, 2)),
    decimalBetween(random, 3, 7, level(1, 1, 2)),
  ];
  const child = random.pick(CHILDREN);
  return wordProblem(workOut(`${paid} - (${a} + ${b})`), {
    prompt: t`${child}帮妈妈买菜，买鱼用了${a}元，买青菜用了${b}元。付${paid}元，应找回多少元？
      | At the market, ${child} spends ${a} yuan on fish and ${b} yuan on greens, and pays with ${paid} yuan. How many yuan is the change?`,
    counted: 'yuan',
    traps: [
      trap(dropsBracketsAfterMinus, `${paid} - ${a} + ${b}`, MATCH_STORY_ASK),
      trap(stopsAfterOneStep, `${a} + ${b}`),
    ],
    figure: {
      kind: 'barModel',
      bars: [
        {
          segments: [
            { size: +a, label: a },
            { size: +b, label: b },
            { size: tidy(paid - +a - +b), label: '?' },
          ],
          total: `${paid}`,
        },
      ],
    },
    nudge: t`付出的钱，分成了哪几部分？ | Into which parts does the money paid split?`,
    pointer: lit(
      t`从总数里，把花掉的两部分都去掉。 | Take both of the parts spent from the total.`,
      'segment:0,0',
      'segment:0,1',
    ),
    because: t`付的钱减去一共花的钱，就是找回的钱。 | The change is the money paid less all that is spent.`,
  });
});

const receipt = story('receipt', (recipe) => {
  const [a, b, c] = friendly(recipe);
  const way = pairUp(a, b, c, '+');
  return {
    ...quickStory(way, 'yuan'),
    prompt: t`超市小票上有三样东西，各一件。你能很快算出一共多少元吗？
      | A receipt lists these items, one of each. Can you quickly find the total in yuan?`,
    figure: priceList([t`面包 | bread`, a], [t`酸奶 | yoghurt`, b], [t`饼干 | biscuits`, c]),
  };
});

export const addingDecimals: MathsPoint = {
  id: 'adding-decimals',
  name: t`小数加减法 | Adding and subtracting decimals`,
  grade: 4,
  theme: 'numbersAndOperations',
  competencies: ['calculation', 'application'],
  prerequisites: ['simple-decimal-sums', 'meaning-of-decimals'],
  focuses: ['same-places', 'different-places', 'mixed', 'laws'],
  keyTerms: ['小数加减', '小数加法', '小数减法', 'add the decimals'],
  bigIdea: t`小数点对齐，就是相同数位对齐。位数不够，可以在小数末尾添0再算。
    | Lining up the points lines up the places. Where a number is short of places, write zeros at its end.`,
  commonQuestions: [
    faq(
      t`小数位数不一样怎么办？ | What if they have different numbers of places?`,
      '位数, 不一样, 空着, different, places, empty',
      t`还是对齐小数点。空着的数位看作0，小数的大小不变。
        | Still line up the points. An empty place counts as 0, which changes nothing.`,
    ),
    faq(
      t`整数的小数点在哪里？ | Where is the point in a whole number?`,
      '整数, 没有小数点, whole number',
      t`在个位的右下角。点上小数点，再添0，就能对齐了。
        | Just after the ones. Write it in, add zeros, and the numbers line up.`,
    ),
  ],
  explainBack: LINING_UP_BACK,
  generators: [
    ...allFor(
      ['same-places', 'different-places'],
      skill('in-columns', inColumns(pair)),
      stationery(pair),
      whyLineUp(pair),
      findError('check-a-friend', inColumns(pair)),
    ),
    ...allFor(['mixed'], skill('three-terms', threeTerms), change, findError('check-the-order', threeTerms)),
    ...allFor(['laws'], quickWay(shortcut), receipt, anotherWay(shortcut)),
  ],
};
