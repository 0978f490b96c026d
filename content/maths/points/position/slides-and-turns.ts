import { findError } from '@/content/maths/frames';
import {
  BRIGHT_TINTS,
  centredOn,
  dot,
  ghost,
  moved,
  note,
  numberedOption,
  oblong,
  plane,
  pts,
  shape,
  toward,
  turned,
} from '@/content/maths/geometry';
import {
  capital,
  CHILDREN,
  choice,
  faq,
  keyIdea,
  lit,
  nth,
  oneOf,
  onlyFor,
  skill,
  story,
  t,
  trap,
  whether,
} from '@/content/maths/kit';
import type { MathsPoint, Misconception, Writer } from '@/content/maths/kit';
import type { ExplainBack } from '@/shared/item';
import { countsGapBetweenShapes, describingSlide, swapsClockwise, turningWay } from './movements';

/** A flag whose pole stands on the origin. No turn or flip leaves it looking the same. */
const FLAG = pts`0,0 0,3 2,2 0,2`;

const turnAsSlide: Misconception = {
  id: 'turn-as-slide',
  name: t`平移和旋转分不清 | Mixes up slides and turns`,
  errorType: 'concept',
  ask: t`动了以后，它的朝向变了吗？ | After the move, does it still face the same way?`,
  habit: t`以为位置变了就是平移；平移时朝向不变，旋转是绕着一点转。 | Any change of place is called a slide. A slide keeps the way something faces, and a turn goes round a point.`,
};

const whichFlag: Writer = ({ random }) => {
  const [start, turns] = [random.int(0, 3) * 90, random.shuffle([0, 90, 180])];
  const at = turns.indexOf(0);
  return {
    prompt: t`红旗只平移，不转动，能和几号小旗重合？ | The red flag slides without turning. Which flag can it land on exactly?`,
    figure: plane(
      shape(centredOn(turned(FLAG, start), [0, 0]), { tint: 'red', name: 'red' }),
      turns.flatMap((turn, index) => [
        shape(centredOn(turned(FLAG, start + turn), [4.5 + index * 4, 0])),
        note([4.5 + index * 4, -2.4], `${index + 1}`),
      ]),
    ),
    answer: oneOf([1, 2, 3].map(numberedOption), numberedOption(at + 1)),
    traps: [1, 2, 3].map((number) => trap(turnAsSlide, numberedOption(number))),
    steps: [
      {
        ask: t`平移的时候，什么会变？ | What changes in a slide?`,
        answer: choice(
          t`所在的位置 | Where it is`,
          trap(
            turnAsSlide,
            t`旗尖的朝向 | The way it points`,
            t`把铅笔在桌上直直地推一推，看看笔尖。你发现了什么？ | Push a pencil straight along the desk, and watch its tip. What do you notice?`,
          ),
          t`小旗的大小 | Its size`,
        ),
        writes: t`平移：朝向不变 | A slide keeps the way it points`,
        nudge: t`把橡皮在桌上直直地推一推。 | Push a rubber straight across your desk.`,
        pointer: t`推完以后，和原来比一比。 | Compare how it was before and after.`,
      },
      {
        ask: t`哪面小旗和红旗的朝向完全一样？ | Which flag points just the way the red flag does?`,
        nudge: t`旗杆和旗尖都要看。 | Check both the pole and the tip.`,
        pointer: lit(t`记住这面旗的样子，往右推过去。 | Keep this flag in mind, and push it to the right.`, 'red'),
      },
    ],
    explanation: t`平移不改变朝向。只有${at + 1}号和红旗朝向相同，另外两面都转过了。 | A slide keeps the way a shape points. Only number ${at + 1} matches, and the others have been turned.`,
  };
};

const MOVEMENTS = [
  { doing: t`拉开抽屉 | pulls out a drawer`, part: t`抽屉 | drawer`, by: 0 },
  { doing: t`推开推拉窗 | opens a sliding window`, part: t`窗户 | window`, by: 180 },
  { doing: t`坐电梯上楼 | goes up in a lift`, part: t`电梯 | lift`, by: 90 },
  { doing: t`拨动算盘珠 | flicks an abacus bead`, part: t`算珠 | bead`, by: 90 },
  { doing: t`吹动风车 | blows a pinwheel`, part: t`叶片 | blade` },
  { doing: t`按下门把手 | presses a door handle`, part: t`把手 | handle` },
  { doing: t`打开电风扇 | switches on a fan`, part: t`扇叶 | blade` },
  { doing: t`用扳手拧螺母 | tightens a nut with a spanner`, part: t`扳手 | spanner` },
];

const everyday = story('everyday', ({ random }) => {
  const [child, { doing, part, by }] = [random.pick(CHILDREN), random.pick(MOVEMENTS)];
  const [slides, bar, kinds] = [
    by !== undefined,
    oblong(3, 1, [0, -0.5]),
    [t`平移 | A slide`, t`旋转 | A turn`] as const,
  ];
  return {
    prompt: t`${child}${doing}，${part}从虚线处动到了蓝色处。这是平移还是旋转？ | ${child} ${doing}. The ${part} moves from the dashed place to the blue. Is that a slide or a turn?`,
    figure: plane(ghost(bar), shape(by === undefined ? turned(bar, -50) : moved(bar, toward(by, 2)))),
    answer: whether(slides, ...kinds),
    traps: kinds.map((kind) => trap(turnAsSlide, kind)),
    steps: [
      {
        ask: t`${part}走的是什么样的路线？ | What sort of path does the ${part} take?`,
        answer: whether(slides, t`沿着直线走 | Along a straight line`, t`绕着一点转 | Round a point`),
        nudge: t`用手比画一下这个动作。 | Act it out with your hand.`,
        pointer: lit(
          t`比比前后两个位置，朝向变了吗？ | Compare the two places. Does it face the same way?`,
          'ghost',
          'shape',
        ),
      },
      {
        ask: t`这样的运动叫什么？ | What is that kind of movement called?`,
        nudge: t`想想两个名字各是什么意思。 | Think what each name means.`,
        pointer: t`它更像直路上的火车，还是钟表的指针？ | Is it more like a train on a straight track, or the hand of a clock?`,
      },
    ],
    explanation: slides
      ? t`${part}沿直线移动，朝向不变，是平移。 | The ${part} moves in a straight line and faces the same way, so it slides.`
      : t`${part}绕着一个点转动，是旋转。 | The ${part} goes round a point, so it turns.`,
  };
});

/** `arrowAngle` is where the middle of the arrow lies, in degrees anticlockwise from east. */
function drawPinwheel(isClockwise: boolean, arrowAngle: number) {
  const reach = isClockwise ? -45 : 45;
  return plane(
    BRIGHT_TINTS.map((tint, blade) => shape(turned(pts`0,0 0,3 1.5,1.5`, blade * 90), { tint })),
    dot([0, 0]),
    {
      circle: [0, 0],
      radius: 3.7,
      arc: [arrowAngle - reach, arrowAngle + reach],
      arrow: true,
      tint: 'red',
      name: 'arrow',
    },
  );
}

const pinwheel: Writer = ({ random, level }) => {
  const [isClockwise, middle] = [random.chance(), random.pick(level([90], [90, 0, 180], [270, 0, 180]))];
  return {
    prompt: t`风车按箭头的方向转。这是顺时针，还是逆时针？ | The pinwheel turns the way the arrow shows. Is that clockwise or anticlockwise?`,
    figure: drawPinwheel(isClockwise, middle),
    ...turningWay(isClockwise),
    steps: [
      {
        ask: t`叶片转过最上面时，正往哪边走？ | As a blade passes the very top, which way is it going?`,
        answer: whether(!isClockwise, t`往左 | To the left`, t`往右 | To the right`),
        nudge: t`手指跟着箭头，绕完整整一圈。 | Follow the arrow with your finger, all the way round.`,
        pointer: lit(t`从这里接着绕，到最高处停一停。 | Carry on from here, and pause at the top.`, 'arrow'),
      },
      {
        ask: t`和钟表的指针比，这是哪种方向？ | Compare that with a clock's hands. Which way is it turning?`,
        nudge: t`指针经过12时，往哪边走？ | Which way does a hand go as it passes 12?`,
        pointer: t`两个方向相同，还是相反？ | Are the two the same, or opposite?`,
      },
    ],
    explanation: isClockwise
      ? t`它和钟表指针转的方向相同，是顺时针。 | It goes the same way as a clock's hands: clockwise.`
      : t`它和钟表指针转的方向相反，是逆时针。 | It goes against a clock's hands: anticlockwise.`,
  };
};

const pickPinwheels: Writer = ({ random, level }) => {
  const asksClockwise = random.chance();
  const direction = asksClockwise ? t`顺时针 | clockwise` : t`逆时针 | anticlockwise`;
  const [firstMatches, secondMatches] = [random.chance(), random.chance()];
  const options = [t`两个都不是 | Neither`, t`只有1号 | Only number 1`, t`只有2号 | Only number 2`, t`两个都是 | Both`];
  const getOption = (first: boolean, second: boolean) => nth(options, (first ? 1 : 0) + (second ? 2 : 0));
  const [left, right] = [t`往左 | to the left`, t`往右 | to the right`];
  return {
    prompt: t`两个风车按箭头的方向转。哪个是${direction}转的？ | The pinwheels turn as the arrows show. Which of them turns ${direction}?`,
    figure: {
      kind: 'row',
      figures: [firstMatches, secondMatches].map((matches) =>
        drawPinwheel(matches === asksClockwise, random.pick(level([90], [90, 270], [270]))),
      ),
      labels: ['1', '2'],
    },
    answer: oneOf(options, getOption(firstMatches, secondMatches)),
    traps: [trap(swapsClockwise, getOption(!firstMatches, !secondMatches))],
    steps: [
      {
        ask: t`${direction}转时，叶片经过最上面，正往哪边走？ | Turning ${direction}, which way does a blade go as it passes the top?`,
        answer: whether(!asksClockwise, capital(left), capital(right)),
        nudge: t`指针经过12时，往哪边走？ | Which way does a hand go as it passes 12?`,
        pointer: t`${direction}和指针的方向相同，还是相反？ | Is ${direction} the same way as the hands, or the opposite?`,
      },
      {
        ask: t`哪个风车是这样转的？ | Which of the pinwheels turns that way?`,
        nudge: t`每个风车都要看一看。 | Check each pinwheel in turn.`,
        pointer: t`手指跟着箭头绕，到最高处停一停。 | Follow each arrow with your finger, and pause at the top.`,
      },
    ],
    explanation: t`${direction}转时，叶片经过最上面是${asksClockwise ? right : left}走的。跟着箭头绕一圈：${getOption(firstMatches, secondMatches)}。
      | Turning ${direction}, a blade passes the top going ${asksClockwise ? right : left}. So the answer is “${getOption(firstMatches, secondMatches)}”.`,
  };
};

const BY_ONE_CORNER: ExplainBack = {
  ask: t`你是怎么数出要移几格的？ | How did you count the squares it moves?`,
  keyIdeas: [
    keyIdea(
      t`我盯住同一个点，数它走了几格。 | I watched a single corner, and counted how far it went.`,
      '点, 角, corner, dot, point',
      t`你是从哪里数到哪里的？ | Where did you count from, and to?`,
    ),
  ],
  weakReason: t`我数两个图形中间空了几格。 | I counted the empty squares between the shapes.`,
};

const pushBlock: Writer = ({ random, level }) => ({
  ...describingSlide(pts`0,0 2,0 2,1 1,1 1,2 0,2`, [random.pick([1, -1]) * random.int(3, level(5, 6, 8)), 0]),
  prompt: t`蓝色拼块怎样平移，正好放进虚线框？ | How must the blue piece slide to fill the dashed space?`,
  explainBack: BY_ONE_CORNER,
});

const huarongPass = story('huarong-pass', ({ random }) => {
  const child = random.pick(CHILDREN);
  return {
    ...describingSlide(oblong(2, 2), [random.pick([3, -3, 4, -4]), -random.int(1, 2)], t`曹 | Cao`),
    prompt: t`${child}仿照华容道做了个滑块游戏。怎样把“曹操”移到虚线的出口？ | ${child} makes a sliding puzzle like Huarong Pass. How does the Cao Cao block reach the dashed exit?`,
    explainBack: BY_ONE_CORNER,
  };
});

export const slidesAndTurns: MathsPoint = {
  id: 'slides-and-turns',
  name: t`平移和旋转现象 | Slides and turns`,
  grade: 3,
  theme: 'positionAndMovement',
  competencies: ['spatialSense', 'geometricIntuition'],
  prerequisites: ['position-words'],
  focuses: ['slides', 'turns', 'puzzles'],
  keyTerms: ['平移现象', '旋转现象', '平移还是旋转', '通过平移', 'slide or a turn'],
  bigIdea: t`沿着直线移动、朝向不变，是平移。绕着一个点转动，是旋转。 | In a slide, something moves in a straight line and faces the same way. In a turn, it goes round a point.`,
  commonQuestions: [
    faq(
      t`斜着移动也是平移吗？ | Can a slide go on a slant?`,
      '斜, slant',
      t`是的。只要沿直线走，自己不转，就可以。 | Yes, as long as it keeps to a straight line and does not twist.`,
    ),
    faq(
      t`没转满一圈也算吗？ | Must it go all the way round?`,
      '一圈, all the way',
      t`也算。像秋千那样绕着一点摆动，就是转了一小段。 | No. A swing goes only part of the way round its pivot, and that counts.`,
    ),
  ],
  explainBack: {
    ask: t`你是看什么来判断的？ | What did you look at to decide?`,
    keyIdeas: [
      keyIdea(
        t`我看它的朝向变没变，是直着走还是绕着转。 | I checked which way it faces, and whether it goes straight or round.`,
        '朝向, 方向, 直, 绕, 钟, face, straight, round, clock',
        t`它走的路线是什么样的？ | What was its path like?`,
      ),
    ],
    weakReason: t`只要动了，就是平移。 | Anything that moves is sliding.`,
  },
  misconceptions: [turnAsSlide, swapsClockwise, countsGapBetweenShapes],
  generators: [
    onlyFor(['slides'], skill('which-flag', whichFlag)),
    onlyFor(['slides', 'turns'], everyday),
    onlyFor(['slides'], findError('check-flag', whichFlag)),
    onlyFor(['turns'], skill('pinwheel', pinwheel)),
    onlyFor(['turns'], findError('check-pinwheel', pickPinwheels)),
    onlyFor(['puzzles'], skill('push-block', pushBlock)),
    onlyFor(['puzzles'], huarongPass),
    onlyFor(['puzzles'], findError('check-push', pushBlock)),
  ],
};
