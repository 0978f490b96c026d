import { adding, ghost, numberedOption, plane, pts, shape, turned } from '@/content/maths/geometry';
import { CHILDREN, choice, lit, nth, skill, story, t, trap, twoOf } from '@/content/maths/kit';
import type { Random, Writer } from '@/content/maths/kit';
import type { Point, Tint } from '@/shared/figures';
import { FLATS, mixesFlatShapes, namingFlat } from './flat-kinds';
import type { Flat } from './flat-kinds';

/** `size` is how many of the smallest triangles cover it. */
const PIECES: { kind: Flat; outline: Point[]; size: number; tint: Tint }[] = [
  { kind: 'triangle', outline: pts`0,4 2,2 4,4`, size: 4, tint: 'red' },
  { kind: 'triangle', outline: pts`0,0 2,2 0,4`, size: 4, tint: 'blue' },
  { kind: 'parallelogram', outline: pts`0,0 2,0 3,1 1,1`, size: 2, tint: 'green' },
  { kind: 'triangle', outline: pts`1,1 3,1 2,2`, size: 1, tint: 'purple' },
  { kind: 'square', outline: pts`2,2 3,1 4,2 3,3`, size: 2, tint: 'orange' },
  { kind: 'triangle', outline: pts`3,3 4,2 4,4`, size: 1, tint: 'green' },
  { kind: 'triangle', outline: pts`2,0 4,0 4,2`, size: 2, tint: 'blue' },
];

/** The lines that cut the whole set into its smallest triangles. */
const CREASES = [pts`2,2 2,4 1,3 0,2 2,2`, pts`2,4 3,3 3,1 4,0`, pts`0,2 1,1 2,0`];

const tangram = (turn: number, lost?: number) =>
  plane(
    PIECES.flatMap(({ outline, tint }, index) =>
      index === lost
        ? ghost(turned(outline, turn))
        : shape(turned(outline, turn), { tint, name: `piece${index}`, label: `${index + 1}` }),
    ),
  );

const anyTurn = (random: Random) => random.int(0, 3) * 90;

export const twinPiece = skill('twin-piece', ({ random }) => {
  const [index, twin] = twoOf(random, random.chance() ? [0, 1] : [3, 5]);
  const triangles = [0, 1, 3, 5, 6];
  return {
    prompt: t`七巧板里，哪一块和${index + 1}号板的形状、大小都一样？ | Which tangram piece has the same shape and size as piece ${index + 1}?`,
    figure: tangram(anyTurn(random)),
    answer: choice(
      numberedOption(twin + 1),
      numberedOption(7),
      numberedOption(index < 2 ? 4 : 1),
      trap(
        mixesFlatShapes,
        numberedOption(5),
        t`想象把这两块叠在一起，能正好重合吗？ | Picture those pieces on top of each other. Do they match exactly?`,
      ),
    ),
    steps: [
      {
        ask: t`七巧板里有几块三角形？ | How many of the pieces are triangles?`,
        answer: 5,
        writes: t`有5块三角形 | 5 triangles`,
        nudge: t`大的、小的都要数。 | Count big and small alike.`,
        pointer: lit(
          t`点着亮起来的数一数。 | Touch and count the lit pieces.`,
          ...triangles.map((piece) => `piece${piece}`),
        ),
      },
      {
        ask: t`哪一块能和${index + 1}号板完全重合？ | Which would fit exactly on top of piece ${index + 1}?`,
        nudge: t`形状一样，还要一样大。 | It must match in size as well as shape.`,
        pointer: lit(
          t`想象把这块拿起来，转一转再放上去。 | Imagine lifting this piece, turning it and laying it on another.`,
          `piece${index}`,
        ),
      },
    ],
    explanation: t`七巧板有两块大三角形、一块中三角形、两块小三角形。${index + 1}号和${twin + 1}号是一对。 | A tangram has two big triangles, a middle one and two small ones. Pieces ${index + 1} and ${twin + 1} are a pair.`,
  };
});

export const lostPiece = story('lost-piece', ({ random }) => {
  const [lost, child] = [random.pick([0, 2, 2, 3, 4, 4, 6]), random.pick(CHILDREN)];
  const { kind } = nth(PIECES, lost);
  const left = kind === 'triangle' ? 4 : 5;
  return {
    prompt: t`${child}收七巧板，发现少了一块。少的是什么图形？ | ${child} packs away a tangram, and a piece is missing. What shape is it?`,
    figure: tangram(anyTurn(random), lost),
    ...namingFlat(['triangle', 'square', 'parallelogram'], kind),
    steps: [
      {
        ask: t`盒子里现在有几块三角形？ | How many triangles are in the box now?`,
        answer: left,
        writes: t`现在有${left}块三角形 | ${left} triangles are here`,
        nudge: t`空着的地方不算。 | The empty space does not count.`,
        pointer: t`一块一块看有颜色的板，找三条边的。 | Check each coloured piece for three sides.`,
      },
      {
        ask: t`少的那块叫什么？ | What is the best name for the missing piece?`,
        nudge: t`一整套里，每种图形该有几块？ | How many of each shape should a full set have?`,
        pointer: lit(t`看看空位的样子。 | Look at the shape of the space.`, 'ghost'),
      },
    ],
    explanation: t`一套七巧板有5块三角形、1块正方形和1块平行四边形。少的是${FLATS[kind].name}。 | A full set has 5 triangles, a square and a parallelogram. A ${FLATS[kind].name} is missing.`,
  };
});

export const coverPiece: Writer = ({ random }) => {
  const [index, turn, child] = [random.pick([0, 1, 2, 4, 6]), anyTurn(random), random.pick(CHILDREN)];
  const { size } = nth(PIECES, index);
  return {
    prompt: t`${child}照着6号板剪了许多小三角形。用几个能正好拼成${index + 1}号板？ | ${child} cuts out lots of copies of piece 6. How many of them make piece ${index + 1} exactly?`,
    figure: tangram(turn),
    answer: size,
    steps: [
      {
        ask: t`小三角形该怎样摆上去？ | How should the small triangles be laid on it?`,
        answer: choice(
          t`边挨着边，不留空 | Edge to edge, with no gaps`,
          t`可以叠在一起 | On top of each other`,
          t`可以伸到外面 | Sticking out over the edge`,
        ),
        nudge: t`拼成的要和它一模一样。 | What you make must match it exactly.`,
        pointer: lit(t`想想怎样才能正好盖住它。 | Think how to cover just this piece.`, `piece${index}`),
      },
      {
        ask: t`画上虚线再看。要用几个小三角形？ | Look again with the dashed lines. How many small triangles does it take?`,
        figure: adding(
          tangram(turn),
          CREASES.map((crease) => ({ line: turned(crease, turn), dashed: true, tint: 'grey' })),
        ),
        writes: t`要${size}个小三角形 | ${size} small triangles`,
        nudge: t`小三角形可以转着放。 | You may turn the small triangles.`,
        pointer: lit(t`数数这块里面分成了几份。 | Count the parts inside this piece.`, `piece${index}`),
      },
    ],
    explanation: t`${index + 1}号板可以分成${size}个和6号板一样的小三角形。 | Piece ${index + 1} splits into ${size} small triangles like piece 6.`,
  };
};
