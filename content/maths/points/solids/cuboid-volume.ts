import { amount, calc, CHILDREN, faq, keyIdea, lit, newType, skill, story, t, total, trap } from '@/content/maths/kit';
import type { MathsPoint, StepSketch } from '@/content/maths/kit';
import { choosesWrongOperation, lengthRateForArea, stopsAfterOneStep } from '@/content/maths/misconceptions';
import type { UnitId } from '@/shared/units';
import { anyEdges, cuboidOf, stackedUp, surfaceForVolume, surfaceSum } from './measured-solids';
import type { Edges } from './measured-solids';

const bottomLayer = (length: number, width: number, unit: UnitId): StepSketch => ({
  ask: t`它的底面积是多少？ | What is the area of its base?`,
  answer: amount(length * width, unit),
  sum: `${length} × ${width}`,
  nudge: t`最下面一层，每排能摆几个单位正方体？有几排？ | In the bottom layer, how many unit cubes fit in a row? How many rows?`,
  pointer: lit(t`底面由这两条棱决定。 | These two edges fix the base.`, 'length', 'width'),
});

const layers = skill('layers', (recipe) => {
  const drawnSize = anyEdges(recipe);
  const size: Edges = recipe.random.chance(0.25) ? [drawnSize[2], drawnSize[2], drawnSize[2]] : drawnSize;
  const [length, width, height] = size;
  return {
    prompt: t`这个${length === width ? '正方体' : '长方体'}的体积是多少立方厘米？ | What is the volume of this ${length === width ? 'cube' : 'cuboid'}?`,
    figure: cuboidOf(size, 'cm'),
    answer: amount(length * width * height, 'cm3'),
    routes: [size.join(' × ')],
    traps: [trap(surfaceForVolume, calc(surfaceSum(size))), trap(choosesWrongOperation, total(size))],
    steps: [
      bottomLayer(length, width, 'cm2'),
      stackedUp(t`体积是多少？ | What is its volume?`, length * width, height),
    ],
    explanation: t`每层${length * width}个1立方厘米，有${height}层：${size.join(' × ')} = ${length * width * height}（立方厘米）。 | There are ${height} layers of ${length * width} unit cubes: ${size.join(' × ')} = ${length * width * height} cm³.`,
  };
});

const reshapeClay = story('reshape-clay', ({ random, level }) => {
  const child = random.pick(CHILDREN);
  const [edge, length, width] = random.pick(
    (
      [
        [4, 8, 4],
        [6, 9, 6],
        [6, 9, 8],
        [6, 12, 6],
        [8, 16, 8],
        [10, 20, 10],
        [10, 25, 8],
        [12, 18, 16],
      ] as const
    ).slice(level(0, 1, 4), level(3, 6, 8)),
  );
  const [volume, height] = [edge ** 3, edge ** 3 / length / width];
  return {
    prompt: t`陶艺课上，${child}把棱长${edge}厘米的正方体陶泥捏成了这个长方体。它高多少厘米？ | In pottery class, ${child} reshapes a clay cube with edges of ${edge} cm into this cuboid. How tall is it?`,
    figure: { ...cuboidOf([length, width, height], 'cm', '?'), tint: 'orange' },
    answer: amount(height, 'cm'),
    routes: [`${edge} × ${edge} × ${edge} ÷ (${length} × ${width})`],
    traps: [trap(stopsAfterOneStep, volume)],
    steps: [
      {
        ask: t`这个长方体的体积是多少？ | What is this cuboid's volume?`,
        answer: amount(volume, 'cm3'),
        sum: `${edge} × ${edge} × ${edge}`,
        traps: [trap(surfaceForVolume, edge * edge * 6)],
        nudge: t`捏来捏去，什么没有变？ | What stays the same as the clay is reshaped?`,
        pointer: t`算原来正方体的体积就行。 | Find the volume of the cube it came from.`,
      },
      bottomLayer(length, width, 'cm2'),
      {
        ask: t`这些陶泥能铺几层？高是多少？ | How many such layers does the clay make? What is the height?`,
        sum: `${volume} ÷ ${length * width}`,
        nudge: t`每1厘米高，用去多少陶泥？ | How much clay does each centimetre of height use?`,
        pointer: lit(
          t`${volume}里有几个${length * width}？ | How many times does ${length * width} go into ${volume}?`,
          'height',
        ),
      },
    ],
    explanation: t`体积不变，是${volume}立方厘米。高是${volume} ÷ ${length * width} = ${height}（厘米）。 | The volume is still ${volume} cm³, so the height is ${volume} ÷ ${length * width} = ${height} cm.`,
  };
});

const scaleUp = newType('guessAndTest', 'scale-up', ({ random, level }) => {
  const [length, times] = [random.int(2, 3), level(2, 2, 3)];
  const grown: Edges = [length * times, times, times];
  return {
    prompt: t`猜一猜：把这个长方体的长、宽、高都扩大到原来的${times}倍，体积是原来的几倍？ | Make a guess. If this cuboid becomes ${times} times as long, as wide and as high, how many times as big is its volume?`,
    figure: { kind: 'solid', solid: 'cuboid', size: [length, 1, 1], ruled: true },
    answer: times ** 3,
    routes: [`${times} × ${times} × ${times}`],
    traps: [
      trap(lengthRateForArea, times, t`变大的只有一个方向吗？ | Does it grow in only a single direction?`),
      trap(
        surfaceForVolume,
        times ** 2,
        t`长、宽、高都变大了，每个方向你都算上了吗？ | The length, width and height all grow. Did you count every direction?`,
      ),
    ],
    steps: [
      {
        ask: t`扩大以后，它由多少个小正方体组成？ | How many cubes make the enlarged cuboid?`,
        figure: { kind: 'solid', solid: 'cuboid', size: grown, ruled: true },
        answer: length * times ** 3,
        sum: grown.join(' × '),
        nudge: t`新的长、宽、高各是多少？ | What are the new length, width and height?`,
        pointer: lit(t`沿着这三条棱数一数。 | Count along these three edges.`, 'length', 'width', 'height'),
      },
      {
        ask: t`原来是${length}个。现在是原来的几倍？ | It was ${length} cubes. How many times as many is it now?`,
        sum: `${length * times ** 3} ÷ ${length}`,
        nudge: t`和你猜的一样吗？ | Is it what you guessed?`,
        pointer: t`看${length * times ** 3}里有几个${length}。 | See how many times ${length} goes into ${length * times ** 3}.`,
      },
    ],
    explanation: t`三个方向各乘${times}，体积是原来的${times} × ${times} × ${times} = ${times ** 3}（倍）。 | Each of three directions is multiplied by ${times}, so the volume is multiplied by ${times ** 3}.`,
  };
});

export const cuboidVolume: MathsPoint = {
  id: 'cuboid-volume',
  name: t`长方体和正方体的体积 | Volume of cuboids`,
  grade: 5,
  theme: 'shapesAndMeasuring',
  competencies: ['spatialSense', 'reasoning', 'modelAwareness'],
  prerequisites: ['volume-and-units'],
  keyTerms: ['长方体…体积', '正方体…体积', '长方体…立方', '正方体…立方', 'volume of a cuboid', 'volume of a cube'],
  bigIdea: t`长乘宽算出一层有多少个单位正方体，再乘高就是全部。所以体积等于底面积乘高。 | Length times width counts the cubes in a layer, and the height counts the layers. So volume is base area times height.`,
  commonQuestions: [
    faq(
      t`a³是什么意思？ | What does "cubed" mean?`,
      'a³, 立方, cubed',
      t`表示三个a相乘，不是a乘3。 | It means three of the same number multiplied together, not the number times three.`,
    ),
    faq(
      t`换一个面当底，体积会变吗？ | Does the volume change if I turn it over?`,
      '当底, 会变, turn it',
      t`不会。还是那三个数相乘，只是顺序不同。 | No. The same three numbers are multiplied, just in another order.`,
    ),
  ],
  explainBack: {
    ask: t`为什么三个数相乘就是体积？ | Why does multiplying the three edges give the volume?`,
    keyIdeas: [
      keyIdea(
        t`长乘宽是一层的个数，高是层数。 | Length times width is the cubes in a layer, and the height is the number of layers.`,
        '层, 底面积, layer, base',
        t`长乘宽，算出的是什么？ | What does length times width count?`,
      ),
    ],
    weakReason: t`把六个面的面积加起来就是体积。 | Adding the six faces gives the volume.`,
  },
  misconceptions: [surfaceForVolume],
  generators: [layers, reshapeClay, scaleUp],
};
