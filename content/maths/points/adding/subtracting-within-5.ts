import { drawToShow } from '@/content/maths/frames';
import { faq, FOODS, lit, t, trap, type MathsPoint } from '@/content/maths/kit';
import { onBoard } from '@/content/maths/methods';
import { choosesWrongOperation } from '@/content/maths/misconceptions';
import { hopping } from './hands-on';
import { factPractice, pictureOf, SMALL_FACT_EXPLAINING, subtractsFromWhatIsLeft } from './small-facts';
import { equation, factOf, written, type DrawSum } from './sums';

const sum: DrawSum = ({ random, level }) => factOf(random, random.int(level(2, 3, 4), level(4, 5, 5)), '-');

const pickPicture = drawToShow('pick-picture', (recipe) => {
  const [taking, food] = [sum(recipe), recipe.random.pick(FOODS)];
  const [a, , b] = taking;
  const crossing = (all: number) => ({
    label: t`${all}${food.measure}，划掉${b}${food.measure} | ${all}, with ${b} crossed out`,
    figure: pictureOf([all, '-', b], food),
  });
  return {
    subject: written(taking),
    right: crossing(a),
    wrong: [
      trap(subtractsFromWhatIsLeft, crossing(a + b)),
      trap(choosesWrongOperation, {
        label: t`${a}${food.measure}和${b}${food.measure} | ${a} and ${b}`,
        figure: pictureOf([a, '+', b], food),
      }),
    ],
    steps: [
      {
        ask: t`画${written(taking)}，先要画几个？ | To draw ${written(taking)}, how many do you draw first?`,
        figure: onBoard(`{whole:${a}} - ${b}`),
        answer: a,
        writes: t`先画${a}个 | Draw ${a} first`,
        nudge: t`先画原来的，再去掉。 | Draw what there is at first, then take some away.`,
        pointer: lit(t`看减号前面的数。 | Look at the number before the minus sign.`, 'whole'),
      },
    ],
    pointer: t`连划掉的一起数，哪幅图是${a}个？ | Counting those crossed out too, which picture has ${a}?`,
    explanation: t`先画${a}个，再从里面划掉${b}个：${equation(taking)}。
      | Draw ${a}, then cross out ${b} of them: ${equation(taking)}.`,
  };
});

export const subtractingWithin5: MathsPoint = {
  id: 'subtracting-within-5',
  name: t`5以内的减法 | Subtracting within 5`,
  grade: 1,
  theme: 'numbersAndOperations',
  competencies: ['calculation', 'symbolAwareness'],
  prerequisites: ['adding-within-5'],
  keyTerms: ['减号', '5以内的减法', 'minus sign'],
  bigIdea: t`从总数里去掉一部分，求还剩几个，用减法。 | To take some away and find how many are left, we subtract.`,
  commonQuestions: [
    faq(
      t`哪个数写在减号前面？ | Which number goes before the minus sign?`,
      '前面, 先写, before, first',
      t`原来一共有几个，就把几写在前面。 | The number there was at first.`,
    ),
    faq(
      t`划掉的还要数吗？ | Do I count those crossed out?`,
      '划掉, crossed',
      t`数原来有几个，要数它。数还剩几个，不数它。 | Count them to find how many there were, but not to find how many are left.`,
    ),
  ],
  explainBack: SMALL_FACT_EXPLAINING,
  misconceptions: [subtractsFromWhatIsLeft],
  generators: [...factPractice(sum), pickPicture, hopping(sum)],
};
