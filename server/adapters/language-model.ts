import type { OpenAI } from 'openai';
import { request } from 'undici';
import { z } from 'zod';

const jsonObject = z
  .string()
  .transform(parseJson)
  .pipe(z.record(z.string(), z.unknown(), 'Must be a JSON object'));

export const LanguageModelSettings = z.object({
  MODEL_BASE_URL: z.url(),
  MODEL_API_KEY: z.string().optional(),
  MODEL_NAME: z.string().min(1),
  MODEL_VISION_NAME: z.string().optional(),
  /** Fields that a provider wants in every request, such as its switch for thinking. */
  MODEL_EXTRA_BODY: jsonObject.optional(),
});
export type LanguageModelSettings = z.infer<typeof LanguageModelSettings>;

export interface ModelRequest<Reply> {
  /** The part that seldom changes, which providers cache. JSON mode needs the word "json" and an example in it. */
  instructions: string;
  input: string;
  /** JPEG images, which go to the vision model. */
  images?: Buffer[];
  reply: z.ZodType<Reply>;
  maxTokens: number;
  temperature: number;
  /** The deadline for the whole call. */
  signal: AbortSignal;
}

export type ModelFault = 'timeout' | 'unreachable' | 'refused' | 'rateLimited';

export type ModelResult<Reply> =
  | { kind: 'reply'; reply: Reply }
  /** Empty, cut short, or not the JSON that was asked for. */
  | { kind: 'unusable' }
  /** Stopped by the provider's own filter. */
  | { kind: 'blocked' }
  | { kind: 'down'; fault: ModelFault; status?: number };

export interface LanguageModel {
  name: string;
  readsImages: boolean;
  /** Never throws: each way that a call can fail is a result. */
  ask<Reply>(request: ModelRequest<Reply>): Promise<ModelResult<Reply>>;
}

const MODERATION_CODES = ['data_inspection_failed', '1301', 'content_filter'];
const MODERATION_MESSAGE = 'Content Exists Risk';
const MODERATED_FINISHES = ['content_filter', 'sensitive'];

const Choice = z.object({ finish_reason: z.string().nullish(), message: z.object({ content: z.string().nullish() }) });
const Completion = z.object({ choices: z.tuple([Choice], Choice) });
const Refusal = z.object({ error: z.object({ code: z.unknown().optional() }) });

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Self-hosted models may leave their reasoning in the text, and wrap their JSON in a code fence. */
function withoutWrapping(content: string): string {
  const answer = content.split('</think>').at(-1) ?? '';
  return answer.trim().replace(/^```(?:json)?|```$/g, '');
}

function readCompletion<Reply>(body: unknown, schema: z.ZodType<Reply>): ModelResult<Reply> {
  const completion = Completion.safeParse(body);
  // Some gateways send their errors with status 200.
  if (!completion.success) return { kind: 'down', fault: 'refused', status: 200 };

  const [{ finish_reason: finish, message }] = completion.data.choices;
  if (MODERATED_FINISHES.includes(finish ?? '')) return { kind: 'blocked' };
  const reply = schema.safeParse(parseJson(withoutWrapping(message.content ?? '')));
  return finish === 'stop' && reply.success ? { kind: 'reply', reply: reply.data } : { kind: 'unusable' };
}

function readRefusal(status: number, body: string): ModelResult<never> {
  const code = Refusal.safeParse(parseJson(body)).data?.error.code;
  if (MODERATION_CODES.includes(String(code)) || body.includes(MODERATION_MESSAGE)) return { kind: 'blocked' };
  return { kind: 'down', fault: status === 429 ? 'rateLimited' : 'refused', status };
}

function userContent(text: string, images: Buffer[]): OpenAI.ChatCompletionUserMessageParam['content'] {
  if (images.length === 0) return text;
  const pictures = images.map((image): OpenAI.ChatCompletionContentPartImage => {
    return { type: 'image_url', image_url: { url: `data:image/jpeg;base64,${image.toString('base64')}` } };
  });
  return [{ type: 'text', text }, ...pictures];
}

export function createLanguageModel(settings: LanguageModelSettings): LanguageModel {
  const { MODEL_NAME: chatModel, MODEL_VISION_NAME: visionModel } = settings;
  const url = `${settings.MODEL_BASE_URL.replace(/\/$/, '')}/chat/completions`;
  const headers = {
    authorization: `Bearer ${settings.MODEL_API_KEY || 'none'}`,
    accept: 'application/json',
    'content-type': 'application/json',
    'user-agent': 'Thinkling',
  };

  return {
    name: chatModel,
    readsImages: Boolean(visionModel),
    async ask({ instructions, input, images = [], reply, maxTokens, temperature, signal }) {
      const body = JSON.stringify({
        model: images.length > 0 && visionModel ? visionModel : chatModel,
        messages: [
          { role: 'system', content: instructions },
          { role: 'user', content: userContent(input, images) },
        ],
        response_format: { type: 'json_object' },
        max_tokens: maxTokens,
        temperature,
        ...settings.MODEL_EXTRA_BODY,
      } satisfies OpenAI.ChatCompletionCreateParamsNonStreaming);
      try {
        // Every turn makes this call, and the OpenAI client's fetch and web streams would be a fifth of its cost.
        const response = await request(url, { method: 'POST', headers, body, signal });
        const text = await response.body.text();
        return response.statusCode < 300
          ? readCompletion(parseJson(text), reply)
          : readRefusal(response.statusCode, text);
      } catch {
        return { kind: 'down', fault: signal.aborted ? 'timeout' : 'unreachable' };
      }
    },
  };
}
