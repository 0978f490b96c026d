import { connectIdeas } from '@/content/maths/frames';
import { faq, inPlace, lit, nth, onlyFor, t, trap, type MathsPoint, type Recipe } from '@/content/maths/kit';
import { mentalSum, onBoard } from '@/content/maths/methods';
import { faceValue } from '@/content/maths/misconceptions';
import { withSticks } from './hands-on';
import { likeWithLike, mentalPractice } from './number-stories';
import { factOf, resultOf, SIGNS, written, type Sum } from './sums';

function sum({ random, focus, level }: Recipe): Sum {
  if (focus === 'tens') {
    const [a, operator, b] = factOf(random, random.int(level(3, 5, 7), level(6, 8, 9)), random.pick(SIGNS));
    return [a * 10, operator, b * 10];
  }
  const [tens, ones] = [random.int(2, level(4, 7, 9)) * 10, random.int(2, 9)];
  return random.pick<Sum>([
    [tens, '+', ones],
    [tens + ones, '-', ones],
    [tens + ones, '-', tens],
  ]);
}

const likeOnes = connectIdeas('just-like-ones', (recipe) => {
  const large = sum(recipe);
  const small: Sum = [large[0] / 10, large[1], large[2] / 10];
  return {
    scene: t`比一比${written(small)}和${written(large)}。 | Compare ${written(small)} with ${written(large)}.`,
    figure: onBoard(written(small), written(large)),
    right: t`算法一样，一个数根，一个数捆 | The same fact, counting sticks or bundles`,
    wrong: [
      trap(faceValue, t`得数完全一样 | Their results are equal`),
      t`都是在数单根的小棒 | Both count loose sticks`,
    ],
    steps: [nth(mentalSum(...large).steps, 0)],
    pointer: lit(t`用小棒摆这一行，你会怎么摆？ | How would you lay out this line with sticks?`, 'line:1'),
    explanation: t`${written(small)}得${inPlace(resultOf(small), 0)}，${written(large)}得${inPlace(resultOf(small), 1)}。
      | ${written(small)} gives ${inPlace(resultOf(small), 0)}, and ${written(large)} gives ${inPlace(resultOf(small), 1)}.`,
  };
});

export const addingTens: MathsPoint = {
  id: 'adding-tens',
  name: t`整十数加减 | Adding and subtracting whole tens`,
  grade: 1,
  theme: 'numbersAndOperations',
  competencies: ['calculation', 'numberSense'],
  prerequisites: ['numbers-to-100'],
  focuses: ['tens-and-ones', 'tens'],
  keyTerms: ['整十数加', '整十数减', 'whole tens'],
  bigIdea: t`整捆的和整捆的算，单根的和单根的算。 | Bundles go with bundles, and loose sticks go with loose sticks.`,
  commonQuestions: [
    faq(
      t`得数后面的0能不写吗？ | Can I leave off the 0?`,
      '不写, 的0, leave off, zero',
      t`不能。没有0占住个位，几个十就变成几个一了。 | No. Without it to hold the ones place, your tens would turn into ones.`,
    ),
    faq(
      t`加几和加几十，有什么不同？ | How is adding ones different from adding tens?`,
      '不同, 区别, different',
      t`加几是添单根的，加几十是添整捆的。 | Ones add loose sticks, and tens add whole bundles.`,
    ),
  ],
  explainBack: {
    ask: t`用小棒说一说，你是怎么算的？ | Tell me with sticks: how did you do it?`,
    keyIdeas: [likeWithLike],
    weakReason: t`只算最前面的数字就行。 | I only use the first digit of each number.`,
  },
  generators: [...mentalPractice(sum), withSticks(sum), onlyFor(['tens'], likeOnes)],
};
