import { ghost, leaning, oblong, plane, shape, trapezium, turned } from '@/content/maths/geometry';
import {
  amount,
  CHILDREN,
  choice,
  faq,
  intWhere,
  keyIdea,
  lit,
  oneOf,
  onlyFor,
  skill,
  story,
  t,
  trap,
} from '@/content/maths/kit';
import type { MathsPoint, Misconception } from '@/content/maths/kit';
import { stopsAfterOneStep } from '@/content/maths/misconceptions';
import { crossedTapes, fourthCorner, miscountsParallelPairs, sortQuadrilateral } from './quadrilateral-family';

const pushingChangesSides: Misconception = {
  id: 'pushing-changes-sides',
  name: t`以为拉动后边长变了 | Thinks pushing a frame changes its sides`,
  errorType: 'concept',
  ask: t`拉动的时候，木条有没有变长或变短？ | Does any strip get longer or shorter when you push?`,
  habit: t`以为形状变了，边的长短也变了；拉动木框只改变角的大小。 | A new shape is thought to mean new lengths. Pushing a frame changes only its angles.`,
};

const basesByPosition: Misconception = {
  id: 'bases-by-position',
  name: t`按上下位置认底 | Finds the bases by position`,
  errorType: 'concept',
  ask: t`把图转一转，哪两条边永远不会相交？ | Turn the picture. Which two sides would never meet?`,
  habit: t`以为在上面、下面的边就是底；梯形互相平行的一组对边才是底。 | The top and bottom sides are taken as the bases. A trapezium's bases are its parallel sides.`,
};

const otherTwoSides = skill('other-two-sides', ({ random, level }) => {
  const [side, extra, asksTop] = [random.int(4, level(6, 9, 14)), random.int(2, 6), random.chance()];
  const [base, sought] = [side + extra, asksTop ? 'CD' : 'AD'];
  const [facing, length] = asksTop ? ['AB', base] : ['BC', side];
  return {
    prompt: t`ABCD是平行四边形。${sought}长多少厘米？ | ABCD is a parallelogram. How many centimetres long is ${sought}?`,
    figure: plane(
      shape(leaning(base, side, random.pick([55, 65, 120])), { corners: 'ABCD', sides: [`${base} cm`, `${side} cm`] }),
    ),
    answer: amount(length, 'cm'),
    steps: [
      {
        ask: t`哪条边和${sought}互相平行？ | Which side is parallel to ${sought}?`,
        answer: oneOf(['AB', 'BC', asksTop ? 'AD' : 'CD'], facing),
        writes: t`${sought}的对边是${facing} | ${sought} is opposite ${facing}`,
        nudge: t`平行的两条边不会碰到一起。 | Parallel sides never touch.`,
        pointer: lit(t`找和这条边面对面的。 | Find the side that faces this one.`, `shape.side:${asksTop ? 2 : 3}`),
      },
      {
        ask: t`${sought}有多长？ | How long is ${sought}?`,
        writes: `${sought} = ${length} cm`,
        nudge: t`平行四边形的对边，长度有什么关系？ | How do a parallelogram's opposite sides compare?`,
        pointer: lit(t`想象把这条边平着推过去。 | Imagine sliding this side across.`, `shape.side:${asksTop ? 0 : 1}`),
      },
    ],
    explanation: t`平行四边形的对边平行且相等，${sought}和${facing}一样，是${length}厘米。 | Opposite sides are parallel and equal, so ${sought} matches ${facing}: ${length} cm.`,
  };
});

const pushedFrame = story('pushed-frame', ({ random, level }) => {
  const [width, extra, child] = [
    random.int(level(8, 10, 14), level(10, 15, 20)),
    random.int(4, 10),
    random.pick(CHILDREN),
  ];
  const length = width + extra;
  return {
    prompt: t`${child}把长${length}厘米、宽${width}厘米的长方形木框拉成了平行四边形。给它的四条边贴上彩带，要多少厘米？ | ${child} pushes a rectangular frame, ${length} cm by ${width} cm, into a parallelogram. How many centimetres of ribbon will cover its four sides?`,
    figure: plane(
      ghost(oblong(length, width), { sides: [`${length} cm`, '', '', `${width} cm`] }),
      shape(leaning(length, width, 55)),
    ),
    answer: amount((length + width) * 2, 'cm'),
    traps: [trap(stopsAfterOneStep, length + width)],
    steps: [
      {
        ask: t`拉动以后，什么变了？ | What changes when the frame is pushed?`,
        answer: choice(
          t`角的大小 | The angles`,
          trap(pushingChangesSides, t`边的长短 | The lengths of the sides`),
          t`对边不再平行 | Opposite sides stop being parallel`,
        ),
        writes: t`角变了，边长不变 | New angles, same sides`,
        nudge: t`还是原来的四根木条吗？ | Are they still the same four strips?`,
        pointer: lit(t`比一比拉动前后的这个地方。 | Compare this corner before and after.`, 'shape.angle:0'),
      },
      {
        ask: t`四条边一共多长？ | How long are the four sides together?`,
        sum: `(${length} + ${width}) × 2`,
        nudge: t`哪些边是一样长的？ | Which sides are equal?`,
        pointer: lit(
          t`这样的长边和短边各有两条。 | There are two of each of these sides.`,
          'shape.side:0',
          'shape.side:1',
        ),
      },
    ],
    explanation: t`平行四边形容易变形，但边长不变：(${length} + ${width}) × 2 = ${(length + width) * 2}（厘米）。 | The frame changes shape, but its sides stay the same: (${length} + ${width}) × 2 = ${(length + width) * 2} cm.`,
  };
});

const findBases = skill('find-bases', ({ random, level }) => {
  const [rise, run, slant] = random.pick([
    [4, 3, 5],
    [3, 4, 5],
    [8, 6, 10],
    [6, 8, 10],
  ] as const);
  const top = intWhere(
    random,
    slant / 5 + 1,
    slant + 2,
    (side) => ![side, side + run].some((base) => base === rise || base === slant),
  );
  const bottom = top + run;
  return {
    prompt: t`这个梯形的上底与下底的和是多少厘米？（单位：厘米） | The lengths are in centimetres. What is the sum of this trapezium's two bases?`,
    figure: plane(
      shape(turned(trapezium(bottom, top, rise, 0), random.pick(level([0], [180, 90], [90, 270]))), {
        sides: [bottom, slant, top, rise].map(String),
      }),
    ),
    answer: amount(top + bottom, 'cm'),
    traps: [trap(basesByPosition, rise + slant)],
    steps: [
      {
        ask: t`梯形的哪两条边叫作底？ | Which sides of a trapezium are its bases?`,
        answer: choice(
          t`互相平行的两条 | The parallel pair`,
          trap(basesByPosition, t`画在上面和下面的 | Those drawn at the top and bottom`),
          t`最长的两条 | The longest two`,
        ),
        nudge: t`把梯形转个方向，底不会变。 | Turning a trapezium does not change its bases.`,
        pointer: lit(
          t`这两条边有什么特别的关系？ | What is special about these two sides?`,
          'shape.side:0',
          'shape.side:2',
        ),
      },
      {
        ask: t`这两条底加起来是多少？ | What do the two bases add up to?`,
        sum: `${top} + ${bottom}`,
        nudge: t`另外两条边是腰，不要算进去。 | Leave out the other two sides.`,
        pointer: lit(t`读出这两条边上的数。 | Read the numbers on these two sides.`, 'shape.side:0', 'shape.side:2'),
      },
    ],
    explanation: t`互相平行的两条边是底，${top} + ${bottom} = ${top + bottom}（厘米）。 | The parallel sides are the bases: ${top} + ${bottom} = ${top + bottom} cm.`,
  };
});

const lampshade = story('lampshade', ({ random, level }) => {
  const [top, overhang, child] = [random.int(8, level(10, 14, 18)), random.int(3, 5), random.pick(CHILDREN)];
  const bottom = top + 2 * overhang;
  const leg = intWhere(random, 9, 16, (length) => length !== top && length !== bottom);
  const wire = top + bottom + 2 * leg;
  return {
    prompt: t`${child}做花灯，用${wire}厘米铁丝正好围成这个等腰梯形。一条腰长多少厘米？ | For a lantern, ${child} bends ${wire} cm of wire into this isosceles trapezium. How long is each sloping side?`,
    figure: plane(
      shape(trapezium(bottom, top, Math.sqrt(leg ** 2 - overhang ** 2)), {
        tint: 'red',
        sides: [`${bottom} cm`, '?', `${top} cm`],
      }),
    ),
    answer: amount(leg, 'cm'),
    routes: [`(${wire} - ${top} - ${bottom}) ÷ 2`],
    traps: [trap(stopsAfterOneStep, leg * 2)],
    steps: [
      {
        ask: t`两条腰一共用了多少铁丝？ | How much wire goes into the two sloping sides?`,
        answer: amount(leg * 2, 'cm'),
        sum: `${wire} - ${top} - ${bottom}`,
        nudge: t`铁丝围成了哪四条边？ | Which four sides does the wire make?`,
        pointer: lit(
          t`从总长里去掉上底和下底。 | Take both bases from the whole length.`,
          'shape.side:0',
          'shape.side:2',
        ),
      },
      {
        ask: t`一条腰有多长？ | How long is each of them?`,
        sum: `${leg * 2} ÷ 2`,
        nudge: t`“等腰”告诉了你什么？ | What does "isosceles" tell you?`,
        pointer: lit(t`这两条边一样长。 | These sides are the same length.`, 'shape.side:1', 'shape.side:3'),
      },
    ],
    explanation: t`去掉两条底还剩${leg * 2}厘米。两腰相等，每条是${leg}厘米。 | Without the bases, ${leg * 2} cm is left. The sloping sides are equal, so each is ${leg} cm.`,
  };
});

export const parallelogramsAndTrapeziums: MathsPoint = {
  id: 'parallelograms-and-trapeziums',
  name: t`平行四边形和梯形 | Parallelograms and trapeziums`,
  grade: 4,
  theme: 'shapesAndMeasuring',
  competencies: ['spatialSense', 'reasoning'],
  prerequisites: ['parallel-and-perpendicular'],
  focuses: ['parallelogram', 'trapezium', 'family'],
  keyTerms: ['组对边', '等腰梯形', '直角梯形', '容易变形', 'isosceles trapezium'],
  bigIdea: t`两组对边分别平行的四边形是平行四边形；只有一组对边平行的是梯形。 | A parallelogram has two pairs of parallel sides. A trapezium has just one pair.`,
  commonQuestions: [
    faq(
      t`长方形也是平行四边形吗？ | Is a rectangle a parallelogram too?`,
      '长方形, 正方形, rectangle, square',
      t`是的。它的两组对边分别平行，只是四个角正好都是直角。 | Yes. Both pairs of its sides are parallel, and its corners just happen to be right angles.`,
    ),
    faq(
      t`什么是梯形的腰？ | What are the legs of a trapezium?`,
      '腰, legs, sloping',
      t`就是不平行的那两条边。两腰相等的叫等腰梯形。 | They are the two sides that are not parallel. When they are equal, the trapezium is isosceles.`,
    ),
  ],
  explainBack: {
    ask: t`你用到了这种图形的什么特点？ | Which fact about the shape did you use?`,
    keyIdeas: [
      keyIdea(
        t`我看哪些对边互相平行，哪些边相等。 | I looked at which sides are parallel, and which are equal.`,
        '平行, 相等, 一样长, 不变, parallel, equal, same',
        t`它的对边有什么关系？ | How are its opposite sides related?`,
      ),
    ],
    weakReason: t`斜着的图形都是平行四边形。 | Any shape that leans is a parallelogram.`,
  },
  misconceptions: [pushingChangesSides, basesByPosition, miscountsParallelPairs],
  generators: [
    onlyFor(['parallelogram'], otherTwoSides),
    onlyFor(['parallelogram'], pushedFrame),
    onlyFor(['trapezium'], findBases),
    onlyFor(['trapezium'], lampshade),
    onlyFor(['family'], sortQuadrilateral),
    onlyFor(['family'], crossedTapes),
    fourthCorner,
  ],
};
