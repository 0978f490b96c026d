import type { Heard } from '@/server/adapters/transcriber';
import type { WordMark } from '@/shared/contracts/speech';
import { englishWords } from '@/shared/marking';
import { sum } from '@/shared/numbers';
import { loadLikeness, type Likeness } from './sounds';

interface ReadingScore {
  score: number;
  words: WordMark[];
}

/** Below this, what was heard is another word altogether. */
const NEAR = 0.5;
/** The share of the score that follows the transcriber's confidence. */
const CONFIDENCE_SHARE = 0.2;
/** A transcriber that is stuck in a loop can repeat itself hundreds of times. */
const MOST_WORDS_HEARD = 60;
/** How many wanted and heard words may pair up: "schoolbag" can be written "school bag". */
const PAIRINGS = [
  [1, 1],
  [1, 2],
  [2, 1],
] as const;

/** How like each wanted word its partner is, in the best pairing that keeps both in order. */
function align(wanted: string[], heard: string[], likeness: Likeness): number[] {
  const known = new Map<string, number[]>();
  function bestFrom(at: number, heardAt: number): number[] {
    if (at >= wanted.length || heardAt >= heard.length) return wanted.slice(at).map(() => 0);
    const key = `${at} ${heardAt}`;
    const earlier = known.get(key);
    if (earlier) return earlier;
    const paired = PAIRINGS.map(([count, heardCount]) => {
      const words = wanted.slice(at, at + count);
      const credit = likeness(words, heard.slice(heardAt, heardAt + heardCount));
      // Words run together count only when they sound the same, or one would earn credit for two.
      const counts = count === heardCount || credit === 1;
      return [...words.map(() => (counts ? credit : 0)), ...bestFrom(at + count, heardAt + heardCount)];
    });
    const best = [...paired, [0, ...bestFrom(at + 1, heardAt)], bestFrom(at, heardAt + 1)].reduce((a, b) =>
      sum(b) > sum(a) ? b : a,
    );
    known.set(key, best);
    return best;
  }
  return bestFrom(0, 0);
}

const markFor = (credit: number) => (credit === 1 ? 'right' : credit >= NEAR ? 'near' : 'missed');

/** Null for silence. Words beyond the line cost nothing, since children repeat and correct themselves. */
export async function scoreReading(line: string, { transcript, confidence }: Heard): Promise<ReadingScore | null> {
  if (!transcript) return null;
  const shown = line
    .split(' ')
    .map((text) => ({ text, parts: englishWords(text) }))
    .filter(({ parts }) => parts.length > 0);
  const heard = englishWords(transcript).slice(0, MOST_WORDS_HEARD);
  const credits = align(
    shown.flatMap(({ parts }) => parts),
    heard,
    await loadLikeness(),
  );
  const words = shown.map(({ text, parts }) => ({ text, credit: sum(credits.splice(0, parts.length)) / parts.length }));
  const match = sum(words.map(({ credit }) => credit)) / Math.max(words.length, 1);
  return {
    score: Math.round(100 * match * (1 - CONFIDENCE_SHARE * (1 - (confidence ?? 1)))),
    words: words.map(({ text, credit }) => ({ text, mark: markFor(credit) })),
  };
}
