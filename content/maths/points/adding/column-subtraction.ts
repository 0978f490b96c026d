import { faq, intWhere, onlyFor, t, type MathsPoint, type Recipe } from '@/content/maths/kit';
import { withSticks } from './hands-on';
import { howToCheck } from './inverses';
import { BORROWING, columnPractice, regroupings, smudgedDigit } from './number-stories';
import { resultOf, type Sum } from './sums';

function sum({ random, focus, level }: Recipe): Sum {
  if (focus === 'from-100') return [100, '-', intWhere(random, 12, level(49, 69, 89), (taken) => taken % 10 > 0)];
  return random.until(
    (): Sum => [random.int(30, level(59, 79, 98)), '-', random.int(12, level(29, 49, 79))],
    (drawnSum) =>
      resultOf(drawnSum) > 10 && drawnSum[2] % 10 > 0 && regroupings(drawnSum) === Number(focus === 'exchange'),
  );
}

export const columnSubtraction: MathsPoint = {
  id: 'column-subtraction',
  name: t`两位数笔算减法 | Column subtraction with two digits`,
  grade: 1,
  theme: 'numbersAndOperations',
  competencies: ['calculation', 'reasoning'],
  prerequisites: ['mental-subtraction'],
  focuses: ['no-exchange', 'exchange', 'from-100'],
  keyTerms: ['笔算减法', '两位数减两位数', '不够减', 'column subtraction'],
  bigIdea: t`相同数位对齐，从个位减起。个位不够减，从十位退1当10。
    | Line up the places and start with the ones. If they are too few, change a ten into 10 ones.`,
  commonQuestions: [
    faq(
      t`数字上的小点是什么？ | What is the dot above a digit?`,
      '小点, 圆点, 退位点, dot',
      t`它提醒你：这一位借走了1，算的时候要少1。 | It reminds you that this place has lent 1, so it now counts 1 less.`,
    ),
    faq(
      t`借了以后，原来的数变小了吗？ | Does borrowing make the number smaller?`,
      '变小, 变少, smaller',
      t`没有。只是拆开一捆，小棒还是那么多。 | No. A bundle is opened, but there are just as many sticks.`,
    ),
  ],
  explainBack: BORROWING,
  generators: [
    ...columnPractice(sum),
    onlyFor(['no-exchange', 'exchange'], withSticks(sum)),
    smudgedDigit(sum),
    howToCheck(sum),
  ],
};
