import { attachFile } from '@/lib/api/attach-file';
import { useTranscribeMutation } from '@/lib/api/speech';
import type { Transcription } from '@/shared/contracts/speech';
import type { Language } from '@/shared/language';
import { useRecorder, type RecordingProblem } from './use-recorder';

export type DictationProblem = RecordingProblem | 'silence';

interface DictationOptions {
  /** Sent beside the audio. */
  fields: { language: Language } & Record<string, string>;
  onHeard: (heard: Transcription, recordingUri: string) => void;
  onProblem: (problem: DictationProblem) => void;
}

/** Records while the button is held, then has the server transcribe it. */
export function useDictation({ fields, onHeard, onProblem }: DictationOptions) {
  const [transcribe, { isLoading: isTranscribing }] = useTranscribeMutation();

  async function send(uri: string) {
    const form = new FormData();
    Object.entries(fields).forEach(([name, value]) => form.append(name, value));
    await attachFile(form, 'audio', { uri, name: 'speech.m4a', type: 'audio/mp4' });
    const heard = await transcribe(form).unwrap();
    if (heard.transcript) onHeard(heard, uri);
    else onProblem('silence');
  }

  const recorder = useRecorder({ onRecorded: (uri) => send(uri).catch(() => onProblem('failed')), onProblem });
  return { ...recorder, isTranscribing };
}

export type Dictation = ReturnType<typeof useDictation>;
