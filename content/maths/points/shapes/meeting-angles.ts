import { explainMethod } from '@/content/maths/frames';
import { disc, dot, plane, pts, shape, toward, turned } from '@/content/maths/geometry';
import {
  amount,
  CHILDREN,
  choice,
  faq,
  keyIdea,
  lit,
  newType,
  noun,
  nth,
  oneOf,
  onlyFor,
  range,
  skill,
  story,
  t,
  trap,
  twoOf,
} from '@/content/maths/kit';
import type { Bilingual, Figure, MathsPoint, Misconception, Recipe, StepSketch, Working } from '@/content/maths/kit';
import type { Point } from '@/shared/figures';

const ANGLE = noun('个', '角', 'angle');

const longerArmsBiggerAngle: Misconception = {
  id: 'longer-arms-bigger-angle',
  name: t`以为边越长角越大 | Judges an angle by its arms`,
  errorType: 'concept',
  ask: t`把角的边画长一些，它的张口变了吗？ | If you draw the arms longer, does the angle open any wider?`,
  habit: t`按边的长短比较角；角的大小只看两条边张开的程度。 | Angles are compared by the length of their arms. Only the opening matters.`,
};

const cutLosesAngle: Misconception = {
  id: 'cut-loses-angle',
  name: t`以为剪掉一角就少一角 | Thinks a cut only removes an angle`,
  errorType: 'concept',
  ask: t`看看剪刀剪过的那条边。它的两头有没有新的角？ | Look at the edge that the scissors made. Are there new angles at its ends?`,
  habit: t`直接用减法，没有看剪后的图形；剪口处会出现新的角。 | An angle is subtracted without looking. The cut makes new angles of its own.`,
};

const paper = (polygon: Point[], isMarked = false): Figure => ({
  kind: 'plane',
  items: [{ polygon, name: 'paper', tint: 'blue', angles: isMarked ? polygon.map(() => ' ') : undefined }],
});

const countAngles = (polygon: Point[]): Working => ({
  figure: paper(polygon),
  answer: amount(polygon.length, ANGLE),
  steps: [
    {
      ask: t`亮起来的地方是一个角。角是由什么组成的？ | The lit corner is an angle. What is an angle made of?`,
      answer: choice(
        t`一个顶点和两条直的边 | A vertex and two straight arms`,
        t`两个顶点和一条边 | Two vertices and an arm`,
        t`一条弯弯的线 | A curved line`,
      ),
      lights: ['paper.angle:1', 'paper.side:0', 'paper.side:1'],
      nudge: t`摸摸三角尺的角：哪里尖尖的，哪里直直的？ | Feel the corner of a set square. Which part is sharp, and which parts are smooth?`,
      pointer: lit(
        t`数数有几条线在这个尖上碰头。 | Count the lines that meet at this point.`,
        'paper.side:0',
        'paper.side:1',
      ),
    },
    {
      ask: t`这个图形里一共有几个角？ | How many angles are inside this shape?`,
      writes: t`${polygon.length}个顶点，${polygon.length}个角 | ${polygon.length} vertices, ${polygon.length} angles`,
      nudge: t`边和边碰头的地方就有角。 | There is an angle wherever sides meet.`,
      pointer: lit(
        t`从亮起来的角开始，沿着边绕回来，边走边数。 | Start at the lit angle and count your way round the edge.`,
        'paper.angle:1',
      ),
    },
  ],
  solvedFigure: paper(polygon, true),
  explanation: t`每个顶点和相邻的两条边组成一个角。有${polygon.length}个顶点，就有${polygon.length}个角。
    | Each vertex makes an angle with the two sides that meet there. There are ${polygon.length} vertices, so ${polygon.length} angles.`,
});

function unevenPolygon({ random, level }: Recipe): Point[] {
  const corners = random.int(level(3, 4, 5), level(5, 6, 7));
  return range(corners).map((corner) => {
    const turn = ((corner + random.int(0, 3) / 10) / corners) * 2 * Math.PI;
    return [Math.round(50 * Math.cos(turn)) / 10, Math.round(38 * Math.sin(turn)) / 10];
  });
}

const anglesInShape = skill('angles-in-shape', (recipe) => ({
  ...countAngles(unevenPolygon(recipe)),
  prompt: t`数一数，这个图形里有几个角？ | How many angles are inside this shape?`,
}));

const SCISSORS = plane(
  [160, 200].flatMap((way) => [
    shape(turned(pts`-2,0 0,-0.3 5,0 0,0.3`, way), { tint: 'grey' }),
    disc(toward(way, -2.7), 0.8, { tint: 'red' }),
    disc(toward(way, -2.7), 0.5, { tint: 'white' }),
  ]),
  dot([0, 0]),
);

const whoDrewAngle = story('who-drew-angle', ({ random }) => {
  const tip: Point = [random.int(1, 4), 4];
  const drawing = (label: Bilingual, second: Point[], curved?: boolean) => {
    const figure: Figure = {
      kind: 'plane',
      items: [
        {
          line: [
            [0, 0],
            [5, 0],
          ],
        },
        { line: second, curved },
      ],
    };
    return { label, figure };
  };
  const child = random.pick(CHILDREN);
  return {
    prompt: t`${child}照着张开的剪刀画角，画了三次。哪一次画的是角？ | ${child} tries three times to draw the angle of some open scissors. Which drawing is an angle?`,
    figure: SCISSORS,
    answer: choice(
      drawing(t`两条直的线连在一点 | Two straight lines that meet`, [[0, 0], tip]),
      drawing(t`两条直的线没有连上 | Two straight lines with a gap`, [[0, 1.2], tip]),
      drawing(
        t`一条直的线连着一条弯的线 | A straight line joined to a curve`,
        [[0, 0], [tip[0] / 2 - 1.5, 2.6], tip],
        true,
      ),
    ),
    steps: [
      {
        ask: t`剪刀张开就像图里这样。尖尖的地方叫顶点，从顶点伸出几条边？ | Open scissors look like this. The sharp point is the vertex. How many arms start there?`,
        figure: { kind: 'angle', degrees: 40, start: 160 },
        answer: 2,
        lights: ['vertex'],
        writes: t`角：1个顶点，2条直的边 | An angle: 1 vertex, 2 straight arms`,
        nudge: t`想想剪刀的刀刃。 | Think of the blades of the scissors.`,
        pointer: lit(t`数数亮起来的线。 | Count the lit lines.`, 'arm:0', 'arm:1'),
      },
      {
        ask: t`哪幅画也是这样的？ | Which drawing is made in the same way?`,
        nudge: t`每幅画都找得到顶点吗？ | Can you find a vertex in every drawing?`,
        pointer: lit(
          t`用尺子比一比：角的边能不能弯？ | Check with a ruler. May an angle's arm bend?`,
          'arm:0',
          'arm:1',
        ),
      },
    ],
    explanation: t`角是从一个顶点引出的两条直的边。边弯了，或者没有连上，都不是角。 | An angle is two straight arms from one vertex. If an arm bends or the arms don't meet, it is no angle.`,
  };
});

const cutCorner = newType('handsOn', 'cut-corner', ({ random }) => {
  const width = random.int(5, 7);
  const cut = random.pick<Point[]>([
    [
      [width, 2],
      [width - 2, 4],
    ],
    [[width - 3, 4]],
    [],
  ]);
  return {
    ...countAngles([[0, 4], [0, 0], [width, 0], ...cut]),
    prompt: t`长方形纸沿直线剪去一个角，剩下的如图。现在它有几个角？ | A straight cut takes a corner off a paper rectangle, leaving this. How many angles has it now?`,
    traps: [trap(cutLosesAngle, 3)],
  };
});

const WHAT_COUNTS: StepSketch = {
  ask: t`比角的大小，要看什么？ | What do you look at to compare angles?`,
  answer: choice(
    t`两条边张开的大小 | How wide the arms open`,
    trap(longerArmsBiggerAngle, t`边的长短 | How long the arms are`),
    t`开口的方向 | Which way they face`,
  ),
  nudge: t`慢慢打开一把扇子，角变大了。是什么在变？ | Open a fan slowly and its angle grows. What is changing?`,
  pointer: lit(t`看看顶点旁边的小弧线。 | Look at the little arc beside each vertex.`, 'arc'),
};

function compareAngles({ random, level }: Recipe, names: [Bilingual, Bilingual]): Working {
  const smaller = random.int(5, 14) * 5;
  const widerAt = random.int(0, 1);
  const figures = range(2).map((index): Figure =>
    index === widerAt
      ? { kind: 'angle', degrees: smaller + level(50, 35, 25), arms: random.pick([0.5, 0.6, 1]) }
      : { kind: 'angle', degrees: smaller, arms: 0.9 },
  );
  const [wider, narrower] = [nth(names, widerAt), nth(names, 1 - widerAt)];
  return {
    figure: { kind: 'row', figures, labels: names },
    answer: oneOf([...names, t`一样大 | They are equal`], wider),
    traps: [trap(longerArmsBiggerAngle, narrower)],
    steps: [
      WHAT_COUNTS,
      {
        ask: t`那么哪个角大？ | So which angle is bigger?`,
        nudge: t`想象把它们叠起来，顶点和下面的边都对齐。 | Imagine laying them together, with the vertices and lower arms lined up.`,
        pointer: lit(t`哪个角的这条边转得更远？ | In which has this arm swung further round?`, 'arm:1'),
      },
    ],
    explanation: t`把顶点和一条边对齐，标着“${wider}”的角张得更开，所以它大。这和边的长短无关。
      | Line up the vertices and one arm. The angle marked “${wider}” opens wider, so it is bigger, however long the arms are.`,
  };
}

const biggerAngle = skill('bigger-angle', (recipe) => ({
  ...compareAngles(recipe, [t`甲 | P`, t`乙 | Q`]),
  prompt: t`这两个角，哪个大？ | Which of these angles is bigger?`,
}));

const foldingFans = story('folding-fans', (recipe) => {
  const [first, second] = twoOf(recipe.random, CHILDREN);
  return {
    ...compareAngles(recipe, [first, second]),
    prompt: t`${first}和${second}各打开一把折扇，扇子的两边如图。谁的扇子张开的角大？ | ${first} and ${second} each open a folding fan, with edges like these. Whose makes the bigger angle?`,
  };
});

const magnifier = explainMethod('magnifier', ({ random }) => {
  const degrees = random.int(3, 8) * 10;
  return {
    scene: t`用放大镜看一个角，角的大小却没有变。 | An angle stays the same size under a magnifying glass.`,
    figure: { kind: 'row', figures: [0.5, 1].map((arms) => ({ kind: 'angle', degrees, arms })), between: '→' },
    right: t`边变长了，张口没有变 | The arms grow, but the opening stays`,
    wrong: [
      trap(longerArmsBiggerAngle, t`边还不够长，再长些角就大了 | The arms are not yet long enough`),
      t`放大镜什么也没放大 | The glass makes nothing bigger`,
    ],
    steps: [WHAT_COUNTS],
    pointer: lit(
      t`把小的叠到大的上面，边能重合吗？ | Lay the small drawing on the large. Do the arms line up?`,
      'arm:0',
      'arm:1',
    ),
    explanation: t`放大镜只让边看起来更长。两条边张开的程度没变，角的大小就不变。 | The glass only makes the arms look longer. They open just as wide, so the angle is the same.`,
  };
});

export const meetingAngles: MathsPoint = {
  id: 'meeting-angles',
  name: t`角的认识 | Meeting angles`,
  grade: 3,
  theme: 'shapesAndMeasuring',
  competencies: ['spatialSense', 'geometricIntuition'],
  prerequisites: ['flat-shapes'],
  focuses: ['parts', 'comparing'],
  keyTerms: ['几个角', '角的大小', 'how many angles'],
  bigIdea: t`从一个顶点引出两条直的边，就组成角。边张得越开，角就越大。 | Two straight arms from one vertex make an angle. The wider they open, the bigger it is.`,
  commonQuestions: [
    faq(
      t`什么是顶点？ | What is a vertex?`,
      '顶点, vertex, vertices',
      t`就是边和边碰头的那个尖尖的点。 | It is the sharp point where the arms meet.`,
    ),
    faq(
      t`边画得长，角会变大吗？ | Do longer arms make a bigger angle?`,
      '画得长, 边长, 变大, longer, bigger',
      t`想想大钟和小手表：同一时刻，指针有长有短，摆出的样子却相同。 | Think of a big clock and a small watch at the same time. The hands differ in length, yet stand the same way.`,
    ),
  ],
  explainBack: {
    ask: t`观察一个角的时候，你会看它的哪些地方？ | When you study an angle, what do you look at?`,
    keyIdeas: [
      keyIdea(
        t`看它的顶点，还有两条边张开的样子。 | I look at its vertex, and how its two arms open.`,
        '顶点, 两条边, 张开, 张口, 开口, vertex, arms, open, wide, corner',
        t`角是由哪几部分组成的？ | Which parts make up an angle?`,
      ),
    ],
    weakReason: t`只看它画得有多长。 | I only look at how long it is drawn.`,
  },
  misconceptions: [longerArmsBiggerAngle, cutLosesAngle],
  generators: [
    ...[anglesInShape, whoDrewAngle, cutCorner].map((generator) => onlyFor(['parts'], generator)),
    ...[biggerAngle, foldingFans, magnifier].map((generator) => onlyFor(['comparing'], generator)),
  ],
};
