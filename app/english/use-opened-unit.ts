import { useChild } from '@/hooks/use-child';
import { useOnceFor } from '@/hooks/use-once-for';
import { useOpen } from '@/hooks/use-open';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { useOpenUnitMutation } from '@/lib/api/english';
import { fetchPicturesAhead } from '@/lib/api/pictures';
import { holdFreshQuiz, sendQuizzes } from '@/lib/store/quiz-sync';
import { findQuizFor, isUnderWay } from '@/lib/store/quizzes';
import { useUnit } from './use-unit';

/** Puts the unit in progress, and fetches its quiz and pictures now in case the connection is gone by the end. */
export function useOpenedUnit(lessonId: string) {
  const dispatch = useAppDispatch();
  const open = useOpen();
  const childId = useChild().id;
  const [openUnit] = useOpenUnitMutation();
  const quiz = useAppSelector((state) => findQuizFor(state.quizzes.held, { childId, lessonId }));

  useOnceFor(lessonId, async () => {
    if (quiz && isUnderWay(quiz)) return open({ name: 'Quiz', params: { lessonId } }, 'instead');
    // The quiz that unlocks this unit may still be on the phone.
    await dispatch(sendQuizzes());
    const { error } = await openUnit({ childId, unitId: lessonId });
    if (!error) await dispatch(holdFreshQuiz({ childId, lessonId }));
  });

  const unit = useUnit(lessonId);
  useOnceFor(unit.currentData?.id, () => fetchPicturesAhead(unit.currentData?.material.words ?? []));
  return unit;
}
