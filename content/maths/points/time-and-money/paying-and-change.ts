import { choosePlan, missingInformation } from '@/content/maths/frames';
import {
  allFor,
  amount,
  capital,
  CHILDREN,
  choice,
  count,
  drawn,
  faq,
  intWhere,
  keyIdea,
  listOf,
  lit,
  newType,
  nth,
  pairWhere,
  range,
  sentences,
  skill,
  story,
  t,
  total,
  trap,
  twoOf,
  whether,
} from '@/content/maths/kit';
import type { Bilingual, Drawn, Figure, MathsPoint, Recipe, StepSketch } from '@/content/maths/kit';
import { ignoresUnits, stopsAfterOneStep } from '@/content/maths/misconceptions';
import { runOf } from '@/content/maths/points/counting/number-order';
import { say } from '@/shared/language';
import { countsPieces, notesFor, purse, purseOption } from './money';

const TOYS = [drawn('teddy'), drawn('lantern'), drawn('book')];
const TRINKETS = [drawn('balloon'), drawn('flag'), drawn('ball')];

const shelf = (...goods: [Drawn, number][]): Figure => ({
  kind: 'queue',
  look: 'shop',
  items: goods.map(([{ thing }, price]) => ({ thing, label: count(price, 'yuan') })),
});

function basket({ random, level }: Recipe) {
  const [toy, trinket, child] = [random.pick(TOYS), random.pick(TRINKETS), random.pick(CHILDREN)];
  const [dear, cheap] = pairWhere(
    random,
    [10, level(15, 28, 42)],
    [2, 8],
    (a, b) => (a + b) % 10 > 0 && a + b < 50 && notesFor(a + b).length <= 4,
  );
  const totalStep: StepSketch = {
    ask: t`两样一共多少元？ | What do both cost together?`,
    answer: amount(dear + cheap, 'yuan'),
    sum: `${dear} + ${cheap}`,
    nudge: t`两样都要付钱。 | Both have to be paid for.`,
    pointer: lit(t`把两个价钱合起来。 | Put the prices together.`, 'item:0', 'item:1'),
  };
  return { child, dear, cheap, cost: dear + cheap, totalStep, figure: shelf([toy, dear], [trinket, cheap]) };
}

const completePayment = skill('complete-payment', ({ random, level }) => {
  const price = intWhere(random, 11, level(30, 60, 90), (n) => notesFor(n).length === 3 && n % 5 < 2);
  const notes = random.shuffle(notesFor(price));
  const [missing, paid] = [nth(notes, 0), notes.slice(1).sort((a, b) => b - a)];
  return {
    prompt: t`要付${price}元，已经拿出这些。再添上哪个就正好？ | You must pay ${price} yuan, and have put these down. Which note or coin makes it just right?`,
    figure: purse(paid),
    answer: choice(purseOption([missing]), ...[1, 5, 10, 20].map((note) => purseOption([note]))),
    steps: [
      {
        ask: t`已经拿出多少元？ | How much is there already?`,
        answer: amount(total(paid), 'yuan'),
        sum: paid.join(' + '),
        traps: [trap(countsPieces, 2)],
        nudge: t`看看它们的面值。 | Read the value of each.`,
        pointer: lit(t`把它们合起来。 | Put these together.`, 'piece:0', 'piece:1'),
      },
      {
        ask: t`还要添上哪个？ | Which note or coin is still needed?`,
        writes: `${total(paid)} + ${missing} = ${price}`,
        nudge: t`还差多少？ | How much more is needed?`,
        pointer: t`${total(paid)}添上多少是${price}？ | What goes with ${total(paid)} to make ${price}?`,
      },
    ],
    solvedFigure: purse(notesFor(price)),
    explanation: t`已经有${total(paid)}元，再添${missing}元，正好${price}元。 | There is ${total(paid)} yuan, and ${missing} more makes ${price}.`,
  };
});

const payExactly = story('pay-exactly', (recipe) => {
  const { child, dear, cost, totalStep, figure } = basket(recipe);
  const ask = t`怎样付钱正好？ | Which pays exactly?`;
  return {
    prompt: sentences(t`${child}要买这两样。 | ${child} buys both of these.`, ask),
    figure,
    answer: choice(
      purseOption(notesFor(cost)),
      notesFor(dear).length <= 4 && trap(stopsAfterOneStep, purseOption(notesFor(dear))),
      purseOption(notesFor(cost).slice(0, -1)),
      purseOption([50, ...notesFor(cost).slice(1)]),
    ),
    steps: [
      totalStep,
      {
        ask,
        nudge: t`不能多，也不能少。 | Not too much, and not too little.`,
        pointer: t`哪一份合起来是${cost}元？ | Which adds up to ${cost} yuan?`,
      },
    ],
    explanation: t`一共${cost}元。${notesFor(cost).join(' + ')} = ${cost}，这样付正好。 | They cost ${cost} yuan, and ${notesFor(cost).join(' + ')} = ${cost}.`,
  };
});

const payAnotherWay = newType('severalMethods', 'pay-another-way', ({ random }) => {
  const price = random.pick([15, 20, 25, 30, 35, 40]);
  const [fives, tens] = [price % 10 ? 1 : 2, Math.ceil(price / 10) - 1];
  const ask = t`还要几张10元？ | How many 10 yuan notes are needed too?`;
  return {
    prompt: sentences(
      t`付${price}元有好几种办法。如果先付${fives}张5元， | There are several ways to pay ${price} yuan. Start with ${fives} note(s) of 5 yuan.`,
      ask,
    ),
    figure: purse(range(fives).map(() => 5)),
    answer: tens,
    routes: [`(${price} - 5 × ${fives}) ÷ 10`],
    traps: [trap(stopsAfterOneStep, tens * 10)],
    steps: [
      {
        ask: t`还差多少元？ | How many yuan are still to pay?`,
        answer: amount(tens * 10, 'yuan'),
        sum: `${price} - ${fives * 5}`,
        nudge: t`已经付了多少？ | How much has been paid?`,
        pointer: t`从${price}里去掉图里的钱。 | Take the money in the picture from ${price}.`,
      },
      {
        ask,
        writes: t`再付${tens}张10元 | ${tens} more note(s)`,
        nudge: t`问的是几张，不是几元。 | We want the notes, not the yuan.`,
        pointer: t`${tens * 10}里有几个十？ | How many tens are in ${tens * 10}?`,
      },
    ],
    explanation: t`${fives}张5元和${tens}张10元，合起来也是${price}元。 | ${fives} note(s) of 5 and ${tens} of 10 also make ${price} yuan.`,
  };
});

const changeStep = (paid: number, cost: number): StepSketch => ({
  ask: paid > cost ? t`应该找回多少？ | How much change is due?` : t`还差多少？ | How much more is needed?`,
  sum: `${Math.max(paid, cost)} - ${Math.min(paid, cost)}`,
  nudge: t`手里的钱和要付的钱，相差多少？ | How far apart are the money and the price?`,
  pointer: t`从${Math.min(paid, cost)}往上数，数到${Math.max(paid, cost)}。 | Count up from ${Math.min(paid, cost)} to ${Math.max(paid, cost)}.`,
});

const changeInJiao = skill('change-in-jiao', ({ random, level }) => {
  const [yuan, jiao] = [level(1, random.int(1, 2), 2), random.int(2, 9)];
  const [paid, cost] = [yuan * 10, (yuan - 1) * 10 + jiao];
  const price = yuan === 1 ? count(jiao, 'jiao') : t`1元${jiao}角 | 1 yuan ${jiao} jiao`;
  const inJiao = (given: Bilingual, value: number): StepSketch => ({
    ask: t`${given}是多少角？ | How many jiao is ${given}?`,
    answer: amount(value, 'jiao'),
    writes: t`${given}是${value}角 | ${given} is ${value} jiao`,
    nudge: t`单位一样，才能相减。 | The units must match before we subtract.`,
    pointer: t`想想1元能换几个1角。 | Think how many jiao you get for a yuan.`,
  });
  return {
    prompt: t`一块橡皮${price}，付${yuan}元。找回几角？ | A rubber costs ${price}. You pay ${yuan} yuan. How many jiao is the change?`,
    figure: purse(notesFor(yuan)),
    answer: amount(paid - cost, 'jiao'),
    traps: [jiao > yuan && trap(ignoresUnits, jiao - yuan)],
    steps: [inJiao(count(yuan, 'yuan'), paid), yuan > 1 && inJiao(price, cost), changeStep(paid, cost)],
    explanation: t`都换成角：${paid} - ${cost} = ${paid - cost}，找回${paid - cost}角。 | In jiao, ${paid} - ${cost} = ${paid - cost}. The change is ${paid - cost} jiao.`,
  };
});

const atTheTill = story('at-the-till', (recipe) => {
  const { child, dear, cheap, cost, totalStep, figure } = basket(recipe);
  const isShort = recipe.random.chance(recipe.level(0, 0.4, 0.4));
  const paid = (isShort ? Math.floor : Math.ceil)(cost / 10) * 10;
  const [gap, last] = [Math.abs(paid - cost), changeStep(paid, cost)];
  return {
    prompt: sentences(t`${child}拿${paid}元去买这两样。 | ${child} takes ${paid} yuan to buy both of these.`, last.ask),
    figure,
    answer: amount(gap, 'yuan'),
    routes: [isShort ? `${dear} + ${cheap} - ${paid}` : `${paid} - ${dear} - ${cheap}`],
    traps: [trap(stopsAfterOneStep, cost)],
    steps: [totalStep, last],
    explanation: t`两样共${cost}元，和${paid}元相差${gap}元，所以${isShort ? '还差' : '找回'}${gap}元。 | They cost ${cost} yuan. With ${paid} yuan, ${isShort ? 'the amount still needed' : 'the change'} is ${gap} yuan.`,
  };
});

const whatWasPaid = missingInformation('what-was-paid', ({ random }) => {
  const [child, toy, price] = [random.pick(CHILDREN), random.pick(TOYS), random.int(11, 19)];
  return {
    scene: t`${child}买了一${toy.measure}${toy}。 | ${child} buys a ${toy.one}.`,
    figure: shelf([toy, price]),
    subject: t`找回多少钱 | the change`,
    right: t`付了多少钱 | How much was handed over`,
    wrong: [
      t`店里有几${toy.measure}${toy} | How many ${toy} the shop has`,
      t`${toy}是什么颜色 | What colour the ${toy.one} is`,
    ],
    steps: [
      {
        ...changeStep(20, price),
        ask: t`假如付20元，找回多少元？ | Suppose ${child.he} pays with 20 yuan. What is the change?`,
        answer: amount(20 - price, 'yuan'),
      },
    ],
    pointer: t`刚才的20元，题里告诉我们了吗？ | Did the story tell us about that 20 yuan?`,
    explanation: t`付的钱减去${price}元，才是找回的钱。 | The change is what was handed over, less ${price} yuan.`,
  };
});

function threeGoods({ random, level }: Recipe) {
  const prices = random.sample(runOf(level(2, 3, 5), 1, 5), 3).sort((a, b) => a - b);
  const goods = random.shuffle(TRINKETS).map((item, at): [Drawn, number] => [item, nth(prices, at)]);
  // Leaving out the dearest comes first, so the pairs run from cheapest to dearest.
  const pairs = [...goods]
    .reverse()
    .map((left) => goods.filter((entry) => entry !== left))
    .map((two) => {
      const [name, costs] = [listOf(two.map(([item]) => say(item.zh, item.one))), two.map(([, price]) => price)];
      const step: StepSketch = {
        ask: t`${name}一共多少元？ | What do the ${name} cost together?`,
        answer: amount(total(costs), 'yuan'),
        sum: costs.join(' + '),
        nudge: t`先找到它们的价钱。 | Find their prices first.`,
        pointer: t`算${costs.join(' + ')}。 | Work out ${costs.join(' + ')}.`,
      };
      return { name: capital(name), sum: costs.join(' + '), cost: total(costs), step };
    });
  return { pairs, figure: shelf(...random.shuffle(goods)) };
}

const spendExactly = skill('spend-exactly', (recipe) => {
  const { pairs, figure } = threeGoods(recipe);
  const [right, tried] = twoOf(recipe.random, pairs);
  const prompt = t`${right.cost}元正好能买哪两样？ | Which two cost exactly ${right.cost} yuan?`;
  return {
    prompt,
    figure,
    answer: choice(right.name, ...pairs.map(({ name }) => name)),
    steps: [
      tried.step,
      {
        ask: prompt,
        nudge: t`刚才试的，是多了还是少了？ | Was that try too much, or too little?`,
        pointer: t`把其中一样换成${tried.cost > right.cost ? '便宜' : '贵'}些的。 | Swap something for a ${tried.cost > right.cost ? 'cheaper' : 'dearer'} thing.`,
      },
    ],
    explanation: t`${right.name}：${right.sum} = ${right.cost}，正好。 | ${right.name}: ${right.sum} = ${right.cost}, exactly.`,
  };
});

const isItEnough = story('is-it-enough', (recipe) => {
  const { child, cost, totalStep, figure } = basket(recipe);
  const saved = cost + recipe.random.pick([-2, -1, 1, 3]);
  const ask = t`钱够不够？ | Is there enough money?`;
  return {
    prompt: sentences(
      t`${child}有${saved}元，想买这两样。 | ${child} has ${saved} yuan, and wants both of these.`,
      ask,
    ),
    figure,
    answer: whether(saved > cost, t`够了 | It is enough`, t`还不够 | It is too little`),
    traps: [trap(stopsAfterOneStep, t`够了 | It is enough`, t`两样都算上了吗？ | Have you counted both things?`)],
    steps: [
      totalStep,
      {
        ask,
        nudge: t`带的钱多，还是要付的多？ | Which is more, the money or the price?`,
        pointer: t`比一比${saved}和${cost}。 | Compare ${saved} with ${cost}.`,
      },
    ],
    explanation: t`一共要${cost}元。${saved}元比它${saved > cost ? '多，够了' : '少，不够'}。 | They cost ${cost} yuan, so ${saved} yuan is ${saved > cost ? 'enough' : 'too little'}.`,
  };
});

const cheapestPair = choosePlan('cheapest-pair', (recipe) => {
  const { pairs, figure } = threeGoods(recipe);
  return {
    prompt: t`挑两样不同的礼物，怎样花钱最少？ | Pick two different presents. Which pair costs least?`,
    figure,
    plans: recipe.random.shuffle(pairs).map(({ name, sum, step }) => ({ name, sum, ask: step.ask, nudge: step.nudge })),
    counted: 'yuan',
    best: 'least',
  };
});

export const payingAndChange: MathsPoint = {
  id: 'paying-and-change',
  name: t`付钱与找零 | Paying and getting change`,
  grade: 1,
  theme: 'integratedPractice',
  competencies: ['application', 'calculation'],
  prerequisites: ['renminbi', 'mental-subtraction'],
  focuses: ['paying', 'change', 'choosing'],
  keyTerms: ['应找回', '怎样付钱', '正好可以买', '还差多少钱', 'how much change'],
  bigIdea: t`先算清要付多少。付的钱比价钱多，多出来的就要找回。 | First find the cost. Whatever you pay beyond that comes back as change.`,
  commonQuestions: [
    faq(
      t`为什么要找钱？ | Why do we get change?`,
      '找钱, 找回, 找零, change',
      t`你给多了，售货员要把多的还给你。 | You gave more than the price, so the extra is handed back.`,
    ),
    faq(
      t`付钱只有一种办法吗？ | Is there only one way to pay?`,
      '一种, 别的, one way, another way',
      t`有好多种，只要合起来正好就行。 | There are many. Any notes will do if they add up to the price.`,
    ),
  ],
  explainBack: {
    ask: t`买东西时，你是怎么算的？ | How did you work out the shopping?`,
    keyIdeas: [
      keyIdea(
        t`先看一共要多少，再和手里的钱比。 | I found the cost, then compared it with the money.`,
        '一共, 价钱, 比, 减, 加, cost, price, compare, add, take',
        t`你先弄清了哪个钱数？ | Which amount did you find first?`,
      ),
    ],
    weakReason: t`只看最贵的那一样就行。 | I only look at the dearest thing.`,
  },
  misconceptions: [countsPieces],
  generators: [
    ...allFor(['paying'], completePayment, payExactly, payAnotherWay),
    ...allFor(['change'], changeInJiao, atTheTill, whatWasPaid),
    ...allFor(['choosing'], spendExactly, isItEnough, cheapestPair),
  ],
};
