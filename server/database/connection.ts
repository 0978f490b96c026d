import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { DatabaseError, Pool, type PoolClient } from 'pg';
import type { Logger } from 'pino';
import type { Settings } from '@/server/settings';
import { SECOND } from '@/server/time';
import { onceEach } from './once-each';

/** The pool, or a transaction on it. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

export const CONNECTING_TIME = 10 * SECOND;

const queriesOn = onceEach((client: Pool | PoolClient): Database => drizzle({ client, casing: 'snake_case' }));

const connectionsOfTransactions = new WeakMap<Database, Database>();

/**
 * Building a query costs Drizzle more than running it costs PostgreSQL, so the busiest are built once for the pool,
 * and once for each connection that runs them in a transaction.
 */
export function preparedQuery<Query>(build: (db: Database) => Query) {
  const builtFor = onceEach(build);
  return (db: Database) => builtFor(connectionsOfTransactions.get(db) ?? db);
}

export function connectDatabase(settings: Settings, log: Logger): { db: Database; pool: Pool } {
  const pool = new Pool({
    connectionString: settings.DATABASE_URL,
    max: settings.DATABASE_POOL_SIZE,
    connectionTimeoutMillis: CONNECTING_TIME,
    keepAlive: true,
  });
  // A dropped connection is an "error" event, which ends the process unless both the client and the pool listen.
  pool.on('connect', (client) => client.on('error', (err) => log.warn({ err }, 'Database connection lost')));
  pool.on('error', () => log.debug('Idle database connection discarded'));
  const db = queriesOn(pool);
  // Drizzle's own version never gives the connection back when BEGIN fails, so each outage would shrink the pool.
  db.transaction = async (work, config) => {
    const client = await pool.connect();
    const connection = queriesOn(client);
    return connection
      .transaction((transaction) => {
        connectionsOfTransactions.set(transaction, connection);
        return work(transaction);
      }, config)
      .finally(() => client.release());
  };
  return { pool, db };
}

const NETWORK_CODES: unknown[] = [
  'ECONNREFUSED',
  'ECONNRESET',
  'EPIPE',
  'ETIMEDOUT',
  'ENOTFOUND',
  'EAI_AGAIN',
  'EHOSTUNREACH',
];
/** node-postgres gives these failures no code. */
const LOST_CONNECTION = /^(Connection terminated|timeout exceeded when trying to connect|Client .* not queryable)/;
/** PostgreSQL's classes for connections, deadlocks, lack of resources and shutdown. */
const PASSING_STATES = /^(08|40|53|57P)/;

export function isPassingFailure(error: unknown): boolean {
  if (error instanceof DatabaseError) return error.severity === 'FATAL' || PASSING_STATES.test(error.code ?? '');
  if (!(error instanceof Error)) return false;
  if ('code' in error && NETWORK_CODES.includes(error.code)) return true;
  return LOST_CONNECTION.test(error.message) || isPassingFailure(error.cause);
}

const FOREIGN_KEY_VIOLATION = '23503';

/** The child or account was deleted while a request was still writing its records. */
export const isOwnerGone = (error: unknown) =>
  error instanceof Error && error.cause instanceof DatabaseError && error.cause.code === FOREIGN_KEY_VIOLATION;
