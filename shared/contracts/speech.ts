import { z } from 'zod';
import { LANGUAGES } from '@/shared/language';

/** GET /speech/options */
export const SpeechOptions = z.object({ transcriber: z.boolean(), voice: z.boolean() });
export type SpeechOptions = z.infer<typeof SpeechOptions>;

/** POST /speech/transcribe, multipart: the file `audio` and these fields. */
export const TranscribeFields = z.object({ language: z.enum(LANGUAGES).default('zh') });

/** Silence gives an empty transcript. */
export const Transcription = z.object({
  transcript: z.string(),
  confidence: z.number().nullable(),
  score: z.int().nullable(),
});
export type Transcription = z.infer<typeof Transcription>;

/** POST /speech/clips. The server spells the maths out. */
export const ClipRequest = z.object({ text: z.string().min(1).max(1000), language: z.enum(LANGUAGES) });
export type ClipRequest = z.infer<typeof ClipRequest>;

/** `path` is on the API's address and needs no token, so that an audio player can fetch it. */
export const Clip = z.object({ path: z.string() });
export type Clip = z.infer<typeof Clip>;
