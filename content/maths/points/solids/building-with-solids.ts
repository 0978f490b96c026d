import { explainFigure } from '@/content/maths/frames';
import {
  CHILDREN,
  choice,
  faq,
  keyIdea,
  listOf,
  lit,
  newType,
  nth,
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
import type { MathsPoint, Misconception, Random, StepSketch } from '@/content/maths/kit';
import { stopsAfterOneStep } from '@/content/maths/misconceptions';
import { countingCubes, missesCubesUnderneath, twoRowModel } from './random-models';
import { BLOCK_KINDS, blockName, blockRow, mixesSolids, namingBlock, tower } from './toy-blocks';
import type { BlockKind } from './toy-blocks';

const buildsOnABall: Misconception = {
  id: 'builds-on-a-ball',
  name: t`在球上面搭积木 | Builds on top of a ball`,
  errorType: 'concept',
  ask: t`在皮球上放一本书，松开手会怎样？ | Put a book on a ball, and let go. What happens?`,
  habit: t`没有想到圆的面会滚；平的面贴着平的面才搭得稳。 | Rolling is overlooked. A build is steady when flat faces rest on flat faces.`,
};

const STEADY: BlockKind[] = ['cuboid', 'cube', 'cylinder'];

const towerOption = (kinds: BlockKind[]) => ({
  label: t`从下往上：${listOf(kinds.map(blockName))} | From the bottom: ${listOf(kinds.map(blockName))}`,
  figure: tower(kinds),
});

const countCubes = skill('count-cubes', ({ random, level }) => ({
  ...countingCubes(twoRowModel(random, level(2, 2, 3))),
  prompt: t`一共用了几个小正方体？ | How many cubes were used?`,
}));

const finishTheWall = story('finish-the-wall', ({ random, level }) => {
  const [child, height] = [random.pick(CHILDREN), level(2, 3, 3)];
  const stacks = random.shuffle([height, 1, random.int(1, height - 1)]);
  const missing = height * 3 - total(stacks);
  return {
    prompt: t`${child}想把每一摞都搭得和最高的一样高。还要几个小正方体？ | ${child} wants every stack as tall as the tallest. How many more cubes are needed?`,
    figure: { kind: 'cubes', heights: [stacks] },
    answer: missing,
    traps: [trap(stopsAfterOneStep, height - 1)],
    steps: [
      {
        ask: t`亮起来的这一摞，还差几个？ | How many more does the lit stack need?`,
        lights: [`column:${stacks.indexOf(1)}`],
        answer: height - 1,
        writes: t`这一摞差${height - 1}个 | This stack needs ${height - 1}`,
        nudge: t`要搭到多高才行？ | How tall must it get?`,
        pointer: lit(t`和最高的这摞比比。 | Compare it with the tallest stack.`, `column:${stacks.indexOf(height)}`),
      },
      {
        ask: t`把另一摞也补齐。一共还要几个？ | Fill up the other short stack too. How many more in all?`,
        sum: `${height - 1} + ${missing - height + 1}`,
        nudge: t`数的是空着的地方。 | Count the empty places.`,
        pointer: t`用手指在每个空位上点一下。 | Tap each empty place with your finger.`,
      },
    ],
    solvedFigure: { kind: 'cubes', heights: [[height, height, height]] },
    explanation: t`再添${missing}个，每摞都是${height}个，就拼成了长方体。 | With ${missing} more, every stack is ${height} high, and they make a cuboid.`,
  };
});

const twoAlike = newType('guessAndTest', 'two-alike', ({ random }) => {
  const [kind, blocks] = [random.pick(['cube', 'cylinder'] as const), random.int(2, 3)];
  const [made, kinds] = [kind === 'cube' ? 'cuboid' : kind, range(blocks).map(() => kind)] as const;
  return {
    prompt: t`猜一猜：把这${blocks}块对齐，叠成一摞，是什么形状？ | Make a guess. What shape do these ${blocks} blocks make in a neat stack?`,
    figure: blockRow(kinds),
    ...namingBlock(made),
    steps: [
      {
        ask: t`叠起来以后，什么变了？ | What changes when they are stacked?`,
        figure: tower(kinds),
        answer: whether(true, t`变高了 | It gets taller`, t`变粗了 | It gets wider`),
        nudge: t`和原来的一块比一比。 | Compare it with a single block.`,
        pointer: lit(t`横着看看，再竖着看看。 | Look across, then up.`, kind),
      },
      {
        ask: t`把它看成一整块，叫什么？ | See it as a single block. What is it called?`,
        nudge: t`名字可能变，也可能不变。 | The name may change, or it may not.`,
        pointer: t`它有圆圆的地方吗？每个面都一样吗？ | Has it a round part? Are all its faces the same?`,
      },
    ],
    explanation:
      kind === 'cube'
        ? t`叠高以后，面有大有小，成了长方体。 | Once stacked, its faces are no longer all alike. It is a cuboid.`
        : t`叠高以后，还是两头平、身子圆，仍然是圆柱。 | It still has flat ends and a round body, so it is still a cylinder.`,
  };
});

const FLAT_ON_FLAT: StepSketch = {
  ask: t`什么样的面上，能稳稳地放东西？ | What kind of surface can hold something steady?`,
  answer: whether(true, t`平平的面 | A flat surface`, t`圆圆的面 | A round surface`),
  traps: [trap(buildsOnABall, t`圆圆的面 | A round surface`)],
  nudge: t`想想你把水杯放在哪里。 | Think where you put down a cup.`,
  pointer: t`摸一摸桌面是什么样的。 | Feel the top of your desk.`,
};

const whichStands = skill('which-stands', ({ random }) => {
  const [first, second] = twoOf(random, STEADY);
  return {
    prompt: t`用这三块搭高塔。哪种搭法最稳？ | These three blocks make a tower. Which tower is steadiest?`,
    figure: blockRow(random.shuffle([first, second, 'sphere'])),
    answer: choice(
      towerOption([first, second, 'sphere']),
      trap(buildsOnABall, towerOption(['sphere', first, second])),
      trap(buildsOnABall, towerOption([second, 'sphere', first])),
    ),
    steps: [
      FLAT_ON_FLAT,
      {
        ask: t`哪座塔的每一块都放在这样的面上？ | In which tower does every block rest on that kind of surface?`,
        writes: t`会滚的放在最上面 | What rolls goes on top`,
        nudge: t`哪一块最容易滚？ | Which block rolls most easily?`,
        pointer: lit(t`找找这一块在每座塔的哪里。 | Find this block in each tower.`, 'sphere'),
      },
    ],
    explanation: t`球上面放不稳东西，所以把有平面的放在下面，球放在最上面。 | Nothing stays on a ball, so the flat-faced blocks go below, and the sphere on top.`,
  };
});

const lastBlock = story('last-block', ({ random }) => {
  const child = random.pick(CHILDREN);
  return {
    prompt: t`${child}比赛搭高塔，四块都要用上。哪一块要留到最后放？ | In a tower contest, ${child} must use all four blocks. Which should go on last?`,
    figure: blockRow(random.shuffle(BLOCK_KINDS)),
    answer: namingBlock('sphere').answer,
    steps: [
      FLAT_ON_FLAT,
      {
        ask: t`哪一块没有这样的面，只能放在最上面？ | Which block has no such surface, and must go on top?`,
        nudge: t`最后放的，不用托住别的积木。 | The last block need not hold another up.`,
        pointer: t`一块一块看，它的顶上平不平？ | Look at each block. Is its top flat?`,
      },
    ],
    solvedFigure: tower([...BLOCK_KINDS]),
    explanation: t`球没有平的面，托不住别的积木，要最后放。 | A sphere has no flat face to hold another block, so it goes on last.`,
  };
});

const whyItFell = explainFigure('why-it-fell', ({ random }) => {
  const [first, second] = twoOf(random, STEADY);
  return {
    scene: t`这座塔一松手就倒了。 | This tower falls as soon as you let go.`,
    figure: tower([first, 'sphere', second]),
    right: t`中间的积木会滚 | The middle block rolls`,
    wrong: [t`积木的颜色不一样 | The blocks are different colours`, t`积木用得太少 | There are too few blocks`],
    steps: [FLAT_ON_FLAT],
    pointer: lit(t`看看最上面这块，放在了什么上面。 | See what the top block is resting on.`, second),
    explanation: t`球圆圆的，会滚，托不住上面的${blockName(second)}。 | The sphere is round and rolls, so it cannot hold up the ${blockName(second)}.`,
  };
});

function ordering(random: Random) {
  const kinds = random.shuffle(STEADY);
  const [low, middle, high] = [nth(kinds, 0), nth(kinds, 1), nth(kinds, 2)];
  const said = (above: BlockKind, centre: BlockKind, below: BlockKind) =>
    t`${blockName(centre)}上面是${blockName(above)}，下面是${blockName(below)} | The ${blockName(centre)} has the ${blockName(above)} on it, and the ${blockName(below)} under it`;
  const between: StepSketch = {
    ask: t`哪一块在中间？ | Which block is in the middle?`,
    answer: namingBlock(middle).answer,
    nudge: t`中间的那块，上下都有积木。 | The middle block has a block on each side.`,
    pointer: t`谁既挨着上面的，又挨着下面的？ | Which touches both the top and the bottom block?`,
  };
  return { kinds, low, middle, high, said, between };
}

const followWords = skill('follow-words', ({ random }) => {
  const { kinds, low, middle, high, said, between } = ordering(random);
  return {
    prompt: t`${said(high, middle, low)}。搭好是什么样？ | ${said(high, middle, low)}. Which build is that?`,
    figure: blockRow(STEADY),
    answer: choice(towerOption(kinds), towerOption([high, middle, low]), towerOption([middle, low, high])),
    steps: [
      between,
      {
        ask: t`上面和下面也对得上的，是哪一个？ | Which build has the right top and bottom too?`,
        nudge: t`每句话都要对得上。 | Every part of the instruction must fit.`,
        pointer: lit(t`这一块要放在最高处。 | This block must be highest.`, high),
      },
    ],
    explanation: t`先放${blockName(low)}，再放${blockName(middle)}，最后放${blockName(high)}。 | Put down the ${blockName(low)}, then the ${blockName(middle)}, and last the ${blockName(high)}.`,
  };
});

const tellAFriend = story('tell-a-friend', ({ random }) => {
  const [{ kinds, low, middle, high, said, between }, [teller, builder]] = [ordering(random), twoOf(random, CHILDREN)];
  return {
    prompt: t`${teller}说，${builder}搭。要搭成图中这样，${teller}该怎么说？ | ${teller} tells ${builder} what to build. What should ${teller.he} say to get this tower?`,
    figure: tower(kinds),
    answer: choice(said(high, middle, low), said(low, middle, high), said(middle, high, low)),
    steps: [
      between,
      {
        ask: t`哪句话把上下都说对了？ | Which gets both the top and the bottom right?`,
        nudge: t`照着每句话搭一搭，会和图一样吗？ | Try building from each. Would it match the picture?`,
        pointer: lit(t`最高的这块叫什么？ | What is this top block called?`, high),
      },
    ],
    explanation: t`要说清形状和位置：${said(high, middle, low)}。 | Say both the shape and its place. ${said(high, middle, low)}.`,
  };
});

export const buildingWithSolids: MathsPoint = {
  id: 'building-with-solids',
  name: t`立体图形的拼搭 | Building with solids`,
  grade: 1,
  theme: 'shapesAndMeasuring',
  competencies: ['spatialSense', 'creativity'],
  prerequisites: ['solid-shapes'],
  focuses: ['joining', 'stacking', 'instructions'],
  keyTerms: ['搭得稳', '拼搭', '几个小正方体拼', '搭积木', 'building blocks'],
  bigIdea: t`平平的面贴着平平的面，才搭得稳。从下往上一层一层看，就不会乱。 | A build is steady when flat faces rest on flat faces. Look at it layer by layer, from the bottom up.`,
  commonQuestions: [
    faq(
      t`看不见的积木要数吗？ | Do I count blocks I cannot see?`,
      '看不见, 挡, cannot see, hidden',
      t`要数。高处的积木下面，一定有积木托着。 | Yes. A block that is high up always has another under it.`,
    ),
    faq(
      t`圆柱怎样放才稳？ | How do I keep a cylinder steady?`,
      '圆柱, cylinder',
      t`让它立着，平平的一头朝下。 | Stand it up, on a flat end.`,
    ),
  ],
  explainBack: {
    ask: t`你是怎么看这些积木的？ | How did you look at the blocks?`,
    keyIdeas: [
      keyIdea(
        t`我一层一层地看，想每一块放在什么上面。 | I went layer by layer, and thought about what each block rests on.`,
        '层, 下面, 上面, 平, layer, under, top, flat, rest',
        t`上面那块是靠什么托着的？ | What holds the top block up?`,
      ),
    ],
    weakReason: t`我只看最前面的那一块。 | I looked only at the nearest block.`,
  },
  misconceptions: [buildsOnABall, missesCubesUnderneath, mixesSolids],
  generators: [
    onlyFor(['joining'], countCubes),
    onlyFor(['joining'], finishTheWall),
    onlyFor(['joining'], twoAlike),
    onlyFor(['stacking'], whichStands),
    onlyFor(['stacking'], lastBlock),
    onlyFor(['stacking', 'instructions'], whyItFell),
    onlyFor(['instructions'], followWords),
    onlyFor(['instructions'], tellAFriend),
  ],
};
