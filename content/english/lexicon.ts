import { fieldsOf } from './markup';
import { WORD_TABLES } from './words';

export interface Word {
  /** The text, followed by its sense where it has several: "orange#colour". */
  key: string;
  text: string;
  meaning: string;
  /** A name for `pictureSvg`. Only concrete words have one. */
  picture: string | null;
}

function readWord(line: string): Word {
  const [key, meaning, picture = null] = fieldsOf(line);
  if (!key || !meaning) throw new Error(`Expected "word | meaning": ${line}`);
  return { key, text: key.replace(/#.*/, ''), meaning, picture };
}

export const englishWords: Word[] = WORD_TABLES.flatMap((table) => table.trim().split('\n')).map(readWord);

const wordsByKey = new Map(englishWords.map((word) => [word.key, word]));

const sensesByText = new Map<string, Word[]>();
for (const word of englishWords) sensesByText.set(word.text.toLowerCase(), [...sensesOf(word.text), word]);

/** Every sense that any book teaches for this spelling, in any letter case. */
export function sensesOf(text: string): Word[] {
  return sensesByText.get(text.toLowerCase()) ?? [];
}

/** Reads a unit's list of keys, such as "red; orange#colour". */
export const wordsListed = (list: string): Word[] =>
  list.split(';').map((key) => {
    const word = wordsByKey.get(key.trim());
    if (!word) throw new Error(`"${key.trim()}" is not in the word tables`);
    return word;
  });
