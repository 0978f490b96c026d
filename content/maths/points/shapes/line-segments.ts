import { findError } from '@/content/maths/frames';
import { dot, onGrid, plane, regular, scaled, standing, stroke, toward } from '@/content/maths/geometry';
import {
  amount,
  ANIMALS,
  count,
  faq,
  keyIdea,
  lit,
  noun,
  nth,
  pairWhere,
  range,
  skill,
  story,
  t,
  trap,
  whether,
} from '@/content/maths/kit';
import type { MathsPoint, Misconception, Writer } from '@/content/maths/kit';

const curveAsSegment: Misconception = {
  id: 'curve-as-segment',
  name: t`把弯的线当成线段 | Takes a curve for a segment`,
  errorType: 'concept',
  ask: t`把尺子靠上去，每一条都能贴紧吗？ | Lay a ruler along each line. Do they all lie flat against it?`,
  habit: t`弯的线也算成了线段；线段必须是直的。 | A curved line is counted as a segment. A segment has to be straight.`,
};

const joinsOnlyNeighbours: Misconception = {
  id: 'joins-only-neighbours',
  name: t`只连相邻的点 | Joins only neighbouring points`,
  errorType: 'method',
  ask: t`隔得远的两个点之间，也连上了吗？ | Have you joined the points that lie across from each other?`,
  habit: t`只连了外面一圈；每两个点之间都要连一条。 | Only the outside is joined up. Every pair of points needs a segment.`,
};

const SEGMENT = noun('条', '线段', 'segment');

const countSegments: Writer = ({ random, level }) => {
  const corners = random.int(level(3, 4, 5), level(4, 6, 7));
  const hasArc = corners > 3 && random.chance(0.7);
  const straight = hasArc ? corners - 1 : corners;
  const start = random.int(0, 7) * 45;
  const rim = range(straight + 1).map((index) => toward(start + (index * (hasArc ? 220 : 360)) / straight, 2));
  return {
    prompt: t`这个图形里有几条线段？ | How many line segments are in this shape?`,
    figure: plane(
      { line: rim, name: 'straight' },
      hasArc && { circle: [0, 0], radius: 2, arc: [start + 220, start + 360] },
      rim.map((point) => dot(point)),
    ),
    answer: amount(straight, SEGMENT),
    traps: [trap(curveAsSegment, corners)],
    steps: [
      {
        ask: t`图里有弯的线吗？ | Is any line in it curved?`,
        answer: whether(hasArc, t`有弯的 | Yes`, t`全是直的 | No`),
        writes: t`线段是直的 | A segment is straight`,
        nudge: t`想象把尺子靠在每条线上。 | Imagine a ruler against each line.`,
        pointer: t`从一个点描到下一个点，一条一条看。 | Trace from each dot to the next.`,
      },
      {
        ask: t`有几条线段？ | How many segments are there?`,
        writes: count(straight, SEGMENT),
        nudge: t`线段直直的，两头都有端点。 | A segment is straight, with a point at each end.`,
        pointer: lit(t`沿着亮起来的线，从点到点地数。 | Count from dot to dot along the lit lines.`, 'straight'),
      },
    ],
    explanation: t`直直的、有两个端点的才是线段，一共${straight}条。 | Only a straight line with two ends is a segment. There are ${straight}.`,
  };
};

const middlePart = skill('middle-part', ({ random, level }) => {
  const [first, second] = pairWhere(random, [2, level(4, 5, 6)], [2, level(4, 5, 6)], (a, b) => a !== b);
  return {
    prompt: t`每格长1厘米。图中最长的线段长几厘米？ | Each square is 1 cm long. How long is the longest segment in the picture?`,
    figure: onGrid(
      [first + second + 2, 2],
      stroke([1, 1], [1 + first, 1], { ends: 'segment', name: 'left' }),
      stroke([1 + first, 1], [1 + first + second, 1], { ends: 'segment', name: 'right' }),
    ),
    answer: amount(first + second, 'cm'),
    traps: [
      trap(
        joinsOnlyNeighbours,
        Math.max(first, second),
        t`最左边的点到最右边的点，是不是也是直的？ | Is it also straight from the first dot to the last?`,
      ),
    ],
    steps: [
      {
        ask: t`每两个点之间都是一条线段。图里有几条？ | Any two of the dots are the ends of a segment. How many segments are there?`,
        answer: amount(3, SEGMENT),
        writes: t`两条短的，一条长的 | Two short segments and a long one`,
        traps: [trap(joinsOnlyNeighbours, 2)],
        nudge: t`不挨着的点之间也算。 | Dots that are not neighbours count too.`,
        pointer: lit(t`这两段合起来，也是直直的。 | These parts together are straight as well.`, 'left', 'right'),
      },
      {
        ask: t`最长的那条有几厘米？ | How long is the longest?`,
        sum: `${first} + ${second}`,
        nudge: t`它的两个端点在哪里？ | Where are its ends?`,
        pointer: lit(t`从最左边的点起，数格子。 | Count squares from the first dot.`, 'left', 'right'),
      },
    ],
    explanation: t`最长的线段从最左端到最右端，长${first} + ${second} = ${first + second}（厘米）。 | The longest runs from the first dot to the last: ${first} + ${second} = ${first + second} cm.`,
  };
});

const paths = story('paths', ({ random, level }) => {
  const homes = level(random.int(3, 4), 4, random.int(4, 5));
  const [animals, places] = [random.sample(ANIMALS, homes), scaled(regular(homes), 3.2, 2)];
  const pictures = animals.map(({ thing }, index) => standing(nth(places, index), thing));
  const roads = places.flatMap((from, index) =>
    places.slice(index + 1).map((to) => stroke(from, to, { tint: index === 0 ? 'blue' : 'green' })),
  );
  const [first, sum] = [
    nth(animals, 0),
    range(homes - 1)
      .map((index) => homes - 1 - index)
      .join(' + '),
  ];
  return {
    prompt: t`每两只小动物之间修一条直直的小路。一共要修几条？ | Every two animals want a straight path between them. How many paths is that?`,
    figure: plane(pictures),
    answer: roads.length,
    traps: [trap(joinsOnlyNeighbours, homes)],
    steps: [
      {
        ask: t`从${first}那里出发，要修几条？ | How many paths start from the ${first.one}?`,
        answer: homes - 1,
        writes: t`先连${homes - 1}条 | First draw ${homes - 1}`,
        nudge: t`它到每个朋友那里都要有路。 | It needs a path to every friend.`,
        pointer: lit(t`除了它，还有几只小动物？ | How many other animals are there?`, first.thing),
      },
      {
        ask: t`把剩下的也连上。一共几条？ | Now join up the rest. How many paths in all?`,
        figure: plane(roads.slice(0, homes - 1), pictures),
        sum,
        nudge: t`连过的不用再连。 | Do not draw the same path twice.`,
        pointer: t`换下一只，看它和谁还没有连。 | Move to the next animal. Who is it not joined to yet?`,
      },
    ],
    solvedFigure: plane(roads, pictures),
    explanation: t`两点之间能连一条线段。按顺序连，${sum} = ${roads.length}（条）。 | Two points make a segment. Joining them in order gives ${sum} = ${roads.length}.`,
  };
});

export const lineSegments: MathsPoint = {
  id: 'line-segments',
  name: t`认识线段 | Line segments`,
  grade: 2,
  theme: 'shapesAndMeasuring',
  competencies: ['geometricIntuition', 'spatialSense'],
  prerequisites: ['centimetres'],
  keyTerms: ['几条线段', '条线段', 'line segment'],
  bigIdea: t`把线拉直，两手之间的一段就是线段。它直直的，有两个端点，能量出长度。 | Pull a string tight: the part between your hands is a segment. It is straight, has two ends, and can be measured.`,
  commonQuestions: [
    faq(
      t`什么是端点？ | What is an end point?`,
      '端点, end point',
      t`就是线段两头的点，线段到那里就停下了。 | It is the point at either end, where the segment stops.`,
    ),
    faq(
      t`斜着的也是线段吗？ | Can a segment be slanted?`,
      '斜, 竖, slant, tilt',
      t`是的。只要是直的，朝哪个方向都可以。 | Yes. As long as it is straight, it can point any way.`,
    ),
  ],
  explainBack: {
    ask: t`什么样的线才是线段？ | What makes a line a segment?`,
    keyIdeas: [
      keyIdea(
        t`线段是直的，有两个端点。 | A segment is straight and has two ends.`,
        '直, 端点, 两头, straight, ends',
        t`弯弯的线行不行？ | Would a curved line do?`,
      ),
    ],
    weakReason: t`只要是线，就是线段。 | Any line at all is a segment.`,
  },
  misconceptions: [curveAsSegment, joinsOnlyNeighbours],
  generators: [skill('count-segments', countSegments), middlePart, paths, findError('check-count', countSegments)],
};
