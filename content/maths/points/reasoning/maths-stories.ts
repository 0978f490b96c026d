import { poseProblem } from '@/content/maths/frames';
import {
  calc,
  capital,
  choice,
  count,
  drawn,
  faq,
  keyIdea,
  lit,
  onlyFor,
  sentences,
  skill,
  story,
  t,
  trap,
  whether,
} from '@/content/maths/kit';
import type { Bilingual, Drawn, Figure, MathsPoint, Noun, Recipe, StepSketch } from '@/content/maths/kit';
import type { Piece } from '@/content/maths/kit/text';
import { choosesWrongOperation, stopsAfterOneStep } from '@/content/maths/misconceptions';
import type { Thing } from '@/shared/figures';
import type { QueueItem } from '@/shared/figures/counting';

/** A comic strip: what there is at first, and two things that happen. */
interface Comic {
  item: Drawn;
  start: number;
  opening: Bilingual;
  events: [Event, Event];
  question: Bilingual;
}

interface Event {
  sign: '+' | '-' | '×' | '÷';
  by: number;
  caption: Bilingual;
  told: Bilingual;
}

const MEANINGS: Record<Event['sign'], Bilingual> = {
  '+': t`添上一些 | Some are added`,
  '-': t`去掉一些 | Some are taken away`,
  '×': t`同样多的几份合起来 | Equal sets are put together`,
  '÷': t`平均分 | They are shared equally`,
};

function eventOf(sign: Event['sign'], by: number, { measure }: Noun): Event {
  const words: Record<Event['sign'], [Bilingual, Bilingual]> = {
    '+': [t`又摘${by} | Pick ${by}`, t`又摘了${by}${measure} | ${by} more are picked`],
    '-': [t`送走${by} | Give ${by}`, t`送给奶奶${by}${measure} | ${by} are given to Grandma`],
    '×': [t`共${by}篮 | ${by} baskets`, t`一共摘了这样的${by}篮 | ${by} baskets like it are filled in all`],
    '÷': [t`${by}人分 | ${by} friends`, t`平均分给${by}个朋友 | ${by} friends share the fruit equally`],
  };
  return { sign, by, caption: words[sign][0], told: words[sign][1] };
}

const usesTables = ({ focus = '' }: Recipe) => focus.endsWith('tables');

function comic(recipe: Recipe): Comic {
  const { random, level } = recipe;
  const item = drawn(random.pick<Thing>(['apple', 'peach', 'pear']));
  const opening = (start: number) => t`篮里有${count(start, item)}。 | A basket has ${count(start, item)}.`;
  if (usesTables(recipe)) {
    const [start, baskets, friends] = random.until(
      (): [number, number, number] => [random.int(3, level(6, 9, 9)), random.int(2, level(4, 6, 9)), random.int(2, 9)],
      ([a, b, c]) => c !== a && c !== b && (a * b) % c === 0 && (a * b) / c < 10 && a * b > c,
    );
    return {
      item,
      start,
      opening: opening(start),
      events: [eventOf('×', baskets, item), eventOf('÷', friends, item)],
      question: t`每人分到几个？ | How many does each friend get?`,
    };
  }
  const [start, more, fewer] = [
    random.int(1, level(2, 4, 6)) * 10 + 5,
    random.int(2, 4) + level(0, 0, 10),
    random.int(2, 4) + level(0, random.int(0, 1) * 10, 10),
  ];
  const [adding, taking] = [eventOf('+', more, item), eventOf('-', fewer === more ? fewer + 1 : fewer, item)];
  return {
    item,
    start,
    opening: opening(start),
    events: random.chance() && start > 20 ? [taking, adding] : [adding, taking],
    question: t`最后有几个？ | How many are there at the end?`,
  };
}

const applied = (before: number | string, { sign, by }: Event) => `${before} ${sign} ${by}`;

const frames = ({ item, start, events }: Comic, hidesLast = false): Figure => ({
  kind: 'queue',
  items: [
    { thing: item.thing, label: `${start}` },
    ...events.map(({ sign, caption }, at): QueueItem =>
      at && hidesLast ? '?' : { thing: sign === '+' || sign === '×' ? 'tree' : 'gift', label: caption },
    ),
  ],
});

const frameStep = (before: number | string, event: Event, frame: number): StepSketch => ({
  ask: sentences(
    t`${event.told}。 | ${event.told}.`,
    event.sign === '÷' ? t`每人几个？ | How many each?` : t`这时有几个？ | How many are there then?`,
  ),
  lights: [`item:${frame}`],
  answer: calc(applied(before, event)),
  sum: applied(before, event),
  nudge: t`这件事发生以前，有几个？ | How many were there just before this?`,
  pointer: t`从${before}个想起，这是${MEANINGS[event.sign]}。 | Start from ${before}. ${MEANINGS[event.sign]}.`,
});

function retelling(tale: Comic) {
  const { start, events, opening } = tale;
  const middle = calc(applied(start, events[0]));
  const [sum, end] = [applied(applied(start, events[0]), events[1]), calc(applied(middle, events[1]))];
  return {
    middle,
    sum,
    end,
    told: sentences(
      opening,
      t`${events[0].told}，然后${events[1].told}。 | ${events[0].told}, then ${events[1].told}.`,
    ),
    explanation: t`一幅一幅地算：${applied(start, events[0])} = ${middle}，${applied(middle, events[1])} = ${end}。 | Go frame by frame: ${applied(start, events[0])} = ${middle}, then ${applied(middle, events[1])} = ${end}.`,
  };
}

const OPPOSITE: Record<Event['sign'], Event['sign']> = { '+': '-', '-': '+', '×': '+', '÷': '-' };

const misread = (event: Event, item: Noun) => eventOf(OPPOSITE[event.sign], event.by, item);

const meaningStep = (subject: Piece, { sign }: Event): StepSketch => ({
  ask: t`“${subject}”是怎样的事？ | What kind of thing is “${subject}”?`,
  answer: choice(
    MEANINGS[sign],
    trap(
      choosesWrongOperation,
      MEANINGS[OPPOSITE[sign]],
      t`用小棒摆一摆“${subject}”。和你选的是一回事吗？ | Act out “${subject}” with counters. Does it match your choice?`,
    ),
  ),
  nudge: t`用手比划比划。 | Act it out with your hands.`,
  pointer: t`东西是怎样变的？ | What happens to the fruit?`,
});

const followStory = story('follow-story', (recipe) => {
  const tale = comic(recipe);
  const { middle, sum, end, told, explanation } = retelling(tale);
  return {
    prompt: sentences(told, tale.question),
    figure: frames(tale),
    answer: end,
    routes: [sum],
    traps: [trap(stopsAfterOneStep, middle)],
    steps: [frameStep(tale.start, tale.events[0], 1), frameStep(middle, tale.events[1], 2)],
    explanation,
  };
});

const matchSum = skill('match-sum', (recipe) => {
  const tale = comic(recipe);
  const [{ sum, told, explanation }, [first, second]] = [retelling(tale), tale.events];
  const ask = t`哪个算式讲的是这个故事？ | Which calculation tells this story?`;
  return {
    prompt: sentences(told, ask),
    figure: frames(tale),
    answer: choice(
      sum,
      trap(choosesWrongOperation, applied(applied(tale.start, first), misread(second, tale.item))),
      trap(stopsAfterOneStep, applied(tale.start, first)),
    ),
    steps: [
      meaningStep(first.told, first),
      meaningStep(second.told, second),
      {
        ask,
        nudge: t`每件事都要写进算式。 | Everything that happens belongs in it.`,
        pointer: lit(t`照着图，从左往右对。 | Check it against the frames, from the left.`, 'item:1', 'item:2'),
      },
    ],
    explanation,
  };
});

const drawLastFrame = skill('draw-last-frame', (recipe) => {
  const tale = comic(recipe);
  const [{ sum, explanation }, [first, second]] = [retelling(tale), tale.events];
  const ask = t`最后一幅该画什么？ | What should the last frame show?`;
  return {
    prompt: sentences(t`给${sum}画连环画。 | Draw a comic for ${sum}.`, ask),
    figure: frames(tale, true),
    answer: choice(
      capital(second.told),
      trap(
        choosesWrongOperation,
        capital(misread(second, tale.item).told),
        t`算式最后一步是什么运算？和你选的是一回事吗？ | What is the last operation in the calculation? Does it match your choice?`,
      ),
      capital(eventOf(second.sign, first.by, tale.item).told),
    ),
    steps: [
      {
        ...meaningStep(`${second.sign.replace('-', '−')} ${second.by}`, second),
        nudge: t`这是什么符号？ | Which sign is that?`,
        pointer: t`想一件用到它的事。 | Think of a story that uses it.`,
      },
      {
        ask,
        nudge: t`事情要对，数也要对。 | Both the action and the number must fit.`,
        pointer: t`算式最后的数是${second.by}。 | The calculation ends with ${second.by}.`,
      },
    ],
    solvedFigure: frames(tale),
    explanation: sentences(t`最后要画：${second.told}。 | In the last frame, ${second.told}.`, explanation),
  };
});

const askIt = poseProblem('ask-it', (recipe) => {
  const tale = comic(recipe);
  const { sum, told, explanation } = retelling(tale);
  const halfway = t`第二幅图以后，有几个？ | How many are there after the second frame?`;
  const isWhole = recipe.random.chance();
  return {
    scene: told,
    figure: frames(tale),
    subject: isWhole ? sum : applied(tale.start, tale.events[0]),
    right: isWhole ? tale.question : halfway,
    wrong: [
      isWhole
        ? trap(
            stopsAfterOneStep,
            halfway,
            t`回答你选的问题，用得着算式的最后一步吗？ | Does the question that you chose need the last step of the calculation?`,
          )
        : tale.question,
      t`一开始有几个？ | How many are there at first?`,
    ],
    steps: [
      {
        ask: t`这个算式讲到了第几幅图？ | How far through the comic does the calculation go?`,
        answer: whether(isWhole, t`第三幅 | To the third frame`, t`第二幅 | To the second frame`),
        nudge: t`算式里有几个数？ | How many numbers does it have?`,
        pointer: t`每个数，各在哪幅图里？ | Find each of its numbers in the comic.`,
      },
    ],
    pointer: t`算式讲到哪里，问题就问到哪里。 | The question must stop where the calculation stops.`,
    explanation,
  };
});

export const mathsStories: MathsPoint = {
  id: 'maths-stories',
  name: t`数学连环画 | Maths comics`,
  grade: 1,
  theme: 'integratedPractice',
  competencies: ['application', 'modelAwareness', 'creativity'],
  prerequisites: ['picture-problems'],
  focuses: ['reading', 'making', 'reading-tables', 'making-tables'],
  keyTerms: ['连环画', '数学故事', '编一个故事', 'maths story'],
  bigIdea: t`故事能写成算式，算式也能讲成故事。每件事都有自己的符号。 | A story can become a calculation, and a calculation a story. Each thing that happens has its sign.`,
  commonQuestions: [
    faq(
      t`一个算式只有一个故事吗？ | Does a calculation have just one story?`,
      '一个故事, 别的故事, one story, another story',
      t`不是。换人物、换东西，能讲出好多故事。 | No. Change the people or the things, and it tells many.`,
    ),
    faq(
      t`连环画怎么看？ | How do I read the comic?`,
      '怎么看, 顺序, read, order',
      t`从左往右，看每一幅里数量怎样变。 | Go from left to right, and watch how the amount changes.`,
    ),
  ],
  explainBack: {
    ask: t`故事和算式是怎样对上的？ | How do the story and the calculation match?`,
    keyIdeas: [
      keyIdea(
        t`按顺序，每件事对着算式里的一步。 | In order, each thing that happens is a step.`,
        '顺序, 先, 然后, 每件, 加, 减, 乘, 除, order, first, then, step',
        t`先发生了什么？用什么符号？ | What happens first? Which sign is that?`,
      ),
    ],
    weakReason: t`数一样就行，符号不要紧。 | Only the numbers matter, not the signs.`,
  },
  generators: [
    onlyFor(['reading', 'reading-tables'], matchSum),
    onlyFor(['making', 'making-tables'], drawLastFrame),
    followStory,
    askIt,
  ],
};
