import type { ChildProcess, ForkOptions } from 'node:child_process';
import { once } from 'node:events';
import { constants, setPriority } from 'node:os';
import type { MarkedPage, PrintedQuestion } from '@/shared/paper';
import type { LanguageModelSettings } from './language-model';
import type { ReaderFiles } from './page-reader-files';

export interface PageToRead {
  bytes: Uint8Array;
  grade: number;
  /** The questions of the child's recent worksheets. */
  printed: PrintedQuestion[];
}

export interface PaperReader {
  /** One page at a time. */
  read(page: PageToRead, signal: AbortSignal): Promise<MarkedPage>;
  close(): void;
}

export interface ReadingRequest extends PageToRead {
  files: ReaderFiles;
  model: LanguageModelSettings;
}

export type ReadingReply = { page: MarkedPage } | { error: Error };

interface ReaderParts {
  /** Forks server/papers/job/reading-process.ts. */
  start(options: ForkOptions): ChildProcess;
  obtainFiles(): Promise<ReaderFiles>;
  model: LanguageModelSettings;
}

async function exchange(
  child: ChildProcess,
  request: Promise<ReadingRequest>,
  until: AbortSignal,
): Promise<MarkedPage> {
  const settled = new AbortController();
  const signal = AbortSignal.any([until, settled.signal]);
  try {
    const [[reply]]: [ReadingReply[], unknown] = await Promise.race([
      Promise.all([once(child, 'message', { signal }), request.then((ready) => child.connected && child.send(ready))]),
      once(child, 'exit', { signal }).then(() => Promise.reject(new Error('The reading process ended'))),
    ]);
    if (reply && 'page' in reply) return reply.page;
    throw reply?.error;
  } finally {
    settled.abort();
  }
}

/**
 * Reads in a process of its own, which starts with the first page. OCR then never holds up a request, a crash in it
 * costs one page, and a page that takes too long can be stopped.
 */
export function createPaperReader({ start, obtainFiles, model }: ReaderParts): PaperReader {
  let child: ChildProcess | undefined;

  function startProcess(): ChildProcess {
    // Without a listener, a page that is still being sent when the process is killed would end the server too.
    const started = start({ serialization: 'advanced' }).on('error', () => undefined);
    // Tutor turns take precedence on shared cores. Linux sets priority per thread, so it is set here, before
    // the process creates the threads that inherit it.
    if (started.pid) setPriority(started.pid, constants.priority.PRIORITY_LOW);
    return started;
  }

  function close() {
    child?.kill('SIGKILL');
    child = undefined;
  }

  return {
    close,
    read(page, signal) {
      if (!child?.connected) child = startProcess();
      const request = obtainFiles().then((files) => ({ ...page, files, model }));
      return exchange(child, request, signal).catch((error: unknown) => {
        close();
        throw error;
      });
    },
  };
}
