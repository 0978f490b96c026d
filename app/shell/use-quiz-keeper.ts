import { useEffect } from 'react';
import { useAppActive } from '@/hooks/use-app-active';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { sendQuizzes } from '@/lib/store/quiz-sync';
import { deadlineOf, quizSubmitted } from '@/lib/store/quizzes';
import { useResend } from './use-resend';

/** Submits a quiz when its time is up and sends what is waiting, whichever screen is open. */
export function useQuizKeeper() {
  const dispatch = useAppDispatch();
  const held = useAppSelector((state) => state.quizzes.held);
  const accountId = useAppSelector((state) => state.session.accountId);
  // Timers stand still while a phone sleeps, so they are set again on waking.
  const isActive = useAppActive();

  useEffect(() => {
    const timers = held.flatMap((entry) => {
      const at = deadlineOf(entry);
      if (at === null || entry.submittedAt !== null) return [];
      return setTimeout(() => dispatch(quizSubmitted({ id: entry.quiz.id, at })), Math.max(0, at - Date.now()));
    });
    return () => timers.forEach(clearTimeout);
  }, [dispatch, held, isActive]);

  useResend(
    held.some((entry) => entry.accountId === accountId && entry.unsent.length > 0),
    sendQuizzes,
  );
}
