import type { PaperUpload, ReportRow } from '@/drizzle/schema/papers';
import type { Database } from '@/server/database/connection';
import { replaceEvidence, type Sitting } from '@/server/evidence/queries';
import { addMistakes } from '@/server/mistakes/queries';
import { withdrawMistakes } from '@/server/mistakes/withdraw';
import type { Subject } from '@/shared/enums';
import { booksOf, listRecentMisconceptionIds, putReport } from './queries';
import { diagnose } from './report/diagnose';
import { recordsOf } from './report/records';

export const sittingOf = ({ id, childId, createdAt }: PaperUpload, subject: Subject = 'maths'): Sitting => ({
  childId,
  subject,
  source: 'paper',
  sourceId: id,
  at: createdAt,
});

/** Works the report out afresh, and brings the child's evidence and Mistake Book into line with it. */
export async function saveReport(
  transaction: Database,
  upload: PaperUpload,
  { pages, questions }: Pick<ReportRow, 'pages' | 'questions'>,
  changedQuestionId?: string,
): Promise<void> {
  const { findings, mistakes } = recordsOf(questions);
  const problemIds = findings.map(({ problemId }) => problemId);
  const recentMisconceptionIds = await listRecentMisconceptionIds(transaction, upload, problemIds);
  const diagnosis = diagnose(questions, await booksOf(transaction, upload.childId), recentMisconceptionIds);
  await putReport(transaction, { ...diagnosis, pages, questions, uploadId: upload.id, childId: upload.childId });

  const sitting = sittingOf(upload, diagnosis.subject);
  // A correction leaves the other questions' entries as they are, with whatever reviews they have had since.
  const isAffected = ([questionId]: [string, unknown]) => !changedQuestionId || questionId === changedQuestionId;
  const kept = [...mistakes].filter((entry) => !isAffected(entry)).map(([, { item }]) => item.id);
  await replaceEvidence(transaction, sitting, findings);
  await withdrawMistakes(transaction, sitting, kept);
  await addMistakes(
    transaction,
    sitting,
    [...mistakes].filter(isAffected).map(([, mistake]) => mistake),
  );
}
