import { openSettings } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Callout, Tinted } from '@/components/ui/tinted';
import type { Refusal } from './pick-photos';

export function RefusalNotice({ refusal }: { refusal: Refusal }) {
  const { t } = useTranslation();
  switch (refusal) {
    case 'cameraDenied':
      return (
        <Tinted tone="warning" role="alert" className="gap-2 rounded-card p-3.5">
          <View className="flex-row items-center gap-2">
            <Icon name="no-photography" color="warningInk" />
            <Text variant="label" className="flex-1">
              {t('papers.cameraDenied')}
            </Text>
          </View>
          <Text>{t('papers.cameraDeniedDetail')}</Text>
          <Button icon="settings" label={t('papers.openSettings')} onPress={openSettings} />
        </Tinted>
      );
    case 'noCamera':
    case 'tooManyPages':
    case 'tooLarge':
      return <Callout tone="error" text={t(`papers.refused.${refusal}`)} />;
    default:
      return <Callout tone="error" text={t(`errors.${refusal}`)} />;
  }
}
