import { findError } from '@/content/maths/frames';
import {
  amount,
  CHILDREN,
  choice,
  faq,
  keyIdea,
  listOf,
  lit,
  nth,
  onlyFor,
  skill,
  story,
  t,
  total,
  trap,
  whether,
} from '@/content/maths/kit';
import type { Figure, MathsPoint, Misconception, Recipe, Writer } from '@/content/maths/kit';
import { stopsAfterOneStep } from '@/content/maths/misconceptions';
import type { ChoiceOption } from '@/shared/answer';
import { squaresOf } from '@/shared/figures/solids';
import type { Wording } from '@/shared/language';
import { describeColumns } from './cube-models';
import { anyEdges, cuboidOf } from './measured-solids';
import type { Edges } from './measured-solids';
import { printedOn } from './rolling';
import { neighbourAsOpposite } from './view-misconceptions';

const missesHiddenEdges: Misconception = {
  id: 'misses-hidden-edges',
  name: t`漏算了一些棱 | Leaves out some of the edges`,
  errorType: 'concept',
  ask: t`和这条棱方向相同的，还有哪几条？ | Which other edges run the same way as this one?`,
  habit: t`只算了标出的或看得见的棱；长、宽、高各有4条。 | Only the marked or visible edges are counted. There are 4 each of the length, width and height.`,
};

const anySixSquaresFold: Misconception = {
  id: 'any-six-squares-fold',
  name: t`以为六个正方形都能折成正方体 | Thinks any six squares make a cube`,
  errorType: 'concept',
  ask: t`选一个面当底，折起来。有没有两个面叠在一起？ | Take a square as the base, and fold. Do two squares land on the same face?`,
  habit: t`只数正方形的个数；还要看折起来会不会重叠或缺面。 | The squares are only counted. They must also fold up with no overlap and no gap.`,
};

const edgeTotal: Writer = (recipe) => {
  const edges = anyEdges(recipe);
  const sum = `(${edges.join(' + ')}) × 4`;
  return {
    prompt: t`这个长方体所有棱的长度加起来是多少厘米？ | What is the total length of all the edges of this cuboid?`,
    figure: cuboidOf(edges, 'cm'),
    answer: amount(total(edges) * 4, 'cm'),
    traps: [trap(missesHiddenEdges, total(edges) * 3), trap(missesHiddenEdges, total(edges))],
    steps: [
      {
        ask: t`长${edges[0]}厘米的棱一共有几条？ | How many edges are ${edges[0]} cm long?`,
        answer: 4,
        writes: t`长、宽、高各4条 | 4 each of length, width and height`,
        traps: [trap(missesHiddenEdges, 3)],
        nudge: t`互相平行的棱一样长。 | Parallel edges are equally long.`,
        pointer: lit(t`找和它方向相同的，虚线也要数。 | Count all that run this way, dashed edges too.`, 'length'),
      },
      {
        ask: t`宽和高也是这样。棱长总和是多少？ | The same goes for the width and height. What is the total?`,
        sum,
        nudge: t`所有的棱能分成几组“长、宽、高”？ | How many sets of length, width and height are there?`,
        pointer: lit(t`先把这三条加起来。 | Add these three first.`, 'length', 'width', 'height'),
      },
    ],
    explanation: t`12条棱分成4组长、宽、高：${sum} = ${total(edges) * 4}（厘米）。 | The 12 edges are 4 sets of length, width and height: ${sum} = ${total(edges) * 4} cm.`,
  };
};

const lanternFrame = story('lantern-frame', (recipe) => {
  const [child, [long, wide, high]] = [recipe.random.pick(CHILDREN), anyEdges(recipe)];
  const [length, width, height] = [Math.max(wide, high) * 5, Math.min(wide, high) * 5, long * 5];
  const set = length + width + height;
  return {
    prompt: t`${child}用${set * 4}厘米竹条正好扎成这个长方体灯笼框架（接头不计）。它高多少厘米？ | ${child} uses exactly ${set * 4} cm of cane for the edges of this cuboid lantern. How tall is it?`,
    figure: { ...cuboidOf([length, width, height], 'cm', '?'), tint: 'red' },
    answer: amount(height, 'cm'),
    routes: [`${set * 4} ÷ 4 - ${length} - ${width}`],
    traps: [trap(missesHiddenEdges, set * 4 - length - width), trap(stopsAfterOneStep, height * 4)],
    steps: [
      {
        ask: t`一条长、一条宽和一条高，合起来多长？ | How long are a length, a width and a height together?`,
        answer: amount(set, 'cm'),
        sum: `${set * 4} ÷ 4`,
        nudge: t`框架里有几组这样的棱？ | How many such sets are in the frame?`,
        pointer: lit(t`数数竖着的棱，就知道有几组。 | Count the upright edges to find the number of sets.`, 'height'),
      },
      {
        ask: t`高是多少？ | So what is the height?`,
        sum: `${set} - ${length} - ${width}`,
        nudge: t`这一组里，哪些已经知道了？ | Which of that set do you already know?`,
        pointer: lit(t`去掉这两条。 | Take these two away.`, 'length', 'width'),
      },
    ],
    explanation: t`一组长、宽、高是${set}厘米，高是${set} - ${length} - ${width} = ${height}（厘米）。 | A set of three edges is ${set} cm, so the height is ${set} - ${length} - ${width} = ${height} cm.`,
  };
});

const NETS = [
  '.#.. #### .#..',
  '#... #### ..#.',
  '.#.. #### ...#',
  '#... #### ...#',
  '##.. .### .#..',
  '##.. .### ...#',
  '##.. .##. ..##',
  '###.. ..###',
].map((net) => net.split(' '));
const NOT_NETS = ['#.#. ####', '##.. ####', '#..# ####', '.#... #####', '##. ### .#.', '#.. ### #.#'].map((net) =>
  net.split(' '),
);

const anyNet = ({ random, level }: Recipe) => random.pick(NETS.slice(level(0, 1, 4), level(3, 6, 8)));

const oppositeFace: Writer = (recipe) => {
  const [net, marks, at] = [anyNet(recipe), recipe.random.shuffle([...'PQRSTU']), recipe.random.int(0, 5)];
  const [squares, printed] = [squaresOf(net), printedOn(net)];
  const { row, column } = nth(squares, at);
  const [mark, facing] = [nth(marks, at), nth(marks, printed.indexOf(7 - nth(printed, at)))];
  const touching = marks.filter(
    (_, index) => Math.abs(nth(squares, index).row - row) + Math.abs(nth(squares, index).column - column) === 1,
  );
  const face = (letter: string) => t`${letter}面 | Face ${letter}`;
  const rows = net.map((line, down) =>
    [...line]
      .map((_, across) => marks[squares.findIndex((square) => square.row === down && square.column === across)] ?? '.')
      .join(''),
  );
  return {
    prompt: t`把这个展开图折成正方体，哪个面和${mark}面相对？ | This net folds into a cube. Which face is opposite ${mark}?`,
    figure: { kind: 'squares', rows },
    answer: choice(
      face(facing),
      ...marks.filter((other) => other !== mark).map((other) => trap(neighbourAsOpposite, face(other))),
    ),
    steps: [
      {
        ask: t`图上和${mark}面有公共边的面都能排除。有几个？ | Any square that shares an edge with ${mark} can be ruled out. How many do?`,
        answer: touching.length,
        writes: t`排除${listOf(touching)} | Rule out ${listOf(touching)}`,
        nudge: t`相对的面不会挨在一起。 | Opposite faces never touch.`,
        pointer: lit(t`看看它的上下左右。 | Look above, below and beside it.`, `cell:${row},${column}`),
      },
      {
        ask: t`让${mark}面贴着桌子，把别的折起来。哪个成了盖子？ | Keep ${mark} flat on the table, and fold up the rest. Which becomes the lid?`,
        nudge: t`挨着它的面会先立起来。 | The squares next to it stand up first.`,
        pointer: lit(
          t`从这里朝同一个方向折两次，才会到它的正上方。 | It takes two folds in the same direction to get directly above this.`,
          `cell:${row},${column}`,
        ),
      },
    ],
    explanation: t`以${mark}面为底折起来，有四个面围在四周，${facing}面盖在上面，和它相对。 | With ${mark} as the base, four squares become the walls, and ${facing} is the lid opposite it.`,
  };
};

const giftBoxNet = story('gift-box-net', (recipe) => {
  const child = recipe.random.pick(CHILDREN);
  const option = (rows: string[]): ChoiceOption => ({
    label: describeColumns({ kind: 'squares', rows }),
    figure: { kind: 'squares', rows },
  });
  return {
    prompt: t`${child}想剪一张纸板，折成正方体礼盒。该照哪个图形剪？ | ${child} wants to fold a cube-shaped gift box from a single piece of card. Which shape should ${child.he} cut?`,
    figure: { kind: 'solid', solid: 'cube', tint: 'red' },
    answer: choice(
      option(anyNet(recipe)),
      ...recipe.random.sample(NOT_NETS, 2).map((rows) => trap(anySixSquaresFold, option(rows))),
    ),
    steps: [
      {
        ask: t`折好以后，每个面有几个和它相对的面？ | Once it is folded, how many faces lie opposite each face?`,
        answer: whether(true, t`正好一个 | Exactly one`, t`可以有两个 | There may be two`),
        writes: t`六个面要配成三对 | Six faces must make three pairs`,
        nudge: t`想想教室的地板对着什么。 | Think what faces the floor of a room.`,
        pointer: lit(t`这个面的正对面有什么？ | What is straight across from this face?`, 'face:top'),
      },
      {
        ask: t`哪个图形折起来既不重叠，也不缺面？ | Which shape folds with no overlap and no gap?`,
        writes: t`不重叠，不缺面 | No overlap and no gap`,
        nudge: t`选中间的一个面当底，试着折一折。 | Take a middle square as the base, and try folding.`,
        pointer: t`四个面挤成“田”字，或两个面抢同一个位置，都不行。 | A block of four squares cannot fold, nor can two squares share a place.`,
      },
    ],
    explanation: t`正确的展开图里，六个面正好配成三对。另外两个折起来会重叠，还会缺面。 | In a true net the six squares make three opposite pairs. The others overlap, and leave a face open.`,
  };
});

const netOf = (size: Edges, height: Wording = `${size[2]}`): Figure => ({
  kind: 'boxNet',
  size,
  labels: { length: `${size[0]}`, width: `${size[1]}`, height },
});

const faceOfNet = skill('face-of-net', (recipe) => {
  const size = anyEdges(recipe);
  const [length, width, height] = size;
  const [face, twin, a, b] = recipe.random.pick([
    ['back', 'front', length, height],
    ['right', 'left', width, height],
    ['bottom', 'top', length, width],
  ] as const);
  const measures = (x: number, y: number) => t`${x}厘米和${y}厘米 | ${x} cm and ${y} cm`;
  return {
    prompt: t`这是长方体的展开图（单位：厘米）。标着P的面，面积是多少？ | This is the net of a cuboid, in centimetres. What is the area of face P?`,
    figure: {
      kind: 'boxNet',
      size,
      labels: { length: `${length}`, width: `${width}`, height: `${height}` },
      faces: { [face]: 'P' },
    },
    answer: amount(a * b, 'cm2'),
    steps: [
      {
        ask: t`P面相邻的两条边各是多长？ | How long are the sides of face P?`,
        answer: choice(measures(a, b), measures(length, width), measures(length, height), measures(width, height)),
        nudge: t`折起来会粘在一起的两条边一样长。 | Edges that meet when it folds are equally long.`,
        pointer: lit(
          t`它和这个面相对，大小完全一样。 | It is opposite this face, and just the same size.`,
          `face:${twin}`,
        ),
      },
      {
        ask: t`它的面积是多少？ | What is its area?`,
        sum: `${a} × ${b}`,
        nudge: t`这个面是什么形状？ | What shape is this face?`,
        pointer: lit(t`只用它自己的两条边。 | Use just its own two sides.`, `face:${face}`),
      },
    ],
    explanation: t`相对的面完全相同，P面是${a} × ${b} = ${a * b}（平方厘米）。 | Opposite faces are identical, so P is ${a} × ${b} = ${a * b} cm².`,
  };
});

const flattenedCarton: Writer = (recipe) => {
  const [size, child] = [anyEdges(recipe), recipe.random.pick(CHILDREN)];
  const [, width, height] = size;
  const reach = height + width * 2;
  return {
    prompt: t`${child}把纸盒拆开铺平（单位：厘米），量得从最上边到最下边是${reach}厘米。纸盒的高“?”是多少？ | ${child} flattens a carton, measured here in centimetres. From the very top to the very bottom is ${reach} cm. What is the height marked "?"`,
    figure: netOf(size, '?'),
    answer: amount(height, 'cm'),
    routes: [`${reach} - ${width} × 2`],
    traps: [
      trap(
        missesHiddenEdges,
        reach - width,
        t`竖着量的时候，一共经过了几个面？ | How many faces does that measurement cross?`,
      ),
    ],
    steps: [
      {
        ask: t`上、下两个面，竖着一共占了多少厘米？ | How much of that is taken up by the top and bottom faces?`,
        answer: amount(width * 2, 'cm'),
        sum: `${width} × 2`,
        nudge: t`相对的两个面有什么关系？ | How are opposite faces related?`,
        pointer: lit(t`这两个面完全一样。 | These two faces are identical.`, 'face:top', 'face:bottom'),
      },
      {
        ask: t`中间剩下的就是高。是多少？ | What is left in the middle is the height. What is it?`,
        sum: `${reach} - ${width * 2}`,
        nudge: t`三段合起来是量出的长度。 | The three parts make up the measurement.`,
        pointer: lit(t`从总长里去掉上下两段。 | Take both end parts from the whole.`, 'face:front'),
      },
    ],
    explanation: t`竖着是宽、高、宽三段，高是${reach} - ${width} × 2 = ${height}（厘米）。 | It is a width, the height and another width, so the height is ${reach} - ${width} × 2 = ${height} cm.`,
  };
};

export const cuboidsAndCubes: MathsPoint = {
  id: 'cuboids-and-cubes',
  name: t`长方体和正方体的认识 | Cuboids and cubes`,
  grade: 5,
  theme: 'shapesAndMeasuring',
  competencies: ['spatialSense', 'reasoning'],
  prerequisites: ['box-nets'],
  focuses: ['features', 'nets', 'folding'],
  keyTerms: ['棱长总和', '条棱', '框架', '展开图', '折成正方体', 'edges of a cuboid'],
  bigIdea: t`长方体有6个面、12条棱、8个顶点。相对的面完全相同，相对的棱长度相等。 | A cuboid has 6 faces, 12 edges and 8 corners. Opposite faces are identical, and parallel edges are equal.`,
  commonQuestions: [
    faq(
      t`什么是棱？ | What is an edge?`,
      '什么是棱, 棱是, an edge',
      t`两个面相交的那条线段叫作棱。 | It is the segment where two faces meet.`,
    ),
    faq(
      t`正方体是长方体吗？ | Is a cube a cuboid?`,
      '正方体是, cube a',
      t`是的。它是长、宽、高都相等的长方体。 | Yes. It is a cuboid whose length, width and height are all equal.`,
    ),
  ],
  explainBack: {
    ask: t`你用到了长方体的什么特点？ | Which fact about cuboids did you use?`,
    keyIdeas: [
      keyIdea(
        t`相对的面相同而且不相邻，长、宽、高各有4条。 | Opposite faces match and never touch, and there are 4 of each kind of edge.`,
        '相对, 4条, 四条, 4组, 折, opposite, four, 4 of, fold',
        t`哪些面一样？哪些棱一样长？ | Which faces match? Which edges are equal?`,
      ),
    ],
    weakReason: t`只算图上看得见的就行。 | Only the parts that I can see count.`,
  },
  misconceptions: [missesHiddenEdges, anySixSquaresFold, neighbourAsOpposite],
  generators: [
    onlyFor(['features'], skill('edge-total', edgeTotal)),
    onlyFor(['features'], lanternFrame),
    onlyFor(['features'], findError('check-edges', edgeTotal)),
    onlyFor(['nets'], skill('opposite-face', oppositeFace)),
    onlyFor(['nets'], giftBoxNet),
    onlyFor(['nets'], findError('check-face', oppositeFace)),
    onlyFor(['folding'], faceOfNet),
    onlyFor(['folding'], story('flattened-carton', flattenedCarton)),
    onlyFor(['folding'], findError('check-carton', flattenedCarton)),
  ],
};
