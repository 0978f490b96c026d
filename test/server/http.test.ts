import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { sql } from 'drizzle-orm';
import { afterAll, describe, expect, test } from 'vitest';
import { z } from 'zod';
import { ApiError } from '@/server/http/api-error';
import { fileRoute, route, streamRoute } from '@/server/http/route';
import { outcome } from '@/test/support/client';
import { serverForTests } from '@/test/support/harness';

const BUNDLE = `index-${'a1'.repeat(16)}.js`;
const webFolder = mkdtempSync(path.join(tmpdir(), '.thinkling-web-'));
writeFileSync(path.join(webFolder, 'index.html'), '<p>Thinkling</p>');
writeFileSync(path.join(webFolder, BUNDLE), 'start()');
writeFileSync(path.join(webFolder, `${BUNDLE}.gz`), gzipSync('start()'));
afterAll(() => rmSync(webFolder, { recursive: true }));

const Text = z.object({ text: z.string() });
const posting = { method: 'post', access: 'public', body: Text, reply: Text };
let sendSecondLine;

const extraRoutes = [
  route({ ...posting, path: '/echo', handler: ({ body }) => ({ ...body, undeclared: 1 }) }),
  route({ ...posting, path: '/fault', handler: ({ body }, { db }) => db.execute(sql`select ${body.text}::int`) }),
  route({
    ...posting,
    path: '/upload',
    upload: { field: 'pages', maxFiles: 2, maxBytes: 2 ** 20 },
    handler: ({ body, files }) => ({ text: `${body.text} ${files.map(({ length }) => length)}` }),
  }),
  streamRoute({
    ...posting,
    path: '/lines',
    async *handler({ body }) {
      if (!body.text) throw new ApiError('conflict', 'Nothing to say.');
      const permission = new Promise((resolve) => (sendSecondLine = resolve));
      yield body;
      yield { text: await permission };
    },
  }),
  fileRoute({
    method: 'get',
    path: '/file',
    access: 'public',
    handler: () => ({ bytes: Buffer.from('0123456789'), contentType: 'text/plain' }),
  }),
];
const server = serverForTests({}, { webFolder, extraRoutes });

describe('JSON', () => {
  test.each([
    ['broken', '{"text":', '400 badRequest'],
    ['empty', '', '400 badRequest'],
    ['no object', 'null', '400 badRequest'],
    ['deeply nested', `${'['.repeat(30_000)}${']'.repeat(30_000)}`, '400 badRequest'],
    ['oversized', JSON.stringify({ text: 'x'.repeat(70_000) }), '413 tooLarge'],
  ])('a body that is %s is refused', async (_kind, body, expected) => {
    expect(outcome(await server.guest.post('/echo').type('json').send(body))).toBe(expected);
  });

  test('a refusal names the field', async () => {
    expect((await server.guest.post('/echo', { text: 5 })).body.error.message).toMatch(/^text: /);
  });

  test('text is made storable, and a reply holds only its declared fields', async () => {
    expect((await server.guest.post('/echo', { text: 'a\0b\ud83d' })).body).toEqual({ text: 'ab\ufffd' });
  });

  test.each([
    ['/nowhere', '404 notFound'],
    ['/children/%E0%A4%A/home', '400 badRequest'],
    ['/%E0%A4%A', '400 badRequest'],
    ['/%00', '404 notFound'],
  ])('%s gets %s', async (address, expected) => {
    expect(outcome(await server.guest.get(address))).toBe(expected);
  });
});

test("a fault is logged with its place, and without the caller's words or token", async () => {
  const reply = await server.guest
    .post('/fault?who=Mia', { text: 'Mia is stuck\n    at home' })
    .auth('Mia-token', { type: 'bearer' });
  expect(outcome(reply)).toBe('500 internal');
  expect(server.logs.map((line) => JSON.parse(line)).find(({ err }) => err).err).toMatchObject({
    query: 'select $1::int',
    cause: { code: '22P02' },
  });
  expect(server.logs.join() + reply.text).not.toMatch(/Mia|at home/);
});

describe('uploads', () => {
  const upload = (sizes, field = 'pages') =>
    sizes.reduce(
      (request, size) => request.attach(field, Buffer.alloc(size), '试卷.jpg'),
      server.guest.post('/upload').field('text', '试卷'),
    );

  test('files of exactly the limit arrive with the text fields', async () => {
    expect((await upload([2 ** 20, 3])).body).toEqual({ text: '试卷 1048576,3' });
  });

  test.each([
    ['too large', () => upload([2 ** 20 + 1]), '413 tooLarge'],
    ['too many', () => upload([1, 1, 1]), '400 badRequest'],
    ['in another field', () => upload([1], 'photos'), '400 badRequest'],
    ['missing', () => upload([]), '400 badRequest'],
    ['sent as JSON', () => server.guest.post('/upload', { text: 'a' }), '400 badRequest'],
    [
      'cut off',
      () => server.guest.post('/upload').type('multipart/form-data; boundary=b').send('--b\r\nCont'),
      '400 badRequest',
    ],
  ])('files that are %s are refused', async (_kind, send, expected) => {
    expect(outcome(await send())).toBe(expected);
  });
});

describe('streams and files', () => {
  test('the first line arrives before the second is made', async () => {
    const response = await fetch(`${server.url}/lines`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: '{"text":"first"}',
    });
    const lines = response.body.pipeThrough(new TextDecoderStream()).getReader();
    expect((await lines.read()).value).toBe('{"text":"first"}\n');
    sendSecondLine('second');
    expect((await lines.read()).value).toBe('{"text":"second"}\n');
  });

  test('a refusal before the first line is an ordinary error', async () => {
    expect(outcome(await server.guest.post('/lines', { text: '' }))).toBe('409 conflict');
  });

  test('a file honours a byte range', async () => {
    const { status, text, headers } = await server.guest.get('/file').set('Range', 'bytes=2-4');
    expect([status, text, headers['content-range']]).toEqual([206, '234', 'bytes 2-4/10']);
  });
});

describe('the web app', () => {
  test.each(['/', '/app', '/app/children/7/map'])('%s is the page, checked afresh each time', async (address) => {
    const { text, headers } = await server.guest.get(address);
    expect([text, headers['cache-control']]).toEqual(['<p>Thinkling</p>', 'no-cache']);
  });

  test('a bundle with a hash in its name is cached for good', async () => {
    expect((await server.guest.get(`/${BUNDLE}`)).headers['cache-control']).toContain('immutable');
  });

  test('a precompressed bundle is sent to a client that accepts gzip', async () => {
    const { text, headers } = await server.guest.get(`/${BUNDLE}`).set('Accept-Encoding', 'gzip');
    expect([text, headers['content-encoding']]).toEqual(['start()', 'gzip']);
  });

  test('the uncompressed bundle is sent to a client that does not accept gzip', async () => {
    const { text, headers } = await server.guest.get(`/${BUNDLE}`).set('Accept-Encoding', 'identity');
    expect([text, headers['content-encoding']]).toEqual(['start()', undefined]);
  });

  test('a refusal of a file is JSON, and is not cached as the file would be', async () => {
    const reply = await server.guest.get(`/${BUNDLE}`).set('Range', 'bytes=900-');
    expect([outcome(reply), reply.headers['cache-control']]).toEqual(['400 badRequest', 'no-store']);
  });
});
