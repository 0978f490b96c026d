import { anyPhrase } from '@/shared/plain-text';
import { THING_TABLES } from './thing-tables';

export interface Thing {
  kind: string;
  first: string;
  /** The plural, the -ing form or the digits. */
  second?: string;
  meanings: string[];
}

export interface Mention {
  thing: Thing;
  /** The form that was used, spelt as in the table. */
  form: string;
}

/** An answer of one kind that also answers a question about another. */
const ALSO: Record<string, string[]> = {
  food: ['fruit', 'drink'],
  activity: ['sport', 'chore'],
  sport: ['activity'],
  stationery: ['toy', 'clothes'],
  city: ['place'],
};

function readThing(kind: string, entry: string): Thing {
  const [english = '', ...meanings] = entry.trim().split(/ (?=\S*\p{Script=Han})/u);
  const [first = '', second] = english.split('/');
  return { kind, first, second: second === 's' || second === 'es' ? first + second : second, meanings };
}

const THINGS = Object.entries(THING_TABLES).flatMap(([kind, table]) =>
  table.split(';').map((entry) => readThing(kind, entry)),
);

export const thingsOf = (...kinds: string[]) => kinds.flatMap((kind) => THINGS.filter((thing) => thing.kind === kind));

const answering = (kind: string) => thingsOf(kind, ...(ALSO[kind] ?? []));

function finderOf(things: Thing[]) {
  const mentions = things.flatMap((thing) => [thing.first, thing.second ?? []].flat().map((form) => ({ thing, form })));
  const shape = new RegExp(`\\b(?:${anyPhrase(mentions.map(({ form }) => form))})\\b`, 'i');
  return (text: string) => {
    const written = shape.exec(text)?.[0].toLowerCase();
    return mentions.find(({ form }) => form.toLowerCase() === written);
  };
}

const FINDERS = new Map(Object.keys(THING_TABLES).map((kind) => [kind, finderOf(answering(kind))]));
const findAny = finderOf(THINGS);

/** The first thing that an English text names, of one kind or of any. */
export const thingIn = (text: string, kind = ''): Mention | undefined => (FINDERS.get(kind) ?? findAny)(text);

/** The longest word wins, so that 熊猫 is not a cat. */
export function thingInChinese(text: string, kind: string): Thing | undefined {
  const named = (kind === 'food' ? answering(kind) : thingsOf(kind)).flatMap((thing) =>
    thing.meanings.filter((meaning) => text.includes(meaning)).map(({ length }) => ({ thing, length })),
  );
  return thingIn(text, kind)?.thing ?? named.sort((a, b) => b.length - a.length)[0]?.thing;
}

export const withArticle = (noun: string) => `${/^(?!uni)[aeiou]/i.test(noun) ? 'an' : 'a'} ${noun}`;
