import { findError, quantitySense } from '@/content/maths/frames';
import { disc, plane, stroke, toward } from '@/content/maths/geometry';
import {
  amount,
  CHILDREN,
  faq,
  intWhere,
  keyIdea,
  lit,
  nth,
  onlyFor,
  pairWhere,
  skill,
  story,
  t,
  trap,
  whether,
} from '@/content/maths/kit';
import type { Bilingual, MathsPoint, Misconception, StepSketch, Writer } from '@/content/maths/kit';
import { otherProtractorScale, readsRulerEnd, stopsAfterOneStep } from '@/content/maths/misconceptions';
import { acuteOrObtuse, markThePoint, setSquares } from './drawing-angles';

const wrongWholeAngle: Misconception = {
  id: 'wrong-whole-angle',
  name: t`直角、平角的度数用错 | Uses the wrong whole angle`,
  errorType: 'concept',
  ask: t`这几个角合起来，是哪一种角？ | What kind of angle do the parts make together?`,
  habit: t`没有看清合起来的是直角、平角还是周角，用错了总度数。 | The parts are taken from the wrong total: a right, straight or full angle is mistaken for another.`,
};

const WHOLES = [
  { name: t`直角 | right angle`, degrees: 90 },
  { name: t`平角 | straight angle`, degrees: 180 },
  { name: t`周角 | full angle`, degrees: 360 },
];

const restOfAngle = skill('rest-of-angle', ({ random, level }) => {
  const { name, degrees } = nth(WHOLES, random.int(level(0, 0, 1), level(1, 1, 2)));
  const known =
    5 *
    intWhere(
      random,
      degrees === 90 ? 6 : 8,
      degrees === 90 ? 12 : 28,
      (fives) => fives * 10 !== degrees && fives !== 18,
    );
  const rest = degrees - known;
  return {
    prompt: t`图中两个角正好组成一个${name}。标着“?”的角是多少度？ | These two angles make a ${name}. How many degrees is the angle marked "?"`,
    figure: plane(
      disc([0, 0], 3.6, { sector: [0, known], label: `${known}°`, name: 'known' }),
      disc([0, 0], 3.2, { sector: [known, degrees], label: '?', tint: 'green' }),
      [0, known, degrees].map((arm) => stroke([0, 0], toward(arm, 4.5))),
    ),
    answer: amount(rest, 'degree'),
    traps: WHOLES.map((whole) => whole.degrees > known && trap(wrongWholeAngle, whole.degrees - known)),
    steps: [
      {
        ask: t`一个${name}是多少度？ | How many degrees are in a ${name}?`,
        answer: amount(degrees, 'degree'),
        writes: t`${name}：${degrees}° | A ${name}: ${degrees}°`,
        traps: WHOLES.map((whole) =>
          trap(
            wrongWholeAngle,
            whole.degrees,
            t`用两只手臂比一个${name}，再比出你说的度数。一样大吗？ | Make a ${name} with your arms, then the angle that you gave. Are they the same?`,
          ),
        ),
        nudge: t`它是转了多少圈得到的？ | How much of a turn is it?`,
        pointer: t`钟面上一大格是30°，它占几大格？ | Each big space on a clock is 30°. How many would it cover?`,
      },
      {
        ask: t`去掉已知的角，还剩多少度？ | Take away the angle you know. What is left?`,
        sum: `${degrees} - ${known}`,
        nudge: t`两部分合起来，就是整个角。 | The two parts make up the whole angle.`,
        pointer: lit(t`这一部分已经占了${known}°。 | This part already takes ${known}°.`, 'known'),
      },
    ],
    explanation: t`${name}是${degrees}°，${degrees} - ${known} = ${rest}，所以是${rest}°。 | A ${name} is ${degrees}°, and ${degrees} - ${known} = ${rest}, so it is ${rest}°.`,
  };
});

const clockAngle = story('clock-angle', ({ random, level }) => {
  const [hour, child] = [random.pick(level([2, 4], [2, 4, 5, 10], [5, 7, 8, 10])), random.pick(CHILDREN)];
  const spaces = Math.min(hour, 12 - hour);
  return {
    prompt: t`${hour}时整，${child}看了看钟。时针和分针所成的较小的角是多少度？ | ${child} looks at the clock at ${hour} o'clock. How many degrees is the smaller angle between the hands?`,
    figure: { kind: 'clock', hour, minute: 0 },
    answer: amount(spaces * 30, 'degree'),
    routes: [`360 ÷ 12 × ${spaces}`],
    traps: [
      trap(
        wrongWholeAngle,
        spaces * 15,
        t`钟面上所有的大格合起来，是哪一种角？ | What kind of angle do all the hour spaces make together?`,
      ),
      trap(stopsAfterOneStep, 30),
    ],
    steps: [
      {
        ask: t`钟面上的一大格是多少度？ | How many degrees is each big space on the clock?`,
        answer: amount(30, 'degree'),
        sum: '90 ÷ 3',
        nudge: t`几大格正好是一个直角？ | How many big spaces make a right angle?`,
        pointer: lit(
          t`从12到3是90°，平均分一分。 | From 12 to 3 is 90°. Share that out equally.`,
          'number:12',
          'number:3',
        ),
      },
      {
        ask: t`两针之间较小的角是多少度？ | So what is the smaller angle between the hands?`,
        sum: `30 × ${spaces}`,
        nudge: t`两针之间有几大格？ | How many big spaces lie between the hands?`,
        pointer: lit(t`从近的那一边数。 | Count the short way round.`, 'hourHand', 'minuteHand'),
      },
    ],
    explanation: t`每大格是30°，两针之间有${spaces}大格，是${spaces * 30}°。 | Each big space is 30°. The hands are ${spaces} spaces apart, which is ${spaces * 30}°.`,
  };
});

const estimateAngle = quantitySense('estimate-angle', ({ random }) => {
  const degrees = random.pick([20, 30, 70, 110, 150, 160]);
  const sameKind = degrees < 90 ? (degrees < 45 ? 75 : 20) : degrees < 135 ? 165 : 100;
  return {
    scene: t`不用量角器，估一估这个角的度数。 | Estimate this angle without a protractor.`,
    figure: { kind: 'angle', degrees, start: random.pick([0, 10]) },
    right: `${degrees}°`,
    wrong: [`${180 - degrees}°`, `${sameKind}°`],
    steps: [
      {
        ask: t`它是锐角还是钝角？ | Is it acute or obtuse?`,
        answer: acuteOrObtuse(degrees),
        nudge: t`拿书的一个角去比。 | Hold the corner of a book against it.`,
        pointer: lit(t`它张开得比直角大还是小？ | Does it open more or less than a right angle?`, 'arc'),
      },
    ],
    writes: t`大约${degrees}° | About ${degrees}°`,
    pointer: t`它和直角差得多，还是只差一点？ | Is it far from a right angle, or close to it?`,
    explanation: t`它比直角${degrees < 90 ? '小' : '大'}${Math.abs(degrees - 90) < 30 ? '一些' : '得多'}，大约是${degrees}°。 | It is ${Math.abs(degrees - 90) < 30 ? 'a little' : 'much'} ${degrees < 90 ? 'smaller' : 'bigger'} than a right angle: about ${degrees}°.`,
  };
});

const readProtractor: Writer = ({ random, level }) => {
  const [degrees, fromLeft] = [
    10 * intWhere(random, 2, 16, (tens) => tens !== 9),
    level(false, random.chance(), random.chance(0.8)),
  ];
  const scale = fromLeft ? t`外圈 | outer` : t`内圈 | inner`;
  return {
    prompt: t`量角器上的这个角是多少度？ | How many degrees is the angle on the protractor?`,
    figure: { kind: 'angle', degrees, start: fromLeft ? 180 - degrees : 0, protractor: true },
    answer: amount(degrees, 'degree'),
    traps: [trap(otherProtractorScale, 180 - degrees)],
    steps: [
      {
        ask: t`角的一条边对着哪一圈的0°？ | Which scale has its 0° on an arm of the angle?`,
        answer: whether(!fromLeft, t`内圈 | The inner scale`, t`外圈 | The outer scale`),
        nudge: t`量角和量长度一样，要从0数起。 | As with a ruler, you count from 0.`,
        pointer: lit(t`顺着这条边找一找0。 | Look along this arm for the 0.`, fromLeft ? 'arm:1' : 'arm:0'),
      },
      {
        ask: t`沿着这一圈数，另一条边对着多少度？ | Follow that scale. What does the other arm point to?`,
        writes: t`这个角是${degrees}° | The angle is ${degrees}°`,
        nudge: t`先估一估，它比直角大还是小？ | Estimate first: is it more or less than a right angle?`,
        pointer: lit(
          t`从0起，10°、10°地数过去。 | Count round in tens from 0.`,
          fromLeft ? 'outerScale' : 'innerScale',
        ),
      },
    ],
    explanation: t`一条边对着${scale}的0°，就读${scale}，另一条边对着${degrees}°。 | One arm lies on the 0° of the ${scale} scale. On that scale, the other arm points to ${degrees}°.`,
  };
};

const chippedProtractor = story('chipped-protractor', ({ random }) => {
  const [from, opening] = pairWhere(random, [2, 6], [4, 11], (a, b) => a !== b && a + b !== 9);
  const [start, degrees, end, child] = [from * 10, opening * 10, (from + opening) * 10, random.pick(CHILDREN)];
  const arm = (side: Bilingual, reading: number, part: string): StepSketch => ({
    ask: t`${side}的边对着内圈的多少度？ | What does the ${side} arm read on the inner scale?`,
    answer: amount(reading, 'degree'),
    writes: t`${side}：${reading}° | The ${side} arm: ${reading}°`,
    traps: [
      trap(
        otherProtractorScale,
        180 - reading,
        t`你读的是靠里的那一圈吗？ | Did you read the scale nearer the centre?`,
      ),
    ],
    nudge: t`两条边要读同一圈。 | Read both arms on the same scale.`,
    pointer: lit(t`从右边的0起，数到这条边。 | Count from the 0 on the right up to this arm.`, part, 'innerScale'),
  });
  return {
    prompt: t`${child}的量角器0°刻度线磨花了，只好这样量。这个角是多少度？ | The 0° line of ${child}'s protractor is scratched, so ${child.he} measures like this. How many degrees is the angle?`,
    figure: { kind: 'angle', degrees, start, protractor: true },
    answer: amount(degrees, 'degree'),
    traps: [trap(readsRulerEnd, end, t`这个角是从0°开始的吗？ | Does this angle start at 0°?`)],
    steps: [
      arm(t`靠右 | right-hand`, start, 'arm:0'),
      arm(t`靠左 | left-hand`, end, 'arm:1'),
      {
        ask: t`两条边之间有多少度？ | How many degrees lie between the arms?`,
        sum: `${end} - ${start}`,
        nudge: t`想想用断尺量长度的办法。 | Think how you measure with a broken ruler.`,
        pointer: lit(t`前面的${start}°不在角里面。 | The first ${start}° are not inside the angle.`, 'arc'),
      },
    ],
    explanation: t`两条边在内圈上是${start}°和${end}°，相差${degrees}°。 | On the inner scale the arms read ${start}° and ${end}°, which are ${degrees}° apart.`,
  };
});

export const measuringAngles: MathsPoint = {
  id: 'measuring-angles',
  name: t`量角、画角 | Measuring and drawing angles`,
  grade: 4,
  theme: 'shapesAndMeasuring',
  competencies: ['quantitySense', 'geometricIntuition'],
  prerequisites: ['kinds-of-angle'],
  focuses: ['degrees', 'protractor', 'drawing'],
  keyTerms: ['量角器', '角的度数', '∠', '三角尺拼', 'protractor'],
  bigIdea: t`把一整圈平均分成360份，每份是1°。量角，就是数角里有多少个1°。 | A whole turn is split into 360 equal degrees. To measure an angle, count the degrees inside it.`,
  commonQuestions: [
    faq(
      t`量角器为什么有两圈数？ | Why does a protractor have two scales?`,
      '两圈, 内圈, 外圈, two scales, inner, outer',
      t`这样角朝左、朝右都能量。边对着哪一圈的0，就读哪一圈。 | So that you can measure from either side. Read the scale whose 0 lies on an arm.`,
    ),
    faq(
      t`量角器怎么放？ | How do I place the protractor?`,
      '怎么放, place',
      t`中心对准角的顶点，0°刻度线对准角的一条边。 | Put its centre on the vertex, and its zero line along one arm.`,
    ),
  ],
  explainBack: {
    ask: t`你是怎么确定这个角的度数的？ | How did you settle the size of the angle?`,
    keyIdeas: [
      keyIdea(
        t`我看从一条边到另一条边，中间一共有多少度。 | I found how many degrees lie between one arm and the other.`,
        '边, 从0, 加, 减, 大格, arm, zero, between, add, take away',
        t`这个角从哪里开始，到哪里结束？ | Where does the angle start, and where does it end?`,
      ),
    ],
    weakReason: t`看到哪个数就写哪个数。 | I wrote down whichever number I saw.`,
  },
  misconceptions: [wrongWholeAngle],
  generators: [
    onlyFor(['degrees'], restOfAngle),
    onlyFor(['degrees'], clockAngle),
    onlyFor(['degrees', 'protractor'], estimateAngle),
    onlyFor(['protractor'], skill('read-protractor', readProtractor)),
    onlyFor(['protractor'], chippedProtractor),
    onlyFor(['protractor'], findError('check-reading', readProtractor, { maxAnswer: 180 })),
    onlyFor(['drawing'], skill('mark-the-point', markThePoint)),
    onlyFor(['drawing'], setSquares),
    onlyFor(['drawing'], findError('check-mark', markThePoint)),
  ],
};
