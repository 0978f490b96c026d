import express from 'express';
import id3 from 'node-id3';
import { afterAll, describe, expect, it } from 'vitest';
import { serveLocally } from '@/dev/stand-ins/stand-in';
import { LIMITS } from '@/shared/limits';
import { atOnce, outcome } from '@/test/support/client';
import { newParent } from '@/test/support/families';
import { serverForTests } from '@/test/support/harness';

const spoken = [];
const voice = await serveLocally(
  express().post('/audio/speech', express.json(), ({ body: { input } }, response) => {
    const breaksOff = input === 'break off' && !spoken.includes(input);
    spoken.push(input);
    response.type('audio/mpeg').write('sound', () => (breaksOff ? response.destroy() : response.end()));
  }),
);
afterAll(voice.close);

const server = serverForTests({ VOICE_BASE_URL: voice.url });

const recording = (header, sample = 7) => Buffer.concat([Buffer.from(header, 'latin1'), Buffer.alloc(200, sample)]);
const WAV = 'RIFF\0\0\0\0WAVEfmt ';

async function transcribe(audio, language = 'zh') {
  const parent = await newParent(server);
  return parent.post('/speech/transcribe').field('language', language).attach('audio', audio, 'speech.txt');
}

describe('transcribing', () => {
  it('gives what was heard, and how surely', async () => {
    await server.guest.post('/dev/transcriber', { text: '三四十二', confidence: 0.8 }).expect(204);
    expect((await transcribe(recording(WAV))).body).toEqual({
      transcript: '三四十二',
      confidence: expect.closeTo(0.8),
      score: null,
    });
  });

  it.each([
    ['\0\0\0\x1cftypM4A \0\0\0\0', 'recording.m4a'],
    ['\0\0\0\x18ftypmp42\0\0\0\0', 'recording.m4a'],
    ['\x1a\x45\xdf\xa3\x87\x42\x82\x84webm', 'recording.webm'],
    ['fLaC', 'recording.flac'],
  ])('names the file by its bytes: %j', async (header, name) => {
    await transcribe(recording(header), 'en');
    expect(server.standIns.transcriber.lastUpload).toEqual({ name, language: 'en' });
  });

  it('gives an empty transcript for silence, whatever the transcriber made up', async () => {
    const silence = { transcript: '', confidence: null, score: null };
    expect((await transcribe(recording(WAV, 0))).body).toEqual(silence);
    expect((await transcribe(Buffer.alloc(0))).body).toEqual(silence);
  });

  it('refuses what is no audio or too long, and says when the transcriber is down', async () => {
    expect(outcome(await transcribe(Buffer.from('just words')))).toBe('400 badRequest');
    expect(outcome(await transcribe(Buffer.alloc(LIMITS.recordingBytes + 1)))).toBe('413 tooLarge');
    server.standIns.transcriber.hearNext({ fails: true });
    expect(outcome(await transcribe(recording(WAV)))).toBe('503 unavailable');
  });
});

describe("the tutor's voice", () => {
  it('speaks maths as a teacher does, once for each wording, in a clip labelled as generated', async () => {
    const parent = await newParent(server);
    const make = () => parent.post('/speech/clips', { text: '2/5 ÷ 4', language: 'zh' }).expect(200);
    await atOnce(5, make);
    const clip = await server.guest
      .get((await make()).body.path)
      .responseType('blob')
      .expect('Content-Type', 'audio/mpeg');
    expect(spoken).toEqual(['五分之二除以四']);
    expect(id3.read(clip.body).userDefinedText).toMatchObject([{ description: 'AIGC' }]);
    expect((await parent.get('/speech/options')).body).toEqual({ transcriber: true, voice: true });
  });

  it('does not keep a clip that broke off', async () => {
    const parent = await newParent(server);
    const make = async () => outcome(await parent.post('/speech/clips', { text: 'break off', language: 'en' }));
    expect([await make(), await make()]).toEqual(['503 unavailable', '200']);
  });

  it('has no clip at an unknown address', async () => {
    expect(outcome(await server.guest.get(`/speech/clips/${'a'.repeat(43)}`))).toBe('404 notFound');
  });
});
