import { findError, meaningOfStep } from '@/content/maths/frames';
import {
  amount,
  digitAt,
  digitsOf,
  faq,
  inPlace,
  keyIdea,
  lit,
  newType,
  nth,
  pairWhere,
  skill,
  t,
  trap,
} from '@/content/maths/kit';
import type { Figure, MathsPoint, Recipe } from '@/content/maths/kit';
import { columnProduct } from '@/content/maths/methods';
import { faceValue, losesProductCarry } from '@/content/maths/misconceptions';
import { productColumns } from '@/content/maths/written/digits';
import { costStory, inColumns, packsStory, type Factors } from './product-stories';

const CARRIES: Record<string, (carries: number) => boolean> = {
  'no-carry': (carries) => carries === 0,
  carry: (carries) => carries === 1,
  'carry-twice': (carries) => carries > 1,
};

function suits(focus = 'no-carry', top: number, by: number): boolean {
  const carrying = productColumns(top, by).filter(({ carriedOut }) => carriedOut > 0);
  const isRunning = carrying.every(({ place }, at) => place === at);
  const hasOneInnerCarry = top > 99 && carrying.length === 1 && nth(carrying, 0).place === 1;
  // Unlike digits let the child, and the tutor, tell one column from the next.
  const isPlain = !digitsOf(top).includes(0) && digitAt(top, 0) !== digitAt(top, 1);
  return isPlain && Boolean(CARRIES[focus]?.(carrying.length)) && (isRunning || hasOneInnerCarry);
}

function twoDigits({ random, focus, level }: Recipe): Factors {
  const [largest, most] = focus === 'carry-twice' ? [level(49, 79, 99), level(5, 8, 9)] : [49, 5];
  return pairWhere(random, [12, largest], [2, most], (top, by) => suits(focus, top, by));
}

function factors(recipe: Recipe): Factors {
  const { random, focus, level } = recipe;
  if (!random.chance(level(0, 0.3, 1))) return twoDigits(recipe);
  return pairWhere(random, [112, focus === 'carry-twice' ? 789 : 499], [2, focus === 'no-carry' ? 4 : 9], (top, by) =>
    suits(focus, top, by),
  );
}

const written = inColumns(factors, columnProduct);

const whatTheTensMake = meaningOfStep('what-the-tens-make', (recipe) => {
  const [top, by] = twoDigits(recipe);
  const [tens, ones] = [digitAt(top, 1), digitAt(top, 0)];
  const bought = (books: number) => t`买${books}本的钱 | The cost of ${books} notebook(s)`;
  return {
    scene: t`练习本每本${by}元，老师买了${top}本。用竖式算总价时，有一步是${tens} × ${by}。
      | Notebooks cost ${by} yuan each, and a teacher buys ${top}. A step of the column working is ${tens} × ${by}.`,
    subject: `${tens} × ${by}`,
    figure: { kind: 'column', operator: '×', operands: [top, by], filled: 'all' },
    right: bought(tens * 10),
    wrong: [trap(faceValue, bought(tens)), bought(ones), bought(top)],
    steps: [
      {
        ask: t`${top}里的${tens}，表示多少本？ | How many notebooks does the ${tens} in ${top} stand for?`,
        lights: ['place:1'],
        answer: tens * 10,
        writes: `${top} = ${tens * 10} + ${ones}`,
        traps: [trap(faceValue, tens)],
        nudge: t`这个数字站在哪个数位上？ | Which place does that digit stand in?`,
        pointer: lit(
          t`从${top}本里拿走零散的${ones}本，还有多少本？ | Take the odd ${ones} away from ${top}. How many are left?`,
          'operand:0',
        ),
      },
      {
        ask: t`那么这一步实际算出了多少元？ | So how many yuan does that step really find?`,
        answer: amount(tens * 10 * by, 'yuan'),
        sum: `${tens * 10} × ${by}`,
        nudge: t`几个十乘${by}，得到的还是几个十。 | Tens times ${by} still gives tens.`,
        pointer: t`${inPlace(tens * by, 1)}是多少？ | How much is ${inPlace(tens * by, 1)}?`,
      },
    ],
    pointer: lit(t`这一步用到了${top}的哪一部分？ | Which part of ${top} does that step use?`, 'place:1'),
    explanation: t`${tens}在十位上，表示${tens * 10}本。这一步其实是${tens * 10} × ${by} = ${tens * 10 * by}，算的是买${tens * 10}本的钱。
      | The ${tens} is in the tens place, so the step is really ${tens * 10} × ${by} = ${tens * 10 * by}: the cost of ${tens * 10} notebooks.`,
  };
});

const inkBlot = newType('guessAndTest', 'ink-blot', (recipe) => {
  const [top, by] = twoDigits(recipe);
  const [hidden, ones] = [digitAt(top, 1), digitAt(top, 0)];
  const { own, carriedIn, total: tens } = nth(productColumns(top, by), 1);
  const column = { kind: 'column', operator: '×', operands: [top, by] } satisfies Figure;
  return {
    prompt: t`这道竖式的积是${top * by}，有一个数字被墨水盖住了。方框里是几？
      | A blot hides a digit of this working, whose product is ${top * by}. Which digit goes in the box?`,
    figure: { ...column, blanks: [[0, 1]], written: [`${top * by}`] },
    answer: hidden,
    steps: [
      {
        ask: t`从看得见的地方入手。个位上乘得多少？ | Start with what you can see. What do the ones come to?`,
        lights: ['place:0'],
        answer: ones * by,
        sum: `${ones} × ${by}`,
        nudge: t`竖式是从哪一位乘起的？ | Where does column working begin?`,
        pointer: t`算一算${ones} × ${by}。 | Work out ${ones} × ${by}.`,
      },
      {
        ask: t`积里有几个十，是方框里的数乘出来的？ | How many of the product's tens come from the hidden digit?`,
        answer: own,
        writes: `□ × ${by} = ${own}`,
        traps: [
          carriedIn > 0 &&
            trap(
              losesProductCarry,
              tens,
              t`这些十里面，有没有从个位进上来的？ | Were any of those tens carried from the ones?`,
            ),
        ],
        nudge: t`个位有没有向十位进位？ | Did the ones carry anything into the tens?`,
        pointer: lit(
          t`从${top * by}里去掉${ones * by}，还剩几个十？ | Take ${ones * by} from ${top * by}. How many tens are left?`,
          'result',
        ),
      },
      {
        ask: t`方框里是几？填进去验证一下。 | Which digit goes in the box? Try it and check.`,
        writes: `${top} × ${by} = ${top * by}`,
        nudge: t`几乘${by}得${own}？ | What times ${by} makes ${own}?`,
        pointer: t`先猜一个数去乘${by}，大了就改小，小了就改大。 | Guess a digit and multiply it by ${by}, then go up or down.`,
      },
    ],
    solvedFigure: { ...column, filled: 'all' },
    routes: [`(${top * by} - ${ones * by}) ÷ ${by} ÷ 10`],
    explanation: t`个位${ones} × ${by} = ${ones * by}，积里其余的${inPlace(own, 1)}是方框乘出来的。${hidden} × ${by} = ${own}，所以填${hidden}。
      | The ones give ${ones} × ${by} = ${ones * by}, so the other ${inPlace(own, 1)} come from the box. Since ${hidden} × ${by} = ${own}, it holds ${hidden}.`,
  };
});

export const columnMultiplication: MathsPoint = {
  id: 'column-multiplication',
  name: t`多位数乘一位数 | Multiplying by a one-digit number`,
  grade: 3,
  theme: 'numbersAndOperations',
  competencies: ['calculation', 'reasoning'],
  prerequisites: ['mental-multiplication'],
  focuses: ['no-carry', 'carry', 'carry-twice'],
  keyTerms: ['笔算乘法', '乘法竖式', '积是几位数', 'column multiplication'],
  bigIdea: t`用一位数去乘多位数的每一位：从个位乘起，哪一位满几十，就向前一位进几。
    | Multiply every place by the single digit, starting with the ones. When a place makes some tens, carry that many to the next.`,
  commonQuestions: [
    faq(
      t`为什么要从个位乘起？ | Why do we start with the ones?`,
      '从个位, 先乘个位, 从十位, 从高位, 从左, start with, ones first, from the left, from the right',
      t`个位可能要向前进位。先算它，进上来的数正好加进下一位，不用擦了重写。
        | The ones may have something to carry. Do them first and the carry joins the next place, with nothing to rub out.`,
    ),
    faq(
      t`进上来的数，先加还是先乘？ | Do I add the carry before or after multiplying?`,
      '先加, 先乘, 进上来, 进位, carry, carried',
      t`先乘，再加。进上来的数已经是乘出来的了，不能再乘一遍。
        | Multiply first, then add. The carry came from multiplying already, so it must not be multiplied again.`,
    ),
    faq(
      t`竖式和口算有什么关系？ | How are columns like working in my head?`,
      '口算, 为什么要竖式, 为什么用竖式, in my head, mental, why columns',
      t`道理一样，都是按数位拆开，分别乘，再合起来。竖式帮你把每一步记下来。
        | Both split the number by place, multiply each part and put the parts together. Columns keep a record of each step.`,
    ),
  ],
  explainBack: {
    ask: t`当一回小老师：这道乘法，竖式是怎么一步步算的？ | Be the teacher: how does the column working go, step by step?`,
    keyIdeas: [
      keyIdea(
        t`从个位乘起，每一位都要乘到。 | I start with the ones and multiply every place.`,
        '个位, 每一位, 分别乘, 拆, 分成, ones, units, every place, each digit, split',
        t`你先乘的是哪一位？后来呢？ | Which digit did you multiply first, and what came next?`,
      ),
      keyIdea(
        t`十位乘得的是几个十，写在十位上，有进位要加上。 | The tens make tens, which go in the tens place with any carry added.`,
        '十位, 几个十, 个十, 进位, 满十, tens, carry, carried',
        t`第二次乘得的数写在哪里？为什么？ | Where does your second result go, and why?`,
      ),
    ],
    weakReason: t`把看到的数字乘一乘，随便挨着写就行。 | I multiply the digits and write them down in any order.`,
  },
  generators: [
    skill('in-columns', written),
    packsStory(factors, columnProduct),
    costStory(factors, columnProduct),
    whatTheTensMake,
    inkBlot,
    findError('check-a-friend', written),
  ],
};
