import { faq, inPlace, keyIdea, lit, newType, skill, t, trap, whether } from '@/content/maths/kit';
import type { MathsPoint, Misconception, Recipe } from '@/content/maths/kit';
import { SAID } from '@/content/maths/methods';
import { choosesWrongOperation } from '@/content/maths/misconceptions';
import { withSticks } from './hands-on';
import { comingAndGoing } from './small-facts';
import { choosingStep, equation, factOf, finalStep, mistaken, practise, resultOf, SIGNS, written } from './sums';
import type { Method, Sum } from './sums';

function sum({ random, focus, level }: Recipe): Sum {
  const ones = random.int(2, level(5, 8, 9));
  if (focus !== 'no-regrouping')
    return random.pick<Sum>([
      [10, '+', ones],
      [10 + ones, '-', ones],
      [10 + ones, '-', 10],
    ]);
  const [a, operator, b] = factOf(random, ones, random.pick(SIGNS));
  return [10 + a, operator, b];
}

const bundleAndOnes: Method = (...asked) => {
  const [a, operator, b] = asked;
  const [result, movesBundle] = [resultOf(asked), b === 10];
  return {
    figure: { kind: 'blocks', sticks: true, ...(operator === '+' ? { rows: [a, b] } : { rows: [a], crossed: b }) },
    answer: result,
    routes: [written(asked)],
    traps: [!movesBundle && trap(forgetsTheTen, result - 10)],
    steps: [
      {
        ask: t`${SAID[operator]}${b}，变的是哪一部分？ | ${SAID[operator]} ${b} changes which part?`,
        answer: whether(movesBundle, t`整捆的 | The bundle`, t`单根的 | The loose sticks`),
        nudge: t`${b}是一个十，还是几个一？ | Is ${b} a ten, or some ones?`,
        pointer: lit(t`看看亮起来的地方。 | Look at the part that is lit.`, movesBundle ? 'tens' : 'ones'),
      },
      {
        ask: t`现在一共有多少根？ | How many sticks are there now?`,
        answer: result,
        sum: written(asked),
        nudge: t`没有动的那部分，还在吗？ | Is the part you did not touch still there?`,
        pointer: lit(
          t`先看有没有整捆的，再数单根的。 | See if there is a bundle, then count the loose sticks.`,
          'tens',
          'ones',
        ),
      },
    ],
    explanation: movesBundle
      ? t`拿走1个十，剩下${inPlace(result, 0)}：${equation(asked)}。
        | Taking the ten leaves ${inPlace(result, 0)}: ${equation(asked)}.`
      : t`1个十不动，单根的变成${result - 10}根：${equation(asked)}。
        | The ten stays, and the loose sticks become ${result - 10}: ${equation(asked)}.`,
  };
};

const forgetsTheTen: Misconception = {
  id: 'forgets-the-ten',
  name: t`算完个位忘了十 | Forgets the ten`,
  errorType: 'calculation',
  ask: t`单根的算对了。那一整捆去哪儿了？ | The loose sticks are right. Where did the bundle go?`,
  habit: t`只算了个位，没有把原来的1个十合进去。 | Only the ones are worked out, and the ten is left behind.`,
};

const partNames = newType('readAndApply', 'names-of-the-parts', (recipe) => {
  const asked = sum(recipe);
  const [a, operator, b] = asked;
  const prompt =
    operator === '+'
      ? t`相加的数叫加数，得数叫和。加数是${a}和${b}，和是几？
        | Numbers added are addends, and the result is their sum. The addends are ${a} and ${b}. What is the sum?`
      : t`被减数减去减数，得到差。减数是${b}，被减数是${a}，差是几？
        | Subtracting gives the difference. The number taken is ${b}, and the starting number is ${a}. What is the difference?`;
  const names =
    operator === '+' ? t`加数 + 加数 = 和 | addend + addend = sum` : t`被减数 - 减数 = 差 | start - taken = difference`;
  return {
    prompt,
    figure: { kind: 'expression', lines: [names] },
    answer: resultOf(asked),
    routes: [written(asked)],
    traps: [trap(choosesWrongOperation, resultOf(mistaken(asked)))],
    steps: [
      choosingStep(
        asked,
        t`每个数叫什么名字？ | What is each number called?`,
        lit(t`把数放到它的名字那里。 | Put each number where its name is.`, 'line:0'),
      ),
      finalStep(asked),
    ],
    explanation: t`照着名字写算式：${equation(asked)}。 | Follow the names to write it: ${equation(asked)}.`,
  };
});

export const teenFacts: MathsPoint = {
  id: 'teen-facts',
  name: t`十几的加减法 | Adding and subtracting with teens`,
  grade: 1,
  theme: 'numbersAndOperations',
  competencies: ['calculation', 'numberSense'],
  prerequisites: ['numbers-to-20'],
  focuses: ['ten-plus', 'no-regrouping'],
  keyTerms: ['10加几', '十几加几', '一个加数是', 'addends are'],
  bigIdea: t`十几是1个十和几个一。加减几个一，那1个十不用动。
    | A teen is a ten and some ones. Adding or taking ones leaves the ten alone.`,
  commonQuestions: [
    faq(
      t`为什么十位上的1不变？ | Why does the 1 in the tens place stay?`,
      '不变, 十位, stay, tens place',
      t`只动了单根的小棒，整捆的没有动。 | Only loose sticks were moved. The bundle was not touched.`,
    ),
    faq(
      t`“和”与“差”是什么？ | What are the sum and the difference?`,
      '和是什么, 差是什么, “和”, “差”, the sum, difference',
      t`加法的得数叫和，减法的得数叫差。 | Adding gives a sum, and subtracting gives a difference.`,
    ),
  ],
  explainBack: {
    ask: t`用小棒说一说，你是怎么算的？ | Tell me with sticks: how did you do it?`,
    keyIdeas: [
      keyIdea(
        t`把十几分成1个十和几个一，分开算。 | I split the teen into a ten and some ones.`,
        '个十, 个一, 一捆, 单根, 个位, 分成, a ten, ones, bundle, loose, split',
        t`哪些小棒动了，哪些没动？ | Which sticks moved, and which stayed?`,
      ),
    ],
    weakReason: t`前面的1不用管，丢掉就行。 | The 1 in front does not matter, so I drop it.`,
  },
  misconceptions: [forgetsTheTen],
  generators: [
    skill('fact', practise(sum, bundleAndOnes)),
    comingAndGoing(sum, bundleAndOnes),
    partNames,
    withSticks(sum),
  ],
};
