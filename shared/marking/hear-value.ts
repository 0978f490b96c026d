import type Fraction from 'fraction.js';
import { formatExpression, formatValue, type Expression } from '@/shared/arithmetic';
import { anyPhrase, pattern } from '@/shared/plain-text';
import type { NoneReason } from './mark';
import type { Mention } from './mentions';
import { ORDINALS } from './notation/english-numbers';
import { GARBLED, isKeyedNumber } from './notation/vocabulary';
import { settle } from './settle';
import { findStatements, readSide, type Side, type Statement } from './statements';

/** The value that a child offered. */
export interface Heard {
  value: Fraction;
  expression: Expression;
  label: string | null;
  remainder: Fraction | null;
  reading: string;
}

const PLACE_IN_LINE = pattern()`(?<=^(?:(?:it|he|she)(?:'?s| is) )?(?:the )?)${anyPhrase([...ORDINALS.keys()])}(?=(?: one| place)?[.!?]*$)`;

/** "b4" and 第3题 hold no number. */
const isPartOfWord = ({ before, written, after }: Mention<Statement>) =>
  (/[a-z]$/.test(before) && !/\b(?:is|it'?s)$/.test(before)) ||
  /^[a-z]+\d/.test(after) ||
  (/第$/.test(before) && /[题步次遍道]$/.test(written));

/** A sign is left dangling or doubled: "3/", "/4", "1..5", 四分之. */
const isBroken = ({ before, written, after }: Mention<Statement>) =>
  /(?:[/\\^]|--|\d\.+) ?$/.test(before) ||
  /^ ?(?:[/\\^](?! ?[a-z一-鿿]{2})|[-+×÷*]+ ?$|[-+×÷*/]{2}|%|分之|余$)|^\.+\d|^ ?[a-z]\/[a-z]\b/.test(after) ||
  /^-?[\d ]+\/(?:\d+\/|-)\d+$/.test(written);

const keyOf = ({ result, remainder }: Statement) => `${result.value?.toFraction()} ${remainder?.toFraction()}`;

function heardFrom({ expression, value, label }: Side, remainder: Fraction | null): Heard | NoneReason {
  if (!expression || !value) return 'malformed';
  const shown = formatExpression({ ...expression, bracketed: false });
  return { value, expression, label, remainder, reading: remainder ? `${shown}……${formatValue(remainder)}` : shown };
}

/** Reads a text in notation. Of several numbers in a sentence, one whose label was asked for is taken first. */
export function hearValue(notation: string, isAskedFor: (label: string) => boolean = () => false): Heard | NoneReason {
  if (isKeyedNumber(notation)) return heardFrom(readSide(notation), null);
  if (notation.includes(GARBLED)) return 'malformed';
  const text = notation.replace(PLACE_IN_LINE, (ordinal) => String(ORDINALS.get(ordinal)));
  const mentions = findStatements(text).filter((mention) => !isPartOfWord(mention));
  const offer = settle(mentions, { keyOf, weightOf: ({ result: { label } }) => (label && isAskedFor(label) ? 2 : 0) });
  if (typeof offer === 'string') return offer;
  return isBroken(offer) ? 'malformed' : heardFrom(offer.value.result, offer.value.remainder);
}
