import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/list-row';
import { IconTile } from '@/components/ui/tinted';
import { useAccountQuery } from '@/lib/api/auth';

export function SubscriptionRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useAccountQuery().data?.subscriptionStatus;
  return (
    <ListRow
      leading={<IconTile icon="workspace-premium" tone="warning" />}
      title={t('settings.subscription.title')}
      detail={status && t(`settings.subscription.${status}`)}
      onPress={() => navigation.navigate('Subscription')}
    />
  );
}
