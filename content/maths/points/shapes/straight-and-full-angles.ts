import { explainFigure } from '@/content/maths/frames';
import {
  amount,
  capital,
  CHILDREN,
  faq,
  keyIdea,
  lit,
  noun,
  nth,
  oneOf,
  skill,
  story,
  t,
  trap,
  whether,
} from '@/content/maths/kit';
import type { MathsPoint, Misconception } from '@/content/maths/kit';

const ignoresTheTurn: Misconception = {
  id: 'ignores-the-turn',
  name: t`只看两条边，不看转了多少 | Looks at the arms and not the turn`,
  errorType: 'concept',
  ask: t`用手指跟着弧线走，这条边转了多远？ | Follow the arc with your finger. How far has the arm turned?`,
  habit: t`把平角看成直线、周角看成射线；角的大小要看一条边转过了多少。 | A straight angle is taken for a line, or a full angle for a ray. An angle's size is how far its arm turns.`,
};

const KINDS = [
  { name: t`锐角 | Acute`, sizes: [35, 50, 65], turn: t`不到1个直角 | less than a quarter turn` },
  { name: t`直角 | Right`, sizes: [90], turn: t`正好半圈的一半 | exactly a quarter turn` },
  {
    name: t`钝角 | Obtuse`,
    sizes: [120, 135, 150],
    turn: t`超过1个直角，不到半圈 | between a quarter and a half turn`,
  },
  { name: t`平角 | Straight`, sizes: [180], turn: t`正好半圈 | exactly a half turn` },
  { name: t`周角 | Full`, sizes: [360], turn: t`正好一整圈 | exactly a whole turn` },
];

const nameTheTurn = skill('name-the-turn', ({ random, level }) => {
  const { name, sizes, turn } = nth(KINDS, random.pick([0, 1, 2, 3, 3, 4, 4]));
  const degrees = random.pick(sizes);
  return {
    prompt: t`一条射线绕着端点，沿弧线转成了这个角。它是什么角？ | A ray turns about its end, along the arc. What kind of angle does it make?`,
    figure: {
      kind: 'angle',
      degrees,
      start: random.pick(level([0], [0, 20, 90], [30, 140, 200])),
      label: degrees === 90 ? 'right' : undefined,
    },
    answer: oneOf(
      KINDS.map((kind) => kind.name),
      name,
    ),
    traps: KINDS.map((kind) => trap(ignoresTheTurn, kind.name)),
    steps: [
      {
        ask: t`这条射线转了多少？ | How far has the ray turned?`,
        answer: oneOf(
          KINDS.map((kind) => capital(kind.turn)),
          capital(turn),
        ),
        nudge: t`用手臂当射线，照着转一转。 | Make the same turn with your arm.`,
        pointer: lit(t`跟着弧线，从起点走到终点。 | Follow the arc from start to finish.`, 'arc'),
      },
      {
        ask: t`这样的角叫什么？ | What is such an angle called?`,
        nudge: t`角的名字由转过的多少决定。 | The name depends on the amount of turn.`,
        pointer: t`五个名字是从小到大排的，它排在哪里？ | The five names run from smallest to biggest. Where does this come?`,
      },
    ],
    explanation: t`射线转了${turn}，形成的是${name}。 | The ray makes ${turn}, so the angle is ${name.en.toLowerCase()}.`,
  };
});

const RIGHT_ANGLE = noun('个', '直角', 'right angle');

const minuteHand = story('minute-hand', ({ random, level }) => {
  const [child, hour, minute, isFull] = [
    random.pick(CHILDREN),
    random.int(3, 7),
    15 * random.int(0, level(0, 2, 3)),
    random.chance(),
  ];
  const [quarters, kind] = [isFull ? 4 : 2, nth(KINDS, isFull ? 4 : 3)];
  const doing = random.pick([t`练书法 | practises calligraphy`, t`读故事书 | reads`, t`打乒乓球 | plays table tennis`]);
  return {
    prompt: t`${child}从钟面上的时刻开始${doing}，用了${quarters * 15}分钟。分针转过的角等于几个直角？ | From the time shown, ${child} ${doing} for ${quarters * 15} minutes. How many right angles does the minute hand turn through?`,
    figure: { kind: 'clock', hour, minute },
    answer: amount(quarters, RIGHT_ANGLE),
    traps: [trap(ignoresTheTurn, 0), trap(ignoresTheTurn, 6 - quarters)],
    steps: [
      {
        ask: t`分针转过的是什么角？ | What kind of angle does the minute hand sweep?`,
        answer: oneOf(
          KINDS.slice(2).map(({ name }) => name),
          kind.name,
        ),
        nudge: t`分针走一整圈要多久？ | How long does the minute hand take to go all the way round?`,
        pointer: lit(t`每大格是5分钟，看它停在哪里。 | Each big space is 5 minutes. See where it stops.`, 'minuteHand'),
      },
      {
        ask: t`涂色部分是一个直角。分针转过了几个这样的角？ | The shaded part is a right angle. How many of those does the hand turn through?`,
        figure: { kind: 'clock', hour, minute, sweep: 15 },
        writes: t`1${kind.name}是${quarters}个直角 | ${kind.name} angle: ${quarters} right angles`,
        nudge: t`转一个直角要用几分钟？ | How many minutes does a right angle take?`,
        pointer: lit(t`15分钟、15分钟地接着转。 | Keep turning, 15 minutes at a time.`, 'sweep'),
      },
    ],
    explanation: t`${quarters * 15}分钟里，分针转了${kind.turn}，是${kind.name}，等于${quarters}个直角。 | In ${quarters * 15} minutes the hand makes ${kind.turn}, which is ${quarters} right angles.`,
  };
});

const stillAnAngle = explainFigure('still-an-angle', ({ random }) => {
  const isFull = random.chance();
  const { name, turn } = nth(KINDS, isFull ? 4 : 3);
  return {
    scene: t`${name}看上去像一条${isFull ? '射线' : '直线'}，却是一个角。 | A ${name.en.toLowerCase()} angle looks like a ${isFull ? 'ray' : 'line'}, yet it is an angle.`,
    figure: { kind: 'angle', degrees: isFull ? 360 : 180, start: random.pick([0, 20]) },
    right: t`它有一个顶点和两条边 | It has a vertex and two arms`,
    wrong: [
      trap(
        ignoresTheTurn,
        t`每条线都是一个角 | Every line is an angle`,
        t`一个角要有哪几部分？随便画一条线，都有这些吗？ | What parts must an angle have? Does every line have them?`,
      ),
      t`它的边画得很长 | Its arms are drawn long`,
    ],
    steps: [
      {
        ask: t`转完以后，角的两条边在哪里？ | Where are the two arms after the turn?`,
        answer: whether(isFull, t`重合在一起 | On top of each other`, t`方向正好相反 | Pointing opposite ways`),
        nudge: t`用两支铅笔转一转。 | Try it with two pencils.`,
        pointer: lit(t`看看弧线从哪里开始，到哪里结束。 | See where the arc starts and ends.`, 'arc'),
      },
    ],
    pointer: lit(t`想想角是由哪几部分组成的。 | Think what an angle is made of.`, 'vertex'),
    explanation: t`它是射线绕端点转了${turn}得到的，有顶点，也有两条边。 | It comes from a ray making ${turn}, so it has a vertex and two arms.`,
  };
});

export const straightAndFullAngles: MathsPoint = {
  id: 'straight-and-full-angles',
  name: t`平角、周角 | Straight and full angles`,
  grade: 4,
  theme: 'shapesAndMeasuring',
  competencies: ['spatialSense', 'geometricIntuition'],
  prerequisites: ['kinds-of-angle'],
  keyTerms: ['平角', '周角', 'straight angle', 'full angle'],
  bigIdea: t`角可以看成一条射线绕着端点转出来的。转半圈是平角，转一整圈是周角。 | An angle is a ray turning about its end. Half a turn is a straight angle, and a whole turn is a full angle.`,
  commonQuestions: [
    faq(
      t`平角就是直线吗？ | Is a straight angle just a line?`,
      '直线, just a line',
      t`不是。角有顶点和两条边，只是这两条边正好在一条直线上。 | No. It has a vertex and two arms, which happen to lie in a line.`,
    ),
    faq(
      t`图上的弧线表示什么？ | What does the arc show?`,
      '弧线, arc',
      t`它表示一条边从哪里转到了哪里。 | It shows where an arm started, and how far it turned.`,
    ),
  ],
  explainBack: {
    ask: t`你是怎么判断这个角有多大的？ | How did you judge the size of the angle?`,
    keyIdeas: [
      keyIdea(
        t`我看边转了多少，再和直角、半圈、一圈比。 | I saw how far the arm turned, and compared that with a quarter, half or whole turn.`,
        '转, 圈, 直角, turn, half, right angle',
        t`那条边转了多远？ | How far did the arm go round?`,
      ),
    ],
    weakReason: t`边越长，角就越大。 | Longer arms make a bigger angle.`,
  },
  misconceptions: [ignoresTheTurn],
  generators: [nameTheTurn, minuteHand, stillAnAngle],
};
