import {
  along,
  BRIGHT_TINTS,
  ghost,
  middleOf,
  moved,
  oblong,
  plane,
  pts,
  shape,
  turned,
} from '@/content/maths/geometry';
import { choice, lit, newType, nth, range, skill, t, trap } from '@/content/maths/kit';
import type { Recipe } from '@/content/maths/kit';
import type { Point } from '@/shared/figures';
import { FLATS, mixesFlatShapes, namingFlat, STRAIGHT_FLATS } from './flat-kinds';
import type { Flat } from './flat-kinds';

interface Dissection {
  whole: Flat;
  pieces: Point[][];
  /** Their kind, when all are alike. */ piece?: Flat;
}
const SMALL_TRIANGLE_PAIRS: Dissection[] = [
  { whole: 'square', piece: 'triangle', pieces: [pts`0,0 2,0 0,2`, pts`2,0 2,2 0,2`] },
  { whole: 'triangle', piece: 'triangle', pieces: [pts`0,0 2,0 2,2`, pts`2,0 4,0 2,2`] },
  { whole: 'parallelogram', piece: 'triangle', pieces: [pts`0,0 2,0 2,2`, pts`2,0 4,2 2,2`] },
];

const LIKE_PIECES: Dissection[] = [
  { whole: 'rectangle', piece: 'square', pieces: [oblong(2, 2), oblong(2, 2, [2, 0])] },
  { whole: 'square', piece: 'rectangle', pieces: [oblong(1.5, 3), oblong(1.5, 3, [1.5, 0])] },
  { whole: 'rectangle', piece: 'triangle', pieces: [pts`0,0 4,0 0,2`, pts`4,0 4,2 0,2`] },
  ...SMALL_TRIANGLE_PAIRS.slice(0, 2),
  { whole: 'square', piece: 'square', pieces: oblong(2, 2).map((corner) => oblong(2, 2, corner)) },
  { whole: 'square', piece: 'triangle', pieces: range(4).map((quarter) => turned(pts`0,0 -2,-2 2,-2`, quarter * 90)) },
  {
    whole: 'triangle',
    piece: 'triangle',
    pieces: [pts`0,0 2,0 1,2`, pts`2,0 4,0 3,2`, pts`1,2 3,2 2,4`, pts`2,0 3,2 1,2`],
  },
];

const TANGRAM_BUILDS: Dissection[] = [
  ...SMALL_TRIANGLE_PAIRS,
  { whole: 'rectangle', pieces: [pts`2,0 4,0 2,2`, pts`4,0 4,2 2,2`, oblong(2, 2)] },
  { whole: 'triangle', pieces: [pts`2,0 4,0 2,2`, pts`0,2 2,2 0,4`, oblong(2, 2)] },
  { whole: 'parallelogram', pieces: [pts`-2,0 0,0 0,2`, pts`2,0 4,2 2,2`, oblong(2, 2)] },
  { whole: 'rectangle', pieces: [pts`0,0 2,2 0,2`, pts`2,0 4,0 4,2`, pts`0,0 2,0 4,2 2,2`] },
  { whole: 'rectangle', pieces: [pts`0,0 2,2 0,2`, pts`2,0 4,0 4,2`, pts`0,0 2,0 4,2 2,2`, oblong(2, 2, [4, 0])] },
];

const dissection = ({ random, level, focus }: Recipe) =>
  random.pick((focus === 'tangram-making' ? TANGRAM_BUILDS : LIKE_PIECES).slice(level(0, 0, 3), level(4, 6, 8)));

const coloured = (pieces: Point[][]) => pieces.map((piece, index) => shape(piece, { tint: nth(BRIGHT_TINTS, index) }));

export const pushTogether = skill('push-together', (recipe) => {
  const { whole, pieces: upright } = dissection(recipe);
  const turn = recipe.random.pick([0, 90, 180]);
  const pieces = upright.map((piece) => turned(piece, turn));
  const { name, sides, clue } = FLATS[whole];
  return {
    prompt: t`把这几块推到一起，不转动。拼成的图形叫什么？选最合适的名字。 | Push these pieces together without turning them. What is the best name for the new shape?`,
    figure: plane(coloured(pieces.map((piece) => moved(piece, along([0, 0], middleOf(piece), 0.45))))),
    ...namingFlat(STRAIGHT_FLATS.slice(0, recipe.focus === 'joining' ? 3 : 4), whole),
    steps: [
      {
        ask: t`拼好以后，外面一圈有几条边？ | Once they are joined, how many sides go round the outside?`,
        figure: plane(coloured(pieces)),
        answer: sides,
        writes: t`外面有${sides}条边 | ${sides} sides round the outside`,
        nudge: t`贴在里面的边不用数。 | Leave out the edges that touch inside.`,
        pointer: t`沿着外面描，拐弯了才是新的边。 | Trace the outside. A new side starts only at a corner.`,
      },
      {
        ask: t`这个大图形叫什么？ | What is the big shape called?`,
        nudge: t`把它们看成一整块。 | See the pieces as a single shape.`,
        pointer: t`比一比外面的边：一样长吗？是斜的吗？ | Compare the outside edges. Are they equal? Do they lean?`,
      },
    ],
    explanation: t`一样长的边贴在一起。拼成的图形${clue}，是${name}。 | Matching edges fit together. The new shape ${clue}: it is a ${name}.`,
  };
});

export const cutApart = skill('cut-apart', (recipe) => {
  const { whole, piece = whole, pieces } = dissection(recipe);
  const tint = recipe.random.pick(BRIGHT_TINTS);
  const result = (number: number, kind: Flat) => t`${number}个${FLATS[kind].name} | ${number} ${FLATS[kind].name}s`;
  const unlike = piece === 'triangle' ? 'square' : 'triangle';
  return {
    prompt: t`沿着里面的线，把这张${FLATS[whole].name}纸剪开。会得到什么？ | Cut this paper ${FLATS[whole].name} along the lines inside it. What do you get?`,
    figure: plane(pieces.map((outline, index) => shape(outline, { tint, name: `piece${index}` }))),
    answer: choice(
      result(pieces.length, piece),
      trap(mixesFlatShapes, result(pieces.length, unlike)),
      result(6 - pieces.length, piece),
      piece === 'rectangle' && trap(mixesFlatShapes, result(pieces.length, 'square')),
    ),
    steps: [
      {
        ask: t`剪开以后有几块？ | How many pieces will there be?`,
        answer: pieces.length,
        writes: t`剪成${pieces.length}块 | ${pieces.length} pieces`,
        nudge: t`数的是纸片，不是线。 | Count the pieces, not the lines.`,
        pointer: lit(t`从亮起来的这块开始数。 | Start with the lit piece.`, 'piece0'),
      },
      {
        ask: t`得到的是几个什么图形？ | So how many of which shape?`,
        nudge: t`小块和原来的纸，形状可能不同。 | A piece may not be the shape of the whole sheet.`,
        pointer: lit(
          t`只看这一块，数数、比比它的边。 | Look at just this piece. Count and compare its sides.`,
          'piece0',
        ),
      },
    ],
    explanation: t`每一块都${FLATS[piece].clue}，得到${result(pieces.length, piece)}。 | Each piece ${FLATS[piece].clue}, so you get ${result(pieces.length, piece)}.`,
  };
});

export const missingPiece = newType('handsOn', 'missing-piece', (recipe) => {
  const { whole, piece = 'triangle', pieces } = dissection(recipe);
  const { name, sides, clue } = FLATS[piece];
  return {
    prompt: t`要拼成${FLATS[whole].name}，虚线的地方还缺一块。缺的是什么图形？ | This ${FLATS[whole].name} needs another piece in the dashed space. What shape is missing?`,
    figure: plane(ghost(nth(pieces, 0)), coloured(pieces.slice(1))),
    ...namingFlat(STRAIGHT_FLATS.slice(0, 3), piece),
    steps: [
      {
        ask: t`空着的地方有几条边？ | How many sides does the space have?`,
        answer: sides,
        writes: t`空位有${sides}条边 | The space has ${sides} sides`,
        nudge: t`挨着别的图形的边也要数。 | Count the sides that touch other pieces too.`,
        pointer: lit(t`沿着亮起来的地方描一圈。 | Trace round the lit space.`, 'ghost'),
      },
      {
        ask: t`哪种图形正好补上？ | Which shape fills it exactly?`,
        nudge: t`不能多出来，也不能留空。 | It must not stick out or leave a gap.`,
        pointer: lit(t`再比比这些边的长短。 | Now compare the lengths of these sides.`, 'ghost'),
      },
    ],
    solvedFigure: plane(coloured([...pieces.slice(1), nth(pieces, 0)])),
    explanation: t`空位${clue}，要补一个${name}。 | The space ${clue}, so a ${name} fills it.`,
  };
});
