import { findMathsPoint } from '@/content/maths/points';
import { requireDayOpen } from '@/server/activity/day';
import type { Learner } from '@/server/children/queries';
import { plainHash } from '@/server/hashing';
import { found } from '@/server/http/api-error';
import type { Services } from '@/server/services';
import type { TutorSession } from '@/shared/contracts/tutor';
import type { Problem } from '@/shared/item';
import { say, type Bilingual } from '@/shared/language';
import { opening } from './maths/conversation';
import { knownOf, withinBook } from './maths/pupil';
import type { Transition } from './maths/rules/move';
import { practiceSet, startPractice, startTeaching, type Pupil } from './maths/rules/start';
import type { Target } from './maths/rules/state';
import { openSession } from './sessions';

interface Practice {
  title: Bilingual;
  /** An unfinished practice with the same key is resumed. */
  key: string;
  targets: Target[];
  start(pupil: Pupil): Transition;
}

/** A practice belongs to no lesson, so it neither waits on the map's locks nor changes them. */
async function open(services: Services, child: Learner, { title, key, targets, start }: Practice) {
  await requireDayOpen(services, child);
  return openSession(services, child, {
    mode: 'mathsLesson',
    lessonId: null,
    scenario: null,
    title,
    resumeKey: `practice:${plainHash(key)}`,
    resumesAtEnd: false,
    begin: async () => opening(start(await knownOf(services, child, targets)), child),
  });
}

function practiceTargets(child: Learner, points: Target[]): [Target, ...Target[]] {
  const [first, ...rest] = points.map((target) => {
    found(findMathsPoint(target.knowledgePointId), 'knowledge point');
    return target.focuses ? target : withinBook(child, target);
  });
  return [found(first, 'knowledge point'), ...rest];
}

/** Five to eight fresh problems on the points, which come weakest first. */
export function openPractice(
  services: Services,
  child: Learner,
  points: Target[],
  seed?: number,
): Promise<TutorSession> {
  const targets = practiceTargets(child, points);
  return open(services, child, {
    title: say('针对练习', 'Targeted practice'),
    targets,
    key: JSON.stringify(targets),
    start: (pupil) => startPractice({ ...pupil, seed: seed ?? pupil.seed }, targets),
  });
}

/** The problems that a practice with this seed would hold if it were opened now. */
export async function problemsToPractise(services: Services, child: Learner, points: Target[], seed: number) {
  const targets = practiceTargets(child, points);
  return practiceSet({ ...(await knownOf(services, child, targets)), seed }, targets);
}

/** "Teach me this one": that very problem in steps, then another like it. */
export function openTeaching(
  services: Services,
  child: Learner,
  problem: Problem,
  misconceptionId?: string,
): Promise<TutorSession> {
  return open(services, child, {
    title: say('教我这道题', 'Teach me this one'),
    key: problem.id,
    targets: [problem],
    start: (pupil) => startTeaching(pupil, problem, misconceptionId),
  });
}
