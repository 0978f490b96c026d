import type { Playback } from './play-clip';

/** expo-audio drops the promise through which a browser says that a clip is missing, refused or cut off. */
export function playClip({ uri, rate, onEnd, onFailure }: Playback) {
  const audio = Object.assign(new Audio(uri), { defaultPlaybackRate: rate, playbackRate: rate, onended: onEnd });
  audio.play().catch(onFailure);
  return () => audio.pause();
}
