import express from 'express';
import multer from 'multer';
import { z } from 'zod';
import { route } from '@/server/http/route';
import { LANGUAGES, say } from '@/shared/language';
import { serveLocally } from './stand-in';

const USUAL_WORDS = say('请给我一点提示。', 'Can you help me, please?');
const WAV_HEADER_BYTES = 44;

/** An empty `text` is silence. */
const NextHearing = z.object({
  text: z.string().optional(),
  confidence: z.number().min(0.01).max(1).default(0.9),
  fails: z.boolean().default(false),
});

const Fields = z.object({ language: z.enum(LANGUAGES), response_format: z.literal('verbose_json') });

/** Like Whisper, it makes words up for silence, and only `no_speech_prob` tells. */
function transcript(words: string, confidence: number) {
  const text = words || 'Thanks for watching!';
  return {
    text,
    duration: 2,
    segments: [{ text, avg_logprob: Math.log(confidence), no_speech_prob: words ? 0.01 : 0.95 }],
  };
}

export async function startTranscriber() {
  let next = NextHearing.parse({});
  const lastUpload = { name: '', language: '' };

  function hearNext(hearing: z.input<typeof NextHearing>) {
    next = NextHearing.parse(hearing);
  }

  const { url, close } = await serveLocally(
    express().post('/audio/transcriptions', multer().single('file'), ({ body, file }, response) => {
      const { language } = Fields.parse(body);
      const isSilent = file?.buffer.subarray(WAV_HEADER_BYTES).every((byte) => byte === 0);
      const { text = isSilent ? '' : USUAL_WORDS[language], confidence, fails } = next;
      hearNext({});
      Object.assign(lastUpload, { name: file?.originalname, language });
      if (fails) response.status(500).json({ error: { message: 'The transcriber failed' } });
      else response.json(transcript(text, confidence));
    }),
  );

  const transcriberSwitch = route({
    method: 'post',
    path: '/dev/transcriber',
    summary: 'Set what the transcriber hears next',
    access: 'public',
    body: NextHearing,
    handler: ({ body }) => hearNext(body),
  });

  return {
    notice: 'A stand-in transcriber hears fixed words. Set TRANSCRIBER_BASE_URL to use a real one.',
    settings: { TRANSCRIBER_BASE_URL: url, TRANSCRIBER_FORMAT: 'verbose_json', SPEECH_PROVIDER: 'Thinkling local' },
    routes: [transcriberSwitch],
    lastUpload,
    hearNext,
    close,
  };
}
