import { centredOn, disc, oblong, pts, shape, turned } from '@/content/maths/geometry';
import { capital, choice, lit, oneOf, t, trap } from '@/content/maths/kit';
import type { Bilingual, Misconception, Working } from '@/content/maths/kit';
import type { PlaneItem, Point, Tint } from '@/shared/figures';

export const mixesFlatShapes: Misconception = {
  id: 'mixes-flat-shapes',
  name: t`相像的图形分不清 | Mixes up shapes that look alike`,
  errorType: 'concept',
  ask: t`用手指画一画它，再画一画你选的图形。哪里不一样？ | Draw it with your finger, then draw the shape that you chose. How do they differ?`,
  habit: t`只凭大概的样子认图形；要数一数边，再比一比边。 | A shape is named from its rough look. Its sides should be counted and compared.`,
};

export type Flat = 'rectangle' | 'square' | 'triangle' | 'circle' | 'parallelogram';

export const FLATS: Record<Flat, { name: Bilingual; sides: number; clue: Bilingual; outline?: Point[] }> = {
  rectangle: {
    name: t`长方形 | rectangle`,
    sides: 4,
    clue: t`方方正正，两条边长，两条边短 | has square corners, two long sides and two short sides`,
    outline: oblong(2.6, 1.3),
  },
  square: {
    name: t`正方形 | square`,
    sides: 4,
    clue: t`方方正正，四条边一样长 | has square corners and four equal sides`,
    outline: oblong(1.8, 1.8),
  },
  triangle: {
    name: t`三角形 | triangle`,
    sides: 3,
    clue: t`有三条直直的边 | has three straight sides`,
    outline: pts`0,0 2.4,0 0.9,2`,
  },
  circle: {
    name: t`圆 | circle`,
    sides: 0,
    clue: t`圆圆的，没有直直的边 | is perfectly round, with no straight sides`,
  },
  parallelogram: {
    name: t`平行四边形 | parallelogram`,
    sides: 4,
    clue: t`有四条边，对着的边一样长，样子斜斜的 | leans over, and its opposite sides are equal`,
    outline: pts`0,0 2,0 2.8,1.2 0.8,1.2`,
  },
};

export const flatName = (kind: Flat) => capital(FLATS[kind].name);

export function flatAt(kind: Flat, centre: Point, turn: number, look: { name?: string; tint: Tint }): PlaneItem {
  const { outline } = FLATS[kind];
  return outline
    ? shape(centredOn(turned(outline, turn), centre), look)
    : disc(centre, 1.1, { name: 'shape', ...look });
}

export const ALL_FLATS: Flat[] = ['rectangle', 'square', 'triangle', 'circle', 'parallelogram'];

export const STRAIGHT_FLATS = ALL_FLATS.filter((kind) => kind !== 'circle');

export const namingFlat = (kinds: Flat[], kind: Flat) => ({
  answer: oneOf(kinds.map(flatName), flatName(kind)),
  traps: kinds.map((other) => trap(mixesFlatShapes, flatName(other))),
});

/** Counting one kind in a picture whose shapes are parts under the names of their kinds. */
export function countingFlats(kind: Flat, found: number): Working {
  const { name, clue } = FLATS[kind];
  const described = (other: Flat) => t`${FLATS[other].clue} | It ${FLATS[other].clue}`;
  return {
    answer: found,
    steps: [
      {
        ask: t`${name}是什么样子的？ | What is a ${name} like?`,
        answer: choice(
          described(kind),
          ...(['triangle', 'circle', 'rectangle'] as const).map((other) =>
            trap(
              mixesFlatShapes,
              described(other),
              t`照你选的话画一画，画出来的是${name}吗？ | Draw what your choice describes. Is it a ${name}?`,
            ),
          ),
        ),
        nudge: t`用手指在空中画一个。 | Draw it in the air with your finger.`,
        pointer: lit(t`看看亮起来的图形的边。 | Look at the sides of what is lit.`, kind),
      },
      {
        ask: t`图里有几个${name}？ | How many ${name}s are in the picture?`,
        writes: t`${found}个${name} | ${found} ${name}(s)`,
        nudge: t`颜色不同、方向不同的也要数。 | Count them whatever their colour, and whichever way they point.`,
        pointer: lit(t`从左往右，点着亮起来的数。 | Touch and count what is lit, from left to right.`, kind),
      },
    ],
    explanation: t`${name}${clue}。按顺序数，一共有${found}个。 | A ${name} ${clue}. Counting in order gives ${found}.`,
  };
}
