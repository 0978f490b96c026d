import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createDevServer, type DevServerOptions } from '@/dev/create-dev-server';
import { apiClient } from './client';
import { settableClock } from './clock';
import { createTestDatabase } from './database';

export type TestServerOptions = Partial<Pick<DevServerOptions, 'environment' | 'webFolder' | 'extraRoutes'>>;
export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** The dev server with a database, a folder and a port of its own. It reads no setting of the machine's. */
export async function startTestServer({ environment, ...options }: TestServerOptions = {}) {
  const database = await createTestDatabase();
  const folder = await mkdtemp(path.join(tmpdir(), 'thinkling-'));
  const clock = settableClock();
  const logs: string[] = [];
  const server = await createDevServer({
    ...options,
    clock,
    logTo: { write: (line) => void logs.push(line) },
    environment: {
      PORT: '0',
      DATABASE_URL: database.url,
      DATABASE_POOL_SIZE: '5',
      FILES_FOLDER: folder,
      LOG_LEVEL: 'info',
      ...environment,
    },
  });
  const url = `http://127.0.0.1:${server.port}`;
  return {
    ...server,
    url,
    clock,
    logs,
    guest: apiClient(url),
    async close() {
      await server.close();
      await Promise.all([database.drop(), rm(folder, { recursive: true, force: true })]);
    },
  };
}
