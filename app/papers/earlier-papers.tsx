import { useTranslation } from 'react-i18next';
import { PaperRow } from '@/components/paper-row';
import { Card } from '@/components/ui/card';
import { QueryView } from '@/components/ui/query-view';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { IconTile } from '@/components/ui/tinted';
import { useChild } from '@/hooks/use-child';
import { usePaperPolling } from '@/hooks/use-paper-polling';
import { usePapersQuery } from '@/lib/api/papers';

export function EarlierPapers() {
  const { t } = useTranslation();
  const query = usePapersQuery(useChild().id);
  usePaperPolling(query.currentData ?? [], query.refetch);
  return (
    <Section title={t('papers.earlier')}>
      <QueryView query={query} skeleton={['row', 'row']}>
        {(papers) =>
          papers.length > 0 ? (
            <Card className="gap-3">
              {papers.map((paper) => (
                <PaperRow key={paper.id} paper={paper} />
              ))}
            </Card>
          ) : (
            <Card className="flex-row items-center gap-3">
              <IconTile icon="folder-open" tone="neutral" />
              <Text color="muted" className="flex-1">
                {t('papers.noneYet')}
              </Text>
            </Card>
          )
        }
      </QueryView>
    </Section>
  );
}
