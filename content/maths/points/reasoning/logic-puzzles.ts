import { missingInformation } from '@/content/maths/frames';
import {
  allFor,
  allOf,
  CHILDREN,
  drawn,
  faq,
  inOrder,
  keyIdea,
  listOf,
  lit,
  newType,
  nth,
  oneOf,
  range,
  sentences,
  skill,
  story,
  t,
  trap,
} from '@/content/maths/kit';
import type { Figure, MathsPoint, Misconception, Recipe, StepSketch } from '@/content/maths/kit';
import { countsStartNumber } from '@/content/maths/misconceptions';
import { runOf } from '@/content/maths/points/counting/number-order';
import type { ExplainBack } from '@/shared/item';
import { say } from '@/shared/language';

const guessesTooSoon: Misconception = {
  id: 'decides-before-ruling-out',
  name: t`线索没用完就下结论 | Decides before using every clue`,
  errorType: 'method',
  ask: t`把你的答案放回去，每句话都说得通吗？ | Put your answer back in. Does every clue still hold?`,
  habit: t`只凭一条线索就猜；应该逐条排除，直到只剩一种可能。 | A guess is made from a single clue. Each clue should rule things out until just one is left.`,
};

const NEIGHBOURS_SWAP: ExplainBack = {
  ask: t`什么时候要交换两本书？ | When do two books change places?`,
  keyIdeas: [
    keyIdea(
      t`比相邻的两本，左边的号大就交换。 | I compare neighbours, and swap if the left is bigger.`,
      '左边, 相邻, 大的, 比, left, bigger, neighbour, compare',
      t`你每次比的是哪两本？ | Which books do you look at each time?`,
    ),
  ],
  weakReason: t`每两本都要换一下。 | Every pair gets swapped.`,
};

function presents({ random, level }: Recipe) {
  const children = random.sample(CHILDREN, 3);
  const gifts = random
    .sample([drawn('book'), drawn('ball'), drawn('teddy'), drawn('car'), drawn('balloon')], 3)
    .map((gift) => ({ thing: gift.thing, name: say(gift.zh, gift.one) }));
  const [child, gift] = [(at: number) => nth(children, at), (at: number) => nth(gifts, at).name];
  const [rows, columns] = [random.shuffle(range(3)), random.shuffle(range(3))];
  const table = (known: number): Figure => ({
    kind: 'table',
    headings: 'both',
    rows: [
      ['', ...columns.map((at) => ({ thing: nth(gifts, at).thing }))],
      ...rows.map((row) => [
        child(row),
        ...columns.map((column) => (Math.min(row, column) >= known ? '' : row === column ? '√' : '×')),
      ]),
    ],
  });
  const firstClue = random.chance(level(1, 0.5, 0))
    ? t`${child(0)}拿的是${gift(0)}。 | ${child(0)} has the ${gift(0)}.`
    : t`${child(0)}没拿${gift(1)}，也没拿${gift(2)}。 | ${child(0)} has neither the ${gift(1)} nor the ${gift(2)}.`;
  const [scene, secondClue] = [
    t`${listOf(columns.map(gift))}，三人各拿一样。 | Three children each have a different present: ${listOf(columns.map(gift))}.`,
    t`${child(1)}没拿${gift(2)}。 | ${child(1)} does not have the ${gift(2)}.`,
  ];
  const pointers = [
    t`找只说${child(0)}的那句话。 | Find the clue about ${child(0)}.`,
    t`去掉别人拿走的，再去掉${child(1).he}没拿的。 | Rule out what is taken, and what the clue rules out.`,
    t`哪一样还没有人拿？ | Which has nobody taken yet?`,
  ];
  const step = (at: number) => ({
    ask: t`${child(at)}拿的是什么？ | What does ${child(at)} have?`,
    figure: table(at),
    answer: oneOf(columns.map(gift), gift(at)),
    writes: t`${child(at)}：${gift(at)} | ${child(at)}: ${gift(at)}`,
    nudge: t`哪些不可能？ | Which are impossible?`,
    pointer: lit(nth(pointers, at), `row:${rows.indexOf(at) + 1}`),
  });
  const explanation = t`先确定${child(0)}拿${gift(0)}。${child(1)}没拿${gift(2)}，只能拿${gift(1)}。${gift(2)}就是${child(2)}的。 | ${child(0)} has the ${gift(0)}. Without the ${gift(2)}, ${child(1)} must have the ${gift(1)}, which leaves the ${gift(2)} for ${child(2)}.`;
  return { child, gift, table, scene, firstClue, secondClue, step, explanation };
}

const finishTable = skill('finish-table', (recipe) => {
  const { gift, table, scene, secondClue, step, explanation } = presents(recipe);
  const last = step(2);
  return {
    prompt: sentences(scene, t`表里已经记了一条线索。 | A clue is in the table already.`, secondClue, last.ask),
    figure: table(1),
    answer: last.answer,
    traps: [trap(guessesTooSoon, gift(1))],
    steps: [step(1), last],
    solvedFigure: table(3),
    explanation,
  };
});

const luckyDip = story('lucky-dip', (recipe) => {
  const { gift, table, scene, firstClue, secondClue, step, explanation } = presents(recipe);
  const last = step(1);
  return {
    prompt: sentences(
      t`联欢会抽礼物。 | There is a lucky dip at the party.`,
      scene,
      ...recipe.random.shuffle([firstClue, secondClue]),
      last.ask,
    ),
    figure: table(0),
    answer: last.answer,
    traps: [trap(guessesTooSoon, gift(0))],
    steps: [step(0), last],
    solvedFigure: table(3),
    explanation,
  };
});

const oneMoreClue = missingInformation('one-more-clue', (recipe) => {
  const { child, gift, table, scene, firstClue, step, explanation } = presents(recipe);
  const lacks = (who: number, what: number) =>
    t`${child(who)}没拿${gift(what)} | ${child(who)} does not have the ${gift(what)}`;
  return {
    scene: sentences(scene, firstClue),
    figure: table(0),
    subject: t`每人拿了什么 | who has what`,
    right: lacks(1, 2),
    wrong: [lacks(1, 0), lacks(2, 0)].map((clue) =>
      trap(guessesTooSoon, clue, t`这件事，是不是本来就能推出来？ | Could you not tell that already?`),
    ),
    steps: [step(0)],
    pointer: t`哪句话能把剩下的两样分清？ | Which clue sorts out the presents that are left?`,
    explanation,
  };
});

const bookshelf = (numbers: number[]): Figure => ({
  kind: 'queue',
  look: 'shelf',
  items: numbers.map((number) => ({ thing: 'book', label: `${number}` })),
});

const swappedIfBigger = (numbers: number[], at: number) =>
  nth(numbers, at) > nth(numbers, at + 1)
    ? [...numbers.slice(0, at), nth(numbers, at + 1), nth(numbers, at), ...numbers.slice(at + 2)]
    : numbers;

const afterComparing = (numbers: number[], times: number) => range(times).reduce(swappedIfBigger, numbers);

const muddled = ({ random, level }: Recipe) =>
  random.until(
    () => random.shuffle(runOf(1, 1, level(4, 4, 5))),
    (numbers) => nth(numbers, 0) > nth(numbers, 1) && nth(numbers, -1) < numbers.length,
  );

const comparingStep = (numbers: number[], at: number): StepSketch => {
  const [before, after] = [afterComparing(numbers, at), afterComparing(numbers, at + 1)];
  return {
    ask: t`比完亮起来的两本，整排的顺序是怎样的？ | Compare the lit books. In what order is the whole shelf then?`,
    figure: bookshelf(before),
    lights: [`item:${at}`, `item:${at + 1}`],
    answer: inOrder(after),
    writes: t`第${at + 1}次：${after.join('、')} | Go ${at + 1}: ${after.join(', ')}`,
    nudge: t`这两本要不要换？ | Do these need to swap?`,
    pointer: t`只比${nth(before, at)}和${nth(before, at + 1)}，别的不动。 | Compare just ${nth(before, at)} and ${nth(before, at + 1)}. The others stay.`,
  };
};

const SWAPPING = t`从左往右，依次比相邻的两本书，左边的号大就交换。 | Go along from the left, comparing neighbours. Swap them if the left number is bigger.`;

const onePass = skill('one-pass', (recipe) => {
  const numbers = muddled(recipe);
  const times = recipe.level(2, 3, 3);
  const result = afterComparing(numbers, times);
  return {
    prompt: sentences(SWAPPING, t`比了${times}次以后，顺序是怎样的？ | What is the order after ${times} comparisons?`),
    figure: bookshelf(numbers),
    answer: inOrder(result),
    steps: range(times).map((at) => comparingStep(numbers, at)),
    solvedFigure: bookshelf(result),
    explanation: t`每次都把大的换到右边，${times}次以后是${result.join('、')}。 | Each time the bigger moves right. After ${times} goes the order is ${result.join(', ')}.`,
    explainBack: NEIGHBOURS_SWAP,
  };
});

const returnedBook = story('returned-book', ({ random, level }) => {
  const [child, length] = [random.pick(CHILDREN), level(4, 5, 6)];
  const returned = random.int(1, length - 2);
  const [others, bigger] = [
    runOf(1, 1, length).filter((n) => n !== returned),
    runOf(returned + 1, 1, length - returned),
  ];
  return {
    prompt: t`${returned}号书被放在了最右边。${child}每次只交换相邻的两本，至少换几次，才能从小到大排好？ | Book ${returned} was put back on the far right. ${child} may only swap neighbours. What is the least number of swaps that puts the shelf in order?`,
    figure: bookshelf([...others, returned]),
    answer: bigger.length,
    traps: [
      trap(
        countsStartNumber,
        bigger.length + 1,
        t`这本书要和哪些书交换？它要和自己换吗？ | Which books must it swap with? Does it swap with itself?`,
      ),
    ],
    steps: [
      {
        ask: t`${returned}号要越过哪几号书？ | Which books must book ${returned} get past?`,
        answer: allOf(bigger),
        writes: t`要越过${listOf(bigger)} | It must pass ${listOf(bigger)}`,
        nudge: t`哪些书本该在它的右边？ | Which books belong on its right?`,
        pointer: lit(t`找比${returned}大的号。 | Look for numbers bigger than ${returned}.`, `item:${length - 1}`),
      },
      {
        ask: t`至少换几次？ | How many swaps does it take?`,
        writes: t`换${bigger.length}次 | ${bigger.length} swaps`,
        nudge: t`换一次，能越过几本？ | How many books does a swap get it past?`,
        pointer: t`数数刚才写了几本。 | Count the books you just listed.`,
      },
    ],
    solvedFigure: bookshelf(runOf(1, 1, length)),
    explanation: t`它要依次越过${listOf([...bigger].reverse())}号，每次一本，共${bigger.length}次。 | It passes ${listOf([...bigger].reverse())} in turn, which takes ${bigger.length} swaps.`,
    explainBack: NEIGHBOURS_SWAP,
  };
});

const whoEndsLast = newType('guessAndTest', 'who-ends-last', (recipe) => {
  const numbers = muddled(recipe);
  const ask = t`比到头，哪一号会在最右边？ | When you reach the end, which number is on the right?`;
  return {
    prompt: sentences(SWAPPING, ask),
    figure: bookshelf(numbers),
    answer: numbers.length,
    steps: [
      comparingStep(numbers, 0),
      comparingStep(numbers, 1),
      {
        ask,
        writes: t`${numbers.length}号到最右边 | Book ${numbers.length} ends on the right`,
        nudge: t`每次往右走的，是大的还是小的？ | Which moves right each time, the bigger or the smaller?`,
        pointer: t`哪一本和谁比，都会往右走？ | Which book moves right whatever it meets?`,
      },
    ],
    solvedFigure: bookshelf(afterComparing(numbers, numbers.length - 1)),
    explanation: t`最大的${numbers.length}号和谁比都要往右换，所以一定到最右边。 | The biggest, ${numbers.length}, moves right past everything, so it always ends there.`,
  };
});

export const logicPuzzles: MathsPoint = {
  id: 'logic-puzzles',
  name: t`有趣的推理 | Logic puzzles`,
  grade: 2,
  theme: 'integratedPractice',
  competencies: ['reasoning'],
  prerequisites: ['position-words'],
  focuses: ['who-has-what', 'ordering'],
  keyTerms: ['推理', '各拿一', '拿的不是', '分别是谁', 'who has'],
  bigIdea: t`先从能确定的想起，一步一步去掉不可能的，答案就出来了。 | Start with what is certain, and rule out the impossible step by step.`,
  commonQuestions: [
    faq(
      t`先用哪条线索？ | Which clue should I use first?`,
      '哪条, 线索, clue',
      t`先用能直接定下一个人的，它不一定排在最前面。 | Use the clue that settles somebody at once. It may not be the first you hear.`,
    ),
    faq(
      t`记不住怎么办？ | What if I cannot remember it all?`,
      '记不住, 太乱, remember, muddle',
      t`每想好一步就记下来，画表或摆卡片都行。 | Note each step as you go, with a table or some cards.`,
    ),
  ],
  explainBack: {
    ask: t`你是怎么推出来的？ | How did you work it out?`,
    keyIdeas: [
      keyIdea(
        t`去掉不可能的，剩下的就是答案。 | I ruled out the impossible, and took what was left.`,
        '去掉, 排除, 不可能, 剩下, 只能, rule, left, cannot, must',
        t`为什么不是别的？ | Why could it not be another?`,
      ),
    ],
    weakReason: t`猜谁喜欢什么。 | I guessed what each child would like.`,
  },
  misconceptions: [guessesTooSoon],
  generators: [
    ...allFor(['who-has-what'], finishTable, luckyDip, oneMoreClue),
    ...allFor(['ordering'], onePass, returnedBook, whoEndsLast),
  ],
};
