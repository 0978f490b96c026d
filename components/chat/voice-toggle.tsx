import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/icon-button';
import { useAppDispatch } from '@/hooks/use-store';
import { useIsVoiceOn } from '@/hooks/use-voice';
import { speaker } from '@/lib/audio/speaker';
import { preferencesChanged } from '@/lib/store/preferences';

export function VoiceToggle() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOn = useIsVoiceOn();

  function toggle() {
    speaker.stop();
    dispatch(preferencesChanged({ voice: !isOn }));
  }

  return (
    <IconButton
      icon={isOn ? 'volume-up' : 'volume-off'}
      color={isOn ? 'primaryInk' : 'muted'}
      label={t(isOn ? 'lesson.mute' : 'lesson.unmute')}
      onPress={toggle}
    />
  );
}
