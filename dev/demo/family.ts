import { readFile } from 'node:fs/promises';
import { eq, max } from 'drizzle-orm';
import { DateTime } from 'luxon';
import { editions } from '@/content/catalogue';
import { samplePhoto } from '@/dev/papers/samples';
import { accounts, type AccountRow } from '@/drizzle/schema/accounts';
import { activeMinutes, childProfiles } from '@/drizzle/schema/children';
import { ensureAccount, updateAccount } from '@/server/account/queries';
import { addChild, deleteChild } from '@/server/children/profiles';
import { childrenOf, type Learner } from '@/server/children/queries';
import type { Database } from '@/server/database/connection';
import { found } from '@/server/http/api-error';
import { storePaper } from '@/server/papers/store';
import type { Services } from '@/server/services';
import { DAY, MINUTE, shifted } from '@/server/time';
import type { Grade, Subject } from '@/shared/enums';
import type { Language } from '@/shared/language';
import { DEMO_CHILDREN, ORDINARY_DAYS, type DemoChild } from './children';
import { demoPupil, type Activity } from './pupil';

interface Options {
  signal?: AbortSignal;
  /** Left out, it is this machine's. */
  language?: Language;
}

const MACHINE = Intl.DateTimeFormat().resolvedOptions();
/** Whatever limits a visitor has set apply to them, and not to the past. */
const NO_LIMITS = { restReminderMinutes: null, dailyMinutes: null, bedtime: null };

const bookOf = (subject: Subject, grade: Grade) =>
  found(
    editions.find((book) => book.subject === subject && book.grade === grade && book.term === 'autumn'),
    'book',
  ).id;

/** The last day is today. Work begins after dinner, or early enough to be over by now. */
async function liveThrough(services: Services, child: Learner, days: Activity[][], { signal }: Options) {
  const pupil = demoPupil(services, { ...child, account: { ...child.account, limits: NO_LIMITS } }, signal);
  const now = DateTime.fromJSDate(services.clock.now());
  for (const [index, activities] of days.entries()) {
    const evening = now.minus({ days: days.length - 1 - index }).set({ hour: 18, minute: (index * 23) % 60 });
    pupil.sitDownAt(DateTime.min(evening, now.minus({ hours: 1 })).toJSDate());
    for (const activity of activities) await activity(pupil);
  }
}

async function raise(
  services: Services,
  account: AccountRow,
  { nickname, avatar, grade, days, paper }: DemoChild,
  options: Options,
) {
  const { language = MACHINE.locale.startsWith('zh') ? 'zh' : 'en' } = options;
  // The elder's profile is made first, so that it is listed first.
  const clock = { now: () => shifted(services.clock.now(), -days.length * DAY - grade * MINUTE) };
  const profile = await addChild({ ...services, clock }, account.id, {
    nickname: nickname[language],
    avatar,
    grade,
    language,
    term: 'autumn',
    mathsEditionId: bookOf('maths', grade),
    englishEditionId: bookOf('english', grade),
    guardianConsent: true,
  });
  const child = { ...profile, account };
  await liveThrough(services, child, days, options);
  // On the real clock, by which the reader's time-out runs.
  if (paper) await storePaper(services, child, [{ bytes: await readFile(samplePhoto(paper)) }]);
}

/** The children grow up in an account that nobody can sign in to, so an interrupted start leaves no half family. */
async function makeFamily(services: Services, transaction: Database, account: AccountRow, options: Options) {
  const { db, clock } = services;
  const draft = await ensureAccount(db, `draft of ${account.authUserId}`, clock.now());
  for (const leftover of await childrenOf(db, draft.id)) await deleteChild(services, leftover.id);
  const raising = DEMO_CHILDREN.map((child) => raise(services, draft, child, options));
  await Promise.all(raising).finally(() => Promise.allSettled(raising));
  await transaction.update(childProfiles).set({ accountId: account.id }).where(eq(childProfiles.accountId, draft.id));
  await transaction.delete(accounts).where(eq(accounts.id, draft.id));
  await updateAccount(transaction, account.id, { timeZone: MACHINE.timeZone });
}

async function catchUp(services: Services, child: Learner, { days: { length: most } }: DemoChild, options: Options) {
  const [last] = await services.db
    .select({ at: max(activeMinutes.minute) })
    .from(activeMinutes)
    .where(eq(activeMinutes.childId, child.id));
  const today = DateTime.fromJSDate(services.clock.now()).minus({ hours: 1 }).startOf('day');
  const missed = Math.ceil(today.diff(DateTime.fromJSDate(last?.at ?? child.createdAt), 'days').days);
  const days = Array.from(
    { length: Math.min(missed, most) },
    (_, ago) => ORDINARY_DAYS.at((today.ordinal - ago) % ORDINARY_DAYS.length) ?? [],
  );
  await liveThrough(services, child, days.reverse(), options);
}

/** Gives a childless account the demo children, or fills in the days that they have missed. */
export function tendDemoFamily(services: Services, account: AccountRow, options: Options = {}): Promise<void> {
  return services.db.transaction(async (transaction) => {
    // A second dev server, and anyone signing in to the account, waits for this lock.
    await transaction.select().from(accounts).where(eq(accounts.id, account.id)).for('update');
    const children = await childrenOf(services.db, account.id);
    if (children.length === 0) return makeFamily(services, transaction, account, options);
    for (const child of children) {
      const story = DEMO_CHILDREN.find(({ nickname }) => Object.values(nickname).includes(child.nickname));
      if (story) await catchUp(services, { ...child, account }, story, options);
    }
  });
}
