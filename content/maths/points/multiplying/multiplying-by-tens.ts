import { explainMethod, findError } from '@/content/maths/frames';
import { CHILDREN, faq, intWhere, keyIdea, lit, skill, t, trap } from '@/content/maths/kit';
import type { MathsPoint, Recipe, Writer } from '@/content/maths/kit';
import { calculate, onBoard, roundProduct } from '@/content/maths/methods';
import { losesEndZero } from '@/content/maths/misconceptions';
import { costStory, packsStory, type Factors } from './product-stories';

function factors({ random, focus, level }: Recipe): Factors {
  const digit = random.int(2, level(3, 4, 6));
  const easy = intWhere(random, 11, level(24, 32, 45), (number) => number % 10 > 0 && number * digit < 150);
  const round = random.int(2, level(5, 8, 9));
  return random.pick<Factors>(
    focus === 'three-digit'
      ? [
          [easy * 10, digit],
          [easy * 10, digit * 10],
          [round * 100, digit * 10],
        ]
      : [
          [easy, level(10, 20, 30)],
          [easy, digit * 10],
          [round * 10, digit * 10],
        ],
  );
}

const inHead: Writer = (recipe) => calculate(roundProduct(...factors(recipe)), t`口算 | Work it out in your head`);

const whyTheZero = explainMethod('why-the-zero', (recipe) => {
  const [each, tens] = recipe.random.until(
    () => factors(recipe),
    ([, by]) => by > 10,
  );
  const [digit, child] = [tens / 10, recipe.random.pick(CHILDREN)];
  const first = each * digit;
  return {
    scene: t`算${each} × ${tens}，${child}先算${each} × ${digit} = ${first}，再在末尾添一个0。为什么可以添0？
      | For ${each} × ${tens}, ${child} finds ${each} × ${digit} = ${first} and puts a 0 on the end. Why does that work?`,
    figure: onBoard(`${each} × ${digit} = ${first}`, `${each} × {tens:${tens}} = ${first * 10}`),
    right: t`乘的是${digit}个十，得到${first}个十 | Multiplying by ${digit} tens gives ${first} tens`,
    wrong: [
      trap(
        losesEndZero,
        t`0表示没有，添不添都一样 | Zero is nothing, so it makes no difference`,
        t`读一读${first}和${first * 10}，它们一样大吗？ | Read ${first} and ${first * 10} aloud. Are they equal?`,
      ),
      t`添一个0，就是再加上10 | Putting a 0 on the end adds 10`,
      t`乘两位数，积的末尾都有0 | Multiplying by any two-digit number ends in 0`,
    ],
    steps: [
      {
        ask: t`${tens}是${digit}的几倍？ | How many times as big as ${digit} is ${tens}?`,
        answer: 10,
        writes: `${tens} = ${digit} × 10`,
        nudge: t`同一个数字，从个位搬到了哪一位？ | The digit has moved from the ones to which place?`,
        pointer: lit(t`${digit}乘几得${tens}？ | ${digit} times what makes ${tens}?`, 'tens'),
      },
    ],
    pointer: t`${tens}里的${digit}，计数单位是什么？ | What does the ${digit} in ${tens} count?`,
    explanation: t`${tens}是${digit}个十，${each}乘${digit}个十得${first}个十，写出来就是${first * 10}。
      | ${tens} is ${digit} tens. Multiplying ${each} by that gives ${first} tens, which is written ${first * 10}.`,
  };
});

export const multiplyingByTens: MathsPoint = {
  id: 'multiplying-by-tens',
  name: t`口算乘整十数 | Multiplying by whole tens`,
  grade: 4,
  theme: 'numbersAndOperations',
  competencies: ['calculation', 'numberSense'],
  prerequisites: ['mental-multiplication'],
  focuses: ['two-digit', 'three-digit'],
  keyTerms: ['乘整十数', '整十数乘', '几百几十', 'multiply by tens'],
  bigIdea: t`先把0前面的数相乘，再想得到的是多少个十、百或千。
    | Multiply the digits in front of the zeros, then think whether the result counts tens, hundreds or thousands.`,
  commonQuestions: [
    faq(
      t`积末尾的0，为什么有时比乘数的多？ | Why does the product sometimes have an extra zero?`,
      '多一个0, 比乘数的多, 多了, extra zero, more zeros',
      t`0前面的数相乘，自己也可能得整十数。这个0要留着，再添上原来的0。
        | The front digits can make a whole ten themselves. Keep that zero, and add the others after it.`,
    ),
    faq(
      t`到底要添几个0？ | How many zeros do I put back?`,
      '几个0, 几个零, how many zeros',
      t`两个乘数末尾一共有几个0先没看，就添回几个。 | As many as you set aside from the ends of both factors.`,
    ),
  ],
  explainBack: {
    ask: t`你是怎么口算的？末尾的0是怎么来的？ | How did you do it, and where do the end zeros come from?`,
    keyIdeas: [
      keyIdea(
        t`先把0前面的数相乘。 | First I multiply the digits in front of the zeros.`,
        '前面的数, 不看0, 去掉0, 先算, 先乘, in front, without the zero, first',
        t`你先算的是哪两个数？ | Which numbers did you start with?`,
      ),
      keyIdea(
        t`得到的是几个十或几个百，所以要把0添回去。 | That counts tens or hundreds, so the zeros go back on.`,
        '个十, 个百, 个千, 添, 补, tens, hundreds, thousands, back',
        t`先算出的那个数，数的是什么？ | What does your first result count?`,
      ),
    ],
    weakReason: t`0没有用，去掉就行了。 | Zeros do nothing, so I drop them.`,
  },
  generators: [
    skill('in-your-head', inHead),
    packsStory(factors, roundProduct),
    costStory(factors, roundProduct),
    whyTheZero,
    findError('check-a-friend', inHead),
  ],
};
