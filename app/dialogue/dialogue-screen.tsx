import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/routes';
import { Header } from '@/components/ui/header';
import { FailureNotice } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { Skeleton } from '@/components/ui/skeleton';
import { useChild } from '@/hooks/use-child';
import { useOpenedSession } from '@/hooks/use-opened-session';
import { Dialogue } from './dialogue';

export function DialogueScreen({ route: { params } }: ScreenProps<'Dialogue'>) {
  const { t } = useTranslation();
  const { session, error, openingId, reopen } = useOpenedSession({
    childId: useChild().id,
    mode: 'englishDialogue',
    scenario: params.scenarioId,
  });
  if (session) return <Dialogue key={openingId} opened={session} reopen={reopen} />;
  return (
    <Screen header={<Header title={t('dialogue.title')} />}>
      {error ? <FailureNotice error={error} onRetry={reopen} /> : <Skeleton shapes={['hero', 'row', 'line']} />}
    </Screen>
  );
}
