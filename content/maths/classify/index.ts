import { findMathsPoint } from '@/content/maths/points';
import type { WrittenQuestion } from '@/content/maths/written/question';
import { readQuestion } from '@/content/maths/written/read-question';
import { knownValue, simpleSum } from '@/content/maths/written/sums';
import { parseExpression } from '@/shared/arithmetic';
import { FIRST_GRADE_WITH_DECIMAL_QUOTIENTS, type ErrorType } from '@/shared/enums';
import type { Bilingual } from '@/shared/language';
import { markAnswer } from '@/shared/marking';
import { inNotation } from '@/shared/marking/notation';
import { AMOUNT } from '@/shared/marking/notation/vocabulary';
import { ANSWER_SEPARATOR } from '@/shared/paper';
import { pattern } from '@/shared/plain-text';
import { causeOf } from './cause-of';
import { pointOf } from './point-of';
import { isInPointScope } from './point-scope';

export interface Classification {
  /** Null for a question in words that holds no point's key terms, and for one beyond its nearest point's scope. */
  knowledgePointId: string | null;
  /** The case of that point, for drawing problems like this one. */
  focus: string | null;
  /** Null for a right answer, and for a wrong one that no misconception explains. */
  errorType: ErrorType | null;
  /** A misconception's id. */
  misconception: string | null;
  /** For a parent: where the child's working parts from the right one. */
  parting: Bilingual | null;
  /** For a story, the right answer that `misconception` and `parting` presume. */
  assumedAnswer?: string;
}

const AMOUNTS = pattern('g')`-?${AMOUNT}`;

/** One number, a ratio, a quotient with its remainder, or a sign, without units or working. */
function plainAnswer(question: WrittenQuestion, answer: string): string | undefined {
  if (question.kind === 'comparison' && !question.picks) {
    return markAnswer({ kind: 'comparison', sign: '=' }, answer).reading ?? undefined;
  }
  const result = inNotation(answer.replace(ANSWER_SEPARATOR, '……')).split('=').at(-1) ?? '';
  const [first, second, ...others] = result.match(AMOUNTS) ?? [];
  if (question.kind === 'ratio' && second && result.includes(':')) return `${first}:${second}`;
  if (!first || others.length > 0 || (second && !result.includes('…'))) return undefined;
  if (second) return second === '0' ? first : `${first}……${second}`;
  return question.kind === 'rewrite' && question.form === 'percent' ? first.replace(/%?$/, '%') : first;
}

/** A question that names no form is taken to want the one that the child used, or else the one that their grade would. */
function withFormSettled(question: WrittenQuestion, grade = 0, answer = ''): WrittenQuestion {
  const written = parseExpression(answer);
  const used = written?.kind === 'number' && written.form !== 'whole' ? written.form : undefined;
  if (question.kind === 'ratio')
    return { ...question, form: question.form ?? (/^[^:]+$/.test(answer) ? 'value' : 'simplest') };
  if (question.kind === 'rewrite') return { ...question, form: question.form ?? used };
  if (question.kind !== 'sum' || question.form) return question;
  const isInexact = simpleSum(question.expression)?.operator === '÷' && knownValue(question.expression).d > 1;
  if (!isInexact || answer.includes('…')) return question;
  return { ...question, form: used ?? (grade >= FIRST_GRADE_WITH_DECIMAL_QUOTIENTS ? 'decimal' : undefined) };
}

/** The question with its form settled, and the child's answer in plain notation. */
export function readAnsweredQuestion(printed: string, answer: string, grade?: number) {
  const asked = readQuestion(printed);
  const given = plainAnswer(asked, answer);
  return { question: withFormSettled(asked, grade, given), given };
}

export function placeOf(question: WrittenQuestion, grade?: number) {
  const [id = '', focus] = pointOf(question, grade)?.split(':') ?? [];
  return { id: id || null, focus: findMathsPoint(id)?.focuses?.find((known) => known === focus) };
}

/** What a printed question tests, and what lies behind the child's answer to it. */
export function classify(printed: string, answer: string, grade?: number): Classification {
  const { question, given } = readAnsweredQuestion(printed, answer, grade);
  const cause = given === undefined ? undefined : causeOf(question, given, grade);
  const { id, focus = null } = placeOf(question, grade);
  const isInScope = id !== null && isInPointScope(printed, id);
  return {
    knowledgePointId: isInScope ? id : null,
    focus: isInScope ? focus : null,
    errorType: answer.trim() ? (cause?.misconception.errorType ?? null) : 'unanswered',
    misconception: cause?.misconception.id ?? null,
    parting: cause ? (cause.parting ?? cause.misconception.habit) : null,
    assumedAnswer: cause?.assumedAnswer,
  };
}
