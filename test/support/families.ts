import { randomUUID } from 'node:crypto';
import { editions, findCourse } from '@/content/catalogue';
import { codeIn } from '@/dev/outbox';
import { ensureAccount, findAccount } from '@/server/account/queries';
import { issueToken } from '@/server/auth/tokens';
import { ownedChild } from '@/server/children/queries';
import { lessonsOf } from '@/server/courses/course-state';
import { found } from '@/server/http/api-error';
import type { ChildDetails, ChildProfile } from '@/shared/contracts/children';
import type { Subject } from '@/shared/enums';
import { apiClient } from './client';
import type { TestServer } from './server';

type Parent = Awaited<ReturnType<typeof newParent>>;
export type Family = Awaited<ReturnType<typeof newFamily>>;

export async function requestCode(server: TestServer, identifier: string): Promise<string> {
  await server.guest.post('/auth/code', { identifier }).expect(204);
  return found(codeIn(found(server.outbox.at(-1), 'message')), 'code');
}

/** Signed in as if by a code, without the wait for the mail. */
export async function newParent(server: TestServer, identifier = `${randomUUID()}@example.com`) {
  const account = await ensureAccount(server.services.db, identifier, server.clock.now());
  const { token, accountId } = await issueToken(server.services, account.id, 'code');
  return { ...apiClient(server.url, token), token, accountId, identifier };
}

export function childDetails({ grade = 3, term = 'autumn', ...details }: Partial<ChildDetails> = {}) {
  const commonest = (subject: Subject) =>
    editions.find((book) => book.subject === subject && book.grade === grade && book.term === term)?.id;
  return {
    nickname: 'Mia',
    grade,
    term,
    mathsEditionId: commonest('maths'),
    englishEditionId: commonest('english'),
    language: 'en',
    guardianConsent: true,
    ...details,
  };
}

export async function newChild(parent: Parent, details?: Partial<ChildDetails>): Promise<ChildProfile> {
  return (await parent.post('/children', childDetails(details)).expect(200)).body;
}

/** A parent with one child, by default in grade 3's autumn term. `lessons` are those of the maths textbook. */
export async function newFamily(server: TestServer, details?: Partial<ChildDetails>) {
  const { db } = server.services;
  const parent = await newParent(server);
  const child = await newChild(parent, details);
  const textbookPath = `/children/${child.id}/courses/${child.mathsEditionId}`;
  return {
    parent,
    child,
    textbookPath,
    clock: server.clock,
    lessons: lessonsOf(found(findCourse(child.mathsEditionId), 'course')),
    unlockThrough: (lessonId: string) => parent.put(`${textbookPath}/school-page`, { lessonId }).expect(204),
    /** The child as the server's functions take them. */
    learner: async () =>
      ownedChild(db, { account: found(await findAccount(db, parent.identifier), 'account') }, child.id),
  };
}
