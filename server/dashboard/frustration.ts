import type { MessageRow } from '@/drizzle/schema/tutor';
import { MINUTE } from '@/server/time';
import { readMood } from '@/server/tutor/mood/read-mood';
import type { HardMoment } from '@/shared/contracts/dashboard';

/** A child who says nothing for this long after a nudge has left the table. */
const TIME_AWAY = 5 * MINUTE;

interface Bout extends Pick<HardMoment, 'cause'> {
  /** The turn that shows it best. */
  turn: MessageRow;
}

function causeOf(turn: MessageRow, later: MessageRow[]): Bout['cause'] | null {
  if (turn.moodSignal !== 'frustrated') return null;
  if (turn.action !== 'idle')
    return turn.verdict === 'wrong' && readMood(turn.text) !== 'frustrated' ? 'misses' : 'words';
  const next = later.find(({ action }) => action !== 'idle');
  const hasStayed = next && next.createdAt.getTime() - turn.createdAt.getTime() < TIME_AWAY;
  return hasStayed && next.action !== 'stillThinking' ? 'silence' : null;
}

/** Keeps the latest of the bouts that would read the same on the dashboard. */
export function dropRepeatedBouts(bouts: Bout[]): Bout[] {
  const getLabel = ({ cause, turn }: Bout) => (cause === 'words' ? turn.text : cause);
  return bouts.filter((bout) => bout === bouts.findLast((other) => getLabel(other) === getLabel(bout)));
}

/** Signals with no right answer between them are one bout, which the child's own words tell best. */
export function boutsIn(turns: MessageRow[]): Bout[] {
  const bouts: Bout[] = [];
  let open: Bout | undefined;
  for (const [index, turn] of turns.entries()) {
    const cause = causeOf(turn, turns.slice(index + 1));
    if (cause && !open) bouts.push((open = { turn, cause }));
    if (!open) continue;
    if (cause === 'words' && open.cause !== 'words') Object.assign(open, { turn, cause });
    if (turn.verdict === 'right') open = undefined;
  }
  return bouts;
}
