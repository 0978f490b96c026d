import {
  amount,
  ANIMALS,
  choice,
  count,
  FOODS,
  keyIdea,
  lit,
  newType,
  sentences,
  skill,
  story,
  t,
  trap,
} from '@/content/maths/kit';
import type { Drawn, Figure, Misconception } from '@/content/maths/kit';
import { stepsOf, wholeSum } from '@/content/maths/methods';
import { choosesWrongOperation } from '@/content/maths/misconceptions';
import type { ExplainBack } from '@/shared/item';
import { choosingStep, equation, finalStep, mistaken, practise, resultOf, written } from './sums';
import type { DrawSum, Method, Sum } from './sums';

export const pictureOf = ([a, operator, b]: Sum, { thing }: Drawn): Figure => ({
  kind: 'things',
  groups:
    operator === '+'
      ? [
          { thing, count: a },
          { thing, count: b },
        ]
      : [{ thing, count: a, crossed: b }],
});

const meaningOf = (sum: Sum, [a, operator, b] = sum) =>
  operator === '+'
    ? t`把${a}和${b}合起来，用加法：${equation(sum)}。 | Putting ${a} and ${b} together is adding: ${equation(sum)}.`
    : t`从${a}里去掉${b}，用减法：${equation(sum)}。 | Taking ${b} from ${a} is subtracting: ${equation(sum)}.`;

export const subtractsFromWhatIsLeft: Misconception = {
  id: 'subtracts-from-what-is-left',
  name: t`用剩下的减去掉的 | Subtracts from what is left`,
  errorType: 'concept',
  ask: t`还没划掉的时候，一共有几个？ | How many were there before any were crossed out?`,
  habit: t`看图写减法时，把剩下的数当成了被减数，没有从总数里减。
    | In writing a subtraction for a picture, the child starts from what is left instead of from the whole.`,
};

/** Sums that are out by one somewhere, yet within 10 and not true of the same picture. */
function miscounts([a, operator, b]: Sum): Sum[] {
  const near: Sum[] = [
    [a - 1, operator, b],
    [a, operator, b - 1],
    [a + 1, operator, b],
  ];
  return near.filter(
    (sum) =>
      Math.min(sum[0], sum[2], resultOf(sum)) > 0 &&
      Math.max(sum[0], resultOf(sum)) <= 10 &&
      (operator === '+' || sum[0] !== a || resultOf(sum) !== b),
  );
}

const sumForPicture = (draw: DrawSum) =>
  skill('sum-for-picture', (recipe) => {
    const [sum, food] = [draw(recipe), recipe.random.pick(FOODS)];
    const [a, operator, b] = sum;
    const adds = operator === '+';
    const [prompt, left] = [t`哪个算式说的是这幅图？ | Which number sentence matches the picture?`, a - b];
    return {
      prompt: sentences(
        adds
          ? t`两堆${food}合在一起。 | The piles of ${food} are put together.`
          : t`划掉的${food}被吃掉了。 | The crossed-out ${b === 1 ? `${food.one} has` : `${food.en} have`} been eaten.`,
        prompt,
      ),
      figure: pictureOf(sum, food),
      answer: choice(
        equation(sum),
        ...(adds
          ? []
          : [
              left > b && trap(subtractsFromWhatIsLeft, equation([left, '-', b])),
              a + b <= 10 && trap(choosesWrongOperation, equation([a, '+', b])),
            ]),
        ...miscounts(sum).map(equation),
      ),
      steps: [
        {
          ask: adds
            ? t`左边有几${food.measure}？ | How many are on the left?`
            : t`原来一共有几${food.measure}？ | How many were there at first?`,
          answer: a,
          writes: t`先有${count(a, food)} | First, ${count(a, food)}`,
          traps: [!adds && trap(subtractsFromWhatIsLeft, left)],
          nudge: adds
            ? t`点一个，数一个。 | Touch each as you count it.`
            : t`划掉的，原来也在里面。 | Those crossed out were there at first too.`,
          pointer: lit(t`把这一堆全都数一数。 | Count everything in this pile.`, 'group:0'),
        },
        {
          ask: prompt,
          nudge: t`是添上了，还是去掉了？ | Were some added, or taken away?`,
          pointer: lit(
            t`数数这几个，它们写在符号后面。 | Count these. Their number comes after the sign.`,
            adds ? 'group:1' : 'crossed',
          ),
        },
      ],
      explanation: meaningOf(sum),
    };
  });

/** Without a method, the result is counted on the picture itself. */
export const comingAndGoing = (draw: DrawSum, method?: Method) =>
  story('coming-and-going', (recipe) => {
    const [sum, animal] = [draw(recipe), recipe.random.pick(ANIMALS)];
    const [a, operator, b] = sum;
    const [adds, working] = [operator === '+', method?.(...sum)];
    const question = adds ? t`现在一共有几只？ | How many are there now?` : t`还剩几只？ | How many are left?`;
    const leave = animal.thing === 'bird' ? t`飞走了 | ${b} {flies/fly} away` : t`走了 | ${b} {goes/go} away`;
    const change = adds ? t`又来了 | ${b} more {comes/come}` : leave;
    const choosing = choosingStep(
      sum,
      t`${animal}变多了，还是变少了？ | Are there more ${animal} now, or fewer?`,
      lit(t`这些是新来的，还是走掉的？ | Have these just come, or gone?`, adds ? 'group:1' : 'crossed'),
    );
    return {
      prompt: sentences(
        t`草地上有${count(a, animal)}，${change}${b}只。
          | There {is/are} ${count(a, animal)} on the grass. Then ${change}.`,
        question,
      ),
      figure: pictureOf(sum, animal),
      answer: amount(resultOf(sum), animal),
      routes: working?.routes ?? [written(sum)],
      traps: [trap(choosesWrongOperation, resultOf(mistaken(sum)))],
      steps: [choosing, ...(working ? stepsOf(working) : [finalStep(sum, question)])],
      explanation: sentences(meaningOf(sum), working?.explanation),
    };
  });

export const factPractice = (draw: DrawSum) => [
  skill('fact', practise(draw, wholeSum)),
  sumForPicture(draw),
  comingAndGoing(draw),
];

export const partnerSum = (draw: DrawSum) =>
  newType('connectIdeas', 'one-picture-two-sums', (recipe) => {
    const sum = recipe.random.until(
      () => draw(recipe),
      ([a, operator, b]) => a !== (operator === '+' ? b : b * 2),
    );
    const [a, operator, b] = sum;
    const adds = operator === '+';
    const [left, right] = adds ? [a, b] : [b, a - b];
    const partner: Sum = adds ? [b, '+', a] : [a, '-', right];
    return {
      prompt: t`看图能写出${equation(sum)}。用同样的三个数，还能怎样写？
        | The picture shows ${equation(sum)}. What else can you write with the same numbers?`,
      figure: {
        kind: 'things',
        groups: [
          { thing: 'balloon', count: left, tint: 'blue' },
          { thing: 'balloon', count: right, tint: 'red' },
        ],
      },
      answer: choice(
        equation(partner),
        equation(adds ? [Math.max(a, b) - 1, '+', Math.min(a, b)] : [a - 1, '-', 1]),
        trap(
          subtractsFromWhatIsLeft,
          equation(mistaken([left, '+', right])),
          t`图里一共有几个气球？算式里有它吗？ | How many balloons are there in all? Is that in your number sentence?`,
        ),
      ),
      steps: [
        {
          ask: t`这次从右边看起。右边有几个？ | This time start from the right. How many are there?`,
          answer: right,
          writes: t`右边${right}个，左边${left}个 | Right ${right}, left ${left}`,
          nudge: t`气球有两种颜色。 | The balloons come in different colours.`,
          pointer: lit(t`只数这一堆。 | Count just this bunch.`, 'group:1'),
        },
        {
          ask: adds
            ? t`先写右边的，再加左边的，怎样写？ | Write the right first, then add the left. Which is it?`
            : t`从全部里去掉右边的，怎样写？ | Take the right-hand bunch from them all. Which is it?`,
          nudge: t`还是这幅图，用的还是原来那些数。 | It is the same picture, so it uses the same numbers.`,
          pointer: t`找一找，哪个算式里的数只是换了位置？ | In which have the numbers only changed places?`,
        },
      ],
      explanation: adds
        ? t`两部分换个顺序，总数不变：${equation(partner)}。 | The parts swap places and the total stays: ${equation(partner)}.`
        : t`去掉一部分，剩下的就是另一部分：${equation(partner)}。
          | Take away either part, and the other is left: ${equation(partner)}.`,
    };
  });

export const SMALL_FACT_EXPLAINING: ExplainBack = {
  ask: t`你是怎么算出来的？ | How did you work it out?`,
  keyIdeas: [
    keyIdea(
      t`合起来就加，去掉就减，可以数一数。 | I add to put together and subtract to take away, and I can count.`,
      '合起来, 去掉, 划掉, 数一数, 接着数, 往回数, 数的, 分成, 组成, together, take away, count, split, make',
      t`你是数出来的，还是想出来的？说说看。 | Did you count, or think of the parts? Tell me how.`,
    ),
  ],
  weakReason: t`我挑大的那个数写上。 | I write down the bigger number.`,
};
