import { faq, keyIdea, t } from '@/content/maths/kit';
import type { MathsPoint } from '@/content/maths/kit';
import { orderQuestions } from './two-step-questions';
import { busStop, moreNotebooks, newRows } from './two-step-tales';

export const sameLevelOperations: MathsPoint = {
  id: 'same-level-operations',
  name: t`同级运算 | Working from left to right`,
  grade: 3,
  theme: 'numbersAndOperations',
  competencies: ['calculation', 'symbolAwareness'],
  prerequisites: ['chain-sums-to-100'],
  keyTerms: ['从左往右', '同级运算'],
  bigIdea: t`加和减是同一级，乘和除是同一级。同一级的运算，谁在左边就先算谁。
    | Adding ranks with subtracting, and multiplying with dividing. Within a rank, work from left to right.`,
  commonQuestions: [
    faq(
      t`不是应该先算加法吗？ | Doesn't adding come before subtracting?`,
      '先算加, 先加, 先乘, 先算乘, before, add first, multiply first',
      t`加和减不分先后，乘和除也不分先后。它们像排队一样，排在前面的先算。 | Neither outranks the other, and it is the same for × and ÷. They take turns, like a queue.`,
    ),
    faq(
      t`什么是综合算式？ | Why write it as a single calculation?`,
      '综合算式, 脱式, single, combined',
      t`把几步计算写在同一个算式里，就是综合算式。它能把整件事讲完。 | A single calculation holds every step, so it tells the whole story at once.`,
    ),
  ],
  explainBack: {
    ask: t`你是怎么决定先算哪一步的？ | How did you decide which part to do first?`,
    keyIdeas: [
      keyIdea(
        t`它们是同一级的运算，所以从左往右算。 | The signs are of the same rank, so I work from left to right.`,
        '从左, 左边, 同级, 同一级, 按顺序, 前面, left, same rank, in order',
        t`只有加减，或者只有乘除，从哪边开始？ | When the signs are of one rank, which end do you start from?`,
      ),
    ],
    weakReason: t`哪一步好算，就先算哪一步。 | I start with whichever part looks easier.`,
  },
  generators: orderQuestions((recipe) => recipe.random.pick([busStop, newRows, moreNotebooks])(recipe)),
};
