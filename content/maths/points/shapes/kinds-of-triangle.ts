import { findError } from '@/content/maths/frames';
import { moved, oblong, plane, pts, shape, triangleWith, turned } from '@/content/maths/geometry';
import { amount, CHILDREN, faq, keyIdea, lit, nth, oneOf, onlyFor, skill, story, t, trap } from '@/content/maths/kit';
import type { MathsPoint, Misconception, Writer } from '@/content/maths/kit';
import type { Point } from '@/shared/figures';
import type { ExplainBack } from '@/shared/item';

const oneAcuteAngleDecides: Misconception = {
  id: 'one-acute-angle-decides',
  name: t`看到锐角就说锐角三角形 | Judges a triangle by one acute angle`,
  errorType: 'concept',
  ask: t`每个三角形都有锐角。最大的那个角呢？ | Every triangle has some small angles. What about its biggest?`,
  habit: t`只凭一个锐角就下结论；三角形按角分类，要看最大的角。 | One acute angle is taken as proof. A triangle is sorted by its biggest angle.`,
};

const mixesLegAndBase: Misconception = {
  id: 'mixes-leg-and-base',
  name: t`腰和底分不清 | Mixes up the equal sides and the base`,
  errorType: 'concept',
  ask: t`一样长的是哪两条边？ | Which two sides are the same length?`,
  habit: t`算等腰三角形时只算了一条腰，或把底当成了腰。 | Only one of the equal sides is counted, or the base is counted as one of them.`,
};

const BY_ANGLE = [t`锐角三角形 | Acute-angled`, t`直角三角形 | Right-angled`, t`钝角三角形 | Obtuse-angled`];
const ANGLES = [t`锐角 | Acute`, t`直角 | Right`, t`钝角 | Obtuse`];

const rankOf = (degrees: number) => Math.sign(degrees - 90) + 1;

const sortByAngles: Writer = ({ random, level }) => {
  const biggest = random.pick([70, 75, 80, 90, 90, 90, 100, 105, 110]);
  const first = Math.floor((180 - biggest) / 10) * 5 - 5;
  const [angles, kind] = [[first, 180 - biggest - first, biggest], nth(BY_ANGLE, rankOf(biggest))];
  return {
    prompt: t`按角分，这是什么三角形？ | Sorted by its angles, what kind of triangle is this?`,
    figure: plane(
      shape(turned(triangleWith(first, nth(angles, 1)), level(0, 180, random.pick([15, 170]))), {
        angles: angles.map((angle) => `${angle}°`),
      }),
    ),
    answer: oneOf(BY_ANGLE, kind),
    traps: [trap(oneAcuteAngleDecides, nth(BY_ANGLE, 0))],
    steps: [
      {
        ask: t`只看一个角就能判断。该看多少度的那个？ | A single angle settles it. Which should you look at?`,
        answer: amount(biggest, 'degree'),
        writes: t`最大的角是${biggest}° | The biggest angle is ${biggest}°`,
        nudge: t`每个三角形都至少有两个锐角。 | Every triangle has at least two acute angles.`,
        pointer: lit(t`找张口最大的角。 | Find the angle that opens widest.`, 'shape.angle:2'),
      },
      {
        ask: t`它是什么三角形？ | So what kind of triangle is it?`,
        nudge: t`最大的角是哪一类角？ | What kind of angle is the biggest?`,
        pointer: t`把${biggest}°和90°比一比。 | Compare ${biggest}° with 90°.`,
      },
    ],
    explanation: t`最大的角是${biggest}°，是${nth(ANGLES, rankOf(biggest))}，所以它是${kind}。 | Its biggest angle is ${biggest}°, so it is ${kind.en.toLowerCase()}.`,
  };
};

const envelope = story('envelope', ({ random }) => {
  const [child, shown] = [random.pick(CHILDREN), random.pick([40, 50, 60, 90, 90, 115, 125])];
  const [unsure, rank] = [t`还不能确定 | You cannot tell yet`, rankOf(shown)];
  const corner = triangleWith(90 - shown / 2, 90 - shown / 2, shown < 90 ? 2 : 4);
  return {
    prompt: t`${child}把三角形卡片藏进信封，只露出一个角。按角分，它是什么三角形？ | ${child} hides a triangle in an envelope, with just one corner showing. What kind of triangle is it?`,
    figure: plane(
      shape(moved(corner, [shown < 90 ? 3 : 2, 3]), { angles: ['', '', shown === 90 ? 'right' : ' '] }),
      shape(oblong(8, 3), { tint: 'orange', name: 'envelope' }),
    ),
    answer: oneOf([...BY_ANGLE, unsure], rank === 0 ? unsure : nth(BY_ANGLE, rank)),
    traps: [trap(oneAcuteAngleDecides, nth(BY_ANGLE, 0))],
    steps: [
      {
        ask: t`露出来的是什么角？ | What kind of angle is showing?`,
        answer: oneOf(ANGLES, nth(ANGLES, rank)),
        nudge: t`和信封的角比一比。 | Compare it with a corner of the envelope.`,
        pointer: lit(t`看看它张开得有多大。 | See how wide it opens.`, 'shape.angle:2'),
      },
      {
        ask: t`凭这个角，你能得出什么结论？ | What can you tell from that angle?`,
        nudge: t`它一定是三个角里最大的吗？ | Must it be the biggest of the three?`,
        pointer: t`藏着的角里，还可能有直角或钝角吗？ | Could a hidden angle be 90° or more?`,
      },
    ],
    explanation:
      rank === 0
        ? t`每种三角形都有锐角，只看到一个锐角，还不能确定。 | Every kind of triangle has acute angles, so seeing one settles nothing.`
        : t`有一个角是${nth(ANGLES, rank)}，它就是${nth(BY_ANGLE, rank)}。 | One such angle is enough: the triangle is ${nth(BY_ANGLE, rank).en.toLowerCase()}.`,
  };
});

const BY_EQUAL_SIDES: ExplainBack = {
  ask: t`这个三角形的边有什么特点？ | What did you notice about the sides?`,
  keyIdeas: [
    keyIdea(
      t`我看有几条边相等：等腰有两条，等边有三条。 | I looked for equal sides: two in an isosceles triangle, three in an equilateral.`,
      '相等, 一样长, 腰, equal, same',
      t`哪些边一样长？ | Which sides match?`,
    ),
  ],
  weakReason: t`尖尖朝上的就是等腰三角形。 | A triangle that points upwards is isosceles.`,
};

function withSides(base: number, right: number, left: number): Point[] {
  const foot = (base ** 2 + left ** 2 - right ** 2) / (2 * base);
  return pts`0,0 ${base},0 ${foot},${Math.sqrt(left ** 2 - foot ** 2)}`;
}

const BY_SIDES = [
  t`等边三角形 | Equilateral`,
  t`等腰但不等边 | Isosceles but not equilateral`,
  t`不等边三角形 | Scalene`,
];
const MATCHES = [
  t`三条都相等 | All three are equal`,
  t`只有两条相等 | Just two are equal`,
  t`各不相等 | None are equal`,
];

const sortBySides = skill('sort-by-sides', ({ random, level }) => {
  const [side, rank] = [random.int(6, level(8, 10, 12)), random.pick([0, 1, 1, 2])];
  const [base, right] = [rank === 0 ? side : side + random.pick([2, 3]), rank === 2 ? side - 1 : side];
  return {
    prompt: t`按边分，这是什么三角形？（单位：厘米） | The lengths are in centimetres. Sorted by its sides, what kind of triangle is this?`,
    figure: plane(
      shape(turned(withSides(base, right, side), level(0, 180, random.pick([50, 140]))), {
        sides: [base, right, side].map(String),
      }),
    ),
    answer: oneOf(BY_SIDES, nth(BY_SIDES, rank)),
    steps: [
      {
        ask: t`三条边的长度有什么关系？ | How do the three sides compare?`,
        answer: oneOf(MATCHES, nth(MATCHES, rank)),
        nudge: t`不要只凭眼睛，看看边上的数。 | Go by the numbers, not just by eye.`,
        pointer: lit(
          t`先比这两条，再和第三条比。 | Compare these, then the third side.`,
          'shape.side:1',
          'shape.side:2',
        ),
      },
      {
        ask: t`这样的三角形叫什么？ | What is such a triangle called?`,
        nudge: t`名字里藏着边的特点。 | The name tells you about the sides.`,
        pointer: t`和摆放的方向无关，只看有几条边相等。 | Only the number of equal sides matters, not the way it points.`,
      },
    ],
    explanation: t`比一比它的边，${nth(MATCHES, rank)}，所以选“${nth(BY_SIDES, rank)}”。 | Look at the sides. ${nth(MATCHES, rank)}, so it is ${nth(BY_SIDES, rank).en.toLowerCase()}.`,
    explainBack: BY_EQUAL_SIDES,
  };
});

const pennant: Writer = ({ random, level }) => {
  const [base, extra, child] = [random.int(10, level(14, 18, 24)), random.int(3, 9), random.pick(CHILDREN)];
  const leg = base + extra;
  const edge = base + 2 * leg;
  return {
    prompt: t`${child}给等腰三角形小旗镶边，一圈用了${edge}厘米花边。小旗的腰长${leg}厘米，底边长多少？ | ${child} trims an isosceles pennant with ${edge} cm of braid. Each equal side is ${leg} cm. How long is the base?`,
    figure: plane(shape(turned(withSides(base, leg, leg), -90), { tint: 'red', sides: ['?', '', `${leg} cm`] })),
    answer: amount(base, 'cm'),
    routes: [`${edge} - ${leg} × 2`],
    traps: [trap(mixesLegAndBase, edge - leg)],
    steps: [
      {
        ask: t`腰上一共用了多少花边？ | How much braid goes on the equal sides?`,
        answer: amount(leg * 2, 'cm'),
        sum: `${leg} × 2`,
        traps: [trap(mixesLegAndBase, leg)],
        nudge: t`等腰三角形有几条腰？ | How many equal sides has an isosceles triangle?`,
        pointer: lit(t`没标数的这条，也是腰。 | This unmarked side is one of them too.`, 'shape.side:1'),
      },
      {
        ask: t`底边长多少厘米？ | How long is the base?`,
        sum: `${edge} - ${leg * 2}`,
        nudge: t`剩下的花边用在了哪里？ | Where did the rest of the braid go?`,
        pointer: lit(t`从一圈的长里去掉两条腰。 | Take both equal sides from the whole way round.`, 'shape.side:0'),
      },
    ],
    explanation: t`两腰相等，底边是${edge} - ${leg} × 2 = ${base}（厘米）。 | Two sides are equal, so the base is ${edge} - ${leg} × 2 = ${base} cm.`,
    explainBack: BY_EQUAL_SIDES,
  };
};

export const kindsOfTriangle: MathsPoint = {
  id: 'kinds-of-triangle',
  name: t`三角形的分类 | Kinds of triangle`,
  grade: 4,
  theme: 'shapesAndMeasuring',
  competencies: ['reasoning', 'spatialSense'],
  prerequisites: ['kinds-of-angle'],
  focuses: ['by-angles', 'by-sides'],
  keyTerms: ['锐角三角形', '钝角三角形', '等腰三角形', '等边三角形', 'isosceles triangle', 'equilateral'],
  bigIdea: t`三角形按角分，看最大的角；按边分，看有几条边相等。 | To sort a triangle by angles, look at its biggest angle. To sort it by sides, count the equal sides.`,
  commonQuestions: [
    faq(
      t`等边三角形也是等腰三角形吗？ | Is an equilateral triangle also isosceles?`,
      '也是, also',
      t`是的。它有两条边相等，而且第三条也一样长。 | Yes. It has two equal sides, and the third happens to match too.`,
    ),
    faq(
      t`一个三角形能有两个直角吗？ | Can a triangle have two right angles?`,
      '两个, two right',
      t`不能。那样有两条边永远碰不到一起，就围不起来了。 | No. Two of its sides would never meet, so it could not close.`,
    ),
  ],
  explainBack: {
    ask: t`你是看什么来判断的？ | What did you look at to decide?`,
    keyIdeas: [
      keyIdea(
        t`要看最大的角是锐角、直角还是钝角。 | I need to know whether the biggest angle is acute, right or obtuse.`,
        '最大, 直角, 钝角, 三个角, biggest, largest, obtuse, right',
        t`三个角里，哪个说了算？ | Which of the three angles decides?`,
      ),
    ],
    weakReason: t`有锐角的就是锐角三角形。 | Any triangle with an acute angle is acute-angled.`,
  },
  misconceptions: [oneAcuteAngleDecides, mixesLegAndBase],
  generators: [
    onlyFor(['by-angles'], skill('sort-by-angles', sortByAngles)),
    onlyFor(['by-angles'], envelope),
    onlyFor(['by-angles'], findError('check-sorting', sortByAngles)),
    onlyFor(['by-sides'], sortBySides),
    onlyFor(['by-sides'], story('pennant', pennant)),
    onlyFor(['by-sides'], findError('check-pennant', pennant)),
  ],
};
