import type { Grade, Outcome } from './enums';
import type { Item } from './item';
import type { Bilingual } from './language';

/** The cards and the spelling check together are a unit's Words. */
export const UNIT_SECTIONS = ['cards', 'spelling', 'patterns', 'listening', 'speaking'] as const;
export type UnitSection = (typeof UNIT_SECTIONS)[number];

export const TRIES_PER_ITEM = 2;
export const SPEAKING_PASS_SCORE = 60;

export interface Word {
  /** The text, followed by its sense where it has several: "orange#colour". */
  key: string;
  text: string;
  meaning: string;
  /** Only concrete words have one. */
  picture: string | null;
  /** The text of its clip. */
  heard: string;
}

/** What a sentence pattern teaches. */
export interface Rule {
  name: Bilingual;
  /** The pattern at a glance, such as "There is … / There are …". */
  frame: string;
  tip: Bilingual;
}

export interface Pattern extends Rule {
  fill: Item;
  reorder: Item;
}

/** Its answer marks the line when the child types it instead. */
export interface SpeakingItem extends Item {
  line: Bilingual;
}

export interface SectionMaterial {
  grade: Grade;
  words: Word[];
  spelling: Item[];
  patterns: Pattern[];
  listening: Item[];
  speaking: SpeakingItem[];
}

export type UnitStep = { id: string } & (
  | { kind: 'card'; word: Word; example?: Bilingual }
  | { kind: 'exercise'; item: Item; rule?: Rule }
  | { kind: 'line'; item: SpeakingItem }
);

export const isEnglishItem = ({ knowledgePointId }: Item) => knowledgePointId.startsWith('english-');

const picturedFirst = <Thing extends { picture?: string | null }>(things: Thing[]) =>
  [...things].sort((a, b) => Number(!a.picture) - Number(!b.picture));

const spaced = (text: string) => ` ${text.toLowerCase().replace(/[.,!?]/g, '')} `;

/** A word with several senses gets none, since a line may use it in another. */
const exampleOf = ({ key, text }: Word, speaking: SpeakingItem[]) =>
  speaking.find(({ line }) => key === text && spaced(line.en).includes(spaced(text)))?.line;

/** A unit can have forty words, so each round checks the next few. */
function spellingRound({ grade, spelling }: SectionMaterial, round: number): Item[] {
  const size = Math.min(grade <= 2 ? 5 : 8, spelling.length);
  const ordered = picturedFirst(spelling);
  const start = (round * size) % ordered.length;
  return [...ordered, ...ordered].slice(start, start + size);
}

const exercise = (item: Item, rule?: Rule): UnitStep => ({ id: item.id, kind: 'exercise', item, rule });

/** Rounds count from 0. Doing a section again starts the next one. */
export function stepsOf(material: SectionMaterial, section: UnitSection, round: number): UnitStep[] {
  switch (section) {
    case 'cards':
      return picturedFirst(material.words).map((word) => ({
        id: word.key,
        kind: 'card',
        word,
        example: exampleOf(word, material.speaking),
      }));
    case 'spelling':
      return spellingRound(material, round).map((item) => exercise(item));
    case 'patterns':
      return material.patterns.flatMap(({ fill, reorder, ...rule }) => [exercise(fill, rule), exercise(reorder, rule)]);
    case 'listening':
      return material.listening.map((item) => exercise(item));
    case 'speaking':
      return material.speaking.map((item) => ({ id: item.id, kind: 'line', item }));
  }
}

export const outcomeOfScore = (score: number): Outcome => (score >= SPEAKING_PASS_SCORE ? 'alone' : 'missed');
