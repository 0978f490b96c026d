import { findError } from '@/content/maths/frames';
import { adding, plane, pointOption, standing, stroke, toward } from '@/content/maths/geometry';
import {
  amount,
  capital,
  CHILDREN,
  choice,
  faq,
  keyIdea,
  lit,
  newType,
  nth,
  oneOf,
  onlyFor,
  sentences,
  skill,
  story,
  t,
  trap,
} from '@/content/maths/kit';
import type { Bilingual, Figure, MathsPoint, Recipe, Working, Writer } from '@/content/maths/kit';
import { stopsAfterOneStep } from '@/content/maths/misconceptions';
import { say } from '@/shared/language';
import { describeRoute, sailHome } from './bearing-routes';
import {
  amongHeadings,
  anyHeading,
  bearingOf,
  headingName,
  measuresFromWrongAxis,
  reversed,
  sighted,
  swapped,
} from './bearings';
import type { Heading } from './bearings';
import { looksFromWrongPlace, wayName } from './compass';

const LANDMARKS = [t`公园 | Park`, t`书店 | Shop`, t`车站 | Station`, t`泳池 | Pool`];

function sighting({ random, level }: Recipe) {
  const [heading, units, each, place] = [
    anyHeading(random),
    random.int(3, 4),
    random.pick(level([100], [100, 200], [200, 300, 500])),
    random.pick(LANDMARKS),
  ];
  const figure: Figure = {
    kind: 'bearings',
    centre: t`学校 | School`,
    places: [sighted(place, heading, units)],
    scale: `${each} m`,
  };
  return { heading, units, each, figure, metres: units * each, place: say(place.zh, place.en.toLowerCase()) };
}

const locate: Writer = (recipe) => {
  const { heading, units, each, metres, place, figure } = sighting(recipe);
  return {
    prompt: t`${place}在学校的什么位置？ | Where is the ${place} from the school?`,
    figure,
    answer: amongHeadings(
      heading,
      (way) => t`${headingName(way)}方向${metres}米处 | ${metres} m away, ${headingName(way)}`,
    ),
    steps: [
      {
        ask: t`${place}离学校多少米？ | How many metres is the ${place} from the school?`,
        answer: amount(metres, 'm'),
        sum: `${each} × ${units}`,
        nudge: t`图上的一小段表示多远？ | How far does each small step stand for?`,
        pointer: lit(t`数数有几段，再看这里。 | Count the steps, then look here.`, 'scale'),
      },
      {
        ask: t`再加上方向，该怎么说？ | Now add the direction. Which is right?`,
        nudge: t`角从哪个方向量起，又偏向哪边？ | Where does the angle start, and which way does it lean?`,
        pointer: lit(t`看看这个角贴着哪条方向线。 | See which compass line this angle touches.`, 'angle:0'),
      },
    ],
    explanation: t`以学校为观测点，${place}在${headingName(heading)}方向，有${units}段，是${metres}米。 | From the school, the ${place} is ${headingName(heading)}. It is ${units} steps away, which is ${metres} m.`,
  };
};

const rescue = story('rescue', ({ random }) => {
  const [heading, each, letters] = [
    { ...anyHeading(random), degrees: random.pick([25, 30, 60, 65]) },
    random.pick([5, 10, 20]),
    random.shuffle(['P', 'Q', 'R']),
  ];
  const boats = [
    { bearing: bearingOf(heading), distance: 4 },
    { bearing: bearingOf(swapped(heading)), distance: 4 },
    { bearing: bearingOf({ ...heading, towards: 8 - heading.towards }), distance: 3 },
  ];
  return {
    prompt: t`灯塔收到求救信号：渔船在灯塔${headingName(heading)}方向${each * 4}千米处。是图中哪一艘？ | A boat calls for help. It is ${each * 4} km from the lighthouse, ${headingName(heading)}. Which boat is it?`,
    figure: {
      kind: 'bearings',
      centre: t`灯塔 | Lighthouse`,
      places: boats
        .map((boat, index) => ({ ...boat, label: nth(letters, index) }))
        .sort((a, b) => a.label.localeCompare(b.label)),
      scale: `${each} km`,
    },
    answer: oneOf(['P', 'Q', 'R'].map(pointOption), pointOption(nth(letters, 0))),
    traps: [
      trap(
        measuresFromWrongAxis,
        pointOption(nth(letters, 1)),
        t`要先面向哪个方向，再开始转？ | Which way must you face before you start to turn?`,
      ),
    ],
    steps: [
      {
        ask: t`${each * 4}千米在图上是几段？ | How many steps on the plan is ${each * 4} km?`,
        answer: 4,
        sum: `${each * 4} ÷ ${each}`,
        nudge: t`每一段表示的距离都相同。 | Every step stands for the same distance.`,
        pointer: lit(t`看看一段是多少千米。 | See how many kilometres a step is.`, 'scale'),
      },
      {
        ask: t`这么远的船里，哪艘的方向也对？ | Of the boats that far away, which is in the right direction?`,
        nudge: t`先面向${wayName(heading.from)}，再向${wayName(heading.towards)}转。 | Face ${wayName(heading.from)}, then turn towards ${wayName(heading.towards)}.`,
        pointer: t`${heading.degrees}°超过直角的一半了吗？ | Is ${heading.degrees}° more or less than half a right angle?`,
      },
    ],
    explanation: t`从${wayName(heading.from)}向${wayName(heading.towards)}转${heading.degrees}°，再数4段，是点${nth(letters, 0)}。 | Turn ${heading.degrees}° from ${wayName(heading.from)} towards ${wayName(heading.towards)}, and go 4 steps, to reach ${nth(letters, 0)}.`,
  };
});

const lengthOnPlan = skill('length-on-plan', (recipe) => {
  const { units, each, metres, place, figure } = sighting(recipe);
  const [heading, length] = [anyHeading(recipe.random), recipe.random.int(5, 8)];
  return {
    prompt: t`${place}离学校${metres}米，图上画了${units}段。医院在学校${headingName(heading)}方向${each * length}米处，要画几段？ | The ${place} is ${metres} m from the school, drawn as ${units} steps. A clinic is ${each * length} m away, ${headingName(heading)}. How many steps long is its line?`,
    figure: { ...figure, scale: undefined },
    answer: length,
    routes: [`${each * length} ÷ (${metres} ÷ ${units})`],
    traps: [trap(stopsAfterOneStep, each)],
    steps: [
      {
        ask: t`图上一段表示多少米？ | How many metres does a step stand for?`,
        answer: amount(each, 'm'),
        sum: `${metres} ÷ ${units}`,
        nudge: t`用已经画好的地点来想。 | Use the place that is already drawn.`,
        pointer: lit(t`这${units}段一共是${metres}米。 | These ${units} steps make ${metres} m.`, 'place:0'),
      },
      {
        ask: t`到医院要画几段？ | How many steps is it to the clinic?`,
        sum: `${each * length} ÷ ${each}`,
        nudge: t`方向会影响线段的长短吗？ | Does the direction affect the length?`,
        pointer: t`${each * length}米里有几个${each}米？ | How many lots of ${each} m are in ${each * length} m?`,
      },
    ],
    explanation: t`每段表示${each}米。先量出方向，再画${each * length} ÷ ${each} = ${length}（段）。 | Each step is ${each} m. Mark the direction, then draw ${each * length} ÷ ${each} = ${length} steps.`,
  };
});

function lookingBack(heading: Heading, here: Bilingual, there: Bilingual): Working {
  return {
    answer: amongHeadings(reversed(heading)),
    steps: [
      {
        ask: t`现在的观测点是哪里？ | Where are you looking from now?`,
        answer: choice(
          capital(there),
          trap(
            looksFromWrongPlace,
            capital(here),
            t`${here}是要找的目标，还是我们站的地方？ | Is the ${here} what we are looking for, or where we stand?`,
          ),
        ),
        nudge: t`观测点不一定是图的中心。 | It need not be the middle of the plan.`,
        pointer: t`再读一遍问题，是从哪里往哪里？ | Read the question again. From where, to where?`,
      },
      {
        ask: t`从那里看，是什么方向？ | Which way is it from there?`,
        nudge: t`在那里也画一个十字方向标。 | Imagine a compass cross drawn there too.`,
        pointer: lit(
          t`从这里往回看：方向相反，角度变吗？ | Look back from here. The directions reverse, but does the angle change?`,
          'place:0',
        ),
      },
    ],
    explanation: t`位置是相对的。观测点换成${there}，方向相反，角度不变，是${headingName(reversed(heading))}。 | From the ${there}, the directions reverse and the angle stays the same: ${headingName(reversed(heading))}.`,
  };
}

const fromTheOtherEnd: Writer = (recipe) => {
  const { heading, place, figure } = sighting(recipe);
  return {
    ...lookingBack(heading, t`学校 | school`, place),
    figure,
    prompt: t`学校在${place}的什么方向？ | Which way is the school from the ${place}?`,
  };
};

const droneHome = story('drone-home', ({ random }) => {
  const [child, heading] = [random.pick(CHILDREN), anyHeading(random)];
  return {
    ...lookingBack(heading, t`起点 | start`, t`无人机 | drone`),
    prompt: t`${child}的无人机向${headingName(heading)}方向飞了一段。要直线飞回起点，该朝什么方向？ | ${child}'s drone flies off ${headingName(heading)}. Which way must it fly to come straight back?`,
    figure: { kind: 'bearings', centre: t`起点 | Start`, places: [sighted(t`无人机 | Drone`, heading, 3)] },
  };
});

const halfAClue = newType('missingInformation', 'half-a-clue', ({ random }) => {
  const [heading, knowsWay, metres] = [anyHeading(random), random.chance(), random.int(3, 8) * 10];
  const needs = [t`离大树有多远 | How far it is from the tree`, t`在大树的什么方向 | Which way it is from the tree`];
  const tree = {
    ...plane(
      standing([0, 0], 'tree'),
      stroke([-3, 0], [3, 0], { dashed: true, tint: 'grey' }),
      stroke([0, -3], [0, 3], { dashed: true, tint: 'grey' }),
    ),
    compass: true,
  };
  return {
    prompt: sentences(
      knowsWay
        ? t`宝箱在大树的${headingName(heading)}方向。 | A chest lies ${headingName(heading)} from the tree.`
        : t`宝箱离大树${metres}米。 | A chest lies ${metres} m from the tree.`,
      t`要确定它的位置，还需要知道什么？ | What else must you know to find it?`,
    ),
    figure: tree,
    answer: choice(nth(needs, knowsWay ? 0 : 1), ...needs, t`大树有多高 | How tall the tree is`),
    steps: [
      {
        ask: t`只凭这条线索，可能的位置连起来是什么？ | With just this clue, what do all the possible places make?`,
        answer: oneOf(
          [t`一个点 | A single point`, t`一条射线 | A ray`, t`一个圆 | A circle`],
          knowsWay ? t`一条射线 | A ray` : t`一个圆 | A circle`,
        ),
        nudge: t`试着找出三个符合线索的地方。 | Try to find three places that fit the clue.`,
        pointer: lit(
          t`从大树出发，什么定了，什么还能变？ | Starting from the tree, what is fixed, and what can still vary?`,
          'tree',
        ),
      },
      {
        ask: t`还缺哪条线索？ | Which clue is missing?`,
        figure: adding(
          tree,
          knowsWay
            ? stroke([0, 0], toward(90 - bearingOf(heading), 3.4), { tint: 'blue' })
            : { circle: [0, 0], radius: 2.4, dashed: true },
        ),
        nudge: t`这么多位置，怎样才能只剩一个？ | What would narrow all these places down?`,
        pointer: t`这些位置之间，什么不相同？ | How do these places differ from each other?`,
      },
    ],
    explanation: t`只有方向是一条射线，只有距离是一个圆。方向和距离都知道，才能确定一个点。 | A direction alone gives a ray, and a distance alone gives a circle. It takes both to fix a point.`,
  };
});

export const directionAndDistance: MathsPoint = {
  id: 'direction-and-distance',
  name: t`用方向和距离确定位置 | Direction and distance`,
  grade: 6,
  theme: 'positionAndMovement',
  competencies: ['spatialSense', 'geometricIntuition', 'application'],
  prerequisites: ['eight-directions', 'measuring-angles'],
  focuses: ['describing', 'placing', 'relative', 'routes'],
  keyTerms: ['北偏东', '北偏西', '南偏东', '南偏西', '东偏', '西偏', '观测点', 'east of north'],
  bigIdea: t`先定观测点，再说方向和距离，就能确定一个位置。 | Say where you look from, then give a direction and a distance. That fixes a place.`,
  commonQuestions: [
    faq(
      t`“偏”是什么意思？ | What does "east of north" mean?`,
      '偏, 意思, of north, mean',
      t`先面向“偏”字前面的方向，再朝后面的方向转过所说的角度。 | Face the direction named last, then turn by the angle towards the one named first.`,
    ),
    faq(
      t`什么是观测点？ | Which place do I look from?`,
      '观测点, look from',
      t`就是站着看的地方。说“甲在乙的哪边”，乙就是观测点。 | It is the place after the word "from". Imagine standing there with a compass.`,
    ),
  ],
  explainBack: {
    ask: t`确定这个位置，你看了哪几样？ | What did you need to fix the position?`,
    keyIdeas: [
      keyIdea(
        t`先找观测点，再看方向和距离。 | I found where to look from, then the direction and the distance.`,
        '观测点, 方向, 距离, 角度, direction, distance, angle, look from',
        t`你站在哪里看？朝哪边？有多远？ | Where did you stand? Which way, and how far?`,
      ),
    ],
    weakReason: t`只要知道有多远就够了。 | Knowing how far away it is would be enough.`,
  },
  misconceptions: [measuresFromWrongAxis, looksFromWrongPlace],
  generators: [
    onlyFor(['describing'], skill('locate', locate)),
    onlyFor(['describing', 'placing'], rescue),
    onlyFor(['placing'], lengthOnPlan),
    onlyFor(['describing', 'placing'], halfAClue),
    onlyFor(['relative'], skill('from-the-other-end', fromTheOtherEnd)),
    onlyFor(['relative'], droneHome),
    onlyFor(['relative'], findError('check-other-end', fromTheOtherEnd)),
    onlyFor(['routes'], skill('describe-route', describeRoute)),
    onlyFor(['routes'], sailHome),
    onlyFor(['routes'], findError('check-route', describeRoute)),
  ],
};
