import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { SpokenCue } from '@/components/ui/spoken-cue';
import { IconTile } from '@/components/ui/tinted';
import { errorText, isOffline } from '@/lib/api/errors';
import type { Pause } from '@/lib/conversation';

/** Takes the composer's place while the tutor can't answer. */
export function PauseNotice({ pause, onRetry }: { pause: Pause; onRetry: () => void }) {
  const { t } = useTranslation();
  const title = isOffline(pause)
    ? t('common.needsInternet')
    : pause.code === 'resting'
      ? t('lesson.resting')
      : errorText(pause);
  return (
    <View role="alert" className="gap-3 py-1">
      <ListRow
        leading={<IconTile icon={isOffline(pause) ? 'wifi-off' : 'bedtime'} tone="warning" />}
        title={title}
        detail={t('lesson.placeSaved')}
      />
      <SpokenCue isImmediate text={`${title}\n${t('common.failureGuide')}`} />
      <Button icon="refresh" label={t('common.tryAgain')} onPress={onRetry} />
    </View>
  );
}
