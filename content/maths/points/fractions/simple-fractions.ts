import { faq, inForm, keyIdea, lit, story, t, trap } from '@/content/maths/kit';
import type { MathsPoint, Recipe } from '@/content/maths/kit';
import { stopsAfterOneStep } from '@/content/maths/misconceptions';
import { namingTraps, pickPicture, readPicture, shapesOf, TREATS } from './shaded-parts';

function severalParts({ random, level }: Recipe): [number, number] {
  const parts = random.int(level(3, 5, 7), level(6, 8, 10));
  return [random.int(2, parts - 1), parts];
}

const leftOver = story('left-over', (recipe) => {
  const [left, parts] = severalParts(recipe);
  const eaten = parts - left;
  const { whole, the, shape } = recipe.random.pick(TREATS);
  return {
    prompt: t`妈妈把${whole}平均切成${parts}块，家里人吃了${eaten}块。剩下的是${the}的几分之几？
      | Mum cuts ${whole} into ${parts} equal pieces, and the family eats ${eaten}. What fraction of ${the} is left?`,
    figure: shapesOf({ shape, parts, shaded: 0 }),
    answer: inForm('fraction', `${left}/${parts}`),
    traps: [...namingTraps(left, parts), trap(stopsAfterOneStep, `${eaten}/${parts}`)],
    steps: [
      {
        ask: t`每块是${the}的几分之几？ | What fraction of ${the} is each piece?`,
        answer: `1/${parts}`,
        writes: t`每块是1/${parts} | Each piece is 1/${parts}`,
        nudge: t`平均分成几份，每份就是几分之一。 | The number of equal pieces gives each piece its name.`,
        pointer: lit(
          t`一共${parts}块，只取其中的一块。 | There are ${parts} pieces, and you take a single piece.`,
          'shape:0',
        ),
      },
      {
        ask: t`把剩下的几块涂上颜色。它们合起来是几分之几？ | Shade the pieces that are left. What fraction do they make?`,
        handsOn: true,
        writes: t`${left}个1/${parts}是${left}/${parts} | ${left} lots of 1/${parts} make ${left}/${parts}`,
        nudge: t`剩下几块，就有几个1/${parts}。 | Each piece that is left is another 1/${parts}.`,
        pointer: lit(
          t`留出吃掉的${eaten}块不涂，数数涂了几块。 | Leave ${eaten} piece(s) plain for what was eaten, and count the rest.`,
          'shape:0',
        ),
        simpler: { ask: t`还剩几块？ | How many pieces are left?`, answer: left },
      },
    ],
    solvedFigure: shapesOf({ shape, parts, shaded: left }),
    explanation: t`每块是1/${parts}，剩下${left}块，${left}个1/${parts}就是${left}/${parts}。
      | Each piece is 1/${parts}, and ${left} are left. ${left} lots of 1/${parts} make ${left}/${parts}.`,
  };
});

export const simpleFractions: MathsPoint = {
  id: 'simple-fractions',
  name: t`几分之几 | Several equal parts`,
  grade: 3,
  theme: 'numbersAndOperations',
  competencies: ['numberSense', 'geometricIntuition'],
  prerequisites: ['unit-fractions'],
  keyTerms: ['涂色部分', '用分数表示'],
  bigIdea: t`几分之几是数出来的：有几个几分之一，分子就是几。 | Fractions can be counted. The top number tells how many equal parts you have.`,
  commonQuestions: [
    faq(
      t`分子和分母各表示什么？ | What do the top and bottom numbers mean?`,
      '分子, 分母, 上面, 下面, top, bottom, numerator, denominator',
      t`分母是整体平均分成的份数，分子是取了的份数。 | The bottom counts the equal parts in the whole. The top counts the parts taken.`,
    ),
    faq(
      t`没涂色的也要数吗？ | Do the plain parts count too?`,
      '没涂, 空白, 白色, plain, unshaded, white',
      t`找分母时要数，因为它们也是整体的一部分。 | They do for the bottom number, because they are part of the whole too.`,
    ),
  ],
  explainBack: {
    ask: t`你写的分数里，上下两个数各表示什么？ | What does each number in your fraction stand for?`,
    keyIdeas: [
      keyIdea(
        t`分母是一共平均分成的份数。 | The bottom number is all the equal parts.`,
        '一共, 平均, 总, 全部, all, equal, whole, total',
        t`下面的数是怎么来的？ | Where did the bottom number come from?`,
      ),
      keyIdea(
        t`分子是取了其中的几份。 | The top number is the parts taken.`,
        '取, 涂, 其中, 剩, taken, shaded, left, coloured',
        t`上面的数是怎么来的？ | Where did the top number come from?`,
      ),
    ],
    weakReason: t`涂色的写上面，没涂色的写下面。 | Shaded parts go on top, and plain parts go below.`,
  },
  generators: [readPicture(severalParts), leftOver, pickPicture(severalParts)],
};
