import { findError, poseProblem } from '@/content/maths/frames';
import {
  allFor,
  amount,
  choice,
  count,
  faq,
  gcd,
  intWhere,
  keyIdea,
  lit,
  noun,
  pairWhere,
  range,
  skill,
  story,
  t,
  trap,
} from '@/content/maths/kit';
import type { Counted, MathsPoint, Misconception, Recipe, Sketch, Working } from '@/content/maths/kit';
import { over, portionBar } from '@/content/maths/methods';
import { wrongBaseForChange } from '@/content/maths/misconceptions';
import { shapesOf, upsideDownFraction } from './shaded-parts';

const shareForAmount: Misconception = {
  id: 'share-for-amount',
  name: t`分不清“几分之几”和“多少” | Mixes up the share and the amount`,
  errorType: 'concept',
  ask: t`问的是每份占全部的几分之几，还是每份有多少？ | Are we asked what share of it each gets, or how much each gets?`,
  habit: t`把每份占总量的几分之几，和每份的具体数量弄混了；求数量要用总量去除。 | The share of the total is confused with the amount in each share. For the amount, divide the total itself.`,
};

const numbers = ({ random, level }: Recipe) =>
  pairWhere(random, [2, 4], [3, level(5, 8, 11)], (a, b) => a < b && gcd(a, b) === 1);

function shared(wholes: number, shares: number, shape: 'circle' | 'bar', counted: Counted): Working {
  const cut = (shaded: number) => shapesOf(...range(wholes).map(() => ({ shape, parts: shares, shaded })));
  return {
    figure: cut(0),
    answer: amount(`${wholes}/${shares}`, counted),
    routes: [`${wholes} ÷ ${shares}`],
    traps: [trap(shareForAmount, `1/${shares}`), trap(upsideDownFraction, `${shares}/${wholes}`)],
    steps: [
      {
        ask: t`先只把${count(1, counted)}平均分成${shares}份，每份是多少？
          | First share just ${count(1, counted)} into ${shares}. How much is each part?`,
        answer: `1/${shares}`,
        sum: `1 ÷ ${shares}`,
        nudge: t`得不到整数时，可以用什么数表示？ | What kind of number can we use when it is not whole?`,
        pointer: lit(
          t`只看第一个，其中的一小份是几分之几？ | Look at the first only. What fraction is a single part?`,
          'shape:0',
        ),
      },
      {
        ask: t`从每个里面都取这样的一份，合起来是多少？ | Take such a part from each. How much is that altogether?`,
        figure: cut(1),
        sum: `${wholes} ÷ ${shares}`,
        nudge: t`一共取到了几个1/${shares}？ | How many lots of 1/${shares} do you collect?`,
        pointer: lit(t`想象把亮起来的几份拼在一起。 | Imagine putting the lit parts together.`, 'shaded'),
      },
    ],
    explanation: t`每份有${wholes}个1/${shares}，所以${wholes} ÷ ${shares} = ${wholes}/${shares}。被除数是分子，除数是分母。
      | Each share is ${wholes} lots of 1/${shares}, so ${wholes} ÷ ${shares} = ${wholes}/${shares}. What is divided goes on top, and the divisor below.`,
  };
}

function quotient(recipe: Recipe): Sketch {
  const [metres, pieces] = numbers(recipe);
  return {
    ...shared(metres, pieces, 'bar', 'm'),
    prompt: t`把${metres}米平均分成${pieces}份，每份是多少米？用分数表示。
      | Divide ${metres} m into ${pieces} equal parts. How many metres is each? Give a fraction.`,
  };
}

const pancakes = story('pancakes', (recipe) => {
  const [cakes, people] = numbers(recipe);
  return {
    ...shared(cakes, people, 'circle', noun('张', '饼', 'pancake')),
    prompt: t`奶奶烙了${cakes}张同样大的饼，平均分给${people}个人。每人分到多少张？
      | Grandma makes ${cakes} pancakes of the same size, and ${people} people share them equally. How much of a pancake does each get?`,
  };
});

function partOf(part: number, whole: number): Working {
  return {
    figure: { kind: 'barModel', bars: [whole, part].map((size) => ({ segments: [{ size, label: `${size}` }] })) },
    answer: `${part}/${whole}`,
    routes: [`${part} ÷ ${whole}`],
    traps: [trap(wrongBaseForChange, `${whole}/${part}`), trap(wrongBaseForChange, `${part}/${part + whole}`)],
    steps: [
      {
        ask: t`和求“几倍”一样，可以用除法。怎样列式？ | As with “times as many”, we can divide. Which calculation is it?`,
        answer: choice(`${part} ÷ ${whole}`, trap(wrongBaseForChange, `${whole} ÷ ${part}`), `${whole} - ${part}`),
        nudge: t`和谁比，谁就是标准，要作除数。 | What we compare with is the standard, and we divide by it.`,
        pointer: lit(t`把亮起来的线段看作单位“1”。 | Take the lit bar as the whole.`, 'bar:0'),
      },
      {
        ask: t`把商写成分数，是多少？ | Write the quotient as a fraction.`,
        sum: `${part} ÷ ${whole}`,
        nudge: t`除号相当于分数里的什么？ | Which part of a fraction stands for the division sign?`,
        pointer: lit(
          t`把标准看成${whole}小份，另一个量有这样的几份？
            | Think of the standard as ${whole} small parts. How many of them is the other amount?`,
          'bar:1',
        ),
      },
    ],
    explanation: t`把${whole}看作单位“1”，${part} ÷ ${whole} = ${part}/${whole}。
      | With ${whole} as the whole, ${part} ÷ ${whole} = ${part}/${whole}.`,
  };
}

function compareNumbers({ random, level }: Recipe): Sketch {
  const [part, whole] = pairWhere(
    random,
    [2, 40],
    [7, level(12, 25, 50)],
    (a, b) => a < b && a * 5 > b && gcd(a, b) === 1,
  );
  return { ...partOf(part, whole), prompt: t`${part}是${whole}的几分之几？ | What fraction of ${whole} is ${part}?` };
}

const everyday = story('everyday', ({ random }) => {
  const bounce = intWhere(random, 41, 79, (height) => gcd(height, 100) === 1);
  const [ducks, hens] = pairWhere(random, [4, 13], [9, 20], (a, b) => a < b && gcd(a, b) === 1);
  return random.chance(0.5)
    ? {
        ...partOf(bounce, 100),
        prompt: t`篮球从100厘米高处落下，反弹了${bounce}厘米。反弹高度是下落高度的几分之几？
          | A basketball is dropped from 100 cm and bounces up ${bounce} cm. What fraction of the drop is the bounce?`,
      }
    : {
        ...partOf(ducks, hens),
        prompt: t`外婆家养了${hens}只鸡、${ducks}只鸭。鸭的只数是鸡的几分之几？
          | Grandma keeps ${hens} hens and ${ducks} ducks. The number of ducks is what fraction of the number of hens?`,
      };
});

const twoMeanings = poseProblem('two-meanings', (recipe) => {
  const [metres, pieces] = numbers(recipe);
  const [length, share] = [
    t`每段长多少米？ | How many metres long is each piece?`,
    t`每段是全长的几分之几？ | What fraction of the rope is each piece?`,
  ];
  const asksLength = recipe.random.chance(0.5);
  return {
    scene: t`一根${metres}米长的绳子，平均剪成${pieces}段。 | A rope ${metres} m long is cut into ${pieces} equal pieces.`,
    subject: `${asksLength ? metres : 1} ÷ ${pieces}`,
    figure: portionBar(over(1, pieces), count(metres, 'm'), '?'),
    right: asksLength ? length : share,
    wrong: [
      trap(shareForAmount, asksLength ? share : length),
      t`每米能剪成几段？ | How many pieces does each metre make?`,
    ],
    steps: [
      {
        ask: t`如果换一根更长的绳子，还是剪成${pieces}段，什么会变？
          | With a longer rope, still cut into ${pieces} pieces, what would change?`,
        answer: choice(
          t`每段的米数 | The metres in a piece`,
          trap(shareForAmount, t`每段占的份额 | A piece’s share of the rope`),
        ),
        nudge: t`哪个量和绳子的长短有关？ | Which depends on how long the rope is?`,
        pointer: lit(
          t`想象把整条线段拉长，再看这一段。 | Imagine stretching the whole bar, then look at this piece.`,
          'segment:0,0',
        ),
      },
    ],
    pointer: t`被除数表示的是具体的米数，还是单位“1”？ | Is the number being divided a length in metres, or the whole?`,
    explanation: t`求每段的长度，用${metres} ÷ ${pieces}；求每段占全长的几分之几，把全长看作1，用1 ÷ ${pieces}。
      | For a piece’s length, use ${metres} ÷ ${pieces}. For its share, call the rope 1 and use 1 ÷ ${pieces}.`,
  };
});

export const fractionsAsDivision: MathsPoint = {
  id: 'fractions-as-division',
  name: t`分数与除法 | Fractions and division`,
  grade: 5,
  theme: 'numbersAndOperations',
  competencies: ['numberSense', 'reasoning'],
  prerequisites: ['meaning-of-fractions'],
  focuses: ['quotient', 'part-of'],
  keyTerms: ['分数与除法', '用分数表示商', '每段长', '每段是全长', 'quotient as a fraction'],
  bigIdea: t`除法的商可以写成分数：被除数作分子，除数作分母，分数线就相当于除号。
    | A quotient can be written as a fraction: what is divided goes on top, the divisor goes below, and the bar means divide.`,
  commonQuestions: [
    faq(
      t`小的数也能除以大的数吗？ | Can a smaller number be divided by a bigger one?`,
      '小的, 不够除, smaller',
      t`能。每份不到1，商就用分数来表示。 | Yes. Each share is less than a whole, so the quotient is a fraction.`,
    ),
    faq(
      t`分母可以是0吗？ | Can the denominator be 0?`,
      '是0, 零, be 0, zero',
      t`不可以。分母相当于除数，而除数不能是0。 | No. The denominator is the divisor, and we cannot divide by 0.`,
    ),
  ],
  explainBack: {
    ask: t`你怎么知道哪个数作分子，哪个数作分母？ | How did you know which number goes on top, and which below?`,
    keyIdeas: [
      keyIdea(
        t`被除数作分子，除数作分母。 | What is divided is the numerator, and the divisor is the denominator.`,
        '被除数, 除数, 除以, 标准, divided, divisor, divide',
        t`先列成除法算式，是什么样？ | What does it look like as a division?`,
      ),
    ],
    weakReason: t`小的数总是写在上面。 | The smaller number always goes on top.`,
  },
  misconceptions: [shareForAmount, upsideDownFraction],
  generators: [
    ...allFor(['quotient'], skill('quotient', quotient), pancakes, twoMeanings),
    ...allFor(
      ['part-of'],
      skill('compare-numbers', compareNumbers),
      everyday,
      findError('check-a-friend', compareNumbers),
    ),
  ],
};
