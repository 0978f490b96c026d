import { ApiError } from '@/server/http/api-error';
import type { Services } from '@/server/services';
import { DAY, SECOND } from '@/server/time';
import type { AskModel } from './mode';

/** The model for one turn: all of its calls share one deadline. `outcomes` says how each went. */
export function modelForTurn({ model, rateLimits, settings, log }: Services, accountId: string) {
  const allowance = { name: 'model', key: accountId, count: settings.MODEL_CALLS_PER_DAY, per: DAY };
  const outcomes: string[] = [];
  let deadline: number | undefined;

  async function mayCall(): Promise<boolean> {
    try {
      await rateLimits.spend(allowance);
      return true;
    } catch (error) {
      if (error instanceof ApiError) return false;
      throw error;
    }
  }

  const ask: AskModel = async (request) => {
    if (!(await mayCall())) {
      outcomes.push('dailyLimit');
      return { kind: 'unasked' };
    }
    deadline ??= performance.now() + settings.MODEL_TIMEOUT_SECONDS * SECOND;
    // AbortSignal.timeout would keep each finished call in memory until its deadline.
    const timeout = new AbortController();
    const timer = setTimeout(() => timeout.abort(), deadline - performance.now());
    const result = await model.ask({ ...request, signal: timeout.signal });
    clearTimeout(timer);
    outcomes.push(result.kind);
    if (result.kind === 'down') {
      log.warn({ fault: result.fault, status: result.status }, 'Model fault');
      await rateLimits.refund(allowance);
    }
    return result;
  };
  return { ask, outcomes };
}
