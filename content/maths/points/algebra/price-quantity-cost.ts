import { choosePlan } from '@/content/maths/frames';
import { count, faq, goodsAt, keyIdea, nth, skill, story, t, trap, twoOf } from '@/content/maths/kit';
import type { MathsPoint, Recipe } from '@/content/maths/kit';
import { findInStory, findOneOf, totalForRate, type Trio } from './rate-relations';

function purchase({ random, level }: Recipe) {
  const sought = random.int(0, 2);
  const small = random.int(3, level(5, 8, 9));
  // Whichever number is divided by has a single digit.
  const [price, many] =
    sought === 1
      ? [small, random.int(12, level(24, 60, 120))]
      : [random.int(level(12, 25, 105), level(24, 95, 240)), small];
  const goods = goodsAt(random, price);
  const trio: Trio = [
    { name: t`单价 | unit price`, size: price, counted: 'yuan' },
    { name: t`数量 | quantity`, size: many, counted: goods },
    { name: t`总价 | total cost`, size: price * many, counted: 'yuan' },
  ];
  return { price, many, goods, trio, cost: price * many, sought };
}

const fillReceipt = skill('fill-receipt', (recipe) => {
  const { goods, trio, sought } = purchase(recipe);
  return {
    ...findOneOf(trio, sought),
    prompt: t`这是买${goods}的单据，价钱的单位是元。空格里的${nth(trio, sought).name}是多少？
      | This receipt for ${goods} is in yuan. What is the missing ${nth(trio, sought).name}?`,
  };
});

const schoolOrder = story('school-order', (recipe) => {
  const { price, many, goods, trio, cost, sought } = purchase(recipe);
  return findInStory(
    trio,
    sought,
    nth(
      [
        t`学校买${count(many, goods)}作奖品，共花${cost}元。每${goods.measure}多少元？ | A school spends ${cost} yuan on ${count(many, goods)} as prizes. How many yuan is each?`,
        t`每${goods.measure}${goods}${price}元，老师用${cost}元能买多少${goods.measure}？ | ${goods} cost ${price} yuan each. How many can a teacher buy with ${cost} yuan?`,
        t`每${goods.measure}${goods}${price}元，学校要买${many}${goods.measure}，需要多少元？ | ${goods} cost ${price} yuan each, and a school needs ${many}. How many yuan is that?`,
      ],
      sought,
    ),
  );
});

const betterBuy = choosePlan('better-buy', ({ random, level }) => {
  const prices = twoOf(random, level([4, 5, 6], [6, 7, 8], [12, 13, 14]));
  const packs = [
    { name: t`小包装 | Small pack`, many: random.int(3, 4), price: prices[0] },
    { name: t`大包装 | Large pack`, many: random.int(7, 9), price: prices[1] },
  ];
  return {
    prompt: t`同一种酸奶有两种包装。哪种更划算？ | The same yoghurt comes in these packs. Which is the better buy?`,
    figure: {
      kind: 'table',
      headings: 'both',
      rows: [
        ['', t`数量/瓶 | Bottles`, t`总价/元 | Yuan`],
        ...packs.map(({ name, many, price }) => [name, many, many * price]),
      ],
    },
    counted: 'yuan',
    best: 'least',
    plans: packs.map(({ name, many, price }, index) => ({
      name,
      sum: `${many * price} ÷ ${many}`,
      lights: [`row:${index + 1}`],
      traps: [trap(totalForRate, many * price)],
      ask: t`${name}平均每瓶多少元？ | ${name}: how many yuan is each bottle?`,
      nudge: t`瓶数不同，要比什么才公平？ | The packs differ in size. What would be fair to compare?`,
    })),
  };
});

export const priceQuantityCost: MathsPoint = {
  id: 'price-quantity-cost',
  name: t`单价、数量、总价 | Price, quantity and cost`,
  grade: 4,
  theme: 'quantityRelationships',
  competencies: ['modelAwareness', 'application'],
  prerequisites: ['column-multiplication', 'short-division'],
  keyTerms: ['单价', '总价', '更划算', 'unit price'],
  bigIdea: t`单价乘数量等于总价。知道其中两个，就能求出第三个。
    | Unit price times quantity gives the total cost. From any two of them, you can find the third.`,
  commonQuestions: [
    faq(
      t`什么是单价？ | What is a unit price?`,
      '单价, unit price',
      t`就是每一件商品的价钱，比如每本、每瓶、每千克多少元。
        | It is the price of a single item, such as a book, a bottle or a kilogram.`,
    ),
    faq(
      t`大包装一定便宜吗？ | Is a big pack always cheaper?`,
      '大包装, 便宜, big pack, cheaper',
      t`不一定。算出单价再比，才知道哪种划算。 | Not always. Work out the unit prices to see which is the better buy.`,
    ),
  ],
  explainBack: {
    ask: t`单价、数量和总价有什么关系？你是怎么用的？ | How are price, quantity and cost related, and how did you use that?`,
    keyIdeas: [
      keyIdea(
        t`单价乘数量是总价，求单价或数量就用除法。 | Price times quantity is the cost, and I divide to go back.`,
        '乘, 除, 每, times, multiply, divide',
        t`总价是怎样得来的？ | How is the total cost made?`,
      ),
    ],
    weakReason: t`买东西的题都用乘法。 | Shopping problems always need multiplying.`,
  },
  misconceptions: [totalForRate],
  generators: [fillReceipt, schoolOrder, betterBuy],
};
