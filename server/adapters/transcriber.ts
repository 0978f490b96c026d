import { toFile } from 'openai';
import { z } from 'zod';
import type { Language } from '@/shared/language';
import { connectTo } from './openai-protocol';

export const TranscriberSettings = z.object({
  TRANSCRIBER_BASE_URL: z.url(),
  TRANSCRIBER_API_KEY: z.string().optional(),
  TRANSCRIBER_MODEL: z.string().default('whisper-1'),
  /** Whisper gives its log-probabilities in `verbose_json`; the gpt-4o transcribers allow only `json`. */
  TRANSCRIBER_FORMAT: z.enum(['verbose_json', 'json']).default('verbose_json'),
  /** A segment at least this likely to hold no speech is dropped: Whisper invents words for silence. */
  TRANSCRIBER_SILENCE_THRESHOLD: z.coerce.number().min(0).max(1).default(0.6),
  TRANSCRIBER_MIN_SECONDS: z.coerce.number().min(0).default(0.3),
});
export type TranscriberSettings = z.infer<typeof TranscriberSettings>;

export interface Recording {
  bytes: Buffer;
  extension: string;
  mimeType: string;
}

export interface Heard {
  /** Empty when nothing was said. */
  transcript: string;
  /** How sure the recogniser was, from 0 to 1, when it says. */
  confidence: number | null;
}

export interface Transcriber {
  /** Throws when the service is slow, unreachable or refusing. */
  transcribe(recording: Recording, language: Language): Promise<Heard>;
}

const DEADLINE_MS = 20_000;
const SILENCE: Heard = { transcript: '', confidence: null };
/** What Whisper writes for noises: [BLANK_AUDIO], (music), （掌声）. Brackets that hold a digit are maths. */
const NOISE_TAGS = /\[[^\]\d]*\]|[(（][^)）\d一二三四五六七八九十]*[)）]|[♪♫]/g;

const Transcript = z.object({
  text: z.string(),
  duration: z.coerce.number().nullish(),
  segments: z
    .array(z.object({ text: z.string(), avg_logprob: z.number().nullish(), no_speech_prob: z.number().nullish() }))
    .nullish(),
  logprobs: z.array(z.object({ logprob: z.number().nullish() })).nullish(),
});

function confidenceFrom(logProbabilities: (number | null | undefined)[] = []): number | null {
  const known = logProbabilities.filter((value) => typeof value === 'number');
  if (known.length === 0) return null;
  return Math.min(1, Math.exp(known.reduce((sum, value) => sum + value) / known.length));
}

function readTranscript(body: unknown, settings: TranscriberSettings): Heard {
  const { text, duration, segments, logprobs } = Transcript.parse(body);
  if ((duration ?? Infinity) < settings.TRANSCRIBER_MIN_SECONDS) return SILENCE;

  const spoken = segments?.filter((segment) => (segment.no_speech_prob ?? 0) < settings.TRANSCRIBER_SILENCE_THRESHOLD);
  const transcript = (spoken?.map((segment) => segment.text).join('') ?? text).replace(NOISE_TAGS, '').trim();
  if (!/[\p{L}\p{N}]/u.test(transcript)) return SILENCE;

  const logProbabilities = spoken?.map((segment) => segment.avg_logprob) ?? logprobs?.map((token) => token.logprob);
  return { transcript, confidence: confidenceFrom(logProbabilities) };
}

export function createTranscriber(settings: TranscriberSettings): Transcriber {
  const client = connectTo(settings.TRANSCRIBER_BASE_URL, settings.TRANSCRIBER_API_KEY);
  const format = settings.TRANSCRIBER_FORMAT;

  return {
    async transcribe({ bytes, extension, mimeType }, language) {
      const body = await client.audio.transcriptions.create(
        {
          file: await toFile(bytes, `recording.${extension}`, { type: mimeType }),
          model: settings.TRANSCRIBER_MODEL,
          language,
          response_format: format,
          include: format === 'json' ? ['logprobs'] : undefined,
        },
        { signal: AbortSignal.timeout(DEADLINE_MS) },
      );
      return readTranscript(body, settings);
    },
  };
}
