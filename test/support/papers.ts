import { setTimeout as sleep } from 'node:timers/promises';
import sharp from 'sharp';
import type { Paper } from '@/shared/contracts/papers';
import type { PaperStatus } from '@/shared/enums';
import type { apiClient } from './client';

type Client = ReturnType<typeof apiClient>;

export const blankImage = (width = 600, height = 800) =>
  sharp({ create: { width, height, channels: 3, background: 'white' } });

export function sendPaper(api: Client, childId: string, photos: Buffer[]) {
  const request = api.post('/papers').field('childId', childId);
  for (const photo of photos) request.attach('images', photo, 'page.jpg');
  return request;
}

export async function paperOnce(
  api: Client,
  id: string,
  statuses: PaperStatus[] = ['done', 'failed'],
  pauseMs = 50,
): Promise<Paper> {
  for (;;) {
    const { body } = await api.get(`/papers/${id}`).expect(200);
    if (statuses.includes(body.status)) return body;
    await sleep(pauseMs);
  }
}

/** Uploads blank photos, and tells the dev server what to make of each: a failure, or lines such as "24×3=|62". */
export async function queuedPaper(
  api: Client,
  childId: string,
  pages: (string | string[])[],
  count = pages.length,
): Promise<Paper> {
  await api.post('/dev/paper-reader', { pages }).expect(204);
  const photo = await blankImage(60, 80).jpeg().toBuffer();
  return (await sendPaper(api, childId, Array(count).fill(photo)).expect(200)).body;
}

export const checkedPaper = async (...upload: Parameters<typeof queuedPaper>) =>
  paperOnce(upload[0], (await queuedPaper(...upload)).id);
