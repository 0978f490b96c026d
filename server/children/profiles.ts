import { eq } from 'drizzle-orm';
import { findEdition } from '@/content/catalogue';
import { childProfiles, type ChildRow } from '@/drizzle/schema/children';
import { lockAccount } from '@/server/account/queries';
import { childFolder } from '@/server/adapters/file-store';
import type { Caller } from '@/server/auth/tokens';
import { ApiError, found } from '@/server/http/api-error';
import { deleteJobsOf } from '@/server/jobs';
import { recordIdFor } from '@/server/sending';
import type { Services } from '@/server/services';
import type { ChildChanges, NewChild } from '@/shared/contracts/children';
import { AVATARS, SUBJECTS } from '@/shared/enums';
import { LIMITS } from '@/shared/limits';
import { childrenOf, ownedChild } from './queries';

/** Raise it whenever the wording of the guardian's consent changes. */
const CONSENT_VERSION = 1;

function checkEditions(child: Pick<ChildRow, 'grade' | 'term' | 'mathsEditionId' | 'englishEditionId'>): void {
  for (const subject of SUBJECTS) {
    const edition = findEdition(child[`${subject}EditionId`]);
    if (edition?.subject !== subject || edition.grade !== child.grade || edition.term !== child.term) {
      throw new ApiError(
        'badRequest',
        `${subject}EditionId: choose a book for grade ${child.grade}, ${child.term} term`,
      );
    }
  }
}

export function addChild(
  { db, clock }: Services,
  accountId: string,
  { sendingId, ...details }: NewChild,
): Promise<ChildRow> {
  checkEditions(details);
  const { avatar = AVATARS[0], language = 'zh' } = details;
  const [id, now] = [recordIdFor(accountId, sendingId), clock.now()];
  return db.transaction(async (transaction) => {
    await lockAccount(transaction, accountId);
    const siblings = await childrenOf(transaction, accountId);
    if (siblings.filter((sibling) => sibling.id !== id).length >= LIMITS.childrenPerAccount) {
      throw new ApiError('tooManyChildren', `An account holds at most ${LIMITS.childrenPerAccount} children.`);
    }
    const [child] = await transaction
      .insert(childProfiles)
      .values({
        ...details,
        id,
        accountId,
        avatar,
        language,
        consentVersion: CONSENT_VERSION,
        consentedAt: now,
        createdAt: now,
      })
      .onConflictDoUpdate({ target: childProfiles.id, set: { ...details, avatar, language } })
      .returning();
    return found(child, 'record');
  });
}

/** `decide` sees the profile as it is once every earlier change to the family has finished. */
export function changeChild(
  { db }: Services,
  caller: Caller,
  id: string,
  decide: (child: ChildRow) => ChildChanges,
): Promise<ChildRow> {
  return db.transaction(async (transaction) => {
    await lockAccount(transaction, caller.account.id);
    const child = await ownedChild(transaction, caller, id);
    const changes = decide(child);
    const changed = { ...child, ...changes };
    checkEditions(changed);
    if (Object.keys(changes).length > 0)
      await transaction.update(childProfiles).set(changes).where(eq(childProfiles.id, id));
    return changed;
  });
}

/** If the file store is down the rows stay too, so that the parent can try again and no photo is orphaned. */
export function deleteChild({ db, files }: Services, id: string): Promise<void> {
  return db.transaction(async (transaction) => {
    await transaction.delete(childProfiles).where(eq(childProfiles.id, id));
    await deleteJobsOf(transaction, id);
    await files.deleteAll(childFolder(id));
  });
}
