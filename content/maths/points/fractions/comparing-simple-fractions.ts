import { explainMethod } from '@/content/maths/frames';
import {
  capital,
  CHILDREN,
  faq,
  keyIdea,
  lit,
  oneOf,
  onlyFor,
  pairWhere,
  sentences,
  signBetween,
  skill,
  story,
  t,
  trap,
  twoOf,
} from '@/content/maths/kit';
import type { Bilingual, MathsPoint, Recipe, StepSketch, Working } from '@/content/maths/kit';
import { biggerDenominatorBigger, equalFractionsByAdding } from '@/content/maths/misconceptions';
import { shapesOf, TREATS } from './shaded-parts';

const part = (top: number, bottom: number) => ({ top, bottom, text: `${top}/${bottom}` });
type Part = ReturnType<typeof part>;

function pair({ random, level, focus }: Recipe): [Part, Part] {
  const most = level(6, 8, 10);
  if (focus === 'unit') {
    const [first, second] = pairWhere(random, [2, most], [2, most], (a, b) => a !== b);
    return [part(1, first), part(1, second)];
  }
  if (focus === 'equal') {
    const [bottom, cuts] = pairWhere(random, [2, 6], [2, 4], (a, b) => a * b <= most + 2);
    const top = random.int(1, bottom - 1);
    return [part(top, bottom), part(top * cuts, bottom * cuts)];
  }
  const bottom = random.int(most - 2, most);
  const [first, second] = pairWhere(random, [1, bottom - 1], [1, bottom - 1], (a, b) => a !== b);
  return [part(first, bottom), part(second, bottom)];
}

const picture = (parts: Part[], shape: 'circle' | 'bar', isShaded: boolean) =>
  shapesOf(
    ...parts.map(({ top, bottom, text }) => ({ shape, parts: bottom, shaded: isShaded ? top : 0, label: text })),
  );

function comparePieces(a: Part, b: Part): StepSketch {
  const lookAt = ['shape:0', 'shape:1'];
  if (a.top === b.top) {
    const cutInto = (parts: number) => t`分成${parts}份的 | The whole cut into ${parts}`;
    return {
      ask: t`两个整体一样大。哪个的每一份更大？ | The wholes are the same size. Which has the bigger pieces?`,
      answer: oneOf([cutInto(a.bottom), cutInto(b.bottom)], cutInto(Math.min(a.bottom, b.bottom))),
      writes: t`分的份数越多，每份越小 | More parts, smaller pieces`,
      traps: [trap(biggerDenominatorBigger, cutInto(Math.max(a.bottom, b.bottom)))],
      nudge: t`分蛋糕的人变多了，你那块会怎样？ | More people come to share a cake. What happens to your piece?`,
      pointer: lit(t`从两幅图里各挑一份，比比大小。 | Pick a piece from each picture, and compare them.`, ...lookAt),
    };
  }
  const pieces = (a.top * b.bottom) / a.bottom;
  return {
    ask: t`${a.text}里有几个1/${b.bottom}？ | How many lots of 1/${b.bottom} make ${a.text}?`,
    answer: pieces,
    writes: t`${a.text}是${pieces}个1/${b.bottom} | ${a.text} is ${pieces} lot(s) of 1/${b.bottom}`,
    nudge: t`用同样大的小份去量，才好比较。 | To compare them, measure both in pieces of the same size.`,
    pointer: lit(
      t`想象涂出${a.text}。后一幅图里的几小份能正好盖住它？ | Picture ${a.text} shaded. How many pieces of the other picture would just cover it?`,
      ...lookAt,
    ),
  };
}

function reason(a: Part, b: Part): Bilingual {
  if (a.top === b.top) return t`分的份数越多，每份就越小 | The more parts there are, the smaller each is`;
  if (a.bottom === b.bottom)
    return t`每份同样大，取的份数多的就大 | The pieces are the same size, so more pieces is more`;
  return t`只是把每份分得更细，涂色的大小没变 | The pieces are cut smaller, but the same amount is shaded`;
}

const statement = (a: Part, b: Part) => `${a.text} ${signBetween(a.text, b.text)} ${b.text}`;

const because = (a: Part, b: Part) =>
  t`${reason(a, b)}，所以${statement(a, b)}。 | ${reason(a, b)}. So ${statement(a, b)}.`;

const LOOK_AGAIN = {
  nudge: t`既要想每份有多大，也要想取了几份。 | Think how big the pieces are, and how many are taken.`,
  pointer: lit(t`比比两幅图里亮起来的部分。 | Compare the lit parts of the pictures.`, 'shaded'),
};

const chooseSign = skill('choose-sign', (recipe) => {
  const [a, b] = pair(recipe);
  return {
    prompt: t`比较大小：${a.text} ○ ${b.text} | Which sign goes in the ring? ${a.text} ○ ${b.text}`,
    figure: picture([a, b], 'bar', false),
    answer: signBetween(a.text, b.text),
    traps: [a.top === b.top && trap(biggerDenominatorBigger, signBetween(a.bottom, b.bottom))],
    steps: [
      comparePieces(a, b),
      {
        ask: t`${a.text} ○ ${b.text}，该填哪个符号？ | So which sign is it? ${a.text} ○ ${b.text}`,
        figure: picture([a, b], 'bar', true),
        writes: statement(a, b),
        ...LOOK_AGAIN,
      },
    ],
    explanation: because(a, b),
  };
});

const whoAteMore = story('who-ate-more', (recipe) => {
  const [a, b] = pair(recipe);
  const [first, second] = twoOf(recipe.random, CHILDREN);
  const { whole, shape } = recipe.random.pick(TREATS);
  const [winner, other] = signBetween(a.text, b.text) === '>' ? [first, second] : [second, first];
  return {
    prompt: t`${first}和${second}各有${whole}，大小相同。${first}吃了${a.text}，${second}吃了${b.text}。谁吃得多？
      | ${first} and ${second} each have ${whole} of the same size. ${first} eats ${a.text} and ${second} eats ${b.text}. Who eats more?`,
    figure: picture([a, b], shape, false),
    answer: oneOf([capital(first), capital(second), t`一样多 | Neither`], capital(winner)),
    traps: [a.top === b.top && trap(biggerDenominatorBigger, capital(other))],
    steps: [
      comparePieces(a, b),
      {
        ask: t`那么谁吃得多？ | So who eats more?`,
        figure: picture([a, b], shape, true),
        writes: statement(a, b),
        ...LOOK_AGAIN,
      },
    ],
    explanation: sentences(because(a, b), t`${winner}吃得多。 | ${winner} eats more.`),
  };
});

function matchAmount(a: Part, b: Part, shape: 'circle' | 'bar'): Working {
  const cuts = b.bottom / a.bottom;
  return {
    figure: shapesOf({ shape, parts: a.bottom, shaded: a.top }, { shape, parts: b.bottom, shaded: 0 }),
    answer: b.top,
    traps: [trap(equalFractionsByAdding, a.top + b.bottom - a.bottom)],
    steps: [
      {
        ask: t`每个大份和几个小份一样大？ | How many small pieces match each big piece?`,
        answer: cuts,
        sum: `${b.bottom} ÷ ${a.bottom}`,
        nudge: t`两个整体一样大，只是分得粗细不同。 | The wholes are the same size. They are just cut differently.`,
        pointer: lit(
          t`想象把大份叠到这幅图上，它盖住了几个小份？ | Imagine laying a big piece on this picture. How many small pieces does it cover?`,
          'shape:1',
        ),
      },
      {
        ask: t`要和${a.text}一样多，得取几个小份？ | How many small pieces match ${a.text}?`,
        writes: statement(a, b),
        nudge: t`每份变小了，要取的份数会怎样？ | The pieces are smaller. What must happen to the number you take?`,
        pointer: lit(t`把亮起来的每个大份都换成小份。 | Swap each lit piece for small pieces.`, 'shaded'),
      },
    ],
    solvedFigure: picture([a, b], shape, true),
    explanation: because(a, b),
  };
}

const fillTop = skill('fill-top', (recipe) => {
  const [a, b] = pair(recipe);
  return {
    ...matchAmount(a, b, 'bar'),
    prompt: t`看图想一想，${a.text}和几个1/${b.bottom}一样大？ | Look at the strips. How many lots of 1/${b.bottom} are as much as ${a.text}?`,
  };
});

const eatAsMuch = story('eat-as-much', (recipe) => {
  const [a, b] = pair(recipe);
  const [first, second] = twoOf(recipe.random, CHILDREN);
  const { whole, shape } = recipe.random.pick(TREATS);
  return {
    ...matchAmount(a, b, shape),
    prompt: t`${first}吃了${whole}的${a.text}。${second}把同样大的${whole}平均切成${b.bottom}块，吃几块才和${first}一样多？
      | ${first} eats ${a.text} of ${whole}. ${second} cuts another just like it into ${b.bottom} equal pieces. How many must ${second.he} eat to match ${first}?`,
  };
});

const giveReason = explainMethod('give-reason', (recipe) => {
  const [a, b] = pair(recipe);
  return {
    scene: t`${statement(a, b)}，这是为什么？ | Why is ${statement(a, b)}?`,
    figure: picture([a, b], 'bar', true),
    right: reason(a, b),
    wrong: [
      trap(biggerDenominatorBigger, t`分母越大，分数就越大 | A bigger bottom number makes a bigger fraction`),
      t`两条纸本来就不一样长 | The strips were of different lengths to begin with`,
    ],
    steps: [comparePieces(a, b)],
    pointer: LOOK_AGAIN.pointer,
    explanation: because(a, b),
  };
});

export const comparingSimpleFractions: MathsPoint = {
  id: 'comparing-simple-fractions',
  name: t`简单的分数大小比较 | Comparing simple fractions`,
  grade: 3,
  theme: 'numbersAndOperations',
  competencies: ['numberSense', 'geometricIntuition', 'reasoning'],
  prerequisites: ['simple-fractions'],
  focuses: ['same-denominator', 'unit', 'equal'],
  keyTerms: ['谁吃得多', '等值分数', 'who eats more'],
  bigIdea: t`比分数要看两件事：每份有多大，取了几份。 | To compare fractions, ask two things: how big are the pieces, and how many are there?`,
  commonQuestions: [
    faq(
      t`为什么分母大，每份反而小？ | Why does a bigger bottom number give smaller pieces?`,
      '为什么, 反而, 分母大, why, bigger bottom, smaller',
      t`东西还是那么多，分的人越多，每人得到的就越少。 | The whole stays the same, so the more people share it, the less each gets.`,
    ),
    faq(
      t`两个整体不一样大，还能比吗？ | What if the wholes are different sizes?`,
      '不一样大, 整体, different size, wholes',
      t`那就不能只看分数了。半个西瓜可比半个苹果多得多。 | Then the fractions alone can't tell you. Half a melon is far more than half an apple.`,
    ),
  ],
  explainBack: {
    ask: t`你是怎么比出来的？ | How did you compare them?`,
    keyIdeas: [
      keyIdea(
        t`我先看每份有多大，再看取了几份。 | I looked at how big the pieces are, and how many are taken.`,
        '每份, 份数, 几份, 涂色, 越多, piece, part, shaded, how many',
        t`两幅图里的每一份，一样大吗？ | Are the pieces in the two pictures the same size?`,
      ),
    ],
    weakReason: t`哪个分数里的数大，哪个就大。 | The fraction with the bigger numbers is always bigger.`,
  },
  generators: [
    ...[chooseSign, whoAteMore].map((generator) => onlyFor(['same-denominator', 'unit'], generator)),
    ...[fillTop, eatAsMuch].map((generator) => onlyFor(['equal'], generator)),
    giveReason,
  ],
};
