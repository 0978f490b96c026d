import type { Finding } from '@/server/evidence/queries';
import type { Mistake } from '@/server/mistakes/queries';
import type { DiagnosedQuestion } from '@/shared/diagnosis';
import { say } from '@/shared/language';
import { spacedSum } from '@/shared/spaced-sum';
import { findFaultyOperation } from './wrong-step';

const UNKNOWN_POINT = 'unknown';

/** The faulty operation that explains the question's knowledge point. Undefined if it is the whole question. */
function getFaultyInnerOperation(question: DiagnosedQuestion): string | undefined {
  const operationText = findFaultyOperation(question)?.text;
  if (!operationText || spacedSum(operationText) === spacedSum(question.text)) return undefined;
  return operationText.replace(/=$/, '');
}

/** What a paper adds to the child's evidence and, by question id, to the Mistake Book. An unsure answer adds nothing. */
export function recordsOf(questions: DiagnosedQuestion[]) {
  const findings = new Map<string, Finding>();
  const mistakes = new Map<string, Mistake>();
  for (const question of questions.filter(({ mark }) => mark !== 'unsure')) {
    const { id, text, mark, knowledgePointId, errorType, misconceptionId } = question;
    const given = question.answer || null;
    const faultyOperation = getFaultyInnerOperation(question);
    const item = question.item && {
      ...question.item,
      ...(faultyOperation && { focus: question.focus ?? undefined }),
      faultyOperation,
      knowledgePointId: knowledgePointId ?? UNKNOWN_POINT,
    };
    if (item && errorType) mistakes.set(id, { item, given, errorType, misconceptionId });
    if (!knowledgePointId) continue;
    // A sum that stands on the paper twice counts twice.
    const problemId = item && !findings.has(item.id) ? item.id : id;
    const outcome = mark === 'right' ? 'alone' : 'missed';
    findings.set(problemId, {
      knowledgePointId,
      problemId,
      outcome,
      question: faultyOperation
        ? say(`${text}（错在 ${faultyOperation}）`, `${text} (slip at ${faultyOperation})`)
        : say(text, text),
      given,
      misconceptionId,
    });
  }
  return { findings: [...findings.values()], mistakes };
}
