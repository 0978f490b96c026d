import { poseProblem } from '@/content/maths/frames';
import {
  CHILDREN,
  choice,
  count,
  drawn,
  faq,
  FOODS,
  howMany,
  intWhere,
  keyIdea,
  lit,
  pairWhere,
  skill,
  story,
  t,
  trap,
  twoOf,
  whether,
} from '@/content/maths/kit';
import type { Drawn, Figure, MathsPoint, Recipe, Sketch } from '@/content/maths/kit';
import { tableFact, tableQuotient, wordProblem } from '@/content/maths/methods';
import { choosesWrongOperation } from '@/content/maths/misconceptions';
import { sharesForEach, takesAwayOnce } from './misconceptions';
import { divisionStory } from './sharing-tales';

function factors({ random, focus, level }: Recipe) {
  const most = focus === 'to-6' ? level(4, 6, 6) : level(7, 9, 9);
  return pairWhere(random, [level(2, 3, 4), most], [level(2, 2, 4), most], (a, b) => a !== b);
}

function fromBar(recipe: Recipe): Sketch {
  const [parts, each] = factors(recipe);
  const all = parts * each;
  const seeksTotal = recipe.focus === 'to-9' && recipe.random.chance(0.4);
  const sum = seeksTotal ? `${each} × ${parts}` : `${all} ÷ ${parts}`;
  const [whole, share] = [t`总数 | The total`, t`每份是多少 | The size of a part`];
  const segments = [
    { size: 1, label: seeksTotal ? `${each}` : '?' },
    { size: parts - 1, pieces: parts - 1, tint: 'blue' as const },
  ];
  return {
    prompt: t`图里每一段同样长。“？”是多少？ | The parts of the bar are equal. What number does “?” stand for?`,
    figure: { kind: 'barModel', bars: [{ segments, total: seeksTotal ? '?' : `${all}` }] },
    answer: seeksTotal ? all : each,
    traps: seeksTotal
      ? [trap(choosesWrongOperation, each + parts)]
      : [trap(sharesForEach, parts), trap(takesAwayOnce, all - parts)],
    steps: [
      {
        ask: t`一共分成了几段？ | How many parts are there?`,
        answer: parts,
        writes: t`同样多的${parts}份 | ${parts} equal parts`,
        nudge: t`最左边那段也要算上。 | The part on the left counts too.`,
        pointer: lit(t`从左往右，一段一段地数。 | Count the parts from left to right.`, 'bar:0'),
      },
      {
        ask: t`“？”问的是什么？ | What does the “?” ask for?`,
        answer: whether(seeksTotal, whole, share),
        nudge: t`图里已经告诉了我们什么？ | What does the picture already tell us?`,
        pointer: t`“？”标的是一小段，还是整条？ | Does the “?” mark a small piece, or the whole bar?`,
      },
      {
        ask: t`选好方法算一算，“？”是多少？ | Choose your operation. What is the missing number?`,
        sum,
        nudge: t`是把几份合起来，还是把总数平均分？ | Are you putting parts together, or sharing a total?`,
        pointer: seeksTotal
          ? t`想${parts}个${each}是多少。 | Think of ${parts} lots of ${each}.`
          : t`想${parts}乘几得${all}。 | Think: ${parts} times what makes ${all}?`,
      },
    ],
    explanation: seeksTotal
      ? t`求${parts}个${each}是多少，用乘法：${sum} = ${all}。 | We want ${parts} lots of ${each}, so multiply: ${sum} = ${all}.`
      : t`把${all}平均分成${parts}份，用除法：${sum} = ${each}。 | We share ${all} into ${parts} parts, so divide: ${sum} = ${each}.`,
  };
}

const shareOut = story('share-out', (recipe) => {
  const [by, quotient] = factors(recipe);
  return divisionStory(recipe.random, [by * quotient, by], tableQuotient);
});

const toyShop = story('toy-shop', (recipe) => {
  const { random, focus } = recipe;
  const [[price, number], child] = [factors(recipe), random.pick(CHILDREN)];
  const [toy, other] = twoOf(random, [drawn('ball'), drawn('car'), drawn('balloon'), drawn('lantern')]);
  const tag = ({ thing }: Drawn, yuan: number) => ({ thing, label: count(yuan, 'yuan') });
  const figure: Figure = {
    kind: 'queue',
    look: 'shop',
    items: random.shuffle([
      tag(toy, price),
      tag(
        other,
        intWhere(random, 2, 9, (n) => n !== price && n !== number),
      ),
    ]),
  };
  const nudge = t`先找到${toy}的价钱。 | First find the price of the ${toy}.`;
  const all = price * number;
  if (focus === 'to-9' && random.chance(0.4)) {
    return wordProblem(tableFact(price, number), {
      prompt: t`在玩具店，${child}买${count(number, toy)}，要付多少元？ | At the toy shop, ${child} buys ${count(number, toy)}. How many yuan is that?`,
      figure,
      counted: 'yuan',
      nudge,
      pointer: t`每${toy.measure}都是${price}元。是要把钱合起来，还是分开？ | Each costs ${price} yuan. Are you putting money together, or splitting it?`,
      because: t`求${number}个${price}是多少，用乘法。 | We want ${number} lots of ${price}, so we multiply.`,
    });
  }
  return wordProblem(tableQuotient(all, price), {
    prompt: t`${child}带${all}元去玩具店，可以买几${toy.measure}${toy}？ | ${child} takes ${all} yuan to the toy shop. ${howMany(toy)} can ${child.he} buy?`,
    figure,
    counted: toy,
    nudge,
    traps: [trap(takesAwayOnce, `${all} - ${price}`)],
    pointer: t`要看${all}元里面有几个${price}元。 | See how many lots of ${price} yuan are in ${all} yuan.`,
    because: t`${all}里面有几个${price}，就能买几${toy.measure}。 | Each ${price} yuan in the ${all} buys another ${toy.one}.`,
  });
});

const matchStory = poseProblem('match-story', (recipe) => {
  const [[by, quotient], food] = [factors(recipe), recipe.random.pick(FOODS)];
  const all = by * quotient;
  const [things, each] = [count(all, food), food.measure];
  return {
    subject: `${all} ÷ ${by}`,
    right: recipe.random.pick([
      t`${things}，每袋装${by}${each}，能装几袋？ | ${things} go in bags of ${by}. How many bags?`,
      t`${by}人平均分${things}，每人几${each}？ | ${by} children share ${things}. How many each?`,
    ]),
    wrong: [
      trap(
        takesAwayOnce,
        t`${things}，吃了${by}${each}，还剩几${each}？ | Of ${things}, ${by} are eaten. How many are left?`,
      ),
      trap(
        choosesWrongOperation,
        t`每袋${things}，${by}袋有多少${each}？ | A bag holds ${things}. How many in ${by} bags?`,
      ),
    ],
    steps: [
      {
        ask: t`${all} ÷ ${by}里的${all}，应该是什么？ | In ${all} ÷ ${by}, what must the ${all} be?`,
        answer: choice(
          t`要分的总数 | The total to share`,
          t`每份的个数 | The size of a share`,
          t`剩下的个数 | What is left`,
        ),
        nudge: t`除法讲的是怎样的事？ | What kind of story does division tell?`,
        pointer: t`${all}写在除号前面，是被除数。 | The ${all} comes before the sign, so it is the dividend.`,
      },
    ],
    pointer: t`哪件事里，${all}被分成了同样多的几份？ | In which story is ${all} split into equal sets?`,
    explanation: t`把${all}平均分，才用${all} ÷ ${by}。吃掉一些用减法，几袋合起来用乘法。 | ${all} ÷ ${by} splits ${all} equally. Eating some is subtracting, and putting bags together is multiplying.`,
  };
});

export const divisionProblems: MathsPoint = {
  id: 'division-problems',
  name: t`用除法解决问题 | Solving problems by dividing`,
  grade: 2,
  theme: 'quantityRelationships',
  competencies: ['modelAwareness', 'application'],
  prerequisites: ['dividing-with-tables-to-6'],
  focuses: ['to-6', 'to-9'],
  keyTerms: ['平均分给', '可以分给几', '可以买几', 'shared equally between'],
  bigIdea: t`每份同样多时，求总数用乘法；知道总数，求每份或份数用除法。 | With equal sets, multiply to find the total. Divide the total to find the size or number of the sets.`,
  commonQuestions: [
    faq(
      t`什么时候用除法？ | When do I divide?`,
      '什么时候, 乘还是除, when do, multiply or divide',
      t`总数已经知道，又要把它分得同样多，就用除法。 | Divide when you know the total, and it is split into equal sets.`,
    ),
    faq(
      t`得数后面写什么单位？ | What unit goes after my answer?`,
      '单位, unit',
      t`看问题问什么。问几盒就写“盒”，问每盒几个就写“个”。 | Look at the question. If it asks how many boxes, your answer counts boxes.`,
    ),
  ],
  explainBack: {
    ask: t`你是怎样选出算法的？ | How did you choose the operation?`,
    keyIdeas: [
      keyIdea(
        t`看总数：把总数平均分用除法，求总数用乘法。 | I divide to share a total, and multiply to find it.`,
        '总数, 平均分, 有几个, 一共, total, share, equal',
        t`总数是已经知道的，还是要求的？ | Did you know how many there were in all?`,
      ),
    ],
    weakReason: t`有一个大数和一个小数，就用除法。 | A big number and a small number always mean divide.`,
  },
  misconceptions: [sharesForEach, takesAwayOnce],
  generators: [skill('from-bar', fromBar), shareOut, toyShop, matchStory],
};
