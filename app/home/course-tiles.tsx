import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TappableCard } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { IconTile } from '@/components/ui/tinted';
import { COURSE_LOOKS } from '@/constants/theme';
import type { Subject } from '@/shared/enums';

export function CourseTiles({ subject }: { subject: Subject }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="flex-row flex-wrap gap-3">
      {(['topic', 'holiday'] as const).map((kind) => (
        <TappableCard
          key={kind}
          onPress={() => navigation.navigate('Catalogue', { kind, subject })}
          className="grow basis-32"
        >
          <IconTile {...COURSE_LOOKS[kind]} />
          <Text variant="label" className="mt-2">
            {t(`courses.${kind}.title`)}
          </Text>
          <Text variant="caption" color="muted">
            {t(`courses.${kind}.detail`)}
          </Text>
        </TappableCard>
      ))}
    </View>
  );
}
