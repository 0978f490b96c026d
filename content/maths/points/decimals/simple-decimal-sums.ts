import { findError } from '@/content/maths/frames';
import { calc, digitAt, faq, lit, newType, onlyFor, pairWhere, show, skill, story, t, trap } from '@/content/maths/kit';
import type { MathsPoint } from '@/content/maths/kit';
import { barProblem, partsAndWhole, solvedBy } from '@/content/maths/methods';
import { noCarryOverPoint } from '@/content/maths/misconceptions';
import { tidy } from '@/shared/numbers';
import { inColumns, LINING_UP_BACK, stationery, whyLineUp, type DecimalPair } from './adding-and-taking';

const pair: DecimalPair = ({ random, level, focus }, sign) => {
  const regroups = (a: number, b: number) => (sign === '+' ? (a % 10) + (b % 10) > 10 : a % 10 < b % 10);
  const staysPlain = (a: number, b: number) =>
    [0, 1].every((place) =>
      sign === '+' ? digitAt(a, place) + digitAt(b, place) < 10 : digitAt(a, place) >= digitAt(b, place),
    );
  const [a, b] = pairWhere(
    random,
    [12, level(49, 89, 139)],
    [level(5, 11, 21), 69],
    (a, b) =>
      a > b &&
      a + b < 200 &&
      (a % 10) * (b % 10) > 0 &&
      a % 10 !== b % 10 &&
      (focus === 'regrouping' ? regroups(a, b) : staysPlain(a, b)),
  );
  return [show(a / 10), show(b / 10)];
};

const ribbons = story('ribbons', (recipe) => {
  const [whole, used] = pair(recipe, '-');
  const model = partsAndWhole([t`用去 | used`, +used], [t`还剩 | left`, tidy(+whole - +used)], 'part');
  return barProblem(model, {
    counted: 'm',
    prompt: t`一根彩带长${whole}米，布置教室用去${used}米。还剩多少米？
      | A streamer is ${whole} m long, and ${used} m is used in the classroom. How many metres are left?`,
  });
});

const jumpOn = newType('handsOn', 'jump-on', ({ random, focus }) => {
  const [a, b] = pairWhere(random, [2, 9], [2, 8], (a, b) => (focus === 'regrouping' ? a + b > 10 : a + b < 10));
  const whole = random.int(0, 5);
  const [start, jump] = [show(whole + a / 10), show(b / 10)];
  return {
    prompt: t`小兔站在${start}，再向右跳${jump}。它会跳到哪个数？
      | The rabbit is at ${start} and jumps ${jump} to the right. Where does it land?`,
    figure: {
      kind: 'numberLine',
      from: whole,
      to: whole + 2,
      step: 0.1,
      labels: [whole, whole + 1, whole + 2],
      points: [{ at: +start, thing: 'rabbit' }],
      pin: +start,
    },
    ...solvedBy([`${start} + ${jump}`]),
    traps: [trap(noCarryOverPoint, `${whole}.${a + b}`)],
    steps: [
      {
        ask: t`每一小格是0.1。跳${jump}要跳几小格？ | Each gap is 0.1. How many gaps is a jump of ${jump}?`,
        answer: b,
        writes: t`${jump}是${b}个0.1 | ${jump} is ${b} lots of 0.1`,
        nudge: t`把0.1想成1角。 | Think of 0.1 as 1 jiao.`,
        pointer: t`${jump}元是几角？ | How many jiao is ${jump} yuan?`,
      },
      {
        ask: t`把指针拖到小兔落下的地方。 | Drag the pin to where the rabbit lands.`,
        handsOn: true,
        sum: `${start} + ${jump}`,
        nudge: t`满十小格，就到了下一个整数。 | Every tenth gap reaches the next whole number.`,
        pointer: lit(t`从小兔脚下往右数${b}小格。 | Count ${b} gaps to the right of the rabbit.`, 'point:0'),
      },
    ],
    explanation: t`从${start}往右数${b}个0.1，${start} + ${jump} = ${calc(`${start} + ${jump}`)}。
      | Count on ${b} lots of 0.1 from ${start}: ${start} + ${jump} = ${calc(`${start} + ${jump}`)}.`,
  };
});

export const simpleDecimalSums: MathsPoint = {
  id: 'simple-decimal-sums',
  name: t`简单的小数加减法 | Simple sums with decimals`,
  grade: 3,
  theme: 'numbersAndOperations',
  competencies: ['calculation', 'application'],
  prerequisites: ['meeting-decimals', 'column-addition'],
  focuses: ['no-regrouping', 'regrouping'],
  keyTerms: ['一位小数', '简单的小数加', 'simple decimal sums'],
  bigIdea: t`小数点对齐，元和元算，角和角算。满十进一，不够减就退一当十。
    | Line up the points: yuan with yuan, and jiao with jiao. Carry and exchange just as with whole numbers.`,
  commonQuestions: [
    faq(
      t`得数的小数点写在哪里？ | Where does the point go in the answer?`,
      '哪里, 小数点, where, point',
      t`和上面两个数的小数点对齐，直接点下来。 | Straight under the points of the numbers above it.`,
    ),
    faq(
      t`小数点右边满十了怎么办？ | What if the tenths make ten?`,
      '满十, 进位, ten, carry',
      t`向个位进一，就像10角换成1元。 | Carry to the ones, just as 10 jiao make 1 yuan.`,
    ),
  ],
  explainBack: LINING_UP_BACK,
  generators: [
    skill('in-columns', inColumns(pair)),
    stationery(pair),
    onlyFor(['regrouping'], ribbons),
    jumpOn,
    whyLineUp(pair),
    onlyFor(['regrouping'], findError('check-a-friend', inColumns(pair))),
  ],
};
