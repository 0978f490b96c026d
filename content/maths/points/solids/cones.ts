import { findError } from '@/content/maths/frames';
import { dot, plane, shape, span, stroke } from '@/content/maths/geometry';
import { amount, choice, faq, keyIdea, lit, nth, skill, story, t, trap } from '@/content/maths/kit';
import type { MathsPoint, Misconception, Writer } from '@/content/maths/kit';
import { forgetsToHalve } from '@/content/maths/misconceptions';
import { rimPastWidest } from '@/shared/figures/solids';
import { roundSolid } from './measured-solids';
import { spinTheFlag, spunEdgeAsDiameter } from './spinning';
import { oval } from './toy-blocks';

const slopeAsConeHeight: Misconception = {
  id: 'slope-as-cone-height',
  name: t`把圆锥的斜面长当成高 | Takes a cone's slope for its height`,
  errorType: 'concept',
  ask: t`你量的这条线，和底面垂直吗？ | Is the line you measured perpendicular to the base?`,
  habit: t`沿着侧面量圆锥的高；高是顶点到底面圆心的距离。 | The height is measured along the side. It runs from the tip to the centre of the base.`,
};

const SIZES = [
  [3, 4, 5],
  [4, 3, 5],
  [6, 8, 10],
  [8, 6, 10],
  [5, 12, 13],
  [9, 12, 15],
  [12, 9, 15],
  [8, 15, 17],
] as const;

const trueHeight: Writer = ({ random, level }) => {
  const [radius, height, slant] = random.pick(SIZES.slice(0, level(4, 6, 8)));
  const beyond = rimPastWidest(radius, height);
  return {
    prompt: t`图上量了圆锥的三个长度（单位：厘米）。它的高是多少？ | Three lengths of this cone are marked, in centimetres. What is its height?`,
    figure: plane(
      shape([...oval([0, 0], radius, 180 - beyond, 360 + beyond), [0, height]]),
      { line: oval([0, 0], radius, 0, 180), dashed: true, tint: 'blue' },
      stroke(nth(oval([0, 0], radius, 180 - beyond), 0), [0, height], { label: `${slant}` }),
      span([-radius, -radius * 0.45], [radius, -radius * 0.45], `${radius * 2}`),
      span([radius * 1.25, 0], [radius * 1.25, height], `${height}`, 'upright'),
      stroke([0, height], [radius * 1.25, height], { dashed: true, tint: 'grey' }),
      dot([0, 0], '', { name: 'centre' }),
    ),
    answer: amount(height, 'cm'),
    traps: [trap(slopeAsConeHeight, slant)],
    steps: [
      {
        ask: t`圆锥的高，是从顶点量到哪里？ | A cone's height runs from its tip to where?`,
        answer: choice(
          t`底面的圆心 | The centre of its base`,
          trap(slopeAsConeHeight, t`底面的边缘 | The edge of its base`),
        ),
        nudge: t`高要和底面垂直。 | The height is perpendicular to the base.`,
        pointer: t`从顶点挂一根铅垂线，会落在哪里？ | Where would a weight hung from the tip land?`,
      },
      {
        ask: t`里面量不到。哪个长度和它相等？ | You cannot measure inside. Which marked length equals it?`,
        writes: t`高是${height}厘米 | The height is ${height} cm`,
        nudge: t`想想量身高时，头顶放的那块平板。 | Think of the level board on your head when you are measured.`,
        pointer: lit(t`找竖直的那一段。 | Find the length that is upright.`, 'upright'),
      },
    ],
    explanation: t`高是顶点到底面圆心的距离，是${height}厘米。沿侧面量的${slant}厘米比高长。 | The height runs from the tip to the base's centre: ${height} cm. The slope, ${slant} cm, is longer.`,
  };
};

const cutInHalf = skill('cut-in-half', ({ random, level }) => {
  const [radius, height] = [random.int(3, level(4, 6, 8)), random.int(9, 14)];
  return {
    prompt: t`从顶点沿着高把圆锥切成两半。一个切面的面积是多少平方厘米？ | This cone is cut in half, straight down through its tip. What is the area of one cut face?`,
    figure: roundSolid('cone', radius, height, 'cm', 'diameter'),
    answer: amount(radius * height, 'cm2'),
    traps: [trap(forgetsToHalve, radius * height * 2)],
    steps: [
      {
        ask: t`切面是什么形状？ | What shape is the cut face?`,
        answer: choice(t`等腰三角形 | An isosceles triangle`, t`扇形 | A sector`, t`长方形 | A rectangle`),
        nudge: t`想象从正前方看这个圆锥。 | Imagine looking at the cone straight from the front.`,
        pointer: lit(
          t`刀切过底面，留下的是直线还是弧线？ | Does the knife leave a straight line on the base, or a curve?`,
          'radius',
        ),
      },
      {
        ask: t`它的面积是多少？ | What is its area?`,
        sum: `${radius * 2} × ${height} ÷ 2`,
        nudge: t`它的底和高，分别是圆锥的什么？ | Which parts of the cone are its base and height?`,
        pointer: lit(
          t`底是这条直径，高就是圆锥的高。 | Its base is this diameter, and its height is the cone's.`,
          'radius',
          'height',
        ),
      },
    ],
    explanation: t`切面是以直径为底的三角形：${radius * 2} × ${height} ÷ 2 = ${radius * height}（平方厘米）。 | The cut face is a triangle on the diameter: ${radius * 2} × ${height} ÷ 2 = ${radius * height} cm².`,
  };
});

export const cones: MathsPoint = {
  id: 'cones',
  name: t`圆锥的认识 | Cones`,
  grade: 6,
  theme: 'shapesAndMeasuring',
  competencies: ['spatialSense', 'geometricIntuition'],
  prerequisites: ['cylinders'],
  keyTerms: ['圆锥的高', '圆锥的侧面', '圆锥有', '直角边为轴', 'height of a cone'],
  bigIdea: t`圆锥有一个圆形底面和一个顶点。从顶点到底面圆心的距离是它的高。 | A cone has a round base and a tip. Its height is the distance from the tip to the centre of the base.`,
  commonQuestions: [
    faq(
      t`圆锥有几条高？ | How many heights has a cone?`,
      '几条高, how many heights',
      t`只有一条，因为顶点和底面圆心都只有一个。 | Just one, since it has a single tip, and its base has a single centre.`,
    ),
    faq(
      t`圆锥的侧面展开是什么？ | What does a cone's side unroll into?`,
      '展开, unroll',
      t`是一个扇形，它的弧正好绕底面一圈。 | A sector, whose arc goes exactly once round the base.`,
    ),
  ],
  explainBack: {
    ask: t`圆锥的高和底面半径，在哪里？ | Where are a cone's height and radius?`,
    keyIdeas: [
      keyIdea(
        t`高从顶点垂直到底面圆心，半径从圆心到底面的边上。 | The height runs from the tip straight to the base's centre, and the radius from there to the edge.`,
        '顶点, 圆心, 垂直, 半径, tip, centre, radius',
        t`高的两端各在哪里？ | Where is each end of the height?`,
      ),
    ],
    weakReason: t`沿着斜面量的就是高。 | The height is measured along the slope.`,
  },
  misconceptions: [slopeAsConeHeight, spunEdgeAsDiameter],
  generators: [
    skill('true-height', trueHeight),
    cutInHalf,
    story('spin-the-flag', spinTheFlag('cone')),
    findError('check-height', trueHeight),
  ],
};
