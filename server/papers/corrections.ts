import type { PaperUpload } from '@/drizzle/schema/papers';
import type { Database } from '@/server/database/connection';
import { ApiError, found } from '@/server/http/api-error';
import type { QuestionCorrection } from '@/shared/contracts/papers';
import type { DiagnosedQuestion } from '@/shared/diagnosis';
import { correctQuestion } from './marking/correct';
import { lockReport } from './queries';
import { diagnoseQuestion } from './report/diagnose-question';
import { findFaultyOperation } from './report/wrong-step';
import { saveReport } from './save-report';

export const questionIn = (questions: DiagnosedQuestion[], questionId: string) =>
  found(
    questions.find(({ id }) => id === questionId),
    'question',
  );

function replaceQuestion(
  db: Database,
  upload: PaperUpload,
  questionId: string,
  replace: (question: DiagnosedQuestion) => DiagnosedQuestion[],
): Promise<void> {
  return db.transaction(async (transaction) => {
    const { pages, questions: before } = await lockReport(transaction, upload.id);
    const changed = questionIn(before, questionId);
    const questions = before.flatMap((question) => (question === changed ? replace(question) : question));
    await saveReport(transaction, upload, { pages, questions }, questionId);
  });
}

export const applyCorrection = (
  db: Database,
  upload: PaperUpload,
  questionId: string,
  correction: QuestionCorrection,
) =>
  replaceQuestion(db, upload, questionId, (question) => {
    const corrected = { ...question, ...correctQuestion(question, correction, upload.grade) };
    // Without the family's word for it, a guess at the answer would be marked as if it were certain.
    if (corrected.doubt === 'reading' || (question.doubt === 'reading' && correction.answer === undefined)) {
      throw new ApiError('notAnAnswer', 'Give just the answer, as it is written on the paper.');
    }
    // A maths point may have come from the model, and holds for as long as the question's words do.
    // A point that came from a faulty step is derived again.
    const keepsPoint =
      corrected.text === question.text && question.subject !== 'english' && !findFaultyOperation(question);
    return [diagnoseQuestion(corrected, upload.grade, keepsPoint ? question.knowledgePointId : null)];
  });

export const leaveOutQuestion = (db: Database, upload: PaperUpload, questionId: string) =>
  replaceQuestion(db, upload, questionId, () => []);
