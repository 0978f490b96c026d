import { crc32 } from 'node:zlib';
import { type Bilingual, inLanguage, type Language, type Wording } from '@/shared/language';
import { seededRandom } from '@/shared/random';

/** Ways of saying one thing. */
export type Bank = Bilingual[];

export type Phrase = Bank | Wording;

interface Speaker {
  language: Language;
  seed: number;
  /** Checksums of the sentences spoken so far, oldest first. */
  said: number[];
}

/** A Chinese lead-in that ends with a colon counts as a sentence, as its English twin does. */
export const sentencesOf = (text: string) => text.split(/(?<=[。！？：])|(?<=[.!?:])\s+/).filter((part) => part.trim());

export const isQuestion = (text: string) => /[?？]$/.test(text);

export const joined = (language: Language, parts: (string | undefined)[]) =>
  parts.filter(Boolean).join(language === 'zh' ? '' : ' ');

/** How recently all of the text had been said, or -1 if some of it is new. */
const lastUse = ({ said }: Speaker, text: string) =>
  Math.min(...sentencesOf(text).map((sentence) => said.indexOf(crc32(sentence))));

export const wasSaid = (speaker: Speaker, text: string) => lastUse(speaker, text) >= 0;

export function remember({ said }: Speaker, lines: (string | undefined)[]): number[] {
  const latest = new Set(lines.flatMap((text = '') => sentencesOf(text)).map((sentence) => crc32(sentence)));
  return [...said.filter((checksum) => !latest.has(checksum)), ...latest];
}

/** An unused wording, in an order that differs from lesson to lesson, or else the one unused for longest. */
function freshest(speaker: Speaker, phrase: Phrase): string | undefined {
  if (!Array.isArray(phrase)) return inLanguage(phrase, speaker.language);
  return seededRandom(speaker.seed + speaker.said.length)
    .shuffle(phrase)
    .map(({ [speaker.language]: text }) => ({ text, used: lastUse(speaker, text) }))
    .sort((a, b) => a.used - b.used)[0]?.text;
}

export const line = (speaker: Speaker, ...phrases: Phrase[]) =>
  joined(
    speaker.language,
    phrases.map((phrase) => freshest(speaker, phrase)),
  );

/** For what is better left unsaid than said twice, such as praise: empty once every wording is used. */
export function newLine(speaker: Speaker, bank: Bank): string {
  const text = line(speaker, bank);
  return wasSaid(speaker, text) ? '' : text;
}
