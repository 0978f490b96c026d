import { digitAt, lit, newType, t, trap, type Figure, type StepSketch, withAnswer } from '@/content/maths/kit';
import { plusOrMinus, SAID } from '@/content/maths/methods';
import { borrowsWithoutPaying, countsStartNumber, losesCarry } from '@/content/maths/misconceptions';
import { equation, resultOf, written, type DrawSum, type Sum } from './sums';

/** A hop that crosses ten rests there first. */
export const hopping = (draw: DrawSum) =>
  newType('handsOn', 'number-line', (recipe) => {
    const sum = recipe.random.until(
      () => draw(recipe),
      ([, , b]) => b > 1,
    );
    const [a, operator, b] = sum;
    const end = resultOf(sum);
    const [low, high] = [Math.min(a, end), Math.max(a, end)];
    const ten = Math.floor((high - 1) / 10) * 10;
    const rest = ten > low ? ten : plusOrMinus(a, operator, 1);
    const [first, way] = [Math.abs(rest - a), operator === '+' ? t`往右 | to the right` : t`往左 | to the left`];
    const line = (...stops: number[]): Figure => ({
      kind: 'numberLine',
      from: high <= 10 ? 0 : Math.floor(low / 5) * 5,
      to: Math.ceil(high / 5) * 5,
      step: 1,
      points: [{ at: a, thing: 'rabbit' }],
      pin: stops.at(-1) ?? a,
      jumps: stops.map((to, at) => ({ from: stops[at - 1] ?? a, to })),
    });
    return {
      prompt: t`小兔站在${a}，${way}跳${b}格。它跳到了几？ | A rabbit is on ${a}. It hops ${b} spaces ${way}. Where does it land?`,
      figure: line(),
      answer: end,
      routes: [written(sum)],
      traps: [trap(countsStartNumber, plusOrMinus(a, operator, b - 1))],
      steps: [
        {
          ask: t`先跳${first}格，到了几？拖一拖。 | First it hops ${first} space(s). Drag the pin to where it is.`,
          handsOn: true,
          answer: rest,
          sum: written([a, operator, first]),
          traps: [trap(countsStartNumber, plusOrMinus(a, operator, first - 1))],
          nudge: t`跳出去了，才算一格。 | Count a space only when it has moved.`,
          pointer: lit(t`从小兔这里，${way}数。 | Start at the rabbit, and go ${way}.`, 'point:0'),
        },
        {
          ask: t`一共要跳${b}格。接着跳，到了几？ | It hops ${b} in all. Finish the hops. Where is it now?`,
          figure: line(rest),
          handsOn: true,
          sum: written(sum),
          nudge: withAnswer(
            t`已经跳了${first}格，还差几格？ | It has hopped ${first}. How many are still to go?`,
            b - first,
          ),
          pointer: lit(t`从${rest}接着${way}跳。 | Carry on ${way} from ${rest}.`, 'jump:0'),
        },
      ],
      solvedFigure: line(rest, end),
      explanation: t`${way}跳${b}格，就是${SAID[operator]}${b}：${equation(sum)}。
        | Hopping ${b} ${way} means ${SAID[operator]} ${b}: ${equation(sum)}.`,
    };
  });

function handlingStep([a, operator, b]: Sum): StepSketch {
  const [ones, result] = [plusOrMinus(a % 10, operator, b % 10), plusOrMinus(a, operator, b)];
  if (ones >= 10) {
    return {
      ask: t`把10根单根的捆成一捆。现在一共有几捆？ | Tie 10 loose sticks into a bundle. How many bundles are there now?`,
      figure: { kind: 'blocks', rows: [a, b], sticks: true, reports: 'tens' },
      answer: digitAt(result, 1),
      writes: t`新捆1捆，一共${digitAt(result, 1)}捆 | With the new bundle: ${digitAt(result, 1)}`,
      traps: [
        trap(losesCarry, digitAt(result, 1) - 1, t`新捆好的那个十去哪儿了？ | Where did the ten you just tied go?`),
      ],
      nudge: t`单根的够捆一捆吗？ | Are there enough loose sticks for a bundle?`,
      pointer: lit(t`原来的整捆，加上新捆的。 | Count the old bundles and the new bundle.`, 'tens'),
    };
  }
  if (ones < 0) {
    return {
      ask: t`单根的不够拿，拆开一捆。整捆的还有几捆？
        | There are too few loose sticks, so open a bundle. How many bundles are still tied?`,
      figure: { kind: 'blocks', rows: [a], sticks: true, reports: 'tens' },
      answer: digitAt(a, 1) - 1,
      writes: t`${digitAt(a, 1) - 1}捆和${(a % 10) + 10}根 | ${digitAt(a, 1) - 1} bundle(s) and ${(a % 10) + 10} sticks`,
      traps: [trap(borrowsWithoutPaying, digitAt(a, 1))],
      nudge: t`拆开的那捆，还算整捆吗？ | Does the opened bundle still count as a bundle?`,
      pointer: lit(t`拆完再数这里。 | Open it, then count here again.`, 'tens'),
    };
  }
  return {
    ask: t`先动手摆出${a}。要摆几捆？ | Lay out ${a} first. How many bundles does it take?`,
    answer: digitAt(a, 1),
    handsOn: false,
    writes: t`${a}是${digitAt(a, 1)}捆和${a % 10}根 | ${a} is ${digitAt(a, 1)} bundle(s) and ${a % 10} stick(s)`,
    nudge: t`每捆是一个十。 | Each bundle is a ten.`,
    pointer: t`看看${a}的十位。 | Look at the tens digit of ${a}.`,
  };
}

export const withSticks = (draw: DrawSum) =>
  newType('handsOn', 'sticks', (recipe) => {
    const sum = recipe.random.until(
      () => draw(recipe),
      (drawnSum) => drawnSum[0] >= 10 && resultOf(drawnSum) < 100,
    );
    const [a, operator, b] = sum;
    const [result, adds] = [resultOf(sum), operator === '+'];
    return {
      prompt: t`摆一摆：有${a}根小棒，${adds ? '再添上' : '拿走'}${b}根。现在有多少根？
        | Use sticks. Start with ${a}, and ${adds ? 'add' : 'take away'} ${b}. How many are there now?`,
      figure: { kind: 'blocks', rows: adds ? [a, b] : [a], sticks: true },
      answer: result,
      routes: [written(sum)],
      steps: [
        { handsOn: true, ...handlingStep(sum) },
        {
          ask: t`点一点，摆出${written(sum)}的结果。 | Tap to lay out the result of ${written(sum)}.`,
          figure: { kind: 'blocks', rows: [0], sticks: true, reports: 'value' },
          handsOn: true,
          sum: written(sum),
          nudge: t`最后有几捆？还有几根单根的？ | How many bundles are there in the end, and how many loose sticks?`,
          pointer: adds
            ? t`整捆的放一起，单根的放一起。 | Put bundles with bundles, and loose sticks with loose sticks.`
            : t`几十从整捆里拿，几根从单根里拿。 | Take tens from the bundles, and ones from the loose sticks.`,
        },
      ],
      solvedFigure: { kind: 'blocks', rows: [result], sticks: true },
      explanation: t`最后是${digitAt(result, 1)}捆和${result % 10}根，所以${equation(sum)}。
        | That makes ${digitAt(result, 1)} bundle(s) and ${result % 10} stick(s), so ${equation(sum)}.`,
    };
  });
