import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/icon';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';

export function PrivacyLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Tappable role="link" onPress={() => navigation.navigate('Privacy')} className="flex-row items-center gap-1.5">
      <Icon name="verified-user" size="small" color="primaryInk" />
      <Text variant="tag" color="primaryInk" className="shrink underline">
        {t('privacy.title')}
      </Text>
    </Tappable>
  );
}
