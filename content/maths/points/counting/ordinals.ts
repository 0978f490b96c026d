import {
  choice,
  drawn,
  faq,
  intWhere,
  keyIdea,
  lit,
  newType,
  nth,
  oneOf,
  range,
  sentences,
  skill,
  story,
  t,
  trap,
} from '@/content/maths/kit';
import type { Bilingual, Figure, MathsPoint, Option, Recipe, StepSketch } from '@/content/maths/kit';
import type { Thing } from '@/shared/figures';
import { say } from '@/shared/language';
import { tapNumber } from './first-numbers';
import { countsFromWrongEnd, placeForAmount } from './misconceptions';
import { pile } from './pictures';
import { BACK, FRONT, placeInLine } from './queues';

const SEEN_FACE_ON: Thing[] = ['cat', 'dog', 'panda', 'monkey', 'butterfly', 'teddy'];
/** In a queue that leads to the right, these would have their backs to the front. */
const LOOKING_LEFT: Thing[] = ['rabbit', 'chick', 'duck'];

function queue({ random, focus, level }: Recipe) {
  const length = focus === 'to-5' ? random.int(4, 5) : random.int(6, level(7, 8, 9));
  const facesLeft = length > SEEN_FACE_ON.length || random.chance(focus === 'to-5' ? level(1, 1, 0.5) : 0);
  const animals = random.sample(facesLeft ? [...SEEN_FACE_ON, ...LOOKING_LEFT] : SEEN_FACE_ON, length).map(drawn);
  const place = random.int(2, length - 1);
  const shown = facesLeft ? animals : [...animals].reverse();
  const figure: Figure = {
    kind: 'queue',
    items: shown.map(({ thing }) => thing),
    ends: facesLeft ? [FRONT, BACK] : [BACK, FRONT],
  };
  const part = (at: number) => `item:${shown.indexOf(nth(animals, at))}`;
  const portrait = (at: number) => ({
    label: say(nth(animals, at).zh, nth(animals, at).one),
    figure: pile(nth(animals, at).thing, 1),
  });
  const findFirst: StepSketch = {
    ask: t`谁排在最前面？ | Who is at the front?`,
    answer: choice(portrait(0), trap(countsFromWrongEnd, portrait(-1))),
    writes: t`从${nth(animals, 0)}数起 | Start from the ${nth(animals, 0).one}`,
    nudge: t`队伍的哪一头是前面？ | Which end of the line is the front?`,
    pointer: lit(t`看看亮起来的是谁。 | See who lights up.`, part(0)),
  };
  return { length, place, animal: nth(animals, place - 1), figure, part, portrait, findFirst };
}

const whichPlace = skill('which-place', (recipe) => {
  const { length, place, animal, figure, part, findFirst } = queue(recipe);
  const prompt = t`从前面数，${animal}排第几？ | From the front, in which place is the ${animal.one}?`;
  return {
    prompt,
    figure,
    answer: choice(
      placeInLine(place),
      trap(countsFromWrongEnd, placeInLine(length + 1 - place)),
      trap(placeForAmount, placeInLine(place - 1)),
      placeInLine(place + 1),
    ),
    steps: [
      findFirst,
      {
        ask: prompt,
        nudge: t`从排头起，边点边数。 | Touch and count from the front.`,
        pointer: lit(t`数到${animal}就停。 | Stop when you reach the ${animal.one}.`, part(place - 1)),
      },
    ],
    explanation: t`从前面数，数到${animal}是${place}，它排第${place}。 | From the front, we say ${place} at the ${animal.one}. It is ${placeInLine(place)}.`,
  };
});

const slideQueue = story('slide-queue', (recipe) => {
  const { length, place, animal, figure, part, findFirst } = queue(recipe);
  const looksAhead = recipe.random.chance(recipe.level(1, 0.5, 0.4));
  const [others, where] = looksAhead
    ? [range(place - 1), t`前面 | in front of`]
    : [range(length).slice(place), t`后面 | behind`];
  const ask = t`${animal}的${where}有几个小伙伴？ | How many friends are ${where} the ${animal.one}?`;
  return {
    prompt: sentences(t`排队玩滑梯。 | Friends queue for the slide.`, ask),
    figure,
    answer: tapNumber(recipe.random, others.length, length),
    traps: [trap(placeForAmount, others.length + 1), trap(countsFromWrongEnd, length - 1 - others.length)],
    steps: [
      findFirst,
      {
        ask,
        lights: [part(place - 1)],
        writes: t`${where}有${others.length}个 | ${others.length} ${where} it`,
        nudge: t`${animal}自己要数吗？ | Do we count the ${animal.one} itself?`,
        pointer: lit(t`只数亮起来的。 | Count only those that are lit.`, ...others.map(part)),
      },
    ],
    explanation: t`${animal}排第${place}。不数它自己，${where}有${others.length}个。 | The ${animal.one} is ${placeInLine(place)}, with ${others.length} ${where} it.`,
  };
});

const oneOrSeveral = newType('drawToShow', 'one-or-several', ({ random, focus }) => {
  const [length, isPlace] = [focus === 'to-5' ? 5 : 6, random.chance()];
  const n = intWhere(random, 2, length - 1, (place) => place * 2 !== length + 1);
  const option = (label: Bilingual, isRed: (place: number) => boolean): Option => ({
    label,
    figure: {
      kind: 'queue',
      items: range(length).map((at) => ({ thing: 'circle', tint: isRed(at + 1) ? 'red' : 'white' })),
    },
  });
  const only = (place: number) =>
    option(t`左起第${place}个是红的 | The ${placeInLine(place)} is red`, (at) => at === place);
  const several = option(t`左边${n}个都是红的 | ${n} on the left are red`, (at) => at <= n);
  const task = isPlace ? t`第${n}个 | the ${placeInLine(n)} circle` : t`${n}个 | ${n} circles`;
  return {
    prompt: t`从左数，涂红${task}。哪幅图对？ | Colour ${task} from the left red. Which picture is right?`,
    answer: choice(
      isPlace ? only(n) : several,
      trap(
        placeForAmount,
        isPlace ? several : only(n),
        t`有没有“第”字？要涂几个？ | Does it name a place, or say how many?`,
      ),
      trap(countsFromWrongEnd, only(length + 1 - n)),
    ),
    steps: [
      {
        ask: t`涂${task}，一共要涂几个？ | To colour ${task}, how many do you colour?`,
        answer: oneOf([1, n], isPlace ? 1 : n),
        writes: t`要涂${isPlace ? 1 : n}个 | Colour ${isPlace ? 1 : n}`,
        nudge: t`它说的是位置，还是多少？ | Does it tell where, or how many?`,
        pointer: t`想想排队时，“${task}”说的是谁。 | Think of a line of circles. Point to ${task}.`,
      },
      {
        ask: t`哪幅图对？ | Which picture is right?`,
        nudge: t`先看红的有几个。 | First see how many are red.`,
        pointer: t`再从左边数，看位置对不对。 | Then count from the left to check the place.`,
      },
    ],
    explanation: t`“第${n}个”只有1个，“${n}个”要涂${n}个。 | The ${placeInLine(n)} circle is just 1 circle. For ${n} circles, we colour all ${n}.`,
  };
});

export const ordinals: MathsPoint = {
  id: 'ordinals',
  name: t`第几 | First, second, third`,
  grade: 1,
  theme: 'numbersAndOperations',
  competencies: ['numberSense', 'spatialSense'],
  prerequisites: ['numbers-to-5'],
  focuses: ['to-5', 'to-9'],
  keyTerms: ['排第', '从左数', '从右数', 'which place'],
  bigIdea: t`“几个”说的是有多少，“第几”说的是其中一个的位置。 | “How many” counts them all. “Which place” points to just one.`,
  commonQuestions: [
    faq(
      t`从哪一头数？ | Which end do I count from?`,
      '哪一头, 哪边, which end, which side',
      t`先听清从哪里数起，找到排头再数。 | Listen for where to start, and find that end first.`,
    ),
    faq(
      t`换一头数，还一样吗？ | Is it the same from the other end?`,
      '换一头, 反过来, other end, backwards',
      t`一共有几个不会变，排第几可能会变。 | How many stays the same, but the place may change.`,
    ),
  ],
  explainBack: {
    ask: t`数之前，你先看了什么？ | What did you look for before counting?`,
    keyIdeas: [
      keyIdea(
        t`先找哪一头是前面，再数。 | I found the front first, then counted.`,
        '前面, 排头, 第一, 方向, front, first, end',
        t`队伍朝着哪一边？ | Which way does the line face?`,
      ),
    ],
    weakReason: t`不用看，总是从左边数。 | Nothing. I always count from the left.`,
  },
  misconceptions: [countsFromWrongEnd, placeForAmount],
  generators: [whichPlace, slideQueue, oneOrSeveral],
};
