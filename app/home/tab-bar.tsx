import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { SUBJECT_ICONS, SUBJECT_TONES, TONES } from '@/constants/theme';
import { SUBJECTS } from '@/shared/enums';

/** The labels share one row with no room to wrap. */
const LABEL_GROWTH = 1.3;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  return (
    <View className="pointer-events-box-none -mt-6 items-center pt-6">
      <View
        className="w-full items-center border-t border-border bg-background"
        style={{ paddingBottom: insets.bottom }}
      >
        <View role="tablist" className="w-full max-w-column flex-row justify-between">
          {SUBJECTS.map((subject, index) => {
            const isChosen = index === state.index;
            const color = isChosen ? TONES[SUBJECT_TONES[subject]].ink : 'muted';
            return (
              <Tappable
                key={subject}
                role="tab"
                aria-selected={isChosen}
                onPress={() => navigation.navigate(subject)}
                className="h-16 w-1/3 items-center justify-end pb-2"
              >
                <Icon name={SUBJECT_ICONS[subject]} color={color} />
                <Text variant={isChosen ? 'tag' : 'caption'} color={color} maxFontSizeMultiplier={LABEL_GROWTH}>
                  {t(`common.subject.${subject}`)}
                </Text>
              </Tappable>
            );
          })}
        </View>
      </View>
      <Tappable
        onPress={() => navigation.navigate('PaperCheck')}
        className="absolute items-center pb-2"
        style={{ bottom: insets.bottom }}
      >
        <View className="rounded-full bg-primarySoft p-1">
          <View className="h-[53px] w-[53px] items-center justify-center rounded-full bg-primaryFill">
            <Icon name="photo-camera" color="onFill" />
          </View>
        </View>
        <Text variant="caption" color="muted" maxFontSizeMultiplier={LABEL_GROWTH}>
          {t('home.paperCheck')}
        </Text>
      </Tappable>
    </View>
  );
}
