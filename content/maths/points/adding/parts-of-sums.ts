import { findError } from '@/content/maths/frames';
import { CHILDREN, faq, goodsAt, intWhere, onlyFor, pairWhere, skill, story, t, whether } from '@/content/maths/kit';
import type { MathsPoint, Recipe, Working } from '@/content/maths/kit';
import { onBoard, SAID } from '@/content/maths/methods';
import { sameOperationNotInverse } from '@/content/maths/misconceptions';
import { fillTheBox, hiddenNumber, howToCheck, INVERSE_EXPLAINING, undone } from './inverses';
import { choosingStep, equation, resultOf, workingStep, written, type Sum } from './sums';

function sum({ random, level }: Recipe): Sum {
  const [part, rest] = pairWhere(
    random,
    [level(20, 110, 160), level(60, 300, 480)],
    [level(20, 110, 160), level(40, 300, 480)],
    (a, b) => a !== b,
  );
  return random.chance() ? [rest, '+', part] : [part + rest, '-', part];
}

const savings = story('money-box', (recipe) => {
  const [asked, child, hidesFirst] = [sum(recipe), recipe.random.pick(CHILDREN), recipe.random.chance()];
  const [a, operator, b] = asked;
  const [verb, now] = [operator === '+' ? t`存入 | put in` : t`取出 | taken out`, resultOf(asked)];
  const prompt = hidesFirst
    ? t`${child}的存钱罐，${verb}${b}元后有${now}元。原来有多少元？
      | After ${b} yuan is ${verb}, ${child}'s money box holds ${now} yuan. How much did it hold before?`
    : t`${child}的存钱罐原有${a}元，${verb}一些后有${now}元。${verb}了多少元？
      | ${child}'s money box held ${a} yuan. Some is ${verb}, and now it holds ${now} yuan. How much was ${verb}?`;
  return { ...hiddenNumber(asked, hidesFirst, 'yuan'), prompt };
});

function checking({ random }: Recipe, asked: Sum) {
  const claimed = resultOf(asked) + random.pick([0, asked[1] === '+' ? -10 : 10]);
  const [back, isRight] = [undone(asked, claimed), claimed === resultOf(asked)];
  const working: Working = {
    figure: onBoard(`${written(asked)} ○ ${claimed}`),
    answer: whether(isRight, t`算对了 | It is correct`, t`算错了 | It is wrong`),
    steps: [
      {
        ...choosingStep(
          back,
          t`从得数出发，倒着走回去。 | Start at the result, and go backwards.`,
          t`原来是${SAID[asked[1]]}${asked[2]}，倒回去该怎样？ | It was ${SAID[asked[1]]} ${asked[2]}. What undoes that?`,
          sameOperationNotInverse,
        ),
        ask: t`用哪个算式来验算？ | Which calculation checks it?`,
      },
      workingStep(back),
      {
        ask: t`验算的结果说明什么？ | What does the check show?`,
        nudge: t`倒着算，应该回到哪个数？ | Which number should going backwards lead to?`,
        pointer: t`把${resultOf(back)}和开头的${asked[0]}比一比。 | Compare ${resultOf(back)} with the starting ${asked[0]}.`,
      },
    ],
    explanation: isRight
      ? t`${equation(back)}，回到了原来的数，算对了。 | ${equation(back)}, which is the starting number, so it is correct.`
      : t`${equation(back)}，没有回到${asked[0]}。正确的是${equation(asked)}。
        | ${equation(back)}, not ${asked[0]}. In fact ${equation(asked)}.`,
  };
  return { claimed, working };
}

const checkIt = skill('check-it', (recipe) => {
  const asked = sum(recipe);
  const { claimed, working } = checking(recipe, asked);
  return {
    ...working,
    prompt: t`有人算${written(asked)}，写下了“${claimed}”。验算一下，对吗？
      | Someone works out ${written(asked)} and writes “${claimed}”. Check it. Is it right?`,
  };
});

const change = story('check-the-change', (recipe) => {
  const paid = recipe.level(100, 200, 500);
  const price = intWhere(recipe.random, paid - 78, paid - 12, (number) => number % 10 > 0);
  const [goods, { claimed, working }] = [goodsAt(recipe.random, price), checking(recipe, [paid, '-', price])];
  return {
    ...working,
    prompt: t`爸爸买${goods}花了${price}元，付${paid}元，找回${claimed}元。找的钱对吗？
      | Dad buys a(n) ${goods.one} for ${price} yuan. He pays ${paid} yuan and gets ${claimed} yuan back. Is the change right?`,
  };
});

export const partsOfSums: MathsPoint = {
  id: 'parts-of-sums',
  name: t`加减法各部分间的关系 | The parts of sums and differences`,
  grade: 2,
  theme: 'quantityRelationships',
  competencies: ['reasoning', 'calculation'],
  prerequisites: ['three-digit-addition', 'three-digit-subtraction'],
  focuses: ['missing', 'checking'],
  keyTerms: ['验算', '被减数是', '减数是', '另一个加数', 'check by adding'],
  bigIdea: t`加法和减法说的都是总数和两部分。知道其中两个数，就能求出第三个。
    | Adding and subtracting both link a whole and two parts. Know any two, and you can find the third.`,
  commonQuestions: [
    faq(
      t`减法里的方框，都用加法求吗？ | Do I always add to fill a box in a subtraction?`,
      '都用加, 方框, always add, box',
      t`不是。被减数是总数，用加法求；减数是一部分，用减法求。
        | No. The starting number is the whole, so add. The number taken is a part, so subtract.`,
    ),
    faq(
      t`验算为什么不再算一遍？ | Why not check by doing it again?`,
      '再算一遍, 重算, again',
      t`照原样再算，容易犯同样的错。倒着算更容易发现问题。
        | You may well repeat the same slip. Going backwards is more likely to show it.`,
    ),
  ],
  explainBack: INVERSE_EXPLAINING,
  generators: [
    onlyFor(['missing'], skill('fill-the-box', fillTheBox(sum))),
    onlyFor(['missing'], savings),
    onlyFor(['missing'], findError('check-a-friend', fillTheBox(sum))),
    onlyFor(['checking'], checkIt),
    onlyFor(['checking'], change),
    howToCheck(sum),
  ],
};
