import type { AnswerOf } from '@/shared/answer';
import { noAnswer, right, rightIf, wrong, wrongForm, type Mark } from '@/shared/marking/mark';
import { findMentions, type Mention } from '@/shared/marking/mentions';
import { inDigits } from '@/shared/marking/notation';
import { settle } from '@/shared/marking/settle';
import { plainText } from '@/shared/plain-text';

interface Time {
  hour: number;
  minute: number;
}

const AFTER_NOON = /下午|傍晚|晚上|中午|(?<![a-z])p\.?m\b|afternoon|evening|night/i;
const NIGHT = /晚上|凌晨|夜|\d ?a\.?m\b|night/i;

export const showTime = ({ hour, minute }: Time) => `${hour}:${String(minute).padStart(2, '0')}`;

const past = (hour: string, minutes: string | number) => showTime({ hour: Number(hour), minute: Number(minutes) });
const before = (hour: string, minutes: string) => past(String(Number(hour) - 1 || 12), 60 - Number(minutes));

/** 点 and "quarter" go first, or they would be read as a decimal point and a fraction. */
const withClockWords = (text: string) =>
  plainText(text)
    .toLowerCase()
    .replace(/(?<![有差快慢早晚]一)(?<=[\d零一二两三四五六七八九十]) ?[点时][钟整]?过? ?/g, '@')
    .replace(/(?<=\d):(?=\d$)/, '@')
    .replace(/@半/g, '@30')
    .replace(/[一1]刻钟?/g, '15分')
    .replace(/[三3]刻钟?/g, '45分')
    .replace(/分钟?/g, "'")
    .replace(/(?:a )?quarter(?= (?:past|after|to|before))/g, '15')
    .replace(/half(?: past)?(?! an)/g, '30 past')
    .replace(/(?:(?:12|twelve) )?\b(?:noon|midday)|正午/g, '12@')
    .replace(/(?:(?:12|twelve) )?midnight|午夜/g, '0@');

const inClockNotation = (text: string) =>
  inDigits(withClockWords(text))
    .replace(/差(\d\d?)'?到?(\d\d?)@/g, (_, minutes: string, hour: string) => before(hour, minutes))
    .replace(/(\d\d?)@差(\d\d?)/g, (_, hour: string, minutes: string) => before(hour, minutes))
    .replace(
      /(?<![\d:])(\d\d?)(?: min(?:ute)?s?)? (past|after|to|before) (\d\d?)(?![\d:])/g,
      (_, minutes: string, side: string, hour: string) =>
        /past|after/.test(side) ? past(hour, minutes) : before(hour, minutes),
    )
    .replace(/(?<![\d:])(\d\d?)@(\d\d?)?'?/g, (_, hour: string, minutes = '0') => past(hour, minutes))
    .replace(/(?<![\d:])(\d\d?) (?:oh?|0) (\d)\b/g, '$1:0$2')
    .replace(/(?<![\d:])(\d\d?)(?: ?: ?|[ .-])(\d\d)(?![\d:])/g, '$1:$2')
    .replace(/(?<![\d:])(\d\d?) ?(?=o'? ?clock|[ap]\.?m\b)/g, '$1:00 ');

export const findTimes = (text: string): Mention<Time>[] =>
  findMentions(inClockNotation(text), /(?<![\d:])(\d\d?):(\d\d)(?!\d)/g, ([, hour, minute]) => ({
    hour: Number(hour),
    minute: Number(minute),
  }));

/** With no colon, "3" is three o'clock and "330" half past. */
const findBareTimes = (text: string): Mention<Time>[] =>
  findMentions(
    inDigits(text),
    /(?<![\d:./-])(\d\d??)(\d\d)?(?![\d:/]|\.\d| ?(?:分|min|个?小时|hour))/g,
    ([, hour, minute]) => ({
      hour: Number(hour),
      minute: Number(minute ?? 0),
    }),
  );

function hourOfDay(hour: number, given: string): number {
  if (hour === 12) return NIGHT.test(given) ? 0 : 12;
  return hour < 12 && AFTER_NOON.test(given) && !(hour > 9 && /中午/.test(given)) && hour > 0 ? hour + 12 : hour % 24;
}

export function markTime(answer: AnswerOf<'time'>, given: string): Mark {
  const times = findTimes(given);
  const offer = settle(times.length > 0 ? times : findBareTimes(given), { keyOf: showTime });
  if (typeof offer === 'string') return noAnswer(times.length === 0 && /\d:|:\d/.test(given) ? 'malformed' : offer);
  const { hour, minute } = offer.value;
  const reading = showTime(offer.value);
  if (minute !== answer.minute || hour > 24) return wrong(reading);
  if (answer.dial === 12) return rightIf(hour % 12 === answer.hour % 12, reading);
  if (hourOfDay(hour, given) !== answer.hour % 24) return wrong(reading);
  return hour % 24 === answer.hour % 24 ? right(reading) : wrongForm(reading, 'needs24Hour');
}
