import { columnCells, moved, onGrid, plane, pts, shape, sideBySide } from '@/content/maths/geometry';
import { capital, CHILDREN, lit, nth, oneOf, story, t, total, trap, twoOf } from '@/content/maths/kit';
import type { Misconception, Writer } from '@/content/maths/kit';
import { stopsAfterOneStep } from '@/content/maths/misconceptions';
import { areaGrid } from './rectangles';

export const partSquareAsWhole: Misconception = {
  id: 'part-square-as-whole',
  name: t`半格当成整格 | Counts part squares as whole`,
  errorType: 'concept',
  ask: t`你数的每一格，都涂满了吗？ | Is every square that you counted completely filled?`,
  habit: t`把不满一格的也当成一整格；两个半格才合成一格。 | A partly filled square is counted as a whole. It takes two halves to make a square.`,
};

/** A block with a roof that slopes along the diagonals of the grid. */
export const countWithHalves: Writer = ({ random, level }) => {
  const [slope, walls] = [level(1, 1, 2), random.int(1, 2)];
  const width = random.int(slope * 2 + 1, level(4, 6, 7));
  const halves = slope * 2;
  const wholes = width * (walls + slope) - slope * (slope + 1);
  const area = wholes + slope;
  const outline = pts`0,0 ${width},0 ${width},${walls} ${width - slope},${walls + slope} ${slope},${walls + slope} 0,${walls}`;
  return {
    prompt: t`这个图形的面积相当于多少个小方格？ | How many squares make the area of this shape?`,
    figure: onGrid([width + 2, walls + slope + 2], shape(moved(outline, [1, 1]))),
    answer: area,
    traps: [trap(partSquareAsWhole, wholes + halves), trap(stopsAfterOneStep, wholes)],
    steps: [
      {
        ask: t`涂满的整格有几个？ | How many squares are completely filled?`,
        answer: wholes,
        writes: t`${wholes}个整格 | ${wholes} whole squares`,
        traps: [trap(partSquareAsWhole, wholes + halves)],
        nudge: t`被斜线穿过的先不数。 | Leave out the squares that a slanting side cuts.`,
        pointer: lit(t`从最下面起，一行一行地数。 | Count row by row from the bottom.`, 'shape.side:0'),
      },
      {
        ask: t`把半格拼起来，再和整格合在一起，是多少格？ | Pair up the halves, and add them on. How many squares is that?`,
        sum: `${wholes} + ${slope}`,
        nudge: t`几个半格能拼成一个整格？ | How many halves make a whole square?`,
        pointer: lit(
          t`左边的半格，正好能补上右边的。 | Each half on the left completes a half on the right.`,
          'shape.side:2',
          'shape.side:4',
        ),
      },
    ],
    explanation: t`有${wholes}个整格，${halves}个半格拼成${slope}格，一共${area}格。 | There are ${wholes} whole squares, and the ${halves} halves make ${slope} more: ${area} in all.`,
  };
};

export const whoseIsBigger = story('whose-is-bigger', ({ random, level }) => {
  const [first, second] = twoOf(random, CHILDREN);
  const blue = [random.int(1, 2), random.int(2, 3), random.int(1, 3), level(1, 2, 3)];
  const green = random.until(
    () => [random.int(1, 4), random.int(3, 4), random.int(1, 4)],
    (drawn) => Math.abs(total(drawn) - total(blue)) < 2,
  );
  const [a, b] = [total(blue), total(green)];
  const figure = onGrid(
    [10, 5],
    { cells: columnCells(blue, [1, 1]), name: 'blue' },
    { cells: columnCells(green, [6, 1]), tint: 'green', name: 'green' },
  );
  const verdicts = [capital(second), t`一样大 | They are equal`, capital(first)];
  return {
    prompt: t`${first}用方砖铺了蓝色图案，${second}铺了绿色图案。谁铺的面积大？ | ${first} lays the blue tiles, and ${second} the green. Whose pattern has the greater area?`,
    figure,
    answer: oneOf([...verdicts].reverse(), nth(verdicts, Math.sign(a - b) + 1)),
    steps: [
      {
        ask: t`在空方格里涂一涂，涂出和蓝色图案同样大的面积。要涂几格？ | Shade the empty grid to cover the same area as the blue pattern. How many squares is that?`,
        figure: sideBySide(areaGrid(4, 3), plane({ cells: columnCells(blue), name: 'blue' })),
        handsOn: true,
        answer: a,
        writes: t`蓝色：${a}格 | Blue: ${a} squares`,
        nudge: t`形状可以不同，格数要相同。 | The shape may differ, but the number of squares must match.`,
        pointer: lit(t`这边每有一块，那边就涂一格。 | Shade a square for each of these tiles.`, 'blue'),
      },
      {
        ask: t`绿色图案有几格？ | How many squares does the green pattern cover?`,
        figure,
        answer: b,
        writes: t`绿色：${b}格 | Green: ${b} squares`,
        nudge: t`方砖一样大，就可以数块数。 | The tiles are all the same size, so you can count them.`,
        pointer: lit(t`一列一列地数。 | Count column by column.`, 'green'),
      },
      {
        ask: t`谁铺的面积大？ | Whose area is greater?`,
        nudge: t`高的、宽的，面积不一定大。 | Taller or wider need not mean more area.`,
        pointer: t`比较${a}格和${b}格。 | Compare ${a} squares with ${b}.`,
      },
    ],
    explanation: t`方格一样大，比格数就行：蓝色${a}格，绿色${b}格。 | The squares are equal, so compare the counts: blue covers ${a}, and green ${b}.`,
  };
});
