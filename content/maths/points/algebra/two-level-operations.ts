import { faq, keyIdea, t } from '@/content/maths/kit';
import type { MathsPoint } from '@/content/maths/kit';
import { orderQuestions } from './two-step-questions';
import { change, dearerPen, mooncakes, sharedStickers } from './two-step-tales';

export const twoLevelOperations: MathsPoint = {
  id: 'two-level-operations',
  name: t`两级运算 | Multiplying and dividing first`,
  grade: 3,
  theme: 'numbersAndOperations',
  competencies: ['calculation', 'reasoning'],
  prerequisites: ['multiply-then-add'],
  focuses: ['multiply', 'divide'],
  keyTerms: ['先算乘', '先算除', '两级运算'],
  bigIdea: t`乘或除算出来的是一个数量。先把它求出来，才能和别的数相加、相减。
    | A product or quotient stands for one amount. Find that amount first, and then add or subtract.`,
  commonQuestions: [
    faq(
      t`为什么要先算乘除？ | Why do × and ÷ come first?`,
      '为什么, 凭什么, why',
      t`想想买东西：要先算出几件同样的东西共多少钱，才知道该找回多少。 | Think of shopping. You must know what all the items cost before you can work out your change.`,
    ),
    faq(
      t`先算后面的，前面的数怎么办？ | What happens to the number in front?`,
      '前面的数, 照抄, 位置, in front, copy, other number',
      t`把它和符号照抄下来，位置不要变。 | Copy it down with its sign, and keep it in the same place.`,
    ),
  ],
  explainBack: {
    ask: t`这道题为什么不能从左往右算？ | Why can't you just go from left to right here?`,
    keyIdeas: [
      keyIdea(
        t`既有乘除又有加减，要先算乘除，再算加减。 | You multiply or divide first, and only then add or subtract.`,
        '先算乘, 先算除, 先乘, 先除, 两级, multiply, times first, divide, rank',
        t`这两个符号，哪个要先算？ | Which of the two signs goes first?`,
      ),
    ],
    weakReason: t`写在后面的总要先算。 | The part at the end always goes first.`,
  },
  generators: orderQuestions((recipe) =>
    recipe.random.pick(recipe.focus === 'divide' ? [dearerPen, sharedStickers] : [change, mooncakes])(recipe),
  ),
};
