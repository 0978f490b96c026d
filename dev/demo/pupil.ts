import type { Learner } from '@/server/children/queries';
import type { Services } from '@/server/services';
import { SECOND, shifted } from '@/server/time';

/** A child with a clock of their own. The tutor uses her authored wording, so the past costs no model calls. */
export function demoPupil(real: Services, child: Learner, signal?: AbortSignal) {
  let now = child.createdAt;
  const services: Services = {
    ...real,
    clock: { now: () => now },
    model: { ...real.model, ask: async () => ({ kind: 'unusable' }) },
    rateLimits: { ...real.rateLimits, spend: async () => undefined },
  };
  return {
    child,
    services,
    /** The points that they keep slipping on, until they have practised them. */
    stuckOn: new Set<string>(),
    sitDownAt: (time: Date) => void (now = time),
    think(seconds: number) {
      signal?.throwIfAborted();
      now = shifted(now, seconds * SECOND);
    },
  };
}

export type DemoPupil = ReturnType<typeof demoPupil>;

export type Activity = (pupil: DemoPupil) => Promise<unknown>;
