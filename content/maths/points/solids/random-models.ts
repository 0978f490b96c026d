import { amount, lit, nth, range, t, total, trap } from '@/content/maths/kit';
import type { Counted, Misconception, Random, Working } from '@/content/maths/kit';
import { viewOf } from '@/shared/figures/solids';
import type { Heights, Side, SquaresFigure } from '@/shared/figures/solids';
import { SIDE_NAMES } from './cube-models';

export const missesCubesUnderneath: Misconception = {
  id: 'misses-cubes-underneath',
  name: t`漏数压在下面的小正方体 | Misses the cubes underneath`,
  errorType: 'concept',
  ask: t`上面的积木能悬在空中吗？ | Could the top cubes float in the air?`,
  habit: t`只数了一眼看到的；上层的每一块下面，都有积木托着。 | Only the obvious cubes are counted. Every raised cube has another beneath it.`,
};

/** Two rows of three stacks. The back row is full and never the lower, so the picture hides nothing. */
export function twoRowModel(random: Random, tallest: number): Heights {
  const draw = () => [range(3).map(() => random.int(1, tallest)), range(3).map(() => random.int(0, 1))];
  return random.until(
    draw,
    (heights) => new Set(nth(heights, 0)).size > 1 && total(nth(heights, 1)) > 0 && total(heights.flat()) <= 9,
  );
}

export function countingCubes(heights: Heights, counted?: Counted): Working {
  const [cubes, floor] = [total(heights.flat()), heights.flat().filter(Boolean).length];
  return {
    figure: { kind: 'cubes', heights },
    answer: amount(cubes, counted),
    traps: [trap(missesCubesUnderneath, floor)],
    steps: [
      {
        ask: t`最下面一层有几个？ | How many cubes are in the bottom layer?`,
        answer: floor,
        writes: t`最下层${floor}个 | ${floor} at the bottom`,
        nudge: t`被压住、被挡住的也要数。 | Count those that are covered or hidden too.`,
        pointer: lit(
          t`每个亮起来的面下边，都有一个挨着桌子。 | Under each lit top, a cube touches the table.`,
          'face:top',
        ),
      },
      {
        ask: t`加上上面的，一共有几个？ | With those above, how many are there in all?`,
        answer: amount(cubes, counted),
        sum: `${floor} + ${cubes - floor}`,
        nudge: t`一层一层地数，就不会漏。 | Go layer by layer, so that you miss none.`,
        pointer: lit(t`从这一层起，接着往上数。 | Count on upwards from this layer.`, 'layer:1'),
      },
    ],
    explanation: t`最下层有${floor}个，上面还有${cubes - floor}个，一共${cubes}个。 | There are ${floor} at the bottom and ${cubes - floor} above, which makes ${cubes}.`,
  };
}

export const looksAlike = (one: Heights, other: Heights, side: Side) =>
  viewOf(one, side).rows.join() === viewOf(other, side).rows.join();

export const THREE_SIDES = ['front', 'left', 'top'] as const;

export const seenFrom = (side: Side) => t`从${SIDE_NAMES[side]}看 | From ${SIDE_NAMES[side]}`;

/** The view from above, with each stack's height written on it. */
export const planOf = (heights: Heights): SquaresFigure => ({
  kind: 'squares',
  rows: heights.map((row) => row.map((height) => height || '.').join('')),
});
