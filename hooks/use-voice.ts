import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import { apiUrl } from '@/lib/api/connection';
import { useMakeClipMutation, useSpeechOptionsQuery } from '@/lib/api/speech';
import { speaker } from '@/lib/audio/speaker';
import { ChildContext } from './use-child';
import { useAppSelector, useLanguage } from './use-store';

const OPTIONS_FRESH_SECONDS = 600;
const LAST_GRADE_READ_TO = 2;

export const useSpeechOptions = () =>
  useSpeechOptionsQuery(undefined, { refetchOnMountOrArgChange: OPTIONS_FRESH_SECONDS }).data;

/** The text being spoken, or null in silence. */
export const useNowSaying = () => useSyncExternalStore(speaker.watch, speaker.nowSaying);

/** Speaks in the server's voice where it has one, and in the device's otherwise. Leaving the screen stops it. */
export function useSpeak() {
  const appLanguage = useLanguage();
  const serverHasVoice = useSpeechOptions()?.voice;
  const [makeClip] = useMakeClipMutation();
  useFocusEffect(useCallback(() => speaker.stop, []));

  return (text: string, { language = appLanguage, slow = false } = {}) => {
    const clip = serverHasVoice
      ? makeClip({ text, language }).then(({ data }) => data && apiUrl(data.path))
      : undefined;
    void speaker.say({ text, language, slow, clip });
  };
}

export const useIsVoiceOn = () => useAppSelector((state) => state.preferences.voice);

/** Reads a text out unasked, but only to a child who may not read yet. */
export function useReadToYoungChild() {
  const speak = useSpeak();
  const isVoiceOn = useIsVoiceOn();
  const child = useContext(ChildContext);
  return (text: string) => {
    if (isVoiceOn && child && child.grade <= LAST_GRADE_READ_TO) speak(text);
  };
}
