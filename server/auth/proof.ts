import type { AccountRow } from '@/drizzle/schema/accounts';
import { ApiError } from '@/server/http/api-error';
import type { Services } from '@/server/services';
import type { ParentProof } from '@/shared/contracts/family';
import { spendCode } from './codes';
import { checkPassword } from './passwords';

/** A token shows only whose phone this is. This shows that the parent is holding it. */
export async function requireParent(services: Services, account: AccountRow, proof: ParentProof): Promise<void> {
  if (proof.password) await checkPassword(services, account.authUserId, proof.password);
  else if (proof.code) await spendCode(services, account.authUserId, proof.code);
  else throw new ApiError('proofNeeded', 'Give the password or a fresh code.');
}
