import { onGrid } from '@/content/maths/geometry';
import { choice, t, trap } from '@/content/maths/kit';
import type { Bilingual, Misconception, StepSketch } from '@/content/maths/kit';
import type { PlaneItem, Point } from '@/shared/figures';
import type { PlaneFigure } from '@/shared/figures/plane';
import type { Hint } from '@/shared/item';

export const swapsColumnAndRow: Misconception = {
  id: 'swaps-column-and-row',
  name: t`数对的列和行写反 | Swaps column and row`,
  errorType: 'notation',
  ask: t`数对里的第一个数，表示的是什么？ | What does the first number of a pair tell you?`,
  habit: t`把行写在了前面；数对要先写列，再写行。 | The row is written first, but the column should come first.`,
};

export const pairOf = ([column, row]: Point) => t`（${column}，${row}） | (${column}, ${row})`;

export const amongPairs = ([column, row]: Point, ...others: Point[]) =>
  choice(
    pairOf([column, row]),
    trap(swapsColumnAndRow, pairOf([row, column])),
    ...others.map(pairOf),
    pairOf([column, row + 1]),
    pairOf([column + 1, row]),
  );

export const numberedGrid = (...items: PlaneItem[]): PlaneFigure => ({ ...onGrid([8, 6], items), axes: true });

export const WRITE_THE_PAIR: StepSketch = {
  ask: t`再看第几行。用数对怎样表示？ | Now find the row. What is the pair?`,
  nudge: t`数对里，列和行谁写在前面？ | Which comes first in a pair, the column or the row?`,
  pointer: t`横着对到左边，读出行数。 | Look across to the left for the row number.`,
};

export const columnStep = (ask: Bilingual, column: number, pointer: Hint): StepSketch => ({
  ask,
  answer: column,
  writes: t`第${column}列 | Column ${column}`,
  nudge: t`竖排叫列，从左往右数。 | Columns run up and down, and are counted from the left.`,
  pointer,
});
