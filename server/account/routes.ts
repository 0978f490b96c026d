import { eq } from 'drizzle-orm';
import { IANAZone } from 'luxon';
import { accounts, type AccountRow } from '@/drizzle/schema/accounts';
import { hashPassword } from '@/server/auth/passwords';
import { requireParent } from '@/server/auth/proof';
import { keepOnlyToken, maySetPassword } from '@/server/auth/tokens';
import { subscriptionOf } from '@/server/billing/subscription';
import { deleteChild } from '@/server/children/profiles';
import { childrenOf, setFamilyLanguage } from '@/server/children/queries';
import { ApiError } from '@/server/http/api-error';
import { route } from '@/server/http/route';
import { Account, AccountChanges, NewPassword } from '@/shared/contracts/auth';
import { FamilyExport, ParentProof } from '@/shared/contracts/family';
import { exportFamily } from './export';
import { lockAccount, updateAccount } from './queries';

const toAccount = (account: AccountRow, now: Date): Account => ({
  id: account.id,
  identifier: account.authUserId,
  hasPassword: account.passwordHash !== null,
  subscriptionStatus: subscriptionOf(account, now).status,
  timeZone: account.timeZone,
});

export const accountRoutes = [
  route({
    method: 'get',
    path: '/account',
    summary: 'Read the account',
    reply: Account,
    handler: ({ caller }, { clock }) => toAccount(caller.account, clock.now()),
  }),
  route({
    method: 'patch',
    path: '/account',
    summary: "Change the family's language or time zone",
    body: AccountChanges,
    reply: Account,
    async handler({ caller: { account }, body }, { db, clock }) {
      const { language, timeZone = account.timeZone } = body;
      if (!IANAZone.isValidZone(timeZone))
        throw new ApiError('badRequest', 'timeZone: give a name such as Asia/Shanghai');
      if (language) await setFamilyLanguage(db, account.id, language);
      return toAccount(await updateAccount(db, account.id, { timeZone }), clock.now());
    },
  }),
  route({
    method: 'put',
    path: '/account/password',
    summary: 'Set a password, and sign other devices out',
    body: NewPassword,
    async handler({ caller, body }, services) {
      if (body.currentPassword || body.code || !maySetPassword(caller, services.clock.now())) {
        await requireParent(services, caller.account, { password: body.currentPassword, code: body.code });
      }
      const passwordHash = await hashPassword(body.password);
      await services.db.transaction(async (db) => {
        await updateAccount(db, caller.account.id, { passwordHash });
        await keepOnlyToken(db, caller);
      });
    },
  }),
  route({
    method: 'post',
    path: '/account/export',
    summary: "Export all of the family's records",
    body: ParentProof,
    reply: FamilyExport,
    async handler({ caller: { account }, body }, services) {
      await requireParent(services, account, body);
      return exportFamily(services, account.id);
    },
  }),
  route({
    method: 'post',
    path: '/account/deletion',
    summary: 'Delete the account, with its children, their records and their files',
    body: ParentProof,
    async handler({ caller: { account }, body }, services) {
      await requireParent(services, account, body);
      await services.db.transaction(async (db) => {
        await lockAccount(db, account.id);
        for (const child of await childrenOf(db, account.id)) await deleteChild({ ...services, db }, child.id);
        await db.delete(accounts).where(eq(accounts.id, account.id));
      });
    },
  }),
];
