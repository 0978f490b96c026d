import {
  capital,
  CHILDREN,
  choice,
  keyIdea,
  newType,
  oneOf,
  placeName,
  skill,
  story,
  t,
  trap,
} from '@/content/maths/kit';
import type { Figure, Misconception, Recipe, Working } from '@/content/maths/kit';
import { stopsAfterOneStep } from '@/content/maths/misconceptions';
import type { ExplainBack } from '@/shared/item';
import { swapsPlaces } from './misconceptions';
import { runOf } from './number-order';

export const rowForColumn: Misconception = {
  id: 'hundred-square-row-for-column',
  name: t`百数表里横竖的规律混淆 | Mixes up rows and columns of the hundred square`,
  errorType: 'concept',
  ask: t`你是横着走的，还是竖着走的？ | Did you move across, or up and down?`,
  habit: t`百数表里横着相邻差1，竖着相邻差10，孩子把两者弄混了。 | Neighbours differ by 1 across and by 10 down. The two are confused.`,
};

const ACROSS_AND_DOWN: ExplainBack = {
  ask: t`百数表里，数是怎样排的？ | How are the numbers of the hundred square arranged?`,
  keyIdeas: [
    keyIdea(
      t`往右一格多1，往下一格多10。 | A step right adds 1, and a step down adds 10.`,
      '多10, 多十, 少10, 多1, 十位, 差, add, ten, 10',
      t`往下走一格，哪一位变了？ | Which digit changes when you step down?`,
    ),
  ],
  weakReason: t`挨着的格子都只差1。 | Squares that touch always differ by 1.`,
};

function walk({ random, level }: Recipe) {
  const start = random.int(1, level(4, 8, 8)) * 10 + random.int(2, 8);
  const [down, right] = [random.chance(level(1, 0.5, 0.3)) ? 1 : -1, random.chance(level(1, 0.5, 0.3)) ? 1 : -1];
  const [middle, end] = [start + down * 10, start + down * 10 + right];
  const [vertical, sideways] = [down > 0 ? t`下 | down` : t`上 | up`, right > 0 ? t`右 | right` : t`左 | left`];
  const patch = (entry: (number: number) => number | string): Figure => ({
    kind: 'table',
    headings: 'none',
    rows: [-10, 0, 10].map((row) => [-1, 0, 1].map((column) => entry(start + row + column))),
  });
  const working: Working = {
    answer: end,
    traps: [
      trap(rowForColumn, start + down + right),
      trap(rowForColumn, start + down + right * 10),
      trap(stopsAfterOneStep, middle),
    ],
    steps: [
      {
        ask: t`从${start}往${vertical}一格，是几？ | Go a square ${vertical} from ${start}. What is there?`,
        lights: [`cell:${1 + down},1`],
        answer: middle,
        traps: [trap(rowForColumn, start + down)],
        writes: t`往${vertical}：${middle} | ${capital(vertical)}: ${middle}`,
        nudge: t`百数表一行有几个数？ | How many numbers are in a row of the hundred square?`,
        pointer: t`竖着走，个位不变，十位变。 | Going up or down changes only the tens.`,
      },
      {
        ask: t`再往${sideways}一格，是几？ | Now go a square ${sideways}. What is there?`,
        lights: [`cell:${1 + down},${1 + right}`],
        writes: t`往${sideways}：${end} | ${capital(sideways)}: ${end}`,
        nudge: t`横着走，数怎样变？ | How do the numbers change along a row?`,
        pointer:
          right > 0
            ? t`${middle}的后面是几？ | What comes after ${middle}?`
            : t`${middle}的前面是几？ | What comes before ${middle}?`,
      },
    ],
    solvedFigure: patch((number) => number),
    explanation: t`竖着差10，横着差1。${start}往${vertical}是${middle}，再往${sideways}是${end}。 | Rows differ by 10, and neighbours by 1. From ${start}, ${vertical} is ${middle}, then ${sideways} is ${end}.`,
    explainBack: ACROSS_AND_DOWN,
  };
  const blanked = (mark: string) => patch((number) => (number === start ? number : number === end ? mark : ''));
  return { working, start, vertical, sideways, blanked };
}

export const tornPiece = skill('torn-piece', (recipe) => {
  const { working, blanked } = walk(recipe);
  return {
    ...working,
    prompt: t`这是百数表的一小块。方框里是几？ | This is a piece of the hundred square. What goes in the box?`,
    figure: blanked('?'),
  };
});

export const boardGame = story('board-game', (recipe) => {
  const [{ working, start, vertical, sideways, blanked }, child] = [walk(recipe), recipe.random.pick(CHILDREN)];
  return {
    ...working,
    prompt: t`${child}在百数表上走棋。从${start}往${vertical}1格，再往${sideways}1格，到了几？ | ${child} moves a counter on the hundred square. From ${start} it goes 1 ${vertical} and 1 ${sideways}. Where is it now?`,
    figure: blanked(''),
  };
});

export const columnSecret = newType('guessAndTest', 'column-secret', ({ random }) => {
  const [top, far] = [random.int(1, 3) * 10 + random.int(1, 5), random.int(6, 9)];
  const [column, right] = [runOf(top, 10, 3), far * 10 + (top % 10)];
  const prompt = t`百数表的这一列，往下还会有哪个数？ | Which number is further down this column of the hundred square?`;
  return {
    prompt,
    figure: { kind: 'table', headings: 'none', rows: column.map((number) => [number]) },
    answer: choice(
      right,
      trap(
        swapsPlaces,
        (top % 10) * 10 + far,
        t`同一列的数，哪一位上的数字相同？ | Which digit stays the same down a column?`,
      ),
      trap(
        rowForColumn,
        top + 21,
        t`在表里找一找，你选的数还在这一列吗？ | Find your number in the square. Is it still in this column?`,
      ),
    ),
    steps: [
      {
        ask: t`这些数，哪一位都一样？ | Which digit is the same in them all?`,
        answer: oneOf([placeName(1), placeName(0)], placeName(0)),
        writes: t`个位都是${top % 10} | They all end in ${top % 10}`,
        nudge: t`从上往下读一读。 | Read them from the top down.`,
        pointer: t`是左边的数字没变，还是右边的？ | Does the left digit stay, or the right?`,
      },
      {
        ask: prompt,
        writes: t`${right}也在这一列 | ${right} is in this column`,
        nudge: t`先猜，再十个十个地数来检查。 | Guess, then count in tens to check.`,
        pointer: t`看每个数的个位。 | Look at the last digit of each.`,
      },
    ],
    explanation: t`同一列的数，个位相同。${right}的个位也是${top % 10}。 | Numbers in a column end alike, and ${right} ends in ${top % 10} too.`,
  };
});
