import type { Course } from '@/content/course';
import { editionOf } from '@/content/editions';
import { books } from '@/content/editions/books';
import { buildUnits } from '@/content/editions/build-units';
import { pages, taughtIn, unit, type Book, type Row } from '@/content/editions/table';
import { say } from '@/shared/language';
import { range } from '@/shared/lists';

const DAYS = 10;
const DAYS_A_WEEK = 5;
const PROJECT_WEIGHT = 0.5;

/** Days go to units as seats go to parties (Sainte-Laguë): a long unit gets several, a short project none. */
function shareDays({ units }: Book) {
  const shares = units
    .filter(({ rows }) => rows.every(({ kind }) => kind !== 'review'))
    .map(({ number, title, rows }) => ({
      title,
      weight: number ? 1 : PROJECT_WEIGHT,
      lessons: rows.filter(({ kind }) => kind === 'lesson'),
      days: 0,
    }));
  const claim = ({ lessons, weight, days }: (typeof shares)[number]) => (lessons.length * weight) / (2 * days + 1);
  for (let day = 0; day < DAYS; day++) {
    shares.reduce((strongest, share) => (claim(share) > claim(strongest) ? share : strongest)).days++;
  }
  return shares;
}

function daysOf(book: Book): Row[] {
  const days = shareDays(book).flatMap(({ title, lessons, days }) =>
    range(days).map((day) => {
      const covered = lessons.filter((_, index) => Math.floor((index * days) / lessons.length) === day);
      return { title, teaches: taughtIn(covered) };
    }),
  );
  return days.map(({ title, teaches }, index) => ({
    kind: 'lesson',
    key: `day-${index + 1}`,
    title: say(`第${index + 1}天 · ${title.zh}`, `Day ${index + 1} · ${title.en}`),
    teaches,
  }));
}

function winterCourse(book: Book): Course {
  const id = `maths-winter-${book.publisher}-${book.grade}`;
  const days = daysOf(book);
  return {
    id,
    editionId: editionOf(book).id,
    kind: 'holiday',
    subject: 'maths',
    grade: book.grade,
    title: say('寒假数学十天', 'Ten days of winter maths'),
    blurb: say('每天一课，把上学期的课本温习一遍。', 'One lesson a day, back through your autumn textbook.'),
    premium: true,
    units: buildUnits(id, [
      unit(null, '第一周', 'Week 1', pages(), days.slice(0, DAYS_A_WEEK)),
      unit(null, '第二周', 'Week 2', pages(), days.slice(DAYS_A_WEEK)),
    ]),
  };
}

/** Publishers teach different things in one autumn, so each book has its own. */
export const winterCourses = books.filter(({ term }) => term === 'autumn').map(winterCourse);
