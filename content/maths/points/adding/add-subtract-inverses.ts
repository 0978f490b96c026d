import {
  CHILDREN,
  digitAt,
  faq,
  inPlace,
  intWhere,
  newType,
  skill,
  story,
  t,
  trap,
  whether,
} from '@/content/maths/kit';
import type { MathsPoint, Recipe } from '@/content/maths/kit';
import { plusOrMinus, SAID } from '@/content/maths/methods';
import { faceValue, sameOperationNotInverse } from '@/content/maths/misconceptions';
import { fillTheBox, hiddenNumber, howToCheck, INVERSE_EXPLAINING, undone } from './inverses';
import { equation, finalStep, mistaken, resultOf, written, type Sum } from './sums';

function sum({ random, level }: Recipe): Sum {
  const size = () => random.int(level(210, 600, 1500), level(490, 1900, 4800));
  const joined: Sum = [size(), '+', size()];
  return random.chance() ? joined : undone(joined);
}

const railway = story('railway', ({ random, level }) => {
  const [gone, left, hidesFirst] = [
    random.int(310, level(500, 900, 1400)),
    random.int(310, level(500, 900, 1400)),
    random.chance(),
  ];
  const prompt = hidesFirst
    ? t`一列火车行驶了${gone}千米，离终点还有${left}千米。全程是多少千米？
      | A train has gone ${gone} km and has ${left} km still to go. How long is the whole journey?`
    : t`一条铁路长${gone + left}千米，火车离终点还有${left}千米。它已经行驶了多少千米？
      | A railway line is ${gone + left} km long, and a train has ${left} km still to go. How far has it gone?`;
  return { ...hiddenNumber([gone + left, '-', gone], hidesFirst, 'km'), prompt };
});

const misread = newType('findError', 'misread-digit', (recipe) => {
  const { random } = recipe;
  const [real, child] = [sum(recipe), random.pick(CHILDREN)];
  const [a, operator, b] = real;
  const digit = digitAt(b, 1);
  const seen = intWhere(random, 1, 9, (other) => other !== digit);
  const [slip, got] = [Math.abs(seen - digit) * 10, plusOrMinus(a, operator, b + (seen - digit) * 10)];
  const mend: Sum = [got, got > resultOf(real) ? '-' : '+', slip];
  const role = operator === '+' ? t`一个加数 | a number being added` : t`减数 | the number being taken away`;
  return {
    prompt: t`${child}做${operator === '+' ? '加' : '减'}法时，把${role}十位上的${digit}看成了${seen}，算得${got}。正确的得数是多少？
      | ${child} misreads the tens digit of ${role}, seeing ${seen} for ${digit}, and gets ${got}. What is the right result?`,
    answer: resultOf(real),
    routes: [written(mend)],
    traps: [
      trap(sameOperationNotInverse, resultOf(mistaken(mend))),
      trap(faceValue, plusOrMinus(got, mend[1], slip / 10)),
    ],
    steps: [
      {
        ask: t`看错的数和原来的数相差多少？ | How far is the misread number from the real number?`,
        answer: slip,
        writes: t`看错的数相差${slip} | Misread by ${slip}`,
        traps: [trap(faceValue, slip / 10)],
        nudge: t`看错的数字在哪一位上？ | Which place was misread?`,
        pointer: t`比一比${inPlace(seen, 1)}和${inPlace(digit, 1)}。 | Compare ${inPlace(seen, 1)} with ${inPlace(digit, 1)}.`,
      },
      {
        ask: t`${got}比正确的得数大，还是小？ | Is ${got} above or below the right result?`,
        answer: whether(mend[1] === '-', t`算大了 | Too big`, t`算小了 | Too small`),
        nudge: t`加得越多，和越大；减得越多，差越小。 | Adding more raises a result, and taking more lowers it.`,
        pointer: t`这次${seen > digit ? '多' : '少'}${SAID[operator]}了${slip}。
          | Here ${slip} too ${seen > digit ? 'much' : 'little'} was ${operator === '+' ? 'added' : 'taken'}.`,
      },
      finalStep(mend, t`正确的得数是多少？ | What is the right result?`),
    ],
    explanation: t`十位看错，使得数${mend[1] === '-' ? '大' : '小'}了${slip}，所以正确的是${equation(mend)}。
      | The slip made the result ${slip} too ${mend[1] === '-' ? 'big' : 'small'}, so it should be ${equation(mend)}.`,
  };
});

export const addSubtractInverses: MathsPoint = {
  id: 'add-subtract-inverses',
  name: t`加减法的意义和关系 | Adding and subtracting as inverses`,
  grade: 4,
  theme: 'quantityRelationships',
  competencies: ['reasoning', 'symbolAwareness'],
  prerequisites: ['parts-of-sums'],
  keyTerms: ['逆运算', '看成了', '错看成', '正确的差', '正确的和', 'inverse operation'],
  bigIdea: t`加法把两个数合成一个数；减法是已知和与一个加数，求另一个加数。
    | Adding joins two numbers. Subtracting starts from the sum and an addend, and finds the other addend.`,
  commonQuestions: [
    faq(
      t`什么叫逆运算？ | What is an inverse?`,
      '逆运算, inverse',
      t`能把一种运算“倒回去”的运算。加上一个数再减去它，就回到原来。
        | An operation that undoes another. Add a number, then subtract it, and you are back at the start.`,
    ),
    faq(
      t`一道加法能写出几道减法？ | How many subtractions come from an addition?`,
      '几道, how many subtractions',
      t`两道。用和减去任何一个加数，都得到另一个加数。 | Two. The sum minus either addend gives the other.`,
    ),
  ],
  explainBack: INVERSE_EXPLAINING,
  generators: [skill('fill-the-box', fillTheBox(sum)), railway, misread, howToCheck(sum)],
};
