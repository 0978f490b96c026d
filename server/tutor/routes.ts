import { z } from 'zod';
import { ownedChild } from '@/server/children/queries';
import { IdParams, route, streamRoute, type Route } from '@/server/http/route';
import { ScenarioCard } from '@/shared/contracts/dialogue';
import {
  ChildTurn,
  PracticeRequest,
  ReplyReport,
  SessionRequest,
  SessionSummary,
  TurnEvent,
  TutorSession,
} from '@/shared/contracts/tutor';
import { scenarioCards } from './dialogue/cards';
import { modeNamed } from './modes';
import { openPractice } from './practice';
import { ownedSession } from './queries';
import { reportReply } from './reports';
import { endSession, openSession, sessionView } from './sessions';
import { takeTurn } from './turn';

export const tutorRoutes: Route[] = [
  route({
    method: 'get',
    path: '/children/:id/scenarios',
    summary: "List the dialogue scenarios of the child's grade, the current unit's first",
    params: IdParams,
    reply: z.array(ScenarioCard),
    handler: async ({ caller, params }, services) =>
      scenarioCards(services, await ownedChild(services.db, caller, params.id)),
  }),
  route({
    method: 'post',
    path: '/tutor/sessions',
    summary: 'Open a session with the tutor, or resume an unfinished one',
    body: SessionRequest,
    reply: TutorSession,
    async handler({ caller, body }, services) {
      const child = await ownedChild(services.db, caller, body.childId);
      return openSession(services, child, await modeNamed(body.mode).topic(services, child, body));
    },
  }),
  route({
    method: 'post',
    path: '/tutor/practice',
    summary: "Open a practice on knowledge points, whatever the map's locks",
    body: PracticeRequest,
    reply: TutorSession,
    handler: async ({ caller, body }, services) =>
      openPractice(services, await ownedChild(services.db, caller, body.childId), body.points),
  }),
  route({
    method: 'get',
    path: '/tutor/sessions/:id',
    summary: 'Read a session with its messages',
    params: IdParams,
    reply: TutorSession,
    handler: async ({ caller, params }, { db }) => sessionView(db, await ownedSession(db, caller, params.id)),
  }),
  streamRoute({
    method: 'post',
    path: '/tutor/sessions/:id/messages',
    summary: 'Send a turn: the verdict comes at once, then the reply or "resting"',
    params: IdParams,
    body: ChildTurn,
    reply: TurnEvent,
    handler: ({ caller, params, body }, services) => takeTurn(services, caller, params.id, body),
  }),
  route({
    method: 'post',
    path: '/tutor/sessions/:id/end',
    summary: 'End a session and read its summary',
    params: IdParams,
    reply: SessionSummary,
    handler: ({ caller, params }, services) => endSession(services, caller, params.id),
  }),
  route({
    method: 'post',
    path: '/tutor/sessions/:id/reports',
    summary: "Report one of the tutor's replies to the operator",
    params: IdParams,
    body: ReplyReport,
    async handler({ caller, params, body }, services) {
      const { session } = await ownedSession(services.db, caller, params.id);
      await reportReply(services, session.id, body);
    },
  }),
];
