import { findError, meaningOfStep } from '@/content/maths/frames';
import { allFor, calc, faq, keyIdea, lit, newType, onlyFor, range, skill, story, t, trap } from '@/content/maths/kit';
import type { Bilingual, Figure, MathsPoint, Recipe, Working } from '@/content/maths/kit';
import { calculate, decimalProduct, giving, solvedBy, wordProblem, type Telling } from '@/content/maths/methods';
import { wrongPlacesInProduct } from '@/content/maths/misconceptions';
import { shapesOf } from '@/content/maths/points/fractions/shaded-parts';
import { sizeOfResult, timesAlwaysGrows } from '@/content/maths/points/fractions/size-of-result';
import { tidy } from '@/shared/numbers';
import { decimalBetween, FRUITS, placeThePoint } from './decimal-numbers';

function factors({ random, level, focus }: Recipe): [string, string] {
  if (focus === 'placing-point')
    return [decimalBetween(random, level(0.2, 0.4, 0.6), 0.9), decimalBetween(random, 0.2, level(0.5, 0.7, 0.9))];
  if (focus === 'padding')
    return [
      decimalBetween(random, 0.12, level(0.24, 0.48, 0.98), 2),
      level(
        decimalBetween(random, 0.2, 0.4),
        decimalBetween(random, 0.02, 0.06, 2),
        decimalBetween(random, 0.03, 0.09, 2),
      ),
    ];
  return [
    decimalBetween(random, 1.2, 9.8, level(1, 1, 2)),
    decimalBetween(random, level(0.6, 1.2, 1.2), level(0.9, 3.9, 5.9)),
  ];
}

const product = (recipe: Recipe) => calculate(decimalProduct(...factors(recipe)));

const tenthsGrid = (rows: number, columns: number): Figure =>
  shapesOf({
    shape: 'grid',
    parts: 100,
    rows: 10,
    shaded: range(100).filter((cell) => cell < rows * 10 && cell % 10 < columns),
  });

function byArea([length, width]: [string, string]): Working {
  const [columns, rows] = [tidy(+length * 10), tidy(+width * 10)];
  return {
    figure: tenthsGrid(rows, columns),
    ...solvedBy([`${length} × ${width}`], 'm2'),
    steps: [
      {
        ask: t`大正方形是1平方米。每一小格是多少平方米？ | The big square is 1 square metre. How many square metres is each cell?`,
        ...giving('1 ÷ 100', 'm2'),
        traps: [
          trap(
            wrongPlacesInProduct,
            0.1,
            t`大正方形一共分成了多少个小格？ | How many small squares make up the big square?`,
          ),
        ],
        nudge: t`大正方形被平均分成了多少格？ | Into how many equal cells is the big square cut?`,
        pointer: t`它有10行，每行10格。 | It has 10 rows of 10 cells.`,
      },
      {
        ask: t`涂色的长方形是多少平方米？ | How many square metres is the shaded rectangle?`,
        sum: `${length} × ${width}`,
        nudge: t`它里面有多少个这样的小格？ | How many of those cells does it hold?`,
        pointer: lit(t`每行${columns}格，有${rows}行。 | It has ${rows} rows of ${columns} cells.`, 'shaded'),
      },
    ],
    explanation: t`${columns} × ${rows} = ${columns * rows}，是${columns * rows}个0.01，所以${length} × ${width} = ${calc(`${length} × ${width}`)}。
      | ${columns} × ${rows} = ${columns * rows} cells of 0.01 each, so ${length} × ${width} = ${calc(`${length} × ${width}`)}.`,
  };
}

const painting = story('painting', (recipe) => {
  const [length, width] = recipe.random.until(
    () => factors(recipe),
    ([a, b]) => +a > +b,
  );
  return {
    ...byArea([length, width]),
    prompt: t`在边长1米的正方形展板上，贴一幅长${length}米、宽${width}米的画。画的面积是多少平方米？
      | A painting ${length} m long and ${width} m wide is put on a square board of side 1 m. What is the painting’s area in square metres?`,
  };
});

const whatItCounts = meaningOfStep('what-it-counts', (recipe) => {
  const [a, b] = factors(recipe);
  const { figure, steps, explanation } = byArea([a, b]);
  const cells = calc(`${a} × ${b} × 100`);
  const lots = (unit: number) => t`${cells}个${unit} | ${cells} lots of ${unit}`;
  return {
    scene: t`大正方形边长1米。求涂色部分的面积${a} × ${b}，先算${+a * 10} × ${+b * 10} = ${cells}。
      | The big square has sides of 1 m. For the shaded area, ${a} × ${b}, we first work out ${+a * 10} × ${+b * 10} = ${cells}.`,
    subject: cells,
    figure,
    right: lots(0.01),
    wrong: [
      trap(
        wrongPlacesInProduct,
        lots(0.1),
        t`每个小格是大正方形的几分之几？ | What fraction of the big square is each small square?`,
      ),
      lots(1),
    ],
    steps: steps.slice(0, 1),
    explanation,
    pointer: lit(t`${cells}数的是图里的什么？ | What does ${cells} count in the picture?`, 'shaded'),
  };
});

const market = story('market', (recipe) => {
  const [price, mass] = [decimalBetween(recipe.random, 4.2, recipe.level(6.8, 9.8, 16.8)), factors(recipe)[1]];
  const fruit = recipe.random.pick(FRUITS);
  return wordProblem(decimalProduct(price, mass), {
    counted: 'yuan',
    prompt: t`${fruit}每千克${price}元，妈妈买了${mass}千克。应付多少元？
      | ${fruit} cost ${price} yuan a kilogram, and Mum buys ${mass} kg. How many yuan does she pay?`,
    nudge: t`单价、数量和总价有什么关系？ | How are price, quantity and cost related?`,
    pointer: t`假如买的是整千克数，你会怎样列式？ | What would you write for a whole number of kilograms?`,
    because: t`单价乘数量等于总价。 | Price times quantity gives the cost.`,
  });
});

const nutrition = story('nutrition', ({ random, level }) => {
  const [mass, sugar] = [
    decimalBetween(random, 0.22, level(0.35, 0.55, 0.75), 2),
    decimalBetween(random, 0.04, 0.09, 2),
  ];
  return wordProblem(decimalProduct(sugar, mass), {
    counted: 'kg',
    prompt: t`每千克果汁含糖${sugar}千克。一瓶果汁重${mass}千克，含糖多少千克？
      | Each kilogram of a juice holds ${sugar} kg of sugar. How many kilograms of sugar are in ${mass} kg of the juice?`,
    nudge: t`果汁不到1千克，糖会比${sugar}千克多还是少？
      | With under 1 kg of juice, is there more or less than ${sugar} kg of sugar?`,
    pointer: t`每千克的含量知道了，现在有${mass}个这么多。
      | You know the amount in each kilogram, and there are ${mass} lots of that.`,
    because: t`每千克的含量乘千克数，就是总含量。 | The amount in each kilogram times the kilograms gives the total.`,
  });
});

const aboveOrBelow = newType('guessAndTest', 'above-or-below', ({ random, level }) =>
  sizeOfResult(decimalBetween(random, 0.3, 8), '×', decimalBetween(random, 0.4, 1.4, level(1, 2, 2))),
);

function timesAsMuch(
  base: string,
  times: string,
  names: [Bilingual, Bilingual],
  telling: Pick<Telling, 'prompt' | 'counted'>,
) {
  return wordProblem(decimalProduct(base, times), {
    ...telling,
    figure: {
      kind: 'barModel',
      bars: [
        { label: names[0], segments: [{ size: 1, label: base }] },
        { label: names[1], segments: [{ size: +times, label: '?' }] },
      ],
    },
    nudge: t`倍数是整数时怎样算？倍数是小数时也一样。 | What do you do for a whole number of times? It is the same for a decimal.`,
    pointer: lit(
      t`上面一条是1份，下面一条有这样的${times}份。 | The upper bar is 1 part, and the lower is ${times} such parts.`,
      'bar:1',
    ),
    because: t`求${base}的${times}倍，用乘法。 | For ${times} times ${base}, multiply.`,
  });
}

const multiple = ({ random, level }: Recipe): [string, string] => [
  decimalBetween(random, 2.2, level(3.5, 4.8, 6.4)),
  decimalBetween(random, 1.2, level(1.9, 2.9, 3.9)),
];

const decimalTimes = skill('decimal-times', (recipe) => {
  const [base, times] = multiple(recipe);
  return timesAsMuch(base, times, [t`1倍 | × 1`, t`${times}倍 | × ${times}`], {
    prompt: t`${base}的${times}倍是多少？ | What is ${times} times ${base}?`,
  });
});

const pets = story('pets', (recipe) => {
  const [base, times] = multiple(recipe);
  return timesAsMuch(base, times, [t`小猫 | cat`, t`小狗 | dog`], {
    counted: 'kg',
    prompt: t`小猫重${base}千克，小狗的体重是小猫的${times}倍。小狗重多少千克？
      | A cat weighs ${base} kg, and a dog weighs ${times} times as much. How many kilograms does the dog weigh?`,
  });
});

const estimate = placeThePoint((recipe) => {
  const [a, b] = multiple(recipe);
  return { sum: `${a} × ${b}`, rounded: `${Math.round(+a)} × ${Math.round(+b)}` };
});

export const decimalTimesDecimal: MathsPoint = {
  id: 'decimal-times-decimal',
  name: t`小数乘小数 | A decimal times a decimal`,
  grade: 5,
  theme: 'numbersAndOperations',
  competencies: ['calculation', 'reasoning'],
  prerequisites: ['decimal-times-whole'],
  focuses: ['placing-point', 'column', 'padding', 'times-as-many'],
  keyTerms: ['小数乘小数', '小数乘法', '积有几位小数', '积是几位小数', 'multiply the decimals'],
  misconceptions: [timesAlwaysGrows],
  bigIdea: t`先按整数乘法算，再看两个因数一共有几位小数，就从积的右边起点出几位。
    | Multiply as whole numbers, then mark off as many decimal places as the factors have together.`,
  commonQuestions: [
    faq(
      t`小数点要对齐吗？ | Do the points need to line up?`,
      '对齐, line up',
      t`乘法不用。先按整数乘，最后再根据因数的小数位数点小数点。
        | Not for multiplying. Multiply as whole numbers, and place the point at the end.`,
    ),
    faq(
      t`积的位数不够怎么办？ | What if there are not enough digits?`,
      '不够, 补0, not enough, too few',
      t`在积的前面用0补足位数，再点小数点。
        | Write zeros in front of the product until there are enough, then put in the point.`,
    ),
  ],
  explainBack: {
    ask: t`积的小数位数是怎样确定的？ | How did you decide how many places the product has?`,
    keyIdeas: [
      keyIdea(
        t`两个因数一共有几位小数，积就点出几位。 | The product has as many places as both factors together.`,
        '一共, 加起来, 位数, 几位, 0.01, together, places, add, hundredths',
        t`当成整数算时，两个因数各扩大了多少？ | How much did each factor grow when you made it whole?`,
      ),
    ],
    weakReason: t`积的小数点和因数的对齐。 | The product’s point lines up with the others.`,
  },
  generators: [
    ...allFor(['placing-point', 'column', 'padding'], skill('product', product), findError('check-a-friend', product)),
    ...allFor(['placing-point'], painting, whatItCounts),
    onlyFor(['column'], market),
    ...allFor(['padding'], nutrition, aboveOrBelow),
    ...allFor(['times-as-many'], decimalTimes, pets),
    onlyFor(['column', 'times-as-many'], estimate),
  ],
};
