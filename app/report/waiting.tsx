import { useTranslation } from 'react-i18next';
import { Animated, Image, View } from 'react-native';
import { TeacherSays } from '@/components/teacher/teacher-says';
import { Card } from '@/components/ui/card';
import { ProgressBar } from '@/components/ui/progress';
import { Text } from '@/components/ui/text';
import { Callout } from '@/components/ui/tinted';
import { useCycle } from '@/hooks/use-cycle';
import { useHeight } from '@/hooks/use-size';
import { useIsOnline } from '@/hooks/use-store';
import type { Paper } from '@/shared/contracts/papers';
import { clamp } from '@/shared/numbers';
import { usePhotos } from './use-photos';

const STEPS = ['uploading', 'queued', 'analysing', 'done'] as const;

function ScanLine() {
  const through = useCycle(3200);
  const [height, measure] = useHeight();
  const translateY = through(
    [0.5, 0.9, 0.08, 0.5].map((share) => share * height),
    [0, 0.25, 0.75, 1],
  );
  return (
    <View onLayout={measure} className="absolute inset-0">
      <Animated.View style={{ transform: [{ translateY }] }}>
        <View className="absolute -inset-y-3 inset-x-0 bg-primary opacity-20" />
        <View className="h-1 bg-primary" />
      </Animated.View>
    </View>
  );
}

export function Waiting({ paper }: { paper: Paper }) {
  const { t } = useTranslation();
  const [uri] = usePhotos(paper.photos.slice(0, 1)).photos;
  const status = paper.status === 'analysing' ? 'analysing' : 'queued';
  const reached = STEPS.indexOf(status);
  return (
    <>
      {!useIsOnline() && <Callout tone="warning" icon="wifi-off" text={t('papers.waitingOffline')} />}
      <View className="min-h-40 flex-1 overflow-hidden rounded-card bg-neutralSoft p-3">
        {uri && (
          <Image
            aria-label={t('report.photo', { number: 1 })}
            source={{ uri }}
            resizeMode="contain"
            style={{ flex: 1 }}
          />
        )}
        <ScanLine />
      </View>
      <Card className="gap-2">
        <ProgressBar
          segments={STEPS.map((_, index) => clamp(reached + 0.5 - index, 0, 1))}
          label={t(`papers.steps.${status}`)}
        />
        <View className="flex-row gap-1">
          {STEPS.map((step) => (
            <Text
              key={step}
              variant={step === status ? 'tag' : 'caption'}
              color={step === status ? 'primaryInk' : 'muted'}
              maxFontSizeMultiplier={1.1}
              className="flex-1 text-center"
            >
              {t(`papers.steps.${step}`)}
            </Text>
          ))}
        </View>
      </Card>
      <TeacherSays expression="thinking" text={t('papers.waiting')} />
    </>
  );
}
