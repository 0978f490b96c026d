import { RecordingPresets, requestRecordingPermissionsAsync, useAudioRecorder } from 'expo-audio';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { setAudioMode } from '@/lib/audio/mode';
import { speaker } from '@/lib/audio/speaker';
import { LIMITS } from '@/shared/limits';

const VOICE_RECORDING = { ...RecordingPresets.HIGH_QUALITY, numberOfChannels: 1, bitRate: 64_000 };
const SHORTEST_MS = 400;

export type RecordingProblem = 'denied' | 'tooShort' | 'failed';

interface RecorderEvents {
  onRecorded: (uri: string) => void;
  onProblem: (problem: RecordingProblem) => void;
}

/** Hold to speak: `press` starts a recording and `release` ends it and frees the microphone. */
export function useRecorder({ onRecorded, onProblem }: RecorderEvents) {
  const hasFailed = useRef(false);
  const recorder = useAudioRecorder(VOICE_RECORDING, ({ hasError }) => (hasFailed.current ||= hasError));
  const [isRecording, setIsRecording] = useState(false);
  /** Resolves to when the recording began, or to null if it did not. The finger can lift before then. */
  const starting = useRef<Promise<number | null>>(null);

  async function begin() {
    try {
      const { granted } = await requestRecordingPermissionsAsync();
      if (!granted) {
        onProblem('denied');
        return null;
      }
      hasFailed.current = false;
      await setAudioMode('recording');
      await recorder.prepareToRecordAsync();
      recorder.record();
      setIsRecording(true);
      return Date.now();
    } catch {
      void setAudioMode('playing');
      onProblem('failed');
      return null;
    }
  }

  function press() {
    speaker.stop();
    starting.current ??= begin();
  }

  async function release() {
    const started = starting.current;
    starting.current = null;
    const startedAt = await started;
    if (!startedAt) return;

    await recorder.stop().catch(() => (hasFailed.current = true));
    setIsRecording(false);
    if (Date.now() - startedAt < SHORTEST_MS) onProblem('tooShort');
    else if (hasFailed.current || !recorder.uri) onProblem('failed');
    else onRecorded(recorder.uri);
  }

  const releaseAtLimit = useEffectEvent(release);
  useEffect(() => {
    if (!isRecording) return;
    const timer = setTimeout(() => releaseAtLimit(), LIMITS.recordingSeconds * 1000);
    return () => {
      clearTimeout(timer);
      void setAudioMode('playing');
    };
  }, [isRecording]);

  return { isRecording, press, release };
}
