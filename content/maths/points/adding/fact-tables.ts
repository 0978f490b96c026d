import {
  amount,
  CHILDREN,
  choice,
  drawn,
  faq,
  keyIdea,
  lit,
  newType,
  onlyFor,
  pairWhere,
  skill,
  story,
  t,
  trap,
  whether,
} from '@/content/maths/kit';
import type { MathsPoint, Misconception, Noun, Recipe, Working } from '@/content/maths/kit';
import { withMinusSigns } from '@/content/maths/kit/text';
import { onBoard } from '@/content/maths/methods';
import { partnerSum } from './small-facts';
import { choosingStep, equation, finalStep, mixesWholeAndPart, resultOf, SIGNS, written, type Sum } from './sums';

const RANGES: Record<string, (sum: Sum) => boolean> = {
  'add-10': (sum) => sum[1] === '+' && resultOf(sum) <= 10,
  'subtract-10': ([a, operator, b]) => operator === '-' && a <= 10 && b < a,
  'add-20': ([a, operator, b]) => operator === '+' && a < 10 && a + b > 10,
  'subtract-20': ([a, operator, b]) => operator === '-' && a > 10 && a - b < 10,
};

/** Three neighbours in the table: one number goes up by 1 each time. */
function neighbours({ random, focus = 'add-10' }: Recipe): [Sum, Sum, Sum] {
  const fits = RANGES[focus] ?? RANGES[random.pick(['add-20', 'subtract-20'])];
  return random.until(
    (): [Sum, Sum, Sum] => {
      const [a, operator, b, movesFirst] = [random.int(1, 18), random.pick(SIGNS), random.int(1, 9), random.chance()];
      const line = (at: number): Sum => (movesFirst ? [a + at, operator, b] : [a, operator, b + at]);
      return [line(0), line(1), line(2)];
    },
    (lines) => lines.every((line) => line[2] < 10 && fits?.(line)),
  );
}

function fromNeighbour(known: Sum, next: Sum, counted?: Noun): Working {
  const rises = resultOf(next) > resultOf(known);
  const why =
    next[1] === '+'
      ? t`多添了1个 | There is 1 more to add`
      : t`${rises ? '原来的' : '去掉的'}多了1个 | There is 1 more ${rises ? 'at the start' : 'taken away'}`;
  return {
    answer: amount(resultOf(next), counted),
    routes: [written(next)],
    traps: [!rises && trap(takingMoreLeavesMore, resultOf(known) + 1)],
    steps: [
      {
        ask: t`和${written(known)}比，${written(next)}的得数会怎样？
          | Compared with ${written(known)}, what will ${written(next)} give?`,
        answer: whether(rises, t`变大 | A bigger result`, t`变小 | A smaller result`),
        nudge: t`哪个数没变？哪个数变了？ | Which number stayed, and which changed?`,
        pointer: t`${why}，想一想会怎样。 | ${why}. Think what that does.`,
      },
      {
        ...finalStep(next),
        nudge: t`不用重新算，从${resultOf(known)}想起。 | No need to start again. Begin from ${resultOf(known)}.`,
      },
    ],
    explanation: t`${why}，得数就${rises ? '多' : '少'}1：${equation(next)}。
      | ${why}, so the result is 1 ${rises ? 'more' : 'less'}: ${equation(next)}.`,
  };
}

const takingMoreLeavesMore: Misconception = {
  id: 'taking-more-leaves-more',
  name: t`以为减得多剩得也多 | Thinks taking more leaves more`,
  errorType: 'concept',
  ask: t`多拿走一个，剩下的会变多吗？ | If you take an extra away, are more left?`,
  habit: t`减数变大时，以为差也跟着变大。 | When the number taken away grows, the child expects the difference to grow too.`,
};

const downTheColumn = skill('down-the-column', (recipe) => {
  const [top, known, next] = neighbours(recipe);
  return {
    ...fromNeighbour(known, next),
    prompt: t`这是表里的几道题。找规律，${written(next)}得几？
      | These facts are neighbours in the table. Use the pattern: what is ${written(next)}?`,
    figure: onBoard(equation(top), equation(known), `${written(next)} = □`),
  };
});

const twoDays = story('yesterday-and-today', (recipe) => {
  const [, known, next] = neighbours(recipe);
  const [child, star] = [recipe.random.pick(CHILDREN), drawn('star')];
  const told = ([a, operator, b]: Sum) =>
    operator === '+'
      ? t`折了${a}颗红星和${b}颗蓝星 | folded ${a} red and ${b} blue star(s)`
      : t`折了${a}颗星，送出${b}颗 | folded ${a} stars and gave away ${b}`;
  const outcome = known[1] === '+' ? t`一共 | in all` : t`剩下 | left`;
  return {
    ...fromNeighbour(known, next, star),
    prompt: t`昨天${child}${told(known)}，${outcome}${resultOf(known)}颗。今天${told(next)}。今天${outcome}几颗？
      | Yesterday ${child} ${told(known)}: ${resultOf(known)} ${outcome}. Today ${child.he} ${told(next)}. How many is that ${outcome} for today?`,
    figure: onBoard(equation(known), `${written(next)} = □`),
  };
});

const lostCard = newType('guessAndTest', 'lost-card', (recipe) => {
  const [top, middle, lost] = neighbours(recipe);
  const [a, operator, b] = middle;
  const movesFirst = top[0] !== a;
  return {
    prompt: t`卡片按规律排：${written(top)}，${written(middle)}。下一张是什么？
      | The cards follow a pattern: ${written(top)}, then ${written(middle)}. Which comes next?`,
    figure: {
      kind: 'cards',
      groups: [{ cards: [withMinusSigns(written(top)), withMinusSigns(written(middle)), '?'] }],
    },
    answer: choice(
      written(lost),
      written(movesFirst ? [a, operator, b + 1] : [a + 1, operator, b]),
      written([a + 1, operator, b + 1]),
    ),
    steps: [
      {
        ask: t`哪个位置上的数在变？ | Which number is changing?`,
        answer: whether(movesFirst, t`前面的数 | The first number`, t`后面的数 | The second number`),
        nudge: t`先找一直不变的那个。 | First find what stays the same.`,
        pointer: lit(t`把这两张对着看。 | Compare these cards.`, 'card:0', 'card:1'),
      },
      {
        ask: t`下一张是什么？ | Which card comes next?`,
        nudge: t`变的那个数，每次多几？ | How much does the changing number grow each time?`,
        pointer: t`不变的照抄，变的接着数。 | Copy what stays, and count on with what changes.`,
      },
    ],
    explanation: t`一个数不变，另一个每次多1，下一张是${written(lost)}。
      | A number stays while the other goes up by 1, so ${written(lost)} is next.`,
  };
});

const family = skill('fact-family', ({ random, level }) => {
  const [part, rest] = pairWhere(random, [level(7, 4, 2), 9], [2, 9], (a, b) => a + b > 10 && a !== b);
  const undoing: Sum = [part + rest, '-', part];
  const line = `${random.pick([`${part} + □`, `□ + ${part}`])} = ${part + rest}`;
  return {
    prompt: t`方框里填几？${line} | What goes in the box? ${line}`,
    figure: { kind: 'bond', whole: part + rest, parts: [part, '?'] },
    answer: rest,
    routes: [written(undoing)],
    traps: [trap(mixesWholeAndPart, part * 2 + rest)],
    steps: [
      choosingStep(
        undoing,
        t`方框是总数，还是一部分？ | Is the box the whole, or a part?`,
        lit(t`总数已经有了。 | We have the whole already.`, 'whole'),
        mixesWholeAndPart,
      ),
      finalStep(undoing),
    ],
    explanation: t`这三个数是一家：${equation(undoing)}，所以${equation([part, '+', rest])}。
      | The numbers are a family: ${equation(undoing)}, so ${equation([part, '+', rest])}.`,
  };
});

export const factTables: MathsPoint = {
  id: 'fact-tables',
  name: t`加法表和减法表 | Addition and subtraction tables`,
  grade: 1,
  theme: 'numbersAndOperations',
  competencies: ['reasoning', 'calculation'],
  prerequisites: ['facts-of-ten'],
  focuses: ['add-10', 'subtract-10', 'add-20', 'subtract-20', 'families'],
  keyTerms: ['加法表', '减法表', 'addition table'],
  bigIdea: t`算式排好队，就能看出规律。会算一道，就能推出和它有关的几道。
    | Facts in order show a pattern. Know a fact, and you can reach its relatives.`,
  commonQuestions: [
    faq(
      t`整张表都要背吗？ | Must I learn the whole table by heart?`,
      '背, 记, by heart, remember',
      t`不用硬背。忘了哪一道，就从旁边的一道推出来。 | No. If you forget a fact, work from its neighbour.`,
    ),
    faq(
      t`为什么减得越多，得数越小？ | Why does taking more give a smaller result?`,
      '越小, 变小, smaller',
      t`原来的一样多，拿走的多了，剩下的就少了。 | You start with the same, so when more goes, less is left.`,
    ),
  ],
  explainBack: {
    ask: t`别的算式是怎么帮到你的？ | How did another fact help you?`,
    keyIdeas: [
      keyIdea(
        t`看哪些数没变，用会算的那一道来推。 | I see which numbers are the same, and use a fact I know.`,
        '没变, 不变, 多1, 少1, 多一, 少一, 推, 想减, 想加, same, 1 more, 1 less, one more, one less, fact',
        t`两道题哪里一样，哪里不一样？ | How are the facts alike, and how do they differ?`,
      ),
    ],
    weakReason: t`下一道的得数总是更大。 | The next result is always bigger.`,
  },
  misconceptions: [takingMoreLeavesMore],
  generators: [
    onlyFor(Object.keys(RANGES), downTheColumn),
    onlyFor(['families'], family),
    twoDays,
    onlyFor(Object.keys(RANGES), lostCard),
    onlyFor(
      ['families'],
      partnerSum((recipe) => neighbours(recipe)[0]),
    ),
  ],
};
