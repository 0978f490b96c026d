import { diffChars } from 'diff/lib/diff/character.js';
import { plainText } from '@/shared/plain-text';

interface SpellingMark {
  letter: string;
  /** A missing letter is shown as a gap, so that it is not given away. */
  mark: 'right' | 'wrong' | 'missing';
}

/** Punctuation is never marked. */
const lettersOf = (text: string) =>
  plainText(text)
    .replace(/[.,!?。]/g, '')
    .trim();

/** Each letter that the child wrote, with a gap wherever letters are left out. */
export function spellingMarks(given: string, expected: string): SpellingMark[] {
  const changes = diffChars(lettersOf(given), lettersOf(expected), { ignoreCase: true });
  return changes.flatMap(({ value, added, removed }, index): SpellingMark[] => {
    if (!added) return [...value].map((letter) => ({ letter, mark: removed ? 'wrong' : 'right' }));
    const before = changes[index - 1];
    const replaced = before?.removed ? before.value.length : 0;
    return [...value.slice(replaced)].map(() => ({ letter: '_', mark: 'missing' }));
  });
}
