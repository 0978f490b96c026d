import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AnimalAvatar } from '@/components/ui/animal-avatar';
import { Icon } from '@/components/ui/icon';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { Pill } from '@/components/ui/tinted';
import { useChild } from '@/hooks/use-child';
import { useScreenSize } from '@/hooks/use-screen-size';
import { schoolYearText } from '@/lib/school-year';

export function Greeting({ stars }: { stars: number | undefined }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const child = useChild();
  const { isNarrow } = useScreenSize();
  return (
    <View className="flex-row items-center gap-3 pt-3">
      <Tappable aria-label={t('home.switchChild')} onPress={() => navigation.navigate('ChildPicker')}>
        <AnimalAvatar avatar={child.avatar} />
        <View className="absolute -bottom-1 -right-1 rounded-full border border-border bg-background">
          <Icon name="swap-horiz" size="small" color="primaryInk" />
        </View>
      </Tappable>
      <View className="flex-1">
        <Text variant={isNarrow || child.nickname.length > 6 ? 'heading' : 'title'} role="heading">
          {t('home.hello', { nickname: child.nickname })}
        </Text>
        <Text variant="caption" color="muted">
          {schoolYearText(child)}
        </Text>
      </View>
      {stars !== undefined && (
        <Pill icon="star" tone="warning" label={isNarrow ? String(stars) : t('common.stars', { count: stars })} />
      )}
    </View>
  );
}
