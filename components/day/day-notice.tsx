import i18next from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Appear } from '@/components/ui/motion';
import { SpokenGuide } from '@/components/ui/spoken-guide';
import { Text } from '@/components/ui/text';
import { useDay } from '@/hooks/use-day';
import { useGoBack } from '@/hooks/use-go-back';
import { DayScene, type DayReason } from './day-scene';

export const getDaySpeech = (reason: DayReason) =>
  `${i18next.t(`day.${reason}.title`)}\n${i18next.t(`day.${reason}.text`)}`;

function DayCard({ reason }: { reason: DayReason }) {
  const { t } = useTranslation();
  return (
    <Card className="overflow-hidden !p-0">
      <DayScene reason={reason} />
      <View className="gap-1 p-4">
        <Text variant="heading" role="heading" className="text-center">
          {t(`day.${reason}.title`)}
        </Text>
        <Text color="muted" className="text-center">
          {t(`day.${reason}.text`)}
        </Text>
      </View>
    </Card>
  );
}

export function DayNotice({ reason }: { reason: DayReason }) {
  return (
    <View className="grow justify-center py-3">
      <Appear>
        <DayCard reason={reason} />
      </Appear>
    </View>
  );
}

/** In place of something that would not open, because the day is over. */
export function ClosedForToday({ reason }: { reason: DayReason }) {
  const { t } = useTranslation();
  return (
    <>
      <DayNotice reason={reason} />
      <SpokenGuide text={getDaySpeech(reason)} className="self-center" />
      <Button label={t('day.goodbye')} onPress={useGoBack()} />
    </>
  );
}

/** Shows an invitation to learn until the day is over, and then a goodbye. */
export function WhileDayLasts({ children }: { children: ReactNode }) {
  const { over } = useDay();
  return over ? <DayCard reason={over} /> : children;
}
