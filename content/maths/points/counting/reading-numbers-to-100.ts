import {
  allFor,
  allOf,
  CHILDREN,
  faq,
  inPlace,
  listOf,
  lit,
  newType,
  pairWhere,
  placeName,
  skill,
  story,
  t,
  trap,
} from '@/content/maths/kit';
import type { Bilingual, MathsPoint, Misconception, Recipe, StepSketch } from '@/content/maths/kit';
import { bundleAsOne, miscountsZeros, swapsPlaces } from './misconceptions';
import { readAloud, twinDigits, writeInDigits } from './number-names';
import { runOf } from './number-order';
import { beadsOf, pile, placeChart } from './pictures';
import { BY_PLACES, composed, madeOf, readBeads } from './place-value';

const missesAnArrangement: Misconception = {
  id: 'misses-a-bead-arrangement',
  name: t`没按顺序摆，漏了一种 | Misses a way, for want of an order`,
  errorType: 'method',
  ask: t`珠子能全放在同一位上吗？ | Can all the beads go on the same rod?`,
  habit: t`想到一个写一个，容易漏；应该每次只移一颗，按顺序找。 | Ways are written as they come to mind. Moving a bead at a time finds them all.`,
};

const twoDigits = ({ random, level }: Recipe) =>
  random.int(2, level(5, 9, 9)) * 10 + (random.chance(0.2) ? 0 : random.int(1, 9));

const moveABead = skill('move-a-bead', ({ random, level }) => {
  const [tens, ones] = pairWhere(random, [1, 7], [1, 8], (a, b) => a + b <= level(4, 7, 9));
  const [before, after] = [tens * 10 + ones, tens * 10 + ones + 9];
  const rod = (place: number, now: number, nudge: Bilingual): StepSketch => ({
    ask: t`移完以后，${placeName(place)}上有几颗？ | After the move, how many are on the ${placeName(place)} rod?`,
    answer: now,
    writes: inPlace(now, place),
    nudge,
    pointer: lit(t`先数数原来有几颗。 | First count how many are there now.`, `place:${place}`),
  });
  return {
    ...composed(after, [
      rod(1, tens + 1, t`这里多了，还是少了？ | Does this rod gain or lose?`),
      rod(0, ones - 1, t`那颗珠子是从哪里拿的？ | Where did that bead come from?`),
    ]),
    prompt: t`从个位移1颗珠子到十位，会变成多少？ | Move 1 bead from the ones to the tens. Which number do you get?`,
    figure: beadsOf(before),
    solvedFigure: beadsOf(after),
  };
});

const beadContest = story('bead-contest', ({ random, level }) => {
  const [beads, child, wantsMost] = [
    random.int(level(2, 4, 6), level(4, 7, 9)),
    random.pick(CHILDREN),
    random.chance(level(1, 0.5, 0.3)),
  ];
  const [tens, extreme] = wantsMost ? [beads, t`大 | largest`] : [1, t`小 | smallest`];
  const whole = tens * 9 + beads;
  return {
    ...composed(whole, [
      {
        ask: t`十位上放几颗？ | How many beads go on the tens rod?`,
        answer: tens,
        writes: inPlace(tens, 1),
        nudge: t`珠子放在哪一位，表示得更多？ | On which rod is a bead worth more?`,
        pointer: wantsMost
          ? t`十位上越多，数就越大。 | The more tens, the larger the number.`
          : t`十位上要尽量少，可又不能空着。 | Use as few tens as you can, without leaving the rod empty.`,
      },
      {
        ask: t`个位上放几颗？ | How many go on the ones rod?`,
        answer: beads - tens,
        sum: `${beads} - ${tens}`,
        nudge: t`珠子要正好用完。 | Every bead must be used.`,
        pointer: t`${beads}颗用了${tens}颗，还剩几颗？ | You have used ${tens} of the ${beads}. How many are left?`,
      },
    ]),
    prompt: t`${child}有${beads}颗珠子，要全用上。能拨出的最${extreme}两位数是多少？ | ${child} has ${beads} beads, and must use every bead. What is the ${extreme} two-digit number ${child.he} can show?`,
    figure: { kind: 'row', figures: [pile('circle', beads), placeChart('??')] },
    solvedFigure: beadsOf(whole),
  };
});

const everyNumber = newType('openEnded', 'every-number', ({ random, level }) => {
  const beads = random.int(level(2, 3, 4), level(3, 4, 6));
  const numbers = runOf(beads, 9, beads + 1);
  return {
    prompt: t`把${beads}个圆片全摆在十位和个位上，一边可以空着。能摆出哪些数？ | Put all ${beads} counters in the tens and ones places. A place may be empty. List the numbers you can make.`,
    figure: { kind: 'row', figures: [pile('circle', beads), placeChart('??')] },
    answer: allOf(numbers),
    traps: [numbers.slice(1), numbers.slice(0, -1), numbers.slice(1, -1)].map((some) =>
      trap(missesAnArrangement, some.join(',')),
    ),
    steps: [
      {
        ask: t`全放个位是${beads}。移1个到十位，是几？ | All in the ones makes ${beads}. Move 1 to the tens. What is it now?`,
        answer: beads + 9,
        writes: t`${beads}，接着是${beads + 9} | ${beads}, then ${beads + 9}`,
        nudge: t`现在十位、个位各有几个？ | How many are in each place now?`,
        pointer: t`是${madeOf(beads + 9)}。 | It is ${madeOf(beads + 9)}.`,
      },
      {
        ask: t`接着移，把所有的数写出来。 | Keep moving them, and list all the numbers.`,
        writes: listOf(numbers),
        nudge: t`每次只移一个，就不会漏。 | Move them singly, and you will miss none.`,
        pointer: t`从全在个位，写到全在十位。 | Go from all in the ones to all in the tens.`,
      },
    ],
    explanation: t`每次移1个，得到${listOf(numbers)}，一共${beads + 1}个数。 | Moving 1 at a time gives ${listOf(numbers)}: ${beads + 1} numbers in all.`,
  };
});

export const readingNumbersTo100: MathsPoint = {
  id: 'reading-numbers-to-100',
  name: t`读数和写数 | Reading and writing numbers to 100`,
  grade: 1,
  theme: 'numbersAndOperations',
  competencies: ['numberSense', 'symbolAwareness'],
  prerequisites: ['numbers-to-100'],
  focuses: ['read-write', 'beads'],
  keyTerms: ['计数器', '十位上是', '个位上是', '颗珠子', 'tens digit'],
  bigIdea: t`读数、写数都从高位起。同一颗珠子，在十位是十，在个位是一。 | Read and write from the highest place. A bead is worth ten on the tens rod, and one on the ones rod.`,
  commonQuestions: [
    faq(
      t`个位没有珠子，要写吗？ | What do I write for an empty rod?`,
      '没有珠子, 空着, empty, no beads',
      t`要写0占住位置，不然十位的数字就跑到个位去了。 | Write 0 to hold the place, or the tens digit would slip into the ones.`,
    ),
    faq(
      t`先写哪一位？ | Which digit do I write first?`,
      '先写, 先读, first',
      t`从左往右，先十位，再个位。 | Go from left to right: tens, then ones.`,
    ),
  ],
  explainBack: BY_PLACES,
  misconceptions: [bundleAsOne, swapsPlaces, miscountsZeros, missesAnArrangement],
  generators: [
    ...allFor(
      ['read-write'],
      readBeads(twoDigits),
      skill('write-in-digits', writeInDigits(twoDigits)),
      readAloud(twoDigits),
      twinDigits(2),
    ),
    ...allFor(['beads'], moveABead, beadContest, everyNumber),
  ],
};
