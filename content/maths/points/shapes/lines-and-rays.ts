import {
  amount,
  capital,
  CHILDREN,
  choice,
  drawn,
  faq,
  keyIdea,
  lit,
  newType,
  noun,
  nth,
  oneOf,
  range,
  skill,
  story,
  t,
  trap,
} from '@/content/maths/kit';
import type { MathsPoint, Misconception } from '@/content/maths/kit';
import type { PlaneItem, Point } from '@/shared/figures';

const mixesLineKinds: Misconception = {
  id: 'mixes-line-kinds',
  name: t`线段、射线、直线分不清 | Mixes up segments, rays and lines`,
  errorType: 'concept',
  ask: t`看看它的两头：哪头停住了，哪头还能一直延伸？ | Look at each end. Does it stop there, or can it go on for ever?`,
  habit: t`凭画出来的长短判断；要看它有几个端点。 | The drawn length is taken as the clue. It is the end points that tell them apart.`,
};

/** By the number of end points. */
const KINDS = [
  { name: t`直线 | a line`, ends: undefined, goes: t`向两端无限延伸 | goes on for ever both ways` },
  { name: t`射线 | a ray`, ends: 'ray', goes: t`向一端无限延伸 | goes on for ever one way` },
  { name: t`线段 | a segment`, ends: 'segment', goes: t`可以量出长度 | can be measured` },
] as const;

const nameTheLine = skill('name-the-line', ({ random, level }) => {
  const endPoints = random.int(0, 2);
  const { name, ends, goes } = nth(KINDS, endPoints);
  const line = random.shuffle<Point>([
    [0, 0],
    [random.int(6, 9), random.int(-level(1, 2, 4), level(1, 2, 4))],
  ]);
  const names = KINDS.map((kind) => capital(kind.name));
  return {
    prompt: t`图中画的是哪一种线？ | What is drawn here?`,
    figure: { kind: 'plane', items: [{ line, ends, name: 'drawn' }] },
    answer: oneOf(names, capital(name)),
    traps: names.map((other) => trap(mixesLineKinds, other)),
    steps: [
      {
        ask: t`它有几个端点？ | How many end points does it have?`,
        answer: endPoints,
        writes: t`端点：${endPoints}个 | End points: ${endPoints}`,
        nudge: t`端点就是线停下来的地方。 | An end point is where it stops.`,
        pointer: lit(t`看看它的头上有没有小圆点，数一数。 | Look for dots at its ends, and count them.`, 'drawn'),
      },
      {
        ask: t`这样的线叫什么？ | So what is it called?`,
        nudge: t`没有端点的那头，可以一直延伸下去。 | An end with no dot goes on for ever.`,
        pointer: lit(
          t`它像拉紧的琴弦，像手电筒的光，还是两头都望不到边？ | Is it like a tight string, like a torch beam, or endless both ways?`,
          'drawn',
        ),
      },
    ],
    explanation: t`它有${endPoints}个端点，${goes}，是${name}。 | It has ${endPoints} end point(s) and ${goes}, so it is ${name}.`,
  };
});

const ROADS = [
  { tint: 'blue', name: t`蓝色的路 | the blue road` },
  { tint: 'red', name: t`红色的路 | the red road` },
  { tint: 'grey', name: t`灰色的路 | the grey road` },
] as const;

const shortestRoad = story('shortest-road', ({ random }) => {
  const child = random.pick(CHILDREN);
  const place = drawn(random.pick(['school', 'library', 'shop'] as const));
  const [home, goal]: [Point, Point] = [
    [0, 0],
    [10, 0],
  ];
  const roads = random.shuffle(ROADS);
  const paths: PlaneItem[] = [
    { line: [home, goal], name: 'straight' },
    { line: [home, [random.int(3, 7), 3], goal] },
    { line: [home, [3, -2.5], [7, -2], goal], curved: true },
  ];
  const { name: shortest } = nth(roads, 0);
  return {
    prompt: t`${child}从家去${place}有三条路。走哪条最近？ | Three roads lead from ${child}'s home to the ${place.one}. Which is shortest?`,
    figure: {
      kind: 'plane',
      items: [
        ...paths.map((path, index) => ({ ...path, tint: nth(roads, index).tint })),
        { point: home, thing: 'house' },
        { point: goal, thing: place.thing },
      ],
    },
    answer: oneOf(
      ROADS.map(({ name }) => capital(name)),
      capital(shortest),
    ),
    steps: [
      {
        ask: t`沿着拐弯的路摆一根毛线，再把它拉直。它会到哪里？ | Lay wool along a road that bends, then pull it straight. Where does it reach?`,
        answer: choice(
          t`超过${place} | Past the ${place.one}`,
          t`正好到${place} | Exactly to the ${place.one}`,
          t`到不了${place} | Short of the ${place.one}`,
        ),
        writes: t`拐了弯，路就更长 | Bends make a road longer`,
        nudge: t`毛线拉直以后，长度变不变？ | Does the wool change length when you straighten it?`,
        pointer: t`想想弓起背的毛毛虫，伸直以后头会往哪里去。 | Think of an arched caterpillar. Where does its head go when it flattens out?`,
      },
      {
        ask: t`那么走哪条路最近？ | So which road is shortest?`,
        writes: t`两点之间，线段最短 | The segment is the shortest way`,
        nudge: t`哪条路一点儿也没有绕？ | Which way makes no detour at all?`,
        pointer: lit(
          t`在两地之间拉紧一根线，它会和哪条路重合？ | Stretch a string tight between the places. Which way does it lie along?`,
          'straight',
        ),
      },
    ],
    explanation: t`${shortest}是连接两地的线段。两点间所有的连线中，线段最短。
      | ${shortest} is the segment that joins the two places. Of all the ways between two points, the segment is shortest.`,
  };
});

const raysFromPoints = newType('guessAndTest', 'rays-from-points', ({ random, level }) => {
  const points = random.int(level(2, 3, 4), level(3, 5, 6));
  const dots = range(points).flatMap((index): PlaneItem[] => [
    { point: [index * 2 + 2, 0], name: `dot${index}` },
    { text: [index * 2 + 2, -(points + 1) / 7], label: 'ABCDEF'.charAt(index) },
  ]);
  return {
    prompt: t`直线上有${points}个点。以这些点为端点，沿着这条直线一共能找到几条射线？
      | A line has ${points} points on it. How many rays along the line start at these points?`,
    figure: {
      kind: 'plane',
      items: [
        {
          line: [
            [0, 0],
            [points * 2 + 2, 0],
          ],
        },
        ...dots,
      ],
    },
    answer: amount(points * 2, noun('条', '射线', 'ray')),
    traps: [
      trap(mixesLineKinds, points, t`从某个点出发，只能往右走吗？ | From a point, can you only go to the right?`),
    ],
    steps: [
      {
        ask: t`先只看点A。从它出发，沿着直线有几条射线？ | Start with point A alone. How many rays along the line start there?`,
        answer: 2,
        lights: ['dot0'],
        writes: t`每个点：2条 | Each point: 2 rays`,
        nudge: t`射线从端点出发，朝着某个方向一直走。 | A ray starts at its end point and keeps going the same way.`,
        pointer: lit(t`站在点A，你可以朝哪些方向走？ | Stand on A. Which ways can you walk?`, 'dot0'),
      },
      {
        ask: t`先猜猜${points}个点有几条，再逐个点验证。 | Guess how many ${points} points give, then check point by point.`,
        sum: `2 × ${points}`,
        nudge: t`端点不同，就是不同的射线。 | Rays with different end points are different rays.`,
        pointer: lit(t`别的点是不是也和点A一样？ | Is every other point just like A?`, 'dot1'),
      },
    ],
    explanation: t`每个点向左、向右各有一条射线，${points}个点就有2 × ${points} = ${points * 2}条。
      | Each point starts a ray to the left and a ray to the right, so there are 2 × ${points} = ${points * 2}.`,
  };
});

export const linesAndRays: MathsPoint = {
  id: 'lines-and-rays',
  name: t`线段、射线、直线 | Segments, rays and lines`,
  grade: 3,
  theme: 'shapesAndMeasuring',
  competencies: ['spatialSense', 'geometricIntuition'],
  prerequisites: ['line-segments'],
  keyTerms: ['射线', '端点', 'ray'],
  bigIdea: t`端点让线停下来。线段两头都停住，是两点间最短的路；射线和直线能无限延伸。
    | End points make a line stop. A segment stops at both ends and is the shortest way between them. Rays and lines go on for ever.`,
  commonQuestions: [
    faq(
      t`直线和射线哪个更长？ | Which is longer, a line or a ray?`,
      '更长, 哪个长, 多长, longer, how long',
      t`它们都没有尽头，量不出长度，所以不能比长短。 | Neither ever ends, so they can't be measured or compared.`,
    ),
    faq(
      t`什么是端点？ | What is an end point?`,
      '端点, 圆点, end point, dot',
      t`线到那里就停住了，我们用小圆点把它标出来。 | It is where the drawing really stops. We mark it with a dot.`,
    ),
  ],
  explainBack: {
    ask: t`线段有什么特别的地方？ | What is special about a segment?`,
    keyIdeas: [
      keyIdea(
        t`线段是直的，两头都有端点，不能再延伸。 | It is straight, and stops at an end point on each side.`,
        '端点, 直的, 最短, 能量, 两头, straight, end point, shortest, measure, dot',
        t`它的两头是什么样的？ | What happens at its ends?`,
      ),
    ],
    weakReason: t`画得短的线就是线段。 | Any line that is drawn short is a segment.`,
  },
  misconceptions: [mixesLineKinds],
  generators: [nameTheLine, shortestRoad, raysFromPoints],
};
