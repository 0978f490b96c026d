import { guessAndTest } from '@/content/maths/frames';
import { allOf, CHILDREN, faq, intWhere, keyIdea, lit, nth, range, skill, story, t, trap } from '@/content/maths/kit';
import type { Figure, MathsPoint, Misconception, Recipe, Working } from '@/content/maths/kit';
import { dropsHoldingZero } from '@/content/maths/misconceptions';
import { bundleAsOne } from './misconceptions';
import { numberCards } from './pictures';

const readsBinaryBackwards: Misconception = {
  id: 'reads-binary-backwards',
  name: t`二进制的数位排反了 | Takes the binary places backwards`,
  errorType: 'concept',
  ask: t`最小的数位在哪一头？ | At which end is the smallest place?`,
  habit: t`把最左边当成了最低位；二进制也是右边低、左边高。 | The left end is taken as the lowest place. In binary too, places grow towards the left.`,
};

const smallNumber = ({ random, level }: Recipe) =>
  intWhere(random, level(5, 9, 33), level(14, 30, 63), (n) => powersIn(n).length > 1);

/** The place values that are switched on, largest first. */
const powersIn = (whole: number) =>
  range(6)
    .map((place) => 2 ** place)
    .filter((power) => whole & power)
    .reverse();

const backwards = (whole: number) => [...whole.toString(2)].reverse().join('');

const placeTable = (whole: number): Figure => ({
  kind: 'table',
  headings: 'top',
  rows: [
    range(whole.toString(2).length)
      .map((place) => 2 ** place)
      .reverse(),
    [...whole.toString(2)],
  ],
});

function decoding(whole: number): Working {
  const powers = powersIn(whole);
  return {
    answer: whole,
    routes: [powers.join(' + ')],
    traps: [trap(readsBinaryBackwards, parseInt(backwards(whole), 2)), trap(bundleAsOne, powers.length)],
    steps: [
      {
        ask: t`最左边的1表示多少？ | What is the 1 on the far left worth?`,
        answer: nth(powers, 0),
        writes: t`最高位表示${nth(powers, 0)} | The highest place is worth ${nth(powers, 0)}`,
        nudge: t`满二进一，每往左一位会怎样？ | If a pair in any place carries, how do the places grow?`,
        pointer: t`最右边一位表示1，往左逐位翻倍。 | The place on the right is worth 1. Keep doubling leftwards.`,
      },
      {
        ask: t`合起来是十进制的多少？ | What does it come to in base ten?`,
        figure: placeTable(whole),
        sum: powers.join(' + '),
        nudge: t`写着0的数位要算吗？ | Do the places with a 0 count?`,
        pointer: lit(t`把每个1上面的数加起来。 | Add the numbers above the 1s.`, 'row:0'),
      },
    ],
    explanation: t`从右往左，各位依次表示1、2、4……二进制的${whole.toString(2)}就是${powers.join(' + ')} = ${whole}。 | From the right, the places are worth 1, 2, 4 and so on. Binary ${whole.toString(2)} means ${powers.join(' + ')} = ${whole}.`,
  };
}

const toBaseTen = skill('to-base-ten', (recipe) => {
  const whole = smallNumber(recipe);
  return {
    ...decoding(whole),
    prompt: t`二进制数${whole.toString(2)}是十进制的多少？ | What is the binary number ${whole.toString(2)} in base ten?`,
    figure: numberCards([...whole.toString(2)]),
  };
});

const toBinary = skill('to-binary', (recipe) => {
  const whole = smallNumber(recipe);
  const [powers, prompt] = [powersIn(whole), t`把${whole}写成二进制数。 | Write ${whole} in binary.`];
  return {
    prompt,
    answer: { kind: 'code', digits: whole.toString(2) },
    traps: [
      trap(readsBinaryBackwards, backwards(whole)),
      trap(
        dropsHoldingZero,
        '1'.repeat(powers.length),
        t`没有用到的数位，写了什么？ | What did you write in the places that are not used?`,
      ),
    ],
    steps: [
      {
        ask: t`从1、2、4、8、16、32里选数凑成${whole}，每个最多用一次。选哪些？ | Make ${whole} from 1, 2, 4, 8, 16 and 32, using none twice. Which do you need?`,
        answer: allOf(powers),
        writes: `${whole} = ${powers.join(' + ')}`,
        nudge: t`从大的选起，还是从小的选起好？ | Is it better to start with the large numbers, or the small?`,
        pointer: t`先拿不超过${whole}的最大的，再凑剩下的。 | Take the largest that fits into ${whole}, then make the rest.`,
      },
      {
        ask: prompt,
        writes: t`二进制：${whole.toString(2)} | Binary: ${whole.toString(2)}`,
        nudge: t`选中的数位写什么？没选中的呢？ | What goes in a place you used? And in a place you did not?`,
        pointer: t`从表示${nth(powers, 0)}的那一位起，一直写到最低位。 | Start at the place worth ${nth(powers, 0)}, and go right down to the lowest.`,
      },
    ],
    solvedFigure: placeTable(whole),
    explanation: t`${whole} = ${powers.join(' + ')}。用到的数位写1，其余写0，得到${whole.toString(2)}。 | ${whole} = ${powers.join(' + ')}. Writing 1 in those places and 0 in the others gives ${whole.toString(2)}.`,
  };
});

const signalLamps = story('signal-lamps', (recipe) => {
  const [whole, child] = [smallNumber(recipe), recipe.random.pick(CHILDREN)];
  return {
    ...decoding(whole),
    prompt: t`${child}用一排星星灯表示二进制数：黄色的亮着，是1；灰色的灭了，是0。这排灯表示十进制的多少？ | ${child} shows a binary number with star lamps. Yellow is on, for 1, and grey is off, for 0. What is the number in base ten?`,
    figure: {
      kind: 'queue',
      items: [...whole.toString(2)].map((bit) => ({ thing: 'star', tint: bit === '1' ? 'yellow' : 'grey' })),
    },
  };
});

const allLampsOn = guessAndTest('all-lamps-on', ({ random }) => {
  const lamps = random.int(4, 6);
  const allOn = (length: number) =>
    range(length)
      .map((place) => 2 ** place)
      .join(' + ');
  return {
    known: [allOn(2), allOn(3)],
    next: allOn(lamps),
    steps: [
      {
        ask: t`二进制里，表示${2 ** (lamps - 1)}的数位再往左一位，表示多少？ | In binary, what is the place after ${2 ** (lamps - 1)} worth?`,
        answer: 2 ** lamps,
        writes: t`下一位是${2 ** lamps} | The next place is ${2 ** lamps}`,
        nudge: t`相邻的两个加数有什么关系？ | How is each number in the sum related to the last?`,
        pointer: t`把${2 ** (lamps - 1)}翻一倍。 | Double ${2 ** (lamps - 1)}.`,
      },
    ],
    rule: t`每一位都是1时，再添1就要进位，所以和总比下一位少1。 | When every place holds 1, adding 1 will carry all the way. The total is always 1 less than the next place.`,
  };
});

export const binaryNumbers: MathsPoint = {
  id: 'binary-numbers',
  name: t`二进制 | Binary numbers`,
  grade: 6,
  theme: 'integratedPractice',
  competencies: ['numberSense', 'symbolAwareness', 'creativity'],
  prerequisites: ['large-numbers'],
  keyTerms: ['二进制', '满二进一', '逢二进一', 'binary'],
  bigIdea: t`二进制满二进一，只用0和1；从右往左，每一位都是前一位的2倍。 | Binary uses only 0 and 1. Each place is worth twice the place on its right.`,
  commonQuestions: [
    faq(
      t`计算机为什么用二进制？ | Why do computers use binary?`,
      '计算机, 电脑, computer',
      t`电路的通和断很容易分清，正好用来表示两个数字。 | A circuit is plainly on or off, which suits a system with just two digits.`,
    ),
    faq(
      t`二进制里为什么没有2？ | Why is there no digit 2?`,
      '没有2, 没有二, no digit, no 2',
      t`一满二就进到前一位了，就像十进制里没有表示“十”的数字。 | A pair carries to the next place at once, just as base ten has no digit for ten.`,
    ),
  ],
  explainBack: {
    ask: t`二进制的每一位各表示多少？ | What is each binary place worth?`,
    keyIdeas: [
      keyIdea(
        t`最右边是1，往左每一位都翻倍。 | The right place is 1, and each place to the left doubles.`,
        '翻倍, 2倍, 两倍, 乘2, 满二, doubl, twice, times 2',
        t`相邻两位之间有什么关系？ | How are neighbouring places related?`,
      ),
    ],
    weakReason: t`从右往左依次是1、2、3、4。 | From the right they are worth 1, 2, 3, 4.`,
  },
  misconceptions: [readsBinaryBackwards, bundleAsOne],
  generators: [toBaseTen, toBinary, signalLamps, allLampsOn],
};
