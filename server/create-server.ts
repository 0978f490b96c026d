import { once } from 'node:events';
import type { Server } from 'node:http';
import type { Server as SocketServer } from 'node:net';
import type { Logger } from 'pino';
import type { Adapters } from './adapters';
import { connectDatabase } from './database/connection';
import { migrateDatabase } from './database/migrate';
import { createApp } from './http/app';
import type { Route } from './http/route';
import { startJobs } from './jobs';
import { createRateLimits } from './rate-limits';
import type { Clock, Services } from './services';
import type { Settings } from './settings';
import { SECOND } from './time';

interface ServerParts {
  settings: Settings;
  adapters: Adapters;
  routes: Route[];
  clock: Clock;
  log: Logger;
  migrationsFolder: string;
  webFolder?: string;
}

export interface RunningServer {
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

export async function createServer(parts: ServerParts): Promise<RunningServer> {
  const { settings, adapters, routes, clock, log } = parts;
  await migrateDatabase(settings.DATABASE_URL, parts.migrationsFolder);
  const { db, pool } = connectDatabase(settings, log);
  const jobs = await startJobs(db, log);
  const rateLimits = createRateLimits(pool, settings.SECRET_KEY);
  const services = { ...adapters, db, settings, log, clock, rateLimits, jobs };
  const server = createApp(routes, services, parts.webFolder).listen(settings.PORT);
  server.keepAliveTimeout = KEEP_ALIVE_TIME;
  return {
    port: await listeningPort(server),
    services,
    async close() {
      await drain(server);
      await jobs.stop();
      await pool.end();
    },
  };
}
