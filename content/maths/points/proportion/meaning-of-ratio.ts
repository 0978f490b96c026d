import { connectIdeas, findError } from '@/content/maths/frames';
import {
  allFor,
  calc,
  CHILDREN,
  choice,
  count,
  faq,
  FOODS,
  keyIdea,
  listOf,
  lit,
  newType,
  nth,
  oneOf,
  ratio,
  sentences,
  show,
  skill,
  story,
  t,
  trap,
  twoOf,
} from '@/content/maths/kit';
import type { Bilingual, MathsPoint, Random, Recipe, Sketch, Value, Working } from '@/content/maths/kit';
import { giving, onBoard, over, portionBar, solvedBy, type Exercise } from '@/content/maths/methods';
import { ratioTermAsTotal } from '@/content/maths/misconceptions';
import { tidy } from '@/shared/numbers';
import { keepsDifference, rectangleAt, reversesRatio, simplestTerms, WHICH_TERM_IS_DIVIDED } from './ratios';

function ratioOf(random: Random, [first, second]: [Bilingual, Bilingual], [a, b]: [number, number], whole: Bilingual) {
  const toWhole = random.chance(0.5);
  const [other, size] = toWhole ? [whole, a + b] : [second, b];
  const ask = t`${first}与${other}的比是多少？ | What is the ratio of ${first} to ${other}?`;
  const working: Working = {
    answer: ratio(a, size),
    traps: [
      trap(reversesRatio, `${size} : ${a}`),
      trap(
        ratioTermAsTotal,
        `${a} : ${toWhole ? b : a + b}`,
        t`题目是让${first}和谁比？你的后项表示的是它吗？ | What does the question compare ${first} with? Is that your second term?`,
      ),
    ],
    steps: [
      {
        ask: t`这个比的后项，对应的数量是多少？ | What amount goes in the second place of this ratio?`,
        answer: size,
        traps: [trap(reversesRatio, a)],
        writes: t`后项是${other}：${size} | Second term, ${other}: ${size}`,
        nudge: t`是部分和部分比，还是部分和整体比？ | Is a part compared with another part, or with the whole?`,
        pointer: t`问题里后说的是${other}，它包括哪些？ | The question names ${other} second. What does that include?`,
      },
      {
        ask,
        writes: t`${first}比${other}是${a} : ${size} | ${first} to ${other} is ${a} : ${size}`,
        nudge: t`先说的量写在比号前面。 | The amount named first goes first.`,
        pointer: t`前项看${first}，后项用刚才的数。 | Put ${first} in front, then the number that you just found.`,
      },
    ],
    explanation: t`${first}是${a}，${other}是${size}，按顺序写成${a} : ${size}。
      | We have ${a} for ${first} and ${size} for ${other}. In that order, the ratio is ${a} : ${size}.`,
  };
  return { ask, working };
}

function fromPicture(recipe: Recipe): Sketch {
  const [[a, b], things] = [simplestTerms(recipe, 2), twoOf(recipe.random, FOODS.slice(0, 4))];
  const { ask, working } = ratioOf(recipe.random, things, [a, b], t`全部水果 | all the fruit`);
  return {
    ...working,
    prompt: sentences(t`数一数个数。 | Count the fruit.`, ask),
    figure: {
      kind: 'things',
      groups: [
        { thing: things[0].thing, count: a },
        { thing: things[1].thing, count: b },
      ],
    },
  };
}

const mixingPaint = story('mixing-paint', (recipe) => {
  const [[a, b], child] = [simplestTerms(recipe, 2), recipe.random.pick(CHILDREN)];
  const [blue, white] = [t`蓝颜料 | blue paint`, t`白颜料 | white paint`];
  const { ask, working } = ratioOf(recipe.random, [blue, white], [a, b], t`调好的颜料 | the mixture`);
  return {
    ...working,
    figure: {
      kind: 'barModel',
      bars: [
        {
          segments: [
            { size: a, pieces: a, tint: 'blue' },
            { size: b, pieces: b, tint: 'white' },
          ],
        },
      ],
    },
    prompt: sentences(
      t`${child}用${a}勺蓝颜料和${b}勺白颜料调出天蓝色。 | ${child} mixes ${a} spoons of blue paint with ${b} of white to paint the sky.`,
      ask,
    ),
  };
});

function valueOfRatio(a: Value, b: Value, form: 'fraction' | 'decimal'): Working {
  const [first, second] = [show(a), show(b)];
  const sum = `${first} ÷ ${second}`;
  return {
    ...solvedBy([sum], undefined, form),
    traps: [trap(reversesRatio, calc(`${second} ÷ ${first}`, form), WHICH_TERM_IS_DIVIDED)],
    steps: [
      {
        ask: t`${first}比${second}，相当于哪个算式？ | Which calculation matches the ratio of ${first} to ${second}?`,
        answer: choice(sum, trap(reversesRatio, `${second} ÷ ${first}`, WHICH_TERM_IS_DIVIDED), `${first} × ${second}`),
        nudge: t`比号相当于哪个运算符号？ | Which operation does the ratio sign stand for?`,
        pointer: t`后项是标准，就像分数里的分母。 | The second term is the standard, like a fraction’s denominator.`,
      },
      {
        ask: t`比值是多少？ | What is the value of the ratio?`,
        sum,
        nudge: t`比值是一个数，可以是整数、小数或分数。 | The value is a single number: whole, decimal or fraction.`,
        pointer: t`先估一估：前项比后项大，还是小？再算${sum}。 | Is the first term more or less than the second? Now work out ${sum}.`,
      },
    ],
    explanation: t`前项除以后项，得到比值：${sum} = ${calc(sum, form)}。
      | Divide the first term by the second: ${sum} = ${calc(sum, form)}.`,
  };
}

export const findRatioValue = (first: Value, second: Value): Exercise => ({
  ...valueOfRatio(first, second, 'fraction'),
  prompt: t`求${first} : ${second}的比值。 | Find the value of the ratio ${first} : ${second}.`,
});

const findValue = skill('find-value', (recipe) => {
  const [[a, b], scale] = [
    simplestTerms(recipe),
    recipe.level(2, recipe.random.int(3, 8), recipe.random.pick([0.2, 0.3, 0.4])),
  ];
  return findRatioValue(a * scale, b * scale);
});

const slide = story('slide', ({ random }) => {
  const [length, steepness] = [random.int(3, 5), random.pick([0.3, 0.4, 0.5, 0.6])];
  const height = tidy(length * steepness);
  return {
    ...valueOfRatio(height, length, 'decimal'),
    figure: {
      kind: 'plane',
      items: [
        {
          polygon: [
            [0, 0],
            [length, 0],
            [0, height],
          ],
          sides: [count(length, 'm'), '', count(height, 'm')],
          angles: ['right'],
          tint: 'blue',
        },
      ],
    },
    prompt: t`滑梯的高与水平长度的比值越大，就越陡。这架滑梯高${height}米，水平长${length}米，比值是多少？
      | The ratio of a slide’s height to its base tells how steep it is. This slide is ${height} m high on a base of ${length} m. What is the ratio’s value?`,
  };
});

const threeWays = connectIdeas('three-ways', (recipe) => {
  const [a, b] = simplestTerms(recipe, 2);
  return {
    scene: t`这是比、除法和分数三种写法。 | Here are a ratio, a division and a fraction.`,
    figure: onBoard(`${a} : ${b}`, `${a} ÷ ${b}`, `${a}/${b}`),
    right: t`都表示一个数是另一个的几倍或几分之几 | Each tells how many times, or what part, a number is of another`,
    wrong: [
      trap(
        keepsDifference,
        t`都表示两个数相差多少 | Each tells how far apart the numbers are`,
        t`求相差多少要用什么运算？这三种写法里有它吗？ | Which operation finds a difference? Is it in any of these forms?`,
      ),
      trap(
        reversesRatio,
        t`两个数都可以交换位置 | In each, the numbers may be swapped`,
        t`把除法里的两个数交换位置，商还一样吗？ | If you swap the numbers in the division, is the result the same?`,
      ),
    ],
    steps: [
      {
        ask: t`比的后项，相当于分数的什么？ | Which part of a fraction matches a ratio’s second term?`,
        answer: choice(
          t`分母 | The denominator`,
          trap(
            reversesRatio,
            t`分子 | The numerator`,
            t`先把比写成除法。后项成了被除数，还是除数？ | Write the ratio as a division. Is the second term the dividend, or the divisor?`,
          ),
          t`分数线 | The bar`,
        ),
        nudge: t`先想它在除法里是什么。 | First think what it is in the division.`,
        pointer: lit(t`在三行里找一找${b}的位置。 | Find the ${b} in each line.`, 'line:0', 'line:2'),
      },
    ],
    pointer: t`把两个数都扩大到两倍，三种写法的值变不变？差呢？ | Double both numbers. Do the values change? Does the difference?`,
    explanation: t`前项相当于被除数和分子，后项相当于除数和分母。它们都表示${a}是${b}的${a}/${b}。
      | The first term matches the dividend and numerator, and the second the divisor and denominator. Each says that ${a} is ${a}/${b} of ${b}.`,
  };
});

const GOLDEN = 0.618;

const nearGolden = skill('near-golden', ({ random }) => {
  const [width, length] = random.pick([
    [6, 10],
    [12, 20],
    [15, 25],
    [5, 8],
    [10, 16],
    [15, 24],
    [25, 40],
    [31, 50],
    [16, 25],
    [13, 20],
  ] as const);
  return {
    ...valueOfRatio(width, length, 'decimal'),
    figure: { kind: 'plane', items: [rectangleAt(0, length, width, 'blue', [`${length}`, `${width}`])] },
    prompt: t`宽与长的比值接近${GOLDEN}的长方形，叫黄金长方形。这张卡片宽与长的比值是多少？
      | In a golden rectangle, the ratio of width to length is about ${GOLDEN}. What is that ratio’s value for this card?`,
  };
});

const onStage = story('on-stage', ({ random }) => {
  const [width, child] = [random.int(8, 20), random.pick(CHILDREN)];
  const sum = `${width} × ${GOLDEN}`;
  const quotientOrDifference = t`比值说的是相差多少米，还是占全宽的多少？ | Does the ratio give a difference in metres, or a share of the width?`;
  return {
    prompt: t`${child}主持节目，站的位置把${width}米宽的舞台分成两段，较长一段与全宽的比值是${GOLDEN}。较长一段是多少米？
      | ${child} hosts a show on a stage ${width} m wide, standing so that the ratio of the longer part to the whole is ${GOLDEN}. How many metres is the longer part?`,
    figure: portionBar(over(618, 1000), count(width, 'm'), '?'),
    ...solvedBy([sum], 'm'),
    traps: [trap(keepsDifference, width - GOLDEN, quotientOrDifference)],
    steps: [
      {
        ask: t`知道比值和后项，怎样求前项？ | You know the value and the second term. How do you find the first?`,
        answer: choice(
          sum,
          trap(
            reversesRatio,
            `${width} ÷ ${GOLDEN}`,
            t`估一估，这样算出的一段，比整个舞台长还是短？ | Estimate it. Would that part be longer or shorter than the whole stage?`,
          ),
          trap(keepsDifference, `${width} - ${GOLDEN}`, quotientOrDifference),
        ),
        nudge: t`比值说明较长一段是全宽的多少？ | What does the value say about the longer part and the whole?`,
        pointer: lit(t`想：□ ÷ ${width} = ${GOLDEN}。 | Think of □ ÷ ${width} = ${GOLDEN}.`, 'segment:0,0'),
      },
      {
        ask: t`较长一段是多少米？ | How many metres is the longer part?`,
        sum,
        nudge: t`它应该比全宽的一半多一些。 | It should be a little over half the width.`,
        pointer: t`先算${width} × 618，再点小数点。 | Work out ${width} × 618, then put in the point.`,
      },
    ],
    explanation: t`前项等于后项乘比值：${sum} = ${calc(sum)}。 | The first term is the second times the value: ${sum} = ${calc(sum)}.`,
  };
});

const goldenFrame = newType('realLifeData', 'golden-frame', ({ random }) => {
  const values = random.shuffle([random.pick([0.4, 0.5]), 0.6, random.pick([0.75, 0.8])]);
  const frames = [t`甲相框 | Frame A`, t`乙相框 | Frame B`, t`丙相框 | Frame C`].map((name, index) => {
    const length = random.pick([20, 40, 60]);
    return { name, length, width: tidy(length * nth(values, index)) };
  });
  const best = nth(frames, values.indexOf(0.6)).name;
  const ask = t`哪个相框宽与长的比值最接近黄金比${GOLDEN}？ | Which frame’s ratio of width to length is nearest the golden ${GOLDEN}?`;
  return {
    prompt: ask,
    figure: {
      kind: 'table',
      headings: 'both',
      rows: [
        ['', t`宽/厘米 | Width, cm`, t`长/厘米 | Length, cm`],
        ...frames.map(({ name, width, length }) => [name, width, length]),
      ],
    },
    answer: oneOf(
      frames.map(({ name }) => name),
      best,
    ),
    steps: [
      ...frames.map(({ name, width, length }, index) => ({
        ask: t`${name}宽与长的比值是多少？ | What is the value of width to length for ${name}?`,
        ...giving(`${width} ÷ ${length}`),
        nudge: t`写成小数，才方便比较。 | A decimal will be easiest to compare.`,
        pointer: lit(t`用这一行的宽除以长。 | In this row, divide the width by the length.`, `row:${index + 1}`),
      })),
      {
        ask,
        nudge: t`要找的是最大的，还是相差最少的？ | Do we want the largest, or the least far away?`,
        pointer: t`把${listOf(values)}分别和${GOLDEN}比一比。 | Compare each of ${listOf(values)} with ${GOLDEN}.`,
      },
    ],
    explanation: t`比值依次是${listOf(values)}，${best}最接近${GOLDEN}。
      | The values are ${listOf(values)}, and ${best} is nearest to ${GOLDEN}.`,
  };
});

export const meaningOfRatio: MathsPoint = {
  id: 'meaning-of-ratio',
  name: t`比的意义 | What a ratio means`,
  grade: 6,
  theme: 'quantityRelationships',
  competencies: ['numberSense', 'modelAwareness'],
  prerequisites: ['fractions-as-division'],
  focuses: ['meaning', 'value', 'golden'],
  keyTerms: ['比值', '前项', '后项', '的比是', '黄金比', 'ratio of'],
  bigIdea: t`两个数的比表示两个数相除。先说的是前项，后说的是后项，除得的商是比值。
    | A ratio compares numbers by division. The first term divided by the second gives its value.`,
  commonQuestions: [
    faq(
      t`球赛的比分也是比吗？ | Is a football score a ratio?`,
      '比分, 球赛, score',
      t`不是。比分只记录各得了几分，不表示相除，所以后面的数可以是0。
        | No. A score only records each side’s points. Nothing is divided, so the second number can be 0.`,
    ),
    faq(
      t`比和比值有什么不同？ | How is a ratio different from its value?`,
      '比值, 不同, value, different',
      t`比写出两个量的关系，有两项；比值是除得的结果，是一个数。
        | A ratio has terms that show how amounts compare. Its value is the single number that you get by dividing.`,
    ),
  ],
  explainBack: {
    ask: t`你怎么知道哪个数在前，哪个数在后？ | How did you know which number comes first?`,
    keyIdeas: [
      keyIdea(
        t`先说的量是前项，前项除以后项是比值。 | The amount named first is the first term, and it is divided by the second.`,
        '先说, 前项, 顺序, 除以, first, order, divide',
        t`题目是拿谁和谁比？ | What is being compared with what?`,
      ),
    ],
    weakReason: t`小的数总是写在前面。 | The smaller number always comes first.`,
  },
  misconceptions: [reversesRatio, keepsDifference],
  generators: [
    ...allFor(['meaning'], skill('from-picture', fromPicture), mixingPaint, findError('check-a-friend', fromPicture)),
    ...allFor(['value'], findValue, slide, threeWays),
    ...allFor(['golden'], nearGolden, onStage, goldenFrame),
  ],
};
