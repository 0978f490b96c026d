import { BRIGHT_TINTS, plane, stroke } from '@/content/maths/geometry';
import {
  CHILDREN,
  choice,
  faq,
  keyIdea,
  lit,
  newType,
  range,
  skill,
  story,
  t,
  trap,
  whether,
} from '@/content/maths/kit';
import type { MathsPoint, Misconception, Recipe } from '@/content/maths/kit';
import { ALL_FLATS, countingFlats, flatAt, FLATS, mixesFlatShapes, namingFlat } from './flat-kinds';
import type { Flat } from './flat-kinds';

const turningChangesShape: Misconception = {
  id: 'turning-changes-shape',
  name: t`以为转一转就变了图形 | Thinks turning changes a shape`,
  errorType: 'concept',
  ask: t`把你的书转一转，它的边变了吗？ | Turn your book round. Do its sides change?`,
  habit: t`只认得摆正的图形；图形转动以后，形状不变。 | A shape is known only when upright. Turning it does not change what it is.`,
};

const kindsFor = ({ focus }: Recipe) =>
  ALL_FLATS.slice(0, focus === 'rectangles-squares' ? 2 : focus === 'triangles-circles' ? 4 : 5);

const starOf = (recipe: Recipe) =>
  recipe.random.pick(kindsFor(recipe).slice(recipe.focus === 'parallelograms' ? -1 : -2));

const nameIt = skill('name-it', (recipe) => {
  const { random, level } = recipe;
  const kind = random.chance(0.7) ? starOf(recipe) : random.pick(kindsFor(recipe));
  const { name, sides, clue } = FLATS[kind];
  return {
    prompt: t`这个图形叫什么？选最合适的名字。 | What is the best name for this shape?`,
    figure: plane(
      flatAt(kind, [0, 0], random.pick(level([0, 90], [0, 20, 90], [30, 45, 160])), {
        tint: random.pick(BRIGHT_TINTS),
      }),
    ),
    ...namingFlat(kindsFor(recipe), kind),
    steps: [
      {
        ask: t`它有几条直直的边？ | How many straight sides does it have?`,
        answer: sides,
        writes: t`${sides}条直直的边 | ${sides} straight sides`,
        nudge: t`弯弯的不算。 | Curved edges do not count.`,
        pointer: lit(t`用手指沿着它描一圈。 | Trace round it with your finger.`, 'shape'),
      },
      sides === 4 && {
        ask: t`这些边全都一样长吗？ | Are all its sides the same length?`,
        answer: whether(kind === 'square', t`全都一样长 | All the same`, t`有长有短 | Some long, some short`),
        nudge: t`用手指量一量。 | Measure them with your fingers.`,
        pointer: lit(t`比一比挨着的这两条边。 | Compare these two sides.`, 'shape.side:0', 'shape.side:1'),
      },
      {
        ask: t`它叫什么名字？ | What is it called?`,
        nudge: t`想想刚才看到的边。 | Think about the sides you just looked at.`,
        pointer: lit(t`歪着头，把它摆正了再看看。 | Tilt your head until it looks upright.`, 'shape'),
      },
    ],
    explanation: t`它${clue}，是${name}。 | It ${clue}, so it is a ${name}.`,
  };
});

/** A square is also a rectangle, and both are parallelograms, so they never stand beside the kind being counted. */
const SPECIAL_CASES: Partial<Record<Flat, Flat[]>> = { rectangle: ['square'], parallelogram: ['square', 'rectangle'] };

const stickers = story('stickers', (recipe) => {
  const { random, level, focus } = recipe;
  const kind = focus === 'rectangles-squares' ? 'square' : starOf(recipe);
  const others = kindsFor(recipe).filter((other) => other !== kind && !SPECIAL_CASES[kind]?.includes(other));
  const [found, perRow, child] = [random.int(3, level(4, 5, 6)), level(3, 4, 5), random.pick(CHILDREN)];
  const sheet = random.shuffle(
    range(perRow * 2).map((index) => ({
      drawn: index < found ? kind : random.pick(others),
      turn: index === 0 ? 45 : random.pick([0, 90]),
    })),
  );
  return {
    ...countingFlats(kind, found),
    prompt: t`${child}在挑贴纸做贺卡。这里有几个${FLATS[kind].name}？ | ${child} wants ${FLATS[kind].name} stickers for a card. How many are there?`,
    figure: plane(
      sheet.map(({ drawn, turn }, index) =>
        flatAt(drawn, [(index % perRow) * 3.2, index < perRow ? 3.2 : 0], turn, {
          name: drawn,
          tint: random.pick(BRIGHT_TINTS),
        }),
      ),
    ),
    traps: [
      kind !== 'circle' &&
        trap(turningChangesShape, found - 1, t`斜着放的那张，你看过了吗？ | Did you check the sticker that is tilted?`),
    ],
  };
});

const turnedCard = newType('guessAndTest', 'turned-card', (recipe) => {
  const kind = recipe.random.until(
    () => starOf(recipe),
    (drawn) => drawn !== 'circle',
  );
  const [{ name, clue }, tint] = [FLATS[kind], recipe.random.pick(BRIGHT_TINTS)];
  return {
    prompt: t`把${name}卡片转一转。它还是${name}吗？ | Turn a ${name} card round a little. Is it still a ${name}?`,
    figure: plane(
      flatAt(kind, [0, 0], 0, { tint }),
      stroke([1.9, 0], [3.1, 0], { ends: 'arrow' }),
      flatAt(kind, [5, 0], recipe.random.pick([45, 60, 135]), { tint }),
    ),
    answer: choice(
      t`是，它的边都没变 | Yes: its sides have not changed`,
      t`是，因为颜色没变 | Yes, because its colour is the same`,
      trap(turningChangesShape, t`不是，它歪了 | No: it is tilted now`),
    ),
    steps: [
      {
        ask: t`转过以后，什么变了？ | What has changed after the turn?`,
        answer: choice(
          t`摆放的方向 | The way it points`,
          t`边的条数 | The number of sides`,
          t`边的长短 | The lengths of the sides`,
        ),
        writes: t`只有方向变了 | Only the way it points has changed`,
        nudge: t`拿一张纸，转一转试试。 | Try turning a piece of paper.`,
        pointer: lit(t`数一数、比一比两张卡片的边。 | Count and compare the sides of both cards.`, 'shape'),
      },
      {
        ask: t`哪句话说得对？ | Which is right?`,
        nudge: t`我们是看什么来认图形的？ | What do we look at to name a shape?`,
        pointer: t`把它转回去，和原来比一比。 | Turn it back, and compare.`,
      },
    ],
    explanation: t`转动只改变方向。它还是${clue}，所以还是${name}。 | Turning changes only the way it points. It still ${clue}, so it is still a ${name}.`,
  };
});

export const flatShapes: MathsPoint = {
  id: 'flat-shapes',
  name: t`认识平面图形 | Flat shapes`,
  grade: 1,
  theme: 'shapesAndMeasuring',
  competencies: ['spatialSense', 'geometricIntuition'],
  prerequisites: ['solid-shapes'],
  focuses: ['rectangles-squares', 'triangles-circles', 'parallelograms'],
  keyTerms: ['平面图形', '几个三角形', '几个正方形', '几个圆', ')个三角形', ')个正方形', ')个圆', 'flat shape'],
  bigIdea: t`认图形要看边。颜色变了，方向变了，图形的名字不变。 | Look at the sides to name a shape. Its colour and the way it points do not matter.`,
  commonQuestions: [
    faq(
      t`长方形和正方形有什么不同？ | How is a square different from a rectangle?`,
      '不同, 区别, different',
      t`比一比挨着的两条边，看它们是不是一样长。 | Compare two sides that meet, and see whether they are the same length.`,
    ),
    faq(
      t`斜着放的也算吗？ | Does a tilted shape count?`,
      '斜, 歪, 倒, tilted, upside',
      t`也算。就像你躺下来，还是你自己。 | It does. You are still you when you lie down!`,
    ),
  ],
  explainBack: {
    ask: t`你是怎么认出这种图形的？ | How did you recognise the shape?`,
    keyIdeas: [
      keyIdea(
        t`我看它有几条边，边是什么样的。 | I looked at how many sides it has, and what they are like.`,
        '边, 圆圆, 一样长, side, round, equal',
        t`你看的是图形的哪里？ | Which part of the shape did you look at?`,
      ),
    ],
    weakReason: t`我看它是什么颜色。 | I looked at its colour.`,
  },
  misconceptions: [turningChangesShape, mixesFlatShapes],
  generators: [nameIt, stickers, turnedCard],
};
