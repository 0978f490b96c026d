import type { Family } from './families';
import type { TestServer } from './server';

const RECORDING = Buffer.concat([Buffer.from('RIFF\0\0\0\0WAVEfmt '), Buffer.alloc(200, 7)]);

/** Sends a recording of a speaking line, in which the transcriber hears `text`. */
export function readAloud(
  server: TestServer,
  { parent, child }: Pick<Family, 'parent' | 'child'>,
  itemId: string,
  text: string,
) {
  server.standIns.transcriber?.hearNext({ text });
  return parent
    .post('/speech/transcribe')
    .field({ childId: child.id, itemId })
    .attach('audio', RECORDING, 'speech.wav');
}
