import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { LevelPill } from '@/components/ui/level-pill';
import { Text } from '@/components/ui/text';
import { IconTile } from '@/components/ui/tinted';
import type { Dashboard } from '@/shared/contracts/dashboard';
import { FoldedSection } from './folded-section';

export function Breakthroughs({ mastered }: Dashboard) {
  const { t } = useTranslation();
  return (
    <FoldedSection
      title={t('parent.mastered')}
      rows={mastered.map(({ id, name, before, after }) => (
        <View key={id} className="flex-row gap-3">
          <IconTile icon="emoji-events" tone="success" />
          <View className="flex-1">
            <Text variant="label">{name}</Text>
            <Text variant="caption" color="muted">
              {t('parent.rise', { before: t('common.rightOfTotal', before), after: t('common.rightOfTotal', after) })}
            </Text>
            <View className="mt-2 flex-row flex-wrap items-center gap-1.5">
              <LevelPill level={before.level} />
              <Icon name="arrow-forward" size="small" color="muted" />
              <LevelPill level={after.level} />
            </View>
          </View>
        </View>
      ))}
    />
  );
}
