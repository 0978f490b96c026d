import { range } from '@/shared/lists';
import { decimalPlaces, digitAt, digitCount, sum } from '@/shared/numbers';

/** 竖式. Parts: place:N (the Nth column from the right), operand:N, partial:N, result, carries. */
export interface ColumnFigure {
  kind: 'column';
  operator: '+' | '-' | '×';
  /** Two, or more for a sum. Give decimals as strings: "3.50". */
  operands: (number | string)[];
  /** How many digits are written, right to left and row by row, each with its carry. One box covers the rest of a row. */
  filled?: number | 'all';
  /** For whole factors that end in zeros: lines up their other digits and leaves the zeros out to the right. */
  zerosAside?: boolean;
  /** Digits of the operands that are hidden in boxes, for a puzzle. */
  blanks?: [operand: number, place: number][];
  /** Someone's own rows under the line, right or wrong, in place of the working. Each trailing space shifts a row left. */
  written?: string[];
}

interface ColumnDigit {
  /** Columns from the right. */
  place: number;
  digit: number;
  /** What this column comes to, with the carry that came in: 12 for 4 × 3. */
  total: number;
  /** Carried to the next column, or in a subtraction borrowed from it. */
  carry: number;
}

interface ColumnWorking {
  /** `shift` is how many columns stay empty on an operand's right, so that the points line up. */
  operands: { text: string; shift: number }[];
  /** Any partial products and then the result, each in writing order. */
  rows: ColumnDigit[][];
  /** Decimal places in the result. */
  decimals: number;
}

const withoutPoint = (text: string) => Number(text.replace('.', ''));

/** Works from right to left; a column that comes to less than zero borrows. */
function workRow(length: number, columnValue: (place: number) => number, shift = 0): ColumnDigit[] {
  let carried = 0;
  return range(length).map((place) => {
    const value = columnValue(place) + carried;
    carried = Math.floor(value / 10);
    const digit = value - carried * 10;
    return { place: place + shift, digit, total: Math.max(value, digit), carry: Math.abs(carried) };
  });
}

function additionRow(terms: number[], decimals: number): ColumnDigit[] {
  const columnValue = (place: number) => sum(terms.map((term) => Math.sign(term) * digitAt(Math.abs(term), place)));
  return workRow(Math.max(digitCount(sum(terms)), decimals + 1), columnValue);
}

function productRows(top: number, bottom: number, decimals: number): ColumnDigit[][] {
  const timesRow = (factor: number, length: number, shift: number) =>
    workRow(length, (place) => digitAt(top, place) * factor, shift);
  const shifts = range(digitCount(bottom)).filter((place) => digitAt(bottom, place) > 0);
  if (shifts.length <= 1) {
    const [zeros = 0] = shifts;
    const length = Math.max(digitCount(top * bottom), decimals + 1) - zeros;
    return [[...workRow(zeros, () => 0), ...timesRow(digitAt(bottom, zeros), length, zeros)]];
  }
  const partials = shifts.map((shift) => ({ shift, factor: digitAt(bottom, shift) }));
  const products = partials.map(({ shift, factor }) => top * factor * 10 ** shift);
  return [
    ...partials.map(({ shift, factor }) => timesRow(factor, digitCount(top * factor), shift)),
    additionRow(products, decimals),
  ];
}

/** Multiplies without the factors' last zeros, and then writes them all after the product. */
function workWithZerosAside(texts: string[]): ColumnWorking {
  const zerosOf = (text: string) => text.length - text.replace(/\B0+$/, '').length;
  const zeros = sum(texts.map(zerosOf));
  const [top = 0, bottom = 0] = texts.map((text) => Number(text) / 10 ** zerosOf(text));
  const rows = productRows(top, bottom, 0).map((row) => row.map((digit) => ({ ...digit, place: digit.place + zeros })));
  rows[rows.length - 1]?.push(...workRow(zeros, () => 0).reverse());
  return { operands: texts.map((text) => ({ text, shift: zeros - zerosOf(text) })), rows, decimals: 0 };
}

export function columnWorking({ operator, operands, zerosAside }: Omit<ColumnFigure, 'kind'>): ColumnWorking {
  const texts = operands.map(String);
  if (zerosAside) return workWithZerosAside(texts);
  if (operator === '×') {
    const [top = 0, bottom = 0] = texts.map(withoutPoint);
    const decimals = sum(texts.map(decimalPlaces));
    return { operands: texts.map((text) => ({ text, shift: 0 })), rows: productRows(top, bottom, decimals), decimals };
  }
  const decimals = Math.max(...texts.map(decimalPlaces));
  const aligned = texts.map((text) => ({ text, shift: decimals - decimalPlaces(text) }));
  const terms = aligned.map(
    ({ text, shift }, index) => withoutPoint(text) * 10 ** shift * (operator === '-' && index > 0 ? -1 : 1),
  );
  return { operands: aligned, rows: [additionRow(terms, decimals)], decimals };
}

export function columnCount({ operands, rows }: ColumnWorking): number {
  const operandWidths = operands.map(({ text, shift }) => text.replace('.', '').length + shift);
  return Math.max(...operandWidths, ...rows.flat().map(({ place }) => place + 1));
}
