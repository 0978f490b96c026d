import { once } from 'node:events';
import type { Server } from 'node:http';
import type { Server as SocketServer } from 'node:net';
import type { Logger } from 'pino';
import type { Adapters } from './adapters';
import type { PaperReader } from './adapters/paper-reader';
import { connectDatabase } from './database/connection';
import { migrateDatabase } from './database/migrate';
import { createApp } from './http/app';
import { createHttpServer } from './http/http-server';
import type { Route } from './http/route';
import { startJobs } from './jobs';
import { startPaperWorkers } from './papers/job/worker';
import { createRateLimits } from './rate-limits';
import type { Clock, Services } from './services';
import type { Settings } from './settings';
import { SECOND } from './time';

export interface BackendParts {
  settings: Settings;
  adapters: Adapters;
  openPaperReader(): PaperReader;
  clock: Clock;
  log: Logger;
  migrationsFolder: string;
  clipFolder: string;
}

interface ServerParts extends BackendParts {
  routes: Route[];
  webFolder?: string;
}

interface RunningServer {
  port: number;
  services: Services;
  /** Takes no new requests, and lets those under way finish. */
  close(): Promise<void>;
}

/** Long enough for a tutor's turn whose model takes all of its 20 s. */
const DRAIN_TIME = 25 * SECOND;
/** Longer than a proxy's usual 60 s, so that the proxy never reuses a connection just as it closes. */
const KEEP_ALIVE_TIME = 65 * SECOND;

export async function listeningPort(server: SocketServer): Promise<number> {
  if (!server.listening) await once(server, 'listening');
  const address = server.address();
  if (address === null || typeof address === 'string') throw new Error('The server has no port');
  return address.port;
}

async function drain(server: Server): Promise<void> {
  // A kept-alive connection stays open after its last reply unless it is closed again then.
  const sweep = setInterval(() => server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => server.closeAllConnections(), DRAIN_TIME);
  await once(server.close(), 'close');
  clearInterval(sweep);
  clearTimeout(deadline);
}

/** All but the HTTP side: the database, the job queue and the paper workers. */
export async function startBackend(parts: BackendParts) {
  const { settings, adapters, clock, log, clipFolder } = parts;
  await migrateDatabase(settings.DATABASE_URL, parts.migrationsFolder);
  const { db, pool } = connectDatabase(settings, log);
  const jobs = await startJobs(db, log);
  const rateLimits = createRateLimits(pool, settings.SECRET_KEY);
  const services = { ...adapters, db, settings, log, clock, rateLimits, jobs, clipFolder };
  const stopWorkers = startPaperWorkers(services, parts.openPaperReader, settings.PAPER_WORKERS);
  return {
    services,
    async stop() {
      await stopWorkers();
      await jobs.stop();
      await pool.end();
    },
  };
}

export async function createServer(parts: ServerParts): Promise<RunningServer> {
  const { services, stop } = await startBackend(parts);
  const server = createHttpServer(createApp(parts.routes, services, parts.webFolder)).listen(parts.settings.PORT);
  server.keepAliveTimeout = KEEP_ALIVE_TIME;
  return {
    port: await listeningPort(server),
    services,
    async close() {
      await drain(server);
      await stop();
    },
  };
}
