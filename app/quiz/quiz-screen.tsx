import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/routes';
import { Header } from '@/components/ui/header';
import { FailureNotice } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { Skeleton } from '@/components/ui/skeleton';
import { QuizIntro } from './quiz-intro';
import { QuizQuestions } from './quiz-questions';
import { QuizResult } from './quiz-result';
import { useHeldQuiz } from './use-held-quiz';

export function QuizScreen({ route }: ScreenProps<'Quiz'>) {
  const { t } = useTranslation();
  const { held, error, fetchQuiz } = useHeldQuiz(route.params.lessonId);
  if (!held) {
    return (
      <Screen header={<Header title={t('quiz.title')} />}>
        {error ? <FailureNotice error={error} onRetry={fetchQuiz} /> : <Skeleton shapes={['hero', 'card']} />}
      </Screen>
    );
  }
  if (held.submittedAt !== null) return <QuizResult held={held} />;
  return held.startedAt === null ? <QuizIntro quiz={held.quiz} /> : <QuizQuestions held={held} />;
}
