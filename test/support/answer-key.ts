import { z } from 'zod';
import { rightReply, storedState, wrongReply } from '@/dev/answer-key';
import { IdParams, route } from '@/server/http/route';

export const answerKeyRoutes = [
  route({
    method: 'get',
    path: '/test/sessions/:id/key',
    summary: 'Tell a test in another process how to answer the tutor',
    params: IdParams,
    reply: z.object({ right: z.string(), wrong: z.string() }),
    async handler({ params }, { db }) {
      const state = await storedState(db, params.id);
      return {
        right: rightReply(state),
        wrong: ['answer', 'reason'].includes(state.waitingFor) ? wrongReply(state) : '',
      };
    },
  }),
];
