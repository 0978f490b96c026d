import { amount, CHILDREN, count, faq, howMany, keyIdea, lit, skill, story, t, trap } from '@/content/maths/kit';
import type { MathsPoint, Recipe } from '@/content/maths/kit';
import { convertUnits, measure } from '@/content/maths/methods';
import { stopsAfterOneStep, wrongUnitRate } from '@/content/maths/misconceptions';
import { sensibleUnit, type Measured } from './sensible-units';

const unitsFor = ({ focus }: Recipe) => (focus === 'tonnes' ? (['t', 'kg'] as const) : (['kg', 'g'] as const));

const convert = skill('convert', (recipe) => {
  const { random, difficulty } = recipe;
  const [large, small] = unitsFor(recipe);
  const value = random.int(2, 9);
  if (difficulty === 3) return convertUnits([measure(value, large), measure(random.int(1, 9) * 100, small)], small);
  return random.chance()
    ? convertUnits([measure(value, large)], small)
    : convertUnits([measure(value * 1000, small)], large);
});

const topUp = story('top-up', (recipe) => {
  const { random, level } = recipe;
  const [large, small] = unitsFor(recipe);
  const goal = level(1, 2, random.int(3, 4));
  const missing = random.pick([1, 2, 3, 4, 6, 7, 8]) * 100;
  const loaded = goal * 1000 - missing;
  const child = random.pick(CHILDREN);
  const [wanted, present] = [count(goal, large), count(loaded, small)];
  return {
    prompt:
      large === 't'
        ? t`动物园的一头象重${wanted}。照曹冲的办法，船上已经装了${present}石头，再装多少千克就和象一样重？
          | An elephant at the zoo weighs ${wanted}. Like Cao Chong, we have loaded a boat with ${present} of stones. How many more kilograms will match the elephant?`
        : t`包饺子要用${wanted}面粉。${child}已经称了${present}，还要添多少克？ | The dumplings need ${wanted} of flour, and ${child} has weighed out ${present}. How many more grams are needed?`,
    figure: { kind: 'balance', left: [`${goal} ${large}`], right: [`${loaded} ${small}`, '?'] },
    answer: amount(missing, small),
    traps: [trap(stopsAfterOneStep, goal * 1000)],
    steps: [
      {
        ask: t`两边的单位不一样。${wanted}是${howMany(small)}？ | The two sides use different units. ${howMany(small)} make ${wanted}?`,
        answer: amount(goal * 1000, small),
        writes: `${goal} ${large} = ${goal * 1000} ${small}`,
        traps: [trap(wrongUnitRate, goal * 100)],
        nudge: t`换成小单位，数会变大还是变小？ | In a smaller unit, will the number grow or shrink?`,
        pointer: lit(
          t`两个${count(500, small)}合起来，正好是${count(1, large)}。 | Two lots of ${count(500, small)} make exactly ${count(1, large)}.`,
          'left',
        ),
      },
      {
        ask: t`再添${howMany(small)}，两边就一样重？ | ${howMany(small)} more will make the sides equal?`,
        sum: `${goal * 1000} - ${loaded}`,
        nudge: t`已经有的和要添的，合起来是多少？ | What must the amount so far and the extra come to together?`,
        pointer: lit(t`从${loaded}往上数到${goal * 1000}。 | Count up from ${loaded} to ${goal * 1000}.`, 'right'),
      },
    ],
    explanation: t`${wanted}是${count(goal * 1000, small)}，${goal * 1000} - ${loaded} = ${missing}，还要添${count(missing, small)}。
      | ${wanted} is ${count(goal * 1000, small)}. ${goal * 1000} - ${loaded} = ${missing}, so add ${count(missing, small)}.`,
  };
});

const EVERYDAY: Measured[] = [
  [t`一个鸡蛋的质量 | the mass of an egg`, 50, 'g'],
  [t`一个苹果的质量 | the mass of an apple`, 200, 'g'],
  [t`一个乒乓球的质量 | the mass of a ping-pong ball`, 3, 'g'],
  [t`一个西瓜的质量 | the mass of a watermelon`, 5, 'kg'],
  [t`一名三年级同学的体重 | the mass of a nine-year-old`, 28, 'kg'],
  [t`一只母鸡的质量 | the mass of a hen`, 2, 'kg'],
];

const HEAVY: Measured[] = [
  [t`一头大象的质量 | the mass of an elephant`, 4, 't'],
  [t`一头蓝鲸的质量 | the mass of a blue whale`, 120, 't'],
  [t`一辆公交车的质量 | the mass of a bus`, 12, 't'],
  [t`一头奶牛的质量 | the mass of a cow`, 500, 'kg'],
];

export const massUnits: MathsPoint = {
  id: 'mass-units',
  name: t`克、千克、吨 | Grams, kilograms and tonnes`,
  grade: 3,
  theme: 'integratedPractice',
  competencies: ['quantitySense', 'application'],
  prerequisites: ['numbers-to-10000'],
  focuses: ['grams-kilograms', 'tonnes'],
  keyTerms: ['质量单位', '千克=', '吨=', '( )克', '( )吨'],
  bigIdea: t`轻的用克，重的用千克，特别重的用吨。单位相同，才能比较和计算。 | Use grams for light things, kilograms for heavy things and tonnes for the heaviest. Match the units before you calculate.`,
  commonQuestions: [
    faq(
      t`“斤”是多少？ | What is a jin?`,
      '斤, jin',
      t`斤是买菜时常用的单位，两斤正好是一公斤。 | It is the unit used at Chinese markets. A jin is half a kilogram.`,
    ),
    faq(
      t`大的东西一定重吗？ | Are bigger things always heavier?`,
      '一定重, 棉花, 大的, bigger, always heavier',
      t`不一定。大气球就比小石头轻，要掂一掂或称一称。 | No. A big balloon is lighter than a pebble, so lift it or weigh it to be sure.`,
    ),
  ],
  explainBack: {
    ask: t`这两个质量单位，你是怎么换的？ | How did you change between the two units?`,
    keyIdeas: [
      keyIdea(
        t`一个大单位里有1000个小单位。 | Each large unit holds 1000 of the small unit.`,
        '1000, 一千, 三个0, 3个0, thousand, three zeros',
        t`一个大单位里有多少个小单位？ | How many of the small unit make the large unit?`,
      ),
    ],
    weakReason: t`在后面添一个0就行。 | I just put a zero on the end.`,
  },
  generators: [convert, topUp, sensibleUnit(['g', 'kg', 't'], ({ focus }) => (focus === 'tonnes' ? HEAVY : EVERYDAY))],
};
