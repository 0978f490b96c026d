import { findError, meaningOfStep } from '@/content/maths/frames';
import {
  CHILDREN,
  choice,
  faq,
  keyIdea,
  lit,
  noun,
  onlyFor,
  sentences,
  SHARE,
  skill,
  story,
  t,
  trap,
  twoOf,
} from '@/content/maths/kit';
import type { Bilingual, Counted, Figure, MathsPoint, Recipe, Sketch, StepSketch } from '@/content/maths/kit';
import { isPresent } from '@/content/maths/kit/text';
import { eitherSign, giving, plusOrMinus, solvedBy, stepsOf, type PlusOrMinus } from '@/content/maths/methods';
import { choosesWrongOperation, stopsAfterOneStep } from '@/content/maths/misconceptions';
import { SINGLE_STEP_ASK } from '@/content/maths/misconceptions/asks';
import type { BarSegment } from '@/shared/figures/models';
import { miscountsShares, sharesFigure } from './sum-and-multiple';

type Names = [small: Bilingual, large: Bilingual];

const STAMP = noun('张', '邮票', 'stamp');

function timesAndMore({ random, level }: Recipe, [small, large]: Names, counted?: Counted): Sketch {
  const [share, times, sign] = [random.int(12, level(20, 40, 70)), random.int(2, 4), eitherSign(random)];
  const extra = random.int(Math.ceil(share / 3), Math.floor(share * 0.7));
  const [multiple, asksTotal] = [share * times, random.chance(level(0, 0.4, 0.8))];
  const bigger = plusOrMinus(multiple, sign, extra);
  const way = sign === '+' ? t`多 | more` : t`少 | fewer`;
  const askLarge = t`${large}有多少张？ | How many has ${large}?`;
  const askTotal = t`${small}和${large}一共有多少张？ | How many have ${small} and ${large} together?`;
  const segments: BarSegment[] =
    sign === '+'
      ? [
          { size: multiple, pieces: times },
          { size: extra, label: `${extra}`, tint: 'green' },
        ]
      : [
          { size: multiple - share, pieces: times - 1 },
          { size: share - extra },
          { size: extra, label: `${extra}`, dashed: true },
        ];
  return {
    prompt: sentences(
      t`${small}有${share}张邮票，${large}的比${small}的${times}倍${way}${extra}张。 | ${small} has ${share} stamps. ${large} has ${extra} ${way} than ${times} times as many.`,
      asksTotal ? askTotal : askLarge,
    ),
    figure: {
      kind: 'barModel',
      bars: [
        { label: small, segments: [{ size: share, label: `${share}` }] },
        { label: large, segments },
      ],
    },
    ...solvedBy([`${share} × ${asksTotal ? times + 1 : times} ${sign} ${extra}`], counted),
    traps: [trap(stopsAfterOneStep, asksTotal ? bigger : multiple)],
    steps: [
      {
        ask: t`假如正好是${times}倍，是多少？ | What would exactly ${times} times as many be?`,
        ...giving(`${share} × ${times}`, counted),
        nudge: t`把谁看作一份？ | Whose amount is a single part?`,
        pointer: lit(t`有${times}段和它一样长。 | Think of ${times} pieces as long as this.`, 'bar:0'),
      },
      {
        ask: askLarge,
        ...giving(`${multiple} ${sign} ${extra}`, counted),
        nudge: t`实际比整${times}份多，还是少？ | Is it more or less than ${times} full parts?`,
        pointer: lit(
          t`看看末尾这一小段，是多出的还是缺的。 | See whether this last piece is extra or missing.`,
          `segment:1,${segments.length - 1}`,
        ),
      },
      asksTotal && {
        ask: askTotal,
        sum: `${bigger} + ${share}`,
        nudge: t`问题问的是一条线段，还是两条？ | Does the question ask about a single bar, or both?`,
        pointer: lit(t`别漏了这一条。 | Do not leave out this bar.`, 'bar:0'),
      },
    ],
    explanation: sentences(
      t`${large}有${share} × ${times} ${sign} ${extra} = ${bigger}。 | ${large} has ${share} × ${times} ${sign} ${extra} = ${bigger}.`,
      asksTotal &&
        t`一共是${bigger} + ${share} = ${bigger + share}。 | Together they have ${bigger} + ${share} = ${bigger + share}.`,
    ),
  };
}

function gapBars({ random, level }: Recipe, [small, large]: Names) {
  const less = random.int(level(12, 30, 80), level(30, 80, 180));
  const gap = 2 * random.int(Math.ceil(less / 8), Math.floor(less / 4));
  const both = less * 2 + gap;
  const figure: Figure = {
    kind: 'barModel',
    total: `${both}`,
    bars: [
      { label: small, segments: [{ size: less }] },
      { label: large, segments: [{ size: less }, { size: gap, label: `${gap}`, tint: 'green' }] },
    ],
  };
  return {
    gap,
    both,
    figure,
    scene: t`${small}和${large}共有${both}张邮票，${large}比${small}多${gap}张。
      | ${small} and ${large} have ${both} stamps between them, and ${large} has ${gap} more than ${small}.`,
  };
}

const evenUp = (both: number, sign: PlusOrMinus, gap: number): StepSketch => ({
  ask:
    sign === '-'
      ? t`把多出的一段去掉，总数变成多少？ | Take off the extra piece. What is the total now?`
      : t`把短的一条补得和长的一样，总数变成多少？ | Make the short bar as long as the other. What is the total now?`,
  ...giving(`${both} ${sign} ${gap}`),
  nudge: t`线段变了，总数要怎样跟着变？ | When a bar changes, how does the total follow?`,
  pointer: lit(t`两条只相差这一段。 | The bars differ by just this piece.`, 'segment:1,1'),
});

function sumAndDifference(recipe: Recipe, names: Names, counted?: Counted): Sketch {
  const { gap, both, figure, scene } = gapBars(recipe, names);
  const sign = eitherSign(recipe.random);
  const [who, even] = [names[sign === '-' ? 0 : 1], plusOrMinus(both, sign, gap)];
  const ask = t`${who}有多少张？ | How many has ${who}?`;
  return {
    prompt: sentences(scene, ask),
    figure,
    ...solvedBy([`(${both} ${sign} ${gap}) ÷ 2`], counted),
    traps: [
      trap(stopsAfterOneStep, even),
      trap(
        miscountsShares,
        plusOrMinus(both / 2, sign, gap),
        t`检验一下：两个数相差的正好是${gap}吗？ | Check it. Do the amounts differ by exactly ${gap}?`,
      ),
    ],
    steps: [
      evenUp(both, sign, gap),
      {
        ask,
        sum: `${even} ÷ 2`,
        nudge: t`现在两条线段有什么关系？ | How do the bars compare now?`,
        pointer: lit(t`${even}是同样长的两条合起来的。 | ${even} is made of both equal bars.`, 'total'),
      },
    ],
    explanation: t`先把两条变得一样长，再平均分：(${both} ${sign} ${gap}) ÷ 2 = ${even / 2}。
      | Make the bars equal, then share: (${both} ${sign} ${gap}) ÷ 2 = ${even / 2}.`,
  };
}

function sumAndMultiple({ random, level }: Recipe, names: Names, counted?: Counted): Sketch {
  const [small, large] = names;
  const [share, times, sign] = [
    random.int(level(6, 12, 25), level(12, 30, 80)),
    random.int(3, 5),
    level('+', eitherSign(random), eitherSign(random)),
  ];
  const parts = plusOrMinus(times, sign, 1);
  const known = share * parts;
  const ask = t`${small}有多少张？ | How many has ${small}?`;
  return {
    prompt: sentences(
      t`${large}的邮票是${small}的${times}倍。 | ${large} has ${times} times as many stamps as ${small}.`,
      sign === '+'
        ? t`两人共有${known}张。 | Together they have ${known}.`
        : t`${large}比${small}多${known}张。 | That is ${known} more than ${small} has.`,
      ask,
    ),
    figure: sharesFigure(names, times, sign, known, '?'),
    ...solvedBy([`${known} ÷ (${times} ${sign} 1)`], counted),
    traps: [
      known % times === 0 && trap(miscountsShares, known / times),
      trap(choosesWrongOperation, share * times, t`你求出的是谁的数量？ | Whose amount have you found?`),
    ],
    steps: [
      {
        ask: t`把${small}的看作一份，${known}对应几份？ | Call ${small}’s amount a part. How many parts make ${known}?`,
        ...giving(`${times} ${sign} 1`, SHARE),
        traps: [trap(miscountsShares, times)],
        nudge: t`${known}说的是两人的和，还是差？ | Is ${known} their total, or their difference?`,
        pointer: t`数一数括线管着几小段。 | Count the pieces that the brace covers.`,
      },
      {
        ask,
        sum: `${known} ÷ ${parts}`,
        nudge: t`知道几份是多少，怎样求一份？ | You know several parts. How do you find a single part?`,
        pointer: lit(t`把${known}平均分成${parts}份。 | Share ${known} into ${parts} equal parts.`, 'bar:0'),
      },
    ],
    explanation: t`${known}对应${parts}份，一份是${known} ÷ ${parts} = ${share}，这就是${small}的数量。
      | ${known} is ${parts} parts, so a part is ${known} ÷ ${parts} = ${share}. That is ${small}’s amount.`,
  };
}

function problem(recipe: Recipe, names: Names, counted?: Counted): Sketch {
  if (recipe.focus === 'times-and-more') return timesAndMore(recipe, names, counted);
  return (recipe.focus === 'sum-difference' ? sumAndDifference : sumAndMultiple)(recipe, names, counted);
}

/** The bars are given, and the work is to read them. */
const readBars = (recipe: Recipe) => problem(recipe, [t`哥哥 | Big Brother`, t`妹妹 | Little Sister`], STAMP);

/** The bars are not given, so the work begins with planning them. */
const drawBars = story('draw-bars', (recipe) => {
  const names = twoOf(recipe.random, CHILDREN);
  const { figure, steps, ...sketch } = problem(recipe, names, STAMP);
  const planning = {
    ask: t`先画线段图。谁的线段应该画得短一些？ | Start by drawing bars. Whose bar should be shorter?`,
    answer: choice(names[0], names[1]),
    writes: t`先画${names[0]}的线段 | Draw the bar for ${names[0]} first`,
    nudge: t`题里是拿谁作标准来比的？ | Whose amount is the other compared with?`,
    pointer: t`再读一读比较两人的那句话。 | Read the sentence that compares them again.`,
  };
  return { ...sketch, steps: [planning, ...stepsOf({ ...sketch, figure, steps: steps.filter(isPresent) })] };
});

const whatIsLeft = meaningOfStep('what-is-left', (recipe) => {
  const names = twoOf(recipe.random, CHILDREN);
  const { gap, both, figure, scene } = gapBars(recipe, names);
  const sign = eitherSign(recipe.random);
  const [who, other] = sign === '-' ? names : [names[1], names[0]];
  const double = (name: Bilingual) => t`${name}张数的2倍 | Twice what ${name} has`;
  return {
    scene: sentences(scene, t`有同学先算${both} ${sign} ${gap}。 | A pupil starts with ${both} ${sign} ${gap}.`),
    subject: `${both} ${sign} ${gap}`,
    figure,
    right: double(who),
    wrong: [double(other), trap(stopsAfterOneStep, t`${who}的张数 | Just what ${who} has`, SINGLE_STEP_ASK)],
    steps: [evenUp(both, sign, gap)],
    pointer: t`这时两条线段，都和谁原来的一样长？ | Both bars are now as long as whose was?`,
    explanation: t`${sign === '-' ? '去掉' : '补上'}${gap}张后，两条都和${who}的一样长，所以是${who}张数的2倍。
      | With ${gap} ${sign === '-' ? 'taken off' : 'added'}, both bars match ${who}’s, so it is twice what ${who} has.`,
  };
});

export const barModelProblems: MathsPoint = {
  id: 'bar-model-problems',
  name: t`画线段图解决问题 | Solving problems with bar models`,
  grade: 4,
  theme: 'quantityRelationships',
  competencies: ['geometricIntuition', 'modelAwareness', 'reasoning'],
  prerequisites: ['two-step-problems', 'multiple-of-an-amount'],
  focuses: ['times-and-more', 'sum-difference', 'sum-multiple'],
  keyTerms: ['线段图', '倍多', '倍少', '倍还多', '和倍', '差倍', '和差', 'bar model'],
  bigIdea: t`把数量画成线段，就能看出哪些一样长、多出哪一段，再想办法求出一份。
    | Draw the amounts as bars to see which pieces match and which are extra. Then find a single part.`,
  commonQuestions: [
    faq(
      t`线段图先画哪一条？ | Which bar do I draw first?`,
      '先画, 哪一条, draw first, which bar',
      t`先画作标准的那个量，把它当作一份，再照着它画另一条。
        | Draw the amount that the other is compared with. It is a single part, and the other bar is built from it.`,
    ),
    faq(
      t`怎样检验答案？ | How do I check my answer?`,
      '检验, 验算, check',
      t`把两个量都求出来，看题里的每个条件是不是都符合。 | Find both amounts, and see that they fit every fact in the story.`,
    ),
  ],
  explainBack: {
    ask: t`线段图帮你看出了什么？ | What did the bars help you see?`,
    keyIdeas: [
      keyIdea(
        t`看出有几份一样长，还有哪一段是多出或缺少的。 | I saw how many equal parts there are, and what is extra or missing.`,
        '几份, 一份, 一样长, 同样多, 多出, equal, parts, extra, same',
        t`图里哪些小段是相等的？ | Which pieces match each other?`,
      ),
    ],
    weakReason: t`看到“倍”就乘，看到“多”就加。 | I multiply for “times” and add for “more”.`,
  },
  misconceptions: [miscountsShares],
  generators: [
    skill('read-bars', readBars),
    drawBars,
    onlyFor(['sum-difference'], whatIsLeft),
    findError('check-a-friend', readBars),
  ],
};
