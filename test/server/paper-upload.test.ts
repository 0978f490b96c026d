import { readdirSync, readFileSync } from 'node:fs';
import sharp from 'sharp';
import { afterEach, expect, test, vi } from 'vitest';
import { samplePhoto } from '@/dev/papers/samples';
import { SECOND } from '@/server/time';
import { LIMITS } from '@/shared/limits';
import { atOnce, outcome } from '@/test/support/client';
import { newFamily } from '@/test/support/families';
import { serverForTests } from '@/test/support/harness';
import { blankImage, checkedPaper, paperOnce, queuedPaper, sendPaper } from '@/test/support/papers';

const server = serverForTests({ PAPERS_PER_DAY: '4' });
const photo = readFileSync(samplePhoto('carries'));
const small = await blankImage(8, 8).png().toBuffer();
const PAGE = ['24×3=|72'];

const storedFilesOf = ({ id }) =>
  readdirSync(server.services.settings.FILES_FOLDER, { recursive: true }).filter(
    (file) => file.includes(id) && file.endsWith('.jpg'),
  );

const storedPhotosOf = (child) => storedFilesOf(child).filter((file) => !file.includes('light'));

afterEach(() => vi.restoreAllMocks());

test('a sideways photo is read and shown upright, even if the reading process is killed on the way', async () => {
  const { parent, child } = await newFamily(server);
  await parent.post('/dev/paper-reader', { pages: ['crash'] });
  const { body } = await sendPaper(parent, child.id, [await sharp(photo).rotate(90).toBuffer()]);
  expect(body.status).toBe('queued');
  await paperOnce(parent, body.id, ['analysing']);

  const { report, photos } = await paperOnce(parent, body.id);
  expect(report.questions).toContainEqual(
    expect.objectContaining({ text: '36+27=', answer: '53', mark: 'wrong', rightAnswer: '63' }),
  );
  const { width, height } = await sharp((await parent.get(photos[0])).body).metadata();
  expect(await sharp(photo).metadata()).toMatchObject({ width, height });
  expect(width / height).toBeCloseTo(report.pages[0].aspectRatio);
});

test('a paper that is sent again, at once or later, is stored and counted once', async () => {
  const { parent, child } = await newFamily(server);
  await parent.post('/dev/paper-reader', { pages: [PAGE] });
  const sendingId = crypto.randomUUID();
  const send = () => sendPaper(parent, child.id, [small]).field('sendingId', sendingId).expect(200);
  const replies = [...(await atOnce(3, send)), ...(await atOnce(4, send))];

  expect(new Set(replies.map(({ body }) => body.id)).size).toBe(1);
  expect(storedPhotosOf(child)).toHaveLength(1);
  expect((await paperOnce(parent, replies[0].body.id)).status).toBe('done');
});

test('what is no usable photo is refused with its reason, and nothing is stored', async () => {
  const { parent, child } = await newFamily(server);
  const png = await sharp(photo).resize(300).png().toBuffer();
  const absurd = await blankImage(8, 8).jpeg().toBuffer();
  const frame = absurd.indexOf(Buffer.from([0xff, 0xc0]));
  absurd.fill(0x75, frame + 5, frame + 9);
  const refusals = [
    [Array(5).fill(png), '400 badRequest'],
    [[Buffer.concat([png, Buffer.alloc(LIMITS.pageBytes)])], '413 tooLarge'],
    [[png, await blankImage().webp().toBuffer()], '400 notAPhoto'],
    [[Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>')], '400 notAPhoto'],
    [[Buffer.alloc(0)], '400 notAPhoto'],
    [[photo.subarray(0, photo.length / 2)], '400 brokenPhoto'],
    [[png.subarray(0, png.length / 2)], '400 brokenPhoto'],
    [[absurd], '413 tooManyPixels'],
  ];
  for (const [photos, refusal] of refusals) expect(outcome(await sendPaper(parent, child.id, photos))).toBe(refusal);
  expect((await parent.get(`/children/${child.id}/papers`)).body).toEqual([]);
  expect(storedFilesOf(child)).toEqual([]);
});

test('a photo is stored upright and without its location, and a transparent one on white', async () => {
  const { parent, child } = await newFamily(server);
  const tagged = await blankImage(40, 20)
    .withExif({ IFD3: { GPSLatitude: '39/1 54/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const transparent = await sharp({ create: { width: 9, height: 9, channels: 4, background: '#0000' } })
    .png()
    .toBuffer();
  await parent.post('/dev/paper-reader', { pages: [PAGE, PAGE, PAGE] });
  const { body } = await sendPaper(parent, child.id, [tagged, tagged, transparent]).field('turns', '0,90');
  await paperOnce(parent, body.id);

  const [upright, turned, white] = await Promise.all(
    storedPhotosOf(child)
      .sort()
      .map(async (file) => sharp(await server.services.files.getBytes(file))),
  );
  expect(await upright.metadata()).toMatchObject({ width: 20, height: 40 });
  expect(await upright.metadata()).not.toHaveProperty('exif');
  expect(await turned.metadata()).toMatchObject({ width: 40, height: 20 });
  expect((await white.raw().toBuffer())[0]).toBe(255);
});

test.each([
  ['unreadable', ['unreadable']],
  ['unanswered', [['24×3=|']]],
  ['timeout', ['timeout']],
  ['unavailable', ['fault', 'fault']],
])('a paper fails as %s, and is tried again without another upload', async (errorCode, pages) => {
  const { parent, child } = await newFamily(server);
  const failed = await checkedPaper(parent, child.id, pages, 1);
  expect(failed).toMatchObject({ status: 'failed', errorCode, report: null });

  await parent.post('/dev/paper-reader', { pages: [PAGE] });
  await atOnce(2, () => parent.post(`/papers/${failed.id}/retry`).expect(200));
  expect(await paperOnce(parent, failed.id)).toMatchObject({ status: 'done', errorCode: null, report: { total: 1 } });
});

test('with the file store down, an upload leaves nothing behind and a deletion takes nothing away', async () => {
  const { parent, child } = await newFamily(server);
  const { id } = await checkedPaper(parent, child.id, [PAGE]);
  const { files } = server.services;
  const put = files.put.bind(files);
  vi.spyOn(files, 'put').mockImplementationOnce(put).mockRejectedValue(new Error('No space'));
  expect(outcome(await sendPaper(parent, child.id, [small, small]))).toBe('503 unavailable');
  vi.spyOn(files, 'deleteAll').mockRejectedValue(new Error('No answer'));
  expect(outcome(await parent.delete(`/papers/${id}`))).toBe('503 unavailable');

  expect((await parent.get(`/children/${child.id}/papers`)).body).toMatchObject([{ id, result: { right: 1 } }]);
  expect(storedPhotosOf(child)).toHaveLength(1);
});

test('a file store that fails the worker is our fault, never an unreadable photo', async () => {
  const { parent, child } = await newFamily(server);
  vi.spyOn(server.services.files, 'getBytes').mockRejectedValue(new Error('No answer'));
  expect((await checkedPaper(parent, child.id, [PAGE])).errorCode).toBe('unavailable');
});

test('no paper is stored without its job, and none past the day’s limit', async () => {
  const { parent, child } = await newFamily(server);
  vi.spyOn(server.services.jobs, 'send').mockRejectedValueOnce(new Error('No queue'));
  expect((await sendPaper(parent, child.id, [small])).status).toBe(500);
  for (let count = 0; count < 4; count++) await checkedPaper(parent, child.id, [PAGE]);
  expect(outcome(await sendPaper(parent, child.id, [small]))).toBe('429 tooManyRequests');
  expect((await parent.get(`/children/${child.id}/papers`)).body).toHaveLength(4);
  expect(storedPhotosOf(child)).toHaveLength(4);
});

test('a retry that queues nothing costs none of the day’s papers', async () => {
  const { parent, child } = await newFamily(server);
  const { id } = await checkedPaper(parent, child.id, ['timeout']);
  for (let count = 0; count < 3; count++) {
    vi.spyOn(server.services.jobs, 'send').mockRejectedValueOnce(new Error('No queue'));
    await parent.post(`/papers/${id}/retry`).expect(500);
  }

  await parent.post('/dev/paper-reader', { pages: [PAGE] });
  await parent.post(`/papers/${id}/retry`).expect(200);
  expect((await paperOnce(parent, id)).status).toBe('done');
});

// Last, since it leaves the one worker stuck.
test('a paper times out after 120 s whether its worker has stalled or none has taken it', async () => {
  const { parent, child } = await newFamily(server);
  const stalled = await paperOnce(parent, (await queuedPaper(parent, child.id, ['hang'])).id, ['analysing']);
  await sendPaper(parent, child.id, [small]).expect(200);
  const outcomes = async () =>
    (await parent.get(`/children/${child.id}/papers`)).body.map((paper) => paper.errorCode ?? paper.status);

  server.clock.advance(110 * SECOND);
  expect(await outcomes()).toEqual(['queued', 'analysing']);
  server.clock.advance(10 * SECOND);
  expect((await parent.get(`/papers/${stalled.id}`)).body).toMatchObject({ status: 'failed', errorCode: 'timeout' });
  expect(await outcomes()).toEqual(['timeout', 'timeout']);
});
