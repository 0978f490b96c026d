import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';
import { clipName, pictureSvg } from '@/content/english';
import { ownedChild } from '@/server/children/queries';
import { openLesson } from '@/server/courses/lessons';
import { found } from '@/server/http/api-error';
import { fileRoute, route } from '@/server/http/route';
import { labelled } from '@/server/speech/clips';
import { EnglishUnit, SectionProgress, StepReport, UnitParams } from '@/shared/contracts/english';
import { LIMITS } from '@/shared/limits';
import { recordStep } from './steps';
import { readUnit, requireMaterial } from './unit';

const FOR_A_MONTH = 'public, max-age=2592000';

export const englishRoutes = [
  route({
    method: 'get',
    path: '/children/:id/units/:unitId',
    summary: "Read an English unit's material and the child's place in each section",
    params: UnitParams,
    reply: EnglishUnit,
    handler: async ({ caller, params }, services) =>
      readUnit(services, await ownedChild(services.db, caller, params.id), params.unitId),
  }),
  route({
    method: 'post',
    path: '/children/:id/units/:unitId/opening',
    summary: 'Open an English unit, which puts its lesson in progress',
    params: UnitParams,
    async handler({ caller, params }, services) {
      const child = await ownedChild(services.db, caller, params.id);
      await openLesson(services, child, requireMaterial(params.unitId).lessonId);
    },
  }),
  route({
    method: 'post',
    path: '/children/:id/units/:unitId/steps',
    summary: 'Mark and save a card, exercise or line that the child has finished',
    params: UnitParams,
    body: StepReport,
    reply: SectionProgress,
    handler: async ({ caller, params, body }, services) =>
      recordStep(services, await ownedChild(services.db, caller, params.id), params.unitId, body),
  }),
  fileRoute({
    method: 'get',
    path: '/pictures/:name',
    summary: "Read an English word's picture",
    access: 'public',
    params: z.object({ name: z.string().max(64) }),
    handler: async ({ params }) => ({
      bytes: Buffer.from(found(await pictureSvg(params.name), 'picture')),
      contentType: 'image/svg+xml',
      cacheControl: FOR_A_MONTH,
    }),
  }),
  fileRoute({
    method: 'get',
    path: '/speech/audio',
    summary: 'Play the clip of an English word, listening item or speaking line',
    access: 'public',
    query: z.object({ text: z.string().max(LIMITS.messageLength) }),
    async handler({ query }, { clipFolder }) {
      const name = clipName(query.text);
      const audio = await readFile(path.join(clipFolder, name)).catch(() => undefined);
      return { bytes: labelled(found(audio, 'clip'), name), contentType: 'audio/mpeg', cacheControl: FOR_A_MONTH };
    },
  }),
];
