import { z } from 'zod';
import { tendDemoFamily } from '@/dev/demo/family';
import { route } from '@/server/http/route';
import { LANGUAGES } from '@/shared/language';

export const demoRoute = route({
  method: 'post',
  path: '/test/demo-family',
  summary: "Give a test's childless account the demo family",
  body: z.object({ language: z.enum(LANGUAGES) }),
  handler: ({ caller, body }, services) => tendDemoFamily(services, caller.account, body),
});
