import { faq, keyIdea, t } from '@/content/maths/kit';
import type { MathsPoint } from '@/content/maths/kit';
import { orderQuestions } from './two-step-questions';
import { boats, dearerBunch, pagesLeft, paperFlowers } from './two-step-tales';

export const brackets: MathsPoint = {
  id: 'brackets',
  name: t`含有小括号的运算 | Brackets`,
  grade: 3,
  theme: 'numbersAndOperations',
  competencies: ['calculation', 'symbolAwareness'],
  prerequisites: ['two-level-operations'],
  keyTerms: ['小括号'],
  bigIdea: t`小括号能改变运算顺序：想让哪一步先算，就把它括起来。 | Brackets change the order. Put them round the part that must come first.`,
  commonQuestions: [
    faq(
      t`什么时候要加小括号？ | When do I need brackets?`,
      '什么时候, 为什么, 要加, when, why, need',
      t`要先算的那一步，按原来的规则轮不到它先算，就得加小括号。 | You need them when a part must come first, but the usual rules would leave it until later.`,
    ),
    faq(
      t`算完括号里的，括号还要写吗？ | Do I keep the brackets afterwards?`,
      '还要写, 去掉, keep, afterwards, remove',
      t`不用。括号里已经变成了一个数，括号的任务就完成了。 | No. Once the inside is a single number, the brackets have done their job.`,
    ),
  ],
  explainBack: {
    ask: t`这里的小括号有什么用？ | What do the brackets do here?`,
    keyIdeas: [
      keyIdea(
        t`它让括号里的先算，改变了运算顺序。 | They make the inside come first, which changes the order.`,
        '先算, 顺序, 里面, first, order, inside',
        t`要是没有小括号，会从哪一步开始？ | Where would you start if there were no brackets?`,
      ),
    ],
    weakReason: t`它只是让算式更好看。 | They just make it look tidy.`,
  },
  generators: orderQuestions((recipe) => recipe.random.pick([boats, paperFlowers, pagesLeft, dearerBunch])(recipe)),
};
