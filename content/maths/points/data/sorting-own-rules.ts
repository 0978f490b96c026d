import { findError } from '@/content/maths/frames';
import {
  allFor,
  capital,
  CHILDREN,
  faq,
  listOf,
  lit,
  newType,
  nth,
  oneOf,
  range,
  sentences,
  skill,
  story,
  t,
  trap,
  twoOf,
} from '@/content/maths/kit';
import type { Bilingual, MathsPoint, Writer } from '@/content/maths/kit';
import { stopsAfterOneStep } from '@/content/maths/misconceptions';
import {
  dealCards,
  FEATURES,
  having,
  laidOut,
  lightsOn,
  ruleName,
  sortAndCount,
  SORTING,
  switchesSortingRule,
  valueName,
} from './shape-cards';
import type { Card } from './shape-cards';

const guessTheRule = skill('guess-the-rule', ({ random, level }) => {
  const [feature, half] = [random.int(0, 2), level(3, 4, 5)];
  const isMixed = (group: Card[], other: number) =>
    other === feature || new Set(group.map((card) => card[other])).size > 1;
  const dealt = random.until(
    () => dealCards(random, half * 2),
    (cards) =>
      having(cards, feature, 0).length === half &&
      FEATURES.every((_, other) => isMixed(having(cards, feature, 0), other)),
  );
  const [top, rules] = [having(dealt, feature, 0), FEATURES.map(({ rule }) => capital(rule))];
  const cards = [...top, ...having(dealt, feature, 1)];
  const allAre = (other: number) => t`都是${valueName(other, 0)}的 | All are ${valueName(other, 0)}`;
  const ask = t`这是按什么分的？ | What were they sorted by?`;
  return {
    prompt: sentences(t`纸片分成了上下两行。 | The shapes are sorted into a top row and a bottom row.`, ask),
    figure: laidOut(cards, half),
    answer: oneOf(rules, nth(rules, feature)),
    traps: rules.map((rule) =>
      trap(switchesSortingRule, rule, t`照这样看，上面一行全都一样吗？ | Is the whole top row alike in that way?`),
    ),
    steps: [
      {
        ask: t`上面一行，有什么相同？ | What is the same all along the top row?`,
        lights: lightsOn(cards, top),
        answer: oneOf(range(3).map(allAre), allAre(feature)),
        nudge: t`要每一个都符合才行。 | It must be true of every piece.`,
        pointer: t`找到一个不符合的，就换一种说法。 | If any piece does not fit, try another idea.`,
      },
      {
        ask,
        nudge: t`下面一行又有什么相同？ | What is the same along the bottom row?`,
        pointer: t`比一比，两行到底哪里不同？ | Compare the rows. What sets them apart?`,
      },
    ],
    explanation: t`上面都是${valueName(feature, 0)}的，下面都是${valueName(feature, 1)}的，是按${ruleName(feature)}分的。
      | The top row is all ${valueName(feature, 0)} and the bottom all ${valueName(feature, 1)}, so the rule is ${ruleName(feature)}.`,
  };
});

const sortAgain = story('sort-again', (recipe) => {
  const [child, [before, after]] = [recipe.random.pick(CHILDREN), twoOf(recipe.random, range(3))];
  const { ask, working } = sortAndCount(recipe, dealCards(recipe.random, recipe.level(6, 8, 10)), after);
  return {
    ...working,
    prompt: sentences(
      t`${child}按${ruleName(before)}分过这些扣子，现在换个分法。
        | ${child} has sorted these buttons by ${ruleName(before)}, and now tries a new way.`,
      ask,
    ),
  };
});

const totalStays = newType('guessAndTest', 'does-the-total-change', ({ random, level }) => {
  const [cards, [before, after]] = [dealCards(random, random.int(6, level(7, 9, 10))), twoOf(random, range(3))];
  const sizes = (feature: number) => [0, 1].map((value) => having(cards, feature, value).length);
  const [sum, ask] = [sizes(after).join(' + '), t`两堆合起来是几个？ | How many are in both piles together?`];
  return {
    prompt: sentences(
      t`按${ruleName(before)}分，两堆是${sizes(before).join('个和')}个。现在改按${ruleName(after)}分，先猜一猜。
        | Sorted by ${ruleName(before)}, the piles hold ${listOf(sizes(before))}. Now they are sorted by ${ruleName(after)}. Guess first.`,
      ask,
    ),
    figure: laidOut(cards),
    answer: cards.length,
    routes: [sum, sizes(before).join(' + ')],
    steps: [
      ...sizes(after).map((size, value) => ({
        ask: t`${valueName(after, value)}的有几个？ | How many are ${valueName(after, value)}?`,
        answer: size,
        writes: t`${valueName(after, value)}的：${size}个 | ${capital(valueName(after, value))}: ${size}`,
        nudge: t`这次只看${ruleName(after)}。 | This time look only at ${ruleName(after)}.`,
        pointer: lit(t`数一数亮起来的。 | Count those that are lit.`, ...lightsOn(cards, having(cards, after, value))),
      })),
      {
        ask,
        sum,
        nudge: t`有新添的，或者拿走的吗？ | Were any added, or taken away?`,
        pointer: t`把刚数出的两个数合起来。 | Put your counts together.`,
      },
    ],
    explanation: t`${sum} = ${cards.length}。分法变了，总数不变。
      | ${sum} = ${cards.length}. The sorting changes, but the total does not.`,
  };
});

const inLayers =
  (things: Bilingual): Writer =>
  ({ random, level }) => {
    const [[first, second], outer, inner] = [twoOf(random, range(3)), random.int(0, 1), random.int(0, 1)];
    const cards = random.until(
      () => dealCards(random, level(8, 10, 12)),
      (dealt) => [0, 1].every((value) => having(having(dealt, first, outer), second, value).length > 0),
    );
    const pile = having(cards, first, outer);
    const [chosen, outerName, innerName] = [
      having(pile, second, inner),
      valueName(first, outer),
      valueName(second, inner),
    ];
    return {
      prompt: t`把${things}先按${ruleName(first)}分，再按${ruleName(second)}分。${outerName}的里面，${innerName}的有几个？
        | Sort ${things} by ${ruleName(first)}, then by ${ruleName(second)}. Of those that are ${outerName}, how many are ${innerName}?`,
      figure: laidOut(cards, 6),
      answer: chosen.length,
      traps: [
        trap(stopsAfterOneStep, pile.length),
        trap(
          switchesSortingRule,
          having(cards, second, inner).length,
          t`你数的这些，都是${outerName}的吗？ | Are all those you counted ${outerName}?`,
        ),
      ],
      steps: [
        {
          ask: t`先挑出${outerName}的，有几个？ | First pick out those that are ${outerName}. How many?`,
          answer: pile.length,
          writes: t`第一次分：${pile.length}个 | First sort: ${pile.length}`,
          nudge: t`第一次只看${ruleName(first)}。 | The first time, look only at ${ruleName(first)}.`,
          pointer: lit(t`数一数亮起来的。 | Count those that are lit.`, ...lightsOn(cards, pile)),
        },
        {
          ask: t`在这一堆里，${innerName}的有几个？ | In this pile, how many are ${innerName}?`,
          figure: laidOut(pile),
          writes: t`第二次分：${chosen.length}个 | Second sort: ${chosen.length}`,
          nudge: t`现在换成看${ruleName(second)}。 | Now look at ${ruleName(second)} instead.`,
          pointer: lit(t`只数这一堆里亮起来的。 | Count the lit pieces in this pile.`, ...lightsOn(pile, chosen)),
        },
      ],
      explanation: t`${outerName}的有${pile.length}个。把它们再分一次，${innerName}的有${chosen.length}个。
        | ${pile.length} are ${outerName}. Sorting just those again, ${chosen.length} {is/are} ${innerName}.`,
    };
  };

const shapesInLayers = inLayers(t`纸片 | the cards`);

export const sortingOwnRules: MathsPoint = {
  id: 'sorting-own-rules',
  name: t`自选标准分类、逐层分类 | Sorting in your own way`,
  grade: 2,
  theme: 'sortingData',
  competencies: ['dataAwareness', 'reasoning'],
  prerequisites: ['sorting-by-rule'],
  focuses: ['two-ways', 'layers'],
  keyTerms: ['分类标准', '还可以怎样分', '按什么分', '分类', 'sorted by'],
  bigIdea: t`同样的东西可以有不同的分法，分好的一堆还能再分，总数始终不变。
    | The same things can be sorted in different ways, and each pile can be sorted again. The total never changes.`,
  commonQuestions: [
    faq(
      t`哪种分法才是对的？ | Which way of sorting is right?`,
      '哪种, 才对, which way',
      t`只要从头到尾用同一个标准，不重复、不遗漏，就是对的。
        | Any way is right if you keep to the same rule, and everything lands in exactly a single pile.`,
    ),
    faq(
      t`先按哪个标准分，要紧吗？ | Does the order of the rules matter?`,
      '先按, 顺序, order',
      t`中间分出的堆不同，最后得到的小堆是一样的。 | The piles along the way differ, but the final small piles are the same.`,
    ),
  ],
  explainBack: SORTING,
  generators: [
    ...allFor(['two-ways'], guessTheRule, sortAgain),
    totalStays,
    ...allFor(
      ['layers'],
      skill('sort-twice', shapesInLayers),
      story('button-box', inLayers(t`奶奶的扣子 | Grandma's buttons`)),
      findError('check-a-friend', shapesInLayers),
    ),
  ],
};
