import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Teacher } from '@/components/teacher/teacher';
import { HeroCard } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { useScreenSize } from '@/hooks/use-screen-size';
import { useAppDispatch, useLanguage } from '@/hooks/use-store';
import { preferencesChanged } from '@/lib/store/preferences';
import { LANGUAGE_NAMES } from '@/shared/language';

const DOODLES = [
  { text: '3 × 4', place: 'left-[4%] top-3 -rotate-12' },
  { text: 'ABC', place: 'right-[5%] top-6 rotate-12' },
  { text: '?', place: 'bottom-8 left-[10%] rotate-6' },
  { text: '½', place: 'bottom-6 right-[9%] -rotate-6' },
];

export function Welcome() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isShort } = useScreenSize();
  const otherLanguage = useLanguage() === 'zh' ? 'en' : 'zh';
  return (
    <>
      <View className="items-end">
        <Chip
          icon="translate"
          label={LANGUAGE_NAMES[otherLanguage]}
          onPress={() => dispatch(preferencesChanged({ language: otherLanguage }))}
        />
      </View>
      <HeroCard className="mb-2 items-center gap-1 !pb-0 pt-5">
        <Text variant="title" color="onFill" role="heading">
          {t('common.appName')}
        </Text>
        <Text variant={isShort ? 'caption' : 'body'} color="onFill" className="text-center">
          {t('signIn.tagline')}
        </Text>
        <View aria-hidden className="mt-2 items-center self-stretch">
          {!isShort &&
            DOODLES.map(({ text, place }) => (
              <View key={text} className={`absolute rounded-tile bg-onFill px-3 py-1.5 ${place}`}>
                <Text variant="label" color="primaryFill">
                  {text}
                </Text>
              </View>
            ))}
          <Teacher size={isShort ? 'medium' : 'hero'} expression="pleased" />
        </View>
      </HeroCard>
    </>
  );
}
