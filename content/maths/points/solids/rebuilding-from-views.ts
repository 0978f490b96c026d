import { explainFigure, findError } from '@/content/maths/frames';
import { note, plane } from '@/content/maths/geometry';
import {
  CHILDREN,
  choice,
  faq,
  keyIdea,
  listOf,
  lit,
  nth,
  oneOf,
  onlyFor,
  range,
  sentences,
  skill,
  story,
  t,
  total,
  trap,
  whether,
} from '@/content/maths/kit';
import type { MathsPoint, Recipe, StepSketch, Working, Writer } from '@/content/maths/kit';
import { stopsAfterOneStep } from '@/content/maths/misconceptions';
import type { Point } from '@/shared/figures';
import { squaresOf, viewOf } from '@/shared/figures/solids';
import type { Heights } from '@/shared/figures/solids';
import { columnsOf, modelOption } from './cube-models';
import { looksAlike, missesCubesUnderneath, planOf, THREE_SIDES, twoRowModel } from './random-models';
import { trustsOneView } from './view-misconceptions';

const CAPTIONS = { front: t`前面 | Front`, left: t`左面 | Left`, top: t`上面 | Top` };

/** The views side by side, to one scale. Each is a part under the name of its side. */
const viewsOf = (heights: Heights, sides: readonly (keyof typeof CAPTIONS)[]) =>
  plane(
    sides.flatMap((side, index) => {
      const { rows } = viewOf(heights, side);
      const left = index * 3.6 - nth(rows, 0).length / 2;
      const cells = squaresOf(rows).map(({ row, column }): Point => [left + column, rows.length - 1 - row]);
      return [{ cells, name: side }, note([index * 3.6, -0.6], CAPTIONS[side])];
    }),
  );

function floorStep(heights: Heights): StepSketch {
  const floor = heights.flat().filter(Boolean).length;
  return {
    ask: t`最下面一层有几个小正方体？ | How many cubes are in the bottom layer?`,
    answer: floor,
    writes: t`底层${floor}个 | Bottom layer: ${floor}`,
    nudge: t`哪个方向能看出占了哪些位置？ | Which view shows the places that are used?`,
    pointer: t`从上面看到的每个正方形，底下都有积木。 | Every square seen from above has a cube at the bottom.`,
  };
}

const whichModel: Writer = ({ random, level, focus }) => {
  const tallest = level(2, 2, 3);
  const heights = random.until(
    () => twoRowModel(random, tallest),
    (model) => total(nth(model, 0)) < 7,
  );
  const rival = (front: boolean, top: boolean) =>
    modelOption(
      random.until(
        () => twoRowModel(random, tallest),
        (model) => looksAlike(model, heights, 'front') === front && looksAlike(model, heights, 'top') === top,
      ),
    );
  const [hasOne, columns] = [focus === 'one-view', columnsOf(viewOf(heights, 'front'))];
  return {
    prompt: hasOne
      ? t`一个物体从前面看是这个图形。它可能是哪一个？ | A model looks like this from the front. Which could it be?`
      : t`这是从三个方向看到的图形。是哪个物体？ | These are the three views of a model. Which model is it?`,
    figure: hasOne ? viewOf(heights, 'front') : viewsOf(heights, THREE_SIDES),
    answer: hasOne
      ? choice(modelOption(heights), rival(false, true), rival(false, false))
      : choice(modelOption(heights), trap(trustsOneView, rival(true, false)), trap(trustsOneView, rival(false, true))),
    steps: [
      !hasOne && floorStep(heights),
      {
        ask: t`物体最左边那列，最高的一摞有几个？ | How tall is the tallest stack in the model's left column?`,
        answer: nth(columns, 0),
        writes: t`左列最高${nth(columns, 0)}个 | Left column: ${nth(columns, 0)} high`,
        nudge: t`从前面看，能看出每列的什么？ | What does the front view tell you about each column?`,
        pointer: t`数数从前面看到的图形最左边那列。 | Count the left column of the front view.`,
      },
      {
        ask: t`哪个物体全都符合？ | Which model fits everything?`,
        writes: t`逐个核对，排除不符的 | Check each, and rule out misfits`,
        nudge: t`有一处不符合，就可以排除。 | A single mismatch rules a model out.`,
        pointer: hasOne
          ? t`把中间和右边的列也比一比。 | Compare the middle and right columns too.`
          : t`先比各列的高度，再比前排的位置。 | Compare the columns' heights, then the places in the front row.`,
      },
    ],
    explanation: sentences(
      t`各列最高要分别是${listOf(columns)}个。 | Its columns must be ${listOf(columns)} high.`,
      hasOne
        ? t`只看一个方向，符合的摆法还有很多。 | Many other models would fit this single view.`
        : t`底层还要和从上面看到的一样。 | Its bottom layer must also match the top view.`,
    ),
  };
};

const addACube = story('add-a-cube', ({ random, level }) => {
  const child = random.pick(CHILDREN);
  const stacks = random.shuffle([2, ...range(level(2, 2, 3)).map(() => random.int(1, level(1, 2, 2)))]);
  return {
    prompt: t`${child}要在桌上再放一块，和原来的积木整面贴着，从前面看图形不变。有几种放法？ | ${child} puts one more cube on the table, face to face with the model. The front view must not change. In how many places can it go?`,
    figure: { kind: 'cubes', heights: [stacks] },
    answer: stacks.length * 2,
    traps: [trap(stopsAfterOneStep, stacks.length)],
    steps: [
      {
        ask: t`放在这排积木的前面，有几个位置可以？ | How many places are there in front of the row?`,
        answer: stacks.length,
        writes: t`前面${stacks.length}种 | ${stacks.length} places in front`,
        nudge: t`新积木要和原有的某一列重叠。 | The new cube must line up with a column that is there.`,
        pointer: lit(t`这层的每一块前面都能放。 | It can go in front of each of these.`, 'layer:0'),
      },
      {
        ask: t`别的地方还能放吗？一共几种？ | Can it go anywhere else? How many places in all?`,
        sum: `${stacks.length} × 2`,
        nudge: t`放在左右两头，图形会变吗？藏起来呢？ | Would the view change with a cube at either end? What if it were hidden?`,
        pointer: t`绕到积木的后面想一想。 | Think about the back of the model.`,
      },
    ],
    explanation: t`每列的前面、后面都能放，共${stacks.length * 2}种。只凭一个方向，不能确定物体。 | It can go in front of or behind each column: ${stacks.length * 2} places. A single view cannot fix a model.`,
  };
});

const isOneEnough = explainFigure('is-one-enough', ({ random }) => {
  const heights = twoRowModel(random, 2);
  const seen = total(nth(heights, 0));
  return {
    scene: t`从前面看到${seen}个正方形，却不能断定只用了${seen}个小正方体。 | You see ${seen} squares from the front, yet you cannot be sure that there are only ${seen} cubes.`,
    figure: viewOf(heights, 'front'),
    right: t`前后可能还有重叠的 | More cubes may be lined up behind`,
    wrong: [t`有的正方形不是积木 | Some squares are not cubes`, t`实际用的可能更少 | There may really be fewer`],
    steps: [
      {
        ask: t`这个物体从前面看也是那样。它用了几个？ | This model has that front view too. How many cubes has it?`,
        figure: { kind: 'cubes', heights },
        answer: total(heights.flat()),
        writes: t`也可以用${total(heights.flat())}个 | It could be ${total(heights.flat())} cubes`,
        nudge: t`前排、后排都要数。 | Count both rows.`,
        pointer: lit(t`先数后排，再添上这些。 | Count the back row, then add these.`, 'row:1'),
      },
    ],
    pointer: t`从前面能看出有几排吗？ | Can you tell from the front how many rows there are?`,
    explanation: t`一个方向看不出前后有几排，所以至少是${seen}个，也可能更多。 | A single view does not show how deep a model is. There are at least ${seen} cubes, and perhaps more.`,
  };
});

const buildFromCard = story('build-from-card', ({ random, level }) => {
  const [child, heights] = [random.pick(CHILDREN), twoRowModel(random, level(2, 3, 3))];
  const [cubes, floor] = [total(heights.flat()), heights.flat().filter(Boolean).length];
  return {
    prompt: t`${child}照这张三个方向的图纸搭积木。要拿几个小正方体？ | ${child} is building from this card of three views. How many cubes are needed?`,
    figure: viewsOf(heights, THREE_SIDES),
    answer: cubes,
    traps: [trap(trustsOneView, floor), trap(trustsOneView, total(nth(heights, 0)))],
    steps: [
      floorStep(heights),
      {
        ask: t`高出来的积木在哪一排？ | In which row are the raised cubes?`,
        answer: oneOf(
          [t`只在后排 | Only the back row`, t`只在前排 | Only the front row`, t`两排都有 | Both rows`],
          t`只在后排 | Only the back row`,
        ),
        nudge: t`哪个方向能把两排分开看？ | Which view shows the two rows apart?`,
        pointer: lit(
          t`从左面看时，靠左的那列离前面最远。 | From the left, the left-hand column is the furthest from the front.`,
          'left',
        ),
      },
      {
        ask: t`一共要几个？ | How many cubes is that in all?`,
        sum: `${floor} + ${cubes - floor}`,
        nudge: t`底层以上还有几个？ | How many are above the bottom layer?`,
        pointer: lit(t`数这幅图里不在最下面的正方形。 | Count the squares above the bottom row of this view.`, 'front'),
      },
    ],
    solvedFigure: { kind: 'cubes', heights },
    explanation: t`底层${floor}个，后排上面还有${cubes - floor}个，共${cubes}个。 | There are ${floor} at the bottom and ${cubes - floor} more on the back row: ${cubes} in all.`,
  };
});

function fewestOrMost({ random, level }: Recipe, wantsMost: boolean): Working {
  const heights = random.until(
    () => twoRowModel(random, level(2, 3, 3)),
    (model) => nth(model, 1).some((height, column) => height > 0 && nth(nth(model, 0), column) > 1),
  );
  const floor = heights.flat().filter(Boolean).length;
  const fullest = heights.map((row) => row.map((height, column) => height && nth(nth(heights, 0), column)));
  const [model, other] = wantsMost ? [fullest, heights] : [heights, fullest];
  const cubes = total(model.flat());
  return {
    figure: viewsOf(heights, ['front', 'top']),
    answer: cubes,
    traps: [
      trap(trustsOneView, floor),
      wantsMost &&
        trap(
          missesCubesUnderneath,
          total(other.flat()),
          t`同一列的另一摞，能不能也这么高？ | Could the other stack in that column be just as tall?`,
        ),
    ],
    steps: [
      floorStep(heights),
      {
        ask: t`一列里有两摞时，要用得最${wantsMost ? '多' : '少'}，该怎样摆？ | Where a column has two stacks, how do you use the ${wantsMost ? 'most' : 'fewest'} cubes?`,
        answer: whether(
          wantsMost,
          t`两摞都摆到看到的高度 | Build both to the height seen`,
          t`只把一摞摆到那个高度 | Build just one to that height`,
        ),
        nudge: t`怎样摆，从前面看都不会变？ | Which ways leave the front view unchanged?`,
        pointer: t`只要有一摞够高，看到的就是那么高。 | A single tall stack is enough to give that height.`,
      },
      {
        ask: t`这样一共有几个？ | How many cubes is that in all?`,
        sum: `${floor} + ${cubes - floor}`,
        nudge: t`在底层上面，还要添几个？ | How many go on top of the bottom layer?`,
        pointer: lit(t`对着这幅图，一列一列地添。 | Add them column by column, to match this view.`, 'front'),
      },
    ],
    solvedFigure: planOf(model),
    explanation: t`底层${floor}个。每列${wantsMost ? '每一摞都' : '只有一摞'}摆到看到的高度，共${cubes}个。 | The bottom layer has ${floor}. With ${wantsMost ? 'every stack' : 'just one stack'} in each column at full height, there are ${cubes}.`,
  };
}

const fewestCubes: Writer = (recipe) => ({
  ...fewestOrMost(recipe, false),
  prompt: t`要摆出符合这两个图形的物体，最少用几个小正方体？ | What is the smallest number of cubes that can give both of these views?`,
});

const mostCrates = story('most-crates', (recipe) => ({
  ...fewestOrMost(recipe, true),
  prompt: t`仓库的摄像头从前面和上面拍到一堆正方体货箱。这堆货箱最多有几个？ | Cameras show a pile of cube-shaped crates from the front and from above. At most, how many crates are there?`,
}));

export const rebuildingFromViews: MathsPoint = {
  id: 'rebuilding-from-views',
  name: t`根据视图摆几何体 | Building from views`,
  grade: 5,
  theme: 'shapesAndMeasuring',
  competencies: ['spatialSense', 'reasoning'],
  prerequisites: ['cube-model-views'],
  focuses: ['one-view', 'three-views', 'fewest-most'],
  keyTerms: ['最少需要', '最多需要', '几何体', '种摆法', 'fewest cubes'],
  bigIdea: t`从上面看定位置，从前面和左面看定高度。只看一个方向，摆法往往不止一种。 | The top view gives the places, and the front and side views give the heights. A single view leaves many models possible.`,
  commonQuestions: [
    faq(
      t`先看哪个图形？ | Which view should I start with?`,
      '先看, start',
      t`先看从上面看到的，把底层摆好，再往上添。 | Start with the top view. Lay the bottom layer, then build upwards.`,
    ),
    faq(
      t`怎样知道摆对了？ | How do I check my model?`,
      '摆对, 检查, check',
      t`从每个方向再看一遍，和给的图形对照。 | Look at it again from each direction, and compare it with the views.`,
    ),
  ],
  explainBack: {
    ask: t`你是怎么从图形想出物体的？ | How did you get from the views to the model?`,
    keyIdeas: [
      keyIdea(
        t`我先定底层的位置，再看每列的高度，还要想到被挡住的。 | I fixed the bottom layer, then each column's height, allowing for hidden cubes.`,
        '底层, 高度, 列, 挡, 后面, bottom, height, column, hidden, behind',
        t`每个图形各告诉你什么？ | What does each view tell you?`,
      ),
    ],
    weakReason: t`把看到的正方形都加起来。 | I added up all the squares in the views.`,
  },
  misconceptions: [trustsOneView, missesCubesUnderneath],
  generators: [
    onlyFor(['one-view', 'three-views'], skill('which-model', whichModel)),
    onlyFor(['one-view'], addACube),
    onlyFor(['one-view', 'three-views'], isOneEnough),
    onlyFor(['three-views'], buildFromCard),
    onlyFor(['fewest-most'], skill('fewest-cubes', fewestCubes)),
    onlyFor(['fewest-most'], mostCrates),
    onlyFor(['fewest-most'], findError('check-fewest', fewestCubes)),
  ],
};
