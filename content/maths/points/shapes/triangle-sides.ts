import { explainFigure } from '@/content/maths/frames';
import { BRIGHT_TINTS, plane, stroke, toward } from '@/content/maths/geometry';
import {
  amount,
  CHILDREN,
  faq,
  keyIdea,
  lit,
  nth,
  onlyFor,
  signBetween,
  skill,
  story,
  t,
  trap,
  whether,
} from '@/content/maths/kit';
import type { MathsPoint, Misconception } from '@/content/maths/kit';
import { arcsCross, buriedBox, swapsArcCentres } from './constructing-triangles';
import { anyBarMakesRigid, braceTheGate, facingSide, truss } from './rigid-triangles';

const equalSumMakesTriangle: Misconception = {
  id: 'equal-sum-makes-triangle',
  name: t`两边之和没超过第三边也围 | Accepts sides that cannot reach`,
  errorType: 'concept',
  ask: t`把两根短的接成一条，放在最长的上面。还拱得起来吗？ | Lay the two short sticks end to end on the long one. Is there any spare length to lift?`,
  habit: t`以为任意三根小棒都能围成三角形；较短两边的和必须大于第三边，相等也不行。 | Any three sticks are thought to work. The two shorter must add up to more than the third, and equal is not enough.`,
};

const sticks = (lengths: number[]) =>
  plane(
    lengths.map((length, index) =>
      stroke([0, -index * Math.max(...lengths) * 0.2], [length, -index * Math.max(...lengths) * 0.2], {
        ends: 'segment',
        label: `${length} cm`,
        tint: nth(BRIGHT_TINTS, index),
        name: `stick${index}`,
      }),
    ),
  );

const willTheyMeet = skill('will-they-meet', ({ random, level }) => {
  const [a, b] = [random.int(3, level(5, 7, 9)), random.int(4, level(6, 9, 12))];
  const longest = a + b + random.pick(level([-2, 2], [-2, -1, 0, 1], [-1, -1, 0]));
  const [works, lengths] = [a + b > longest, random.shuffle([a, b, longest])];
  return {
    prompt: t`这三根小棒首尾相接，能围成三角形吗？ | Can these three sticks make a triangle, end to end?`,
    figure: sticks(lengths),
    answer: whether(works, t`围得成 | Yes`, t`围不成 | No`),
    traps: [trap(equalSumMakesTriangle, t`围得成 | Yes`)],
    steps: [
      {
        ask: t`较短的两根接起来有多长？ | How long are the two shorter sticks together?`,
        answer: amount(a + b, 'cm'),
        sum: `${a} + ${b}`,
        nudge: t`先把最长的一根放在下面当底。 | Lay the longest stick down as the base.`,
        pointer: lit(
          t`除了这一根，把另外两根加起来。 | Leave this stick out, and add the others.`,
          `stick${lengths.indexOf(longest)}`,
        ),
      },
      {
        ask: t`和最长的一根比，能围成三角形吗？ | Compare that with the longest. Can they make a triangle?`,
        writes: `${a} + ${b} ${signBetween(a + b, longest)} ${longest}`,
        nudge: t`两根短的要在底的上方碰头。 | The short sticks have to meet above the base.`,
        pointer: t`${a + b}比${longest}多出一些了吗？ | Is ${a + b} any more than ${longest}?`,
      },
    ],
    explanation: works
      ? t`较短两根的和${a + b}厘米大于${longest}厘米，能围成三角形。 | The shorter two make ${a + b} cm, which is more than ${longest} cm, so they form a triangle.`
      : t`较短两根的和是${a + b}厘米，没有超过${longest}厘米，拱不起来，围不成。 | The shorter two make ${a + b} cm, which is no more than ${longest} cm. They cannot meet above it.`,
  };
});

const thirdCane = story('third-cane', ({ random, level }) => {
  const [short, extra, child, wantsLongest] = [
    random.int(level(10, 12, 15), 20),
    random.int(4, 12),
    random.pick(CHILDREN),
    level(true, random.chance(), false),
  ];
  const long = short + extra;
  const [bound, sum] = wantsLongest ? [long + short, `${long} + ${short}`] : [extra, `${long} - ${short}`];
  const [third, extreme] = wantsLongest ? [bound - 1, t`最长 | longest`] : [bound + 1, t`最短 | shortest`];
  return {
    prompt: t`${child}用三根竹条扎三角形风筝，已经有这两根。第三根是整厘米数，${extreme}可以是多少厘米？ | ${child} has these two canes for a triangular kite. The third is a whole number of centimetres. What is the ${extreme} it can be?`,
    figure: sticks([long, short]),
    answer: amount(third, 'cm'),
    traps: [trap(equalSumMakesTriangle, bound)],
    steps: [
      {
        ask: t`第三根${wantsLongest ? '长' : '短'}到多少厘米时，三根正好压成一条直线？ | As the third cane gets ${wantsLongest ? 'longer' : 'shorter'}, at what length do all three lie flat in a line?`,
        answer: amount(bound, 'cm'),
        sum,
        nudge: wantsLongest
          ? t`想象把这两根越张越开。 | Imagine opening the two canes wider and wider.`
          : t`想象把这两根越合越拢。 | Imagine closing the two canes together.`,
        pointer: lit(
          wantsLongest
            ? t`完全张开时，两头相距多远？ | Fully open, how far apart are their ends?`
            : t`叠在一起时，两头相差多少？ | Fully closed, how far apart are their ends?`,
          'stick0',
          'stick1',
        ),
      },
      {
        ask: t`要能围成三角形，第三根${extreme}是多少？ | So what is the ${extreme} that still makes a triangle?`,
        writes: t`${extreme}${third}厘米 | The ${extreme} is ${third} cm`,
        nudge: t`压成直线，就不是三角形了。 | A flat line is no triangle.`,
        pointer: t`找比${bound}${wantsLongest ? '小' : '大'}一点的整数。 | Find the whole number just ${wantsLongest ? 'below' : 'above'} ${bound}.`,
      },
    ],
    explanation: t`任意两边的和要大于第三边，所以第三根要比${bound}厘米${wantsLongest ? '短' : '长'}，${extreme}是${third}厘米。 | Any two sides must add up to more than the third, so it must be ${wantsLongest ? 'under' : 'over'} ${bound} cm: ${third} cm.`,
  };
});

const arcsMiss = explainFigure('arcs-miss', ({ random }) => {
  const [a, b] = [random.int(2, 3), random.int(4, 5)];
  const base = a + b + random.int(1, 2);
  return {
    scene: t`把${a}厘米和${b}厘米的小棒接在${base}厘米的小棒两端，怎么转也碰不到一起。 | Sticks of ${a} cm and ${b} cm are hinged to the ends of a stick of ${base} cm. However they swing, they never meet.`,
    figure: plane(
      stroke([0, 0], [base, 0], { label: `${base} cm`, ends: 'segment' }),
      stroke([0, 0], toward(50, a), { tint: 'blue', name: 'short' }),
      stroke([base, 0], toward(140, b, [base, 0]), { tint: 'green', name: 'short' }),
      { circle: [0, 0], radius: a, arc: [0, 70], dashed: true },
      { circle: [base, 0], radius: b, arc: [125, 180], dashed: true },
    ),
    right: t`两根短的合起来还不够长 | The short sticks together are too short`,
    wrong: [
      trap(equalSumMakesTriangle, t`还没有转到合适的角度 | They have not been swung far enough`),
      t`三根小棒必须一样长 | All three sticks must be equal`,
    ],
    steps: [
      {
        ask: t`把两根都放平，中间还空着几厘米？ | Lay both flat. How big is the gap between them?`,
        answer: amount(base - a - b, 'cm'),
        sum: `${base} - ${a} - ${b}`,
        nudge: t`放平的时候，它们靠得最近。 | They are closest when they lie flat.`,
        pointer: lit(t`从底的长度里去掉这两根。 | Take both of these from the base.`, 'short'),
      },
    ],
    pointer: t`靠得最近时都有空隙，抬起来会怎样？ | There is a gap even at their closest. What happens as they rise?`,
    explanation: t`${a} + ${b} < ${base}。三角形任意两边的和必须大于第三边。 | ${a} + ${b} < ${base}. Any two sides of a triangle must add up to more than the third.`,
  };
});

export const triangleSides: MathsPoint = {
  id: 'triangle-sides',
  name: t`三角形的特性和三边关系 | The sides of a triangle`,
  grade: 4,
  theme: 'shapesAndMeasuring',
  competencies: ['reasoning', 'geometricIntuition'],
  prerequisites: ['lines-and-rays'],
  focuses: ['rigid', 'inequality', 'constructing'],
  keyTerms: ['围成三角形', '第三边', '第三条边', '三角形具有', '第三根', '稳定性', 'third side'],
  bigIdea: t`三角形任意两边的和大于第三边。三条边定了，它的形状就定了。 | Any two sides of a triangle add up to more than the third. Fix the three sides, and its shape is fixed.`,
  commonQuestions: [
    faq(
      t`为什么只加较短的两条？ | Why add only the two shorter sides?`,
      '较短, 只加, shorter',
      t`最短的两条加起来都够长，别的搭配就更够了。 | If even the shortest two are long enough, every other pair is too.`,
    ),
    faq(
      t`正好相等为什么不行？ | Why is equal not enough?`,
      '相等, 等于, equal',
      t`那样两根短的只能平躺在长的上面，中间没有围出地方。 | The short sticks would have to lie flat on the long one, with no space inside.`,
    ),
  ],
  explainBack: {
    ask: t`什么样的三条线段才能围成三角形？ | Which three lengths make a triangle?`,
    keyIdeas: [
      keyIdea(
        t`较短两条的和要大于最长的一条。 | The two shorter must add up to more than the longest.`,
        '大于, 的和, 加起来, 超过, more than, add, longer',
        t`两条短的合起来，要和谁比？ | What do you compare the two short sides with?`,
      ),
    ],
    weakReason: t`只要有三条就行。 | Any three will do.`,
  },
  misconceptions: [equalSumMakesTriangle, anyBarMakesRigid, swapsArcCentres],
  generators: [
    onlyFor(['rigid'], facingSide),
    onlyFor(['rigid'], braceTheGate),
    onlyFor(['rigid'], truss),
    onlyFor(['inequality'], willTheyMeet),
    onlyFor(['inequality'], thirdCane),
    onlyFor(['constructing'], arcsCross),
    onlyFor(['constructing'], buriedBox),
    onlyFor(['inequality', 'constructing'], arcsMiss),
  ],
};
