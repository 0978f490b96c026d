import { englishItem } from '@/content/english';
import type { Learner } from '@/server/children/queries';
import { found } from '@/server/http/api-error';
import type { Services } from '@/server/services';
import { transcribe } from '@/server/speech/transcribe';
import type { Transcription } from '@/shared/contracts/speech';
import { addSpeakingScore } from './queries';
import { scoreReading } from './score-reading';

/** The transcriber is never told the line, or it would hear it in anything. */
export async function hearReading(
  services: Services,
  child: Learner,
  itemId: string,
  audio: Buffer,
): Promise<Transcription> {
  const item = englishItem(itemId);
  const line = found(item?.type === 'speak' ? item.heard : undefined, 'speaking line');
  const heard = await transcribe(services, child.accountId, audio, 'en');
  const reading = await scoreReading(line, heard);
  if (!reading) return { ...heard, score: null };

  const { db, clock } = services;
  await addSpeakingScore(db, {
    childId: child.id,
    itemId,
    transcript: heard.transcript,
    score: reading.score,
    createdAt: clock.now(),
  });
  return { ...heard, ...reading };
}
