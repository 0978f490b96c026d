import { say, type Bilingual } from '@/shared/language';

const CHOICES = /\[([^\]]+)\]/;
const MOVABLE = /\{([^}]+)\}/;
const SWAPPABLE = /<([^>]+)>(.*)<([^>]+)>/;

export const fieldsOf = (line: string) => line.split('|').map((field) => field.trim());

/** Reads `English | Chinese`. */
export function sentenceOf(line: string): Bilingual {
  const [en, zh] = fieldsOf(line);
  if (!en || !zh) throw new Error(`Expected "English | Chinese": ${line}`);
  return say(zh, en);
}

/** "I [am/is] Ben." gives ["am", "is"]. The right choice is the first. */
export const choicesIn = (text: string) => CHOICES.exec(text)?.[1]?.split('/') ?? [];

export const withChoice = (text: string, choice: string) => text.replace(CHOICES, choice);

/** The text as it is read out: with its right choice, in its first order, and without marks. */
export function plain(text: string): string {
  const [firstOrder = ''] = text.split(' = ');
  return withChoice(firstOrder, choicesIn(text)[0] ?? '').replace(/[{}<>]|#\w+/g, '');
}

export const plainSentence = ({ zh, en }: Bilingual) => say(plain(zh), plain(en));

export const wordsIn = (text: string): string[] => text.match(/[A-Za-z][A-Za-z'-]*/g) ?? [];

function withPhraseMoved(order: string): string[] {
  const phrase = MOVABLE.exec(order)?.[1];
  if (!phrase) return [order];
  const rest = order.replace(MOVABLE, '');
  return [order, `${phrase} ${rest}`, `${rest} ${phrase}`];
}

/** Every order of its words that a sentence's marks allow, the written one first. Some may repeat. */
export const ordersOf = (text: string): string[][] =>
  text
    .split(' = ')
    .flatMap((order) => [order, order.replace(SWAPPABLE, '$3$2$1')])
    .flatMap(withPhraseMoved)
    .map(wordsIn);
