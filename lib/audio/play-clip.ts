import { createAudioPlayer } from 'expo-audio';

export interface Playback {
  uri: string;
  rate: number;
  onEnd: () => void;
  onFailure: () => void;
}

export function playClip({ uri, rate, onEnd, onFailure }: Playback) {
  const player = createAudioPlayer({ uri });
  player.addListener('playbackStatusUpdate', ({ didJustFinish, error }) => {
    if (error) onFailure();
    else if (didJustFinish) onEnd();
  });
  player.setPlaybackRate(rate, 'high');
  player.play();
  return () => {
    player.pause();
    player.remove();
  };
}
