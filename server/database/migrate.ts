import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Client } from 'pg';
import { migrateJobs } from '@/server/jobs';
import { failureMessage } from '@/server/process';
import { CONNECTING_TIME } from './connection';

/** Servers that start together take turns: the lock lasts until this connection closes. */
export async function migrateDatabase(connectionString: string, migrationsFolder: string): Promise<void> {
  const client = new Client({ connectionString, connectionTimeoutMillis: CONNECTING_TIME });
  await client.connect().catch((error: unknown) => {
    throw new Error(`Can't use the PostgreSQL at DATABASE_URL: ${failureMessage(error)}`);
  });
  try {
    await client.query(`select pg_advisory_lock(hashtext('thinkling migrations'))`);
    const db = drizzle({ client });
    await migrate(db, { migrationsFolder });
    await migrateJobs(db);
  } finally {
    await client.end();
  }
}
