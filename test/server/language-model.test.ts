import express from 'express';
import { expect, onTestFinished, test } from 'vitest';
import { z } from 'zod';
import { serveLocally } from '@/dev/stand-ins/stand-in';
import { createLanguageModel } from '@/server/adapters/language-model';

const saying = (content, finish_reason = 'stop') => ({ choices: [{ finish_reason, message: { content } }] });

async function askProvider(status, body, settings = {}) {
  let sent;
  const provider = await serveLocally(
    express().use(express.json(), (request, response) => {
      sent = request.body;
      response.status(status).json(body);
    }),
  );
  onTestFinished(provider.close);
  const model = createLanguageModel({ MODEL_BASE_URL: provider.url, MODEL_NAME: 'any', ...settings });
  const { signal } = new AbortController();
  const { kind } = await model.ask({
    instructions: 'json',
    input: '',
    reply: z.object({ say: z.literal('Hi') }),
    signal,
  });
  return { kind, sent };
}

test.each([
  ['reasoning left in the text', 'reply', 200, saying('So {"say":"72"}</think>{"say":"Hi"}')],
  ['a code fence', 'reply', 200, saying('```json\n{"say":"Hi"}\n```')],
  ['reasoning that never ends', 'unusable', 200, saying('<think>{"say":"Hi"}')],
  ['an error sent as 200', 'down', 200, { error: { message: 'Busy' } }],
  ['a refusal that is no moderation', 'down', 400, { error: { code: 'invalid_request_error' } }],
  ["Alibaba's moderation", 'blocked', 400, { error: { code: 'data_inspection_failed' } }],
  ["Zhipu's moderation", 'blocked', 400, { error: { code: 1301 } }],
  ['moderation in mid-reply', 'blocked', 200, saying('{"say":"Hi"}', 'sensitive')],
])('%s gives "%s"', async (_name, kind, status, body) => {
  expect(await askProvider(status, body)).toMatchObject({ kind });
});

test("a provider's extra fields go at the top of the request", async () => {
  const { sent } = await askProvider(200, saying('{"say":"Hi"}'), { MODEL_EXTRA_BODY: { enable_thinking: false } });
  expect(sent).toMatchObject({ model: 'any', enable_thinking: false });
});
