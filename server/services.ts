import type PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import type { Adapters } from './adapters';
import type { Database } from './database/connection';
import type { RateLimits } from './rate-limits';
import type { Settings } from './settings';

export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

/** What a query that depends on the time needs. `db` may be a transaction. */
export interface Store {
  db: Database;
  clock: Clock;
}

/** All that a route may reach beyond its request. */
export interface Services extends Store, Adapters {
  settings: Settings;
  log: Logger;
  rateLimits: RateLimits;
  jobs: PgBoss;
  /** Holds the English clips. */
  clipFolder: string;
}
