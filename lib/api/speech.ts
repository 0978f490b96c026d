import type { Clip, ClipRequest, SpeechOptions, Transcription } from '@/shared/contracts/speech';
import { api, post, upload } from './base';

/** Past this, the device's own voice is the quicker way. */
const CLIP_TIMEOUT_MS = 5000;
const TRANSCRIBE_TIMEOUT_MS = 40_000;

export const { useSpeechOptionsQuery, useMakeClipMutation, useTranscribeMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    speechOptions: build.query<SpeechOptions, void>({ query: () => '/speech/options' }),
    makeClip: build.mutation<Clip, ClipRequest>({
      query: (body) => ({ ...post('/speech/clips', body), timeout: CLIP_TIMEOUT_MS }),
    }),
    transcribe: build.mutation<Transcription, FormData>({
      query: (form) => ({ ...upload('/speech/transcribe', form), timeout: TRANSCRIBE_TIMEOUT_MS }),
    }),
  }),
});
