import { plainText } from '@/shared/plain-text';

const SMALL_WORDS = new Set(
  `the and are was were has have had does did can you your what how why which who when where that this there they
   them then than with from for not its into about many much like our his her she will would just`.split(/\s+/),
);
const SMALL_CHARACTERS = /[^\p{Script=Han}]|什么|怎么|[的了是在我你他她它们这那吗呢吧啊呀和就也都要有个为]/u;

export const numbersIn = (text: string): string[] => plainText(text).match(/\d+(?:\.\d+)?/g) ?? [];

/** English words without their endings, and pairs of Chinese characters. */
export function termsOf(text: string): Set<string> {
  const plain = plainText(text).toLowerCase();
  const words = (plain.match(/[a-z]{3,}/g) ?? []).filter((word) => !SMALL_WORDS.has(word));
  const pairs = plain.split(SMALL_CHARACTERS).flatMap((run) => [...run.slice(1)].map((_, at) => run.slice(at, at + 2)));
  return new Set([...words.map((word) => word.replace(/(?<=...)(ing|ed|es|s|e)$/, '')), ...pairs]);
}

const MIN_SENTENCE_TERMS = 4;

/** A sentence counts as an attempt to explain, however it begins: "How many there are tells me…". */
export const isSentence = (text: string) => termsOf(text).size >= MIN_SENTENCE_TERMS;

/** How many terms two texts have in common: a rough sign that they speak of the same thing. */
export function sharedTerms(text: string, other: string): number {
  const known = termsOf(other);
  return [...termsOf(text)].filter((term) => known.has(term)).length;
}

/** A cue such as 越小 is also met by the same relation in a child's words: 毫米小，所以数就多. */
function statesRelation(text: string, cue: string): boolean {
  const adjective = /^越([大小多少远])$/.exec(cue)?.[1];
  return (
    adjective !== undefined &&
    new RegExp(`(?:更|比较|变)${adjective}|${adjective}[了, ]*(?:所以|[^,]{0,4}就)`).test(text)
  );
}

/** How many of the cues the text holds. An English cue must start a word: "ten" is not in "often". */
export function cuesIn(text: string, cues: string[]): number {
  const plain = plainText(text).toLowerCase();
  const startsWord = (cue: string) =>
    plain
      .split(cue)
      .slice(0, -1)
      .some((before) => !/[a-z]$/.test(before));
  return cues.filter((cue) =>
    /^[a-z]/.test(cue) ? startsWord(cue) : plain.includes(cue) || statesRelation(plain, cue),
  ).length;
}
