import { meaningOfStep } from '@/content/maths/frames';
import {
  amount,
  choice,
  count,
  faq,
  FOODS,
  keyIdea,
  lit,
  pairWhere,
  PLATE,
  sentences,
  skill,
  story,
  t,
  trap,
} from '@/content/maths/kit';
import type { Bilingual, Figure, MathsPoint, Misconception, Recipe, StepSketch } from '@/content/maths/kit';
import { pile } from '@/content/maths/points/counting/pictures';
import { numbered } from '@/shared/figures/common';
import { sharesForEach, takesAwayOnce } from './misconceptions';
import { toShare } from './sharing-tales';

const divisorWrittenFirst: Misconception = {
  id: 'divisor-written-first',
  name: t`被除数和除数弄反了 | Swaps the dividend and the divisor`,
  errorType: 'notation',
  ask: t`被分的是哪个数？它该写在除号的哪一边？ | Which number is being shared out? On which side of the sign does it go?`,
  habit: t`没有把要分的总数写在除号前面。 | The total that is being shared is not put before the division sign.`,
};

function scene({ random, level }: Recipe) {
  const [by, result] = pairWhere(random, [2, level(3, 5, 6)], [2, level(4, 5, 6)], (a, b) => a !== b && a * b <= 25);
  const [food, isSharing, all] = [random.pick(FOODS), random.chance(), by * result];
  const [groups, each] = isSharing ? [by, result] : [result, by];
  const figure: Figure = { kind: 'groups', groups, each, thing: food.thing };
  const told = isSharing
    ? t`把${count(all, food)}平均放在${by}个盘子里。 | ${count(all, food)} are shared equally between ${by} plates.`
    : t`有${count(all, food)}，每盘放${by}${food.measure}。 | ${count(all, food)} are put out, ${by} to a plate.`;
  const [plates, onEach] = [t`放了几盘 | How many plates`, t`每盘有几${food.measure} | How many on each plate`];
  const [given, sought] = isSharing ? [plates, onEach] : [onEach, plates];
  const readOff: StepSketch = {
    ask: t`看图，${all} ÷ ${by}等于几？ | Use the picture. What is ${all} ÷ ${by}?`,
    figure,
    answer: result,
    sum: `${all} ÷ ${by}`,
    traps: [trap(sharesForEach, by)],
    nudge: t`分完以后，我们想知道什么？ | What do we want to know once they are shared?`,
    pointer: isSharing
      ? lit(t`数数这一盘。 | Count what is on this plate.`, 'group:0')
      : lit(t`数数盘子。 | Count the plates.`, ...numbered('group', groups)),
  };
  return { all, by, result, food, isSharing, figure, told, given, sought, readOff, sum: `${all} ÷ ${by}` };
}

const nameThePart = skill('name-the-part', (recipe) => {
  const { all, by, result, figure, told, sum } = scene(recipe);
  const [name, value, where] = recipe.random.pick<[Bilingual, number, Bilingual]>([
    [t`被除数 | dividend`, all, t`找除号前面的数。 | Look before the division sign.`],
    [t`除数 | divisor`, by, t`找紧跟在除号后面的数。 | Look just after the division sign.`],
    [t`商 | quotient`, result, t`找等号后面的数。 | Look after the equals sign.`],
  ]);
  const reading = (a: number, b: number) => t`${a}除以${b} | ${a} divided by ${b}`;
  return {
    prompt: sentences(
      told,
      t`在${sum} = ${result}里，${name}是几？ | In ${sum} = ${result}, which number is the ${name}?`,
    ),
    figure,
    answer: value,
    traps: [value !== result && trap(divisorWrittenFirst, all + by - value)],
    steps: [
      {
        ask: t`${sum}怎么读？ | How do we read ${sum}?`,
        answer: choice(
          reading(all, by),
          trap(divisorWrittenFirst, reading(by, all)),
          t`${all}减${by} | ${all} minus ${by}`,
        ),
        nudge: t`中间的符号表示平均分。 | The sign in the middle means sharing equally.`,
        pointer: t`从左往右读。 | Read from left to right.`,
      },
      {
        ask: t`哪个数是${name}？ | Which number is the ${name}?`,
        writes: t`${name}：${value} | The ${name}: ${value}`,
        nudge: t`哪个数被分？按哪个数分？分得了几？ | What is shared, what is it divided by, and what comes out?`,
        pointer: where,
      },
    ],
    explanation: t`要分的总数${all}是被除数，${by}是除数，分得的结果${result}是商。 | The total, ${all}, is the dividend. The divisor is ${by}, and the result, ${result}, is the quotient.`,
  };
});

const layTheTable = story('lay-the-table', (recipe) => {
  const { all, by, result, food, isSharing, told, readOff, sum } = scene(recipe);
  return {
    prompt: sentences(
      t`家里来客人了。 | Guests are coming.`,
      told,
      isSharing
        ? t`每盘放几${food.measure}？ | How many go on each plate?`
        : t`能放几盘？ | How many plates are filled?`,
    ),
    figure: isSharing ? toShare(food.thing, all, by) : pile(food.thing, all),
    answer: amount(result, isSharing ? food : PLATE),
    traps: [trap(sharesForEach, by), trap(takesAwayOnce, all - by)],
    steps: [
      {
        ask: t`这件事用哪个算式表示？ | Which calculation tells this story?`,
        answer: choice(sum, trap(divisorWrittenFirst, `${by} ÷ ${all}`), trap(takesAwayOnce, `${all} - ${by}`)),
        nudge: t`平均分用什么符号？ | Which sign means sharing equally?`,
        pointer: t`要分的总数写在最前面。 | The total to be shared comes first.`,
      },
      { ...readOff, answer: undefined },
    ],
    explanation: t`每盘同样多，是平均分，用除法：${sum} = ${result}。 | Every plate gets the same, so we divide: ${sum} = ${result}.`,
  };
});

const whatItTells = meaningOfStep('what-it-tells', (recipe) => {
  const { by, result, food, figure, told, given, sought, readOff, sum } = scene(recipe);
  return {
    scene: told,
    figure,
    subject: sum,
    right: sought,
    wrong: [
      trap(sharesForEach, given, t`这个不是已经告诉我们了吗？ | Were we not told that already?`),
      t`一共有几${food.measure} | How many altogether`,
    ],
    steps: [readOff],
    pointer: t`在图里找一找，什么正好是${result}？ | Look at the picture. What are there exactly ${result} of?`,
    explanation: t`${by}说的是“${given}”，${sum} = ${result}求出的是“${sought}”。 | The ${by} answers “${given}?”, and ${sum} = ${result} answers “${sought}?”`,
  };
});

export const meaningOfDivision: MathsPoint = {
  id: 'meaning-of-division',
  name: t`除法的初步认识 | What division means`,
  grade: 2,
  theme: 'numbersAndOperations',
  competencies: ['symbolAwareness', 'modelAwareness'],
  prerequisites: ['equal-sharing'],
  keyTerms: ['除法算式', '被除数是', '除号', 'division sentence'],
  bigIdea: t`平均分可以用除法表示：总数写在除号前面，分得的结果叫商。 | Division writes down equal sharing. The total comes before the sign, and the result is the quotient.`,
  commonQuestions: [
    faq(
      t`哪个是被除数？ | Which is the dividend?`,
      '被除数, 除数, dividend, divisor',
      t`被分的总数是被除数，写在除号前面；除号后面的是除数。 | The dividend is the total being shared, before the sign. The divisor comes after the sign.`,
    ),
    faq(
      t`两个数能交换位置吗？ | Can I swap the numbers round?`,
      '交换, 反过来, swap, other way',
      t`不能。除号前面必须是要分的总数，换了就是另一件事了。 | No. The total must come first. Swapped round, it tells a different story.`,
    ),
  ],
  explainBack: {
    ask: t`除法算式说的是一件什么事？ | What does a division tell us?`,
    keyIdeas: [
      keyIdea(
        t`把前面的总数平均分。 | The total at the front is shared equally.`,
        '平均, 同样多, 总数, equal, share, total',
        t`每一盘的数量有什么特点？ | What do you notice about the plates?`,
      ),
    ],
    weakReason: t`从大数里拿走小数。 | The small number is taken from the big number.`,
  },
  misconceptions: [divisorWrittenFirst, sharesForEach, takesAwayOnce],
  generators: [nameThePart, layTheTable, whatItTells],
};
