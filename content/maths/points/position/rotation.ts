import { findError } from '@/content/maths/frames';
import {
  adding,
  along,
  dot,
  ghost,
  lettered,
  moved,
  oblong,
  onGrid,
  plane,
  pointOption,
  pts,
  scaled,
  shape,
  stroke,
  turned,
  turnedPoint,
  wrap,
} from '@/content/maths/geometry';
import { CHILDREN, choice, faq, keyIdea, lit, nth, oneOf, onlyFor, skill, story, t, trap } from '@/content/maths/kit';
import type { MathsPoint, Recipe, StepSketch, Writer } from '@/content/maths/kit';
import { swapsClockwise, turningWay } from './movements';
import { classBadge, patternAngle } from './turning-patterns';

const wayOf = (isClockwise: boolean) => (isClockwise ? t`顺时针 | clockwise` : t`逆时针 | anticlockwise`);

const quarter = (isClockwise: boolean) => (isClockwise ? -90 : 90);

const turnOf = (isClockwise: boolean, degrees: number) =>
  t`${wayOf(isClockwise)}旋转${degrees}° | ${degrees}° ${wayOf(isClockwise)}`;

const CHECK_TURNING_WAY = t`用手指学时针转一圈。你转的方向，和题目说的一样吗？ | Move your finger like a clock hand. Did you turn the way the question says?`;

const turnTheHand: Writer = ({ random, level }) => {
  const [hour, spaces, isClockwise] = [
    random.int(1, 11),
    random.pick(level([3], [2, 3, 4], [2, 4, 5])),
    level(true, true, false),
  ];
  const after = (steps: number) => wrap(hour + steps - 1, 12) + 1;
  const steps = isClockwise ? spaces : -spaces;
  return {
    prompt: t`把时针从${hour}起，绕中心${turnOf(isClockwise, spaces * 30)}。它会指向几？ | The hour hand starts at ${hour} and is turned ${turnOf(isClockwise, spaces * 30)}. Which number does it point to?`,
    figure: { kind: 'clock', hour, minute: 0 },
    answer: after(steps),
    traps: [trap(swapsClockwise, after(-steps), CHECK_TURNING_WAY)],
    steps: [
      {
        ask: t`${spaces * 30}°是钟面上的几大格？ | How many big spaces on the clock is ${spaces * 30}°?`,
        answer: spaces,
        writes: t`要转${spaces}大格 | It turns ${spaces} spaces`,
        nudge: t`每大格是多少度？ | How many degrees is each big space?`,
        pointer: t`每大格是30°，看${spaces * 30}°里有几个。 | Each is 30°. See how many fit into ${spaces * 30}°.`,
      },
      {
        ask: t`转完以后指向几？ | Where does it point after the turn?`,
        writes: t`指向${after(steps)} | It points to ${after(steps)}`,
        nudge: t`是顺着数变大的方向，还是倒着走？ | Does it go the way the numbers rise, or back?`,
        pointer: lit(
          t`从这里${wayOf(isClockwise)}数${spaces}大格。 | Count ${spaces} spaces ${wayOf(isClockwise)} from here.`,
          'hourHand',
        ),
      },
    ],
    explanation: t`每大格30°，${spaces * 30}°是${spaces}大格。从${hour}${wayOf(isClockwise)}转到${after(steps)}。 | At 30° a space, that is ${spaces} spaces ${wayOf(isClockwise)} from ${hour}, which reaches ${after(steps)}.`,
  };
};

const barrier = story('barrier', ({ random }) => {
  const [child, rest, isOpening] = [random.pick(CHILDREN), random.pick([0, 180]), random.chance()];
  const [from, to] = isOpening ? [rest, 90] : [90, rest];
  const [isClockwise, bar] = [to < from, oblong(4, 0.3, [0, -0.15])];
  return {
    prompt: t`${child}看到小区门口的车杆${isOpening ? '抬起' : '落下'}，从虚线处到了红色处。车杆绕点O怎样旋转？ | ${child} watches a car park barrier ${isOpening ? 'rise' : 'drop'} from the dashed place to the red. How does it turn about O?`,
    figure: plane(
      shape(oblong(0.8, 1.2, [-0.4, -1.2]), { tint: 'grey', name: 'post' }),
      ghost(turned(bar, from)),
      shape(turned(bar, to), { tint: 'red' }),
      lettered([0, 0], 'O'),
    ),
    answer: choice(
      turnOf(isClockwise, 90),
      trap(swapsClockwise, turnOf(!isClockwise, 90)),
      turnOf(isClockwise, 180),
      turnOf(!isClockwise, 180),
    ),
    steps: [
      {
        ask: t`它朝哪个方向转？ | Which way does it turn?`,
        ...turningWay(isClockwise),
        nudge: t`把点O看成钟面的中心。 | Think of O as the middle of a clock.`,
        pointer: lit(
          t`手指从虚线的末端，划到红杆的末端。 | Trace from the tip of the dashed bar to the tip of the red.`,
          'ghost',
        ),
      },
      {
        ask: t`再看转了多少度。哪种说法是对的？ | Now see how far it turns. Which is right?`,
        nudge: t`转之前和转之后的杆，夹成什么角？ | What angle lies between the bar before and after?`,
        pointer: lit(t`一根是平的，一根是竖的。 | One is level, and the other is upright.`, 'ghost', 'shape'),
      },
    ],
    explanation: t`说旋转要说清中心、方向和角度：绕点O${turnOf(isClockwise, 90)}。 | A turn needs a centre, a direction and an angle: about O, ${turnOf(isClockwise, 90)}.`,
  };
});

const WEDGE = pts`0,0 2,0 0,3`;

const whereItLands: Writer = ({ random, level }) => {
  const [isClockwise, letters] = [random.chance(), random.shuffle(['E', 'F', 'G'])];
  const tip = turnedPoint([random.int(2, 3), level(0, 0, 1)], random.int(0, 3) * 90);
  const at = (turn: number) => along([5, 4], turnedPoint(tip, turn));
  const figure = onGrid(
    [10, 8],
    stroke([5, 4], at(0), { tint: 'blue', name: 'arm' }),
    lettered([5, 4], 'O'),
    lettered(at(0), 'P'),
    [quarter(isClockwise), quarter(!isClockwise), 180].map((turn, index) => lettered(at(turn), nth(letters, index))),
  );
  const among = (index: number) => oneOf(['E', 'F', 'G'].map(pointOption), pointOption(nth(letters, index)));
  return {
    prompt: t`线段OP绕点O${turnOf(isClockwise, 90)}，点P会到哪里？ | OP turns ${turnOf(isClockwise, 90)} about O. Where does P go?`,
    figure,
    answer: among(0),
    traps: [trap(swapsClockwise, pointOption(nth(letters, 1)), CHECK_TURNING_WAY)],
    steps: [
      {
        ask: t`哪个点和O连起来，与OP不垂直？ | Which point, joined to O, is not at right angles to OP?`,
        answer: among(2),
        writes: t`排除点${nth(letters, 2)} | Rule out ${nth(letters, 2)}`,
        nudge: t`转90°以后，新线段和原来的垂直。 | After a quarter turn, the new segment is perpendicular to the old.`,
        pointer: lit(t`哪个点和这条线段在同一条直线上？ | Which point lies in line with this segment?`, 'arm'),
      },
      {
        ask: t`按${wayOf(isClockwise)}方向，P先转到哪个点？ | Going ${wayOf(isClockwise)}, which point does P reach first?`,
        nudge: t`把OP想成钟表的指针。 | Think of OP as a clock hand.`,
        pointer: lit(t`按住O不动，用手指带着P转。 | Hold O still, and swing P round with your finger.`, 'O', 'P'),
      },
    ],
    solvedFigure: adding(figure, stroke([5, 4], at(quarter(isClockwise)), { tint: 'green' })),
    explanation: t`点O不动，线段长度不变，${turnOf(isClockwise, 90)}后，P到点${nth(letters, 0)}。 | O stays put and the length stays the same. Turning ${turnOf(isClockwise, 90)} takes P to ${nth(letters, 0)}.`,
  };
};

const POINTING = [t`朝上 | Up`, t`朝左 | Left`, t`朝下 | Down`, t`朝右 | Right`];

const pinnedSail = story('pinned-sail', ({ random }) => {
  const [child, start, isClockwise] = [random.pick(CHILDREN), random.int(0, 3) * 90, random.chance()];
  const pointing = (turn: number) => nth(POINTING, wrap((start + turn) / 90, 4));
  const picture = (turn: number, outline = WEDGE) =>
    onGrid([6, 6], shape(moved(turned(outline, start + turn), [3, 3])), dot([3, 3], '', { tint: 'red' }));
  const option = (turn: number, outline = WEDGE) => ({
    label: t`较长的直角边${pointing(turn)} | Longer arm: ${pointing(turn)}`,
    figure: picture(turn, outline),
  });
  const turn = quarter(isClockwise);
  return {
    prompt: t`${child}做风车，把三角形叶片绕红色图钉${turnOf(isClockwise, 90)}。转完是什么样？ | Making a pinwheel, ${child} turns this blade ${turnOf(isClockwise, 90)} about the red pin. What does it look like then?`,
    figure: picture(0),
    answer: choice(
      option(turn),
      trap(swapsClockwise, option(-turn), CHECK_TURNING_WAY),
      option(turn, scaled(WEDGE, -1, 1)),
      option(180),
    ),
    steps: [
      {
        ask: t`先转较长的直角边。它从图钉出发，转完朝哪边？ | Turn the longer arm of the right angle first. Which way will it point from the pin?`,
        answer: oneOf(POINTING, pointing(turn)),
        traps: [trap(swapsClockwise, pointing(-turn), CHECK_TURNING_WAY)],
        nudge: t`把这条边想成钟表的指针。 | Think of that side as a clock hand.`,
        pointer: lit(
          t`让它${wayOf(isClockwise)}转过一个直角。 | Swing it ${wayOf(isClockwise)} through a quarter turn.`,
          'shape.side:2',
        ),
      },
      {
        ask: t`较短的直角边也这样转。是哪幅图？ | Turn the shorter arm the same way. Which picture is it?`,
        writes: t`每条边都转90° | Every side turns 90°`,
        nudge: t`每条边转的方向和角度都相同。 | Every side turns the same way, by the same angle.`,
        pointer: lit(t`这条边转完朝哪边？ | Which way will this side point?`, 'shape.side:0'),
      },
    ],
    solvedFigure: adding(picture(turn), ghost(moved(turned(WEDGE, start), [3, 3]))),
    explanation: t`把连着图钉的两条边分别${turnOf(isClockwise, 90)}，再连上第三条边。 | Turn both sides at the pin ${turnOf(isClockwise, 90)}, then join up the third side.`,
  };
});

function displaced({ random, level }: Recipe) {
  const [across, isClockwise, start] = [
    random.int(level(4, 5, 6), level(5, 7, 8)),
    random.chance(),
    random.int(0, 3) * 90,
  ];
  const figure = onGrid(
    [across + 6, 6],
    shape(moved(turned(WEDGE, start), [3, 3])),
    ghost(moved(turned(WEDGE, start + quarter(isClockwise)), [3 + across, 3])),
    [3, 3 + across].map((x) => dot([x, 3], '', { tint: 'red', name: 'pin' })),
  );
  const turning: StepSketch = {
    ask: t`要和虚线的朝向一样，该绕红点朝哪个方向转90°？ | Which way must it turn 90° about the red dot, to face like the dashed shape?`,
    ...turningWay(isClockwise),
    nudge: t`先不管位置，只比朝向。 | Ignore where it is, and compare only the way it faces.`,
    pointer: lit(t`比比这条边前后各朝哪里。 | See which way this side points in each.`, 'shape.side:2', 'ghost.side:2'),
  };
  return { across, isClockwise, figure, turning };
}

const putItBack: Writer = (recipe) => {
  const { across, isClockwise, figure, turning } = displaced(recipe);
  const said = (way: boolean, squares: number) =>
    t`${turnOf(way, 90)}，再向右平移${squares}格 | Turn ${turnOf(way, 90)}, then slide ${squares} right`;
  return {
    prompt: t`蓝色三角形先绕红点旋转，再平移。怎样才能放进虚线框？ | The blue triangle turns about its red dot, then slides. What puts it in the dashed space?`,
    figure,
    answer: choice(
      said(isClockwise, across),
      trap(swapsClockwise, said(!isClockwise, across)),
      said(isClockwise, across - 2),
      said(!isClockwise, across - 2),
    ),
    steps: [
      turning,
      {
        ask: t`再数要平移几格。哪种做法对？ | Now count the slide. Which is right?`,
        nudge: t`旋转时，红点没有动。 | The red dot does not move in the turn.`,
        pointer: lit(t`从红点数到红点。 | Count from dot to dot.`, 'pin'),
      },
    ],
    explanation: t`旋转管朝向，平移管位置：${said(isClockwise, across)}。 | The turn sets the way it faces, and the slide sets its place. ${said(isClockwise, across)}.`,
  };
};

const jigsawGame = story('jigsaw-game', (recipe) => {
  const [{ across, isClockwise, figure, turning }, child] = [displaced(recipe), recipe.random.pick(CHILDREN)];
  const presses = isClockwise ? 1 : 3;
  return {
    prompt: t`${child}玩拼图，只有两个键：“绕红点顺时针转90°”和“右移1格”。把蓝块放进虚线框，最少按几次？ | ${child}'s puzzle has two buttons: "turn 90° clockwise about the dot" and "move 1 square right". What is the smallest number of presses that puts the blue piece in the dashed space?`,
    figure,
    answer: presses + across,
    traps: [trap(swapsClockwise, 4 - presses + across, CHECK_TURNING_WAY)],
    steps: [
      turning,
      {
        ask: t`只能顺时针转，旋转键要按几次？ | The button only turns clockwise. How many presses of it are needed?`,
        answer: presses,
        writes: t`旋转键按${presses}次 | Turn button: ${presses}`,
        nudge: t`按满4次，就转回原样。 | Four presses bring it back to the start.`,
        pointer: lit(t`每按一下，想想这条边朝哪里。 | After each press, think where this side points.`, 'shape.side:2'),
      },
      {
        ask: t`加上右移，一共按几次？ | With the moves to the right, how many presses in all?`,
        sum: `${presses} + ${across}`,
        nudge: t`每移一格要按一次。 | Each square takes a press.`,
        pointer: lit(t`数数两个红点相距几格。 | Count the squares between the dots.`, 'pin'),
      },
    ],
    explanation: t`旋转键按${presses}次，右移键按${across}次，一共${presses + across}次。 | It takes ${presses} turn(s) and ${across} moves, which is ${presses + across} presses.`,
  };
});

export const rotation: MathsPoint = {
  id: 'rotation',
  name: t`旋转 | Rotation`,
  grade: 5,
  theme: 'positionAndMovement',
  competencies: ['spatialSense', 'geometricIntuition', 'creativity'],
  prerequisites: ['slides-and-turns', 'measuring-angles'],
  focuses: ['describing', 'on-grid', 'restoring', 'designs'],
  keyTerms: ['顺时针旋转', '逆时针旋转', '绕点', '时针方向旋转', 'clockwise'],
  bigIdea: t`旋转要说清三件事：绕哪个点，朝哪个方向，转多少度。旋转不改变形状和大小。 | A rotation needs three things: a centre, a direction and an angle. It changes neither shape nor size.`,
  commonQuestions: [
    faq(
      t`整个图形不好转，怎么办？ | What if I cannot picture the whole shape turning?`,
      '整个, 不好转, 想不出, whole shape, picture',
      t`先只转一条连着中心的边，再转另一条，最后连起来。 | Turn just a side that touches the centre, then another, and join them up.`,
    ),
    faq(
      t`旋转时什么不动？ | What stays still in a rotation?`,
      '不动, 不变, still, stay',
      t`旋转中心不动，每个点到中心的距离也不变。 | The centre stays still, and every point keeps its distance from it.`,
    ),
  ],
  explainBack: {
    ask: t`想清一次旋转，你要看哪几样？ | What do you look at to work out a rotation?`,
    keyIdeas: [
      keyIdea(
        t`我看绕哪个中心，朝什么方向，转了多少度。 | I looked at the centre, the direction and the angle.`,
        '中心, 方向, 度, 时针, centre, direction, angle, clockwise',
        t`它绕着哪里转？转了多少？ | What does it turn about, and how far?`,
      ),
    ],
    weakReason: t`转了就行，朝哪边都一样。 | A turn is the same whichever way it goes.`,
  },
  misconceptions: [swapsClockwise],
  generators: [
    onlyFor(['describing'], skill('turn-the-hand', turnTheHand)),
    onlyFor(['describing'], barrier),
    onlyFor(['describing'], findError('check-hand', turnTheHand, { maxAnswer: 12 })),
    onlyFor(['on-grid'], skill('where-it-lands', whereItLands)),
    onlyFor(['on-grid'], pinnedSail),
    onlyFor(['on-grid'], findError('check-landing', whereItLands)),
    onlyFor(['restoring'], skill('put-it-back', putItBack)),
    onlyFor(['restoring'], jigsawGame),
    onlyFor(['restoring'], findError('check-moves', putItBack)),
    onlyFor(['designs'], patternAngle),
    onlyFor(['designs'], story('class-badge', classBadge)),
    onlyFor(['designs'], findError('check-badge', classBadge)),
  ],
};
