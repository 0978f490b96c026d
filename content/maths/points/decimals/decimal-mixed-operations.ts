import { findError, poseProblem } from '@/content/maths/frames';
import {
  allFor,
  calc,
  CHILDREN,
  faq,
  gcd,
  intWhere,
  keyIdea,
  lit,
  onlyFor,
  pairWhere,
  sentences,
  show,
  skill,
  story,
  t,
  trap,
} from '@/content/maths/kit';
import type { Figure, MathsPoint, Recipe, Sketch, StepSketch } from '@/content/maths/kit';
import {
  calculate,
  eitherSign,
  factorOut,
  giving,
  nearlyRound,
  pairUp,
  solvedBy,
  wordProblem,
  workOut,
} from '@/content/maths/methods';
import type { Shortcut } from '@/content/maths/methods';
import { choosesWrongOperation, ignoresBrackets, stopsAfterOneStep } from '@/content/maths/misconceptions';
import { anotherWay, quickStory, quickWay } from '@/content/maths/points/algebra/quick-ways';
import { MATCH_STORY_ASK } from '@/content/maths/misconceptions/asks';
import { tidy } from '@/shared/numbers';
import { decimalBetween, FRUITS, priceList } from './decimal-numbers';

function ordered({ random, level, focus }: Recipe): Sketch {
  const [a, b] = [decimalBetween(random, 1.2, level(4, 6, 9)), decimalBetween(random, 0.2, 0.9)];
  const [c, whole] = [decimalBetween(random, 1.1, 4.9), random.int(10, 20)];
  const product = calc(`${a} × ${b}`);
  const sums =
    focus === 'order'
      ? [`${c} + ${a} × ${b}`, `${whole} - ${a} × ${b}`, `(${a} + ${c}) × ${b}`, `${b} × (${whole} - ${a})`]
      : [
          `${c} + ${product} ÷ ${b}`,
          `${whole} - ${product} ÷ ${b}`,
          `(${calc(`${product} + ${c}`)} - ${c}) ÷ ${b}`,
          `${product} ÷ (${calc(`${b} + ${c}`)} - ${c}) × ${random.int(2, 6)}`,
        ];
  return calculate(workOut(random.pick(sums.slice(0, level(2, 3, 4))), 'decimal'));
}

function shortcut({ random, level }: Recipe): Shortcut {
  const [a, b] = random.pick([
    [0.25, 4],
    [2.5, 4],
    [1.25, 8],
    [12.5, 0.8],
  ] as const);
  const [any, part] = [decimalBetween(random, 1.3, 9.7, level(1, 1, 2)), decimalBetween(random, 1.1, 4.9)];
  return random.pick(
    [
      pairUp(a, any, b, '×'),
      factorOut(part, '+', random.pick([5, 10, 20]) - +part, any),
      nearlyRound(100, eitherSign(random), random.int(1, 2), part),
    ].slice(0, level(2, 3, 3)),
  );
}

const shopping = story('shopping', ({ random, level }) => {
  const [price, mass] = [
    decimalBetween(random, 4.2, 9.8),
    level(`${random.int(2, 4)}`, '1.5', decimalBetween(random, 1.2, 3.8)),
  ];
  const fruit = random.pick(FRUITS);
  return wordProblem(workOut(`50 - ${price} × ${mass}`), {
    counted: 'yuan',
    traps: [trap(stopsAfterOneStep, `${price} × ${mass}`), trap(stopsAfterOneStep, `50 - ${price}`)],
    prompt: t`${fruit}每千克${price}元。奶奶买了${mass}千克，付了50元，应找回多少元？
      | ${fruit} cost ${price} yuan a kilogram. Grandma buys ${mass} kg and pays with 50 yuan. How many yuan is her change?`,
    figure: {
      kind: 'barModel',
      bars: [
        {
          segments: [
            { size: tidy(+price * +mass), label: fruit },
            { size: tidy(50 - +price * +mass), label: '?' },
          ],
          total: '50',
        },
      ],
    },
    nudge: t`要求找回的钱，得先知道什么？ | What must you know before you can find the change?`,
    pointer: lit(
      t`这一段是${mass}千克的总价，怎样表示？ | This piece is the cost of ${mass} kg. How would you write it?`,
      'segment:0,0',
    ),
    because: t`付的钱减去总价，就是找回的钱。 | The money paid less the cost is the change.`,
  });
});

const breakfasts = story('breakfasts', ({ random, level }) => {
  const [milk, many] = [
    decimalBetween(random, 2.2, 4.8),
    intWhere(random, level(6, 12, 24), level(9, 25, 48), (n) => n % 10 > 0),
  ];
  const bread = show(random.int(7, 10) - +milk);
  const way = factorOut(milk, '+', bread, many);
  return {
    ...quickStory(way, 'yuan'),
    figure: priceList([t`牛奶 | milk`, milk], [t`面包 | bread`, bread]),
    prompt: t`春游前，老师买了${many}盒牛奶和${many}个面包。一共要多少元？试着巧算。
      | For an outing, a teacher buys ${many} cartons of milk and ${many} bread rolls. How many yuan is that? Look for a quick way.`,
  };
});

const notebooks = story('notebooks', ({ random, level }) => {
  const [pen, each, many] = [
    decimalBetween(random, 9, 16),
    decimalBetween(random, 3, 7),
    random.int(3, level(4, 6, 9)),
  ];
  const [all, child] = [calc(`${pen} + ${each} × ${many}`), random.pick(CHILDREN)];
  return wordProblem(workOut(`(${all} - ${pen}) ÷ ${many}`, 'decimal'), {
    counted: 'yuan',
    traps: [
      trap(stopsAfterOneStep, `${all} - ${pen}`),
      trap(ignoresBrackets, `${all} - ${pen} ÷ ${many}`, MATCH_STORY_ASK),
    ],
    prompt: t`${child}买了一支${pen}元的钢笔和${many}本同样的笔记本，共花${all}元。每本笔记本多少元？
      | ${child} spends ${all} yuan on a pen at ${pen} yuan and ${many} identical notebooks. How many yuan is each notebook?`,
    figure: {
      kind: 'barModel',
      bars: [
        {
          segments: [
            { size: +pen, label: pen },
            { size: tidy(+each * many), pieces: many },
          ],
          total: all,
        },
      ],
    },
    nudge: t`总钱数都是用来买笔记本的吗？ | Was all the money spent on notebooks?`,
    pointer: lit(
      t`先求出这一段，再平均分。要先算的加上括号。
        | Find this stretch first, then share it. Put brackets round what comes first.`,
      'segment:0,1',
    ),
    because: t`先去掉钢笔的钱，再平均分。 | Take off the pen, then share the rest.`,
  });
});

const fromWords = skill('from-words', ({ random, level }) => {
  const [gap, quotient] = [decimalBetween(random, 0.2, level(0.6, 0.9, 1.8)), 2 * random.int(1, level(4, 6, 9)) + 1];
  const [a, b] = [calc(`${gap} × ${(quotient + 1) / 2}`), calc(`${gap} × ${(quotient - 1) / 2}`)];
  return wordProblem(workOut(`(${a} + ${b}) ÷ (${a} - ${b})`, 'decimal'), {
    traps: [trap(ignoresBrackets, `${a} + ${b} ÷ ${a} - ${b}`, MATCH_STORY_ASK)],
    prompt: t`${a}与${b}的和，除以它们的差，商是多少？ | Divide the sum of ${a} and ${b} by their difference. What is the quotient?`,
    nudge: t`最后一步求商。被除数和除数各是什么？ | The last step is a division. What is divided, and by what?`,
    pointer: t`和与差都要先算，怎样在算式里表示出来？ | The sum and the difference both come first. How do you show that?`,
    because: t`和与差都要先算，所以都加括号。 | The sum and the difference come first, so each has brackets.`,
  });
});

function savings({ random, level }: Recipe) {
  const [before, now] = pairWhere(
    random,
    [12, level(20, 30, 45)],
    [8, 40],
    (a, b) => a > b && a - b <= 6 && b / gcd(a, b) <= 9 && (a % 10) * (b % 10) > 0,
  );
  const days = (now / gcd(before, now)) * random.int(2, 4);
  const [old, saved] = [show(before / 10), show((before - now) / 10)];
  return {
    old,
    saved,
    days,
    now: show(now / 10),
    all: calc(`${old} × ${days}`),
    scene: t`一批大米，原计划每天吃${old}千克，能吃${days}天。实际每天少吃${saved}千克。
      | A store of rice would last ${days} days at ${old} kg a day. In fact ${saved} kg less is eaten each day.`,
    figure: {
      kind: 'table',
      headings: 'both',
      rows: [
        ['', t`每天/千克 | kg a day`, t`天数 | Days`],
        [t`计划 | Plan`, old, days],
        [t`实际 | In fact`, '?', '?'],
      ],
    } satisfies Figure,
  };
}

const totalStep = (old: string, days: number): StepSketch => ({
  ask: t`这批大米一共有多少千克？ | How many kilograms of rice are there?`,
  ...giving(`${old} × ${days}`, 'kg'),
  nudge: t`不管每天吃多少，什么是不变的？ | What stays the same, however much is eaten each day?`,
  pointer: lit(t`计划这一行的两个数都知道。 | Both numbers in the plan’s row are known.`, 'row:1'),
});

const rice = story('rice', (recipe) => {
  const { old, saved, days, now, all, scene, figure } = savings(recipe);
  return {
    prompt: sentences(scene, t`实际能吃多少天？ | How many days does it last?`),
    figure,
    ...solvedBy([`${old} × ${days} ÷ (${old} - ${saved})`], 'day'),
    traps: [trap(choosesWrongOperation, calc(`${all} ÷ ${saved}`))],
    steps: [
      totalStep(old, days),
      {
        ask: t`实际每天吃多少千克？ | How many kilograms are really eaten each day?`,
        ...giving(`${old} - ${saved}`, 'kg'),
        nudge: t`${saved}千克是每天吃的，还是每天省下的？ | Is ${saved} kg what is eaten each day, or what is saved?`,
        pointer: lit(t`比${old}千克少${saved}千克。 | It is ${saved} kg less than ${old} kg.`, 'cell:2,1'),
      },
      {
        ask: t`实际能吃多少天？ | How many days does it last?`,
        sum: `${all} ÷ ${now}`,
        nudge: t`每天吃得少了，天数应该怎样变？ | With less eaten each day, how should the days change?`,
        pointer: t`看${all}里有几个${now}。 | See how many lots of ${now} are in ${all}.`,
      },
    ],
    explanation: t`总量不变，是${all}千克；实际每天吃${now}千克。${old} × ${days} ÷ (${old} - ${saved}) = ${calc(`${all} ÷ ${now}`)}。
      | The total stays at ${all} kg, and ${now} kg is eaten a day: ${old} × ${days} ÷ (${old} - ${saved}) = ${calc(`${all} ÷ ${now}`)}.`,
  };
});

const whichQuestion = poseProblem('which-question', (recipe) => {
  const { old, saved, days, scene, figure } = savings(recipe);
  const lasts = `${old} × ${days} ÷ (${old} - ${saved})`;
  const questions = [
    { subject: lasts, right: t`实际能吃多少天？ | How many days does it last?` },
    { subject: `${lasts} - ${days}`, right: t`比计划多吃多少天？ | How many extra days does it last?` },
    {
      subject: `(${old} - ${saved}) × ${days}`,
      right: t`前${days}天实际吃了多少千克？ | How much is eaten in the first ${days} days?`,
    },
  ];
  const asked = recipe.random.pick(questions);
  return {
    ...asked,
    scene,
    figure,
    wrong: questions.map(({ right }) => right),
    steps: [totalStep(old, days)],
    pointer: t`按运算顺序，说说每一步求出的是什么。 | Go through it in order, and say what each step finds.`,
    explanation: t`${old} × ${days}是总量，${old} - ${saved}是实际每天吃的。所以${asked.subject}回答的是：${asked.right}
      | ${old} × ${days} is the total, and ${old} - ${saved} is a day’s rice. So ${asked.subject} answers this: ${asked.right}`,
  };
});

export const decimalMixedOperations: MathsPoint = {
  id: 'decimal-mixed-operations',
  name: t`小数混合运算和运算律 | Mixed operations with decimals`,
  grade: 5,
  theme: 'numbersAndOperations',
  competencies: ['calculation', 'application', 'reasoning'],
  prerequisites: ['decimal-times-decimal', 'distributive-law'],
  focuses: ['order', 'laws', 'with-division', 'problems'],
  keyTerms: ['小数混合运算', '小数四则', 'mixed operations with decimals'],
  bigIdea: t`小数的运算顺序和整数一样，整数的运算律对小数也同样适用。
    | Decimals follow the same order of operations as whole numbers, and the same laws.`,
  commonQuestions: [
    faq(
      t`看到能凑整的，可以先算吗？ | May I start with a pair that makes a round number?`,
      '凑整, 先算, round number, start with',
      t`要有运算律作依据才行。没有依据，就按运算顺序一步一步算。
        | Only when a law of arithmetic allows it. Otherwise keep to the order of operations.`,
    ),
    faq(
      t`步骤多了，怎样才不出错？ | How do I avoid mistakes in a long calculation?`,
      '出错, 步骤, mistakes, long',
      t`每次只算一步，没算的照抄。算完估一估，看小数点对不对。
        | Do a step at a time and copy the rest down. Then estimate, to check the point.`,
    ),
  ],
  explainBack: {
    ask: t`你先算了什么？为什么先算它？ | What did you work out first, and why?`,
    keyIdeas: [
      keyIdea(
        t`先算括号里的，再乘除，后加减；后一步要用前一步的结果。
          | Brackets come first, then multiplying and dividing; each step needs the result before it.`,
        '括号, 乘除, 先乘, 先除, 总量, 一共, bracket, multipl, divid, total',
        t`哪一步不先算出来，后面就没法算？ | Which step must be done before the others can be?`,
      ),
    ],
    weakReason: t`哪两个数好算就先算哪两个。 | I start with whichever numbers look easiest.`,
  },
  generators: [
    ...allFor(['order', 'with-division'], skill('in-order', ordered), findError('check-the-order', ordered)),
    onlyFor(['order'], shopping),
    ...allFor(['laws'], quickWay(shortcut), breakfasts, anotherWay(shortcut)),
    onlyFor(['with-division'], notebooks),
    ...allFor(['problems'], fromWords, rice, whichQuestion),
  ],
};
