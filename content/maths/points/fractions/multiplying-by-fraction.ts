import { explainMethod, findError } from '@/content/maths/frames';
import {
  allFor,
  calc,
  CHILDREN,
  choice,
  faq,
  intWhere,
  keyIdea,
  lit,
  newType,
  noun,
  onlyFor,
  show,
  skill,
  story,
  t,
  trap,
} from '@/content/maths/kit';
import type { Bilingual, Counted, MathsPoint, Recipe, Sketch, Working } from '@/content/maths/kit';
import {
  baseStep,
  calculate,
  fractionBars,
  fractionProduct,
  giving,
  over,
  portionBar,
  solvedBy,
  wordProblem,
} from '@/content/maths/methods';
import type { Portion } from '@/content/maths/methods';
import { choosesWrongOperation, stopsAfterOneStep, wrongBaseForChange } from '@/content/maths/misconceptions';
import { partOfNumber, partTale } from './portion-tales';
import { fractionPair, properFraction, sizeOf } from './proper-fractions';
import { shapesOf } from './shaded-parts';

const portion = ({ random, level }: Recipe) => properFraction(random, level(5, 8, 10), level(3, 4, 6));
const twoPortions = ({ random, level }: Recipe) => fractionPair(random, level(5, 7, 9), () => true);

function ofFraction(recipe: Recipe): Sketch {
  const [a, b] = twoPortions(recipe);
  return calculate(fractionProduct(a, b));
}

function ofDecimal(recipe: Recipe, counted?: Counted): [size: string, part: Portion, working: Working] {
  const { random, level } = recipe;
  const part = random.until(
    () => portion(recipe),
    ({ top }) => top > 1,
  );
  const { top, bottom, text } = part;
  const share =
    intWhere(random, 2, level(6, 9, 15), (tenths) => (tenths * bottom) % 10 > 0 || bottom === 10) /
    (bottom === 10 ? 100 : 10);
  const size = show(share * bottom);
  return [
    size,
    part,
    {
      figure: portionBar(part, size, '?'),
      ...solvedBy([`${size} × ${text}`, `${size} ÷ ${bottom} × ${top}`], counted, 'decimal'),
      traps: [trap(stopsAfterOneStep, share)],
      steps: [
        {
          ask: t`${size}可以直接和分母约分。它的1/${bottom}是多少？ | ${size} cancels with the denominator. What is 1/${bottom} of it?`,
          ...giving(`${size} ÷ ${bottom}`),
          nudge: t`分母告诉我们，要平均分成几份？ | Into how many equal parts does the denominator cut it?`,
          pointer: lit(
            t`把${size}平均分成${bottom}份，注意小数点。 | Share ${size} into ${bottom} parts, and mind the point.`,
            'bar:0',
          ),
        },
        {
          ask: t`那么${size}的${text}是多少？ | So what is ${text} of ${size}?`,
          sum: `${share} × ${top}`,
          nudge: t`分子告诉我们，要取这样的几份？ | How many of those parts does the numerator take?`,
          pointer: lit(
            t`每份是${share}，亮起来的有${top}份。 | Each part is ${share}, and ${top} are lit.`,
            'segment:0,0',
          ),
        },
      ],
      explanation: t`小数和分母先约分：${size} ÷ ${bottom} = ${share}，再乘分子：${share} × ${top} = ${share * top}。
        | Cancel first: ${size} ÷ ${bottom} = ${share}. Then multiply by the numerator: ${share} × ${top} = ${share * top}.`,
    },
  ];
}

function decimalProductSketch(recipe: Recipe): Sketch {
  const [, , working] = ofDecimal(recipe);
  return calculate(working);
}

const hike = story('hike', (recipe) => {
  const [size, { text }, working] = recipe.random.until(
    () => ofDecimal(recipe, 'km'),
    ([length]) => Number(length) > 1.5,
  );
  const child = recipe.random.pick(CHILDREN);
  return {
    ...working,
    prompt: t`环湖骑行道全长${size}千米，${child}已经骑了全长的${text}。${child.he}骑了多少千米？
      | A cycle path round a lake is ${size} km long. ${child} has ridden ${text} of it. How many kilometres is that?`,
  };
});

const field = story('field', (recipe) => {
  const [a, b] = twoPortions(recipe);
  return wordProblem(fractionProduct(a, b), {
    prompt: t`爷爷用一块地的${a.text}种菜，菜地的${b.text}种的是白菜。白菜占整块地的几分之几？
      | Grandpa grows vegetables on ${a.text} of his land. Cabbages fill ${b.text} of the vegetable plot. What fraction of all the land is that?`,
    figure: fractionBars(a),
    traps: [trap(choosesWrongOperation, `${a.text} ÷ ${b.text}`)],
    nudge: t`${b.text}是整块地的，还是菜地的？ | Is ${b.text} a fraction of all the land, or of the vegetable plot?`,
    pointer: lit(t`要求的是涂色部分的${b.text}。 | We want ${b.text} of the shaded part.`, 'shaded'),
    because: t`求${a.text}的${b.text}，用乘法。 | To find ${b.text} of ${a.text}, multiply.`,
  });
});

function twiceOver(recipe: Recipe, [first, second, third]: [Bilingual, Bilingual, Bilingual], counted?: Counted) {
  const [a, b] = fractionPair(recipe.random, recipe.level(4, 5, 8), (a, b) => sizeOf(a) * sizeOf(b) > 0.15);
  const size = a.bottom * b.bottom * recipe.random.int(3, 8);
  const middle = (size / a.bottom) * a.top;
  const last = (middle / b.bottom) * b.top;
  const link = (from: Bilingual, to: Bilingual, known: number, { text }: Portion, bar: number) => ({
    ask: t`${to}是多少？ | Find the figure for ${to}.`,
    ...giving(`${known} × ${text}`, counted),
    nudge: t`${text}是把谁看作单位“1”？ | Which amount is the whole for ${text}?`,
    pointer: lit(
      t`这一次的单位“1”是${from}，求它的${text}。 | This time the whole is ${from}. Find ${text} of it.`,
      `bar:${bar}`,
    ),
  });
  const working: Working = {
    figure: {
      kind: 'barModel',
      bars: [
        { label: first, segments: [{ size, label: `${size}` }] },
        { label: second, segments: [{ size: middle }] },
        { label: third, segments: [{ size: last, label: '?' }] },
      ],
    },
    ...solvedBy([`${size} × ${a.text} × ${b.text}`, `${size} × (${a.text} × ${b.text})`], counted),
    traps: [trap(wrongBaseForChange, calc(`${size} × ${b.text}`)), trap(stopsAfterOneStep, middle)],
    steps: [link(first, second, size, a, 0), baseStep(b.text, second, first), link(second, third, middle, b, 1)],
    explanation: t`两个分数的单位“1”不同。先求${second}：${size} × ${a.text} = ${middle}；再求它的${b.text}：${middle} × ${b.text} = ${last}。
      | The fractions have different wholes. For ${second}, ${size} × ${a.text} = ${middle}. Then ${middle} × ${b.text} = ${last}.`,
  };
  return { size, a: a.text, b: b.text, working };
}

const chain = skill('chain', (recipe) => {
  const { size, a, b, working } = twiceOver(recipe, [t`甲数 | number A`, t`乙数 | number B`, t`丙数 | number C`]);
  return {
    ...working,
    prompt: t`甲数是${size}，乙数是甲数的${a}，丙数是乙数的${b}。丙数是多少？
      | Number A is ${size}. Number B is ${a} of number A, and number C is ${b} of number B. What is number C?`,
  };
});

function library(recipe: Recipe): Sketch {
  const { size, a, b, working } = twiceOver(
    recipe,
    [t`故事书 | storybooks`, t`漫画书 | comics`, t`诗集 | poetry books`],
    noun('本', '', 'book'),
  );
  return {
    ...working,
    prompt: t`图书室有${size}本故事书，漫画书的本数是故事书的${a}，诗集的本数是漫画书的${b}。诗集有多少本？
      | A library has ${size} storybooks. It has ${a} as many comics as storybooks, and ${b} as many poetry books as comics. How many poetry books does it have?`,
  };
}

const readGrid = newType('drawToShow', 'read-grid', ({ random, level }) => {
  const [a, b] = fractionPair(random, level(4, 5, 6), (a, b) => a.bottom !== b.bottom);
  const [cells, striped] = [a.bottom * b.bottom, a.top * b.top];
  return {
    prompt: t`先给一张纸涂色，再在涂色部分里画斜线。斜线部分占整张纸的多少，可以用哪个算式表示？
      | Part of a sheet is shaded, then part of the shading is striped. Which calculation gives the striped fraction of the sheet?`,
    figure: shapesOf({
      shape: 'grid',
      parts: cells,
      rows: a.bottom,
      shaded: a.top * b.bottom,
      striped: [a.top, b.top],
    }),
    answer: choice(
      `${a.text} × ${b.text}`,
      trap(wrongBaseForChange, `${a.text} × ${striped}/${cells}`),
      trap(choosesWrongOperation, `${a.text} + ${b.text}`),
    ),
    steps: [
      {
        ask: t`涂色部分（连同画斜线的）占整张纸的几分之几？ | What fraction of the sheet is shaded, stripes included?`,
        answer: a.text,
        writes: t`先取整张纸的${a.text} | First, ${a.text} of the sheet`,
        nudge: t`横着一行一行地看。 | Look at it row by row.`,
        pointer: lit(t`一共有几行？涂了几行？ | How many rows are there, and how many are shaded?`, 'shaded'),
      },
      {
        ask: t`斜线部分占涂色部分的几分之几？ | What fraction of the shaded part is striped?`,
        answer: b.text,
        traps: [trap(wrongBaseForChange, `${striped}/${cells}`)],
        writes: t`再取它的${b.text} | Then ${b.text} of that`,
        nudge: t`现在把涂色部分看作单位“1”。 | Now the shaded part is the whole.`,
        pointer: lit(
          t`涂色部分有几列？斜线占几列？ | How many columns does the shading have, and how many are striped?`,
          'striped',
        ),
      },
      {
        ask: t`哪个算式表示这两步？ | Which calculation shows both steps?`,
        nudge: t`求一个数的几分之几，用什么运算？ | Which operation finds a fraction of an amount?`,
        pointer: t`用上刚才找到的两个分数。 | Use the fractions that you just found.`,
      },
    ],
    explanation: t`斜线部分是${a.text}的${b.text}，就是${a.text} × ${b.text}，占${cells}小格中的${striped}格。
      | The stripes are ${b.text} of ${a.text}, which is ${a.text} × ${b.text}: ${striped} of the ${cells} cells.`,
  };
});

const biggerOrSmaller = explainMethod('bigger-or-smaller', (recipe) => {
  const { random, focus } = recipe;
  const { top, bottom, text } = portion(recipe);
  const size = show((bottom * random.int(3, 9)) / (focus === 'of-a-decimal' ? 10 : 1));
  return {
    scene: t`${size} × ${text}的积比${size}小。 | The product ${size} × ${text} is less than ${size}.`,
    figure: portionBar(over(top, bottom), size, text),
    right: t`乘的数比1小，只取了它的一部分 | Multiplying by less than 1 takes only part of it`,
    wrong: [
      t`只要乘的是分数，积就会变小 | Multiplying by any fraction makes it smaller`,
      t`约分会让积变小 | Cancelling makes a product smaller`,
    ],
    steps: [
      {
        ask: t`换一个分数试试：${size} × ${bottom + 1}/${bottom} ○ ${size}
          | Try another fraction: ${size} × ${bottom + 1}/${bottom} ○ ${size}`,
        answer: '>',
        writes: `${size} × ${bottom + 1}/${bottom} > ${size}`,
        nudge: t`这个分数够不够一个整体？ | Does that fraction make a whole?`,
        pointer: lit(
          t`整条是${bottom}份，现在要取${bottom + 1}份。 | The bar has ${bottom} parts, and now we take ${bottom + 1}.`,
          'bar:0',
        ),
      },
    ],
    pointer: t`两个都是分数，它们和1比有什么不同？ | Both are fractions. How does each compare with 1?`,
    explanation: t`${text}比1小，只取${bottom}份中的${top}份，积就比${size}小。乘比1大的分数，积反而变大。
      | ${text} is less than 1: it takes ${top} of ${bottom} parts, so the product is under ${size}. A fraction above 1 would make it grow.`,
  };
});

export const multiplyingByFraction: MathsPoint = {
  id: 'multiplying-by-fraction',
  name: t`一个数乘分数 | Multiplying by a fraction`,
  grade: 6,
  theme: 'numbersAndOperations',
  competencies: ['calculation', 'geometricIntuition', 'modelAwareness'],
  prerequisites: ['fraction-times-whole'],
  focuses: ['of-a-number', 'of-a-fraction', 'of-a-decimal', 'twice'],
  keyTerms: ['分数乘分数', '分数乘法', '小数乘分数', 'multiply the fractions'],
  bigIdea: t`一个数乘几分之几，就是求它的几分之几：先平均分，再取几份。
    | Multiplying by a fraction finds that fraction of a number: share it equally, then take some of the parts.`,
  commonQuestions: [
    faq(
      t`乘了以后怎么反而变小了？ | How can multiplying make it smaller?`,
      '变小, 更小, 越乘, smaller, less',
      t`乘比1小的数，只取了原来的一部分，所以积比原来的数小。
        | Multiplying by less than 1 takes only part of the number, so the product is smaller.`,
    ),
    faq(
      t`怎样找单位“1”？ | How do I find the whole?`,
      '单位, 整体, whole',
      t`问一问这个分数是“谁的”几分之几，那个“谁”就是单位“1”。
        | Ask what the fraction is a fraction of. That amount is the whole.`,
    ),
  ],
  explainBack: {
    ask: t`乘这个分数，表示什么意思？ | What does multiplying by that fraction mean?`,
    keyIdeas: [
      keyIdea(
        t`求一个数的几分之几：按分母平均分，按分子取几份。
          | It finds a fraction of the number: divide by the denominator, and take as many parts as the numerator says.`,
        '几分之几, 平均分, 取, 份, fraction of, divide, share, parts',
        t`分母让你做什么？分子呢？ | What does the denominator tell you to do? And the numerator?`,
      ),
    ],
    weakReason: t`乘法总是让数变大。 | Multiplying always makes things bigger.`,
  },
  generators: [
    ...allFor(
      ['of-a-number'],
      skill('of-a-number', (recipe) => partOfNumber(recipe, portion(recipe), 'other')),
      story('part-of-it', (recipe) => partTale(recipe.random, portion(recipe), 'other')),
    ),
    ...allFor(['of-a-fraction'], skill('of-a-fraction', ofFraction), field, readGrid),
    ...allFor(['of-a-decimal'], skill('of-a-decimal', decimalProductSketch), hike),
    onlyFor(['of-a-number', 'of-a-decimal'], biggerOrSmaller),
    ...allFor(['twice'], chain, story('library', library), findError('check-the-whole', library)),
  ],
};
