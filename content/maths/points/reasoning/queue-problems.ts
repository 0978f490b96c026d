import { drawToShow } from '@/content/maths/frames';
import {
  allFor,
  amount,
  CHILDREN,
  choice,
  faq,
  keyIdea,
  listOf,
  lit,
  PAGE,
  PERSON,
  range,
  skill,
  story,
  t,
  trap,
  twoOf,
  whether,
} from '@/content/maths/kit';
import type {
  Bilingual,
  Figure,
  MathsPoint,
  Misconception,
  Option,
  Recipe,
  StepSketch,
  Working,
} from '@/content/maths/kit';
import { placeForAmount } from '@/content/maths/points/counting/misconceptions';
import { runOf } from '@/content/maths/points/counting/number-order';
import { numberCards } from '@/content/maths/points/counting/pictures';
import { BACK, FRONT, placeInLine } from '@/content/maths/points/counting/queues';
import { dropsFirstOfRun } from '@/content/maths/points/time-and-money/months';
import type { Thing } from '@/shared/figures';

const miscountsEnds: Misconception = {
  id: 'counts-ends-of-queue-wrongly',
  name: t`多算或漏算了某一个人 | Counts somebody twice, or not at all`,
  errorType: 'concept',
  ask: t`题里说到的那个人，该不该数？数了几次？ | Should the child in the story be counted? How often were they?`,
  habit: t`把题里的两个数直接加减，没有想两头或自己该不该算。 | The given numbers are just added or subtracted, without asking whether the ends, or the child, should count.`,
};

const span = ({ random, level }: Recipe): [number, number] => {
  const first = random.int(level(2, 6, 9), level(6, 10, 12));
  return [first, first + random.int(3, level(4, 6, 7))];
};

const stretch = (from: number, to: number, points: { at: number; thing: Thing }[]): Figure => ({
  kind: 'numberLine',
  from,
  to,
  step: 1,
  labels: [from, to],
  points,
});

const inBetween = skill('in-between', (recipe) => {
  const [[from, to], [first, second]] = [span(recipe), twoOf(recipe.random, CHILDREN)];
  const places = runOf(from + 1, 1, to - from - 1);
  return {
    prompt: t`${first}排第${from}，${second}排第${to}。两人之间有几人？ | ${first} is ${placeInLine(from)} in line, and ${second} is ${placeInLine(to)}. How many are between them?`,
    figure: stretch(from, to, [
      { at: from, thing: 'child' },
      { at: to, thing: 'child' },
    ]),
    answer: amount(places.length, PERSON),
    routes: [`${to} - ${from} - 1`],
    traps: [trap(miscountsEnds, to - from), trap(miscountsEnds, to - from + 1)],
    steps: [
      {
        ask: t`两人之间，要从第几个数起？ | Which place is the first between them?`,
        answer: from + 1,
        traps: [trap(miscountsEnds, from)],
        writes: t`从第${from + 1}数起 | Start at ${from + 1}`,
        nudge: t`“之间”包括${first}吗？ | Does “between” include ${first}?`,
        pointer: lit(t`紧跟在第${from}后面的是第几？ | Which place comes just after ${from}?`, 'point:0'),
      },
      {
        ask: t`两人之间有几人？ | How many are between them?`,
        writes: t`之间有${places.length}人 | ${places.length} between them`,
        nudge: t`数到${second}，还要数吗？ | When you reach ${second}, do you count ${second.him}?`,
        pointer: t`每条小竖线站一人，不数两头。 | Somebody stands on every mark. Leave out the ends.`,
      },
    ],
    solvedFigure: {
      kind: 'queue',
      items: runOf(from, 1, to - from + 1).map((place) => ({
        thing: places.includes(place) ? 'circle' : 'child',
        label: `${place}`,
      })),
    },
    explanation: t`两头不算，之间是第${listOf(places)}，有${places.length}人。 | Without the ends, the places are ${listOf(places)}. That is ${places.length} people.`,
  };
});

const pagesRead = story('pages-read', (recipe) => {
  const [[from, to], child] = [span(recipe), recipe.random.pick(CHILDREN)];
  const pages = runOf(from, 1, to - from + 1);
  return {
    prompt: t`${child}今天从第${from}页读起，读完了第${to}页。今天读了几页？ | Today ${child} starts on page ${from}, and reads to the end of page ${to}. How many pages is that?`,
    figure: stretch(from, to, [
      { at: from, thing: 'book' },
      { at: to, thing: 'book' },
    ]),
    answer: amount(pages.length, PAGE),
    routes: [`${to} - ${from} + 1`],
    traps: [trap(dropsFirstOfRun, to - from)],
    steps: [
      {
        ask: t`第${from}页要算进去吗？ | Does page ${from} count?`,
        answer: whether(true, t`要算 | It counts`, t`不算 | Leave it out`),
        writes: t`两头都要算 | Both ends count`,
        nudge: t`这一页今天读了吗？ | Was that page read today?`,
        pointer: lit(t`${child}是从哪里读起的？ | Where did ${child} start?`, 'point:0'),
      },
      {
        ask: t`今天读了几页？ | How many pages were read?`,
        writes: t`读了${pages.length}页 | ${pages.length} pages`,
        nudge: t`说一个页码，伸一根手指。 | Put up a finger for each page.`,
        pointer: t`从${from}说到${to}。 | Say the numbers from ${from} to ${to}.`,
      },
    ],
    solvedFigure: numberCards(pages),
    explanation: t`读了第${listOf(pages)}页，一共${pages.length}页。 | The pages are ${listOf(pages)}, which makes ${pages.length}.`,
  };
});

const sketchOf = (before: number, after: number): Figure => ({
  kind: 'queue',
  items: range(before + after + 1).map((at) => (at === before ? 'star' : 'circle')),
});

function wholeQueue({ random, level }: Recipe) {
  const [ahead, behind, child] = [random.int(2, level(4, 6, 9)), random.int(2, level(4, 5, 9)), random.pick(CHILDREN)];
  const all = ahead + behind + 1;
  const working: Working = {
    figure: { kind: 'queue', ends: [FRONT, BACK], items: ['…', { thing: 'child', label: child }, '…'] },
    answer: amount(all, PERSON),
    routes: [`${ahead} + 1 + ${behind}`],
    traps: [trap(miscountsEnds, all - 1), trap(miscountsEnds, all + 1)],
    steps: [
      {
        ask: t`星星是${child}。这一队一共几人？ | The star is ${child}. How many are in the line?`,
        figure: sketchOf(ahead, behind),
        sum: `${ahead} + 1 + ${behind}`,
        nudge: t`每个人都要数，只数一次。 | Count everybody, and nobody twice.`,
        pointer: lit(
          t`前面的、${child}、后面的，合起来。 | Add those in front, ${child}, and those behind.`,
          `item:${ahead}`,
        ),
      },
    ],
    explanation: t`前面${ahead}人，后面${behind}人，再加上${child}，一共${all}人。 | There are ${ahead} in front and ${behind} behind. With ${child}, that makes ${all}.`,
  };
  return { ahead, behind, child, working };
}

const frontAndBack = skill('front-and-back', (recipe) => {
  const { ahead, behind, child, working } = wholeQueue(recipe);
  return {
    ...working,
    prompt: t`${child}前面有${ahead}人，后面有${behind}人。这一队一共几人？ | ${child} has ${ahead} people in front and ${behind} behind. How many are in the line?`,
    steps: [
      {
        ask: t`前面的${ahead}人里，有${child}吗？ | Is ${child} among the ${ahead} in front?`,
        answer: whether(false, t`在里面 | Included`, t`不包括 | Left out`),
        writes: t`还要算上${child} | ${child} still needs counting`,
        nudge: t`你能站在自己前面吗？ | Can you stand in front of yourself?`,
        pointer: lit(t`看看${child}站在哪里。 | See where ${child} stands.`, 'item:1'),
      },
      ...working.steps,
    ],
  };
});

const busQueue = story('bus-queue', (recipe) => {
  const { ahead, behind, child, working } = wholeQueue(recipe);
  const side = (where: Bilingual, others: number): StepSketch => ({
    ask: t`${child}的${where}有几人？ | How many are ${where} ${child}?`,
    answer: amount(others, PERSON),
    traps: [trap(placeForAmount, others + 1)],
    writes: t`${where}${others}人 | ${others} ${where} ${child}`,
    nudge: t`“第${others + 1}”说的是谁？ | Who is it that is ${placeInLine(others + 1)}?`,
    pointer: t`数到${others + 1}之前，先数到了几？ | Which number did you say just before ${others + 1}?`,
  });
  return {
    ...working,
    prompt: t`排队上车。从前数${child}排第${ahead + 1}，从后数排第${behind + 1}。一共几人？ | In the bus queue, ${child} is ${placeInLine(ahead + 1)} from the front and ${placeInLine(behind + 1)} from the back. How many are queuing?`,
    steps: [side(t`前面 | in front of`, ahead), side(t`后面 | behind`, behind), ...working.steps],
  };
});

const pickSketch = drawToShow('pick-sketch', ({ random, focus }) => {
  const [a, b, isBetween] = [random.int(2, 3), 2, focus === 'between'];
  const option = (change: number): Option =>
    isBetween
      ? {
          label: t`两颗星之间有${a + change}个圆 | ${a + change} circle(s) between the stars`,
          figure: { kind: 'queue', items: ['star', ...range(a + change).map((): Thing => 'circle'), 'star'] },
        }
      : {
          label: t`星星左边${a + change}个，右边${b + Math.min(change, 0)}个 | ${a + change} on the left and ${b + Math.min(change, 0)} on the right`,
          figure: sketchOf(a + change, b + Math.min(change, 0)),
        };
  return {
    scene: isBetween
      ? t`星星是我和你，圆是别人。 | The stars are you and me, and the circles are others.`
      : t`星星是我，圆是别人，左边是前。 | The star is me, and the circles are others. The front is on the left.`,
    subject: isBetween
      ? t`“我和你之间有${a}人” | ${a} people between us`
      : t`“我前面有${a}人，后面有${b}人” | ${a} in front of me and ${b} behind`,
    right: option(0),
    wrong: [trap(miscountsEnds, option(-1)), option(1)],
    steps: [
      {
        ask: t`这${a}人，要画成什么？ | How should those ${a} people be drawn?`,
        answer: choice(t`全是圆 | All as circles`, t`有圆也有星星 | As circles and a star`),
        nudge: t`这${a}人里有“我”吗？ | Am I among those ${a}?`,
        pointer: t`别人用什么表示？ | What stands for the others?`,
      },
    ],
    pointer: t`只数圆，不数星星。 | Count the circles, not the stars.`,
    explanation: t`这${a}人不包括“我”，要另外画${a}个圆。 | Those ${a} people do not include me, so they need ${a} circles of their own.`,
  };
});

export const queueProblems: MathsPoint = {
  id: 'queue-problems',
  name: t`排队中的数学 | Maths in a queue`,
  grade: 1,
  theme: 'quantityRelationships',
  competencies: ['geometricIntuition', 'reasoning'],
  prerequisites: ['ordinals', 'numbers-to-20'],
  focuses: ['between', 'whole-queue'],
  keyTerms: ['之间有几人', '排队', '这一队', '前面有', 'queue'],
  bigIdea: t`画一画，就能看清谁要数、谁不数。 | Draw it, and you can see who counts and who does not.`,
  commonQuestions: [
    faq(
      t`“之间”算两头吗？ | Does “between” include the ends?`,
      '之间, 两头, between, ends',
      t`不算，只数夹在中间的。 | No. Count only those in the middle.`,
    ),
    faq(
      t`要不要数自己？ | Do I count myself?`,
      '自己, myself, themselves',
      t`问一共几人，就要数自己，而且只数一次。 | For the whole line you do, but only once.`,
    ),
  ],
  explainBack: {
    ask: t`你怎么知道没多数，也没少数？ | How do you know that you counted the right ones?`,
    keyIdeas: [
      keyIdea(
        t`画一画，看两头和自己该不该算。 | I drew it, and checked whether the ends or the child count.`,
        '画, 两头, 自己, 数一数, drew, draw, ends, self',
        t`有没有谁要特别想一想？ | Did anybody need special thought?`,
      ),
    ],
    weakReason: t`把两个数直接加或减。 | I just added or subtracted the numbers.`,
  },
  misconceptions: [miscountsEnds, dropsFirstOfRun, placeForAmount],
  generators: [
    ...allFor(['between'], inBetween, pagesRead),
    ...allFor(['whole-queue'], frontAndBack, busQueue),
    pickSketch,
  ],
};
