import { englishUnits } from '@/content/english/catalogue';
import { unknownWords, wordsKnownIn } from '@/content/english/levels';
import { wordsIn } from '@/content/english/markup';

/** No role play can do without these, though the books bring them later. */
const ROLE_PLAY_WORDS = ['ask', 'oh', 'yuan'];

const knownByGrade = new Map<number, Set<string>>();

function wordsKnownBy(grade: number): Set<string> {
  const lastUnits = englishUnits.filter(
    (unit, index) => unit.book && unit.grade <= grade && englishUnits[index + 1]?.courseId !== unit.courseId,
  );
  return new Set([...ROLE_PLAY_WORDS, ...lastUnits.flatMap((unit) => [...wordsKnownIn(unit)])]);
}

/** The words of a text that no book has taught by the end of a grade, and that are not in `seen` either. */
export function wordsAbove(grade: number, text: string, seen = ''): string[] {
  const known = knownByGrade.get(grade) ?? wordsKnownBy(grade);
  knownByGrade.set(grade, known);
  return unknownWords(unknownWords(text, known).join(' '), new Set(wordsIn(seen.toLowerCase())));
}
