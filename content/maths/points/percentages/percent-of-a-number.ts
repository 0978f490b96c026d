import { findError } from '@/content/maths/frames';
import { calc, faq, lit, newType, nth, sentences, skill, story, t, trap } from '@/content/maths/kit';
import type { MathsPoint, Recipe } from '@/content/maths/kit';
import { giving, percent, solvedBy } from '@/content/maths/methods';
import { multipliesToFindWhole } from '@/content/maths/misconceptions';
import { BASE_BACK, partOfNumber, partTale } from '@/content/maths/points/fractions/portion-tales';
import { roundRate, shareStep, wholeStep } from './rates';

const portion = (recipe: Recipe) => percent(roundRate(recipe) + recipe.random.pick([0, 40]));
const sought = ({ focus }: Recipe) => (focus === 'whole' ? 'base' : 'other');
const tale = (recipe: Recipe) => partTale(recipe.random, portion(recipe), sought(recipe));

const foodLabel = newType('realLifeData', 'food-label', ({ random, level, focus }) => {
  const nutrients = [
    { name: t`蛋白质 | protein`, rate: random.int(6, 9) },
    { name: t`脂肪 | fat`, rate: random.int(18, 24) },
    { name: t`糖 | sugar`, rate: random.int(12, 16) },
  ];
  const [row, mass] = [random.int(0, 2), random.pick(level([200, 300], [150, 250], [120, 180]))];
  const { name, rate } = nth(nutrients, row);
  const part = calc(`${mass} × ${rate}%`);
  const findsWhole = focus === 'whole';
  const ask = findsWhole
    ? t`这包饼干重多少克？ | How many grams does the packet weigh?`
    : t`它含${name}多少克？ | How many grams of ${name} does it hold?`;
  const sum = findsWhole ? `${part} ÷ ${rate}%` : `${mass} × ${rate}%`;
  return {
    prompt: sentences(
      findsWhole
        ? t`一包饼干的成分如表，其中含${name}${part}克。 | This label is from a packet of biscuits with ${part} g of ${name}.`
        : t`一包饼干重${mass}克，成分如表。 | This label is from a packet of biscuits that weighs ${mass} g.`,
      ask,
    ),
    figure: {
      kind: 'table',
      rows: [
        [t`成分 | Contains`, t`占总质量 | Share of mass`],
        ...nutrients.map((each) => [each.name, `${each.rate}%`]),
      ],
    },
    ...solvedBy([sum], 'g'),
    traps: [findsWhole && trap(multipliesToFindWhole, calc(`${part} × ${rate}%`))],
    steps: [
      {
        ask: t`从表里看，每100克饼干含${name}多少克？ | By the label, how many grams of ${name} are in every 100 g?`,
        ...giving(`100 × ${rate}%`, 'g'),
        nudge: t`百分数说的就是每一百份里有几份。 | A percentage tells how many parts in every hundred.`,
        pointer: lit(t`只用得上这一行。 | Only this row is needed.`, `row:${row + 1}`),
      },
      findsWhole ? wholeStep(ask, part, rate, 'g') : shareStep(ask, mass, rate, 'g'),
    ],
    explanation: t`整包饼干是单位“1”，${name}占${rate}%，所以${sum} = ${calc(sum)}。
      | The packet is the whole, and ${name} is ${rate}% of it, so ${sum} = ${calc(sum)}.`,
  };
});

export const percentOfANumber: MathsPoint = {
  id: 'percent-of-a-number',
  name: t`求一个数的百分之几 | A percentage of a number`,
  grade: 6,
  theme: 'quantityRelationships',
  competencies: ['modelAwareness', 'application'],
  prerequisites: ['meaning-of-percent', 'multiplying-by-fraction'],
  focuses: ['part', 'whole'],
  keyTerms: ['%是多少', '的百分之几是多少', '其中…%', '的…%', '% of'],
  bigIdea: t`百分数问题和分数问题一个道理：单位“1”乘百分率，等于对应的量。
    | Percentages work just as fractions do: the whole times the percentage gives the matching amount.`,
  commonQuestions: [
    faq(
      t`百分数怎样参加计算？ | How do I calculate with a percentage?`,
      '计算, 怎么乘, calculate',
      t`先把它化成小数或分数，哪种好算就用哪种。 | Write it as a decimal or a fraction first, whichever is easier.`,
    ),
    faq(
      t`有口算的办法吗？ | Can I do it in my head?`,
      '口算, 心算, head, mental',
      t`可以先求出百分之十或百分之一，再看要几份这么多。
        | Find a tenth or a hundredth of the whole first, then take as many of those as you need.`,
    ),
  ],
  explainBack: BASE_BACK,
  generators: [
    skill('bare-numbers', (recipe) => partOfNumber(recipe, portion(recipe), sought(recipe))),
    story('part-and-whole', tale),
    foodLabel,
    findError('check-a-friend', tale),
  ],
};
