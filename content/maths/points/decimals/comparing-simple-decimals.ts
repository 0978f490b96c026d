import { count, faq, nth, oneOf, signBetween, skill, story, t, trap, unitWord } from '@/content/maths/kit';
import type { MathsPoint } from '@/content/maths/kit';
import { tidy } from '@/shared/numbers';
import { decimalBetween } from './decimal-numbers';
import { ignoresDecimalPlace } from './decimal-places';
import { longestTimeWins, putInOrder, RANKING_BACK, smudgedDigit, sportsDay, threeOf } from './ranking';

const twoPrices = skill('two-prices', ({ random, level }) => {
  const places = level(1, 1, 2);
  const [a, b] = random.until(
    (): [string, string] => [
      decimalBetween(random, 0.5, level(4, 9, 9), places),
      decimalBetween(random, 0.5, 9, places),
    ],
    ([a, b]) => a !== b && Math.abs(+a - +b) < 0.8,
  );
  const decides = [1, 10, 100].findIndex((scale) => Math.floor(tidy(+a * scale)) !== Math.floor(tidy(+b * scale)));
  const units = (['yuan', 'jiao', 'fen'] as const)
    .slice(0, places + 1)
    .map((unit) => t`比几${unitWord(unit)} | Compare the ${unitWord(unit)}`);
  const [sign, from] = [signBetween(a, b), Math.floor(Math.min(+a, +b))];
  return {
    prompt: t`比一比：${a}元 ○ ${b}元 | Compare: ${a} yuan ○ ${b} yuan`,
    figure: {
      kind: 'queue',
      look: 'shop',
      items: [
        { thing: 'pencil', label: count(a, 'yuan') },
        { thing: 'balloon', label: count(b, 'yuan') },
      ],
    },
    answer: sign,
    traps: [
      decides === 0 &&
        trap(
          ignoresDecimalPlace,
          signBetween(b, a),
          t`先看小数点左边，各有几元？ | Look before the points first. How many whole yuan are in each?`,
        ),
    ],
    steps: [
      {
        ask: t`从左往右比，比到哪里就能分出大小？ | Going from left to right, what first tells them apart?`,
        answer: oneOf(units, nth(units, decides)),
        nudge: t`把每个价钱都说成几元几角。 | Say each price in yuan and jiao.`,
        pointer: t`先看小数点左边，一样的话再往右看。 | Look before the point. If that matches, move right.`,
      },
      {
        ask: t`${a} ○ ${b}，○里填什么？ | Which sign goes in ${a} ○ ${b}?`,
        writes: `${a} ${sign} ${b}`,
        nudge: t`在那一位上，谁的数字大？ | Which has the bigger digit in that place?`,
        pointer: t`符号的开口朝着贵的那一边。 | The open end of the sign faces the dearer price.`,
      },
    ],
    solvedFigure:
      places === 1 && Math.abs(+a - +b) > 0.35
        ? {
            kind: 'numberLine',
            from,
            to: from + 2,
            step: 0.1,
            labels: [from, from + 1, from + 2],
            points: [a, b].map((label) => ({ at: +label, label })),
          }
        : undefined,
    explanation: t`从左往右，${nth(units, decides)}就分出了大小：${a} ${sign} ${b}。
      | ${nth(units, decides)}, the first place where they differ: ${a} ${sign} ${b}.`,
  };
});

const heights = skill('heights', ({ random, level }) => {
  const from = random.int(0, level(1, 4, 9));
  return putInOrder(
    threeOf(random, () => decimalBetween(random, from + 0.5, from + 2.4)),
    t`这是三棵树的高度，单位是米。把它们从小到大排一排。 | These are the heights of some trees, in metres. Put them in order, smallest first.`,
  );
});

const results = story('results', ({ random, level }) => {
  const isRace = random.chance(level(0.2, 0.5, 0.8));
  return sportsDay(
    random,
    threeOf(random, () => (isRace ? decimalBetween(random, 8.6, 10.9) : decimalBetween(random, 0.9, 1.7))),
    isRace,
  );
});

export const comparingSimpleDecimals: MathsPoint = {
  id: 'comparing-simple-decimals',
  name: t`简单的小数大小比较 | Comparing simple decimals`,
  grade: 3,
  theme: 'numbersAndOperations',
  competencies: ['numberSense', 'application'],
  prerequisites: ['meeting-decimals'],
  keyTerms: ['谁跳得最远', '谁跑得最快', '最便宜', 'who jumps farthest'],
  misconceptions: [ignoresDecimalPlace, longestTimeWins],
  bigIdea: t`比较小数，先比小数点左边；左边一样，再比小数点右边第一位。
    | To compare decimals, look before the point first. If that is the same, look at the first digit after it.`,
  commonQuestions: [
    faq(
      t`小数点右边的数大，这个数就大吗？ | Does a bigger digit after the point mean a bigger number?`,
      '右边, 后面, after',
      t`不一定。右边只是零头，要先比左边整的部分。 | Not always. That is only the small change. Compare the wholes first.`,
    ),
    faq(
      t`赛跑为什么数小的赢？ | Why does the smaller number win a race?`,
      '赛跑, 跑步, race',
      t`那个数是用的时间。路一样长，用时越少，跑得越快。
        | The number is a time. Over the same distance, less time means a faster run.`,
    ),
  ],
  explainBack: RANKING_BACK,
  generators: [twoPrices, heights, results, smudgedDigit(1)],
};
