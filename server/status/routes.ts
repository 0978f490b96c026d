import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { route } from '@/server/http/route';
import { About } from '@/shared/contracts/family';
import { providerNames } from './providers';

export const statusRoutes = [
  route({
    method: 'get',
    path: '/health',
    summary: 'Answer 200 when the database does',
    access: 'public',
    reply: z.object({ ok: z.boolean() }),
    async handler(_call, { db }) {
      await db.execute(sql`select 1`);
      return { ok: true };
    },
  }),
  route({
    method: 'get',
    path: '/about',
    summary: 'Name the model, its providers and the operator',
    access: 'public',
    reply: About,
    handler(_call, { settings }) {
      const providers = providerNames(settings);
      return {
        model: settings.MODEL_NAME,
        modelProvider: providers.model,
        speechProvider: providers.speech,
        filingNumber: settings.MODEL_FILING_NUMBER ?? null,
        contact: settings.OPERATOR_CONTACT ?? null,
      };
    },
  }),
];
