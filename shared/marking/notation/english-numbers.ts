import Fraction from 'fraction.js';
import { exactValue, formatValue } from '@/shared/arithmetic';
import { anyPattern, anyPhrase, pattern } from '@/shared/plain-text';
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

/** "Two and a half million" is worked from the left, so its scale waits in capitals until the rest is in digits. */
const withWaitingScales = (text: string) =>
  text.replace(
    pattern('g')`(?<=(?:half|quarters?|\bpoint(?: ${WORD}){1,6}) )(?:of )?(?:a )?(${SCALE})\b`,
    (_, scale: string) => scale.toUpperCase(),
  );

/** Rewrites English number words in digits, and leaves the "one" of "this one" alone. The text is in lower case. */
export const withEnglishNumbers = (text: string) =>
  withWaitingScales(text)
    .replace(NUMERAL, inDigits)
    .replace(
      /(?:(?<!\d)(\d+) |\b(?<!(?:the|a|decimal|at|to) ))(?:point|dot)((?: (?:\d+|oh?)\b)+)/g,
      (_, whole = '0', places: string) => `${whole}.${places.replace(/oh?/g, '0').replace(/ /g, '')}`,
    )
    .replace(pattern('g')`(?<![\d./])\b(\d+|an?)[ -](?:1[ -](?=${SCALE})|([2-9]0)[ -])?(${PART})(s?)\b`, asFraction)
    .replace(pattern('g')`(?<!\b(?:in|the|other|first|second|each) )\bhalf\b(?: an?(?= ${UNIT}| dozen))?`, '1/2')
    .replace(
      pattern('g')`(?:\ban?|(?<![\d./])(\d+)) (${UNIT}|dozen) and (\d+/\d+)(?! ?${UNIT})`,
      (_, whole = '1', unit: string, part: string) => `${whole} ${part} ${unit}`,
    )
    .replace(/\ban (?=hour\b)/g, '1 ')
    .replace(pattern('g')`(${AMOUNT})k\b`, (written, amount: string) => scaled(written, amount, 1000))
    .replace(/(?<=\d) ?pi\b/g, 'π')
    .replace(/(?<=\d) (?:over|out of) (?=\d)/g, '/')
    .replace(/(?<![\d./])(\d+) and (?=\d+\/\d)/g, '$1 ')
    .replace(/(?<=\/\d+)(?:th|rd)s?\b/g, '')
    .replace(pattern('g')`(${AMOUNT}) ([A-Z]+)`, (written, amount: string, scale: string) =>
      scaled(written, amount, SIZES.get(scale.toLowerCase()) ?? 1),
    )
    .replace(pattern('g')`(?:(${AMOUNT})|\ba) dozens?\b`, (written, amount = '1') => scaled(written, amount, 12))
    .replace(/(?<=\d) ?(?:per ?cent(?:age)?s?\b|%)/g, '%')
    .replace(
      /\bnegative (?=\.?\d)|minus (?=\.?\d)(?<=(?:^|[,.:=(] ?|\b(?:is|was|it'?s|be|equals|g[eo]t|think|maybe|so|or|and|to|at|times|plus|by) )minus )/g,
      '-',
    )
    .replace(pattern('g')`(${AMOUNT}(?: ?${UNIT})?) below 0`, '-$1')
    .toLowerCase();
