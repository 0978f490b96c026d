import {
  allOf,
  BELONGINGS,
  capital,
  choice,
  count,
  drawn,
  faq,
  FOODS,
  keyIdea,
  listOf,
  lit,
  newType,
  nth,
  oneOf,
  onlyFor,
  sentences,
  signBetween,
  skill,
  story,
  t,
  trap,
  twoOf,
  whether,
} from '@/content/maths/kit';
import type { Drawn, Figure, MathsPoint, Misconception, Recipe, StepSketch } from '@/content/maths/kit';
import type { Thing } from '@/shared/figures';
import { countStep, EVERYDAY_THINGS, pictureOption, tapNumber } from './first-numbers';
import { flipsSign, miscounts } from './misconceptions';
import { runOf } from './number-order';
import { numberCards, pile } from './pictures';

const moreForFewer: Misconception = {
  id: 'more-for-fewer',
  name: t`“多”和“少”弄反了 | Swaps more and fewer`,
  errorType: 'misread',
  ask: t`一个对一个，谁有剩下的？ | Match them up. Which row has some left?`,
  habit: t`没有一一对应地比，或者没听清问的是多还是少。 | The rows are not matched up, or the question is misheard.`,
};

const REACH: Record<string, [number, number]> = { 'to-5': [2, 5], 'to-7': [6, 7], 'to-9': [8, 9], 'to-10': [10, 10] };

const MEALS: [Thing, Thing][] = [
  ['rabbit', 'carrot'],
  ['monkey', 'peach'],
  ['cat', 'fish'],
  ['panda', 'apple'],
];

function pair({ random, focus = '', level }: Recipe): [number, number] {
  const large = random.int(...(REACH[focus] ?? [3, level(5, 7, 10)]));
  const small = random.chance(0.2) ? large : Math.max(1, large - random.int(1, level(4, 3, 2)));
  return random.chance() ? [large, small] : [small, large];
}

const matched = (top: Thing, a: number, bottom: Thing, b: number): Figure => ({
  kind: 'things',
  stacked: true,
  groups: [
    { thing: top, count: a },
    { thing: bottom, count: b },
  ],
});

const side = (a: number, b: number) => Math.sign(b - a) + 1;

function matchStep(top: Drawn, a: number, bottom: Drawn, b: number): StepSketch {
  const options = [capital(top), t`都没有 | Neither`, capital(bottom)];
  return {
    ask: t`一个对一个，谁有多出来的？ | Match them up. Which row has extra?`,
    answer: oneOf(options, nth(options, side(a, b))),
    writes:
      a === b
        ? t`正好对上 | They match exactly`
        : t`${a > b ? top : bottom}有多出来的 | There are extra ${a > b ? top : bottom}`,
    nudge: t`上面和下面，手拉手。 | Let the top row hold hands with the bottom row.`,
    pointer: t`看最右边，谁没有朋友？ | Look at the right end. Who has no partner?`,
  };
}

const whichHasFewer = skill('which-has-fewer', (recipe) => {
  const [[a, b], [top, bottom]] = [pair(recipe), twoOf(recipe.random, FOODS)];
  const options = [t`${bottom}少 | Fewer ${bottom}`, t`同样多 | Just as many`, t`${top}少 | Fewer ${top}`];
  const [prompt, right] = [
    t`比一比，谁少？还是同样多？ | Which are there fewer of? Or is it a tie?`,
    nth(options, side(a, b)),
  ];
  return {
    prompt,
    figure: matched(top.thing, a, bottom.thing, b),
    answer: oneOf([...options].reverse(), right),
    traps: [trap(moreForFewer, nth(options, side(b, a)))],
    steps: [
      matchStep(top, a, bottom, b),
      {
        ask: prompt,
        nudge: t`有多出来的，就是多。 | The row with extra has more.`,
        pointer: t`有哪一行先排完了吗？ | Does either row run out first?`,
      },
    ],
    explanation:
      a === b
        ? t`正好对上，它们同样多。 | They match exactly, so there are just as many.`
        : t`${a < b ? top : bottom}先排完了，所以${right}。 | The ${a < b ? top : bottom} run out first, so there are fewer of them.`,
  };
});

const signStep = (a: number, b: number): StepSketch => ({
  ask: t`${a} ○ ${b}，填哪个符号？ | Which sign goes in ${a} ○ ${b}?`,
  answer: signBetween(a, b),
  traps: [trap(flipsSign, signBetween(b, a))],
  writes: `${a} ${signBetween(a, b)} ${b}`,
  nudge: t`大嘴巴，朝大数。 | The open mouth faces the bigger number.`,
  pointer: t`看看图，${a}和${b}，有谁更多吗？ | Look at the picture. Is either ${a} or ${b} more?`,
});

const inWords = (
  a: number,
  b: number,
) => t`${a}${nth(['大于', '等于', '小于'], side(a, b))}${b}，写作${a} ${signBetween(a, b)} ${b}。
  | ${a} is ${nth(['greater than', 'equal to', 'less than'], side(a, b))} ${b}. We write ${a} ${signBetween(a, b)} ${b}.`;

const pickSign = skill('pick-sign', (recipe) => {
  const [[a, b], [top, bottom]] = [pair(recipe), twoOf(recipe.random, BELONGINGS)];
  return {
    prompt: t`比一比：${a} ○ ${b} | Compare: ${a} ○ ${b}`,
    figure: matched(top.thing, a, bottom.thing, b),
    answer: signBetween(a, b),
    traps: [trap(flipsSign, signBetween(b, a))],
    steps: [matchStep(top, a, bottom, b), signStep(a, b)],
    explanation: inWords(a, b),
  };
});

const dinnerTime = story('dinner-time', (recipe) => {
  const [[a, b], [eater, eaten], hasSigns] = [pair(recipe), recipe.random.pick(MEALS), recipe.focus !== 'matching'];
  const [animal, food] = [drawn(eater), drawn(eaten)];
  const options = [t`不够分 | Too few`, t`正好分完 | Just enough`, t`还有剩余 | Some to spare`];
  const [ask, right] = [t`${food}够不够？ | Are there enough ${food}?`, nth(options, side(a, b))];
  return {
    prompt: sentences(
      t`开饭啦！每只${animal}吃一${food.measure}${food}。 | Dinner time! Each ${animal.one} wants a(n) ${food.one}.`,
      ask,
    ),
    figure: matched(eater, a, eaten, b),
    answer: oneOf(options, right),
    traps: [trap(moreForFewer, nth(options, side(b, a)))],
    steps: [
      ...(hasSigns
        ? [countStep(animal, a, a, 'group:0'), countStep(food, b, b, 'group:1'), signStep(a, b)]
        : [matchStep(animal, a, food, b)]),
      {
        ask,
        nudge: t`有没有${animal}饿肚子？ | Does any ${animal.one} go hungry?`,
        pointer: lit(t`看每只${animal}的下面。 | Look under each ${animal.one}.`, 'group:1'),
      },
    ],
    explanation: sentences(
      t`${count(a, animal)}，${count(b, food)}，${right}。 | ${right}: ${count(b, food)} for ${count(a, animal)}.`,
      hasSigns && inWords(a, b),
    ),
  };
});

const pickRow = newType('drawToShow', 'pick-row', ({ random, level }) => {
  const [things, all, dot, change] = [
    random.pick(EVERYDAY_THINGS),
    random.int(2, level(4, 6, 9)),
    drawn('circle'),
    random.int(-1, 1),
  ];
  const wanted = nth(
    [
      t`比${things}少 | fewer circles than ${things}`,
      t`和${things}同样多 | as many circles as ${things}`,
      t`比${things}多 | more circles than ${things}`,
    ],
    change + 1,
  );
  const prompt = t`哪组圆片${wanted}？ | Which picture has ${wanted}?`;
  return {
    prompt,
    figure: pile(things.thing, all),
    answer: choice(
      pictureOption(dot, all + change),
      trap(moreForFewer, pictureOption(dot, all - change)),
      ...[-1, 0, 1].map((n) => pictureOption(dot, all + n)),
    ),
    steps: [
      countStep(things, all, tapNumber(random, all, 10), 'group:0'),
      {
        ask: prompt,
        nudge: t`让圆片和${things}手拉手。 | Pair the circles with the ${things}.`,
        pointer: t`每组都数一数，再和${all}比。 | Count each picture, and compare it with ${all}.`,
      },
    ],
    solvedFigure: matched(things.thing, all, 'circle', all + change),
    explanation: t`有${count(all, things)}，${all + change}个圆片${wanted}。 | With ${count(all + change, dot)} and ${count(all, things)}, there are ${wanted}.`,
  };
});

const allThatFit = newType('openEnded', 'all-that-fit', (recipe) => {
  const most = Math.max(5, ...pair(recipe));
  const [cards, wantsMore] = [runOf(most - 4, 1, 5), recipe.random.chance()];
  const pivot = wantsMore ? most - recipe.random.int(2, 3) : most - recipe.random.int(1, 2);
  const [fits, line] = [
    cards.filter((n) => (wantsMore ? n > pivot : n < pivot)),
    `□ ${wantsMore ? '>' : '<'} ${pivot}`,
  ];
  const prompt = t`${line}，哪些卡片能放进去？全写出来。 | Which cards fit ${line}? List them all.`;
  return {
    prompt,
    figure: numberCards(cards),
    answer: allOf(fits),
    traps: [trap(flipsSign, cards.filter((n) => n !== pivot && !fits.includes(n)).join(','))],
    steps: [
      {
        ask: t`□里的数，要比${pivot}大还是小？ | Must the box be more than ${pivot}, or less?`,
        answer: whether(wantsMore, t`比${pivot}大 | More than ${pivot}`, t`比${pivot}小 | Less than ${pivot}`),
        nudge: t`大嘴巴，朝大数。 | The open mouth faces the bigger number.`,
        pointer: t`嘴巴朝着□，还是朝着${pivot}？ | Does it face the box, or the ${pivot}?`,
      },
      {
        ask: prompt,
        writes: t`可以放${listOf(fits)} | These fit: ${listOf(fits)}`,
        nudge: t`一张一张放进去试试。 | Try each card in turn.`,
        pointer: lit(t`它们在${pivot}的哪一边？ | On which side of ${pivot} are they?`, `card:${cards.indexOf(pivot)}`),
      },
    ],
    explanation: t`${listOf(fits)}都比${pivot}${wantsMore ? '大' : '小'}，都能放。 | ${listOf(fits)} are ${wantsMore ? 'more' : 'less'} than ${pivot}, so they fit.`,
  };
});

export const comparingNumbers: MathsPoint = {
  id: 'comparing-numbers',
  name: t`比大小 | More, fewer or the same`,
  grade: 1,
  theme: 'numbersAndOperations',
  competencies: ['numberSense', 'symbolAwareness'],
  prerequisites: ['counting-objects'],
  focuses: ['matching', ...Object.keys(REACH)],
  keyTerms: ['在多的后面', '在少的后面', '比多少', 'which has more'],
  bigIdea: t`一个对一个，有多出来的就多，正好对上就同样多。 | Match them up. The row with extra has more. If they match exactly, they are equal.`,
  commonQuestions: [
    faq(
      t`符号朝哪边？ | Which way does the sign go?`,
      '朝哪, 符号, 大于号, 小于号, which way, sign',
      t`大嘴巴朝大数，尖尾巴朝小数。 | The open mouth faces the big number, and the point faces the small number.`,
    ),
    faq(
      t`排得长就是多吗？ | Does a longer row always have more?`,
      '排得长, 更长, longer',
      t`不一定。要一个对一个地比才知道。 | Not always. You have to match them up to know.`,
    ),
  ],
  explainBack: {
    ask: t`你是怎么比的？ | How did you compare them?`,
    keyIdeas: [
      keyIdea(
        t`一个对一个，看谁有多出来的。 | I matched them up and looked for extra.`,
        '对一个, 多出, 剩, 对上, 数一数, match, extra, left, count',
        t`每个都找到朋友了吗？ | Did everything find a partner?`,
      ),
    ],
    weakReason: t`谁的个子大，谁就多。 | The bigger things are more.`,
  },
  misconceptions: [moreForFewer, flipsSign, miscounts],
  generators: [
    onlyFor(['matching'], whichHasFewer),
    onlyFor(Object.keys(REACH), pickSign),
    dinnerTime,
    onlyFor(['matching'], pickRow),
    onlyFor(Object.keys(REACH), allThatFit),
  ],
};
