import { userInfo } from 'node:os';
import path from 'node:path';
import { Client, DatabaseError, escapeIdentifier } from 'pg';
import { failureMessage } from '@/server/process';
import { Settings } from '@/server/settings';

export const MIGRATIONS_FOLDER = path.join(path.dirname(__dirname), 'drizzle/migrations');

const DEFAULT_NAME = 'thinkling';
const NO_SUCH_DATABASE = '3D000';
const USER = userInfo().username;
const PORT = process.env.PGPORT ?? '5432';
const SOCKET_FOLDER = process.env.PGHOST ?? '/var/run/postgresql';

/** The ways in that need no password: Postgres.app and Docker, then Homebrew, then Debian's socket. */
const LOCAL_ADDRESSES = [
  `postgres://postgres@127.0.0.1:${PORT}/${DEFAULT_NAME}`,
  `postgres://${encodeURIComponent(USER)}@127.0.0.1:${PORT}/${DEFAULT_NAME}`,
  `postgres://${encodeURIComponent(USER)}@localhost:${PORT}/${DEFAULT_NAME}?host=${SOCKET_FOLDER}`,
];

const ADVICE = `Start PostgreSQL and let "${USER}" create databases:
  Debian, Ubuntu  sudo service postgresql start && sudo su - postgres -c 'createuser --createdb ${USER}'
  Homebrew        brew services start postgresql
  Postgres.app    open it and press Start
Or put its address in .env: DATABASE_URL=postgres://USER:PASSWORD@localhost:5432/${DEFAULT_NAME}`.replaceAll(
  'sudo ',
  USER === 'root' ? '' : 'sudo ',
);

const unusable = (error: unknown) => new Error(`Can't use PostgreSQL: ${failureMessage(error)}\n\n${ADVICE}`);

export const databaseName = (address: string) => new Client(address).database ?? DEFAULT_NAME;

/** `URL` refuses a socket's address, which has a user and no host. */
export const withDatabaseName = (address: string, name: string) =>
  address.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${encodeURIComponent(name)}`);

async function connected<Result>(address: string, work: (client: Client) => Promise<Result>): Promise<Result> {
  const client = new Client({ connectionString: address, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    return await work(client);
  } finally {
    await client.end();
  }
}

/** For creating and dropping databases, one process at a time. */
export const administer = <Result>(address: string, work: (client: Client) => Promise<Result>) =>
  connected(withDatabaseName(address, 'postgres'), async (client) => {
    await client.query('select pg_advisory_lock(hashtext($1))', [databaseName(address)]);
    return work(client);
  });

/** Null when it connects. */
const connectionFailure = (address: string) => connected(address, async () => null).catch((error: Error) => error);

export async function findDatabaseAddress(): Promise<string> {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  const failures: Error[] = [];
  for (const address of LOCAL_ADDRESSES) {
    const failure = await connectionFailure(withDatabaseName(address, 'postgres'));
    if (!failure) return address;
    failures.push(failure);
  }
  throw unusable(failures.findLast((failure) => failure instanceof DatabaseError) ?? failures[0]);
}

export async function ensureDatabase(address: string): Promise<void> {
  const [malformed] = Settings.shape.DATABASE_URL.safeParse(address).error?.issues ?? [];
  if (malformed) throw unusable(`DATABASE_URL ${malformed.message}`);
  const failure = await connectionFailure(address);
  if (!failure) return;
  if (!(failure instanceof DatabaseError && failure.code === NO_SUCH_DATABASE)) throw unusable(failure);
  await administer(address, (client) => createDatabase(client, databaseName(address))).catch((error: unknown) => {
    throw unusable(error);
  });
}

/** A cluster that was installed without a locale defaults to an encoding that knows no Chinese. */
export const createDatabase = (client: Client, name: string) =>
  client.query(`create database ${escapeIdentifier(name)} template template0 encoding 'UTF8'`);
