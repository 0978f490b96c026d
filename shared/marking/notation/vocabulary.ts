import { anyPhrase, pattern } from '@/shared/plain-text';
import { COUNTER, UNIT_NAMES } from '@/shared/units';

/** Stands where number words made no number: 十一十二. */
export const GARBLED = '\ufffd';

export const DECIMAL = /\d+(?:\.\d+)?|\.\d+/;

/** Most answers are a bare number from the keypad, and need none of the reading that words do. */
export const isKeyedNumber = (text: string) => /^\d+(?:[./]\d+)?$/.test(text);

/** A number without its sign: "1 3/4", "0.5", "25%". */
export const AMOUNT = pattern()`(?<![\d.])(?:(?:\d+ )?\d+/\d+(?!\.?\d)|${DECIMAL}%?)`;

/** Some units also begin everyday words: 12分成3份 has no minutes in it. */
export const UNIT = pattern()`(?!分[成给到别为之子母数解配了]|角形|年级|周长|时[候间针])${anyPhrase(UNIT_NAMES)}(?!(?<=[a-z])[a-z'])`;

/** A number that is itself being counted: 3个十, 5个0.1, "4 tens". */
export const PLACE_VALUE = pattern()`个(?:[一十百千万]|${AMOUNT})|(?:one|ten|hundred|thousand|million)s\b`;

/** No lesson converts these, but they must not pass for the unit that was asked for. */
const OTHER_UNIT = /[欧日港韩]元|港币|英镑|海里|光年|加仑|[亩寸尺丈]|(?:gallon|pint|quart|acre|euro)s?\b/;

/** What a number may be followed by, to say what it measures or counts. */
export const LABEL = pattern()`${PLACE_VALUE}|${OTHER_UNIT}|${UNIT}|${COUNTER}`;
