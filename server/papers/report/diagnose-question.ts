import { isDeepStrictEqual } from 'node:util';
import { findKnowledgePoint } from '@/content/catalogue';
import { classify } from '@/content/maths/classify';
import { itemOf } from '@/content/maths/draw';
import { sentences } from '@/content/maths/kit';
import { wrongOperation } from '@/content/maths/misconceptions';
import { findMathsPoint } from '@/content/maths/points';
import { likelyErrorType, mistakeOn } from '@/server/mistakes/cause';
import { classifyEnglish } from '@/server/papers/marking/classify-english';
import { correctQuestion } from '@/server/papers/marking/correct';
import { checkLine, findFalseLineIndex } from '@/server/papers/marking/working';
import type { Answer } from '@/shared/answer';
import type { DiagnosedQuestion, PlacedQuestion } from '@/shared/diagnosis';
import type { ErrorType } from '@/shared/enums';
import type { Item } from '@/shared/item';
import { markAnswer } from '@/shared/marking';
import { matchTrap } from '@/shared/marking/match-trap';
import { ANSWER_SEPARATOR } from '@/shared/paper';
import { findProblemToTeach, keyOf, plainItem, problemOn } from './question-item';
import { isWordProblem } from './question-kinds';
import { listRestatements, type AnsweredText } from './restatements';
import { known } from './tallies';
import { findFaultyOperation, wrongSteps } from './wrong-step';

type Fault = Pick<DiagnosedQuestion, 'errorType' | 'misconceptionId' | 'parting'>;

const OPERATOR = /[-−+×÷]/;

const unexplained = (errorType: ErrorType | null): Fault => ({ errorType, misconceptionId: null, parting: null });

function causeIn({ text, answer }: AnsweredText, expected: Answer | null, grade: number): Fault[] {
  const { errorType, misconception, parting, assumedAnswer } = classify(text, answer, grade);
  // A rule that presumes another right answer has misread the story.
  if (assumedAnswer && expected && markAnswer(expected, assumedAnswer).verdict === 'wrong') return [];
  return misconception ? [{ errorType, misconceptionId: misconception, parting }] : [];
}

/** The error type of a wrong answer that no misconception or line of working explains. */
function inferErrorType(question: PlacedQuestion, expected: Answer, grade: number): ErrorType {
  const { text, answer } = question;
  const missedIndex = keyOf(question, grade).findIndex((part) => isDeepStrictEqual(part, expected));
  const errorType = likelyErrorType(expected, answer.split(ANSWER_SEPARATOR)[missedIndex] ?? answer);
  const point = findMathsPoint(classify(text, answer, grade).knowledgePointId ?? '');
  const needsCalculation =
    isWordProblem(question) ||
    /\d:\d/.test(text) ||
    listRestatements(question).some((restatement) => OPERATOR.test(restatement.text)) ||
    (point?.competencies.includes('calculation') ?? true);
  return errorType === 'calculation' && !needsCalculation ? 'concept' : errorType;
}

function faultIn(question: PlacedQuestion, grade: number): Fault {
  const { text, mark, form, expected, firstWrongLine } = question;
  if (mark !== 'wrong') return unexplained(null);
  const steps = wrongSteps(question);
  const [step] = steps;
  // Once the working has taken its own way, a misconception that gives the same final answer does so by chance.
  const suspects = step && firstWrongLine !== 0 ? steps : [...listRestatements(question), ...steps];
  const [cause] = suspects.flatMap((written) => causeIn(written, expected, grade));
  if (step)
    return { ...(cause ?? unexplained('calculation')), parting: sentences(step.parting, cause?.parting ?? false) };
  // A sum in words prints no sign to misread, so only the error type applies.
  if (cause?.misconceptionId === wrongOperation.id && !OPERATOR.test(text)) return unexplained(cause.errorType);
  if (cause) return cause;
  if (firstWrongLine !== null) return unexplained('calculation');
  if (!expected) return unexplained(null);
  // If no sum in the story is false, the fault lies in which sums were chosen.
  if (form === 'word') return unexplained(findFalseLineIndex(question) < 0 ? 'method' : 'calculation');
  return unexplained(inferErrorType(question, expected, grade));
}

const LAW_POINT_IDS = ['addition-laws', 'multiplication-laws', 'distributive-law'];

/** A miss does not count against a law when the first line of working, where the law is applied, is true. */
export function isLawAppliedCorrectly(question: PlacedQuestion, pointId: string): boolean {
  return question.mark === 'wrong' && LAW_POINT_IDS.includes(pointId) && checkLine(question, 0) === true;
}

function asMaths(question: PlacedQuestion, grade: number) {
  const fault = faultIn(question, grade);
  // A miscalculated step counts against its own point, so that practice targets it and not the method around it.
  const classification = [...known(findFaultyOperation(question)), ...listRestatements(question)]
    .map(({ text, answer }) => classify(text, answer, grade))
    .find(({ knowledgePointId }) => knowledgePointId);
  const problem = problemOn(question, grade);
  return {
    ...fault,
    knowledgePointId: classification?.knowledgePointId ?? null,
    focus: classification?.focus ?? null,
    item: problem ? itemOf(problem) : plainItem(question, grade, fault.parting),
    canTeach: findProblemToTeach(question, grade) !== null,
  };
}

function asEnglish(question: PlacedQuestion, grade: number) {
  const { knowledgePointId, errorType, why } = classifyEnglish(question);
  const { expected } = question;
  return {
    ...unexplained(expected ? errorType : null),
    parting: why,
    knowledgePointId,
    focus: (expected?.kind === 'words' && expected.accepted[0]) || null,
    item: plainItem(question, grade, why),
    canTeach: false,
  };
}

/** A worksheet's own item knows its point and its traps, and keeps its figure in the Mistake Book. */
function asOwnItem(question: PlacedQuestion, item: Item, grade: number) {
  const { mark, answer } = question;
  const { errorType, misconceptionId = null } = mistakeOn(item, answer);
  return {
    errorType,
    misconceptionId,
    parting: (misconceptionId && matchTrap(item.answer, item.traps, answer)?.parting) || item.explanation,
    knowledgePointId: item.knowledgePointId,
    focus: item.focus ?? null,
    item: mark === 'wrong' ? item : null,
    canTeach: findProblemToTeach(question, grade) !== null,
  };
}

/** `knownPointId` is a point known by other means than the question's words. A faulty operation's point overrides it. */
export function diagnoseQuestion(
  question: PlacedQuestion,
  grade: number,
  knownPointId?: string | null,
): DiagnosedQuestion {
  const asSubject = question.subject === 'english' ? asEnglish : asMaths;
  const diagnosis = question.printed ? asOwnItem(question, question.printed, grade) : asSubject(question, grade);
  const ticked = (mark: 'right' | 'wrong') => correctQuestion(question, { mark }, grade).mark;
  const pointId = (findFaultyOperation(question) ? null : knownPointId) ?? diagnosis.knowledgePointId ?? '';
  return {
    ...question,
    ...diagnosis,
    ...(question.mark !== 'wrong' && unexplained(question.mark === 'blank' ? 'unanswered' : null)),
    knowledgePointId: isLawAppliedCorrectly(question, pointId) ? null : (findKnowledgePoint(pointId)?.id ?? null),
    canTick: ticked('right') !== ticked('wrong'),
  };
}
