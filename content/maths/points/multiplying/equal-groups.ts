import { drawToShow, poseProblem } from '@/content/maths/frames';
import { choice, FOODS, keyIdea, pairWhere, range, t, trap } from '@/content/maths/kit';
import type { Drawn, Figure, Misconception, Option, StepSketch } from '@/content/maths/kit';
import type { DrawFactors, Factors } from './product-stories';

export const addsTheFactors: Misconception = {
  id: 'adds-the-factors',
  name: t`把“几个几”当成“几加几” | Adds the size of a group to the number of groups`,
  errorType: 'concept',
  ask: t`一个数是每份有几个，另一个是有几份。能直接加吗？
    | One number is the size of a group, and the other counts groups. Can they be added?`,
  habit: t`把每份的个数和份数直接相加，没有把每一份都算进去。
    | The size of a group is added to the number of groups, instead of counting every group.`,
};

export const repeated = (each: number, groups: number) =>
  range(groups)
    .map(() => each)
    .join(' + ');

export const plates = ([each, groups]: Factors, { thing }: Drawn, leftOver?: number): Figure => ({
  kind: 'groups',
  groups,
  each,
  thing,
  leftOver,
});

export const lots = ([each, groups]: Factors) => t`${groups}个${each} | ${groups} lot(s) of ${each}`;

/** Which reading of a story is right: so many lots, or the two numbers side by side? */
export const lotsStep = ([each, groups]: Factors): StepSketch => ({
  ask: t`这是在求什么？ | What are we finding?`,
  answer: choice(
    lots([each, groups]),
    trap(addsTheFactors, t`${each}和${groups}合起来 | ${each} and ${groups} together`),
    lots([each, groups + 1]),
  ),
  nudge: t`每一份同样多吗？ | Is every group the same size?`,
  pointer: t`先找每份是几，再数有几份。 | Find the size of a group, then count the groups.`,
});

export const pickPlates = drawToShow('pick-picture', ({ random }) => {
  const [each, groups] = pairWhere(random, [2, 5], [2, 3], (a, b) => a !== b);
  const food = random.pick(FOODS);
  const option = (factors: Factors) => ({
    label: t`${factors[1]}盘，每盘${factors[0]}${food.measure} | ${factors[1]} plates of ${factors[0]}`,
    figure: plates(factors, food),
  });
  const sideBySide: Option = {
    label: t`${each}${food.measure}和${groups}${food.measure} | ${each} and ${groups}`,
    figure: { kind: 'things', groups: [each, groups].map((size) => ({ thing: food.thing, count: size })) },
  };
  return {
    subject: lots([each, groups]),
    right: option([each, groups]),
    wrong: [trap(addsTheFactors, sideBySide), option([each + 1, groups]), option([each, groups + 1])],
    steps: [
      {
        ask: t`每盘画${each}${food.measure}，要画几盘？ | With ${each} on each plate, how many plates do you draw?`,
        answer: groups,
        writes: repeated(each, groups),
        nudge: t`一个数说每份有几个，另一个数说什么？ | If a number gives the size of each group, what does the other give?`,
        pointer: t`再读一遍题，${each}要出现几次？ | Read it again. How many times should the ${each} appear?`,
      },
    ],
    pointer: t`先数盘子，再数每盘有几${food.measure}。 | Count the plates, then count what is on each.`,
    explanation: t`每盘${each}${food.measure}，画${groups}盘，就是${repeated(each, groups)}。
        | Draw ${groups} plates with ${each} on each. That shows ${repeated(each, groups)}.`,
  };
});

export const whichStory = (draw: DrawFactors) =>
  poseProblem('which-story', (recipe) => {
    const [each, groups] = recipe.random.until(
      () => draw(recipe),
      ([a, b]) => a !== b && b > 1,
    );
    const food = recipe.random.pick(FOODS);
    const [sum, { measure }] = [`${each} × ${groups}`, food];
    return {
      scene: t`桌上摆着${food}。 | There are ${food} on the table.`,
      subject: sum,
      right: t`有${groups}盘，每盘${each}${measure}，一共几${measure}？ | ${groups} plates have ${each} each. How many in all?`,
      wrong: [
        trap(
          addsTheFactors,
          t`一盘${each}${measure}，另一盘${groups}${measure}，一共几${measure}？
            | A plate has ${each} and another has ${groups}. How many in all?`,
        ),
        t`有${Math.max(each, groups)}${measure}，吃了${Math.min(each, groups)}${measure}，还剩几${measure}？
          | There are ${Math.max(each, groups)}, and ${Math.min(each, groups)} are eaten. How many are left?`,
      ],
      steps: [
        {
          ask: t`${sum}可以写成哪个加法算式？ | Which addition means the same as ${sum}?`,
          answer: choice(
            repeated(each, groups),
            trap(addsTheFactors, `${each} + ${groups}`),
            repeated(each, groups + 1),
          ),
          nudge: t`乘法说的是几个相同的数相加。 | Multiplying adds the same number again and again.`,
          pointer: t`加数要都一样，再数数有几个。 | The numbers added must all match. Then count them.`,
        },
      ],
      pointer: t`哪个故事里，有同样多的好几份？ | Which story has several groups of the same size?`,
      explanation: t`${groups}盘，每盘${each}${measure}，就是${groups}个${each}，可以用${sum}来算。
        | ${groups} plates of ${each} are ${groups} lots of ${each}, and that is ${sum}.`,
    };
  });

export const equalGroupsIdea = keyIdea(
  t`每份同样多，求的是几个几。 | Each group is the same size, so I find so many lots of it.`,
  '同样多, 一样多, 相同, 几个几, 每份, 每盘, 每行, 每个, same, equal, lots of, groups of, rows of, each',
  t`每一份的个数有什么特点？ | What do you notice about the size of the groups?`,
);
