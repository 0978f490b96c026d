import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FigureView } from '@/components/board/figure-view';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { MathsText } from '@/components/ui/maths-text';
import { Paper } from '@/components/ui/paper';
import { Text } from '@/components/ui/text';
import { Pill } from '@/components/ui/tinted';
import { useAction } from '@/hooks/use-action';
import { useScreenSize } from '@/hooks/use-screen-size';
import { useLanguage } from '@/hooks/use-store';
import { useSetMasteredMutation } from '@/lib/api/mistakes';
import { dotted } from '@/lib/dotted';
import { showToast } from '@/lib/toast';
import type { MistakeEntry } from '@/shared/contracts/mistakes';

const FIGURE_HEIGHT = 110;

function Standing({ mastered, daysToReview }: MistakeEntry) {
  const { t } = useTranslation();
  if (mastered) return <Pill icon="check" tone="success" label={t('common.level.mastered')} />;
  if (daysToReview === 0) return <Pill icon="alarm" tone="warning" label={t('mistakes.due')} />;
  return <Pill icon="event" label={t('mistakes.comesBack', { count: daysToReview })} />;
}

interface EntryCardProps {
  entry: MistakeEntry;
  hasQueuedRetry: boolean;
  onRetry: () => void;
}

/** It never shows the answer, which would spoil the retry. */
export function EntryCard({ entry, hasQueuedRetry, onRetry }: EntryCardProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { isVeryNarrow } = useScreenSize();
  const [setMastered] = useSetMasteredMutation();
  const { runAction, isBusy } = useAction();
  const { id, item, pointName, source, mastered } = entry;

  async function toggleMastered() {
    await setMastered({ id, mastered: !mastered }).unwrap();
    showToast(t(mastered ? 'mistakes.movedBack' : 'mistakes.movedToMastered'));
  }

  return (
    <Card role="article" className="gap-2">
      <View className={clsx('items-start gap-2', !isVeryNarrow && 'flex-row')}>
        <View className={clsx(!isVeryNarrow && 'flex-1')}>
          <Text variant="tag" color="primaryInk">
            {pointName ?? t('mistakes.otherPoint')}
          </Text>
          <Text variant="caption" color="muted">
            {dotted(
              t(`mistakes.source.${source}`),
              item.faultyOperation && t('mistakes.faultyOperation', { operation: item.faultyOperation }),
            )}
          </Text>
        </View>
        {hasQueuedRetry ? <Pill icon="cloud-off" label={t('mistakes.retried')} /> : <Standing {...entry} />}
      </View>
      <MathsText variant="label">{item.prompt[language]}</MathsText>
      {item.figure && (
        <Paper className="p-2">
          <FigureView figure={item.figure} language={language} maxHeight={FIGURE_HEIGHT} />
        </Paper>
      )}
      <View className="-mb-1 flex-row flex-wrap gap-x-2">
        <Chip icon="replay" label={t('mistakes.retry')} onPress={onRetry} />
        <Chip
          icon={mastered ? 'undo' : 'check'}
          label={t(mastered ? 'mistakes.unmaster' : 'mistakes.master')}
          disabled={isBusy}
          onPress={() => runAction(toggleMastered, t('mistakes.moveOffline'))}
        />
      </View>
    </Card>
  );
}
