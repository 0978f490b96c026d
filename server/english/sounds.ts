import { distance } from 'fastest-levenshtein';

/** From 0 to 1. Either side may be several words, run together. */
export type Likeness = (wanted: string[], heard: string[]) => number;

/** Sounds that learners and transcribers take for one another, in ARPAbet. Vowels are all one family. */
const FAMILIES = ['P B', 'T D', 'K G', 'F V W', 'S Z TH DH', 'SH ZH CH JH', 'M N NG', 'L R', 'HH', 'Y'].map((family) =>
  family.split(' '),
);

const similarity = (a: string, b: string) => 1 - distance(a, b) / Math.max(a.length, b.length, 1);

/** A wrong sound of the right family costs half as much as any other. */
function soundSimilarity(a: string[], b: string[]): number {
  const both = [...a, ...b];
  const by = (code: (sound: string) => number) =>
    similarity(String.fromCharCode(...a.map(code)), String.fromCharCode(...b.map(code)));
  return (by((sound) => both.indexOf(sound)) + by((sound) => 1 + FAMILIES.findIndex((kin) => kin.includes(sound)))) / 2;
}

/** The dictionary is 4 MB, so it is loaded when a reading is first scored. Words that it lacks go by their spelling. */
export async function loadLikeness(): Promise<Likeness> {
  const { dictionary } = await import('cmu-pronouncing-dictionary');
  const readingsOf = (word: string) =>
    [word, `${word}(1)`].flatMap((entry) =>
      Object.hasOwn(dictionary, entry) ? [dictionary[entry]?.match(/[A-Z]+/g) ?? []] : [],
    );
  const waysToSay = (words: string[]) =>
    words.reduce<string[][]>(
      (ways, word) => ways.flatMap((way) => readingsOf(word).map((sounds) => [...way, ...sounds])),
      [[]],
    );

  return (wanted, heard) => {
    const spelt = similarity(wanted.join(''), heard.join(''));
    const sounded = waysToSay(wanted).flatMap((a) => waysToSay(heard).map((b) => soundSimilarity(a, b)));
    return spelt === 1 || sounded.length === 0 ? spelt : Math.max(...sounded);
  };
}
