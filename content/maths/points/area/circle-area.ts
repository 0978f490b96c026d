import { connectIdeas, findError } from '@/content/maths/frames';
import { diameterOf, disc, oblong, plane, radiusOf, shape, span, stroke, toward } from '@/content/maths/geometry';
import {
  amount,
  CHILDREN,
  choice,
  faq,
  keyIdea,
  lit,
  onlyFor,
  range,
  sentences,
  skill,
  story,
  t,
  trap,
} from '@/content/maths/kit';
import type { MathsPoint, Writer } from '@/content/maths/kit';
import { diameterAsRadius, perimeterForArea, stopsAfterOneStep } from '@/content/maths/misconceptions';
import type { PlaneFigure } from '@/shared/figures/plane';
import type { Wording } from '@/shared/language';
import { discArea, radiusAsDiameter, radiusFromDiameter, squareAsDouble, TAKE_PI, timesPi } from './circle-measures';

const SLICES = 6;

/** A circle's sectors laid alternately up and down, so that they nearly make a rectangle. */
function rearranged(length: Wording, width: Wording): PlaneFigure {
  const [spread, [rise, half]] = [90 / SLICES, toward(90 / SLICES, 1)];
  const pieces = range(SLICES).flatMap((slice) => [
    disc([slice * half * 2, rise], 1, { sector: [270 - spread, 270 + spread], name: 'lower' }),
    disc([(slice * 2 + 1) * half, 0], 1, { sector: [90 - spread, 90 + spread], tint: 'green', name: 'upper' }),
  ]);
  return plane(
    pieces,
    span([-half, -0.2], [half * (SLICES * 2 - 1), -0.2], length, 'length'),
    span([half * SLICES * 2 + 0.2, 0], [half * SLICES * 2 + 0.2, 1], width, 'width'),
  );
}

const unrollIt: Writer = ({ random, level }) => {
  const radius = random.int(3, level(5, 8, 12));
  return {
    prompt: sentences(
      t`O是圆心。这个圆的面积是多少平方厘米？ | O is the centre. What is the area of this circle?`,
      TAKE_PI,
    ),
    figure: plane(radiusOf(radius, `${radius} cm`)),
    answer: amount(timesPi(radius ** 2), 'cm2'),
    routes: [`3.14 × ${radius}²`],
    traps: [trap(squareAsDouble, timesPi(radius * 2))],
    steps: [
      {
        ask: t`把圆剪开，拼成近似的长方形。它的长是多少？ | Cut the circle up, and lay it out as a near-rectangle. How long is that?`,
        figure: rearranged('?', `${radius} cm`),
        answer: amount(timesPi(radius), 'cm'),
        sum: `3.14 × ${radius}`,
        nudge: t`圆的一周，被分到了哪两条边上？ | Which two sides has the circle's edge gone to?`,
        pointer: lit(t`下面这些弧，合起来是周长的一半。 | These lower arcs make half the circumference.`, 'lower'),
      },
      {
        ask: t`它的面积就是圆的面积。是多少？ | Its area is the circle's area. What is that?`,
        sum: `${timesPi(radius)} × ${radius}`,
        nudge: t`长方形的宽是圆的什么？ | Which part of the circle is its width?`,
        pointer: lit(t`用刚才的长乘这条宽。 | Multiply that length by this width.`, 'width'),
      },
    ],
    explanation: t`长是周长的一半πr，宽是r，面积是3.14 × ${radius}² = ${timesPi(radius ** 2)}（平方厘米）。 | The length is half the circumference, πr, and the width is r: 3.14 × ${radius}² = ${timesPi(radius ** 2)} cm².`,
  };
};

const sprinkler = story('sprinkler', ({ random, level }) => {
  const [reach, isGoat] = [random.int(3, level(5, 8, 10)), random.chance()];
  return {
    prompt: sentences(
      isGoat
        ? t`一只羊拴在草地的木桩上，最远能吃到离木桩${reach}米的草。它能吃到多少平方米的草？ | A goat tied to a post can reach grass up to ${reach} m away. What area can it graze?`
        : t`草坪上的旋转喷头最远能喷${reach}米。它转一圈能浇到多少平方米？ | A sprinkler turns all the way round, and throws water up to ${reach} m. What area of lawn does it water?`,
      TAKE_PI,
    ),
    figure: plane(
      shape(oblong(4, 2.4, [-2, -1.2]), { tint: 'green' }),
      stroke([0, 0], [1, 0], { ends: 'ray', label: `${reach} m`, name: 'radius' }),
      { circle: [0, 0], radius: 1, arc: [-10, -320], arrow: true },
    ),
    answer: amount(timesPi(reach ** 2), 'm2'),
    traps: [trap(perimeterForArea, timesPi(reach * 2))],
    steps: [
      {
        ask: t`转一圈，够得到的地方是个圆。${reach}米是它的什么？ | All the way round, that makes a circle. What part of it is the ${reach} m?`,
        answer: choice(
          t`半径 | The radius`,
          trap(
            radiusAsDiameter,
            t`直径 | The diameter`,
            t`喷头在圆的什么位置？水从哪里喷到哪里？ | Where in the circle is the sprinkler? Where does the water reach?`,
          ),
          t`周长 | The circumference`,
        ),
        nudge: t`固定不动的那一点是圆的什么？ | What part of the circle is the fixed point?`,
        pointer: lit(t`这段长度从哪里量到哪里？ | Where does this length start and end?`, 'radius'),
      },
      {
        ...discArea(t`这个圆的面积是多少？ | What is the area of that circle?`, reach, 'm2'),
        figure: plane(radiusOf(reach, `${reach} m`)),
      },
    ],
    explanation: t`够得到的范围是半径${reach}米的圆：3.14 × ${reach}² = ${timesPi(reach ** 2)}（平方米）。 | It reaches a circle of radius ${reach} m: 3.14 × ${reach}² = ${timesPi(reach ** 2)} m².`,
  };
});

const sameIdea = connectIdeas('same-idea', ({ random }) => ({
  scene: t`求平行四边形的面积时，我们把它剪开再拼；求圆的面积时，也这样剪拼。 | To find a parallelogram's area, we cut it up and move the pieces. We do the same with a circle.`,
  figure: rearranged('πr', 'r'),
  right: t`变成学过的长方形，面积不变 | Each becomes a rectangle of the same area`,
  wrong: [
    trap(
      perimeterForArea,
      t`变成长方形，周长不变 | Each becomes a rectangle of the same perimeter`,
      t`剪拼以后，围一圈的边还是原来那些吗？ | After the pieces move, are the same edges on the outside?`,
    ),
    random.pick([
      t`剪掉多余的部分不要 | The spare bits are thrown away`,
      t`算完都要再除以2 | Each must be halved at the end`,
    ]),
  ],
  steps: [
    {
      ask: t`圆分的份数越多，拼出的图形越像什么？ | The more slices you cut, the more this looks like which shape?`,
      answer: choice(t`长方形 | A rectangle`, t`三角形 | A triangle`, t`圆 | A circle`),
      nudge: t`每一段弧越短，就越接近直的。 | The shorter each arc, the straighter it looks.`,
      pointer: lit(t`想象上下变平，左右变直。 | Imagine the top and bottom flat, and the ends upright.`, 'upper'),
    },
  ],
  pointer: t`剪拼前后，纸片有没有多，有没有少？ | Is any paper gained or lost in the cutting?`,
  explanation: t`都是把新图形转化成学过的长方形。形状变了，面积没有变。 | Both turn a new shape into a rectangle, which we know. The shape changes, but the area does not.`,
}));

const fromDiameter: Writer = ({ random, level }) => {
  const radius = random.int(3, level(5, 8, 12));
  return {
    prompt: sentences(
      t`一个圆的直径是${radius * 2}厘米。它的面积是多少？ | A circle's diameter is ${radius * 2} cm. What is its area?`,
      TAKE_PI,
    ),
    figure: plane(diameterOf(radius, `${radius * 2} cm`)),
    answer: amount(timesPi(radius ** 2), 'cm2'),
    routes: [`3.14 × (${radius * 2} ÷ 2)²`],
    traps: [
      trap(diameterAsRadius, timesPi(4 * radius ** 2)),
      trap(squareAsDouble, timesPi(radius * 2)),
      trap(perimeterForArea, timesPi(radius * 2)),
    ],
    steps: [radiusFromDiameter(radius, 'cm'), discArea(t`面积是多少？ | What is the area?`, radius, 'cm2')],
    explanation: t`半径是${radius}厘米，面积是3.14 × ${radius}² = ${timesPi(radius ** 2)}（平方厘米）。 | The radius is ${radius} cm, so the area is 3.14 × ${radius}² = ${timesPi(radius ** 2)} cm².`,
  };
};

const yurt = story('yurt', ({ random, level }) => {
  const [child, radius] = [random.pick(CHILDREN), random.int(3, level(4, 5, 6))];
  const round = timesPi(radius * 2);
  return {
    prompt: sentences(
      t`${child}量得蒙古包圆形地面的一周是${round}米。它占地多少平方米？ | ${child} measures ${round} m round the circular floor of a yurt. What is the floor's area?`,
      TAKE_PI,
    ),
    figure: plane(disc([0, 0], 1, { label: '?' }), {
      circle: [0, 0],
      radius: 1.15,
      arc: [-170, 170],
      arrow: true,
      label: `${round} m`,
      tint: 'green',
    }),
    answer: amount(timesPi(radius ** 2), 'm2'),
    routes: [`3.14 × (${round} ÷ 3.14 ÷ 2)²`],
    traps: [
      trap(
        diameterAsRadius,
        timesPi(4 * radius ** 2),
        t`周长除以圆周率，得到的是什么？ | What do you get by dividing the circumference by pi?`,
      ),
    ],
    steps: [
      {
        ask: t`求面积要先知道半径。半径是多少？ | The area needs the radius. What is it?`,
        answer: amount(radius, 'm'),
        sum: `${round} ÷ 3.14 ÷ 2`,
        traps: [trap(stopsAfterOneStep, radius * 2)],
        nudge: t`从周长能先求出什么？ | What can you find first from the circumference?`,
        pointer: t`用周长除以圆周率，再取一半。 | Divide the circumference by pi, then halve it.`,
      },
      discArea(t`占地多少平方米？ | What is the floor's area?`, radius, 'm2'),
    ],
    explanation: t`半径是${round} ÷ 3.14 ÷ 2 = ${radius}（米），面积是${timesPi(radius ** 2)}平方米。 | The radius is ${round} ÷ 3.14 ÷ 2 = ${radius} m, so the area is ${timesPi(radius ** 2)} m².`,
  };
});

export const circleArea: MathsPoint = {
  id: 'circle-area',
  name: t`圆的面积 | Area of a circle`,
  grade: 6,
  theme: 'shapesAndMeasuring',
  competencies: ['reasoning', 'geometricIntuition', 'application'],
  prerequisites: ['circumference'],
  focuses: ['deriving', 'using'],
  keyTerms: ['圆的面积', '圆形花坛', '圆形草坪', '圆…半径…面积', '圆…直径…面积', '圆…周长…面积', 'area of a circle'],
  bigIdea: t`把圆剪拼成近似的长方形，长是周长的一半，宽是半径。所以圆的面积是πr²。 | A circle's slices make a near-rectangle, half the circumference long and a radius wide. So its area is πr².`,
  commonQuestions: [
    faq(
      t`r²是什么意思？ | What does r squared mean?`,
      'r², 平方, squared',
      t`是半径乘半径，不是半径乘2。 | It means the radius times itself, not the radius doubled.`,
    ),
    faq(
      t`拼出来的边不是弯的吗？ | Aren't the edges still curved?`,
      '弯, 不直, curved, bumpy',
      t`是的，但分得越细就越直，可以要多接近就有多接近。 | They are, but thinner slices make them straighter, as close to a rectangle as you like.`,
    ),
  ],
  explainBack: {
    ask: t`求圆的面积，关键是什么？ | What is the key to a circle's area?`,
    keyIdeas: [
      keyIdea(
        t`先找到半径，再用半径的平方乘圆周率。 | I find the radius, square it, and multiply by pi.`,
        '半径, 平方, radius, square',
        t`你最先要知道哪条线段的长？ | Which length do you need first?`,
      ),
    ],
    weakReason: t`用直径乘圆周率。 | I multiply the diameter by pi.`,
  },
  misconceptions: [squareAsDouble, radiusAsDiameter],
  generators: [
    onlyFor(['deriving'], skill('unroll-it', unrollIt)),
    onlyFor(['deriving'], findError('check-square', unrollIt)),
    sprinkler,
    onlyFor(['deriving'], sameIdea),
    onlyFor(['using'], skill('from-diameter', fromDiameter)),
    onlyFor(['using'], yurt),
    onlyFor(['using'], findError('check-area', fromDiameter)),
  ],
};
