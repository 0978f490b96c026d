import { useState } from 'react';
import { useAttempt } from '@/hooks/use-attempt';
import { useCheer } from '@/hooks/use-cheer';
import { useChild } from '@/hooks/use-child';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { isOffline } from '@/lib/api/errors';
import { useRetryMistakeMutation, useSimilarItemMutation } from '@/lib/api/mistakes';
import { retryQueued } from '@/lib/store/retries';
import type { MistakeEntry, ReviewQuestion } from '@/shared/contracts/mistakes';
import type { Subject, Verdict } from '@/shared/enums';
import type { Item } from '@/shared/item';
import { markAnswer } from '@/shared/marking';

interface Try {
  index: number;
  /** Asked in the entry's place. It leaves the entry's reviews as they are. */
  similar?: Item;
  given: string;
  verdict?: Verdict;
  rescheduled?: MistakeEntry;
}

/** A paper's questions come without a schedule, and are treated as due. */
export type ReviewEntry = ReviewQuestion & Partial<Pick<MistakeEntry, 'mastered' | 'daysToReview'>>;

export const isDue = ({ mastered, daysToReview = 0 }: ReviewEntry) => !mastered && daysToReview === 0;

export function useReview(subject: Subject, entries: ReviewEntry[]) {
  const dispatch = useAppDispatch();
  const accountId = useAppSelector((state) => state.session.accountId);
  const childId = useChild().id;
  const [current, setCurrent] = useState<Try>({ index: 0, given: '' });
  const [retry] = useRetryMistakeMutation();
  const [drawSimilar] = useSimilarItemMutation();
  const { attempt, isBusy, error, clearError } = useAttempt();
  const cheer = useCheer();
  const { index, similar, given } = current;
  const entry = entries[index];
  if (!entry) return null;
  const item = similar ?? entry.item;

  /** Resolves to the rescheduled entry, or to undefined when the phone is offline and the answer is queued. */
  const submitRetry = async (entryId: string) => {
    const answeredAt = Date.now();
    const reply = await retry({ id: entryId, given });
    if (!reply.error) return reply.data;
    if (!isOffline(reply.error)) throw reply.error;
    dispatch(retryQueued({ accountId, childId, subject, entryId, wasDue: isDue(entry), given, answeredAt }));
  };

  const check = () =>
    attempt(async () => {
      const { verdict } = markAnswer(item.answer, given);
      const counts = !similar && (verdict === 'right' || verdict === 'wrong');
      const rescheduled = counts && entry.id ? await submitRetry(entry.id) : undefined;
      setCurrent({ ...current, verdict, rescheduled });
      if (verdict === 'right') void cheer('right');
    });

  const trySimilar = () =>
    attempt(async () => {
      if (entry.id) setCurrent({ index, given: '', similar: (await drawSimilar(entry.id).unwrap()).item });
    });

  function goOn() {
    clearError();
    setCurrent({ index: index + 1, given: '' });
  }

  return {
    ...current,
    entry,
    item,
    isBusy,
    error,
    check,
    goOn,
    enter: (text: string) => setCurrent({ index, similar, given: text }),
    trySimilar,
  };
}
