import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

const TIPS = [
  ['flat', 'wb-sunny'],
  ['whole', 'crop-free'],
  ['single', 'filter-1'],
] as const;

export function Tips() {
  const { t } = useTranslation();
  return (
    <Card className="flex-row gap-2">
      {TIPS.map(([tip, icon]) => (
        <View key={tip} className="flex-1 items-center gap-1">
          <Icon name={icon} color="primaryInk" />
          <Text variant="caption" className="text-center">
            {t(`papers.tips.${tip}`)}
          </Text>
        </View>
      ))}
    </Card>
  );
}
