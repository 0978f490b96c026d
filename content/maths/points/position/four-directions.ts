import { findError } from '@/content/maths/frames';
import { disc, note, plane, stroke, toward } from '@/content/maths/geometry';
import { capital, faq, keyIdea, lit, onlyFor, range, sentences, skill, story, t, trap } from '@/content/maths/kit';
import type { MathsPoint, Misconception, Working, Writer } from '@/content/maths/kit';
import type { PlaneItem } from '@/shared/figures';
import { amongWays, followRoute, looksFromWrongPlace, MAIN_WAYS, meetMe, wayBack, wayName, whichWay } from './compass';

const turnsWrongWayRound: Misconception = {
  id: 'turns-wrong-way-round',
  name: t`东南西北的顺序转反 | Goes round the compass the wrong way`,
  errorType: 'concept',
  ask: t`站起来，照着转一转。你的右手指向哪边？ | Stand up and try it. Which way does your right hand point?`,
  habit: t`左右两边的方向弄反了；向右转，依次是东、南、西、北。 | The directions to left and right are swapped. Turning right goes east, south, west, north.`,
};

const SIDES = [
  { turn: 4, name: t`后面 | behind you` },
  { turn: 2, name: t`右面 | on your right` },
  { turn: 6, name: t`左面 | on your left` },
];

function facing(way: number, side: (typeof SIDES)[number], ...ahead: PlaneItem[]): Working {
  return {
    figure: plane(
      // A drawn face looks out of the page, so its own right would be the page's left.
      { text: [0, 0], label: t`你 | You`, name: 'child' },
      stroke([0, 0.7], [0, 2], { ends: 'arrow', tint: 'blue' }),
      ahead,
      stroke(toward(90 - side.turn * 45, 0.7), toward(90 - side.turn * 45, 2), {
        ends: 'arrow',
        dashed: true,
        name: 'sought',
      }),
      note(toward(90 - side.turn * 45, 2.5), '?'),
    ),
    answer: amongWays(way + side.turn),
    traps: [trap(turnsWrongWayRound, capital(wayName(way - side.turn)))],
    steps: [
      {
        ask: t`从面向的方向起，向右转几次，就对着问号？ | How many quarter turns to the right bring you to face the question mark?`,
        answer: side.turn / 2,
        writes: t`向右转${side.turn / 2}次 | ${side.turn / 2} turn(s) to the right`,
        nudge: t`像体育课那样，转一转。 | Stand up and turn, as you do in PE.`,
        pointer: lit(
          t`从蓝箭头起，像钟表那样转到虚线。 | Go round like a clock, from the blue arrow to the dashed arrow.`,
          'sought',
        ),
      },
      {
        ask: t`你的${side.name}是什么方向？ | So which direction is ${side.name}?`,
        nudge: t`按顺序背一背四个方向。 | Say the four directions in order.`,
        pointer: t`从${wayName(way)}起，每向右转，就往下说一个方向。 | Start at ${wayName(way)}, and say the next direction at each turn.`,
      },
    ],
    explanation: t`向右转，方向按东、南、西、北轮流。面向${wayName(way)}时，${side.name}是${wayName(way + side.turn)}。 | Turning right goes east, south, west, north. When you face ${wayName(way)}, ${wayName(way + side.turn)} is ${side.name}.`,
  };
}

const turnRound: Writer = ({ random, level }) => {
  const [way, side] = [random.pick(MAIN_WAYS), random.pick(SIDES.slice(level(0, 0, 1), level(2, 3, 3)))];
  return {
    ...facing(way, side, note([0, 2.6], capital(wayName(way)))),
    prompt: t`你面向${wayName(way)}。你的${side.name}是什么方向？ | You are facing ${wayName(way)}. Which direction is ${side.name}?`,
  };
};

const SUN = [
  disc([0, 2.9], 0.4, { tint: 'red' }),
  ...range(8).map((ray) => stroke(toward(ray * 45, 0.55, [0, 2.9]), toward(ray * 45, 0.72, [0, 2.9]), { tint: 'red' })),
];

const byTheSun = story('by-the-sun', ({ random }) => {
  const [isMorning, side] = [random.chance(), random.pick(SIDES)];
  const way = isMorning ? 2 : 6;
  const working = facing(way, side, ...SUN);
  return {
    ...working,
    prompt: sentences(
      isMorning
        ? t`早晨上学，你面向刚升起的太阳。 | On the way to school, you face the rising sun.`
        : t`傍晚散步，你面向快落山的太阳。 | On an evening walk, you face the setting sun.`,
      t`你的${side.name}是什么方向？ | Which direction is ${side.name}?`,
    ),
    steps: [
      {
        ask: t`这时你面向哪个方向？ | Which direction are you facing?`,
        answer: amongWays(way),
        writes: t`面向${wayName(way)} | Facing ${wayName(way)}`,
        nudge: t`太阳从哪边升起，从哪边落下？ | Where does the sun rise? Where does it set?`,
        pointer: lit(t`想想现在是早晨还是傍晚。 | Think whether it is morning or evening.`, 'circle'),
      },
      ...working.steps,
    ],
  };
});

export const fourDirections: MathsPoint = {
  id: 'four-directions',
  name: t`东南西北 | North, south, east and west`,
  grade: 2,
  theme: 'positionAndMovement',
  competencies: ['spatialSense', 'application'],
  prerequisites: ['position-words'],
  focuses: ['facing', 'map', 'routes'],
  keyTerms: ['的东面', '的西面', '的南面', '的北面', '面向', '上北下南', 'facing north'],
  bigIdea: t`知道一个方向，就能找到另外三个。地图通常是上北下南，左西右东。 | Know one direction and you can find the other three. Most maps have north at the top and east on the right.`,
  commonQuestions: [
    faq(
      t`在外面怎么找方向？ | How do I find directions outdoors?`,
      '外面, 怎么找, outdoors, outside',
      t`可以看太阳升起或落下的地方，也可以用指南针。 | Watch where the sun rises or sets, or use a compass.`,
    ),
    faq(
      t`我转身以后，方向会变吗？ | Do the directions change when I turn?`,
      '转身, 会变, when i turn',
      t`不会。你的前后左右变了，四个方向还在原处。 | No. Your left and right move with you, but the four directions stay put.`,
    ),
  ],
  explainBack: {
    ask: t`你是怎么认出方向的？ | How did you work out the direction?`,
    keyIdeas: [
      keyIdea(
        t`先找准一个方向，再按东、南、西、北的顺序找。 | I fixed one direction, then went round: east, south, west, north.`,
        '北, 东, 顺序, 太阳, north, east, sun, order',
        t`你最先确定的是哪个方向？ | Which direction did you know first?`,
      ),
    ],
    weakReason: t`我的前面永远是北。 | Whatever is in front of me is north.`,
  },
  misconceptions: [turnsWrongWayRound, looksFromWrongPlace],
  generators: [
    onlyFor(['facing'], skill('turn-round', turnRound)),
    onlyFor(['facing'], byTheSun),
    onlyFor(['facing'], findError('check-turn', turnRound)),
    onlyFor(['map'], skill('which-way', whichWay(MAIN_WAYS))),
    onlyFor(['map'], meetMe(MAIN_WAYS)),
    onlyFor(['map'], findError('check-way', whichWay(MAIN_WAYS))),
    onlyFor(['routes'], followRoute(MAIN_WAYS)),
    onlyFor(['routes'], story('way-back', wayBack(MAIN_WAYS))),
    onlyFor(['routes'], findError('check-route', wayBack(MAIN_WAYS))),
  ],
};
