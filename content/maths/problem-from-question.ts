import { formatDecimal, formatExpression, literalsOf, nodesOf, evaluate, type Expression } from '@/shared/arithmetic';
import { figureFaults } from '@/shared/figures/faults';
import type { Problem } from '@/shared/item';
import { placeOf, withFormSettled } from './classify';
import { generateProblem } from './generate';
import { skill } from './kit';
import { calculate, compare, compareMeasures, convertUnits, rewriteAs, roundTo, solveFor, workOut } from './methods';
import type { Exercise } from './methods';
import { findMathsPoint } from './points';
import type { AskedForm, WrittenQuestion } from './written/question';
import { readQuestion } from './written/read-question';

const MOST_NUMBERS = 8;
const MOST_DIGITS = 7;
const USUAL_FORMS: Record<string, AskedForm> = {
  fraction: 'simplest',
  mixed: 'improper',
  decimal: 'simplest',
  percent: 'decimal',
};

/** Short enough to talk through, and never below zero on the way. */
function isTeachable(...sides: Expression[]): boolean {
  const numbers = sides.flatMap(literalsOf);
  const isShort = numbers.length <= MOST_NUMBERS && numbers.every(({ text }) => text.length <= MOST_DIGITS);
  return isShort && !sides.flatMap(nodesOf).some((node) => evaluate(node)?.lt(0));
}

function exerciseOn(question: WrittenQuestion): Exercise | false | undefined {
  switch (question.kind) {
    case 'sum': {
      const { expression, form = 'remainder' } = question;
      return (
        isTeachable(expression) &&
        calculate(workOut(formatExpression(expression), form === 'remainder' ? form : 'decimal'))
      );
    }
    case 'rewrite': {
      const { number, form = USUAL_FORMS[number.form] } = question;
      const isExact = formatDecimal(number.value) !== null || (form !== 'decimal' && form !== 'percent');
      return form && isExact && isTeachable(number) && rewriteAs(number.text, form);
    }
    case 'equation':
      return isTeachable(question.left, question.right) && solveFor(question.text);
    case 'comparison': {
      const { left, right } = question;
      if ('measures' in left || 'measures' in right) {
        return 'measures' in left && 'measures' in right && compareMeasures(left.measures, right.measures);
      }
      return (
        isTeachable(left.expression, right.expression) &&
        compare(formatExpression(left.expression), formatExpression(right.expression))
      );
    }
    case 'conversion':
      return !question.rest && convertUnits(question.from, question.to);
    case 'rounding':
      return /^[\d.]{1,12}$/.test(question.number.text) && roundTo(question.number.text, question.place);
    case 'estimate':
    case 'numeral':
    case 'words':
      return undefined;
  }
}

/** A paper's numbers can be too long for the board, and the working is then talked through without it. */
function fittedToBoard(exercise: Exercise): Exercise {
  const figures = [exercise.figure, exercise.solvedFigure, ...exercise.steps.map(({ figure }) => figure)];
  if (figures.every((figure) => !figure || figureFaults(figure).length === 0)) return exercise;
  const unlit = { figure: undefined, lights: undefined, handsOn: undefined };
  const steps = exercise.steps.map((step) => ({
    ...step,
    ...unlit,
    nudge: { ...step.nudge, lights: undefined },
    pointer: { ...step.pointer, lights: undefined },
  }));
  return { ...exercise, figure: undefined, solvedFigure: undefined, steps };
}

/** The very calculation from a paper, as a problem that the tutor can teach. Null for a question in words. */
export function problemFromQuestion(printed: string, grade?: number): Problem | null {
  const question = withFormSettled(readQuestion(printed), grade);
  const { id, focus } = placeOf(question, grade);
  const [point, exercise] = [id && findMathsPoint(id), exerciseOn(question)];
  if (!point || !exercise) return null;
  const generator = skill('from-paper', () => fittedToBoard(exercise));
  return { ...generateProblem(point, generator, { seed: 1, difficulty: 2, focus }), focus };
}
