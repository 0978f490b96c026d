import { findError, guessAndTest } from '@/content/maths/frames';
import {
  amount,
  calc,
  faq,
  intWhere,
  keyIdea,
  lit,
  noun,
  onlyFor,
  sentences,
  skill,
  story,
  t,
  trap,
} from '@/content/maths/kit';
import type {
  Bilingual,
  MathsPoint,
  Misconception,
  Recipe,
  Sketch,
  StepSketch,
  TrapSketch,
  Working,
} from '@/content/maths/kit';
import { onBoard } from '@/content/maths/methods';
import { choosesWrongOperation } from '@/content/maths/misconceptions';

const changesResultTheSameWay: Misconception = {
  id: 'changes-result-the-same-way',
  name: t`变化规律用反 | Changes the quotient the wrong way`,
  errorType: 'concept',
  ask: t`想一想分东西：东西变多了吗？分的人变多了吗？ | Think of sharing. Is there more to share? Are there more people sharing?`,
  habit: t`以为除数乘几，商也乘几，把积的变化规律搬到了除法里。
    | The quotient is multiplied whenever the divisor is, as if it were a product.`,
};

const addsInsteadOfScaling: Misconception = {
  id: 'adds-instead-of-scaling',
  name: t`把“乘几”当成“加几” | Adds the change instead of scaling`,
  errorType: 'concept',
  ask: t`这个数是原来的几倍？得数只多那么一点儿够吗？
    | How many times as big has that number become? Would the result grow by so little?`,
  habit: t`看到一个数多了几，就给得数也加几，没有看它乘了几。
    | Whatever was added to a number is added to the result too, instead of scaling the result.`,
};

const scaleStep = (from: number, to: number): StepSketch => {
  const [small, large] = [Math.min(from, to), Math.max(from, to)];
  return {
    ask:
      to > from
        ? t`从${from}到${to}，是乘了几？ | What is ${from} multiplied by to give ${to}?`
        : t`从${from}到${to}，是除以了几？ | What is ${from} divided by to give ${to}?`,
    answer: large / small,
    writes: `${from} ${to > from ? '×' : '÷'} ${large / small} = ${to}`,
    traps: [trap(addsInsteadOfScaling, large - small)],
    nudge: t`看倍数，不看相差多少。 | Think of how many times as big, not how much bigger.`,
    pointer: t`${large}里面有几个${small}？ | How many ${small}s are in ${large}?`,
  };
};

interface Change {
  known: string;
  next: string;
  /** The number that changes, before and after. */
  moved: [number, number];
  /** What that does to the result: "× 3", or nothing. */
  effect?: string;
  rule: Bilingual;
  traps: TrapSketch[];
}

function productChange({ random, level }: Recipe): Change {
  const [a, b, scale] = [
    intWhere(random, 12, level(19, 35, 75), (number) => number % 10 > 0),
    random.int(3, 8),
    random.pick(level([2, 10], [2, 3, 10], [3, 4, 5])),
  ];
  const [small, large] = [`${a} × ${b}`, `${a} × ${b * scale}`];
  const rule = t`一个因数不变，另一个因数乘几或除以几，积也乘几或除以几。
    | When just a single factor is multiplied or divided, the product changes in the same way.`;
  return random.chance(level(1, 0.6, 0.5))
    ? {
        known: small,
        next: large,
        moved: [b, b * scale],
        effect: `× ${scale}`,
        rule,
        traps: [trap(addsInsteadOfScaling, a * b + b * (scale - 1))],
      }
    : {
        known: large,
        next: small,
        moved: [b * scale, b],
        effect: `÷ ${scale}`,
        rule,
        traps: [trap(addsInsteadOfScaling, a * b * scale - b * (scale - 1))],
      };
}

function quotientChange({ random, level }: Recipe): Change {
  const [divisor, scale] = [random.int(3, 9), random.pick(level([2, 10], [2, 3, 10], [3, 4, 5]))];
  const quotient = scale * random.int(2, level(4, 6, 9));
  const dividend = divisor * quotient;
  const shared = { known: `${dividend} ÷ ${divisor}`, traps: [trap(changesResultTheSameWay, quotient * scale)] };
  return random.pick<Change>([
    {
      ...shared,
      next: `${dividend * scale} ÷ ${divisor * scale}`,
      moved: [divisor, divisor * scale],
      rule: t`被除数和除数同时乘${scale}，商不变。 | Both numbers are multiplied by ${scale}, so the quotient stays the same.`,
    },
    {
      ...shared,
      next: `${dividend} ÷ ${divisor * scale}`,
      moved: [divisor, divisor * scale],
      effect: `÷ ${scale}`,
      rule: t`被除数不变，除数乘${scale}，商反而除以${scale}。
        | Only the divisor is multiplied by ${scale}, so the quotient is divided by ${scale}.`,
    },
    {
      ...shared,
      next: `${dividend * scale} ÷ ${divisor}`,
      moved: [dividend, dividend * scale],
      effect: `× ${scale}`,
      rule: t`除数不变，被除数乘${scale}，商也乘${scale}。 | Only the dividend is multiplied by ${scale}, so the quotient is too.`,
    },
  ]);
}

const changeFor = (recipe: Recipe) => (recipe.focus === 'quotients' ? quotientChange : productChange)(recipe);

function following({ known, next, moved, effect, rule, traps }: Change): Working {
  const [before, after] = [calc(known), calc(next)];
  return {
    answer: after,
    routes: [next],
    traps,
    steps: [
      scaleStep(...moved),
      {
        ask: t`原来的${before}会跟着怎样？现在是多少？ | What happens to the ${before}? What is it now?`,
        writes: `${effect ? `${before} ${effect}` : next} = ${after}`,
        nudge: t`另一个数变了没有？ | Has the other number changed too?`,
        pointer: known.includes('×')
          ? t`每份不变，份数变了，总数会怎样变？ | The groups stay the same size, but their number changes. What about the total?`
          : t`要分的多了，每份就多；份数多了，每份就少。 | More to share makes each share bigger. More shares make each smaller.`,
      },
    ],
    explanation: sentences(rule, t`所以${next} = ${after}。 | So ${next} = ${after}.`),
  };
}

function fromKnown(recipe: Recipe): Sketch {
  const change = changeFor(recipe);
  const fact = `${change.known} = ${calc(change.known)}`;
  return {
    ...following(change),
    prompt: t`已知${fact}，不列竖式，写出${change.next}的得数。 | Given that ${fact}, find ${change.next} without written working.`,
    figure: onBoard(fact, `${change.next} = □`),
  };
}

const biggerOrder = story('bigger-order', ({ random, level }) => {
  const [few, scale] = [random.int(3, 6), random.int(2, level(3, 5, 9))];
  const cost = intWhere(random, few * 3, few * 6, (yuan) => yuan % few > 0);
  return {
    prompt: t`酸奶促销，每${few}瓶${cost}元。班里买${few * scale}瓶，要付多少元？
      | Yoghurt is on offer at ${cost} yuan for every ${few} bottles. A class buys ${few * scale} bottles. How many yuan is that?`,
    figure: {
      kind: 'table',
      headings: 'left',
      rows: [
        [t`瓶数 | Bottles`, few, few * scale],
        [t`元 | Yuan`, cost, '?'],
      ],
    },
    answer: amount(cost * scale, 'yuan'),
    routes: [`${cost} × (${few * scale} ÷ ${few})`],
    traps: [
      trap(addsInsteadOfScaling, cost + few * (scale - 1)),
      trap(
        choosesWrongOperation,
        cost * few * scale,
        t`${cost}元是一瓶的价钱吗？ | Is ${cost} yuan the price of a single bottle?`,
      ),
    ],
    steps: [
      scaleStep(few, few * scale),
      {
        ask: t`那么要付多少元？ | So how many yuan is it?`,
        sum: `${cost} × ${scale}`,
        nudge: t`价格没变，瓶数乘几，总价会怎样？ | The offer is the same. When the bottles are multiplied, what happens to the cost?`,
        pointer: lit(t`让这一行跟着上一行一起变。 | Change this row just as the row above changed.`, 'row:1'),
      },
    ],
    explanation: t`价格不变，瓶数乘${scale}，总价也乘${scale}：${cost} × ${scale} = ${cost * scale}。
      | There are ${scale} times as many bottles, so the cost is ${cost} × ${scale} = ${cost * scale}.`,
  };
});

const seedlings = story('seedlings', (recipe) => {
  const change = quotientChange(recipe);
  const told = (sum: string) => {
    const [plants = '', groups = ''] = sum.split(' ÷ ');
    return t`${plants}棵菜苗平均分给${groups}个小组 | ${plants} seedlings are shared equally among ${groups} groups`;
  };
  const [before, after] = [told(change.known), told(change.next)];
  return {
    ...following(change),
    answer: amount(calc(change.next), noun('棵', '菜苗', 'seedling')),
    prompt: t`春天，${before}，每组${calc(change.known)}棵。秋天，${after}，每组多少棵？
      | In spring ${before}, giving ${calc(change.known)} each. In autumn ${after}. How many does each get?`,
  };
});

const predict = guessAndTest('predict', (recipe) => {
  const { random, focus, level } = recipe;
  const [a, b, scale] = [random.int(level(3, 6, 12), level(9, 15, 25)), random.int(3, 9), random.pick([4, 5, 10])];
  const isQuotient = focus === 'quotients';
  const line = (times: number) => (isQuotient ? `${a * b * times} ÷ ${b * times}` : `${a} × ${b * times}`);
  return {
    known: [1, 2, 3].map(line),
    next: line(scale),
    steps: [scaleStep(b, b * scale), ...(isQuotient ? [scaleStep(a * b, a * b * scale)] : [])],
    rule: isQuotient
      ? t`被除数和除数同时乘同一个不是0的数，商不变。
        | Multiplying both numbers by the same amount, other than 0, leaves the quotient unchanged.`
      : t`和第一行比，一个因数不变，另一个乘${scale}，积也乘${scale}。
        | Compared with the top line, just a single factor is multiplied by ${scale}, so the product is too.`,
  };
});

export const productPatterns: MathsPoint = {
  id: 'product-patterns',
  name: t`积和商的变化规律 | How products and quotients change`,
  grade: 4,
  theme: 'numbersAndOperations',
  competencies: ['reasoning', 'calculation'],
  prerequisites: ['multiplying-by-tens'],
  focuses: ['products', 'quotients'],
  keyTerms: ['因数不变', '乘数不变', '商不变', '变化规律', '扩大到原来', '同时乘', '同时除以', 'quotient stays'],
  bigIdea: t`一个因数乘几，积也乘几。被除数和除数同时乘或除以同一个数（0除外），商不变。
    | Multiply a factor and the product is multiplied too. Multiply or divide both numbers of a division alike (not by 0), and the quotient stays.`,
  commonQuestions: [
    faq(
      t`除数变大，商为什么反而变小？ | Why does a bigger divisor give a smaller quotient?`,
      '反而, 变小, 除数变大, bigger divisor, smaller',
      t`东西还是那么多，分的人多了，每人分到的就少了。 | The same amount is shared among more people, so each gets less.`,
    ),
    faq(
      t`同时加一个数，商也不变吗？ | Does adding the same to both keep the quotient too?`,
      '同时加, 都加, 同时减, adding, add the same',
      t`一般会变。只有同时乘或除以同一个不是0的数，倍数关系才一定不变。
        | Usually not. Only multiplying or dividing both alike is sure to keep how many times the divisor fits.`,
    ),
  ],
  explainBack: {
    ask: t`不重新算，你是怎么知道得数的？ | How did you know the result without starting again?`,
    keyIdeas: [
      keyIdea(
        t`先看哪个数不变、哪个数乘了几或除以几，再想得数跟着怎样变。
          | I see which number stays the same and which is multiplied or divided, and the result follows.`,
        '不变, 也乘, 也除以, 倍, 同时, 跟着, 反而, same, multiplied, divided, times as, both',
        t`比一比前后两次，什么变了？ | Compare before and after. What changed?`,
      ),
    ],
    weakReason: t`一个数多了几，得数也多几。 | Whatever is added to a number is added to the result.`,
  },
  misconceptions: [changesResultTheSameWay, addsInsteadOfScaling],
  generators: [
    skill('from-a-known-result', fromKnown),
    onlyFor(['products'], biggerOrder),
    onlyFor(['quotients'], seedlings),
    predict,
    findError('check-a-friend', fromKnown),
  ],
};
