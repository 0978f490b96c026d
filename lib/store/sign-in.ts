import { connection } from '@/lib/api/connection';
import { tokenStore } from '@/lib/token-store';
import type { SignedIn } from '@/shared/contracts/auth';
import type { AppThunk } from './index';
import { signedIn } from './session';

export const signIn =
  ({ token, accountId }: SignedIn): AppThunk<Promise<void>> =>
  async (dispatch) => {
    await tokenStore.save(token);
    connection.token = token;
    dispatch(signedIn(accountId));
  };
