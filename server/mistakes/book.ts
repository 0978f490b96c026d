import { randomInt } from 'node:crypto';
import { findKnowledgePoint } from '@/content/catalogue';
import { similarItem } from '@/content/similar-item';
import type { MistakeRow } from '@/drizzle/schema/mistakes';
import { recordActiveSpan, recordActivity } from '@/server/activity/minutes';
import type { Learner } from '@/server/children/queries';
import { courseOf, lessonsOf } from '@/server/courses/course-state';
import { ApiError, found } from '@/server/http/api-error';
import type { Store } from '@/server/services';
import { withinBook } from '@/server/tutor/maths/pupil';
import type {
  MistakeEntry,
  MistakeFilter,
  MistakePage,
  MistakeRetry,
  ReviewQuestion,
} from '@/shared/contracts/mistakes';
import type { Item } from '@/shared/item';
import { markAnswer } from '@/shared/marking';
import { countSelectedMistakes } from '@/shared/mistake-count';
import { MAX_SEED, seededRandom } from '@/shared/random';
import { countByPoint, findMistakesByItemIds, listMistakes, updateMistake } from './queries';
import { afterRetry, daysToReview } from './schedule';

const PAGE_SIZE = 20;

const nameOf = (pointId: string, { language }: Learner) => findKnowledgePoint(pointId)?.name[language] ?? null;

export function toEntry(row: MistakeRow, child: Learner, now: Date): MistakeEntry {
  const { id, item, given, errorType, misconceptionId, source, mastered } = row;
  return {
    ...{ id, item, given, errorType, misconceptionId, source, mastered },
    pointName: nameOf(row.knowledgePointId, child),
    daysToReview: daysToReview(row.dueAt, now, child.account.timeZone),
  };
}

export async function readMistakeBook(
  { db, clock }: Store,
  child: Learner,
  filter: MistakeFilter,
): Promise<MistakePage> {
  const [rows, points] = await Promise.all([
    listMistakes(db, child.id, filter, PAGE_SIZE, (filter.page - 1) * PAGE_SIZE),
    countByPoint(db, child.id, filter),
  ]);
  return {
    entries: rows.map((row) => toEntry(row, child, clock.now())),
    pageCount: Math.ceil(countSelectedMistakes(points, filter) / PAGE_SIZE),
    points: points.map((point) => ({ ...point, name: nameOf(point.id, child) })),
  };
}

/** Links each item to its Mistake Book entry, if any, so that answering it reschedules that entry. */
export async function toReviewQuestions({ db }: Store, child: Learner, items: Item[]): Promise<ReviewQuestion[]> {
  const itemIds = items.map(({ id }) => id);
  const rows = await findMistakesByItemIds(db, child.id, itemIds);
  return items.map((item) => {
    const row = rows.find(({ itemId }) => itemId === item.id);
    return {
      id: row?.id ?? null,
      item,
      pointName: nameOf(item.knowledgePointId, child),
      misconceptionId: row?.misconceptionId ?? null,
    };
  });
}

/** Reschedules from the time of the answer, so a queued retry that is delivered twice counts once. */
export async function retryMistake(
  store: Store,
  child: Learner,
  row: MistakeRow,
  { given, ageMs = 0 }: MistakeRetry,
): Promise<MistakeEntry> {
  const { verdict } = markAnswer(row.item.answer, given);
  if (verdict === 'none' || verdict === 'form') throw new ApiError('badRequest', 'That is not a whole answer yet.');
  const now = store.clock.now();
  const answeredAt = new Date(Math.max(now.getTime() - ageMs, row.createdAt.getTime()));
  const changed = await updateMistake(
    store.db,
    row.id,
    afterRetry(row, verdict === 'right', answeredAt, child.account.timeZone),
  );
  if (ageMs > 0) await recordActiveSpan(store.db, child.id, answeredAt, answeredAt);
  else await recordActivity(store, child.id);
  return toEntry(changed, child, now);
}

export function drawSimilar(child: Learner, { item, knowledgePointId, misconceptionId }: MistakeRow): Item {
  const { focuses } = withinBook(child, { knowledgePointId });
  const unitIds = lessonsOf(courseOf(child, child.englishEditionId)).map(({ id }) => id);
  const random = seededRandom(randomInt(MAX_SEED));
  return found(
    similarItem(item, { random, focuses, unitIds, misconceptionId: misconceptionId ?? undefined }),
    'similar question',
  );
}
