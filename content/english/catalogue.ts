import type { Course, Edition, Lesson, Unit } from '@/content/course';
import type { Word } from '@/shared/english';
import { GRADES, type Grade } from '@/shared/enums';
import { say, type Bilingual } from '@/shared/language';
import { BOOKS } from './books';
import { COURSES } from './courses';
import { wordsListed } from './lexicon';
import { rulePointId, SKILL_POINTS, topicPointId } from './points';
import type { BookSource, Publisher, UnitSource } from './source';

const QUIZ_SIZE = 5;
const QUIZ_SECONDS = 600;

const PUBLISHERS: Record<Publisher, Bilingual> = {
  pep: say('人教PEP版', 'PEP'),
  pepsl: say('人教新起点', 'PEP Starting Line'),
  fltrp: say('外研版', 'FLTRP'),
  fltrpsl: say('外研版', 'FLTRP'),
  yilin: say('译林版', 'Yilin'),
};

/** A unit as it was written, with its place in a course. */
export interface EnglishUnit {
  lessonId: string;
  courseId: string;
  grade: Grade;
  /** Null in a topic or holiday course. */
  book: BookSource | null;
  words: Word[];
  source: UnitSource;
}

const bookId = ({ publisher, grade, term }: BookSource) =>
  `english-${publisher}-${grade}${term === 'autumn' ? 'a' : 'b'}`;

const lessonId = (courseId: string, unit: UnitSource) => `${courseId}-u${unit.number}`;

function toLesson(courseId: string, unit: UnitSource, index: number): Lesson {
  const { spelling, listening, speaking } = SKILL_POINTS;
  const rules = unit.patterns.map((pattern) => rulePointId(pattern.rule));
  return {
    id: lessonId(courseId, unit),
    courseId,
    order: index + 1,
    title: unit.title,
    pageStart: unit.pages?.[0] ?? null,
    pageEnd: unit.pages?.[1] ?? null,
    knowledgePointIds: [...new Set([topicPointId(unit.topic), ...rules, spelling, listening, speaking])],
    focuses: {},
    quizSize: QUIZ_SIZE,
    quizSeconds: QUIZ_SECONDS,
  };
}

function toEdition(book: BookSource): Edition {
  const { publisher, grade, term, revision } = book;
  return { id: bookId(book), subject: 'english', grade, term, publisher, name: PUBLISHERS[publisher], revision };
}

/** A unit of a book is one lesson, so it has a lesson's lock, progress and quiz. */
function bookCourse(book: BookSource): Course {
  const { id, name, grade } = toEdition(book);
  const units = book.units.map((unit, index): Unit => {
    const lesson = toLesson(id, unit, index);
    const { title, pageStart, pageEnd } = lesson;
    return { number: unit.number || null, title, pageStart, pageEnd, lessons: [lesson] };
  });
  return { id, editionId: id, kind: 'sync', subject: 'english', grade, title: name, premium: false, units };
}

/** A catalogue lists the courses of one grade, so a course is offered once for each grade that it suits. */
const OFFERED = COURSES.flatMap(({ id, grades: [lowest, highest], ...course }) =>
  GRADES.filter((grade) => grade >= lowest && grade <= highest).map((grade) => ({
    ...course,
    id: lowest === highest ? id : `${id}-${grade}`,
    grade,
  })),
);

function extraCourse({ id, kind, grade, title, blurb, units }: (typeof OFFERED)[number]): Course {
  const lessons = units.map((unit, index) => toLesson(id, unit, index));
  return {
    id,
    editionId: null,
    kind,
    subject: 'english',
    grade,
    title,
    blurb,
    premium: true,
    units: [{ number: null, title, pageStart: null, pageEnd: null, lessons }],
  };
}

const placed = (courseId: string, grade: Grade, units: UnitSource[], book: BookSource | null): EnglishUnit[] =>
  units.map((source) => ({
    lessonId: lessonId(courseId, source),
    courseId,
    grade,
    book,
    words: wordsListed(source.words),
    source,
  }));

export const englishEditions: Edition[] = BOOKS.map(toEdition);

export const englishCourses: Course[] = [...BOOKS.map(bookCourse), ...OFFERED.map(extraCourse)];

/** In teaching order within each series. */
export const englishUnits: EnglishUnit[] = [
  ...BOOKS.flatMap((book) => placed(bookId(book), book.grade, book.units, book)),
  ...OFFERED.flatMap((course) => placed(course.id, course.grade, course.units, null)),
];
