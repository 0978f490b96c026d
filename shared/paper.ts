import type { Answer } from './answer';
import type { Item } from './item';

export const PAPER_MARKS = ['right', 'wrong', 'blank', 'unsure'] as const;
export type PaperMark = (typeof PAPER_MARKS)[number];

/**
 * Why a mark is "unsure". With "reading", the family is asked what was written. With "key", code can't tell what the
 * answer should be, and the family ticks it right or wrong.
 */
export const DOUBTS = ['reading', 'key'] as const;
export type Doubt = (typeof DOUBTS)[number];

export const QUESTION_FORMS = [
  'line',
  'missing',
  'compare',
  'convert',
  'steps',
  'column',
  'fraction',
  'choice',
  'judge',
  'fill',
  'word',
] as const;
export type QuestionForm = (typeof QUESTION_FORMS)[number];

export const FORMS_IN_WORDS: QuestionForm[] = ['choice', 'judge', 'fill', 'word'];

/** Degrees clockwise. */
export const PAGE_TURNS = [0, 90, 180, 270] as const;
export type PageTurn = (typeof PAGE_TURNS)[number];

/** How a bracket, box or circle to be filled stands in a question's text. */
export const BLANK = '( )';

/** The `text` of a sum that was detected but could not be parsed. The family types it. */
export const UNREAD_SUM_TEXT = '?=';

/** Stands between the answers of a question with several blanks. */
export const ANSWER_SEPARATOR = ';';

/** A place on the upright page, in fractions of its width and height from the top left corner. */
export interface PageBox {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface Marking {
  mark: PaperMark;
  /** Set only when the mark is "unsure". */
  doubt: Doubt | null;
  /** The right answer, when it is known. With several blanks, that of the first one missed. */
  expected: Answer | null;
}

export interface MarkedQuestion extends Marking {
  /** One line with no question number: "36+27=", "( )×1/2=5", "3分米( )3厘米". */
  text: string;
  /** A second reading of the question that would change the mark, so that the family must say which is printed. */
  otherText?: string;
  /** The final written answer: "63", "1 3/4", "5……2", ">", "B", "√", "3;2", or "". A guess while the reading is in doubt. */
  answer: string;
  form: QuestionForm;
  /** Left out for maths. */
  subject?: 'english';
  /** The question with its working and answer. */
  box: PageBox;
  answerBox: PageBox;
  /** The child's lines of working, as read: "=300×25+8×25", "80-25=55". */
  working: string[];
  /** Indexes into `working` of the lines whose OCR reading is unconfirmed. */
  unsureLineIndexes?: number[];
  /** An index into `working`. */
  firstWrongLine: number | null;
  /** The answer for each blank, where code can't work it out from the text and had it from elsewhere. */
  key?: Answer[];
  /** On a worksheet of ours, the item that was printed. */
  printed?: Item;
}

/** A question of a worksheet that the child may have done on paper. */
export interface PrintedQuestion extends Pick<MarkedQuestion, 'text' | 'subject'> {
  item: Item;
}

export interface PageLine {
  text: string;
  box: PageBox;
}

export interface MarkedPage {
  /** What makes the photo upright, once its EXIF turn has been applied. */
  turn: PageTurn;
  /** In reading order. With none, the page is unreadable. */
  questions: MarkedQuestion[];
  lines: PageLine[];
}
