import type { ErrorCause, ErrorGroup, Remark, ReportPage } from './contracts/papers';
import type { ErrorType, Subject } from './enums';
import type { Item } from './item';
import type { Bilingual } from './language';
import type { Standing, Tally } from './mastery';
import type { MarkedQuestion, PageTurn } from './paper';

export interface CheckedPage extends ReportPage {
  turn: PageTurn;
}

export interface PlacedQuestion extends MarkedQuestion {
  id: string;
  page: number;
}

/** A marked question, with what it tests and what lies behind its answer. */
export interface DiagnosedQuestion extends PlacedQuestion {
  knowledgePointId: string | null;
  /** The case of a maths point, or the English word that was asked for. */
  focus: string | null;
  /** Set for a blank answer, and for a wrong one unless nothing shows its cause. */
  errorType: ErrorType | null;
  misconceptionId: string | null;
  parting: Bilingual | null;
  /** A wrong answer's question as it goes in the Mistake Book. Without a known right answer it could not be tried again. */
  item: Omit<Item, 'knowledgePointId'> | null;
  canTick: boolean;
  canTeach: boolean;
}

export interface PointLevel extends Standing {
  knowledgePointId: string;
  isProvisional: boolean;
}

export type Cause = Pick<ErrorCause, 'misconceptionId' | 'isHabit' | 'questionIds'>;

/** A report as it is stored: in both languages, and with ids where the catalogue has the words. */
export interface Diagnosis extends Tally {
  subject: Subject;
  headline: Record<'title' | 'detail', Bilingual>;
  mastery: PointLevel[];
  errorGroups: { type: ErrorGroup['type']; questionTexts: string[]; causes: Cause[] }[];
  abilities: (Tally & { name: Bilingual })[];
  abilitySummary: { about: Remark['about']; text: Bilingual }[];
  recommendedLessonIds: string[];
}
