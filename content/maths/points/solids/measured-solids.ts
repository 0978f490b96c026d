import { pairWhere, show, t } from '@/content/maths/kit';
import type { Bilingual, Misconception, Recipe, StepSketch, Value } from '@/content/maths/kit';
import { discArea } from '@/content/maths/points/area/circle-measures';
import type { SolidFigure } from '@/shared/figures/solids';
import type { Wording } from '@/shared/language';
import type { UnitId } from '@/shared/units';

export const surfaceForVolume: Misconception = {
  id: 'surface-for-volume',
  name: t`表面积和体积混淆 | Mixes up surface area and volume`,
  errorType: 'concept',
  ask: t`题目要的是外面一层有多大，还是里面占了多少空间？ | Is the question about the skin outside, or the space inside?`,
  habit: t`把表面积和体积弄混了：表面积数的是正方形，体积数的是正方体。 | Surface area and volume are swapped. Surface area counts squares, and volume counts cubes.`,
};

export type Edges = [length: number, width: number, height: number];

/** Three different edges, with the length the longest. */
export function anyEdges({ random, level }: Recipe): Edges {
  const [width, height] = pairWhere(
    random,
    [level(2, 3, 4), level(4, 6, 8)],
    [level(2, 3, 4), level(4, 6, 8)],
    (a, b) => a !== b,
  );
  return [Math.max(width, height) + random.int(1, 4), width, height];
}

export const cuboidOf = (size: Edges, unit: UnitId, height: Wording = `${size[2]} ${unit}`): SolidFigure => ({
  kind: 'solid',
  solid: 'cuboid',
  size,
  labels: { length: `${size[0]} ${unit}`, width: `${size[1]} ${unit}`, height },
});

export const surfaceSum = ([length, width, height]: Edges) =>
  `(${length} × ${width} + ${length} × ${height} + ${width} × ${height}) × 2`;

export const roundSolid = (
  solid: 'cylinder' | 'cone',
  radius: number,
  height: number,
  unit: UnitId,
  given: 'radius' | 'diameter' = 'radius',
): SolidFigure => ({
  kind: 'solid',
  solid,
  size: [radius, height],
  labels: {
    [given]: given === 'radius' ? `r = ${radius} ${unit}` : `d = ${radius * 2} ${unit}`,
    height: `h = ${height} ${unit}`,
  },
});

export const baseArea = (radius: number, unit: UnitId): StepSketch => ({
  ...discArea(t`一个底面的面积是多少？ | What is the area of the base?`, radius, unit),
  lights: ['base'],
});

export const stackedUp = (ask: Bilingual, base: Value, height: number): StepSketch => ({
  ask,
  sum: `${show(base)} × ${height}`,
  nudge: t`底面积告诉你一层有多少，高告诉你什么？ | The base tells you what is in a layer. What does the height tell you?`,
  pointer: t`每层是${base}，这样的有${height}层。 | Each layer is ${base}, and the number of layers is ${height}.`,
});
