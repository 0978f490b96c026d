import { CHILDREN, faq, newType, ROW, skill, story, t, trap, type MathsPoint } from '@/content/maths/kit';
import { giving, solvedBy } from '@/content/maths/methods';
import { keepsDifference } from './ratios';
import { classify, trendForProportion, VARIATION_BACK, type Varying } from './variation';

const sorted = (varying: Varying) => classify(varying, ['direct', 'inverse', 'neither']);

const readTable = skill('read-table', ({ random, level }) => {
  const fixed = 12 * random.int(2, level(4, 6, 10));
  const output = random.pick([
    (x: number) => fixed / x,
    (x: number) => fixed / x,
    (x: number) => fixed / 2 - x,
    (x: number) => (x * fixed) / 12,
  ]);
  return {
    ...sorted({ names: [t`甲量 | A`, t`乙量 | B`], inputs: [2, 3, 4, 6], output }),
    prompt: t`表里的两个量是什么关系？ | How are the amounts in this table related?`,
  };
});

const oneBook = story('one-book', ({ random }) => {
  const [pages, child] = [60 * random.int(2, 5), random.pick(CHILDREN)];
  const inputs = [10, 15, 20, 30];
  return random.chance(0.6)
    ? {
        ...sorted({ names: [t`每天页数 | A day`, t`天数 | Days`], inputs, output: (daily) => pages / daily }),
        prompt: t`${child}为读完一本书想了几种计划。每天读的页数和需要的天数是什么关系？
          | ${child} has several plans for reading a book. How are the pages a day and the days needed related?`,
      }
    : {
        ...sorted({ names: [t`已读 | Read`, t`未读 | Left`], inputs, output: (read) => pages - read }),
        prompt: t`${child}记下了读一本书的进度。已读的页数和未读的页数是什么关系？
          | ${child} keeps track of reading a book. How are the pages read and the pages left related?`,
      };
});

const sameArea = newType('handsOn', 'same-area', ({ random }) => {
  const [length, width, next] = random.pick([
    [6, 2, 4],
    [8, 3, 6],
    [9, 2, 6],
    [8, 2, 4],
    [10, 2, 5],
    [10, 3, 6],
  ] as const);
  const area = length * width;
  return {
    prompt: t`用同样多的小方块拼长方形。原来每行${length}块，有${width}行。改成每行${next}块，会有几行？
      | Some tiles make ${width} rows of ${length}. If the same tiles are laid in rows of ${next}, how many rows will there be?`,
    figure: { kind: 'array', rows: width, columns: length, thing: 'square' },
    ...solvedBy([`${length} × ${width} ÷ ${next}`], ROW),
    traps: [
      trap(
        keepsDifference,
        width + length - next,
        t`这样拼，方块的总数还一样吗？ | Would that use the same number of tiles?`,
      ),
    ],
    steps: [
      {
        ask: t`在每行${next}格的纸上，一行一行涂出同样多的方块。要涂几格？
          | On this grid with rows of ${next}, shade the same number of tiles, row by row. How many is that?`,
        figure: {
          kind: 'fraction',
          reports: 'count',
          shapes: [{ shape: 'grid', parts: next * 6, rows: 6, shaded: 0 }],
        },
        handsOn: true,
        ...giving(`${length} × ${width}`),
        nudge: t`拼法变了，什么不能变？ | The layout changes. What must not?`,
        pointer: t`原来是${width}个${length}。 | There were ${width} lots of ${length}.`,
      },
      {
        ask: t`正好涂满几行？ | How many rows do they fill?`,
        sum: `${area} ÷ ${next}`,
        nudge: t`每行少了，行数会怎样？ | With shorter rows, what happens to their number?`,
        pointer: t`${next}乘几，还是${area}？ | ${next} times what is still ${area}?`,
      },
    ],
    explanation: t`总块数一定，每行块数和行数成反比例：${length} × ${width} = ${next} × ${area / next}。
      | The number of tiles is fixed, so row length and rows are in inverse proportion: ${length} × ${width} = ${next} × ${area / next}.`,
  };
});

export const inverseProportion: MathsPoint = {
  id: 'inverse-proportion',
  name: t`反比例 | Inverse proportion`,
  grade: 6,
  theme: 'quantityRelationships',
  competencies: ['modelAwareness', 'reasoning'],
  prerequisites: ['direct-proportion'],
  keyTerms: ['反比例', '成什么比例', 'inverse proportion'],
  misconceptions: [trendForProportion, keepsDifference],
  bigIdea: t`一个量扩大到几倍，另一个就缩小到几分之一，乘积始终不变，它们就成反比例。
    | When multiplying an amount divides another by the same number, their product stays fixed: they are in inverse proportion.`,
  commonQuestions: [
    faq(
      t`一个变大、一个变小就是反比例吗？ | If one goes up and the other down, is it inverse?`,
      '变小, 一增一减, down',
      t`不一定。和不变时也是一增一减。乘积不变，才是反比例。
        | Not always. That also happens when their sum is fixed. It must be the product that stays the same.`,
    ),
    faq(
      t`怎样区分正比例和反比例？ | How do I tell direct from inverse?`,
      '区分, 区别, tell, direct',
      t`找不变的量：它是两个量相除得到的，还是相乘得到的？
        | Find what stays fixed, and ask whether it comes from dividing the amounts or from multiplying them.`,
    ),
  ],
  explainBack: VARIATION_BACK,
  generators: [readTable, oneBook, sameArea],
};
