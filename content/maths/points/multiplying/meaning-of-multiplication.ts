import {
  amount,
  ANIMALS,
  BELONGINGS,
  choice,
  count,
  drawn,
  faq,
  FOODS,
  howMany,
  lit,
  noun,
  onlyFor,
  pairWhere,
  PERSON,
  sentences,
  skill,
  story,
  t,
  trap,
} from '@/content/maths/kit';
import type { Drawn, MathsPoint, Noun, Recipe, StepSketch, Working } from '@/content/maths/kit';
import { equalsMeansAnswer } from '@/content/maths/misconceptions';
import { addsTheFactors, equalGroupsIdea, lotsStep, pickPlates, plates, repeated, whichStory } from './equal-groups';
import type { Factors } from './product-stories';

const factors = ({ random, level }: Recipe): Factors =>
  pairWhere(random, [2, level(4, 5, 6)], [level(2, 3, 3), level(4, 5, 5)], (each, groups) => each !== groups);

function addingUp([each, groups]: Factors, writesProduct: boolean): StepSketch {
  return {
    ask: t`加一加，一共是多少？ | Add them up. How many in all?`,
    writes: `${writesProduct ? `${each} × ${groups}` : repeated(each, groups)} = ${each * groups}`,
    nudge: t`${each}个${each}个地数。 | Count in ${each}s.`,
    pointer: t`算一算${repeated(each, groups)}。 | Work out ${repeated(each, groups)}.`,
    simpler: groups > 2 && { ask: t`${each} + ${each}是几？ | What is ${each} + ${each}?`, answer: each * 2 },
  };
}

function byAdding(drawnFactors: Factors, { focus }: Recipe, first: StepSketch, counted?: Noun): Working {
  const [each, groups] = drawnFactors;
  const [all, knowsSign] = [each * groups, focus !== 'equal-groups'];
  const writing: StepSketch = {
    ask: t`用乘法怎样写？ | How is that written as a multiplication?`,
    answer: choice(
      `${each} × ${groups}`,
      `${each} × ${each}`,
      trap(addsTheFactors, `${each} + ${groups}`),
      `${groups} × ${groups}`,
    ),
    nudge: t`相同的加数是几？有几个？ | Which number repeats, and how many times?`,
    pointer: t`这两个数叫乘数，写在乘号两边。 | Those numbers are the factors. They go on either side of the times sign.`,
  };
  return {
    answer: amount(all, counted),
    routes: [repeated(each, groups), `${each} × ${groups}`],
    traps: [trap(addsTheFactors, each + groups)],
    steps: [first, ...(knowsSign ? [writing] : []), addingUp(drawnFactors, knowsSign)],
    explanation: sentences(
      t`这是${groups}个${each}，${repeated(each, groups)} = ${all}。
        | That is ${groups} lots of ${each}: ${repeated(each, groups)} = ${all}.`,
      knowsSign &&
        t`写成乘法是${each} × ${groups} = ${all}，${each}和${groups}是乘数，${all}是积。
          | In short, ${each} × ${groups} = ${all}. The factors are ${each} and ${groups}, and the product is ${all}.`,
    ),
  };
}

const onPlates = skill('on-plates', (recipe) => {
  const [shown, food] = [factors(recipe), recipe.random.pick(FOODS)];
  return {
    ...byAdding(shown, recipe, lotsStep(shown), food),
    prompt: t`看图，一共有${howMany(food)}？ | Look. ${howMany(food)} are there in all?`,
    figure: plates(shown, food),
  };
});

const shorter = skill('write-it-shorter', (recipe) => {
  const [each, groups] = factors(recipe);
  const line = `${repeated(each, groups)} = ${each} × □`;
  return {
    prompt: t`把加法改写成乘法：${line} | Write the addition as a multiplication: ${line}`,
    figure: plates([each, groups], recipe.random.pick(FOODS)),
    answer: groups,
    traps: [
      trap(
        equalsMeansAnswer,
        each * groups,
        t`方框里要填的是得数，还是加数的个数？ | Does the box want the total, or how many numbers are added?`,
      ),
    ],
    steps: [
      {
        ask: t`这个加法，为什么能写成乘法？ | Why can this addition be written as a multiplication?`,
        answer: choice(
          t`加数都相同 | The numbers added are equal`,
          t`加数都很小 | The numbers added are small`,
          t`加法都能这样写 | Every addition can`,
        ),
        nudge: t`1 + 2 + 4也能这样写吗？ | Could you do it with 1 + 2 + 4?`,
        pointer: lit(t`比一比每个盘子。 | Compare the plates.`, 'group:0', 'group:1'),
      },
      {
        ask: t`一个乘数是${each}，另一个乘数是几？ | ${each} is a factor. What is the other factor?`,
        writes: line.replace('□', `${groups}`),
        nudge: t`另一个乘数表示有几个${each}。 | The other factor tells how many ${each}s there are.`,
        pointer: t`一盘是一个${each}，数数有几盘。 | Each plate is a ${each}. Count the plates.`,
      },
    ],
    explanation: t`${groups}个${each}相加，可以写成${each} × ${groups}，读作${each}乘${groups}。
      | ${groups} lots of ${each} added together can be written ${each} × ${groups}.`,
  };
});

function inRows(recipe: Recipe, thing: Drawn): Working {
  const [each, rows] = factors(recipe);
  const turning: StepSketch = {
    ask: t`横着看，一行是一份。竖着看，是几个${rows}？
      | Across, each row is a group. Going down, how many lots of ${rows} is it?`,
    lights: ['column:0'],
    answer: each,
    writes: t`${rows}个${each}，也是${each}个${rows} | ${rows} lots of ${each}, or ${each} lots of ${rows}`,
    nudge: t`竖着的一列就是一份。 | Each column is a group.`,
    pointer: t`像亮起来的这样，有几列？ | How many columns are there like the lit column?`,
  };
  return {
    ...byAdding([each, rows], recipe, turning, thing),
    figure: { kind: 'array', rows, columns: each, thing: thing.thing },
  };
}

const dots = skill('rows-and-columns', (recipe) => {
  const thing = recipe.random.pick(BELONGINGS);
  return {
    ...inRows(recipe, thing),
    prompt: t`横着看，再竖着看。一共有${howMany(thing)}？ | Look across, then down. ${howMany(thing)} are there?`,
  };
});

const exercises = story('morning-exercises', (recipe) => {
  const animal = recipe.random.pick(ANIMALS);
  return {
    ...inRows(recipe, animal),
    prompt: t`${animal}排好队做早操。一共有多少只？ | The ${animal} line up for morning exercises. How many are there?`,
  };
});

const RIDES = [noun('架', '小飞机', 'little plane'), noun('条', '小船', 'boat'), noun('节', '车厢', 'carriage')];

const funfair = story('funfair', (recipe) => {
  const [[each, groups], ride] = [factors(recipe), recipe.random.pick(RIDES)];
  return {
    ...byAdding([each, groups], recipe, lotsStep([each, groups]), PERSON),
    prompt: t`游乐园里有${count(groups, ride)}，每${ride.measure}坐${each}人。一共坐了多少人？
      | A funfair ride has ${count(groups, ride)}, with ${each} people in each. How many people is that?`,
    figure: plates([each, groups], drawn('child')),
  };
});

export const meaningOfMultiplication: MathsPoint = {
  id: 'meaning-of-multiplication',
  name: t`乘法的初步认识 | What multiplying means`,
  grade: 2,
  theme: 'numbersAndOperations',
  competencies: ['numberSense', 'symbolAwareness'],
  prerequisites: ['mental-addition'],
  focuses: ['equal-groups', 'writing', 'arrays', 'stories'],
  keyTerms: ['相同加数', '改写成乘法', '乘法算式', '几个几', '相加', 'repeated addition'],
  bigIdea: t`每份同样多，就是几个几。几个相同的数相加，有更简便的写法。
    | Groups of the same size are so many lots of that size. Adding the same number again and again has a shorter way to be written.`,
  commonQuestions: [
    faq(
      t`每份不一样多，也能说几个几吗？ | What if the groups are different sizes?`,
      '不一样, 不同, different, not the same, unequal',
      t`不能。每份同样多才是几个几，不一样多就一份一份地加。
        | Then they are not lots of the same number, so just add them group by group.`,
    ),
    faq(
      t`两个数可以交换吗？ | Can I swap the numbers?`,
      '交换, 反过来, 顺序, swap, other way, order',
      t`总数不会变。摆成方阵，横着数、竖着数，都是那么多。
        | The total stays the same. Set them out in rows, and counting across or down gives the same number.`,
    ),
  ],
  explainBack: {
    ask: t`你是怎么看出几个几的？ | How did you see how many lots of what there were?`,
    keyIdeas: [equalGroupsIdea],
    weakReason: t`看到两个数，加起来就行。 | I see two numbers, so I add them.`,
  },
  misconceptions: [addsTheFactors],
  generators: [
    onlyFor(['equal-groups', 'writing', 'stories'], onPlates),
    onlyFor(['writing'], shorter),
    onlyFor(['arrays'], dots),
    onlyFor(['arrays'], exercises),
    onlyFor(['equal-groups', 'writing', 'stories'], funfair),
    onlyFor(['equal-groups', 'writing', 'arrays'], pickPlates),
    onlyFor(['writing', 'arrays', 'stories'], whichStory(factors)),
  ],
};
