import { readdirSync } from 'node:fs';
import { sql } from 'drizzle-orm';
import { beforeAll, expect, test, vi } from 'vitest';
import { childFolder } from '@/server/adapters/file-store';
import { issueActivationCodes } from '@/server/billing/activation-codes';
import { enqueue } from '@/server/jobs';
import { outcome } from '@/test/support/client';
import { RECORDS } from '@/test/support/examples';
import { newChild, newFamily, requestCode } from '@/test/support/families';
import { serverForTests } from '@/test/support/harness';
import { keepMistakes, takeQuiz } from '@/test/support/quizzes';

const server = serverForTests();
const QUEUE = 'waiting';
/** They hold only keyed hashes, for a day at most. */
const TABLES_OF_NO_FAMILY = ['rate_limit_counters', 'sign_in_codes'];

beforeAll(() => server.services.jobs.createQueue(QUEUE));

const query = async (statement) => (await server.services.db.execute(statement)).rows;
const ownTables = async () =>
  (await query(sql`select tablename from pg_tables where schemaname = 'public'`)).map(({ tablename }) => tablename);

/** Every row of every table, every job and every file, as text. */
async function everythingStored() {
  const tables = [
    ...(await ownTables()).filter((table) => !TABLES_OF_NO_FAMILY.includes(table)),
    'pgboss.job',
    'pgboss.archive',
  ];
  const rows = await query(
    sql.raw(
      tables.map((table) => `select '${table} ' || stored::text as text from ${table} stored`).join(' union all '),
    ),
  );
  const files = readdirSync(server.services.settings.FILES_FOLDER, { recursive: true }).filter((file) =>
    file.includes('/'),
  );
  return [...rows.map(({ text }) => text), ...files].sort();
}

async function familyWithHistory() {
  const { services } = server;
  const family = await newFamily(server);
  const { parent, child, lessons } = family;
  const [code] = await issueActivationCodes(services, 'year', 1);
  await parent.post('/billing/redemptions', { code }).expect(200);
  await family.unlockThrough(lessons[1].id);
  await keepMistakes(family, await takeQuiz(family, lessons[1].id, 2)).expect(204);
  for (const makeRecord of Object.values(RECORDS)) await makeRecord(family);
  await services.files.put(`${childFolder(child.id)}/papers/1.jpg`, Buffer.from('photo'));
  await enqueue(services, QUEUE, { childId: child.id });
  return family;
}

const withCode = async (parent, path) => parent.post(path, { code: await requestCode(server, parent.identifier) });

test("deleting a child leaves only the account's own rows, and touches no one else's", async () => {
  await familyWithHistory();
  const before = await everythingStored();
  const { parent, child } = await familyWithHistory();
  const sibling = await newChild(parent);
  await parent.delete(`/children/${child.id.toUpperCase()}`).expect(204);

  const after = await everythingStored();
  const left = after.filter((row) => !before.includes(row)).map((row) => row.split(' ')[0]);
  expect(left).toEqual(['accounts', 'activation_codes', 'auth_tokens', 'child_profiles']);
  expect(after).toEqual(expect.arrayContaining(before));
  expect((await parent.get('/children')).body).toEqual([sibling]);
});

test('deleting the account takes proof, and leaves everything as it was before the family came', async () => {
  const before = await everythingStored();
  const { parent } = await familyWithHistory();
  expect(outcome(await parent.post('/account/deletion'))).toBe('403 proofNeeded');
  expect(outcome(await withCode(parent, '/account/deletion'))).toBe('204');
  expect(await everythingStored()).toEqual(before);
});

test('while the file store is down nothing is deleted, so no photo is left without its owner', async () => {
  const { parent, child } = await familyWithHistory();
  const before = await everythingStored();
  vi.spyOn(server.services.files, 'deleteAll').mockRejectedValueOnce(
    Object.assign(new Error(), { code: 'ECONNREFUSED' }),
  );
  expect(outcome(await parent.delete(`/children/${child.id}`))).toBe('503 unavailable');
  expect(await everythingStored()).toEqual(before);
});

test('a job is not queued when its transaction fails', async () => {
  const { jobs, db } = server.services;
  const before = await jobs.getQueueSize(QUEUE);
  const failing = db.transaction(async (transaction) => {
    await enqueue({ jobs, db: transaction }, QUEUE, { childId: 'nobody' });
    transaction.rollback();
  });
  await expect(failing).rejects.toThrow('Rollback');
  expect(await jobs.getQueueSize(QUEUE)).toBe(before);
});

test("the export takes proof, and holds all of the family's rows in every table, with no secret", async () => {
  const before = await everythingStored();
  const { parent, child } = await familyWithHistory();
  await parent.put('/account/password', { password: 'plum blossom' });
  const theirs = (await everythingStored()).filter((row) => !before.includes(row));
  await familyWithHistory();

  expect(outcome(await parent.post('/account/export'))).toBe('403 proofNeeded');
  const { body, text } = await parent.post('/account/export', { password: 'plum blossom' }).expect(200);

  for (const table of (await ownTables()).filter((name) => !TABLES_OF_NO_FAMILY.includes(name))) {
    expect(body.tables[table]?.length, table).toBe(theirs.filter((row) => row.startsWith(`${table} `)).length);
  }
  expect(body.tables.child_profiles).toMatchObject([{ id: child.id, consent_version: 1 }]);
  expect(text).not.toMatch(/_hash|argon2/);
  expect(body.notice).toContain('AI 生成');
});
