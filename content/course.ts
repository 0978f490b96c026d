import type { CourseKind, Grade, Subject, Term } from '@/shared/enums';
import type { Bilingual } from '@/shared/language';

export interface Edition {
  /** Such as "maths-pep-3a". */
  id: string;
  subject: Subject;
  grade: Grade;
  term: Term;
  publisher: string;
  name: Bilingual;
  /** The year of the revision, or null for an earlier edition. */
  revision: number | null;
}

export interface KnowledgePoint {
  id: string;
  subject: Subject;
  grade: Grade;
  name: Bilingual;
}

export interface Lesson {
  /** Stored with children's progress, so it survives any edit of the book's table. Safe in a URL path. */
  id: string;
  courseId: string;
  /** From 1, through the whole course. */
  order: number;
  title: Bilingual;
  /** Null when the lesson's own pages are unknown: the map then shows its unit's. */
  pageStart: number | null;
  pageEnd: number | null;
  /** The main point comes first. */
  knowledgePointIds: string[];
  /** The cases of a point that this lesson teaches, by the point's id. A point left out is taught whole. */
  focuses: Record<string, string[]>;
  quizSize: number;
  quizSeconds: number;
}

export interface Unit {
  /** As printed in the book; projects and reviews have none. */
  number: number | null;
  title: Bilingual;
  pageStart: number | null;
  pageEnd: number | null;
  lessons: Lesson[];
}

export interface Course {
  /** A textbook's course has its edition's id. */
  id: string;
  /** The book that it follows, or that a winter course reviews. */
  editionId: string | null;
  kind: CourseKind;
  subject: Subject;
  grade: Grade;
  title: Bilingual;
  /** One line for a catalogue card. */
  blurb?: Bilingual;
  /** Up to three characters for the card's cover. */
  emblem?: string;
  premium: boolean;
  units: Unit[];
}
