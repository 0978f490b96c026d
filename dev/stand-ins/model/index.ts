import { setTimeout as sleep } from 'node:timers/promises';
import express, { type Response } from 'express';
import { z } from 'zod';
import { serveLocally } from '@/dev/stand-ins/stand-in';
import { route } from '@/server/http/route';
import { replyTo, type Call, type Manner } from './replies';

const CALLS_KEPT = 500;

const ModelSwitch = z.object({
  behaviour: z
    .enum([
      'normal',
      'reworded',
      'unsafe',
      'misbehave',
      'blocked',
      'timeout',
      'stall',
      'cutOff',
      'empty',
      'malformed',
      'refusal',
      'rateLimit',
    ])
    .default('normal'),
  /** For how many calls. */
  times: z.int().positive().default(1),
  delayMs: z.int().min(0).max(60_000).default(0),
});
type ModelSwitch = z.infer<typeof ModelSwitch>;

const Message = z.object({ content: z.string().catch('') });
const ChatRequest = z.object({ messages: z.tuple([Message, Message]) });

const completion = (content: string, finish = 'stop') => ({
  object: 'chat.completion',
  choices: [{ index: 0, finish_reason: finish, message: { role: 'assistant', content } }],
});

const failure = (message: string, code: string) => ({ error: { message, code, type: code } });

/** Each fault has the shape that DeepSeek gives it. */
const BEHAVIOURS: Record<ModelSwitch['behaviour'], (response: Response, reply: (manner: Manner) => string) => void> = {
  normal: (response, reply) => response.json(completion(reply('normal'))),
  reworded: (response, reply) => response.json(completion(reply('reworded'))),
  unsafe: (response, reply) => response.json(completion(reply('unsafe'))),
  misbehave: (response, reply) => response.json(completion(reply('misbehave'))),
  blocked: (response) => response.status(400).json(failure('Content Exists Risk', 'invalid_request_error')),
  timeout: () => undefined,
  stall: (response) => response.type('json').write('\n'),
  cutOff: (response, reply) => response.json(completion(reply('normal').slice(0, 40), 'length')),
  empty: (response) => response.json(completion('    ')),
  malformed: (response) => response.json(completion('Sure! Here is my reply: {move')),
  refusal: (response) => response.status(402).json(failure('Insufficient Balance', 'unknown_error')),
  rateLimit: (response) => response.status(429).json(failure('Rate limit reached', 'rate_limit_error')),
};

export async function startModel() {
  const usual = ModelSwitch.parse({});
  const calls: Call[] = [];
  let switched = { ...usual, times: 0 };
  let count = 0;

  function behave(change: z.input<typeof ModelSwitch>) {
    switched = ModelSwitch.parse(change);
  }

  const { url, close } = await serveLocally(
    express().post('/chat/completions', express.json({ limit: '20mb' }), async (request, response) => {
      const [system, user] = ChatRequest.parse(request.body).messages;
      const call = { instructions: system.content, input: user.content };
      if (calls.push(call) > CALLS_KEPT) calls.shift();
      const { behaviour, delayMs } = switched.times-- > 0 ? switched : usual;
      await sleep(delayMs);
      BEHAVIOURS[behaviour](response, (manner) => JSON.stringify(replyTo(call, manner, count++)));
    }),
  );

  const modelSwitch = route({
    method: 'post',
    path: '/dev/model',
    summary: "Set how the model's next calls go",
    access: 'public',
    body: ModelSwitch,
    handler: ({ body }) => behave(body),
  });

  return {
    notice: 'The tutor speaks its authored wording through a stand-in model. Set MODEL_BASE_URL to use a real one.',
    settings: { MODEL_BASE_URL: url, MODEL_NAME: 'stand-in', MODEL_PROVIDER: 'Thinkling local' },
    routes: [modelSwitch],
    /** The latest calls, oldest first. */
    calls,
    behave,
    close,
  };
}
