import { severalMethods } from '@/content/maths/frames';
import { digitAt, digitsOf, faq, intWhere, lit, onlyFor, t, trap } from '@/content/maths/kit';
import type { MathsPoint, Recipe } from '@/content/maths/kit';
import { splitFirst } from '@/content/maths/methods';
import { stopsAfterOneStep } from '@/content/maths/misconceptions';
import { borrowsAt } from '@/content/maths/written/digits';
import { BORROWING, columnPractice, regroupings, smudgedDigit } from './number-stories';
import { equation, resultOf, workingStep, written, type Sum } from './sums';

const EXCHANGES = ['no-exchange', 'exchange', 'exchange-twice'];

function sum({ random, focus = 'exchange', level }: Recipe): Sum {
  const crossesZero = focus === 'across-zero';
  const top = () =>
    crossesZero
      ? level(
          random.int(3, 6) * 100 + random.int(1, 6),
          random.int(3, 9) * 100 + random.int(0, 4),
          random.int(5, 10) * 100,
        )
      : intWhere(random, 312, level(599, 799, 989), (number) => digitAt(number, 1) > 0);
  return random.until(
    (): Sum => [top(), '-', random.int(112, level(299, 499, 699))],
    (drawnSum) =>
      resultOf(drawnSum) > 100 &&
      (crossesZero ? borrowsAt(drawnSum[0], drawnSum[2], 0) : regroupings(drawnSum) === EXCHANGES.indexOf(focus)),
  );
}

const oneLess = severalMethods('one-less', ({ random, level }) => {
  const a = random.int(4, level(6, 9, 10)) * 100;
  const b = intWhere(random, 123, a - 101, (number) => !digitsOf(number).includes(0));
  const easy: Sum = [a - 1, '-', b];
  return {
    scene: t`先从${a}里拿出1放在一边，就不用退位了。 | Put 1 of the ${a} aside, and no borrowing is needed.`,
    subject: `${a} - ${b}`,
    figure: splitFirst(a, `- ${b}`, [a - 1, 1]),
    right: `${written(easy)} + 1`,
    wrong: [trap(stopsAfterOneStep, written(easy)), `${written(easy)} - 1`, `${written(easy)} + 10`],
    steps: [workingStep(easy)],
    pointer: lit(t`放在一边的这个，被减掉了吗？ | Was the part you put aside ever taken away?`, 'branch:1'),
    explanation: t`${equation(easy)}，再加回放在一边的1，得${a - b}。 | ${equation(easy)}, and adding back the 1 gives ${a - b}.`,
  };
});

export const threeDigitSubtraction: MathsPoint = {
  id: 'three-digit-subtraction',
  name: t`三位数笔算减法 | Column subtraction with three digits`,
  grade: 2,
  theme: 'numbersAndOperations',
  competencies: ['calculation', 'reasoning'],
  prerequisites: ['column-subtraction'],
  focuses: ['no-exchange', 'exchange', 'exchange-twice', 'across-zero'],
  keyTerms: ['三位数减三位数', '三位数减', '连续退位', 'three-digit subtraction'],
  bigIdea: t`哪一位不够减，就从前一位退1当10。被借过的那一位要少1。
    | When a column has too few, change 1 from the next place into 10. The place that lent now has 1 less.`,
  commonQuestions: [
    faq(
      t`十位是0，借不到怎么办？ | What if the tens digit is 0?`,
      '是0, 是零, 借不到, is 0, zero',
      t`先从百位退1，换成10个十；再借1个十给个位，十位就剩9。
        | Change a hundred into 10 tens first. Lend a ten to the ones, and 9 tens remain.`,
    ),
    faq(
      t`怎样检查减得对不对？ | How can I check a subtraction?`,
      '检查, 验算, check',
      t`用差加上减数，看是不是被减数。 | Add your result to the number taken. It should make the starting number.`,
    ),
  ],
  explainBack: BORROWING,
  generators: [...columnPractice(sum), smudgedDigit(sum), onlyFor(['across-zero'], oneLess)],
};
