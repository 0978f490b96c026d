import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/routes';
import { Header } from '@/components/ui/header';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { usePaperPolling } from '@/hooks/use-paper-polling';
import { usePaperQuery } from '@/lib/api/papers';
import { Failed } from './failed';
import { Report } from './report';
import { Waiting } from './waiting';
import { paperDetail } from './wording';

/** One paper, from the moment it is queued: its progress, then its report or why there is none. */
export function ReportScreen({ route }: ScreenProps<'Report'>) {
  const { t } = useTranslation();
  const query = usePaperQuery(route.params.paperId);
  const paper = query.currentData;
  usePaperPolling(paper ? [paper] : [], query.refetch);

  if (paper?.report) return <Report key={paper.id} paper={paper} report={paper.report} />;
  return (
    <Screen header={<Header title={t('papers.title')} detail={paper && paperDetail(paper)} />}>
      <QueryView query={query} skeleton={['card', 'hero', 'card', 'row']}>
        {(unfinished) =>
          unfinished.errorCode ? (
            <Failed paper={unfinished} errorCode={unfinished.errorCode} />
          ) : (
            <Waiting paper={unfinished} />
          )
        }
      </QueryView>
    </Screen>
  );
}
