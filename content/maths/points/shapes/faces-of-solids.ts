import { findError } from '@/content/maths/frames';
import {
  BRIGHT_TINTS,
  dot,
  ghost,
  numberedOption,
  oblong,
  plane,
  pts,
  shape,
  standing,
  stroke,
} from '@/content/maths/geometry';
import {
  ANIMALS,
  CHILDREN,
  choice,
  faq,
  keyIdea,
  lit,
  newType,
  nth,
  oneOf,
  onlyFor,
  skill,
  story,
  t,
  trap,
  whether,
} from '@/content/maths/kit';
import type { Bilingual, Figure, MathsPoint, Misconception, Recipe, Sketch, StepSketch } from '@/content/maths/kit';
import type { PlaneItem, Tint } from '@/shared/figures';
import type { SolidFigure } from '@/shared/figures/solids';
import type { ExplainBack } from '@/shared/item';
import { ALL_FLATS, flatAt, flatName, FLATS, mixesFlatShapes, namingFlat } from './flat-kinds';
import type { Flat } from './flat-kinds';

const tracesWrongFace: Misconception = {
  id: 'traces-wrong-face',
  name: t`看错了面 | Looks at the wrong face`,
  errorType: 'concept',
  ask: t`贴着纸的是哪个面？你看的是那个面吗？ | Which face touches the paper? Is that the face you looked at?`,
  habit: t`没有找准要描的面；印出的图形和贴着纸的那个面一样。 | The wrong face is pictured. A print matches the face that touches the paper.`,
};

const nearerLampSmallerShadow: Misconception = {
  id: 'nearer-lamp-smaller-shadow',
  name: t`影子的大小想反了 | Reverses how a shadow grows`,
  errorType: 'concept',
  ask: t`把手慢慢靠近手电筒，挡住的光是多了还是少了？ | Bring your hand slowly up to a torch. Does it block more light, or less?`,
  habit: t`以为离灯远影子就大；其实离灯越近，墙上的影子越大。 | A shadow is thought to grow away from the lamp. On a wall, it grows as the object nears the lamp.`,
};

interface Block {
  name: Bilingual;
  base: Flat;
  draw: (tint: Tint) => Figure;
}

const solid =
  (kind: SolidFigure['solid'], size?: number[]) =>
  (tint: Tint): SolidFigure => ({ kind: 'solid', solid: kind, size, tint });

const prism = (tint: Tint) =>
  plane([pts`0,1 1.5,0 1.5,2 0,3`, pts`1.5,0 4,1 4,3 1.5,2`, pts`0,3 1.5,2 4,3`].map((face) => shape(face, { tint })));
const BLOCKS: Block[] = [
  { name: t`长方体 | cuboid`, base: 'rectangle', draw: solid('cuboid', [8, 4.5, 1.5]) },
  { name: t`正方体 | cube`, base: 'square', draw: solid('cube') },
  { name: t`三角积木 | wedge block`, base: 'triangle', draw: prism },
  { name: t`圆柱 | cylinder`, base: 'circle', draw: solid('cylinder') },
];

const blockFor = ({ random, focus }: Recipe) =>
  random.pick(focus === 'rectangles-squares' ? BLOCKS.slice(0, 2) : BLOCKS.slice(2));

function traceBase(recipe: Recipe, minOptionCount = 2): Sketch {
  const { name, base, draw } = blockFor(recipe);
  const kinds = ALL_FLATS.slice(0, recipe.focus === 'rectangles-squares' ? minOptionCount : 4);
  return {
    prompt: t`把${name}这样放在纸上，沿着底下描一圈。描出的是什么图形？ | Stand this ${name} on paper and draw round the bottom. What shape do you get?`,
    figure: draw(recipe.random.pick(BRIGHT_TINTS)),
    answer: namingFlat(kinds, base).answer,
    traps: kinds.map((kind) => trap(FLATS[base].sides === 4 ? mixesFlatShapes : tracesWrongFace, flatName(kind))),
    steps: [
      {
        ask: t`贴着纸的面，和最上面的面一样吗？ | Is the face on the paper the same as the top face?`,
        answer: whether(true),
        writes: t`上下两个面一样 | Top and bottom match`,
        nudge: t`想象把积木倒过来。 | Imagine turning the block over.`,
        pointer: t`看看它从上到下有没有变粗或变细。 | See whether it gets wider or thinner on the way down.`,
      },
      {
        ask: t`描出来是什么图形？ | So what shape do you draw?`,
        nudge: t`描出的图形，和贴着纸的面一样。 | Your drawing matches the face on the paper.`,
        pointer: t`想象从正上方往下看。 | Imagine looking straight down on it.`,
      },
    ],
    explanation: t`这个${name}底下的面是${FLATS[base].name}，描出来也是${FLATS[base].name}。 | The bottom of this ${name} is a ${FLATS[base].name}, so that is what you draw.`,
  };
}

const sandPrint = story('sand-print', (recipe) => {
  const [block, child, tint] = [blockFor(recipe), recipe.random.pick(CHILDREN), recipe.random.pick(BRIGHT_TINTS)];
  const option = ({ name, draw }: Block) => ({ label: name, figure: draw(tint) });
  // A wedge has rectangular faces too.
  const others = BLOCKS.filter(({ base }) => base !== 'triangle' || block.base === 'circle');
  return {
    prompt: t`${child}用积木平平的一面，在沙子上按出这个印。用的是哪一块？ | ${child} presses a flat face of a block into sand, and leaves this print. Which block was it?`,
    figure: plane(
      shape(oblong(6, 3.6, [-3, -1.8]), { name: 'sand', tint: 'orange' }),
      flatAt(block.base, [0, 0], 0, { tint: 'grey' }),
    ),
    answer: choice(
      option(block),
      ...others.map((other) =>
        trap(
          tracesWrongFace,
          option(other),
          t`你选的积木上，有和这个印一样的面吗？ | Does the block that you chose have a face like this print?`,
        ),
      ),
    ),
    steps: [
      {
        ask: t`这个印是什么图形？ | What shape is the print?`,
        ...namingFlat(ALL_FLATS.slice(0, 4), block.base),
        nudge: t`看看它的边。 | Look at its sides.`,
        pointer: lit(t`边是直的还是弯的？一样长吗？ | Are they straight or curved? Are they equal?`, 'shape'),
      },
      {
        ask: t`哪块积木有这样的面？ | Which block has a face like that?`,
        nudge: t`印和按下去的面一模一样。 | A print is just like the face that made it.`,
        pointer: t`看看每块积木最上面的面。 | Look at the top face of each block.`,
      },
    ],
    explanation: t`这个印是${FLATS[block.base].name}，${block.name}上有这样的面。 | The print is a ${FLATS[block.base].name}, and the ${block.name} has a face like that.`,
  };
});

const SHADOWS = [
  ['cube', 'square'],
  ['cuboid', 'rectangle'],
  ['sphere', 'circle'],
  ['cylinder', 'rectangle'],
] as const;

const shadowShape = skill('shadow-shape', ({ random, level }) => {
  const [kind, shadow] = random.pick(SHADOWS.slice(0, level(3, 4, 4)));
  return {
    prompt: t`灯从正前方照这块积木。后面墙上的影子最像什么图形？ | A lamp shines straight at the front of this block. What shape is its shadow on the wall behind?`,
    figure: solid(kind, kind === 'cylinder' ? [1, 4] : undefined)(random.pick(BRIGHT_TINTS)),
    ...namingFlat(ALL_FLATS.slice(0, 4), shadow),
    steps: [
      {
        ask: t`从正前方看，它左右两边是直的还是弯的？ | From the front, are its left and right edges straight or curved?`,
        answer: whether(shadow !== 'circle', t`直的 | Straight`, t`弯的 | Curved`),
        nudge: t`想象你就站在灯那里。 | Imagine standing where the lamp is.`,
        pointer: t`用手指沿着它的左边往下滑。 | Run your finger down its left edge.`,
      },
      {
        ask: t`影子是什么图形？ | What shape is the shadow?`,
        nudge: t`光被挡住的地方，就是影子。 | A shadow is where the light is blocked.`,
        pointer: t`只想正面的样子，比比它的高和宽。 | Think only of the front. Compare its height and width.`,
      },
    ],
    explanation: t`从正前方看，它是${FLATS[shadow].name}，影子也是这个样子。 | From the front it looks like a ${FLATS[shadow].name}, and so does its shadow.`,
  };
});

const stage = (...items: PlaneItem[]) =>
  plane(standing([0, 0], 'lantern', t`灯 | Lamp`), stroke([10, -3], [10, 3], { label: t`墙 | Wall` }), items);

const shadowFrom = (x: number, tint: Tint): PlaneItem[] => [
  ghost(pts`0,0 10,${-8 / x} 10,${8 / x}`, { tint }),
  stroke([x, -0.8], [x, 0.8], { tint }),
];

const COMPARE_SHADOWS: StepSketch = {
  ask: t`两根小棒一样高。哪根在墙上的影子大？ | The two sticks are equally tall. Which casts the bigger shadow on the wall?`,
  figure: stage(...shadowFrom(3, 'blue'), ...shadowFrom(7, 'red')),
  answer: whether(true, t`蓝色的 | The blue stick`, t`红色的 | The red stick`),
  writes: t`离灯越近，影子越大 | Nearer the lamp, bigger the shadow`,
  nudge: t`光是直直地照过去的。 | Light travels in straight lines.`,
  pointer: t`顺着虚线看到墙上，比比挡住了多大一片。 | Follow the dashed lines to the wall. Compare how much is blocked.`,
};

const SHADOW_SIZE: ExplainBack = {
  ask: t`影子的大小是怎么变的？ | How does the size of a shadow change?`,
  keyIdeas: [
    keyIdea(
      t`离灯越近，挡住的光越多，影子越大。 | Nearer the lamp, more light is blocked, so the shadow is bigger.`,
      '近, 远, 挡, near, far, block',
      t`靠近灯的时候，影子怎样了？ | What happens close to the lamp?`,
    ),
  ],
  weakReason: t`东西没变，影子就不会变。 | The object is the same, so its shadow never changes.`,
};

const shadowPlay = story('shadow-play', ({ random }) => {
  const [child, animal, grows] = [random.pick(CHILDREN), random.pick(ANIMALS), random.chance()];
  const moves = [t`往灯那边移 | Towards the lamp`, t`往墙那边移 | Towards the wall`] as const;
  return {
    prompt: t`${child}用${animal}纸偶演影子戏。想让影子变${grows ? '大' : '小'}，纸偶该往哪边移？ | ${child} has a ${animal.one} shadow puppet. Which way must it move to make its shadow ${grows ? 'bigger' : 'smaller'}?`,
    figure: stage(standing([5, 0], animal.thing)),
    answer: whether(grows, ...moves),
    traps: moves.map((move) => trap(nearerLampSmallerShadow, move)),
    steps: [
      COMPARE_SHADOWS,
      {
        ask: t`那么纸偶该怎样移？ | So which way should the puppet go?`,
        nudge: t`要多挡住一些光，还是少挡住一些？ | Should it block more light, or less?`,
        pointer: t`影子${grows ? '大' : '小'}的那根小棒，站在哪一头？ | Where does the stick with the ${grows ? 'bigger' : 'smaller'} shadow stand?`,
      },
    ],
    explanation: t`纸偶离灯越${grows ? '近' : '远'}，墙上的影子就越${grows ? '大' : '小'}。 | The ${grows ? 'nearer the puppet is to' : 'further the puppet is from'} the lamp, the ${grows ? 'bigger' : 'smaller'} its shadow.`,
    explainBack: SHADOW_SIZE,
  };
});

const threePlaces = newType('guessAndTest', 'three-places', ({ random }) => {
  const [numbers, isBiggest] = [random.shuffle([1, 2, 3]), random.chance()];
  const right = numberedOption(nth(numbers, isBiggest ? 0 : 2));
  return {
    prompt: t`猜一猜：同一块积木放在哪里，墙上的影子最${isBiggest ? '大' : '小'}？ | Make a guess. Where does the same block cast the ${isBiggest ? 'biggest' : 'smallest'} shadow on the wall?`,
    figure: stage(...numbers.map((number, index) => dot([3 + index * 2.5, 0], `${number}`))),
    answer: oneOf([1, 2, 3].map(numberedOption), right),
    traps: [trap(nearerLampSmallerShadow, numberedOption(nth(numbers, isBiggest ? 2 : 0)))],
    steps: [
      COMPARE_SHADOWS,
      {
        ask: t`现在你选哪个位置？ | Which place do you choose now?`,
        figure: stage(...numbers.map((number, index) => dot([3 + index * 2.5, 0], `${number}`))),
        nudge: t`用上刚才的发现。 | Use what you just found.`,
        pointer: lit(t`比比每个点离灯有多远。 | Compare how far each dot is from the lamp.`, 'lantern'),
      },
    ],
    explanation: t`${right}离灯最${isBiggest ? '近，影子最大' : '远，影子最小'}。 | ${right} is ${isBiggest ? 'nearest the lamp, so the shadow is biggest' : 'furthest from the lamp, so the shadow is smallest'}.`,
  };
});

export const facesOfSolids: MathsPoint = {
  id: 'faces-of-solids',
  name: t`立体图形上的平面图形 | Faces of solids`,
  grade: 1,
  theme: 'shapesAndMeasuring',
  competencies: ['spatialSense', 'geometricIntuition'],
  prerequisites: ['solid-shapes'],
  focuses: ['rectangles-squares', 'triangles-circles', 'shadows'],
  keyTerms: ['描出', '印出', '哪个物体可以画', 'draw round'],
  bigIdea: t`积木上平平的面，描下来、印下来，就是平面图形。 | Trace or print a flat face of a block, and you get a flat shape.`,
  commonQuestions: [
    faq(
      t`什么是面？ | What is a face?`,
      '什么是面, 面是, a face',
      t`摸一摸积木，平平的一片就是一个面。 | Feel a block. Each flat part is a face.`,
    ),
    faq(
      t`球能描出圆吗？ | Can I draw round a ball?`,
      '球, ball, sphere',
      t`球没有平平的面，放在纸上会滚，很难描。 | A ball has no flat face. It rolls away, so it is hard to draw round.`,
    ),
  ],
  explainBack: {
    ask: t`你是怎么知道会是什么图形的？ | How did you know which shape goes with the block?`,
    keyIdeas: [
      keyIdea(
        t`我先找到那个面，再看它的形状。 | I found the right face, then looked at its shape.`,
        '面, 底, face, bottom, front, top',
        t`你看的是积木的哪里？ | Which part of the block did you look at?`,
      ),
    ],
    weakReason: t`什么积木都能画出一样的图形。 | Every block makes the same shape.`,
  },
  misconceptions: [tracesWrongFace, nearerLampSmallerShadow, mixesFlatShapes],
  generators: [
    onlyFor(['rectangles-squares', 'triangles-circles'], skill('trace', traceBase)),
    onlyFor(['rectangles-squares', 'triangles-circles'], sandPrint),
    onlyFor(
      ['rectangles-squares', 'triangles-circles'],
      findError('check-tracing', (recipe) => traceBase(recipe, 3)),
    ),
    onlyFor(['shadows'], shadowShape),
    onlyFor(['shadows'], shadowPlay),
    onlyFor(['shadows'], threePlaces),
  ],
};
