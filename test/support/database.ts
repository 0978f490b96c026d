import { randomBytes } from 'node:crypto';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { escapeIdentifier, type Client } from 'pg';
import {
  administer,
  createDatabase,
  databaseName,
  findDatabaseAddress,
  MIGRATIONS_FOLDER,
  withDatabaseName,
} from '@/dev/database';
import { migrateDatabase } from '@/server/database/migrate';

const drop = (client: Client, name: string) =>
  client.query(`drop database if exists ${escapeIdentifier(name)} with (force)`);

/** The template's comment records the migrations that it holds, so it is rebuilt only when they change. */
async function ensureTemplate(client: Client, address: string): Promise<string> {
  const name = `${databaseName(address)}_test_template`;
  const version = readMigrationFiles({ migrationsFolder: MIGRATIONS_FOLDER })
    .map(({ hash }) => hash)
    .join();
  const current = await client.query(
    `select from pg_database where datname = $1 and shobj_description(oid, 'pg_database') = $2`,
    [name, version],
  );
  if (current.rowCount === 0) {
    await drop(client, name);
    await createDatabase(client, name);
    await migrateDatabase(withDatabaseName(address, name), MIGRATIONS_FOLDER);
    await client.query(`comment on database ${escapeIdentifier(name)} is '${version}'`);
  }
  return name;
}

/** A database of its own beside the developer's, which is never touched. */
export async function createTestDatabase() {
  const address = await findDatabaseAddress();
  const name = `${databaseName(address)}_test_${randomBytes(5).toString('hex')}`;
  await administer(address, async (client) => {
    const template = await ensureTemplate(client, address);
    await client.query(`create database ${escapeIdentifier(name)} template ${escapeIdentifier(template)}`);
  });
  return {
    url: withDatabaseName(address, name),
    drop: () => administer(withDatabaseName(address, name), (client) => drop(client, name)),
  };
}
