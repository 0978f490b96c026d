import type { EnglishUnit, SectionProgress } from '@/shared/contracts/english';
import { stepsOf, UNIT_SECTIONS, type UnitSection } from '@/shared/english';

type Progress = EnglishUnit['progress'];

const UNSTARTED: SectionProgress = { round: 0, outcomes: {} };

/** In each section the later round wins. Within one round, steps add up and `first` has the say on each. */
export function combinedProgress(first: Progress, second: Progress): Progress {
  const combined: Progress = {};
  for (const section of UNIT_SECTIONS) {
    const both = [second[section] ?? UNSTARTED, first[section] ?? UNSTARTED];
    const round = Math.max(...both.map((progress) => progress.round));
    const outcomes = both.flatMap((progress) => (progress.round === round ? Object.entries(progress.outcomes) : []));
    combined[section] = { round, outcomes: Object.fromEntries(outcomes) };
  }
  return combined;
}

export function placeIn({ material, progress }: EnglishUnit, section: UnitSection) {
  const { round, outcomes } = progress[section] ?? UNSTARTED;
  const steps = stepsOf(material, section, round);
  const waiting = steps.filter(({ id }) => !outcomes[id]);
  const unaided = steps.filter(({ id }) => outcomes[id] === 'alone').length;
  return { section, round, waiting, unaided, done: steps.length - waiting.length, total: steps.length };
}

export type Place = ReturnType<typeof placeIn>;

/** A finished section opens on its next round. */
export function openingPlace(unit: EnglishUnit, section: UnitSection): Place {
  const place = placeIn(unit, section);
  const afresh = { [section]: { round: place.round + 1, outcomes: {} } };
  return place.waiting.length > 0 ? place : placeIn({ ...unit, progress: afresh }, section);
}
