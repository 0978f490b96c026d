import { drawn, faq, keyIdea, skill, t } from '@/content/maths/kit';
import type { MathsPoint, Recipe } from '@/content/maths/kit';
import { colourAsMany, countStep, matchNumeral, nearMisses, oneMoreComes } from './first-numbers';
import { miscounts, stepsWrongWay } from './misconceptions';
import { hopAlong, missingCard, shortRun } from './number-order';

function reach({ focus, random }: Recipe): [number, number] {
  // An occasional 9 keeps the lesson on 10 from having a single answer.
  if (focus === 'ten') return [random.pick([9, 9, 10]), 10];
  return focus === 'six-seven' ? [6, 7] : [8, 9];
}

const fiveAndMore = skill('five-and-more', (recipe) => {
  const all = recipe.random.int(...reach(recipe));
  return {
    prompt: t`格子里有几个圆片？ | How many counters are in the frame?`,
    figure: { kind: 'tenFrames', counts: [all] },
    answer: all,
    traps: nearMisses(all),
    steps: [
      {
        ...countStep(drawn('circle'), 5, 5, 'frame:0'),
        ask: t`上面一行有几个？ | How many are in the top row?`,
        writes: t`上面有5个 | 5 on top`,
      },
      {
        ask: t`从5接着数，一共几个？ | Count on from 5. How many in all?`,
        writes: t`5添上${all - 5}是${all} | 5 and ${all - 5} more is ${all}`,
        nudge: t`上面的不用再数啦。 | The top row is counted already.`,
        pointer: t`心里记住5，点着下面的数。 | Keep 5 in your head, and touch the bottom row.`,
      },
    ],
    explanation: t`上面5个，下面${all - 5}个，一共${all}个。 | 5 on top and ${all - 5} below make ${all}.`,
  };
});

export const numbers6To10: MathsPoint = {
  id: 'numbers-6-to-10',
  name: t`6～10的认识 | Numbers 6 to 10`,
  grade: 1,
  theme: 'numbersAndOperations',
  competencies: ['numberSense', 'symbolAwareness'],
  prerequisites: ['numbers-to-5'],
  focuses: ['six-seven', 'eight-nine', 'ten'],
  keyTerms: ['按顺序填数', '后面的一个数', 'number after'],
  bigIdea: t`每添上1个，就得到后面的一个数。 | Each time we add 1 more, we get the next number.`,
  commonQuestions: [
    faq(
      t`一只手不够数怎么办？ | What if I run out of fingers?`,
      '手, 不够数, finger, hand',
      t`请另一只手来帮忙，接着往下数。 | Let your other hand help, and count on.`,
    ),
    faq(
      t`每次都要从头数吗？ | Must I always start again?`,
      '从头, 重新, start again, beginning',
      t`不用。记住已经数到几，接着数就行。 | No. Remember where you got to, and count on.`,
    ),
  ],
  explainBack: {
    ask: t`你怎么知道一共有几个？ | How did you know how many?`,
    keyIdeas: [
      keyIdea(
        t`接着往下数，最后数到几就是几。 | I counted on, and the last number told me.`,
        '接着, 数到, 最后, 添, 数一数, count, last, more',
        t`你是从几开始数的？ | Which number did you start from?`,
      ),
    ],
    weakReason: t`看着很多，就选最大的。 | It looked a lot, so I picked the biggest.`,
  },
  misconceptions: [miscounts, stepsWrongWay],
  generators: [
    matchNumeral(reach),
    fiveAndMore,
    missingCard((recipe) => shortRun(recipe, reach(recipe)[1])),
    oneMoreComes(reach),
    colourAsMany(reach),
    hopAlong((recipe) => [4, reach(recipe)[1]]),
  ],
};
