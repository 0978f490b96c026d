import { faq, t, type MathsPoint } from '@/content/maths/kit';
import { CARRYING, columnPractice, regroupings, smudgedDigit } from './number-stories';
import type { DrawSum, Sum } from './sums';

const CARRIES = ['no-carry', 'carry', 'carry-twice'];

const sum: DrawSum = ({ random, focus = 'carry', level }) =>
  random.until(
    (): Sum => [random.int(112, level(399, 599, 899)), '+', random.int(112, level(299, 399, 699))],
    (drawnSum) => Math.min(regroupings(drawnSum), 2) === CARRIES.indexOf(focus),
  );

export const threeDigitAddition: MathsPoint = {
  id: 'three-digit-addition',
  name: t`三位数笔算加法 | Column addition with three digits`,
  grade: 2,
  theme: 'numbersAndOperations',
  competencies: ['calculation', 'reasoning'],
  prerequisites: ['column-addition'],
  focuses: ['no-carry', 'carry', 'carry-twice'],
  keyTerms: ['三位数加三位数', '三位数加', '连续进位', 'three-digit addition'],
  bigIdea: t`数位多了，道理不变：哪一位相加满十，就向前一位进1。
    | More places follow the same rule: whenever a column makes ten, carry 1 to the next.`,
  commonQuestions: [
    faq(
      t`十位满十，进的1是多少？ | What is the 1 carried from the tens worth?`,
      '十位满, 进的1, worth, from the tens',
      t`10个十是1个百，所以它是1个百。 | Ten tens make a hundred, so it is worth a hundred.`,
    ),
    faq(
      t`加上进位才满十，还要进吗？ | What if the carry itself makes the column reach ten?`,
      '才满十, 还要进, 又满, carry itself, again',
      t`要。把进上来的1也算上，只要满十就接着进。 | Carry again. The carried 1 counts like any other.`,
    ),
  ],
  explainBack: CARRYING,
  generators: [...columnPractice(sum), smudgedDigit(sum)],
};
