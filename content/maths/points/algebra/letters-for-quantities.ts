import { meaningOfStep } from '@/content/maths/frames';
import { CHILDREN, faq, keyIdea, lit, nth, range, sentences, skill, story, t, twoOf } from '@/content/maths/kit';
import type { Bilingual, Figure, MathsPoint, Recipe } from '@/content/maths/kit';
import { giving } from '@/content/maths/methods';
import type { BarSegment } from '@/shared/figures/models';
import { chooseThenEvaluate, expressionChoice, joinsDigits, substituted, wrongExpression } from './letter-rules';
import type { LetterRule } from './letter-rules';

interface Situation extends LetterRule {
  scene: Bilingual;
  /** What the expression stands for, and two things that it does not. */
  meanings: [Bilingual, Bilingual, Bilingual];
  figure: Figure;
}

const bar = (segments: BarSegment[], whole: string): Figure => ({
  kind: 'barModel',
  bars: [{ segments, total: whole }],
});
const lots = (many: number, label: string, tint: BarSegment['tint'] = 'blue') =>
  range(many).map(() => ({ size: 2, label, tint }));

function ages({ random }: Recipe): Situation {
  const [gap, child, findsDad] = [random.int(24, 33), random.pick(CHILDREN), random.chance(0.5)];
  const [dad, young] = [t`爸爸的岁数 | Dad’s age`, t`${child}的岁数 | ${child}’s age`];
  return {
    letter: 'a',
    right: `a ${findsDad ? '+' : '-'} ${gap}`,
    wrong: [`a ${findsDad ? '-' : '+'} ${gap}`, `${gap}a`],
    value: random.int(8, 14) + (findsDad ? 0 : gap),
    scene: t`爸爸比${child}大${gap}岁，${findsDad ? young : dad}用a表示。
      | Dad is ${gap} years older than ${child}. We write a for ${findsDad ? young : dad}.`,
    meanings: [findsDad ? dad : young, findsDad ? young : dad, t`两人岁数的和 | the sum of their ages`],
    figure: bar(
      [
        { size: 1, label: findsDad ? 'a' : '?' },
        { size: 2, label: `${gap}` },
      ],
      findsDad ? '?' : 'a',
    ),
    nudge: t`要求的量比a大，还是比a小？ | Is the amount we want more than a, or less?`,
    pointer: lit(t`不管a是几，这一段都不变。 | Whatever a is, this piece stays the same.`, 'segment:0,1'),
    because: t`两个量总是相差${gap}。 | The amounts always differ by ${gap}.`,
  };
}

function packs({ random }: Recipe): Situation {
  const [many, each, findsAll] = [random.int(3, 6), random.int(6, 12), random.chance(0.5)];
  const [all, single] = [t`月饼的总块数 | the total number of mooncakes`, t`每盒的块数 | the number in each box`];
  return {
    letter: 'x',
    right: findsAll ? `${many}x` : `x ÷ ${many}`,
    wrong: findsAll ? [`x + ${many}`, `x ÷ ${many}`] : [`${many}x`, `x - ${many}`],
    value: findsAll ? each : each * many,
    scene: findsAll
      ? t`有${many}盒月饼，每盒x块。 | There are ${many} boxes of x mooncakes.`
      : t`把x块月饼平均装进${many}个盒子。 | We pack x mooncakes equally into ${many} boxes.`,
    meanings: [findsAll ? all : single, findsAll ? single : all, t`盒子的个数 | the number of boxes`],
    figure: bar(lots(many, findsAll ? 'x' : '?'), findsAll ? '?' : 'x'),
    nudge: t`x是其中的一份，还是总数？ | Is x a single part, or the total?`,
    pointer: lit(t`整条线段由${many}个一样长的小段组成。 | The whole bar is made of ${many} equal pieces.`, 'bar:0'),
    because: t`总数是每份的${many}倍。 | The total is ${many} times each part.`,
  };
}

function errand({ random }: Recipe): Situation {
  const [many, extra, isChange] = [random.int(3, 5), random.int(6, 9), random.chance(0.5)];
  return {
    letter: 'x',
    right: isChange ? `50 - ${many}x` : `${many}x + ${extra}`,
    wrong: isChange ? ['50 - x', `${many}x - 50`] : [`${many + extra}x`, `x + ${many + extra}`],
    value: random.int(4, 9),
    scene: sentences(
      t`买${many}本笔记本，每本x元。 | You buy ${many} notebooks at x yuan each.`,
      isChange
        ? t`付了50元。 | You pay with 50 yuan.`
        : t`又买了一把${extra}元的尺子。 | You also buy a ruler for ${extra} yuan.`,
    ),
    meanings: [
      isChange ? t`找回的钱数 | the change` : t`一共花的钱数 | all the money spent`,
      t`笔记本的总价 | the cost of the notebooks`,
      t`一本笔记本的价钱 | the price of a notebook`,
    ],
    figure: bar(
      [...lots(many, 'x'), { size: 3, label: isChange ? '?' : `${extra}`, tint: 'green' }],
      isChange ? '50' : '?',
    ),
    nudge: t`先想：那几个x合起来怎样写？ | First, how do you write all those lots of x?`,
    pointer: lit(
      t`再看这一段和整条线段的关系。 | Then see how this piece fits into the whole bar.`,
      `segment:0,${many}`,
    ),
    because: t`${many}个x写成${many}x。 | ${many} lots of x are written ${many}x.`,
  };
}

function oranges({ random }: Recipe): Situation {
  const [first, second] = twoOf(random, [2, 3, 4, 5]);
  return {
    letter: 'x',
    right: `${first + second}x`,
    wrong: [`${first * second}x`, `${first}x + ${second}`],
    value: random.int(8, 15),
    scene: t`水果店上午卖出${first}箱橙子，下午卖出${second}箱，每箱x千克。
      | A shop sells ${first} crates of oranges in the morning and ${second} in the afternoon. Each holds x kg.`,
    meanings: [
      t`全天卖出的千克数 | the kilograms sold that day`,
      t`全天卖出的箱数 | the crates sold that day`,
      t`下午卖出的千克数 | the kilograms sold in the afternoon`,
    ],
    figure: bar([...lots(first, 'x'), ...lots(second, 'x', 'green')], '?'),
    nudge: t`一共有几个x？ | How many lots of x are there in all?`,
    pointer: lit(
      t`两种颜色的小段一样长，可以一起数。 | The pieces of both colours are equal, so count them together.`,
      'bar:0',
    ),
    because: t`${first}个x加${second}个x，是${first + second}个x。
      | ${first} lots of x and ${second} lots of x make ${first + second} lots.`,
  };
}

const SITUATIONS: Record<string, (recipe: Recipe) => Situation> = {
  'add-subtract': ages,
  'multiply-divide': packs,
  'two-step': errand,
};

const situation = (recipe: Recipe) => (SITUATIONS[recipe.focus ?? ''] ?? oranges)(recipe);

const fromBar = skill('from-bar', (recipe) => {
  const drawn = situation(recipe);
  return {
    ...chooseThenEvaluate(drawn),
    figure: drawn.figure,
    prompt: t`看图，想想问号怎样用字母表示。当${drawn.letter}是${drawn.value}时，问号是多少？
      | Think how to write the question mark with the letter. What is it when ${drawn.letter} is ${drawn.value}?`,
  };
});

const anyNumber = story('any-number', (recipe) => {
  const drawn = situation(recipe);
  const {
    scene,
    letter,
    right,
    value,
    figure,
    nudge,
    pointer,
    because,
    meanings: [meaning],
  } = drawn;
  const [ask, sum] = [
    t`哪个式子总能表示${meaning}？ | Which expression always gives ${meaning}?`,
    substituted(right, letter, value),
  ];
  return {
    prompt: sentences(scene, ask),
    answer: expressionChoice(drawn),
    steps: [
      {
        ask: t`先用具体的数想。假如${letter}是${value}，${meaning}是多少？
          | Think with a number first. If ${letter} is ${value}, work out ${meaning}.`,
        figure,
        ...giving(sum),
        pointer,
        nudge: t`把题里的字母换成这个数，再读一遍。 | Read the story again with that number in place of the letter.`,
      },
      {
        ask,
        nudge,
        pointer: t`看看刚才的算式，把${value}换回字母。 | Look at your calculation, and put the letter back in place of ${value}.`,
      },
    ],
    explanation: sentences(
      because,
      t`不管${letter}是几，${meaning}都是${right}。 | Whatever ${letter} is, ${right} gives ${meaning}.`,
    ),
  };
});

const readExpression = meaningOfStep('read-expression', (recipe) => {
  const drawn = situation(recipe);
  const { scene, letter, right, value, figure, because, meanings } = drawn;
  return {
    scene: sentences(scene, t`有同学写出了${right}。 | A pupil writes ${right}.`),
    subject: right,
    figure,
    right: meanings[0],
    wrong: meanings.slice(1),
    steps: [
      {
        ...nth(chooseThenEvaluate(drawn).steps, 1),
        ...giving(substituted(right, letter, value)),
        ask: t`假如${letter}是${value}，${right}是多少？ | If ${letter} is ${value}, what is ${right}?`,
      },
    ],
    pointer: t`刚才算出的数，在故事里是什么？ | In the story, what is the number that you just found?`,
    explanation: sentences(because, t`${right}表示${meanings[0]}。 | So ${right} stands for ${meanings[0]}.`),
  };
});

export const lettersForQuantities: MathsPoint = {
  id: 'letters-for-quantities',
  name: t`用字母表示数量关系 | Letters for quantities`,
  grade: 4,
  theme: 'quantityRelationships',
  competencies: ['symbolAwareness', 'modelAwareness'],
  prerequisites: ['two-step-problems'],
  focuses: ['add-subtract', 'multiply-divide', 'two-step', 'like-terms'],
  keyTerms: ['含有字母的式子', '用字母表示', '当a', '当x', 'expression'],
  misconceptions: [joinsDigits, wrongExpression],
  bigIdea: t`字母可以表示任何合适的数。一个含有字母的式子，既表示数量，也表示数量关系。
    | A letter can stand for any suitable number. An expression gives both an amount and how it is related to another.`,
  commonQuestions: [
    faq(
      t`字母到底是几？ | What number is the letter really?`,
      '到底, 是几, what number, really',
      t`它可以是不同的数。用字母，就能把所有的情况一次说清楚。
        | It can be different numbers. A letter lets us cover every case at once.`,
    ),
    faq(
      t`乘号去哪里了？ | Where has the times sign gone?`,
      '乘号, times sign',
      t`数和字母相乘时，乘号可以省略，数写在字母前面。别的运算符号不能省。
        | Between a number and a letter it is left out, with the number written first. No other sign may be dropped.`,
    ),
  ],
  explainBack: {
    ask: t`你是怎样找到这个式子的？ | How did you find the expression?`,
    keyIdeas: [
      keyIdea(
        t`把字母当成一个数，按数量关系列式。 | I treat the letter as a number and follow the relationship.`,
        '当成, 换成, 关系, 假如, 几个, number, relationship, lots of',
        t`如果告诉你字母是几，你会怎么算？ | What would you do if you knew the letter’s value?`,
      ),
    ],
    weakReason: t`把题里的数和字母挨着写就行。 | I just write the number next to the letter.`,
  },
  generators: [fromBar, anyNumber, readExpression],
};
