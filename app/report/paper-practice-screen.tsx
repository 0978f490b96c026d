import { useTranslation } from 'react-i18next';
import { Review } from '@/app/mistakes/review';
import type { ScreenProps } from '@/app/navigation/routes';
import { Header } from '@/components/ui/header';
import { Notice } from '@/components/ui/notice';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { useGoBack } from '@/hooks/use-go-back';
import { usePaperExercisesQuery } from '@/lib/api/papers';

/** Targeted practice for an English paper. A maths paper's practice is a tutor session instead. */
export function PaperPracticeScreen({ route }: ScreenProps<'PaperPractice'>) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const query = usePaperExercisesQuery(route.params);
  const questions = query.currentData ?? [];
  // After a correction the refetched questions differ from the cached ones, so the review restarts.
  const reviewKey = questions.map(({ item }) => item.id).join();

  if (questions.length > 0) return <Review key={reviewKey} subject="english" entries={questions} onClose={goBack} />;
  return (
    <Screen header={<Header title={t('report.worksheetTitle')} />}>
      <QueryView query={query} skeleton={['row', 'card', 'card']}>
        {() => (
          <Notice
            icon="menu-book"
            expression="pleased"
            title={t('mistakes.empty.open.title')}
            text={t('report.nothingToPractise')}
          />
        )}
      </QueryView>
    </Screen>
  );
}
