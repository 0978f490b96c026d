import { and, asc, between, desc, eq, inArray, isNotNull, lt, lte, ne, notInArray, or } from 'drizzle-orm';
import { findKnowledgePoint } from '@/content/catalogue';
import { childProfiles, type ChildRow } from '@/drizzle/schema/children';
import { evidence } from '@/drizzle/schema/evidence';
import { mistakeEntries } from '@/drizzle/schema/mistakes';
import { diagnosisReports, paperUploads, type PaperUpload, type ReportRow } from '@/drizzle/schema/papers';
import type { Caller } from '@/server/auth/tokens';
import { ownedChild, type Learner } from '@/server/children/queries';
import type { Database } from '@/server/database/connection';
import { found } from '@/server/http/api-error';
import type { Store } from '@/server/services';
import { DAY, SECOND, shifted } from '@/server/time';
import type { PaperSummary } from '@/shared/contracts/papers';
import type { PointLevel } from '@/shared/diagnosis';
import type { Item } from '@/shared/item';
import { LIMITS } from '@/shared/limits';
import { costliestFirst } from '@/shared/mastery';
import { asPrinted } from './as-printed';

/** More than a school year of weekly tests in both subjects. */
const LISTED_PAPERS = 100;
const REMEMBERED_WORKSHEETS = 10;
const HABIT_WINDOW = 90 * DAY;

export interface OwnedPaper {
  child: Learner;
  upload: PaperUpload;
}

const isUnfinished = inArray(paperUploads.status, ['queued', 'analysing']);
const ofItsUpload = eq(diagnosisReports.uploadId, paperUploads.id);

/** Whoever looks at a paper applies its time-out, so that holds even with every worker dead. */
const failOverdue = ({ db, clock }: Store, childId: string) =>
  db
    .update(paperUploads)
    .set({ status: 'failed', errorCode: 'timeout' })
    .where(
      and(
        eq(paperUploads.childId, childId),
        isUnfinished,
        lte(paperUploads.queuedAt, shifted(clock.now(), -LIMITS.paperSeconds * SECOND)),
      ),
    )
    .returning();

export async function findUpload(db: Database, id: string): Promise<PaperUpload | undefined> {
  const [upload] = await db.select().from(paperUploads).where(eq(paperUploads.id, id));
  return upload;
}

export async function ownedPaper(store: Store, caller: Caller, id: string): Promise<OwnedPaper> {
  const upload = found(await findUpload(store.db, id), 'record');
  const child = await ownedChild(store.db, caller, upload.childId);
  const overdue = upload.status === 'done' ? [] : await failOverdue(store, child.id);
  return { child, upload: overdue.find((each) => each.id === upload.id) ?? upload };
}

/** Moves one try of a paper on. Gives nothing if that try is over, or the paper is gone. */
export async function advance(
  db: Database,
  { id, queuedAt }: Pick<PaperUpload, 'id' | 'queuedAt'>,
  status: PaperUpload['status'],
  errorCode: PaperUpload['errorCode'] = null,
): Promise<PaperUpload | undefined> {
  const [upload] = await db
    .update(paperUploads)
    .set({ status, errorCode })
    .where(and(eq(paperUploads.id, id), eq(paperUploads.queuedAt, queuedAt), isUnfinished))
    .returning();
  return upload;
}

export async function insertUpload(
  { db, clock }: Store,
  paper: Pick<PaperUpload, 'id' | 'childId' | 'grade' | 'imagePaths'>,
): Promise<PaperUpload> {
  const now = clock.now();
  const [upload] = await db
    .insert(paperUploads)
    .values({ ...paper, status: 'queued', queuedAt: now, createdAt: now })
    .returning();
  return found(upload, 'record');
}

/** Begins a new try of a failed paper. */
export async function requeue({ db, clock }: Store, id: string): Promise<PaperUpload | undefined> {
  const [upload] = await db
    .update(paperUploads)
    .set({ status: 'queued', errorCode: null, queuedAt: clock.now() })
    .where(and(eq(paperUploads.id, id), eq(paperUploads.status, 'failed')))
    .returning();
  return upload;
}

export const deleteUpload = (db: Database, id: string) => db.delete(paperUploads).where(eq(paperUploads.id, id));

const reportsOf = (db: Database, uploadId: string) =>
  db.select().from(diagnosisReports).where(eq(diagnosisReports.uploadId, uploadId));

export const reportOf = async (db: Database, uploadId: string) => found((await reportsOf(db, uploadId))[0], 'report');

/** Corrections from two phones take turns, so that neither is lost. */
export const lockReport = async (transaction: Database, uploadId: string) =>
  found((await reportsOf(transaction, uploadId).for('update'))[0], 'report');

export const putReport = (db: Database, report: Omit<ReportRow, 'id' | 'worksheet'>) =>
  db.insert(diagnosisReports).values(report).onConflictDoUpdate({ target: diagnosisReports.uploadId, set: report });

export const keepWorksheet = (db: Database, uploadId: string, worksheet: Item[]) =>
  db.update(diagnosisReports).set({ worksheet }).where(eq(diagnosisReports.uploadId, uploadId));

/** Whatever the child may have on paper: recent worksheets, and the Mistake Book, which prints too. */
export async function printedQuestions(db: Database, childId: string) {
  const reports = await db
    .select({ worksheet: diagnosisReports.worksheet })
    .from(paperUploads)
    .innerJoin(diagnosisReports, ofItsUpload)
    .where(and(eq(paperUploads.childId, childId), isNotNull(diagnosisReports.worksheet)))
    .orderBy(desc(paperUploads.createdAt))
    .limit(REMEMBERED_WORKSHEETS);
  const mistakes = await db
    .select({ item: mistakeEntries.item })
    .from(mistakeEntries)
    .where(eq(mistakeEntries.childId, childId))
    .orderBy(asc(mistakeEntries.mastered), desc(mistakeEntries.missedAt))
    .limit(LIMITS.printedMistakes);
  const [child] = await db.select().from(childProfiles).where(eq(childProfiles.id, childId));
  const items = [...reports.flatMap(({ worksheet }) => worksheet ?? []), ...mistakes.map(({ item }) => item)];
  return child ? items.map((item) => asPrinted(item, child.language)) : [];
}

export async function booksOf(db: Database, childId: string) {
  const [books] = await db
    .select({ maths: childProfiles.mathsEditionId, english: childProfiles.englishEditionId })
    .from(childProfiles)
    .where(eq(childProfiles.id, childId));
  return found(books, 'record');
}

/** The levels on the child's earlier papers, the latest first. */
export async function earlierLevels(db: Database, { childId, createdAt }: PaperUpload): Promise<PointLevel[]> {
  const reports = await db
    .select({ mastery: diagnosisReports.mastery })
    .from(paperUploads)
    .innerJoin(diagnosisReports, ofItsUpload)
    .where(and(eq(paperUploads.childId, childId), lt(paperUploads.createdAt, createdAt)))
    .orderBy(desc(paperUploads.createdAt))
    .limit(LISTED_PAPERS);
  return reports.flatMap(({ mastery }) => mastery);
}

/**
 * The misconceptions in the child's evidence within `HABIT_WINDOW` before `upload`. Paper evidence on `problemIds` is
 * excluded, because it may come from another photo of the same paper.
 */
export async function listRecentMisconceptionIds(db: Database, upload: PaperUpload, problemIds: string[]) {
  const rows = await db
    .selectDistinct({ misconceptionId: evidence.misconceptionId })
    .from(evidence)
    .where(
      and(
        eq(evidence.childId, upload.childId),
        between(evidence.createdAt, shifted(upload.createdAt, -HABIT_WINDOW), upload.createdAt),
        ne(evidence.sourceId, upload.id),
        or(ne(evidence.source, 'paper'), notInArray(evidence.problemId, problemIds)),
      ),
    );
  return rows.flatMap(({ misconceptionId }) => misconceptionId ?? []);
}

export async function listPapers(
  store: Store,
  child: Pick<ChildRow, 'id' | 'language'>,
  limit = LISTED_PAPERS,
): Promise<PaperSummary[]> {
  await failOverdue(store, child.id);
  const { subject, right, total, mastery } = diagnosisReports;
  const rows = await store.db
    .select({ upload: paperUploads, report: { subject, right, total, mastery } })
    .from(paperUploads)
    .leftJoin(diagnosisReports, ofItsUpload)
    .where(eq(paperUploads.childId, child.id))
    .orderBy(desc(paperUploads.createdAt))
    .limit(limit);
  return rows.map(({ upload, report }) => {
    const weakest = report?.mastery.toSorted(costliestFirst).find(({ level }) => level !== 'mastered');
    const weakestPoint = findKnowledgePoint(weakest?.knowledgePointId ?? '')?.name[child.language] ?? null;
    return {
      ...upload,
      createdAt: upload.createdAt.toISOString(),
      pageCount: upload.imagePaths.length,
      result: report && { ...report, weakestPoint },
    };
  });
}
