import {
  allFor,
  amount,
  calc,
  CHILDREN,
  choice,
  faq,
  keyIdea,
  lit,
  newType,
  nth,
  oneOf,
  pairWhere,
  PERSON,
  range,
  sentences,
  skill,
  story,
  t,
  trap,
  twoOf,
} from '@/content/maths/kit';
import type { Bilingual, Figure, MathsPoint, Misconception, Recipe, Working } from '@/content/maths/kit';
import { giving, solvedBy } from '@/content/maths/methods';
import { choosesWrongOperation, partOverPart, stopsAfterOneStep } from '@/content/maths/misconceptions';
import { percentStep, shareStep } from './rates';

const countForRate: Misconception = {
  id: 'count-for-rate',
  name: t`只比个数，不看总数 | Compares counts and ignores the totals`,
  errorType: 'concept',
  ask: t`两人的总次数一样吗？这样比公平吗？ | Did they have the same number of tries? Is that a fair comparison?`,
  habit: t`只看成功的个数；总数不同时，要比较所占的百分率。 | Only the successes are compared. When the totals differ, it is the rates that count.`,
};

function outcomes({ random, level }: Recipe): [good: number, bad: number] {
  const all = random.pick(level([20, 50], [25, 40, 50], [40, 80, 200]));
  const bad = random.int(2, all / 5);
  return [all - bad, bad];
}

function rateOf([good, bad]: [number, number], name: Bilingual): Working {
  const all = good + bad;
  return {
    figure: {
      kind: 'barModel',
      bars: [
        {
          segments: [
            { size: good, label: `${good}` },
            { size: bad, label: `${bad}`, tint: 'grey' },
          ],
        },
      ],
    },
    ...solvedBy([`${good} ÷ (${good} + ${bad})`], undefined, 'percent'),
    traps: [
      trap(
        partOverPart,
        calc(`(${good} - ${bad}) ÷ ${good}`, 'percent'),
        t`求${name}，该用哪个数量和哪个数量比？ | For the ${name}, which amount is compared with which?`,
      ),
      trap(choosesWrongOperation, calc(`${bad} ÷ ${all}`, 'percent')),
    ],
    steps: [
      {
        ask: t`求${name}，作为单位“1”的总数是多少？ | For the ${name}, what total do we compare with?`,
        ...giving(`${good} + ${bad}`),
        traps: [
          trap(
            partOverPart,
            good,
            t`图里有两部分，你都算进总数了吗？ | The picture has two parts. Are both in your total?`,
          ),
        ],
        nudge: t`题里直接告诉总数了吗？ | Does the question give the total itself?`,
        pointer: lit(t`两段合起来才是全部。 | It takes both pieces to make the whole.`, 'bar:0'),
      },
      percentStep(t`${name}是多少？ | What is the ${name}?`, good, all),
    ],
    explanation: t`总数是${all}，${name}是${good} ÷ ${all} = ${calc(`${good} ÷ ${all}`, 'percent')}。
      | The total is ${all}, so the ${name} is ${good} ÷ ${all} = ${calc(`${good} ÷ ${all}`, 'percent')}.`,
  };
}

const passRate = skill('pass-rate', (recipe) => {
  const counts = outcomes(recipe);
  return {
    ...rateOf(counts, t`合格率 | pass rate`),
    prompt: t`抽查一批零件，${counts[0]}个合格，${counts[1]}个不合格。合格率是多少？
      | In a check on some parts, ${counts[0]} pass and ${counts[1]} fail. What is the pass rate, as a percentage?`,
  };
});

const sprouting = story('sprouting', (recipe) => {
  const [counts, child] = [outcomes(recipe), recipe.random.pick(CHILDREN)];
  return {
    ...rateOf(counts, t`发芽率 | sprouting rate`),
    prompt: t`科学课上，${child}泡的绿豆有${counts[0]}粒发了芽，${counts[1]}粒没发芽。发芽率是多少？
      | In science, ${counts[0]} of ${child}’s mung beans sprout and ${counts[1]} do not. What percentage sprout?`,
  };
});

const bestShot = newType('realLifeData', 'best-shot', ({ random }) => {
  const [few, many] = pairWhere(
    random,
    [9, 17],
    [11, 21],
    (a, b) => b > a && a * 5 !== b * 4 && Math.abs(a * 5 - b * 4) < 12,
  );
  const [a, b] = twoOf(random, CHILDREN);
  const better = few * 5 > many * 4 ? a : b;
  const rateFor = (child: Bilingual) => t`${child}的命中率是多少？ | What percentage does ${child} score?`;
  return {
    prompt: t`班里要选一名投篮更准的同学去比赛。根据记录，选谁合适？
      | The class wants the more accurate player for a basketball match. Going by the record, who should play?`,
    figure: {
      kind: 'table',
      headings: 'both',
      rows: [
        ['', t`投篮次数 | Shots`, t`投中次数 | Scored`],
        [a, 20, few],
        [b, 25, many],
      ],
    },
    answer: oneOf([a, b, t`一样准 | No difference`], better),
    traps: [trap(countForRate, b)],
    steps: [
      percentStep(rateFor(a), few, 20),
      percentStep(rateFor(b), many, 25),
      {
        ask: t`谁投得更准？ | Who is more accurate?`,
        nudge: t`“准”看的是投中的个数，还是命中率？ | Does accuracy mean the number scored, or the rate?`,
        pointer: t`假如两人都投100次，各能中多少？ | If each took 100 shots, how many would go in?`,
      },
    ],
    explanation: t`${a}的命中率是${few * 5}%，${b}的是${many * 4}%。次数不同，比命中率才公平，所以选${better}。
      | ${a} scores ${few * 5}% and ${b} scores ${many * 4}%. With different numbers of shots, only rates compare fairly, so ${better} should play.`,
  };
});

function skipping({ random, level }: Recipe) {
  const size = level(10, 12, 16);
  const passing = size === 10 ? random.int(6, 8) : size * 0.75;
  const scores = random
    .sample(
      range(70).map((step) => 85 + step),
      size,
    )
    .sort((a, b) => b - a);
  const perRow = size === 10 ? 5 : 4;
  const figure: Figure = {
    kind: 'table',
    headings: 'none',
    rows: range(size / perRow).map((row) => scores.slice(row * perRow, (row + 1) * perRow)),
  };
  return {
    size,
    passing,
    scores,
    figure,
    rate: (passing * 100) / size,
    mark: nth(scores, passing - 1),
    scene: t`这是${size}名同学一分钟跳绳的成绩，已从高到低排好。 | These are ${size} pupils’ skips in a minute, highest first.`,
  };
}

const whoPasses = skill('who-passes', (recipe) => {
  const { size, passing, figure, rate, mark, scene } = skipping(recipe);
  return {
    prompt: sentences(
      scene,
      t`如果${mark}下及以上算达标，达标率是多少？ | If ${mark} or more is a pass, what percentage pass?`,
    ),
    figure,
    ...solvedBy([`${passing} ÷ ${size}`], undefined, 'percent'),
    steps: [
      {
        ask: t`有几人达标？ | How many pupils pass?`,
        answer: amount(passing, PERSON),
        writes: t`${passing}人达标 | ${passing} pupils pass`,
        nudge: t`正好跳${mark}下的同学，算不算？ | Does a score of exactly ${mark} count?`,
        pointer: lit(
          t`从最高的成绩数起，数到${mark}为止。 | Count from the highest score as far as ${mark}.`,
          'cell:0,0',
        ),
      },
      percentStep(t`达标率是多少？ | What percentage pass?`, passing, size),
    ],
    explanation: t`${size}人中有${passing}人达标，${passing} ÷ ${size} = ${rate}%。
      | ${passing} of the ${size} pass: ${passing} ÷ ${size} = ${rate}%.`,
  };
});

const howManyPass = (size: number, rate: number) =>
  shareStep(t`${rate}%的同学是几人？ | How many pupils is ${rate}%?`, size, rate, PERSON);

const setTheMark = story('set-the-mark', (recipe) => {
  const { size, passing, scores, figure, rate, mark, scene } = skipping(recipe);
  return {
    prompt: sentences(
      scene,
      t`体育老师想让${rate}%的同学达标（达到线就算）。达标线最高能定为多少下？ | The teacher wants ${rate}% to reach the pass mark. What is the highest that it can be?`,
    ),
    figure,
    answer: mark,
    traps: [
      trap(stopsAfterOneStep, passing),
      trap(
        choosesWrongOperation,
        nth(scores, -passing),
        t`数一数，有几人能达到你定的线？ | Count them. How many would reach your mark?`,
      ),
    ],
    steps: [
      howManyPass(size, rate),
      {
        ask: t`达标线最高能定为多少下？ | What is the highest that the mark can be?`,
        writes: t`第${passing}名跳了${mark}下 | Number ${passing} in order scored ${mark}`,
        nudge: t`达标的同学里，谁的成绩最低？ | Of those who pass, who has the lowest score?`,
        pointer: lit(
          t`从最高的成绩起，数到第${passing}个。 | Count ${passing} scores, starting from the highest.`,
          'cell:0,0',
        ),
      },
    ],
    explanation: t`${size} × ${rate}% = ${passing}，要有${passing}人达标。第${passing}名跳了${mark}下，线再高，他就不达标了。
      | ${size} × ${rate}% = ${passing} pupils must pass. The last of them scored ${mark}, and would miss any higher mark.`,
  };
});

const pickTheMark = newType('choosePlan', 'pick-the-mark', (recipe) => {
  const { size, passing, scores, figure, rate, mark, scene } = skipping(recipe);
  const right = Math.ceil((mark + nth(scores, passing)) / 2);
  const ask = t`哪条达标线能让达标率正好是${rate}%？ | Which pass mark lets exactly ${rate}% pass?`;
  return {
    prompt: sentences(scene, ask),
    figure,
    answer: choice(right, nth(scores, size - passing - 1), nth(scores, -1), nth(scores, passing - 2)),
    steps: [
      howManyPass(size, rate),
      {
        ask,
        writes: t`达标线定为${right}下 | The pass mark is ${right}`,
        nudge: t`线定得越高，达标的人会怎样？ | As the mark goes up, what happens to the number who pass?`,
        pointer: t`对每个选项，数数有几人达到了它。 | For each option, count how many reach it.`,
      },
    ],
    explanation: t`${rate}%是${passing}人。达到${right}下的正好有${passing}人。
      | ${rate}% is ${passing} pupils, and exactly ${passing} reach ${right}.`,
  };
});

export const percentRates: MathsPoint = {
  id: 'percent-rates',
  name: t`百分率 | Percentage rates`,
  grade: 6,
  theme: 'quantityRelationships',
  competencies: ['dataAwareness', 'application'],
  prerequisites: ['meaning-of-percent'],
  focuses: ['rates', 'standards'],
  keyTerms: ['合格率', '出勤率', '发芽率', '成活率', '命中率', '达标', 'pass rate'],
  bigIdea: t`百分率是符合条件的数量占总数的百分之几。总数不同时，用它比较才公平。
    | A rate is the percentage of the total that meets a condition. It compares fairly even when totals differ.`,
  commonQuestions: [
    faq(
      t`合格率能超过100%吗？ | Can a pass rate be over 100%?`,
      '超过, over, more than',
      t`不能。合格的最多和总数一样多，全部合格就是最高了。 | No. At most, everything passes, and that is as high as it goes.`,
    ),
    faq(
      t`为什么不直接比个数？ | Why not just compare the counts?`,
      '个数, 直接比, counts, just compare',
      t`总数可能不一样。都化成每一百里有多少，才有同样的标准。
        | The totals may differ. Putting each out of a hundred gives a common standard.`,
    ),
  ],
  explainBack: {
    ask: t`这个百分率是谁和谁比出来的？ | Which amounts does this rate compare?`,
    keyIdeas: [
      keyIdea(
        t`符合条件的数量和总数比。 | It compares those that succeed with the total.`,
        '总数, 全部, 一共, 总人数, total, all, whole',
        t`单位“1”是哪个数量？ | Which amount is the base?`,
      ),
    ],
    weakReason: t`用成功的个数除以没成功的个数。 | I divide the successes by the failures.`,
  },
  misconceptions: [countForRate],
  generators: [
    ...allFor(['rates'], passRate, sprouting, bestShot),
    ...allFor(['standards'], whoPasses, setTheMark, pickTheMark),
  ],
};
