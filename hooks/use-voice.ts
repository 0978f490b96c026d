import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import { apiUrl, englishClipUrl } from '@/lib/api/connection';
import { useMakeClipMutation, useSpeechOptionsQuery } from '@/lib/api/speech';
import { speaker, type Utterance } from '@/lib/audio/speaker';
import type { Language } from '@/shared/language';
import { ChildContext } from './use-child';
import { useAppSelector, useLanguage } from './use-store';

const OPTIONS_FRESH_SECONDS = 600;
const LAST_GRADE_READ_TO = 2;

export const useSpeechOptions = () =>
  useSpeechOptionsQuery(undefined, { refetchOnMountOrArgChange: OPTIONS_FRESH_SECONDS }).data;

/** The text being spoken, or null in silence. */
export const useNowSaying = () => useSyncExternalStore(speaker.watch, speaker.nowSaying);

const useSilenceOnLeaving = () => useFocusEffect(useCallback(() => speaker.stop, []));

/** Speaks in the server's voice where it has one, and in the device's otherwise. Leaving the screen stops it. */
export function useSpeak() {
  const appLanguage = useLanguage();
  const serverHasVoice = useSpeechOptions()?.voice;
  const [makeClip] = useMakeClipMutation();
  useSilenceOnLeaving();

  return (
    text: string,
    { language = appLanguage, ...options }: Partial<Pick<Utterance, 'language' | 'slow' | 'onEnd'>> = {},
  ) => {
    const clip = serverHasVoice
      ? makeClip({ text, language }).then(({ data }) => data && apiUrl(data.path))
      : undefined;
    void speaker.say({ text, language, clip, ...options });
  };
}

/** Plays the recording of an English word or sentence. Leaving the screen stops it. */
export function usePlayClip() {
  useSilenceOnLeaving();
  return (text: string, options?: Pick<Utterance, 'slow' | 'onEnd'>) =>
    void speaker.say({ text, language: 'en', clip: englishClipUrl(text), ...options });
}

export const useIsVoiceOn = () => useAppSelector((state) => state.preferences.voice);

export function useMayNotReadYet() {
  const child = useContext(ChildContext);
  return Boolean(child && child.grade <= LAST_GRADE_READ_TO);
}

/** Reads a text out unasked, but only to a child who may not read yet. */
export function useReadToYoungChild() {
  const speak = useSpeak();
  const isVoiceOn = useIsVoiceOn();
  const mayNotReadYet = useMayNotReadYet();
  return (text: string, language?: Language) => {
    if (isVoiceOn && mayNotReadYet) speak(text, { language });
  };
}
