import type { LanguageModel } from '@/server/adapters/language-model';

/** A model that gives these replies in turn, and then the last one again. */
export function scriptedModel(...replies: unknown[]) {
  const requests: { input: string; images?: Buffer[] }[] = [];
  const model: LanguageModel = {
    name: 'scripted',
    readsImages: true,
    async ask(request) {
      const parsed = request.reply.safeParse(replies[requests.push(request) - 1] ?? replies.at(-1));
      return parsed.success ? { kind: 'reply', reply: parsed.data } : { kind: 'unusable' };
    },
  };
  return { model, requests };
}
