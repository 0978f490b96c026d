import { findError } from '@/content/maths/frames';
import {
  allFor,
  calc,
  CHILDREN,
  count,
  faq,
  fraction,
  keyIdea,
  lcm,
  lit,
  noun,
  onlyFor,
  PAGE,
  skill,
  story,
  t,
  trap,
} from '@/content/maths/kit';
import type { MathsPoint, Recipe, Sketch } from '@/content/maths/kit';
import { calculate, eitherSign, factorOut, multiplyOut, pairUp, wordProblem, workOut } from '@/content/maths/methods';
import type { Shortcut } from '@/content/maths/methods';
import { choosesWrongOperation, stopsAfterOneStep, strictlyLeftToRight } from '@/content/maths/misconceptions';
import { anotherWay, quickStory, quickWay } from '@/content/maths/points/algebra/quick-ways';
import { MATCH_STORY_ASK } from '@/content/maths/misconceptions/asks';
import { valueOf } from '@/shared/arithmetic';
import { fractionPair, properFraction, sizeOf } from './proper-fractions';

const isTidy = (sum: string) => valueOf(sum).gt(0) && Number(valueOf(sum).d) <= 24 && Number(valueOf(sum).n) <= 30;

const unlikePair = ({ random, level }: Recipe) =>
  fractionPair(
    random,
    level(5, 6, 9),
    (a, b) => a.bottom !== b.bottom && sizeOf(a) > sizeOf(b) && lcm(a.bottom, b.bottom) <= 24,
  );

function inOrderOfOperations(recipe: Recipe): Sketch {
  const { random, focus } = recipe;
  const strong = focus === 'with-division' ? '÷' : '×';
  const draw = () => {
    const [{ text: a }, { text: b }] = unlikePair(recipe);
    const [c, sign] = [properFraction(random, 6).text, eitherSign(random)];
    return random.pick([
      `${a} ${sign} ${b} ${strong} ${c}`,
      `(${a} ${sign} ${b}) ${strong} ${c}`,
      `${c} ${strong} (${a} ${sign} ${b})`,
      strong === '÷' ? `${a} ÷ ${b} × ${c}` : `1 - ${a} × ${c}`,
    ]);
  };
  return calculate(workOut(random.until(draw, isTidy)));
}

function shortcut(recipe: Recipe): Shortcut {
  const { random } = recipe;
  // A half is its own partner in making 1, which would give the same product twice.
  const [a, b] = random.until(
    () => unlikePair(recipe),
    ([, smaller]) => smaller.bottom > 2,
  );
  return random.pick([
    multiplyOut(a.text, eitherSign(random), b.text, lcm(a.bottom, b.bottom) * random.int(1, 3)),
    factorOut(b.text, '+', fraction(b.bottom - b.top, b.bottom), a.text),
    pairUp(a.text, b.text, a.bottom * random.int(2, 4), '×'),
  ]);
}

const ribbon = story('ribbon', ({ random, level }) => {
  const { top, bottom, text } = properFraction(random, level(5, 8, 10), level(3, 4, 6));
  const bows = random.int(2, level(4, 6, 9));
  const length = Math.floor((top * bows) / bottom) + random.int(1, 2);
  return wordProblem(workOut(`${length} - ${text} × ${bows}`), {
    prompt: t`一根彩带长${length}米。做一朵花用${text}米，做了${bows}朵，还剩多少米？
      | A ribbon is ${length} m long. ${bows} flowers are made from it, each using ${text} m. How many metres are left?`,
    counted: 'm',
    traps: [
      trap(stopsAfterOneStep, `${text} × ${bows}`),
      trap(strictlyLeftToRight, `(${length} - ${text}) × ${bows}`, MATCH_STORY_ASK),
    ],
    figure: {
      kind: 'barModel',
      bars: [
        {
          segments: [
            { size: top * bows, pieces: bows },
            { size: length * bottom - top * bows, label: '?' },
          ],
          total: count(length, 'm'),
        },
      ],
    },
    nudge: t`要求剩下的，得先知道什么？ | What must you know before you can find what is left?`,
    pointer: lit(
      t`用去的是${bows}个${text}米，要从全长里去掉。 | ${bows} lots of ${text} m are used, and come off the whole length.`,
      'segment:0,0',
    ),
    because: t`全长减去用掉的，就是剩下的。 | The whole length less what is used leaves the rest.`,
  });
});

const twoDays = story('two-days', ({ random, level }) => {
  const [a, b] = fractionPair(
    random,
    level(5, 7, 9),
    (a, b) => a.bottom !== b.bottom && sizeOf(a) + sizeOf(b) < 1 && lcm(a.bottom, b.bottom) <= 40,
  );
  const common = lcm(a.bottom, b.bottom);
  const [pages, child] = [common * Math.ceil(random.int(50, 160) / common), random.pick(CHILDREN)];
  const way = multiplyOut(a.text, '+', b.text, pages);
  return {
    ...quickStory(way, PAGE),
    prompt: t`一本书有${pages}页，${child}周六读了全书的${a.text}，周日读了全书的${b.text}。两天一共读了多少页？
      | A book has ${pages} pages. ${child} reads ${a.text} of it on Saturday and ${b.text} of it on Sunday. How many pages is that in all?`,
  };
});

const juice = story('juice', ({ random, level }) => {
  const cup = random.pick(level(['1/4', '1/5'], ['1/4', '1/5', '3/10'], ['3/10', '2/5', '3/8']));
  const [bottle, bottles] = random.until(
    (): [string, number] => [random.pick(['1/2', '3/5', '3/4', '4/5', '9/10', '3/2']), random.int(2, 6)],
    ([size, many]) => !/\D/.test(calc(`${size} × ${many} ÷ ${cup}`)),
  );
  return wordProblem(workOut(`${bottle} × ${bottles} ÷ ${cup}`), {
    prompt: t`联欢会准备了${bottles}瓶果汁，每瓶${bottle}升。每杯倒${cup}升，一共可以倒多少杯？
      | There are ${bottles} bottles of juice for a party, each holding ${bottle} L. A cup holds ${cup} L. How many cups can be filled?`,
    counted: noun('杯', '', 'cup'),
    traps: [
      trap(choosesWrongOperation, `${bottle} × ${bottles} × ${cup}`),
      trap(stopsAfterOneStep, `${bottle} ÷ ${cup}`),
    ],
    nudge: t`果汁一共有多少升，怎样表示？ | How would you write the total amount of juice?`,
    pointer: t`先写出总量，再看里面有几个${cup}。 | Write the total first, then see how many lots of ${cup} it holds.`,
    because: t`先求总量，再看能分成几杯。 | Find the total, then how many cups it fills.`,
  });
});

export const fractionMixedOperations: MathsPoint = {
  id: 'fraction-mixed-operations',
  name: t`分数混合运算 | Mixed operations with fractions`,
  grade: 6,
  theme: 'numbersAndOperations',
  competencies: ['calculation', 'reasoning'],
  prerequisites: ['multiplying-by-fraction', 'distributive-law'],
  focuses: ['order', 'laws', 'with-division'],
  keyTerms: ['分数混合运算', '分数四则', 'mixed operations with fractions'],
  bigIdea: t`分数的运算顺序和整数一样，整数的运算律对分数也同样适用。
    | Fractions follow the same order of operations as whole numbers, and the same laws.`,
  commonQuestions: [
    faq(
      t`分数混合运算先算什么？ | What comes first with fractions?`,
      '先算, 顺序, first, order',
      t`和整数一样：先算括号里的，再算乘除，最后算加减。
        | As with whole numbers: brackets, then multiplying and dividing, then adding and subtracting.`,
    ),
    faq(
      t`什么时候能简便计算？ | When is there a quick way?`,
      '简便, 巧算, quick, shortcut',
      t`先观察：有没有能约分的数、相同的因数，或者加起来是整数的分数。
        | Look for numbers that cancel, a shared factor, or fractions that add up to a whole.`,
    ),
  ],
  explainBack: {
    ask: t`你是按什么顺序算的？为什么？ | In what order did you work, and why?`,
    keyIdeas: [
      keyIdea(
        t`和整数一样，先算括号，再乘除，后加减。
          | As with whole numbers: brackets, then multiply and divide, then add and subtract.`,
        '括号, 乘除, 先乘, 先除, 从左, 整数一样, bracket, multiply, divide, left to right',
        t`如果都换成整数，你会先算什么？ | If they were whole numbers, what would come first?`,
      ),
    ],
    weakReason: t`哪一步好算就先算哪一步。 | I do whichever step looks easiest first.`,
  },
  generators: [
    ...allFor(
      ['order', 'with-division'],
      skill('in-order', inOrderOfOperations),
      findError('check-the-order', inOrderOfOperations),
    ),
    onlyFor(['order'], ribbon),
    ...allFor(['laws'], quickWay(shortcut), twoDays, anotherWay(shortcut)),
    onlyFor(['with-division'], juice),
  ],
};
