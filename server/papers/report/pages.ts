import { distance } from 'fastest-levenshtein';
import type { CheckedPage, PlacedQuestion } from '@/shared/diagnosis';
import type { PaperError } from '@/shared/enums';
import type { MarkedPage } from '@/shared/paper';

export type ReadPage = MarkedPage & Pick<CheckedPage, 'aspectRatio'>;

/** Two photos of one page are read a little differently; two drills on the same facts differ far more in order. */
const DIFFERING_SHARE = 0.4;

function isSamePage(one: MarkedPage, other: MarkedPage): boolean {
  const texts = [...one.questions, ...other.questions].map(({ text }) => text);
  const letterPerQuestion = ({ questions }: MarkedPage) =>
    String.fromCharCode(...questions.map(({ text }) => texts.indexOf(text)));
  const longer = Math.max(one.questions.length, other.questions.length);
  return distance(letterPerQuestion(one), letterPerQuestion(other)) <= DIFFERING_SHARE * longer;
}

const settledOn = ({ questions }: MarkedPage) =>
  questions.filter(({ mark }) => mark === 'right' || mark === 'wrong').length;
const isAnswered = ({ questions }: MarkedPage) => questions.some(({ mark }) => mark !== 'blank');

function stateOf(page: MarkedPage, all: MarkedPage[]): CheckedPage['state'] {
  if (page.questions.length === 0) return 'unreadable';
  if (!isAnswered(page)) return 'unanswered';
  const copies = all.filter((other) => isAnswered(other) && isSamePage(page, other));
  const [clearest] = copies.sort((a, b) => settledOn(b) - settledOn(a));
  return clearest === page ? 'read' : 'repeated';
}

/** Decides which pages count, and gathers their questions. The paper fails only if none does. */
export function collate(read: ReadPage[]): {
  pages: CheckedPage[];
  questions: PlacedQuestion[];
  failure: PaperError | null;
} {
  const pages = read.map((page) => ({ state: stateOf(page, read), turn: page.turn, aspectRatio: page.aspectRatio }));
  const questions = read.flatMap((page, at) =>
    pages[at]?.state === 'read'
      ? page.questions.map((question, index) => ({ ...question, id: `${at + 1}-${index + 1}`, page: at + 1 }))
      : [],
  );
  const failure = pages.some(({ state }) => state === 'unanswered') ? 'unanswered' : 'unreadable';
  return { pages, questions, failure: questions.length > 0 ? null : failure };
}
