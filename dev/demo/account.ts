import { DEMO_SIGN_IN } from '@/dev/demo-sign-in';
import { ensureAccount, updateAccount } from '@/server/account/queries';
import { hashPassword } from '@/server/auth/passwords';
import type { Store } from '@/server/services';

/** The password is set at every start, so that the printed one works even after someone has changed it. */
export async function ensureDemoAccount({ db, clock }: Store) {
  const { id } = await ensureAccount(db, DEMO_SIGN_IN.identifier, clock.now());
  return updateAccount(db, id, { passwordHash: await hashPassword(DEMO_SIGN_IN.password) });
}
