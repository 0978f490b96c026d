import { choosePlan, findError } from '@/content/maths/frames';
import { allFor, calc, capital, count, faq, keyIdea, nth, sentences, skill, story, t, trap } from '@/content/maths/kit';
import type { MathsPoint, Misconception, Recipe, Sketch, Writer } from '@/content/maths/kit';
import type { PlusOrMinus } from '@/content/maths/methods';
import { perimeterForArea } from '@/content/maths/misconceptions';
import { inStages, tableOf, type Stage } from './reckoning';

const takingsForProfit: Misconception = {
  id: 'takings-for-profit',
  name: t`把收入当成利润 | Mistakes the sales for the profit`,
  errorType: 'concept',
  ask: t`卖得的钱，全都是赚到的吗？ | Is all the money from selling really earned?`,
  habit: t`求纯收入时，没有减去种子、肥料等成本。 | In finding the profit, costs such as seed and fertiliser are not subtracted.`,
};

/** For a square metre: kilograms grown, yuan a kilogram, and yuan spent. */
function cropsOf({ random }: Recipe) {
  const crops = random
    .sample([t`番茄 | tomatoes`, t`黄瓜 | cucumbers`, t`辣椒 | peppers`, t`豆角 | beans`], 2)
    .map((name) => ({ name, grown: random.int(4, 8), price: random.int(3, 6), cost: random.int(5, 11) }));
  const figure = tableOf(
    ['', ...crops.map(({ name }) => capital(name))],
    [t`每平方米产量 | Yield per m²`, ...crops.map(({ grown }) => count(grown, 'kg'))],
    [t`每千克售价 | Price per kg`, ...crops.map(({ price }) => count(price, 'yuan'))],
    [t`每平方米成本 | Cost per m²`, ...crops.map(({ cost }) => count(cost, 'yuan'))],
  );
  return { crops, figure };
}

type Crop = ReturnType<typeof cropsOf>['crops'][number];

const profitStage = ({ name, grown, price, cost }: Crop, at: number): Stage => ({
  ask: t`种${name}，每平方米的纯收入是多少元？ | What is the profit on a square metre of ${name}?`,
  sum: `${grown} × ${price} - ${cost}`,
  counted: 'yuan',
  lights: [`column:${at + 1}`],
  traps: [trap(takingsForProfit, grown * price)],
  nudge: t`先想能卖多少钱，再想花了多少钱。 | Think what it sells for, then what it cost.`,
});

const areaFor = ({ random, level }: Recipe) => random.int(level(2, 6, 12), level(9, 15, 30)) * 10;

const takings = skill('takings', (recipe) => {
  const [{ crops, figure }, length, width] = [
    cropsOf(recipe),
    recipe.random.int(2, recipe.level(3, 4, 6)) * 10,
    recipe.random.int(6, recipe.level(9, 12, 18)),
  ];
  const { name, grown, price } = recipe.random.pick(crops);
  const ask = t`全部卖出，能卖多少元？ | How many yuan does the whole crop sell for?`;
  return {
    ...inStages(
      `${length} × ${width} × ${grown} × ${price}`,
      t`面积决定总产量，总产量乘售价是卖得的钱。 | The area gives the harvest, and the harvest times the price gives the takings.`,
      [
        {
          ask: t`这块地有多少平方米？ | How many square metres is the plot?`,
          sum: `${length} × ${width}`,
          counted: 'm2',
          traps: [trap(perimeterForArea, (length + width) * 2)],
          nudge: t`菜种在地的四周，还是整个面上？ | Do crops grow round the edge, or over the whole surface?`,
        },
        {
          ask: t`一共能收多少千克？ | How many kilograms does it yield?`,
          sum: `${length * width} × ${grown}`,
          counted: 'kg',
          lights: ['row:1'],
          nudge: t`每平方米能收多少？ | How much does each square metre give?`,
        },
        {
          ask,
          sum: `${length * width * grown} × ${price}`,
          counted: 'yuan',
          lights: ['row:2'],
          nudge: t`知道了数量，还要看什么？ | You have the quantity. What else is needed?`,
        },
      ],
    ),
    prompt: sentences(
      t`一块长方形菜地长${length}米，宽${width}米，种的是${name}。
        | A rectangular plot, ${length} m by ${width} m, is planted with ${name}.`,
      ask,
    ),
    figure,
  };
});

function profit(recipe: Recipe): Sketch {
  const [{ crops, figure }, area, at] = [cropsOf(recipe), areaFor(recipe), recipe.random.int(0, 1)];
  const [crop, ask] = [nth(crops, at), t`去掉成本，纯收入是多少元？ | After costs, how many yuan is the profit?`];
  const each = profitStage(crop, at);
  return {
    ...inStages(
      `${area} × ${crop.grown} × ${crop.price} - ${area} × ${crop.cost}`,
      t`纯收入是卖得的钱减去成本。 | Profit is the takings less the costs.`,
      [
        each,
        {
          ask,
          sum: `${calc(each.sum)} × ${area}`,
          counted: 'yuan',
          traps: [trap(takingsForProfit, area * crop.grown * crop.price)],
          nudge: t`这样的一平方米，一共有多少个？ | How many such square metres are there?`,
        },
      ],
    ),
    prompt: sentences(
      t`爷爷种了${area}平方米${crop.name}，全部卖出。 | Grandpa grows ${area} square metres of ${crop.name} and sells them all.`,
      ask,
    ),
    figure,
  };
}

const twoCrops =
  (operator: PlusOrMinus): Writer =>
  (recipe) => {
    const { crops, figure } = recipe.random.until(
      () => cropsOf(recipe),
      (drawnCrops) => new Set(drawnCrops.crops.map((crop, at) => calc(profitStage(crop, at).sum))).size > 1,
    );
    const [stages, area] = [crops.map(profitStage), areaFor(recipe)];
    const joined = stages.map(({ sum }) => Number(calc(sum))).sort((a, b) => b - a);
    const [scene, ask] =
      operator === '-'
        ? [
            t`一块${area}平方米的地，只种其中一种。 | A plot of ${area} square metres will grow just one of these.`,
            t`选得好，纯收入能多多少元？ | How many yuan more profit does the better choice make?`,
          ]
        : [
            t`奶奶怕菜价变化，两种菜各种${area}平方米。 | In case prices change, Grandma grows ${area} square metres of each.`,
            t`按表里的数据，纯收入共多少元？ | By the table, how many yuan is her total profit?`,
          ];
    return {
      ...inStages(
        joined.map((each) => `${each} × ${area}`).join(` ${operator} `),
        t`先求每平方米的纯收入，再算整块地。 | Find the profit on a square metre of each, then scale up.`,
        [
          ...stages,
          {
            ask,
            sum: `(${joined.join(` ${operator} `)}) × ${area}`,
            counted: 'yuan',
            nudge: t`先各看一平方米，再想${area}平方米。 | Think of a square metre of each, then of ${area}.`,
          },
        ],
      ),
      prompt: sentences(scene, ask),
      figure,
    };
  };

const bestCrop = choosePlan('best-crop', (recipe) => {
  const { crops, figure } = cropsOf(recipe);
  return {
    prompt: t`学校的劳动基地想让纯收入最高，应该种哪一种？ | The school garden wants the most profit. Which plan is best?`,
    figure,
    plans: crops.map((crop, at) => ({ ...profitStage(crop, at), name: t`种${crop.name} | Growing ${crop.name}` })),
    counted: 'yuan',
    best: 'most',
  };
});

export const farmIncome: MathsPoint = {
  id: 'farm-income',
  name: t`农田收入调查 | What a field earns`,
  grade: 5,
  theme: 'integratedPractice',
  competencies: ['application', 'modelAwareness', 'dataAwareness'],
  prerequisites: ['rectangle-area', 'price-quantity-cost'],
  focuses: ['income', 'plans'],
  keyTerms: ['纯收入', '每平方米收', '农田', 'yield'],
  bigIdea: t`产量乘售价是卖得的钱，再减去成本，才是真正赚到的纯收入。
    | Yield times price gives the takings. Only after costs are taken off do you have the profit.`,
  commonQuestions: [
    faq(
      t`售价高的作物一定更赚钱吗？ | Does a higher price always earn more?`,
      '售价高, 贵, higher price',
      t`不一定。产量低或者成本高，纯收入反而可能少。 | Not always. A low yield or high costs can leave less profit.`,
    ),
    faq(
      t`成本包括什么？ | What are the costs?`,
      '成本, costs',
      t`种子、肥料、浇水和人工等，为了种出它而花的钱。 | Seed, fertiliser, water, labour and anything else spent to grow the crop.`,
    ),
  ],
  explainBack: {
    ask: t`从地里的菜到手里的钱，你是怎样一步步算的？ | How did you get from the crop in the ground to the money?`,
    keyIdeas: [
      keyIdea(
        t`产量乘售价是卖得的钱，求纯收入还要减去成本。 | Yield times price is the takings, and for profit I take off the costs.`,
        '产量, 售价, 单价, 成本, 每平方米, yield, price, cost, square metre',
        t`卖得的钱是由哪两个数决定的？ | Which numbers decide what the crop sells for?`,
      ),
    ],
    weakReason: t`只要看哪种菜卖得贵。 | I only look at which crop is dearer.`,
  },
  misconceptions: [takingsForProfit],
  generators: [
    ...allFor(['income'], takings, story('profit', profit), findError('check-a-friend', profit)),
    ...allFor(['plans'], skill('better-choice', twoCrops('-')), story('half-and-half', twoCrops('+')), bestCrop),
  ],
};
