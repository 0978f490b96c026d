import type { Lesson, Unit } from '@/content/course';
import { taughtIn, type LessonRow, type Row, type Teaching, type UnitTable } from './table';

const QUIZ = { quizSize: 5, quizSeconds: 600 };

const isLesson = (row: Row) => row.kind !== 'anchor';

const taughtBefore = (row: Row, rows: Row[]) => taughtIn(rows.slice(0, rows.indexOf(row)));

function teachingsOf(row: LessonRow, unitRows: Row[], bookRows: Row[]): Teaching[] {
  if (row.kind === 'lesson') return row.teaches;
  if (row.kind === 'unitReview') return taughtBefore(row, unitRows);
  const taught = taughtBefore(row, bookRows);
  return row.pointIds.map((id) => {
    const teaching = taught.find(({ pointId }) => pointId === id);
    if (!teaching) throw new Error(`The review "${row.key}" names ${id}, which its book has not taught`);
    return teaching;
  });
}

/** Known only when whatever follows the lesson has a known page too. Two lessons can start on one page. */
function lastPageOf(row: LessonRow, { rows, pageEnd }: UnitTable): number | null {
  if (row.page === undefined) return null;
  const next = rows[rows.indexOf(row) + 1];
  if (!next) return pageEnd;
  return next.page === undefined ? null : Math.max(row.page, next.page - 1);
}

export function buildUnits(courseId: string, tables: UnitTable[]): Unit[] {
  const lessonRows = tables.flatMap(({ rows }) => rows.filter(isLesson));

  const buildLesson = (row: LessonRow, table: UnitTable): Lesson => {
    const teachings = teachingsOf(row, table.rows, lessonRows);
    return {
      id: `${courseId}-${row.key}`,
      courseId,
      order: lessonRows.indexOf(row) + 1,
      title: row.title,
      pageStart: row.page ?? null,
      pageEnd: lastPageOf(row, table),
      knowledgePointIds: teachings.map(({ pointId }) => pointId),
      focuses: Object.fromEntries(teachings.flatMap(({ pointId, focuses }) => (focuses ? [[pointId, focuses]] : []))),
      ...QUIZ,
    };
  };

  return tables.map((table) => {
    const { rows, ...heading } = table;
    return { ...heading, lessons: rows.filter(isLesson).map((row) => buildLesson(row, table)) };
  });
}
