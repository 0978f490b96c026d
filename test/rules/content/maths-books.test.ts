import { describe, expect, it } from 'vitest';
import { courses } from '@/content/catalogue';
import { editionOf } from '@/content/editions';
import { books as tables } from '@/content/editions/books';
import { buildUnits } from '@/content/editions/build-units';
import { anchor, lesson, pages, review, unit, unitReview } from '@/content/editions/table';
import { findMathsPoint, mathsPoints } from '@/content/maths/points';
import lessonKeys from './lesson-keys.json';

const books = tables.map((book) => {
  const { id } = editionOf(book);
  const units = buildUnits(id, book.units);
  return { id, units, lessons: units.flatMap(({ lessons }) => lessons) };
});

const rising = (values) => [...values].sort((a, b) => a - b);

describe('the maths books', () => {
  it('cover both terms of six grades for three publishers', () => {
    expect(new Set(books.map(({ id }) => id)).size).toBe(36);
  });

  it('name only points and focuses that exist, as do the other courses', () => {
    const lessons = courses
      .filter(({ subject }) => subject === 'maths')
      .flatMap(({ units }) => units.flatMap((each) => each.lessons));
    const unknown = lessons.flatMap(({ knowledgePointIds, focuses }) =>
      knowledgePointIds.flatMap((id) => {
        const point = findMathsPoint(id);
        return point
          ? (focuses[id] ?? []).filter((focus) => !point.focuses?.includes(focus)).map((focus) => `${id}:${focus}`)
          : id;
      }),
    );
    expect([...new Set(unknown)]).toEqual([]);
  });

  it.each([1, 2, 3, 4, 5, 6])(
    'give grade %i one free topic course among several, and ten-lesson winter courses',
    (grade) => {
      const of = (kind) =>
        courses.filter((each) => each.subject === 'maths' && each.grade === grade && each.kind === kind);
      const length = ({ units }) => units.flatMap((each) => each.lessons).length;
      expect(of('topic').filter(({ premium }) => !premium)).toHaveLength(1);
      expect(of('topic').length).toBeGreaterThanOrEqual(5);
      expect(
        of('topic')
          .filter((course) => length(course) < 6)
          .map(({ id }) => id),
      ).toEqual([]);
      expect(of('holiday').map(length)).toEqual([10, 10, 10]);
    },
  );

  it('teach every knowledge point somewhere', () => {
    const taught = new Set(books.flatMap(({ lessons }) => lessons.flatMap((each) => each.knowledgePointIds)));
    expect(mathsPoints.map(({ id }) => id).filter((id) => !taught.has(id))).toEqual([]);
  });
});

describe.each(books)('$id', ({ id, units, lessons }) => {
  it('keeps the lesson ids that progress is stored under, each once', () => {
    const recorded = new Set(lessonKeys[id].split(' ').map((key) => `${id}-${key}`));
    expect(lessons.map((each) => each.id).sort()).toEqual([...recorded].sort());
  });

  it('has its pages in order, with each lesson inside its unit', () => {
    const starts = units
      .flatMap((each) => [each.pageStart, ...each.lessons.map(({ pageStart }) => pageStart), each.pageEnd])
      .filter(Boolean);
    expect(starts).toEqual(rising(starts));
  });

  it('has no empty unit or lesson', () => {
    expect(units.filter((each) => each.lessons.length === 0)).toEqual([]);
    expect(lessons.filter((each) => each.knowledgePointIds.length === 0)).toEqual([]);
  });

  it('never teaches the same thing in neighbouring lessons', () => {
    const taught = lessons.map(({ knowledgePointIds, focuses }) => JSON.stringify([knowledgePointIds, focuses]));
    expect(lessons.filter((_, index) => taught[index] === taught[index - 1])).toEqual([]);
  });
});

describe('building a book from its table', () => {
  const adding = unit(1, '加法', 'Adding', pages(10, 29), [
    lesson('ones', '加一位数', 'Adding ones', 'adding:ones', 10),
    anchor(13),
    lesson('tens', '加整十数', 'Adding tens', 'adding:tens counting', 15),
    lesson('stories', '解决问题', 'Stories', 'stories'),
    unitReview('review', '整理和复习', 27),
  ]);
  const lookBackAt = (pointIds) =>
    unit(null, '复习', 'Review', pages(30), [review('back', '复习', 'Review', pointIds)]);
  const lessons = buildUnits('book', [adding, lookBackAt('adding')]).flatMap((each) => each.lessons);

  it('gives only the pages that follow from the table', () => {
    expect(lessons.map(({ pageStart }) => pageStart)).toEqual([10, 15, null, 27, null]);
    expect(lessons.map(({ pageEnd }) => pageEnd)).toEqual([12, null, null, 29, null]);
  });

  it('reviews a point only as far as the book has taught it', () => {
    expect(lessons.slice(-2).map(({ knowledgePointIds, focuses }) => [knowledgePointIds, focuses])).toEqual([
      [['adding', 'counting', 'stories'], { adding: ['ones', 'tens'] }],
      [['adding'], { adding: ['ones', 'tens'] }],
    ]);
  });

  it('refuses to review a point that the book has not taught', () => {
    expect(() => buildUnits('book', [adding, lookBackAt('dividing')])).toThrow(/dividing/);
  });
});
