import { findError } from '@/content/maths/frames';
import {
  along,
  columnCells,
  dot,
  lettered,
  note,
  oblong,
  plane,
  pts,
  shape,
  standing,
  stroke,
} from '@/content/maths/geometry';
import {
  BELONGINGS,
  CHILDREN,
  choice,
  faq,
  keyIdea,
  lit,
  nth,
  onlyFor,
  pairWhere,
  range,
  skill,
  story,
  t,
  trap,
  whether,
} from '@/content/maths/kit';
import type { MathsPoint, Random, Writer } from '@/content/maths/kit';
import type { PlaneItem, Point } from '@/shared/figures';
import { blockGrandpa, winningMove } from './five-in-a-row';
import { slideOf, twoSlides } from './movements';
import { amongPairs, columnStep, numberedGrid, pairOf, swapsColumnAndRow, WRITE_THE_PAIR } from './pairs';

const unequalPair = (random: Random, columns: number, rows: number): Point =>
  pairWhere(random, [1, columns], [1, rows], (a, b) => a !== b);

const classroom = (...items: PlaneItem[]) =>
  plane(
    columnCells([4, 4, 4, 4, 4, 4], [1, 1]).map((seat) =>
      shape(oblong(0.8, 0.7, along(seat, [-0.4, -0.35])), { tint: 'grey' }),
    ),
    range(6).map((column) => note([column + 1, 0.2], `${column + 1}`)),
    range(4).map((row) => note([0.2, row + 1], `${row + 1}`)),
    items,
  );

const nameThePlace: Writer = ({ random, focus }) => {
  const isSeat = focus === 'seats';
  const spot = unequalPair(random, isSeat ? 6 : 7, isSeat ? 4 : 5);
  const subject = isSeat ? t`星星所在的座位 | the seat with the star` : t`星星的位置 | the position of the star`;
  return {
    prompt: t`用数对表示${subject}。 | Which pair gives ${subject}?`,
    figure: (isSeat ? classroom : numberedGrid)(standing(spot, 'star')),
    answer: amongPairs(spot),
    steps: [
      columnStep(
        t`星星在第几列？ | Which column is the star in?`,
        spot[0],
        lit(t`从它往下看，读出下面的数。 | Look straight down from it, and read the number.`, 'star'),
      ),
      WRITE_THE_PAIR,
    ],
    explanation: t`它在第${spot[0]}列、第${spot[1]}行。先列后行，写作${pairOf(spot)}。 | It is in column ${spot[0]}, row ${spot[1]}. The column comes first: ${pairOf(spot)}.`,
  };
};

const parentsEvening = story('parents-evening', ({ random }) => {
  const [child, [column, row], things] = [
    random.pick(CHILDREN),
    unequalPair(random, 4, 4),
    random.sample(BELONGINGS, 3),
  ];
  const option = (index: number) => t`${nth(things, index)} | The ${nth(things, index).one}`;
  return {
    prompt: t`开家长会，${child}告诉妈妈自己的座位是${pairOf([column, row])}。那张桌上放着什么？ | For parents' evening, ${child} tells Mum that ${child.his} seat is ${pairOf([column, row])}. What is on that desk?`,
    figure: classroom(
      ...pts`${column},${row} ${row},${column} ${column + 2},${row}`.map((seat, index) =>
        standing(seat, nth(things, index).thing),
      ),
    ),
    answer: choice(option(0), trap(swapsColumnAndRow, option(1)), option(2)),
    steps: [
      {
        ask: t`数对里的${column}表示什么？ | What does the ${column} in the pair tell you?`,
        answer: choice(
          t`从左数的列数 | The column, from the left`,
          trap(swapsColumnAndRow, t`从前数的行数 | The row, from the front`),
        ),
        nudge: t`数对的顺序是大家约定好的。 | The order in a pair is agreed by everyone.`,
        pointer: t`先横着找，再往上找。 | You go along first, and then up.`,
      },
      {
        ask: t`沿第${column}列找到第${row}行，桌上是什么？ | Go up column ${column} to row ${row}. What is there?`,
        nudge: t`列和行交叉的地方只有一个座位。 | Only a single seat lies in both.`,
        pointer: t`在下面找到${column}，再往上数${row}行。 | Find ${column} along the bottom, then count up to row ${row}.`,
      },
    ],
    explanation: t`${pairOf([column, row])}是第${column}列、第${row}行，桌上是${option(0)}。 | ${pairOf([column, row])} means column ${column}, row ${row}. ${option(0)} is on that desk.`,
  };
});

const fourthPost = story('fourth-post', ({ random }) => {
  const [left, right, low, high, child] = [
    random.int(1, 3),
    random.int(6, 7),
    random.int(1, 2),
    random.int(4, 5),
    random.pick(CHILDREN),
  ];
  const [corners, missing] = [oblong(right - left, high - low, [left, low]), random.int(1, 3)];
  const spot = nth(corners, missing);
  const flags = corners
    .filter((corner) => corner !== spot)
    .map((corner) => dot(corner, '', { tint: 'red', name: 'posts' }));
  return {
    prompt: t`${child}围长方形菜地，已经在三个角（红点）插了木桩。第四根该插在哪里？ | ${child} is marking out a rectangular plot, and has posts at three corners (the red dots). Where does the fourth go?`,
    figure: numberedGrid(...flags),
    answer: amongPairs(spot),
    steps: [
      columnStep(
        t`第四根木桩在第几列？ | Which column does the fourth post go in?`,
        spot[0],
        lit(t`哪根木桩的那一列还缺个伙伴？ | Which post has no partner in its column?`, 'posts'),
      ),
      WRITE_THE_PAIR,
    ],
    solvedFigure: numberedGrid(shape(corners, { tint: 'green' }), ...flags),
    explanation: t`它和一根木桩同列，和另一根同行，在${pairOf(spot)}。 | It shares a column with one post and a row with another, so it is at ${pairOf(spot)}.`,
  };
});

const slideAPoint: Writer = ({ random, level }) => {
  const [isAcross, squares] = [random.chance(), random.int(2, 3) * level(1, random.pick([1, -1]), -1)];
  const from = along(unequalPair(random, 3, 3), [3, 2], squares < 0 ? 1 : 0);
  const [by, other]: [Point, Point] = isAcross
    ? [
        [squares, 0],
        [0, squares],
      ]
    : [
        [0, squares],
        [squares, 0],
      ];
  const to = along(from, by);
  return {
    prompt: t`点P的位置是${pairOf(from)}。把它${slideOf(by)}，新位置是哪个数对？ | P is at ${pairOf(from)}. It moves ${slideOf(by)}. What is its new pair?`,
    figure: numberedGrid(lettered(from, 'P')),
    answer: choice(pairOf(to), trap(swapsColumnAndRow, pairOf(along(from, other))), pairOf(along(to, other))),
    steps: [
      {
        ask: t`这样移动，数对里哪个数会变？ | Which number of the pair does this move change?`,
        answer: whether(isAcross, t`表示列的数 | The column number`, t`表示行的数 | The row number`),
        nudge: t`它还在原来那一行吗？还在原来那一列吗？ | Is it still in the same row? The same column?`,
        pointer: lit(t`用手指带着它走一走。 | Move it with your finger.`, 'P'),
      },
      {
        ask: t`新位置的数对是什么？ | What is the new pair?`,
        nudge: t`那个数是变大还是变小？ | Does that number go up or down?`,
        pointer: t`它变了${Math.abs(squares)}，另一个数不变。 | It changes by ${Math.abs(squares)}, and the other stays the same.`,
      },
    ],
    solvedFigure: numberedGrid(lettered(from, 'P'), stroke(from, to, { ends: 'arrow', tint: 'blue' })),
    explanation: t`${isAcross ? '左右平移，行不变' : '上下平移，列不变'}，从${pairOf(from)}到${pairOf(to)}。 | The ${isAcross ? 'row' : 'column'} stays the same, so ${pairOf(from)} becomes ${pairOf(to)}.`,
  };
};

const toyCar = story('toy-car', ({ random }) => {
  const [child, from, across, up] = [random.pick(CHILDREN), unequalPair(random, 3, 3), random.int(2, 4), 2];
  const to = along(from, [across, up]);
  return {
    prompt: t`${child}的遥控车${twoSlides([across, up])}，停在了图中的位置。它是从哪里出发的？ | ${child}'s toy car went ${twoSlides([across, up])}, and stopped where you see it. Where did it start?`,
    figure: numberedGrid(standing(to, 'car')),
    answer: amongPairs(from, along(to, [across, up])),
    steps: [
      columnStep(
        t`倒着想。出发时它在第几列？ | Work backwards. Which column did it start in?`,
        from[0],
        lit(t`它是向右开来的，要往左退回去。 | It drove to the right, so go back to the left.`, 'car'),
      ),
      { ...WRITE_THE_PAIR, pointer: t`它是向上开来的，要往下退回去。 | It drove upwards, so go back down.` },
    ],
    explanation: t`从${pairOf(to)}倒回去，${twoSlides([-across, -up])}，是${pairOf(from)}。 | From ${pairOf(to)}, go ${twoSlides([-across, -up])}, to reach ${pairOf(from)}.`,
  };
});

export const orderedPairs: MathsPoint = {
  id: 'ordered-pairs',
  name: t`用数对确定位置 | Ordered pairs`,
  grade: 6,
  theme: 'positionAndMovement',
  competencies: ['spatialSense', 'symbolAwareness'],
  prerequisites: ['position-words'],
  focuses: ['seats', 'grid', 'moving', 'five-in-a-row'],
  keyTerms: ['数对', '第几列', 'ordered pair'],
  bigIdea: t`两个数就能确定平面上的一个位置：先说第几列，再说第几行。 | Two numbers fix a place on a grid: first its column, then its row.`,
  commonQuestions: [
    faq(
      t`两个数能交换吗？ | Can I swap the two numbers?`,
      '交换, 反过来, swap',
      t`不能随便换。顺序不同，一般就是另一个位置了。 | No. In the other order they usually name a different place.`,
    ),
    faq(
      t`列和行从哪里数起？ | Where do I count columns and rows from?`,
      '哪里数, 从哪, count',
      t`列从左往右数；行从前往后数，在图上是从下往上。 | Count columns from the left, and rows from the bottom of the picture.`,
    ),
  ],
  explainBack: {
    ask: t`数对里的两个数各表示什么？ | What does each number in a pair mean?`,
    keyIdeas: [
      keyIdea(
        t`第一个数是列，第二个数是行。 | The first number is the column, and the second is the row.`,
        '列, 先横, column, across, along',
        t`你先看的是哪个方向？ | Which direction did you look in first?`,
      ),
    ],
    weakReason: t`小的数写在前面。 | The smaller number goes first.`,
  },
  misconceptions: [swapsColumnAndRow],
  generators: [
    onlyFor(['seats', 'grid'], skill('name-the-place', nameThePlace)),
    onlyFor(['seats'], parentsEvening),
    onlyFor(['grid'], fourthPost),
    onlyFor(['seats', 'grid'], findError('check-pair', nameThePlace)),
    onlyFor(['moving'], skill('slide-a-point', slideAPoint)),
    onlyFor(['moving'], toyCar),
    onlyFor(['moving'], findError('check-slide', slideAPoint)),
    onlyFor(['five-in-a-row'], skill('winning-move', winningMove)),
    onlyFor(['five-in-a-row'], blockGrandpa),
    onlyFor(['five-in-a-row'], findError('check-move', winningMove)),
  ],
};
