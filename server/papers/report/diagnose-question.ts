import { findKnowledgePoint } from '@/content/catalogue';
import { classify } from '@/content/maths/classify';
import { itemOf } from '@/content/maths/draw';
import { likelyErrorType } from '@/server/mistakes/cause';
import { classifyEnglish } from '@/server/papers/marking/classify-english';
import { correctQuestion } from '@/server/papers/marking/correct';
import type { DiagnosedQuestion, PlacedQuestion } from '@/shared/diagnosis';
import type { ErrorType } from '@/shared/enums';
import { plainItem, problemOn } from './question-item';

type Fault = Pick<DiagnosedQuestion, 'errorType' | 'misconceptionId' | 'parting'>;

const unexplained = (errorType: ErrorType | null): Fault => ({ errorType, misconceptionId: null, parting: null });

/** The sum and result of the line where the working goes wrong, if that line is a sum of its own: "80-25=65". */
function wrongSum({ working, firstWrongLine }: PlacedQuestion) {
  const [sum, result] = working[firstWrongLine ?? -1]?.split('=') ?? [];
  return sum && result ? [{ text: `${sum}=`, answer: result }] : [];
}

function faultIn(question: PlacedQuestion, grade: number): Fault {
  const { mark, form, answer, expected, firstWrongLine } = question;
  if (mark !== 'wrong') return unexplained(null);
  const cause = [question, ...wrongSum(question)]
    .map((written) => classify(written.text, written.answer, grade))
    .find(({ misconception }) => misconception);
  if (cause) return { errorType: cause.errorType, misconceptionId: cause.misconception, parting: cause.parting };
  if (firstWrongLine !== null) return unexplained('calculation');
  // No sum in the story is wrong, so the fault lies in which sums were chosen.
  if (form === 'word') return unexplained('method');
  return unexplained(expected ? likelyErrorType(expected, answer) : 'concept');
}

function asMaths(question: PlacedQuestion, grade: number) {
  const { knowledgePointId, focus } = classify(question.text, question.answer, grade);
  const problem = problemOn(question, grade);
  return {
    ...faultIn(question, grade),
    knowledgePointId,
    focus,
    item: problem ? itemOf(problem) : plainItem(question, grade),
    canTeach: problem !== null,
  };
}

function asEnglish(question: PlacedQuestion, grade: number) {
  const { knowledgePointId, errorType, why } = classifyEnglish(question);
  const { expected } = question;
  return {
    ...unexplained(errorType),
    parting: why,
    knowledgePointId,
    focus: (expected?.kind === 'words' && expected.accepted[0]) || null,
    item: plainItem(question, grade, why),
    canTeach: false,
  };
}

/** `knownPointId` is for a question whose point is known by other means than its words. */
export function diagnoseQuestion(
  question: PlacedQuestion,
  grade: number,
  knownPointId?: string | null,
): DiagnosedQuestion {
  const diagnosis = question.subject === 'english' ? asEnglish(question, grade) : asMaths(question, grade);
  const ticked = (mark: 'right' | 'wrong') => correctQuestion(question, { mark }, grade).mark;
  return {
    ...question,
    ...diagnosis,
    ...(question.mark !== 'wrong' && unexplained(question.mark === 'blank' ? 'unanswered' : null)),
    knowledgePointId: findKnowledgePoint(knownPointId ?? diagnosis.knowledgePointId ?? '')?.id ?? null,
    canTick: ticked('right') !== ticked('wrong'),
  };
}
