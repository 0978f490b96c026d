import { SCENARIO_CARDS, type ScenarioId } from '@/content/english/scenario-ids';
import type { GradeBand } from '@/content/english/source';
import type { Bilingual } from '@/shared/language';
import { plainText } from '@/shared/plain-text';
import { readScript, type Script } from './script';
import { EVERY_DAY } from './scenes/every-day';
import { FIRST_FRIENDS } from './scenes/first-friends';
import { FIRST_OUTINGS } from './scenes/first-outings';
import { WIDER_WORLD } from './scenes/wider-world';

export interface Scenario extends Script {
  id: string;
  title: Bilingual;
  grades: GradeBand;
}

const SOURCES: Record<string, string> = {
  ...FIRST_FRIENDS,
  ...FIRST_OUTINGS,
  ...EVERY_DAY,
  ...WIDER_WORLD,
} satisfies Record<ScenarioId, string>;

export const scenarios: Scenario[] = Object.entries(SCENARIO_CARDS).map(([id, card]) => ({
  id,
  ...card,
  ...readScript(SOURCES[id] ?? ''),
}));

const folded = (name: string) => plainText(name).trim().toLowerCase();

/** By its id, or by its title in either language. */
export const findScenario = (name: string) =>
  scenarios.find(({ id }) => id === name) ??
  scenarios.find(({ title }) => Object.values(title).map(folded).includes(folded(name)));
