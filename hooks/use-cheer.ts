import { createAudioPlayer, type AudioPlayer } from 'expo-audio';
import * as Haptics from 'expo-haptics';
import { useCallback } from 'react';
import { Platform } from 'react-native';
import { useAppSelector } from './use-store';

const CHIMES = { right: require('@/assets/sounds/right.wav'), finished: require('@/assets/sounds/finished.wav') };

type Chime = keyof typeof CHIMES;

let players: Record<Chime, AudioPlayer> | undefined;

/** Called at start, since the web app may be offline by the time that one is due. */
export function loadChimes() {
  players ??= { right: createAudioPlayer(CHIMES.right), finished: createAudioPlayer(CHIMES.finished) };
}

/** A browser rejects sound and vibration until the page has been touched. */
const isAutoplayBlocked = () => Platform.OS === 'web' && navigator.userActivation?.hasBeenActive === false;

/** A chime and a haptic, unless sound is off. A miss has none. */
export function useCheer() {
  const isSoundOn = useAppSelector((state) => state.preferences.sound);
  return useCallback(
    async (chime: Chime) => {
      if (!isSoundOn || isAutoplayBlocked()) return;
      void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
      const player = players?.[chime];
      if (!player?.isLoaded) return;
      await player.seekTo(0);
      player.play();
    },
    [isSoundOn],
  );
}
