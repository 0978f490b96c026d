import { setAudioModeAsync } from 'expo-audio';

/** iOS plays quietly, through the earpiece, for as long as recording is allowed. It resets both options on every call. */
export const setAudioMode = (mode: 'playing' | 'recording') =>
  setAudioModeAsync({ playsInSilentMode: true, allowsRecording: mode === 'recording' });
