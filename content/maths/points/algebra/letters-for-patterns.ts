import { explainMethod } from '@/content/maths/frames';
import {
  allFor,
  calc,
  CHILDREN,
  choice,
  faq,
  keyIdea,
  listOf,
  lit,
  newType,
  noun,
  nth,
  onlyFor,
  PERSON,
  range,
  sentences,
  skill,
  story,
  t,
  trap,
  twoOf,
} from '@/content/maths/kit';
import type { Bilingual, Counted, Figure, MathsPoint, Recipe, StepSketch, Working } from '@/content/maths/kit';
import { giving, solvedBy } from '@/content/maths/methods';
import { stopsAfterOneStep } from '@/content/maths/misconceptions';
import type { Point } from '@/shared/figures/common';
import type { PlaneItem } from '@/shared/figures/plane';
import { chooseThenEvaluate, expressionChoice, joinsDigits, wrongExpression, type LetterRule } from './letter-rules';

/** The nth term is step × n + start. */
function growing({ random, level }: Recipe, step: number, start: number, counted?: Counted) {
  const value = random.int(level(8, 15, 30), level(12, 25, 60));
  const rule: LetterRule = {
    letter: 'n',
    value,
    counted,
    right: `${step}n + ${start}`,
    wrong: [`${step + start}n`, `n + ${step}`],
    nudge: t`每次增加的部分有几份？另外还有几个是不变的？ | How many lots of the increase are there, and what is fixed besides?`,
    pointer: t`用前两个检验每个式子：应该得${step + start}和${2 * step + start}。
      | Test each expression on the first cases. It must give ${step + start} and ${2 * step + start}.`,
    because: t`每次多${step}，另有${start}不变。 | It grows by ${step} each time, and the fixed part is ${start}.`,
  };
  const noticing: StepSketch = {
    ask: t`从一个到下一个，每次增加多少？ | How many more does each have than the last?`,
    ...giving(`${2 * step + start} - ${step + start}`),
    traps: [
      trap(wrongExpression, step + start, t`第二个正好是第一个的两倍吗？ | Is the second exactly double the first?`),
    ],
    nudge: t`哪些是原来就有的，哪些是新添的？ | What was there already, and what is new?`,
    pointer: t`第一个是${step + start}，再看第二个。 | The first has ${step + start}. Now look at the second.`,
  };
  const working = chooseThenEvaluate(rule);
  return { value, rule, noticing, working: { ...working, steps: [noticing, ...working.steps] } };
}

const stick = ([x, y]: Point, [toX, toY]: Point): PlaneItem => {
  const [dx, dy] = [(toX - x) / 10, (toY - y) / 10];
  return {
    line: [
      [x + dx, y + dy],
      [toX - dx, toY - dy],
    ],
    tint: 'blue',
  };
};

/** Where the first three figures of a pattern start, left to right. */
const STARTS = [0, 2, 5];

function stickPattern(hasRoof: boolean): Figure {
  const cell = (x: number) => [
    stick([x, 0], [x + 1, 0]),
    stick([x + 1, 0], [x + 1, 1]),
    ...(hasRoof ? [stick([x, 1], [x + 0.5, 1.87]), stick([x + 0.5, 1.87], [x + 1, 1])] : [stick([x, 1], [x + 1, 1])]),
  ];
  return {
    kind: 'plane',
    items: STARTS.flatMap((left, index) => [
      stick([left, 0], [left, 1]),
      ...range(index + 1).flatMap((each) => cell(left + each)),
    ]),
  };
}

const sticks = skill('sticks', (recipe) => {
  const hasRoof = recipe.random.chance(0.5);
  const { value, working } = growing(recipe, hasRoof ? 4 : 3, 1, noun('根', '小棒', 'stick'));
  return {
    ...working,
    figure: stickPattern(hasRoof),
    prompt: t`这是用小棒摆的前三个图形。照这样摆，第${value}个图形要用多少根小棒？
      | These are the first three shapes in a pattern of sticks. How many sticks does shape ${value} need?`,
  };
});

const longTable = story('long-table', (recipe) => {
  const perSide = recipe.random.int(1, 2);
  const { value, working } = growing(recipe, perSide * 2, 2, PERSON);
  const seat = (x: number, y: number): PlaneItem => ({ circle: [x, y], radius: 0.15, tint: 'green' });
  const items = STARTS.flatMap((start, index) => {
    const left = start + index * 0.6;
    const tables = range(index + 1).flatMap((table): PlaneItem[] => [
      { cells: [[left + table, 0]], tint: 'blue' },
      ...range(perSide).flatMap((place) => [-0.25, 1.25].map((y) => seat(left + table + (place + 0.5) / perSide, y))),
    ]);
    return [...tables, seat(left - 0.25, 0.5), seat(left + index + 1.25, 0.5)];
  });
  return {
    ...working,
    figure: { kind: 'plane', items },
    prompt: t`村里摆长桌宴，图中是一张、两张、三张桌子的坐法，圆点表示座位。${value}张桌子拼成一排，能坐多少人？
      | For a village feast, tables are joined in a row. The dots show the seats at one, two and three tables. How many people can sit at ${value} tables?`,
  };
});

const sequence = skill('sequence', (recipe) => {
  const [step, start] = [recipe.random.int(3, 7), recipe.random.int(1, 2)];
  const { value, working } = growing(recipe, step, start);
  return {
    ...working,
    figure: termTable(t`第几个 | Term`, t`数 | Number`, step, start),
    prompt: t`这列数每次增加的一样多。第${value}个数是多少？
      | These numbers grow by the same amount each time. What is term ${value}?`,
  };
});

function termTable(top: Bilingual, bottom: Bilingual, step: number, start: number): Figure {
  const places = [1, 2, 3, 4];
  return {
    kind: 'table',
    headings: 'left',
    rows: [
      [top, ...places],
      [bottom, ...places.map((n) => step * n + start)],
    ],
  };
}

const moneyBox = story('money-box', (recipe) => {
  const [step, start, child] = [recipe.random.int(3, 8), recipe.random.int(11, 25), recipe.random.pick(CHILDREN)];
  const { value, working } = growing(recipe, step, start, 'yuan');
  return {
    ...working,
    figure: termTable(t`第几周 | Week`, t`共有/元 | Yuan`, step, start),
    prompt: t`${child}的存钱罐里原有一些钱，以后每周存得一样多。照这样，第${value}周共有多少元？
      | ${child}’s money box had some money in it, and the same amount goes in every week. How many yuan will it hold in week ${value}?`,
  };
});

const whoseRule = newType('guessAndTest', 'whose-rule', (recipe) => {
  const isShape = recipe.focus === 'shapes';
  const [step, start] = isShape ? [recipe.random.int(3, 4), 1] : [recipe.random.int(2, 6), recipe.random.int(1, 5)];
  const { rule, noticing, working } = growing(recipe, step, start);
  return {
    prompt: sentences(
      isShape
        ? t`第n个图形要用多少根小棒？ | How many sticks does shape n need?`
        : t`给数字机器输入n，会输出什么？ | What comes out of this number machine when n goes in?`,
      t`先猜，再检验。 | Guess, then test.`,
    ),
    figure: isShape ? stickPattern(step === 4) : termTable(t`输入 | In`, t`输出 | Out`, step, start),
    answer: expressionChoice(rule),
    steps: [noticing, { ...nth(working.steps, 1), answer: undefined }],
    explanation: sentences(
      rule.because,
      t`所以是${rule.right}。只符合第一个还不够，要每个都符合。 | So it is ${rule.right}. Fitting the first case is not enough: it must fit them all.`,
    ),
  };
});

function onCalendar({ random, level }: Recipe) {
  const [year, month, gap] = [2026, random.int(1, 12), random.pick(level([1, 7], [7], [6, 7, 8]))];
  const isMidweek = (day: number) => new Date(year, month - 1, day).getDay() > 1;
  const [example, middle] = twoOf(
    random,
    range(12)
      .map((day) => day + 9)
      .filter(isMidweek),
  );
  const figure: Figure = { kind: 'calendar', year, month, ringed: [example - gap, example, example + gap] };
  const steps: StepSketch[] = [
    {
      ask: t`中间的数是a，另外两个数怎样表示？ | Call the middle number a. What are the other numbers?`,
      answer: choice(
        listOf([`a - ${gap}`, `a + ${gap}`]),
        ...[1, 7, 10]
          .filter((other) => other !== gap)
          .map((other) => trap(wrongExpression, listOf([`a - ${other}`, `a + ${other}`]))),
      ),
      nudge: t`相邻的两个圈，相差几天？ | How many days apart are neighbouring rings?`,
      pointer: lit(
        t`比一比${example}和${example + gap}。 | Compare ${example} with ${example + gap}.`,
        `day:${example}`,
        `day:${example + gap}`,
      ),
    },
    {
      ask: t`这三个数的和是多少？ | What is the sum of the three numbers?`,
      answer: expressionChoice({ right: '3a', wrong: ['a + 3', `3a + ${2 * gap}`] }),
      nudge: t`一个比中间的少，一个比中间的多，合起来会怎样？
        | A number is under the middle and another is over it. What happens when you add?`,
      pointer: t`把最大数多出的${gap}，补给最小的数。 | Give the largest number’s extra ${gap} to the smallest.`,
    },
  ];
  return {
    gap,
    middle,
    figure,
    steps,
    because: t`中间是a，另两个比它少${gap}和多${gap}，正好抵消，和是3a。
      | With a in the middle, the others are ${gap} under and ${gap} over. They cancel, so the sum is 3a.`,
  };
}

function fromSum(recipe: Recipe, asksFirst: boolean) {
  const { gap, middle, figure, steps, because } = onCalendar(recipe);
  const sum = `${middle * 3} ÷ 3${asksFirst ? ` - ${gap}` : ''}`;
  const working: Working = {
    figure,
    ...solvedBy([sum]),
    traps: [trap(stopsAfterOneStep, middle)],
    steps: [
      ...steps,
      {
        ask: t`和是${middle * 3}，${asksFirst ? '最小' : '中间'}的数是多少？
          | The sum is ${middle * 3}. What is the ${asksFirst ? 'smallest' : 'middle'} number?`,
        sum,
        nudge: t`和与中间的数有什么关系？ | How is the sum related to the middle number?`,
        pointer: t`把${middle * 3}平均分成三份，一份就是a。 | Share ${middle * 3} into three equal parts to find a.`,
      },
    ],
    explanation: sentences(because, t`所以${sum} = ${calc(sum)}。 | So ${sum} = ${calc(sum)}.`),
  };
  return { working, all: middle * 3 };
}

const ringed = skill('ringed', (recipe) => {
  const { working, all } = fromSum(recipe, false);
  return {
    ...working,
    prompt: t`照图中的样子，在月历上另圈三个数，它们的和是${all}。中间的数是多少？
      | Three other dates are ringed in the same pattern, and they add up to ${all}. What is the middle date?`,
  };
});

const swimmingDays = story('swimming-days', (recipe) => {
  const [{ working, all }, child] = [fromSum(recipe, true), recipe.random.pick(CHILDREN)];
  return {
    ...working,
    prompt: t`${child}说：“我这个月游了三次泳，日期的排法和图中的圈一样，加起来是${all}。”${child.he}第一次是几号去的？
      | ${child} says, “I swam three times this month. The dates make the same pattern as these rings, and add up to ${all}.” What was the first date?`,
  };
});

const whyTriple = explainMethod('why-triple', (recipe) => {
  const { figure, steps, because } = onCalendar(recipe);
  return {
    figure,
    steps: steps.slice(0, 1),
    explanation: because,
    scene: t`照这样在月历上圈三个数，和总是中间数的3倍。
      | Wherever three dates are ringed like this, their sum is 3 times the middle date.`,
    right: t`一个少的和一个多的正好抵消 | The shortfall and the extra cancel out`,
    wrong: [
      t`任何三个数的和都是这样 | That is true of any three numbers`,
      t`试了一次是对的，就总是对的 | It worked once, so it always works`,
    ],
    pointer: t`把三个式子加起来，除了a还剩什么？ | Add the expressions. What is left besides the lots of a?`,
  };
});

export const lettersForPatterns: MathsPoint = {
  id: 'letters-for-patterns',
  name: t`用字母表示规律 | Letters for patterns`,
  grade: 5,
  theme: 'quantityRelationships',
  competencies: ['symbolAwareness', 'reasoning', 'modelAwareness'],
  prerequisites: ['letters-for-quantities'],
  focuses: ['shapes', 'numbers', 'calendar'],
  keyTerms: ['第n个', '照这样摆', '根小棒', '月历', 'nth'],
  misconceptions: [joinsDigits, wrongExpression],
  bigIdea: t`找出每次怎样变、什么没有变，再用含有字母的式子，就能表示任何一个。
    | Find what changes each time and what stays fixed. An expression with a letter then gives any case at all.`,
  commonQuestions: [
    faq(
      t`n表示什么？ | What does n stand for?`,
      'n表示, n是, does n',
      t`它表示排在第几个。想知道哪一个，就把n换成那个序号。
        | It is the position in the pattern. To find any case, put its position in place of n.`,
    ),
    faq(
      t`怎么知道式子对不对？ | How do I know my expression is right?`,
      '对不对, 检验, right, check',
      t`用已经知道的几个去试，每个都要符合；再说说式子的每一部分表示什么。
        | Try it on every case that you know. Then see whether you can say what each part of it means.`,
    ),
  ],
  explainBack: {
    ask: t`不一个一个地数，你是怎么知道的？ | How did you know, without counting them all?`,
    keyIdeas: [
      keyIdea(
        t`找到每次相差多少，再用式子表示规律。 | I find the gap each time, and write the pattern as an expression.`,
        '每次, 相差, 增加, 规律, 中间, each time, gap, pattern, middle',
        t`相邻的两个之间，有什么不变的关系？ | What is always true of neighbours?`,
      ),
    ],
    weakReason: t`用第一个的数量乘个数就行。 | I multiply the first amount by how many there are.`,
  },
  generators: [
    ...allFor(['shapes'], sticks, longTable),
    ...allFor(['numbers'], sequence, moneyBox),
    onlyFor(['shapes', 'numbers'], whoseRule),
    ...allFor(['calendar'], ringed, swimmingDays, whyTriple),
  ],
};
