import { sum } from '@/shared/numbers';
import { FRACTION } from '@/shared/written-fraction';
import { centred, inRow, inStack } from './arrange';
import { at, boxOf, occupying, type Drawing } from './drawing';
import { boxAt, boxRound, heightOf, ORIGIN, widthOf } from './geometry';
import type { Paint } from './paint';
import { across, line, rect } from './shapes';

export const TEXT = { small: 14, normal: 16, large: 20, huge: 28 };

/** Advances of Inter Bold, in ems. Any other character is as wide as a Chinese one. */
const ADVANCES: [characters: string, width: number][] = [
  [' ', 0.24],
  ['Iijl′', 0.28],
  ["!',.:·’", 0.32],
  ['();[]`t|', 0.36],
  ['/\\fr', 0.4],
  ['1°²', 0.44],
  ['-^_{}³', 0.48],
  ['–', 0.52],
  ['"*?Lsz¥', 0.56],
  ['7EFJacekovxy', 0.6],
  ['#$235689PRSbdghnpquπ', 0.64],
  ['&+04<=>BTZ~×÷−≈≠≤≥', 0.68],
  ['CDKUXY', 0.72],
  ['AGHNOQV', 0.76],
  ['w', 0.84],
  ['Mm', 0.92],
  ['%@', 1],
  ['W', 1.04],
];
const WIDTHS = new Map(ADVANCES.flatMap(([characters, width]) => [...characters].map((one) => [one, width])));

export const textWidth = (text: string, size: number) => size * sum([...text].map((one) => WIDTHS.get(one) ?? 1));

/** Somewhere for the child's answer. */
export const emptyBox = (width: number, height = width, radius = width / 5) =>
  rect(boxRound(ORIGIN, width, height), { fill: 'raised', stroke: 'primary', width: 2 }, radius);

function run(text: string, size: number, fill: Paint): Drawing {
  if (text === '□' || text === '○') {
    return occupying(
      boxRound(ORIGIN, size * 1.25, size * 1.1),
      emptyBox(size * 1.1, size * 1.1, text === '○' ? size : 4),
    );
  }
  // SVG drops the spaces at either end, so they are kept as room around the writing.
  const indent = textWidth(text, size) - textWidth(text.trimStart(), size);
  const box = boxAt(indent, -size / 2, textWidth(text.trim(), size), size);
  const writing: Drawing = text.trim() !== '' && { type: 'writing', box, text: text.trim(), fill };
  return text && occupying(boxAt(0, -size / 2, textWidth(text, size), size), writing);
}

function stacked(fraction: string, size: number, fill: Paint): Drawing {
  const terms = fraction.split('/').map((term) => run(term, size * 0.9, fill));
  const half = Math.max(...terms.map((term) => widthOf(boxOf(term)))) / 2 + size * 0.1;
  return [
    occupying(boxRound(ORIGIN, half * 2 + size * 0.2, 0)),
    line(across(0, -half, half), { stroke: fill, width: size / 11 }),
    terms.map((term, index) =>
      centred([0, (index - 0.5) * (heightOf(boxOf(term)) + size * (fraction.includes('□') ? 0.4 : 0.14))], term),
    ),
  ];
}

/** One line of text about the origin. Fractions are stacked, and □ and ○ are blanks to fill. */
export function label(text: string | number, size = TEXT.normal, fill: Paint = 'foreground'): Drawing {
  const pieces = String(text)
    .replace(/(^|[\s(])-(?=[\d\s])/g, '$1−')
    .replace(/(\d) (?=\d+\/)/g, '$1\0')
    .split(FRACTION)
    .flatMap((piece, index) =>
      index % 2
        ? [stacked(piece, size, fill)]
        : piece
            .replace('\0', '')
            .split(/([□○])/)
            .map((bit) => run(bit, size, fill)),
    );
  const row = inRow(pieces, 0, 'origin');
  return row.length > 0 && at([-widthOf(boxOf(row)) / 2, 0], row);
}

/** Chinese may break after any character, and other text only at a space. */
const WORD = /[\u4e00-\u9fff][，、）]?\s*|[^\s\u4e00-\u9fff]+\s*/g;

export function wrappedLines(text: string, width: number, size: number): string[] {
  const rows: string[] = [];
  let row = '';
  for (const word of text.match(WORD) ?? []) {
    const isFull = row !== '' && textWidth((row + word).trim(), size) > width;
    if (isFull) rows.push(row.trim());
    row = isFull ? word : row + word;
  }
  return [...rows, row.trim()];
}

/** Text about the origin, broken into lines no wider than this where it can be. */
export function paragraph(text: string, width: number, size = TEXT.normal, fill?: Paint): Drawing {
  if (textWidth(text, size) <= width) return label(text, size, fill);
  return centred(
    ORIGIN,
    inStack(
      wrappedLines(text, width, size).map((words) => label(words, size, fill)),
      2,
    ),
  );
}

/** A value, or an empty box for "?". */
export const entry = (value: string | number, size = TEXT.normal, fill?: Paint) =>
  value === '?' ? emptyBox(size * 1.4, size * 1.2) : label(value, size, fill);
