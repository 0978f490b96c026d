import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { IconTile } from '@/components/ui/tinted';
import { useLimitsQuery } from '@/lib/api/family';
import { LIMIT_CHOICES, LIMIT_NAMES, limitText } from './limit-choices';

export function LimitsSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: limits } = useLimitsQuery();
  return (
    <Section title={t('settings.limits.title')}>
      <Card className="gap-3">
        {LIMIT_NAMES.map((name) => (
          <ListRow
            key={name}
            leading={<IconTile {...LIMIT_CHOICES[name]} />}
            title={t(`settings.limits.${name}.title`)}
            detail={limits && limitText(limits[name])}
            onPress={() => navigation.navigate('Limits')}
          />
        ))}
      </Card>
    </Section>
  );
}
