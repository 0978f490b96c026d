import { say, type Bilingual } from '@/shared/language';
import { range } from '@/shared/lists';
import { digitAt, digitCount } from '@/shared/numbers';

export const placesOf = (whole: number) => range(digitCount(whole));

/** The ones come first. */
export const digitsOf = (whole: number) => placesOf(whole).map((place) => digitAt(whole, place));

/** Writes the columns side by side, so a column of 15 takes two places. The ones come first. */
export const joinColumns = (columns: number[]) => Number([...columns].reverse().join(''));

export const endZeros = (whole: number) => (whole === 0 ? 0 : digitsOf(whole).findIndex((digit) => digit !== 0));

export const withoutEndZeros = (whole: number) => whole / 10 ** endZeros(whole);

export interface Column {
  place: number;
  /** What the column makes before anything is carried into it. */
  own: number;
  carriedIn: number;
  total: number;
  carriedOut: number;
}

/** Carries through a sum or product whose columns make these amounts, the ones first. */
export function carryThrough(amounts: number[]): Column[] {
  let carry = 0;
  return amounts.map((own, place) => {
    const carriedIn = carry;
    carry = Math.floor((own + carriedIn) / 10);
    return { place, own, carriedIn, total: own + carriedIn, carriedOut: carry };
  });
}

export const sumColumns = (a: number, b: number) =>
  carryThrough(placesOf(Math.max(a, b)).map((place) => digitAt(a, place) + digitAt(b, place)));

export const productColumns = (whole: number, digit: number) =>
  carryThrough(digitsOf(whole).map((each) => each * digit));

/** Whether this place of `top − bottom` has to borrow from the next. */
export const borrowsAt = (top: number, bottom: number, place: number) =>
  place >= 0 && top % 10 ** (place + 1) < bottom % 10 ** (place + 1);

const PLACES_ZH = ['个', '十', '百', '千', '万', '十万', '百万', '千万', '亿', '十亿', '百亿', '千亿'];
const PLACES_EN = ['one', 'ten', 'hundred'].concat(
  ['thousand', 'million', 'billion'].flatMap((name) => [name, `ten ${name}`, `hundred ${name}`]),
);

/** 十位 / tens; for place -1, 十分位 / tenths */
export const placeName = (place: number): Bilingual =>
  place < 0
    ? say(`${PLACES_ZH[-place]}分位`, `${PLACES_EN[-place]}ths`)
    : say(`${PLACES_ZH[place]}位`, `${PLACES_EN[place]}s`);

/** 十 / ten; for place -1, 十分之一 / tenth */
export function countingUnit(place: number): Bilingual {
  const { zh, en } = placeName(place);
  return say(place === 0 ? '一' : zh.replace('位', place < 0 ? '之一' : ''), en.slice(0, -1));
}

/** 3个十 / 3 tens */
export function inPlace(count: number, place: number): Bilingual {
  const unit = countingUnit(place);
  return say(`${count}个${unit.zh}`, `${count} ${unit.en}${count === 1 ? '' : 's'}`);
}
