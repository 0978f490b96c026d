import {
  allFor,
  calc,
  CHILDREN,
  choice,
  faq,
  keyIdea,
  lit,
  newType,
  skill,
  story,
  t,
  trap,
  twoOf,
  whether,
} from '@/content/maths/kit';
import type { Bilingual, MathsPoint, Recipe, StepSketch } from '@/content/maths/kit';
import { giving, onBoard } from '@/content/maths/methods';
import type { PlaneItem } from '@/shared/figures/plane';
import { mixesUpLaws, testTheInverse } from './laws';
import { chooseThenEvaluate, joinsDigits, substituted, wrongExpression } from './letter-rules';

const LAWS = [
  { name: t`加法交换律 | the commutative law of addition`, left: 'a + b', right: 'b + a' },
  { name: t`乘法交换律 | the commutative law of multiplication`, left: 'a × b', right: 'b × a' },
  { name: t`加法结合律 | the associative law of addition`, left: '(a + b) + c', right: 'a + (b + c)' },
  { name: t`乘法结合律 | the associative law of multiplication`, left: '(a × b) × c', right: 'a × (b × c)' },
  { name: t`乘法分配律 | the distributive law`, left: '(a + b) × c', right: 'a × c + b × c' },
];

function lawInUse({ random, level }: Recipe) {
  const law = random.pick(LAWS.slice(level(0, 0, 2), level(3, 5, 5)));
  const [a, b, c] = [random.int(12, 29), random.pick([5, 6, 7]), random.pick([2, 4, 8])];
  const filled = (side: string) => side.replaceAll('a', `${a}`).replaceAll('b', `${b}`).replaceAll('c', `${c}`);
  return {
    law,
    left: filled(law.left),
    right: filled(law.right),
    others: random.shuffle(LAWS.filter((other) => other !== law)),
  };
}

const inLetters = ({ left, right }: { left: string; right: string }) => `${left} = ${right}`;

function naming({ law, others }: ReturnType<typeof lawInUse>) {
  return {
    ask: t`这里用了哪条运算律？ | Which law is used here?`,
    answer: choice(law.name, ...others.map(({ name }) => trap(mixesUpLaws, name))),
    nudge: t`里面有一种运算，还是两种？ | Is there a single kind of operation, or are there two?`,
    pointer: t`比较两边：是数换了位置，还是括号变了？ | Compare the sides. Have the numbers moved, or the brackets?`,
  };
}

const writeLaw = skill('write-law', (recipe) => {
  const drawn = lawInUse(recipe);
  const { law, left, right, others } = drawn;
  return {
    prompt: t`${left} = ${right}。用字母表示其中的规律，是哪一个？ | ${left} = ${right}. Which gives the same law in letters?`,
    figure: onBoard(left, `= ${right}`),
    answer: choice(inLetters(law), ...others.map((other) => trap(mixesUpLaws, inLetters(other)))),
    steps: [
      naming(drawn),
      {
        ask: t`用字母表示，是哪一个？ | Which is it in letters?`,
        nudge: t`同一个数，要用同一个字母表示。 | The same number takes the same letter each time.`,
        pointer: lit(
          t`把第一行的数依次换成字母，符号照抄。 | Give each number in the top line a letter in turn, and copy the signs.`,
          'line:0',
        ),
      },
    ],
    explanation: t`这是${law.name}：${inLetters(law)}。字母可以表示任何数。
      | This is ${law.name}: ${inLetters(law)}. The letters can stand for any numbers.`,
  };
});

const friendsTrick = story('friends-trick', (recipe) => {
  const [drawn, child] = [lawInUse(recipe), recipe.random.pick(CHILDREN)];
  const { law, left, right } = drawn;
  const last = naming(drawn);
  return {
    prompt: t`口算比赛中，${child}把${left}改成${right}来算，还说换成别的数也行。${child.his}根据是什么？
      | In a mental maths contest, ${child} works out ${left} as ${right}, and says that this works for any numbers. Which law backs ${child.him} up?`,
    figure: onBoard(law.left, `= ${law.right}`),
    answer: last.answer,
    steps: [
      {
        ask: t`原来的算式得${calc(left)}。算算改写后的，再比一比：${right} ○ ${calc(left)}
          | The first way gives ${calc(left)}. Work out the new way, and compare: ${right} ○ ${calc(left)}`,
        answer: '=',
        writes: `${right} = ${calc(left)}`,
        nudge: t`有括号先算括号，再先乘后加。 | Brackets come first, then multiplying, then adding.`,
        pointer: t`把${right}一步一步算完。 | Work through ${right} a step at a time.`,
      },
      last,
    ],
    explanation: t`根据${law.name}，${inLetters(law)}，对任何数都成立。 | By ${law.name}, ${inLetters(law)} for any numbers.`,
  };
});

const oblong = (
  left: number,
  width: number,
  height: number,
  sides: string[],
  tint: 'blue' | 'green' = 'blue',
): PlaneItem => ({
  name: tint,
  polygon: [
    [left, 0],
    [left + width, 0],
    [left + width, height],
    [left, height],
  ],
  sides,
  tint,
});

const formula = skill('formula', ({ random, level }) => {
  const [value, width] = [random.int(6, level(9, 12, 15)), random.int(3, 5)];
  const [isSquare, isArea] = [random.chance(0.5), random.chance(0.5)];
  const [area, perimeter, other] = isSquare ? ['a²', '4a', '2a'] : [`${width}a`, `2a + ${2 * width}`, `a + ${width}`];
  const [shape, measured] = [
    isSquare ? t`正方形 | square` : t`长方形 | rectangle`,
    isArea ? t`面积 | area` : t`周长 | perimeter`,
  ];
  return {
    prompt: t`图中${shape}的长度单位是厘米。先用字母表示它的${measured}，再想：a是${value}时，${measured}是多少？
      | This ${shape} is measured in centimetres. Write its ${measured} with the letter. What is it when a is ${value}?`,
    figure: { kind: 'plane', items: [oblong(0, value, isSquare ? value : width, ['a', isSquare ? 'a' : `${width}`])] },
    ...chooseThenEvaluate({
      letter: 'a',
      value,
      right: isArea ? area : perimeter,
      wrong: [isArea ? perimeter : area, other],
      counted: isArea ? 'cm2' : 'cm',
      nudge: t`${measured}说的是一周的长度，还是面的大小？ | Is the ${measured} the distance round, or the space inside?`,
      pointer: lit(t`假如边上标的都是数，你会怎样列式？ | What would you write if every side had a number?`, 'blue'),
      because: isArea
        ? t`面积是相邻两边的积。 | The area is the product of neighbouring sides.`
        : t`周长是四条边的和。 | The perimeter is the sum of all the sides.`,
    }),
  };
});

const flowerBeds = story('flower-beds', ({ random }) => {
  const [[first, second], value] = [twoOf(random, [3, 4, 5, 6, 7]), random.int(3, 6)];
  return {
    prompt: t`学校两块长方形花坛连在一起，如图，单位是米。a是${value}时，总面积是多少平方米？
      | These rectangular flower beds lie side by side, measured in metres. What is their total area in square metres when a is ${value}?`,
    figure: {
      kind: 'plane',
      items: [oblong(0, first, value, [`${first}`]), oblong(first, second, value, [`${second}`, 'a'], 'green')],
    },
    ...chooseThenEvaluate({
      letter: 'a',
      value,
      right: `${first + second}a`,
      wrong: [`${first * second}a`, `${first} + ${second}a`],
      counted: 'm2',
      nudge: t`两块合起来，是什么形状？ | What shape do the beds make together?`,
      pointer: lit(
        t`下面的两条边接起来有多长？ | How long are the bottom sides end to end?`,
        'blue.side:0',
        'green.side:0',
      ),
      because: t`两块拼成一个长方形，一边是${first} + ${second}，另一边是a。
        | Together they make a rectangle with sides ${first} + ${second} and a.`,
    }),
  };
});

const squareOrDouble = newType('guessAndTest', 'square-or-double', ({ random }) => {
  const value = random.int(3, 9);
  const trying = (expression: string, nudge: Bilingual): StepSketch => ({
    nudge,
    ...giving(substituted(expression, 'a', value)),
    ask: t`a是${value}时，${expression}是多少？ | When a is ${value}, what is ${expression}?`,
    pointer: t`补上乘号，是${substituted(expression, 'a', value)}。
      | With the times sign, it is ${substituted(expression, 'a', value)}.`,
  });
  const always = t`总是相等 | They are always equal`;
  return {
    prompt: t`a是2时，a²和2a都等于4。它们是不是总一样？先猜，再用${value}试一试。
      | When a is 2, both a² and 2a are 4. Is that so for every number? Guess, then try ${value}.`,
    figure: {
      kind: 'plane',
      items: [
        oblong(0, 2, 2, ['a', 'a']),
        ...[3, 5].map((from): PlaneItem => ({
          line: [
            [from + 1, 0],
            [from + 3, 0],
          ],
          ends: 'segment',
          label: 'a',
        })),
      ],
    },
    answer: whether(false, always, t`只是碰巧相等 | That was a coincidence`),
    traps: [trap(wrongExpression, always)],
    steps: [
      trying(
        'a²',
        t`右上角的小数字，表示几个a相乘。 | The small raised number tells how many are multiplied together.`,
      ),
      trying('2a', t`写在前面的数，表示几个a相加。 | The number in front tells how many are added together.`),
      {
        ask: t`你的结论是什么？ | What do you conclude?`,
        nudge: t`一个例子对了，能说明每次都对吗？ | Does a single example prove that it works every time?`,
        pointer: t`比一比刚才的两个得数。 | Compare the results that you just found.`,
      },
    ],
    explanation: t`a²是a乘a，像正方形的面积；2a是a加a，像两段的总长。a是${value}时，分别是${value * value}和${value * 2}。
      | a² is a times a, like a square’s area. 2a is a plus a, like a doubled length. With ${value} they give ${value * value} and ${value * 2}.`,
  };
});

export const lettersInFormulae: MathsPoint = {
  id: 'letters-in-formulae',
  name: t`用字母表示运算律和公式 | Letters in laws and formulae`,
  grade: 5,
  theme: 'quantityRelationships',
  competencies: ['symbolAwareness', 'reasoning'],
  prerequisites: ['letters-for-quantities', 'rectangle-area'],
  focuses: ['laws', 'formulae'],
  keyTerms: ['字母表示运算律', '字母公式', 'a²', '字母表示周长', '字母表示面积', 'formula'],
  misconceptions: [mixesUpLaws, joinsDigits, wrongExpression],
  bigIdea: t`用字母写运算律和公式，一行就能说清所有的情况；换上具体的数，就能算出结果。
    | In letters, a law or formula covers every case in a single line. Put in numbers, and it gives a result.`,
  commonQuestions: [
    faq(
      t`a²怎么读？是什么意思？ | What does a² mean?`,
      'a², 平方, squared',
      t`读作“a的平方”，表示a和它自己相乘。 | It is read “a squared”, and means the number multiplied by itself.`,
    ),
    faq(
      t`一定要用a、b、c吗？ | Must the letters be a, b and c?`,
      '一定要, 别的字母, letters',
      t`不一定。但在同一个式子里，同一个字母必须表示同一个数。
        | No. But within an expression, the same letter must always stand for the same number.`,
    ),
  ],
  explainBack: {
    ask: t`用字母来写，有什么好处？ | What is good about writing it with letters?`,
    keyIdeas: [
      keyIdea(
        t`字母可以表示任何数，一个式子就说清了规律。 | A letter can be any number, so a single line gives the whole rule.`,
        '任何, 所有, 简洁, 简单, 规律, any, every, rule, short',
        t`换一组数，这个式子还能用吗？ | Would it still work with other numbers?`,
      ),
    ],
    weakReason: t`每个字母都有一个固定的数。 | Each letter has its own fixed number.`,
  },
  generators: [
    ...allFor(['laws'], writeLaw, friendsTrick, testTheInverse('×')),
    ...allFor(['formulae'], formula, flowerBeds, squareOrDouble),
  ],
};
