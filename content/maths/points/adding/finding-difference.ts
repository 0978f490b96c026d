import {
  amount,
  ANIMALS,
  choice,
  count,
  digitAt,
  drawn,
  faq,
  FOODS,
  intWhere,
  keyIdea,
  lit,
  newType,
  noun,
  nth,
  pairWhere,
  sentences,
  skill,
  story,
  t,
  trap,
  twoOf,
} from '@/content/maths/kit';
import type { Drawn, MathsPoint, Misconception, Noun, Recipe, Sketch, Working } from '@/content/maths/kit';
import { moreAndFewer } from '@/content/maths/methods';
import { followsKeyWord } from '@/content/maths/misconceptions';
import { choosingStep, equation, finalStep, resultOf, workingStep, written, type Sum } from './sums';

function amounts({ random, focus, level }: Recipe): [larger: number, smaller: number] {
  if (focus !== 'within-100')
    return pairWhere(random, [level(7, 11, 12), level(11, 14, 15)], [4, 9], (a, b) => a > b + 1 && a !== b * 2);
  const larger = intWhere(random, 23, level(49, 69, 89), (number) => number % 10 > 0);
  return [larger, larger < 40 && random.chance() ? random.int(6, 9) : random.int(1, digitAt(larger, 1) - 1) * 10];
}

const givesAnAmountNotTheGap: Misconception = {
  id: 'gives-an-amount-not-the-gap',
  name: t`把数量当成相差数 | Gives an amount instead of the gap`,
  errorType: 'concept',
  ask: t`这是它一共的个数。配完对，多出来的是哪些？ | That is how many it has in all. After pairing up, which are left over?`,
  habit: t`问“多几”“少几”时，直接回答了其中一个数量。 | Asked how many more or fewer, the child simply gives one of the amounts.`,
};

function gapBetween([larger, smaller]: [number, number], many: Drawn, few: Drawn, counted: Noun): Working {
  const sum: Sum = [larger, '-', smaller];
  const model = moreAndFewer([many, larger], [few, smaller], 'difference');
  const isDrawn = larger <= 15;
  return {
    figure: isDrawn
      ? {
          kind: 'things',
          stacked: true,
          groups: [
            { thing: many.thing, count: larger },
            { thing: few.thing, count: smaller },
          ],
        }
      : model.figure,
    answer: amount(larger - smaller, counted),
    routes: [written(sum)],
    traps: [
      trap(followsKeyWord, larger + smaller),
      trap(givesAnAmountNotTheGap, larger),
      trap(givesAnAmountNotTheGap, smaller),
    ],
    steps: [
      {
        ask: t`一个对一个，能配成几对？ | Match them up. How many pairs can you make?`,
        answer: smaller,
        writes: t`同样多的部分：${smaller} | The matching part: ${smaller}`,
        nudge: t`哪一种会先用完？ | Which kind will run out first?`,
        pointer: lit(t`这里的每一个都能配上对。 | Everything here gets a partner.`, isDrawn ? 'group:1' : 'bar:1'),
      },
      choosingStep(
        sum,
        t`要找的是没配上对的那些。 | We want those without a partner.`,
        t`${larger}里面，配好对的那些该怎么办？ | What should we do with the paired part of the ${larger}?`,
        followsKeyWord,
      ),
      finalStep(sum),
    ],
    explanation: sentences(model.because, t`${equation(sum)}。 | ${equation(sum)}.`),
  };
}

function howManyMore(recipe: Recipe): Sketch {
  const [many, few] = twoOf(recipe.random, ANIMALS);
  const prompt = recipe.random.chance()
    ? t`看图，${many}比${few}多几只？ | Look. How many more ${many} than ${few} are there?`
    : t`看图，${few}比${many}少几只？ | Look. How many fewer ${few} than ${many} are there?`;
  return { ...gapBetween(amounts(recipe), many, few, noun('只', '', 'animal')), prompt };
}

const oneEach = story('one-each', (recipe) => {
  const [[children, had], food] = [amounts(recipe), recipe.random.pick(FOODS)];
  return {
    ...gapBetween([children, had], drawn('child'), food, food),
    prompt: t`${children}个小朋友，每人要分1${food.measure}${food}。现在有${had}${food.measure}，还差几${food.measure}？
      | ${children} children each need 1 ${food.one}. We have ${had}. How many more do we need?`,
  };
});

const makeEqual = newType('openEnded', 'make-them-equal', (recipe) => {
  const [[many, few], pair] = [twoOf(recipe.random, ANIMALS), amounts(recipe)];
  const { figure, steps } = gapBetween(pair, many, few, many);
  const sum: Sum = [pair[0], '-', pair[1]];
  const come = (size: number, animal: Noun) => t`再来${count(size, animal)} | ${size} more ${animal} come`;
  const go = (animal: Noun) => t`走掉${count(resultOf(sum), animal)} | ${count(resultOf(sum), animal)} leave`;
  const ask = t`怎样能让${many}和${few}同样多？ | What would make the ${many} and ${few} equal in number?`;
  return {
    prompt: ask,
    figure,
    answer: choice(
      recipe.random.pick([come(resultOf(sum), few), go(many)]),
      trap(followsKeyWord, come(resultOf(sum), many)),
      trap(givesAnAmountNotTheGap, come(pair[0], few)),
    ),
    steps: [
      nth(steps, 0),
      workingStep(sum, t`它们相差几只？ | What is the difference between them?`),
      {
        ask,
        nudge: t`该给少的添，还是给多的添？ | Should the smaller group grow, or the larger?`,
        pointer: t`照每种办法做一做，再比一比。 | Try each idea, then compare again.`,
      },
    ],
    explanation: t`${equation(sum)}。少的添上${resultOf(sum)}，或者多的去掉${resultOf(sum)}，就同样多了。
      | ${equation(sum)}. Add that many to the smaller group, or take them from the larger.`,
  };
});

export const findingDifference: MathsPoint = {
  id: 'finding-difference',
  name: t`求相差数 | Finding the difference`,
  grade: 1,
  theme: 'quantityRelationships',
  competencies: ['modelAwareness', 'geometricIntuition'],
  prerequisites: ['comparing-numbers', 'subtracting-across-ten'],
  focuses: ['enough', 'within-20', 'within-100'],
  keyTerms: ['多几', '少几', '多多少', '少多少', '相差', '还差', 'how many more', 'how many fewer'],
  bigIdea: t`从多的里去掉同样多的部分，剩下的就是相差的。
    | Take the matching part from the larger amount, and the difference is left.`,
  commonQuestions: [
    faq(
      t`问“多几”，为什么用减法？ | Why subtract when it asks “how many more”?`,
      '用减法, 不用加, why subtract, why not add',
      t`不是要合起来，是要找多出来的那一部分。 | We are not putting them together. We want just the part that is extra.`,
    ),
    faq(
      t`“多几”和“少几”一样吗？ | Are “how many more” and “how many fewer” the same?`,
      '一样, the same',
      t`得数一样，说的都是两个数相差多少。 | They have the same answer. Both ask for the gap between the amounts.`,
    ),
  ],
  explainBack: {
    ask: t`你减掉的是哪一部分？ | Which part did you take away?`,
    keyIdeas: [
      keyIdea(
        t`去掉同样多的部分，剩下的就是相差的。 | I take away the matching part, and the difference is left.`,
        '同样多, 一样多, 配, 相差, 多出, match, pair, same, difference, extra',
        t`一个对一个以后，还剩下什么？ | After matching them up, what remains?`,
      ),
    ],
    weakReason: t`看到“多”就用加法。 | When I see “more”, I add.`,
  },
  misconceptions: [givesAnAmountNotTheGap],
  generators: [skill('how-many-more', howManyMore), oneEach, makeEqual],
};
