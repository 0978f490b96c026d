import { useTranslation } from 'react-i18next';
import { attachFile } from '@/lib/api/attach-file';
import { useTranscribeMutation } from '@/lib/api/speech';
import type { Transcription } from '@/shared/contracts/speech';
import type { Language } from '@/shared/language';
import { useRecorder, type RecordingProblem } from './use-recorder';
import { useReadToYoungChild } from './use-voice';

export type DictationProblem = RecordingProblem | 'silence';

interface DictationOptions {
  /** Sent beside the audio. */
  fields: { language: Language } & Record<string, string>;
  onHeard: (heard: Transcription, recordingUri: string) => void;
  onProblem: (problem: DictationProblem) => void;
}

/** Records while the button is held, then has the server transcribe it. */
export function useDictation({ fields, onHeard, onProblem }: DictationOptions) {
  const { t } = useTranslation();
  const readOut = useReadToYoungChild();
  const [transcribe, { isLoading: isTranscribing }] = useTranscribeMutation();

  function report(problem: DictationProblem) {
    readOut(t(`answer.problems.${problem}`));
    onProblem(problem);
  }

  async function send(uri: string) {
    const form = new FormData();
    Object.entries(fields).forEach(([name, value]) => form.append(name, value));
    await attachFile(form, 'audio', { uri, name: 'speech.m4a', type: 'audio/mp4' });
    const heard = await transcribe(form).unwrap();
    if (heard.transcript) onHeard(heard, uri);
    else report('silence');
  }

  const recorder = useRecorder({ onRecorded: (uri) => send(uri).catch(() => report('failed')), onProblem: report });
  return { ...recorder, isTranscribing };
}

export type Dictation = ReturnType<typeof useDictation>;
