import { adding, between, ghost, plane, plumb, shape, turned } from '@/content/maths/geometry';
import { amount, lit, nth, t, trap } from '@/content/maths/kit';
import type { Bilingual, Recipe, StepSketch } from '@/content/maths/kit';
import { forgetsToHalve, slantAsHeight } from '@/content/maths/misconceptions';
import type { Point } from '@/shared/figures';
import type { PlaneFigure } from '@/shared/figures/plane';
import type { Wording } from '@/shared/language';
import type { UnitId } from '@/shared/units';

/** A height, how far the top is set in from the base's end, and the slanting side between them. */
const SLANTS = [
  [4, 3, 5],
  [8, 6, 10],
  [6, 8, 10],
  [12, 5, 13],
  [12, 9, 15],
] as const;

export function slanted({ random, level }: Recipe) {
  const [height, inset, slant] = random.pick(SLANTS.slice(level(0, 0, 1), level(2, 3, 5)));
  return { height, inset, slant, base: slant + random.int(2, 7) };
}

/** The shape with its base, its left side and its height marked. */
export const withHeight = (outline: Point[], base: Wording, side: Wording, height: Wording, top: Wording = '') => {
  const apex = nth(outline, -1);
  return plane(
    shape(outline, { sides: outline.length === 3 ? [base, '', side] : [base, '', top, side] }),
    plumb(apex, [apex[0], 0], height),
  );
};

export const pickHeight = (height: number, slant: number): StepSketch => ({
  ask: t`下面这条底上的高是多少？ | What is the height on the bottom base?`,
  answer: amount(height, 'cm'),
  writes: t`高是${height}厘米 | The height is ${height} cm`,
  traps: [trap(slantAsHeight, slant)],
  nudge: t`高和底必须成什么角？ | What angle must a height make with its base?`,
  pointer: lit(t`找带直角记号的那条线。 | Find the line with the right-angle mark.`, 'height'),
});

/** The shape and a copy turned half round its right side: together, a parallelogram. */
export const doubled = (figure: PlaneFigure, outline: Point[]) =>
  adding(figure, ghost(turned(outline, 180, between(nth(outline, 1), nth(outline, 2))), { tint: 'green' }));

export const halving = (name: Bilingual, twice: number, unit: UnitId): StepSketch => ({
  ask: t`一个${name}的面积是多少？ | What is the area of a single ${name}?`,
  answer: amount(twice / 2, unit),
  sum: `${twice} ÷ 2`,
  traps: [trap(forgetsToHalve, twice)],
  nudge: t`平行四边形是由几个这样的图形拼成的？ | How many of them make the parallelogram?`,
  pointer: lit(t`这一块是借来的，不能算上。 | This copy was only borrowed, so it does not count.`, 'ghost'),
});
