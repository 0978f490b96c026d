import { z } from 'zod';
import { LANGUAGES } from '@/shared/language';

/** GET /speech/options */
export const SpeechOptions = z.object({ transcriber: z.boolean(), voice: z.boolean() });
export type SpeechOptions = z.infer<typeof SpeechOptions>;

/** POST /speech/transcribe, multipart: the file `audio` and these fields. A child's speaking line is scored. */
export const TranscribeFields = z
  .object({
    language: z.enum(LANGUAGES).default('zh'),
    childId: z.uuid().optional(),
    itemId: z.string().max(128).optional(),
  })
  .refine(({ childId, itemId }) => childId ?? !itemId, { path: ['childId'], error: 'An item is scored for a child' });

const WordMark = z.object({ text: z.string(), mark: z.enum(['right', 'near', 'missed']) });
export type WordMark = z.infer<typeof WordMark>;

/** Silence gives an empty transcript. */
export const Transcription = z.object({
  transcript: z.string(),
  confidence: z.number().nullable(),
  score: z.int().nullable(),
  /** With a score, each word of the line. */
  words: z.array(WordMark).optional(),
});
export type Transcription = z.infer<typeof Transcription>;

/** POST /speech/clips. The server spells the maths out. */
export const ClipRequest = z.object({ text: z.string().min(1).max(1000), language: z.enum(LANGUAGES) });
export type ClipRequest = z.infer<typeof ClipRequest>;

/** `path` is on the API's address and needs no token, so that an audio player can fetch it. */
export const Clip = z.object({ path: z.string() });
export type Clip = z.infer<typeof Clip>;
