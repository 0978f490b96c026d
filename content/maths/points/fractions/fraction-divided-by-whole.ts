import { findError } from '@/content/maths/frames';
import { faq, keyIdea, lit, newType, skill, story, t, trap } from '@/content/maths/kit';
import type { MathsPoint, Recipe, Sketch } from '@/content/maths/kit';
import { calculate, fractionBars, giving, wordProblem, workOut, type Portion } from '@/content/maths/methods';
import { choosesWrongOperation, wrongBaseForChange } from '@/content/maths/misconceptions';
import { properFraction } from './proper-fractions';
import { shapesOf } from './shaded-parts';

const numbers = ({ random, level }: Recipe): [Portion, number] => [
  properFraction(random, level(5, 8, 10), level(3, 4, 6)),
  random.int(2, level(3, 6, 9)),
];

function quotient(recipe: Recipe): Sketch {
  const [part, shares] = numbers(recipe);
  return { ...calculate(workOut(`${part.text} ÷ ${shares}`)), figure: fractionBars(part) };
}

const leftovers = story('leftovers', (recipe) => {
  const [part, shares] = numbers(recipe);
  return wordProblem(workOut(`${part.text} ÷ ${shares}`), {
    prompt: recipe.random.pick([
      t`一个蛋糕还剩${part.text}，平均分给${shares}个人。每人分到整个蛋糕的几分之几？ | ${part.text} of a cake is left, and ${shares} people share it equally. What fraction of the whole cake does each get?`,
      t`出黑板报，插图占整块黑板的${part.text}，${shares}名同学平均分着画。每人画整块黑板的几分之几？ | Pictures take up ${part.text} of a wall display, and ${shares} pupils share the painting equally. What fraction of the whole display does each paint?`,
    ]),
    figure: fractionBars(part),
    traps: [trap(wrongBaseForChange, `1 ÷ ${shares}`), trap(choosesWrongOperation, `${shares} ÷ ${part.text}`)],
    nudge: t`被平均分的是全部，还是其中的一部分？ | Is all of it being shared, or only a part?`,
    pointer: lit(t`只把涂色部分平均分成${shares}份。 | Only the shaded part is shared into ${shares}.`, 'shaded'),
    because: t`把${part.text}平均分成${shares}份，每份是它的1/${shares}。
      | Sharing ${part.text} into ${shares} gives 1/${shares} of it each.`,
  });
});

const foldPaper = newType('handsOn', 'fold-paper', ({ random, level }) => {
  const { top, bottom, text } = random.until(
    () => properFraction(random, level(4, 5, 7), level(3, 4, 6)),
    (drawn) => drawn.top > 1,
  );
  const shares = random.int(2, level(3, 4, 5));
  const parts = bottom * shares;
  const sheet = (shaded: number) => shapesOf({ shape: 'grid', parts, rows: bottom, shaded });
  return {
    prompt: t`涂色部分是一张纸的${text}。把它平均分成${shares}份，每份是整张纸的几分之几？
      | ${text} of a sheet is shaded. Share the shading into ${shares} equal parts. What fraction of the whole sheet is each?`,
    figure: sheet(top * shares),
    answer: `${top}/${parts}`,
    routes: [`${text} ÷ ${shares}`],
    traps: [trap(wrongBaseForChange, `1/${shares}`)],
    steps: [
      {
        ask: t`涂色部分平均分成${shares}份，每份有几小格？ | Share the shaded cells into ${shares}. How many cells are in each share?`,
        ...giving(`${top * shares} ÷ ${shares}`),
        nudge: t`竖着看，涂色部分正好分成了几列？ | Look down the columns. How many does the shading have?`,
        pointer: lit(t`数一数一列里涂色的小格。 | Count the shaded cells in a single column.`, 'shaded'),
      },
      {
        ask: t`在空白的纸上涂出这样的一份。它是整张纸的几分之几？
          | Shade a single share on the blank sheet. What fraction of the sheet is it?`,
        figure: sheet(0),
        handsOn: true,
        writes: `${text} ÷ ${shares} = ${top}/${parts}`,
        nudge: t`现在要和整张纸比。 | Now compare it with the whole sheet.`,
        pointer: t`整张纸有${bottom}行，每行${shares}格。 | The sheet has ${bottom} rows of ${shares} cells.`,
      },
    ],
    explanation: t`每份是${text}的1/${shares}，所以${text} ÷ ${shares} = ${text} × 1/${shares} = ${top}/${parts}。
      | Each share is 1/${shares} of ${text}, so ${text} ÷ ${shares} = ${text} × 1/${shares} = ${top}/${parts}.`,
  };
});

export const fractionDividedByWhole: MathsPoint = {
  id: 'fraction-divided-by-whole',
  name: t`分数除以整数 | A fraction divided by a whole number`,
  grade: 6,
  theme: 'numbersAndOperations',
  competencies: ['calculation', 'geometricIntuition'],
  prerequisites: ['reciprocals'],
  keyTerms: ['分数除以整数', 'fraction divided by a whole'],
  bigIdea: t`把一个分数平均分成几份，就是求它的几分之一，所以等于乘这个整数的倒数。
    | Sharing a fraction into equal parts finds a unit fraction of it, so we multiply by the whole number’s reciprocal.`,
  commonQuestions: [
    faq(
      t`除法怎么变成乘法了？ | Why does dividing turn into multiplying?`,
      '变成乘, 为什么乘, turn into, why multiply',
      t`平均分成几份，每份就是它的几分之一；求几分之一可以用乘法。
        | Each equal share is a unit fraction of the amount, and we find a fraction of something by multiplying.`,
    ),
    faq(
      t`可以直接用分子去除吗？ | Can I just divide the numerator?`,
      '分子, 直接除, numerator, just divide',
      t`分子能被整除时可以。乘倒数的办法，不管能不能整除都好用。
        | Yes, when it divides exactly. Multiplying by the reciprocal works every time.`,
    ),
  ],
  explainBack: {
    ask: t`为什么除以整数，可以乘它的倒数？ | Why can you multiply by the reciprocal instead?`,
    keyIdeas: [
      keyIdea(
        t`平均分成几份，就是求它的几分之一。 | Sharing equally finds a unit fraction of it.`,
        '平均分, 分之一, 每份, sharing, share, fraction of, equal',
        t`每一份是原来的几分之几？ | What part of the amount does each get?`,
      ),
    ],
    weakReason: t`把除号改成乘号就行了。 | I just change the sign to times.`,
  },
  generators: [skill('quotient', quotient), leftovers, foldPaper, findError('check-a-friend', quotient)],
};
