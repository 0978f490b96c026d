import { findError, poseProblem } from '@/content/maths/frames';
import {
  allFor,
  calc,
  CHILDREN,
  choice,
  faq,
  keyIdea,
  lit,
  newType,
  nth,
  onlyFor,
  PAGE,
  pairWhere,
  skill,
  story,
  t,
  trap,
  twoOf,
} from '@/content/maths/kit';
import type { Figure, MathsPoint, Recipe } from '@/content/maths/kit';
import { calculate, eitherSign, giving, onBoard, wordProblem, workOut } from '@/content/maths/methods';
import { choosesWrongOperation, ignoresBrackets, stopsAfterOneStep } from '@/content/maths/misconceptions';
import { MATCH_STORY_ASK } from '@/content/maths/misconceptions/asks';

function sumFor({ random, level, focus }: Recipe): string {
  const small = () => random.int(2, level(5, 7, 9));
  const [a, b, c, d] = [small(), small(), small(), random.int(11, level(20, 30, 45))];
  if (focus === 'three-steps')
    return random.pick([
      `${d} × ${a} + ${b * c} ÷ ${b}`,
      `${d + 90} - ${a * b} ÷ ${a} × ${c}`,
      `${d * 2} + ${a} × ${b} - ${c + 10}`,
      `${a * 40} ÷ ${a} - ${Math.min(b, 4)} × ${c}`,
    ]);
  if (focus === 'round')
    return random.pick([
      `(${d} + ${a * b} ÷ ${a}) × ${c}`,
      `${d + 80} - (${a * 20 - c} + ${c}) ÷ ${a}`,
      `${c} × (${d + a * b} - ${a} × ${b})`,
      `(${d} + ${a}) × (${b + c} - ${b})`,
    ]);
  return random.pick([
    `${Math.min(a, 3) * b * c * 4} ÷ [(${d + b} - ${d}) × ${Math.min(a, 3)}]`,
    `${c} × [(${a * 20 - b} + ${b}) ÷ ${a}]`,
    `[${d + a + b + 10} - (${d} + ${a})] × ${c}`,
  ]);
}

const inTurn = (recipe: Recipe) => calculate(workOut(sumFor(recipe)));

function sportsKit({ random, level }: Recipe) {
  const [rope, ball] = [random.int(8, 15), random.int(level(4, 5, 7), 9) * 5 + 20];
  const [ropes, balls] = twoOf(random, [3, 4, 5, 6, 7]);
  const figure: Figure = {
    kind: 'table',
    headings: 'both',
    rows: [
      ['', t`单价/元 | Yuan each`, t`数量 | Number`],
      [t`足球 | footballs`, ball, balls],
      [t`跳绳 | ropes`, rope, ropes],
    ],
  };
  return { figure, ball, rope, forBalls: `${ball} × ${balls}`, forRopes: `${rope} × ${ropes}` };
}

const equipment = story('equipment', (recipe) => {
  const { figure, ball, rope, forBalls, forRopes } = sportsKit(recipe);
  return wordProblem(workOut(`${forBalls} + ${forRopes}`), {
    figure,
    counted: 'yuan',
    traps: [trap(stopsAfterOneStep, `${ball} + ${rope}`)],
    prompt: t`体育老师按这张单子买器材，一共要付多少元？
      | The PE teacher buys everything on this list. How many yuan is that in all?`,
    nudge: t`总钱数是由哪两部分组成的？ | Which parts make up the total?`,
    pointer: lit(t`每一行写成一个乘法，再连起来。 | Write each row as a product, then join them.`, 'row:1', 'row:2'),
    because: t`两种器材的总价相加。 | Add the costs of both kinds.`,
  });
});

const holidayReading = story('holiday-reading', ({ random, level }) => {
  const [daily, days, later, left] = [
    random.int(12, level(15, 20, 25)),
    random.int(3, 6),
    random.pick([20, 30, 40]),
    random.int(3, 7),
  ];
  const [pages, child] = [daily * days + later * left, random.pick(CHILDREN)];
  return wordProblem(workOut(`(${pages} - ${daily} × ${days}) ÷ ${left}`), {
    counted: PAGE,
    traps: [trap(stopsAfterOneStep, `${pages} - ${daily} × ${days}`)],
    prompt: t`一本书${pages}页，${child}每天读${daily}页，读了${days}天。剩下的想${left}天读完，平均每天要读多少页？
      | A book has ${pages} pages. ${child} reads ${daily} a day for ${days} days, and wants to finish in ${left} more. How many pages a day is that?`,
    figure: {
      kind: 'barModel',
      bars: [
        {
          segments: [
            { size: daily * days, pieces: days },
            { size: later * left, pieces: left },
          ],
          total: `${pages}`,
        },
      ],
    },
    nudge: t`从问题想起：要平均分的是哪些页？ | Start from the question. Which pages are to be shared out?`,
    pointer: lit(
      t`先表示出这一段，加上括号，再平均分。 | Write this stretch first, put it in brackets, then share it.`,
      'segment:0,1',
    ),
    because: t`先求读了的，再求剩下的，最后平均分。 | Find the pages read, then those left, and then share them.`,
  });
});

const clubs = story('clubs', ({ random, level }) => {
  const [boys, girls] = pairWhere(random, [2, 8], [2, 8], (a, b) => a !== b && a + b <= level(6, 10, 12));
  const [times, answer] = [random.int(2, 3), random.int(2, 3)];
  const choir = (boys + girls) * times * answer;
  return wordProblem(workOut(`${choir} ÷ [(${boys} + ${girls}) × ${times}]`), {
    traps: [trap(ignoresBrackets, `${choir} ÷ (${boys} + ${girls}) × ${times}`, MATCH_STORY_ASK)],
    prompt: t`航模组有男生${boys}人、女生${girls}人，美术组人数是航模组的${times}倍。合唱组有${choir}人，是美术组的几倍？
      | The model club has ${boys} boys and ${girls} girls. The art club is ${times} times as big. The choir has ${choir} pupils. How many times as big as the art club is it?`,
    nudge: t`最后一步，要用合唱组的人数除以什么？ | In the last step, what is the choir divided by?`,
    pointer: t`美术组的人数要两步才能算出，把这两步整个括起来。 | The art club takes two steps to find. Put brackets round both.`,
    because: t`美术组的人数要整个先算，所以再加一层括号。 | The art club must be found first, so it needs outer brackets.`,
  });
});

const joinSteps = skill('join-steps', ({ random, level }) => {
  const [a, b, c] = [random.int(12, level(20, 30, 45)), random.int(3, 9), random.int(2, 6)];
  const product = (a + b) * c;
  const start = Math.ceil(product / 100) * 100 + 100;
  return wordProblem(workOut(`${start} - (${a} + ${b}) × ${c}`), {
    traps: [trap(ignoresBrackets, `${start} - ${a} + ${b} × ${c}`, MATCH_STORY_ASK)],
    prompt: t`先求${a}与${b}的和，再乘${c}，最后从${start}里减去所得的积。列综合算式算一算，结果是多少？
      | Add ${a} and ${b}, multiply by ${c}, and take the product from ${start}. Write it as a single calculation. What is the result?`,
    nudge: t`哪一步本来轮不到先算，却要先算？ | Which step must come first, although it normally would not?`,
    pointer: t`被减数写在最前面，要先算的和加上括号。
      | Write the number that you take from at the front, and put the addition in brackets.`,
    because: t`加法要先算，所以加上括号。 | The addition comes first, so it needs brackets.`,
  });
});

const whichQuestion = poseProblem('which-question', (recipe) => {
  const { figure, forBalls, forRopes } = sportsKit(recipe);
  const sign = eitherSign(recipe.random);
  const [together, gap] = [
    t`两种器材一共多少元？ | What do they all cost together?`,
    t`买足球比买跳绳多花多少元？ | How much more goes on footballs than ropes?`,
  ];
  return {
    scene: t`这是学校买器材的单子。 | This is a school’s order for PE.`,
    subject: `${forBalls} ${sign} ${forRopes}`,
    figure,
    right: sign === '+' ? together : gap,
    wrong: [
      trap(choosesWrongOperation, sign === '+' ? gap : together),
      t`一个足球比一根跳绳贵多少元？ | How much dearer is a football than a rope?`,
    ],
    steps: [
      {
        ask: t`${forBalls}求的是什么？ | What does ${forBalls} find?`,
        answer: choice(
          t`足球的总价 | The cost of the footballs`,
          t`跳绳的总价 | The cost of the ropes`,
          t`器材的件数 | The number of items`,
        ),
        nudge: t`这两个数各表示什么？ | What does each of those numbers mean?`,
        pointer: lit(t`在表里找到它们，看看行名和列名。 | Find them in the table, and read the headings.`, 'row:1'),
      },
    ],
    pointer: t`最后一步，把两个积怎样了？ | What does the last step do with the products?`,
    explanation: t`两个积分别是足球和跳绳的总价，最后求的是它们的${sign === '+' ? '和' : '差'}。
      | The products are the costs of the footballs and the ropes, and the last step finds their ${sign === '+' ? 'sum' : 'difference'}.`,
  };
});

const placeBrackets = newType('guessAndTest', 'place-brackets', ({ random, level }) => {
  const [a, b, c, d] = [random.int(6, level(9, 15, 25)), random.int(3, 9), random.int(5, 9), random.int(2, 3)];
  const ways = random.shuffle([
    `(${a} + ${b}) × ${c} - ${d}`,
    `${a} + ${b} × (${c} - ${d})`,
    `(${a} + ${b}) × (${c} - ${d})`,
  ]);
  const [right, tried] = [nth(ways, 0), nth(ways, 1)];
  return {
    prompt: t`给${a} + ${b} × ${c} - ${d}添上括号，使得数是${calc(right)}。应该怎样添？
      | Put brackets into ${a} + ${b} × ${c} - ${d} so that it gives ${calc(right)}. Where do they go?`,
    figure: onBoard(`${a} + ${b} × ${c} - ${d}`),
    answer: choice(right, ...ways),
    steps: [
      {
        ask: t`先试一种：${tried}得多少？ | Try a way first. What is ${tried}?`,
        ...giving(tried),
        nudge: t`有了括号，先算哪一步？ | With the brackets, which step comes first?`,
        pointer: t`算完括号里的，再乘，最后加减。 | Do the brackets, then multiply, then add or subtract.`,
      },
      {
        ask: t`哪种添法得${calc(right)}？ | Which way gives ${calc(right)}?`,
        writes: `${right} = ${calc(right)}`,
        nudge: t`刚才的得数太大，还是太小？ | Was that result too big, or too small?`,
        pointer: t`想想括号让哪个乘数变大或变小，再验算。 | Think which factor the brackets make bigger or smaller, then check.`,
      },
    ],
    explanation: t`括号改变了运算顺序：${tried} = ${calc(tried)}，而${right} = ${calc(right)}。
      | Brackets change the order: ${tried} = ${calc(tried)}, but ${right} = ${calc(right)}.`,
  };
});

export const nestedBrackets: MathsPoint = {
  id: 'nested-brackets',
  name: t`四则混合运算和中括号 | Longer calculations and square brackets`,
  grade: 4,
  theme: 'numbersAndOperations',
  competencies: ['calculation', 'reasoning', 'modelAwareness'],
  prerequisites: ['brackets'],
  focuses: ['three-steps', 'round', 'square', 'problems'],
  keyTerms: ['中括号', '四则混合运算', '脱式计算', 'square brackets'],
  bigIdea: t`先算小括号里的，再算中括号里的；每一层里都是先乘除、后加减。
    | Work inside round brackets first, then square brackets. At every level, multiply and divide before you add and subtract.`,
  commonQuestions: [
    faq(
      t`为什么还要中括号？ | Why do we need square brackets?`,
      '中括号, square',
      t`小括号外面还要再括一层时，换成中括号，层次就看得清楚了。
        | When brackets go round other brackets, a different shape makes the layers easy to see.`,
    ),
    faq(
      t`括号里有好几步，先算哪步？ | What if there are several steps inside the brackets?`,
      '括号里, 好几步, inside, several',
      t`把括号里看成一道小算式，还是先乘除、后加减。 | Treat the inside as a small calculation of its own, in the usual order.`,
    ),
  ],
  explainBack: {
    ask: t`说说这道题的运算顺序。 | Tell me the order in which you worked.`,
    keyIdeas: [
      keyIdea(
        t`有括号先算里层的，再先乘除、后加减。
          | Inner brackets come first, then multiplying and dividing, then adding and subtracting.`,
        '括号, 乘除, 先乘, 先除, bracket, multipl, divid',
        t`你最先算的是哪一步？为什么？ | Which step did you begin with, and why?`,
      ),
    ],
    weakReason: t`总是从左往右算。 | I always go from left to right.`,
  },
  generators: [
    ...allFor(['three-steps', 'round', 'square'], skill('in-turn', inTurn), findError('check-the-order', inTurn)),
    ...allFor(['three-steps', 'problems'], equipment, whichQuestion),
    onlyFor(['round', 'problems'], holidayReading),
    onlyFor(['round'], placeBrackets),
    onlyFor(['square'], clubs),
    onlyFor(['problems'], joinSteps),
  ],
};
