import {
  amount,
  CHILDREN,
  choice,
  faq,
  keyIdea,
  lit,
  newType,
  noun,
  oneOf,
  skill,
  story,
  t,
  total,
  trap,
} from '@/content/maths/kit';
import type { Bilingual, Figure, MathsPoint, Random } from '@/content/maths/kit';
import { trustsOneView } from './view-misconceptions';
import type { ChoiceOption } from '@/shared/answer';
import type { PlaneItem } from '@/shared/figures';
import { viewOf, type Heights, type SolidFigure } from '@/shared/figures/solids';
import { cubeModel, modelOption, SIDE_NAMES } from './cube-models';

const STACK = noun('摞', '', 'stack');

interface Outline {
  name: Bilingual;
  /** Drawn so wide, with its middle at x. */
  draw: (x: number, width: number) => PlaneItem;
}

const oblong = (name: Bilingual, heightToWidth: number): Outline => ({
  name,
  draw(x, width) {
    const [across, up] = [width / 2, (width * heightToWidth) / 2];
    return {
      polygon: [
        [x - across, -up],
        [x + across, -up],
        [x + across, up],
        [x - across, up],
      ],
    };
  },
});

const SQUARE = oblong(t`正方形 | a square`, 1);
const TALL = oblong(t`长方形 | a rectangle`, 2);
const WIDE = oblong(t`长方形 | a rectangle`, 0.5);
const ROUND: Outline = { name: t`圆 | a circle`, draw: (x, width) => ({ circle: [x, 0], radius: width / 2 }) };

const NAMES = {
  cube: t`正方体 | a cube`,
  cuboid: t`长方体 | a cuboid`,
  cylinder: t`圆柱 | a cylinder`,
  sphere: t`球 | a ball`,
};

function toyBlock(solid: keyof typeof NAMES, size: SolidFigure['size'], front: Outline, top: Outline) {
  const option: ChoiceOption = { label: NAMES[solid], figure: { kind: 'solid', solid, size } };
  return { solid, front, top, option };
}

const BLOCKS = [
  toyBlock('cube', undefined, SQUARE, SQUARE),
  toyBlock('cuboid', [2, 2, 4], TALL, SQUARE),
  toyBlock('cuboid', [4, 2, 2], WIDE, WIDE),
  toyBlock('cylinder', [1, 4], TALL, ROUND),
  toyBlock('cylinder', [1, 2], SQUARE, ROUND),
  toyBlock('cylinder', [2, 2], WIDE, ROUND),
  toyBlock('sphere', undefined, ROUND, ROUND),
];

const CAPTIONS = { front: t`从前面看 | Front`, top: t`从上面看 | Top` };

function outlines(front: Outline, top: Outline): Figure {
  const width = front === TALL ? 2 : 4;
  const photo = (outline: Outline, name: 'front' | 'top', x: number): PlaneItem[] => [
    { ...outline.draw(x, width), name, tint: 'blue' },
    { text: [x, -2.8], label: CAPTIONS[name] },
  ];
  return { kind: 'plane', items: [...photo(front, 'front', 0), ...photo(top, 'top', 5.5)] };
}

const mysteryBlock = story('mystery-block', ({ random }) => {
  const { solid, front, top, option } = random.pick(BLOCKS);
  const child = random.pick(CHILDREN);
  const sharesAView = (other: (typeof BLOCKS)[number]) => other.front === front || other.top === top;
  const closestLast = BLOCKS.filter((other) => other.solid !== solid).sort(
    (a, b) => Number(sharesAView(a)) - Number(sharesAView(b)),
  );
  const rivals = [...new Map(closestLast.map((other) => [other.solid, other])).values()];
  return {
    prompt: t`${child}藏了一块积木，只给你看两张照片。藏的是哪一块？ | ${child} hides a block and shows you just two photos of it. Which block is it?`,
    figure: outlines(front, top),
    answer: choice(
      option,
      ...rivals.map((other) => (sharesAView(other) ? trap(trustsOneView, other.option) : other.option)),
    ),
    steps: [
      {
        ask: t`从上面看，它是什么形状？ | What shape is it from above?`,
        answer: oneOf([SQUARE.name, WIDE.name, ROUND.name], top.name),
        writes: t`从上面看：${top.name} | From above: ${top.name}`,
        nudge: t`它的边是直的还是弯的？ | Is its edge straight or curved?`,
        pointer: lit(
          t`看这张照片。如果有直边，比比它们是不是一样长。 | Look at this photo. If it has straight sides, are they all as long as each other?`,
          'top',
        ),
      },
      {
        ask: t`哪块积木和两张照片都对得上？ | Which block fits both photos?`,
        nudge: t`先去掉从上面看对不上的。 | First rule out the blocks that look wrong from above.`,
        pointer: lit(
          t`剩下的积木里，哪块从前面看是这样的？ | Of the blocks that are left, which looks like this from the front?`,
          'front',
        ),
      },
    ],
    explanation: t`从前面看是${front.name}，从上面看是${top.name}，两条都符合的是${NAMES[solid]}。 | It is ${front.name} from the front and ${top.name} from above. Only ${NAMES[solid]} fits both.`,
  };
});

const tallestIn = (heights: Heights) => Math.max(...heights.flat());

/** The same from above, but not from the front. */
function withOtherPeak(heights: Heights): Heights {
  const peak = tallestIn(heights);
  return heights.map((row) => row.map((height) => (height === peak ? (peak === 2 ? 3 : 2) : height)));
}

/** The same from the front and the side, but not from above: a cube comes or goes in the front row. */
function withOtherFloor(heights: Heights, random: Random): Heights {
  const front = heights.at(-1) ?? [];
  const places = [...front.keys()];
  const gaps = places.filter((place) => front[place] === 0);
  const changed = random.pick(gaps.length > 0 ? gaps : places.filter((place) => front[place] === 1));
  return [...heights.slice(0, -1), front.map((height, place) => (place === changed ? 1 - height : height))];
}

const whichModel = skill('which-model', ({ random, difficulty }) => {
  const { heights } = cubeModel(random, difficulty);
  const stacks = heights.flat().filter(Boolean).length;
  const peak = tallestIn(heights);
  return {
    prompt: t`这是同一个物体的两张照片。它是下面的哪一个？ | These are two photos of the same model. Which model is it?`,
    figure: {
      kind: 'row',
      figures: [viewOf(heights, 'front'), viewOf(heights, 'top')],
      labels: [CAPTIONS.front, CAPTIONS.top],
    },
    answer: choice(
      modelOption(heights),
      trap(trustsOneView, modelOption(withOtherPeak(heights))),
      trap(trustsOneView, modelOption(withOtherFloor(heights, random))),
    ),
    steps: [
      {
        ask: t`从上面看，每个正方形是一摞积木的顶。桌上有几摞？ | From above, each square is the top of a stack. How many stacks stand on the table?`,
        answer: amount(stacks, STACK),
        writes: t`从上面看：有${stacks}摞 | From above: ${stacks} stacks`,
        nudge: t`不管摞得多高，从上面都只看到它的顶。 | However tall a stack is, you see only its top from above.`,
        pointer: lit(t`数数这张照片里的正方形。 | Count the squares in this photo.`, 'figure:1'),
      },
      {
        ask: t`最高的地方有几层？ | How many cubes high is the tallest part?`,
        answer: peak,
        writes: t`从前面看：最高${peak}层 | From the front: ${peak} high`,
        nudge: t`哪张照片能看出高矮？ | Which photo shows how tall things are?`,
        pointer: lit(
          t`在这张照片里找最高的那列，从下往上数。 | Find the tallest column in this photo, and count upwards.`,
          'figure:0',
        ),
      },
      {
        ask: t`哪个物体两条线索都符合？ | Which model fits both clues?`,
        writes: t`两张照片都要对得上 | Both photos must fit`,
        nudge: t`每个物体都检查两遍：高矮对吗？摞数对吗？ | Check each model twice: is the height right, and the number of stacks?`,
        pointer: lit(
          t`这张照片最下面的那行，就是物体的前排。比比前排。 | The bottom row of this photo is the model's front row. Compare the front rows.`,
          'figure:1',
        ),
      },
    ],
    explanation: t`从上面看出有${stacks}摞，从前面看出最高${peak}层。只有一个物体两条都符合。 | The top photo shows ${stacks} stacks, and the front photo shows that it is ${peak} high. Only one model fits both.`,
  };
});

const tellingPhoto = newType('missingInformation', 'telling-photo', ({ random, difficulty }) => {
  const { heights } = cubeModel(random, difficulty);
  const models = random.shuffle([heights, withOtherFloor(heights, random)]);
  const [first = 0, second = 0] = models.map((model) => total(model.flat().map(Math.sign)));
  const photoFrom = (side: 'front' | 'right' | 'top') =>
    t`从${SIDE_NAMES[side]}拍的 | A photo from ${SIDE_NAMES[side]}`;
  return {
    prompt: t`同桌搭了其中一个。只能要一张照片，要哪张才能分清是甲还是乙？ | A friend built one of these. You may ask for just one photo. Which would tell you if it is P or Q?`,
    figure: {
      kind: 'row',
      figures: models.map((model) => ({ kind: 'cubes', heights: model })),
      labels: [t`甲 | P`, t`乙 | Q`],
    },
    answer: choice(photoFrom('top'), trap(trustsOneView, photoFrom('front')), trap(trustsOneView, photoFrom('right'))),
    steps: [
      {
        ask: t`甲最下面那层有${first}个小正方体。乙最下面那层有几个？ | The bottom layer of P has ${first} cubes. How many are in the bottom layer of Q?`,
        answer: second,
        writes: t`底层：甲${first}个，乙${second}个 | Bottom layer: P has ${first}, Q has ${second}`,
        nudge: t`它们只有一个地方不同，先找到它。 | They differ in just one place. Find it first.`,
        pointer: lit(
          t`比比它们的前排，乙是多了还是少了？ | Compare their front rows. Does Q have more or fewer?`,
          `row:${heights.length - 1}`,
        ),
      },
      {
        ask: t`哪张照片能拍出这个不同？ | Which photo would show that difference?`,
        nudge: t`如果两个物体拍出来一样，这张照片就帮不了你。 | A photo is no help if both models look the same in it.`,
        pointer: lit(
          t`从哪里看，底层占的每个位置都清清楚楚？ | From where can you see every place that the bottom layer covers?`,
          'layer:0',
        ),
      },
    ],
    explanation: t`从前面和右面看，甲和乙一样。从上面看，甲有${first}个正方形，乙有${second}个，才能分清。 | P and Q look alike from the front and the right. From above, P shows ${first} squares and Q shows ${second}.`,
  };
});

export const guessingSolids: MathsPoint = {
  id: 'guessing-solids',
  name: t`根据看到的图形猜积木 | Guessing a solid from its views`,
  grade: 3,
  theme: 'shapesAndMeasuring',
  competencies: ['spatialSense', 'reasoning'],
  prerequisites: ['views-of-objects'],
  keyTerms: ['这个物体可能是', '这个积木', 'which solid'],
  bigIdea: t`只从一个方向看，常常猜不准。把几个方向看到的合起来，才能确定。 | One view often fits several objects. Put the views together to be sure.`,
  commonQuestions: [
    faq(
      t`为什么一张照片不够？ | Why isn't one photo enough?`,
      '为什么, 一张, 不够, why, one photo, enough',
      t`不同的物体，从同一个方向看可能完全一样。换个方向，才看得出不同。 | Different objects can look just the same from one side. Another side shows the difference.`,
    ),
    faq(
      t`弯弯的面，看起来怎么会有直边？ | How can something curved look straight-sided?`,
      '弯, 曲, 直边, curved, straight',
      t`拿个水杯，平平地看过去：它的轮廓上下是平的，左右是直的。 | Hold a tin level with your eyes. Its outline is flat at the top and bottom, and straight down the sides.`,
    ),
  ],
  explainBack: {
    ask: t`你是怎么确定就是它，而不是别的？ | How did you know it was that one and not another?`,
    keyIdeas: [
      keyIdea(
        t`我把两个方向看到的都比了，去掉对不上的。 | I checked both views, and ruled out whatever didn't fit.`,
        '两个, 两张, 都, 上面, 排除, 去掉, both, two, top, above, rule out, ruled out',
        t`只看从前面拍的那张，够不够？ | Would the front photo alone have been enough?`,
      ),
    ],
    weakReason: t`有一张照片对得上，就一定是它。 | If one photo fits, that must be it.`,
  },
  misconceptions: [trustsOneView],
  generators: [mysteryBlock, whichModel, tellingPhoto],
};
