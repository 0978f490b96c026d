import { findError } from '@/content/maths/frames';
import {
  allFor,
  calc,
  choice,
  faq,
  goodsAt,
  keyIdea,
  lit,
  newType,
  oneOf,
  onlyFor,
  sentences,
  skill,
  story,
  t,
  trap,
} from '@/content/maths/kit';
import type { Bilingual, Counted, MathsPoint, Misconception, Recipe, Sketch, Working } from '@/content/maths/kit';
import { giving, percent, solvedBy, stepsOf } from '@/content/maths/methods';
import { stopsAfterOneStep, wrongBaseForChange } from '@/content/maths/misconceptions';
import { BASE_BACK, changeOfNumber, changeTale, meaningInChange } from '@/content/maths/points/fractions/portion-tales';
import type { ExplainBack } from '@/shared/item';
import { percentStep, roundRate } from './rates';

const addsPercentChanges: Misconception = {
  id: 'adds-percent-changes',
  name: t`把两次的百分率直接加减 | Adds up percentages of different wholes`,
  errorType: 'concept',
  ask: t`第二次变化，是在哪个数的基础上变的？ | From which amount does the second change start?`,
  habit: t`把两次变化的百分率直接抵消；它们的单位“1”不同，要一次一次地算。 | The percentages are simply set against each other. They have different bases, so each change is worked in turn.`,
};

const portion = (recipe: Recipe) => percent(roundRate(recipe));
const sought = ({ focus }: Recipe) => (focus === 'original' ? 'base' : 'other');
const tale = (recipe: Recipe) => changeTale(recipe.random, portion(recipe), sought(recipe));

const RATE_BACK: ExplainBack = {
  ask: t`求多或少百分之几，你是怎么想的？ | How did you find the percentage more or less?`,
  keyIdeas: [
    keyIdea(
      t`用相差的量除以单位“1”的量。 | I divide the difference by the amount we compare with.`,
      '相差, 差, 单位, 原来, difference, compare, original',
      t`拿哪一部分去和谁比？ | Which part did you measure, and against what?`,
    ),
  ],
  weakReason: t`总是用小的数除以大的数。 | I always divide the smaller number by the larger.`,
};

function changeRate(recipe: Recipe, base: Bilingual, other: Bilingual) {
  const [{ top, bottom, text }, isMore] = [portion(recipe), recipe.random.chance(0.5)];
  const parts = Math.ceil(recipe.random.int(40, recipe.level(80, 150, 240)) / bottom);
  const [before, gap] = [bottom * parts, top * parts];
  const after = isMore ? before + gap : before - gap;
  const difference = isMore ? `${after} - ${before}` : `${before} - ${after}`;
  const working: Working = {
    figure: {
      kind: 'barModel',
      bars: [
        { label: base, segments: [{ size: before, label: `${before}` }] },
        { label: other, segments: [{ size: after, label: `${after}` }] },
      ],
    },
    ...solvedBy(
      [`(${difference}) ÷ ${before}`, isMore ? `${after} ÷ ${before} - 1` : `1 - ${after} ÷ ${before}`],
      undefined,
      'percent',
    ),
    explainBack: RATE_BACK,
    traps: [
      trap(wrongBaseForChange, `${+((gap * 100) / after).toFixed(1)}%`),
      trap(stopsAfterOneStep, calc(`${after} ÷ ${before}`, 'percent')),
    ],
    steps: [
      {
        ask: t`两个量相差多少？ | What is the difference between the amounts?`,
        ...giving(difference),
        nudge: t`问题关心的，是变化的那一部分。 | The question is about the part that has changed.`,
        pointer: lit(t`长的一条比短的多出多少？ | How far does the longer bar stick out?`, 'bar:0', 'bar:1'),
      },
      {
        ask: t`这个差要和哪个数比？ | Which number is that difference measured against?`,
        answer: choice(before, trap(wrongBaseForChange, after), before + after),
        writes: t`单位“1”是${before} | The whole is ${before}`,
        nudge: t`和谁比，谁就是单位“1”。 | What we compare with is the whole.`,
        pointer: t`在问题里找“比”字后面的量。 | In the question, find the amount that follows “than”.`,
      },
      percentStep(t`相差的部分是它的百分之几？ | What percentage of it is the difference?`, gap, before),
    ],
    explanation: t`相差${gap}，单位“1”是${before}，所以${gap} ÷ ${before} = ${text}。
      | The difference is ${gap} and the whole is ${before}, so ${gap} ÷ ${before} = ${text}.`,
  };
  return { before, after, working, way: isMore ? t`多 | more` : t`少 | less` };
}

function bareRate(recipe: Recipe): Sketch {
  const { before, after, working, way } = changeRate(recipe, t`甲数 | number A`, t`乙数 | number B`);
  return {
    ...working,
    prompt: t`甲数是${before}，乙数是${after}。乙数比甲数${way}百分之几？
      | Number A is ${before} and number B is ${after}. By what percentage is B ${way} than A?`,
  };
}

const recycling = story('recycling', (recipe) => {
  const { before, after, working, way } = changeRate(recipe, t`上月 | last month`, t`本月 | this month`);
  return {
    ...working,
    prompt: t`学校上月回收废纸${before}千克，本月回收${after}千克。本月比上月${way}百分之几？
      | A school recycled ${before} kg of paper last month and ${after} kg this month. By what percentage is that ${way} than last month?`,
  };
});

const TWICE_BACK: ExplainBack = {
  ask: t`两个百分率为什么不能直接加减？ | Why can’t the percentages just be added or subtracted?`,
  keyIdeas: [
    keyIdea(
      t`第二次变化的单位“1”，是第一次变化后的量。 | The second change has a new base: the amount after the first.`,
      '单位, 变化后, 涨价后, 不同, 基础, base, after, different',
      t`第二个百分率是“谁”的？ | The second percentage is a share of what?`,
    ),
  ],
  weakReason: t`涨多少再降多少，就回到原来了。 | Up and down by the same percentage gets you back.`,
};

function upThenDown(start: number, up: number, down: number, counted?: Counted): Working {
  const middle = calc(`${start} × (1 + ${up}%)`);
  const end = calc(`${middle} × (1 - ${down}%)`);
  return {
    figure: {
      kind: 'barModel',
      bars: [
        { label: t`原来 | at first`, segments: [{ size: start, label: `${start}` }] },
        { label: `+${up}%`, segments: [{ size: +middle }] },
        { label: `−${down}%`, segments: [{ size: +end, label: '?' }] },
      ],
    },
    ...solvedBy([`${start} × (1 + ${up}%) × (1 - ${down}%)`], counted),
    traps: [trap(addsPercentChanges, calc(`${start} × (1 + ${up}% - ${down}%)`))],
    explainBack: TWICE_BACK,
    steps: [
      {
        ask: t`${start}增加${up}%以后是多少？ | What is ${start} after a rise of ${up}%?`,
        ...giving(`${start} × (1 + ${up}%)`, counted),
        traps: [trap(stopsAfterOneStep, calc(`${start} × ${up}%`))],
        nudge: t`增加以后，是原来的百分之几？ | After the rise, what percentage of the start is it?`,
        pointer: lit(t`求${start}的${100 + up}%。 | Find ${100 + up}% of ${start}.`, 'bar:1'),
      },
      {
        ask: t`接着减少${down}%，减少的是哪个数的${down}%？ | Then it falls by ${down}%. That is ${down}% of which number?`,
        answer: choice(middle, trap(addsPercentChanges, start)),
        writes: t`新的单位“1”是${middle} | The new whole is ${middle}`,
        nudge: t`第二次变化开始时，数量是多少？ | What is the amount when the second change begins?`,
        pointer: lit(t`第三条线段是从哪一条变来的？ | From which bar does the third bar come?`, 'bar:2'),
      },
      {
        ask: t`最后是多少？ | What is it in the end?`,
        ...giving(`${middle} × (1 - ${down}%)`, counted),
        nudge: t`减少以后，还剩它的百分之几？ | After the fall, what percentage of it is left?`,
        pointer: t`求${middle}的${100 - down}%。 | Find ${100 - down}% of ${middle}.`,
      },
    ],
    explanation: t`两次的单位“1”不同：${start} × (1 + ${up}%) = ${middle}；${middle} × (1 - ${down}%) = ${end}。
      | Each change has its own whole: ${start} × (1 + ${up}%) = ${middle}, and ${middle} × (1 - ${down}%) = ${end}.`,
  };
}

const twoChanges = ({ random, level }: Recipe): [start: number, up: number, down: number] => [
  random.int(2, 8) * 100,
  random.pick(level([10, 20], [10, 20, 30], [15, 20, 40])),
  random.pick([10, 20, 30]),
];

const twice = skill('twice', (recipe) => {
  const [start, up, down] = twoChanges(recipe);
  return {
    ...upThenDown(start, up, down),
    prompt: t`${start}先增加${up}%，再减少${down}%，结果是多少？
      | ${start} goes up by ${up}%, and then down by ${down}%. What is the result?`,
  };
});

const saleDay = story('sale-day', (recipe) => {
  const [start, up, down] = twoChanges(recipe);
  const goods = goodsAt(recipe.random, start);
  return {
    ...upThenDown(start, up, down, 'yuan'),
    prompt: t`一${goods.measure}${goods}原价${start}元，节前涨价${up}%，节后又降价${down}%。现在卖多少元？
      | A(n) ${goods.one} cost ${start} yuan. Its price rose ${up}% before a holiday and fell ${down}% afterwards. How many yuan is it now?`,
  };
});

const backToStart = newType('guessAndTest', 'back-to-start', (recipe) => {
  const [start, rate] = twoChanges(recipe);
  const working = upThenDown(start, rate, rate, 'yuan');
  const [lower, same] = [t`比原价低 | Lower than at first`, t`和原价一样 | The same as at first`];
  return {
    prompt: t`一件商品先涨价${rate}%，再降价${rate}%。现价和原价比怎么样？先猜，再假设原价${start}元来验证。
      | A price rises by ${rate}%, then falls by ${rate}%. Where does it end up? Guess, then test it with ${start} yuan.`,
    answer: oneOf([t`比原价高 | Higher than at first`, same, lower], lower),
    traps: [trap(addsPercentChanges, same)],
    steps: [
      ...stepsOf(working),
      {
        ask: t`现价和原价比，怎么样？ | So where does the price end up?`,
        nudge: t`涨的钱和降的钱一样多吗？ | Were the rise and the fall the same in yuan?`,
        pointer: t`把刚才的结果和${start}比一比。 | Compare your result with ${start}.`,
      },
    ],
    explanation: sentences(
      working.explanation,
      t`降的比涨的多，所以比原价低。 | The fall is larger than the rise, so the price ends lower.`,
    ),
  };
});

export const percentChange: MathsPoint = {
  id: 'percent-change',
  name: t`增长率 | Percentage change`,
  grade: 6,
  theme: 'quantityRelationships',
  competencies: ['modelAwareness', 'application', 'reasoning'],
  prerequisites: ['percent-rates', 'percent-of-a-number'],
  focuses: ['rate', 'new-amount', 'original', 'successive'],
  keyTerms: [
    '多百分之几',
    '少百分之几',
    '增加了百分之几',
    '增长率',
    '涨价',
    '降价',
    '比…增产…%',
    '比…增加…%',
    '比…减少…%',
    '比…节约…%',
    '比…提高…%',
    '比…降低…%',
    'percentage increase',
  ],
  bigIdea: t`增减的百分率，是相差的量占原来的量的百分之几。每变一次，都要重新找单位“1”。
    | A percentage change measures the difference against the starting amount. Every new change has a new whole.`,
  commonQuestions: [
    faq(
      t`甲比乙多的百分率，等于乙比甲少的吗？ | Is the percentage the same the other way round?`,
      '等于, 反过来, other way',
      t`不相等。相差的量一样，可是单位“1”换了，百分率就不同。
        | No. The difference is the same, but the whole has changed, and so the percentage has too.`,
    ),
    faq(
      t`“增加了”和“增加到”有什么不同？ | How do “up by” and “up to” differ?`,
      '增加到, 增加了, up by, up to',
      t`“增加了”只说多出的部分；“增加到”说的是连同原来在内的全部。
        | “Up by” gives just the extra. “Up to” gives the whole new amount.`,
    ),
  ],
  explainBack: BASE_BACK,
  misconceptions: [addsPercentChanges],
  generators: [
    ...allFor(['rate'], skill('bare-rate', bareRate), recycling, findError('check-the-rate', bareRate)),
    ...allFor(
      ['new-amount', 'original'],
      skill('bare-numbers', (recipe) => changeOfNumber(recipe, portion(recipe), sought(recipe))),
      story('comparison', tale),
      findError('check-a-friend', tale),
    ),
    onlyFor(['new-amount'], meaningInChange(portion)),
    ...allFor(['successive'], twice, saleDay, backToStart),
  ],
};
