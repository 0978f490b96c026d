import { useEffect } from 'react';
import { useAttempt } from '@/hooks/use-attempt';
import { useChild } from '@/hooks/use-child';
import { useOnceFor } from '@/hooks/use-once-for';
import { useAppDispatch, useAppSelector, useIsOnline } from '@/hooks/use-store';
import { holdFreshQuiz } from '@/lib/store/quiz-sync';
import { findQuizFor, resultDismissed } from '@/lib/store/quizzes';

/** The lesson's quiz as the phone holds it, fetched if it holds none. A result lasts until the screen is left. */
export function useHeldQuiz(lessonId: string) {
  const dispatch = useAppDispatch();
  const request = { childId: useChild().id, lessonId };
  const held = useAppSelector((state) => findQuizFor(state.quizzes.held, request));
  const { attempt, error } = useAttempt();

  const fetchQuiz = () =>
    attempt(async () => {
      const failure = await dispatch(holdFreshQuiz(request));
      if (failure) throw failure;
    });
  useOnceFor(useIsOnline(), () => held ?? fetchQuiz());

  const id = held?.quiz.id;
  useEffect(() => () => void (id && dispatch(resultDismissed({ id }))), [dispatch, id]);

  return { held, error, fetchQuiz };
}
