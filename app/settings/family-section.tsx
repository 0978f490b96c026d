import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AnimalAvatar } from '@/components/ui/animal-avatar';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { IconTile } from '@/components/ui/tinted';
import { useChildrenQuery } from '@/lib/api/children';
import { schoolYearText } from '@/lib/school-year';

export function FamilySection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: children = [] } = useChildrenQuery();
  return (
    <Section title={t('children.list')}>
      <Card className="gap-3">
        {children.map((child) => (
          <ListRow
            key={child.id}
            leading={<AnimalAvatar avatar={child.avatar} />}
            title={child.nickname}
            detail={schoolYearText(child)}
            onPress={() => navigation.navigate('EditChild', { childId: child.id })}
          />
        ))}
        <ListRow
          leading={<IconTile icon="add" tone="primary" />}
          title={t('children.add')}
          onPress={() => navigation.navigate('AddChild')}
        />
      </Card>
    </Section>
  );
}
