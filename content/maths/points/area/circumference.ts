import { findError } from '@/content/maths/frames';
import { diameterOf, disc, oblong, plane, radiusOf, regular, shape, stroke } from '@/content/maths/geometry';
import {
  amount,
  CHILDREN,
  choice,
  faq,
  keyIdea,
  lit,
  newType,
  nth,
  oneOf,
  onlyFor,
  sentences,
  skill,
  story,
  t,
  trap,
} from '@/content/maths/kit';
import type { MathsPoint, Misconception, Writer } from '@/content/maths/kit';
import { radiusAsDiameter, roundTheEdge, TAKE_PI, timesPi } from './circle-measures';
import { missesHiddenSides } from './rectangles';
import { oneLap, staggeredStart, whyStagger } from './running-tracks';

const piGrowsWithCircle: Misconception = {
  id: 'pi-grows-with-circle',
  name: t`以为大圆的圆周率大 | Thinks pi is bigger for a bigger circle`,
  errorType: 'concept',
  ask: t`大圆的周长长，它的直径是不是也长？ | A big circle is longer round. Is it longer across too?`,
  habit: t`以为圆越大圆周率越大；任何圆的周长除以直径都是同一个数。 | Pi is thought to grow with the circle. Circumference divided by diameter is the same for every circle.`,
};

const aroundIt: Writer = ({ random, level }) => {
  const radius = random.pick(level([3, 4, 5, 10], [4, 6, 7, 8], [2.5, 4.5, 9, 12]));
  return {
    prompt: sentences(
      t`O是圆心。这个圆的周长是多少厘米？ | O is the centre. What is the circumference of this circle?`,
      TAKE_PI,
    ),
    figure: plane(radiusOf(radius, `${radius} cm`)),
    answer: amount(timesPi(radius * 2), 'cm'),
    routes: [`2 × 3.14 × ${radius}`],
    traps: [trap(radiusAsDiameter, timesPi(radius))],
    steps: [
      {
        ask: t`这个圆的直径是多少？ | What is its diameter?`,
        answer: amount(radius * 2, 'cm'),
        sum: `${radius} × 2`,
        nudge: t`标出的线段横穿整个圆了吗？ | Does the marked segment go right across?`,
        pointer: lit(t`过了圆心，还有同样长的一段。 | There is as much again beyond the centre.`, 'radius'),
      },
      roundTheEdge(t`周长是多少？ | What is the circumference?`, radius * 2, 'cm'),
    ],
    explanation: t`周长是直径的π倍：3.14 × ${radius * 2} = ${timesPi(radius * 2)}（厘米）。 | The circumference is π times the diameter: 3.14 × ${radius * 2} = ${timesPi(radius * 2)} cm.`,
  };
};

const oldTree = story('old-tree', ({ random, level }) => {
  const [child, across] = [random.pick(CHILDREN), random.pick(level([50, 100], [40, 60, 80], [45, 75, 120]))];
  const girth = timesPi(across);
  return {
    prompt: sentences(
      t`${child}用卷尺绕银杏树一周，量得${girth}厘米。把树干的横截面看成圆，直径是多少厘米？ | ${child} runs a tape round a ginkgo tree, and reads ${girth} cm. If the trunk is a circle, what is its diameter?`,
      TAKE_PI,
    ),
    figure: plane(diameterOf(1, '?'), {
      circle: [0, 0],
      radius: 1.15,
      arc: [-170, 170],
      arrow: true,
      label: `${girth} cm`,
      tint: 'green',
      name: 'tape',
    }),
    answer: amount(across, 'cm'),
    traps: [
      trap(
        radiusAsDiameter,
        across / 2,
        t`题目问的是半径还是直径？ | Does the question ask for the radius, or the diameter?`,
      ),
    ],
    steps: [
      {
        ask: t`卷尺量出的长度，和直径有什么关系？ | How is the tape's reading related to the diameter?`,
        answer: choice(
          t`是直径的π倍 | It is π times the diameter`,
          t`是直径的2倍 | It is twice the diameter`,
          t`和直径相等 | It equals the diameter`,
        ),
        nudge: t`绕一周量出的是圆的什么？ | What does once round a circle measure?`,
        pointer: lit(
          t`估一估，这一圈能剪成几条直径？ | About how many diameters could you cut from this loop?`,
          'tape',
        ),
      },
      {
        ask: t`直径是多少厘米？ | So what is the diameter?`,
        sum: `${girth} ÷ 3.14`,
        nudge: t`知道了积，怎样求另一个因数？ | You know the product. How do you find the other factor?`,
        pointer: t`${girth}里有多少个3.14？ | How many times does 3.14 go into ${girth}?`,
      },
    ],
    explanation: t`不用锯开树，用周长除以圆周率：${girth} ÷ 3.14 = ${across}（厘米）。 | There is no need to cut the tree. Divide by pi: ${girth} ÷ 3.14 = ${across} cm.`,
  };
});

const ROUND_THINGS = [
  { name: t`瓶盖 | Cap`, sizes: [3, 4] },
  { name: t`杯口 | Cup`, sizes: [7, 8] },
  { name: t`盘子 | Plate`, sizes: [20, 22] },
];

const oddMeasurement = skill('odd-measurement', ({ random }) => {
  const [wrong, factor] = [random.int(0, 2), random.pick([2, 4, 5])];
  const rows = ROUND_THINGS.map(({ name, sizes }, index) => {
    const across = random.pick(sizes);
    return { name, across, round: index === wrong ? across * factor : Math.round(across * 31.4) / 10 };
  });
  const [sound, odd] = [nth(rows, (wrong + 1) % 3), nth(rows, wrong)];
  return {
    prompt: t`这是三个圆的测量记录（单位：厘米）。哪一个一定量错了？ | Three circles were measured in centimetres. Which must have been measured wrongly?`,
    figure: {
      kind: 'table',
      rows: [['', t`周长 | Round`, t`直径 | Across`], ...rows.map(({ name, round, across }) => [name, round, across])],
    },
    answer: oneOf(
      rows.map(({ name }) => name),
      odd.name,
    ),
    steps: [
      {
        ask: t`不论圆的大小，周长除以直径应该得多少？ | For a circle of any size, what should circumference divided by diameter be?`,
        answer: choice(
          t`3多一点 | A little over 3`,
          t`正好2 | Exactly 2`,
          trap(piGrowsWithCircle, t`圆越大，得数越大 | More for a bigger circle`),
        ),
        nudge: t`这个商有一个专门的名字。 | This quotient has a name of its own.`,
        pointer: t`试着估一估${sound.round} ÷ ${sound.across}。 | Try estimating ${sound.round} ÷ ${sound.across}.`,
      },
      {
        ask: t`哪一行不符合？ | Which row does not fit?`,
        nudge: t`测量会有一点误差，但不会差很多。 | Measuring is never exact, but it should be close.`,
        pointer: lit(
          t`把每个直径乘3，再和周长比。 | Treble each diameter, and compare it with the way round.`,
          'column:2',
        ),
      },
    ],
    explanation: t`${odd.round} ÷ ${odd.across} = ${factor}，和圆周率相差太多，所以${odd.name}量错了。 | ${odd.round} ÷ ${odd.across} = ${factor}, which is far from pi. That row must be wrong.`,
  };
});

const cuttingTheCircle = newType('readAndApply', 'cutting-the-circle', ({ random }) => {
  const radius = random.int(5, 10);
  const between = (low: number, high: number) => t`${low}倍到${high}倍之间 | Between ${low} and ${high} times`;
  return {
    prompt: t`刘徽用多边形逼近圆。图中圆的半径是${radius}厘米，正六边形的边长等于半径。由图可知，圆的周长是直径的多少倍？ | Liu Hui closed in on a circle with polygons. This circle's radius is ${radius} cm, and so is each side of the hexagon. How many times the diameter must the circumference be?`,
    figure: plane(
      shape(oblong(radius * 2, radius * 2, [-radius, -radius]), { tint: 'grey', name: 'square' }),
      disc([0, 0], radius),
      shape(regular(6, radius), { tint: 'green' }),
      stroke([0, 0], [radius, 0], { ends: 'ray', label: `${radius} cm` }),
    ),
    answer: oneOf([between(2, 3), between(3, 4), between(4, 5)], between(3, 4)),
    steps: [
      {
        ask: t`里面六边形的周长，是圆直径的几倍？ | The hexagon's perimeter is how many times the circle's diameter?`,
        answer: 3,
        sum: `${radius} × 6 ÷ ${radius * 2}`,
        nudge: t`它的一周有几条半径那么长？ | How many radii long is it all round?`,
        pointer: lit(t`每两条边合起来，就是一条直径。 | Every two sides make a diameter.`, 'shape'),
      },
      {
        ask: t`外面正方形的周长，是直径的几倍？ | And the perimeter of the square outside?`,
        answer: 4,
        sum: `${radius * 8} ÷ ${radius * 2}`,
        nudge: t`正方形的边长和直径有什么关系？ | How does its side compare with the diameter?`,
        pointer: lit(t`每条边都和直径一样长。 | Each side is as long as the diameter.`, 'square'),
      },
      {
        ask: t`圆的周长在什么范围？ | So where does the circumference lie?`,
        nudge: t`圆夹在两个图形中间。 | The circle is trapped between the two shapes.`,
        pointer: lit(
          t`它比里面的长，比外面的短。 | It is longer than the inner shape, and shorter than the outer.`,
          'circle',
        ),
      },
    ],
    explanation: t`周长比直径的3倍多、4倍少。边数越多夹得越紧，祖冲之算出π在3.1415926和3.1415927之间。 | It is between 3 and 4 diameters. More sides close the gap: Zu Chongzhi placed π between 3.1415926 and 3.1415927.`,
  };
});

export const circumference: MathsPoint = {
  id: 'circumference',
  name: t`圆的周长 | Circumference`,
  grade: 6,
  theme: 'shapesAndMeasuring',
  competencies: ['quantitySense', 'reasoning', 'application'],
  prerequisites: ['circles', 'decimal-times-decimal'],
  focuses: ['formula', 'pi', 'tracks'],
  keyTerms: [
    '圆的周长',
    '圆周率',
    '车轮',
    '起跑线',
    '圆…半径…周长',
    '圆…直径…周长',
    '圆形…直径…一圈',
    '圆形…半径…一圈',
    'circumference',
  ],
  bigIdea: t`不论圆的大小，周长总是直径的3倍多一点。这个固定的倍数叫圆周率π。 | Whatever its size, a circle is a little over 3 diameters round. That fixed number is called pi, or π.`,
  commonQuestions: [
    faq(
      t`π就等于3.14吗？ | Is pi exactly 3.14?`,
      '等于3.14, 正好, exactly',
      t`不是。它是无限不循环小数，3.14只是计算时取的近似值。 | No. Its decimals go on for ever without repeating, and 3.14 is a handy approximation.`,
    ),
    faq(
      t`只知道半径怎么办？ | What if I know only the radius?`,
      '半径, radius',
      t`先用半径求出直径，再乘圆周率。 | Find the diameter from it first, then multiply by pi.`,
    ),
  ],
  explainBack: {
    ask: t`圆的周长和直径有什么关系？ | How are circumference and diameter related?`,
    keyIdeas: [
      keyIdea(
        t`周长总是直径的π倍，大约是3.14倍。 | The circumference is always π times the diameter, about 3.14 times.`,
        'π, 3.14, 圆周率, 3倍, 三倍, pi, three times',
        t`一圈大约有几条直径那么长？ | About how many diameters go round?`,
      ),
    ],
    weakReason: t`圆越大，这个倍数就越大。 | The bigger the circle, the more diameters go round it.`,
  },
  misconceptions: [piGrowsWithCircle, radiusAsDiameter, missesHiddenSides],
  generators: [
    onlyFor(['formula'], skill('around-it', aroundIt)),
    onlyFor(['formula', 'pi'], oldTree),
    onlyFor(['formula'], findError('check-circumference', aroundIt)),
    onlyFor(['pi'], oddMeasurement),
    onlyFor(['pi'], cuttingTheCircle),
    onlyFor(['tracks'], skill('one-lap', oneLap)),
    onlyFor(['tracks'], findError('check-lap', oneLap)),
    onlyFor(['tracks'], staggeredStart),
    onlyFor(['tracks'], whyStagger),
  ],
};
