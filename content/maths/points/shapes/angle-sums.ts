import { meaningOfStep } from '@/content/maths/frames';
import {
  adding,
  diagonalsOf,
  dot,
  moved,
  plane,
  regular,
  scaled,
  shape,
  stroke,
  triangleWith,
  turned,
} from '@/content/maths/geometry';
import {
  amount,
  CHILDREN,
  choice,
  faq,
  intWhere,
  keyIdea,
  lit,
  newType,
  nth,
  onlyFor,
  pairWhere,
  skill,
  story,
  t,
  trap,
  whether,
} from '@/content/maths/kit';
import type { MathsPoint, Misconception, StepSketch } from '@/content/maths/kit';
import { stopsAfterOneStep } from '@/content/maths/misconceptions';
import type { Point } from '@/shared/figures';
import type { PlaneFigure } from '@/shared/figures/plane';

const wrongAngleSum: Misconception = {
  id: 'wrong-angle-sum',
  name: t`内角和用错 | Uses the wrong angle sum`,
  errorType: 'concept',
  ask: t`把这个图形的角都撕下来拼在一起，会拼成什么样？ | Tear off the corners and put them together. What would they make?`,
  habit: t`记混了内角和，或以为图形越大内角和越大；它只和边数有关。 | The angle sum is mixed up, or thought to grow with size. It depends only on the number of sides.`,
};

const THREE_CORNERS: StepSketch = {
  ask: t`三角形的三个内角合起来是多少度？ | What do the three angles of a triangle add up to?`,
  answer: amount(180, 'degree'),
  writes: t`三角形内角和是180° | A triangle's angles make 180°`,
  traps: [trap(wrongAngleSum, 360)],
  nudge: t`想想把三个角撕下来拼一拼的实验。 | Think of tearing off the corners and fitting them together.`,
  pointer: t`用三角尺试试：30°、60°和90°。 | Try a set square: 30°, 60° and 90°.`,
};

const thirdAngle = skill('third-angle', ({ random, level }) => {
  const step = level(10, 5, 1);
  const [a, b] = pairWhere(
    random,
    [35, 80],
    [35, 70],
    (x, y) => x % step === 0 && y % step === 0 && x + y <= 135 && ![x, y].includes(180 - x - y),
  );
  return {
    prompt: t`三角形中标着“?”的角是多少度？ | How many degrees is the angle marked "?"`,
    figure: plane(shape(triangleWith(a, b), { angles: [`${a}°`, `${b}°`, '?'] })),
    answer: amount(180 - a - b, 'degree'),
    routes: [`180 - ${a} - ${b}`, `180 - (${a} + ${b})`],
    traps: [trap(wrongAngleSum, 360 - a - b), trap(stopsAfterOneStep, a + b), trap(stopsAfterOneStep, 180 - a)],
    steps: [
      THREE_CORNERS,
      {
        ask: t`第三个角是多少度？ | How many degrees are left for the third angle?`,
        sum: `180 - ${a} - ${b}`,
        nudge: t`已知的两个角一共占了多少？ | How much do the two known angles use?`,
        pointer: lit(
          t`从内角和里去掉这两个角。 | Take both of these from the total.`,
          'shape.angle:0',
          'shape.angle:1',
        ),
        simpler: { ask: t`${a}°和${b}°合起来是多少度？ | What do ${a}° and ${b}° make together?`, answer: a + b },
      },
    ],
    explanation: t`内角和是180°，180 - ${a} - ${b} = ${180 - a - b}，所以是${180 - a - b}°。 | The angles make 180°, and 180 - ${a} - ${b} = ${180 - a - b}, so it is ${180 - a - b}°.`,
  };
});

const kite = story('kite', ({ random, level }) => {
  const [base, child] = [
    intWhere(random, 35, 68, (angle) => angle % level(5, 5, 1) === 0 && angle !== 60 && angle !== 45),
    random.pick(CHILDREN),
  ];
  const top = 180 - 2 * base;
  return {
    prompt: t`${child}的风筝是等腰三角形，顶角是${top}°。它的一个底角是多少度？ | ${child}'s kite is an isosceles triangle with ${top}° between its equal sides. How many degrees is each base angle?`,
    figure: plane(shape(triangleWith(base, base), { tint: 'green', angles: ['?', ' ', `${top}°`] })),
    answer: amount(base, 'degree'),
    routes: [`(180 - ${top}) ÷ 2`],
    traps: [trap(stopsAfterOneStep, base * 2), trap(wrongAngleSum, base + 90)],
    steps: [
      {
        ask: t`两个底角一共是多少度？ | What do the two base angles make together?`,
        answer: amount(base * 2, 'degree'),
        sum: `180 - ${top}`,
        nudge: t`三个角合起来是多少度？ | What do all three angles make?`,
        pointer: lit(t`从内角和里去掉顶角。 | Take the top angle from the total.`, 'shape.angle:2'),
      },
      {
        ask: t`一个底角是多少度？ | How big is each?`,
        sum: `${base * 2} ÷ 2`,
        nudge: t`把风筝左右对折，两个底角会怎样？ | Fold the kite down the middle. What do the base angles do?`,
        pointer: lit(t`这两个角一样大。 | These angles are equal.`, 'shape.angle:0', 'shape.angle:1'),
      },
    ],
    explanation: t`两个底角相等，(180 - ${top}) ÷ 2 = ${base}，每个是${base}°。 | The base angles are equal, and (180 - ${top}) ÷ 2 = ${base}, so each is ${base}°.`,
  };
});

const cutInTwo = newType('guessAndTest', 'cut-in-two', ({ random }) => {
  const left = random.pick([40, 50, 55, 60]);
  const top = nth(triangleWith(left, 45), 2);
  return {
    prompt: t`把大三角形剪成两个小三角形。猜一猜，绿色三角形的内角和是多少度？ | A big triangle is cut into two small ones. Make a guess: what do the angles of the green triangle add up to?`,
    figure: plane(
      shape([[0, 0], [top[0], 0], top], { angles: [`${left}°`, 'right', `${90 - left}°`] }),
      shape(moved([[top[0], 0], [6, 0], top], [0.5, 0]), { tint: 'green', name: 'green' }),
    ),
    answer: amount(180, 'degree'),
    traps: [trap(wrongAngleSum, 90)],
    steps: [
      {
        ask: t`把蓝色三角形的三个角加一加。和原来大三角形的内角和比，怎么样？ | Add up the blue triangle's angles. How does that compare with the big triangle's total?`,
        answer: choice(
          t`一样多 | It is the same`,
          trap(wrongAngleSum, t`只有一半 | It is half`),
          t`更多了 | It is more`,
        ),
        nudge: t`剪开的地方，出现了新的角。 | The cut makes new angles.`,
        pointer: lit(t`别漏掉这个直角。 | Do not miss this right angle.`, 'shape.angle:1'),
      },
      {
        ask: t`绿色三角形的内角和呢？ | And the green triangle's total?`,
        writes: t`不论大小，都是180° | Big or small, it is 180°`,
        nudge: t`内角和跟三角形的大小有关吗？ | Does the total depend on a triangle's size?`,
        pointer: lit(t`它也是一个完整的三角形。 | It is a whole triangle too.`, 'green'),
      },
    ],
    explanation: t`剪开处多出了两个直角。不论大小，每个三角形的内角和都是180°。 | The cut adds two right angles. Big or small, every triangle's angles make 180°.`,
  };
});

function splitting(outline: Point[], figure: PlaneFigure): StepSketch[] {
  const triangles = outline.length - 2;
  return [
    {
      ask: t`从一个顶点连线，它被分成了几个三角形？ | Lines from one corner split it into how many triangles?`,
      figure: adding(figure, diagonalsOf(outline)),
      answer: triangles,
      writes: t`分成${triangles}个三角形 | ${triangles} triangles`,
      nudge: t`把新图形变成学过的图形。 | Turn the new shape into shapes you know.`,
      pointer: lit(t`数虚线分出的块数。 | Count the pieces between the dashed lines.`, 'cuts'),
    },
    {
      ask: t`它的内角和是多少度？ | What do all its angles add up to?`,
      answer: amount(triangles * 180, 'degree'),
      sum: `180 × ${triangles}`,
      traps: [trap(wrongAngleSum, outline.length * 180)],
      nudge: t`这些三角形的角，正好拼成它所有的内角。 | The triangles' angles make up exactly its own angles.`,
      pointer: t`每个三角形的内角和是多少？有${triangles}个。 | What does each triangle bring? There are ${triangles}.`,
    },
  ];
}

const polygonSum = skill('polygon-sum', ({ random, level }) => {
  const sides = random.int(level(4, 5, 6), level(5, 6, 8));
  const outline = scaled(turned(regular(sides), random.int(0, 3) * 20), 1.5, 1);
  return {
    prompt: t`这个多边形的内角和是多少度？ | What do the angles inside this polygon add up to?`,
    figure: plane(shape(outline)),
    answer: amount((sides - 2) * 180, 'degree'),
    routes: [`180 × (${sides} - 2)`],
    traps: [trap(wrongAngleSum, sides * 180)],
    steps: splitting(outline, plane(shape(outline))),
    explanation: t`它有${sides}条边，能分成${sides - 2}个三角形，内角和是${sides - 2}个180°，即${(sides - 2) * 180}°。 | Its ${sides} sides give ${sides - 2} triangles of 180° each, which makes ${(sides - 2) * 180}°.`,
  };
});

const pavilionWindow = story('pavilion-window', ({ random, level }) => {
  const [sides, child] = [random.pick(level([6, 5], [5, 6], [5, 8])), random.pick(CHILDREN)];
  const [sum, outline] = [(sides - 2) * 180, regular(sides)];
  const figure = plane(shape(outline, { tint: 'green', angles: ['', '?'] }));
  return {
    prompt: t`${child}在苏州园林看到一扇花窗，它的${sides}个角都相等。每个角是多少度？ | In a Suzhou garden, ${child} sees a window with ${sides} equal angles. How many degrees is each?`,
    figure,
    answer: amount(sum / sides, 'degree'),
    routes: [`180 × (${sides} - 2) ÷ ${sides}`],
    traps: [trap(stopsAfterOneStep, sum), trap(wrongAngleSum, 360 / sides)],
    steps: [
      ...splitting(outline, figure),
      {
        ask: t`每个角是多少度？ | How big is each angle?`,
        sum: `${sum} ÷ ${sides}`,
        nudge: t`这些角都一样大。 | The angles are all equal.`,
        pointer: lit(t`把内角和平均分给${sides}个角。 | Share the total among the ${sides} corners.`, 'shape.angle:1'),
      },
    ],
    explanation: t`内角和是${sum}°，平均分成${sides}份，每个角是${sum / sides}°。 | The angles make ${sum}°. Shared among ${sides}, each is ${sum / sides}°.`,
  };
});

const fromTheMiddle = meaningOfStep('from-the-middle', ({ random }) => {
  const sides = random.int(5, 8);
  return {
    scene: t`有人这样分图形，用180° × ${sides} - 360°求内角和。 | Someone splits the shape like this, and finds its angle sum as 180° × ${sides} - 360°.`,
    subject: '360°',
    figure: plane(
      shape(regular(sides)),
      regular(sides).map((corner) => stroke([0, 0], corner, { dashed: true })),
      dot([0, 0], '', { name: 'middle' }),
    ),
    right: t`中间多算的一个周角 | The extra full turn in the middle`,
    wrong: [
      trap(
        wrongAngleSum,
        t`这个多边形的内角和 | The polygon's own angle sum`,
        t`算式要把360°减掉。图里哪些角不是多边形的内角？ | The 360° is taken away. Which angles in the picture are not angles of the polygon?`,
      ),
      t`一个三角形的内角和 | The angle sum of a triangle`,
    ],
    steps: [
      {
        ask: t`这些三角形的角，全都在多边形的顶点上吗？ | Do all the triangles' angles lie at the polygon's corners?`,
        answer: whether(false, t`全都在 | All of them`, t`有些不在 | Some do not`),
        nudge: t`每个三角形有三个角，挨个找一找。 | Find all three angles of a triangle.`,
        pointer: lit(t`看看这个点的周围。 | Look round this point.`, 'middle'),
      },
    ],
    pointer: lit(
      t`围着这个点的角，是多边形的内角吗？ | Are the angles round this point angles of the polygon?`,
      'middle',
    ),
    explanation: t`中间的角拼成一个周角，不是多边形的内角，要减去。内角和是${(sides - 2) * 180}°。 | The middle angles make a full turn that is no part of the polygon's angles. Taking it off leaves ${(sides - 2) * 180}°.`,
  };
});

export const angleSums: MathsPoint = {
  id: 'angle-sums',
  name: t`内角和 | Angle sums`,
  grade: 4,
  theme: 'shapesAndMeasuring',
  competencies: ['reasoning', 'geometricIntuition'],
  prerequisites: ['measuring-angles'],
  focuses: ['triangle', 'polygons'],
  keyTerms: [
    '内角和',
    '底角',
    '顶角',
    '第三个角',
    '三角形…内角',
    '三角形…°',
    '三角形…多少度',
    '三角形…另一个…角',
    '等腰三角形…°',
    'angle sum',
  ],
  bigIdea: t`三角形的三个内角总能拼成一个平角。多边形可以分成三角形来想。 | A triangle's three angles always fit together into a straight angle. Any polygon can be split into triangles.`,
  commonQuestions: [
    faq(
      t`什么是内角？ | What is an interior angle?`,
      '什么是内角, interior',
      t`图形里面，相邻两条边夹成的角。 | It is the angle inside a shape where two sides meet.`,
    ),
    faq(
      t`大三角形的内角和更大吗？ | Does a bigger triangle have a bigger total?`,
      '更大, 大三角形, bigger',
      t`不会。放大只让边变长，角的大小不变。 | No. Enlarging makes the sides longer, but leaves the angles alone.`,
    ),
  ],
  explainBack: {
    ask: t`不用量角器，你是怎么算出来的？ | How did you find it without a protractor?`,
    keyIdeas: [
      keyIdea(
        t`每个三角形的内角和都是180°，我从这里算起。 | Every triangle's angles make 180°, so I started from that.`,
        '180, 内角和, 一百八, 平角, triangle',
        t`一个三角形的角合起来是多少？ | What do a triangle's angles make?`,
      ),
    ],
    weakReason: t`图形越大，内角和就越大。 | A bigger shape has a bigger angle sum.`,
  },
  misconceptions: [wrongAngleSum],
  generators: [
    onlyFor(['triangle'], thirdAngle),
    onlyFor(['triangle'], kite),
    onlyFor(['triangle'], cutInTwo),
    onlyFor(['polygons'], polygonSum),
    onlyFor(['polygons'], pavilionWindow),
    onlyFor(['polygons'], fromTheMiddle),
  ],
};
