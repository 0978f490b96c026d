import { choice, faq, lit, onlyFor, skill, t, trap, type MathsPoint } from '@/content/maths/kit';
import { equalsMeansAnswer } from '@/content/maths/misconceptions';
import { hopping } from './hands-on';
import { factPractice, partnerSum, SMALL_FACT_EXPLAINING } from './small-facts';
import { factOf, mixesWholeAndPart, type DrawSum } from './sums';

const sum: DrawSum = ({ random, focus }) => factOf(random, 10, focus === 'subtract' ? '-' : '+');

const fillTheFrame = skill('what-makes-ten', ({ random, level }) => {
  const have = random.int(level(6, 3, 1), level(9, 8, 5));
  return {
    prompt: t`凑成10：${have} + □ = 10 | Make 10: ${have} + □ = 10`,
    figure: { kind: 'tenFrames', counts: [have] },
    answer: 10 - have,
    traps: [trap(mixesWholeAndPart, 10 + have), trap(equalsMeansAnswer, 10)],
    steps: [
      {
        ask: t`方框里的数，是图里的哪一部分？ | Which part of the picture does the box stand for?`,
        answer: choice(t`空着的格子 | The empty spaces`, t`放好的圆片 | The counters`, t`所有的格子 | All the spaces`),
        nudge: t`装满正好是10个。 | A full frame holds 10.`,
        pointer: lit(t`这${have}个已经有了，再添的放哪里？ | We have these ${have}. Where would more go?`, 'frame:0'),
      },
      {
        ask: t`再添几个就满了？ | How many more will fill it?`,
        writes: t`${have}和${10 - have}凑成10 | ${have} and ${10 - have} make 10`,
        nudge: t`从${have}接着数到10。 | Count on from ${have} to 10.`,
        pointer: lit(t`数一数这些格子。 | Count these spaces.`, 'empty'),
      },
    ],
    explanation: t`还空${10 - have}格，所以${have} + ${10 - have} = 10。
      | There {is/are} ${10 - have} space(s) to fill, so ${have} + ${10 - have} = 10.`,
  };
});

export const factsOfTen: MathsPoint = {
  id: 'facts-of-ten',
  name: t`10的加减法 | Adding and subtracting with 10`,
  grade: 1,
  theme: 'numbersAndOperations',
  competencies: ['calculation', 'numberSense'],
  prerequisites: ['facts-8-9'],
  focuses: ['add', 'subtract'],
  keyTerms: ['凑成10', '10的加减法', 'make 10'],
  bigIdea: t`凑成10的两个数是好朋友。从10里去掉一个，就剩下另一个。
    | Numbers that make 10 are partners. Take either from 10, and its partner is left.`,
  commonQuestions: [
    faq(
      t`怎样记住谁和谁凑成10？ | How can I remember the pairs that make 10?`,
      '记, remember',
      t`伸出双手，弯下几根手指，看看还竖着几根。 | Hold up both hands. Fold some fingers down, and see how many are still up.`,
    ),
    faq(
      t`为什么凑成10很重要？ | Why does making 10 matter?`,
      '重要, 有什么用, matter, important',
      t`以后算更大的数，先凑成10就容易多了。 | Bigger sums become much easier when you make 10 first.`,
    ),
  ],
  explainBack: SMALL_FACT_EXPLAINING,
  generators: [...factPractice(sum), onlyFor(['add'], fillTheFrame), partnerSum(sum), hopping(sum)],
};
