import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import type { Language } from '@/shared/language';
import { spokenMaths } from '@/shared/speech';
import { playClip } from './play-clip';

export interface Utterance {
  text: string;
  language: Language;
  /** The address of a recording of the text. Without one, the device's own voice reads it. */
  clip?: string | Promise<string | undefined>;
  slow?: boolean;
  /** The key of the route that started it. */
  routeKey?: string;
  /** Not called if it is cut off. */
  onEnd?: () => void;
}

/** Android takes a bare language code, and falls back silently on anything else. */
const DEVICE_LANGUAGES = Platform.OS === 'android' ? { zh: 'zh', en: 'en' } : { zh: 'zh-CN', en: 'en-US' };

const rateOf = ({ slow }: Utterance) => (slow ? 0.65 : 1);

/** Some voices never report that they have finished. */
const longestLikelyMs = ({ text, language }: Utterance) => 8000 + text.length * (language === 'zh' ? 350 : 120);

/** Each way of speaking returns the function that silences it. */
function readOnDevice(utterance: Utterance, onEnd: () => void) {
  const { text, language } = utterance;
  const options = { language: DEVICE_LANGUAGES[language], rate: rateOf(utterance), onDone: onEnd, onError: onEnd };
  Speech.speak(spokenMaths(text, language), options);
  return () => void Speech.stop();
}

let current: { utterance: Utterance; timer: ReturnType<typeof setTimeout>; silence?: () => void } | null = null;
const watchers = new Set<() => void>();

function replaceCurrent(next: typeof current) {
  const previous = current;
  current = next;
  clearTimeout(previous?.timer);
  previous?.silence?.();
  watchers.forEach((notify) => notify());
}

/** The app's one voice: whatever is said next cuts off what was being said. */
export const speaker = {
  async say(utterance: Utterance): Promise<void> {
    function finish() {
      if (current?.utterance !== utterance) return;
      replaceCurrent(null);
      utterance.onEnd?.();
    }
    replaceCurrent({ utterance, timer: setTimeout(finish, longestLikelyMs(utterance)) });
    const clip = await utterance.clip;
    if (current?.utterance !== utterance) return;
    const readInstead = () => current?.utterance === utterance && speaker.say({ ...utterance, clip: undefined });
    current.silence = clip
      ? playClip({ uri: clip, rate: rateOf(utterance), onEnd: finish, onFailure: readInstead })
      : readOnDevice(utterance, finish);
  },
  stop: () => replaceCurrent(null),
  /** Stops the current utterance, unless a route other than `routeKey` started it. */
  stopForRoute(routeKey: string | undefined) {
    const ownerKey = current?.utterance.routeKey;
    if (ownerKey === undefined || ownerKey === routeKey) replaceCurrent(null);
  },
  nowSaying: () => current?.utterance.text ?? null,
  watch(notify: () => void) {
    watchers.add(notify);
    return () => void watchers.delete(notify);
  },
};
