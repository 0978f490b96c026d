import type { Word } from '@/shared/english';
import { fieldsOf } from './markup';
import { WORD_TABLES } from './words';

const SENSES_WITH_OWN_SOUND = ['read#past', 'close#near'];

function readWord(line: string): Word {
  const [key, meaning, picture = null] = fieldsOf(line);
  if (!key || !meaning) throw new Error(`Expected "word | meaning": ${line}`);
  const [text = key, sense] = key.split('#');
  return { key, text, meaning, picture, heard: SENSES_WITH_OWN_SOUND.includes(key) ? `${text} (${sense})` : text };
}

export const englishWords: Word[] = WORD_TABLES.flatMap((table) => table.trim().split('\n')).map(readWord);

const wordsByKey = new Map(englishWords.map((word) => [word.key, word]));

const sensesByText = new Map<string, Word[]>();
for (const word of englishWords) sensesByText.set(word.text.toLowerCase(), [...sensesOf(word.text), word]);

/** Every sense that any book teaches for this spelling, in any letter case. */
export function sensesOf(text: string): Word[] {
  return sensesByText.get(text.toLowerCase()) ?? [];
}

export const wordByKey = (key: string) => wordsByKey.get(key);

/** Reads a unit's list of keys, such as "red; orange#colour". */
export const wordsListed = (list: string): Word[] =>
  list.split(';').map((key) => {
    const word = wordByKey(key.trim());
    if (!word) throw new Error(`"${key.trim()}" is not in the word tables`);
    return word;
  });
