import { useChild } from '@/hooks/use-child';
import { useAppSelector } from '@/hooks/use-store';
import { useUnitQuery } from '@/lib/api/english';
import { errorCode } from '@/lib/api/errors';
import { combinedProgress } from '@/lib/unit-progress';

/** The unit as the server last gave it, with the steps that are still on their way there. */
export function useUnit(unitId: string) {
  const childId = useChild().id;
  const query = useUnitQuery({ childId, unitId });
  const unsent = useAppSelector((state) => state.unitSteps.unsent);
  // The saved copy of a premium unit locks with the course.
  const saved = errorCode(query.error) === 'subscriptionNeeded' ? undefined : query.currentData;
  const progress = unsent
    .filter(({ unit }) => unit.childId === childId && unit.unitId === unitId)
    .map(({ report: { section, round, stepId }, outcome }) => ({
      [section]: { round, outcomes: { [stepId]: outcome } },
    }))
    .reduce(combinedProgress, saved?.progress ?? {});
  return { ...query, currentData: saved && { ...saved, progress } };
}
