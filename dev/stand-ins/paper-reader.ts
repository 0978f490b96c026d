import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { z } from 'zod';
import { devReaderFiles } from '@/dev/page-reader';
import { createPaperReader, type PaperReader } from '@/server/adapters/paper-reader';
import { route } from '@/server/http/route';
import type { Environment, Settings } from '@/server/settings';
import { cannedPage } from './canned-page';

const READING_PROCESS = path.resolve('server/papers/job/reading-process.ts');

/** What becomes of each of the next pages: a failure, or the lines that it is taken to hold. */
const NextPages = z.object({
  pages: z.array(z.union([z.enum(['unreadable', 'timeout', 'fault', 'hang', 'crash']), z.array(z.string())])),
});

/** Real photos go to the real reader, unless something else has been asked for the next pages. */
export async function startPaperReader(given: Environment) {
  let notice = '';
  const files = await devReaderFiles(given, (line) => (notice = line));
  let next: z.infer<typeof NextPages>['pages'] = [];

  function open(model: Settings): PaperReader {
    let child: ChildProcess | undefined;
    const real = createPaperReader({
      model,
      obtainFiles: async () => files,
      start: (options) => (child = fork(READING_PROCESS, { ...options, execArgv: ['--import', 'tsx'] })),
    });
    return {
      close: real.close,
      async read(page, signal) {
        const outcome = next.shift();
        if (Array.isArray(outcome)) return cannedPage(outcome, page.grade);
        if (outcome === 'unreadable') return cannedPage([]);
        if (outcome === 'timeout') throw new DOMException('The page took too long', 'TimeoutError');
        if (outcome === 'hang') await once(signal, 'abort');
        if (outcome === 'fault' || outcome === 'hang') throw new Error('The reader failed');
        const reading = real.read(page, signal);
        if (outcome === 'crash') child?.kill('SIGKILL');
        return reading;
      },
    };
  }

  const readerSwitch = route({
    method: 'post',
    path: '/dev/paper-reader',
    summary: 'Set what becomes of the next pages',
    access: 'public',
    body: NextPages,
    handler: ({ body }) => void (next = body.pages),
  });

  return {
    notice: notice || `Papers are read by ${files.name}, unless the dev panel says otherwise.`,
    settings: { OCR_MODEL: given.OCR_MODEL ?? 'PP-OCRv4_mobile' },
    routes: [readerSwitch],
    open,
    close: async () => undefined,
  };
}
