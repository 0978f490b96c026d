import { findScenario } from '@/content/dialogue';
import { found } from '@/server/http/api-error';
import { advance } from '@/server/tutor/dialogue/advance';
import { listen } from '@/server/tutor/dialogue/listen';
import { startDialogue } from '@/server/tutor/dialogue/state';

export const modelAnswers = (id: string) => found(findScenario(id), 'scenario').beats.map(({ answer }) => answer.en);

/** A scenario after these turns, on the rules alone. */
export function played(id: string, ...turns: string[]) {
  const opening = startDialogue(found(findScenario(id), 'scenario'), 1);
  const state = turns.reduce((now, text) => advance(now, listen(now, text)), opening);
  return { state, ...found(state.lines.at(-1), 'line') };
}
