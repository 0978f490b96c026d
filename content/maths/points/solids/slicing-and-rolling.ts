import { findError } from '@/content/maths/frames';
import { moved, plane, pts } from '@/content/maths/geometry';
import {
  CHILDREN,
  faq,
  keyIdea,
  listOf,
  lit,
  oneOf,
  onlyFor,
  range,
  sentences,
  skill,
  story,
  t,
  trap,
} from '@/content/maths/kit';
import type { Bilingual, Figure, MathsPoint, Misconception, Random, StepSketch, Writer } from '@/content/maths/kit';
import { ALL_FLATS, FLATS, mixesFlatShapes, namingFlat } from '@/content/maths/points/shapes/flat-kinds';
import type { Flat } from '@/content/maths/points/shapes/flat-kinds';
import type { PlaneItem, Point } from '@/shared/figures';
import { SIDE_NAMES } from './cube-models';
import { DICE, rising, rolled } from './rolling';
import type { Roll } from './rolling';
import { blockAt, boxAt, oval } from './toy-blocks';

const oneFacePerCut: Misconception = {
  id: 'one-face-per-cut',
  name: t`以为切一刀只多一个面 | Counts one new face for a cut`,
  errorType: 'concept',
  ask: t`切开以后，刀的左边和右边各露出了什么？ | After a cut, what shows on each side of the knife?`,
  habit: t`只算了切口的一侧；每切一刀，两边各多出一个面。 | Only one side of the cut is counted. Each cut makes a new face on both pieces.`,
};

const rollsTheWrongFaceUp: Misconception = {
  id: 'rolls-the-wrong-face-up',
  name: t`翻滚时找错了面 | Brings the wrong face to the top`,
  errorType: 'concept',
  ask: t`拿块橡皮朝那边翻一下。朝着那边的面去了哪里？ | Tip a rubber over that way. Where does its leading face go?`,
  habit: t`以为往哪边翻，哪边的面就朝上；其实那个面被压到了下面。 | The leading face is thought to come up. In fact it goes underneath.`,
};

const CUBE = boxAt([0, 0], [2, 2, 2], { tint: 'blue' });
const SLICES: { solid: PlaneItem[]; how: Bilingual; knife: Point[]; face: Flat }[] = [
  {
    solid: blockAt('cylinder', [0, 0], 'blue'),
    how: t`把圆柱横着平切 | A cylinder is sliced straight across`,
    knife: oval([0, 1.1], 0.8, 180, 360),
    face: 'circle',
  },
  {
    solid: CUBE,
    how: t`把正方体平行于侧面切开 | A cube is sliced parallel to a face`,
    knife: pts`1,0 1,2 1.84,2.72`,
    face: 'square',
  },
  {
    solid: blockAt('sphere', [0, 0], 'blue').slice(0, 1),
    how: t`把球从中间切开 | A sphere is sliced through the middle`,
    knife: oval([0, 1], 1, 180, 360),
    face: 'circle',
  },
  {
    solid: blockAt('cylinder', [0, 0], 'blue'),
    how: t`把细高的圆柱从正中竖着切开 | A tall cylinder is sliced down its middle`,
    knife: pts`-0.3,-0.22 -0.3,1.98 0.3,2.42`,
    face: 'rectangle',
  },
  {
    solid: CUBE,
    how: t`把正方体切掉一个角 | A corner is sliced off a cube`,
    knife: pts`0.8,2 2,0.8 2.5,2.43 0.8,2`,
    face: 'triangle',
  },
  {
    solid: CUBE,
    how: t`沿正方体上面的对角线竖着切开 | A cube is sliced straight down through a diagonal of its top`,
    knife: pts`2,0 2,2 0.84,2.72`,
    face: 'rectangle',
  },
];

const cutFace = skill('cut-face', ({ random, level }) => {
  const { solid, how, knife, face } = random.pick(SLICES.slice(level(0, 1, 3), level(3, 5, 6)));
  const { name, sides, clue } = FLATS[face];
  return {
    prompt: t`${how}，如红线所示。切面是什么形状？ | ${how}, along the red line. What shape is the cut face?`,
    figure: plane(solid, { line: knife, tint: 'red', dashed: true, name: 'knife' }),
    ...namingFlat(ALL_FLATS.slice(0, 4), face),
    steps: [
      {
        ask: t`切口绕物体一整圈，有几条直的边？ | Going all the way round, how many straight edges does the cut have?`,
        answer: sides,
        writes: t`${sides}条直的边 | ${sides} straight edges`,
        nudge: t`看不到的背面和底下也要想。 | Think of the back and the underside too.`,
        pointer: lit(t`顺着红线绕，直到回到起点。 | Follow the red line until you are back at the start.`, 'knife'),
      },
      {
        ask: t`把切面转过来正对着你，是什么形状？ | Turn the cut face towards you. What shape is it?`,
        nudge: t`想象用切面蘸上颜料盖个章。 | Imagine printing with the cut face.`,
        pointer: lit(t`比一比，它各个方向一样长吗？ | Is it equally long each way?`, 'knife'),
      },
    ],
    explanation: t`切面${clue}，是${name}。 | The cut face ${clue}: it is a ${name}.`,
  };
});

const slicingTofu: Writer = ({ random, level }) => {
  const [child, cuts] = [random.pick(CHILDREN), random.int(level(2, 2, 3), level(2, 4, 5))];
  return {
    prompt: t`${child}帮妈妈切豆腐，照红线切了${cuts}刀。一共露出几个新的切面？ | ${child} helps to slice a block of tofu, with ${cuts} cuts along the red lines. How many freshly cut faces are there?`,
    figure: plane(
      boxAt([0, 0], [6, 3, 2], { tint: 'grey' }),
      range(cuts).map((cut) => ({
        line: moved(pts`0,0 0,2 1.26,3.08`, [(6 * (cut + 1)) / (cuts + 1), 0]),
        tint: 'red',
        dashed: true,
        name: `cut${cut}`,
      })),
    ),
    answer: cuts * 2,
    traps: [trap(oneFacePerCut, cuts)],
    steps: [
      {
        ask: t`只切一刀，会露出几个新的面？ | How many new faces does a single cut make?`,
        answer: 2,
        writes: t`每刀多2个切面 | 2 new faces for each cut`,
        traps: [trap(oneFacePerCut, 1)],
        nudge: t`想象把切开的豆腐往左右分开。 | Imagine pulling the pieces apart.`,
        pointer: lit(t`看看这一刀的左边，再看右边。 | Look on the left of this cut, then on the right.`, 'cut0'),
      },
      {
        ask: t`${cuts}刀一共露出几个切面？ | How many do ${cuts} cuts make?`,
        sum: `2 × ${cuts}`,
        nudge: t`每一刀都是这样。 | Every cut does the same.`,
        pointer: t`指着每条红线，2个2个地数。 | Point to each red line, and count in 2s.`,
      },
    ],
    explanation: t`每切一刀，两边各多一个面：2 × ${cuts} = ${cuts * 2}（个）。 | Each cut makes a face on both sides: 2 × ${cuts} = ${cuts * 2}.`,
  };
};

const ROLLS = {
  left: t`左 | left`,
  right: t`右 | right`,
  front: t`前（朝着你） | towards you`,
  back: t`后（远离你） | away from you`,
};
const WAYS: Roll[] = ['left', 'back', 'right', 'front'];
const SEVENS = t`骰子相对两面的数加起来是7。 | Opposite faces of this dice add up to 7.`;

function anyDice(random: Random) {
  const faces = range(5)
    .map(() => random.pick(WAYS))
    .slice(random.int(0, 1))
    .reduce(rolled, DICE);
  const figure: Figure = {
    kind: 'solid',
    solid: 'cube',
    faces: { front: `${faces.front}`, top: `${faces.top}`, right: `${faces.right}` },
  };
  return { faces, figure };
}

const faceName = (face: Roll) => t`原来的${SIDE_NAMES[face]} | The face at ${SIDE_NAMES[face]}`;

const whichRises = (roll: Roll): StepSketch => ({
  ask: t`向${ROLLS[roll]}翻一次，哪个面会转到上面？ | When it tips ${ROLLS[roll]} once, which face comes to the top?`,
  answer: oneOf(WAYS.map(faceName), faceName(rising(roll))),
  traps: [trap(rollsTheWrongFaceUp, faceName(roll))],
  nudge: t`拿一块橡皮，照着翻一下。 | Try it with a rubber.`,
  pointer: lit(
    t`这个面会倒向翻的那边。谁跟着上来？ | This face falls the way it tips. Which follows it up?`,
    'face:top',
  ),
});

const rollOnce: Writer = ({ random, level }) => {
  const [{ faces, figure }, roll] = [anyDice(random), random.pick(WAYS.slice(level(0, 0, 2), level(2, 4, 4)))];
  const { top } = rolled(faces, roll);
  return {
    prompt: sentences(
      SEVENS,
      t`写着${faces.front}的是前面。把它向${ROLLS[roll]}翻一次，朝上的是几？ | The ${faces.front} is on its front. It tips over ${ROLLS[roll]} once. Which number is on top?`,
    ),
    figure,
    answer: top,
    traps: [trap(rollsTheWrongFaceUp, faces[roll])],
    steps: [
      whichRises(roll),
      {
        ask: t`那个面上写着几？ | Which number is on that face?`,
        writes: t`朝上的是${top} | ${top} is on top`,
        nudge: t`图上能直接看到那个面吗？ | Can you see that face in the picture?`,
        pointer: t`看不到的面，用7减去它对面的数。 | For a hidden face, take the opposite number from 7.`,
      },
    ],
    explanation: t`向${ROLLS[roll]}翻，${faceName(rising(roll))}转到上面，是${top}。 | ${faceName(rising(roll))} comes to the top, and that is the ${top}.`,
  };
};

const boardGame = story('board-game', ({ random, level }) => {
  const [child, { faces, figure }, extra] = [
    random.pick(CHILDREN),
    anyDice(random),
    random.int(level(2, 1, 1), level(2, 2, 3)),
  ];
  const rolls = 4 * level(1, 2, 3) + extra;
  const { top } = range(extra).reduce((dice) => rolled(dice, 'left'), faces);
  return {
    prompt: sentences(
      SEVENS,
      t`${child}让它沿棋盘一直向左翻了${rolls}次。最后朝上的是几？ | ${child} tips it to the left ${rolls} times along a game board. Which number ends on top?`,
    ),
    figure,
    answer: top,
    steps: [
      whichRises('left'),
      {
        ask: t`翻满一圈又回到原样。翻${rolls}次，相当于最少翻几次？ | A full round of tips brings it back to the start. What is the smallest number of tips that does the same as ${rolls}?`,
        answer: extra,
        writes: t`相当于翻${extra}次 | The same as ${extra} tip(s)`,
        nudge: t`朝同一个方向翻几次是一圈？ | How many tips in the same direction make a full round?`,
        pointer: t`每4次为一组，看还余几次。 | Take out groups of 4, and see what is left.`,
      },
      {
        ask: t`最后朝上的是几？ | Which number ends on top?`,
        writes: t`朝上的是${top} | ${top} is on top`,
        nudge: t`轮流朝上的是哪几个面？ | Which faces take turns on top?`,
        pointer: lit(
          t`先是这个面，再是下面，然后是左面。 | This face comes first, then the bottom, then the left.`,
          'face:right',
        ),
      },
    ],
    explanation: t`朝上的数按${listOf([faces.right, faces.bottom, faces.left, faces.top])}循环，第${rolls}次是${top}。 | The top number repeats ${listOf([faces.right, faces.bottom, faces.left, faces.top])}. After ${rolls} tips it is ${top}.`,
  };
});

export const slicingAndRolling: MathsPoint = {
  id: 'slicing-and-rolling',
  name: t`切一切、滚一滚 | Slicing and rolling`,
  grade: 4,
  theme: 'shapesAndMeasuring',
  competencies: ['spatialSense', 'reasoning'],
  prerequisites: ['box-nets'],
  focuses: ['slicing', 'rolling'],
  keyTerms: ['切面', '截面', '翻滚', '切一刀', 'cut face'],
  bigIdea: t`切开会露出新的面，翻滚会让面换位置。先在脑子里做一遍，再动手验证。 | Slicing shows new faces, and rolling moves faces about. Do it in your head first, then try it for real.`,
  commonQuestions: [
    faq(
      t`同一个物体，切面都一样吗？ | Is every slice of a solid the same?`,
      '都一样, 切法, every slice',
      t`不一定。切的方向和位置不同，切面就可能不同。 | No. The cut face depends on where you cut, and in which direction.`,
    ),
    faq(
      t`翻滚时哪些面不换位置？ | Which faces stay put in a roll?`,
      '不换, 不变, stay',
      t`像车轮两侧那样，翻滚方向两旁的面还在原来那边。 | Like the sides of a wheel, the faces on either side of its path stay where they are.`,
    ),
  ],
  explainBack: {
    ask: t`你是怎么想出来的？ | How did you picture it?`,
    keyIdeas: [
      keyIdea(
        t`我想象做了这个动作，盯住一个面看它怎么变。 | I imagined doing it, and watched what happens to a face.`,
        '想象, 面, 翻, 切, imagine, face, tip, cut',
        t`你盯住的是哪个面？ | Which face did you follow?`,
      ),
    ],
    weakReason: t`原来看到什么，后来还是什么。 | Whatever I saw before is what I see after.`,
  },
  misconceptions: [oneFacePerCut, rollsTheWrongFaceUp, mixesFlatShapes],
  generators: [
    onlyFor(['slicing'], cutFace),
    onlyFor(['slicing'], story('slicing-tofu', slicingTofu)),
    onlyFor(['slicing'], findError('check-slices', slicingTofu)),
    onlyFor(['rolling'], skill('roll-once', rollOnce)),
    onlyFor(['rolling'], boardGame),
    onlyFor(['rolling'], findError('check-roll', rollOnce)),
  ],
};
