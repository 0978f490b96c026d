import { explainMethod } from '@/content/maths/frames';
import {
  CHILDREN,
  choice,
  drawn,
  faq,
  keyIdea,
  listOf,
  lit,
  nth,
  oneOf,
  range,
  sentences,
  skill,
  story,
  t,
  trap,
  twoOf,
} from '@/content/maths/kit';
import type { Figure, MathsPoint, Misconception, Recipe, StepSketch } from '@/content/maths/kit';
import type { Piece } from '@/content/maths/kit/text';
import { runOf } from '@/content/maths/points/counting/number-order';
import type { Thing } from '@/shared/figures';
import { say } from '@/shared/language';

const checksOneLine: Misconception = {
  id: 'checks-only-row-or-column',
  name: t`只看了行，没有看列 | Checks the row but not the column`,
  errorType: 'method',
  ask: t`竖着再看一看，有没有重复？ | Now look up and down. Is anything there twice?`,
  habit: t`横着不重复就填了；行和列要同时检查。 | A square is filled as soon as its row allows. Row and column must both be checked.`,
};

const FRUIT = [drawn('apple'), drawn('pear'), drawn('strawberry'), drawn('orange')];

/** The box's row lacks two entries, and its column rules out one of them. */
function puzzle({ random, focus, level }: Recipe) {
  const size = focus === 'four' ? 4 : 3;
  const [rows, columns, entries] = [
    random.shuffle(range(size)),
    random.shuffle(range(size)),
    random.shuffle(runOf(1, 1, size)),
  ];
  const at = (row: number, column: number) => nth(entries, (nth(rows, row) + nth(columns, column)) % size);
  const [row, [column, otherGap]] = [random.int(0, size - 1), twoOf(random, range(size))];
  const [right, rival] = [at(row, column), at(row, otherGap)];
  const clueRow = range(size).findIndex((other) => at(other, column) === rival);
  const extras = range(size * size).map(() => random.chance(level(0.6, 0.4, 0.2)));
  const isShown = (r: number, c: number) =>
    r === row ? c !== otherGap : c === column ? r === clueRow : nth(extras, r * size + c);
  const grid = (draw: (entry: number) => number | { thing: Thing }, isSolved = false): Figure => ({
    kind: 'table',
    headings: 'none',
    rows: range(size).map((r) =>
      range(size).map((c) => (r === row && c === column && !isSolved ? '?' : isShown(r, c) ? draw(at(r, c)) : '')),
    ),
  });
  return {
    size,
    row,
    column,
    right,
    rival,
    grid,
    gaps: [right, rival].sort(),
    seen: runOf(1, 1, size).filter((n) => n !== right && n !== rival),
  };
}

function solving(
  { size, row, column, right, rival, gaps, seen }: ReturnType<typeof puzzle>,
  name: (entry: number) => Piece,
) {
  const both = (entries: number[]) => listOf([...entries].sort().map(name));
  const rowStep: StepSketch = {
    ask: t`横着看，方框这一行还缺什么？ | Look across. What is missing from the box's row?`,
    lights: [`row:${row}`],
    answer: choice(both(gaps), ...gaps.map((gap) => both([gap, nth(seen, 0)]))),
    writes: t`这一行缺${both(gaps)} | The row needs ${both(gaps)}`,
    nudge: t`一行里，每样都要有。 | A row needs them all.`,
    pointer: t`已经有${both(seen)}了。 | It has ${both(seen)} already.`,
  };
  return {
    answer: oneOf(runOf(1, 1, size).map(name), name(right)),
    traps: [trap(checksOneLine, name(rival))],
    steps: [
      rowStep,
      {
        ask: t`再竖着看，方框里该是什么？ | Now look up and down. What goes in the box?`,
        writes: t`方框里是${name(right)} | The box takes ${name(right)}`,
        nudge: t`这一列已经有的，还能再放吗？ | Can a column have the same thing twice?`,
        pointer: lit(t`去掉这一列已经有的。 | Rule out what this column has already.`, `column:${column}`),
      },
    ],
    explanation: t`这一行缺${both(gaps)}。这一列已经有${name(rival)}，只能是${name(right)}。 | The row needs ${both(gaps)}. The column has ${name(rival)} already, so it must be ${name(right)}.`,
  };
}

const rules = (size: number) =>
  t`每行、每列都有1到${size}，不能重复。 | Every row and column has 1 to ${size}, with no repeats.`;

const fillBox = skill('fill-box', (recipe) => {
  const grid = puzzle(recipe);
  return {
    ...solving(grid, Number),
    prompt: sentences(rules(grid.size), t`方框里填几？ | What goes in the box?`),
    figure: grid.grid(Number),
    solvedFigure: grid.grid(Number, true),
  };
});

const fruitBox = story('fruit-box', (recipe) => {
  const [grid, child] = [puzzle(recipe), recipe.random.pick(CHILDREN)];
  const name = (entry: number) => say(nth(FRUIT, entry - 1).zh, nth(FRUIT, entry - 1).one);
  const draw = (entry: number) => ({ thing: nth(FRUIT, entry - 1).thing });
  return {
    ...solving(grid, name),
    prompt: t`${child}装果盒，每行、每列都要有${listOf(runOf(1, 1, grid.size).map(name))}。方框里放什么？ | ${child} packs fruit. Every row and column needs ${listOf(runOf(1, 1, grid.size).map(name))}. What goes in the box?`,
    figure: grid.grid(draw),
    solvedFigure: grid.grid(draw, true),
  };
});

const whyNot = explainMethod('why-not', (recipe) => {
  const grid = puzzle(recipe);
  const { steps, explanation } = solving(grid, Number);
  return {
    scene: sentences(rules(grid.size), t`方框里不能填${grid.rival}。 | The box cannot be ${grid.rival}.`),
    figure: grid.grid(Number),
    right: t`竖着的这一列已经有${grid.rival} | Its column already has a ${grid.rival}`,
    wrong: [
      t`横着的这一行已经有${grid.rival} | Its row already has a ${grid.rival}`,
      t`整张表里只能有一个${grid.rival} | The whole grid may have just a single ${grid.rival}`,
    ],
    steps: steps.slice(0, 1),
    pointer: lit(t`找一找，${grid.rival}在哪里？ | Where can you find a ${grid.rival}?`, `column:${grid.column}`),
    explanation,
  };
});

export const numberGrids: MathsPoint = {
  id: 'number-grids',
  name: t`填数游戏、数独 | Number grids`,
  grade: 2,
  theme: 'integratedPractice',
  competencies: ['reasoning'],
  prerequisites: ['numbers-to-5'],
  focuses: ['three', 'four'],
  keyTerms: ['数独', '每行、每列', '每行每列', 'sudoku'],
  bigIdea: t`横着看，再竖着看。去掉已经有的，剩下的就是答案。 | Look across, then up and down. Rule out what is there, and what is left is the answer.`,
  commonQuestions: [
    faq(
      t`先填哪一格？ | Which square should I fill first?`,
      '先填, 哪一格, first, which square',
      t`先找线索最多的格子，它最容易确定。 | Start with the square that has the most clues.`,
    ),
    faq(
      t`斜着也不能重复吗？ | Do diagonals matter?`,
      '斜, diagonal',
      t`斜着没关系，只看横行和竖列。 | No. Only rows and columns matter.`,
    ),
  ],
  explainBack: {
    ask: t`为什么方框里只能放它？ | Why can nothing else go in the box?`,
    keyIdeas: [
      keyIdea(
        t`别的在这一行或这一列里已经有了。 | The others are in its row or column already.`,
        '已经有, 重复, 这一行, 这一列, 横, 竖, already, repeat, row, column',
        t`放别的，会出什么问题？ | What would go wrong with another?`,
      ),
    ],
    weakReason: t`按顺序，轮到它了。 | It comes next in order.`,
  },
  misconceptions: [checksOneLine],
  generators: [fillBox, fruitBox, whyNot],
};
