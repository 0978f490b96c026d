import { findMathsPoint } from '@/content/maths/points';
import { requireDayOpen } from '@/server/activity/day';
import type { Learner } from '@/server/children/queries';
import { plainHash } from '@/server/hashing';
import { found } from '@/server/http/api-error';
import type { Services } from '@/server/services';
import type { PracticeRequest, TutorSession } from '@/shared/contracts/tutor';
import type { Problem } from '@/shared/item';
import { say, type Bilingual } from '@/shared/language';
import { opening } from './maths/conversation';
import { knownOf, withinBook } from './maths/pupil';
import type { Transition } from './maths/rules/move';
import { startPractice, startTeaching, type Pupil } from './maths/rules/start';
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

/** Five to eight fresh problems on the points, which come weakest first. */
export function openPractice(
  services: Services,
  child: Learner,
  points: PracticeRequest['points'],
): Promise<TutorSession> {
  const [first, ...rest] = points.map(({ knowledgePointId, misconceptionId }) => {
    const { id } = found(findMathsPoint(knowledgePointId), 'knowledge point');
    return withinBook(child, { knowledgePointId: id, misconceptionId });
  });
  const targets: [Target, ...Target[]] = [found(first, 'knowledge point'), ...rest];
  const title = say('针对练习', 'Targeted practice');
  return open(services, child, {
    title,
    targets,
    key: JSON.stringify(targets),
    start: (pupil) => startPractice(pupil, targets),
  });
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
