import { useState } from 'react';
import { useChild } from '@/hooks/use-child';
import { useAppSelector } from '@/hooks/use-store';
import { useMistakesQuery } from '@/lib/api/mistakes';
import { countUnsentMistakes } from '@/lib/store/quizzes';
import type { MistakeFilter } from '@/shared/contracts/mistakes';
import type { Subject } from '@/shared/enums';
import { isDue } from './use-review';

export type Narrowing = Partial<Omit<MistakeFilter, 'subject'>>;

export function useMistakeBook(subject: Subject) {
  const [narrowing, setNarrowing] = useState<Narrowing>({});
  const filter: MistakeFilter = { subject, shelf: 'open', page: 1, ...narrowing };
  const childId = useChild().id;
  const book = useMistakesQuery({ childId, ...filter });
  const unsent = useAppSelector(({ quizzes }) => countUnsentMistakes(quizzes.held, childId, subject));
  const retryQueue = useAppSelector(({ retries }) => retries.queue);
  const hasQueuedRetry = (id: string) => retryQueue.some(({ entryId }) => entryId === id);
  const entries = book.currentData?.entries;
  const narrow = (change: Narrowing) => setNarrowing({ ...narrowing, page: 1, ...change });

  // The last entry of a point or a page has just moved to the other shelf.
  if (entries?.length === 0 && (filter.knowledgePointId || filter.page > 1)) narrow({ knowledgePointId: undefined });

  return {
    book,
    filter,
    narrow,
    unsent,
    hasQueuedRetry,
    due: entries?.filter((entry) => isDue(entry) && !hasQueuedRetry(entry.id)) ?? [],
  };
}
