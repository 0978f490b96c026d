import { findError, meaningOfStep } from '@/content/maths/frames';
import {
  allFor,
  amount,
  CHILDREN,
  choice,
  faq,
  keyIdea,
  noun,
  nth,
  sentences,
  skill,
  story,
  t,
  trap,
  twoOf,
  unitWord,
} from '@/content/maths/kit';
import type { Bilingual, Counted, MathsPoint, Recipe, Sketch, Working } from '@/content/maths/kit';
import { eitherSign, plusOrMinus, type PlusOrMinus } from '@/content/maths/methods';
import { INVERSE } from '@/content/maths/written/missing-number';
import { changesOneSide, equationOf, solveByBalance } from './balancing';
import { equationStep, relationStep, reversesRelation, twoStepTale } from './equation-tales';
import { meetingBar } from './meeting-bar';
import { miscountsShares, sharesFigure } from './sum-and-multiple';

const BY_EQUATION = t`列方程解答。 | Use an equation.`;

const fromPicture = skill('from-picture', (recipe) => {
  const { chain, figure } = twoStepTale(recipe);
  const working = solveByBalance(chain);
  return {
    ...working,
    figure,
    steps: [equationStep(chain, t`看线段图。 | Look at the bars.`), ...working.steps],
    prompt: t`看图列方程，x是多少？ | Write an equation for the picture. What is x?`,
  };
});

function oneUnknown(recipe: Recipe): Sketch {
  const tale = twoStepTale(recipe);
  const { chain, scene, ask, letting, counted } = tale;
  const working = solveByBalance(chain, counted);
  const { term, equation } = equationOf(chain);
  return {
    ...working,
    prompt: sentences(scene, ask, BY_EQUATION),
    figure: undefined,
    steps: [
      relationStep(tale),
      equationStep(chain, letting),
      {
        ...nth(working.steps, 1),
        ask: t`把${term}看成一个整体，它等于多少？ | Treat ${term} as a single amount. What does it equal?`,
        nudge: t`两边同时做什么运算，左边就只剩${term}？ | What can you do to both sides to leave just ${term}?`,
      },
      {
        ...nth(working.steps, 3),
        ask,
        nudge: t`知道了几个x是多少，怎样求一个x？ | You know several lots of x. How do you find x itself?`,
      },
    ],
    explanation: sentences(letting, t`方程是${equation}。 | The equation is ${equation}.`, working.explanation),
  };
}

/** Two terms in x, gathered and then divided. */
function gathered(
  [first, second]: [number, number],
  sign: PlusOrMinus,
  x: number,
  letting: Bilingual,
  counted?: Counted,
) {
  const lots = plusOrMinus(first, sign, second);
  const known = lots * x;
  const withSign = (by: string) => `${first}x ${by} ${second > 1 ? second : ''}x = ${known}`;
  const working: Working = {
    answer: amount(x, counted),
    routes: [`${known} ÷ (${first} ${sign} ${second})`],
    traps: [known % first === 0 && trap(miscountsShares, known / first)],
    steps: [
      {
        ask: sentences(letting, t`哪个方程符合题意？ | Which equation fits?`),
        answer: choice(
          withSign(sign),
          trap(miscountsShares, `${first}x = ${known}`),
          trap(reversesRelation, withSign(INVERSE[sign])),
        ),
        nudge: t`两个量都能用x表示吗？ | Can both amounts be written with x?`,
        pointer: t`看图：${known}是两个量的和，还是差？ | In the picture, is ${known} their sum or their difference?`,
      },
      {
        ask: t`左边合起来，是几个x？ | How many lots of x does the left side come to?`,
        answer: lots,
        writes: `${lots}x = ${known}`,
        traps: [trap(miscountsShares, first)],
        nudge: t`每一项里各有几个x？ | How many lots of x are in each term?`,
        pointer: t`想${first} ${sign} ${second}。 | Think of ${first} ${sign} ${second}.`,
      },
      {
        ask: t`x是多少？ | What is x?`,
        sum: `${known} ÷ ${lots}`,
        nudge: t`两边同时怎样做，就只剩一个x？ | What can you do to both sides to leave x alone?`,
        pointer: t`两边同时除以${lots}。 | Divide both sides by ${lots}.`,
      },
    ],
    explanation: sentences(
      letting,
      t`${withSign(sign)}，就是${lots}x = ${known}，所以x = ${x}。 | ${withSign(sign)} gives ${lots}x = ${known}, so x = ${x}.`,
    ),
  };
  return { known, working };
}

function twoParts({ random, level }: Recipe, names: [Bilingual, Bilingual], letting: Bilingual, counted?: Counted) {
  const [x, times, sign] = [random.int(level(6, 12, 20), level(12, 25, 45)), random.int(3, 5), eitherSign(random)];
  const { known, working } = gathered([times, 1], sign, x, letting, counted);
  return {
    times,
    known,
    isSum: sign === '+',
    working: { ...working, figure: sharesFigure(names, times, sign, known, 'x') },
  };
}

const twoNumbers = skill('two-numbers', (recipe) => {
  const { times, known, isSum, working } = twoParts(
    recipe,
    [t`较小数 | smaller`, t`较大数 | larger`],
    t`设较小数是x。 | Let the smaller be x.`,
  );
  return {
    ...working,
    prompt: t`两个数的${isSum ? '和' : '差'}是${known}，较大数是较小数的${times}倍。列方程求较小数。
      | The ${isSum ? 'sum of' : 'difference between'} two numbers is ${known}, and the larger is ${times} times the smaller. Use an equation to find the smaller.`,
  };
});

function planting(recipe: Recipe): Sketch {
  const { times, known, isSum, working } = twoParts(
    recipe,
    [t`柳树 | willows`, t`杨树 | poplars`],
    t`设柳树有x棵。 | Let there be x willows.`,
    noun('棵', '', 'tree'),
  );
  return {
    ...working,
    prompt: sentences(
      t`植树节种的杨树是柳树的${times}倍。 | On Tree Planting Day, we plant ${times} times as many poplars as willows.`,
      isSum
        ? t`两种树共${known}棵。 | There are ${known} trees in all.`
        : t`杨树比柳树多${known}棵。 | There are ${known} more poplars than willows.`,
      t`柳树有多少棵？ | How many willows are there?`,
      BY_EQUATION,
    ),
  };
}

function meeting({ random, level }: Recipe, unit: 'minute' | 'day') {
  const [slow, gap, x] = [random.int(9, 13) * 5, level(10, 5, 15), random.int(4, level(6, 9, 12))];
  const { known, working } = gathered(
    [slow + gap, slow],
    '+',
    x,
    t`设要用x${unitWord(unit)}。 | Let it take x ${unitWord(unit)}.`,
    unit,
  );
  return {
    fast: slow + gap,
    slow,
    known,
    working: { ...working, figure: meetingBar(slow + gap, slow, undefined, `${known}`) },
  };
}

const fromBothEnds = skill('from-both-ends', (recipe) => {
  const { fast, slow, known, working } = meeting(recipe, 'day');
  return {
    ...working,
    prompt: t`两队同时从两端修一条${known}米的路，每天分别修${fast}米和${slow}米。列方程求几天修完。
      | Two teams start on the same day at opposite ends of a road ${known} m long, laying ${fast} m and ${slow} m a day. Use an equation to find how many days they take.`,
  };
});

function friends(recipe: Recipe) {
  const [drawn, [a, b]] = [meeting(recipe, 'minute'), twoOf(recipe.random, CHILDREN)];
  return {
    ...drawn,
    a,
    b,
    scene: t`${a}和${b}相距${drawn.known}米，同时相向而行。${a}每分钟走${drawn.fast}米，${b}每分钟走${drawn.slow}米。
      | ${a} and ${b} are ${drawn.known} m apart and set off towards each other. ${a} walks ${drawn.fast} m a minute, and ${b} ${drawn.slow} m.`,
  };
}

const meetUp = story('meet-up', (recipe) => {
  const { working, scene } = friends(recipe);
  return {
    ...working,
    prompt: sentences(scene, t`几分钟后相遇？ | After how many minutes do they meet?`, BY_EQUATION),
  };
});

const readTerm = meaningOfStep('read-term', (recipe) => {
  const { a, b, fast, slow, known, working, scene } = friends(recipe);
  const walked = (child: Bilingual) => t`相遇时${child}走的路程 | How far ${child} has walked when they meet`;
  return {
    scene: sentences(
      scene,
      t`设x分钟后相遇，可以列出方程${fast}x + ${slow}x = ${known}。 | If they meet after x minutes, we can write ${fast}x + ${slow}x = ${known}.`,
    ),
    subject: `${slow}x`,
    figure: working.figure,
    right: walked(b),
    wrong: [walked(a), t`${b}的速度 | ${b}’s speed`],
    steps: [
      {
        ask: t`方程里的x表示什么？ | What does x stand for?`,
        answer: choice(
          t`相遇用的时间 | The time until they meet`,
          t`两人的速度和 | The sum of their speeds`,
          t`全程的长度 | The whole distance`,
        ),
        nudge: t`哪个量还不知道，而且两人是一样的？ | Which amount is unknown, and the same for both?`,
        pointer: t`速度要乘什么，才得到路程？ | What is a speed multiplied by, to give a distance?`,
      },
    ],
    pointer: t`${slow}是谁的速度？乘x以后得到什么？ | Whose speed is ${slow}, and what does multiplying by x give?`,
    explanation: t`${slow}是${b}的速度，x是时间，${slow}x就是${b}走的路程。两人的路程合起来是${known}米。
      | ${slow} is ${b}’s speed and x is the time, so ${slow}x is ${b}’s distance. Both distances make ${known} m.`,
  };
});

export const equationProblems: MathsPoint = {
  id: 'equation-problems',
  name: t`列方程解决问题 | Solving problems with equations`,
  grade: 5,
  theme: 'quantityRelationships',
  competencies: ['modelAwareness', 'symbolAwareness', 'application'],
  prerequisites: ['solving-equations'],
  focuses: ['one-unknown', 'two-parts', 'meeting'],
  keyTerms: ['列方程', '用方程解', 'use an equation'],
  misconceptions: [changesOneSide, reversesRelation, miscountsShares],
  bigIdea: t`把未知数设为x，让它和已知数一起参加列式。找到等量关系，就能顺着题意列出方程。
    | Call the unknown x and use it like any other number. Once you find the equal amounts, the equation follows the story.`,
  commonQuestions: [
    faq(
      t`有两个未知的量，设哪个为x？ | With two unknowns, which is x?`,
      '设哪个, 两个, which, two unknowns',
      t`通常设作为一份的那个量，另一个量就是几个x。
        | Usually the amount that is a single part. The other is then so many lots of x.`,
    ),
    faq(
      t`为什么要用方程？ | Why use an equation?`,
      '为什么要, why use',
      t`用方程可以顺着事情的经过想，不必倒着推，复杂的题更不容易错。
        | It lets you follow the story forwards, with no need to think in reverse. That helps most in harder problems.`,
    ),
  ],
  explainBack: {
    ask: t`你是根据什么列出方程的？ | What did you base your equation on?`,
    keyIdeas: [
      keyIdea(
        t`设未知数为x，根据等量关系列方程。 | I call the unknown x, and write down the equal amounts.`,
        '等量, 相等, 等于, 一共, 合起来, equal, total, together',
        t`等号两边说的是哪个数量？ | Which amount do both sides describe?`,
      ),
    ],
    weakReason: t`把题里的数和x随便连起来。 | I join x to the numbers in any way.`,
  },
  generators: [
    ...allFor(['one-unknown'], fromPicture, story('one-unknown', oneUnknown), findError('check-a-friend', oneUnknown)),
    ...allFor(['two-parts'], twoNumbers, story('planting', planting), findError('check-the-parts', planting)),
    ...allFor(['meeting'], fromBothEnds, meetUp, readTerm),
  ],
};
