import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { IconTile } from '@/components/ui/tinted';
import { dotted } from '@/lib/dotted';
import { weekdayTimeText } from '@/lib/family-time';
import type { Dashboard } from '@/shared/contracts/dashboard';
import { FoldedSection } from './folded-section';

export function HardMoments({ hardMoments }: Dashboard) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <FoldedSection
      title={t('parent.hardMoments')}
      rows={hardMoments.map(({ sessionId, messageId, title, at, cause, said, recovered }) => (
        <Tappable
          key={sessionId + messageId}
          onPress={() => navigation.navigate('Transcript', { sessionId, messageId })}
          className="flex-row gap-3"
        >
          <IconTile icon={recovered ? 'wb-sunny' : 'cloud'} tone={recovered ? 'success' : 'warning'} />
          <View className="flex-1">
            <Text variant="label" numberOfLines={2}>
              {t(`parent.cause.${cause}`, { said })}
            </Text>
            <Text variant="caption" color="muted">
              {dotted(weekdayTimeText(at), title)}
            </Text>
            <Text variant="tag" color={recovered ? 'successInk' : 'warningInk'}>
              {t(recovered ? 'parent.recovered' : 'parent.notRecovered')}
            </Text>
          </View>
          <View className="self-center">
            <Icon name="chevron-right" color="muted" />
          </View>
        </Tappable>
      ))}
    />
  );
}
