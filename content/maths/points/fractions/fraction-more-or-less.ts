import { findError } from '@/content/maths/frames';
import { faq, keyIdea, skill, story, t, type MathsPoint, type Recipe } from '@/content/maths/kit';
import { changeOfNumber, changeTale, meaningInChange } from './portion-tales';
import { underHalf } from './proper-fractions';

const portion = ({ random, level }: Recipe) => underHalf(random, level(5, 8, 10));

const tale = (recipe: Recipe) => changeTale(recipe.random, portion(recipe), 'other');

export const fractionMoreOrLess: MathsPoint = {
  id: 'fraction-more-or-less',
  name: t`求比一个数多或少几分之几的数 | A fraction more or less than a number`,
  grade: 6,
  theme: 'quantityRelationships',
  competencies: ['modelAwareness', 'geometricIntuition', 'application'],
  prerequisites: ['multiplying-by-fraction'],
  keyTerms: ['多几分之几', '少几分之几', 'a fraction more than'],
  bigIdea: t`“比谁”多或少几分之几，谁就是单位“1”；多或少的，是它的几分之几。
    | The amount we compare with is the whole. The extra or the shortfall is a fraction of that whole.`,
  commonQuestions: [
    faq(
      t`为什么不能直接加上这个分数？ | Why can’t I just add the fraction?`,
      '直接加, 直接减, just add, just subtract',
      t`这个分数不是具体的数量，它表示单位“1”的几分之几，要先算出对应多少。
        | The fraction is not an amount. It is a share of the whole, so first find how much it stands for.`,
    ),
    faq(
      t`括号里的1是哪来的？ | Where does the 1 in the brackets come from?`,
      '哪来, 括号, 1是, brackets, come from',
      t`它是单位“1”，表示和标准同样多的那一部分。 | It is the whole: the part that matches the amount we compare with.`,
    ),
  ],
  explainBack: {
    ask: t`这个分数说的是哪一部分？你是怎么用它的？ | Which part does the fraction describe, and how did you use it?`,
    keyIdeas: [
      keyIdea(
        t`“比”字后面的量是单位“1”。 | The amount we compare with is the whole.`,
        '单位, 标准, 比, whole, compare',
        t`是和谁比的？ | What is it being measured against?`,
      ),
      keyIdea(
        t`分数是相差的部分，要再和单位“1”相加或相减。 | The fraction is the difference, so I add it to the whole or take it off.`,
        '相差, 多的, 少的, 加, 减, difference, extra, add, take, subtract',
        t`乘这个分数，得到的是线段的哪一段？ | Which piece of the bar does multiplying by the fraction give?`,
      ),
    ],
    weakReason: t`多几分之几，就直接加上这个分数。 | I just add the fraction on to the number.`,
  },
  generators: [
    skill('more-or-less', (recipe) => changeOfNumber(recipe, portion(recipe), 'other')),
    story('comparison', tale),
    meaningInChange(portion),
    findError('check-a-friend', tale),
  ],
};
