import { missingInformation } from '@/content/maths/frames';
import {
  calc,
  faq,
  keyIdea,
  listOf,
  lit,
  noun,
  nth,
  onlyFor,
  range,
  sentences,
  skill,
  story,
  t,
  total,
  trap,
  whether,
} from '@/content/maths/kit';
import type { Counted, Figure, MathsPoint, Recipe, Working } from '@/content/maths/kit';
import { giving, solvedBy, stepsOf } from '@/content/maths/methods';
import { choosesWrongOperation, stopsAfterOneStep } from '@/content/maths/misconceptions';

const KINDS = [t`故事书 | stories`, t`科普书 | science`, t`漫画书 | comics`];
const BOOK = noun('本', '书', 'book');

const sizes = ({ random, level }: Recipe, many: number) =>
  range(many).map(() => level(random.int(12, 30) * 10, random.int(150, 320), random.int(320, 650)));

/** One of the parts, or with no index the whole, is sought. */
function partsBar(parts: number[], sought?: number): Figure {
  const segments = parts.map((size, index) => ({ size, label: index === sought ? '?' : `${size}` }));
  return { kind: 'barModel', bars: [{ segments, total: sought === undefined ? '?' : `${total(parts)}` }] };
}

function related(parts: number[], findsWhole: boolean, counted?: Counted): Working {
  const known = parts.slice(0, -1);
  const sum = findsWhole ? parts.join(' + ') : [total(parts), ...known].join(' - ');
  const [joining, taking] = [
    t`把各分量相加 | Add up the parts`,
    t`总量减去已知的分量 | Take the known parts from the whole`,
  ];
  return {
    figure: partsBar(parts, findsWhole ? undefined : parts.length - 1),
    ...solvedBy([sum], counted),
    traps: [!findsWhole && trap(choosesWrongOperation, total([...parts, ...known]))],
    steps: [
      {
        ask: t`要求的这个量，该怎样求？ | How do we find the amount that is asked for?`,
        answer: whether(findsWhole, joining, taking),
        traps: [trap(choosesWrongOperation, findsWhole ? taking : joining)],
        nudge: t`它包含别的量，还是被别的量包含？ | Does it hold the other amounts, or is it inside another?`,
        pointer: lit(
          t`看问号管着整条线段，还是其中一段。 | See whether the question mark covers all the bar or a piece.`,
          'bar:0',
        ),
      },
      {
        ask: t`算一算，是多少？ | Work it out. What is it?`,
        ...giving(sum, counted),
        nudge: t`先估一估：它应该比哪些数大，比哪些数小？ | Estimate first. Which numbers should it be above, or below?`,
        pointer: t`算式是${sum}。 | The calculation is ${sum}.`,
      },
    ],
    explanation: t`总量等于各分量的和。这里求的是${findsWhole ? '总量' : '一个分量'}：${sum} = ${calc(sum)}。
      | The whole is the sum of its parts. Here we want ${findsWhole ? 'the whole' : 'a part'}: ${sum} = ${calc(sum)}.`,
  };
}

const readBar = skill('read-bar', (recipe) => ({
  ...related(sizes(recipe, recipe.focus === 'two-parts' ? 2 : 3), recipe.random.chance(0.3)),
  prompt: t`看线段图，问号表示的数是多少？ | Look at the bar. What number does the question mark stand for?`,
}));

const museum = story('museum', (recipe) => {
  const [parts, findsWhole] = [sizes(recipe, 2), recipe.random.chance(0.5)];
  const [sold, left] = [nth(parts, 0), nth(parts, 1)];
  return {
    ...related(parts, findsWhole, noun('张', '票', 'ticket')),
    prompt: findsWhole
      ? t`科技馆今天的门票卖出${sold}张后，还剩${left}张。原来有多少张？ | The science museum has sold ${sold} of today’s tickets, and ${left} are left. How many were there at first?`
      : t`科技馆今天一共卖出${sold + left}张门票，其中上午卖出${sold}张，其余是下午卖的。下午卖出多少张？ | The science museum sells ${sold + left} tickets today: ${sold} in the morning and the rest in the afternoon. How many does it sell in the afternoon?`,
  };
});

const bookDrive = story('book-drive', (recipe) => {
  const [drawn, more] = [sizes(recipe, 2), recipe.random.int(3, 9) * 10];
  const [first, third] = [nth(drawn, 0), nth(drawn, 1)];
  const working = related([first, first + more, third], true, BOOK);
  return {
    ...working,
    figure: {
      kind: 'table',
      rows: [
        [...KINDS, t`合计 | all`],
        [first, '', third, '?'],
      ],
    },
    routes: [`${first} + (${first} + ${more}) + ${third}`],
    traps: [
      trap(
        stopsAfterOneStep,
        first + more + third,
        t`${more}本是科普书的本数吗？ | Is ${more} the number of science books?`,
      ),
    ],
    prompt: t`同学们捐了三种书：故事书${first}本，科普书比故事书多${more}本，漫画书${third}本。一共捐了多少本？
      | Pupils donate ${first} storybooks, ${more} more science books than storybooks, and ${third} comics. How many books is that in all?`,
    steps: [
      {
        ask: t`有一个分量还不知道。科普书有多少本？ | A part is still unknown. How many science books are there?`,
        ...giving(`${first} + ${more}`, BOOK),
        nudge: t`${more}本是一个分量，还是两个分量的差？ | Is ${more} a part, or the gap between parts?`,
        pointer: lit(t`科普书是和故事书比的。 | The science books are compared with the storybooks.`, 'column:0'),
      },
      ...stepsOf(working),
    ],
    explanation: sentences(
      t`科普书有${first + more}本。 | There are ${first + more} science books.`,
      working.explanation,
    ),
  };
});

const whatElse = missingInformation('what-else', (recipe) => {
  const parts = sizes(recipe, recipe.focus === 'two-parts' ? 2 : 3);
  const [kinds, all] = [KINDS.slice(0, parts.length), total(parts)];
  const [needed, sought] = [nth(kinds, -2), nth(kinds, -1)];
  return {
    scene: sentences(
      t`图书室的书分为${listOf(kinds)}，共${all}本。 | A library’s ${all} books are shelved under ${listOf(kinds)}.`,
      parts.length > 2 && t`故事书有${nth(parts, 0)}本。 | ${nth(parts, 0)} are under stories.`,
    ),
    subject: t`${sought}有多少本 | how many are under ${sought}`,
    figure: {
      kind: 'barModel',
      bars: [{ segments: kinds.map((label, index) => ({ size: nth(parts, index), label })), total: `${all}` }],
    },
    right: t`${needed}有多少本 | How many are under ${needed}`,
    wrong: [t`有多少个书架 | How many shelves there are`, t`每天有多少人来看书 | How many readers come each day`],
    steps: [
      {
        ask: t`${all}本是总量，还是分量？ | Is ${all} the whole, or a part?`,
        answer: whether(true, t`总量 | The whole`, t`分量 | A part`),
        nudge: t`它说的是一种书，还是所有的书？ | Does it count a single kind of book, or every kind?`,
        pointer: lit(t`看括线管着哪些段。 | See which pieces the brace covers.`, 'total:0'),
      },
    ],
    pointer: t`要从${all}里去掉哪些，才只剩下${sought}？ | What must come off ${all} to leave only ${sought}?`,
    explanation: t`求一个分量，要从总量里去掉其他所有的分量，所以还得知道${needed}的本数。
      | To find a part, take every other part from the whole. So we also need the number under ${needed}.`,
  };
});

export const wholeAndParts: MathsPoint = {
  id: 'whole-and-parts',
  name: t`总量与分量 | The whole and its parts`,
  grade: 4,
  theme: 'quantityRelationships',
  competencies: ['modelAwareness', 'application'],
  prerequisites: ['three-digit-addition'],
  focuses: ['two-parts', 'several-parts'],
  keyTerms: ['总量', '分量', 'whole and its parts'],
  bigIdea: t`总量等于各分量的和；从总量里去掉其他分量，就得到剩下的那个分量。
    | The whole is the sum of its parts. Take the other parts from the whole, and the last part is left.`,
  commonQuestions: [
    faq(
      t`怎样分清总量和分量？ | How do I tell the whole from a part?`,
      '分清, 总量, whole, part',
      t`看谁包含谁。把其他几个量都包含在内的，就是总量。
        | See which holds which. The amount that contains all the others is the whole.`,
    ),
    faq(
      t`看到“一共”就用加法吗？ | Does “in all” always mean add?`,
      '一共, 加法, in all, add',
      t`不一定。“一共”后面的数如果已经告诉你，求的就是分量，要用减法。
        | No. If the total is already given, you are looking for a part, and so you subtract.`,
    ),
  ],
  explainBack: {
    ask: t`你怎么知道该用加法还是减法？ | How did you know whether to add or subtract?`,
    keyIdeas: [
      keyIdea(
        t`求总量用加法，求分量用减法。 | I add to find the whole, and subtract to find a part.`,
        '总量, 分量, 总数, 部分, whole, part, total',
        t`要求的量，和其他的量是什么关系？ | How is the amount you wanted related to the others?`,
      ),
    ],
    weakReason: t`有“一共”就加，有“还剩”就减。 | I add for “in all” and subtract for “left”.`,
  },
  generators: [readBar, onlyFor(['two-parts'], museum), onlyFor(['several-parts'], bookDrive), whatElse],
};
