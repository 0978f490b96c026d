import { findLesson } from '@/content/catalogue';
import { findMisconception } from '@/content/maths/misconceptions/catalogue';
import type { Learner } from '@/server/children/queries';
import { sittingsNewestFirst, weakPoints } from '@/server/evidence/standings';
import type { Store } from '@/server/services';
import type { EvidencedPoint } from '@/shared/contracts/dashboard';
import { say, type Language } from '@/shared/language';
import { LIMITS } from '@/shared/limits';
import { groupsOf } from '@/shared/lists';
import { HABIT_COUNT } from '@/shared/mastery';
import { openedLessonIds, problemsOf, type EvidenceRow } from './queries';
import { lastMomentOf, localTime, type Span } from './week';

/** One lesson counts once: its twins repeat the same options, so a guessing child hits a trap again by chance. */
const countOccurrences = (rows: EvidenceRow[]) =>
  new Set(rows.map(({ id, source, sourceId }) => (source === 'lesson' ? sourceId : id))).size;

function commonestMisconception(problems: EvidenceRow[], language: Language): EvidencedPoint['misconception'] {
  const known = problems.flatMap(({ misconceptionId }) => findMisconception(misconceptionId ?? '') ?? []);
  const [matches] = groupsOf(known, ({ id }) => id).sort((a, b) => b.length - a.length);
  if (!matches) return null;
  const [{ id, name, habit }] = matches;
  const isHabit = countOccurrences(problems.filter(({ misconceptionId }) => misconceptionId === id)) >= HABIT_COUNT;
  const shown = isHabit ? name : say(`可能是：${name.zh}`, `May be: ${name.en}`);
  // `habit` states the error and then the rule. Without a label, the error reads as a rule too.
  const description = say(`错在哪儿：${habit.zh}`, `What goes wrong: ${habit.en}`);
  return { id, name: shown[language], habit: description[language] };
}

/** Spelling, listening and speaking are in every unit, so the latest one serves for them. */
const unitFor = (pointId: string, openedIds: string[]) =>
  openedIds.find((id) => findLesson(id)?.lesson.knowledgePointIds.includes(pointId)) ?? openedIds[0] ?? null;

/** The weakest points at the span's end, each with the problems that its level was worked out from. */
export async function readWeakPoints(store: Store, child: Learner, span: Span): Promise<EvidencedPoint[]> {
  const { db } = store;
  const { id, language } = child;
  const weakest = (await weakPoints(store, id, lastMomentOf(span))).slice(0, LIMITS.practicePoints);
  const pointIds = weakest.map(({ point }) => point.id);
  const [sittings, englishUnitIds] = await Promise.all([
    sittingsNewestFirst(db, id, pointIds, lastMomentOf(span)),
    openedLessonIds(db, id, child.englishEditionId),
  ]);
  const sourceIds = sittings.map(({ sourceId }) => sourceId);
  const rows = await problemsOf(db, sourceIds, pointIds, span.end);
  const bySitting = sittings.flatMap(({ pointId, sourceId }) =>
    rows.filter((row) => row.sourceId === sourceId && row.knowledgePointId === pointId),
  );

  return weakest.map(({ point, ...standing }) => {
    const counted = bySitting.filter((row) => row.knowledgePointId === point.id).slice(0, standing.total);
    return {
      ...point,
      ...standing,
      name: point.name[language],
      problems: counted.map((row) => ({
        ...row,
        question: row.question[language],
        at: localTime(row.createdAt, child),
      })),
      misconception: commonestMisconception(counted, language),
      lessonId: point.subject === 'english' ? unitFor(point.id, englishUnitIds) : null,
    };
  });
}
