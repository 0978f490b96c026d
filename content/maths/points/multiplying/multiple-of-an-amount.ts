import { findError, missingInformation } from '@/content/maths/frames';
import {
  amount,
  ANIMALS,
  calc,
  capital,
  CHILDREN,
  choice,
  count,
  drawn,
  faq,
  keyIdea,
  lit,
  noun,
  onlyFor,
  pairWhere,
  sentences,
  skill,
  story,
  t,
  trap,
  twoOf,
} from '@/content/maths/kit';
import type { Bilingual, MathsPoint, Noun, Recipe, Sketch, StepSketch } from '@/content/maths/kit';
import { barProblem, shareAndMultiple } from '@/content/maths/methods';
import { stopsAfterOneStep } from '@/content/maths/misconceptions';
import { addsTheFactors } from './equal-groups';
import type { Factors } from './product-stories';
import { differenceForTimes } from './times-as-many';

const amounts = ({ random, level }: Recipe): Factors =>
  pairWhere(random, [level(2, 3, 6), level(5, 8, 9)], [2, level(4, 6, 8)], (share, times) => share !== times);

const sought = ({ focus }: Recipe) => (focus === 'one-share' ? 'share' : 'multiple');

function barsFor(recipe: Recipe, few: Bilingual, many: Bilingual) {
  const [share, times] = amounts(recipe);
  const all = share * times;
  const model = shareAndMultiple([few, share], [many, times], sought(recipe));
  const asAGap = sought(recipe) === 'share' ? `${all} - ${times}` : `${share} + ${times}`;
  return { share, times, all, model: { ...model, traps: [...(model.traps ?? []), trap(differenceForTimes, asAGap)] } };
}

const fromBars = skill('from-bars', (recipe) => {
  const [few, many] = twoOf(recipe.random, ANIMALS);
  const { share, times, all, model } = barsFor(recipe, few, many);
  const [given, asked] = sought(recipe) === 'share' ? [count(all, many), few] : [count(share, few), many];
  return barProblem(model, {
    prompt: t`看图，有${given}，${many}的只数是${few}的${times}倍。${asked}有多少只？
      | There are ${given}, and ${times} times as many ${many} as ${few}. How many ${asked} are there?`,
    counted: asked,
  });
});

const CRANE = noun('只', '纸鹤', 'paper crane');

function folding(recipe: Recipe): Sketch {
  const [few, many] = twoOf(recipe.random, CHILDREN);
  const { share, times, all, model } = barsFor(recipe, few, many);
  const prompt =
    sought(recipe) === 'share'
      ? t`${many}折了${count(all, CRANE)}，是${few}的${times}倍。${few}折了多少只？
        | ${many} folds ${count(all, CRANE)}, which is ${times} times as many as ${few}. How many does ${few} fold?`
      : t`${few}折了${count(share, CRANE)}，${many}折的是${few}的${times}倍。${many}折了多少只？
        | ${few} folds ${count(share, CRANE)}, and ${many} folds ${times} times as many. How many does ${many} fold?`;
  return barProblem(model, { prompt, counted: CRANE });
}

const multipleStep = ([share, times]: Factors): StepSketch => ({
  ask: t`先求${share}的${times}倍，是多少？ | First, what is ${times} times as many as ${share}?`,
  answer: share * times,
  sum: `${share} × ${times}`,
  traps: [trap(addsTheFactors, share + times)],
  nudge: t`是几倍，就有这样的几份。 | Each of the times is a whole share.`,
  pointer: lit(t`这里的每一小段都是${share}。 | Every piece here is ${share}.`, 'segment:1,0'),
});

const andAFewMore = skill('and-a-few-more', (recipe) => {
  const [share, times] = amounts(recipe);
  const extra = recipe.random.int(Math.ceil(share / 2), Math.max(share - 1, 1));
  const sum = `${share} × ${times} + ${extra}`;
  return {
    prompt: t`一个数比${share}的${times}倍多${extra}，这个数是多少？
      | A number is ${extra} more than ${times} times ${share}. What is it?`,
    figure: {
      kind: 'barModel',
      bars: [
        { segments: [{ size: share, label: `${share}` }] },
        {
          segments: [
            { size: share * times, pieces: times },
            { size: extra, label: `${extra}` },
          ],
          total: '?',
        },
      ],
    },
    answer: calc(sum),
    routes: [sum],
    traps: [trap(stopsAfterOneStep, share * times)],
    steps: [
      multipleStep([share, times]),
      {
        ask: t`那么这个数是多少？ | So what is the number?`,
        sum: `${share * times} + ${extra}`,
        nudge: t`它正好是这么多份吗？ | Is it exactly that many shares?`,
        pointer: lit(t`末尾还有这一小段。 | There is still this piece at the end.`, 'segment:1,1'),
      },
    ],
    explanation: t`先求${times}个${share}，再加上多的${extra}：${sum} = ${calc(sum)}。
      | Find ${times} lots of ${share}, then add the extra ${extra}: ${sum} = ${calc(sum)}.`,
  };
});

function picking(recipe: Recipe): Sketch {
  const [child, father, peach] = [recipe.random.pick(CHILDREN), t`爸爸 | Dad`, drawn('peach')];
  const { share, times, all, model } = barsFor(recipe, child, father);
  const sign = recipe.random.pick(['+', '-']);
  const question =
    sign === '+'
      ? t`两人一共摘了多少个？ | How many do they pick together?`
      : t`爸爸比${child}多摘多少个？ | How many more does Dad pick than ${child}?`;
  const sum = `${all} ${sign} ${share}`;
  return {
    prompt: sentences(
      t`${child}摘了${count(share, peach)}，爸爸摘的是${child.him}的${times}倍。
        | ${child} picks ${count(share, peach)}, and Dad picks ${times} times as many.`,
      question,
    ),
    answer: amount(calc(sum), peach),
    routes: [`${share} × ${times} ${sign} ${share}`, `${share} × (${times} ${sign} 1)`],
    traps: [trap(stopsAfterOneStep, all)],
    steps: [
      { ...multipleStep([share, times]), ask: t`爸爸摘了多少个？ | How many does Dad pick?`, figure: model.figure },
      {
        ask: question,
        sum,
        nudge: t`是把两人的合起来，还是比一比？ | Are we joining their amounts, or comparing them?`,
        pointer: lit(
          t`一条线段是${share}，另一条是${all}。 | The short bar is ${share}, and the long bar is ${all}.`,
          'bar:0',
          'bar:1',
        ),
      },
    ],
    explanation: t`先求爸爸摘的，${share} × ${times} = ${all}；再算${sum} = ${calc(sum)}。
      | Dad picks ${share} × ${times} = ${all}. Then ${sum} = ${calc(sum)}.`,
  };
}

const whichFact = missingInformation('which-fact', (recipe) => {
  const [few, many] = twoOf(recipe.random, ANIMALS);
  const other = recipe.random.pick(ANIMALS.filter((animal) => animal !== few && animal !== many));
  const [share, times] = amounts(recipe);
  const [known, size, asked, sum] =
    sought(recipe) === 'share'
      ? [many, share * times, few, `${share * times} ÷ ${times}`]
      : [few, share, many, `${share} × ${times}`];
  const relation = (larger: Noun, smaller: Noun) =>
    t`${larger}的只数是${smaller}的${times}倍 | There are ${times} times as many ${larger} as ${smaller}`;
  return {
    scene: t`动物园里有${count(size, known)}。 | A zoo has ${count(size, known)}.`,
    subject: t`${asked}有多少只 | the number of ${asked}`,
    right: relation(many, few),
    wrong: [relation(other, known), relation(asked, other), t`${other}有${times}只 | There are ${count(times, other)}`],
    steps: [
      {
        ask: t`现在只知道谁的只数？ | Whose number do we know so far?`,
        answer: choice(capital(known), capital(asked), capital(other)),
        writes: count(size, known),
        nudge: t`要从知道的数量想起。 | Begin with the amount you know.`,
        pointer: t`题里的${size}数的是谁？ | What does the ${size} count?`,
      },
    ],
    pointer: t`哪句话把知道的和要求的连在了一起？ | Which fact links what you know to what you want?`,
    explanation: t`要知道${known}和${asked}的关系。有了它，就能算${sum} = ${calc(sum)}。
      | We need a link between the ${known} and the ${asked}. With it, ${sum} = ${calc(sum)}.`,
  };
});

const ONE_STEP = ['multiple', 'one-share'];

export const multipleOfAnAmount: MathsPoint = {
  id: 'multiple-of-an-amount',
  name: t`求一个数的几倍 | So many times an amount`,
  grade: 2,
  theme: 'quantityRelationships',
  competencies: ['modelAwareness', 'geometricIntuition'],
  prerequisites: ['times-as-many'],
  focuses: ['multiple', 'one-share', 'two-step'],
  keyTerms: ['倍是多少', '倍多', '倍少', '倍', 'times as many'],
  bigIdea: t`先找准谁是一份。求几份是多少，用乘法；知道几份求一份，用除法。
    | First find which amount is a single share. Multiply to find several shares, and divide to get back to a single share.`,
  commonQuestions: [
    faq(
      t`看到“倍”就用乘法吗？ | Does “times as many” always mean multiply?`,
      '就用乘, 都用乘, 乘法还是, 除法还是, always, multiply or divide',
      t`不一定。求多的那个用乘法，求作为一份的那个用除法。
        | No. Multiply to find the larger amount, but divide to find the amount that is a single share.`,
    ),
    faq(
      t`线段图怎么画？ | How do I draw the bars?`,
      '线段, 怎么画, draw, bars',
      t`先画一段表示一份。另一个量是它的几倍，就画同样长的几段。
        | Draw a piece for a single share. For the other amount, repeat that piece as many times as the story says.`,
    ),
  ],
  explainBack: {
    ask: t`你把谁看作一份？接着怎么想？ | Which amount was your single share, and what did you do next?`,
    keyIdeas: [
      keyIdea(
        t`把少的看作一份，是几倍就有这样的几份。 | The smaller amount is a share, and the times tell me how many shares.`,
        '一份, 几份, 几个几, 几段, 平均分, share, part, lots of, pieces',
        t`长的线段里，有几条短的？ | How does the long bar compare with the short bar?`,
      ),
    ],
    weakReason: t`是几倍，就加上几。 | I add on the number of times.`,
  },
  misconceptions: [addsTheFactors, differenceForTimes],
  generators: [
    onlyFor(ONE_STEP, fromBars),
    onlyFor(ONE_STEP, story('paper-cranes', folding)),
    onlyFor(['two-step'], andAFewMore),
    onlyFor(['two-step'], story('picking-peaches', picking)),
    whichFact,
    onlyFor(ONE_STEP, findError('check-a-friend', folding)),
    onlyFor(['two-step'], findError('check-both-steps', picking)),
  ],
};
