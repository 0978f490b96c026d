import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ScreenProps } from '@/app/navigation/routes';
import { AnimalAvatar } from '@/components/ui/animal-avatar';
import { Chip } from '@/components/ui/chip';
import { Header } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { useScreenSize } from '@/hooks/use-screen-size';
import { CareFlags } from './care-flags';
import { ChildAndSchool } from './child-and-school';
import { ChildWeek } from './child-week';
import { useShownChild } from './use-shown-child';

export function ParentScreen({ navigation, route }: ScreenProps<'Parent'>) {
  const { t } = useTranslation();
  const { isWide } = useScreenSize();
  const { family, child } = useShownChild(route.params?.childId);
  return (
    <Screen
      wide={isWide}
      header={
        <Header title={t('children.parentArea')}>
          <IconButton
            icon="settings"
            tone="primary"
            label={t('settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
        </Header>
      }
    >
      <QueryView query={family}>
        {(children) =>
          child ? (
            <>
              {children.map((each) => (
                <CareFlags key={each.id} child={each} />
              ))}
              <View role="radiogroup" aria-label={t('children.list')} className="flex-row flex-wrap gap-x-2">
                {children.map(({ id, nickname, avatar }) => (
                  <Chip
                    key={id}
                    label={nickname}
                    leading={<AnimalAvatar avatar={avatar} size="tiny" />}
                    selected={id === child.id}
                    onPress={() => navigation.setParams({ childId: id, week: undefined })}
                  />
                ))}
              </View>
              <ChildWeek child={child} week={route.params?.week} onWeek={(week) => navigation.setParams({ week })} />
              <ChildAndSchool child={child} />
            </>
          ) : (
            <Notice
              icon="person-add"
              expression="listening"
              title={t('parent.noChildren')}
              text={t('parent.noChildrenDetail')}
              action={{ label: t('children.add'), onPress: () => navigation.navigate('AddChild') }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
