import { plainText, withoutDigitGroups } from '@/shared/plain-text';
import { englishOrdinal } from '@/shared/speech/english-numerals';
import { numberWords, timeWords } from '@/shared/speech/number-words';

const CONTRACTIONS: [RegExp, string][] = [
  [/\b(?:can't|cannot)\b/g, 'can not'],
  [/\bwon't\b/g, 'will not'],
  [/\bshan't\b/g, 'shall not'],
  [/\blet's\b/g, 'let us'],
  [/n't\b/g, ' not'],
  [/'m\b/g, ' am'],
  [/'re\b/g, ' are'],
  [/'ve\b/g, ' have'],
  [/'ll\b/g, ' will'],
  [/'d(?= better\b)/g, ' had'],
  [/'d\b/g, ' would'],
  [/'s(?= (?:got|been)\b)/g, ' has'],
  // After any other word, 's may show whose something is.
  [/\b(it|he|she|that|there|here|what|where|who|how|when|why|name)'s\b/g, '$1 is'],
];

/** Transcribers write American English, and the textbooks British. */
const SPELLINGS = new Map(
  Object.entries({
    color: 'colour',
    colorful: 'colourful',
    favorite: 'favourite',
    neighbor: 'neighbour',
    gray: 'grey',
    mom: 'mum',
    mommy: 'mummy',
    math: 'maths',
    center: 'centre',
    theater: 'theatre',
    meter: 'metre',
    kilometer: 'kilometre',
    centimeter: 'centimetre',
    liter: 'litre',
    program: 'programme',
    traveled: 'travelled',
    traveling: 'travelling',
    practise: 'practice',
    pajamas: 'pyjamas',
    airplane: 'aeroplane',
    okay: 'ok',
    mister: 'mr',
    yogurt: 'yoghurt',
  }),
);

function inOneSpelling(word: string): string {
  const singular = word.endsWith('s') && word !== 'maths' ? SPELLINGS.get(word.slice(0, -1)) : undefined;
  return singular ? `${singular}s` : (SPELLINGS.get(word) ?? word);
}

const withNumbersInWords = (text: string) =>
  withoutDigitGroups(text)
    .replace(/(?<=\b(?:at|it's|it is) \d\d?)\.(?=[0-5][05]\b(?! (?:m|k|yuan|dollar)))|(?<=\d)\.(?=\d\d ?[ap]m\b)/g, ':')
    .replace(/\b(\d\d?):00(?= ?[ap]m\b)/g, '$1')
    .replace(/\b(\d\d?):(\d\d)\b(?: o'clock)?/g, (_, hour: string, minute: string) =>
      timeWords(Number(hour), Number(minute), 'en'),
    )
    .replace(/\b(\d{1,9})(?:st|nd|rd|th)\b/g, (_, whole: string) => englishOrdinal(Number(whole)))
    .replace(
      /([$£])(\d+(?:\.\d+)?)/g,
      (_, sign: string, amount: string) => `${amount} ${sign === '$' ? 'dollar' : 'pound'}${amount === '1' ? '' : 's'}`,
    )
    .replace(/¥(\d+(?:\.\d+)?)/g, '$1 yuan')
    .replace(/%/g, ' percent')
    .replace(/°c?/g, ' degrees')
    .replace(/\d+(?:\.\d+)?/g, (written) => ` ${numberWords(written, 'en')} `);

/** The words of an English text in one spelling, so that "It's 6:00." and "it is six o'clock" give the same list. */
export function englishWords(text: string): string[] {
  const typed = plainText(text.replace(/[`´]/g, "'"))
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/(?<![a-z])(?:[a-z]\.){1,3}[a-z]\b/g, (initials) => initials.replace(/\./g, ''))
    .replace(/\bo'? ?clock/g, "o'clock")
    .replace(/\be-mail/g, 'email')
    .replace(/\bgood-?\s?bye/g, 'goodbye')
    .replace(/&/g, ' and ');
  const opened = CONTRACTIONS.reduce((words, [short, full]) => words.replace(short, full), withNumbersInWords(typed));
  return (opened.replace(/\b(hundred|thousand) +and\b/g, '$1').match(/[a-z]+(?:'[a-z]+)*/g) ?? []).map(inOneSpelling);
}
