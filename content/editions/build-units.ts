import type { Lesson, Unit } from '@/content/course';
import type { LessonRow, Row, Teaching, UnitTable } from './table';

const QUIZ = { quizSize: 5, quizSeconds: 600 };

const isLesson = (row: Row) => row.kind === 'lesson';

/** A review takes each point at the last focus taught, which keeps it within what the book has reached. */
function teachingsOf(row: LessonRow, { rows }: UnitTable): Teaching[] {
  if (row.teaches !== 'wholeUnit') return row.teaches;
  const taught = rows
    .slice(0, rows.indexOf(row))
    .filter(isLesson)
    .flatMap(({ teaches }) => (teaches === 'wholeUnit' ? [] : teaches));
  return [...new Map(taught.map((teaching) => [teaching.pointId, teaching])).values()];
}

/** Known only when whatever follows the lesson has a known page too. Two lessons can start on one page. */
function lastPageOf(row: LessonRow, { rows, pages: [, unitEnd] }: UnitTable): number | null {
  if (row.page === undefined) return null;
  const next = rows[rows.indexOf(row) + 1];
  if (!next) return unitEnd ?? null;
  return next.page === undefined ? null : Math.max(row.page, next.page - 1);
}

export function buildUnits(courseId: string, tables: UnitTable[]): Unit[] {
  const lessonRows = tables.flatMap(({ rows }) => rows.filter(isLesson));

  const buildLesson = (row: LessonRow, table: UnitTable): Lesson => {
    const teachings = teachingsOf(row, table);
    return {
      id: `${courseId}-${row.key}`,
      courseId,
      order: lessonRows.indexOf(row) + 1,
      title: row.title,
      pageStart: row.page ?? null,
      pageEnd: lastPageOf(row, table),
      knowledgePointIds: teachings.map(({ pointId }) => pointId),
      focuses: Object.fromEntries(teachings.flatMap(({ pointId, focus }) => (focus ? [[pointId, [focus]]] : []))),
      ...QUIZ,
    };
  };

  return tables.map((table) => ({
    number: table.number,
    title: table.title,
    pageStart: table.pages[0] ?? null,
    pageEnd: table.pages[1] ?? null,
    lessons: table.rows.filter(isLesson).map((row) => buildLesson(row, table)),
  }));
}
