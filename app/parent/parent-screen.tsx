import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/routes';
import { AnimalAvatar } from '@/components/ui/animal-avatar';
import { Card } from '@/components/ui/card';
import { Header } from '@/components/ui/header';
import { ListRow } from '@/components/ui/list-row';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { IconTile } from '@/components/ui/tinted';
import { useChildrenQuery } from '@/lib/api/children';
import { schoolYearText } from '@/lib/school-year';

export function ParentScreen({ navigation }: ScreenProps<'Parent'>) {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('children.parentArea')} />}>
      <QueryView query={useChildrenQuery()}>
        {(children) => (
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
        )}
      </QueryView>
    </Screen>
  );
}
