import Fraction from 'fraction.js';
import { exactValue, formatValue } from '@/shared/arithmetic';
import { anyPattern, anyPhrase, pattern, rewrite, type Rewrite } from '@/shared/plain-text';
import { englishOrdinal, SCALES, TENS, UNDER_TWENTY } from '@/shared/speech/english-numerals';
import { AMOUNT, DECIMAL, UNIT } from './vocabulary';

const MISSPELT = { nought: 0, naught: 0, twelv: 12, forteen: 14, fiveteen: 15, ninteen: 19, fourty: 40, ninty: 90 };
const SMALL = new Map([
  ...UNDER_TWENTY.map((word, value) => [word, value] as const),
  ...TENS.map((word, index) => [word, (index + 2) * 10] as const),
  ...Object.entries(MISSPELT),
]);
const SIZES = new Map(SCALES);
export const ORDINALS = new Map(
  [...SMALL.values(), ...SIZES.values()].map((value) => [englishOrdinal(value).replace('one ', ''), value]),
);
const PARTS = new Map([...ORDINALS, ['half', 2], ['halve', 2], ['quarter', 4]]);

const SCALE = anyPhrase([...SIZES.keys()]);
const PART = anyPhrase([...PARTS.keys()]);
const WORD = pattern()`(?:${anyPhrase([...SMALL.keys()])}|${SCALE})\b`;
const JOINT = pattern()` ?- ?(?<=ty ?- ?)|-(?=${SCALE})|(?<=${SCALE})(?:-|,? and (?!\w+[ -]${PART})|(?<!hundred), )| `;
const NUMERAL = pattern('g')`(?:\ba (?=${SCALE})|(?<![\d./])${DECIMAL} ?(?=${SCALE})|\b)${WORD}(?:${JOINT}${WORD})*`;

/** Each is tried on the text with the word between angle brackets. */
const PRONOUN_ONE = anyPattern([
  /\b(?:this|that|the|which|what|an?|another|any|every|each|some|my|your) (?!(?:is|was|makes|leaves|equals|about) )(?:[a-z]+ )?<one>/,
  /\b(?:no|next|last|first|other|good|nice|hard|easy|wrong|new) <one>/,
  /(?:n'?t|not|never) (?:have|got|get|see|want|need|know) <one>/,
  /<one> (?:sec|moment|more (?:time|try|go|hint|question)|of (?:the|these|those|my|them|your)|by one|at a time|another|thing|step|way)\b|one by <one>/,
]);

/** Words that cannot continue a number start the next one: "three twenty" is 3 and 20. */
function valuesOf(words: string[]): Fraction[] {
  const numbers: Fraction[][] = [];
  let room = 0;
  for (const word of words) {
    const size = SIZES.get(word);
    const parts = numbers.pop() ?? [];
    if (size) {
      const counted = parts.filter((part) => part.lt(size));
      numbers.push([
        ...parts.filter((part) => part.gte(size)),
        counted.length > 0 ? total(counted).mul(size) : new Fraction(size),
      ]);
      room = size;
    } else {
      const value = new Fraction(SMALL.get(word) ?? word);
      numbers.push(...(value.lt(room) && value.gt(0) ? [[...parts, value]] : [parts, [value]]));
      room = value.gte(20) ? 10 : 0;
    }
  }
  return numbers.filter((parts) => parts.length > 0).map(total);
}

const total = (parts: Fraction[]) => parts.reduce((sum, part) => sum.add(part));

function inDigits(numeral: string, start: number, text: string): string {
  const around = `${text.slice(Math.max(0, start - 24), start)}<${numeral}>${text.slice(start + numeral.length, start + 24)}`;
  if (PRONOUN_ONE.test(around)) return numeral;
  const words = (numeral.match(/[a-z]+|[\d.]+/g) ?? []).filter((word) => word !== 'and' && word !== 'a');
  return valuesOf(words)
    .map((value) => formatValue(value))
    .join(' ');
}

function asFraction(written: string, count: string, tens: string | undefined, part: string, plural: string): string {
  const denominator = Number(tens ?? 0) + (PARTS.get(part) ?? 0);
  // "Twenty-fifth" is a place in a queue, and "a second" is a time.
  const isOrdinal = (/^\d*[2-9]0$/.test(count) && !plural && denominator < 10) || (!tens && /first|second/.test(part));
  return isOrdinal ? written : `${count.replace(/^an?$/, '1')}/${denominator}`;
}

const scaled = (written: string, amount: string, size: number) => {
  const value = exactValue(amount);
  return value ? formatValue(value.mul(size)) : written;
};

/** A scale after a fraction or a decimal waits in capitals until that is in digits: "two and a half MILLION". */
const LATE_SCALE = pattern('g')`(?<=(?:half|quarters?|\bpoint(?: ${WORD}){1,6}) )(?:of )?(?:a )?(${SCALE})\b`;
const POINT = /(?:(?<!\d)(\d+) |\b(?<!(?:the|a|decimal|at|to) ))(?:point|dot)((?: (?:\d+|oh?)\b)+)/g;
const FRACTION = pattern('g')`(?<![\d./])\b(\d+|an?)[ -](?:1[ -](?=${SCALE})|([2-9]0)[ -])?(${PART})(s?)\b`;
const HALF = pattern('g')`\bhalf\b(?<!\b(?:in|the|other|first|second|each) half)(?: an?(?= ${UNIT}| dozen))?`;
const AND_A_HALF = pattern('g')`(?:\ban?|(?<![\d./])(\d+)) (${UNIT}|dozen) and (\d+/\d+)(?! ?${UNIT})`;
const BEFORE_A_SIGN = /^|[,.:=(] ?|\b(?:is|was|it'?s|be|equals|g[eo]t|think|maybe|so|or|and|to|at|times|plus|by) /;

const PARTS_AND_SIGNS: Rewrite[] = [
  [POINT, (_, whole = '0', places) => `${whole}.${places.replace(/oh?/g, '0').replace(/ /g, '')}`],
  [FRACTION, asFraction],
  [HALF, '1/2'],
  [AND_A_HALF, (_, whole = '1', unit, part) => `${whole} ${part} ${unit}`],
  [/\ban (?=hour\b)/g, '1 '],
  [/(?<=\d) ?pi\b/g, 'π'],
  [/(?<=\d) (?:over|out of) (?=\d)/g, '/'],
  [/(?<![\d./])(\d+) and (?=\d+\/\d)/g, '$1 '],
  [/(\/\d+)(?:th|rd)s?\b/g, '$1'],
  [
    pattern('g')`(${AMOUNT}) ([A-Z]+)`,
    (written, amount, scale) => scaled(written, amount, SIZES.get(scale.toLowerCase()) ?? 1),
  ],
  [pattern('g')`(${AMOUNT})k\b`, (written, amount) => scaled(written, amount, 1000)],
  [pattern('g')`(?:(${AMOUNT})|\ba) dozens?\b`, (written, amount = '1') => scaled(written, amount, 12)],
  [/(?<=\d) ?per ?cent(?:age)?s?\b/g, '%'],
  [pattern('g')`(?:\bnegative |minus (?<=${BEFORE_A_SIGN}minus ))(?=\.?\d)`, '-'],
  [pattern('g')`(${AMOUNT}(?: ?${UNIT})?) below 0`, '-$1'],
];

/** Rewrites English number words in digits, and leaves the "one" of "this one" alone. The text is in lower case. */
export function withEnglishNumbers(text: string): string {
  if (!/[a-z]/.test(text)) return text;
  const numerals = text.replace(LATE_SCALE, (_, scale: string) => scale.toUpperCase()).replace(NUMERAL, inDigits);
  return rewrite(numerals, PARTS_AND_SIGNS).toLowerCase();
}
