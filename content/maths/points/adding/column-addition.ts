import { meaningOfStep } from '@/content/maths/frames';
import { faq, inPlace, onlyFor, t, trap, type MathsPoint } from '@/content/maths/kit';
import { columnSum } from '@/content/maths/methods';
import { faceValue } from '@/content/maths/misconceptions';
import { withSticks } from './hands-on';
import { CARRYING, columnPractice, regroupings, smudgedDigit } from './number-stories';
import { equation, resultOf, workingStep, type DrawSum, type Sum } from './sums';

const sum: DrawSum = ({ random, focus, level }) =>
  random.until(
    (): Sum => [random.int(13, level(39, 59, 79)), '+', random.int(level(12, 4, 4), level(29, 49, 59))],
    (drawnSum) =>
      drawnSum[0] % 10 > 0 && resultOf(drawnSum) < 100 && regroupings(drawnSum) === Number(focus === 'carry'),
  );

const littleOne = meaningOfStep('the-little-one', (recipe) => {
  const [a, , b] = sum(recipe);
  const ones: Sum = [a % 10, '+', b % 10];
  return {
    scene: t`算${a} + ${b}，横线上写了一个小小的1。 | In working out ${a} + ${b}, a little 1 is written above the line.`,
    subject: t`小“1” | the little 1`,
    figure: columnSum(a, '+', b).solvedFigure,
    lights: ['carries'],
    right: inPlace(1, 1),
    wrong: [trap(faceValue, inPlace(1, 0)), t`只是记号，不用算 | Nothing: it is just a mark`],
    steps: [{ ...workingStep(ones, t`个位相加，一共是多少？ | What do the ones add up to?`), lights: ['place:0'] }],
    pointer: t`个位只写了${resultOf(ones) % 10}，其余的去哪儿了？
      | Only ${resultOf(ones) % 10} is written in the ones place. Where did the rest go?`,
    explanation: t`${equation(ones)}，其中10个一换成1个十，进到十位，就是那个小1。
      | ${equation(ones)}. Ten of those ones become a ten, which goes to the tens place as the little 1.`,
  };
});

export const columnAddition: MathsPoint = {
  id: 'column-addition',
  name: t`两位数笔算加法 | Column addition with two digits`,
  grade: 1,
  theme: 'numbersAndOperations',
  competencies: ['calculation', 'reasoning'],
  prerequisites: ['mental-addition'],
  focuses: ['no-carry', 'carry'],
  keyTerms: ['笔算加法', '两位数加两位数', '满十进', 'column addition'],
  bigIdea: t`相同数位对齐，从个位加起。个位满十，向十位进1。
    | Line up the places and start with the ones. If they make ten, carry 1 to the tens.`,
  commonQuestions: [
    faq(
      t`为什么从个位加起？ | Why start with the ones?`,
      '从个位, 从十位, start with',
      t`个位可能满十。先算它，十位就不用擦了重写。 | The ones may make a new ten. Do them first and the tens need no rubbing out.`,
    ),
    faq(
      t`加一位数，该和谁对齐？ | Where do I line up a single digit?`,
      '对齐, 写在哪, line up',
      t`一位数是几个一，要和个位对齐。 | It is made of ones, so it goes under the ones.`,
    ),
  ],
  explainBack: CARRYING,
  generators: [...columnPractice(sum), withSticks(sum), smudgedDigit(sum), onlyFor(['carry'], littleOne)],
};
