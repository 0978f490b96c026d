import { FAINTEST_CHANCE, type Frame } from '@/server/adapters/page-reader';
import { highest } from '@/shared/lists';
import { sum } from '@/shared/numbers';

/** Which character each of the recogniser's characters counts as. All others are ruled out. */
export type Alphabet = ReadonlyMap<string, string>;

interface Decoded {
  character: string;
  confidence: number;
  /** The frame in which it is clearest. */
  at: number;
}

/** Each group is a character followed by those that the recogniser gives for it in handwriting. */
export const alphabetOf = (...groups: string[]): Alphabet =>
  new Map([
    ['', ''],
    [' ', ''],
    ...groups.flatMap((group) => [...group].map((each) => [each, group.charAt(0)] as const)),
  ]);

/** The likeliest character of each frame, with repeats and gaps taken out. */
export function decode(frames: Frame[]): Decoded[] {
  const runs: Decoded[] = [];
  frames.forEach((frame, at) => {
    const [character, confidence] = highest(frame, ([, chance]) => chance) ?? ['', 0];
    const last = runs.at(-1);
    if (last?.character !== character) runs.push({ character, confidence, at });
    else if (confidence > last.confidence) Object.assign(last, { confidence, at });
  });
  return runs.filter(({ character }) => character !== '');
}

export const spell = (characters: readonly { character: string }[]) =>
  characters.map(({ character }) => character).join('');

export function restrict(frames: Frame[], alphabet: Alphabet): Frame[] {
  return frames.map((frame) => {
    const pooled: Frame = new Map();
    for (const [seen, meant] of alphabet) pooled.set(meant, (pooled.get(meant) ?? 0) + (frame.get(seen) ?? 0));
    return pooled;
  });
}

/** The log of the chance that the frames spell `text`, summed over every alignment (the CTC forward algorithm). */
export function logChance(frames: Frame[], text: string): number {
  const states = ['', ...[...text].flatMap((character) => [character, ''])];
  const paths = new Float64Array(states.length).fill(1, 0, 1);
  let logScale = 0;
  for (const frame of frames) {
    let total = 0;
    // From the last state back, so that each still finds the paths of the frame before.
    for (let state = states.length - 1; state >= 0; state--) {
      const skipping = state < 2 || states[state] === states[state - 2] ? 0 : (paths[state - 2] ?? 0);
      const arriving = (paths[state] ?? 0) + (state > 0 ? (paths[state - 1] ?? 0) : 0) + skipping;
      total += paths[state] = arriving * Math.max(frame.get(states[state] ?? '') ?? 0, FAINTEST_CHANCE);
    }
    for (let state = 0; state < states.length; state++) paths[state] = (paths[state] ?? 0) / total;
    logScale += Math.log(total);
  }
  return logScale + Math.log(sum([...paths.slice(-2)]));
}
