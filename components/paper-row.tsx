import { useTranslation } from 'react-i18next';
import { SUBJECT_TONES } from '@/constants/theme';
import { useOpen } from '@/hooks/use-open';
import { dayText } from '@/lib/day-text';
import { dotted } from '@/lib/dotted';
import type { PaperSummary } from '@/shared/contracts/papers';
import { ListRow } from './ui/list-row';
import { IconTile } from './ui/tinted';

/** One checked paper, or one on its way. It opens the report. */
export function PaperRow({ paper: { id, result, errorCode, createdAt, pageCount } }: { paper: PaperSummary }) {
  const { t } = useTranslation();
  const open = useOpen();
  const onPress = () => open({ name: 'Report', params: { paperId: id } });
  const pages = t('papers.pages', { count: pageCount });
  if (!result) {
    return (
      <ListRow
        leading={
          errorCode ? (
            <IconTile icon="priority-high" tone="warning" />
          ) : (
            <IconTile icon="hourglass-top" tone="primary" />
          )
        }
        title={errorCode ? t(`papers.failed.${errorCode}.short`) : t('papers.steps.analysing')}
        detail={dotted(dayText(createdAt), pages)}
        onPress={onPress}
      />
    );
  }
  const { subject, right, total, weakestPoint } = result;
  return (
    <ListRow
      leading={<IconTile icon="description" tone={SUBJECT_TONES[subject]} />}
      title={dotted(
        t(`common.subject.${subject}`),
        total > 0 ? t('papers.score', { right, total }) : t('papers.needsHelp'),
      )}
      detail={dotted(dayText(createdAt), weakestPoint ? t('papers.toPractise', { point: weakestPoint }) : pages)}
      onPress={onPress}
    />
  );
}
