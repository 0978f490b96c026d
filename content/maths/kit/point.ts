import type { CommonQuestion, Generator, NewType, Recipe } from '@/content/maths/knowledge-point';
import type { KeyIdea } from '@/shared/item';
import type { Bilingual } from '@/shared/language';
import { finish } from './finish';
import type { Sketch } from './sketch';

export type Writer = (recipe: Recipe) => Sketch;

const generator = (asks: Generator['asks'], id: string, write: Writer): Generator => ({
  id,
  asks,
  make: (recipe) => finish(write(recipe), recipe.random),
});

export const skill = (id: string, write: Writer) => generator('skill', id, write);

export const story = (id: string, write: Writer) => generator('story', id, write);

export const newType = (type: NewType, id: string, write: Writer) => generator(type, id, write);

/** Keeps a generator to the lessons that teach these focuses. */
export const onlyFor = (focuses: string[], suited: Generator): Generator => ({ ...suited, focuses });

export const allFor = (focuses: string[], ...suited: Generator[]) => suited.map((each) => onlyFor(focuses, each));

const cuesIn = (cues: string) => cues.toLowerCase().split(/\s*[,，]\s*/);

/** `cues` are phrases in both languages, with commas between them. */
export const faq = (question: Bilingual, cues: string, answer: Bilingual): CommonQuestion => ({
  question,
  cues: cuesIn(cues),
  answer,
});

export const keyIdea = (idea: Bilingual, cues: string, followUp: Bilingual): KeyIdea => ({
  idea,
  cues: cuesIn(cues),
  followUp,
});
