import {
  formatDecimal,
  formatExpression,
  literalsOf,
  nodesOf,
  evaluate,
  type Expression,
  type NumberLiteral,
} from '@/shared/arithmetic';
import { figureFaults } from '@/shared/figures/faults';
import type { Problem } from '@/shared/item';
import { say } from '@/shared/language';
import { decimalPlaces } from '@/shared/numbers';
import { placeOf, readAnsweredQuestion } from './classify';
import { generateProblem } from './generate';
import { lcm, skill } from './kit';
import { calculate, compare, compareMeasures, convertUnits, rewriteAs, roundTo, solveFor, workOut } from './methods';
import type { Exercise } from './methods';
import { findMathsPoint } from './points';
import { findRatioValue } from './points/proportion/meaning-of-ratio';
import { simplifyRatio } from './points/proportion/simplifying-ratios';
import type { AskedForm, WrittenQuestion } from './written/question';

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

/** The multiplier that makes a ratio's term whole. */
const getScale = ({ form, text, value }: NumberLiteral) =>
  form === 'decimal' ? 10 ** decimalPlaces(text) : Number(value.d);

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
      const { number, form: askedForm = USUAL_FORMS[number.form] } = question;
      const form = askedForm === 'fraction' && number.form !== 'percent' ? USUAL_FORMS[number.form] : askedForm;
      const isAlreadyInForm =
        form === number.form || (form === 'simplest' && number.text === number.value.toFraction());
      if (isAlreadyInForm) return undefined;
      const isExact = formatDecimal(number.value) !== null || (form !== 'decimal' && form !== 'percent');
      return form && isExact && isTeachable(number) && rewriteAs(number.text, form);
    }
    case 'ratio': {
      const { first, second, form } = question;
      if (!isTeachable(first, second)) return undefined;
      if (form === 'value') return findRatioValue(first.text, second.text);
      return simplifyRatio(first.text, second.text, lcm(getScale(first), getScale(second)));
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

/**
 * The very calculation from a paper, as a problem that the tutor can teach. Null for a question in words. If `printed`
 * names no form, as in "3/4=", the child's `answer` shows which one the paper's heading asked for.
 */
export function problemFromQuestion(printed: string, grade?: number, answer = ''): Problem | null {
  const { question } = readAnsweredQuestion(printed, answer, grade);
  const { id, focus } = placeOf(question, grade);
  const [point, exercise] = [id && findMathsPoint(id), exerciseOn(question)];
  if (!point || !exercise) return null;
  // `exercise.prompt` would restate "2/5千米" as "0.4千米" and "5²" as "5 × 5", which is half of the question done.
  const keepsPrintedText = /[²³]/.test(printed) || (question.kind === 'conversion' && printed.includes('/'));
  const prompt = keepsPrintedText ? say(printed, printed) : exercise.prompt;
  const generator = skill('from-paper', () => fittedToBoard({ ...exercise, prompt }));
  return { ...generateProblem(point, generator, { seed: 1, difficulty: 2, focus }), focus };
}
