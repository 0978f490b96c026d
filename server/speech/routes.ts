import { z } from 'zod';
import { ownedChild } from '@/server/children/queries';
import { hearReading } from '@/server/english/readings';
import { fileRoute, route, type Route } from '@/server/http/route';
import { Clip, ClipRequest, SpeechOptions, TranscribeFields, Transcription } from '@/shared/contracts/speech';
import { LIMITS } from '@/shared/limits';
import { ensureClip, readClip } from './clips';
import { transcribe } from './transcribe';

export const speechRoutes: Route[] = [
  route({
    method: 'get',
    path: '/speech/options',
    summary: 'Whether this server can transcribe and speak',
    reply: SpeechOptions,
    handler: (_call, { transcriber, voice }) => ({ transcriber: transcriber !== null, voice: voice !== null }),
  }),
  route({
    method: 'post',
    path: '/speech/transcribe',
    summary: 'Turn a recording into text, and score it if it reads a speaking line',
    upload: { field: 'audio', maxFiles: 1, maxBytes: LIMITS.recordingBytes },
    body: TranscribeFields,
    reply: Transcription,
    async handler({ caller, body, files }, services) {
      const audio = Buffer.concat(files);
      const child = body.childId && (await ownedChild(services.db, caller, body.childId));
      if (child && body.itemId) return hearReading(services, child, body.itemId, audio);
      const heard = await transcribe(services, caller.account.id, audio, body.language);
      return { ...heard, score: null };
    },
  }),
  route({
    method: 'post',
    path: '/speech/clips',
    summary: "Have words spoken in the tutor's voice",
    body: ClipRequest,
    reply: Clip,
    handler: async ({ caller, body }, services) => ({
      path: `/speech/clips/${await ensureClip(services, caller.account.id, body)}`,
    }),
  }),
  fileRoute({
    method: 'get',
    path: '/speech/clips/:clipId',
    summary: 'Play a clip. Its unguessable id stands for the token, which an audio player cannot send',
    access: 'public',
    params: z.object({ clipId: z.string().regex(/^[\w-]{43}$/) }),
    handler: async ({ params }, services) => ({
      bytes: await readClip(services, params.clipId),
      contentType: 'audio/mpeg',
      cacheControl: 'public, max-age=31536000, immutable',
    }),
  }),
];
