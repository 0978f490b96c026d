import type { AppThunk } from './index';

/** A thunk creator whose concurrent dispatches share one run of `createThunk`. */
export function createSingleFlight<Result>(createThunk: () => AppThunk<Promise<Result>>) {
  let pending: Promise<Result> | null = null;
  return (): AppThunk<Promise<Result>> => (dispatch) =>
    (pending ??= dispatch(createThunk()).finally(() => (pending = null)));
}
