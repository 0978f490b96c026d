import { randomUUID } from 'node:crypto';
import type { Finding, Sitting } from '@/server/evidence/queries';
import { say } from '@/shared/language';
import type { TestServer } from './server';

export const newSitting = (server: TestServer, childId: string, details?: Partial<Sitting>): Sitting => ({
  childId,
  subject: 'maths',
  source: 'paper',
  sourceId: randomUUID(),
  at: server.clock.now(),
  ...details,
});

export const findingsOn = (knowledgePointId: string, counts: Partial<Record<Finding['outcome'], number>>): Finding[] =>
  (['alone', 'helped', 'missed'] as const).flatMap((outcome) =>
    Array.from({ length: counts[outcome] ?? 0 }, () => ({
      knowledgePointId,
      outcome,
      problemId: randomUUID(),
      question: say('24×3=', '24×3='),
    })),
  );
