import {
  calc,
  CHILDREN,
  choice,
  faq,
  FOODS,
  lit,
  newType,
  nth,
  oneOf,
  skill,
  story,
  t,
  trap,
} from '@/content/maths/kit';
import type { MathsPoint, Recipe, Sketch } from '@/content/maths/kit';
import { giving, SAID, solvedBy } from '@/content/maths/methods';
import type { Operator } from '@/shared/arithmetic';
import { BALANCE_BACK, BOTH_SIDES, changesOneSide, changeTo, LEFT_SIDE, solveByBalance } from './balancing';

const isAdding = ({ focus }: Recipe) => focus === 'add-subtract';

function follow(recipe: Recipe): Sketch {
  const { random, level } = recipe;
  const operator = random.pick<Operator>(isAdding(recipe) ? ['+', '-'] : ['×', '÷']);
  const by = isAdding(recipe) ? random.int(5, 18) : random.int(2, 5);
  const weight = isAdding(recipe) ? random.int(25, level(40, 70, 95)) : by * random.int(6, level(9, 15, 24));
  const sum = `${weight} ${operator} ${by}`;
  const grows = operator === '+' || operator === '×';
  const steady = t`仍然平衡 | It still balances`;
  const tilts = [t`左边下沉 | The left goes down`, steady, t`右边下沉 | The right goes down`];
  return {
    prompt: t`天平平衡，a + b = ${weight}。那么(a + b) ${operator} ${by}等于多少？
      | The pans balance, so a + b = ${weight}. What is (a + b) ${operator} ${by}?`,
    figure: { kind: 'balance', left: ['a', 'b'], right: [`${weight}`] },
    ...solvedBy([sum]),
    traps: [trap(changesOneSide, weight)],
    steps: [
      {
        ask: t`如果只把左边的质量${SAID[operator]}${by}，天平会怎样？
          | Suppose we just ${changeTo(LEFT_SIDE, operator, by)}. What does the balance do?`,
        answer: oneOf(tilts, nth(tilts, grows ? 0 : 2)),
        traps: [trap(changesOneSide, steady)],
        nudge: t`左边会变重，还是变轻？ | Does that side get heavier or lighter?`,
        pointer: lit(
          t`这一边没变。天平总是哪边重，哪边低。 | This pan is unchanged. The heavier pan always sinks.`,
          'right',
        ),
      },
      {
        ask: t`要重新平衡，右边应变成多少？ | What must the right become, to balance again?`,
        sum,
        nudge: t`不知道a和b各是多少，也不要紧。 | You do not need to know a and b separately.`,
        pointer: lit(t`左边怎样变，${weight}就怎样变。 | Do to ${weight} whatever was done on the left.`, 'right'),
      },
    ],
    explanation: t`等式两边同时${SAID[operator]}${by}，仍然相等：${sum} = ${calc(sum)}。
      | If we ${changeTo(BOTH_SIDES, operator, by)}, they stay equal: ${sum} = ${calc(sum)}.`,
  };
}

const weighFruit = story('weigh-fruit', (recipe) => {
  const { random } = recipe;
  const [mass, fruit, child] = [random.int(24, 48) * 5, random.pick(FOODS.slice(0, 4)), random.pick(CHILDREN)];
  const [times, weight] = isAdding(recipe) ? [1, random.pick([20, 50, 100])] : [random.int(2, 4), 0];
  return {
    ...solveByBalance({ x: mass, times, after: weight > 0 ? ['+', weight] : undefined }, 'g'),
    figure: {
      kind: 'balance',
      left: [{ thing: fruit.thing, count: times }, ...(weight > 0 ? [`${weight} g`] : [])],
      right: [`${mass * times + weight} g`],
    },
    prompt: t`${child}用天平称${fruit}，正好平衡。每个${fruit}重x克，x是多少？
      | ${child} weighs fruit, and the pans balance. Each ${fruit.one} weighs x grams. What is x?`,
  };
});

const keepsBalance = newType('guessAndTest', 'keeps-balance', (recipe) => {
  const { random } = recipe;
  const [light, by] = [random.int(2, 4), random.int(2, 3)];
  const [unit, adds] = [random.int(2, 5) * 10, isAdding(recipe)];
  const sum = `${unit * light} + ${unit * light} × ${by}`;
  return {
    prompt: t`1个方块和${light}个小球一样重。怎样做，天平仍然平衡？先猜，再举例验证。
      | 1 cube weighs the same as ${light} balls. Which change keeps the balance? Guess, then test it.`,
    figure: { kind: 'balance', left: [{ thing: 'cube', count: 1 }], right: [{ thing: 'ball', count: light }] },
    answer: choice(
      adds
        ? t`两边各添${by}个小球 | Add ${by} balls to each pan`
        : t`两边的东西都变成${by}倍 | Put ${by} times as much in each pan`,
      t`左添${by}个方块，右添${by}个小球 | Add ${by} cubes left and ${by} balls right`,
      trap(changesOneSide, t`只在右边添${by}个小球 | Add ${by} balls on the right only`),
    ),
    steps: [
      {
        ask: t`假设小球重${unit}克，方块就重${unit * light}克。左边添${by}个方块后，共重多少克？
          | Say a ball is ${unit} g, so a cube is ${unit * light} g. How many grams is the left pan with ${by} more cubes?`,
        ...giving(sum, 'g'),
        nudge: t`这时左边一共有几个方块？ | How many cubes would the left pan hold?`,
        pointer: lit(t`原来的这一个也要算上。 | The cube that is already there counts too.`, 'left'),
      },
      {
        ask: t`哪种做法能让两边还一样重？ | Which change leaves the pans equal?`,
        nudge: t`添的个数相同，添的质量就一定相同吗？ | Does adding the same number of things always add the same mass?`,
        pointer: t`照每种做法，算算两边各变成多少克。 | For each change, work out the grams in both pans.`,
      },
    ],
    explanation: t`方块比小球重，各添${by}个并不公平。两边${adds ? '添上同样重的东西' : '的质量乘同一个数'}，才仍然平衡。
      | A cube outweighs a ball, so ${by} of each is not fair. The pans stay level when ${adds ? 'the same mass is added to both' : 'both masses are multiplied by the same number'}.`,
  };
});

export const equalityProperties: MathsPoint = {
  id: 'equality-properties',
  name: t`等式的基本性质 | Keeping both sides equal`,
  grade: 5,
  theme: 'quantityRelationships',
  competencies: ['reasoning', 'symbolAwareness'],
  prerequisites: ['equal-substitution', 'letters-for-quantities'],
  focuses: ['add-subtract', 'multiply-divide'],
  keyTerms: ['等式的性质', '等式两边', '天平', 'both sides'],
  bigIdea: t`等式像平衡的天平：两边同时加、减、乘同一个数，或除以同一个不是0的数，仍然相等。
    | Equal sides are like a balance. Add, subtract, multiply or divide both by the same number, never dividing by 0, and they stay equal.`,
  commonQuestions: [
    faq(
      t`为什么两边都要变？ | Why must both sides change?`,
      '两边, both',
      t`两边原来一样多。只变一边，就一边多一边少，不再相等了。
        | They began the same. Change only one, and it becomes more or less than the other.`,
    ),
    faq(
      t`两边能同时除以0吗？ | Can both sides be divided by 0?`,
      '除以0, 零, by 0, zero',
      t`不能。0不能作除数。 | No. Nothing can be divided by 0.`,
    ),
  ],
  explainBack: BALANCE_BACK,
  misconceptions: [changesOneSide],
  generators: [skill('follow', follow), weighFruit, keepsBalance],
};
