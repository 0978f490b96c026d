import { afterAll, beforeAll } from 'vitest';
import type { Environment } from '@/server/settings';
import { startTestServer, type TestServer, type TestServerOptions } from './server';

/** One server for the file or `describe` that calls this. Its fields are there once the tests run. */
export function serverForTests(environment?: Environment, options?: TestServerOptions): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await startTestServer({ ...options, environment }));
  });
  afterAll(() => server.close());
  return server;
}
