import { findError } from '@/content/maths/frames';
import { adding, dot, onGrid, pts, shape, standing, stroke } from '@/content/maths/geometry';
import {
  amount,
  CHILDREN,
  drawn,
  faq,
  keyIdea,
  lit,
  newType,
  nth,
  oneOf,
  onlyFor,
  range,
  skill,
  story,
  t,
  trap,
  twoOf,
  whether,
} from '@/content/maths/kit';
import type { Bilingual, MathsPoint, Misconception, Recipe, StepSketch, Working } from '@/content/maths/kit';
import type { Point, Thing, Tint } from '@/shared/figures';
import { busRide, whereTaken } from './photo-spots';
import { mirrorsView } from './view-misconceptions';

const sightBendsOverWall: Misconception = {
  id: 'sight-bends-over-wall',
  name: t`没有按直线想视线和光线 | Forgets that sight and light go straight`,
  errorType: 'concept',
  ask: t`用尺子从起点连到障碍物的顶端，再延长。落在哪里？ | Lay a ruler from the start to the top of the obstacle, and carry on. Where does it land?`,
  habit: t`凭感觉判断挡住的范围；要沿直线经过障碍物的顶端来找。 | What is blocked is judged by feel. A straight line over the obstacle's top decides it.`,
};

/** An eye or lamp on a post, an obstacle, and the straight line that grazes its top. */
function overTheTop({ random, level }: Recipe, source: Thing) {
  const [high, low, run] = random.pick(
    (
      [
        [4, 2, 1],
        [4, 2, 2],
        [5, 2, 1],
        [3, 2, 2],
        [5, 3, 1],
        [5, 3, 2],
        [5, 2, 2],
      ] as const
    ).slice(0, level(3, 5, 7)),
  );
  const [wall, reach] = [1 + (high - low) * run, low * run];
  const figure = onGrid(
    [14, 6],
    stroke([0, 0], [14, 0]),
    stroke([1, 0], [1, high], { tint: 'grey' }),
    stroke([wall, 0], [wall, low], { tint: 'red', name: 'wall' }),
    standing([1, high], source),
  );
  const slope: StepSketch = {
    ask: t`从${drawn(source)}连到红线顶端。这条线每下降1格，向右走几格？ | Join the ${drawn(source).one} to the top of the red line. How far across does that go for each 1 square down?`,
    figure: adding(figure, stroke([1, high], [wall, low], { dashed: true, name: 'ray' })),
    answer: run,
    writes: t`每降1格，向右${run}格 | ${run} across for each 1 down`,
    nudge: t`直线的倾斜程度处处相同。 | A straight line keeps the same slope.`,
    pointer: lit(t`数数它横着、竖着各走了多少。 | Count how far it goes across, and how far down.`, 'ray'),
  };
  return {
    wall,
    low,
    reach,
    figure,
    slope,
    solvedFigure: adding(
      figure,
      stroke([1, high], [wall + reach, 0], { dashed: true }),
      shape(pts`${wall},0 ${wall + reach},0 ${wall},${low}`, { tint: 'grey' }),
    ),
  };
}

const blockedStretch = skill('blocked-stretch', (recipe) => {
  const isShadow = recipe.focus === 'shadows';
  const { low, reach, figure, slope, solvedFigure } = overTheTop(recipe, isShadow ? 'lantern' : 'monkey');
  return {
    prompt: isShadow
      ? t`每格是1米。灯照着红色的杆子，杆子在地上的影子长几米？ | Each square is 1 m. The lamp shines on the red pole. How long is its shadow on the ground?`
      : t`每格是1米。猴子在杆顶往右看，红墙后面有几米长的地面看不到？ | Each square is 1 m. The monkey looks right from the top of a pole. How many metres of ground does the red wall hide?`,
    figure,
    solvedFigure,
    answer: amount(reach, 'm'),
    traps: [trap(sightBendsOverWall, low)],
    steps: [
      slope,
      {
        ask: t`把这条线延长到地面。从红线脚下到那里有几米？ | Carry the line on to the ground. How far is that from the foot of the red line?`,
        writes: t`挡住${reach}米 | ${reach} m is blocked`,
        nudge: t`过了顶端，还要下降几格才到地面？ | After the top, how many squares must it still drop?`,
        pointer: lit(t`从顶端起，照刚才的走法继续走。 | From the top, keep going with the same slope.`, 'wall'),
      },
    ],
    explanation: t`${isShadow ? '光线' : '视线'}是直的，擦过顶端后落在${reach}米远处，中间这段被挡住了。 | The straight line over the top lands ${reach} m further on, and all between is blocked.`,
  };
});

const fallenPeaches = story('fallen-peaches', (recipe) => {
  const { wall, reach, figure, slope, solvedFigure } = overTheTop(recipe, 'monkey');
  const spots = [
    wall + 1,
    ...recipe.random.sample(
      range(14).filter((x) => x > wall + 1 && x !== wall + reach),
      3,
    ),
  ];
  const [peaches, seen] = [
    spots.map((x) => dot([x, 0], '', { tint: 'purple', name: 'peaches' })),
    spots.filter((x) => x > wall + reach).length,
  ];
  return {
    prompt: t`红墙外的地上落了4个桃子（紫点）。猴子爬到杆顶，能看到几个？ | There are 4 peaches (the purple dots) beyond the red wall. How many can the monkey see from the top of the pole?`,
    figure: adding(figure, peaches),
    solvedFigure: adding(solvedFigure, peaches),
    answer: seen,
    traps: [trap(sightBendsOverWall, 4)],
    steps: [
      slope,
      {
        ask: t`视线延长到了地面。能看到几个桃子？ | The line of sight now reaches the ground. How many peaches can be seen?`,
        figure: adding(solvedFigure, peaches),
        writes: t`看到${seen}个 | ${seen} can be seen`,
        nudge: t`贴近墙的和离墙远的，哪些被挡住？ | Which are hidden: those near the wall, or those far from it?`,
        pointer: lit(t`数这片区域以外的桃子。 | Count the peaches outside this region.`, 'shape'),
      },
    ],
    explanation: t`墙后${reach}格以内看不到，更远处的${seen}个能看到。 | The first ${reach} squares behind the wall are hidden. That leaves ${seen} in view.`,
  };
});

const CHANGES = [t`变短 | It gets shorter`, t`不变 | It stays the same`, t`变长 | It gets longer`];

function comparing(before: Point, after: Point, source: Thing, blocked: Bilingual): Working {
  // Each state is the source's height and its distance from an obstacle 2 high.
  const reach = ([height, away]: Point) => (2 * away) / (height - 2);
  const scene = ([height, away]: Point) => [
    stroke([1, 0], [1, height], { tint: 'grey' }),
    stroke([1 + away, 0], [1 + away, 2], { tint: 'red' }),
    standing([1, height], source),
  ];
  const ray = (state: Point, tint: Tint) =>
    stroke([1, state[0]], [1 + state[1] + reach(state), 0], { dashed: true, tint });
  const figure = onGrid([11, 7], stroke([0, 0], [11, 0]), scene(before));
  const grows = reach(after) > reach(before);
  return {
    figure,
    answer: oneOf(CHANGES, nth(CHANGES, grows ? 2 : 0)),
    traps: CHANGES.map((change) => trap(sightBendsOverWall, change)),
    steps: [
      {
        ask: t`蓝线是原来的，绿线是后来的。哪条落地的地方，离它擦过的红线远？ | The blue line is before, and the green is after. Which lands further from the red line that it grazes?`,
        figure: adding(figure, scene(after), ray(before, 'blue'), ray(after, 'green')),
        answer: whether(grows, t`绿线 | The green`, t`蓝线 | The blue`),
        nudge: t`每条线都擦过红线的顶端。 | Each line grazes the top of a red line.`,
        pointer: t`顺着每条线看到地面。 | Follow each line down to the ground.`,
      },
      {
        ask: t`${blocked}怎样变？ | So what happens to ${blocked}?`,
        nudge: t`它是从哪里到哪里的一段？ | Where does it start and end?`,
        pointer: t`从红线脚下，量到每条线落地的地方。 | Measure from the foot of the red line to where each lands.`,
      },
    ],
    explanation: t`画出经过顶端的直线就能看到，${blocked}从${reach(before)}格变成了${reach(after)}格。 | Straight lines over the top show that ${blocked} goes from ${reach(before)} square(s) to ${reach(after)}.`,
  };
}

const eveningWalk = story('evening-walk', ({ random }) => {
  const [child, [from, to]] = [random.pick(CHILDREN), twoOf(random, [2, 4, 6])];
  return {
    ...comparing([6, from], [6, to], 'lantern', t`影子 | the shadow`),
    prompt: t`晚上，${child}（红线）站在路灯旁。${child.he}${to > from ? '走得离灯更远' : '朝路灯走近'}一些，影子会怎样？ | At night, ${child} (the red line) stands by a street lamp. What happens to ${child.his} shadow as ${child.he} walks ${to > from ? 'away from' : 'towards'} it?`,
  };
});

const changeOfHeight = newType('guessAndTest', 'change-of-height', ({ random, focus }) => {
  const [[from, to], isShadow] = [twoOf(random, [3, 4, 6]), focus === 'shadows'];
  const [way, blocked] = [
    to > from ? t`高 | higher` : t`低 | lower`,
    isShadow ? t`红杆的影子 | the red pole's shadow` : t`红墙后看不到的那段地面 | the ground hidden by the red wall`,
  ];
  return {
    ...comparing([from, 2], [to, 2], isShadow ? 'lantern' : 'monkey', blocked),
    prompt: t`猜一猜：${isShadow ? '灯挂得' : '猴子的位置'}再${way}一些，${blocked}会怎样？ | Make a guess. If the ${isShadow ? 'lamp' : 'monkey'} is ${way}, what happens to ${blocked}?`,
  };
});

export const fieldOfView: MathsPoint = {
  id: 'field-of-view',
  name: t`观察的范围 | What can be seen`,
  grade: 4,
  theme: 'shapesAndMeasuring',
  competencies: ['spatialSense', 'geometricIntuition'],
  prerequisites: ['viewpoints'],
  focuses: ['sight-lines', 'photos', 'shadows'],
  keyTerms: ['观察的范围', '视线', '盲区', '路灯下', '拍摄', 'line of sight'],
  bigIdea: t`视线和光线都是直的。从眼睛或灯出发画直线，就知道哪里被挡住。 | Sight and light travel in straight lines. Draw a line from the eye or the lamp to see what is blocked.`,
  commonQuestions: [
    faq(
      t`视线该怎么画？ | How do I draw a line of sight?`,
      '怎么画, draw',
      t`把眼睛看成一个点，连到障碍物的边缘，再一直延长。 | Treat the eye as a point, join it to the edge of the obstacle, and keep going.`,
    ),
    faq(
      t`影子和看不到的地方有什么关系？ | How is a shadow like a hidden place?`,
      '影子, shadow',
      t`把灯想成眼睛，影子就是灯“看不到”的地方。 | Think of the lamp as an eye. The shadow is whatever the lamp cannot see.`,
    ),
  ],
  explainBack: {
    ask: t`你是怎么判断的？ | How did you work it out?`,
    keyIdeas: [
      keyIdea(
        t`我从眼睛或灯那里画直线，看它经过哪里。 | I drew straight lines from the eye or the lamp, and saw where they go.`,
        '直线, 视线, 光线, 连, line, straight',
        t`你想象的那条线，从哪里出发？ | Where does the line you imagined start?`,
      ),
    ],
    weakReason: t`不管站在哪里，看到的都一样。 | It looks the same wherever you stand.`,
  },
  misconceptions: [sightBendsOverWall, mirrorsView],
  generators: [
    onlyFor(['sight-lines', 'shadows'], blockedStretch),
    onlyFor(['sight-lines'], fallenPeaches),
    onlyFor(['shadows'], eveningWalk),
    onlyFor(['sight-lines', 'shadows'], changeOfHeight),
    onlyFor(['photos'], skill('where-taken', whereTaken)),
    onlyFor(['photos'], busRide),
    onlyFor(['photos'], findError('check-photo', whereTaken)),
  ],
};
