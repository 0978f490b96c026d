import { useState } from 'react';
import { useAttempt } from '@/hooks/use-attempt';
import { useCheer } from '@/hooks/use-cheer';
import { isOffline } from '@/lib/api/errors';
import { useRetryMistakeMutation, useSimilarItemMutation } from '@/lib/api/mistakes';
import type { MistakeEntry, ReviewQuestion } from '@/shared/contracts/mistakes';
import type { Verdict } from '@/shared/enums';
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

export function useReview(entries: ReviewQuestion[]) {
  const [current, setCurrent] = useState<Try>({ index: 0, given: '' });
  const [retry] = useRetryMistakeMutation();
  const [drawSimilar] = useSimilarItemMutation();
  const { attempt, isBusy, error, clearError } = useAttempt();
  const cheer = useCheer();
  const { index, similar, given } = current;
  const entry = entries[index];
  if (!entry) return null;
  const item = similar ?? entry.item;

  const check = () =>
    attempt(async () => {
      const { verdict } = markAnswer(item.answer, given);
      const counts = !similar && (verdict === 'right' || verdict === 'wrong');
      const reply = counts && entry.id ? await retry({ id: entry.id, given }) : undefined;
      // The phone marks by itself, so a child can go through the book offline; the entry then stays due.
      if (reply?.error && !isOffline(reply.error)) throw reply.error;
      setCurrent({ ...current, verdict, rescheduled: reply?.data });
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
