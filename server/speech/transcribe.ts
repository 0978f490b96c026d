import { fileTypeFromBuffer } from 'file-type';
import type { Heard, Recording } from '@/server/adapters/transcriber';
import { ApiError } from '@/server/http/api-error';
import type { Services } from '@/server/services';
import { DAY } from '@/server/time';
import type { Language } from '@/shared/language';

/** The formats that transcribers take, by the name that their first bytes give. Android's m4a reads as mp4. */
const FORMATS = new Map(
  Object.entries({
    m4a: 'm4a',
    mp4: 'm4a',
    webm: 'webm',
    wav: 'wav',
    mp3: 'mp3',
    ogg: 'ogg',
    oga: 'ogg',
    opus: 'ogg',
    flac: 'flac',
  }),
);

/** Transcribers go by a file's name and type, so both must match the bytes. */
export async function recordingOf(bytes: Buffer): Promise<Recording> {
  const type = await fileTypeFromBuffer(bytes).catch(() => undefined);
  const extension = type && FORMATS.get(type.ext);
  if (!extension) throw new ApiError('badRequest', 'The audio must be m4a, WebM, WAV, MP3, Ogg or FLAC.');
  return { bytes, extension, mimeType: type.mime.replace('video/', 'audio/') };
}

/** The audio is never stored. */
export async function transcribe(
  services: Services,
  accountId: string,
  audio: Buffer,
  language: Language,
): Promise<Heard> {
  const { transcriber, rateLimits, settings, log } = services;
  if (!transcriber) throw new ApiError('unavailable', 'This server has no transcriber. Type the answer instead.');
  // A button that is let go at once records nothing.
  if (audio.length === 0) return { transcript: '', confidence: null };

  const recording = await recordingOf(audio);
  await rateLimits.spend({ name: 'transcriptions', key: accountId, count: settings.TRANSCRIPTIONS_PER_DAY, per: DAY });
  try {
    return await transcriber.transcribe(recording, language);
  } catch (err) {
    log.warn({ err }, 'Transcriber fault');
    throw new ApiError('unavailable', 'The recording could not be transcribed. Type the answer instead.');
  }
}
