import type { Beat } from '@/content/dialogue/script';
import { thingIn } from '@/content/dialogue/things';
import { FRAMES } from './frames';

const FRAME_PATTERNS = new Map(
  Object.entries(FRAMES).map(([key, source]) => [
    key,
    new RegExp(`(?<!\\w)(?:${source.replaceAll(' ~', '(?: (?!I |not? |never )[\\w-]+){0,3} ~')})(?!\\w)`, 'i'),
  ]),
);

const FULL_FORMS: Record<string, string> = { m: 'am', s: 'is', re: 'are', d: 'would', ll: 'will', ve: 'have' };

const expandContractions = (text: string) =>
  text.replace(/(?<!let)'(m|s|re|d|ll|ve)\b/gi, (_, ending: string) => ` ${FULL_FORMS[ending.toLowerCase()]}`);

/** Replaces each thing of `kind` in `text` with `~`. "Orange juice" is no fruit here, and no food. */
export function maskThings(text: string, kind: string): string {
  const form = thingIn(text)?.form;
  if (!form) return text;
  const index = text.search(new RegExp(`\\b${form}\\b`, 'i'));
  const mention = thingIn(form, kind);
  const isDrink = thingIn(form, 'drink')?.form === form;
  const isOfKind = mention !== undefined && isDrink === (kind === 'drink');
  return text.slice(0, index) + (isOfKind ? '~' : form) + maskThings(text.slice(index + form.length), kind);
}

/** Returns the part of `clause` that matches the frame of `beat`, or undefined if none does. */
export function matchFrame({ goal, line, slot }: Beat, clause: string): string | undefined {
  const frame = FRAME_PATTERNS.get((goal ?? line).en);
  if (!frame) return undefined;
  const expanded = expandContractions(clause.trim());
  return frame.exec(slot ? maskThings(expanded, slot.thing.kind) : expanded)?.[0];
}

export const hasFrame = ({ goal, line }: Beat) => FRAME_PATTERNS.has((goal ?? line).en);
