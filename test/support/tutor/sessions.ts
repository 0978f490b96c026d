import { rightReply, storedState } from '@/dev/answer-key';
import { openTeaching } from '@/server/tutor/practice';
import type { ChildTurn, TutorSession } from '@/shared/contracts/tutor';
import { newFamily, type Family } from '@/test/support/families';
import type { TestServer } from '@/test/support/server';
import { sendTurn } from './client';
import { CRAYONS } from './problems';

export function inSession(server: TestServer, family: Family, session: TutorSession) {
  const path = `/tutor/sessions/${session.id}`;
  const send = (turn: string | Partial<ChildTurn>) => sendTurn(server.url, family.parent.token, session.id, turn);
  const state = () => storedState(server.services.db, session.id);
  return {
    ...family,
    session,
    path,
    send,
    state,
    read: async (): Promise<TutorSession> => (await family.parent.get(path).expect(200)).body,
    async answerToTheEnd(reply = rightReply) {
      for (let now = await state(); now.part !== 'summary'; now = await state()) await send(reply(now));
    },
  };
}

export async function openLesson(server: TestServer, family: Family, lessonId: string) {
  const { body } = await family.parent
    .post('/tutor/sessions', { childId: family.child.id, mode: 'mathsLesson', lessonId })
    .expect(200);
  return inSession(server, family, body);
}

/** A new family's session on 24 × 3, whose steps come to 12, 60 and 72. */
export async function openCrayons(server: TestServer) {
  const family = await newFamily(server);
  return inSession(server, family, await openTeaching(server.services, await family.learner(), CRAYONS));
}
