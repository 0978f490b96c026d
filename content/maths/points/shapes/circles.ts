import { findError } from '@/content/maths/frames';
import {
  diameterOf,
  disc,
  dot,
  foldLine,
  oblong,
  plane,
  radiusOf,
  regular,
  shape,
  sized,
  span,
  stroke,
  toward,
} from '@/content/maths/geometry';
import {
  amount,
  CHILDREN,
  choice,
  faq,
  keyIdea,
  lit,
  onlyFor,
  range,
  skill,
  story,
  t,
  trap,
  whether,
} from '@/content/maths/kit';
import type { MathsPoint, StepSketch, Writer } from '@/content/maths/kit';
import { choosesWrongOperation, diameterAsRadius } from '@/content/maths/misconceptions';
import { anyChordAsDiameter, bumpyWheel, longestChord, onTheCircle, ringToss, spinningTop } from './round-things';
import { drawSector, mooncakeSlices, sectorAngle, sectorOffCentre } from './sectors';

const ACROSS_IS_TWO_RADII: StepSketch = {
  ask: t`一条直径里有几条半径那么长？ | How many radii make a diameter?`,
  answer: 2,
  writes: 'd = 2r',
  nudge: t`直径要经过圆心。 | A diameter passes through the centre.`,
  pointer: lit(
    t`从圆上走到圆心，再走到对面的圆上。 | Go from the edge to the centre, then on to the far edge.`,
    'circle',
  ),
};

const radiusAndDiameter = skill('radius-and-diameter', ({ random, level }) => {
  const [radius, givesRadius] = [random.int(3, 12) + level(0, 0, 0.5), random.chance()];
  const [sought, value, sum] = givesRadius
    ? [t`直径 | diameter`, radius * 2, `${radius} × 2`]
    : [t`半径 | radius`, radius, `${radius * 2} ÷ 2`];
  return {
    prompt: t`O是圆心。这个圆的${sought}是多少厘米？ | O is the centre. How many centimetres is this circle's ${sought}?`,
    figure: plane(givesRadius ? radiusOf(radius, `${radius} cm`) : diameterOf(radius, `${radius * 2} cm`)),
    answer: amount(value, 'cm'),
    traps: [
      !givesRadius && trap(diameterAsRadius, radius * 2),
      trap(
        choosesWrongOperation,
        givesRadius ? radius / 2 : radius * 4,
        t`半径和直径，哪个更长？ | Which is longer, a radius or a diameter?`,
      ),
    ],
    steps: [
      {
        ask: t`图上标出长度的线段是什么？ | What is the marked segment?`,
        answer: whether(givesRadius, t`一条半径 | A radius`, t`一条直径 | A diameter`),
        nudge: t`看看它的两端各在哪里。 | See where each of its ends is.`,
        pointer: lit(t`它到圆心就停了，还是穿了过去？ | Does it stop at the centre, or pass through?`, 'radius'),
      },
      {
        ask: t`${sought}是多少厘米？ | So how long is the ${sought}?`,
        sum,
        nudge: t`同一个圆里，直径和半径有什么关系？ | How are a circle's diameter and radius related?`,
        pointer: t`圆心把直径分成了两条半径。 | The centre splits a diameter into two radii.`,
      },
    ],
    explanation: t`同一个圆里，直径是半径的2倍：${sum} = ${value}（厘米）。 | A diameter is twice the radius: ${sum} = ${value} cm.`,
  };
});

const setCompasses: Writer = ({ random, level }) => {
  const [across, child, thing] = [
    random.int(3, 8) * 2 + level(0, 0, 1),
    random.pick(CHILDREN),
    random.pick([t`杯垫 | coaster`, t`钟面 | clock face`, t`转盘 | spinner`]),
  ];
  return {
    prompt: t`${child}要画一个直径${across}厘米的圆做${thing}。圆规两脚间的距离应是多少厘米？ | ${child} needs a circle ${across} cm across for a ${thing}. How many centimetres apart should the compass points be?`,
    figure: plane(diameterOf(across / 2, `${across} cm`)),
    answer: amount(across / 2, 'cm'),
    traps: [trap(diameterAsRadius, across)],
    steps: [
      {
        ask: t`圆规两脚间的距离，是圆的什么？ | What part of the circle is the gap between the compass points?`,
        answer: choice(
          t`半径 | The radius`,
          trap(
            diameterAsRadius,
            t`直径 | The diameter`,
            t`画圆时，圆规的针尖在哪里？笔尖又在哪里？ | As you draw a circle, where is the compass point? Where is the pencil?`,
          ),
          t`一圈的长 | The distance round it`,
        ),
        nudge: t`画圆时，针尖在哪里，笔尖在哪里？ | Where is the needle as you draw? Where is the pencil?`,
        pointer: lit(t`针尖扎在这一点不动。 | The needle stays on this point.`, 'O'),
      },
      {
        ask: t`两脚该张开多少厘米？ | How wide should they open?`,
        sum: `${across} ÷ 2`,
        nudge: t`半径和直径有什么关系？ | How is the radius related to the diameter?`,
        pointer: lit(t`圆心在这条线段的正中间。 | The centre is halfway along this segment.`, 'radius'),
      },
    ],
    explanation: t`圆规两脚间的距离是半径：${across} ÷ 2 = ${across / 2}（厘米）。 | The compasses are set to the radius: ${across} ÷ 2 = ${across / 2} cm.`,
  };
};

const EMBLEMS = [
  { axes: [0, 90], items: [disc([-1, 0], 1), disc([1, 0], 1)] },
  { axes: [0], items: [disc([-0.7, 0], 1.3), disc([1.3, 0], 0.7)] },
  { axes: [0, 45, 90, 135], items: [shape(regular(4, 2), { tint: 'green' }), disc([0, 0], Math.SQRT2)] },
  { axes: [30, 90, 150], items: [disc([0, 0], 2), shape(regular(3, 2), { tint: 'green' })] },
  {
    axes: [0, 90],
    items: [
      disc([0, 0], 2),
      shape(
        [25, 155, 205, 335].map((angle) => toward(angle, 2)),
        { tint: 'green' },
      ),
    ],
  },
  { axes: [30, 90, 150], items: regular(3, 2 / Math.sqrt(3)).map((centre) => disc(centre, 1)) },
];

const emblemAxes = skill('emblem-axes', ({ random, level }) => {
  const { axes, items } = random.pick(EMBLEMS.slice(0, level(3, 5, 6)));
  return {
    prompt: t`整个图案有几条对称轴？ | How many lines of symmetry does the whole design have?`,
    figure: plane(items),
    answer: axes.length,
    steps: [
      {
        ask: t`单独一个圆，什么样的直线是它的对称轴？ | For a circle alone, which lines are lines of symmetry?`,
        answer: choice(
          t`经过圆心的都是 | Any line through its centre`,
          t`只有横的和竖的 | Only the level and upright ones`,
          t`穿过圆的都是 | Any line that crosses it`,
        ),
        nudge: t`想象把圆纸片对折。 | Imagine folding a paper circle in half.`,
        pointer: lit(
          t`换个方向再折，折痕总会经过哪里？ | Fold it another way. Where does the crease always pass?`,
          'circle',
        ),
      },
      {
        ask: t`能让整个图案两边重合的有几条？ | How many such lines fold the whole design onto itself?`,
        writes: t`${axes.length}条对称轴 | ${axes.length} line(s) of symmetry`,
        nudge: t`图案里的每个部分都要重合。 | Every part of the design must match.`,
        pointer: t`横着、竖着、斜着，都试着折折看。 | Try folding across, down and on the slant.`,
      },
    ],
    solvedFigure: plane(
      items,
      axes.map((angle) => foldLine(toward(angle, -2.5), toward(angle, 2.5))),
    ),
    explanation: t`圆有无数条对称轴，但能让整个图案重合的只有${axes.length}条。 | A circle has endless lines of symmetry, but the whole design has only ${axes.length}.`,
  };
});

const biggestCircle = story('biggest-circle', ({ random, level }) => {
  const [width, child] = [random.int(4, 10) * 2 + level(0, 0, 1), random.pick(CHILDREN)];
  const length = width + random.int(2, 5) * 2;
  return {
    prompt: t`${child}要从这张卡纸上剪一个最大的圆做团扇。圆的半径是多少厘米？ | ${child} cuts the biggest possible circle from this card, for a round fan. What is its radius?`,
    figure: plane(sized(length, width, 'cm')),
    answer: amount(width / 2, 'cm'),
    traps: [
      trap(
        diameterAsRadius,
        width,
        t`用这么长的半径画圆，整个圆有多宽？卡纸放得下吗？ | With that radius, how wide is the whole circle? Does it fit on the card?`,
      ),
    ],
    steps: [
      {
        ask: t`这个圆的直径最大是多少？ | What is the biggest its diameter can be?`,
        answer: amount(width, 'cm'),
        writes: `d = ${width} cm`,
        nudge: t`圆横着量和竖着量一样宽。 | A circle is as tall as it is wide.`,
        pointer: t`圆慢慢变大，先碰到哪两条边？ | As the circle grows, which two edges does it touch first?`,
      },
      {
        ask: t`半径是多少？ | And its radius?`,
        figure: plane(
          sized(length, width, 'cm'),
          disc([length / 2, width / 2], width / 2, { tint: 'green' }),
          dot([length / 2, width / 2]),
        ),
        sum: `${width} ÷ 2`,
        nudge: t`半径是从哪里量到哪里？ | Where does a radius start and end?`,
        pointer: lit(t`圆心在上下两条边的正中间。 | The centre is halfway between the top and bottom edges.`, 'circle'),
      },
    ],
    explanation: t`最大的圆，直径等于卡纸的宽，半径是${width} ÷ 2 = ${width / 2}（厘米）。 | Its diameter is the card's width, so its radius is ${width} ÷ 2 = ${width / 2} cm.`,
  };
});

const beadsIn = (beads: number, radius: number) =>
  range(beads).map((bead) => disc([radius * (2 * bead + 1), radius], radius, { tint: 'green' }));

const nestedCircles: Writer = ({ random, level }) => {
  const [beads, radius] = [level(2, 2, random.int(3, 4)), random.int(3, 7)];
  const across = beads * radius * 2;
  return {
    prompt: t`同样大的小圆正好排满大圆的一条直径。画小圆时，半径要取多少厘米？ | Equal small circles fit exactly along a diameter of the big circle. What is the radius of each?`,
    figure: plane(
      disc([across / 2, radius], across / 2, { name: 'big' }),
      beadsIn(beads, radius),
      span([0, radius - across * 0.57], [across, radius - across * 0.57], `${across} cm`),
    ),
    answer: amount(radius, 'cm'),
    routes: [`${across} ÷ ${beads} ÷ 2`],
    traps: [trap(diameterAsRadius, radius * 2)],
    steps: [
      {
        ask: t`一个小圆的直径是多少？ | What is the diameter of a small circle?`,
        answer: amount(radius * 2, 'cm'),
        sum: `${across} ÷ ${beads}`,
        nudge: t`大圆的直径由几条小直径接成？ | How many small diameters make the big diameter?`,
        pointer: lit(t`这些小圆平分了${across}厘米。 | These circles share the ${across} cm equally.`, 'circle'),
      },
      {
        ask: t`小圆的半径是多少？ | And its radius?`,
        sum: `${radius * 2} ÷ 2`,
        nudge: t`半径只从圆心量到圆上。 | A radius runs only from the centre to the edge.`,
        pointer: t`把小圆的直径平分。 | Halve the small diameter.`,
      },
    ],
    explanation: t`小圆直径是${across} ÷ ${beads} = ${radius * 2}（厘米），半径是${radius}厘米。 | A small diameter is ${across} ÷ ${beads} = ${radius * 2} cm, so the radius is ${radius} cm.`,
  };
};

const mooncakeBox: Writer = ({ random, level }) => {
  const [cakes, radius] = [random.int(3, level(3, 4, 5)), random.int(3, 5) + level(0, 0, 0.5)];
  return {
    prompt: t`半径${radius}厘米的月饼正好排满盒子。盒子里面长多少厘米？ | Mooncakes of radius ${radius} cm just fill this box. How many centimetres long is it inside?`,
    figure: plane(
      shape(oblong(cakes * radius * 2, radius * 2), { tint: 'red', sides: ['?'] }),
      beadsIn(cakes, radius),
      stroke([radius, radius], [radius * 2, radius], { ends: 'ray' }),
    ),
    answer: amount(cakes * radius * 2, 'cm'),
    traps: [
      trap(
        diameterAsRadius,
        cakes * radius,
        t`一块月饼从左到右，只有半径那么宽吗？ | Is a mooncake only as wide as its radius?`,
      ),
    ],
    steps: [
      ACROSS_IS_TWO_RADII,
      {
        ask: t`盒子有多长？ | How long is the box?`,
        sum: `${radius} × 2 × ${cakes}`,
        nudge: t`每块月饼占了多长？ | How much length does each mooncake take?`,
        pointer: lit(t`数数这条边上排了几条直径。 | Count the diameters along this side.`, 'shape.side:0'),
      },
    ],
    explanation: t`盒长是${cakes}条直径：${radius} × 2 × ${cakes} = ${cakes * radius * 2}（厘米）。 | The box is ${cakes} diameters long: ${radius} × 2 × ${cakes} = ${cakes * radius * 2} cm.`,
  };
};

export const circles: MathsPoint = {
  id: 'circles',
  name: t`圆和扇形的认识 | Circles and sectors`,
  grade: 6,
  theme: 'shapesAndMeasuring',
  competencies: ['spatialSense', 'geometricIntuition', 'reasoning'],
  prerequisites: ['compass-lengths'],
  focuses: ['why-round', 'radius-diameter', 'symmetry', 'finding-centre', 'sectors', 'designs'],
  keyTerms: ['圆心', '圆规两脚', '圆心角', '扇形的', '最大的圆', 'compasses', 'sector'],
  bigIdea: t`圆上每一点到圆心的距离都相等。圆心决定圆的位置，半径决定圆的大小。 | Every point of a circle is equally far from its centre. The centre fixes where it is, and the radius how big.`,
  commonQuestions: [
    faq(
      t`一个圆有多少条半径？ | How many radii does a circle have?`,
      '多少条, 几条半径, how many radii',
      t`有无数条，而且都一样长。 | Endlessly many, and they are all the same length.`,
    ),
    faq(
      t`O、r、d各表示什么？ | What do O, r and d stand for?`,
      '表示, 字母, stand for, letter',
      t`O表示圆心，r表示半径，d表示直径。 | O is the centre, r the radius and d the diameter.`,
    ),
  ],
  explainBack: {
    ask: t`你用到了圆的什么特点？ | Which fact about circles did you use?`,
    keyIdeas: [
      keyIdea(
        t`圆心到圆上处处一样远，直径经过圆心，是半径的2倍。 | The centre is equally far from every point of the circle, and a diameter through it is twice the radius.`,
        '圆心, 半径, 直径, 一样远, 相等, centre, radius, diameter, equally',
        t`从圆心到圆上的距离有什么特点？ | What is special about the distance from the centre to the edge?`,
      ),
    ],
    weakReason: t`圆里的线段都一样长。 | All the segments in a circle are the same length.`,
  },
  misconceptions: [anyChordAsDiameter, sectorOffCentre],
  generators: [
    onlyFor(['why-round'], onTheCircle),
    onlyFor(['why-round'], ringToss),
    onlyFor(['why-round'], bumpyWheel),
    onlyFor(['radius-diameter'], radiusAndDiameter),
    onlyFor(['radius-diameter'], story('set-compasses', setCompasses)),
    onlyFor(['radius-diameter', 'symmetry'], findError('check-compasses', setCompasses)),
    onlyFor(['symmetry'], emblemAxes),
    onlyFor(['symmetry'], biggestCircle),
    onlyFor(['finding-centre'], skill('longest-chord', longestChord)),
    onlyFor(['finding-centre'], spinningTop),
    onlyFor(['finding-centre'], findError('check-chord', longestChord)),
    onlyFor(['sectors'], sectorAngle),
    onlyFor(['sectors'], mooncakeSlices),
    onlyFor(['sectors'], drawSector),
    onlyFor(['designs'], skill('nested-circles', nestedCircles)),
    onlyFor(['designs'], story('mooncake-box', mooncakeBox)),
    onlyFor(['designs'], findError('check-design', nestedCircles)),
  ],
};
