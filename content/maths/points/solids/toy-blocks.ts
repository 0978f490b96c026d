import { along, BRIGHT_TINTS, disc, moved, oblong, plane, pts, scaled, shape, toward } from '@/content/maths/geometry';
import { capital, drawn, nth, oneOf, range, t, total, trap } from '@/content/maths/kit';
import type { Misconception } from '@/content/maths/kit';
import type { PlaneItem, Point, Tint } from '@/shared/figures';
import { DEPTH, SQUASH } from '@/shared/figures/solids';
import { say } from '@/shared/language';

export const mixesSolids: Misconception = {
  id: 'mixes-solids',
  name: t`相像的立体图形分不清 | Mixes up solids that look alike`,
  errorType: 'concept',
  ask: t`想象摸一摸。它有平平的面吗？每个面都一样吗？ | Imagine feeling it. Has it any flat faces? Are they all the same?`,
  habit: t`把长方体和正方体，或圆柱和球弄混；要看它的面是什么样的。 | Cuboids and cubes, or cylinders and spheres, are confused. Their faces tell them apart.`,
};

export const BLOCK_KINDS = ['cuboid', 'cube', 'cylinder', 'sphere'] as const;

export type BlockKind = (typeof BLOCK_KINDS)[number];

export const blockName = (kind: BlockKind) => say(drawn(kind).zh, drawn(kind).one);

export const namingBlock = (kind: BlockKind) => ({
  answer: oneOf(BLOCK_KINDS.map(blockName).map(capital), capital(blockName(kind))),
  traps: BLOCK_KINDS.map((other) => trap(mixesSolids, capital(blockName(other)))),
});

/** Part of a level circle, as it looks from a little above. */
export const oval = (centre: Point, radius: number, from = 0, to = 360) =>
  moved(
    scaled(
      range(25).map((step) => toward(from + ((to - from) * step) / 24, radius)),
      1,
      SQUASH,
    ),
    centre,
  );

/** The front, top and right faces of a box, from its front bottom left corner. */
export function boxAt(
  corner: Point,
  [length, depth, height]: [number, number, number],
  look: { tint: Tint; name?: string },
): PlaneItem[] {
  const [x, y] = along([0, 0], DEPTH, depth);
  return [
    oblong(length, height),
    pts`0,${height} ${length},${height} ${length + x},${height + y} ${x},${height + y}`,
    pts`${length},0 ${length + x},${y} ${length + x},${height + y} ${length},${height}`,
  ].map((face) => shape(moved(face, corner), look));
}

const HEIGHTS = { cuboid: 1, cube: 2, cylinder: 2.2, sphere: 2 };

/** A block standing on this spot. It is a part under the name of its kind. */
export function blockAt(kind: BlockKind, [x, y]: Point, tint: Tint): PlaneItem[] {
  const [look, height] = [{ tint, name: kind }, HEIGHTS[kind]];
  if (kind === 'sphere') return [disc([x, y + 1], 1, look), { line: oval([x, y + 1], 1, 180, 360), tint }];
  if (kind === 'cylinder')
    return [
      shape([...oval([x, y], 0.8, 180, 360), ...oval([x, y + height], 0.8, 360, 180)], look),
      shape(oval([x, y + height], 0.8).slice(1), look),
    ];
  const length = kind === 'cube' ? 2 : 4;
  return boxAt([x - length / 2 - DEPTH[0], y - DEPTH[1]], [length, 2, height], look);
}

const tintOf = (kind: BlockKind) => nth(BRIGHT_TINTS, BLOCK_KINDS.indexOf(kind));

/** From the bottom up. */
export const tower = (kinds: BlockKind[]) =>
  plane(
    kinds.flatMap((kind, index) =>
      blockAt(kind, [0, total(kinds.slice(0, index).map((below) => HEIGHTS[below]))], tintOf(kind)),
    ),
  );

export const blockRow = (kinds: readonly BlockKind[]) =>
  plane(kinds.flatMap((kind, index) => blockAt(kind, [index * 5.2, 0], tintOf(kind))));
