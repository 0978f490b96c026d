import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TeacherBadge } from '@/components/teacher/teacher';
import { AnimalAvatar } from '@/components/ui/animal-avatar';
import { Button } from '@/components/ui/button';
import { TappableCard } from '@/components/ui/card';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { IconTile } from '@/components/ui/tinted';
import { useEnterAsChild } from '@/hooks/use-enter-as-child';
import { useScreenSize } from '@/hooks/use-screen-size';
import { useChildrenQuery } from '@/lib/api/children';
import { schoolYearText } from '@/lib/school-year';
import { useShutParentGate } from './use-shut-parent-gate';

const TILE = 'grow basis-[40%] items-center justify-center gap-1 py-5';

export function ChildPickerScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const enterAsChild = useEnterAsChild();
  const { isShort } = useScreenSize();
  useShutParentGate();
  return (
    <Screen
      footer={
        <Button
          variant="secondary"
          icon="lock"
          label={t('children.parentArea')}
          onPress={() => navigation.navigate('Parent')}
        />
      }
    >
      <View className="items-center gap-1 pb-3 pt-6">
        <TeacherBadge size={isShort ? 'medium' : 'large'} expression="pleased" />
        <Text variant="title" role="heading" className="mt-2 text-center">
          {t('children.pickerTitle')}
        </Text>
        <Text color="muted" className="text-center">
          {t('children.pickerDetail')}
        </Text>
      </View>
      <QueryView query={useChildrenQuery()} skeleton={['hero', 'row']}>
        {(children) => (
          <View className="flex-row flex-wrap gap-3">
            {children.map((child) => (
              <TappableCard key={child.id} onPress={() => enterAsChild(child.id)} className={TILE}>
                <AnimalAvatar avatar={child.avatar} size="large" />
                <Text variant="heading" className="max-w-full text-center">
                  {child.nickname}
                </Text>
                <Text variant="caption" color="muted" className="text-center">
                  {schoolYearText(child)}
                </Text>
              </TappableCard>
            ))}
            <Tappable
              onPress={() => navigation.navigate('AddChild')}
              className={`${TILE} rounded-card border-2 border-dashed border-border`}
            >
              <IconTile icon="add" tone="primary" />
              <Text variant="label" color="primaryInk" className="text-center">
                {t('children.add')}
              </Text>
            </Tappable>
          </View>
        )}
      </QueryView>
    </Screen>
  );
}
