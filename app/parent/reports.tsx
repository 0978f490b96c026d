import { useTranslation } from 'react-i18next';
import { PaperRow } from '@/components/paper-row';
import { usePapersQuery } from '@/lib/api/papers';
import { FoldedSection } from './folded-section';

/** Tests are weeks apart, so all of the reports show under every week. */
export function Reports({ childId }: { childId: string }) {
  const { t } = useTranslation();
  const { currentData: papers = [] } = usePapersQuery(childId);
  return (
    <FoldedSection
      title={t('parent.reports')}
      rows={papers.map((paper) => (
        <PaperRow key={paper.id} paper={paper} />
      ))}
    />
  );
}
