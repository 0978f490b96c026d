import { faq, onlyFor, t, type MathsPoint, type Recipe } from '@/content/maths/kit';
import { hopping, withSticks } from './hands-on';
import { likeWithLike, mentalPractice, regroupings } from './number-stories';
import { resultOf, type Sum } from './sums';

function sum({ random, focus, level }: Recipe): Sum {
  const most = level(59, 79, 99);
  const second = () =>
    ({ tens: random.int(1, 6) * 10, 'two-digit': random.int(1, 5) * 10 + random.int(1, 9) })[focus ?? ''] ??
    random.int(2, 9);
  const carries = focus === 'carry' || (focus === 'two-digit' && random.chance(level(0, 0.6, 1)));
  return random.until(
    (): Sum => [random.int(21, most), '+', second()],
    (drawnSum) => drawnSum[0] % 10 > 0 && resultOf(drawnSum) <= most && regroupings(drawnSum) === Number(carries),
  );
}

export const mentalAddition: MathsPoint = {
  id: 'mental-addition',
  name: t`口算加法 | Adding in your head`,
  grade: 1,
  theme: 'numbersAndOperations',
  competencies: ['calculation', 'numberSense'],
  prerequisites: ['adding-tens'],
  focuses: ['ones', 'tens', 'carry', 'two-digit'],
  keyTerms: ['口算加法', '两位数加一位数', '两位数加整十数', 'add in your head'],
  bigIdea: t`把数拆成几十和几。几十加几十，几加几，满十就多出一个十。
    | Split numbers into tens and ones. Add tens to tens and ones to ones, and ten ones make a new ten.`,
  commonQuestions: [
    faq(
      t`该加在个位，还是十位？ | Do I add to the ones or the tens?`,
      '还是十位, 加在哪, ones or, which place',
      t`加的是几个一，就加在个位；是几个十，就加在十位。 | Ones are added to the ones, and whole tens to the tens.`,
    ),
    faq(
      t`可以先凑成整十吗？ | Can I make a whole ten first?`,
      '凑, whole ten, next ten',
      t`可以。先加到下一个整十数，再加剩下的。 | Yes. Go up to the next ten, then add the rest.`,
    ),
  ],
  explainBack: {
    ask: t`你先算了什么？为什么？ | What did you work out first, and why?`,
    keyIdeas: [likeWithLike],
    weakReason: t`不管加几，都加在第一个数字上。 | Whatever I add goes onto the first digit.`,
  },
  generators: [...mentalPractice(sum), withSticks(sum), onlyFor(['ones', 'carry'], hopping(sum))],
};
