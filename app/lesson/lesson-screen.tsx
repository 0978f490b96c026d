import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/routes';
import { Button } from '@/components/ui/button';
import { ProgressHeader } from '@/components/ui/header';
import { FailureNotice } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { Skeleton } from '@/components/ui/skeleton';
import { useChild } from '@/hooks/use-child';
import { useOnceFor } from '@/hooks/use-once-for';
import { useOpenedSession } from '@/hooks/use-opened-session';
import { useAppDispatch, useAppSelector, useIsOnline } from '@/hooks/use-store';
import { isOffline } from '@/lib/api/errors';
import { holdFreshQuiz } from '@/lib/store/quiz-sync';
import { findQuizFor, isStarted } from '@/lib/store/quizzes';
import { Lesson } from './lesson';

/** `whileOffline` offers something to do without the tutor. */
function OpenedLesson({
  session,
  error,
  openingId,
  reopen,
  whileOffline,
}: ReturnType<typeof useOpenedSession> & { whileOffline?: ReactNode }) {
  if (session) return <Lesson key={openingId} opened={session} reopen={reopen} />;
  return (
    <Screen header={<ProgressHeader segments={[0]} />} footer={isOffline(error) && whileOffline}>
      {error ? <FailureNotice error={error} onRetry={reopen} /> : <Skeleton shapes={['hero', 'row', 'line']} />}
    </Screen>
  );
}

export function LessonScreen({
  route: {
    params: { lessonId },
  },
  navigation,
}: ScreenProps<'Lesson'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const childId = useChild().id;
  const opening = useOpenedSession({ childId, lessonId, mode: 'mathsLesson' });
  const quiz = useAppSelector((state) => findQuizFor(state.quizzes.held, { childId, lessonId }));
  const goToQuiz = () => navigation.replace('Quiz', { lessonId });

  useOnceFor(lessonId, () => quiz && isStarted(quiz) && goToQuiz());
  // The quiz comes now, so that it is there even if the connection is gone by the end.
  const canFetchQuiz = useIsOnline() && opening.session !== undefined;
  useOnceFor(canFetchQuiz, () => canFetchQuiz && dispatch(holdFreshQuiz({ childId, lessonId })));

  return (
    <OpenedLesson
      {...opening}
      whileOffline={quiz && <Button variant="secondary" label={t('lesson.summary.startQuiz')} onPress={goToQuiz} />}
    />
  );
}

export function PracticeScreen({ route }: ScreenProps<'Practice'>) {
  return <OpenedLesson {...useOpenedSession(route.params.sessionId)} />;
}
