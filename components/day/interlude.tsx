import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { useChild } from '@/hooks/use-child';
import { useEnterAsChild } from '@/hooks/use-enter-as-child';
import { useOnceFor } from '@/hooks/use-once-for';
import { useSecondsUntil } from '@/hooks/use-seconds-until';
import { useIsVoiceOn, useSpeak } from '@/hooks/use-voice';
import { DayNotice, getDaySpeech } from './day-notice';
import type { DayReason } from './day-scene';

/** Long enough for the eyes to relax. */
const LOOK_AWAY_MS = 20_000;

function RestButton({ carryOn }: { carryOn: () => void }) {
  const { t } = useTranslation();
  const [shownAt] = useState(Date.now);
  const seconds = useSecondsUntil(shownAt + LOOK_AWAY_MS);
  return (
    <Button
      label={seconds > 0 ? t('day.rest.seconds', { seconds }) : t('day.rest.done')}
      disabled={seconds > 0}
      onPress={carryOn}
    />
  );
}

function DayEndButtons({ carryOn }: { carryOn: () => void }) {
  const { t } = useTranslation();
  const { id } = useChild();
  const enterAsChild = useEnterAsChild();
  return (
    <>
      <Button label={t('day.stop')} onPress={() => enterAsChild(id)} />
      <Button variant="secondary" label={t('day.finish')} onPress={carryOn} />
    </>
  );
}

export function Interlude({ reason, carryOn }: { reason: DayReason; carryOn: () => void }) {
  const { t } = useTranslation();
  const speak = useSpeak();
  const isVoiceOn = useIsVoiceOn();
  const title = t(`day.${reason}.title`);
  useOnceFor(reason, () => {
    Keyboard.dismiss();
    if (isVoiceOn) speak(getDaySpeech(reason));
  });
  const Buttons = reason === 'rest' ? RestButton : DayEndButtons;
  return (
    <View role="dialog" aria-modal aria-label={title} className="absolute inset-0">
      <Screen footer={<Buttons carryOn={carryOn} />}>
        <DayNotice reason={reason} />
      </Screen>
    </View>
  );
}
