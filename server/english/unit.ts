import { unitMaterial } from '@/content/english';
import type { Learner } from '@/server/children/queries';
import { requireUnlocked } from '@/server/courses/lessons';
import { progressIn } from '@/server/courses/queries';
import { found } from '@/server/http/api-error';
import type { Store } from '@/server/services';
import type { EnglishUnit } from '@/shared/contracts/english';
import { latestRounds } from './queries';

export const requireMaterial = (unitId: string) => found(unitMaterial(unitId), 'English unit');

export async function readUnit(store: Store, child: Learner, unitId: string): Promise<EnglishUnit> {
  const { grade, words, spelling, patterns, listening, speaking, scenarioId } = requireMaterial(unitId);
  const { lesson, unit, course } = await requireUnlocked(store, child, unitId);
  const [rounds, lessons] = await Promise.all([
    latestRounds(store.db, child.id, unitId),
    progressIn(store.db, child.id, [course.id]),
  ]);
  return {
    ...lesson,
    title: lesson.title[child.language],
    number: unit.number,
    courseTitle: course.title[child.language],
    stars: lessons.find(({ lessonId }) => lessonId === unitId)?.stars ?? 0,
    scenarioId,
    material: { grade, words, spelling, patterns, listening, speaking },
    progress: Object.fromEntries(rounds.map((round) => [round.section, round])),
  };
}
