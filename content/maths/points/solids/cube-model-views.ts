import { findError } from '@/content/maths/frames';
import { becoming, sideBySide } from '@/content/maths/geometry';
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
  skill,
  story,
  t,
  total,
  trap,
  twoOf,
  whether,
} from '@/content/maths/kit';
import type { Figure, MathsPoint, Working, Writer } from '@/content/maths/kit';
import { viewOf } from '@/shared/figures/solids';
import type { Heights, Side } from '@/shared/figures/solids';
import { columnsOf, describeView, mirrored, modelOption, SIDE_NAMES, viewOption } from './cube-models';
import { looksAlike, planOf, seenFrom, THREE_SIDES, twoRowModel } from './random-models';
import { countsHiddenCubes, mirrorsView, viewsWrongSide } from './view-misconceptions';

function choosingView(heights: Heights, side: Side, figure: Figure): Working {
  const view = viewOf(heights, side);
  const first = nth(columnsOf(view), 0);
  return {
    figure,
    answer: choice(
      viewOption(view),
      trap(mirrorsView, viewOption(mirrored(view))),
      ...THREE_SIDES.map((other) => trap(viewsWrongSide, viewOption(viewOf(heights, other)))),
    ),
    steps: [
      {
        ask: t`${seenFrom(side)}，你左手边那列有几个正方形？ | ${seenFrom(side)}, how many squares are in the column by your left hand?`,
        answer: first,
        writes: t`最左列${first}个 | Left column: ${first}`,
        nudge:
          side === 'top'
            ? t`叠在一起的，从上面只看到最顶上的面。 | From above, a whole stack shows as a single square.`
            : t`前后重叠时，看到的高度由最高的那摞决定。 | Where stacks line up, the tallest sets the height you see.`,
        pointer: lit(
          t`站在那里，你左手边是这些。 | From there, these are on your left.`,
          side === 'left' ? 'row:0' : 'column:0',
        ),
      },
      {
        ask: t`其他列也这样想。是哪个图形？ | Do the same for the other columns. Which view is it?`,
        writes: t`一列一列地看 | Look column by column`,
        nudge: t`一共能看到几列？ | How many columns can you see?`,
        pointer: t`先排除最左列不是${first}个的图形。 | First rule out any whose left column is not ${first} high.`,
      },
    ],
    solvedFigure: becoming({ kind: 'cubes', heights }, view),
    explanation: t`${seenFrom(side)}，${describeView(view)}。 | ${seenFrom(side)} you see ${describeView(view)}.`,
  };
}

const pickTheView: Writer = ({ random, level }) => {
  const [heights, side] = [twoRowModel(random, level(2, 3, 3)), random.pick(THREE_SIDES)];
  return {
    ...choosingView(heights, side, { kind: 'cubes', heights, eye: side }),
    prompt: t`${seenFrom(side)}这个物体，看到的是哪个图形？ | ${seenFrom(side)}, what does this model look like?`,
  };
};

const fromThePlan: Writer = ({ random, level }) => {
  const model = twoRowModel(random, 3);
  const [heights, side] = [random.chance() ? model : [...model].reverse(), level('front', 'front', 'left')];
  return {
    ...choosingView(heights, side, planOf(heights)),
    solvedFigure: undefined,
    prompt: t`写着数的图是从上面看到的，下边是前面，数表示那里叠了几个小正方体。${seenFrom(side)}是什么样？ | The numbered plan is seen from above, with the front at the bottom. Each number is a stack's height. What do you see from ${SIDE_NAMES[side]}?`,
  };
};

const oneMoreCube = story('one-more-cube', ({ random }) => {
  const [child, heights] = [random.pick(CHILDREN), twoRowModel(random, 3)];
  const column = nth(heights, 1).indexOf(1);
  const behind = nth(nth(heights, 0), column);
  return {
    prompt: t`${child}想在前排从左数第${column + 1}列的积木上再放一块。从前面看到的图形会变吗？ | ${child} adds a cube on top of the front cube in column ${column + 1} from the left. Does the view from the front change?`,
    figure: { kind: 'cubes', heights },
    answer: whether(behind < 2, t`会改变 | It changes`, t`和原来一样 | It stays the same`),
    traps: [
      trap(
        countsHiddenCubes,
        t`会改变 | It changes`,
        t`新放的这一块，会比它后面的那一摞高吗？ | Will the new cube stand higher than the stack behind it?`,
      ),
    ],
    steps: [
      {
        ask: t`现在从前面看，这一列有几个正方形那么高？ | From the front, how many squares high is that column now?`,
        answer: behind,
        writes: t`现在高${behind}格 | Now ${behind} high`,
        nudge: t`前排和后排都要看。 | Look at both the front and back rows.`,
        pointer: lit(t`找这里最高的那摞。 | Find the tallest stack here.`, `column:${column}`),
      },
      {
        ask: t`放上以后，看到的图形怎么样？ | What happens to the view with the new cube?`,
        nudge: t`新的那块，会高出后面那摞吗？ | Will the new cube rise above the stack behind it?`,
        pointer: lit(t`这一摞会变成2个高。 | This stack will be 2 high.`, `stack:1,${column}`),
      },
    ],
    explanation:
      behind < 2
        ? t`这一列原来高1格，放上后高2格，图形变了。 | That column was 1 high and becomes 2 high, so the view changes.`
        : t`后面那摞已经有${behind}个高，新的一块没有超过它，图形不变。 | The stack behind is already ${behind} high. The new cube does not pass it, so the view is the same.`,
  };
});

const warehouse = story('warehouse', ({ random }) => {
  const heights = twoRowModel(random, 3).reverse();
  const [columns, boxes] = [columnsOf(viewOf(heights, 'front')), total(heights.flat())];
  const doubled = nth(heights, 0).indexOf(1);
  return {
    prompt: t`快递站的纸箱一样大，平面图上标着每摞的个数。站在图的下边正对着看，能看到几个纸箱？ | This plan shows how many identical boxes are in each stack at a depot. Looking straight from the bottom of the plan, how many boxes can you see?`,
    figure: planOf(heights),
    answer: total(columns),
    traps: [trap(countsHiddenCubes, boxes)],
    steps: [
      {
        ask: t`亮起来的这一列有前后两摞。能看到几个纸箱？ | The lit column has a stack behind another. How many of its boxes can you see?`,
        lights: [`column:${doubled}`],
        answer: nth(columns, doubled),
        writes: t`这一列看到${nth(columns, doubled)}个 | This column shows ${nth(columns, doubled)}`,
        traps: [trap(countsHiddenCubes, nth(columns, doubled) + 1)],
        nudge: t`远处的那摞，露得出来吗？ | Does the far stack show at all?`,
        pointer: t`前后重叠时，只看得出最高那摞的高度。 | Where stacks line up, you see only the height of the tallest.`,
      },
      {
        ask: t`每列都这样看，一共能看到几个？ | Look at each column that way. How many can you see in all?`,
        sum: columns.join(' + '),
        nudge: t`图上的每个数都要加吗？ | Should every number on the plan be added?`,
        pointer: lit(
          t`从这一列起，每列只取最大的数。 | Starting here, take only the biggest number in each column.`,
          'column:0',
        ),
      },
    ],
    explanation: t`每列只看到最高的高度：${columns.join(' + ')} = ${total(columns)}（个），其余的被挡住了。 | Each column shows only its greatest height: ${columns.join(' + ')} = ${total(columns)}. The rest are hidden.`,
  };
});

const alikeFromWhere: Writer = ({ random, level }) => {
  const [side, tallest] = [random.pick(THREE_SIDES), level(3, 3, 4)];
  const models = random.until(
    () => range(2).map(() => twoRowModel(random, tallest)),
    (pair) => {
      const alike = THREE_SIDES.filter((from) => looksAlike(nth(pair, 0), nth(pair, 1), from));
      return side === 'front' ? alike.join() === 'front,left' : alike.join() === side;
    },
  );
  // Two of these models that match from the front always match from the left, so that case asks where they differ.
  const [asked, verdict] =
    side === 'front' ? (['top', t`不同 | different`] as const) : ([side, t`相同 | the same`] as const);
  return {
    prompt: t`从哪个方向看，这两个物体的图形${verdict}？ | From where do these two models look ${verdict}?`,
    figure: sideBySide(...models.map((heights): Figure => ({ kind: 'cubes', heights }))),
    answer: oneOf(THREE_SIDES.map(seenFrom), seenFrom(asked)),
    traps: THREE_SIDES.map((other) => trap(viewsWrongSide, seenFrom(other))),
    steps: [
      {
        ask: t`先比每一列的高度。两个物体一样吗？ | First compare the height of each column. Do the models agree?`,
        answer: whether(side === 'front', t`每列都一样 | Every column matches`, t`有的列不一样 | Some columns differ`),
        nudge: t`每一列只看最高的那摞。 | Take only the tallest stack in each column.`,
        pointer: lit(t`从这一列起，对着比。 | Start with this column in each.`, 'column:0'),
      },
      {
        ask: t`再比每一排的高度和占的位置。哪个方向看${verdict}？ | Now compare each row's height, and the floor they cover. Which view is ${verdict}?`,
        nudge: t`三个方向都要想一想。 | Think about all three directions.`,
        pointer: lit(t`这些面显示了它们各占哪些位置。 | These faces show the floor that each covers.`, 'face:top'),
      },
    ],
    solvedFigure: sideBySide(...models.map((heights) => viewOf(heights, asked))),
    explanation: t`${seenFrom(asked)}，两个图形${verdict}。不同的物体，从某个方向看可能一样。 | ${seenFrom(asked)} they look ${verdict}. Different models can look alike from some directions.`,
  };
};

const samePhoto = story('same-photo', ({ random }) => {
  const [[first, second], heights] = [twoOf(random, CHILDREN), twoRowModel(random, 2)];
  const other = (isAlike: boolean) =>
    random.until(
      () => twoRowModel(random, 2),
      (model) => looksAlike(model, heights, 'front') === isAlike && model.join() !== heights.join(),
    );
  const front = viewOf(heights, 'front');
  return {
    prompt: t`这是${first}搭的。${second}搭了另一个，从前面拍的形状却一样。哪个是${second}的？ | ${first} built this. ${second} built another, whose outline from the front is the same. Which is ${second}'s?`,
    figure: { kind: 'cubes', heights },
    answer: choice(modelOption(other(true)), modelOption(other(false)), modelOption(other(false))),
    steps: [
      {
        ask: t`${first}搭的，从前面看是哪个图形？ | What does ${first}'s model look like from the front?`,
        answer: choosingView(heights, 'front', front).answer,
        writes: t`各列高${listOf(columnsOf(front))} | Columns of ${listOf(columnsOf(front))}`,
        nudge: t`每一列看最高的那摞。 | Take the tallest stack in each column.`,
        pointer: lit(t`把这些面拼在一起。 | Put these faces together.`, 'face:front'),
      },
      {
        ask: t`哪个物体每列也是这么高？ | Which model has columns of those heights too?`,
        writes: t`搭法不同，看起来可以相同 | Different models can look alike`,
        nudge: t`前排矮的积木，会改变这个图形吗？ | Do the low cubes in front change that outline?`,
        pointer: t`只比每个物体后排的高矮。 | Compare just the back row of each model.`,
      },
    ],
    explanation: t`两个物体各列的高度都依次是${listOf(columnsOf(front))}，从前面看就一样，前排怎么摆不影响。 | With columns of ${listOf(columnsOf(front))}, the front view is the same, however the front row is laid.`,
  };
});

export const cubeModelViews: MathsPoint = {
  id: 'cube-model-views',
  name: t`观察组合体 | Views of cube models`,
  grade: 4,
  theme: 'shapesAndMeasuring',
  competencies: ['spatialSense', 'reasoning'],
  prerequisites: ['views-of-objects'],
  focuses: ['one-model', 'several-models', 'plans'],
  keyTerms: ['看到的图形相同', '看到的形状', '看到的图形', '小正方体的个数', 'view from'],
  bigIdea: t`从一个方向看，前后重叠的部分会合成一列。不同的物体，看起来可能一样。 | From any side, stacks that line up merge into a single column. So different models can look alike.`,
  commonQuestions: [
    faq(
      t`从左面看，哪一排在左边？ | From the left, which row is on my left?`,
      '哪一排, 哪排, which row',
      t`想象走到物体左边，转身面对它。这时后排靠近你的左手。 | Walk round to the left and face the model. Its back row is now by your left hand.`,
    ),
    faq(
      t`从上面能看出高矮吗？ | Can I see heights from above?`,
      '高矮, 几层, heights',
      t`不能。从上面只能看出哪些位置放了积木。 | No. From above, you see only which places have cubes on them.`,
    ),
  ],
  explainBack: {
    ask: t`你是怎么想出看到的图形的？ | How did you work out the view?`,
    keyIdeas: [
      keyIdea(
        t`我站在那个方向一列一列地看，重叠的只算一次。 | I looked column by column from that side, and counted overlapping cubes once.`,
        '列, 重叠, 挡, 最高, column, overlap, hidden, tallest',
        t`前后两摞重叠时，你看到多高？ | When two stacks line up, how high do they look?`,
      ),
    ],
    weakReason: t`有几个小正方体，就画几个正方形。 | I draw a square for every cube.`,
  },
  misconceptions: [mirrorsView, viewsWrongSide, countsHiddenCubes],
  generators: [
    onlyFor(['one-model'], skill('pick-the-view', pickTheView)),
    onlyFor(['one-model'], oneMoreCube),
    onlyFor(['one-model'], findError('check-view', pickTheView)),
    onlyFor(['several-models'], skill('alike-from-where', alikeFromWhere)),
    onlyFor(['several-models'], samePhoto),
    onlyFor(['several-models'], findError('check-alike', alikeFromWhere)),
    onlyFor(['plans'], skill('from-the-plan', fromThePlan)),
    onlyFor(['plans'], warehouse),
    onlyFor(['plans'], findError('check-plan', fromThePlan)),
  ],
};
