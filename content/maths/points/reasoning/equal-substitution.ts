import { explainMethod } from '@/content/maths/frames';
import {
  amount,
  capital,
  choice,
  count,
  drawn,
  faq,
  howMany,
  keyIdea,
  lit,
  noun,
  pairWhere,
  sentences,
  skill,
  story,
  t,
  trap,
} from '@/content/maths/kit';
import type { Drawn, Figure, MathsPoint, Misconception, Noun, Recipe, StepSketch } from '@/content/maths/kit';
import { stopsAfterOneStep } from '@/content/maths/misconceptions';

const addsInsteadOfSwapping: Misconception = {
  id: 'adds-instead-of-swapping',
  name: t`没有逐个代换，直接相加 | Adds instead of swapping each`,
  errorType: 'concept',
  ask: t`每一个都要换。你一共换了几次，每次换来多少？ | Every item has to be swapped. How many swaps is that, and what does each bring?`,
  habit: t`把题里的两个数直接相加；每一个都能换成好几个，要用乘法。 | The two numbers are added. Each item swaps for several, so they should be multiplied.`,
};

const swapEach = (swaps: number, each: number, middle: Noun, small: Noun, part: string): StepSketch => ({
  ask: t`把${count(swaps, middle)}全换成${small}，一共是多少${small.measure}？ | Swap all ${count(swaps, middle)} for ${small}. How many is that?`,
  sum: `${each} × ${swaps}`,
  nudge: t`每换掉一${middle.measure}，就要放上${count(each, small)}。 | Each ${middle.one} that comes off puts ${count(each, small)} on.`,
  pointer: lit(
    t`照这样换${swaps}次，就是${swaps}个${each}。 | Make this swap ${swaps} times: that is ${swaps} lots of ${each}.`,
    part,
  ),
  simpler: swaps > 2 && {
    ask: t`先换两${middle.measure}，能换来多少${small.measure}？ | Swap just two first. How many do you get?`,
    answer: each * 2,
  },
});

function balances({ random, level }: Recipe) {
  const heavy = drawn(random.pick(['teddy', 'gift', 'book'] as const));
  const middle = drawn(random.pick(['apple', 'peach', 'pear', 'orange'] as const));
  const small = drawn(random.pick(['strawberry', 'biscuit'] as const));
  const [swaps, each] = pairWhere(random, [2, level(2, 4, 5)], [level(3, 3, 5), level(5, 6, 8)], (a, b) => a !== b);
  const balance = (one: Drawn, others: Drawn, many: number): Figure => ({
    kind: 'balance',
    left: [{ thing: one.thing, count: 1 }],
    right: [{ thing: others.thing, count: many }],
  });
  const figure: Figure = { kind: 'row', figures: [balance(heavy, middle, swaps), balance(middle, small, each)] };
  const findLink: StepSketch = {
    ask: t`哪样东西能把两架天平联系起来？ | Which thing links the two balances?`,
    answer: choice(capital(middle), capital(heavy), capital(small)),
    writes: t`用${middle}来换 | Swap the ${middle}`,
    nudge: t`找一个和另外两样都比过轻重的。 | Look for something that is weighed against both of the others.`,
    pointer: lit(t`看看亮起来的两个盘子。 | Look at the two lit pans.`, '0.right', '1.left'),
  };
  const facts = t`${count(1, heavy)}和${count(swaps, middle)}一样重，${count(1, middle)}和${count(each, small)}一样重。
    | ${count(1, heavy)} balances ${count(swaps, middle)}, and ${count(1, middle)} balances ${count(each, small)}.`;
  return { heavy, middle, small, swaps, each, figure, findLink, facts };
}

const twoBalances = skill('two-balances', (recipe) => {
  const { heavy, middle, small, swaps, each, figure, findLink, facts } = balances(recipe);
  return {
    prompt: sentences(
      facts,
      t`${count(1, heavy)}和${howMany(small)}一样重？ | ${howMany(small)} balance the ${heavy.one}?`,
    ),
    figure,
    answer: amount(swaps * each, small),
    traps: [trap(addsInsteadOfSwapping, swaps + each), trap(stopsAfterOneStep, each)],
    steps: [findLink, swapEach(swaps, each, middle, small, 'figure:1')],
    explanation: t`每${middle.measure}${middle}换成${count(each, small)}，轻重不变。一共是${each} × ${swaps} = ${swaps * each}（${small.measure}）。
      | Swapping each ${middle.one} for ${count(each, small)} keeps the balance. That makes ${each} × ${swaps} = ${swaps * each}.`,
  };
});

const BASKET = noun('筐', '石头', 'basket');
const STONE = noun('块', '大石块', 'stone');

const elephant = story('elephant', ({ random, level }) => {
  const [baskets, each] = [random.int(level(5, 6, 7), 9), random.int(level(4, 5, 7), level(5, 7, 9))];
  return {
    prompt: t`曹冲把大象赶上船，在水面处刻下记号。再换上${baskets}筐石头，水面正好到记号。每筐有${each}块同样重的大石块，大象和多少块一样重？
      | Cao Chong marks the waterline with the elephant on a boat. ${baskets} baskets, each of ${each} equal stones, sink it to the same mark. How many stones weigh as much as the elephant?`,
    figure: { kind: 'groups', groups: baskets, each, thing: 'circle' },
    answer: amount(baskets * each, STONE),
    traps: [trap(addsInsteadOfSwapping, baskets + each), trap(stopsAfterOneStep, baskets)],
    steps: [
      {
        ask: t`两次水面都到同一个记号，说明什么？ | The water reaches the same mark both times. What does that show?`,
        answer: choice(
          t`这些石头和大象一样重 | The stones weigh as much as the elephant`,
          t`大象更重 | The elephant is heavier`,
          t`石头更重 | The stones are heavier`,
        ),
        nudge: t`船上的东西越重，船就沉得越深。 | The heavier the load, the lower the boat sits.`,
        pointer: t`如果石头轻一些，水面还到得了记号吗？ | If the stones were lighter, would the water reach the mark?`,
      },
      swapEach(baskets, each, BASKET, STONE, 'group:0'),
    ],
    explanation: t`水面到同一个记号，大象就和${baskets}筐石头一样重，也就是${each} × ${baskets} = ${baskets * each}（块）。
      | The same mark means the same weight. The elephant matches ${baskets} baskets, which is ${each} × ${baskets} = ${baskets * each} stones.`,
  };
});

const whySwap = explainMethod('why-swap', (recipe) => {
  const { middle, small, swaps, each, figure, findLink, facts } = balances(recipe);
  return {
    scene: sentences(
      facts,
      t`把${count(swaps, middle)}换成${count(swaps * each, small)}，天平仍然平衡。 | Swap the ${count(swaps, middle)} for ${count(swaps * each, small)}, and it still balances.`,
    ),
    figure,
    right: t`拿走的和放上的一样重 | What comes off weighs the same as what goes on`,
    wrong: [
      t`拿走的和放上的个数一样多 | As many things go on as come off`,
      t`${small}很轻，放多少都行 | ${capital(small)} are so light that any number will do`,
    ],
    steps: [findLink],
    pointer: lit(t`这架天平两边，相等的是什么？ | What is equal on the two sides of this balance?`, 'figure:1'),
    explanation: t`${count(swaps, middle)}和${count(swaps * each, small)}一样重。个数变了，轻重没变，所以仍然平衡。
      | ${count(swaps, middle)} weigh the same as ${count(swaps * each, small)}. The number changes but the weight does not.`,
  };
});

export const equalSubstitution: MathsPoint = {
  id: 'equal-substitution',
  name: t`等量代换 | Swapping equal amounts`,
  grade: 3,
  theme: 'integratedPractice',
  competencies: ['reasoning', 'quantitySense'],
  prerequisites: ['multiplication-problems'],
  keyTerms: ['等量代换', '一样重', '曹冲'],
  bigIdea: t`一样重的东西可以互相替换。不好称的，就换成好称的。 | Things of equal weight can take each other's place. Swap what is hard to weigh for what is easy.`,
  commonQuestions: [
    faq(
      t`曹冲为什么不直接称大象？ | Why didn't Cao Chong just weigh the elephant?`,
      '曹冲, 大象, 直接称, elephant, cao chong',
      t`那时没有那么大的秤。大象不能分开称，石头却可以。 | No scales were big enough. An elephant can't be weighed bit by bit, but stones can.`,
    ),
    faq(
      t`个数不一样，怎么会一样重？ | How can different numbers of things weigh the same?`,
      '个数, 怎么会, different number, how can',
      t`有的东西重，有的东西轻。轻的多放一些，就能和重的平衡。 | Some things are heavier than others. Enough light things will balance a heavy thing.`,
    ),
  ],
  explainBack: {
    ask: t`为什么可以这样换？ | Why is it all right to swap like that?`,
    keyIdeas: [
      keyIdea(
        t`换下来的和换上去的一样重。 | What I take off weighs the same as what I put on.`,
        '一样重, 同样重, 相等, 平衡, 不变, same, equal, balance',
        t`换了以后，什么没有变？ | What stays unchanged after the swap?`,
      ),
    ],
    weakReason: t`因为它们的个数一样多。 | There are just as many of each.`,
  },
  misconceptions: [addsInsteadOfSwapping],
  generators: [twoBalances, elephant, whySwap],
};
