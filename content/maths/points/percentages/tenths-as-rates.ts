import { calc, faq, inForm, keyIdea, lit, newType, sentences, skill, story, t, trap } from '@/content/maths/kit';
import type { MathsPoint, Recipe, StepSketch } from '@/content/maths/kit';
import { changedBy, eitherSign, over, percent, portionBar, solvedBy, stepsOf } from '@/content/maths/methods';
import { percentDividedByTen, stopsAfterOneStep } from '@/content/maths/misconceptions';
import { chineseNumeral } from '@/shared/speech';
import { shareStep } from './rates';

function inTenths(rate: number) {
  const tenths = Math.floor(rate / 10);
  return rate % 10
    ? t`${chineseNumeral(tenths)}成五 | ${tenths} and a half tenths`
    : t`${chineseNumeral(tenths)}成 | ${tenths} tenth(s)`;
}

const drawRate = ({ random, level }: Recipe) =>
  random.pick(level([10, 20, 30, 40], [15, 20, 25, 30], [15, 25, 35, 45]));

const asPercent = (rate: number): StepSketch => ({
  ask: t`“${inTenths(rate)}”写成百分数是多少？ | What is ${inTenths(rate)} as a percentage?`,
  answer: inForm('percent', `${rate}%`),
  traps: [trap(percentDividedByTen, `${rate / 10}%`)],
  writes: t`${inTenths(rate)}就是${rate}% | ${inTenths(rate)}: ${rate}%`,
  nudge: t`几成，就是把整体平均分成十份，取其中的几份。 | Tenths count the parts of a whole that is cut into ten.`,
  pointer: t`如果改成平均分成一百份，同样多的部分占几份？
    | If the whole were cut into a hundred instead, how many parts would that be?`,
});

const ofAnAmount = skill('of-an-amount', (recipe) => {
  const [rate, size] = [drawRate(recipe), recipe.random.int(3, 30) * 20];
  return {
    prompt: t`${size}吨的${inTenths(rate)}是多少吨？ | How many tonnes is ${inTenths(rate)} of ${size} tonnes?`,
    figure: portionBar(rate % 10 ? percent(rate) : over(rate / 10, 10), `${size}`, '?'),
    ...solvedBy([`${size} × ${rate}%`], 't'),
    traps: [trap(percentDividedByTen, (size * rate) / 1000)],
    steps: [asPercent(rate), shareStep(t`那么是多少吨？ | So how many tonnes is it?`, size, rate, 't')],
    explanation: t`${inTenths(rate)}就是${rate}%，${size} × ${rate}% = ${(size * rate) / 100}。
      | ${inTenths(rate)} is ${rate}%, and ${size} × ${rate}% = ${(size * rate) / 100}.`,
  };
});

const harvest = story('harvest', (recipe) => {
  const { random, level } = recipe;
  const [rate, size, sign] = [drawRate(recipe), random.int(4, 25) * 20, eitherSign(random)];
  const findsBase = random.chance(level(0, 0.3, 0.7));
  const working = changedBy(
    { base: t`去年产量 | the old crop`, other: t`今年产量 | the new crop`, portion: percent(rate), size, counted: 't' },
    sign,
    findsBase ? 'base' : 'other',
  );
  const now = calc(`${size} × (1 ${sign} ${rate}%)`);
  return {
    ...working,
    figure: undefined,
    steps: [asPercent(rate), ...stepsOf(working)],
    prompt: sentences(
      t`爷爷村里的苹果，今年比去年${sign === '+' ? '增产' : '减产'}${inTenths(rate)}。 | The apple crop in Grandpa’s village is ${sign === '+' ? 'up' : 'down'} by ${inTenths(rate)} on last year.`,
      findsBase
        ? t`今年收了${now}吨，去年收了多少吨？ | This year it is ${now} tonnes. How many tonnes was it last year?`
        : t`去年收了${size}吨，今年收了多少吨？ | Last year it was ${size} tonnes. How many tonnes is it this year?`,
    ),
  };
});

const inTheNews = newType('readAndApply', 'in-the-news', (recipe) => {
  const rate = drawRate(recipe);
  const topic = recipe.random.pick([t`博物馆的参观人数 | Museum visits`, t`新能源汽车的销量 | Electric car sales`]);
  return {
    prompt: t`新闻里说：“今年我市${topic}比去年增长${inTenths(rate)}。”今年的数量是去年的百分之几？
      | The news says, “${topic} in our city are up by ${inTenths(rate)} on last year.” What percentage of last year’s figure is this year’s?`,
    figure: {
      kind: 'barModel',
      bars: [
        { label: t`去年 | last year`, segments: [{ size: 100, pieces: 10 }] },
        {
          label: t`今年 | this year`,
          segments: [
            { size: 100, pieces: 10 },
            { size: rate, tint: 'green' },
          ],
        },
      ],
    },
    ...solvedBy([`1 + ${rate}%`], undefined, 'percent'),
    traps: [trap(stopsAfterOneStep, `${rate}%`)],
    steps: [
      asPercent(rate),
      {
        ask: t`今年的数量是去年的百分之几？ | What percentage of last year’s figure is this year’s?`,
        sum: `1 + ${rate}%`,
        nudge: t`和去年同样多的那部分，是百分之几？ | What percentage is the part that matches last year?`,
        pointer: lit(t`这一段只是增长的部分。 | This piece is only the increase.`, 'segment:1,1'),
      },
    ],
    explanation: t`去年是100%，又增长了${rate}%，今年就是去年的${100 + rate}%。
      | Last year is 100%. With ${rate}% more, this year is ${100 + rate}% of it.`,
  };
});

export const tenthsAsRates: MathsPoint = {
  id: 'tenths-as-rates',
  name: t`成数 | Rates in tenths`,
  grade: 6,
  theme: 'quantityRelationships',
  competencies: ['application', 'numberSense'],
  prerequisites: ['percent-of-a-number'],
  keyTerms: ['成数', '一成', '二成', '两成', '三成', '四成', '几成', 'rate in tenths'],
  bigIdea: t`几成就是十分之几，也就是百分之几十。先化成百分数，再按百分数问题来想。
    | Harvests and growth are often given in tenths. Write the tenths as a percentage, then reason as usual.`,
  commonQuestions: [
    faq(
      t`成数和折扣有什么不同？ | How is this different from a discount?`,
      '折扣, 不同, discount, different',
      t`都表示十分之几。折扣说现价占原价多少，成数常用来说增加或减少了多少。
        | Both use tenths. A discount gives the share still paid, while these rates usually give a rise or a fall.`,
    ),
    faq(
      t`“几成五”是什么意思？ | What does half a tenth mean?`,
      '成五, 半成, half',
      t`是在几成之外再多半成。半成是一成的一半。 | It lies halfway between a whole number of tenths and the next.`,
    ),
  ],
  explainBack: {
    ask: t`你是怎样理解题里的成数的？ | How did you make sense of the tenths?`,
    keyIdeas: [
      keyIdea(
        t`几成是十分之几，可以化成百分之几十。 | Each tenth is ten per cent, so I write it as a percentage.`,
        '十分之, 百分, %, tenth, percent, per cent',
        t`一成是整体的多少？ | How much of the whole is a single such part?`,
      ),
    ],
    weakReason: t`几成就是百分之几。 | So many tenths is that many per cent.`,
  },
  generators: [ofAnAmount, harvest, inTheNews],
};
