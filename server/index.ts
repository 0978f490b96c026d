import path from 'node:path';
import { createAdapters } from './adapters';
import { createServer } from './create-server';
import { createLog } from './log';
import { runProgram, stopSignal } from './process';
import { routes } from './routes';
import { systemClock } from './services';
import { readSettings } from './settings';

runProgram(async () => {
  const settings = readSettings(process.env);
  const log = createLog(settings.LOG_LEVEL);
  const server = await createServer({
    settings,
    log,
    routes,
    adapters: await createAdapters(settings),
    clock: systemClock,
    // Both are where `npm run build` puts them, seen from dist/server.
    migrationsFolder: path.join(import.meta.dirname, 'migrations'),
    webFolder: path.join(import.meta.dirname, '../web'),
  });
  log.info({ port: server.port }, 'Listening');
  await stopSignal();
  await server.close();
  log.info('Stopped');
});
