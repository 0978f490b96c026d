import { explainMethod, findError } from '@/content/maths/frames';
import {
  amount,
  CHILDREN,
  count,
  faq,
  FOODS,
  keyIdea,
  lit,
  onlyFor,
  pairWhere,
  sentences,
  skill,
  story,
  t,
  trap,
} from '@/content/maths/kit';
import type { MathsPoint, Misconception, Recipe, Sketch, StepSketch, Working } from '@/content/maths/kit';
import { stopsAfterOneStep } from '@/content/maths/misconceptions';
import { countParts, nameShaded, shapesOf } from './shaded-parts';

const partsAsThings: Misconception = {
  id: 'parts-as-things',
  name: t`把份数当成个数 | Takes parts for single things`,
  errorType: 'concept',
  ask: t`分数里的数，数的是一个一个的东西，还是一份一份？ | Do the numbers in a fraction count single things, or equal groups?`,
  habit: t`把分子当成了东西的个数；分子是份数，每份里可能有好几个。 | The top number is read as so many things. It counts groups, and each may hold several.`,
};

function sharedSet({ random, level }: Recipe) {
  const [parts, each] = pairWhere(random, [level(2, 3, 4), level(4, 5, 6)], [2, level(3, 4, 5)], (a, b) => a !== b);
  const shaded = random.int(Math.min(level(1, 1, 2), parts - 1), parts - 1);
  const food = random.pick(FOODS);
  const shape = { shape: 'set' as const, parts, shaded, each, thing: food.thing };
  return { ...shape, shape, food, all: parts * each, taken: shaded * each, text: `${shaded}/${parts}` };
}

type SharedSet = ReturnType<typeof sharedSet>;

const nameGroups = skill('name-groups', (recipe) => {
  const { shape, food, all } = sharedSet(recipe);
  return {
    ...nameShaded(shape),
    prompt: t`把${count(all, food)}看成一个整体。涂色部分是它的几分之几？ | Take the ${count(all, food)} as one whole. What fraction is shaded?`,
  };
});

const forGrandma = story('for-grandma', (recipe) => {
  const { shape, food, all, each, shaded } = sharedSet(recipe);
  const child = recipe.random.pick(CHILDREN);
  return {
    ...nameShaded(shape),
    prompt: t`${child}把${count(all, food)}装袋，每袋${each}${food.measure}，送给奶奶${shaded}袋。送出的是全部的几分之几？
      | ${child} packs ${count(all, food)}, ${each} to a bag, and gives Grandma ${shaded} bag(s). What fraction of them does she get?`,
  };
});

const findShare = ({ all, parts, each, food }: SharedSet): StepSketch => ({
  ask: t`把${count(all, food)}平均分成${parts}份，每份有几${food.measure}？ | Share ${count(all, food)} into ${parts} equal groups. How many are in each?`,
  answer: amount(each, food),
  sum: `${all} ÷ ${parts}`,
  nudge: t`平均分，用哪种运算？ | Which operation shares things equally?`,
  pointer: t`想乘法口诀：${parts}乘几得${all}？ | Think of your tables: ${parts} times what is ${all}?`,
});

const sameFraction = explainMethod('same-fraction', (recipe) => {
  const { shape, food, parts, shaded, each, taken, text } = recipe.random.until(
    () => sharedSet(recipe),
    ({ all }) => all <= 12,
  );
  return {
    scene: t`两幅图里，涂色的${food}分别有${shaded}${food.measure}和${taken}${food.measure}，却都能用${text}表示。
      | One picture has ${count(shaded, food)} shaded and the other has ${taken}, yet both show ${text}.`,
    figure: shapesOf({ ...shape, each: 1, label: t`甲 | P` }, { ...shape, label: t`乙 | Q` }),
    right: t`都平均分成${parts}份，取了${shaded}份 | Both take ${shaded} of ${parts} equal groups`,
    wrong: [
      trap(partsAsThings, t`涂色的都是${count(shaded, food)} | Both have ${count(shaded, food)} shaded`),
      t`两幅图的总数一样多 | Both have the same number in all`,
    ],
    steps: [countParts(parts)],
    pointer: lit(t`别数有几${food.measure}，数数有几份。 | Don't count the ${food}. Count the groups.`, 'shaded'),
    explanation: t`分数只看份数。不管每份是1${food.measure}还是${each}${food.measure}，${parts}份中的${shaded}份都是${text}。
      | A fraction counts groups. Whether each holds 1 or ${each}, ${shaded} of ${parts} groups is ${text}.`,
  };
});

function takeFraction(set: SharedSet): Working {
  const { shape, food, all, parts, shaded, each, taken, text } = set;
  return {
    figure: { kind: 'things', groups: [{ thing: food.thing, count: all }] },
    answer: amount(taken, food),
    routes: [`${all} ÷ ${parts} × ${shaded}`],
    traps: [trap(partsAsThings, shaded), trap(stopsAfterOneStep, each)],
    steps: [
      {
        ask: t`要取出${text}，得先把它们平均分成几份？ | To take ${text}, how many equal groups must you make?`,
        answer: parts,
        writes: t`平均分成${parts}份 | ${parts} equal groups`,
        nudge: t`分数里，哪个数说的是一共分成的份数？ | Which number in a fraction tells how the whole is shared?`,
        pointer: t`看分数线的下面。 | Look under the line.`,
      },
      findShare(set),
      ...(shaded === 1
        ? []
        : [
            {
              ask: t`${text}要取这样的${shaded}份，是多少${food.measure}？ | ${text} takes ${shaded} of those groups. How many ${food} is that?`,
              sum: `${each} × ${shaded}`,
              figure: shapesOf(shape),
              nudge: t`每份同样多，取几份就是几个几。 | The groups are equal, so you can multiply.`,
              pointer: lit(t`亮起来的几份里，一共有多少？ | How many are in the lit groups altogether?`, 'shaded'),
            },
          ]),
    ],
    solvedFigure: shapesOf(shape),
    explanation: t`平均分成${parts}份，每份${all} ÷ ${parts} = ${each}，取${shaded}份就是${count(taken, food)}。
      | Each of the ${parts} groups has ${all} ÷ ${parts} = ${each}, so ${shaded} group(s) {holds/hold} ${count(taken, food)}.`,
  };
}

function bareAmount(recipe: Recipe): Sketch {
  const set = sharedSet(recipe);
  const { all, food, text } = set;
  return {
    ...takeFraction(set),
    prompt: t`${count(all, food)}的${text}是多少${food.measure}？ | How many is ${text} of ${count(all, food)}?`,
  };
}

const picnic = story('picnic', (recipe) => {
  const set = sharedSet(recipe);
  const { all, food, text, taken, parts, shaded, shape } = set;
  const working = takeFraction(set);
  const child = recipe.random.pick(CHILDREN);
  return {
    ...working,
    prompt: t`秋游时，班里准备了${count(all, food)}，${child}把其中的${text}分给了同学。还剩多少${food.measure}？
      | The class takes ${count(all, food)} on an outing, and ${child} hands out ${text} of them. How many are left?`,
    answer: amount(all - taken, food),
    routes: [`${all} - ${all} ÷ ${parts} × ${shaded}`, `${all} ÷ ${parts} × ${parts - shaded}`],
    traps: [trap(partsAsThings, all - shaded), trap(stopsAfterOneStep, taken)],
    steps: [
      ...working.steps.map((step) => ({ ...step, answer: step.answer ?? working.answer })),
      {
        ask: t`分掉这些以后，还剩多少${food.measure}？ | Once those are given away, how many are left?`,
        sum: `${all} - ${taken}`,
        figure: shapesOf(shape),
        nudge: t`分掉的和剩下的合起来，就是全部。 | Those given and those left make up the whole.`,
        pointer: lit(t`看看没涂色的那部分。 | Look at the part that is not shaded.`, 'unshaded'),
      },
    ],
    explanation: sentences(
      working.explanation,
      t`还剩${all} - ${taken} = ${all - taken}。 | That leaves ${all} - ${taken} = ${all - taken}.`,
    ),
  };
});

export const fractionOfASet: MathsPoint = {
  id: 'fraction-of-a-set',
  name: t`进一步认识分数 | A fraction of a set`,
  grade: 3,
  theme: 'numbersAndOperations',
  competencies: ['numberSense', 'geometricIntuition', 'application'],
  prerequisites: ['simple-fractions'],
  focuses: ['naming', 'how-many'],
  keyTerms: ['看作一个整体', '看成一个整体'],
  bigIdea: t`一堆东西也能看成一个整体。分数数的是份数，每份里可以有好几个。 | A set of things can be one whole. A fraction counts its equal groups, and each may hold several things.`,
  commonQuestions: [
    faq(
      t`好几个东西，怎么是一个整体？ | How can many things be one whole?`,
      '整体, 好几个, whole, many things',
      t`想象把它们全装进一个盒子，我们分的就是这一整盒。 | Imagine them all in a box. It is the boxful that we share.`,
    ),
    faq(
      t`份数和个数有什么不同？ | How are groups different from things?`,
      '份数, 个数, 不同, groups, different',
      t`份数是分成了几堆，个数是东西有多少。分数说的是几堆。 | Groups are the piles you make, and things are what is in them. A fraction speaks of the piles.`,
    ),
  ],
  explainBack: {
    ask: t`这道题里的分数，是什么意思？ | What does the fraction mean in this problem?`,
    keyIdeas: [
      keyIdea(
        t`把全部平均分成几份，再取其中的几份。 | Share the whole set into equal groups, and take some of the groups.`,
        '平均分, 几份, 每份, 整体, 除以, equal, group, share, divide',
        t`分母让你把这些东西怎么样？ | What does the bottom number tell you to do with them?`,
      ),
    ],
    weakReason: t`分子是几，就拿几个。 | The top number is how many things I take.`,
  },
  misconceptions: [partsAsThings],
  generators: [
    ...[nameGroups, forGrandma, sameFraction].map((generator) => onlyFor(['naming'], generator)),
    ...[skill('bare-amount', bareAmount), picnic, findError('check-a-friend', bareAmount)].map((generator) =>
      onlyFor(['how-many'], generator),
    ),
  ],
};
