import { allFor, faq, lit, noun, onlyFor, pairWhere, ROW, skill, story, t, trap } from '@/content/maths/kit';
import type { MathsPoint, Recipe } from '@/content/maths/kit';
import { pairUp, solvedBy, splitFactor, takeTogether, type Shortcut } from '@/content/maths/methods';
import { equalsMeansAnswer } from '@/content/maths/misconceptions';
import { checkBySwapping, fillByLaw, groupLast, LAW_BACK, mixesUpLaws, testTheInverse } from './laws';
import { anotherWay, quickStory, quickWay } from './quick-ways';

const partners = ({ random, level }: Recipe) =>
  random.pick<readonly [number, number]>(
    level(
      [
        [5, 2],
        [25, 4],
      ],
      [
        [25, 4],
        [50, 2],
      ],
      [
        [25, 4],
        [125, 8],
      ],
    ),
  );

const pair = ({ random, level }: Recipe) =>
  pairWhere(random, [12, level(29, 59, 98)], [level(3, 12, 23), level(9, 29, 59)], (a, b) => a !== b && a % 10 > 0);

const awkward = ({ random, level }: Recipe) => random.pick(level([3, 7, 9], [7, 9, 13, 17], [7, 13, 19, 23]));

function shortcut(recipe: Recipe): Shortcut {
  const { random, level } = recipe;
  const [[a, b], other] = [partners(recipe), awkward(recipe)];
  const [round, partner] = level([25, 4], [25, 4], [125, 8]);
  return random.pick([
    pairUp(a, other, b, '×'),
    splitFactor(round, partner, random.pick([3, 6, 7, 9])),
    takeTogether(a * b * other, a, b, '÷'),
  ]);
}

const fillIn = skill('fill-in', (recipe) =>
  fillByLaw(recipe.random, '×', recipe.focus === 'commutative' ? pair(recipe) : [awkward(recipe), ...partners(recipe)]),
);

const flowerBed = story('flower-bed', ({ random, level }) => {
  const [rows, columns] = [random.int(3, level(4, 6, 7)), random.int(level(8, 11, 12), level(10, 13, 15))];
  return {
    prompt: t`校门口摆了${rows}行花，每行${columns}盆。如果改摆成每行${rows}盆，可以摆几行？
      | There are ${rows} rows of ${columns} flowers at the school gate. If they are set out in rows of ${rows} instead, how many rows will there be?`,
    figure: { kind: 'array', rows, columns, thing: 'flower' },
    ...solvedBy([`${columns} × ${rows} ÷ ${rows}`], ROW),
    traps: [
      trap(
        equalsMeansAnswer,
        rows * columns,
        t`你算出的是盆数，还是行数？ | Have you found the number of pots, or of rows?`,
      ),
    ],
    steps: [
      {
        ask: t`先不搬花，走到侧面竖着看。每一列有几盆？ | Before moving any, look from the side. How many are in each column?`,
        answer: rows,
        writes: t`竖着看，每列${rows}盆 | Each column has ${rows}`,
        nudge: t`每一行都给这一列出了一盆。 | Every row gives a flower to this column.`,
        pointer: lit(t`数一数亮起来的这一列。 | Count the lit column.`, 'column:0'),
      },
      {
        ask: t`${columns} × ${rows} = ${rows} × □。可以摆几行？ | ${columns} × ${rows} = ${rows} × □. How many rows will there be?`,
        writes: `${columns} × ${rows} = ${rows} × ${columns}`,
        nudge: t`原来的一列，正好可以当现在的什么？ | What can each old column become?`,
        pointer: lit(t`这一行里的每一盆，都是一列的开头。 | Each flower in this row starts a column.`, 'row:0'),
      },
    ],
    explanation: t`横着看是${rows}个${columns}，竖着看是${columns}个${rows}，总数不变，所以能摆${columns}行。
      | Across, it is ${rows} lots of ${columns}. Down, it is ${columns} lots of ${rows}. The total is the same, so there are ${columns} rows.`,
  };
});

const stock = story('stock', (recipe) => {
  const [[each, packs], boxes] = [partners(recipe), awkward(recipe)];
  return {
    ...quickStory(groupLast(boxes, packs, each, '×'), noun('张', '卡纸', 'sheet')),
    prompt: t`美术室买来${boxes}盒卡纸，每盒${packs}包，每包${each}张。一共有多少张？想想怎样算最快。
      | The art room buys ${boxes} boxes of card, with ${packs} packs in a box and ${each} sheets in a pack. How many sheets is that? Look for the quickest way.`,
  };
});

const bookshelves = story('bookshelves', ({ random, level }) => {
  const [cases, shelves] = random.pick<readonly [number, number]>(
    level(
      [
        [2, 5],
        [5, 4],
      ],
      [
        [5, 4],
        [5, 6],
      ],
      [
        [25, 4],
        [8, 5],
      ],
    ),
  );
  const all = cases * shelves * random.int(12, 36);
  return {
    ...quickStory(takeTogether(all, cases, shelves, '÷'), noun('本', '书', 'book')),
    prompt: t`把${all}本书平均放到${cases}个书架上，每个书架${shelves}层。平均每层放多少本？试着巧算。
      | ${all} books are shared equally among ${cases} bookcases with ${shelves} shelves each. How many go on a shelf? Look for a quick way.`,
  };
});

export const multiplicationLaws: MathsPoint = {
  id: 'multiplication-laws',
  name: t`乘法交换律、结合律 | The laws of multiplication`,
  grade: 4,
  theme: 'numbersAndOperations',
  competencies: ['calculation', 'reasoning', 'symbolAwareness'],
  prerequisites: ['addition-laws', 'multiplying-by-tens'],
  focuses: ['commutative', 'associative', 'shortcuts'],
  keyTerms: ['乘法交换律', '乘法结合律', '除法的性质', 'laws of multiplication'],
  misconceptions: [mixesUpLaws],
  bigIdea: t`几个数相乘，交换位置或改变先乘哪两个，积都不变。先找能凑整的好朋友。
    | Numbers can be multiplied in any order and any grouping. Look first for a pair that makes a round number.`,
  commonQuestions: [
    faq(
      t`没有能凑整的数怎么办？ | What if no pair makes a round number?`,
      '没有, 凑整, no pair, round',
      t`试着把一个因数拆成两个数的积，好朋友可能就藏在里面。
        | Try splitting a factor into a product. The partner that you need may be hiding inside.`,
    ),
    faq(
      t`除法也能这样算吗？ | Does this work for division?`,
      '除法, division',
      t`除法没有交换律和结合律。不过连续除以两个数，可以改成除以它们的积。
        | These laws do not hold for division. But dividing by numbers in turn is the same as dividing by their product.`,
    ),
  ],
  explainBack: LAW_BACK,
  generators: [
    onlyFor(['commutative', 'associative'], fillIn),
    ...allFor(['commutative'], flowerBed, checkBySwapping('×', pair)),
    ...allFor(['associative'], stock, testTheInverse('×')),
    ...allFor(['shortcuts'], quickWay(shortcut), bookshelves, anotherWay(shortcut)),
  ],
};
