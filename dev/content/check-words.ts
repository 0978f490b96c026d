import { unfitReason } from '@/server/guard';
import { LANGUAGES, type Bilingual, type Wording } from '@/shared/language';
import { faultIf, type Fault } from './fault';
import { memoize } from './memoize';

const HAN = /\p{Script=Han}/u;
const QUOTED = /“[^”]*”|"[^"]*"|\([^)]*\)/g;
const DEBRIS = /undefined|NaN|Infinity|\[object|null|\d\.\d*(0{6}|9{6})\d|\d\.\d{9}|\(e?s\)|a\(n\)|\{\w*\/\w*\}|\|/;
const VERBS = `add appear become begin belong bring change come continue cost count cross divide do end equal fill fit follow get
  give go grow hold join keep leave lie look make mark match mean meet move need pass place point reach remain replace
  represent rise say see share show sit split stand start stay take tell turn use weigh win work`;
const ENDS_IN_S_ALONE = new RegExp(
  `^(\\w+(ss|us|wards)|[ia]s|[wh]as|its|t?his|always|times|(${VERBS.split(/\s+/).join('|')})e?s)$`,
);
const WRONG_ARTICLE = /\b[Aa] (8|1[18]\b|apple|orange|egg|eraser|acute|obtuse|odd|even|angle|hour)/;

function hasWrongPlural(english: string): boolean {
  const afterOne = [...english.matchAll(/(?<![\d.,/:−-]|[A-Z][a-z]+ )\b1 (?:more )?([a-z]+s|children|people)\b/g)];
  return afterOne.some(([, word = '']) => !ENDS_IN_S_ALONE.test(word)) || /\b[Tt]here are 1 [a-z]+[.?]/.test(english);
}

function wordingFaults({ zh, en }: Bilingual): Fault[] {
  return [
    ...faultIf(!zh.trim() !== !en.trim(), 'One language is missing', zh + en),
    ...faultIf(DEBRIS.test(`${zh} ${en}`), 'A value or mark shows raw', `${zh} ${en}`),
    ...faultIf(
      /[\p{Script=Han}，。？：（]/u.test(en.replace(QUOTED, '')),
      'Chinese in the English, outside quotes',
      en,
    ),
    ...faultIf(/[a-z]{4}/.test(zh), 'English in the Chinese', zh),
    ...faultIf(/\p{Script=Han}[,?!;]/u.test(zh), 'Half-width punctuation in the Chinese', zh),
    ...faultIf(hasWrongPlural(en), 'A plural after 1: use count() or (s)', en),
    ...faultIf(WRONG_ARTICLE.test(en), '"a" before a vowel sound: use a(n)', en),
  ];
}

const filtered = new Set<string>();

/** The filter is slow and blind to digits, so wording that has passed is not tried again with other numbers. */
function filterFaults(text: Bilingual): Fault[] {
  const shape = (text.zh + text.en).replace(/\d+/g, '0');
  if (filtered.has(shape) || !HAN.test(text.zh)) return [];
  const faults = LANGUAGES.flatMap((language) => {
    const reason = unfitReason(text[language], language);
    return faultIf(reason && reason !== 'wrongLanguage', `The reply filter holds it back as ${reason}`, text[language]);
  });
  if (faults.length === 0) filtered.add(shape);
  return faults;
}

const checkText = memoize(
  (text: Bilingual) => [...wordingFaults(text), ...filterFaults(text)],
  ({ zh, en }) => `${zh}\n${en}`,
);

const isBilingual = (value: object): value is Bilingual => 'zh' in value && 'en' in value;

/** Checks every piece of text, however deep it lies. */
export function checkWords(value: unknown): Fault[] {
  if (typeof value === 'number') return faultIf(!Number.isFinite(value), 'A value or mark shows raw', String(value));
  if (typeof value === 'string') return faultIf(DEBRIS.test(value), 'A value or mark shows raw', value);
  if (!value || typeof value !== 'object') return [];
  return isBilingual(value) ? checkText(value) : Object.values(value).flatMap(checkWords);
}

/** English takes nearly three times the characters to say the same. */
const ENGLISH_STRETCH = 2.8;

export function checkLength(what: string, wording: Wording, most: number): Fault[] {
  const { zh, en } = typeof wording === 'string' ? { zh: wording, en: wording } : wording;
  const width = zh.length - (zh.match(/[ -~−×÷]/g)?.length ?? 0) / 2;
  return [
    ...faultIf(width > most, `${what} is over ${most} Chinese characters`, zh),
    ...faultIf(
      en.length > most * ENGLISH_STRETCH,
      `${what} is over ${Math.floor(most * ENGLISH_STRETCH)} English characters`,
      en,
    ),
    ...faultIf(typeof wording === 'string' && HAN.test(wording), `${what} has no English`, zh),
  ];
}

/** Dates, ordinals and Chinese ways of counting are put into other words in English. */
export function checkSameNumbers({ zh, en }: Bilingual): Fault[] {
  const english = new Set(
    en
      .replace(/(?<=\d),(?=\d{3})/g, '')
      .match(/\d+(\.\d+)?/g)
      ?.map(Number),
  );
  const chinese = zh.match(/(?<![第\d.])\d+(\.\d+)?(?![\d.万亿月折成])/g) ?? [];
  const lost = chinese.map(Number).filter((number) => number > 2 && !english.has(number));
  return faultIf(lost.length > 0, 'A number of the Chinese question is not in the English', `${zh} ${en}`);
}
