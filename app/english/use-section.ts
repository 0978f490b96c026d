import { useState } from 'react';
import { useChild } from '@/hooks/use-child';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { speaker } from '@/lib/audio/speaker';
import { sendSteps, stepFinished } from '@/lib/store/unit-steps';
import { openingPlace, type Place } from '@/lib/unit-progress';
import type { EnglishUnit } from '@/shared/contracts/english';
import type { UnitSection } from '@/shared/english';
import type { Outcome } from '@/shared/enums';

/** Enough cards come between for a missed one to be recalled, and not just echoed. */
const CARDS_BETWEEN = 3;

/** Takes the child through the steps that a section has left. */
export function useSection(unit: EnglishUnit, section: UnitSection) {
  const dispatch = useAppDispatch();
  const accountId = useAppSelector((state) => state.session.accountId);
  const childId = useChild().id;
  // The saved copy may be behind the server, so the place follows the unit until the child has begun.
  const [begun, setBegun] = useState<Place>();
  const place = begun ?? openingPlace(unit, section);
  const { round, total } = place;
  const [step, ...later] = place.waiting;
  const setQueue = (waiting: Place['waiting']) => setBegun({ ...place, waiting });
  const [putBack, setPutBack] = useState<string[]>([]);
  const stepId = step?.id ?? '';

  return {
    section,
    step,
    /** Changes with every showing, even of the same card twice running. */
    showing: `${stepId} ${putBack.length}`,
    position: total - later.length,
    total,
    isFirstSight: round === 0 && !putBack.includes(stepId),
    isBackAgain: putBack.includes(stepId),
    save(outcome: Outcome, tries: string[] = []) {
      setBegun(place);
      const report = { section, round, stepId, tries };
      dispatch(stepFinished({ accountId, unit: { childId, unitId: unit.id }, report, outcome }));
      void dispatch(sendSteps());
    },
    goOn() {
      speaker.stop();
      setQueue(later);
    },
    comeBackLater() {
      if (step) setQueue([...later.slice(0, CARDS_BETWEEN), step, ...later.slice(CARDS_BETWEEN)]);
      setPutBack([...putBack, stepId]);
    },
  };
}

export type SectionRun = ReturnType<typeof useSection>;
