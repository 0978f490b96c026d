import { lit, show, t, trap, type Misconception, type Sketch, type StepSketch } from '@/content/maths/kit';
import { solvedBy } from '@/content/maths/methods';
import { countsStartNumber } from '@/content/maths/misconceptions';
import { tidy } from '@/shared/numbers';
import { tenSteps } from './decimal-numbers';

export const ignoresDecimalPlace: Misconception = {
  id: 'ignores-decimal-place',
  name: t`小数的数位写错 | Puts a digit in the wrong decimal place`,
  errorType: 'concept',
  ask: t`小数点右边的每一位，各表示什么？ | What does each place after the point count?`,
  habit: t`数字没有写在它该在的数位上；没有的数位要用0占位。 | A digit is not in the place that it counts. An empty place must be held by 0.`,
};

/** The question that starts any reading of a line cut into ten. */
export const gapStep = (from: number, step: number): StepSketch => ({
  ask: t`从${from}到${from + step * 10}平均分成了十格。每小格是多少？
    | The line from ${from} to ${from + step * 10} has ten equal gaps. How much is each?`,
  answer: step,
  traps: [trap(ignoresDecimalPlace, step * 10)],
  writes: t`每小格是${step} | Each gap is ${step}`,
  nudge: t`两端的数相差多少？ | How far apart are the numbers at the ends?`,
  pointer: lit(t`十个这样的小格，合起来是${step * 10}。 | Ten such gaps make ${step * 10}.`, 'tick:0', 'tick:1'),
});

/** A dot so many steps along from a round number. */
export function readDot(from: number, step: number, steps: number): Sketch {
  const at = tidy(from + step * steps);
  return {
    prompt: t`数线上的点表示哪个小数？ | Which decimal does the dot show?`,
    figure: tenSteps(from, step, [{ at, label: '?' }]),
    ...solvedBy([`${show(from)} + ${show(step * steps)}`]),
    traps: [trap(ignoresDecimalPlace, from + step * steps * 10), trap(countsStartNumber, at + step)],
    steps: [
      gapStep(from, step),
      {
        ask: t`从${from}数到这个点，它是多少？ | Count on from ${from} to the dot. What is it?`,
        writes: t`${from}再添${steps}个${step}是${at} | ${from} and ${steps} lot(s) of ${step}: ${at}`,
        nudge: t`每往右一格，就多${step}。 | Each gap to the right adds ${step}.`,
        pointer: lit(t`起点和这个点之间有几格？ | How many gaps lie between the start and the dot?`, 'point:0'),
      },
    ],
    explanation: t`每小格是${step}，从${from}往右数${steps}格，就是${at}。
      | Each gap is ${step}, and ${steps} gap(s) on from ${from} is ${at}.`,
  };
}
