import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsInInterlude } from '@/hooks/use-day';
import { useIsVoiceOn, useMayNotReadYet, useSpeak } from '@/hooks/use-voice';
import { speaker } from '@/lib/audio/speaker';
import { IconButton } from './icon-button';

/** Playback starts after the screen transition, by which time the previous screen's speech has stopped. */
const AUTOPLAY_DELAY_MS = 500;

interface SpokenGuideProps {
  /** Identifies controls by icon, colour or position, never by label. Autoplays once per distinct value. */
  text: string;
  /** Appended to `text` only when the button is pressed. */
  detail?: string;
  /** Defers autoplay, such as while a sheet covers the controls that `text` describes. */
  isPaused?: boolean;
  className?: string;
}

function GuideButton({ text, detail, isPaused, className }: SpokenGuideProps) {
  const { t } = useTranslation();
  const speak = useSpeak();
  const isVoiceOn = useIsVoiceOn();
  const isCovered = useIsInInterlude();
  const isVisible = useIsFocused() && !isCovered && !isPaused;
  const lastAutoplayedText = useRef<string>(undefined);

  const autoplayText = useEffectEvent(() => {
    const isSpeakerBusy = speaker.nowSaying() !== null && speaker.nowSaying() !== lastAutoplayedText.current;
    if (!isVoiceOn || isSpeakerBusy || text === lastAutoplayedText.current) return;
    lastAutoplayedText.current = text;
    speak(text);
  });

  useEffect(() => {
    if (!isVisible) return;
    const timer = setTimeout(() => autoplayText(), AUTOPLAY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isVisible, text]);

  return (
    <IconButton
      icon="volume-up"
      tone="primary"
      label={t('common.readAloud')}
      className={className}
      onPress={() => speak(detail ? `${text}\n${detail}` : text)}
    />
  );
}

/** Spoken directions and a replay button for a child who may not read yet. Renders nothing for anyone else. */
export function SpokenGuide(props: SpokenGuideProps) {
  return useMayNotReadYet() ? <GuideButton {...props} /> : null;
}
