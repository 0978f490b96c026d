import { z } from 'zod';
import { route } from '@/server/http/route';

const SentMessage = z.object({ to: z.string(), text: z.string() });
export type SentMessage = z.infer<typeof SentMessage>;

export type Deliver = (message: SentMessage) => void;

export const codeIn = ({ text }: SentMessage) => /\d{4,}/.exec(text)?.[0];

export const outboxRoute = (outbox: SentMessage[]) =>
  route({
    method: 'get',
    path: '/dev/outbox',
    summary: 'List the mail and SMS that the stand-ins took, newest last',
    access: 'public',
    reply: z.array(SentMessage),
    handler: () => outbox,
  });
