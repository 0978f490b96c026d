import {
  amount,
  BAG,
  BOX,
  CHILDREN,
  count,
  countingUnit,
  CRATE,
  digitAt,
  digitsOf,
  drawn,
  FOODS,
  inPlace,
  keyIdea,
  listOf,
  lit,
  newType,
  noun,
  nth,
  placeName,
  PLATE,
  range,
  sentences,
  skill,
  story,
  t,
  total,
  trap,
} from '@/content/maths/kit';
import type { Drawn, Figure, Noun, Random, Recipe, StepSketch, Working } from '@/content/maths/kit';
import { countsStartNumber, dropsHoldingZero, stopsAfterOneStep, writesAsSpoken } from '@/content/maths/misconceptions';
import { placesOf } from '@/content/maths/written/digits';
import type { ExplainBack } from '@/shared/item';
import { say } from '@/shared/language';
import { digitCount } from '@/shared/numbers';
import { englishNumeral, writtenChineseNumeral } from '@/shared/speech';
import { bundleAsOne, stallsAtRoundNumber, swapsPlaces } from './misconceptions';
import { COUNTING_ALONG, runOf } from './number-order';
import { beadsOf, blocksOf, placeChart } from './pictures';

export type Draw = (recipe: Recipe) => number;

/** From the highest down. */
export const filledPlaces = (whole: number) =>
  placesOf(whole)
    .filter((place) => digitAt(whole, place) > 0)
    .reverse();

/** 3个百和5个一 */
export const madeOf = (whole: number) =>
  listOf(filledPlaces(whole).map((place) => inPlace(digitAt(whole, place), place)));

export const inWords = (whole: number) => say(writtenChineseNumeral(whole), englishNumeral(whole));

/** A number of so many digits, of which `zeros` are 0. */
export function withZeros(random: Random, length: number, zeros: number): number {
  const rest = random.shuffle(range(length - 1).map((at) => (at < zeros ? 0 : random.int(1, 9))));
  return Number([random.int(1, 9), ...rest].join(''));
}

const placeTraps = (whole: number) => [
  whole < 1000 && trap(bundleAsOne, total(digitsOf(whole))),
  filledPlaces(whole).length > 1 && trap(dropsHoldingZero, `${whole}`.replaceAll('0', '')),
  whole % 10 > 0 && trap(swapsPlaces, digitsOf(whole).join('')),
  whole < 10_000 &&
    trap(
      writesAsSpoken,
      filledPlaces(whole)
        .map((place) => digitAt(whole, place) * 10 ** place)
        .join(''),
    ),
];

/** Ends any questions about a number's places by putting the number together. */
export const composed = (whole: number, steps: StepSketch[], last: Partial<StepSketch> = {}): Working => ({
  answer: whole,
  routes: [
    filledPlaces(whole)
      .map((place) => `${digitAt(whole, place)} × ${10 ** place}`)
      .join(' + '),
  ],
  traps: placeTraps(whole),
  steps: [
    ...steps,
    {
      ask: t`合起来，这个数是多少？ | Put it together. What is the number?`,
      writes: t`合起来是${whole} | That makes ${whole}`,
      nudge: t`从高位写起，每一位写一个数字。 | Start from the highest place, and write a digit for each.`,
      pointer: digitsOf(whole).includes(0)
        ? t`空着的数位，要用0占住。 | An empty place needs a 0 to hold it.`
        : t`先写${placeName(digitCount(whole) - 1)}，最后写个位。 | Write the ${placeName(digitCount(whole) - 1)} first, and the ones last.`,
      ...last,
    },
  ],
  solvedFigure: placeChart(whole),
  explanation: t`${madeOf(whole)}，写作${whole}。 | We write ${madeOf(whole)} as ${whole}.`,
});

const BLOCK_PARTS = ['ones', 'tens', 'hundreds', 'thousands'];
const BLOCK_LOOKS = [
  t`单个的 | loose ones`,
  t`十个连成的长条 | long rods`,
  t`方方的一整片 | flat squares`,
  t`大正方体 | big cubes`,
];

const placeStep = (whole: number, place: number, hints: Pick<StepSketch, 'nudge' | 'pointer'>): StepSketch => ({
  ask: t`有几个${countingUnit(place)}？ | How many ${placeName(place)} are there?`,
  answer: digitAt(whole, place),
  writes: inPlace(digitAt(whole, place), place),
  ...hints,
});

export const readBlocks = (draw: Draw) =>
  skill('read-blocks', (recipe) => {
    const whole = draw(recipe);
    const steps = filledPlaces(whole).map((place) => {
      const look = place === 1 && whole < 100 ? t`整捆的 | bundles` : nth(BLOCK_LOOKS, place);
      return {
        ...placeStep(whole, place, {
          nudge: t`哪一种表示“${countingUnit(place)}”？ | Which of them stand for ${placeName(place)}?`,
          pointer: lit(t`只数亮起来的。 | Count only those that are lit.`, nth(BLOCK_PARTS, place)),
        }),
        ask: t`看${look}，是几个${countingUnit(place)}？ | Look at the ${look}. How many ${placeName(place)} is that?`,
      };
    });
    return {
      ...composed(whole, steps),
      prompt:
        whole < 100
          ? t`一共有多少根小棒？ | How many sticks are there?`
          : t`一共有多少个小方块？ | How many little cubes are there in all?`,
      figure: blocksOf(whole),
    };
  });

export const readBeads = (draw: Draw) =>
  skill('read-beads', (recipe) => {
    const whole = draw(recipe);
    const steps = filledPlaces(whole).map((place) => ({
      ...placeStep(whole, place, {
        nudge: t`先找到${placeName(place)}在哪里。 | First find the ${placeName(place)} rod.`,
        pointer: lit(t`数数这一档的珠子。 | Count the beads on this rod.`, `place:${place}`),
      }),
      ask: t`${placeName(place)}上的珠子，表示几个${countingUnit(place)}？ | How many ${placeName(place)} does the ${placeName(place)} rod show?`,
    }));
    return {
      ...composed(whole, steps),
      prompt: t`计数器上的数是多少？ | Which number do the beads show?`,
      figure: beadsOf(whole),
    };
  });

export const stockTaking = (draw: Draw) =>
  story('stock-taking', (recipe) => {
    const [whole, child] = [draw(recipe), recipe.random.pick(CHILDREN)];
    const item = recipe.random.pick<Noun | Drawn>(
      whole < 100 ? FOODS : [noun('颗', '珠子', 'bead'), noun('颗', '扣子', 'button'), drawn('balloon')],
    );
    const packAt = (place: number) => (whole < 100 ? PLATE : nth([BAG, BOX, CRATE], place - 1));
    const packed = filledPlaces(whole).filter((place) => place > 0);
    const packs = (place: number) =>
      place
        ? count(digitAt(whole, place), packAt(place))
        : t`${whole % 10}${item.measure}零散的 | ${whole % 10} loose ${whole % 10 === 1 ? item.one : item}`;
    const told = recipe.difficulty === 3 ? filledPlaces(whole).reverse() : filledPlaces(whole);
    const steps = packed.map((place) => ({
      ask: t`${packs(place)}是多少${item.measure}？ | How many ${item} are in ${packs(place)}?`,
      answer: digitAt(whole, place) * 10 ** place,
      writes: t`${packs(place)}：${digitAt(whole, place) * 10 ** place}${item.measure} | ${packs(place)}: ${digitAt(whole, place) * 10 ** place}`,
      traps: [trap(bundleAsOne, digitAt(whole, place))],
      nudge: t`每${packAt(place).measure}里装了多少？ | How many does each ${packAt(place).one} hold?`,
      pointer: t`想想${inPlace(digitAt(whole, place), place)}是多少。 | Think what number is made by ${inPlace(digitAt(whole, place), place)}.`,
    }));
    return {
      ...composed(whole, steps),
      prompt: sentences(
        ...packed.map(
          (place) =>
            t`一${packAt(place).measure}${item}有${10 ** place}${item.measure}。 | A ${packAt(place).one} holds ${10 ** place} ${item}.`,
        ),
        t`${child}数出${listOf(told.map(packs))}，一共多少${item.measure}？ | ${child} counts ${listOf(told.map(packs))}. How many ${item} is that?`,
      ),
      figure:
        'thing' in item && whole < 50
          ? { kind: 'groups', groups: digitAt(whole, 1), each: 10, thing: item.thing, leftOver: whole % 10 }
          : undefined,
      answer: amount(whole, item),
    };
  });

export function highestPlaceStep(whole: number): StepSketch {
  const place = digitCount(whole) - 1;
  return {
    ...placeStep(whole, place, {
      nudge: t`慢慢读一读这个数。 | Say the number slowly.`,
      pointer: t`它里面最多有几个${countingUnit(place)}？ | How many whole ${placeName(place)} does it hold?`,
    }),
    ask: t`“${inWords(whole)}”的${placeName(place)}上是几？ | Which digit is in the ${placeName(place)} place of ${inWords(whole)}?`,
  };
}

export const buildIt = (draw: Draw) =>
  newType('handsOn', 'build-it', (recipe) => {
    const whole = draw(recipe);
    const trays = nth([0, { hundreds: 0 }, { thousands: 0 }], digitCount(whole) - 2);
    return {
      ...composed(whole, [highestPlaceStep(whole)], {
        ask: t`点一点，摆出“${inWords(whole)}”。 | Tap the trays to build ${inWords(whole)}.`,
        figure: { kind: 'blocks', rows: [trays], sticks: whole < 100, reports: 'value' },
        handsOn: true,
        nudge: t`先摆大的，再摆小的。 | Put out the biggest first.`,
        pointer: t`要摆${madeOf(whole)}。 | You need ${madeOf(whole)}.`,
      }),
      prompt: t`摆一摆，写一写：“${inWords(whole)}”写作多少？ | Build it and write it. What is ${inWords(whole)} in digits?`,
      solvedFigure: blocksOf(whole),
    };
  });

/** Ten of one unit are tied into one of the next, whose place this is. */
export const bundleUp = (place: number) =>
  newType('handsOn', `bundle-${nth(BLOCK_PARTS, place)}`, ({ random, level }) => {
    const loose = random.int(level(10, 11, 14), level(13, 16, 19));
    const [small, large] = [nth(BLOCK_PARTS, place - 1), countingUnit(place)];
    const figure: Figure = {
      kind: 'blocks',
      rows: [{ [small]: loose }],
      sticks: place < 3,
      reports: nth(['ones', 'tens', 'hundreds'] as const, place - 1),
    };
    return {
      prompt: t`有${inPlace(loose, place - 1)}，合出1个${large}，还剩几个${countingUnit(place - 1)}？ | Make 1 ${large} from ${inPlace(loose, place - 1)}. How many ${placeName(place - 1)} are left?`,
      figure,
      answer: loose - 10,
      traps: [trap(bundleAsOne, loose - 1)],
      steps: [
        tenMakeOne(place),
        {
          ask: t`动手合一合，还剩几个${countingUnit(place - 1)}？ | Bundle them up. How many ${placeName(place - 1)} are left?`,
          figure,
          handsOn: true,
          writes: t`还剩${inPlace(loose - 10, place - 1)} | ${inPlace(loose - 10, place - 1)} left`,
          nudge: t`合进去的，就不再数了。 | Those in the bundle are not loose any more.`,
          pointer: lit(t`先数出10个，再数外面的。 | Count out 10, then count the rest.`, small),
        },
      ],
      explanation: t`${inPlace(10, place - 1)}是1个${large}，还剩${inPlace(loose - 10, place - 1)}。 | ${inPlace(10, place - 1)} make 1 ${large}, which leaves ${inPlace(loose - 10, place - 1)}.`,
    };
  });

export const tenMakeOne = (place: number): StepSketch => ({
  ask: t`几个${countingUnit(place - 1)}是1个${countingUnit(place)}？ | How many ${placeName(place - 1)} make 1 ${countingUnit(place)}?`,
  answer: 10,
  writes: t`${inPlace(10, place - 1)}是${inPlace(1, place)} | ${inPlace(10, place - 1)} make ${inPlace(1, place)}`,
  nudge: t`满几个，就能合成更大的单位？ | How many does it take to make a bundle?`,
  pointer: t`和两只手的手指同样多。 | As many as the fingers on both hands.`,
});

/** How far it is to 100 or 1000, as a skill and as a story. */
export function reachingRound(place: number) {
  const [goal, unit] = [10 ** place, 10 ** (place - 1)];
  const fillUp = skill('fill-up', ({ random, level }) => {
    const have = random.int(level(6, 3, 2), 9);
    const prompt = t`再添几个${countingUnit(place - 1)}，就是${goal}？ | How many more ${placeName(place - 1)} will make ${goal}?`;
    return {
      prompt,
      figure: blocksOf(have * unit),
      answer: 10 - have,
      routes: [`(${goal} - ${have * unit}) ÷ ${unit}`],
      traps: [trap(stopsAfterOneStep, have)],
      steps: [
        placeStep(have * unit, place - 1, {
          nudge: t`图里每一份是多少？ | How much is each piece in the picture?`,
          pointer: lit(t`数数有这样的几份。 | Count the pieces.`, nth(BLOCK_PARTS, place - 1)),
        }),
        tenMakeOne(place),
        {
          ask: prompt,
          sum: `10 - ${have}`,
          nudge: t`已经有几个？要有几个？ | How many have you got, and how many do you need?`,
          pointer: t`${have}和几凑成10？ | What goes with ${have} to make 10?`,
        },
      ],
      explanation: t`${goal}是${inPlace(10, place - 1)}。已经有${have}个，再添${10 - have}个。 | ${goal} is ${inPlace(10, place - 1)}. We have ${have}, so we need ${10 - have} more.`,
    };
  });
  const nearlyThere = story('nearly-there', ({ random, level }) => {
    const [short, child] = [random.int(2, level(3, 5, 8)), random.pick(CHILDREN)];
    return {
      prompt: t`${child}折了${goal - short}颗星星。再折几颗就是${inWords(goal)}颗？ | ${child} has folded ${goal - short} paper stars. How many more will make ${inWords(goal)}?`,
      figure: {
        kind: 'numberLine',
        from: goal - 10,
        to: goal,
        step: 1,
        labels: [goal - 10, goal],
        points: [{ at: goal - short, thing: 'star' }],
      },
      answer: amount(short, drawn('star')),
      routes: [`${goal} - ${goal - short}`],
      traps: [trap(countsStartNumber, short + 1)],
      steps: [
        {
          ask: t`${goal}前面的一个数是几？ | Which number comes just before ${goal}?`,
          answer: goal - 1,
          writes: t`${goal - 1}添上1是${goal} | ${goal - 1} and 1 more is ${goal}`,
          traps: [trap(stallsAtRoundNumber, goal - unit)],
          nudge: t`哪个数再添1，每一位都满了？ | Which number fills every place when you add 1?`,
          pointer: t`从${goal - short}接着往后数。 | Count on from ${goal - short}.`,
        },
        {
          ask: t`从${goal - short}到${goal}，要添几颗？ | How many more take you from ${goal - short} to ${goal}?`,
          writes: t`再折${short}颗 | ${short} more`,
          nudge: t`已经折好的，还要数吗？ | Do the stars already folded count?`,
          pointer: lit(t`从星星起，数数要走几格。 | Count the steps from the star.`, 'point:0'),
        },
      ],
      explanation: t`接着数：${runOf(goal - short + 1, 1, short).join('、')}，要再折${short}颗。 | Count on: ${runOf(goal - short + 1, 1, short).join(', ')}. That is ${short} more.`,
      explainBack: COUNTING_ALONG,
    };
  });
  return [fillUp, nearlyThere];
}

export const BY_PLACES: ExplainBack = {
  ask: t`这里的每个数字，各表示什么？ | What does each digit here stand for?`,
  keyIdeas: [
    keyIdea(
      t`看数位：十位上是几个十，个位上是几个一。 | Its place tells me: the tens place counts tens, and the ones place counts ones.`,
      '个十, 个一, 个百, 个千, 位, 捆, ten, ones, hundred, thousand, place',
      t`最左边的数字，数的是什么？ | What does the digit on the left count?`,
    ),
  ],
  weakReason: t`数字写在哪里都一样。 | A digit means the same wherever it is.`,
};
