import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createDevServer } from '@/dev/create-dev-server';
import { administer, databaseName, ensureDatabase } from '@/dev/database';
import { route } from '@/server/http/route';
import { apiClient, atOnce, outcome } from '@/test/support/client';
import { createTestDatabase } from '@/test/support/database';
import { startTestServer } from '@/test/support/server';

test('the dev database is created, and servers that start on it together migrate it once', async () => {
  const database = await createTestDatabase();
  await database.drop();
  await ensureDatabase(database.url);
  onTestFinished(database.drop);

  const servers = await atOnce(4, () => createDevServer({ environment: { DATABASE_URL: database.url, PORT: '0' } }));
  for (const server of servers) {
    const reply = await apiClient(`http://127.0.0.1:${server.port}`).post('/auth/code', { identifier: '13800138000' });
    expect(outcome(reply)).toBe('204');
    await server.close();
  }
});

test('shutdown lets a request under way finish, and takes no new one', async () => {
  let finish;
  async function handler(_call, { db }) {
    await new Promise((resolve) => (finish = resolve));
    await db.execute(sql`select 1`);
  }
  const server = await startTestServer({
    extraRoutes: [route({ method: 'get', path: '/slow', access: 'public', handler })],
  });
  const underWay = fetch(`${server.url}/slow`);
  await vi.waitUntil(() => finish, 10_000);

  const closed = server.close();
  await expect(server.guest.get('/health')).rejects.toThrow('ECONNREFUSED');
  finish();
  expect((await underWay).status).toBe(204);
  await closed;
});

test('the server answers 503 while the database is away, even in mid-transaction, and recovers', async () => {
  let goOn;
  const handler = (_call, { db }) => db.transaction(() => new Promise((resolve) => (goOn = resolve)));
  const server = await startTestServer({
    extraRoutes: [route({ method: 'get', path: '/slow', access: 'public', handler })],
  });
  onTestFinished(server.close);
  const { DATABASE_URL } = server.services.settings;
  const name = databaseName(DATABASE_URL);
  const run = (statement) => administer(DATABASE_URL, (client) => client.query(statement));
  const underWay = server.guest.get('/slow').then(outcome);
  await vi.waitUntil(() => goOn, 10_000);

  await run(`alter database "${name}" allow_connections false`);
  await run(`select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${name}'`);
  goOn();
  expect(await underWay).toBe('503 unavailable');
  expect(outcome(await server.guest.get('/health'))).toBe('503 unavailable');

  await run(`alter database "${name}" allow_connections true`);
  expect(outcome(await server.guest.get('/health'))).toBe('200');
});

test('a transaction that fails to begin gives its connection back', async () => {
  const server = await startTestServer({ environment: { DATABASE_POOL_SIZE: '1' } });
  onTestFinished(server.close);
  await expect(server.services.db.transaction(async () => {}, { isolationLevel: 'unheard of' })).rejects.toThrow(
    'begin',
  );
  expect(outcome(await server.guest.get('/health'))).toBe('200');
});
