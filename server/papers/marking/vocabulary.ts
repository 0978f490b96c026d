import { englishWords, sensesOf } from '@/content/english/lexicon';
import { unknownWords } from '@/content/english/levels';
import type { Word } from '@/shared/english';

/** "（一）个；高兴的" gives 个 and 高兴. */
const meaningsIn = (chinese: string) =>
  chinese
    .replace(/[（(][^）)]*[）)]|\s/g, '')
    .split(/[；;，,、]/)
    .map((meaning) => meaning.replace(/(?<=.)的$/, ''));

const wordsByMeaning = new Map<string, Word[]>();
for (const word of englishWords) {
  for (const meaning of meaningsIn(word.meaning))
    wordsByMeaning.set(meaning, [...(wordsByMeaning.get(meaning) ?? []), word]);
}

export const isChinese = (text: string) => /^[\p{sc=Han};,、 ]+$/u.test(text);

/** The listed words that a Chinese or an English cue stands for. */
export const wordsFor = (cue: string): Word[] =>
  isChinese(cue) ? meaningsIn(cue).flatMap((meaning) => wordsByMeaning.get(meaning) ?? []) : sensesOf(cue);

/** What a cue is in the other language. */
export const translationsOf = (cue: string) => [
  ...new Set(wordsFor(cue).flatMap((word) => (isChinese(cue) ? word.text : meaningsIn(word.meaning)))),
];

/** Whether the text has only these words, in any of their forms. */
export const isFormOf = (text: string, words: string[]) =>
  unknownWords(text, new Set(words.join(' ').toLowerCase().split(' '))).length === 0;

/** The word that a question asks about: all that it says, or what it has in brackets or quotes. `text` has "_" for a blank. */
export function cueIn(text: string): string {
  const [, hinted, quoted] = /_ ?\((\p{sc=Han}+)\)|"(.+)"(?:的(?:意思|英[文语]|中文|汉语)|用英语)/u.exec(text) ?? [];
  return hinted ?? quoted ?? text.replace(/^[_ ]+|[_ :().]+$/g, '');
}
