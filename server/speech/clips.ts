import id3 from 'node-id3';
import type { Voice } from '@/server/adapters/voice';
import { keyedHash } from '@/server/hashing';
import { ApiError } from '@/server/http/api-error';
import type { Services } from '@/server/services';
import { sharedWork } from '@/server/shared-work';
import { DAY } from '@/server/time';
import type { ClipRequest } from '@/shared/contracts/speech';
import { spokenMaths } from '@/shared/speech';

const fileOf = (clipId: string) => `voice/${clipId}.mp3`;

const recordOnce = sharedWork<void>();

/** Generated audio must say so in its metadata, with who made it and an id. */
export function labelled(audio: Buffer, clipId: string): Buffer {
  const value = JSON.stringify({ Label: '1', ContentProducer: 'Thinkling', ProduceID: clipId });
  return id3.write({ userDefinedText: [{ description: 'AIGC', value }] }, audio);
}

async function record({ log }: Services, voice: Voice, spoken: string): Promise<Buffer> {
  try {
    return await voice.speak(spoken);
  } catch (err) {
    log.warn({ err }, 'Voice fault');
    throw new ApiError('unavailable', "The voice service failed. Use the device's voice.");
  }
}

/** Gives the id of the clip, which is made once for each wording and voice. Nobody can work an id out from the words. */
export async function ensureClip(
  services: Services,
  accountId: string,
  { text, language }: ClipRequest,
): Promise<string> {
  const { voice, files, rateLimits, settings } = services;
  if (!voice) throw new ApiError('notFound', "This server has no voice. Use the device's own.");
  const spoken = spokenMaths(text, language);
  const clipId = keyedHash(settings.SECRET_KEY, `${voice.id}\n${spoken}`);
  await recordOnce(clipId, async () => {
    if (await files.exists(fileOf(clipId))) return;
    await rateLimits.spend({ name: 'clips', key: accountId, count: settings.NEW_CLIPS_PER_DAY, per: DAY });
    await files.put(fileOf(clipId), labelled(await record(services, voice, spoken), clipId));
  });
  return clipId;
}

export async function readClip({ files }: Services, clipId: string): Promise<Uint8Array> {
  if (!(await files.exists(fileOf(clipId)))) throw new ApiError('notFound', 'No such clip.');
  return files.getBytes(fileOf(clipId));
}
