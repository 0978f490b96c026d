import { findError } from '@/content/maths/frames';
import {
  adding,
  between,
  note,
  numberedOption,
  plane,
  pts,
  shape,
  stroke,
  toward,
  turned,
} from '@/content/maths/geometry';
import { CHILDREN, faq, keyIdea, lit, nth, oneOf, onlyFor, skill, story, t, trap, whether } from '@/content/maths/kit';
import type { MathsPoint, Misconception, Writer } from '@/content/maths/kit';
import type { PlaneItem, Point, Tint } from '@/shared/figures';
import { perpendicularMeansUpright } from './perpendiculars';

const notCrossingMeansParallel: Misconception = {
  id: 'not-crossing-means-parallel',
  name: t`以为没画到一起就是平行 | Thinks lines that do not touch are parallel`,
  errorType: 'concept',
  ask: t`直线可以一直延长。再画长一些会怎样？ | Lines go on for ever. What happens if you draw them longer?`,
  habit: t`看到图上没有交点就说平行；要延长以后也永不相交才是平行。 | Lines are called parallel because they do not cross in the picture. They must never cross, however far they go.`,
};

const through = (centre: Point, degrees: number, reach: number, name: string, tint: Tint): PlaneItem[] => [
  stroke(toward(degrees, -reach, centre), toward(degrees, reach, centre), { name, tint }),
  { text: toward(degrees, reach + 0.6, centre), label: name, tint },
];

const crossing: Writer = ({ random, level }) => {
  const [tilt, opening] = [
    random.pick(level([0, 10], [20, 30, 160], [35, 45, 140])),
    random.pick([90, 90, 90, 55, 60, 125]),
  ];
  const isSquare = opening === 90;
  const figure = plane(through([0, 0], tilt, 3, 'a', 'blue'), through([0, 0], tilt + opening, 3, 'b', 'green'));
  return {
    prompt: t`直线a和直线b互相垂直吗？ | Are lines a and b perpendicular?`,
    figure,
    answer: whether(isSquare),
    traps: [tilt !== 0 && trap(perpendicularMeansUpright, t`不是 | No`)],
    steps: [
      {
        ask: t`三角尺的一条直角边贴着a。另一条直角边和b怎么样？ | One edge of the set square lies on a. How does its other edge sit against b?`,
        figure: adding(figure, shape(turned(pts`0,0 2.4,0 0,1.6`, tilt), { tint: 'purple' })),
        answer: whether(isSquare, t`正好重合 | Exactly along it`, t`对不上 | Off to a side`),
        nudge: t`三角尺的直角是用来比角的。 | The square corner is for testing angles.`,
        pointer: lit(t`看看它们之间有没有夹角。 | Look for a gap between them.`, 'b', 'shape.side:2'),
      },
      {
        ask: t`这两条直线互相垂直吗？ | So are the lines perpendicular?`,
        writes: isSquare ? t`a和b互相垂直 | a and b are perpendicular` : t`相交，但不垂直 | They cross, but not at 90°`,
        nudge: t`相交成什么角，才叫互相垂直？ | At what angle must perpendicular lines meet?`,
        pointer: t`只看两条线的夹角，不管图摆得正不正。 | Only the angle between them matters, however they are tilted.`,
      },
    ],
    explanation: isSquare
      ? t`a和b相交成直角，所以互相垂直，斜着放也一样。 | They meet at a right angle, so they are perpendicular, tilted or not.`
      : t`a和b虽然相交，夹角却不是直角，所以不垂直。 | They cross, but not at a right angle, so they are not perpendicular.`,
  };
};

const meeting: Writer = ({ random, level }) => {
  const [tilt, lean] = [random.pick(level([0, 10], [0, 15, -15], [20, -20, 30])), random.pick([0, 0, 14, -14])];
  const lines = (reach: number) =>
    plane(through([0, 0], tilt, reach, 'a', 'blue'), through(toward(tilt + 90, 1.7), tilt + lean, reach, 'b', 'green'));
  return {
    prompt: t`直线a和直线b互相平行吗？ | Are lines a and b parallel?`,
    figure: lines(3),
    answer: whether(lean === 0),
    traps: [trap(notCrossingMeansParallel, t`是 | Yes`)],
    steps: [
      {
        ask: t`两条线之间，两头的宽窄一样吗？ | Is the gap between the lines the same at both ends?`,
        answer: whether(lean === 0, t`一样宽 | Equally wide`, t`一头宽，一头窄 | Wider at one end`),
        nudge: t`用两根手指量一量。 | Measure it with two fingers.`,
        pointer: lit(t`先看左边，再看右边。 | Look at the left end, then the right.`, 'a', 'b'),
      },
      {
        ask: t`想象把它们一直延长。它们互相平行吗？ | Imagine them going on for ever. Are they parallel?`,
        writes: lean === 0 ? t`永不相交，互相平行 | They never meet: parallel` : t`延长后会相交 | They meet further on`,
        nudge: t`图上画的只是直线的一部分。 | The picture shows only part of each line.`,
        pointer: t`它们会不会越靠越近？ | Do they get closer and closer?`,
      },
    ],
    solvedFigure: adding(
      lines(3),
      [0, 1].map((line) =>
        stroke(
          toward(tilt + lean * line, -8, toward(tilt + 90, 1.7 * line)),
          toward(tilt + lean * line, 8, toward(tilt + 90, 1.7 * line)),
          { dashed: true, tint: 'grey' },
        ),
      ),
    ),
    explanation:
      lean === 0
        ? t`两条线之间处处一样宽，怎样延长也不相交，所以互相平行。 | The gap never changes, so they never meet. They are parallel.`
        : t`两条线越靠越近，延长以后会相交，所以不平行。 | They get closer and would meet further on, so they are not parallel.`,
  };
};

const LINE_NAMES = ['m', 'n', 'p'];

const nameLine = (name: string) => t`直线${name} | Line ${name}`;

const pickPerpendicular: Writer = ({ random, level }) => {
  const tilt = random.pick(level([30, -30], [30, -30, 25], [25, -25]));
  const directions = random.shuffle([90 + tilt, 90, 90 + tilt * 2.2]);
  const getLineName = (degrees: number) => nth(LINE_NAMES, directions.indexOf(degrees));
  const [perpendicular, upright] = [getLineName(90 + tilt), getLineName(90)];
  const figure = plane(
    through([0, 0], tilt, 3, 'a', 'blue'),
    directions.flatMap((degrees) => through([0, 0], degrees, 3, getLineName(degrees), 'green')),
  );
  return {
    prompt: t`哪条直线和直线a互相垂直？ | Which line is perpendicular to line a?`,
    figure,
    answer: oneOf(LINE_NAMES.map(nameLine), nameLine(perpendicular)),
    traps: [trap(perpendicularMeansUpright, nameLine(upright))],
    steps: [
      {
        ask: t`三角尺的一条直角边贴着a。另一条直角边和哪条直线重合？ | One edge of the set square lies on a. Which line lies along its other edge?`,
        figure: adding(figure, shape(turned(pts`0,0 2.4,0 0,1.6`, tilt), { tint: undefined, dashed: true })),
        writes: t`a和${perpendicular}相交成直角 | a and ${perpendicular} meet at a right angle`,
        nudge: t`只看两条线的夹角，不管图摆得正不正。 | Only the angle between them matters, however they are tilted.`,
        pointer: lit(t`顺着亮起来的这条边往外看。 | Follow the lit edge outwards.`, 'shape.side:2'),
      },
    ],
    explanation: t`a和${perpendicular}相交成直角，所以互相垂直。${upright}虽然竖直，和a的夹角却不是直角。
      | Lines a and ${perpendicular} meet at a right angle. Line ${upright} is upright, but makes no right angle with a.`,
  };
};

const pickParallel: Writer = ({ random, level }) => {
  const [tilt, lean, side] = [
    random.pick(level([0], [0, 10, -10], [15, -15])),
    random.pick([14, -14]),
    random.pick([90, -90]),
  ];
  const lines = random.shuffle([
    { offset: 1.8, turn: 0, reach: 4 },
    { offset: -2.2, turn: lean, reach: 4 },
    { offset: 0, turn: 70, reach: 3.2 },
  ]);
  const getLineName = (turn: number) =>
    nth(
      LINE_NAMES,
      lines.findIndex((line) => line.turn === turn),
    );
  const [parallel, converging] = [getLineName(0), getLineName(lean)];
  return {
    prompt: t`哪条直线和直线a互相平行？ | Which line is parallel to line a?`,
    figure: plane(
      through([0, 0], tilt, 4, 'a', 'blue'),
      lines.flatMap(({ offset, turn, reach }) =>
        through(toward(tilt + side, offset), tilt + turn, reach, getLineName(turn), 'green'),
      ),
    ),
    answer: oneOf(LINE_NAMES.map(nameLine), nameLine(parallel)),
    traps: [trap(notCrossingMeansParallel, nameLine(converging))],
    steps: [
      {
        ask: t`想象把它们一直延长。哪条直线永远不和a相交？ | Imagine them going on for ever. Which line never meets a?`,
        writes: t`a和${parallel}永不相交 | a and ${parallel} never meet`,
        nudge: t`图上画的只是直线的一部分。 | The picture shows only part of each line.`,
        pointer: lit(t`哪条线和它之间，两头一样宽？ | Which line is equally far from this at both ends?`, 'a'),
      },
    ],
    explanation: t`a和${parallel}之间处处一样宽，所以互相平行。${converging}和a越靠越近，延长以后会相交。
      | The gap between a and ${parallel} never changes, so they are parallel. Line ${converging} would meet a further on.`,
  };
};

const streetMap = story('street-map', ({ random, level, focus }) => {
  const [child, tilt, numbers] = [random.pick(CHILDREN), level(0, 10, -15), random.shuffle([1, 2, 3])];
  const wantsParallel = focus === 'parallel';
  const relation = wantsParallel ? t`平行 | parallel` : t`垂直 | perpendicular`;
  const roads = [pts`-3,-1.5 -3,4`, pts`-5,2.5 6,2.5`, pts`-1,-1.5 4.5,4`].map((road) => turned(road, tilt));
  const right = numberedOption(nth(numbers, wantsParallel ? 1 : 0));
  return {
    prompt: t`${child}去图书馆。妈妈说：“它在和蓝色的滨河路互相${relation}的那条路上。”是几号路？ | ${child} is going to the library. Mum says, "It is on the road ${relation} to the blue River Road." Which road is that?`,
    figure: plane(
      { line: turned(pts`-6,0 6,0`, tilt), tint: 'blue', name: 'river' },
      roads.flatMap((road, index) => [
        { line: road, tint: 'grey' },
        note(between(nth(road, 0), nth(road, 1), 1.08), `${nth(numbers, index)}`),
      ]),
    ),
    answer: oneOf([1, 2, 3].map(numberedOption), right),
    steps: [
      {
        ask: t`哪条路不论修多长，都不会和滨河路相交？ | Which road would never meet River Road, however long it was?`,
        answer: oneOf([1, 2, 3].map(numberedOption), numberedOption(nth(numbers, 1))),
        writes: t`有一条路不和它相交 | One road never meets it`,
        nudge: t`相交的地方会有路口。 | Where roads meet, there is a crossing.`,
        pointer: lit(t`沿着滨河路走，哪条路碰不到？ | Walk along River Road. Which road do you never reach?`, 'river'),
      },
      {
        ask: t`和滨河路互相${relation}的是哪条？ | So which is ${relation} to River Road?`,
        nudge: t`互相${relation}是什么意思？ | What does ${relation} mean?`,
        pointer: lit(
          wantsParallel
            ? t`找和它方向完全一样的路。 | Look for the road that runs exactly the same way.`
            : t`在每个路口，用书角比一比。 | Try the corner of a book at each crossing.`,
          'river',
        ),
      },
    ],
    explanation: wantsParallel
      ? t`${right}路和滨河路永不相交，它们互相平行。 | ${right} never meets River Road, so they are parallel.`
      : t`${right}路和滨河路相交成直角，它们互相垂直。 | ${right} meets River Road at a right angle, so they are perpendicular.`,
  };
});

export const parallelAndPerpendicular: MathsPoint = {
  id: 'parallel-and-perpendicular',
  name: t`平行和垂直 | Parallel and perpendicular lines`,
  grade: 4,
  theme: 'shapesAndMeasuring',
  competencies: ['spatialSense', 'geometricIntuition'],
  prerequisites: ['lines-and-rays', 'kinds-of-angle'],
  focuses: ['perpendicular', 'parallel'],
  keyTerms: ['互相平行', '互相垂直', '平行线', '垂足', 'parallel lines', 'perpendicular'],
  bigIdea: t`在同一平面内，永不相交的两条直线互相平行；相交成直角的两条直线互相垂直。 | On a flat surface, lines that never meet are parallel. Lines that meet at a right angle are perpendicular.`,
  commonQuestions: [
    faq(
      t`为什么要说“互相”？ | Why do we say "to each other"?`,
      '互相, each other',
      t`因为说的是两条直线的关系，单独一条线谈不上。 | These words describe how two lines lie together. They mean nothing for a single line.`,
    ),
    faq(
      t`什么是垂足？ | What is the foot of a perpendicular?`,
      '垂足, foot',
      t`两条直线相交成直角时，它们的交点叫垂足。 | It is the point where the two lines meet at a right angle.`,
    ),
  ],
  explainBack: {
    ask: t`你是怎么判断两条直线的关系的？ | How did you decide how the lines are related?`,
    keyIdeas: [
      keyIdea(
        t`我看它们延长后会不会相交，相交的角是不是直角。 | I checked whether they would meet, and whether they make a right angle.`,
        '相交, 直角, 延长, 90, meet, cross, right angle',
        t`它们碰不碰得到？成什么角？ | Do they touch? At what angle?`,
      ),
    ],
    weakReason: t`只要看线是横的还是竖的。 | I only need to see whether they go across or up.`,
  },
  misconceptions: [notCrossingMeansParallel, perpendicularMeansUpright],
  generators: [
    onlyFor(['perpendicular'], skill('crossing', crossing)),
    onlyFor(['parallel'], skill('meeting', meeting)),
    streetMap,
    onlyFor(['perpendicular'], findError('check-crossing', pickPerpendicular)),
    onlyFor(['parallel'], findError('check-meeting', pickParallel)),
  ],
};
