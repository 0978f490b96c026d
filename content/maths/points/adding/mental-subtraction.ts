import { faq, onlyFor, t, type MathsPoint, type Recipe } from '@/content/maths/kit';
import { hopping, withSticks } from './hands-on';
import { likeWithLike, mentalPractice, regroupings } from './number-stories';
import { resultOf, type Sum } from './sums';

function sum({ random, focus, level }: Recipe): Sum {
  const exchanges = focus === 'exchange' || (focus === 'two-digit' && random.chance(level(0, 0.6, 1)));
  const [hasTens, hasOnes] = [focus === 'tens' || focus === 'two-digit', focus !== 'tens'];
  return random.until(
    (): Sum => [
      random.int(23, level(59, 79, 99)),
      '-',
      (hasTens ? random.int(1, 6) * 10 : 0) + (hasOnes ? random.int(2, 9) : 0),
    ],
    (drawnSum) => resultOf(drawnSum) > 10 && resultOf(drawnSum) % 10 > 0 && regroupings(drawnSum) === Number(exchanges),
  );
}

export const mentalSubtraction: MathsPoint = {
  id: 'mental-subtraction',
  name: t`口算减法 | Subtracting in your head`,
  grade: 1,
  theme: 'numbersAndOperations',
  competencies: ['calculation', 'numberSense'],
  prerequisites: ['adding-tens'],
  focuses: ['ones', 'tens', 'exchange', 'two-digit'],
  keyTerms: ['口算减法', '两位数减一位数', '两位数减整十数', 'subtract in your head'],
  bigIdea: t`几十从整捆里减，几从单根里减。单根的不够，就拆开一捆。
    | Take tens from the bundles and ones from the loose sticks. If those are too few, open a bundle.`,
  commonQuestions: [
    faq(
      t`个位不够减，能倒过来减吗？ | Can I subtract the ones the other way round?`,
      '倒过来, 反过来, other way',
      t`不能。要拿走的不能变，得拆开一捆再拿。 | No. The amount to take cannot change, so open a bundle.`,
    ),
    faq(
      t`十位为什么有时会少1？ | Why do the tens sometimes go down by 1?`,
      '少1, 少一, go down, one less',
      t`拆开了一捆，整捆的就少了一捆。 | A bundle was opened, so there is a bundle fewer.`,
    ),
  ],
  explainBack: {
    ask: t`你是从哪一部分里减的？为什么？ | Which part did you subtract from, and why?`,
    keyIdeas: [likeWithLike],
    weakReason: t`哪个数字大，就从哪个里面减。 | I subtract from whichever digit is bigger.`,
  },
  generators: [...mentalPractice(sum), withSticks(sum), onlyFor(['ones', 'exchange'], hopping(sum))],
};
