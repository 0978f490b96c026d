import { toward, wrap } from '@/content/maths/geometry';
import { capital, CHILDREN, choice, listOf, lit, nth, oneOf, range, skill, story, t, trap } from '@/content/maths/kit';
import type { Bilingual, Figure, Misconception, Random, Recipe, Writer } from '@/content/maths/kit';
import type { Point, Thing } from '@/shared/figures';

export const looksFromWrongPlace: Misconception = {
  id: 'looks-from-wrong-place',
  name: t`观测点弄反 | Looks from the wrong place`,
  errorType: 'concept',
  ask: t`题目里，我们是站在哪里看的？ | In this question, where are we standing?`,
  habit: t`把“甲在乙的哪面”想成了“乙在甲的哪面”；要先找准站在哪里看。 | The direction is given from the other end. Settle where you are standing first.`,
};

/** Clockwise from north, in eighths of a turn. */
const NAMES = [
  t`北 | north`,
  t`东北 | north-east`,
  t`东 | east`,
  t`东南 | south-east`,
  t`南 | south`,
  t`西南 | south-west`,
  t`西 | west`,
  t`西北 | north-west`,
];
const ARROWS = [
  t`正上方 | Straight up`,
  t`右上方 | Up and right`,
  t`正右方 | Straight right`,
  t`右下方 | Down and right`,
  t`正下方 | Straight down`,
  t`左下方 | Down and left`,
  t`正左方 | Straight left`,
  t`左上方 | Up and left`,
];

export const MAIN_WAYS = [0, 2, 4, 6];

export const CORNER_WAYS = [1, 3, 5, 7];

export const wayName = (way: number) => nth(NAMES, wrap(way, 8));

/** The four directions of the same sort: all main, or all in between. */
const alike = (way: number) => (way % 2 ? CORNER_WAYS : MAIN_WAYS);

export const amongWays = (way: number) =>
  oneOf(
    alike(way).map((other) => capital(wayName(other))),
    capital(wayName(way)),
  );

const oppositeWay = (way: number) => trap(looksFromWrongPlace, capital(wayName(way + 4)));

function stepped(from: Point, way: number): Point {
  const [x, y] = toward(90 - way * 45, 1, from);
  return [Math.round(x), Math.round(y)];
}

const PLACES: { label: Bilingual; thing: Thing }[] = [
  { label: t`学校 | school`, thing: 'school' },
  { label: t`超市 | shop`, thing: 'shop' },
  { label: t`医院 | clinic`, thing: 'hospital' },
  { label: t`图书馆 | library`, thing: 'library' },
  { label: t`公园 | park`, thing: 'tree' },
  { label: t`车站 | station`, thing: 'bus' },
  { label: t`动物园 | zoo`, thing: 'panda' },
  { label: t`码头 | pier`, thing: 'boat' },
  { label: t`果园 | farm`, thing: 'apple' },
];

/** Nine places in a square, and a walk among them that takes these ways in turn. */
function townWalk(random: Random, ways: number[]) {
  const places = random.shuffle(PLACES);
  const spots = random.until(
    () =>
      ways.reduce<Point[]>(
        (walk, way) => [...walk, stepped(nth(walk, -1), way)],
        [[random.int(0, 2), random.int(0, 2)]],
      ),
    (walk) => walk.flat().every((at) => at >= 0 && at <= 2),
  );
  const figure: Figure = {
    kind: 'map',
    diagonals: ways.some((way) => CORNER_WAYS.includes(wrap(way, 8))),
    places: [2, 1, 0].map((y) =>
      places.slice(y * 3, y * 3 + 3).map(({ label, thing }) => ({ label: capital(label), thing })),
    ),
  };
  const stops = spots.map(([x, y]) => ({ ...nth(places, y * 3 + x).label, part: `place:${2 - y},${Math.abs(x)}` }));
  const among = (stop: Bilingual) =>
    choice(
      capital(stop),
      ...random
        .shuffle(places)
        .filter(({ label }) => label.zh !== nth(stops, 0).zh)
        .map(({ label }) => capital(label)),
    );
  return { figure, stops, among };
}

export const whichWay =
  (ways: number[]): Writer =>
  ({ random }) => {
    const way = random.pick(ways);
    const { figure, stops } = townWalk(random, [way]);
    const [from, to] = [nth(stops, 0), nth(stops, 1)];
    return {
      prompt: t`${to}在${from}的什么方向？ | Which way is the ${to} from the ${from}?`,
      figure,
      answer: amongWays(way),
      traps: [oppositeWay(way)],
      steps: [
        {
          ask: t`要站在哪里看？ | Where should you imagine standing?`,
          answer: choice(
            capital(from),
            trap(
              looksFromWrongPlace,
              capital(to),
              t`说“我在你的旁边”，是以谁为中心？再读读题目。 | In "I am beside you", who is at the centre? Now read the question again.`,
            ),
          ),
          writes: t`站在${from}看 | Stand at the ${from}`,
          nudge: t`说“在谁的哪面”，就站在谁那里。 | The word "from" tells you where to stand.`,
          pointer: t`再读一遍，“的”字前面是哪个地方？ | Read it again. Which place comes after "from"?`,
        },
        {
          ask: t`从那里看，${to}在什么方向？ | From there, which way is the ${to}?`,
          nudge: t`先看方向标，再想地图的上下左右各是哪方。 | Check the compass arrow. What does each side of the map stand for?`,
          pointer: lit(
            t`用手指从${from}划到${to}。 | Slide your finger from the ${from} to the ${to}.`,
            from.part,
            to.part,
          ),
        },
      ],
      explanation: t`地图是上北下南，左西右东。${to}在${from}的${nth(ARROWS, way)}，就是${wayName(way)}面。 | North is at the top. From the ${from}, the ${to} is ${nth(ARROWS, way).en.toLowerCase()}, which is ${wayName(way)}.`,
    };
  };

export const meetMe = (ways: number[]) =>
  story('meet-me', ({ random }) => {
    const [way, child] = [random.pick(ways), random.pick(CHILDREN)];
    const { figure, stops, among } = townWalk(random, [way]);
    const [from, to] = [nth(stops, 0), nth(stops, 1)];
    return {
      prompt: t`${child}说：“我在${from}${wayName(way)}面最近的地方等你。”${child.he}在哪里？ | ${child} says, "Meet me at the first place ${wayName(way)} of the ${from}." Where is that?`,
      figure,
      answer: among(to),
      steps: [
        {
          ask: t`在地图上，${wayName(way)}面是朝哪边？ | Which way is ${wayName(way)} on the map?`,
          answer: oneOf(
            alike(way).map((other) => nth(ARROWS, other)),
            nth(ARROWS, way),
          ),
          nudge: t`方向标指的是北。 | The compass arrow points north.`,
          pointer: lit(
            t`从北起，像钟表那样转：北、东、南、西。 | Go round like a clock: north, east, south, west.`,
            'compass',
          ),
        },
        {
          ask: t`从${from}往那边找，是哪里？ | Go that way from the ${from}. Where do you get to?`,
          nudge: t`先把手指放在${from}。 | Put your finger on the ${from} first.`,
          pointer: lit(t`从这里出发，只走一段。 | Start here, and go to the very next place.`, from.part),
        },
      ],
      explanation: t`${wayName(way)}面在图的${nth(ARROWS, way)}。从${from}往那边走，就到${to}。 | On the map, ${wayName(way)} is ${nth(ARROWS, way).en.toLowerCase()}. That takes you from the ${from} to the ${to}.`,
    };
  });

/** Each leg turns a quarter from the last, so the walk always fits the town. */
function legs({ random, level }: Recipe, ways: number[]): number[] {
  const [first, turn] = [random.pick(ways), random.pick([2, -2])];
  return range(level(2, 2, 3)).map((leg) => wrap(first + leg * turn, 8));
}

export const followRoute = (ways: number[]) =>
  skill('follow-route', (recipe) => {
    const route = legs(recipe, ways);
    const { figure, stops, among } = townWalk(recipe.random, route);
    return {
      prompt: t`寻宝：从${nth(stops, 0)}出发，依次${route.map((way) => `向${wayName(way).zh}`).join('、')}走，每次走到下一个地方。宝物在哪里？ | A treasure hunt starts at the ${nth(stops, 0)}. Go ${listOf(route.map(wayName))} in turn, each time to the next place. Where is the treasure?`,
      figure,
      answer: among(nth(stops, -1)),
      steps: route.map((way, leg) => ({
        ask: t`从${nth(stops, leg)}向${wayName(way)}走，到了哪里？ | Go ${wayName(way)} from the ${nth(stops, leg)}. Where are you?`,
        answer: leg < route.length - 1 ? among(nth(stops, leg + 1)) : undefined,
        nudge: t`${wayName(way)}在地图的哪一边？ | Which way is ${wayName(way)} on the map?`,
        pointer: lit(
          t`你现在在这里。对照方向标再走。 | You are here now. Check the compass arrow, then move.`,
          nth(stops, leg).part,
          'compass',
        ),
      })),
      explanation: t`每一段都从刚到的地方出发，依次经过${listOf(stops)}。 | Each leg starts where the last ended. You visit the ${listOf(stops)}.`,
    };
  });

export const wayBack =
  (ways: number[]): Writer =>
  (recipe) => {
    const [route, child] = [legs(recipe, ways).slice(0, 2), recipe.random.pick(CHILDREN)];
    const { figure, stops } = townWalk(recipe.random, route);
    const [start, via, end, first, second] = [
      nth(stops, 0),
      nth(stops, 1),
      nth(stops, 2),
      nth(route, 0),
      nth(route, 1),
    ];
    const said = (a: number, b: number) =>
      t`先向${wayName(a)}，再向${wayName(b)} | First ${wayName(a)}, then ${wayName(b)}`;
    return {
      prompt: t`${child}从${start}经过${via}到了${end}。原路返回，该怎么走？ | ${child} went from the ${start} to the ${end} by way of the ${via}. How does ${child.he} go back along the same roads?`,
      figure,
      answer: choice(
        said(second + 4, first + 4),
        trap(
          looksFromWrongPlace,
          said(first, second),
          t`这是去时的走法，还是回来的走法？ | Is that the way there, or the way back?`,
        ),
        said(first + 4, second + 4),
        said(second + 4, first),
      ),
      steps: [
        {
          ask: t`先从${end}回到${via}，要向哪边走？ | First go from the ${end} back to the ${via}. Which way is that?`,
          answer: amongWays(second + 4),
          traps: [oppositeWay(second + 4)],
          nudge: t`回去时，终点变成了起点。 | On the way back, the finish becomes the start.`,
          pointer: lit(t`把手指放在这里往回划。 | Put your finger here, and trace back.`, end.part),
        },
        {
          ask: t`接着回到${start}。整条路怎么说？ | Then on to the ${start}. What is the whole route?`,
          nudge: t`第二段要站在${via}看。 | For the second leg, stand at the ${via}.`,
          pointer: lit(t`看看这两个地方的位置。 | See how these two places lie.`, via.part, start.part),
        },
      ],
      explanation: t`返回时顺序倒过来，每段的方向也相反：${said(second + 4, first + 4)}。 | Going back reverses both the order and each direction. ${said(second + 4, first + 4)}.`,
    };
  };
