import { explainFigure, findError } from '@/content/maths/frames';
import { plane, shape, sized, span, stroke } from '@/content/maths/geometry';
import {
  amount,
  calc,
  CHILDREN,
  choice,
  faq,
  keyIdea,
  lit,
  nth,
  onlyFor,
  sentences,
  skill,
  story,
  t,
  trap,
  whether,
} from '@/content/maths/kit';
import type { MathsPoint, StepSketch, Writer } from '@/content/maths/kit';
import { diameterAsRadius, perimeterForArea, stopsAfterOneStep } from '@/content/maths/misconceptions';
import { radiusAsDiameter, roundTheEdge, TAKE_PI, timesPi } from '@/content/maths/points/area/circle-measures';
import { roundSolid } from './measured-solids';
import { spinTheFlag, spunEdgeAsDiameter } from './spinning';
import { oval } from './toy-blocks';

function tiedBox(radius: number, height: number) {
  const rim = (degrees: number, level: number) => nth(oval([0, level], radius, degrees), 0);
  return plane(
    shape([...oval([0, 0], radius, 180, 360), ...oval([0, height], radius, 360, 180)]),
    shape(oval([0, height], radius).slice(1), { name: 'base' }),
    [225, 315].flatMap((near) => [
      stroke(rim(near - 180, height), rim(near, height), { tint: 'red', name: 'radius' }),
      stroke(rim(near, height), rim(near, 0), { tint: 'red', name: 'height' }),
    ]),
    span([-radius, -radius * 0.45], [radius, -radius * 0.45], `${radius * 2} cm`),
    span([radius * 1.2, 0], [radius * 1.2, height], `${height} cm`),
  );
}

const cakeRibbon = skill('cake-ribbon', ({ random, level }) => {
  const [radius, height] = [random.pick(level([10], [10, 15], [12, 14, 16])), random.int(11, 18)];
  const sum = `${radius * 2} × 4 + ${height} × 4`;
  return {
    prompt: t`用彩带十字形捆扎这个圆柱形盒子，彩带经过上下底面的圆心。不算打结，要多少厘米？ | Ribbon is tied round this cake box in a cross, through the centres of its top and bottom. Without the bow, how long is it?`,
    figure: tiedBox(radius, height),
    answer: amount(calc(sum), 'cm'),
    routes: [sum],
    traps: [trap(stopsAfterOneStep, radius * 4 + height * 2)],
    steps: [
      {
        ask: t`先竖着绕一圈：过顶面，下去，过底面，再上来。这一圈多长？ | Take a single loop: over the top, down, under and back up. How long is it?`,
        answer: amount(radius * 4 + height * 2, 'cm'),
        sum: `(${radius * 2} + ${height}) × 2`,
        nudge: t`两个底面一样大吗？两侧一样高吗？ | Are both ends the same size? Are both sides the same height?`,
        pointer: lit(t`这样的线段各要走两条。 | It covers each of these lengths twice.`, 'radius', 'height'),
      },
      {
        ask: t`捆成十字形，一共多长？ | How long is the whole cross?`,
        sum: `${radius * 4 + height * 2} × 2`,
        nudge: t`十字形是几个这样的圈？ | How many such loops make a cross?`,
        pointer: lit(t`从上面看，两条彩带在圆心交叉。 | From above, two ribbons cross at the centre.`, 'base'),
      },
    ],
    explanation: t`彩带是4条直径加4条高：${sum} = ${calc(sum)}（厘米）。 | The ribbon is 4 diameters and 4 heights: ${sum} = ${calc(sum)} cm.`,
  };
});

const notACylinder = explainFigure('not-a-cylinder', ({ random }) => {
  const [name, top, bottom] = random.pick([
    [t`纸杯 | paper cup`, 1.5, 1],
    [t`灯罩 | lampshade`, 0.9, 1.9],
  ] as const);
  return {
    scene: t`这个${name}上下都是圆的，却不是圆柱。 | This ${name} is round at both ends, yet it is not a cylinder.`,
    figure: plane(
      shape([...oval([0, 0], bottom, 180, 360), ...oval([0, 3], top, 360, 180)]),
      shape(oval([0, 3], top).slice(1), { name: 'top' }),
    ),
    right: t`上下两个圆不一样大 | Its two circles are different sizes`,
    wrong: [t`它的侧面是弯曲的 | Its side is curved`, t`它不够高 | It is not tall enough`],
    steps: [
      {
        ask: t`圆柱从上到下，粗细怎么样？ | How thick is a cylinder from top to bottom?`,
        answer: whether(true, t`处处一样粗 | The same all the way`, t`可以越来越细 | It may get thinner`),
        nudge: t`想想一摞同样的硬币。 | Think of a pile of identical coins.`,
        pointer: t`在不同高度横着切，切面会变吗？ | Would slices at different heights differ?`,
      },
    ],
    pointer: lit(
      t`把这个面平移到底下，能重合吗？ | If this face slid down to the bottom, would it fit exactly?`,
      'top',
    ),
    explanation: t`圆柱的两个底面完全相同，上下一样粗。这个${name}一头大、一头小。 | A cylinder has identical ends, and is equally thick all along. This ${name} is wider at one end.`,
  };
});

const ROLLED_EDGE: StepSketch = {
  ask: t`把侧面沿高剪开、铺平。原来绕着底面的那条边，等于底面的什么？ | Cut the side straight down, and lay it flat. What does the edge that went round the base equal?`,
  answer: choice(
    t`周长 | The circumference`,
    t`直径 | The diameter`,
    trap(
      perimeterForArea,
      t`面积 | The area`,
      t`一条边的长短，能用面积来表示吗？ | Can the length of an edge be an area?`,
    ),
  ),
  writes: t`展开后的长是底面周长 | Its length is the circumference`,
  nudge: t`拿一张纸卷成筒，再打开看看。 | Roll a sheet into a tube, then open it.`,
  pointer: t`卷起来时，这条边正好绕底面一圈。 | Rolled up, that edge goes exactly once round the base.`,
};

const unrollSide: Writer = ({ random, level }) => {
  const [radius, height] = [random.int(2, level(3, 5, 8)), random.int(9, 14)];
  return {
    prompt: sentences(
      t`沿高剪开这个圆柱的侧面，得到一个长方形，一条边是${height}厘米。相邻的另一条边是多少？ | This cylinder's side unrolls into a rectangle with one side of ${height} cm. How long is its other side?`,
      TAKE_PI,
    ),
    figure: roundSolid('cylinder', radius, height, 'cm'),
    answer: amount(timesPi(radius * 2), 'cm'),
    traps: [trap(radiusAsDiameter, timesPi(radius)), trap(perimeterForArea, timesPi(radius ** 2))],
    steps: [ROLLED_EDGE, roundTheEdge(t`这条边有多长？ | How long is that edge?`, radius * 2, 'cm')],
    explanation: t`这条边等于底面周长：2 × 3.14 × ${radius} = ${timesPi(radius * 2)}（厘米）。 | It equals the base's circumference: 2 × 3.14 × ${radius} = ${timesPi(radius * 2)} cm.`,
  };
};

const penHolder = story('pen-holder', ({ random, level }) => {
  const [child, radius, height] = [random.pick(CHILDREN), random.int(3, level(4, 5, 5)), random.int(11, 13)];
  const round = timesPi(radius * 2);
  return {
    prompt: sentences(
      t`${child}把这张卡纸卷成高${height}厘米的笔筒（接头不计）。要配的圆形底面，半径是多少？ | ${child} rolls this card into a pen holder ${height} cm tall, with no overlap. What radius must its round base have?`,
      TAKE_PI,
    ),
    figure: plane(sized(Number(round), height, 'cm')),
    answer: amount(radius, 'cm'),
    traps: [
      trap(
        diameterAsRadius,
        radius * 2,
        t`周长除以圆周率，得到的是什么？ | What do you get by dividing the circumference by pi?`,
      ),
    ],
    steps: [
      ROLLED_EDGE,
      {
        ask: t`底面的半径是多少？ | So what is the base's radius?`,
        sum: `${round} ÷ 3.14 ÷ 2`,
        nudge: t`知道周长，能先求出什么？ | What can you find first from the circumference?`,
        pointer: lit(t`用这条边除以圆周率，再取一半。 | Divide this edge by pi, then halve it.`, 'shape.side:0'),
      },
    ],
    explanation: t`卡纸的长就是底面周长：${round} ÷ 3.14 ÷ 2 = ${radius}（厘米）。 | The card's length is the circumference: ${round} ÷ 3.14 ÷ 2 = ${radius} cm.`,
  };
});

export const cylinders: MathsPoint = {
  id: 'cylinders',
  name: t`圆柱的认识 | Cylinders`,
  grade: 6,
  theme: 'shapesAndMeasuring',
  competencies: ['spatialSense', 'geometricIntuition'],
  prerequisites: ['circumference'],
  focuses: ['features', 'net'],
  keyTerms: ['侧面展开', '沿高剪开', '圆柱的高', '圆柱的底面', 'unrolls'],
  bigIdea: t`圆柱有两个相同的圆形底面，上下一样粗。侧面沿高展开是长方形，长等于底面周长。 | A cylinder has two identical round ends. Its side unrolls into a rectangle as long as the base's circumference.`,
  commonQuestions: [
    faq(
      t`圆柱有几条高？ | How many heights has a cylinder?`,
      '几条高, how many heights',
      t`有无数条。两个底面之间的距离处处相等。 | Endlessly many. Its two ends are the same distance apart everywhere.`,
    ),
    faq(
      t`侧面展开会是正方形吗？ | Can the side unroll into a square?`,
      '正方形, square',
      t`会。底面周长正好等于高的时候就是。 | Yes, when the base's circumference equals the height.`,
    ),
  ],
  explainBack: {
    ask: t`你用到了圆柱的什么特点？ | Which fact about cylinders did you use?`,
    keyIdeas: [
      keyIdea(
        t`底面是两个相同的圆，我找到了它的半径、直径或周长对应哪条边。 | Its ends are identical circles, and I matched each length to their radius, diameter or circumference.`,
        '底面, 半径, 直径, 周长, circle, radius, diameter, circumference',
        t`那条边相当于底面的什么？ | Which part of the base does that edge match?`,
      ),
    ],
    weakReason: t`长的那条边总是高。 | The longer edge is always the height.`,
  },
  misconceptions: [radiusAsDiameter, spunEdgeAsDiameter],
  generators: [
    onlyFor(['features'], cakeRibbon),
    onlyFor(['features'], story('spin-the-flag', spinTheFlag('cylinder'))),
    onlyFor(['features'], notACylinder),
    onlyFor(['net'], skill('unroll-side', unrollSide)),
    onlyFor(['net'], penHolder),
    onlyFor(['net'], findError('check-net', unrollSide)),
  ],
};
