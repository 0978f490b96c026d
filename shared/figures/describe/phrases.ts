import type { Thing, Tint } from '@/shared/figures/common';
import { THING_NAMES, TINT_NAMES } from '@/shared/figures/things';
import type { Language } from '@/shared/language';

type Phrase = string | number | false | null | undefined;

const joined = (phrases: Phrase[], joint: string) =>
  phrases.filter((phrase) => phrase === 0 || (phrase && String(phrase).trim())).join(joint);

/** Builds sentences in one language, leaving out whatever is unset. */
export function phrasesIn(language: Language) {
  const say = (zh: string, en: string) => (language === 'zh' ? zh : en);
  const space = say('', ' ');
  const colour = (tint?: Tint) => tint && TINT_NAMES[tint][language];
  return {
    language,
    say,
    colour,
    words: (...phrases: Phrase[]) => joined(phrases, ' '),
    list: (phrases: Phrase[]) => joined(phrases, say('，', ', ')),
    /** "Heading: detail; detail". */
    headed: (heading: Phrase, ...details: Phrase[]) =>
      joined([heading, joined(details, say('；', '; '))], say('：', ': ')),
    one: (thing: Thing, tint?: Tint) =>
      joined([colour(tint), say(THING_NAMES[thing].zh, THING_NAMES[thing].one)], space),
    many: (thing: Thing, tint?: Tint) =>
      joined([colour(tint), say(THING_NAMES[thing].zh, THING_NAMES[thing].many)], space),
    entry: (value: string | number) => (value === '?' ? say('空格', 'blank') : value),
  };
}

export type Phrases = ReturnType<typeof phrasesIn>;
