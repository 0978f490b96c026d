import { findError, meaningOfStep } from '@/content/maths/frames';
import {
  allFor,
  calc,
  faq,
  inForm,
  intWhere,
  keyIdea,
  lit,
  newType,
  nth,
  PERSON,
  skill,
  story,
  t,
  trap,
} from '@/content/maths/kit';
import type { MathsPoint, Misconception, Recipe, Sketch, Working } from '@/content/maths/kit';
import { giving, rewriteAs } from '@/content/maths/methods';
import { partOverPart } from '@/content/maths/misconceptions';
import { fractionStrip, properFraction } from '@/content/maths/points/fractions/proper-fractions';
import { shapesOf } from '@/content/maths/points/fractions/shaded-parts';
import { roundRate } from './rates';

const percentAsAmount: Misconception = {
  id: 'percent-as-amount',
  name: t`把百分数当成具体数量 | Takes a percentage for an amount`,
  errorType: 'concept',
  ask: t`不知道总数，能知道具体有多少吗？ | Without the total, can you know the actual amount?`,
  habit: t`把百分号前的数当成个数；百分数只表示两个量之间的关系。 | The number before the sign is read as a count. A percentage only tells how amounts compare.`,
};

function outOfHundred(part: number, whole: number): Working {
  const [times, rate] = [100 / whole, (100 / whole) * part];
  return {
    figure: shapesOf({ shape: 'grid', parts: whole, shaded: part }),
    answer: inForm('percent', `${rate}%`),
    routes: [`${part} ÷ ${whole}`],
    traps: [
      trap(
        percentAsAmount,
        `${part}%`,
        t`${whole}里的${part}，和100里的${part}，占得一样多吗？ | Is ${part} out of ${whole} the same share as ${part} out of 100?`,
      ),
    ],
    steps: [
      {
        ask: t`要看每100里有多少。几个${whole}合起来是100？
          | We want to know how many in every 100. How many lots of ${whole} make 100?`,
        ...giving(`100 ÷ ${whole}`),
        nudge: t`百分数总是把整体看成一百份。 | A percentage always treats the whole as a hundred parts.`,
        pointer: lit(t`几张这样的图，才有100格？ | How many such pictures would have 100 cells?`, 'shape:0'),
      },
      {
        ask: t`${whole}里有${part}。照这样，用百分数表示是多少？
          | There {is/are} ${part} in every ${whole}. What is that as a percentage?`,
        writes: `${part}/${whole} = ${rate}/100 = ${rate}%`,
        nudge: t`总数扩大了，涂色的数要怎样跟着变？ | The total has grown. How must the number shaded follow?`,
        pointer: lit(
          t`${times}张图里，每张都涂了${part}格。 | Each of the ${times} pictures has ${part} shaded.`,
          'shaded',
        ),
      },
    ],
    solvedFigure: { kind: 'hundredGrid', shaded: rate },
    explanation: t`每${whole}里有${part}，相当于每100里有${rate}，就是${rate}%。
      | ${part} in every ${whole} is like ${rate} in every 100, which is ${rate}%.`,
  };
}

function partAndWhole({ random, level }: Recipe): [number, number] {
  const whole = random.pick(level([10, 50], [20, 50], [20, 25]));
  return [random.int(3, whole - 2), whole];
}

const readGrid = skill('read-grid', (recipe) => ({
  ...outOfHundred(...partAndWhole(recipe)),
  prompt: t`涂色部分占整幅图的百分之几？ | What percentage of the picture is shaded?`,
}));

const download = story('download', (recipe) => {
  const [done, all] = partAndWhole(recipe);
  return {
    ...outOfHundred(done, all),
    prompt: t`给奶奶传${all}张同样大小的照片，已经传完${done}张。进度条上应显示百分之几？
      | You are sending Grandma ${all} photos of the same size, and ${done} have gone. What percentage should the progress bar show?`,
  };
});

const whatItSays = meaningOfStep('what-it-says', (recipe) => {
  const rate = roundRate(recipe);
  const pupils = recipe.random.int(3, 8) * 100;
  return {
    scene: t`校报上说：“我校有${rate}%的同学步行上学。” | The school paper says, “${rate}% of our pupils walk to school.”`,
    subject: `${rate}%`,
    nudge: t`它说的是一个数量，还是两个数量的关系？ | Is it an amount, or a comparison of amounts?`,
    figure: { kind: 'hundredGrid', shaded: rate },
    right: t`步行人数是全校人数的${rate}/100 | Walkers are ${rate}/100 of all the pupils`,
    wrong: [
      trap(percentAsAmount, t`全校正好有${rate}人步行 | Exactly ${rate} pupils walk`),
      trap(
        partOverPart,
        t`步行人数是其他人数的${rate}/100 | Walkers are ${rate}/100 of the other pupils`,
        t`再读读校报上的话。步行的同学是在和谁比？ | Read the report again. Who are the walkers being compared with?`,
      ),
    ],
    steps: [
      {
        ask: t`整张图表示全校。假如全校有${pupils}人，每一小格是几人？
          | The grid is the whole school. If it has ${pupils} pupils, how many does each cell stand for?`,
        ...giving(`${pupils} ÷ 100`, PERSON),
        traps: [
          trap(
            percentAsAmount,
            1,
            t`照你的答案，整张图一共是多少人？和全校人数一样吗？ | With your answer, how many pupils would the grid hold? Is that the whole school?`,
          ),
        ],
        nudge: t`全校人数被平均分成了多少份？ | Into how many equal parts is the school divided?`,
        pointer: t`把${pupils}人平均放进100格。 | Share ${pupils} pupils among the 100 cells.`,
      },
    ],
    pointer: lit(t`涂色部分是在和什么比？ | What is the shaded part being compared with?`, 'shaded'),
    explanation: t`${rate}%表示把全校人数看作100份，步行的占${rate}份。它说的是关系，不是具体人数。
      | ${rate}% means that walkers make up ${rate} of the school’s 100 equal parts. It is a comparison, not a head count.`,
  };
});

function convert({ random, level }: Recipe): Sketch {
  const rate = level(
    intWhere(random, 11, 95, (n) => n % 10 > 0),
    random.pick([2, 4, 5, 6, 8, 15, 35, 64, 120, 150]),
    random.pick([0.5, 2.5, 12.5, 37.5, 62.5, 105, 240]),
  );
  const text = `${rate}%`;
  const [from, form] = random.pick<[string, 'decimal' | 'percent' | 'simplest']>([
    [text, 'decimal'],
    [calc(text), 'percent'],
    rate % 1 === 0 ? [text, 'simplest'] : [calc(text, 'fraction'), 'percent'],
  ]);
  return {
    ...rewriteAs(from, form),
    solvedFigure: rate % 1 === 0 && rate < 100 ? { kind: 'hundredGrid', shaded: rate } : undefined,
  };
}

const battery = story('battery', ({ random, level }) => {
  const bars = random.pick(level([4, 5, 10], [5, 20], [8, 20]));
  const left = properFraction(random, bars, bars);
  return {
    ...rewriteAs(left.text, 'percent'),
    figure: fractionStrip(bars, left.top),
    prompt: t`电话手表的电量还剩${left.text}。改用百分数显示，是多少？
      | A smart watch has ${left.text} of its battery left. What will it show as a percentage?`,
  };
});

const shadeIt = newType('handsOn', 'shade-it', ({ random, level }) => {
  const whole = random.pick(level([4, 10], [5, 20], [20, 25]));
  const { top, text } = properFraction(random, whole, whole);
  const working = outOfHundred(top, whole);
  return {
    ...working,
    figure: { kind: 'hundredGrid', shaded: 0, reports: 'percent' },
    prompt: t`花园的${text}要种月季。用百格图表示花园，应涂出它的百分之几？
      | Roses are to fill ${text} of a garden. If the grid is the garden, what percentage should be shaded?`,
    steps: [
      {
        ...nth(working.steps, 0),
        ask: t`把100格平均分成${whole}份，每份是几格？ | Share the 100 cells into ${whole} equal parts. How many cells is each?`,
        pointer: t`${whole}乘几得100？ | ${whole} times what makes 100?`,
      },
      {
        ...nth(working.steps, 1),
        handsOn: true,
        ask: t`涂出月季的地方，看看是百分之几。 | Shade the roses, and see what percentage they take.`,
        nudge: t`每一小格是整体的百分之一。 | Each cell is a hundredth of the whole.`,
        pointer: t`每份${100 / whole}格，要涂${top}份。 | Each part is ${100 / whole} cells, and you need ${top} part(s).`,
      },
    ],
  };
});

export const meaningOfPercent: MathsPoint = {
  id: 'meaning-of-percent',
  name: t`百分数的意义 | What a percentage means`,
  grade: 6,
  theme: 'numbersAndOperations',
  competencies: ['numberSense', 'dataAwareness'],
  prerequisites: ['meaning-of-fractions'],
  focuses: ['meaning', 'converting'],
  keyTerms: ['百分数的意义', '化成百分数', '用百分数表示', '百分比', 'as a percentage'],
  bigIdea: t`百分数表示一个数是另一个数的百分之几。都按100份来看，就容易比较。
    | A percentage tells how many hundredths of an amount another is. With everything out of 100, comparing is easy.`,
  commonQuestions: [
    faq(
      t`百分数能带单位吗？ | Can a percentage have a unit?`,
      '单位, unit',
      t`不能。它只表示两个量的关系，不表示具体有多少。 | No. It only tells how amounts compare, and not how much there is.`,
    ),
    faq(
      t`百分数能超过100%吗？ | Can a percentage be over 100%?`,
      '超过, 大于, over, more than',
      t`能。一个量比标准还多时就会超过；但部分占整体的百分比不会超过。
        | Yes, when an amount is more than the one it is compared with. A part of a whole never is.`,
    ),
  ],
  explainBack: {
    ask: t`这个百分数表示什么意思？ | What does this percentage mean?`,
    keyIdeas: [
      keyIdea(
        t`把整体看作100份，它占其中的多少份。 | It tells how many parts out of 100.`,
        '100, 一百, 百分之, hundred, out of',
        t`百分号让你想到分母是多少？ | Which denominator does the sign stand for?`,
      ),
    ],
    weakReason: t`在数后面添上百分号就是百分数。 | It is just the number with a percent sign on.`,
  },
  misconceptions: [percentAsAmount],
  generators: [
    ...allFor(['meaning'], readGrid, download, whatItSays),
    shadeIt,
    ...allFor(['converting'], skill('convert', convert), battery, findError('check-a-friend', convert)),
  ],
};
