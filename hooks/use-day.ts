import { createContext, useContext } from 'react';
import { useDayQuery } from '@/lib/api/family';
import { isUnderWay } from '@/lib/store/quizzes';
import { useChild } from './use-child';
import { useHasPassed } from './use-seconds-until';
import { useAppSelector } from './use-store';

const ASK_EVERY_MS = 60_000;

/** The child's limits, and why their day is over if it is. It never is while they have a quiz to finish. */
export function useDay({ keepFresh = false } = {}) {
  const childId = useChild().id;
  const { currentData: day, fulfilledTimeStamp: knownAt = 0 } = useDayQuery(childId, {
    pollingInterval: keepFresh ? ASK_EVERY_MS : 0,
  });
  const hasLapsed = useHasPassed(day?.overUntil ? Date.parse(day.overUntil) : 0);
  const isInQuiz = useAppSelector(({ quizzes }) =>
    quizzes.held.some((held) => held.quiz.childId === childId && isUnderWay(held)),
  );
  return { over: hasLapsed || isInQuiz ? null : (day?.over ?? null), restAfter: day?.restReminderMinutes, knownAt };
}

export const InterludeContext = createContext(false);

/** A reminder covers the screen, so the child's silence means nothing. */
export const useIsInInterlude = () => useContext(InterludeContext);
