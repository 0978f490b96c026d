import { destination as standardOutput, pino, type DestinationStream, type Logger } from 'pino';
import { ZodError } from 'zod';
import type { Settings } from './settings';

/** `query` is SQL with placeholders; its values are in `params`, which is left out. */
const SAFE_FIELDS = ['code', 'status', 'responseCode', 'query', 'table', 'column', 'constraint', 'routine'];
const PLAIN_ERRORS: unknown[] = [Error, TypeError, RangeError, ReferenceError];

/** Drizzle, PostgreSQL, mail servers and model providers all quote what they were sent in their messages. */
const hasSafeMessage = (error: Error) =>
  error instanceof ZodError || (PLAIN_ERRORS.includes(error.constructor) && !('code' in error));

function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const frames = (error.stack ?? '').replace(error.message, '').split('\n');
  return {
    type: error.constructor.name,
    message: hasSafeMessage(error) ? error.message : undefined,
    ...Object.fromEntries(Object.entries(error).filter(([field]) => SAFE_FIELDS.includes(field))),
    stack: frames.filter((frame) => frame.startsWith('    at ')).map((frame) => frame.trim()),
    cause: error.cause ? describeError(error.cause) : undefined,
  };
}

/** A write for each line would be a twentieth of a turn's cost. Pino writes what is left when the process exits. */
const inBatches = () => standardOutput({ sync: false, minLength: 4096, periodicFlush: 200 });

/** Log a failure as `log.error({ err }, 'What failed')`: only then is its own message kept out. */
export const createLog = (level: Settings['LOG_LEVEL'], destination: DestinationStream = inBatches()): Logger =>
  pino({ level, serializers: { err: describeError } }, destination);
