import type { ChildDetails } from '@/shared/contracts/children';
import type { EditionSummary } from '@/shared/contracts/courses';
import type { Avatar, Grade, Subject, Term } from '@/shared/enums';
import { isValidNickname, tidyNickname } from '@/shared/nickname';

/** The form keeps publishers instead of books, so that a choice outlasts a change of grade or term. */
export interface ChildDraft {
  nickname: string;
  avatar: Avatar;
  grade: Grade | null;
  term: Term;
  publishers: Partial<Record<Subject, string>>;
}

type DraftDetails = Omit<ChildDetails, 'language'>;

/** The spring term runs from February to July. */
export const termOn = (date: Date): Term => (date.getMonth() >= 1 && date.getMonth() <= 6 ? 'spring' : 'autumn');

export function draftOf(
  { nickname, avatar, grade, term, ...books }: DraftDetails,
  editions: EditionSummary[],
): ChildDraft {
  const publisherOf = (editionId: string) => editions.find(({ id }) => id === editionId)?.publisher;
  return {
    nickname,
    avatar,
    grade,
    term,
    publishers: { maths: publisherOf(books.mathsEditionId), english: publisherOf(books.englishEditionId) },
  };
}

/** The books on offer, and the chosen one: the commonest until another is picked. */
export function booksFor({ grade, term, publishers }: ChildDraft, subject: Subject, editions: EditionSummary[]) {
  const offered = editions.filter((book) => book.subject === subject && book.grade === grade && book.term === term);
  return { offered, chosen: offered.find(({ publisher }) => publisher === publishers[subject]) ?? offered[0] };
}

export const hasValidNickname = (draft: ChildDraft) => isValidNickname(tidyNickname(draft.nickname));

/** Null while something is missing. */
export function detailsOf(draft: ChildDraft, editions: EditionSummary[]): DraftDetails | null {
  const { nickname, avatar, grade, term } = draft;
  const mathsEditionId = booksFor(draft, 'maths', editions).chosen?.id;
  const englishEditionId = booksFor(draft, 'english', editions).chosen?.id;
  if (!hasValidNickname(draft) || !grade || !mathsEditionId || !englishEditionId) return null;
  return { nickname, avatar, grade, term, mathsEditionId, englishEditionId };
}
