import { scenarios } from '@/content/dialogue';
import { unitMaterial } from '@/content/english';
import type { Learner } from '@/server/children/queries';
import { readHome } from '@/server/courses/home';
import type { Store } from '@/server/services';
import { latestDialogues } from '@/server/tutor/queries';
import type { ScenarioCard } from '@/shared/contracts/dialogue';
import { isCurrent } from './state';

/** The scenarios of the child's grade, with that of the unit they are on first. */
export async function scenarioCards(store: Store, child: Learner): Promise<ScenarioCard[]> {
  const { grade, language } = child;
  const [{ english }, played] = await Promise.all([readHome(store, child), latestDialogues(store.db, child.id)]);
  const currentId = english.next && unitMaterial(english.next.lesson.id)?.scenarioId;

  function lastPlayOf(id: string): ScenarioCard['lastPlay'] {
    const { state, endedAt } = played.find(({ scenario }) => scenario === id) ?? {};
    return isCurrent(state)
      ? { turns: state.turns, goalsReached: state.reached.length, isOver: endedAt !== null }
      : null;
  }

  return scenarios
    .filter(({ id, grades: [lowest, highest] }) => id === currentId || (grade >= lowest && grade <= highest))
    .sort((a, b) => Number(b.id === currentId) - Number(a.id === currentId) || b.grades[0] - a.grades[0])
    .map(({ id, title, mission, picture }) => ({
      id,
      picture,
      title: title[language],
      mission: mission[language],
      isCurrent: id === currentId,
      lastPlay: lastPlayOf(id),
    }));
}
