import { z } from 'zod';
import { connectTo } from './openai-protocol';

export const VoiceSettings = z.object({
  VOICE_BASE_URL: z.url(),
  VOICE_API_KEY: z.string().optional(),
  VOICE_MODEL: z.string().default('tts-1'),
  VOICE_NAME: z.string().default('nova'),
});
export type VoiceSettings = z.infer<typeof VoiceSettings>;

export interface Voice {
  /** Changes with the model or the speaker, so that clips cached for another are not reused. */
  id: string;
  /** A whole MP3. Throws when the service fails or breaks off. */
  speak(text: string): Promise<Buffer>;
}

const DEADLINE_MS = 15_000;

export function createVoice(settings: VoiceSettings): Voice {
  const { VOICE_MODEL: model, VOICE_NAME: voice } = settings;
  const client = connectTo(settings.VOICE_BASE_URL, settings.VOICE_API_KEY);

  return {
    id: `${model}/${voice}`,
    async speak(input) {
      const signal = AbortSignal.timeout(DEADLINE_MS);
      const response = await client.audio.speech.create({ model, voice, input, response_format: 'mp3' }, { signal });
      const audio = Buffer.from(await response.arrayBuffer());
      const isErrorBody = /json|text/.test(response.headers.get('content-type') ?? '');
      if (audio.length === 0 || isErrorBody) throw new Error('The speech service sent no audio');
      return audio;
    },
  };
}
