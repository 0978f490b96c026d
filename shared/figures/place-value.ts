import { say, type Bilingual } from '@/shared/language';
import { sum } from '@/shared/numbers';

export const BLOCK_PLACES = ['thousands', 'hundreds', 'tens', 'ones'] as const;
export type BlockPlace = (typeof BLOCK_PLACES)[number];
export type BlockCounts = Record<BlockPlace, number>;

/** A number, or counts that need not be bundled yet: `{ tens: 3, ones: 14 }`. */
export type BlockRow = number | Partial<BlockCounts>;

/** Base-ten blocks. Parts: thousands, hundreds, tens, ones (those drawn), row:N. */
export interface BlocksFigure {
  kind: 'blocks';
  /** Up to 6. */
  rows: BlockRow[];
  /** 小棒: loose sticks and bundles, up to hundreds, in place of blocks. */
  sticks?: boolean;
  /** Crossed out in the first row. */
  crossed?: BlockRow;
  /** Hands on: the child bundles and breaks, and this place's count is reported; or builds a number, for "value". */
  reports?: BlockPlace | 'value';
}

/** Parts: place:N, where N is the power of ten (0 ones, 1 tens, -1 tenths). */
export interface PlaceValueFigure {
  kind: 'placeValue';
  /** Up to 12 digits, with or without a point. A "?" is an empty box, and a space an empty place. */
  value: string;
  /** A counting frame (计数器) with beads and no digits, instead of a chart. */
  beads?: boolean;
}

export function blockCounts(row: BlockRow): BlockCounts {
  if (typeof row !== 'number') return { thousands: 0, hundreds: 0, tens: 0, ones: 0, ...row };
  const digit = (unit: number) => Math.floor(row / unit) % 10;
  return { thousands: Math.floor(row / 1000), hundreds: digit(100), tens: digit(10), ones: digit(1) };
}

/** The trays' headings. On their own, 十 and 一 look like plus and minus. */
export const BLOCK_NAMES: Record<BlockPlace, Bilingual> = {
  thousands: say('千位', '1000s'),
  hundreds: say('百位', 'hundreds'),
  tens: say('十位', 'tens'),
  ones: say('个位', 'ones'),
};

const blockWorth = (place: BlockPlace) => 10 ** (3 - BLOCK_PLACES.indexOf(place));

export const blocksValue = (row: BlockRow) =>
  sum(BLOCK_PLACES.map((place) => blockCounts(row)[place] * blockWorth(place)));

export function pooled(rows: BlockRow[]): BlockCounts {
  const total = (place: BlockPlace) => sum(rows.map((row) => blockCounts(row)[place]));
  return { thousands: total('thousands'), hundreds: total('hundreds'), tens: total('tens'), ones: total('ones') };
}

/** The places that hold blocks; or, for a child to work in, every place down from the highest that could. */
export function placesShown({ rows, reports }: BlocksFigure): BlockPlace[] {
  if (!reports) return BLOCK_PLACES.filter((place) => rows.some((row) => blockCounts(row)[place] > 0));
  const total = Math.max(10, sum(rows.map(blocksValue)));
  const isNamed = (place: BlockPlace) =>
    place === reports || rows.some((row) => typeof row === 'object' && place in row);
  return BLOCK_PLACES.slice(BLOCK_PLACES.findIndex((place) => total >= blockWorth(place) || isNamed(place)));
}

export function placedDigits(value: string): { digit: string; power: number }[] {
  const [whole = '', decimals = ''] = value.split('.');
  return [...whole, ...decimals].map((digit, index) => ({ digit, power: whole.length - 1 - index }));
}

const WHOLE_PLACES = ['个', '十', '百', '千', '万', '十万', '百万', '千万', '亿', '十亿', '百亿', '千亿'];
const WHOLE_INITIALS = ['O', 'T', 'H', 'Th', 'TTh', 'HTh', 'M', 'TM', 'HM', 'B', 'TB', 'HB'];

/** A column's heading, as short as a chart prints it. */
export const placeHeading = (power: number): Bilingual =>
  power < 0
    ? say(`${WHOLE_PLACES[-power]}分`, `1/${10 ** -power}`)
    : say(WHOLE_PLACES[power] ?? '', WHOLE_INITIALS[power] ?? '');
