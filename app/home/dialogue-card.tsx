import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { IconTile } from '@/components/ui/tinted';

export function DialogueCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card>
      <ListRow
        leading={<IconTile icon="forum" tone="english" />}
        title={t('dialogue.title')}
        detail={t('dialogue.invitation')}
        onPress={() => navigation.navigate('Scenarios')}
      />
    </Card>
  );
}
