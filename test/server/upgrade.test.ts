import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Client } from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { createDevServer } from '@/dev/create-dev-server';
import { ensureDatabase, MIGRATIONS_FOLDER } from '@/dev/database';
import { issueToken } from '@/server/auth/tokens';
import { migrateDatabase } from '@/server/database/migrate';
import { apiClient } from '@/test/support/client';
import { createTestDatabase } from '@/test/support/database';

const ACCOUNT_ID = '11111111-1111-4111-8111-111111111111';
const CHILD_ID = '22222222-2222-4222-8222-222222222222';
const COURSE_ID = 'maths-pep-3a';

const VERSION_1_ROWS = `
  insert into accounts (id, auth_user_id, created_at) values ('${ACCOUNT_ID}', 'parent@example.com', now());
  insert into child_profiles values
    ('${CHILD_ID}', '${ACCOUNT_ID}', 'Mia', 'panda', 3, 'autumn', '${COURSE_ID}', 'english-pep-3a', 'en', 1, now(), now());
  insert into school_places (child_id, course_id, page) values ('${CHILD_ID}', '${COURSE_ID}', 46);`;

/** A database with only migration 0000 applied, as version 1.0.0 left it. */
async function createVersion1Database() {
  const database = await createTestDatabase();
  await database.drop();
  await ensureDatabase(database.url);
  onTestFinished(database.drop);

  const migrationsDirectory = await mkdtemp(path.join(tmpdir(), 'thinkling-migrations-'));
  await cp(MIGRATIONS_FOLDER, migrationsDirectory, { recursive: true });
  const journalPath = path.join(migrationsDirectory, 'meta/_journal.json');
  const journal = JSON.parse(await readFile(journalPath, 'utf8'));
  await writeFile(journalPath, JSON.stringify({ ...journal, entries: journal.entries.slice(0, 1) }));
  await migrateDatabase(database.url, migrationsDirectory);
  await rm(migrationsDirectory, { recursive: true });

  const client = new Client(database.url);
  await client.connect();
  await client.query(VERSION_1_ROWS).finally(() => client.end());
  return database.url;
}

test("a version 1.0.0 database is migrated at start and keeps the child's school page", async () => {
  const server = await createDevServer({ environment: { DATABASE_URL: await createVersion1Database(), PORT: '0' } });
  onTestFinished(server.close);
  const { token } = await issueToken(server.services, ACCOUNT_ID, 'password');

  const client = apiClient(`http://127.0.0.1:${server.port}`, token);
  const { body } = await client.get(`/children/${CHILD_ID}/courses/${COURSE_ID}`).expect(200);
  expect(body.schoolPage).toBe(46);
});
