import { and, eq, sql } from 'drizzle-orm';
import { childProfiles, type ChildRow } from '@/drizzle/schema/children';
import type { Caller } from '@/server/auth/tokens';
import { preparedQuery, type Database } from '@/server/database/connection';
import { found } from '@/server/http/api-error';

/** A child with the account that holds their subscription, limits and time zone. */
export type Learner = ChildRow & Pick<Caller, 'account'>;

const childOfAccount = preparedQuery((db) =>
  db
    .select()
    .from(childProfiles)
    .where(
      and(eq(childProfiles.id, sql.placeholder('childId')), eq(childProfiles.accountId, sql.placeholder('accountId'))),
    )
    .prepare('child_of_account'),
);

/** The ownership check: another family's child answers 404, like one who does not exist. */
export async function ownedChild(
  db: Database,
  { account }: Pick<Caller, 'account'>,
  childId: string,
): Promise<Learner> {
  const [child] = await childOfAccount(db).execute({ childId, accountId: account.id });
  return { ...found(child, 'record'), account };
}

export const childrenOf = (db: Database, accountId: string): Promise<ChildRow[]> =>
  db
    .select()
    .from(childProfiles)
    .where(eq(childProfiles.accountId, accountId))
    .orderBy(childProfiles.createdAt, childProfiles.id);

export async function setFamilyLanguage(
  db: Database,
  accountId: string,
  language: ChildRow['language'],
): Promise<void> {
  await db.update(childProfiles).set({ language }).where(eq(childProfiles.accountId, accountId));
}
