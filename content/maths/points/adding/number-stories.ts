import { findError } from '@/content/maths/frames';
import { digitAt, drawn, keyIdea, newType, noun, skill, story, t, trap, whether } from '@/content/maths/kit';
import type { Bilingual, Figure, Noun } from '@/content/maths/kit';
import { columnSum, mentalSum, partsAndWhole, wordProblem, type PlusOrMinus } from '@/content/maths/methods';
import { borrowsWithoutPaying, losesCarry } from '@/content/maths/misconceptions';
import { borrowsAt, placesOf, sumColumns } from '@/content/maths/written/digits';
import type { ExplainBack } from '@/shared/item';
import { equation, practise, resultOf, type DrawSum, type Method, type Sum } from './sums';

interface Setting {
  counted: Noun;
  parts: [Bilingual, Bilingual];
  tell: (a: number, b: number) => Bilingual;
}

const BOTTLE = noun('个', '空瓶', 'bottle');
const SKIP = noun('下', '', 'skip');
const TICKET = noun('张', '票', 'ticket');
const MOST_SKIPS = 200;

const SETTINGS: Record<PlusOrMinus, Setting[]> = {
  '+': [
    {
      counted: drawn('book'),
      parts: [t`原有 | Had`, t`新买 | New`],
      tell: (a, b) =>
        t`图书室原有${a}本故事书，又买来${b}本。现在有多少本？
          | The library has ${a} storybooks and buys ${b} more. How many does it have now?`,
    },
    {
      counted: BOTTLE,
      parts: [t`男生 | Boys`, t`女生 | Girls`],
      tell: (a, b) =>
        t`男生回收了${a}个空瓶，女生回收了${b}个。一共回收了多少个？
          | The boys recycle ${a} bottles and the girls recycle ${b}. How many is that in all?`,
    },
    {
      counted: SKIP,
      parts: [t`哥哥 | Brother`, t`妹妹 | Sister`],
      tell: (a, b) =>
        t`跳绳接力，哥哥跳了${a}下，妹妹跳了${b}下。两人一共跳了多少下？
          | In a skipping relay a brother does ${a} skips and his sister does ${b}. How many is that together?`,
    },
  ],
  '-': [
    {
      counted: drawn('book'),
      parts: [t`借出 | Lent`, t`还剩 | Left`],
      tell: (a, b) =>
        t`图书室有${a}本故事书，借出了${b}本。还剩多少本？ | The library has ${a} storybooks and lends ${b}. How many are left?`,
    },
    {
      counted: TICKET,
      parts: [t`卖出 | Sold`, t`还剩 | Left`],
      tell: (a, b) =>
        t`木偶戏有${a}张票，已经卖出${b}张。还有多少张？ | A puppet show has ${a} tickets, and ${b} {is/are} sold. How many are left?`,
    },
    {
      counted: SKIP,
      parts: [t`已跳 | Done`, t`还差 | To go`],
      tell: (a, b) =>
        t`妹妹练跳绳，想跳${a}下，已经跳了${b}下。还要跳多少下？
          | A girl wants to do ${a} skips, and has done ${b}. How many more must she do?`,
    },
  ],
};

const everyday = (draw: DrawSum, method: Method) =>
  story('everyday', (recipe) => {
    const [a, operator, b] = draw(recipe);
    const {
      counted,
      parts: [first, second],
      tell,
    } = recipe.random.pick(
      SETTINGS[operator].filter((setting) => setting.counted !== SKIP || Math.max(a, b) <= MOST_SKIPS),
    );
    const model =
      operator === '+'
        ? partsAndWhole([first, a], [second, b], 'whole')
        : partsAndWhole([first, b], [second, a - b], 'part');
    return wordProblem(method(a, operator, b), { ...model, prompt: tell(a, b), counted });
  });

function practice(id: string, draw: DrawSum, method: Method, instruction: Bilingual) {
  const write = practise(draw, method, instruction);
  return [skill(id, write), everyday(draw, method), findError('check-a-friend', write)];
}

export const mentalPractice = (draw: DrawSum) =>
  practice('in-your-head', draw, mentalSum, t`口算 | Work it out in your head`);

export const columnPractice = (draw: DrawSum) =>
  practice('in-columns', draw, columnSum, t`用竖式计算 | Work it out in columns`);

/** How many columns carry or borrow. */
export const regroupings = ([a, operator, b]: Sum) =>
  (operator === '+'
    ? sumColumns(a, b).filter(({ carriedOut }) => carriedOut)
    : placesOf(a).filter((place) => borrowsAt(a, b, place))
  ).length;

export const likeWithLike = keyIdea(
  t`相同数位上的数才能直接加减。 | I work with digits in the same place: ones with ones, tens with tens.`,
  '相同数位, 对齐, 个位, 十位, 个十, 个一, 整捆, 单根, 分成, same place, line up, ones, tens, split',
  t`你把哪个数字和哪个数字放在一起算？ | Which digit did you put with which?`,
);

export const CARRYING: ExplainBack = {
  ask: t`当一回小老师：这道加法竖式怎么算？ | Be the teacher: how does this column addition go?`,
  keyIdeas: [
    likeWithLike,
    keyIdea(
      t`看每一位满不满十，满十就向前一位进1。 | I check each column, and carry 1 if it makes ten.`,
      '满十, 满10, 进1, 进一, 进位, 捆, carry, carried, makes ten, new ten, bundle',
      t`要是一位上的和写不下，该怎么办？ | What do you do if a column's total will not fit?`,
    ),
  ],
  weakReason: t`写不下的数，不要就行了。 | If a number will not fit, I leave it out.`,
};

export const BORROWING: ExplainBack = {
  ask: t`当一回小老师：这道减法竖式怎么算？ | Be the teacher: how does this column subtraction go?`,
  keyIdeas: [
    likeWithLike,
    keyIdea(
      t`看每一位够不够减，不够就从前一位退1当10。 | I check each column, and borrow from the next if there is not enough.`,
      '够减, 不够, 退1, 退一, 退位, 借, 拆, borrow, exchange, enough, open',
      t`要是上面的数字比下面的小，该怎么办？ | What do you do if the top digit is the smaller?`,
    ),
  ],
  weakReason: t`每一位都用大的数字减小的。 | In every column I take the smaller digit from the bigger.`,
};

export const smudgedDigit = (draw: DrawSum) =>
  newType('guessAndTest', 'smudged-digit', (recipe) => {
    const sum = recipe.random.until(
      () => draw(recipe),
      ([, , b]) => b >= 10,
    );
    const [a, operator, b] = sum;
    const [result, adds] = [resultOf(sum), operator === '+'];
    const regroups = adds ? (a % 10) + (b % 10) >= 10 : borrowsAt(a, b, 0);
    const column = { kind: 'column', operator, operands: [a, b] } satisfies Figure;
    const hidden = digitAt(b, 1);
    const onesDo = adds
      ? t`个位${regroups ? '要' : '不用'}进位 | The ones ${regroups ? '' : 'do not'} carry`
      : t`个位${regroups ? '要' : '不用'}退位 | The ones ${regroups ? '' : 'do not'} borrow`;
    return {
      prompt: t`竖式的得数是${result}，有一个数字被弄脏了。方框里是几？
        | This working comes to ${result}, but a digit is smudged. What goes in the box?`,
      figure: { ...column, blanks: [[1, 1]], written: [`${result}`] },
      answer: hidden,
      routes: [`(${Math.max(a, result)} - ${Math.min(a, result)} - ${b % 10} - ${b - (b % 100)}) ÷ 10`],
      traps: [regroups && trap(adds ? losesCarry : borrowsWithoutPaying, (hidden + 1) % 10)],
      steps: [
        {
          ask: t`先看个位。算个位时，会影响十位吗？ | Look at the ones first. Do they affect the tens?`,
          lights: ['place:0'],
          answer: whether(regroups, t`有影响 | Yes`, t`没影响 | No`),
          writes: onesDo,
          nudge: adds
            ? t`个位相加满十了吗？ | Do the ones reach ten?`
            : t`个位够减吗？ | Are there enough ones to take from?`,
          pointer: t`看看个位上的${a % 10}和${b % 10}。 | Look at the ${a % 10} and the ${b % 10} in the ones place.`,
        },
        {
          ask: t`再看十位，方框里是几？ | Now the tens. What goes in the box?`,
          lights: ['place:1'],
          writes: equation(sum),
          nudge: t`先猜一个数填进去，再算一遍。 | Guess a digit, put it in and work it through.`,
          pointer: t`${onesDo}。填几，十位才正好对得上？ | ${onesDo}. Which digit makes the tens come out right?`,
        },
      ],
      solvedFigure: { ...column, filled: 'all' },
      explanation: t`${onesDo}，十位填${hidden}正合适。验算：${equation(sum)}。
        | ${onesDo}, so ${hidden} fits the tens. Check: ${equation(sum)}.`,
    };
  });
