import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';
import { TeacherBadge } from '@/components/teacher/teacher';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { SpokenCue } from '@/components/ui/spoken-cue';
import { Text } from '@/components/ui/text';
import { useCycle } from '@/hooks/use-cycle';
import { useGoBack } from '@/hooks/use-go-back';

const HALF_BREATH_MS = 4000;

export function BreathingSheet({ onReady }: { onReady: () => void }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const [isBreathingIn, setIsBreathingIn] = useState(true);
  const breath = useCycle(2 * HALF_BREATH_MS);
  const swell = { transform: [{ scale: breath([0.66, 1, 0.66]) }] };

  useEffect(() => {
    const timer = setInterval(() => setIsBreathingIn((wasIn) => !wasIn), HALF_BREATH_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <Sheet title={t('lesson.breathing.title')} onClose={onReady}>
      <View className="items-center justify-center">
        <Animated.View style={swell}>
          <View className="h-56 w-56 rounded-full border-4 border-success bg-successSoft" />
        </Animated.View>
        <View className="absolute">
          <TeacherBadge size="large" expression="gentle" />
        </View>
      </View>
      <Text variant="heading" color="successInk" aria-live="polite" className="text-center">
        {t(isBreathingIn ? 'lesson.breathing.in' : 'lesson.breathing.out')}
      </Text>
      <SpokenCue isImmediate text={`${t('lesson.breathing.guide')}\n${t('common.confirmGuide')}`} />
      <Button icon="play-arrow" label={t('lesson.breathing.ready')} onPress={onReady} />
      <Button variant="secondary" label={t('lesson.breathing.stop')} onPress={goBack} />
      <Text variant="caption" color="muted" className="text-center">
        {t('lesson.placeSaved')}
      </Text>
    </Sheet>
  );
}
