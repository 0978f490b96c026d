import { NavigationRouteContext, useFocusEffect } from '@react-navigation/native';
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

/** Speech that stops when its route blurs. The blur comes after the next screen mounts, and must spare that screen's speech. */
function useRouteSpeech() {
  const routeKey = useContext(NavigationRouteContext)?.key;
  useFocusEffect(useCallback(() => () => speaker.stopForRoute(routeKey), [routeKey]));
  return (utterance: Utterance) => void speaker.say({ ...utterance, routeKey });
}

/** Speaks in the server's voice where it has one, and in the device's otherwise. Leaving the screen stops it. */
export function useSpeak() {
  const appLanguage = useLanguage();
  const serverHasVoice = useSpeechOptions()?.voice;
  const [makeClip] = useMakeClipMutation();
  const sayUtterance = useRouteSpeech();

  return (
    text: string,
    { language = appLanguage, ...options }: Partial<Pick<Utterance, 'language' | 'slow' | 'onEnd'>> = {},
  ) => {
    const clip = serverHasVoice
      ? makeClip({ text, language }).then(({ data }) => data && apiUrl(data.path))
      : undefined;
    sayUtterance({ text, language, clip, ...options });
  };
}

/** Plays the recording of an English word or sentence. Leaving the screen stops it. */
export function usePlayClip() {
  const sayUtterance = useRouteSpeech();
  return (text: string, options?: Pick<Utterance, 'slow' | 'onEnd'>) =>
    sayUtterance({ text, language: 'en', clip: englishClipUrl(text), ...options });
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
