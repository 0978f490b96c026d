import {
  amount,
  CHILDREN,
  choice,
  drawn,
  faq,
  keyIdea,
  lit,
  newType,
  nth,
  oneOf,
  range,
  skill,
  story,
  t,
  total,
  trap,
} from '@/content/maths/kit';
import type { Figure, MathsPoint, Recipe, StepSketch } from '@/content/maths/kit';
import { countsHiddenCubes, mirrorsView, viewsWrongSide } from './view-misconceptions';
import { viewOf, type Heights } from '@/shared/figures/solids';
import { columnsOf, cubeModel, describeView, mirrored, SIDE_NAMES, viewOption, type Model } from './cube-models';

const SIDES = ['front', 'right', 'top'] as const;
type ShownSide = (typeof SIDES)[number];

function block({ random, level }: Recipe): Model {
  const edges = random.shuffle([2, 3, level(4, 4, 5)]);
  return {
    name: t`一个长方体 | a cuboid`,
    heights: range(nth(edges, 0)).map(() => range(nth(edges, 1)).map(() => nth(edges, 2))),
  };
}

function scene(recipe: Recipe) {
  const { random, difficulty, focus } = recipe;
  const { name, heights, tint } = focus === 'one-solid' ? block(recipe) : cubeModel(random, difficulty);
  const side: ShownSide = difficulty === 1 ? 'front' : random.pick(SIDES);
  const view = viewOf(heights, side);
  const figure: Figure = { kind: 'cubes', heights, tint, eye: side };
  const columns = columnsOf(view);
  return { name, heights, tint, side, from: SIDE_NAMES[side], view, figure, columns, cubes: total(heights.flat()) };
}

type Scene = ReturnType<typeof scene>;

/** Seen from the right, the model's front row is on the viewer's left. */
const leftmost = (heights: Heights, side: ShownSide) => (side === 'right' ? `row:${heights.length - 1}` : 'column:0');

const countColumns = ({ side, from, columns }: Scene): StepSketch => ({
  ask: t`从${from}看，从左到右有几列？ | Look from ${from}. How many columns are there, left to right?`,
  answer: columns.length,
  writes: t`从${from}看：${columns.length}列 | From ${from}: ${columns.length} column(s)`,
  nudge: t`想象你就在眼睛的位置。竖着排的叫作列。 | Imagine you are where the eye is. A column runs up and down.`,
  pointer: lit(
    t`亮起来的面正对着你。用手指从左往右点着数。 | The lit faces look straight at you. Point along them from left to right.`,
    `face:${side}`,
  ),
});

const countFirstColumn = ({ heights, side, from, columns }: Scene): StepSketch => ({
  ask: t`从${from}看，最左边那列有几个正方形？ | From ${from}, how many squares are in the column on your left?`,
  answer: nth(columns, 0),
  writes: t`最左边那列：${nth(columns, 0)}个 | Left column: ${nth(columns, 0)} square(s)`,
  nudge: t`先想想你的左手在哪边。被挡住的不用数。 | Think which side your left hand is on. Leave out whatever is hidden.`,
  pointer: lit(
    t`只看亮起来的这些，数数正对着眼睛的面。 | Look only at the lit cubes, and count the faces that look at the eye.`,
    leftmost(heights, side),
  ),
});

const countSquares = ({ side, columns }: Scene): StepSketch => ({
  ask: t`把每列都数上，一共看到几个正方形？ | Now count every column. How many squares do you see in all?`,
  writes: t`一共看到${total(columns)}个正方形 | ${total(columns)} square(s) in all`,
  nudge: t`数的是看得见的面，不是用了多少块积木。 | Count the faces you can see from there, not the cubes that were used.`,
  pointer: lit(t`亮起来的面，每个都是你看到的正方形。 | Each lit face is a square that you see.`, `face:${side}`),
});

const photo = story('photo', (recipe) => {
  const seen = scene(recipe);
  const { name, heights, side, from, view, figure } = seen;
  const child = recipe.random.pick(CHILDREN);
  const otherViews = SIDES.filter((other) => other !== side).map((other) => viewOption(viewOf(heights, other)));
  return {
    prompt: t`${child}用小正方体搭了${name}，从${from}拍了一张照片。照片是哪一张？ | ${child} builds ${name} out of cubes and takes a photo from ${from}. Which photo is it?`,
    figure,
    answer: choice(
      viewOption(view),
      trap(mirrorsView, viewOption(mirrored(view))),
      ...otherViews.map((other) => trap(viewsWrongSide, other)),
    ),
    steps: [
      countColumns(seen),
      countFirstColumn(seen),
      {
        ask: t`哪张照片和你数的一样？ | Which photo matches what you counted?`,
        writes: t`对着哪一面，就看到哪一面 | You see the faces that look at you`,
        nudge: t`先去掉列数不对的，再比最左边那列。 | Rule out photos with the wrong number of columns, then check the left column.`,
        pointer: lit(
          t`把亮起来的面拼在一起，会是什么形状？ | Push the lit faces flat together. What shape do they make?`,
          `face:${side}`,
        ),
      },
    ],
    solvedFigure: { kind: 'row', figures: [figure, view], between: '→' },
    explanation: t`从${from}只能看到正对着你的面：${describeView(view)}。 | From ${from} you see only the faces that look at you: ${describeView(view)}.`,
  };
});

const squaresSeen = skill('squares-seen', (recipe) => {
  const seen = scene(recipe);
  const { from, view, figure, columns, cubes } = seen;
  return {
    prompt: t`从${from}看这个物体，能看到几个小正方形？ | Look at this model from ${from}. How many small squares do you see?`,
    figure,
    answer: amount(total(columns), drawn('square')),
    traps: [trap(countsHiddenCubes, cubes)],
    steps: [countColumns(seen), countFirstColumn(seen), countSquares(seen)],
    solvedFigure: { kind: 'row', figures: [figure, view], between: '→' },
    explanation: t`从${from}看，${describeView(view)}，一共${total(columns)}个。 | From ${from} you see ${describeView(view)}. That makes ${total(columns)} square(s).`,
  };
});

const whichSide = skill('which-side', (recipe) => {
  const { heights, tint } = scene(recipe);
  const side = recipe.random.pick(SIDES);
  const view = viewOf(heights, side);
  const fromFront = total(columnsOf(viewOf(heights, 'front')));
  const fromSide = (named: ShownSide) => t`从${SIDE_NAMES[named]}看 | From ${SIDE_NAMES[named]}`;
  return {
    prompt: t`箭头指的图形，是从哪个方向看这个物体得到的？ | Where must you look from to see the flat shape after the arrow?`,
    figure: { kind: 'row', figures: [{ kind: 'cubes', heights, tint }, view], between: '→' },
    answer: oneOf(SIDES.map(fromSide), fromSide(side)),
    traps: SIDES.map((other) => trap(viewsWrongSide, fromSide(other))),
    steps: [
      {
        ask: t`先试试亮起来的这个方向。能看到几个小正方形？ | Try the lit side first. How many small squares would you see?`,
        answer: fromFront,
        lights: ['face:front'],
        writes: t`朝前的正方形有${fromFront}个 | ${fromFront} square(s) facing forwards`,
        nudge: t`只数朝着这个方向的面。 | Count only the faces that point that way.`,
        pointer: lit(
          t`从左往右，把亮起来的面点着数完。 | Touch each lit face as you count, from left to right.`,
          'face:front',
        ),
      },
      {
        ask: t`每个方向都这样比一比。哪个方向看到的和图形完全一样？ | Try each side like that. Which gives exactly the flat shape?`,
        writes: t`箭头指的图形：从${SIDE_NAMES[side]}看 | The flat shape: from ${SIDE_NAMES[side]}`,
        nudge: t`正方形的个数要一样，排的样子也要一样。 | The number of squares must match, and so must the way they are arranged.`,
        pointer: lit(
          t`看看亮起来的这些面。它们朝着哪边？ | Look at the faces that are lit now. Which way do they point?`,
          `face:${side}`,
        ),
      },
    ],
    explanation: t`从${SIDE_NAMES[side]}看，${describeView(view)}，正好是这个图形。 | From ${SIDE_NAMES[side]} you see ${describeView(view)}, which is exactly this shape.`,
  };
});

const everyCubeShows = newType('findError', 'every-cube-shows', (recipe) => {
  const seen = recipe.random.until(
    () => scene(recipe),
    ({ cubes, columns }) => cubes > total(columns),
  );
  const { name, from, view, figure, columns, cubes } = seen;
  const child = recipe.random.pick(CHILDREN);
  return {
    prompt: t`${child}说：“我用${cubes}个小正方体搭了${name}，从${from}就能看到${cubes}个正方形。”${child.he}说错了。其实能看到几个？ | ${child} says, "I built ${name} with ${cubes} cubes, so I see ${cubes} squares from ${from}." That is wrong. How many are really seen?`,
    figure,
    answer: amount(total(columns), drawn('square')),
    traps: [trap(countsHiddenCubes, cubes)],
    steps: [
      {
        ask: t`${child}忘了什么？ | What did ${child} forget?`,
        answer: choice(
          t`有的小正方体被挡住了 | Some cubes are hidden by others`,
          t`每个小正方体有6个面 | Each cube has 6 faces`,
          t`离得远，正方形会变少 | There are fewer squares from far away`,
        ),
        nudge: t`同学们排成一列，你站在正前方，能看到每个人的脸吗？ | Stand at the head of a queue. Can you see everyone's face?`,
        pointer: t`顺着箭头看过去，每个小正方体都露得出来吗？ | Look along the arrow. Does every cube show?`,
      },
      countSquares(seen),
    ],
    solvedFigure: { kind: 'row', figures: [figure, view], between: '→' },
    explanation: t`从${from}看，有${cubes - total(columns)}个小正方体被挡住了，只能看到${total(columns)}个正方形。 | From ${from}, ${cubes - total(columns)} cube(s) {is/are} hidden, so you see only ${total(columns)} square(s).`,
  };
});

export const viewsOfObjects: MathsPoint = {
  id: 'views-of-objects',
  name: t`观察物体 | Views of an object`,
  grade: 3,
  theme: 'shapesAndMeasuring',
  competencies: ['spatialSense', 'geometricIntuition'],
  prerequisites: ['solid-shapes'],
  focuses: ['cube-stacks', 'one-solid'],
  keyTerms: ['从前面看', '从上面看', '从右面看', '从左面看', '观察物体'],
  bigIdea: t`同一个物体，从不同方向看，样子可能不同。我们只能看到正对着自己的面。 | One object can look different from different sides. You see only the faces that look at you.`,
  commonQuestions: [
    faq(
      t`为什么看到的正方形比小正方体少？ | Why do I see fewer squares than cubes?`,
      '为什么, 少, 挡, 看不到, why, fewer, hidden',
      t`近处的会挡住它正后方的，就像排队时前面的同学挡住后面的同学。 | A near cube hides the ones straight behind it, like children in a queue.`,
    ),
    faq(
      t`什么是“列”？ | What is a column?`,
      '列, 行, column, row',
      t`竖着排的叫列，横着排的叫行。 | A column runs up and down. A row runs across.`,
    ),
    faq(
      t`远一点的面也要数吗？ | Do faces further away count too?`,
      '远, 后排, 后面的, further, behind, back row',
      t`只要没被挡住就要数。在照片里，远的和近的会拼成平平的图形。 | They do, as long as nothing hides them. In a photo, near and far faces join into a flat shape.`,
    ),
  ],
  explainBack: {
    ask: t`你是怎么知道从那个方向会看到什么的？ | How did you work out what you would see from there?`,
    keyIdeas: [
      keyIdea(
        t`我想象自己站在那里，只看正对着我的面。 | I imagined standing there, and looked only at the faces towards me.`,
        '想象, 站在, 正对, 对着, 方向, 列, imagine, stand, facing, towards, face, column',
        t`站在那里，哪些面是你能看到的？ | Standing there, which faces can you see?`,
      ),
      keyIdea(
        t`被挡住的小正方体看不到，不用数。 | Hidden cubes can't be seen, so I don't count them.`,
        '挡, 遮, 看不到, 看不见, 藏, hidden, hide, behind, blocked',
        t`躲在别的积木后面的，要不要数？ | What about a cube that sits behind another?`,
      ),
    ],
    weakReason: t`用了几个小正方体，就能看到几个正方形。 | I see as many squares as there are cubes.`,
  },
  misconceptions: [countsHiddenCubes, mirrorsView, viewsWrongSide],
  generators: [photo, squaresSeen, whichSide, everyCubeShows],
};
