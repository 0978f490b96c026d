import { OpenAI } from 'openai';

/** A client for any service that speaks the OpenAI protocols. Callers set their own deadline, so it never retries. */
export function connectTo(baseURL: string, apiKey: string | undefined): OpenAI {
  // The client insists on a key, which a self-hosted service ignores.
  return new OpenAI({ baseURL, apiKey: apiKey || 'none', maxRetries: 0, organization: null, project: null });
}
