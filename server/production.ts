import { fork } from 'node:child_process';
import path from 'node:path';
import { createAdapters } from './adapters';
import { loadOcrModelFiles } from './adapters/page-reader-files';
import { createPaperReader } from './adapters/paper-reader';
import type { BackendParts } from './create-server';
import { createLog } from './log';
import { systemClock } from './services';
import type { Settings } from './settings';

/** A path as seen from dist/server, where `npm run build` puts this code. */
export const built = (file: string) => path.join(import.meta.dirname, file);

export async function productionParts(settings: Settings): Promise<BackendParts> {
  const log = createLog(settings.LOG_LEVEL);
  let files: ReturnType<typeof loadOcrModelFiles> | undefined;
  const obtainFiles = () => (files = files?.catch(() => loadOcrModelFiles(settings)) ?? loadOcrModelFiles(settings));
  // Lessons need not wait for a download, or stop for a failed one: each paper asks again.
  if (settings.PAPER_WORKERS > 0)
    obtainFiles().catch((err: unknown) => log.error({ err }, 'Papers cannot be checked without the OCR model'));

  return {
    settings,
    log,
    adapters: await createAdapters(settings),
    openPaperReader: () =>
      createPaperReader({
        start: (options) => fork(built('reading-process.mjs'), options),
        obtainFiles,
        model: settings,
      }),
    clock: systemClock,
    migrationsFolder: built('migrations'),
    clipFolder: built('clips'),
  };
}
