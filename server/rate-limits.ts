import type { Pool } from 'pg';
import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { rateLimitCounters } from '@/drizzle/schema/rate-limits';
import { keyedHash } from './hashing';
import { ApiError } from './http/api-error';
import { SECOND } from './time';

export interface Allowance {
  name: string;
  /** Whose allowance it is: an account, an address or a phone number. Only its hash is stored. */
  key: string;
  count: number;
  /** In milliseconds, from the first use. */
  per: number;
}

export interface RateLimits {
  /** Throws `tooManyRequests` once the allowance is used up. */
  spend(allowance: Allowance): Promise<void>;
  refund(allowance: Allowance): Promise<void>;
}

/** Counts are kept in PostgreSQL, so that several API processes share them. */
export function createRateLimits(pool: Pool, secretKey: string): RateLimits {
  const counters = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: getTableName(rateLimitCounters),
    tableCreated: true,
    // Both are required, but each allowance brings its own.
    points: 1,
    duration: 1,
  });
  const add = ({ name, key, per }: Allowance, uses: number) =>
    counters.penalty(`${name}:${keyedHash(secretKey, key)}`, uses, { customDuration: per / SECOND });

  return {
    async spend(allowance) {
      const { consumedPoints, msBeforeNext } = await add(allowance, 1);
      if (consumedPoints <= allowance.count) return;
      const seconds = Math.ceil(msBeforeNext / SECOND);
      throw new ApiError('tooManyRequests', `Too many tries. Try again in ${seconds} s.`, {
        'Retry-After': `${seconds}`,
      });
    },
    async refund(allowance) {
      await add(allowance, -1);
    },
  };
}
