import type { Edition } from '@/content/course';
import type { ChildRow } from '@/drizzle/schema/children';
import { ApiError } from '@/server/http/api-error';
import type { ChildChanges, SchoolTerm } from '@/shared/contracts/children';
import type { Subject } from '@/shared/enums';
import { termAfter } from '@/shared/terms';

/** The same series if it goes on, or else the commonest book. */
function nextBookId(child: ChildRow, subject: Subject, { grade, term }: SchoolTerm, editions: Edition[]): string {
  const publisher = editions.find(({ id }) => id === child[`${subject}EditionId`])?.publisher;
  const books = editions.filter((book) => book.subject === subject && book.grade === grade && book.term === term);
  const book =
    books.find((each) => each.publisher === publisher) ??
    // A series that starts in grade 1 has its publisher's name and a suffix.
    books.find((each) => publisher?.startsWith(each.publisher)) ??
    books[0];
  if (!book) throw new ApiError('conflict', `There is no ${subject} book for grade ${grade}, ${term} term.`);
  return book.id;
}

export function nextTermChanges(child: ChildRow, leaving: SchoolTerm, editions: Edition[]): ChildChanges {
  if (child.grade !== leaving.grade || child.term !== leaving.term) return {};
  const next = termAfter(leaving);
  if (!next) throw new ApiError('conflict', 'This is the last term of primary school.');
  return {
    ...next,
    mathsEditionId: nextBookId(child, 'maths', next, editions),
    englishEditionId: nextBookId(child, 'english', next, editions),
  };
}
