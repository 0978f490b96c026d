import { CHILDREN, faq, inForm, keyIdea, story, t } from '@/content/maths/kit';
import type { MathsPoint, Recipe } from '@/content/maths/kit';
import {
  ignoresEqualParts,
  NAMING_HINTS,
  namingTraps,
  pickPicture,
  readPicture,
  shapesOf,
  TREATS,
  upsideDownFraction,
} from './shaded-parts';

const onePart = ({ random, level }: Recipe): [number, number] => [1, random.int(level(2, 3, 5), level(5, 8, 10))];

const fairShare = story('fair-share', (recipe) => {
  const [, parts] = onePart(recipe);
  const { whole, the, shape } = recipe.random.pick(TREATS);
  const child = recipe.random.pick(CHILDREN);
  return {
    prompt: t`${child}和${parts - 1}个好朋友平均分${whole}。每人分到${the}的几分之几？
      | ${child} and ${parts === 2 ? 'a friend' : `${parts - 1} friends`} share ${whole} equally. What fraction of ${the} does each get?`,
    figure: shapesOf({ shape, parts: 1, shaded: 0 }),
    answer: inForm('fraction', `1/${parts}`),
    traps: namingTraps(1, parts),
    steps: [
      {
        ask: t`每人都要分到同样大的一块。要切成几块？ | Everyone must get a piece of the same size. How many pieces do you cut?`,
        answer: parts,
        writes: t`平均分成${parts}份 | ${parts} equal parts`,
        nudge: t`一共有几个人要分？ | How many people are sharing?`,
        pointer: t`好朋友有${parts - 1}个，别忘了${child}自己。 | There {is/are} ${parts - 1} friend(s), and don't forget ${child}.`,
      },
      {
        ask: t`涂色的这块给${child}。它是${the}的几分之几？ | The shaded piece is for ${child}. What fraction of ${the} is it?`,
        figure: shapesOf({ shape, parts, shaded: 1 }),
        writes: t`每份是它的1/${parts} | Each part is 1/${parts}`,
        ...NAMING_HINTS,
      },
    ],
    explanation: t`一共${parts}个人，把${the}平均分成${parts}份，每份是它的1/${parts}。
      | There are ${parts} people, so ${the} is cut into ${parts} equal parts. Each is 1/${parts} of it.`,
  };
});

export const unitFractions: MathsPoint = {
  id: 'unit-fractions',
  name: t`几分之一 | Unit fractions`,
  grade: 3,
  theme: 'numbersAndOperations',
  competencies: ['numberSense', 'geometricIntuition'],
  prerequisites: ['equal-sharing'],
  keyTerms: ['几分之一'],
  bigIdea: t`把一个东西平均分成几份，每份就是它的几分之一。 | Cut a whole into equal parts. The number of parts gives each part its name.`,
  commonQuestions: [
    faq(
      t`为什么一定要平均分？ | Why must the parts be equal?`,
      '为什么, 平均, why, equal',
      t`有的大有的小，光说“其中一份”，别人就不知道有多大了。 | If some were big and some small, nobody would know how much “a part” was.`,
    ),
    faq(
      t`分数怎么写？ | How do I write a fraction?`,
      '怎么写, 怎么打, 分母, 分子, write, type, numerator, denominator',
      t`横线表示平均分。下面是分母，写分成的份数；上面是分子，写取的份数。 | The line means equal sharing. All the parts go below it, and the parts you take go above.`,
    ),
  ],
  explainBack: {
    ask: t`这个分数是什么意思？用自己的话说一说。 | What does this fraction mean? Tell me in your own words.`,
    keyIdeas: [
      keyIdea(
        t`先把整体平均分，每份同样大。 | The whole is cut into equal parts.`,
        '平均, 同样大, 一样大, 一样多, equal, same size, fair',
        t`随便切成几块，可以吗？ | Could you cut it just any way?`,
      ),
      keyIdea(
        t`分成几份，其中的一份就是几分之一。 | The fraction is one part out of all those parts.`,
        '一份, 1份, 一块, 其中, one part, one piece, out of, 1 of',
        t`分数线上面的数表示什么？ | What does the top number tell us?`,
      ),
    ],
    weakReason: t`只要切成几块，每块就是几分之一。 | Any piece is that fraction, however it is cut.`,
  },
  misconceptions: [ignoresEqualParts, upsideDownFraction],
  generators: [readPicture(onePart), fairShare, pickPicture(onePart)],
};
