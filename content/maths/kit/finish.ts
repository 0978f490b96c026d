import type { ProblemDraft } from '@/content/maths/knowledge-point';
import { slipsOn } from '@/content/maths/misconceptions/predict';
import type { Answer } from '@/shared/answer';
import { operationsOf, parseExpression } from '@/shared/arithmetic';
import type { Step } from '@/shared/item';
import { say, type Bilingual, type Wording } from '@/shared/language';
import { showAnswer } from '@/shared/marking';
import type { Random } from '@/shared/random';
import { unitLabel } from '@/shared/units';
import { isChoosing, plainAnswer, settle, type Settled } from './settle';
import type { AnswerSketch, Sketch, StepSketch, TrapSketch } from './sketch';
import { inBoth, isPresent, withMinusSigns } from './text';

const squeezed = (text: string) => text.replace(/ /g, '').replace(/−/g, '-');

/** A sum that the child does not see written can be miscalculated, but not misread or worked in the wrong order. */
function slipsIn(sum: string | undefined, question: Bilingual, answer: AnswerSketch): TrapSketch[] {
  const expression = sum && parseExpression(sum);
  if (!expression || isChoosing(answer) || !['number', 'remainder'].includes(plainAnswer(answer).kind)) return [];
  const isShown = squeezed(question.zh).includes(squeezed(sum));
  if (!isShown && operationsOf(expression).length > 1) return [];
  const slips = slipsOn({ kind: 'sum', expression });
  return isShown ? slips : slips.filter(({ misconception }) => misconception.errorType !== 'misread');
}

function routesOf({ routes, steps }: Sketch): string[] | undefined {
  const sums = steps.filter(isPresent).map(({ sum }) => sum);
  const last = sums.at(-1);
  return routes ?? (last && sums.filter(Boolean).length === 1 ? [last] : undefined);
}

/** The generator's own traps, and those that its calculation brings. */
export const trapsOf = (sketch: Sketch): TrapSketch[] => [
  ...(isChoosing(sketch.answer) ? sketch.answer.traps : []),
  ...(sketch.traps ?? []).filter(isPresent),
  ...slipsIn(routesOf(sketch)?.[0], sketch.prompt, sketch.answer),
];

/** In Chinese working, the unit follows the result in brackets: 24 × 3 = 72（支）. */
function workedLine(sum: string, answer: Answer): Wording {
  const line = (result: string) => withMinusSigns(`${sum} ${answer.kind === 'estimate' ? '≈' : '='} ${result}`);
  const label = answer.kind === 'number' && (answer.unit ? unitLabel(answer.unit, 'zh') : answer.counter?.zh);
  const zh = label && !label.startsWith('°') ? `${answer.value}（${label}）` : showAnswer(answer, 'zh');
  const en = showAnswer(answer, 'en');
  return zh === en ? line(zh) : say(line(zh), line(en));
}

function boardLine({ writes, sum }: StepSketch, answer: Answer): Wording {
  if (writes) return typeof writes === 'string' ? withMinusSigns(writes) : writes;
  if (answer.kind === 'choice') return answer.options[answer.correct]?.label ?? '';
  return sum ? workedLine(sum, answer) : inBoth((language) => withMinusSigns(showAnswer(answer, language)));
}

function finishStep(sketch: StepSketch, { answer, traps }: Settled, random: Random): Step {
  const { ask, nudge, pointer, figure, lights, handsOn, simpler } = sketch;
  return {
    ask,
    answer,
    writes: boardLine(sketch, answer),
    hints: [nudge, pointer],
    traps,
    figure,
    lights,
    handsOn,
    simpler: simpler ? { ask: simpler.ask, answer: settle(simpler.answer, [], random).answer } : undefined,
  };
}

export function finish(sketch: Sketch, random: Random): ProblemDraft {
  const traps = trapsOf(sketch);
  const whole = settle(sketch.answer, traps, random);
  const steps = sketch.steps.filter(isPresent).map((step, index, all) => {
    const isLast = index === all.length - 1;
    const answer = step.answer ?? (isLast ? sketch.answer : undefined);
    if (answer === undefined) throw new Error(`Only the last step may leave out its answer: ${step.ask.en}`);
    // The options keep one order from the whole question to its last step.
    if (answer === sketch.answer && isChoosing(answer)) return finishStep(step, whole, random);
    const own = [...(step.traps ?? []).filter(isPresent), ...slipsIn(step.sum, step.ask, answer)];
    return finishStep(step, settle(answer, isLast ? [...traps, ...own] : own, random), random);
  });
  return { ...sketch, ...whole, routes: routesOf(sketch), steps };
}
