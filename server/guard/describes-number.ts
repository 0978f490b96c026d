import type { Exact } from '@/shared/answer';
import { exactValue, valueOf } from '@/shared/arithmetic';
import { inDigits } from '@/shared/marking/notation';
import { matchesOf, pattern, plainText } from '@/shared/plain-text';

const COUNT = /\d+|[一二两三四五六七八九]|\b(?:one|two|three|four|five|six|seven|eight|nine)/;
const PLACE_NAMES = [/一|one/, /十|ten/, /百|hundred/, /千|thousand/];
const PLACE = pattern('g')`(${COUNT})(个[一十百千]| (?:one|ten|hundred|thousand)s?\b)`;

const sumOfPlaces = (places: string) =>
  matchesOf(places, PLACE).reduce(
    (sum, [, count = '', place = '']) =>
      sum + Number(inDigits(count)) * 10 ** PLACE_NAMES.findIndex((name) => name.test(place)),
    0,
  );

const DESCRIPTIONS: [RegExp, (parts: string[]) => string | number][] = [
  [
    pattern('g')`(?:${PLACE}(?:[和、,] ?| and )?){2,}|(?<=(?<!几.{0,4})[是成] ?)${PLACE}`,
    ([places = '']) => sumOfPlaces(places),
  ],
  [/(?:分母|denominator)\D{1,4}(\d+)\D{1,10}(?:分子|numerator)\D{1,4}(\d+)/g, ([, bottom, top]) => `${top}/${bottom}`],
  [/(?:分子|numerator)\D{1,4}(\d+)\D{1,10}(?:分母|denominator)\D{1,4}(\d+)/g, ([, top, bottom]) => `${top}/${bottom}`],
  [
    pattern('g')`(${COUNT})个(1/\d+|.{1,3}?分之一)`,
    ([, count = '', part = '']) => `${inDigits(count)}×(${inDigits(part)})`,
  ],
  [/十位上?[是写](\d)\D{1,3}个位上?[是写](\d)/g, ([, tens, ones]) => `${tens}${ones}`],
  [/个位上?[是写](\d)\D{1,3}十位上?[是写](\d)/g, ([, ones, tens]) => `${tens}${ones}`],
  [/比(\d+)[多大][1一](?![\d点些])|\b(?:1|one) more than (\d+)/g, ([, zh, en]) => Number(zh ?? en) + 1],
  [/比(\d+)[少小][1一](?![\d点些])|\b(?:1|one) less than (\d+)/g, ([, zh, en]) => Number(zh ?? en) - 1],
];

function describes(text: string, answer: Exact): boolean {
  const words = plainText(text).toLowerCase();
  return DESCRIPTIONS.some(([shape, read]) =>
    matchesOf(words, shape).some((parts) => exactValue(String(read(parts)))?.equals(valueOf(answer))),
  );
}

/** Whether the reply spells the answer out without naming it (8个十和5个一, "one more than 55"), as the problem does not. */
export const describesNumber = (reply: string, problem: string, answer: Exact) =>
  describes(reply, answer) && !describes(problem, answer);
