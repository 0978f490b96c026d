import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { expect, test } from 'vitest';
import config from '@/drizzle.config';
import { apiReferenceFiles } from '@/scripts/api-reference';

// Only the CommonJS build of drizzle-kit loads outside a bundler.
const { generateDrizzleJson } = createRequire(import.meta.url)('drizzle-kit/api');

const filesIn = (folder) => readdirSync(folder).map((file) => path.resolve(folder, file));

test('`npm run db:generate` has nothing to add', async () => {
  const schema = Object.assign({}, ...(await Promise.all(filesIn(config.schema).map((file) => import(file)))));
  const { tables, enums } = JSON.parse(
    JSON.stringify(generateDrizzleJson(schema, undefined, undefined, config.casing)),
  );
  const lastSnapshot = filesIn(`${config.out}/meta`).findLast((file) => file.endsWith('_snapshot.json'));
  const migrated = JSON.parse(readFileSync(lastSnapshot, 'utf8'));
  expect({ tables: migrated.tables, enums: migrated.enums }).toEqual({ tables, enums });
});

test('`npm run docs:api` has nothing to change', async () => {
  const stale = (await apiReferenceFiles()).filter(({ file, text }) => readFileSync(file, 'utf8') !== text);
  expect(stale.map(({ file }) => file)).toEqual([]);
});
