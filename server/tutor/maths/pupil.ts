import { randomInt } from 'node:crypto';
import { findCourse } from '@/content/catalogue';
import type { Learner } from '@/server/children/queries';
import { lessonsOf } from '@/server/courses/course-state';
import { seenProblemIds } from '@/server/evidence/queries';
import { standingsOf } from '@/server/evidence/standings';
import type { Store } from '@/server/services';
import { MAX_SEED } from '@/shared/random';
import type { Pupil } from './rules/start';
import type { Target } from './rules/state';

/** They are stored with the session, and the latest are the ones that a child would recognise. */
const PROBLEMS_TO_AVOID = 30;

const pointIdsOf = (targets: Target[]) => targets.map(({ knowledgePointId }) => knowledgePointId);

export const standingsOn = async ({ db }: Store, childId: string, targets: Target[]) =>
  Object.fromEntries(await standingsOf(db, childId, pointIdsOf(targets)));

export async function knownOf(store: Store, { id, grade, language }: Learner, targets: Target[]): Promise<Pupil> {
  const [standings, seen] = await Promise.all([
    standingsOn(store, id, targets),
    seenProblemIds(store.db, id, pointIdsOf(targets)),
  ]);
  const metBefore = seen.slice(0, PROBLEMS_TO_AVOID);
  return { grade, language, standings, metBefore, seed: randomInt(MAX_SEED), at: store.clock.now().getTime() };
}

/** Keeps a point to the cases that the child's own book teaches, when it teaches the point. */
export function withinBook({ mathsEditionId }: Learner, target: Target): Target {
  const book = findCourse(mathsEditionId);
  const taught = (book ? lessonsOf(book) : []).flatMap(({ focuses }) => focuses[target.knowledgePointId] ?? []);
  return { ...target, focuses: [...new Set(taught)] };
}
